// Undo. The log only grows, so an undo is a new action that writes the previous values back.
import type { Change } from '@shared/change';
import { isCreatedBy, ONLY_ROW, SERVER_DEVICE } from '@shared/ids';
import { isRetiredField, personalTables, type Table, tables } from '@shared/tables';
import { blankContact, blankPreferences } from '@/domain/blanks';
import type { Patch, Team } from '@/domain/entities';
import { omitOverwrittenFields } from './drafting';
import { foldMigratedRows } from './merge/format1';
import type { Rows } from './merge/rows';

type Values = Record<string, unknown>;
type EditableTable = Exclude<Table, 'devices' | 'voids' | 'summaries'>;

const editableTables = Object.keys(tables).filter(
  (table): table is EditableTable => !['devices', 'voids', 'summaries'].includes(table),
);

/** These have rules of their own, such as the last captain and the locked legs, which their screens keep. */
const GUARDED_FIELDS = ['role', 'position', 'reopened'];

const isGuarded = ({ table, set }: Patch): boolean =>
  GUARDED_FIELDS.some((field) => field in set) || (table !== 'fitness' && 'deleted' in set);

export const isRevertible = (change: Change): boolean =>
  change.device !== SERVER_DEVICE &&
  change.patches.every((patch) => !isCreatedBy(patch.id, change) && !isGuarded(patch));

const getRowsById = (rows: Rows, table: EditableTable): ReadonlyMap<string, Values> =>
  table === 'team' || table === 'race' ? new Map([[ONLY_ROW, rows[table]]]) : rows[table];

/** The values that make `row` read as if it had never been created. */
function getAbsentValues(table: EditableTable, row: Values): Values {
  if (table === 'contacts') return blankContact;
  if (table === 'preferences') return blankPreferences;
  return { ...row, deleted: true };
}

function buildRestorePatch(table: EditableTable, id: string, before: Values, after: Values): Patch {
  const fields = Object.keys(tables[table].fields).filter((field) => !isRetiredField(table, field));
  const changedFields = fields.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  // A personal row is written whole.
  const restoredFields = personalTables.includes(table) && changedFields.length > 0 ? fields : changedFields;
  return { table, id, set: Object.fromEntries(restoredFields.map((field) => [field, before[field]])) };
}

/** `action` is the changes of one save. A field that a later change has written is left alone. */
export function buildUndoPatches({ changes }: Team, action: readonly Change[]): Patch[] {
  const isInAction = (change: Change) =>
    action.some(
      ({ id, logicalTimestamp }) => id === change.id && logicalTimestamp === change.logicalTimestamp,
    );
  const firstIndex = changes.findIndex(isInAction);
  if (firstIndex < 0) return [];
  const earlierChanges = changes.slice(0, firstIndex);
  const before = foldMigratedRows(earlierChanges);
  const after = foldMigratedRows([...earlierChanges, ...changes.filter(isInAction)]);

  const patches = editableTables.flatMap((table) => {
    const rowsBefore = getRowsById(before, table);
    return (
      [...getRowsById(after, table)]
        // Deleting a member that the action added also hides their personal rows.
        .filter(([id]) => !personalTables.includes(table) || before.members.has(id))
        .map(([id, row]) =>
          buildRestorePatch(table, id, rowsBefore.get(id) ?? getAbsentValues(table, row), row),
        )
    );
  });
  const laterChanges = changes.slice(firstIndex).filter((change) => !isInAction(change));
  return omitOverwrittenFields(patches, laterChanges);
}
