// The one module that knows time zones. An instant is milliseconds since 1970; a day is yyyy-mm-dd.
import { tzOffset } from '@date-fns/tz/tzOffset';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from './memoize';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const listingOf = (zone: string) => zones.find(({ name, group }) => name === zone || group.includes(zone));

/** The name under which the zone list holds a zone: `US/Eastern` is `America/New_York`. UTC for one it lacks. */
export const getCanonicalZone = (zone: string): string => listingOf(zone)?.name ?? 'UTC';

export const phoneZone = (): string => getCanonicalZone(Intl.DateTimeFormat().resolvedOptions().timeZone);

/** A name for the zone that this phone knows. iOS knows no aliases, and some zones only by an older spelling. */
export const usableZone = memoize(
  (zone: string): string =>
    [zone, ...(listingOf(zone)?.group ?? [])].find((name) => !Number.isNaN(tzOffset(name, new Date(0)))) ??
    'UTC',
);

const lookUpOffsetMs = (at: number, zone: string) =>
  Math.round(tzOffset(usableZone(zone), new Date(at)) * MINUTE_MS);

const dailyOffsetsMs = memoize((zone: string) =>
  memoize((day: number) => lookUpOffsetMs(day * DAY_MS, zone)),
);

/** Intl is slow on phones, so it is asked once for each day, except on a day when the clocks change. */
function offsetMs(at: number, zone: string): number {
  const offsetOn = dailyOffsetsMs(zone);
  const day = Math.floor(at / DAY_MS);
  return offsetOn(day) === offsetOn(day + 1) ? offsetOn(day) : lookUpOffsetMs(at, zone);
}

/** What a calendar and a clock on the wall show. */
export interface WallTime {
  day: string;
  secondOfDay: number;
}

const dayNumbered = memoize((number: number) => new Date(number * DAY_MS).toISOString().slice(0, -14));

export function toWallTime(at: number, zone: string): WallTime {
  const wallMs = at + offsetMs(at, zone);
  const number = Math.floor(wallMs / DAY_MS);
  return { day: dayNumbered(number), secondOfDay: Math.floor((wallMs - number * DAY_MS) / SECOND_MS) };
}

/** Two in the hour that autumn repeats, earlier first. In the hour that spring skips, the one an hour on. */
function instantsShowing(wallMs: number, zone: string): [number, ...number[]] {
  const before = wallMs - offsetMs(wallMs - DAY_MS, zone);
  const after = wallMs - offsetMs(wallMs + DAY_MS, zone);
  const shows = (at: number) => at + offsetMs(at, zone) === wallMs;
  if (before === after || !shows(after)) return [before];
  return shows(before) ? [before, after] : [after];
}

const toWallMs = ({ day, secondOfDay }: WallTime) => Date.parse(day) + secondOfDay * SECOND_MS;

export const fromWallTime = (wall: WallTime, zone: string): number =>
  instantsShowing(toWallMs(wall), zone)[0];

/** The instant nearest to `reference` at which the zone's clocks show one of `secondsOfDay`, which must not be empty. */
export function findNearestInstant(secondsOfDay: readonly number[], reference: number, zone: string): number {
  const { day } = toWallTime(reference, zone);
  return secondsOfDay
    .map((secondOfDay) => toWallMs({ day, secondOfDay }))
    .flatMap((wallMs) => [wallMs - DAY_MS, wallMs, wallMs + DAY_MS])
    .flatMap((wallMs) => instantsShowing(wallMs, zone))
    .reduce((best, at) => (Math.abs(at - reference) < Math.abs(best - reference) ? at : best));
}

/** The day where the user is, which may not be the race's. */
export const getLocalDay = (at: number): string => format(at, 'yyyy-MM-dd');

/** Writes days by a date-fns pattern. */
export const createDayFormatter = (pattern: string) =>
  memoize((day: string) => format(parseISO(day), pattern));
