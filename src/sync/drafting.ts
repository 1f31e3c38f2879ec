// What a phone checks before it signs a change of its own.
import type { Change, Draft } from '@shared/change';
import { isNewRow, originOf } from '@shared/ids';
import { limits } from '@shared/limits';
import { failsPrecondition, isPersonalPatch, resolvePatches } from '@shared/patches';
import type { Handoff, Patch, Team } from '@/domain/entities';
import { canWrite } from '@/domain/roles';

type SaveErrorCode = 'storage' | 'role' | 'invalid' | 'tooManyChanges' | 'tooManyLegs' | 'tooManyMembers';

/** Nothing was saved, shown or sent. */
export class SaveError extends Error {
  constructor(
    readonly errorCode: SaveErrorCode,
    cause?: unknown,
  ) {
    super(`The change was not saved: ${errorCode}`, { cause });
  }
}

function overflows(team: Team, patches: readonly Patch[], table: 'legs' | 'members'): boolean {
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
  if (overflows(team, patches, 'legs')) return 'tooManyLegs';
  return overflows(team, patches, 'members') ? 'tooManyMembers' : null;
}

/** Drops fields that are undefined, then patches that write nothing. A handoff's `at` alone is not a write. */
export const withoutBlanks = (patches: readonly Patch[]): Patch[] =>
  patches.flatMap((patch) => {
    const fields = Object.entries(patch.set).filter(([, value]) => value !== undefined);
    return fields.some(([field]) => field !== 'at') ? [{ ...patch, set: Object.fromEntries(fields) }] : [];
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

/** Removes from `patches` each field that one of `laterChanges` writes on the same row. Keeps a handoff's `at`. */
export function omitOverwrittenFields(patches: readonly Patch[], laterChanges: readonly Change[]): Patch[] {
  const getFieldKey = ({ table, id }: Patch, field: string) => `${table} ${id} ${field}`;
  const overwrittenKeys = new Set(
    laterChanges
      .flatMap((change) => change.patches)
      .flatMap((patch) => Object.keys(patch.set).map((field) => getFieldKey(patch, field))),
  );
  return withoutBlanks(
    patches.map((patch) => {
      const fields = Object.entries(patch.set).filter(
        ([field]) => field === 'at' || !overwrittenKeys.has(getFieldKey(patch, field)),
      );
      return { ...patch, set: Object.fromEntries(fields) };
    }),
  );
}

/** If `set.at` is given, it also finds a record that has been reissued under a new id. */
function findTargetRecord({ records }: Team, patch: Patch<'handoffs'>): Handoff | undefined {
  const { id, set } = patch;
  const recordById = records.find((record) => record.id === id);
  if (recordById && !failsPrecondition(patch, recordById)) return recordById;
  return records.find(({ device, at }) => device === originOf(id).device && at === set.at);
}

/** Adds the record's `at` to each handoff update, so that it cannot apply to another record with the same id. */
export function addHandoffPreconditions(team: Team, patches: readonly Patch[]): Patch[] {
  return patches.map((patch) => {
    if (patch.table !== 'handoffs' || isNewRow(patch.id)) return patch;
    const record = findTargetRecord(team, patch);
    return record ? { ...patch, id: record.id, set: { ...patch.set, at: record.at } } : patch;
  });
}
