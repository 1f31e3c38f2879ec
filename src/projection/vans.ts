// Where a van has to be and when, and whether it can sleep until then.
import type { Team, Van } from '@/domain/entities';
import { type Exchange, getExchange } from '@/domain/exchange';
import { finishNumber, realHandoff, runnerOf } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { isOverdue } from './news';
import { perTeam } from './perTeam';
import { projectTeam } from './projectTeam';
import type { LegProjection } from './types';

/** Less running than this by the other van is a wait, not a rest. */
const SHORTEST_REST_SEC = 90 * 60;
/** Long enough that an unheard-of hold or injury never sends a waiting van away from its exchange. */
const GIVE_UP_AFTER_MS = 120 * MINUTE_MS;

export interface VanStop {
  exchange: Exchange;
  /** The leg that ends here, with its leave-by, arrivals and likely range. */
  arrival: LegProjection;
  collects: boolean;
  drops: boolean;
  /** When the runner whom the van drops sets off, if a restart has fixed that time. */
  setsOffAt: number | null;
  /** The end of the hold that delays the runner whom the van drops, if any. */
  holdEndsAt: number | null;
  /** The van comes to this stop from a rest, so it needs waking. */
  endsRest: boolean;
}

/** A restart may send the van's runner off before the last one is in, and the van has to be there by then. */
function noLaterThan(at: number | null, arrival: LegProjection): LegProjection {
  const { earlyArrivalAt, leaveByAt } = arrival;
  if (at === null || earlyArrivalAt === null || leaveByAt === null || at >= earlyArrivalAt) return arrival;
  return { ...arrival, earlyArrivalAt: at, leaveByAt: at - (earlyArrivalAt - leaveByAt) };
}

function stopsOf(team: Team, van: Van): VanStop[] {
  const { legs, reached } = projectTeam(team);
  let idleSec = 0;
  return legs.flatMap((leg) => {
    if (leg.skipped) return [];
    const exchange = getExchange(team, leg.number);
    const collects = runnerOf(team, exchange.incoming)?.van === van;
    const drops = runnerOf(team, exchange.outgoing)?.van === van;
    idleSec = collects ? 0 : idleSec + (leg.bestSec ?? 0);
    if (!collects && !drops) return [];
    const next = exchange.outgoing && legs[exchange.outgoing.number - 1];
    const setsOffAt = drops && leg.number > reached && next?.isStartKnown ? next.startAt : null;
    const holdEndsAt = drops && next?.isHeld ? next.startAt : null;
    const arrival = noLaterThan(setsOffAt, leg);
    return {
      exchange,
      arrival,
      collects,
      drops,
      setsOffAt,
      holdEndsAt,
      endsRest: idleSec >= SHORTEST_REST_SEC,
    };
  });
}

const stopsByVan = perTeam((team) => ({ 1: stopsOf(team, 1), 2: stopsOf(team, 2) }));

/** Every exchange after the start where the van collects or drops a runner, in course order. */
export const vanStops = (team: Team, van: Van): readonly VanStop[] => stopsByVan(team)[van];

/** The van's runner is still out, though a restart has let the race be recorded further on. */
function isLeftBehind(
  team: Team,
  { collects, arrival: { number, bestArrivalAt, likely } }: VanStop,
): boolean {
  const { legs, reached } = projectTeam(team);
  if (!collects || !likely || bestArrivalAt === null || reached >= finishNumber(team)) return false;
  const nextKnown = legs.slice(number).find(({ isStartKnown }) => isStartKnown);
  if (!nextKnown?.startAt || realHandoff(team, nextKnown.number - 1)) return false;
  return nextKnown.startAt < bestArrivalAt && likely.to > (realHandoff(team, reached)?.at ?? Infinity);
}

/** The stops that the van has yet to make. The first is its next exchange. */
export function comingStops(team: Team, van: Van): VanStop[] {
  const { reached } = projectTeam(team);
  return vanStops(team, van).filter((stop) => stop.exchange.number > reached || isLeftBehind(team, stop));
}

/** The restart time after which the van can leave without a handoff. Null if it must wait for one. */
export const releasedAt = ({ collects, setsOffAt }: VanStop): number | null => (collects ? null : setsOffAt);

export const isReleased = (stop: VanStop, now: number): boolean => (releasedAt(stop) ?? Infinity) <= now;

/** Null unless the stop ends a rest and has a leave-by time. */
export const wakeAt = ({ endsRest, arrival }: VanStop, wakeLeadMin: number): number | null =>
  endsRest && arrival.leaveByAt !== null ? arrival.leaveByAt - wakeLeadMin * MINUTE_MS : null;

export interface VanOutlook {
  stop: VanStop;
  /** The van's next exchange by the records, where that is hours overdue and `stop` is a later one. */
  presumedPassed: VanStop | null;
  /** None of the van's runners is out, and it is not yet time to leave. */
  isResting: boolean;
  /** Null once it is time to be up. */
  sleepUntil: number | null;
  /** "Leave by" has passed. */
  shouldLeaveNow: boolean;
  /** The runner is past the likely range. */
  isOverdue: boolean;
}

/** The stop to show a van now, or null once it has none left. */
export function vanOutlook(team: Team, van: Van, now: number, wakeLeadMin: number): VanOutlook | null {
  const coming = comingStops(team, van).filter((stop) => !isReleased(stop, now));
  const [next] = coming;
  if (!next) return null;
  const isLongGone = isOverdue(next.arrival, now - GIVE_UP_AFTER_MS);
  const stop =
    (isLongGone && coming.find(({ arrival }) => arrival.likely && arrival.likely.to >= now)) || next;
  const { leaveByAt } = stop.arrival;
  const shouldLeaveNow = leaveByAt !== null && leaveByAt <= now;
  // A stop that is only presumed passed may still have a runner out, so nobody is sent to sleep.
  const isResting = stop === next && stop.endsRest && !shouldLeaveNow;
  const wake = isResting ? wakeAt(stop, wakeLeadMin) : null;
  return {
    stop,
    presumedPassed: stop === next ? null : next,
    isResting,
    sleepUntil: wake !== null && wake > now ? wake : null,
    shouldLeaveNow,
    isOverdue: isOverdue(stop.arrival, now),
  };
}
