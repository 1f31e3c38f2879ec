// Moves the records of one handoff to another exchange, with their times unchanged.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, ListGroup, ListRow, SwitchRow } from '@/components/ui';
import type { Handoff } from '@/domain/entities';
import {
  buildDeleteRecordPatch,
  listRecordsOfSameHandoff,
  buildMoveRecordPatch,
  findOrderConflict,
} from '@/domain/handoffs';
import { useFormat } from '@/hooks/useFormat';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { getExchangeLabels } from '@/i18n/exchange';
import { findBestExchange } from '@/raceDay/recordChecks';
import { describeOrderConflict } from '../../incidents/describeOrderConflict';
import { IncidentFrame } from '../../incidents/IncidentFrame';
import { useIncidentTeam, usePreview } from '../../incidents/useIncidentTeam';
import { ExchangeField } from './ExchangeField';

interface Props {
  exchangeNumber: number;
  records: readonly Handoff[];
  /** Selected at first, with the other records of the same handoff. */
  initialRecord: Handoff;
  onDone?(): void;
  children: ReactNode;
}

export function MoveForm({ exchangeNumber, records, initialRecord, onDone, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const [selectedIds, setSelectedIds] = useState(() =>
    listRecordsOfSameHandoff(team, initialRecord).map(({ id }) => id),
  );
  const [selectedTarget, setSelectedTarget] = useState<number>();

  const selected = records.filter(({ id }) => selectedIds.includes(id));
  const { at } = selected[0] ?? initialRecord;
  const teamWithout = usePreview(selected.map(({ id }) => buildDeleteRecordPatch(id)));
  const target = selectedTarget ?? findBestExchange(teamWithout, at) ?? exchangeNumber;
  const isMoved = target !== exchangeNumber;
  const toggleRecord = (id: string, isSelected: boolean) =>
    setSelectedIds(isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));

  return (
    <IncidentFrame
      incident="FixTime"
      patches={isMoved ? selected.map(({ id }) => buildMoveRecordPatch(team, id, target)) : []}
      problem={
        isMoved ? describeOrderConflict(team, findOrderConflict(teamWithout, target, at), format) : null
      }
      doneText={t('handoff.fix.moved', { exchange: getExchangeLabels(team, target).short })}
      onDone={onDone}
    >
      {children}
      <Field label={t('handoff.fix.records')}>
        <ListGroup>
          {records.map((record) => {
            const row = { icon: 'timer-outline', title: describeRecordTime(record, team, format) } as const;
            return records.length === 1 ? (
              <ListRow key={record.id} {...row} />
            ) : (
              <SwitchRow
                key={record.id}
                {...row}
                value={selected.includes(record)}
                onChange={(isSelected) => toggleRecord(record.id, isSelected)}
              />
            );
          })}
        </ListGroup>
      </Field>
      <ExchangeField
        label={t('handoff.fix.target')}
        near={exchangeNumber}
        value={isMoved ? target : selectedTarget}
        onChange={setSelectedTarget}
      />
    </IncidentFrame>
  );
}
