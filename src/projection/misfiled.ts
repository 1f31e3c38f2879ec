// Which leg or exchange someone most likely means when they put something right.
import type { Handoff, Leg, Team, Van } from '@/domain/entities';
import { orderClash, recordableExchanges } from '@/domain/handoffs';
import { runnerOf } from '@/domain/race';
import { legsToRun } from '@/domain/roster/assignments';
import { MINUTE_MS } from '@/lib/time';
import { timeAt } from './effect';
import { isOverdue } from './news';
import { projectTeam } from './projectTeam';
import { recorderOpening } from './recording';

/** Time for word of an incident to reach the other van. */
const WORD_TAKES_MS = 30 * MINUTE_MS;

/** Those of the exchanges that have a time, real or projected, the nearest to `at` first. */
const byNearness = (team: Team, exchangeNumbers: readonly number[], at: number): number[] =>
  exchangeNumbers
    .map((number) => ({ number, gap: Math.abs((timeAt(team, number) ?? NaN) - at) }))
    .filter(({ gap }) => !Number.isNaN(gap))
    .sort((a, b) => a.gap - b.gap)
    .map(({ number }) => number);

/** Where a tap most likely belongs. `without` is the team as it would be with no such tap. */
export function likeliestExchange(without: Team, { at }: Handoff): number | undefined {
  return byNearness(without, recordableExchanges(without), at).find(
    (number) => !orderClash(without, number, at),
  );
}

/** The exchange that was last recorded, or the one that the recorder waits at, whichever is nearer to now. */
export function exchangeJustPassed(team: Team, van: Van, now: number): number {
  const { reached } = projectTeam(team);
  const awaited = recorderOpening(team, van, now).exchangeNumber;
  return reached > 0 ? (byNearness(team, [reached, awaited], now)[0] ?? reached) : awaited;
}

/** The legs still to run by the records. Any of the other van's that should be long over come last. */
export function legsAhead(team: Team, van: Van, now: number): Leg[] {
  function isPresumedRun(leg: Leg): boolean {
    const projected = projectTeam(team).legs[leg.number - 1];
    return runnerOf(team, leg)?.van !== van && !!projected && isOverdue(projected, now - WORD_TAKES_MS);
  }
  const legs = legsToRun(team);
  return [...legs.filter((leg) => !isPresumedRun(leg)), ...legs.filter(isPresumedRun)];
}

/** By its real start, or else its projected one. */
export const hasBegun = (team: Team, { number }: Leg, now: number): boolean =>
  (projectTeam(team).legs[number - 1]?.startAt ?? Infinity) <= now;
