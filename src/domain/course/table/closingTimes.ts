// Closing times as a handbook prints them: "14:30", "2:30 PM", "Sat 2:30am", "8/28/2027 14:30" or "10:00 – 14:30".
import type { CellRow } from '@/lib/cells';
import { formatClock, parseClock } from '@/lib/duration';
import { DAY_MS, findNearestInstant, fromWallTime, HOUR_MS, MINUTE_MS, toWallTime } from '@/lib/time';
import type { Course } from '../importLegs';
import { rejectRow } from '../rejection';

interface ClosingCell {
  row: CellRow;
  /** Empty if the exchange has no closing time. */
  text: string;
  /** From the start of the course to the exchange. */
  courseKm: number;
}

const CLOCK =
  /(?<![\d./:])(?:\d\d?(?:[:.]\d\d){0,2} ?[ap]\.?m?\b\.?|\d\d?[:h]\d\d(?::\d\d)?|(?<![-,])(?:\d\d?\.\d\d|^\d{3,4})$)/g;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const FILLER = /^(?:at|by|on|of|st|nd|rd|th|h|hrs?|uhr|closes?|until|[a-z]{1,2}[sd]t)$/;

const MAX_RACE_DAYS = 21;
/** Only chooses between days, or halves of a day, so it need not be close. */
const TYPICAL_PACE_MS_PER_KM = 7 * MINUTE_MS;
/** A major exchange may stay open this much longer than the minor one after it. */
const MAX_OVERLAP_MS = 4 * HOUR_MS;

/** Of an opening and a closing time, the last is read, with the text between the two as its day. */
function splitCell(text: string): { clock: string; dayText: string } {
  const normalized = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(\d)t(?=\d)/, '$1 ')
    .replace(/(?:12(?::00)? )?noon/, '12:00 pm')
    .replace(/(?:12(?::00)? )?midnight|(?<![\d:])24:00(?::00)?/, '12:00 am');
  const [last, previous] = [...normalized.matchAll(CLOCK)].reverse();
  if (!last) return { clock: '', dayText: '' };
  const before = normalized.slice(previous ? previous.index + previous[0].length : 0, last.index);
  const dayText = `${before} ${normalized.slice(last.index + last[0].length)}`;
  return { clock: last[0], dayText: dayText.replace(/\bto\b/, '') };
}

const listWords = (dayText: string): string[] =>
  (dayText.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER.test(word)).map((word) => word.slice(0, 3));

/** Comparing with the race's own days settles whether 8/9 has the day or the month first. */
function describesDay(dayText: string, date: Date, dayNumber: number): boolean {
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  const words = listWords(dayText);
  const numbers = (dayText.match(/\d+/g) ?? []).map(Number).join();
  const names = [WEEKDAYS[date.getUTCDay()], MONTHS[month - 1], 'day'];
  if (!words.every((word) => names.some((name) => name?.startsWith(word)))) return false;
  if (words.includes('day')) return numbers === `${dayNumber}`;
  const spellings = [[day], [month, day], [day, month]].flatMap((parts) => [
    parts,
    [...parts, year],
    [...parts, year % 100],
  ]);
  return [[], [year, month, day], [year, day], ...spellings].some((parts) => parts.join() === numbers);
}

/**
 * The instant for each cell, in course order, or undefined for an empty cell or with no race. A time without a day
 * falls on the day nearest to when a slow team would arrive, and never long before the previous closing time.
 */
export function resolveClosingTimes(
  cells: readonly ClosingCell[],
  race: Course['race'],
): (number | undefined)[] {
  const parsed = cells.map((cell) => ({ ...cell, ...splitCell(cell.text) }));
  const is24Hour = parsed.some(({ clock }) => /^(?:0|1[3-9]|2\d|\d{4})[^ap]*$/.test(clock));
  const startAt = race ? Math.min(race.startAt, race.teamStartAt ?? Infinity) : 0;
  let previous = { at: startAt, courseKm: 0 };

  return parsed.map(({ row, text, courseKm, clock, dayText }) => {
    if (!text) return undefined;
    // A time beside a numeric date comes from a program, which marks a 12-hour time as one.
    const secondsOfDay = parseClock(clock, is24Hour || /\d[-/.]\d/.test(dayText) ? '24h' : '12h');
    if (secondsOfDay.length === 0) rejectRow('notClosingTime', row, text);
    if (!race) return undefined;

    const { timeZone } = race;
    const expectedAt = previous.at + (courseKm - previous.courseKm) * TYPICAL_PACE_MS_PER_KM;
    const minAt = Math.max(startAt, previous.at - MAX_OVERLAP_MS);
    const firstDayMs = Date.parse(toWallTime(startAt, timeZone).day);
    const listStatedInstants = (secondOfDay: number) =>
      Array.from({ length: MAX_RACE_DAYS }, (_, index) => new Date(firstDayMs + index * DAY_MS))
        .filter((date, index) => describesDay(dayText, date, index + 1))
        .map((date) => fromWallTime({ day: date.toISOString().slice(0, 10), secondOfDay }, timeZone))
        .filter((at) => /\d/.test(dayText) || at < expectedAt + 2 * DAY_MS);
    const listNearbyInstants = (secondOfDay: number) =>
      [expectedAt, expectedAt + DAY_MS]
        .map((reference) => findNearestInstant([secondOfDay], reference, timeZone))
        .filter((at) => at > minAt);
    const statesDay = /\d/.test(dayText) || listWords(dayText).length > 0;
    const [at = rejectRow('notRaceDay', row, text)] = secondsOfDay
      .flatMap(statesDay ? listStatedInstants : listNearbyInstants)
      .sort((a, b) => Math.abs(a - expectedAt) - Math.abs(b - expectedAt));
    previous = { at, courseKm };
    return at;
  });
}

/** "2027-08-28 14:30" in the race's zone. */
export function formatClosingTime(at: number, timeZone: string): string {
  const { day, secondOfDay } = toWallTime(at, timeZone);
  return `${day} ${formatClock(secondOfDay, secondOfDay % 60 > 0)}`;
}
