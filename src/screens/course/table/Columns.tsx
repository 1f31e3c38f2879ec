// How each column is read, and in which units. It opens by itself whenever the table does not read as legs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Icon, ListGroup, ListRow, PickerSheet, Tag } from '@/components/ui';
import { withRole } from '@/domain/course/table/readTable';
import { type Role, roles, type TableReading } from '@/domain/course/table/types';
import { i18n } from '@/i18n';
import { quoted } from '@/i18n/importProblems';
import { UnitChoice } from './UnitChoice';
import type { TableImport } from './useTableImport';

export type Column = TableReading['columns'][number];

const nameOf = ({ heading, index }: Column) =>
  quoted(heading) || i18n.t('imports.table.column', { number: index + 1 });
const roleName = (role: Role | null) => i18n.t(`imports.role.${role ?? 'none'}`);

export function Columns({
  table: { answers, answer },
  reading,
  onChoose,
}: {
  table: TableImport;
  reading: TableReading;
  onChoose(column: Column): void;
}) {
  const { t } = useTranslation();
  const { columns, questions, refusal, distanceUnit, heightUnit } = reading;
  const [isOpenByChoice, setIsOpenByChoice] = useState<boolean>();
  const asks = (about: string) => questions.some((question) => question.about === about);
  const isOpen =
    isOpenByChoice ??
    (!!refusal || asks('distanceColumn') || (asks('columns') && !answers?.areColumnsChecked));

  return (
    <>
      <ListGroup>
        <ListRow
          icon="table-cog"
          tone="accent"
          title={t('imports.table.columns')}
          detail={t('imports.table.columnsRead', {
            used: columns.filter(({ role }) => role).length,
            all: columns.length,
          })}
          right={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={22} tone="faint" />}
          onPress={() => setIsOpenByChoice(!isOpen)}
        />
        {isOpen &&
          columns.map((column) => (
            <ListRow
              key={column.index}
              title={nameOf(column)}
              detail={quoted(column.samples.slice(0, 3).join(' · '))}
              right={<Tag label={roleName(column.role)} tone={column.role ? 'primary' : 'faint'} />}
              onPress={() => {
                setIsOpenByChoice(true);
                onChoose(column);
              }}
            />
          ))}
      </ListGroup>
      {isOpen && distanceUnit && !asks('distanceUnit') && (
        <Field label={t('imports.table.distanceUnit')}>
          <UnitChoice
            label={t('imports.table.distanceUnit')}
            units={['km', 'mi', 'm']}
            value={distanceUnit}
            onChange={(unit) => answer({ distanceUnit: unit })}
          />
        </Field>
      )}
      {isOpen && heightUnit && !asks('heightUnit') && (
        <Field label={t('imports.table.heightUnit')}>
          <UnitChoice
            label={t('imports.table.heightUnit')}
            units={['m', 'ft']}
            value={heightUnit}
            onChange={(unit) => answer({ heightUnit: unit })}
          />
        </Field>
      )}
    </>
  );
}

/** Keep it outside the preview's list: in a browser, a list within a list does not scroll. */
export function RolePicker({
  table,
  column,
  onClose,
}: {
  table: TableImport;
  column: Column;
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('imports.table.columnHolds', { column: nameOf(column) })}
      options={[null, ...roles].map((value) => ({ value, label: roleName(value) }))}
      value={column.role}
      onPick={(role) => table.answer(withRole(table.answers, column.index, role))}
      onClose={onClose}
    />
  );
}
