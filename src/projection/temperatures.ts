// One low and one high, spread over the hours at which the legs will be run.
import type { Leg, Patch, Team } from '@/domain/entities';
import { listLegsToRun } from '@/domain/roster/assignments';
import { roundTo } from '@/lib/number';
import { SECOND_MS, toWallTime } from '@/lib/time';
import { projectTeam } from './projectTeam';

const COLDEST_HOUR = 5;
const WARMEST_HOUR = 15;
/** Stands in past a gap in the plan, where it only has to find the right part of the day. */
const USUAL_LEG = { km: 9, secPerKm: 360 };

export interface TimedLeg {
  leg: Leg;
  middleAt: number;
  isProjected: boolean;
}

/** Half a cosine from the low up to the high, and a longer half down again. */
export function temperatureAtHour(hour: number, lowC: number, highC: number): number {
  const warmingHours = WARMEST_HOUR - COLDEST_HOUR;
  const sinceColdest = (hour - COLDEST_HOUR + 24) % 24;
  const phase = Math.min(sinceColdest / warmingHours, (24 - sinceColdest) / (24 - warmingHours));
  return lowC + ((highC - lowC) * (1 - Math.cos(Math.PI * phase))) / 2;
}

/** A finished leg keeps the temperature it had, so it is not among these. */
export function legsToCome(team: Team): TimedLeg[] {
  const projection = projectTeam(team);
  let endAt = projection.legs[projection.reached - 1]?.arrivedAt ?? projection.startAt;
  return listLegsToRun(team).map((leg) => {
    const { startAt = null, bestArrivalAt = null, bestSec } = projection.legs[leg.number - 1] ?? {};
    const fromAt = startAt ?? endAt;
    const seconds = bestSec ?? (leg.distanceKm ?? USUAL_LEG.km) * USUAL_LEG.secPerKm;
    endAt = bestArrivalAt ?? fromAt + seconds * SECOND_MS;
    return { leg, middleAt: (fromAt + endAt) / 2, isProjected: bestArrivalAt !== null };
  });
}

export const spreadTemperatures = (team: Team, lowC: number, highC: number) =>
  legsToCome(team).map((timed) => {
    const hour = toWallTime(timed.middleAt, team.race.timeZone).secondOfDay / 3600;
    return { ...timed, tempC: roundTo(temperatureAtHour(hour, lowC, highC), 1) };
  });

/** A leg that is given no temperature goes back to the forecast. */
export const temperaturePatches = (legs: readonly { leg: Leg; tempC?: number }[]): Patch[] =>
  legs
    .filter(({ leg, tempC = null }) => leg.typedTempC !== tempC)
    .map(({ leg, tempC = null }) => ({ table: 'legs', id: leg.id, set: { typedTempC: tempC } }));
