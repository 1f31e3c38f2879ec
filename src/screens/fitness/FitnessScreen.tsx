import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDay, FormDuration, FormMeasure, useSchemaForm } from '@/components/forms';
import { Unavailable } from '@/components/roster/Unavailable';
import { FilterChips, FormScreen, Row, Stack, Text, useConfirm } from '@/components/ui';
import { effortPatches } from '@/domain/effort';
import type { Effort, Member } from '@/domain/entities';
import { canEditFitness } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useCan, useMe, useSave, useTeam } from '@/hooks/useTeam';
import { getLocalDay, MINUTE_MS } from '@/lib/time';
import { EffortEffect } from './EffortEffect';
import { createEffortSchema } from './effortSchema';
import { PaceCard } from './PaceCard';
import { RunnerPicker } from './RunnerPicker';

const USUAL_KM = [
  ['five', 5],
  ['ten', 10],
  ['half', 21.098],
  ['full', 42.195],
] as const;

function EffortForm({ runner }: { runner: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const format = useFormat();
  const save = useSave();
  const { notices } = useStores();
  const { membersById } = useTeam();
  const isMine = useMe().id === runner.id;
  const isLead = useCan('editAnyFitness');
  const today = getLocalDay(useNow(MINUTE_MS));
  const { fitness } = runner;
  const { control, formState, handleSubmit, setValue, trigger } = useSchemaForm(
    createEffortSchema(today, format),
    {
      distanceKm: fitness?.distanceKm,
      durationSec: fitness?.durationSec,
      runDate: fitness?.runDate ?? today,
    },
  );
  const { isDirty, isSubmitted } = formState;
  const { distanceKm, durationSec } = useWatch({ control });
  const typed = distanceKm && durationSec ? { distanceKm, durationSec } : null;

  // The pace error sits under the time, and a new distance may mend it.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [distanceKm, isSubmitted, trigger]);

  async function submit(effort: Effort) {
    // An untouched form must not undo what a teammate changed while it was open.
    const patches = isDirty ? effortPatches(runner, effort) : [];
    if (patches.length > 0) {
      // A first effort has no earlier one to go back to.
      if (!(await save(patches, fitness ? t('fitness.saved') : undefined))) return;
      if (!fitness) notices.getState().show({ text: t('fitness.saved') });
    }
    navigation.goBack();
  }

  async function turnTo(memberId: string) {
    const question = {
      title: t('fitness.unsaved', { name: format.name(runner) }),
      text: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) navigation.navigate('Fitness', { memberId });
  }

  return (
    <FormScreen
      title={t(isMine ? 'fitness.mine' : 'fitness.theirs')}
      isDirty={isDirty}
      onSave={handleSubmit(submit)}
    >
      {isLead && <RunnerPicker runner={runner} onPick={turnTo} />}
      <Text tone="secondary">{t('fitness.intro')}</Text>
      <Stack gap="xs">
        <Row gap="md" align="flex-start">
          <FormMeasure
            control={control}
            name="distanceKm"
            measure="distance"
            label={t('fitness.distance')}
            grow
          />
          <FormDuration control={control} name="durationSec" label={t('fitness.time')} grow />
        </Row>
        <FilterChips
          label={t('fitness.usual.label')}
          options={USUAL_KM.map(([name, value]) => ({ value, label: t(`fitness.usual.${name}`) }))}
          value={USUAL_KM.find(([, km]) => km.toFixed(1) === distanceKm?.toFixed(1))?.[1]}
          onChange={(km) => setValue('distanceKm', km, { shouldDirty: true })}
        />
      </Stack>
      <PaceCard typed={typed} />
      <FormDay control={control} name="runDate" label={t('fitness.date')} max={today} />
      <EffortEffect runner={runner} typed={typed} />
      {fitness && (
        <Text variant="small" tone="faint">
          {t('fitness.updated', {
            name: format.name(membersById.get(fitness.updatedBy ?? '')),
            date: format.date(fitness.updatedAt),
          })}
        </Text>
      )}
    </FormScreen>
  );
}

export function FitnessScreen({ route }: { route: { params?: { memberId: string } } }) {
  const { t } = useTranslation();
  const me = useMe();
  const team = useTeam();
  const runner = team.membersById.get(route.params?.memberId ?? me.id);
  if (runner && canEditFitness(team, me, runner.id)) return <EffortForm key={runner.id} runner={runner} />;
  return <Unavailable title={t('fitness.theirs')} lost={runner ? 'role' : 'member'} />;
}
