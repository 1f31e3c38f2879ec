// The course at a glance: its outline and profile, coloured by van, with night and the runner's probable position.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CourseOutline } from '@/components/course/CourseOutline';
import { CourseProfile } from '@/components/course/CourseProfile';
import { buildOutline, buildProfile } from '@/components/course/courseShape';
import { Legend } from '@/components/pace/Legend';
import { Card, Text } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { hasTwoVans, listVans } from '@/domain/roster/vans';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { isNightLeg } from '@/projection';
import { getRacePosition, listLegPlans } from '@/raceDay';
import { space, getVanTone } from '@/theme';
import { getRunnerName, getRunnerTone } from '../pace/legLook';

/** With more van changes than this, their markers would hide the outline. */
const MAX_VAN_CHANGE_MARKERS = 8;

function listVanChanges(team: Team): number[] {
  const changes = listLegPlans(team).filter(
    ({ van }, index, plans) => index > 0 && van !== plans[index - 1]?.van,
  );
  return changes.length > MAX_VAN_CHANGE_MARKERS ? [] : changes.map(({ start }) => start.exchange.number);
}

export function CourseOverview() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useClampedTeam();
  const position = getRacePosition(team, useMe().van, useNow(MINUTE_MS));
  const outline = useMemo(() => buildOutline(team), [team]);
  const profile = useMemo(() => buildProfile(team.legs), [team.legs]);
  const hasElevation = team.legs.some((leg) => leg.profile || leg.gainM + leg.lossM > 0);
  if (!outline && !hasElevation) return null;

  const legs = team.legs.map((leg) => ({
    tone: getRunnerTone(leg.skipped ? null : getLegRunner(team, leg)),
    isNight: isNightLeg(team, leg.number),
    isSkipped: leg.skipped,
  }));
  const runner = position && { legIndex: position.current.leg.number - 1, progress: position.progress };
  const markers = [
    { exchangeNumber: 0, text: t('course.overview.start') },
    { exchangeNumber: legs.length, text: t('course.overview.finish') },
    ...listVanChanges(team).map((exchangeNumber) => ({ exchangeNumber, text: `${exchangeNumber}` })),
  ];
  const runnerText = position
    ? t(position.heldUntil === null ? 'course.overview.runner' : 'course.overview.heldRunner', {
        name: getRunnerName(getLegRunner(team, position.current.leg), format),
        number: position.current.leg.number,
      })
    : '';
  const getLabel = (chart: 'outline' | 'profile') => `${t(`course.overview.${chart}`)} ${runnerText}`.trim();
  return (
    <Card raised gap="xs" style={styles.card}>
      {outline && (
        <CourseOutline
          outline={outline}
          markers={markers}
          legs={legs}
          runner={runner}
          label={getLabel('outline')}
        />
      )}
      {hasElevation && (
        <CourseProfile profile={profile} legs={legs} runner={runner} label={getLabel('profile')} />
      )}
      <Legend
        keys={[
          ...listVans(team).map(
            (van) => hasTwoVans(team) && { label: format.van(van), color: getVanTone(van) },
          ),
          legs.some(({ isNight }) => isNight) && { label: t('pace.chart.night'), color: 'nightShade' },
          !!position && { label: runnerText, color: 'urgent', isRound: true },
        ]}
      />
      {hasElevation && team.legs.some((leg) => !leg.profile) && (
        <Text variant="caption" tone="faint" align="center">
          {t('course.overview.sketched')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg, paddingBottom: space.md } });
