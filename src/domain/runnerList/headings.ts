// Reads the rows of a spreadsheet by its headings.
import { parseNumber } from '@/lib/number';
import { type Clues, distanceOf, findClues, joinClues, unitsIn } from './clues';

const NAMES =
  /^((what is |what['’]s )?your )?((full|first|last|given|family|sur|runner(['’]s)?|team member) ?)?names?$/i;
/** "Runner" may also head a column of numbers, or be someone's role. */
const PEOPLE = /^(runners?|athletes?|(team ?)?members?|participants?|teammates?|nicknames?|who|first|last)$/i;
const SURNAME = /\b(last|family|surname)/i;
const MEASURE = /^(distance|time|pace|date)$/i;

const headingWords = {
  other: /\b(e-?mail|phone|mobile|contact|team|legs?|start|total|birth|age)\b|(race|event) name/i,
  van: /\bvan\b/i,
  date: /\b(date|when)\b/i,
  pace: /\bpace\b|\bmins? ?\//i,
  time: /\b(time|result|pb|pr|best|duration)\b/i,
  distance: /\b(distance|dist|length|effort|race|kms?|mi|miles)\b/i,
};

function cellReader(heading: string): (cell: string) => Partial<Clues> {
  const says = (kind: keyof typeof headingWords) => headingWords[kind].test(heading);
  // As in "10K time" or "Half marathon pace".
  const { distances } = findClues(heading);
  const unitWords = heading.replace(/\d+ ?[a-z]+/gi, '');
  const units = unitsIn(unitWords);
  if (says('other')) return () => ({});
  if (says('van')) return (cell) => ({ van: findClues(`van ${cell.replace(/^van ?/i, '')}`).van });
  if (says('date')) return (cell) => ({ date: /\d/.test(cell) ? cell : null });
  if (!says('pace') && !says('time') && !says('distance') && distances.length === 0) return () => ({});

  return (cell) => {
    const found = { ...findClues(cell), name: '' };
    const value = parseNumber(cell);
    if (distances.length > 0 && found.distances.length === 0 && /\d/.test(cell)) found.distances = distances;
    if (says('pace')) {
      const paces = [...found.paces, ...found.timesSec.map((value) => ({ value, units }))];
      return { ...found, timesSec: [], paces };
    }
    if (value === null) return found;
    if (/\bmin(ute)?s?\b/i.test(heading)) return { ...found, timesSec: [Math.round(value * 60)] };
    return says('time') || distances.length > 0 ? found : { distances: [distanceOf(cell, unitWords)] };
  };
}

const bare = (heading: string) => heading.replace(/^[\s*]+|[\s*:?]+$/g, '');

export function areHeadings(cells: readonly string[]): boolean {
  const words = cells.map(bare).filter((cell) => /[a-z]{2}/i.test(cell));
  const lead = words.find((word) => !/^(no|order|legs?|van|position)\b/i.test(word)) ?? '';
  const saysSo = PEOPLE.test(lead) || words.some((word) => NAMES.test(word) || MEASURE.test(word));
  return saysSo && !/\d:\d/.test(cells.join());
}

export type RowReader = (cells: readonly string[]) => Clues;

/** Null where no heading says which column holds the names. */
export function readerUnder(cells: readonly string[]): RowReader | null {
  const headings = cells.map(bare);
  const overNames = [NAMES, PEOPLE].find((words) => headings.some((heading) => words.test(heading)));
  if (!overNames) return null;
  const columns = headings
    .map((heading, at) => ({
      at,
      // A column of units belongs to the figures before it.
      width: /^units?$/i.test(headings[at + 1] ?? '') && !overNames.test(heading) ? 2 : 1,
      isSurname: overNames.test(heading) && SURNAME.test(heading),
      read: overNames.test(heading)
        ? (cell: string) => ({ name: cell.replace(/\s+/g, ' ') })
        : cellReader(heading),
    }))
    .sort((a, b) => Number(a.isSurname) - Number(b.isSurname) || a.at - b.at);
  return (row) => joinClues(columns.map(({ at, width, read }) => read(row.slice(at, at + width).join(' '))));
}
