// Picks out of free text whatever it says about a runner: "3. Ana Silva – 10k in 48:30 (van 2)".
import { parseDuration } from '@/lib/duration';
import { parseLargeNumber, parseNumber } from '@/lib/number';
import type { Units } from '@/lib/units';
import type { Van } from '../entities';
import { DATE, SHORT_DATE } from './days';

/** `units` is null where the text does not say. A pace is in seconds. */
export interface Amount {
  value: number;
  units: Units | null;
}

export interface Clues {
  name: string;
  distances: Amount[];
  timesSec: number[];
  paces: Amount[];
  date: string | null;
  van: Van | null;
  /** Only the end of some figure was understood, as in "3 1/2 miles" or "50-55 min". */
  isUnclear: boolean;
}

const UNIT = 'k(?:ms?|ilomet(?:re|er)s?)?|mi(?:le[sr]?)?';
const UNIT_WORD = new RegExp(`\\b(?:${UNIT})\\b`, 'i');
const CONTACT =
  /[^\s@]{1,64}@\S+\.\S+|\+\d[\d ()-]{7,16}\d(?![\w:])|\(?\b\d{3,5}\)?[ .-]?\d{3}[ .-]?\d{3,4}\b/g;
export const LEG_NUMBERS = /\blegs? #?\d+(?:(?:, ?| ?[&/] ?| and )\d+\b(?![:.]\d| ?(?:kms?|mi|miles)\b))*/gi;
const VAN = /\bvan(?: ?#?[12]| one| two)\b(?![.,:]\d)|^\W*van [ab]\b/gi;
const PACE = new RegExp(
  `(@ ?|\\bpace:? )?\\b(\\d\\d?:\\d\\d)(?![\\d:])(?: ?(?:mins?)? ?(?:/|per) ?(${UNIT})\\b|( pace\\b))?`,
  'gi',
);
/** "9 min/mile", "9-minute miles" and "9 min pace". */
const WHOLE_MINUTE_PACE = new RegExp(
  `(^|[ (@])(\\d\\d?)[ -]?min(?:ute)?s?(?:(?: ?/ ?| per | )(${UNIT})\\b|(?= pace\\b))`,
  'gi',
);
const TIME =
  /\b\d+(?::\d+)+(?:[.,]\d+)?|\b\d\d? ?h(?:ours?|rs?)?(?: ?\d\d?(?: ?m(?:in(?:ute)?s?)?(?: ?\d\d? ?(?:s(?:ecs?)?|$))?)?)?\b|\b\d+ ?(?:min(?:ute)?s?\b|m(?= ?\d\d? ?s|\d\d$))(?: ?\d\d? ?(?:s(?:ecs?)?\b|$))?|\b\d+['’′]\d\d["”″]?/gi;
const DISTANCE = new RegExp(`\\b(\\d+(?:[.,]\\d+)?)[ -]?(${UNIT}|m)\\b`, 'gi');
const NAMED_RACE = /\b(?:(half|semi|1\/2)(?:[ -]?marathon)?|(hm)|(?:full )?marathon)\b/gi;
export const usualRacesKm = { five: 5, ten: 10, half: 21.0975, marathon: 42.195 };
/** Fewer "m" than this are not metres. They may be miles. */
const LEAST_METRES = 400;

const LIST_MARK =
  /^(?:(?:#|r|runner #?(?=\d+\W+[^\d\s]))?\d{1,2}(?:[.):-]|\ufe0f?\u20e3|(?= ))|\[[x ]?\])(?!\d)\s*/i;
/** Punctuation, and the words that lead from a name to its effort. */
const EDGES =
  /^[\s,;:|•*_·–—()-]+|(?:[\s,;:|=@~*_/·–—(-]|['’]s\b|\s(?:(?:ran|did|runs)(?: an?)?|last|recent|best|PB|PR|pb|pr)\b)+$/g;
/** Stands where something was picked out. Cells hold no control characters. */
const TAKEN = '\x01';
const UNCLEAR = /(?:(?:\d )?\d+[./-]|(?:^| )\.)\x01/;

export function unitsIn(text: string): Units | null {
  const word = UNIT_WORD.exec(text)?.[0];
  return word ? (/^k/i.test(word) ? 'metric' : 'imperial') : null;
}

export function distanceOf(figure: string, unit: string): Amount {
  const units = unitsIn(unit);
  const metres = units ? 0 : (parseLargeNumber(figure) ?? 0);
  return metres >= LEAST_METRES
    ? { value: metres / 1000, units: 'metric' }
    : { value: parseNumber(figure) ?? 0, units };
}

export function findClues(text: string): Clues {
  const clues = joinClues([]);
  const take = <T>(list: T[], item: T | null) => {
    if (item !== null) list.push(item);
    return TAKEN;
  };
  const dates: string[] = [];
  const vans: Van[] = [];
  const rest = text
    .replace(/\s+/g, ' ')
    .replace(LEG_NUMBERS, TAKEN)
    .replace(DATE, (date) => take(dates, date))
    .replace(CONTACT, TAKEN)
    .replace(VAN, (van) => take(vans, /[1ea]$/i.test(van) ? 1 : 2))
    .replace(
      WHOLE_MINUTE_PACE,
      (_, before, minutes, unit) => `${before}${minutes}:00${unit ? `/${unit}` : ''}`,
    )
    .replace(PACE, (whole, before, time, unit, after) => {
      const value = parseDuration(time);
      return value && (before || unit || after)
        ? take(clues.paces, { value, units: unitsIn(unit ?? '') })
        : whole;
    })
    .replace(TIME, (time) => take(clues.timesSec, parseDuration(time)))
    .replace(DISTANCE, (_, figure, unit) => take(clues.distances, distanceOf(figure, unit)))
    .replace(NAMED_RACE, (_, half, initials) => {
      const race: Amount = { value: usualRacesKm[half || initials ? 'half' : 'marathon'], units: 'metric' };
      return take(clues.distances, clues.distances.length > 0 ? null : race);
    });
  const name =
    rest
      .replace(UNCLEAR, TAKEN)
      .split(TAKEN)
      .map((part) => part.replace(EDGES, '').replace(LIST_MARK, '').replace(EDGES, ''))
      .find((part) => /[^\d\s.,#/?-]/.test(part) && !/^(in|at|on|for|mins?)$/.test(part)) ?? '';
  const [firstName = ''] = name.split(' ');
  const shortDate = SHORT_DATE.exec(rest.slice(rest.indexOf(firstName) + firstName.length))?.[0];
  return {
    ...clues,
    name: name.replace(shortDate ?? '', '').replace(EDGES, ''),
    date: dates[0] ?? shortDate ?? null,
    van: vans[0] ?? null,
    isUnclear: UNCLEAR.test(rest),
  };
}

export const hasFigures = ({ distances, timesSec, paces }: Clues): boolean =>
  distances.length + timesSec.length + paces.length > 0;

/** One runner's clues from those of several cells. */
export const joinClues = (parts: readonly Partial<Clues>[]): Clues => ({
  name: parts.flatMap(({ name }) => name || []).join(' '),
  distances: parts.flatMap(({ distances = [] }) => distances),
  timesSec: parts.flatMap(({ timesSec = [] }) => timesSec),
  paces: parts.flatMap(({ paces = [] }) => paces),
  date: parts.find(({ date }) => date)?.date ?? null,
  van: parts.find(({ van }) => van)?.van ?? null,
  isUnclear: parts.some(({ isUnclear }) => isUnclear),
});
