// When one member's phone should ring: to wake their resting van, to leave for a stop, and before they run.
import type { Member, Team } from '@/domain/entities';
import type { Exchange } from '@/domain/exchange';
import { getRaceStatus, getLatestRealHandoff } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { clampMistimedRecords } from './mistimedRecords';
import { getDepartureAt, getRestartDepartureAt, getWakeAt, listVanStops, type VanStop } from './itinerary';
import type { LegPlan } from './legPlans';
import { isRest } from './rests';
import { listRemainingLegs } from './runnerLegs';
import { hasVanTapped, listRemainingStops } from './vanStatus';

/** How long before `readyByAt` a runner is called. */
const UP_NEXT_LEAD_MS = 10 * MINUTE_MS;

export type Alarm = {
  /** Begins with the kind, and stays the same however the time moves. */
  id: string;
  /** It may have passed. Null keeps the time, if any, that the alarm was last set for. */
  at: number | null;
  exchange: Exchange;
} & ({ kind: 'wake' | 'leave'; stop: VanStop } | { kind: 'upNext'; plan: LegPlan });

/** A van that was woken too soon may be asleep again, so the "leave now" that ends its rest is as loud as a wake-up. */
export const mustWakeSleeper = (alarmId: string): boolean => /^(wake|leave\/rested)\//.test(alarmId);

const getStopAlarmId = (kind: 'wake' | 'leave', { exchange, endsRest }: VanStop): string =>
  `${kind === 'leave' && endsRest ? 'leave/rested' : kind}/${exchange.incoming?.id ?? 'start'}`;

function createStopAlarm(kind: 'wake' | 'leave', at: number | null, stop: VanStop): Alarm {
  return { id: getStopAlarmId(kind, stop), kind, at, exchange: stop.exchange, stop };
}

/** When a van that only drops a runner is free to go without a record. Null if it must wait for a handoff. */
function getDroppedAt({ collects, drop, drive }: VanStop): number | null {
  if (collects || !drop || drop.start.releasedAt === null) return null;
  // Only a van that follows the course is delayed by the drive around a skipped leg.
  return drive.source === 'course' ? drop.start.releasedAt : drop.start.expectedAt;
}

/** A van cannot leave while it may still be waiting at `previous`, except for a restart, which waits for nobody. */
function getLeaveAlarmAt(stop: VanStop, previous: VanStop | undefined, now: number): number | null {
  const departureAt = getDepartureAt(stop);
  if (departureAt === null || !previous) return departureAt;
  const freeAt = Math.max(
    getDroppedAt(previous) ?? previous.incoming?.overdueAt ?? 0,
    previous.drop?.start.holdEndsAt ?? 0,
  );
  return Math.min(Math.max(departureAt, freeAt), getRestartDepartureAt(stop, now));
}

/** Teams reach the start in their own time for check-in, so it rings only for a drive that someone has stated. */
function needsLeaveAlarm({ reason, drive, incoming }: VanStop, me: Member): boolean {
  if (reason === 'start') return drive.source === 'stated' && drive.minutes > 0;
  return incoming?.leg.runnerId !== me.id;
}

/** The race has passed the end of this van's rest, and no tap from the van shows that it is awake. */
function planMissedWakeUp(team: Team, next: VanStop, now: number): Alarm[] {
  const passed = listVanStops(team, next.van).findLast(
    ({ exchange, endsRest }) => endsRest && exchange.number <= next.exchange.number,
  );
  if (!passed || passed === next || hasVanTapped(team, passed)) return [];
  const passedAt = Math.max(getLatestRealHandoff(team)?.at ?? 0, passed.drop?.start.releasedAt ?? 0);
  // A time after `now`, from a clock that is slightly ahead, would ring a wake-up that has already rung.
  const at = Math.min(passedAt, now);
  // Unless that leg is over, a van that is still asleep must first take its runner to their start.
  const isRunnerAboard = passed.drop?.leg.number === next.exchange.number;
  const destination = isRunnerAboard ? { ...passed, leaveByAt: at, saferLeaveAt: null } : next;
  return [{ ...createStopAlarm('wake', at, destination), id: getStopAlarmId('wake', passed) }];
}

function planVanAlarms(team: Team, me: Member, wakeLeadMin: number, now: number): Alarm[] {
  const stops = team.race.vanCount === 0 ? [] : listRemainingStops(team, me.van, now);
  return [
    ...(stops[0] ? planMissedWakeUp(team, stops[0], now) : []),
    ...stops.flatMap((stop) =>
      stop.endsRest ? createStopAlarm('wake', getWakeAt(stop, wakeLeadMin), stop) : [],
    ),
    ...stops.flatMap((stop, index) =>
      needsLeaveAlarm(stop, me)
        ? createStopAlarm('leave', getLeaveAlarmAt(stop, stops[index - 1], now), stop)
        : [],
    ),
  ];
}

/** With no vans, each runner sleeps between their own legs. */
function planRunnerWakeUp(team: Team, me: Member, plan: LegPlan, wakeLeadMin: number): Alarm[] {
  const earlierLegs = team.legs.slice(0, plan.leg.number - 1);
  const lastOwnIndex = earlierLegs.findLastIndex(({ runnerId, skipped }) => runnerId === me.id && !skipped);
  const stop = listVanStops(team, me.van).find(({ drop }) => drop === plan);
  if (!stop || !isRest(team, earlierLegs.slice(lastOwnIndex + 1))) return [];
  return [createStopAlarm('wake', getWakeAt({ ...stop, endsRest: true }, wakeLeadMin), stop)];
}

function planRunnerAlarms(team: Team, me: Member, wakeLeadMin: number, now: number): Alarm[] {
  return listRemainingLegs(team, me, now).flatMap(({ plan, state }): Alarm[] => {
    const { exchange, readyByAt, isContinuation } = plan.start;
    if (state === 'running' || isContinuation) return [];
    const at = readyByAt === null ? null : readyByAt - UP_NEXT_LEAD_MS;
    const wakeUps = team.race.vanCount === 0 ? planRunnerWakeUp(team, me, plan, wakeLeadMin) : [];
    return [...wakeUps, { id: `upNext/${plan.leg.id}`, kind: 'upNext', at, exchange, plan }];
  });
}

/** Soonest first, then those with no time. Empty once the race is finished. */
export function planAlarms(recordedTeam: Team, me: Member, wakeLeadMin: number, now: number): Alarm[] {
  if (!recordedTeam.membersById.has(me.id)) return [];
  const team = clampMistimedRecords(recordedTeam, now);
  // A gap that opens in mid-race hides the times after it, and must not cancel a sleeper's wake-up too.
  const keepsUntimedWakeUps = getRaceStatus(team, now) === 'live';
  return [...planVanAlarms(team, me, wakeLeadMin, now), ...planRunnerAlarms(team, me, wakeLeadMin, now)]
    .filter(({ at, kind }) => at !== null || (kind === 'wake' && keepsUntimedWakeUps))
    .sort((a, b) => (a.at ?? Number.MAX_VALUE) - (b.at ?? Number.MAX_VALUE));
}
