// The one form for a new team's race and for editing it later.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { getChangedValues, FormDateTime, FormNumber, FormText, useSchemaForm } from '@/components/forms';
import { Banner, FormScreen, ListGroup, Section, SwitchRow, useConfirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { getErrorText } from '@/i18n/errorText';
import { fromWallTime, SECOND_MS, toWallTime } from '@/lib/time';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { RaceKindFields } from './RaceKindFields';
import { type SetupRules, setupSchema, type SetupValues } from './schemas';
import { TimeZoneField } from './TimeZoneField';

interface Props extends SetupRules {
  initial: SetupValues;
  title?: string;
  intro?: string;
  saveLabel?: string;
  isNewTeam?: boolean;
  hasStarted?: boolean;
  onSave(values: SetupValues, changed: Partial<SetupValues>): Promise<CloudErrorCode | null>;
}

const dirty = { shouldDirty: true };

export function RaceSetupForm({
  initial,
  title,
  intro,
  saveLabel,
  isNewTeam = false,
  hasStarted,
  onSave,
  ...rules
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const form = useSchemaForm(setupSchema(rules), initial);
  const { control, setValue } = form;
  const [timeZone, startAt, teamStartAt] = useWatch({
    control,
    name: ['timeZone', 'startAt', 'teamStartAt'],
  });
  const [errorCode, setErrorCode] = useState<CloudErrorCode | null>(null);
  const save = form.handleSubmit(async (values) =>
    setErrorCode(await onSave(values, getChangedValues(form, values))),
  );

  /** A 06:00 start stays 06:00 in `zone`. Once the race has started, that shift needs confirmation. */
  async function changeTimeZone(zone: string) {
    const shiftToZone = (at: number) => fromWallTime(toWallTime(at, timeZone), zone);
    const shiftSec = (shiftToZone(startAt) - startAt) / SECOND_MS;
    const question = {
      title: t('teams.setup.moveStart.title'),
      text: t(`teams.setup.moveStart.${shiftSec < 0 ? 'earlier' : 'later'}`, { span: format.span(shiftSec) }),
      confirmLabel: t('teams.setup.moveStart.confirm'),
      cancelLabel: t('teams.setup.moveStart.cancel'),
      destructive: true,
    };
    setValue('timeZone', zone, dirty);
    if (Math.abs(shiftSec) < 1 || (hasStarted && !(await confirm(question)))) return;
    setValue('startAt', shiftToZone(startAt), dirty);
    if (teamStartAt !== null) setValue('teamStartAt', shiftToZone(teamStartAt), dirty);
  }

  return (
    <FormScreen
      title={title ?? t('teams.setup.title')}
      saveLabel={saveLabel}
      isDirty={form.formState.isDirty}
      onSave={save}
      footer={errorCode && <Banner tone="error" text={getErrorText(errorCode)} />}
    >
      {!!intro && <Banner icon="content-copy" text={intro} />}
      {rules.asksName && <DisplayNameField control={control} name="displayName" />}
      <FormText
        control={control}
        name="teamName"
        label={t('teams.setup.teamName')}
        placeholder={t('teams.setup.teamPlaceholder')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="name"
        label={t('teams.setup.raceName')}
        placeholder={t('teams.setup.racePlaceholder')}
        autoCapitalize="words"
      />

      <Section title={t('teams.setup.start')} />
      <TimeZoneField value={timeZone} onChange={changeTimeZone} />
      <FormDateTime control={control} name="startAt" label={t('teams.setup.raceStart')} timeZone={timeZone} />
      <ListGroup>
        <SwitchRow
          title={t('teams.setup.hasWave')}
          detail={t('teams.setup.hasWaveDetail')}
          value={teamStartAt !== null}
          onChange={(hasWave) =>
            setValue('teamStartAt', hasWave ? startAt : null, { ...dirty, shouldValidate: true })
          }
        />
      </ListGroup>
      {teamStartAt !== null && (
        <FormDateTime
          control={control}
          name="teamStartAt"
          label={t('teams.setup.teamStart')}
          timeZone={timeZone}
        />
      )}

      <Section title={t('teams.setup.plan')} />
      <RaceKindFields form={form} isNewTeam={isNewTeam} />
      {rules.lastFilledLeg !== null && (
        <FormNumber
          control={control}
          name="legCount"
          label={t('teams.setup.legCount')}
          hint={t('teams.setup.legCountHint')}
          places={0}
        />
      )}
      <FormNumber
        control={control}
        name="bufferPct"
        label={t('teams.setup.buffer')}
        hint={t('teams.setup.bufferHint')}
        unit="%"
        places={1}
      />
    </FormScreen>
  );
}
