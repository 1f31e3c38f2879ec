// Times for the exchanges that were missed before a recorded one.
import type { Patch, Team } from '@/domain/entities';
import { listMissingExchanges, buildRecordPatch } from '@/domain/handoffs';
import { SECOND_MS } from '@/lib/time';
import { projectTeam } from '@/projection';

interface Estimate {
  exchangeNumber: number;
  at: number;
}

/** The relative lengths of `legNumbers`: their best times, else their distances, else equal. */
function getLegWeights(team: Team, legNumbers: readonly number[]): number[] {
  const bestSecs = legNumbers.map((number) => projectTeam(team).legs[number - 1]?.bestSec ?? 0);
  const distancesKm = legNumbers.map((number) => team.legs[number - 1]?.distanceKm ?? 0);
  return [bestSecs, distancesKm].find((values) => values.every(Boolean)) ?? legNumbers.map(() => 1);
}

/** Each missing exchange at its best arrival, unless that is out of order; then the time is spread in proportion. */
export function estimateMissingTimes(team: Team, exchangeNumber: number): Estimate[] {
  const missing = listMissingExchanges(team, exchangeNumber);
  const endAt = team.handoffs[exchangeNumber]?.at;
  if (missing.length === 0 || endAt === undefined) return [];
  const projection = projectTeam(team);
  const startAt = Math.min(
    team.handoffs.slice(0, missing[0]).findLast(Boolean)?.at ?? projection.startAt,
    endAt - (missing.length + 1) * SECOND_MS,
  );

  const atBestArrival = missing.map((number) => ({
    exchangeNumber: number,
    at: projection.legs[number - 1]?.bestArrivalAt ?? NaN,
  }));
  const instants = [...atBestArrival.map(({ at }) => at), endAt];
  if (instants.every((at, index) => at > (instants[index - 1] ?? startAt))) return atBestArrival;

  const weights = getLegWeights(team, [...missing, exchangeNumber]);
  const sumWeights = (count: number) => weights.slice(0, count).reduce((sum, weight) => sum + weight, 0);
  return missing.map((number, index) => ({
    exchangeNumber: number,
    at: startAt + ((endAt - startAt) * sumWeights(index + 1)) / sumWeights(weights.length),
  }));
}

/** The estimates expire with the record that counts at `exchangeNumber`. */
export function buildEstimatePatches(team: Team, exchangeNumber: number): Patch[] {
  const sourceId = team.handoffs[exchangeNumber]?.id;
  return estimateMissingTimes(team, exchangeNumber).map((estimate, index) => {
    const patch = buildRecordPatch(team, estimate.exchangeNumber, estimate.at, 'estimate', index);
    return { ...patch, set: { ...patch.set, sourceId } };
  });
}
