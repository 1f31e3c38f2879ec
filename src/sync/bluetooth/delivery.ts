// Whether changes are known to have reached another van over Bluetooth.
import type { ChangeNumber } from '@shared/ids';
import type { Van } from '@shared/tables';
import type { Team } from '@/domain/entities';
import { getDeviceOwner } from '@/domain/race';
import { hasNumber, unpackRanges } from './ranges';
import type { PeerStatus } from './status';

const listVanPhones = (team: Team, peers: readonly PeerStatus[], van: Van) =>
  peers.flatMap(({ device, heldRanges }) => {
    const owner = getDeviceOwner(team, device);
    return owner?.van === van ? { ownerId: owner.id, ranges: unpackRanges(heldRanges) } : [];
  });

/** True if one phone of a member of `van` has confirmed to this phone that it stores all of `changes`. */
export function isHeldByVan(
  team: Team,
  peers: readonly PeerStatus[],
  van: Van,
  changes: readonly ChangeNumber[],
): boolean {
  return listVanPhones(team, peers, van).some(({ ranges }) =>
    changes.every((change) => hasNumber(ranges, change)),
  );
}

/**
 * Returns a test of whether a change has reached the vehicle of `van`. One member may be out running, so the phones of
 * two must have confirmed it, unless only one has an account.
 */
export function createDeliveryTest(
  team: Team,
  peers: readonly PeerStatus[],
  van: Van,
): (change: ChangeNumber) => boolean {
  const phones = listVanPhones(team, peers, van);
  const accountCount = team.members.filter((member) => member.van === van && member.hasAccount).length;
  const requiredCount = accountCount > 1 ? 2 : 1;
  return (change) => {
    const ownerIds = phones.filter(({ ranges }) => hasNumber(ranges, change)).map(({ ownerId }) => ownerId);
    return new Set(ownerIds).size >= requiredCount;
  };
}
