// A leg's page: its start, its profile and its end, with the calculation of its time beneath.
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '@/components/course/ElevationProfile';
import { TimeSteps } from '@/components/pace/TimeSteps';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, Card, HeroScreen, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { type ScheduledLeg, listScheduledLegs } from '@/raceDay/schedule';
import { getLegPlan } from '@/raceDay';
import { useGapFix } from '../race/useGapFix';
import { useRaceNow } from '../race/useRaceNow';
import { explainLeg } from './explainLeg';
import { ForecastCredit } from './ForecastNotes';
import { LegAdjustments } from './LegAdjustments';
import { LegEnd } from './LegEnd';
import { LegHeader } from './LegHeader';
import { LegStart } from './LegStart';
import { LegSummary } from './LegSummary';

/** Says why a leg has no projection. */
function LegNotice({ row: { leg, runner, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fixFor = useGapFix();
  const cause = times.gap;
  if (leg.skipped) return <Banner text={t('pace.why.skipped', { number: leg.number })} />;
  if (!cause) return null;
  const fix = fixFor({ cause, legNumber: leg.number, runnerId: leg.runnerId });
  return (
    <Banner
      tone="warning"
      text={t(`pace.why.gap.${cause}`, { name: format.name(runner) })}
      action={fix && { label: t(`race.gap.${cause}.fix`), onPress: fix }}
    />
  );
}

/** Says why a finished leg is kept out of form, unless someone chose that. */
function FormNotice({
  row: {
    times: { formUse },
  },
}: {
  row: ScheduledLeg;
}) {
  const { t } = useTranslation();
  if (!formUse || formUse === 'counted' || formUse === 'leftOut') return null;
  return <Banner text={t(`pace.why.formUse.${formUse}`)} />;
}

export function LegBreakdownScreen({ route }: StaticScreenProps<{ legId: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const race = useRaceNow();
  const { team } = race;
  const row = listScheduledLegs(team).find(({ leg }) => leg.id === route.params.legId);
  if (!row) return <Unavailable title={t('pace.title')} lost="leg" />;

  const { leg, times } = row;
  const plan = getLegPlan(team, leg.number);
  return (
    <HeroScreen header={<LegHeader row={row} />}>
      <Card raised gap="md">
        {plan && <LegStart {...race} plan={plan} />}
        <LegNotice row={row} />
      </Card>
      {leg.profile && leg.distanceKm !== null && (
        <Card>
          <ElevationProfile heightsM={leg.profile} distanceKm={leg.distanceKm} />
        </Card>
      )}
      {plan && <LegEnd {...race} plan={plan} />}
      {(times.bestSec ?? times.actualSec) !== null && (
        <Section title={t('pace.why.title')}>
          <Card gap="lg">
            <LegSummary row={row} />
            <TimeSteps steps={explainLeg(row, team.race.bufferPct, format)} />
          </Card>
          <FormNotice row={row} />
          <ForecastCredit legs={[leg]} />
        </Section>
      )}
      {plan && <LegAdjustments row={row} />}
    </HeroScreen>
  );
}
