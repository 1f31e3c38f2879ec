// The order in which a backlog is sent.
import { type Change, compareChanges } from '@shared/change';
import { getServerPatches, type ReadonlyLog } from '../changeLog';

/** Multiples of this, modulo 1, are spread evenly for any run of device numbers. */
const GOLDEN_RATIO = 1.618;

function getCategory(change: Change) {
  const isTrustChange =
    getServerPatches(change, 'devices').length + getServerPatches(change, 'voids').length > 0;
  if (isTrustChange) return 'trust';
  return change.patches.some(({ table }) => table === 'handoffs') ? 'handoff' : 'other';
}

/**
 * Registrations and tombstones come first, since they determine the effect of the rest; then the latest handoff of
 * `log`, the other handoffs, and everything else. Each `senderDevice` starts at a different handoff, so that phones
 * sending to one receiver at the same time send different ones.
 */
export function sortForSending(backlog: readonly Change[], log: ReadonlyLog, senderDevice: number): Change[] {
  const groups: Record<ReturnType<typeof getCategory>, Change[]> = { trust: [], handoff: [], other: [] };
  for (const change of [...backlog].sort(compareChanges)) groups[getCategory(change)].push(change);
  const { trust, handoff, other } = groups;
  const hasLatest = handoff.at(-1) === log.changes.findLast((change) => getCategory(change) === 'handoff');
  const latest = hasLatest ? handoff.splice(-1) : [];
  const startIndex = Math.floor(((senderDevice * GOLDEN_RATIO) % 1) * handoff.length);
  return [...trust, ...latest, ...handoff.slice(startIndex), ...handoff.slice(0, startIndex), ...other];
}
