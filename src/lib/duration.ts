// Lengths of time and times of day, both in seconds, to text and back.

const pad = (value: number) => (value < 10 ? `0${value}` : `${value}`);

const toSeconds = (hours = '0', minutes = '0', seconds = '0') =>
  Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

/** "39:28" or "26:04:10": hours go on past 24. `withHours` gives "0:39:28". The sign is dropped. */
export function formatDuration(seconds: number, withHours = false): string {
  const whole = Math.round(Math.abs(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 || withHours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

const WITH_COLONS = /^(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,3}):([0-5]\d(?:\.\d+)?)$/;
const WITH_WORDS =
  /^(?:(\d{1,3})(?:h|hrs?|hours?))?(?:(\d{1,3})(?:m|mins?|minutes?|['’′]|$))?(?:(\d{1,2})(?:s|secs?|seconds?|["”″]|$))?$/;

/** "50:00" is minutes and seconds; "1:45:30", "1h45" and "50 min" are read too. A bare "50" could be anything. */
export function parseDuration(text: string): number | null {
  const typed = text
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .replace(',', '.')
    .trim();
  const match = WITH_COLONS.exec(typed) ?? (/\D/.test(typed) ? WITH_WORDS.exec(typed) : null);
  return match && Math.round(toSeconds(match[1], match[2], match[3]));
}

/** On the 24-hour clock. As on any clock, 14:05 lasts until 14:06. */
export function formatClock(secondOfDay: number, withSeconds = false): string {
  const clock = `${pad(Math.floor(secondOfDay / 3600))}:${pad(Math.floor(secondOfDay / 60) % 60)}`;
  return withSeconds ? `${clock}:${pad(secondOfDay % 60)}` : clock;
}

export type ClockFormat = '12h' | '24h';
export type DayPeriod = 'am' | 'pm';

const HALF_DAY_SEC = 12 * 3600;

export const getDayPeriod = (secondOfDay: number): DayPeriod => (secondOfDay < HALF_DAY_SEC ? 'am' : 'pm');

/** The second of the day that has the same 12-hour digits as `secondOfDay`, in `period`. */
export const setDayPeriod = (secondOfDay: number, period: DayPeriod): number =>
  (secondOfDay % HALF_DAY_SEC) + (period === 'pm' ? HALF_DAY_SEC : 0);

/** On the 12-hour clock, without the day period: "2:05". */
export function formatClock12(secondOfDay: number, withSeconds = false): string {
  const hour = Math.floor(secondOfDay / 3600) % 12 || 12;
  return formatClock(secondOfDay, withSeconds).replace(/^\d+/, `${hour}`);
}

const CLOCK = /^(\d{1,2}?)(?:[:.h]?([0-5]\d)(?:[:.]?([0-5]\d))?)?\s*(?:([ap])\.?m?\.?)?$/;

/**
 * Every second of the day that `text` can mean, for "14:05", "14.05.30", "1405" or "2:05 pm". With the `12h` format,
 * "2:05" has two. Unreadable text has none.
 */
export function parseClock(text: string, clockFormat: ClockFormat): number[] {
  const [, hours, minutes, seconds, periodLetter] = CLOCK.exec(text.trim().toLowerCase()) ?? [];
  const hour = Number(hours);
  const secondOfDay = toSeconds(hours, minutes, seconds);
  const is12HourValue = hour >= 1 && hour <= 12;
  if (periodLetter)
    return is12HourValue ? [setDayPeriod(secondOfDay, periodLetter === 'a' ? 'am' : 'pm')] : [];
  if (!minutes || hour >= 24) return [];
  return clockFormat === '12h' && is12HourValue
    ? [setDayPeriod(secondOfDay, 'am'), setDayPeriod(secondOfDay, 'pm')]
    : [secondOfDay];
}
