// Times and paces in the spellings that people and spreadsheets use: in words, as ranges, as decimals or as hours.
import { formatDuration, parseDuration } from '@/lib/duration';

export interface PaceValue {
  /** Seconds per kilometre or mile. A decimal counts as a fraction of a minute: 5.30 is 5:18. */
  value: number;
  /** The digits after the mark, if the pace was written as a decimal. */
  decimals?: string;
}

/** From a fast kilometre to a slow mile. */
export const PACE_BOUNDS_SEC = { min: 180, max: 1200 };
/** The ends of a range are no further apart than this factor. Other pairs are not ranges. */
const MAX_RANGE_RATIO = 1.35;

const HOURS = 'hours?|hrs?|horas?|heures?|stunden?|std|uur|ore|hod|godz';
const JOINER = ',? (?:(?:and|und|et|en|[yea]) )?';
const SPELLED_OUT = new RegExp(
  String.raw`\b(?:(\d\d?) ?(?:${HOURS})\.?${JOINER})?(\d{1,3}) ?min(?:ut[a-z]{0,2}|s)?\b(?:${JOINER}(\d\d?) ?se[ckg](?:[ou]nd[a-z]{0,2}|s)?\b)?`,
  'gi',
);
const SPELLED_OUT_RANGE = /\bbetween ([\d:]{1,8}) and (?=\d)/gi;
const RANGE_MARK = ' ?(?:[-–—]|to) ?';
const CLOCK = String.raw`\d\d?(?::\d\d){1,2}`;
const CLOCK_RANGE = new RegExp(String.raw`\b(${CLOCK})${RANGE_MARK}(${CLOCK})\b`, 'g');
const MINUTE_RANGE = /\b(\d\d?)(?:[-–—]| to )(\d\d?) ?min(?:ute)?s?\b/g;
const DECIMAL = /^(\d\d?)(?:[.,](\d+))?$/;

function getMidpoint(low: number | null | undefined, high: number | null | undefined): number | null {
  return low && high && low < high && high <= low * MAX_RANGE_RATIO ? (low + high) / 2 : null;
}

/** Rewrites "46 minutes, 50 seconds" as "0:46:50" and "between 50 and 55" as "50-55", before a comma or "and" can split a row. */
export const joinSpelledOutTimes = (text: string): string =>
  text
    .replace(SPELLED_OUT_RANGE, '$1-')
    .replace(SPELLED_OUT, (whole, hours, minutes, seconds) =>
      hours || seconds
        ? formatDuration(Number(hours ?? 0) * 3600 + minutes * 60 + Number(seconds ?? 0), true)
        : whole.replace(/minut\w*/i, 'min'),
    );

/** Replaces "9:00-9:30" and "50-52 min" with their midpoints. */
export function collapseRanges(text: string): string {
  const formatMidpoint = (whole: string, low: number | null, high: number | null) => {
    const midpoint = getMidpoint(low, high);
    return midpoint ? formatDuration(midpoint) : whole;
  };
  return text
    .replace(CLOCK_RANGE, (whole, low, high) =>
      formatMidpoint(whole, parseDuration(low), parseDuration(high)),
    )
    .replace(MINUTE_RANGE, (whole, low, high) => formatMidpoint(whole, low * 60, high * 60));
}

/** A spreadsheet turns a typed pace of 5:45 into 5:45:00. */
export const undoHours = (seconds: number): number =>
  seconds >= 3600 && seconds % 60 === 0 ? seconds / 60 : seconds;

export function parseDecimalPace(text: string): PaceValue | null {
  const [, minutes, decimals = '0'] = DECIMAL.exec(text) ?? [];
  if (!minutes) return null;
  return { value: Number(`${minutes}.${decimals}`) * 60, decimals: Number(decimals) ? decimals : undefined };
}

function parseSinglePace(text: string): PaceValue | null {
  // A spreadsheet may also show 0:05:45 as the time of day 12:05:45 AM, and 13:00 as 1:00:00 PM.
  const clock = text
    .replace(/^12(?=:.* ?am$)/, '0')
    .replace(/^\d\d?(?=:.* ?pm$)/, (hours) => `${(Number(hours) % 12) + 12}`)
    .replace(/ ?[ap]m$/, '')
    .replace(/^(\d+):0$/, '$1:00');
  const seconds = parseDuration(clock);
  return parseDecimalPace(text) ?? (seconds ? { value: undoHours(seconds) } : null);
}

/** A cell that is known to hold a pace, with or without its unit. Null if it holds anything more. */
export function parsePaceCell(cell: string): PaceValue | null {
  const [first, second, ...rest] = cell
    .toLowerCase()
    .replace(
      /^(?:~|about |ca\.? )| ?(?:min(?:ute)?s?)? ?(?:(?:\/|per)? ?(?:km|k|mi|miles?))?(?: pace)?$/g,
      '',
    )
    .trim()
    .split(new RegExp(RANGE_MARK))
    .map(parseSinglePace);
  if (second === undefined) return first ?? null;
  const isClear = rest.length === 0 && [first, second].every((pace) => (pace?.decimals ?? '5') === '5');
  const midpoint = isClear ? getMidpoint(first?.value, second?.value) : null;
  return midpoint ? { value: midpoint } : null;
}

/** The pace if its decimals are seconds: 5.3 and 5.30 are 5:30. Null if they cannot be. */
export function readDecimalsAsSeconds({ value, decimals }: PaceValue): number | null {
  const seconds = decimals && decimals.length <= 2 ? Number(decimals.padEnd(2, '0')) : Infinity;
  return seconds < 60 ? Math.floor(value / 60) * 60 + seconds : null;
}
