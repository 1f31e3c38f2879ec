// The user's next leg, once it is near: when, where, from whom, how far, and whether it is dark.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DaylightTag } from '@/components/pace/DaylightTag';
import { Button, Card, Divider, Fact, Row } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { describeHeightChange, listHeightChanges } from '@/i18n/hills';
import { describeStartOverride, describeTakeover } from '@/i18n/stops';
import { getDepartureAt, type LegPlan, type VanStatus } from '@/raceDay';
import { ExchangePlace } from './ExchangePlace';
import { Figure, HeroClock } from './Figures';
import type { RaceNow } from './useRaceNow';

/** The van's own card lies below the fold, so its time to leave is repeated here. */
function VanDeparture({ state, stop }: VanStatus) {
  const { t } = useTranslation();
  const format = useFormat();
  if (stop.drive.minutes === 0 || (state !== 'waiting' && state !== 'leaving')) return null;
  const text = t('race.mine.vanLeavesBy', { time: format.clock(getDepartureAt(stop)) });
  return <Fact icon="van-passenger" tone="urgent" text={text} />;
}

export function MyLegCard({ now, team, vanStatus, plan }: RaceNow & { plan: LegPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { leg, start } = plan;
  const override = describeStartOverride(plan, format);
  const hills = listHeightChanges(leg).map((change) => describeHeightChange(change, format));
  return (
    <Card raised gap="md" accessibilityLabel={t('race.mine.next')}>
      <HeroClock
        name={t('race.mine.youRun', { number: leg.number })}
        at={start.expectedAt}
        now={now}
        tone="primary"
        tag={<DaylightTag team={team} plan={plan} />}
        testID="my-start"
      />
      <ExchangePlace number={start.exchange.number} runners={describeTakeover(team, plan, format)} />
      {!!override && <Fact icon="pause-circle-outline" tone="warning" text={override} />}
      <Divider />
      <Row wrap align="flex-start">
        <Figure
          name={t('race.mine.readyBy')}
          value={format.clock(start.readyByAt, { weekday: true })}
          detail={start.readyByAt === start.expectedAt ? '' : t('race.mine.readyWhy')}
        />
        <Figure
          name={leg.name || t('race.mine.distance')}
          value={format.distance(leg.distanceKm)}
          detail={hills.join(', ')}
        />
      </Row>
      <Row justify="space-between">
        {vanStatus && <VanDeparture {...vanStatus} />}
        <Button
          variant="tonal"
          size="small"
          label={t('race.mine.open', { number: leg.number })}
          onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
        />
      </Row>
    </Card>
  );
}
