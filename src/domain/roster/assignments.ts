// Who runs which leg.
import type { Leg, Patch, Team } from '../entities';
import { getLatestRealHandoff } from '../race';

export const listAssignedLegs = (team: Team, runnerId: string | null): Leg[] =>
  team.legs.filter((leg) => leg.runnerId === runnerId && !leg.skipped);

export const isUnplanned = (team: Team): boolean => team.legs.every(({ runnerId }) => runnerId === null);

/** The legs past the latest real handoff, the one under way included. */
export const listLegsToRun = (team: Team): Leg[] =>
  team.legs.slice(getLatestRealHandoff(team)?.exchangeNumber ?? 0).filter(({ skipped }) => !skipped);

export const sumDistanceKm = (legs: readonly Leg[]): number =>
  legs.reduce((sum, leg) => sum + (leg.distanceKm ?? 0), 0);

/**
 * How far `firstRunnerId` and `runnerId` each run. A shared leg gets `outOfForm` when its runner changes a second time.
 * That change has no stored distance, so `lastKm` is then unknown.
 */
export function getLegParts(leg: Leg): { firstKm: number; lastKm: number | null } {
  const distanceKm = leg.distanceKm ?? 0;
  const firstKm = Math.min(leg.firstRunnerKm ?? 0, distanceKm);
  return { firstKm, lastKm: firstKm > 0 && leg.outOfForm ? null : distanceKm - firstKm };
}

/** The distance of `leg` that `runnerId` is known to run. */
function getRunnerLegKm(leg: Leg, runnerId: string): number {
  const { firstKm, lastKm } = getLegParts(leg);
  return (leg.firstRunnerId === runnerId ? firstKm : 0) + (leg.runnerId === runnerId ? (lastKm ?? 0) : 0);
}

/** The legs that `runnerId` runs, whole or in part. */
export const listRunnerLegs = (team: Team, runnerId: string): Leg[] =>
  team.legs.filter((leg) => !leg.skipped && (leg.runnerId === runnerId || leg.firstRunnerId === runnerId));

export const getRunnerTotalKm = (team: Team, runnerId: string): number =>
  listRunnerLegs(team, runnerId).reduce((sum, leg) => sum + getRunnerLegKm(leg, runnerId), 0);

export interface Load {
  distanceKm: number;
  gainM: number;
  lossM: number;
}

export const sumLoad = (legs: readonly Leg[]): Load => ({
  distanceKm: sumDistanceKm(legs),
  gainM: legs.reduce((sum, leg) => sum + leg.gainM, 0),
  lossM: legs.reduce((sum, leg) => sum + leg.lossM, 0),
});

/** A pace that was set for the leg belonged to its last runner, so it goes with them. */
export function buildAssignPatches(leg: Leg, runnerId: string | null): Patch<'legs'>[] {
  if (leg.runnerId === runnerId) return [];
  const set = leg.paceSecPerKm === null ? { runnerId } : { runnerId, paceSecPerKm: null };
  return [{ table: 'legs', id: leg.id, set }];
}
