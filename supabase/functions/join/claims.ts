// A claim overwrites the claimer's van, so only the log still holds the earlier one.
import type { Change } from '../_shared/change.ts';
import type { Van } from '../_shared/tables.ts';

/** The van that the latest claimer of `entryId` was in before that claim. */
export function findVanBeforeClaim(changes: readonly Change[], entryId: string): Van | undefined {
  const vansByMember = new Map<string, Van>();
  let vanBeforeClaim: Van | undefined;
  for (const { table, id, set } of changes.flatMap(({ patches }) => patches)) {
    if (table !== 'members') continue;
    if (id === entryId && set.claimedBy) vanBeforeClaim = vansByMember.get(set.claimedBy);
    if (set.van) vansByMember.set(id, set.van);
  }
  return vanBeforeClaim;
}
