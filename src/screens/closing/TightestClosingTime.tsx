import { useNavigation } from '@react-navigation/native';
import type { Team } from '@/domain/entities';
import { getTightestClosingTime } from '@/raceDay/closingTimes';
import { ClosingTimeCard } from './ClosingTimeCard';

/** The closing time most at risk, which leads to the others. */
export function TightestClosingTime({ team, now }: { team: Team; now: number }) {
  const { navigate } = useNavigation();
  const closing = getTightestClosingTime(team, now);
  return closing && <ClosingTimeCard closing={closing} now={now} onPress={() => navigate('ClosingTimes')} />;
}
