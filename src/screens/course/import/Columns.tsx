// How each column is read, and in which units. It expands by itself whenever the table does not read as legs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Icon, ListGroup, ListRow, PickerSheet, Segmented, Tag } from '@/components/ui';
import type { Answers, Question } from '@/domain/course/questions';
import type { TableReading } from '@/domain/course/table/readTable';
import { withRole } from '@/domain/course/table/roles';
import { type Role, roles, type Unit } from '@/domain/course/table/types';
import { i18n } from '@/i18n';
import { truncateQuote } from '@/i18n/importProblems';
import type { CourseImport } from './useCourseImport';

export type Column = TableReading['columns'][number];

interface Props {
  table: TableReading;
  onAnswer(answers: Answers): void;
  onEdit(column: Column): void;
}

const columnTopics: readonly Question['about'][] = ['distanceColumn', 'columns', 'unreadColumns'];
const unitChoices: { about: 'distanceUnit' | 'heightUnit'; units: Unit[] }[] = [
  { about: 'distanceUnit', units: ['km', 'mi', 'm'] },
  { about: 'heightUnit', units: ['m', 'ft'] },
];

export const getColumnName = ({ heading, index }: Pick<Column, 'heading' | 'index'>): string =>
  truncateQuote(heading) || i18n.t('imports.table.column', { number: index + 1 });

const getRoleName = (role: Role | null) => i18n.t(`imports.role.${role ?? 'none'}`);

export function Columns({ table, onAnswer, onEdit }: Props) {
  const { t } = useTranslation();
  const { columns, unreadColumns, questions, rejection } = table;
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  if (columns.length === 0) return null;
  const isInQuestion = questions.some(({ about, answer }) => columnTopics.includes(about) && !answer);
  const isExpanded = isExpandedByUser ?? (!!rejection || isInQuestion);
  const getTone = ({ role, index }: Column) =>
    role ? 'primary' : unreadColumns.some((column) => column.index === index) ? 'warning' : 'faint';
  const statedUnits = unitChoices.filter(
    ({ about }) => table[about] && !questions.some((question) => question.about === about),
  );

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
          right={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} tone="faint" />}
          onPress={() => setIsExpandedByUser(!isExpanded)}
        />
        {isExpanded &&
          columns.map((column) => (
            <ListRow
              key={column.index}
              title={getColumnName(column)}
              detail={truncateQuote(column.samples.slice(0, 3).join(' · '))}
              right={<Tag label={getRoleName(column.role)} tone={getTone(column)} />}
              onPress={() => {
                setIsExpandedByUser(true);
                onEdit(column);
              }}
            />
          ))}
      </ListGroup>
      {isExpanded &&
        statedUnits.map(({ about, units }) => (
          <Field key={about} label={t(`imports.table.${about}`)}>
            <Segmented
              label={t(`imports.table.${about}`)}
              options={units.map((value) => ({ value, label: t(`imports.choice.${value}`) }))}
              value={table[about]}
              onChange={(unit) => onAnswer({ [about]: unit })}
            />
          </Field>
        ))}
    </>
  );
}

/** Keep it outside the preview's list: in a browser, a list within a list does not scroll. */
export function RolePicker({
  state,
  column,
  onClose,
}: {
  state: CourseImport;
  column: Column;
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('imports.table.columnHolds', { column: getColumnName(column) })}
      options={[null, ...roles].map((value) => ({ value, label: getRoleName(value) }))}
      value={column.role}
      onPick={(role) => state.addAnswers(withRole(state.answers, column.index, role))}
      onClose={onClose}
    />
  );
}
