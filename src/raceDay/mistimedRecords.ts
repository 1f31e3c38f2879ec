// Records whose time cannot be right, because the clock of this phone or of the recording one is wrong.
import type { Handoff, Team } from '@/domain/entities';
import { getLegStartTimes, getRaceStatus, getScheduledStartAt, getLatestRealHandoff } from '@/domain/race';
import { HOUR_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { listPlanOffsets } from '@/projection/plan';
import { getClockSkewMs, hasClockSkew, subtractClockSkew } from './clockSkews';
import { type EarlyRecords, findEarlyRecords, listRealHandoffs } from './earlyRecords';
import { CLOCK_ERROR_MS, isFutureTime, MAX_EARLY_START_MS } from './recordBounds';

/** A record that precedes the previous one by less than this only makes a van early, so it is trusted. */
const ORDER_TOLERANCE_MS = HOUR_MS;
/** A correction up to this far in the future still gives its leg's running time. Beyond it, its am/pm may be wrong. */
const MAX_TYPED_AHEAD_MS = 2 * HOUR_MS;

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
 * In course order, the real records that are timed after `now` or have a clock skew, those beyond the last trusted one
 * that are timed far before it or before the start, and trial taps from far before the start.
 */
export function listMistimedRecords(team: Team, now: number): Handoff[] {
  const records = listRealHandoffs(team);
  // No alarm remains after the finish, and the team's time must match the results on every phone.
  if (getRaceStatus(team, now) === 'finished') return records.filter(({ at }) => isFutureTime(at, now));
  const startAt = getScheduledStartAt(team.race);
  const isPostdated = (record: Handoff) => isFutureTime(record.at, now) || hasClockSkew(team, record);
  if (now < startAt) return records.filter(isPostdated);

  const earlyRecords = findEarlyRecords(team);
  const ignoresStart = earlyRecords !== null && isScheduledStartWrong(team, earlyRecords, now);
  const earliestAt = ignoresStart ? -Infinity : startAt - CLOCK_ERROR_MS;
  let lastTrusted: Handoff | undefined;
  for (const record of records) {
    const isInRange = record.at >= earliestAt && !isPostdated(record);
    if (isInRange && !isBackdated(team, record, lastTrusted)) lastTrusted = record;
  }
  const lastTrustedNumber = lastTrusted?.exchangeNumber ?? -1;
  const trialTaps = earlyRecords?.plausibleRunningMs === 0 ? earlyRecords.records : [];
  return records.filter(
    (record) =>
      isPostdated(record) ||
      record.exchangeNumber > lastTrustedNumber ||
      (record.at < earliestAt && trialTaps.includes(record)),
  );
}

/** The sooner of `now` and the earliest arrival at `exchangeNumber`, which is unknown after a gap. */
function getStandInLimitAt(team: Team, exchangeNumber: number, now: number): number {
  const { startAt, legs } = projectTeam(team);
  const times = legs[exchangeNumber - 1];
  return Math.min(now, times ? (times.likely?.safeAt ?? times.earlyArrivalAt ?? now) : startAt);
}

const replaceHandoff = (team: Team, record: Handoff): Team => ({
  ...team,
  handoffs: team.handoffs.map((handoff, number) => (number === record.exchangeNumber ? record : handoff)),
});

/**
 * `team` without its mistimed records; the same object if it has none at `now`. Those that `subtractClockSkew` retimes
 * are kept, so that a fast team's form is not lost. The latest is kept only if it is no later than its stand-in.
 */
export function buildTrustedTeam(team: Team, now: number): Team {
  const mistimedRecords = new Set(listMistimedRecords(team, now));
  const latest = getLatestRealHandoff(team);
  if (!latest || mistimedRecords.size === 0) return team;
  const handoffs = team.handoffs.map((handoff) => (handoff && mistimedRecords.has(handoff) ? null : handoff));
  let previous = { exchangeNumber: 0, at: getScheduledStartAt(team.race) };
  for (const record of listRealHandoffs(team).slice(0, -1)) {
    const trusted = mistimedRecords.has(record) ? subtractClockSkew(team, record, previous) : record;
    handoffs[record.exchangeNumber] = trusted;
    previous = trusted ?? previous;
  }
  // A retimed record keeps its id, so its skew must not apply to it again.
  const trustedTeam = { ...team, handoffs, clockSkews: undefined };
  const unskewed = mistimedRecords.has(latest) ? subtractClockSkew(team, latest, previous) : null;
  return unskewed && unskewed.at <= getStandInLimitAt(trustedTeam, latest.exchangeNumber, now)
    ? replaceHandoff(trustedTeam, unskewed)
    : trustedTeam;
}

function buildClampedTeam(team: Team, now: number): Team {
  const trustedTeam = buildTrustedTeam(team, now);
  const latest = getLatestRealHandoff(team);
  if (!latest || trustedTeam.handoffs[latest.exchangeNumber]) return trustedTeam;

  const skewMs = getClockSkewMs(team, latest);
  const limitAt = getStandInLimitAt(trustedTeam, latest.exchangeNumber, now);
  const at = skewMs > 0 ? Math.min(limitAt, latest.at - skewMs) : limitAt;
  const isTypedAhead =
    latest.kind === 'correction' && skewMs === 0 && latest.at > now && latest.at <= now + MAX_TYPED_AHEAD_MS;
  return replaceHandoff(trustedTeam, { ...latest, at, actualAt: isTypedAhead ? latest.at : null });
}

/** Callers with the same `team` and `now` get one object, and so share its cached projection. */
const latestResults = new WeakMap<Team, { now: number; clampedTeam: Team }>();

/**
 * `team` for projecting from at `now`; the same object if it has no mistimed record. Such a record proves only that its
 * exchange has been reached, so it is retimed to the soonest of `now`, its time less any clock skew, and the earliest
 * arrival. It therefore delays no start.
 */
export function clampMistimedRecords(team: Team, now: number): Team {
  const cached = latestResults.get(team);
  const clampedTeam = cached?.now === now ? cached.clampedTeam : buildClampedTeam(team, now);
  latestResults.set(team, { now, clampedTeam });
  return clampedTeam;
}
