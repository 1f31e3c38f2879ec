// Which vans a team has.
import type { Member, Patch, Race, Team, Van } from '../entities';
import { isUnplanned } from './assignments';

const RUNNERS_PER_VAN = 6;

/** The vans that a member can be moved to. */
export const listAvailableVans = ({ vanCount }: Pick<Race, 'vanCount'>): Van[] =>
  ([1, 2] as const).slice(0, vanCount);

/** The vans that someone rides in. Empty for a team with no vans. */
export const listVans = ({ race, members }: Team): Van[] =>
  listAvailableVans(race).filter((van) => members.some((member) => member.van === van));

/** Van numbers, colours and filters are shown only if this is true. */
export const hasTwoVans = (team: Team): boolean => listVans(team).length === 2;

/** The van of the slot at `index`, if the first half of the running order is in van 1. */
export const getEvenSplitVan = (index: number, slotCount: number, vanCount: Race['vanCount']): Van =>
  vanCount === 2 && index >= slotCount / 2 ? 2 : 1;

/** The van of the slot at `index`, if nobody has stated one. A team that fits in one van rides together. */
export const getDefaultVan = (index: number, slotCount: number, vanCount: Race['vanCount']): Van =>
  slotCount > RUNNERS_PER_VAN ? getEvenSplitVan(index, slotCount, vanCount) : 1;

/** Drivers go to each van in turn, if the runners need two. */
export const getDefaultDriverVan = (driverIndex: number, slotCount: number): Van =>
  slotCount > RUNNERS_PER_VAN && driverIndex % 2 === 1 ? 2 : 1;

/** The van to offer for one more person: van 1 until it is full, and always if the legs are planned with one van. */
export function getNextVan(team: Team): Van {
  const vanOneIds = team.race.runningOrder.filter((id) => team.membersById.get(id)?.van === 1);
  const canUseVanTwo = hasTwoVans(team) || (team.race.vanCount === 2 && isUnplanned(team));
  return canUseVanTwo && vanOneIds.length >= RUNNERS_PER_VAN ? 2 : 1;
}

/** The van of `member` once the team has `vanCount` vans. A new second van takes the second half of the running order. */
export function getVanForCount({ race }: Team, member: Member, vanCount: Race['vanCount']): Van {
  if (vanCount === race.vanCount) return member.van;
  return getEvenSplitVan(race.runningOrder.indexOf(member.id), race.runningOrder.length, vanCount);
}

/** Van 2 is emptied explicitly, because the server checks who may edit a van's drive against the stored van. */
export const buildVanCountPatches = (team: Team, vanCount: Race['vanCount']): Patch[] =>
  team.members.flatMap((member): Patch | [] => {
    const van = getVanForCount(team, member, vanCount);
    return van === member.van ? [] : { table: 'members', id: member.id, set: { van } };
  });
