// Whether a time is plausible at an exchange, and which exchange it fits best.
import type { Team, Van } from '@/domain/entities';
import { findOrderConflict, listRecordableExchanges } from '@/domain/handoffs';
import { getRaceStartAt, getLatestRealHandoff, getRealHandoff } from '@/domain/race';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { projectWithoutGaps } from '@/projection/assumed';
import { getLegPlan } from './legPlans';
import { CLOCK_ERROR_MS, MAX_EARLY_START_MS, MAX_ELAPSED_RATIO, MIN_ELAPSED_RATIO } from './recordBounds';
import { getLastKnownAt, getRecorderTarget, MAX_UNRECORDED_MS } from './recorderTarget';

const MAX_LATE_START_MS = 2 * HOUR_MS;
/** The bounds of a plausible running time for a leg that has no projection. */
const MIN_ELAPSED_MS = 3 * MINUTE_MS;
const MAX_ELAPSED_MS = 3 * HOUR_MS;

export interface RecordWarning {
  kind:
    | 'outOfOrder'
    | 'beforeStart'
    | 'alreadyRecorded'
    | 'tooEarly'
    | 'tooLate'
    | 'shortInterval'
    | 'longInterval';
  /**
   * From the exchange's recorded or expected time, or 0 if it has neither; positive is later. For the two interval
   * kinds, from the last known time before the exchange.
   */
  offsetMs: number;
}

/** The team's start for exchange 0, and otherwise the best arrival. */
export const getExpectedAt = (team: Team, exchangeNumber: number): number | null =>
  exchangeNumber === 0
    ? getRaceStartAt(team)
    : (projectTeam(team).legs[exchangeNumber - 1]?.bestArrivalAt ?? null);

/** The exchange's recorded time, else its expected one, which after a gap is assumed. */
const getReferenceAt = (team: Team, exchangeNumber: number): number =>
  getRealHandoff(team, exchangeNumber)?.at ??
  projectWithoutGaps(team).legs[exchangeNumber - 1]?.bestArrivalAt ??
  getRaceStartAt(team);

/** `exchangeNumbers` by how near their recorded, expected or assumed time is to `at`. */
export const sortByProximity = (team: Team, exchangeNumbers: readonly number[], at: number): number[] =>
  exchangeNumbers
    .map((number) => ({ number, distanceMs: Math.abs(at - getReferenceAt(team, number)) }))
    .sort((a, b) => a.distanceMs - b.distanceMs || a.number - b.number)
    .map(({ number }) => number);

/** The nearest exchange at which `at` would be in order. `team` must not contain the record in question. */
export const findBestExchange = (team: Team, at: number): number | undefined =>
  sortByProximity(team, listRecordableExchanges(team), at).find(
    (number) => !findOrderConflict(team, number, at),
  );

/** The last recorded exchange or the recorder's target, whichever is nearer to `now`. */
export function getNearestExchange(team: Team, van: Van, now: number): number {
  const target = getRecorderTarget(team, van, now);
  const latest = getLatestRealHandoff(team)?.exchangeNumber ?? target;
  return sortByProximity(team, [latest, target], now)[0] ?? target;
}

/** The time to `at` over the projected time, both from the last known time. NaN without a projection. */
function getElapsedRatio(team: Team, exchangeNumber: number, at: number): number {
  const startAt = getLastKnownAt(team, exchangeNumber);
  return (at - startAt) / ((getExpectedAt(team, exchangeNumber) ?? NaN) - startAt);
}

function isPlausible(team: Team, exchangeNumber: number, at: number, isBestFit: boolean): boolean {
  const plan = getLegPlan(team, exchangeNumber);
  const startAt = getRaceStartAt(team);
  if (!plan) return isBestFit && at >= startAt - MAX_EARLY_START_MS && at <= startAt + MAX_LATE_START_MS;
  const { likely } = plan.times;
  if (!likely) return true;
  const ratio = getElapsedRatio(team, exchangeNumber, at);
  const isInLikelyRange = at >= likely.from && at <= (plan.overdueAt ?? likely.to);
  return ratio >= MIN_ELAPSED_RATIO && (isInLikelyRange || (isBestFit && ratio <= MAX_ELAPSED_RATIO));
}

/** The check that needs no projection. It also catches a fast clock, whose time fits a later exchange. */
function checkInterval(
  team: Team,
  exchangeNumber: number,
  at: number,
  isBestFit: boolean,
): RecordWarning | null {
  const offsetMs = at - getLastKnownAt(team, exchangeNumber);
  const times = getLegPlan(team, exchangeNumber)?.times;
  const isUnprojected = times?.bestArrivalAt === null;
  if (isUnprojected && offsetMs < MIN_ELAPSED_MS) return { kind: 'shortInterval', offsetMs };
  const maxOffsetMs = isUnprojected && times.isStartKnown ? MAX_ELAPSED_MS : MAX_UNRECORDED_MS;
  const assumedOverdueAt = projectWithoutGaps(team).legs[exchangeNumber - 1]?.likely?.to ?? Infinity;
  const fitsLaterExchange = isUnprojected && !isBestFit && at > assumedOverdueAt;
  return offsetMs > maxOffsetMs || fitsLaterExchange ? { kind: 'longInterval', offsetMs } : null;
}

/** Why `at` may be wrong at `exchangeNumber`, or null. `team` must not contain the record in question. */
export function checkRecordTime(team: Team, exchangeNumber: number, at: number): RecordWarning | null {
  const offsetMs =
    at - (getRealHandoff(team, exchangeNumber)?.at ?? getExpectedAt(team, exchangeNumber) ?? at);
  if (findOrderConflict(team, exchangeNumber, at)) return { kind: 'outOfOrder', offsetMs };
  if (exchangeNumber > 0 && at < getRaceStartAt(team)) return { kind: 'beforeStart', offsetMs };
  const isBestFit = findBestExchange(team, at) === exchangeNumber;
  const isRecorded = getRealHandoff(team, exchangeNumber) !== null;
  if (isRecorded && isBestFit) return null;
  const intervalWarning = checkInterval(team, exchangeNumber, at, isBestFit);
  if (intervalWarning && Math.abs(offsetMs) < CLOCK_ERROR_MS) return intervalWarning;
  if (isPlausible(team, exchangeNumber, at, isBestFit)) return null;
  if (isRecorded && offsetMs > 0) return { kind: 'alreadyRecorded', offsetMs };
  return { kind: offsetMs < 0 ? 'tooEarly' : 'tooLate', offsetMs };
}
