// Flags a runner who is past the likely range, or an exchange that the van has had no news of for hours.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { runnerOf } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { SECOND_MS } from '@/lib/time';
import type { RaceNow } from './useRaceNow';

export function LateBanner({ now, outlook, news }: RaceNow) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const canType = useCan('correctTimes');
  if (!news || !outlook || !(outlook.isOverdue || outlook.presumedPassed)) return null;

  const { exchange, arrival } = outlook.presumedPassed ?? outlook.stop;
  const { number } = exchange;
  const action = canType
    ? {
        label: t('race.late.enterTime'),
        onPress: () => navigation.navigate('CorrectTime', { exchangeNumber: number }),
      }
    : undefined;
  if (outlook.presumedPassed)
    return (
      <Banner
        icon="history"
        title={t('race.late.noNews', { number })}
        text={t('race.late.presumed')}
        action={action}
      />
    );

  const name = format.name(runnerOf(team, exchange.incoming));
  const { holdEndsAt } = outlook.stop;
  if (exchange.outgoing && holdEndsAt !== null && holdEndsAt <= now)
    return (
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title={t('race.late.held', { number: exchange.outgoing.number, time: format.clock(holdEndsAt) })}
        text={t('race.late.heldText', { name })}
        action={action}
      />
    );

  const span = format.span((now - (arrival.bestArrivalAt ?? now)) / SECOND_MS);
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('race.late.title', { name })}
      text={t(arrival.isStartKnown ? 'race.late.check' : 'race.late.maybeEarlier', { span })}
      action={action}
    />
  );
}
