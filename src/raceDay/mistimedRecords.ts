// Records whose time cannot be right, because the clock of this phone or of the recording one is wrong.
import type { Handoff, Team } from '@/domain/entities';
import { getLegStartTimes, getRaceStatus, getScheduledStartAt, getLatestRealHandoff } from '@/domain/race';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { listPlanOffsets } from '@/projection/plan';
import { type EarlyRecords, findEarlyRecords, listRealHandoffs } from './earlyRecords';
import { CLOCK_ERROR_MS, MAX_EARLY_START_MS } from './recordBounds';

/** Phones whose clocks differ by up to this are treated as agreeing. */
const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;
/** A record that precedes the previous one by less than this only makes a van early, so it is trusted. */
const ORDER_TOLERANCE_MS = HOUR_MS;
/** A correction up to this far in the future still gives its leg's running time. Beyond it, its am/pm may be wrong. */
const MAX_TYPED_AHEAD_MS = 2 * HOUR_MS;

export const isFutureTime = (at: number, now: number): boolean => at > now + CLOCK_SKEW_TOLERANCE_MS;

/** Whether `record` is far earlier than `previous` with no restart between them, and is the further from the plan. */
function isBackdated(team: Team, record: Handoff, previous: Handoff | undefined): boolean {
  if (!previous || record.at >= previous.at - ORDER_TOLERANCE_MS) return false;
  const legsBetween = team.legs.slice(previous.exchangeNumber, record.exchangeNumber);
  if (legsBetween.some((leg) => getLegStartTimes(leg).leftAt !== null)) return false;
  const getPlanDistanceSec = ({ exchangeNumber }: Handoff) =>
    Math.abs(listPlanOffsets(team)[exchangeNumber - 1]?.sec ?? 0);
  return getPlanDistanceSec(record) > getPlanDistanceSec(previous);
}

/** Whether early records time a race that one slow clock cannot explain: on several phones, or for too long by `now`. */
function isScheduledStartWrong(
  team: Team,
  { records, plausibleRunningMs }: EarlyRecords,
  now: number,
): boolean {
  const deviceCount = new Set(records.map(({ device }) => device)).size;
  if (deviceCount > 1) return plausibleRunningMs > 0;
  return plausibleRunningMs > now - getScheduledStartAt(team.race) + MAX_EARLY_START_MS;
}

/**
 * In course order, the real records that are timed after `now`, those beyond the last trusted one that are timed far
 * before it or before the start, and trial taps from far before the start.
 */
export function listMistimedRecords(team: Team, now: number): Handoff[] {
  const records = listRealHandoffs(team);
  const startAt = getScheduledStartAt(team.race);
  if (now < startAt || getRaceStatus(team, now) === 'finished')
    return records.filter(({ at }) => isFutureTime(at, now));

  const earlyRecords = findEarlyRecords(team);
  const ignoresStart = earlyRecords !== null && isScheduledStartWrong(team, earlyRecords, now);
  const earliestAt = ignoresStart ? -Infinity : startAt - CLOCK_ERROR_MS;
  let lastTrusted: Handoff | undefined;
  for (const record of records) {
    const isInRange = record.at >= earliestAt && !isFutureTime(record.at, now);
    if (isInRange && !isBackdated(team, record, lastTrusted)) lastTrusted = record;
  }
  const lastTrustedNumber = lastTrusted?.exchangeNumber ?? -1;
  const trialTaps = earlyRecords?.plausibleRunningMs === 0 ? earlyRecords.records : [];
  return records.filter(
    (record) =>
      isFutureTime(record.at, now) ||
      record.exchangeNumber > lastTrustedNumber ||
      (record.at < earliestAt && trialTaps.includes(record)),
  );
}

/** The soonest that `exchangeNumber` is expected to be reached. Null after a gap. */
function getEarliestArrivalAt(team: Team, exchangeNumber: number): number | null {
  const { startAt, legs } = projectTeam(team);
  const times = legs[exchangeNumber - 1];
  return times ? (times.likely?.safeAt ?? times.earlyArrivalAt) : startAt;
}

/** The same object if `team` has no mistimed record at `now`. */
export function omitMistimedRecords(team: Team, now: number): Team {
  const mistimedRecords = new Set<Handoff | null>(listMistimedRecords(team, now));
  if (mistimedRecords.size === 0) return team;
  return {
    ...team,
    handoffs: team.handoffs.map((handoff) => (mistimedRecords.has(handoff) ? null : handoff)),
  };
}

function buildClampedTeam(team: Team, now: number): Team {
  const trustedTeam = omitMistimedRecords(team, now);
  const latest = getLatestRealHandoff(team);
  if (!latest || trustedTeam.handoffs.includes(latest)) return trustedTeam;

  const { exchangeNumber } = latest;
  const at = Math.min(now, getEarliestArrivalAt(trustedTeam, exchangeNumber) ?? now);
  const isTypedAhead =
    latest.kind === 'correction' && latest.at > now && latest.at <= now + MAX_TYPED_AHEAD_MS;
  const clamped = { ...latest, at, actualAt: isTypedAhead ? latest.at : null };
  return {
    ...team,
    handoffs: trustedTeam.handoffs.map((handoff, number) => (number === exchangeNumber ? clamped : handoff)),
  };
}

/** Callers with the same `team` and `now` get one object, and so share its cached projection. */
const latestResults = new WeakMap<Team, { now: number; clampedTeam: Team }>();

/**
 * `team` for projecting from at `now`; the same object if it has no mistimed record. Such a record proves only that its
 * exchange has been reached, so it is retimed to the sooner of `now` and the earliest arrival, and delays no start.
 */
export function clampMistimedRecords(team: Team, now: number): Team {
  const cached = latestResults.get(team);
  const clampedTeam = cached?.now === now ? cached.clampedTeam : buildClampedTeam(team, now);
  latestResults.set(team, { now, clampedTeam });
  return clampedTeam;
}
