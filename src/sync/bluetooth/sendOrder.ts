// The order in which a backlog is sent.
import { type Change, compareChanges } from '@shared/change';
import { getServerPatches, type ReadonlyLog } from '../changeLog';

function getCategory(change: Change) {
  const isTrustChange =
    getServerPatches(change, 'devices').length + getServerPatches(change, 'voids').length > 0;
  if (isTrustChange) return 'trust';
  return change.patches.some(({ table }) => table === 'handoffs') ? 'handoff' : 'other';
}

/**
 * Registrations and tombstones come first, since they determine the effect of the rest; then the latest handoff of
 * `log`, the other handoffs, and everything else.
 */
export function sortForSending(backlog: readonly Change[], log: ReadonlyLog): Change[] {
  const groups: Record<ReturnType<typeof getCategory>, Change[]> = { trust: [], handoff: [], other: [] };
  for (const change of [...backlog].sort(compareChanges)) groups[getCategory(change)].push(change);
  const { trust, handoff, other } = groups;
  const hasLatest = handoff.at(-1) === log.changes.findLast((change) => getCategory(change) === 'handoff');
  const latest = hasLatest ? handoff.splice(-1) : [];
  return [...trust, ...latest, ...handoff, ...other];
}
