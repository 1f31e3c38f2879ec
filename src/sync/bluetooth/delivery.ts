// Whether changes are known to have reached another van over Bluetooth.
import type { ChangeNumber } from '@shared/ids';
import type { Van } from '@shared/tables';
import type { Team } from '@/domain/entities';
import { ownerOfDevice } from '@/domain/race';
import { hasNumber, unpackRanges } from './ranges';
import type { PeerStatus } from './status';

/** True if one phone of a member of `van` has confirmed to this phone that it stores all of `changes`. */
export function isHeldByVan(
  team: Team,
  peers: readonly PeerStatus[],
  van: Van,
  changes: readonly ChangeNumber[],
): boolean {
  return peers
    .filter(({ device }) => ownerOfDevice(team, device)?.van === van)
    .map(({ heldRanges }) => unpackRanges(heldRanges))
    .some((ranges) => changes.every((change) => hasNumber(ranges, change)));
}
