// Turns a row of cells into the clues for each person on it, by the list's headings where it has any.
import { parseNumber } from '@/lib/number';
import { type Clues, findClues, hasFigures, joinClues, unitsIn } from './clues';

export type RowReader = (cells: readonly string[]) => Clues[];

const NAME_AND_NUMBER = /^(.*[^\s:–—-])[\s:–—-]+(\d+(?:[.,]\d+)?)$/;

/** A time needs a distance. With none named, a bare number is it: a cell of its own, or the end of the name. */
function withBareDistance(clues: Clues, cells: readonly string[]): Clues {
  if (clues.distances.length > 0 || !hasFigures(clues)) return clues;
  const bare = (texts: readonly string[]) =>
    texts.flatMap((text) => parseNumber(text) ?? []).map((value) => ({ value, units: null }));
  if (bare(cells).length > 0) return { ...clues, distances: bare(cells) };
  const [, name = clues.name, figure = ''] = NAME_AND_NUMBER.exec(clues.name) ?? [];
  return { ...clues, name, distances: bare([figure]) };
}

export const readFreeRow: RowReader = (row) => {
  const cells = row.filter(Boolean);
  const parts = cells.map(findClues);
  const isList = parts.every(({ name }) => name) && (parts.length > 2 || parts.every(hasFigures));
  if (isList) return parts.map((part) => withBareDistance(part, []));
  // The name may span two cells. Words after that, or after a figure, are remarks.
  const first = parts.findIndex(({ name }) => name);
  const isName = (index: number) =>
    index === first || (index === first + 1 && !parts.slice(first, index + 1).some(hasFigures));
  const joined = joinClues(parts.map((part, index) => (isName(index) ? part : { ...part, name: '' })));
  return [withBareDistance(joined, cells.slice(first + 1))];
};

const headingWords = {
  other:
    /\b(e-?mail|phone|mobile|contact|team|legs?|start|total|birth|age)\b|(race|event) name|runner ?(#|no\b|number)/i,
  van: /\bvan\b/i,
  date: /\b(date|when)\b/i,
  pace: /\bpace\b|\bmins? ?\//i,
  time: /\b(time|result|pb|pr|best|duration)\b/i,
  distance: /\b(distance|dist|length|effort|race|kms?|mi|miles)\b/i,
  name: /name|^(runners?|athlete|member|who|first|last)$/i,
};

function cellReader(heading: string): (cell: string) => Partial<Clues> {
  const says = (kind: keyof typeof headingWords) => headingWords[kind].test(heading);
  // As in "10K time" or "Half marathon pace".
  const { distances } = findClues(heading);
  const units = unitsIn(heading.replace(/\d+ ?[a-z]+/gi, ''));
  if (says('other')) return () => ({});
  if (says('van')) return (cell) => ({ van: findClues(`van ${cell}`).van });
  if (says('date')) return (cell) => ({ date: findClues(cell).date ?? cell });
  if (!says('pace') && !says('time') && !says('distance') && distances.length === 0)
    return (cell) => (says('name') ? { name: cell.replace(/\s+/g, ' ') } : {});

  return (cell) => {
    const found = { ...findClues(cell), name: '' };
    const value = parseNumber(cell);
    if (distances.length > 0 && found.distances.length === 0 && /\d/.test(cell)) found.distances = distances;
    if (says('pace'))
      return {
        ...found,
        timesSec: [],
        paces: [...found.paces, ...found.timesSec.map((value) => ({ value, units }))],
      };
    return value === null || says('time') || distances.length > 0 ? found : { distances: [{ value, units }] };
  };
}

/** Null unless the cells are headings, one of them over the names. */
export function readerUnder(headings: readonly string[]): RowReader | null {
  const isOverNames = (heading: string) =>
    /^((full|first|last|given|runner(['’]s)?) ?)?names?$|^(runners?|athlete|member|who|first)$/i.test(
      heading,
    );
  if (!headings.some(isOverNames) || headings.some((heading) => /\d:\d/.test(heading))) return null;
  if (headings.filter(Boolean).length === 1) return readFreeRow;
  const readers = headings.map(cellReader);
  return (cells) =>
    cells.filter(Boolean).length === 1
      ? readFreeRow(cells)
      : [joinClues(readers.map((read, column) => read(cells[column] ?? '')))];
}
