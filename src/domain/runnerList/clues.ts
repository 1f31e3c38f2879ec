// Picks out of free text whatever it says about a runner: "3. Ana Silva – 10k in 48:30 (van 2)".
import { parseDuration } from '@/lib/duration';
import { parseLargeNumber, parseNumber } from '@/lib/number';
import type { Units } from '@/lib/units';
import type { Van } from '../entities';
import { DATE } from './days';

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
}

const UNIT = 'k(?:ms?|ilomet(?:re|er)s?)?|mi(?:le[sr]?)?';
const UNIT_WORD = new RegExp(`\\b(?:${UNIT})\\b`, 'i');
const CONTACT =
  /[^\s@]{1,64}@\S+\.\S+|\+\d[\d ()-]{7,16}\d(?![\w:])|\(?\b\d{3,5}\)?[ .-]?\d{3}[ .-]?\d{3,4}\b/g;
const VAN = /\bvan ?#?([12])\b(?![.,:]\d)/gi;
const PACE = new RegExp(
  `(@ ?|\\bpace:? )?\\b(\\d\\d?:\\d\\d)(?![\\d:])(?: ?(?:mins?)? ?(?:/|per) ?(${UNIT})\\b|( pace\\b))?`,
  'gi',
);
const TIME =
  /\b\d+(?::\d+)+(?:[.,]\d+)?|\b\d\d? ?h(?:ours?|rs?)?(?: ?\d\d?(?: ?m(?:in(?:ute)?s?)?(?: ?\d\d? ?s(?:ecs?)?)?)?)?\b|\b\d+ ?(?:min(?:ute)?s?\b|m(?= ?\d\d? ?s))(?: ?\d\d? ?s(?:ecs?)?\b)?|\b\d+['’′]\d\d["”″]?/gi;
const DISTANCE = new RegExp(`\\b(\\d+(?:[.,]\\d+)?)[ -]?(${UNIT}|m)\\b`, 'gi');
const NAMED_RACE = /\b(?:(half|semi|1\/2)(?:[ -]?marathon)?|(hm)|(?:full )?marathon)\b/gi;
const MARATHON_KM = 42.195;
/** Fewer "m" than this are not metres. They may be miles. */
const LEAST_METRES = 400;

const LIST_MARK = /^(?:#?\d{1,2}(?:[.)]|:(?!\d)|(?= ))|runner \d{1,2} ?[:–—-])(?!\d)\s*/i;
const EDGES = /^[\s,;:|•*·–—()-]+|(?:[\s,;:|=@~·–—(-]|\s(?:ran|did|runs)(?: an?)?\b)+$/g;
/** Stands where something was picked out. Cells hold no control characters. */
const TAKEN = '\x01';

export function unitsIn(text: string): Units | null {
  const word = UNIT_WORD.exec(text)?.[0];
  return word ? (/^k/i.test(word) ? 'metric' : 'imperial') : null;
}

function distanceOf(figure: string, unit: string): Amount {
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
    .replace(DATE, (date) => take(dates, date))
    .replace(CONTACT, TAKEN)
    .replace(VAN, (_, van) => take(vans, van === '1' ? 1 : 2))
    .replace(PACE, (whole, before, time, unit, after) => {
      const value = parseDuration(time);
      return value && (before || unit || after)
        ? take(clues.paces, { value, units: unitsIn(unit ?? '') })
        : whole;
    })
    .replace(TIME, (time) => take(clues.timesSec, parseDuration(time)))
    .replace(DISTANCE, (_, figure, unit) => take(clues.distances, distanceOf(figure, unit)))
    .replace(NAMED_RACE, (_, half, initials) => {
      const race: Amount = { value: half || initials ? MARATHON_KM / 2 : MARATHON_KM, units: 'metric' };
      return take(clues.distances, clues.distances.length > 0 ? null : race);
    });
  const name = rest
    .split(TAKEN)
    .map((part) => part.replace(EDGES, '').replace(LIST_MARK, '').replace(EDGES, ''))
    .find((part) => /[^\d\s.,#/?-]/.test(part) && !/^(in|at|on|for|mins?)$/.test(part));
  return { ...clues, name: name ?? '', date: dates[0] ?? null, van: vans[0] ?? null };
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
});
