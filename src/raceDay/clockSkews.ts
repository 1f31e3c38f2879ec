// Records that this phone has seen in its future. The log cannot show that afterwards, so it is local state.
import type { ClockSkew, Handoff, Team } from '@/domain/entities';
import { isWithdrawn } from '@/domain/handoffs';
import { getRealHandoff, getScheduledStartAt } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { listRealHandoffs } from './earlyRecords';
import { type ExchangeTime, getExpectedIntervalMs, getPlannedElapsedMs } from './recordIntervals';
import { CLOCK_ERROR_MS, isFutureTime, MIN_ELAPSED_RATIO } from './recordBounds';

/**
 * By record id, the milliseconds by which a record was in the future when this phone first saw it. 0 marks a prompt
 * tap: one whose time was the current time when it arrived.
 */
export type MeasuredSkews = ReadonlyMap<string, number>;

interface Measurement {
  record: Handoff;
  skewMs: number;
}

/** The longest poll interval during a race. */
const MAX_PROMPT_DELIVERY_MS = MINUTE_MS;
/** A tap whose delay equals the skew also looks prompt, so it takes two prompt taps to disprove a skew above this. */
const MAX_MINOR_SKEW_MS = 10 * MINUTE_MS;
/** A running time above this ratio to the expected one suggests that a delay in delivery hid part of the skew. */
const MAX_UNSKEWED_ELAPSED_RATIO = 1.15;

/**
 * The records whose `at` and `createdAt` are both in the future; `at` alone is a time typed ahead. Empty if one of their
 * exchanges is not due until long after `now`, since it is then `now` that is wrong.
 */
function listFutureRecords(team: Team, now: number): Handoff[] {
  const records = team.records.filter(
    (record) =>
      isFutureTime(Math.min(record.at, record.createdAt), now) &&
      record.kind !== 'estimate' &&
      !isWithdrawn(record),
  );
  const elapsedMs = now - getScheduledStartAt(team.race);
  const isOwnClockSlow = records.some(
    (record) => (getPlannedElapsedMs(team, record.exchangeNumber) || 0) - elapsedMs > CLOCK_ERROR_MS,
  );
  return isOwnClockSlow ? [] : records;
}

const listPromptTaps = (team: Team, now: number): Handoff[] =>
  team.records.filter(({ kind, at }) => kind === 'tap' && Math.abs(at - now) <= MAX_PROMPT_DELIVERY_MS);

/** `knownSkews` plus what `team` shows at `now`; the same object if that is nothing new. */
export function measureClockSkews(team: Team, now: number, knownSkews: MeasuredSkews): MeasuredSkews {
  const futureRecords = listFutureRecords(team, now).filter(({ id }) => !knownSkews.get(id));
  // Prompt taps only serve to disprove a skew, so a race with none stores nothing.
  const promptTaps =
    knownSkews.size > 0 ? listPromptTaps(team, now).filter(({ id }) => !knownSkews.has(id)) : [];
  if (futureRecords.length + promptTaps.length === 0) return knownSkews;
  const skews = new Map(knownSkews);
  for (const { id, at } of futureRecords) skews.set(id, at - now);
  for (const { id } of promptTaps) skews.set(id, 0);
  return skews;
}

/** Whether the interval between two records fits an unchanged clock better than one that moved by `skewMs`. */
const hasSameSkew = (team: Team, from: Handoff, to: Handoff, skewMs: number): boolean =>
  Math.abs(to.at - from.at - getExpectedIntervalMs(team, from, to)) < skewMs / 2;

/** In course order, the measured record and its device's taps on each side, up to a change of that device's clock. */
function listSkewedRecords(team: Team, { record, skewMs }: Measurement): Handoff[] {
  if (record.kind !== 'tap') return [record];
  function takeUntilClockChange(taps: Handoff[]): Handoff[] {
    const endIndex = taps.findIndex(
      (tap, index) => !hasSameSkew(team, taps[index - 1] ?? record, tap, skewMs),
    );
    return endIndex < 0 ? taps : taps.slice(0, endIndex);
  }
  const taps = listRealHandoffs(team).filter(
    ({ kind, device }) => kind === 'tap' && device === record.device,
  );
  const earlierTaps = taps.filter(({ exchangeNumber }) => exchangeNumber < record.exchangeNumber);
  const laterTaps = taps.filter(({ exchangeNumber }) => exchangeNumber > record.exchangeNumber);
  return [
    ...takeUntilClockChange(earlierTaps.reverse()).reverse(),
    record,
    ...takeUntilClockChange(laterTaps),
  ];
}

/** Whether later prompt taps continue `skewedRecords`, which then agree with this phone's clock as it is now set. */
function isSkewDisproved(
  team: Team,
  { record, skewMs }: Measurement,
  skewedRecords: readonly Handoff[],
  measuredSkews: MeasuredSkews,
): boolean {
  const isPrompt = ({ id }: Handoff) => measuredSkews.get(id) === 0;
  const last = skewedRecords.at(-1) ?? record;
  const next = getRealHandoff(team, last.exchangeNumber + 1);
  if (next && isPrompt(next) && hasSameSkew(team, last, next, skewMs)) return true;
  const promptCount = skewedRecords.slice(skewedRecords.indexOf(record)).filter(isPrompt).length;
  return promptCount >= (skewMs > MAX_MINOR_SKEW_MS ? 2 : 1);
}

/** Whether two separate deliveries measured the same skew, which shows that neither was delayed. */
const areMatching = (a: Measurement, b: Measurement): boolean =>
  Math.abs(a.skewMs - b.skewMs) <= MAX_PROMPT_DELIVERY_MS &&
  Math.abs(a.record.at - b.record.at) > 2 * MAX_PROMPT_DELIVERY_MS;

/** The measured skews, extended to the same clocks' taps that reached this phone too late to be in its future. */
function inferClockSkews(team: Team, measuredSkews: MeasuredSkews): Map<string, ClockSkew> {
  const measurements = team.records.flatMap((record) => {
    const skewMs = measuredSkews.get(record.id);
    return skewMs && !isWithdrawn(record) ? { record, skewMs } : [];
  });
  const skews = new Map<string, ClockSkew>();
  // In ascending order, so that each record ends with the largest skew that applies to it.
  for (const measurement of measurements.sort((a, b) => a.skewMs - b.skewMs)) {
    const records = listSkewedRecords(team, measurement);
    if (isSkewDisproved(team, measurement, records, measuredSkews)) continue;
    const isExact = measurements.some((other) => areMatching(measurement, other));
    for (const { id } of records) skews.set(id, { ms: measurement.skewMs, isExact });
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

/**
 * `record` at its time on this phone's clock. Null if it has no skew, or an inexact one that leaves no ordinary running
 * time since `previous`, the last trusted time before it. No running time precedes the start.
 */
export function subtractClockSkew(team: Team, record: Handoff, previous: ExchangeTime): Handoff | null {
  const skew = team.clockSkews?.get(record.id);
  if (!skew) return null;
  const unskewed = { ...record, at: record.at - skew.ms };
  if (skew.isExact || record.exchangeNumber === 0) return unskewed;
  const ratio = (unskewed.at - previous.at) / getExpectedIntervalMs(team, previous, record);
  return ratio >= MIN_ELAPSED_RATIO && ratio <= MAX_UNSKEWED_ELAPSED_RATIO ? unskewed : null;
}
