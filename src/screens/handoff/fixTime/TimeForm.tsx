// Sets an exchange's time: as a correction, or as one heard by phone or radio.
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormClock, useSchemaForm } from '@/components/forms';
import { FilterChips, ListGroup, SwitchRow, Text } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { findOrderConflict, buildRecordPatch } from '@/domain/handoffs';
import { getRealHandoff } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/i18n';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { MINUTE_MS } from '@/lib/time';
import { getClockSkewMs } from '@/raceDay/clockSkews';
import { CLOCK_ERROR_MS } from '@/raceDay/recordBounds';
import { IncidentFrame } from '../../incidents/IncidentFrame';
import { useIncidentTeam, useOpenedAt } from '../../incidents/useIncidentTeam';
import { usePlausibility } from './usePlausibility';

const OFFSETS_MIN = [1, 2, 3, 5, 10];

interface Props {
  exchangeNumber: number;
  pressedAt?: number;
  wasHeard?: boolean;
  onDone?(): void;
  children: ReactNode;
}

const createSchema = (team: Team, exchangeNumber: number, format: Format) =>
  z.object({
    at: z.number().superRefine((at, context) => {
      const conflict = findOrderConflict(team, exchangeNumber, at);
      if (!conflict) return;
      context.addIssue(
        i18n.t(
          conflict.exchangeNumber < exchangeNumber ? 'handoff.fix.mustFollow' : 'handoff.fix.mustPrecede',
          {
            exchange: getExchangeLabels(team, conflict.exchangeNumber).short,
            time: format.clock(conflict.at, { seconds: true, weekday: true }),
          },
        ),
      );
    }),
  });

export function TimeForm({ exchangeNumber, pressedAt, wasHeard = false, onDone, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const openedAt = useOpenedAt();
  const { referenceAt, confirmTime } = usePlausibility(exchangeNumber);
  const handoff = getRealHandoff(team, exchangeNumber);
  const unskewedAt = handoff && handoff.at - getClockSkewMs(team, handoff);
  // A record from a wrong clock is no basis for a correction: its day or am/pm may be wrong.
  const recordedAt =
    unskewedAt && Math.abs(unskewedAt - referenceAt) < CLOCK_ERROR_MS ? unskewedAt : undefined;
  const schema = createSchema(team, exchangeNumber, format);
  const { control, setValue, handleSubmit, formState } = useSchemaForm(schema, {
    at: recordedAt ?? pressedAt,
  });
  const at = useWatch({ control, name: 'at' });

  // A heard time never beats a tap or a correction, so it is not offered beside one.
  const canBeHeard = handoff === null || handoff.kind === 'heard';
  const [isHeard, setIsHeard] = useState(wasHeard || handoff?.kind === 'heard');
  const kind = canBeHeard && isHeard ? 'heard' : 'correction';

  const shortcuts = OFFSETS_MIN.map((minutes) => ({
    value: (recordedAt ?? pressedAt ?? openedAt) - minutes * MINUTE_MS,
    label: t(recordedAt ? 'handoff.fix.earlier' : 'format.ago', { span: format.span(minutes * 60) }),
  }));
  const submit = (save: () => Promise<void>) =>
    handleSubmit(async (values) => (await confirmTime(values.at)) && save());

  return (
    <IncidentFrame
      incident="FixTime"
      form={{ handleSubmit: submit, isDirty: formState.isDirty }}
      patches={schema.safeParse({ at }).success ? [buildRecordPatch(team, exchangeNumber, at, kind)] : []}
      doneText={t('handoff.fix.saved', {
        exchange: getExchangeLabels(team, exchangeNumber).short,
        time: format.clock(at, { seconds: true, weekday: true }),
      })}
      onDone={onDone}
    >
      {children}
      <FormClock
        control={control}
        name="at"
        label={t('handoff.fix.time')}
        reference={referenceAt}
        hint={handoff ? describeRecordTime(handoff, team, format) : t('handoff.fix.unrecorded')}
      />
      <FilterChips
        label={t('incidents.suggestions')}
        options={shortcuts}
        value={at}
        onChange={(value) => setValue('at', value, { shouldValidate: true })}
      />
      {canBeHeard && (
        <ListGroup>
          <SwitchRow
            icon="phone-outline"
            title={t('handoff.fix.heard')}
            value={isHeard}
            onChange={setIsHeard}
          />
        </ListGroup>
      )}
      <Text variant="small" tone="secondary">
        {t(`handoff.fix.precedence.${kind}`)}
      </Text>
    </IncidentFrame>
  );
}
