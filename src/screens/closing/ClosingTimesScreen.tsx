// Every closing time. A captain also gets the latest safe start and the prediction for the organiser.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, DetailScreen, EmptyState } from '@/components/ui';
import { useCan } from '@/hooks/useTeam';
import { listClosingTimes } from '@/raceDay/closingTimes';
import { useRaceNow } from '../race/useRaceNow';
import { ClosingTimeCard } from './ClosingTimeCard';
import { LatestSafeStart } from './LatestSafeStart';
import { OrganiserPrediction } from './OrganiserPrediction';

export function ClosingTimesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { team, now, position } = useRaceNow();
  const isCaptain = useCan('editCourse');
  const closings = listClosingTimes(team);

  function editExchange(exchangeNumber: number) {
    const leg = team.legs[exchangeNumber - 1];
    if (leg) navigate('ExchangeForm', { legId: leg.id });
  }

  return (
    <DetailScreen title={t('closing.title')}>
      {isCaptain && <LatestSafeStart team={team} now={now} />}
      {closings.map((closing) => (
        <ClosingTimeCard
          key={closing.exchangeNumber}
          closing={closing}
          now={now}
          position={position}
          onPress={isCaptain ? () => editExchange(closing.exchangeNumber) : undefined}
        />
      ))}
      {closings.length === 0 && (
        <EmptyState
          icon="clock-alert-outline"
          title={t('closing.none.title')}
          text={t(isCaptain ? 'closing.none.captain' : 'closing.none.other')}
        >
          {isCaptain && (
            <Button label={t('closing.none.action')} onPress={() => editExchange(team.legs.length)} />
          )}
        </EmptyState>
      )}
      {isCaptain && <OrganiserPrediction team={team} />}
    </DetailScreen>
  );
}
