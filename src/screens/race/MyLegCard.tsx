// The user's next leg, once it is near: when, where, from whom, how far, and whether it is dark.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Fact, Row, Tag } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { describeStartOverride, describeTakeover } from '@/i18n/stops';
import { isNightLeg } from '@/projection';
import type { LegPlan } from '@/raceDay';
import { ExchangePlace } from './ExchangePlace';
import { Figure, HeroClock } from './Figures';
import type { RaceNow } from './useRaceNow';

export function MyLegCard({ now, team, plan }: RaceNow & { plan: LegPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { leg, start } = plan;
  const override = describeStartOverride(plan, format);
  const lightTag = isNightLeg(team, leg.number) ? (
    <Tag icon="weather-night" tone="info" label={t('race.mine.dark')} />
  ) : (
    <Tag icon="white-balance-sunny" tone="accent" label={t('race.mine.daylight')} />
  );
  return (
    <Card raised gap="md" accessibilityLabel={t('race.mine.next')}>
      <HeroClock
        name={t('race.mine.youRun', { number: leg.number })}
        at={start.expectedAt}
        now={now}
        tone="primary"
        tag={lightTag}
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
          detail={t('race.mine.hills', { gain: format.height(leg.gainM), loss: format.height(leg.lossM) })}
        />
      </Row>
      <Button
        variant="tonal"
        size="small"
        label={t('race.mine.open', { number: leg.number })}
        onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
      />
    </Card>
  );
}
