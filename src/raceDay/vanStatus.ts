// Where a van must be next at a given instant, and what it should be doing until then.
import type { Team, Van } from '@/domain/entities';
import { isWithdrawn } from '@/domain/handoffs';
import { getRaceStatus, getDeviceOwner, getRealHandoff } from '@/domain/race';
import { HOUR_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from './mistimedRecords';
import { getDepartureAt, getRestartDepartureAt, getWakeAt, listVanStops, type VanStop } from './itinerary';
import { getHeldUntil, isLegOverdue } from './legPlans';

/** Long enough that an unreported hold or injury never sends a waiting van away from its exchange. */
const OVERDUE_TIMEOUT_MS = 2 * HOUR_MS;

/** Whether a phone in the stop's van has tapped at the stop or beyond it. A typed time can be entered from anywhere. */
export const hasVanTapped = (team: Team, { van, exchange }: VanStop): boolean =>
  team.records.some(
    (record) =>
      record.exchangeNumber >= exchange.number &&
      record.kind === 'tap' &&
      !isWithdrawn(record) &&
      getDeviceOwner(team, record.device)?.van === van,
  );

/** Whether the van's runner is still out, though a restart has let later exchanges be recorded. */
function isLeftBehind(team: Team, { collects, incoming }: VanStop): boolean {
  const { legs, reached } = projectTeam(team);
  if (!collects || !incoming?.overdueAt || incoming.times.bestArrivalAt === null) return false;
  const restarted = legs.slice(incoming.leg.number).find(({ isStartKnown }) => isStartKnown);
  if (!restarted?.startAt || getRealHandoff(team, restarted.number - 1)) return false;
  return (
    restarted.startAt < incoming.times.bestArrivalAt &&
    incoming.overdueAt > (getRealHandoff(team, reached)?.at ?? Infinity)
  );
}

function isPending(team: Team, stop: VanStop, now: number): boolean {
  const { exchange, collects, drop } = stop;
  if (exchange.number < projectTeam(team).reached) return isLeftBehind(team, stop);
  const isRecorded = getRealHandoff(team, exchange.number) !== null;
  if (collects || !drop) return !isRecorded;
  if (!isRecorded) return now < (drop.start.releasedAt ?? Infinity);
  // The other van recorded its own runner's arrival, and this van still has to deliver the held runner.
  return getHeldUntil(drop.start, now) !== null && !hasVanTapped(team, stop);
}

/** The stops that the van has yet to make according to the records, however overdue. */
export function listPendingStops(recordedTeam: Team, van: Van, now: number): VanStop[] {
  if (getRaceStatus(recordedTeam, now) === 'finished') return [];
  const team = clampMistimedRecords(recordedTeam, now);
  return listVanStops(team, van).filter((stop) => isPending(team, stop, now));
}

const isStopOverdue = ({ incoming }: VanStop, now: number): boolean =>
  incoming !== null && isLegOverdue(incoming, now);

/** Whether the van should have left `stop` by `at`: its runner is overdue, and no hold or restart keeps it there. */
const isProbablyPassed = (stop: VanStop, at: number): boolean =>
  stop.reason !== 'finish' && isStopOverdue(stop, at) && !(stop.drop && getHeldUntil(stop.drop.start, at));

function omitPresumedPassed(pendingStops: VanStop[], now: number): VanStop[] {
  const [first] = pendingStops;
  if (!first || !isProbablyPassed(first, now - OVERDUE_TIMEOUT_MS)) return pendingStops;
  const nextIndex = pendingStops.findIndex((stop) => !isProbablyPassed(stop, now));
  return pendingStops.slice(nextIndex);
}

/** The pending stops, less those that are presumed passed for want of a record. The first is the van's next stop. */
export const listRemainingStops = (team: Team, van: Van, now: number): VanStop[] =>
  omitPresumedPassed(listPendingStops(team, van, now), now);

/** Whether only the clock ended the stop, or the incoming runner arrived before the van was due. */
function mayHaveEndedWithoutVan({ reason, incoming, drop, drive }: VanStop): boolean {
  if (reason === 'start' || drive.source === 'none') return false;
  // After a skip, the leg's own `leftAt` is how a lead states that the runner has set off.
  if (reason === 'skippedLeg') return drop?.leg.leftAt === null;
  if (reason === 'restart' || drop?.start.holdEndsAt) return true;
  return (incoming?.times.arrivedAt ?? Infinity) < (incoming?.times.earlyArrivalAt ?? 0);
}

/** The stop where the van was to drop the runner whom it collects at `next`, if it may never have got there. */
export function findUnconfirmedDrop(team: Team, next: VanStop): VanStop | null {
  const stop = listVanStops(team, next.van).find(({ drop }) => drop?.leg.number === next.exchange.number);
  return stop && !stop.collects && mayHaveEndedWithoutVan(stop) && !hasVanTapped(team, stop) ? stop : null;
}

type VanState =
  | { state: 'sleeping'; wakeAt: number }
  /** `untimed`: a gap in the plan hides the stop's times. `overdue`: its runner is past the likely range. */
  | { state: 'untimed' | 'gettingUp' | 'waiting' | 'leaving' | 'overdue' };

export type VanStatus = VanState & {
  stop: VanStop;
  laterStops: VanStop[];
  /** The next stop according to the records, if that is hours overdue and `stop` is a later one. */
  presumedPassed: VanStop | null;
};

function getVanState(stop: VanStop, wakeAt: number | null, now: number): VanState {
  const departureAt = getDepartureAt(stop);
  if (departureAt === null) return { state: 'untimed' };
  if (isStopOverdue(stop, now)) return { state: 'overdue' };
  if (now >= departureAt) return { state: 'leaving' };
  if (wakeAt === null) return { state: 'waiting' };
  return now < wakeAt ? { state: 'sleeping', wakeAt } : { state: 'gettingUp' };
}

/** Null once the race is finished, and for a van with no legs. */
export function getVanStatus(team: Team, van: Van, now: number, wakeLeadMin: number): VanStatus | null {
  const pendingStops = listPendingStops(team, van, now);
  const [stop, ...laterStops] = omitPresumedPassed(pendingStops, now);
  if (!stop) return null;
  const presumedPassed = pendingStops[0] === stop ? null : (pendingStops[0] ?? null);
  // A stop that is only presumed passed may still have a runner out, so the van is not told to sleep.
  const wakeAt = presumedPassed ? null : getWakeAt(stop, wakeLeadMin);
  return { ...getVanState(stop, wakeAt, now), stop, laterStops, presumedPassed };
}

/** A later stop whose restart requires the van to leave while it may still be waiting at its next one. */
export function findConflictingRestart({ stop, laterStops }: VanStatus, now: number): VanStop | undefined {
  const busyUntil = stop.incoming?.overdueAt ?? -Infinity;
  return laterStops.find((later) => getRestartDepartureAt(later, now) < busyUntil);
}
