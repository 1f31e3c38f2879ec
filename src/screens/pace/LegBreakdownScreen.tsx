import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '@/components/course/ElevationProfile';
import { TimeSteps } from '@/components/pace/TimeSteps';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, Card, HeroScreen, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { type ScheduledLeg, scheduleOf } from '@/projection';
import { useGapFix } from '../race/useGapFix';
import { explainLeg } from './explainLeg';
import { ForecastCredit } from './ForecastNotes';
import { LegAdjustments } from './LegAdjustments';
import { LegClock } from './LegClock';
import { LegHeader } from './LegHeader';
import { LegSummary } from './LegSummary';

/** Says why a leg has no projection, or why its result is kept out of form. */
function LegNotice({ row: { leg, runner, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fixFor = useGapFix();
  const { gap: cause, formUse } = times;
  if (leg.skipped) return <Banner text={t('pace.why.skipped')} />;
  if (cause) {
    const fix = fixFor({ cause, legNumber: leg.number, runnerId: leg.runnerId });
    return (
      <Banner
        tone="warning"
        text={t(`pace.why.gap.${cause}`, { name: format.name(runner) })}
        action={fix && { label: t(`race.gap.${cause}.fix`), onPress: fix }}
      />
    );
  }
  if (!formUse || formUse === 'counted' || formUse === 'leftOut') return null;
  return <Banner text={t(`pace.why.formUse.${formUse}`)} />;
}

export function LegBreakdownScreen({ route }: StaticScreenProps<{ legId: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const row = scheduleOf(team).find(({ leg }) => leg.id === route.params.legId);
  if (!row) return <Unavailable title={t('pace.why.title')} lost="leg" />;

  const { leg } = row;
  const steps = explainLeg(row, team.race.bufferPct, format);
  return (
    <HeroScreen header={<LegHeader row={row} />}>
      <Card raised gap="md">
        <LegSummary row={row} />
        <LegNotice row={row} />
      </Card>
      {steps.length > 0 && (
        <Section title={t('pace.why.sum')}>
          <Card gap="lg">
            <TimeSteps steps={steps} />
          </Card>
          <ForecastCredit legs={[leg]} />
        </Section>
      )}
      {leg.profile && leg.distanceKm !== null && (
        <Section title={t('pace.why.profile')}>
          <Card>
            <ElevationProfile heightsM={leg.profile} distanceKm={leg.distanceKm} />
          </Card>
        </Section>
      )}
      {!leg.skipped && <LegClock row={row} />}
      {!leg.skipped && <LegAdjustments row={row} />}
    </HeroScreen>
  );
}
