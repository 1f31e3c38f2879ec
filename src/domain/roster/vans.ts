// Which vans a team has.
import type { Patch, Race, Team, Van } from '../entities';

const RUNNERS_PER_VAN = 6;

/** The vans that a member can be moved to. */
export const listAvailableVans = ({ vanCount }: Pick<Race, 'vanCount'>): Van[] =>
  ([1, 2] as const).slice(0, vanCount);

/** The vans that someone rides in. Empty for a team with no vans. */
export const listVans = ({ race, members }: Team): Van[] =>
  listAvailableVans(race).filter((van) => members.some((member) => member.van === van));

/** Van numbers, colours and filters are shown only if this is true. */
export const hasTwoVans = (team: Team): boolean => listVans(team).length === 2;

/** The van of the slot at `index`, if nobody has stated one. A team that fits in one van rides together. */
export const getDefaultVan = (index: number, slotCount: number, vanCount: Race['vanCount']): Van =>
  vanCount === 2 && slotCount > RUNNERS_PER_VAN && index >= slotCount / 2 ? 2 : 1;

/** Drivers go to each van in turn, if the runners need two. */
export const getDefaultDriverVan = (driverIndex: number, slotCount: number): Van =>
  slotCount > RUNNERS_PER_VAN && driverIndex % 2 === 1 ? 2 : 1;

/** The van to offer for one more runner: van 1 until it is full. */
export const getNextVan = ({ race }: Team): Van =>
  race.vanCount === 2 && race.runningOrder.length >= RUNNERS_PER_VAN ? 2 : 1;

/** Empties van 2 if `vanCount` has none. The server checks who may edit a van's drive against the stored van. */
export const buildVanCountPatches = ({ members }: Team, vanCount: Race['vanCount']): Patch[] =>
  members
    .filter(({ van }) => van === 2 && vanCount < 2)
    .map(({ id }) => ({ table: 'members', id, set: { van: 1 } }));
