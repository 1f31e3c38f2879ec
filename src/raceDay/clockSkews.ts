// Records that this phone has seen in its future. The log cannot show that afterwards, so it is local state.
import type { ClockSkew, Handoff, Team } from '@/domain/entities';
import { getScheduledStartAt } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectPlan } from '@/projection/plan';
import { CLOCK_ERROR_MS, isFutureTime } from './recordBounds';

/** By record id, the milliseconds by which a record was in the future when this phone first saw it. */
export type MeasuredSkews = ReadonlyMap<string, number>;

interface Measurement {
  record: Handoff;
  skewMs: number;
}

/** The longest poll interval during a race. */
const MAX_PROMPT_DELIVERY_MS = MINUTE_MS;

/** The planned time from the start to the exchange of `record`. Null after a gap. */
function getPlannedElapsedMs(team: Team, { exchangeNumber }: Handoff): number | null {
  if (exchangeNumber === 0) return 0;
  const { startAt, legs } = projectPlan(team);
  const plannedAt = legs[exchangeNumber - 1]?.bestArrivalAt ?? null;
  return plannedAt === null ? null : plannedAt - startAt;
}

/**
 * The skew of each record whose `at` and `createdAt` are both in the future; `at` alone is a time typed ahead. Empty if
 * one of their exchanges is not due until long after `now`, since it is then `now` that is wrong.
 */
export function measureClockSkews(team: Team, now: number): MeasuredSkews {
  const records = team.records.filter(
    ({ kind, at, createdAt }) => kind !== 'estimate' && isFutureTime(Math.min(at, createdAt), now),
  );
  const elapsedMs = now - getScheduledStartAt(team.race);
  const isOwnClockSlow = records.some(
    (record) => (getPlannedElapsedMs(team, record) ?? 0) - elapsedMs > CLOCK_ERROR_MS,
  );
  return new Map(isOwnClockSlow ? [] : records.map(({ id, at }) => [id, at - now]));
}

/** True for the measured record, and for its device's other taps unless their interval shows that the clock was reset. */
function hasSameClock(team: Team, { record, skewMs }: Measurement, other: Handoff): boolean {
  if (other === record) return true;
  if (other.device !== record.device || other.kind !== 'tap' || record.kind !== 'tap') return false;
  const elapsedMs = getPlannedElapsedMs(team, record);
  const otherElapsedMs = getPlannedElapsedMs(team, other);
  if (elapsedMs === null || otherElapsedMs === null) return false;
  const plannedIntervalMs = otherElapsedMs - elapsedMs;
  return Math.abs(other.at - record.at - plannedIntervalMs) < skewMs / 2;
}

/** Whether two separate deliveries measured the same skew, which shows that neither was delayed. */
const areMatching = (a: Measurement, b: Measurement): boolean =>
  Math.abs(a.skewMs - b.skewMs) <= MAX_PROMPT_DELIVERY_MS &&
  Math.abs(a.record.at - b.record.at) > 2 * MAX_PROMPT_DELIVERY_MS;

/** The measured skews, extended to the same clocks' taps that reached this phone too late to be in its future. */
function inferClockSkews(team: Team, measuredSkews: MeasuredSkews): Map<string, ClockSkew> {
  const measurements = team.records.flatMap((record) => {
    const skewMs = measuredSkews.get(record.id);
    return skewMs === undefined ? [] : { record, skewMs };
  });
  const skews = new Map<string, ClockSkew>();
  // In ascending order, so that each record ends with the largest skew that applies to it.
  for (const measurement of measurements.sort((a, b) => a.skewMs - b.skewMs)) {
    const isExact = measurements.some((other) => areMatching(measurement, other));
    for (const record of team.records)
      if (hasSameClock(team, measurement, record)) skews.set(record.id, { ms: measurement.skewMs, isExact });
  }
  return skews;
}

/** Callers with the same `team` and `measuredSkews` get one object, and so share its cached projection. */
const latestResults = new WeakMap<Team, { measuredSkews: MeasuredSkews; result: Team }>();

/** `team` with its `clockSkews` set; the same object if `measuredSkews` is empty. */
export function attachClockSkews(team: Team, measuredSkews: MeasuredSkews): Team {
  if (measuredSkews.size === 0) return team;
  const cached = latestResults.get(team);
  if (cached?.measuredSkews === measuredSkews) return cached.result;
  const result = { ...team, clockSkews: inferClockSkews(team, measuredSkews) };
  latestResults.set(team, { measuredSkews, result });
  return result;
}

/** 0 if no skew is known for `record`. */
export const getClockSkewMs = (team: Team, record: Handoff): number =>
  team.clockSkews?.get(record.id)?.ms ?? 0;

export const hasClockSkew = (team: Team, record: Handoff): boolean => getClockSkewMs(team, record) > 0;
