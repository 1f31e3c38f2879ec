// Records whose time lies in this phone's future, because one of the two clocks is wrong.
import type { Handoff, Team } from '@/domain/entities';
import { latestRealHandoff } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';

/** Phones whose clocks differ by up to this are treated as agreeing. */
const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;

export const isFutureTime = (at: number, now: number): boolean => at > now + CLOCK_SKEW_TOLERANCE_MS;

/** The real records that count and are timed after `now`, in course order. */
export const listFutureRecords = (team: Team, now: number): Handoff[] =>
  team.handoffs.flatMap((handoff) =>
    handoff && handoff.kind !== 'estimate' && isFutureTime(handoff.at, now) ? handoff : [],
  );

/**
 * `team` for projecting from at `now`; the same object if it has no future record. Such a record proves only that its
 * exchange has been reached, so it is retimed to the sooner of `now` and the early arrival, and delays nothing.
 */
export function clampFutureRecords(team: Team, now: number): Team {
  const futureRecords = new Set<Handoff | null>(listFutureRecords(team, now));
  if (futureRecords.size === 0) return team;
  const handoffs = team.handoffs.map((handoff) => (futureRecords.has(handoff) ? null : handoff));
  const trustedTeam = { ...team, handoffs };
  const latest = latestRealHandoff(team);
  if (!latest || !futureRecords.has(latest)) return trustedTeam;

  const { exchangeNumber } = latest;
  const { startAt, legs } = projectTeam(trustedTeam);
  const earlyAt = exchangeNumber === 0 ? startAt : legs[exchangeNumber - 1]?.earlyArrivalAt;
  const clamped = { ...latest, at: Math.min(now, earlyAt ?? now) };
  return {
    ...team,
    handoffs: handoffs.map((handoff, number) => (number === exchangeNumber ? clamped : handoff)),
    legs: team.legs.map((leg) => (leg.number === exchangeNumber ? { ...leg, outOfForm: true } : leg)),
  };
}
