// The date of an effort, in the spellings that spreadsheets and people use.
import { isExists } from 'date-fns/isExists';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const DAY_AND_MONTH = `(?:${DAY}(?:\\.? | of |-)${MONTH}|${MONTH} ${DAY})`;

export const DATE = new RegExp(
  `\\b(?:20\\d\\d[-/.]\\d\\d?[-/.]\\d\\d?(?:T[\\d:.]+Z?)?|\\d\\d?[-/.]\\d\\d?[-/.]20\\d\\d|\\d\\d?/\\d\\d?/\\d\\d|` +
    `${DAY_AND_MONTH},?[ -]20\\d\\d|${DAY}-${MONTH}-\\d\\d)\\b`,
  'gi',
);

/** "May 10" may as well be a runner and her distance, so look for these only once both are known. */
export const SHORT_DATE = new RegExp(
  `\\b(?:${MONTH} (?:20|['’])\\d\\d|${DAY_AND_MONTH}|\\d\\d?[-.]\\d\\d?[-.]\\d\\d|\\d\\d?/\\d\\d?|20\\d\\d)\\b`,
  'i',
);

/** Whether a list writes 3/4/2027 with the day first, going by any date in it that can be read only one way. */
export function putsDayFirst(dates: readonly string[]): boolean | null {
  const dayFirst = dates.some((date) => /^(1[3-9]|[23]\d)[-/]\d/.test(date));
  const monthFirst = dates.some((date) => /^\d\d?[-/](1[3-9]|[23]\d)\b/.test(date));
  return dayFirst === monthFirst ? null : dayFirst;
}

/** With no year, it is the latest such day. Null for a day that does not exist, or that could be either of two. */
export function readDay(text: string, dayFirst: boolean | null, today: string): string | null {
  function dayFrom(month: number, day: number, year?: number): string | null {
    const fullYear = year === undefined ? parseInt(today) : 2000 + (year % 100);
    if (!isExists(fullYear, month - 1, day)) return null;
    const found = new Date(Date.UTC(fullYear, month - 1, day)).toISOString().slice(0, 10);
    return year === undefined && found > today ? dayFrom(month, day, fullYear - 1) : found;
  }

  // "Mar-24" is a day to a person, and a year to a spreadsheet.
  if (/^[a-z]+-\d\d$/i.test(text)) return null;
  const figures = text.replace(/['’](?=\d\d$)/, '20').match(/\d+/g) ?? [];
  const [first = 0, second, third] = figures.map(Number);
  const month = MONTHS.findIndex((name) => text.toLowerCase().includes(name)) + 1;
  if (month > 0) return first > 31 ? dayFrom(month, second ?? 1, first) : dayFrom(month, first, second);
  if (second === undefined || (third === undefined && /[a-z]$/i.test(text))) return null;
  if (first > 31) return dayFrom(second, third ?? 0, first);
  if (dayFirst || first === second || text.includes('.')) return dayFrom(second, first, third);
  return dayFirst === null ? null : dayFrom(first, second, third);
}
