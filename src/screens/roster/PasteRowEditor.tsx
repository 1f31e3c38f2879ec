// Corrects one row of a pasted list in place, by the rules of the member and fitness forms.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { limits } from '@shared/limits';
import { hasVisibleText } from '@shared/names';
import {
  getChangedValues,
  FormChoice,
  FormDay,
  FormDuration,
  FormMeasure,
  FormText,
  useSchemaForm,
} from '@/components/forms';
import { Button, Row, Stack, Text } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { getNameKey } from '@/domain/roster/names';
import { listAvailableVans } from '@/domain/roster/vans';
import type { Correction, ListedRunner } from '@/domain/runnerList';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { space } from '@/theme';
import { createEffortSchema } from '../fitness/effortSchema';
import { createMemberSchema } from './member/schemas';

interface Props {
  runner: ListedRunner;
  otherNames: string[];
  today: string;
  onSave(correction: Correction): void;
  onClose(): void;
}

/** The effort may be left out whole. A name that is on the roster is allowed, and means that member. */
const createRowSchema = (team: Team, otherNames: string[], today: string, format: Format) =>
  createMemberSchema(team, undefined)
    .pick({ isDriver: true, phone: true, note: true })
    .extend({
      name: z
        .string()
        .trim()
        .max(limits.nameChars)
        .refine(hasVisibleText, i18n.t('roster.member.nameMissing'))
        .refine(
          (name) => !otherNames.map(getNameKey).includes(getNameKey(name)),
          i18n.t('runnerList.cause.repeated'),
        ),
      van: z.literal([1, 2]).nullable(),
      distanceKm: z.number().nullable(),
      durationSec: z.number().nullable(),
      runDate: z.string(),
    })
    .superRefine((values, context) => {
      if (values.distanceKm === null && values.durationSec === null) return;
      for (const { path, message } of createEffortSchema(today, format).safeParse(values).error?.issues ?? [])
        context.addIssue({ code: 'custom', path, message });
    });

export function PasteRowEditor({ runner, otherNames, today, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { name, van, phone, note, isDriver, effort, line } = runner;
  const form = useSchemaForm(createRowSchema(team, otherNames, today, format), {
    name,
    van,
    phone,
    note,
    isDriver,
    ...(effort ?? { distanceKm: null, durationSec: null, runDate: today }),
  });
  const { control } = form;
  const vans = listAvailableVans(team.race);

  // Only changed values become corrections, so that the others still follow the text and the answers.
  const submit = form.handleSubmit((values) => {
    const { distanceKm, durationSec, runDate, ...details } = values;
    const correction: Correction = getChangedValues(form, details);
    if (Object.keys(getChangedValues(form, { distanceKm, durationSec, runDate })).length > 0)
      correction.effort = distanceKm && durationSec ? { distanceKm, durationSec, runDate } : null;
    onSave(correction);
    onClose();
  });

  return (
    <Stack gap="lg" style={styles.editor}>
      <Text variant="small" tone="secondary" numberOfLines={3}>
        {t('runnerList.editor.pasted', { line })}
      </Text>
      <FormText
        control={control}
        name="name"
        label={t('roster.member.name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={limits.nameChars}
      />
      <Row gap="md" align="flex-start">
        <FormMeasure
          grow
          control={control}
          name="distanceKm"
          measure="distance"
          label={t('fitness.distance')}
        />
        <FormDuration grow control={control} name="durationSec" label={t('fitness.time')} />
      </Row>
      <FormDay control={control} name="runDate" label={t('fitness.date')} max={today} />
      <FormChoice
        control={control}
        name="isDriver"
        label={t('roster.member.duty')}
        options={[
          { value: false, label: t('roster.member.running') },
          { value: true, label: t('roster.member.driving') },
        ]}
      />
      {vans.length > 1 && (
        <FormChoice
          control={control}
          name="van"
          label={t('roster.member.van')}
          options={vans.map((value) => ({ value, label: format.van(value) }))}
        />
      )}
      <FormText
        control={control}
        name="phone"
        label={t('roster.member.phone')}
        inputMode="tel"
        maxLength={limits.phoneChars}
      />
      <FormText control={control} name="note" label={t('roster.member.note')} maxLength={limits.noteChars} />
      <Row justify="flex-end">
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('runnerList.editor.done')} onPress={submit} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ editor: { padding: space.lg } });
