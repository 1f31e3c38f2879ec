// Which exchange someone most likely means when a tap was late, missed or filed in the wrong place.
import type { Handoff, Team, Van } from '@/domain/entities';
import { orderClash, recordableExchanges } from '@/domain/handoffs';
import { timeAt } from './effect';
import { projectTeam } from './projectTeam';
import { recorderOpening } from './recording';

/** Those of the exchanges that have a time, real or projected, the nearest to `at` first. */
const byNearness = (team: Team, exchangeNumbers: readonly number[], at: number): number[] =>
  exchangeNumbers
    .map((number) => ({ number, gap: Math.abs((timeAt(team, number) ?? NaN) - at) }))
    .filter(({ gap }) => !Number.isNaN(gap))
    .sort((a, b) => a.gap - b.gap)
    .map(({ number }) => number);

/** Where a tap most likely belongs. `without` is the team as it would be with no such tap. */
export function likeliestExchange(without: Team, { at }: Handoff): number | undefined {
  return byNearness(without, recordableExchanges(without), at).find((number) => !orderClash(without, number, at));
}

/** The exchange that was last recorded, or the one that the recorder waits at, whichever is nearer to now. */
export function exchangeJustPassed(team: Team, van: Van, now: number): number {
  const { reached } = projectTeam(team);
  const awaited = recorderOpening(team, van, now).exchangeNumber;
  return reached > 0 ? (byNearness(team, [reached, awaited], now)[0] ?? reached) : awaited;
}
