// Which leg is under way at a given instant, according to the records and by estimate.
import type { Team, Van } from '@/domain/entities';
import { getRaceStatus, latestRealHandoff } from '@/domain/race';
import { clampFutureRecords } from './futureRecords';
import { getHeldUntil, isLegOverdue, type LegPlan, listLegPlans } from './legPlans';
import { listRemainingStops } from './vanStatus';

export interface RacePosition {
  /** The leg under way, or about to start, according to the records. */
  recorded: LegPlan;
  /** The leg to show: `recorded` until that is overdue, then the one that the likely arrivals lead to. */
  current: LegPlan;
  /** `current` is further on than any record shows. */
  isEstimate: boolean;
  /** Set while the runner of `current` is waiting for a hold to end or for a restart, and so is not running. */
  heldUntil: number | null;
  /** The latest start, handoff or restart that this phone knows of. */
  latestUpdateAt: number | null;
  /** `recorded` should have ended, so its runner is late or its record has not reached this phone. */
  isStale: boolean;
}

/** The position as seen from `van`, whose next stop the race cannot have passed. Null unless the race is live. */
export function getRacePosition(recordedTeam: Team, van: Van, now: number): RacePosition | null {
  if (getRaceStatus(recordedTeam, now) !== 'live') return null;
  const team = clampFutureRecords(recordedTeam, now);
  const latest = latestRealHandoff(team);
  const unrecorded = listLegPlans(team).filter(({ leg }) => leg.number > (latest?.exchangeNumber ?? 0));
  const started = unrecorded.findLast(({ times }) => times.isStartKnown && (times.startAt ?? now) <= now);
  const recorded = started ?? unrecorded[0];
  if (!recorded) return null;

  const isStale = isLegOverdue(recorded, now);
  const laterLegs = isStale ? unrecorded.filter(({ leg }) => leg.number > recorded.leg.number) : [];
  const estimated =
    laterLegs.find(({ times }) => now < (times.likely?.at ?? Infinity)) ?? laterLegs.at(-1) ?? recorded;
  const [nextStop] = listRemainingStops(team, van, now);
  const furthest = nextStop?.incoming ?? nextStop?.drop;
  const current = furthest && furthest.leg.number < estimated.leg.number ? furthest : estimated;
  return {
    recorded,
    current,
    isEstimate: current.leg.number > recorded.leg.number,
    heldUntil: getHeldUntil(current.start, now),
    latestUpdateAt: started?.times.startAt ?? latest?.at ?? null,
    isStale,
  };
}
