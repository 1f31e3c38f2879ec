// The projection with an assumed time for each leg that has a gap. It judges records, and its times are never shown.
import { project } from './engine';
import { cachePerTeam } from './perTeam';
import { buildRaceInput, projectTeam } from './projectTeam';

/** Used only if no leg has a distance, or a pace, to take the mean of. */
const DEFAULT_DISTANCE_KM = 8;
const DEFAULT_PACE_SEC_PER_KM = 360;

function getMean(values: readonly (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? known.reduce((sum, value) => sum + value) / known.length : null;
}

/** A missing distance is the course's mean, and a leg with no runner or effort has the team's mean pace. */
export const projectWithoutGaps = cachePerTeam((team) => {
  const projection = projectTeam(team);
  if (projection.legs.every(({ gap }) => gap === null)) return projection;

  const input = buildRaceInput(team);
  const meanKm = getMean(input.legs.map((leg) => leg.distanceKm)) ?? DEFAULT_DISTANCE_KM;
  const meanPace = getMean(projection.legs.map((leg) => leg.bestPaceSecPerKm)) ?? DEFAULT_PACE_SEC_PER_KM;
  const legs = input.legs.map((leg, index) => ({
    ...leg,
    runnerId: leg.runnerId ?? `unassigned/${index}`,
    distanceKm: leg.distanceKm ?? meanKm,
    paceSecPerKm: leg.paceSecPerKm ?? (leg.effort ? null : meanPace),
  }));
  return project({ ...input, legs });
});
