// What a phone checks before it signs a change of its own.
import type { Change, Draft } from '@shared/change';
import { isCreatedBy, isNewRow, newRow } from '@shared/ids';
import { limits } from '@shared/limits';
import { isPersonalPatch, resolvePatches } from '@shared/patches';
import type { Patch, Team } from '@/domain/entities';
import { isWithdrawn } from '@/domain/handoffs';
import { canWrite } from '@/domain/roles';

type SaveErrorCode =
  'storage' | 'closed' | 'role' | 'invalid' | 'tooManyChanges' | 'tooManyLegs' | 'tooManyMembers';

/** Nothing was saved, shown or sent. */
export class SaveError extends Error {
  constructor(
    readonly errorCode: SaveErrorCode,
    cause?: unknown,
  ) {
    super(`The change was not saved: ${errorCode}`, { cause });
  }
}

function exceedsLimit(team: Team, patches: readonly Patch[], table: 'legs' | 'members'): boolean {
  let growth = 0;
  for (const patch of patches) {
    if (patch.table !== table) continue;
    if (patch.set.deleted) growth--;
    else if (isNewRow(patch.id) || patch.set.deleted === false) growth++;
  }
  return growth > 0 && team[table].length + growth > limits[table];
}

export function validateDraft(team: Team, memberId: string, patches: readonly Patch[]): SaveErrorCode | null {
  const role = team.membersById.get(memberId)?.role ?? 'runner';
  if (!patches.every((patch) => canWrite(team, { id: memberId, role }, patch))) return 'role';
  if (patches.every(({ table }) => table === 'handoffs')) return null;
  if (team.changes.length >= limits.changes) return 'tooManyChanges';
  if (exceedsLimit(team, patches, 'legs')) return 'tooManyLegs';
  return exceedsLimit(team, patches, 'members') ? 'tooManyMembers' : null;
}

/** Drops fields that are undefined, then patches that write nothing. */
export const omitEmptyPatches = (patches: readonly Patch[]): Patch[] =>
  patches.flatMap((patch) => {
    const fields = Object.entries(patch.set).filter(([, value]) => value !== undefined);
    return fields.length > 0 ? [{ ...patch, set: Object.fromEntries(fields) }] : [];
  });

/**
 * One action as consecutive changes: its shared patches first, then each personal patch alone. A personal patch may
 * refer to a `newRow` that the shared patches create.
 */
export function splitDraft(draft: Draft): Draft[] {
  const sharedPatches = draft.patches.filter((patch) => !isPersonalPatch(patch));
  const personalPatches = resolvePatches(draft.patches.filter(isPersonalPatch), draft);
  return [sharedPatches, ...personalPatches.map((patch) => [patch])]
    .filter((patches) => patches.length > 0)
    .map((patches, index) => ({ ...draft, seq: draft.seq + index, patches }));
}

/** Removes from `patches` each field that one of `laterChanges` writes on the same row. */
export function omitOverwrittenFields(patches: readonly Patch[], laterChanges: readonly Change[]): Patch[] {
  const getFieldKey = ({ table, id }: Patch, field: string) => `${table} ${id} ${field}`;
  const overwrittenKeys = new Set(
    laterChanges
      .flatMap((change) => change.patches)
      .flatMap((patch) => Object.keys(patch.set).map((field) => getFieldKey(patch, field))),
  );
  return omitEmptyPatches(
    patches.map((patch) => {
      const fields = Object.entries(patch.set).filter(
        ([field]) => !overwrittenKeys.has(getFieldKey(patch, field)),
      );
      return { ...patch, set: Object.fromEntries(fields) };
    }),
  );
}

/** Patches that record again, as new rows, the taps that `change` created and that are not deleted or reopened. */
export function copyLiveTaps({ records }: Team, change: Change): Patch[] {
  return records.flatMap(({ id, legId, at, kind, recordStatus }, index) =>
    isCreatedBy(id, change) && kind === 'tap' && !isWithdrawn({ recordStatus })
      ? [{ table: 'handoffs', id: newRow(index), set: { legId, at, kind } }]
      : [],
  );
}
