// The judgements behind the recorder: where it opens, whether a tap can be right, and the times of missed exchanges.
import type { Patch, Team, Van } from '@/domain/entities';
import { missingBefore, orderClash, recordPatch } from '@/domain/handoffs';
import { finishNumber, realHandoff } from '@/domain/race';
import { projectTeam } from './projectTeam';
import type { LegProjection } from './types';
import { comingStops, isReleased } from './vans';

/** Nobody runs a leg in less than this share of its projected time. */
const IMPOSSIBLY_FAST = 0.5;

const distanceFrom = ({ bestArrivalAt }: LegProjection, now: number) =>
  Math.abs((bestArrivalAt ?? Infinity) - now);

export interface Opening {
  exchangeNumber: number;
  /** The next unrecorded exchange, where the recorder has gone past it to one of the van's own. */
  passedOver: number | null;
}

/**
 * The next unrecorded exchange, unless a later one of this van's is due nearer to now. An exchange whose runner is
 * still within the likely range is never passed over. Where a restart has two runners out, each van follows its own.
 */
export function recorderOpening(team: Team, van: Van, now: number): Opening {
  const { legs, reached } = projectTeam(team);
  const next = legs.find(({ number, skipped }) => number > reached && !skipped);
  if (!next) return { exchangeNumber: finishNumber(team), passedOver: null };
  const coming = comingStops(team, van);
  const ahead = coming.filter((stop) => !isReleased(stop, now));
  const [own] = ahead;
  const isSplitByRestart = own && (own !== coming[0] || own.arrival.number < next.number);
  let chosen = isSplitByRestart ? own.arrival : next;
  for (const { arrival } of ahead) {
    if (chosen.likely && now <= chosen.likely.to) break;
    // A van that is waiting for a late runner moves on only once the next one could be coming in.
    if (own?.drops && chosen === own.arrival && now < (arrival.likely?.from ?? now)) break;
    if (distanceFrom(arrival, now) < distanceFrom(chosen, now)) chosen = arrival;
  }
  return { exchangeNumber: chosen.number, passedOver: chosen.number > next.number ? next.number : null };
}

export type Doubt = 'tooSoon' | 'outOfOrder' | 'longRecorded';

/** The fraction elapsed at `at` of the projected time from the last known or held start to `exchangeNumber`. */
function getElapsedFraction(legs: readonly LegProjection[], exchangeNumber: number, at: number): number {
  const from =
    legs.slice(0, exchangeNumber).findLast((leg) => leg.isStartKnown || leg.isHeld)?.startAt ?? NaN;
  return (at - from) / ((legs[exchangeNumber - 1]?.bestArrivalAt ?? NaN) - from);
}

/** Why a tap may have been filed at the wrong exchange. `team` is as it stood before the tap. */
export function doubtAboutTap(team: Team, exchangeNumber: number, at: number): Doubt | null {
  if (orderClash(team, exchangeNumber, at)) return 'outOfOrder';
  const { legs } = projectTeam(team);
  if (realHandoff(team, exchangeNumber))
    return getElapsedFraction(legs, exchangeNumber + 1, at) >= IMPOSSIBLY_FAST ? 'longRecorded' : null;
  return getElapsedFraction(legs, exchangeNumber, at) < IMPOSSIBLY_FAST ? 'tooSoon' : null;
}

/** Each missing exchange at its best arrival, unless that is out of order; then the time is spread in proportion. */
export function estimatesBefore(
  team: Team,
  exchangeNumber: number,
): { exchangeNumber: number; at: number }[] {
  const missing = missingBefore(team, exchangeNumber);
  const [first] = missing;
  const end = team.handoffs[exchangeNumber]?.at;
  if (first === undefined || end === undefined) return [];
  const { legs, startAt } = projectTeam(team);
  const start = Math.min(
    team.handoffs.slice(0, first).findLast(Boolean)?.at ?? startAt,
    end - 1000 * (missing.length + 1),
  );

  const best = missing.map((number) => legs[number - 1]?.bestArrivalAt ?? NaN);
  const isInOrder = [...best, end].every((at, index) => at > (best[index - 1] ?? start));

  const run = [...missing, exchangeNumber];
  const weights =
    [
      run.map((number) => legs[number - 1]?.bestSec),
      run.map((number) => team.legs[number - 1]?.distanceKm),
    ].find((figures): figures is number[] => figures.every(Boolean)) ?? run.map(() => 1);
  const sumTo = (count: number) => weights.slice(0, count).reduce((sum, weight) => sum + weight, 0);
  const spread = (index: number) => start + ((end - start) * sumTo(index + 1)) / sumTo(run.length);

  return missing.map((number, index) => ({
    exchangeNumber: number,
    at: (isInOrder ? best[index] : null) ?? spread(index),
  }));
}

/** Estimates for the exchanges missing before `exchangeNumber`. They expire with the record that counts there. */
export function buildEstimatePatches(team: Team, exchangeNumber: number): Patch[] {
  const sourceId = team.handoffs[exchangeNumber]?.id;
  return estimatesBefore(team, exchangeNumber).map((estimate, index) => {
    const patch = recordPatch(team, estimate.exchangeNumber, estimate.at, 'estimate', index);
    return { ...patch, set: { ...patch.set, sourceId } };
  });
}
