// Takes back an edit from the past. The log only grows, so this is a new change that puts the old values back.
import type { Change } from '@shared/change';
import { isCreatedBy, SERVER_DEVICE } from '@shared/ids';
import type { Patch, Team } from '@/domain/entities';
import { undoPatches } from '@/domain/undo';
import { omitOverwrittenFields } from './drafting';
import { deriveTeam } from './merge';

/** These have rules of their own, such as the last captain and the locked legs, which their screens keep. */
const GUARDED_FIELDS = ['role', 'position', 'deleted'];

export const isRevertible = (change: Change): boolean =>
  change.device !== SERVER_DEVICE &&
  change.patches.every(
    ({ id, set }) => !isCreatedBy(id, change) && !GUARDED_FIELDS.some((field) => field in set),
  );

/** Leaves alone each field that a later change has set. */
export function revertPatches({ changes }: Team, change: Change): Patch[] {
  const index = changes.findIndex(({ id }) => id === change.id);
  if (index < 0) return [];
  const patches = undoPatches(deriveTeam(changes.slice(0, index)), change.patches);
  return omitOverwrittenFields(patches, changes.slice(index + 1));
}
