// The date of an effort, in the spellings that spreadsheets and people use.
import { isExists } from 'date-fns/isExists';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}\\.?`;
const DAY = '\\d\\d?(?:st|nd|rd|th)?';

export const DATE = new RegExp(
  `\\b(?:20\\d\\d[-/.]\\d\\d?[-/.]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.]20\\d\\d|\\d\\d?/\\d\\d?/\\d\\d|` +
    `(?:${DAY}[ -]${MONTH}|${MONTH} ${DAY}),?[ -]20\\d\\d|${DAY}-${MONTH}-\\d\\d)\\b`,
  'gi',
);

/** Whether a list writes 3/4/2027 with the day first, going by any date in it that can be read only one way. */
export function putsDayFirst(text: string): boolean | null {
  const dayFirst = /\b(1[3-9]|[23]\d)[-/]\d\d?[-/]\d\d/.test(text);
  const monthFirst = /\b\d\d?[-/](1[3-9]|[23]\d)[-/]\d\d/.test(text);
  return dayFirst === monthFirst ? null : dayFirst;
}

function dayFrom(year: number, month: number, day: number): string | null {
  const fullYear = 2000 + (year % 100);
  if (!isExists(fullYear, month - 1, day)) return null;
  return new Date(Date.UTC(fullYear, month - 1, day)).toISOString().slice(0, 10);
}

/** Takes a match of `DATE`. Null for a day that does not exist, or that could be either of two. */
export function readDay(text: string, dayFirst: boolean | null): string | null {
  const [first = 0, second = 0, third = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  const month = MONTHS.findIndex((name) => text.toLowerCase().includes(name)) + 1;
  if (month > 0) return dayFrom(second, month, first);
  if (first > 31) return dayFrom(first, second, third);
  if (dayFirst || first === second || text.includes('.')) return dayFrom(third, second, first);
  return dayFirst === null ? null : dayFrom(third, first, second);
}
