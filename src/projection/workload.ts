// What the plan asks of one runner.
import type { Leg, Team } from '@/domain/entities';
import {
  getRunnerTotalKm,
  listRunnerLegs,
  type Load,
  sumLoad,
  sumDistanceKm,
} from '@/domain/roster/assignments';
import { addTo } from '@/lib/collections';
import { SECOND_MS } from '@/lib/time';
import { projectTeam } from './projectTeam';
import { isPlannedNightLeg } from './runningOrder/slots';

export interface Workload extends Load {
  legs: readonly Leg[];
  /** A turn is `race.legsPerTurn` consecutive legs. */
  longestTurn: { distanceKm: number; legCount: number };
  /** From the end of one turn to the start of the next. Null with one turn, or with a time unknown. */
  shortestRestSec: number | null;
  nightLegCount: number;
}

function groupByTurn(team: Team, legs: readonly Leg[]): Leg[][] {
  const turns = new Map<number, Leg[]>();
  for (const leg of legs) addTo(turns, Math.ceil(leg.number / team.race.legsPerTurn), leg);
  return [...turns.values()];
}

function getShortestRestSec(team: Team, turns: readonly Leg[][]): number | null {
  const getTimes = (leg: Leg | undefined) => leg && projectTeam(team).legs[leg.number - 1];
  const restsMs = turns.slice(1).map(([firstLeg], index) => {
    const previous = getTimes(turns[index]?.at(-1));
    return (getTimes(firstLeg)?.startAt ?? NaN) - (previous?.arrivedAt ?? previous?.bestArrivalAt ?? NaN);
  });
  const shortestMs = Math.min(...restsMs);
  return Number.isFinite(shortestMs) ? Math.max(0, shortestMs / SECOND_MS) : null;
}

export function getLegsWorkload(team: Team, legs: readonly Leg[]): Workload {
  const turns = groupByTurn(team, legs);
  const [longestTurn = []] = [...turns].sort((a, b) => sumDistanceKm(b) - sumDistanceKm(a));
  return {
    legs,
    ...sumLoad(legs),
    longestTurn: { distanceKm: sumDistanceKm(longestTurn), legCount: longestTurn.length },
    shortestRestSec: getShortestRestSec(team, turns),
    nightLegCount: legs.filter(({ number }) => isPlannedNightLeg(team, number)).length,
  };
}

export const getWorkload = (team: Team, runnerId: string): Workload => ({
  ...getLegsWorkload(team, listRunnerLegs(team, runnerId)),
  distanceKm: getRunnerTotalKm(team, runnerId),
});
