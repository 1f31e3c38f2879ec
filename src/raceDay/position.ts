// Which leg is under way at a given instant, according to the records and by estimate.
import type { Leg, Team, Van } from '@/domain/entities';
import { getRaceStatus, getLatestRealHandoff } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from './mistimedRecords';
import { getNextEvent } from './itinerary';
import { getHeldUntil, isLegOverdue, type LegPlan, listLegPlans } from './legPlans';
import { listRemainingStops } from './vanStatus';

/** How long a report of an incident may take to reach the other van. */
const REPORT_DELAY_MS = 30 * MINUTE_MS;

export interface RacePosition {
  /** The leg under way, or about to start, according to the records. */
  recorded: LegPlan;
  /** The leg to show: `recorded` until that is overdue, then the one that the likely arrivals lead to. */
  current: LegPlan;
  /** The fraction of `current` that has probably been run, from 0 to 1. */
  progress: number;
  /** `current` is further on than any record shows. */
  isEstimate: boolean;
  /** Set while the runner of `current` is waiting for a hold to end or for a restart, and so is not running. */
  heldUntil: number | null;
  /** The latest start, handoff or restart that this phone knows of. */
  latestUpdateAt: number | null;
  /** `recorded` should have ended, so its runner is late or its record has not reached this phone. */
  isStale: boolean;
}

function getProgress(team: Team, { times, start }: LegPlan, now: number): number {
  const previous = start.previousLeg && projectTeam(team).legs[start.previousLeg.number - 1];
  const startAt = times.isStartKnown || times.isHeld ? times.startAt : (previous?.likely?.at ?? null);
  if (startAt === null || !times.likely || now <= startAt) return 0;
  return Math.min(1, (now - startAt) / Math.max(0, times.likely.at - startAt));
}

const listUnrecordedLegs = (team: Team): LegPlan[] =>
  listLegPlans(team).filter(({ leg }) => leg.number > projectTeam(team).reached);

/** The position as seen from `van`, whose next stop the race cannot have passed. Null unless the race is live. */
export function getRacePosition(recordedTeam: Team, van: Van, now: number): RacePosition | null {
  if (getRaceStatus(recordedTeam, now) !== 'live') return null;
  const team = clampMistimedRecords(recordedTeam, now);
  const unrecorded = listUnrecordedLegs(team);
  const started = unrecorded.findLast(({ times }) => times.isStartKnown && (times.startAt ?? now) <= now);
  const recorded = started ?? unrecorded[0];
  if (!recorded) return null;

  const isStale = isLegOverdue(recorded, now);
  const laterLegs = isStale ? unrecorded.filter(({ leg }) => leg.number > recorded.leg.number) : [];
  const estimated =
    laterLegs.find(({ times }) => now < (times.likely?.at ?? Infinity)) ?? laterLegs.at(-1) ?? recorded;
  const [nextStop] = listRemainingStops(team, van, now);
  const furthest = nextStop && (getNextEvent(nextStop).awaited ?? nextStop.drop);
  const current = furthest && furthest.leg.number < estimated.leg.number ? furthest : estimated;
  return {
    recorded,
    current,
    progress: getProgress(team, current, now),
    isEstimate: current.leg.number > recorded.leg.number,
    heldUntil: getHeldUntil(current.start, now),
    latestUpdateAt: started?.times.startAt ?? getLatestRealHandoff(team)?.at ?? null,
    isStale,
  };
}

export function hasLegBegun(position: RacePosition | null, { number }: Leg): boolean {
  const currentNumber = position?.current.leg.number ?? 0;
  return number < currentNumber || (number === currentNumber && position?.heldUntil === null);
}

/** The real or expected start of a leg, which no mistimed record moves. Null after a gap. */
export const getLegStartAt = (team: Team, legNumber: number, now: number): number | null =>
  projectTeam(clampMistimedRecords(team, now)).legs[legNumber - 1]?.startAt ?? null;

/** The legs that an incident may concern, likeliest first: the other van's come last once they should be long over. */
export function listLegsAhead(team: Team, van: Van, now: number): Leg[] {
  const isPresumedRun = (plan: LegPlan) => plan.van !== van && isLegOverdue(plan, now - REPORT_DELAY_MS);
  const plans = listUnrecordedLegs(clampMistimedRecords(team, now));
  return [...plans.filter((plan) => !isPresumedRun(plan)), ...plans.filter(isPresumedRun)].map(
    ({ leg }) => leg,
  );
}
