// The viewer's own coming legs, with their start times.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts, Icon, Row, Section, Stack, Text, TextDisc } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { legsToRun } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useMe, useTeam } from '@/hooks/useTeam';
import { isNightLeg } from '@/projection';
import { vanTone } from '@/theme';

/** More than an ultra runner has; the pace chart lists the rest. */
const MOST_SHOWN = 8;

function MyLeg({ leg, isUnderWay }: { leg: Leg; isUnderWay: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const { van } = useMe();
  const { number } = leg;
  const times = useProjection().legs[number - 1];
  const time = format.clock(times?.startAt, { weekday: true });
  return (
    <Card onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}>
      <Row gap="md">
        <TextDisc text={`${number}`} tone={vanTone(van)} square />
        <Stack gap="none" grow>
          <Text variant="subheading">
            {t(isUnderWay ? 'race.mine.started' : 'race.mine.starts', { number, time })}
          </Text>
          {times?.earlyStartAt != null && !times.isStartKnown && (
            <Text variant="small" tone="secondary">
              {t('race.mine.ready', { time: format.clock(times.earlyStartAt, { weekday: true }) })}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-right" size={22} tone="faint" />
      </Row>
      <Facts>
        <Fact icon="map-marker-distance" text={format.distance(leg.distanceKm)} />
        <Fact icon="trending-up" text={format.height(leg.gainM)} />
        <Fact icon="timer-outline" text={format.span(times?.bestSec)} />
        {isNightLeg(team, number) && <Fact icon="weather-night" tone="info" text={t('race.mine.night')} />}
      </Facts>
    </Card>
  );
}

export function MyLegs({ runningNumber }: { runningNumber: number | undefined }) {
  const { t } = useTranslation();
  const { id } = useMe();
  const legs = legsToRun(useTeam()).filter(({ runnerId }) => runnerId === id);
  if (legs.length === 0) return null;
  return (
    <Section title={t('race.mine.title')}>
      {legs.slice(0, MOST_SHOWN).map((leg) => (
        <MyLeg key={leg.id} leg={leg} isUnderWay={leg.number === runningNumber} />
      ))}
    </Section>
  );
}
