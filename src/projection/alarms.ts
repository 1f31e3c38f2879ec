// When one member's phone should ring: to wake their resting van, to leave for an exchange, and before they run.
import type { Member, Team } from '@/domain/entities';
import { type Exchange, getExchange } from '@/domain/exchange';
import { ownerOfDevice } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from './projectTeam';
import { comingStops, releasedAt, type VanStop, vanStops, wakeAt } from './vans';

/** Before the earliest that the runner could be sent off. */
const UP_NEXT_LEAD_MS = 10 * MINUTE_MS;

type AlarmKind = 'wake' | 'leave' | 'upNext';

export interface Alarm {
  /** Begins with the kind, and stays the same however the time moves. */
  id: string;
  kind: AlarmKind;
  /** It may have passed. Null keeps the time, if any, that the alarm was last set for. */
  at: number | null;
  exchange: Exchange;
  leaveByAt: number | null;
  expectedAt: number | null;
  setsOffAt?: VanStop['setsOffAt'];
  holdEndsAt?: VanStop['holdEndsAt'];
}

/** A van that was woken too soon may be asleep again, so the "leave now" that ends its rest is as loud as a wake-up. */
export const mustWakeSleeper = (alarmId: string): boolean => /^(wake|leave\/rested)\//.test(alarmId);

type TimedAlarm = Alarm & { at: number };

function alarmFor(
  kind: AlarmKind,
  at: number | null,
  { exchange, arrival, endsRest, setsOffAt, holdEndsAt }: VanStop,
  origin = exchange,
): TimedAlarm[] {
  const { leaveByAt, bestArrivalAt: expectedAt } = arrival;
  const id = `${kind === 'leave' && endsRest ? 'leave/rested' : kind}/${origin.incoming?.id}`;
  return at === null ? [] : [{ id, kind, at, exchange, leaveByAt, expectedAt, setsOffAt, holdEndsAt }];
}

/** A van cannot leave while it may still be waiting for its runner at the stop before. */
function leaveAt({ arrival }: VanStop, before: VanStop | undefined): number | null {
  const freeAt = before && (releasedAt(before) ?? before.arrival.likely?.to);
  return arrival.leaveByAt === null
    ? null
    : Math.max(arrival.leaveByAt, freeAt ?? 0, before?.holdEndsAt ?? 0);
}

/** The other van has recorded the end of this van's rest, or beyond, and this van has yet to show that it is up. */
function oversleptAlarm(team: Team, me: Member, next: VanStop, now: number): TimedAlarm[] {
  const { legs, reached } = projectTeam(team);
  const passed = vanStops(team, me.van).findLast(
    ({ exchange, endsRest }) => endsRest && exchange.number <= reached,
  );
  if (!passed || next.endsRest) return [];
  const isUp = team.records.some(
    ({ exchangeNumber, device }) =>
      exchangeNumber >= passed.exchange.number && ownerOfDevice(team, device)?.van === me.van,
  );
  // A tap from a clock that is ahead must not look like a wake-up still to come, which would ring a second time.
  const at = Math.min(legs[reached - 1]?.actualArrivalAt ?? now, now);
  return isUp ? [] : alarmFor('wake', at, next, passed.exchange);
}

/** A gap that opens mid-race hides the stops and times from there on, and must not take a sleeper's wake-up too. */
function wakeUpsFromGap(team: Team, now: number): Alarm[] {
  const { gaps, reached, startAt } = projectTeam(team);
  if (!gaps[0] || (reached === 0 && now < startAt)) return [];
  return team.legs.slice(Math.max(reached, gaps[0].legNumber - 2)).map(({ id, number }) => ({
    id: `wake/${id}`,
    kind: 'wake',
    at: null,
    exchange: getExchange(team, number),
    leaveByAt: null,
    expectedAt: null,
  }));
}

function upNextAlarms(team: Team, me: Member, now: number): TimedAlarm[] {
  const { legs, reached } = projectTeam(team);
  return legs.slice(reached).flatMap(({ number, earlyStartAt, startAt, isStartKnown }): TimedAlarm[] => {
    const leg = team.legs[number - 1];
    if (leg?.runnerId !== me.id || leg.skipped || earlyStartAt === null) return [];
    // The minute allows for a tap on a phone whose clock is a little ahead.
    if (isStartKnown && earlyStartAt <= now + MINUTE_MS) return [];
    const at = earlyStartAt - UP_NEXT_LEAD_MS;
    const exchange = getExchange(team, number - 1);
    return [{ id: `upNext/${leg.id}`, kind: 'upNext', at, exchange, leaveByAt: null, expectedAt: startAt }];
  });
}

/** Soonest first. Empty once the race is finished. */
export function planAlarms(team: Team, me: Member, wakeLeadMin: number, now: number): Alarm[] {
  if (!team.membersById.has(me.id)) return [];
  const stops = comingStops(team, me.van);
  const timed = [
    ...(stops[0] ? oversleptAlarm(team, me, stops[0], now) : []),
    ...stops.flatMap((stop) => alarmFor('wake', wakeAt(stop, wakeLeadMin), stop)),
    ...stops.flatMap((stop, index) =>
      stop.exchange.incoming?.runnerId === me.id
        ? []
        : alarmFor('leave', leaveAt(stop, stops[index - 1]), stop),
    ),
    ...upNextAlarms(team, me, now),
  ].sort((a, b) => a.at - b.at);
  return [...timed, ...wakeUpsFromGap(team, now).filter(({ id }) => timed.every((alarm) => alarm.id !== id))];
}
