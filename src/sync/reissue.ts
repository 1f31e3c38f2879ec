// Signs this device's changes again after the server's changes took their sequence numbers. A row id derives from
// its change's id, so later changes that referenced those rows are repeated against the new ids.
import type { Change } from '@shared/change';
import { changeId, getRowIndex, isCreatedBy, newRow, originOf, rowId } from '@shared/ids';
import type { Patch } from '@shared/tables';
import { omitOverwrittenFields, withoutBlanks } from './drafting';

type RowIdMapper = (id: string) => string;

const REFERENCE_FIELDS = ['legId', 'runnerId'];

/** The reference fields of `patch.set` that `mapRowId` changes, with their new values. */
function getRemappedReferences(patch: Patch, mapRowId: RowIdMapper): Record<string, string> {
  const references: Record<string, string> = {};
  for (const [field, value] of Object.entries(patch.set)) {
    if (REFERENCE_FIELDS.includes(field) && typeof value === 'string' && mapRowId(value) !== value)
      references[field] = mapRowId(value);
  }
  return references;
}

function remapPatch(patch: Patch, mapRowId: RowIdMapper): Patch {
  const set = { ...patch.set, ...getRemappedReferences(patch, mapRowId) };
  return { ...patch, id: mapRowId(patch.id), set } as Patch;
}

/** Every patch of a displaced change. The rows that it created become new rows again. */
function buildReplacementPatches(change: Change, mapRowId: RowIdMapper): Patch[] {
  const mapToDraftId: RowIdMapper = (id) =>
    isCreatedBy(id, change) ? newRow(getRowIndex(id)) : mapRowId(id);
  return change.patches.map((patch) => remapPatch(patch, mapToDraftId));
}

/** For a change that stays in the log: only its writes to a remapped row, and its references to one. */
function buildFollowUpPatches(change: Change, mapRowId: RowIdMapper): Patch[] {
  return withoutBlanks(
    change.patches.map((patch) => {
      if (mapRowId(patch.id) !== patch.id) return remapPatch(patch, mapRowId);
      const references = getRemappedReferences(patch, mapRowId);
      if (patch.table === 'handoffs') return { ...patch, set: { ...references, at: patch.set.at } };
      return { ...patch, set: references };
    }),
  );
}

/** `changes` is a snapshot of the log in logical timestamp order. `issue` signs and stores one new change as `device`. */
export async function reissueChanges(
  changes: readonly Change[],
  device: number,
  displacedIds: ReadonlySet<string>,
  issue: (patches: Patch[]) => Promise<Change[]>,
): Promise<void> {
  const replacementsById = new Map<string, Change>();
  const mapRowId: RowIdMapper = (id) => {
    const replacement = replacementsById.get(changeId(originOf(id)));
    return replacement ? rowId(replacement, getRowIndex(id)) : id;
  };

  for (const [index, change] of changes.entries()) {
    if (change.device !== device) continue;
    const isDisplaced = displacedIds.has(change.id);
    const remappedPatches = isDisplaced
      ? buildReplacementPatches(change, mapRowId)
      : buildFollowUpPatches(change, mapRowId);
    if (remappedPatches.length === 0) continue;
    // The new change gets the latest logical timestamp, so it would otherwise override edits made after the original.
    const patches = omitOverwrittenFields(remappedPatches, changes.slice(index + 1));
    if (patches.length === 0) continue;
    const [newChange] = await issue(patches);
    if (isDisplaced && newChange) replacementsById.set(change.id, newChange);
  }
}
