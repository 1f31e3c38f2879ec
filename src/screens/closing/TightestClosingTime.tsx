import { useNavigation } from '@react-navigation/native';
import { getTightestClosingTime } from '@/raceDay/closingTimes';
import type { RaceNow } from '../race/useRaceNow';
import { ClosingTimeCard } from './ClosingTimeCard';

/** The closing time most at risk, which leads to the others. */
export function TightestClosingTime({ team, now, position }: RaceNow) {
  const { navigate } = useNavigation();
  const closing = getTightestClosingTime(team, now);
  return (
    closing && (
      <ClosingTimeCard
        closing={closing}
        now={now}
        position={position}
        onPress={() => navigate('ClosingTimes')}
      />
    )
  );
}
