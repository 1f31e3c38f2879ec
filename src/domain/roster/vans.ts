// Which vans a team has.
import type { Race, Team, Van } from '../entities';

/** The vans that a member can be moved to. */
export const listAvailableVans = ({ vanCount }: Pick<Race, 'vanCount'>): Van[] =>
  ([1, 2] as const).slice(0, vanCount);

/** The vans that someone rides in. Empty for a team with no vans. */
export const listVans = ({ race, members }: Team): Van[] =>
  listAvailableVans(race).filter((van) => members.some((member) => member.van === van));

/** Van numbers, colours and filters are shown only if this is true. */
export const hasTwoVans = (team: Team): boolean => listVans(team).length === 2;
