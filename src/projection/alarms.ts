// When one member's phone should ring: to wake their resting van, to leave for an exchange, and before they run.
import type { Member, Team } from '@/domain/entities';
import { type Exchange, exchangeAt, ownerOfDevice } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from './projectTeam';
import { comingStops, type VanStop, vanStops, wakeAt } from './vans';

/** Before the earliest that the runner could be sent off. */
const UP_NEXT_LEAD_MS = 10 * MINUTE_MS;

type AlarmKind = 'wake' | 'leave' | 'upNext';

export interface Alarm {
  /** Begins with the kind, and stays the same however the time moves. */
  id: string;
  kind: AlarmKind;
  /** It may have passed. */
  at: number;
  exchange: Exchange;
  leaveByAt: number | null;
  expectedAt: number | null;
}

export const isWakeUp = (alarmId: string): boolean => alarmId.startsWith('wake/');

function alarmFor(
  kind: AlarmKind,
  at: number | null,
  { exchange, arrival }: VanStop,
  origin = exchange,
): Alarm[] {
  const { leaveByAt, bestArrivalAt: expectedAt } = arrival;
  return at === null
    ? []
    : [{ id: `${kind}/${origin.incoming?.id}`, kind, at, exchange, leaveByAt, expectedAt }];
}

/** A van cannot leave while it may still be waiting for its runner at the stop before. */
function leaveAt({ arrival }: VanStop, before: VanStop | undefined): number | null {
  return arrival.leaveByAt === null ? null : Math.max(arrival.leaveByAt, before?.arrival.likely?.to ?? 0);
}

/** The other van has recorded the handoff that ends this van's rest, and this van has yet to show that it is up. */
function oversleptAlarm(team: Team, me: Member, next: VanStop): Alarm[] {
  const { reached } = projectTeam(team);
  const passed = vanStops(team, me.van).find(({ exchange }) => exchange.number === reached);
  const isUp = team.records.some(
    ({ exchangeNumber, device }) => exchangeNumber === reached && ownerOfDevice(team, device)?.van === me.van,
  );
  return passed?.endsRest && !isUp
    ? alarmFor('wake', passed.arrival.actualArrivalAt, next, passed.exchange)
    : [];
}

function upNextAlarms(team: Team, me: Member, now: number): Alarm[] {
  const { legs, reached } = projectTeam(team);
  return legs.slice(reached).flatMap(({ number, earlyStartAt, startAt, isStartKnown }): Alarm[] => {
    const leg = team.legs[number - 1];
    if (leg?.runnerId !== me.id || leg.skipped || earlyStartAt === null) return [];
    // The minute allows for a tap on a phone whose clock is a little ahead.
    if (isStartKnown && earlyStartAt <= now + MINUTE_MS) return [];
    const at = earlyStartAt - UP_NEXT_LEAD_MS;
    const exchange = exchangeAt(team, number - 1);
    return [{ id: `upNext/${leg.id}`, kind: 'upNext', at, exchange, leaveByAt: null, expectedAt: startAt }];
  });
}

/** Soonest first. Empty once the race is finished; a gap in the plan has no times, and so no alarms. */
export function planAlarms(team: Team, me: Member, wakeLeadMin: number, now: number): Alarm[] {
  if (!team.membersById.has(me.id)) return [];
  const stops = comingStops(team, me.van);
  return [
    ...(stops[0] ? oversleptAlarm(team, me, stops[0]) : []),
    ...stops.flatMap((stop) => alarmFor('wake', wakeAt(stop, wakeLeadMin), stop)),
    ...stops.flatMap((stop, index) =>
      stop.exchange.incoming?.runnerId === me.id
        ? []
        : alarmFor('leave', leaveAt(stop, stops[index - 1]), stop),
    ),
    ...upNextAlarms(team, me, now),
  ].sort((a, b) => a.at - b.at);
}
