// Which changes have effect. A phone asks only whether the author was ever given the role needed, so the answer
// does not depend on the order of arrival. The server judges by the roles at delivery and voids the difference.
import { type Change, compareChanges } from '@shared/change';
import { SERVER_DEVICE } from '@shared/ids';
import type { Patch, Role, Van } from '@shared/tables';
import type { Ownership } from '@/domain/ownership';
import { isPatchAllowed, outranks } from '@/domain/roles';
import { addTo } from '@/lib/collections';
import { getServerPatches } from '../changeLog';
import { canSummarize, getCopies, getSummaryPatch } from './summaries';

/** The ids of `changes`, and of the changes that they tombstone. */
export function getSettledIds(changes: readonly Change[]): Set<string> {
  const tombstones = changes.flatMap((change) => getServerPatches(change, 'voids'));
  return new Set([...changes, ...tombstones].map(({ id }) => id));
}

/** Adds the copies in the summaries among `originals`, except those whose original or tombstone is there too. */
function addSummarizedCopies(originals: Change[], ownership: Ownership): Change[] {
  const summaries = originals.filter(getSummaryPatch);
  if (summaries.length === 0) return originals;
  const takenIds = getSettledIds(originals);
  const changes = [...originals];
  for (const summary of summaries) {
    const id = ownership.getDeviceOwnerId(summary.device) ?? '';
    const role = getSummaryPatch(summary)?.set.role ?? 'runner';
    for (const copy of getCopies(summary)) {
      if (takenIds.has(copy.id) || !canSummarize({ id, role }, copy, ownership)) continue;
      takenIds.add(copy.id);
      changes.push(copy);
    }
  }
  return changes.sort(compareChanges);
}

export function listEffectiveChanges(changes: readonly Change[]): Change[] {
  const memberOfDevice = new Map<number, string>();
  const highestRole = new Map<string, Role>();
  const everRanLeg = new Map<string, string[]>();
  const everClaimed = new Map<string, string[]>();
  const everInVan = new Map<string, Van[]>();

  function learnFrom({ table, id, set }: Patch): void {
    if (table === 'devices' && set.memberId) memberOfDevice.set(Number(id), set.memberId);
    if (table === 'legs' && set.runnerId) addTo(everRanLeg, id, set.runnerId);
    if (table !== 'members') return;
    if (set.claimedBy) addTo(everClaimed, id, set.claimedBy);
    if (set.van) addTo(everInVan, id, set.van);
    if (set.role && outranks(set.role, highestRole.get(id) ?? 'runner')) highestRole.set(id, set.role);
  }

  const historicalOwnership: Ownership = {
    getDeviceOwnerId: (device) => memberOfDevice.get(device),
    getLegRunnerIds: (legId) => everRanLeg.get(legId) ?? [],
    isSamePerson: (memberId, personId) =>
      personId === memberId || (everClaimed.get(personId) ?? []).includes(memberId),
    isInVan: (memberId, van) => (everInVan.get(memberId) ?? []).includes(van),
  };

  function isAllowed({ device, patches }: Change): boolean {
    if (device === SERVER_DEVICE) return true;
    const id = memberOfDevice.get(device);
    if (!id) return false;
    const author = { id, role: highestRole.get(id) ?? 'runner' };
    return patches.every((patch) => isPatchAllowed(author, patch, historicalOwnership));
  }

  // Each accepted change may give the right to others, so go round until a pass accepts nothing more.
  const denied = new Set(changes);
  for (let before = Infinity; denied.size < before;) {
    before = denied.size;
    for (const change of denied) {
      if (change.errorCode || !isAllowed(change)) continue;
      denied.delete(change);
      change.patches.forEach(learnFrom);
    }
  }
  const originals = changes.filter((change) => !denied.has(change));
  return addSummarizedCopies(originals, historicalOwnership);
}
