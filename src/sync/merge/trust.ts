// Which changes have effect. A phone asks only whether the author was ever given the role needed, so the answer
// does not depend on the order of arrival. The server judges by the roles at delivery and voids the difference.
import type { Change } from '@shared/change';
import { originOf, SERVER_DEVICE } from '@shared/ids';
import type { Patch, Role } from '@shared/tables';
import { mayWrite, outranks } from '@/domain/roles';
import { addTo } from '@/lib/collections';

export function effectiveChanges(changes: readonly Change[]): Change[] {
  const memberOfDevice = new Map<number, string>();
  const highestRole = new Map<string, Role>();
  const everRanLeg = new Map<string, string[]>();
  const everClaimed = new Map<string, string[]>();

  function learnFrom({ table, id, set }: Patch): void {
    if (table === 'devices' && set.memberId) memberOfDevice.set(Number(id), set.memberId);
    if (table === 'legs' && set.runnerId) addTo(everRanLeg, id, set.runnerId);
    if (table !== 'members') return;
    if (set.claimedBy) addTo(everClaimed, id, set.claimedBy);
    if (set.role && outranks(set.role, highestRole.get(id) ?? 'runner')) highestRole.set(id, set.role);
  }

  function isOwn(author: string, { table, id }: Patch): boolean {
    if (table === 'handoffs') return memberOfDevice.get(originOf(id).device) === author;
    const people = table === 'legs' ? (everRanLeg.get(id) ?? []) : [id];
    return people.some((person) => person === author || everClaimed.get(person)?.includes(author));
  }

  function isAllowed({ device, patches }: Change): boolean {
    if (device === SERVER_DEVICE) return true;
    const author = memberOfDevice.get(device);
    if (!author) return false;
    const role = highestRole.get(author) ?? 'runner';
    return patches.every((patch) => mayWrite(role, patch, () => isOwn(author, patch)));
  }

  // Each accepted change may give the right to others, so go round until a pass accepts nothing more.
  const denied = new Set(changes);
  for (let before = Infinity; denied.size < before;) {
    before = denied.size;
    for (const change of denied) {
      if (change.fault || !isAllowed(change)) continue;
      denied.delete(change);
      change.patches.forEach(learnFrom);
    }
  }
  return changes.filter((change) => !denied.has(change));
}
