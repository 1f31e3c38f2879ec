// Which rows belong to a member. Forms ask about the team as it stands, and the merge about its whole history.
import { isNewRow, getOrigin } from '@shared/ids';
import type { Patch, Team, Van } from './entities';
import { findPerson } from './race';

export interface Ownership {
  getDeviceOwnerId(device: number): string | undefined;
  getLegRunnerIds(legId: string): readonly string[];
  /** True if `personId` is `memberId`, or a roster entry that `memberId` claimed. */
  isSamePerson(memberId: string, personId: string): boolean;
  isInVan(memberId: string, van: Van): boolean;
}

/** A member owns their personal data, the legs that they run and the records that their phones made. */
export function isOwnRow(ownership: Ownership, memberId: string, { table, id }: Patch): boolean {
  if (table === 'handoffs')
    return isNewRow(id) || ownership.getDeviceOwnerId(getOrigin(id).device) === memberId;
  const personIds = table === 'legs' ? ownership.getLegRunnerIds(id) : [id];
  return personIds.some((personId) => ownership.isSamePerson(memberId, personId));
}

export const getCurrentOwnership = (team: Team): Ownership => ({
  getDeviceOwnerId: (device) => team.devices.get(device)?.memberId,
  getLegRunnerIds: (legId) => team.legs.flatMap(({ id, runnerId }) => (id === legId && runnerId) || []),
  isSamePerson: (memberId, personId) => memberId === (findPerson(team, personId)?.id ?? personId),
  isInVan: (memberId, van) => team.membersById.get(memberId)?.van === van,
});
