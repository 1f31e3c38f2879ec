// The running order of the legs.
import { roundTo } from '@/lib/number';
import type { Leg, Patch, Team } from '../entities';

/** How many legs, from the first, can be neither moved nor deleted: all up to the last one with a recorded time. */
export const countLockedLegs = (team: Team): number => Math.max(0, team.handoffs.findLastIndex(Boolean));

export const getNextPosition = (team: Team): number => Math.floor(team.legs.at(-1)?.position ?? 0) + 1;

/** Makes the leg number `to`, or the nearest that is free to take. Empty if that moves nothing. */
export function buildMoveLegPatches(team: Team, leg: Leg, to: number): Patch[] {
  const locked = countLockedLegs(team);
  const number = Math.min(Math.max(to, locked + 1), team.legs.length);
  if (leg.number <= locked || number === leg.number) return [];

  const others = team.legs.filter(({ id }) => id !== leg.id);
  const after = others[number - 1]?.position ?? getNextPosition(team) + 1;
  const before = others[number - 2]?.position ?? after - 2;
  const position = roundTo((before + after) / 2, 3);
  if (position > before && position < after) return [{ table: 'legs', id: leg.id, set: { position } }];

  // With no room between its neighbours, the leg and all that follow it are numbered afresh.
  return [leg, ...others.slice(number - 1)].map(({ id }, index) => ({
    table: 'legs',
    id,
    set: { position: Math.floor(before) + 1 + index },
  }));
}

/** The exchange at the leg's end goes with it. */
export const buildDeleteLegPatches = (team: Team, leg: Leg): Patch[] =>
  leg.number <= countLockedLegs(team) ? [] : [{ table: 'legs', id: leg.id, set: { deleted: true } }];
