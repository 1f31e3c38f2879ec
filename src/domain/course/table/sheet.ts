// Finds the table in a text: its headings, which may be absent or take two rows, and the rows below them.
import { limits } from '@shared/limits';
import { type CellRow, FILLED_LINE, splitCells } from '@/lib/cells';
import { BYTES_PER_MB, fileLimitsMB } from '../fileBytes';
import { figureIn, isBlank, isMostly, legNumberIn } from './figures';
import type { Sheet, TableRefusal } from './types';
import { isSummaryLabel, meaningOf, namesLeg, unitIn } from './words';

const TITLE_ROWS = 30;
const SAMPLE_ROWS = 60;
const MOST_COLUMNS = 100;
/** Leaves room for totals, repeated headings and notes of several lines. */
const MOST_LINES = 20 * limits.legs;
/** A workbook, a PDF, a web page, or anything else that is not plain text. */
const NOT_TEXT = /^(?:PK\x03|%PDF|\s*<[?!a-z])|\0[^\0\n]{1,3}\0/i;
/** What stands in place of a letter that was read in the wrong encoding. */
const GARBLED = /[\x80-\x9f\ufffd]/;

const filled = ({ cells }: CellRow) => cells.filter(Boolean);
const hasFigure = (row: CellRow) => filled(row).some(figureIn);

/** Text copied from a PDF or typed in a message has only spaces between its cells. */
function isSpaced(line: string): boolean {
  const words = line.trim().split(/ +/, MOST_COLUMNS);
  const rest = words.filter((word) => !figureIn(word.replace(/[:)]$/, '')));
  return (
    words.length - rest.length >= 2 &&
    !rest.some((word) => /[\t;|]|,.|\d,|^,/.test(word) || (word.endsWith(',') && unitIn(word)))
  );
}

/** Each figure, with its unit, is a cell, and so is each run of words. In a heading, each word is. */
function tabbed(line: string): string {
  const words = line.trim().split(/ +/, MOST_COLUMNS);
  const isFigure = (word = '') => /^[+−–-]?[\d.,]*\d/.test(word);
  const isUnit = (index: number) => isFigure(words[index - 1]) && !!figureIn(`1 ${words[index]}`)?.unit;
  const isHeading = !words.some(isFigure);
  const cells = words.reduce((text, word, index) => {
    const isLabelled = index === 1 && !isFigure(text) && legNumberIn(`${text} ${word}`) !== null;
    const joins = isLabelled || word.startsWith('(') || (!isFigure(word) && isUnit(index));
    const breaks = isHeading || isFigure(word) || isFigure(words[index - 1]) || isUnit(index - 1);
    return text + (breaks && !joins ? '\t' : ' ') + word;
  });
  return cells.replace(/\t[-–—] | [-–—]\t/g, '\t');
}

/** "8,4" over "6,1" is one column with decimal commas. "1,8" over "2,6" is legs and their distances. */
function isLoneColumn(lines: readonly string[]): boolean {
  const figures = lines.filter((line) => line.includes(','));
  const counts = figures.every((line, index) => parseInt(line) === parseInt(figures[0] ?? '') + index);
  const isWhole = (line: string) => /^\d+$/.test(line.trim());
  return figures.every((line) => /^\s*\d+,\d+ ?[a-z]*\s*$/i.test(line)) && (!counts || lines.some(isWhole));
}

function rowsIn(text: string): CellRow[] {
  const opening = text.split(/[\r\n]+/, SAMPLE_ROWS);
  if (text.includes(',') && isLoneColumn(opening)) return splitCells(text, '\t');
  const sample = opening.filter((line) => /\d/.test(line));
  if (!isMostly(sample, isSpaced)) return splitCells(text);
  const isAligned = isMostly(sample, (line) => /\S {2,}\S/.test(line));
  const lines = text.split(/\r\n?|\n/);
  const rows = splitCells(
    lines.map((line) => (isAligned ? line.trim().replace(/ {2,}/g, '\t') : tabbed(line))).join('\n'),
  );
  // Headings that split into another number of cells than the legs do would name the wrong columns.
  const widths = new Set(
    rows
      .slice(0, SAMPLE_ROWS)
      .filter(hasFigure)
      .slice(1)
      .map(({ cells }) => cells.length),
  );
  return rows.filter((row) => widths.has(row.cells.length) || hasFigure(row));
}

function headingScore(row: CellRow): number {
  const cells = filled(row);
  if (cells.filter(figureIn).length * 4 >= cells.length) return 0;
  const meanings = new Set(cells.flatMap((cell) => (/^\W*\d/.test(cell) ? [] : (meaningOf(cell) ?? []))));
  const hasDistance = meanings.has('distance') || meanings.has('runningTotal');
  return hasDistance ? meanings.size + 1 : hasFigure(row) ? 0 : meanings.size;
}

/** The index of the row that reads most like headings, or -1. A lone cell over several columns is a title. */
function findHeadings(rows: readonly CellRow[]): number {
  const isList = isMostly(rows.slice(0, SAMPLE_ROWS).filter(hasFigure), (row) => filled(row).length === 1);
  const scores = rows
    .slice(0, TITLE_ROWS)
    .map((row) => (isList || filled(row).length > 1 ? headingScore(row) : 0));
  const best = Math.max(...scores);
  if (best < 2) return -1;
  const at = scores.indexOf(best);
  // Headings repeated on a second page must not turn the legs of the first into a title.
  const width = filled(rows[at] ?? { number: 0, cells: [] }).length;
  const legsAbove = rows
    .slice(0, at)
    .filter(
      (row) => filled(row).length >= width && hasFigure(row) && legNumberIn(filled(row)[0] ?? '') !== null,
    );
  return legsAbove.length > 1 ? -1 : at;
}

const isSubheading = (cell: string) => unitIn(cell) || /^(gain|loss|Lat|Lon)$/.test(meaningOf(cell) ?? '');

/** A heading over a group adds a unit or a side. Words that would make a column something else are a title. */
function keepsMeaning(heading: string, above = ''): boolean {
  const own = above && meaningOf(heading);
  return !own || own === 'runningTotal' || !!meaningOf(`${above} ${heading}`)?.endsWith(own);
}

function headingRows(rows: readonly CellRow[]): CellRow[] {
  const at = findHeadings(rows);
  const [above, main, below] = [rows[at - 1], rows[at], rows[at + 1]];
  if (!main) return [];
  if (below && !below.cells.some((cell) => /\d/.test(cell)) && filled(below).some(isSubheading))
    return [main, below];
  const isGroups =
    above?.number === main.number - 1 &&
    !hasFigure(above) &&
    isMostly(filled(above), (cell) => meaningOf(cell)) &&
    main.cells.every((cell, index) => keepsMeaning(cell, above.cells[index]));
  return isGroups && above.cells.slice(1).some(Boolean) ? [above, main] : [main];
}

/** A sheet with a row for each runner repeats its columns for each round. Those go one below another. */
function stackRounds(headings: CellRow[], rows: CellRow[]): { headings: CellRow[]; rows: CellRow[] } {
  const names = headings.at(-1)?.cells.map((cell) => cell.replace(/ ?\d+/, '')) ?? [];
  const leg = names.find((name) => namesLeg(name) && meaningOf(name) === 'number');
  const starts = names.flatMap((name, index) => (name === leg ? index : []));
  const part = (cells: string[], round: number) => cells.slice(starts[round], starts[round + 1]);
  const first = part(names, 0);
  const repeats = starts.every((start) => first.every((name, at) => !name || name === names[start + at]));
  if (starts.length < 2 || !repeats || !first.some((name) => meaningOf(name) === 'distance'))
    return { headings, rows };
  const cut = (some: CellRow[], round: number) =>
    some
      .filter(({ cells }) => round === 0 || part(cells, round).some(Boolean))
      .map(({ number, cells }) => ({
        number,
        cells: [...cells.slice(0, starts[0]), ...part(cells, round).slice(0, first.length)],
      }));
  return { headings: cut(headings, 0), rows: starts.flatMap((_, round) => cut(rows, round)) };
}

export function readSheet(text: string): Sheet | TableRefusal {
  if (text.length > fileLimitsMB.table * BYTES_PER_MB)
    return { cause: 'tooLarge', limitMB: fileLimitsMB.table };
  if (NOT_TEXT.test(text)) return { cause: 'notTable' };
  if (GARBLED.test(text)) return { cause: 'garbled' };
  if (text.split(FILLED_LINE, MOST_LINES).length === MOST_LINES) return { cause: 'tooManyLegs' };
  const all = rowsIn(text).map(({ number, cells }) => ({ number, cells: cells.slice(0, MOST_COLUMNS) }));
  const top = headingRows(all);
  const { headings, rows } = stackRounds(
    top,
    all.filter(({ number }) => number > (top.at(-1)?.number ?? 0)),
  );
  const candidates = rows
    .slice(0, SAMPLE_ROWS)
    .filter((row) => hasFigure(row) && !isSummaryLabel(filled(row)[0] ?? '', 'total'));
  if (candidates.length === 0) return { cause: 'noLegs' };

  const sizes = candidates.map((row) => filled(row).length).sort((a, b) => a - b);
  const samples = candidates.filter((row) => filled(row).length * 2 >= (sizes[sizes.length >> 1] ?? 0));
  const widthOf = (some: CellRow[]) => Math.max(...some.map(({ cells }) => cells.length));
  const groups = headings.length > 1 ? (headings[0]?.cells ?? []) : [];
  const columns = Array.from({ length: widthOf([...headings, ...samples]) }, (_, index) => ({
    index,
    heading: headings
      .map(({ cells }) => cells[index] ?? '')
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim(),
    group: groups.slice(0, index + 1).findLast(Boolean) ?? '',
    samples: samples.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell)),
  }));
  return {
    columns: columns.filter(({ heading, samples }) => heading || samples.length > 0),
    rows,
    headingCount: headings.length > 0 ? widthOf(headings) : null,
  };
}
