import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isWithin } from '@shared/fields';
import { bounds } from '@shared/limits';
import { FormMeasure, useSchemaForm } from '@/components/forms';
import { Unavailable } from '@/components/roster/Unavailable';
import { FilterChips } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { buildAdjustPatches, buildClearPatches, canAdjustLeg } from '@/domain/incidents/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import { joinWithDots, describeRunner, describeTerrain } from '@/i18n/roster';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from '@/raceDay';
import { IncidentFrame } from './IncidentFrame';
import { usePreview, useIncidentTeam, useOpenedAt } from './useIncidentTeam';

const SLOWER_PERCENTS = [10, 25];
const WALK_SEC_PER_KM = 690;
const allowed = bounds.legPaceSecPerKm;

export function LegPaceScreen({ route: { params } }: { route: { params: { legId: string } } }) {
  const { t } = useTranslation();
  const me = useMe();
  const team = useIncidentTeam();
  const leg = team.legs.find(({ id }) => id === params.legId);
  if (leg && canAdjustLeg(team, me, leg, 'paceSecPerKm')) return <PaceForm leg={leg} />;
  return <Unavailable title={t('incidents.LegPace.title')} lost={leg ? 'role' : 'leg'} />;
}

function PaceForm({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useIncidentTeam();
  const { number } = leg;
  const teamWithoutPace = usePreview(buildClearPatches(leg, 'paceSecPerKm'));
  const { legs } = projectTeam(clampMistimedRecords(teamWithoutPace, useOpenedAt()));
  const projected = legs[number - 1]?.bestPaceSecPerKm;
  const error = t('incidents.LegPace.bounds', {
    fastest: format.pace(allowed.min),
    slowest: format.pace(allowed.max),
  });
  // Leaving it blank takes off a pace that was set before.
  const isAllowed = (pace: number | null) =>
    pace === null ? leg.paceSecPerKm !== null : isWithin(pace, allowed);
  const schema = z.object({ pace: z.number().nullable().refine(isAllowed, error) });
  const { control, setValue, handleSubmit, formState } = useSchemaForm(schema, { pace: leg.paceSecPerKm });
  const pace = useWatch({ control, name: 'pace' });

  const suggestions = [
    ...(leg.paceSecPerKm === null ? [] : [{ label: t('incidents.LegPace.clear'), value: null }]),
    ...SLOWER_PERCENTS.flatMap((percent) =>
      projected
        ? {
            label: t('incidents.LegPace.slower', { percent }),
            value: Math.round(projected * (1 + percent / 100)),
          }
        : [],
    ),
    { label: t('incidents.LegPace.walk'), value: WALK_SEC_PER_KM },
  ];

  return (
    <IncidentFrame
      incident="LegPace"
      title={t('incidents.LegPace.heading', { number })}
      subtitle={joinWithDots(describeRunner(team, leg, format), describeTerrain([leg], format))}
      intro={t('incidents.LegPace.intro')}
      patches={isAllowed(pace) ? buildAdjustPatches(leg, 'paceSecPerKm', pace) : []}
      doneText={t(pace ? 'incidents.LegPace.done' : 'incidents.inEffect.removed.paceSecPerKm', {
        number,
        pace: format.pace(pace),
      })}
      form={{ handleSubmit, isDirty: formState.isDirty }}
      onDone={navigation.goBack}
    >
      <FormMeasure
        control={control}
        name="pace"
        measure="pace"
        label={t('incidents.LegPace.field')}
        placeholder={t('forms.paceShape')}
        hint={t('incidents.LegPace.projected', { pace: format.pace(projected) })}
      />
      <FilterChips
        label={t('incidents.suggestions')}
        options={suggestions}
        value={pace}
        onChange={(value) => setValue('pace', value, { shouldValidate: true })}
      />
    </IncidentFrame>
  );
}
