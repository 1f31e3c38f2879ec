// The rows of the course's timeline: one for each leg, and the finish.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ElevationProfile } from '@/components/course/ElevationProfile';
import { HillFacts } from '@/components/course/HillFacts';
import { Card, Fact, Facts, Row, Stack, Tag, Text, TimelineItem } from '@/components/ui';
import { getPlaceValues } from '@/domain/course/edits';
import type { Leg, Team } from '@/domain/entities';
import { getLegTempC, getRealHandoff, getLegRunner } from '@/domain/race';
import { hasTwoVans } from '@/domain/roster/vans';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { joinWithDots } from '@/i18n/roster';
import { isNightLeg } from '@/projection';
import { getLegPlan } from '@/raceDay';
import { getClosingTime } from '@/raceDay/closingTimes';
import { space } from '@/theme';
import { RISK_TONES } from '../closing/riskTones';
import { getRunnerTone } from '../pace/legLook';

function getPlaceText(team: Team, exchangeNumber: number): string {
  const { name, point } = getPlaceValues(team, exchangeNumber);
  return name || point;
}

function LegFacts({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useClampedTeam();
  const { number, gainM, lossM, driveMin, note } = leg;
  const tempC = getLegTempC(leg);
  const closing = getClosingTime(team, number);
  return (
    <Facts>
      <HillFacts gainM={gainM} lossM={lossM} />
      {team.race.vanCount > 0 && (
        <Fact icon="van-passenger" text={t('course.card.drive', { minutes: driveMin })} />
      )}
      {tempC !== null && <Fact icon="thermometer" text={format.temperature(tempC)} />}
      {isNightLeg(team, number) && <Fact icon="weather-night" text={t('pace.chart.night')} />}
      {closing && (
        <Fact
          icon="clock-outline"
          tone={getRealHandoff(team, number) ? 'secondary' : 'urgent'}
          text={t('closing.short', { time: format.clock(closing.closesAt, { weekday: true }) })}
        />
      )}
      {closing && ['tight', 'atRisk', 'late'].includes(closing.risk) && (
        <Tag tone={RISK_TONES[closing.risk]} label={t(`closing.risk.${closing.risk}`)} />
      )}
      {!!note && <Fact icon="note-text-outline" tone="accent" text={note} />}
    </Facts>
  );
}

export function LegStop({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editCourse');
  const { id: legId, number, distanceKm, profile } = leg;
  const runner = leg.skipped ? null : getLegRunner(team, leg);
  const tone = getRunnerTone(runner);
  const name = format.name(runner);
  const describeRunner =
    runner &&
    joinWithDots(
      getLegPlan(team, number)?.start.isContinuation ? t('course.card.runsOn', { name }) : name,
      hasTwoVans(team) && format.van(runner.van),
    );
  const isDone = getRealHandoff(team, number) !== null;
  const status = joinWithDots(
    describeRunner,
    leg.skipped && t('course.card.skipped'),
    isDone && t('course.card.run'),
  );
  // Every other leg starts where the row above it ends.
  const from = number === 1 && getPlaceText(team, 0);
  const to = getPlaceText(team, number);
  return (
    <TimelineItem tone={tone} mark={`${number}`} icon={isDone ? 'check' : undefined} isFirst={number === 1}>
      <Card
        gap="xs"
        style={styles.card}
        testID={`course-leg-${number}`}
        onPress={() => navigate(canEdit ? 'LegForm' : 'LegBreakdown', { legId })}
      >
        <Row>
          <Stack gap="none" grow>
            <Text variant="strong">{joinWithDots(t('course.leg', { number }), leg.name)}</Text>
          </Stack>
          {distanceKm === null ? (
            <Tag tone="warning" label={t('course.card.noDistance')} />
          ) : (
            <>
              {profile && (
                <View style={styles.profile}>
                  <ElevationProfile sketch heightsM={profile} distanceKm={distanceKm} />
                </View>
              )}
              <Text variant="subheading" tone="primary" align="right" style={styles.distance}>
                {format.distance(distanceKm, { bare: true })}
                <Text variant="small" tone="secondary">{`\u00a0${format.unit.distance}`}</Text>
              </Text>
            </>
          )}
        </Row>
        {!!status && (
          <Text variant="smallStrong" tone={tone}>
            {status}
          </Text>
        )}
        {!!from && <Text variant="small" tone="secondary">{`${t('course.card.from')} ${from}`}</Text>}
        {!!to && <Text variant="small" numberOfLines={1}>{`${t('course.card.to')} ${to}`}</Text>}
        <LegFacts leg={leg} />
      </Card>
    </TimelineItem>
  );
}

export function FinishStop() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useTeam();
  const canEdit = useCan('editCourse');
  const lastLeg = team.legs.at(-1);
  if (!lastLeg) return null;
  const place = getPlaceText(team, lastLeg.number);
  return (
    <TimelineItem icon="flag-checkered" isLast>
      <Card
        gap="none"
        style={styles.card}
        onPress={canEdit ? () => navigate('ExchangeForm', { legId: lastLeg.id }) : undefined}
      >
        <Text variant="strong">{t('course.card.finish', { number: lastLeg.number })}</Text>
        <Text variant="small" tone={place ? 'text' : 'secondary'}>
          {place || t(canEdit ? 'course.card.setFinish' : 'course.card.noFinish')}
        </Text>
      </Card>
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  profile: { width: '18%' },
  distance: { minWidth: 56 },
});
