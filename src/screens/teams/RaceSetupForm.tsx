// The one form for a new team's race and for editing it later.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { changedValues, FormDateTime, FormNumber, FormText, useSchemaForm } from '@/components/forms';
import { Banner, FormScreen, ListGroup, Section, SwitchRow } from '@/components/ui';
import { getErrorText } from '@/i18n/errorText';
import { fromWallTime, toWallTime } from '@/lib/time';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { type SetupRules, setupSchema, type SetupValues } from './schemas';
import { TimeZoneField } from './TimeZoneField';

interface Props extends SetupRules {
  initial: SetupValues;
  saveLabel?: string;
  onSave(values: SetupValues, changed: Partial<SetupValues>): Promise<CloudErrorCode | null>;
}

const dirty = { shouldDirty: true };

export function RaceSetupForm({ initial, saveLabel, onSave, ...rules }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(setupSchema(rules), initial);
  const { control, setValue } = form;
  const [timeZone, startAt, teamStartAt] = useWatch({
    control,
    name: ['timeZone', 'startAt', 'teamStartAt'],
  });
  const [errorCode, setErrorCode] = useState<CloudErrorCode | null>(null);
  const save = form.handleSubmit(async (values) =>
    setErrorCode(await onSave(values, changedValues(form, values))),
  );

  /** A 06:00 start stays a 06:00 start, in the new zone. */
  function moveTo(zone: string) {
    const moved = (at: number) => fromWallTime(toWallTime(at, timeZone), zone);
    setValue('timeZone', zone, dirty);
    setValue('startAt', moved(startAt), dirty);
    if (teamStartAt !== null) setValue('teamStartAt', moved(teamStartAt), dirty);
  }

  return (
    <FormScreen
      title={t('teams.setup.title')}
      saveLabel={saveLabel}
      isDirty={form.formState.isDirty}
      onSave={save}
      footer={errorCode && <Banner tone="error" text={getErrorText(errorCode)} />}
    >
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
      <TimeZoneField value={timeZone} onChange={moveTo} />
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
      <FormNumber
        control={control}
        name="legCount"
        label={t('teams.setup.legCount')}
        hint={t('teams.setup.legCountHint')}
        places={0}
      />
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
