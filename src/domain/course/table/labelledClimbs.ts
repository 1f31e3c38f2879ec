// A list with no headings may label each climb instead: "gain 120 ft" or "80 m Abstieg". The labels become headings.
import type { CellRow } from '@/lib/cells';
import { isMostly } from '../series';
import { hasQuantity, parseQuantity } from './quantities';
import { SAMPLE_ROWS, trimPunctuation } from './textRows';
import { getMeaning } from './words';

interface Climb {
  role: (typeof roles)[number];
  label: string;
  height: string;
  /** The text that holds both. */
  phrase: string;
}

const roles = ['gain', 'loss'] as const;
const MAX_ROW_CHARS = 500;

const LABEL = String.raw`(?:elev[a-z.]* )?([a-zà-ž]{1,20}[+-]?)`;
const NUMBER = String.raw`[+−-]?\d(?:[^\S\t]\d{3}|[\d.,]{0,8}\d)?`;
/** Not the start of a longer number, a time, a grade or a distance. */
const HEIGHT = String.raw`(${NUMBER}(?: ?(?:ft\.?|feet|met[er]{2}s?|m|['’′]))?)(?!\w|[.,:]\d| ?(?:%|km|mi))`;
const LABEL_FIRST = new RegExp(String.raw`(?<![^\s/])${LABEL}:?\s${HEIGHT}`, 'gi');
const LABEL_LAST = new RegExp(String.raw`(?<![^\s/])${HEIGHT}\s(?:of )?${LABEL}`, 'gi');
/** Marks where a phrase was removed. Cells hold no control characters. */
const REMOVED = '\0';

function findClimbs(text: string, pattern: RegExp): Climb[] {
  if (text.length > MAX_ROW_CHARS) return [];
  const matches = [...text.matchAll(pattern)].map(([phrase, ...groups]) => {
    const [label = '', height = ''] = pattern === LABEL_FIRST ? groups : groups.reverse();
    return { phrase, label, height };
  });
  return roles.flatMap((role) => {
    const match = matches.find(({ label }) => getMeaning(label) === role);
    return match ? { ...match, role } : [];
  });
}

/** A row's labelled climbs, and its other cells. */
function splitRow({ number, cells }: CellRow): CellRow & { climbs: Climb[] } {
  const text = cells.join('\t');
  // In "120 ft gain 80 ft loss", the first label also stands before a height.
  const [labelFirst, labelLast] = [findClimbs(text, LABEL_FIRST), findClimbs(text, LABEL_LAST)];
  const climbs = labelLast.length > labelFirst.length ? labelLast : labelFirst;
  const remainder = climbs.reduce((rest, { phrase }) => rest.replace(phrase, REMOVED), text);
  const splitCell = (cell: string) =>
    cell.includes(REMOVED) ? cell.split(REMOVED).map(trimPunctuation).filter(Boolean) : cell;
  return { number, cells: remainder.split('\t').flatMap(splitCell), climbs };
}

/** One word beside a bare number may describe the leg instead, as in "5.2 Uphill". */
function isLabelled(row: CellRow): boolean {
  const { climbs } = splitRow(row);
  return climbs.length > 1 || climbs.some(({ height }) => parseQuantity(height)?.unit);
}

/** Moves labelled gains and losses to two columns after the others. Null unless most rows have one. */
export function extractLabelledClimbs(
  rows: readonly CellRow[],
): { labelRow: CellRow; rows: CellRow[] } | null {
  if (!isMostly(rows.slice(0, SAMPLE_ROWS).filter(hasQuantity), isLabelled)) return null;
  const splitRows = rows.map(splitRow);
  const width = Math.max(...splitRows.map(({ cells }) => cells.length));
  const joinRow = ({ number, cells, climbs }: (typeof splitRows)[number], field: 'label' | 'height') => ({
    number,
    cells: [
      ...Array.from({ length: width }, (_, index) => cells[index] ?? ''),
      ...roles.map((role) => climbs.find((climb) => climb.role === role)?.[field] ?? ''),
    ],
  });
  return {
    labelRow: joinRow({ number: 0, cells: [], climbs: splitRows.flatMap(({ climbs }) => climbs) }, 'label'),
    rows: splitRows.map((row) => joinRow(row, 'height')),
  };
}
