// What the plan asks of one runner.
import type { Leg, Team } from '@/domain/entities';
import { legsOf, totalGainM, totalKm } from '@/domain/roster/assignments';
import { SECOND_MS } from '@/lib/time';
import { isNightLeg } from './night';
import { projectTeam } from './projectTeam';

export interface Workload {
  legs: readonly Leg[];
  distanceKm: number;
  gainM: number;
  /** From the end of one of their legs to the start of their next. Null with one leg, or with a time unknown. */
  shortestRestSec: number | null;
  nightLegCount: number;
}

function shortestRestSec(team: Team, legs: readonly Leg[]): number | null {
  const times = legs.map(({ number }) => projectTeam(team).legs[number - 1]);
  const restsMs = times.slice(1).map((next, index) => {
    const last = times[index];
    return (next?.startAt ?? NaN) - (last?.actualArrivalAt ?? last?.bestArrivalAt ?? NaN);
  });
  const shortestMs = Math.min(...restsMs);
  return Number.isFinite(shortestMs) ? Math.max(0, shortestMs / SECOND_MS) : null;
}

export function workloadOf(team: Team, runnerId: string): Workload {
  const legs = legsOf(team, runnerId);
  return {
    legs,
    distanceKm: totalKm(legs),
    gainM: totalGainM(legs),
    shortestRestSec: shortestRestSec(team, legs),
    nightLegCount: legs.filter(({ number }) => isNightLeg(team, number)).length,
  };
}
