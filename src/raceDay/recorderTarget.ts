// Which exchange the recorder offers at a given instant.
import type { Team, Van } from '@/domain/entities';
import { getFinishNumber, getRaceStartAt, getLatestRealHandoff } from '@/domain/race';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from './mistimedRecords';
import type { VanStop } from './itinerary';
import { isLegOverdue, type LegPlan, listLegPlans } from './legPlans';
import { listPendingStops } from './vanStatus';

/** How long after its due time an unrecorded start is still offered. */
const START_WINDOW_MS = 10 * MINUTE_MS;
/** A clock that is 12 hours fast always exceeds this, and a van's rest does not. */
export const MAX_UNRECORDED_MS = 11 * HOUR_MS;

/** The last start, handoff, restart or end of a hold before `exchangeNumber`. */
export const getLastKnownAt = (team: Team, exchangeNumber: number): number =>
  projectTeam(team)
    .legs.slice(0, exchangeNumber)
    .findLast((leg) => leg.isStartKnown || leg.isHeld)?.startAt ?? getRaceStartAt(team);

const getArrivalOffsetMs = ({ times }: LegPlan, now: number): number =>
  Math.abs((times.likely?.at ?? Infinity) - now);

/** A van that is waiting at `stop` stays until that runner is overdue and the runner of `later` could be arriving. */
const isWaitingAt = ({ incoming, drop }: VanStop, later: LegPlan, now: number): boolean =>
  (incoming !== null && !isLegOverdue(incoming, now)) ||
  (drop !== null && now < (later.times.likely?.from ?? now));

/**
 * The number of the next unrecorded exchange, unless one of the van's later stops is due nearer to `now`. Where a
 * restart has two runners out, each van follows its own.
 */
export function getRecorderTarget(recordedTeam: Team, van: Van, now: number): number {
  const team = clampMistimedRecords(recordedTeam, now);
  const latest = getLatestRealHandoff(team);
  if (!latest && now < getRaceStartAt(team) + START_WINDOW_MS) return 0;

  const unrecorded = listLegPlans(team).filter(({ leg }) => leg.number > (latest?.exchangeNumber ?? 0));
  const stops = listPendingStops(team, van, now).filter(({ incoming }) => incoming !== null);
  const underWay = unrecorded.findLast(({ start }) => (start.restartAt ?? Infinity) <= now) ?? unrecorded[0];
  if (!underWay) return getFinishNumber(team);

  const [nextStop] = stops;
  const nextOwn = nextStop?.incoming;
  // A gap in the plan leaves no times to compare, and the van can only be at its own stop.
  if (nextOwn && !nextOwn.times.likely && now > (underWay.overdueAt ?? 0)) return nextOwn.leg.number;

  let target = nextOwn && nextOwn.leg.number < underWay.leg.number ? nextOwn : underWay;
  for (const { incoming: later } of stops) {
    if (!later || getArrivalOffsetMs(later, now) >= getArrivalOffsetMs(target, now)) continue;
    if (nextStop && target === nextOwn && isWaitingAt(nextStop, later, now)) break;
    target = later;
  }
  const { number } = target.leg;
  // A finish record cancels the other van's alarms, so a clock that may be fast never skips ahead to it.
  const isSuspectFinish =
    number === getFinishNumber(team) && now - getLastKnownAt(team, number) > MAX_UNRECORDED_MS;
  return isSuspectFinish && nextOwn ? nextOwn.leg.number : number;
}
