// Picks out of free text whatever it says about a runner: "3. Ana Silva – 10k in 48:30 (van 2)".
import { limits } from '@shared/limits';
import { parseDuration } from '@/lib/duration';
import { parseLargeNumber, parseNumber } from '@/lib/number';
import { truncateText } from '@/lib/text';
import type { Units } from '@/lib/units';
import type { Van } from '../entities';
import { DATE, SHORT_DATE } from './days';
import { collapseRanges, type PaceValue, parseDecimalPace } from './durations';

/** `units` is null where the text does not say. */
export interface Amount {
  value: number;
  units: Units | null;
}

export type Pace = PaceValue & Amount;

export interface Clues {
  name: string;
  distances: Amount[];
  timesSec: number[];
  paces: Pace[];
  /** A number such as 5.5 with no unit, in a row that has no time. */
  bareDecimal: PaceValue | null;
  date: string | null;
  van: Van | null;
  phone: string;
  note: string;
  isDriver: boolean;
  /** Only part of some value was understood, as in "3 1/2 miles". */
  isUnclear: boolean;
}

const UNIT = 'k(?:ms?|ilomet(?:re|er)s?)?|mi(?:le[sr]?)?';
const UNIT_WORD = new RegExp(`\\b(?:${UNIT})\\b`, 'i');
const EMAIL = /[^\s@]{1,64}@\S+\.\S+/g;
const PHONE =
  /\+\d[\d ()-]{7,16}\d(?![\w:]|[.,]\d| ?(?:kms?|mi|miles)\b)|\b0\d(?:[ .]\d\d){4}\b|(?:\b1[.-])?\(?\b\d{3,5}\)?[ .-]?\d{3,4}[ .-]?\d{3,4}\b|\b\d{3}-\d{4}\b/g;
/** Marked off from the name, since Driver is also a surname. */
const DRIVER = /(?:^|\(|[-–—:] |\x01 ?)(?:team |van )?drivers?(?:\)|:| [-–—]|$|(?= ?\x01))/i;
export const LEG_NUMBERS = /\blegs? #?\d+(?:(?:, ?| ?[&/] ?| and )\d+\b(?![:.]\d| ?(?:kms?|mi|miles)\b))*/gi;
const VAN = /\bvan(?: ?#?[12]| one| two)\b(?![.,:]\d)|^\W*van [ab]\b/gi;
const PACE = new RegExp(
  `(@ ?|\\bpace:? )?\\b(\\d\\d?:\\d\\d)(?![\\d:])(?: ?(?:mins?)? ?(?:/|per) ?(${UNIT})\\b|( pace\\b))?`,
  'gi',
);
/** "9 min/mile", "9-minute miles", "5.5/km" and "9 min pace". */
const DECIMAL_PACE = new RegExp(
  `(^|[ (@~])(\\d\\d?(?:[.,]\\d\\d?)?)(?:[ -]?min(?:ute)?s?(?:(?: ?/ ?| per | )(${UNIT})| pace)| ?/ ?(${UNIT}))\\b(?: pace\\b)?`,
  'gi',
);
const TIME =
  /\b\d+(?::\d+)+(?:[.,]\d+)?|\b\d\d? ?h(?:ours?|rs?)?(?: ?\d\d?(?: ?m(?:in(?:ute)?s?)?(?: ?\d\d? ?(?:s(?:ecs?)?|$))?)?)?\b|\b\d+ ?(?:min(?:ute)?s?\b|m(?= ?\d\d? ?s|\d\d$))(?: ?\d\d? ?(?:s(?:ecs?)?\b|$))?|\b\d+['’′]\d\d["”″]?/gi;
const TIME_OR_PACE = new RegExp(`(${TIME.source})(?: ?(?:/|per|a) ?(${UNIT})\\b)?`, 'gi');
const DISTANCE = new RegExp(`\\b(\\d+(?:[.,]\\d+)?)[ -]?(${UNIT}|m)\\b`, 'gi');
const MARATHON = 'marat(?:h?on|ón|ona)';
/** Most words for "half" count only before "marathon", since they are also names and ordinary words. */
const HALF_MARATHON = `(?:half|semi|1/2)(?:[ -]?${MARATHON})?|(?:hal[bv]e?|medi[ao]|meia|mezza|p[oóůu][lł]|f[eé]l|puoli)[ -]?${MARATHON}|hm`;
const NAMED_RACE = new RegExp(`\\b(?:(${HALF_MARATHON})|(?:full )?${MARATHON})\\b`, 'gi');
export const usualRacesKm = { five: 5, ten: 10, half: 21.0975, marathon: 42.195 };
/** Fewer "m" than this are not metres. They may be miles. */
const MIN_METRES = 400;

const LIST_MARK =
  /^(?:(?:#|r|runner #?(?=\d+\W+[^\d\s]))?\d{1,2}(?:[.):-]|\ufe0f?\u20e3|(?= ))|\[[x ]?\])(?!\d)\s*/i;
/** Punctuation, and the words that lead from a name to its effort. */
const EDGES =
  /^[\s,;:|•*_·–—()-]+|(?:[\s,;:|=@~*_/·–—(-]|['’]s\b|\s(?:(?:ran|did|runs)(?: an?)?|last|recent|best|PB|PR|pb|pr)\b)+$/g;
/** Stands where something was picked out. Cells hold no control characters. */
const TAKEN = '\x01';
const UNCLEAR = /(?:(?:\d )?\d+[./-]|(?:^| )\.)\x01|\x01(?:[-–]\d| ?\d+ ?sec)/;
/** What is left of a sentence once its values are taken. */
const CONNECTIVES =
  /^(?:(?:in|en|at|on|for|was|is|a|an|and|mins?|pace|time|pb|pr|tel|phone|cell|about|around|[ap]m)\b\W*)+$/;

export function findUnits(text: string): Units | null {
  const word = UNIT_WORD.exec(text)?.[0];
  return word ? (/^k/i.test(word) ? 'metric' : 'imperial') : null;
}

export function parseDistance(digits: string, unit: string): Amount {
  const units = findUnits(unit);
  const metres = units ? 0 : (parseLargeNumber(digits) ?? 0);
  return metres >= MIN_METRES
    ? { value: metres / 1000, units: 'metric' }
    : { value: parseNumber(digits) ?? 0, units };
}

/** The first number in a cell that is known to hold a phone number. */
export const findPhone = (cell: string): string =>
  /\(?\+?\d[\d ().\u2010-\u2015-]{3,30}\d/.exec(cell.replace(/\s/g, ' '))?.[0] ?? '';

export function findClues(text: string): Clues {
  const clues = joinClues([]);
  const take = <T>(list: T[], item: T | null) => {
    if (item !== null) list.push(item);
    return TAKEN;
  };
  const dates: string[] = [];
  const vans: Van[] = [];
  const phones: string[] = [];
  const withoutContacts = text
    .replace(/\s+/g, ' ')
    .replace(LEG_NUMBERS, TAKEN)
    .replace(DATE, (date) => take(dates, date))
    .replace(EMAIL, TAKEN)
    .replace(PHONE, (phone) => take(phones, phone));
  const rest = collapseRanges(withoutContacts)
    .replace(VAN, (van) => take(vans, /[1ea]$/i.test(van) ? 1 : 2))
    .replace(DECIMAL_PACE, (_, before, digits, unit, shortUnit) => {
      const pace = parseDecimalPace(digits);
      return before + take(clues.paces, pace && { ...pace, units: findUnits(unit ?? shortUnit ?? '') });
    })
    .replace(PACE, (whole, before, time, unit, after) => {
      const value = parseDuration(time);
      return value && (before || unit || after)
        ? take(clues.paces, { value, units: findUnits(unit ?? '') })
        : whole;
    })
    .replace(TIME_OR_PACE, (_, time, unit) => {
      const value = parseDuration(time);
      return unit && value
        ? take(clues.paces, { value, units: findUnits(unit) })
        : take(clues.timesSec, value);
    })
    .replace(DISTANCE, (_, digits, unit) => take(clues.distances, parseDistance(digits, unit)))
    .replace(NAMED_RACE, (_, half) => {
      const race: Amount = { value: usualRacesKm[half ? 'half' : 'marathon'], units: 'metric' };
      return take(clues.distances, clues.distances.length > 0 ? null : race);
    });
  const [name = '', ...remarks] = rest
    .replace(UNCLEAR, TAKEN)
    .replace(DRIVER, TAKEN)
    .split(TAKEN)
    .map((part) => part.replace(EDGES, '').replace(LIST_MARK, '').replace(EDGES, ''))
    .map((part) => (part.includes('(') ? part : part.replace(/\)$/, '')))
    .filter((part) => /[^\d\s.,#/?-]/.test(part) && !CONNECTIVES.test(part));
  const [firstName = ''] = name.split(' ');
  const shortDate = SHORT_DATE.exec(rest.slice(rest.indexOf(firstName) + firstName.length))?.[0];
  return {
    ...clues,
    name: name.replace(shortDate ?? '', '').replace(EDGES, ''),
    date: dates[0] ?? shortDate ?? null,
    van: vans[0] ?? null,
    phone: phones[0] ?? '',
    note: remarks
      .filter((remark) => remark !== shortDate && !CONNECTIVES.test(remark.toLowerCase()))
      .join(', '),
    isDriver: DRIVER.test(rest),
    isUnclear: UNCLEAR.test(rest),
  };
}

export const hasMeasures = ({ distances, timesSec, paces }: Clues): boolean =>
  distances.length + timesSec.length + paces.length > 0;

export const isTimed = ({ timesSec, paces }: Clues): boolean => timesSec.length + paces.length > 0;

/** One runner's clues from those of several cells. */
export const joinClues = (parts: readonly Partial<Clues>[]): Clues => ({
  name: parts.flatMap(({ name }) => name || []).join(' '),
  distances: parts.flatMap(({ distances = [] }) => distances),
  timesSec: parts.flatMap(({ timesSec = [] }) => timesSec),
  paces: parts.flatMap(({ paces = [] }) => paces),
  bareDecimal: parts.find(({ bareDecimal }) => bareDecimal)?.bareDecimal ?? null,
  date: parts.find(({ date }) => date)?.date ?? null,
  van: parts.find(({ van }) => van)?.van ?? null,
  phone: parts.find(({ phone }) => phone)?.phone ?? '',
  note: truncateText(parts.flatMap(({ note }) => note || []).join(', '), limits.noteChars),
  isDriver: parts.some(({ isDriver }) => isDriver),
  isUnclear: parts.some(({ isUnclear }) => isUnclear),
});
