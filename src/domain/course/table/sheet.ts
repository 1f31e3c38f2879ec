// Finds the table among rows of cells: its headings, which may be absent or take two rows, and the rows below them.
import type { CellRow } from '@/lib/cells';
import { rejectInput } from '../rejection';
import { getMedian, isMostly } from '../series';
import { extractLabelledClimbs } from './labelledClimbs';
import {
  findDecimalMarks,
  getValue,
  hasQuantity,
  isBlank,
  isQuantityCell,
  parseLegNumber,
  parseQuantity,
} from './quantities';
import { MAX_COLUMNS, MAX_LINES, SAMPLE_ROWS } from './textRows';
import type { Sheet, SheetColumn } from './types';
import { findUnit, getMeaning, isSummaryLabel, namesLeg } from './words';

const TITLE_ROWS = 30;

const listFilled = ({ cells }: CellRow) => cells.filter(Boolean);
const getWidth = (rows: readonly CellRow[]) => Math.max(0, ...rows.map(({ cells }) => cells.length));

function scoreHeadings(row: CellRow): number {
  const cells = listFilled(row);
  if (cells.filter(isQuantityCell).length * 4 >= cells.length) return 0;
  const meanings = new Set(
    cells.flatMap((cell) => (/^\W*\d|\d[.,]\d/.test(cell) ? [] : (getMeaning(cell) ?? []))),
  );
  const hasMainValue = (['distance', 'runningTotal', 'drive', 'closesAt'] as const).some((each) =>
    meanings.has(each),
  );
  return hasMainValue ? meanings.size + 1 : hasQuantity(row) ? 0 : meanings.size;
}

/** The index of the row that reads most like headings, or -1. A lone cell over several columns is a title. */
function findHeadingIndex(rows: readonly CellRow[]): number {
  const isList = isMostly(
    rows.slice(0, SAMPLE_ROWS).filter(hasQuantity),
    (row) => listFilled(row).length === 1,
  );
  const scores = rows
    .slice(0, TITLE_ROWS)
    .map((row) => (isList || listFilled(row).length > 1 ? scoreHeadings(row) : 0));
  const best = Math.max(...scores);
  if (best < 2) return -1;
  const rowIndex = scores.indexOf(best);
  // Headings repeated on a second page must not turn the legs of the first into a title.
  const width = listFilled(rows[rowIndex] ?? { number: 0, cells: [] }).length;
  const legsAbove = rows
    .slice(0, rowIndex)
    .filter(
      (row) =>
        listFilled(row).length >= width &&
        hasQuantity(row) &&
        parseLegNumber(listFilled(row)[0] ?? '') !== null,
    );
  return legsAbove.length > 1 ? -1 : rowIndex;
}

const isSubheading = (cell: string) => findUnit(cell) || /^(gain|loss|Lat|Lon)$/.test(getMeaning(cell) ?? '');

/** A heading over a group adds a unit or a side. Words that would make a column something else are a title. */
function keepsMeaning(heading: string, above = ''): boolean {
  const own = above && getMeaning(heading);
  return !own || own === 'runningTotal' || !!getMeaning(`${above} ${heading}`)?.endsWith(own);
}

function findHeadingRows(rows: readonly CellRow[]): CellRow[] {
  const rowIndex = findHeadingIndex(rows);
  const [above, main, below] = [rows[rowIndex - 1], rows[rowIndex], rows[rowIndex + 1]];
  if (!main) return [];
  if (below && !below.cells.some((cell) => /\d/.test(cell)) && listFilled(below).some(isSubheading))
    return [main, below];
  const isGroups =
    above?.number === main.number - 1 &&
    !hasQuantity(above) &&
    isMostly(listFilled(above), (cell) => getMeaning(cell)) &&
    main.cells.every((cell, index) => keepsMeaning(cell, above.cells[index]));
  return isGroups && above.cells.slice(1).some(Boolean) ? [above, main] : [main];
}

/** A sheet with a row for each runner repeats its columns for each round. Those go one below another. */
function stackRounds(headings: CellRow[], rows: CellRow[]): { headings: CellRow[]; rows: CellRow[] } {
  const names = headings.at(-1)?.cells.map((cell) => cell.replace(/ ?\d+/, '')) ?? [];
  const leg = names.find((name) => namesLeg(name) && getMeaning(name) === 'number');
  const starts = names.flatMap((name, index) => (name === leg ? index : []));
  const part = (cells: string[], round: number) => cells.slice(starts[round], starts[round + 1]);
  const first = part(names, 0);
  const repeats = starts.every((start) => first.every((name, at) => !name || name === names[start + at]));
  if (starts.length < 2 || !repeats || !first.some((name) => getMeaning(name) === 'distance'))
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

/** A table with a column for each leg has its headings down the first column. Row numbers then count columns. */
function transposeIfSideways(rows: CellRow[]): CellRow[] {
  const wideRows = rows.filter((row) => listFilled(row).length > 2);
  const getColumn = (index: number) => ({
    number: index + 1,
    cells: wideRows.map(({ cells }) => cells[index] ?? ''),
  });
  const labels = getColumn(0);
  const isSideways =
    rows.length <= TITLE_ROWS &&
    labels.cells.some((cell) => getMeaning(cell) === 'distance') &&
    !labels.cells.some((cell) => /\d/.test(cell)) &&
    rows.every((row) => scoreHeadings(row) < scoreHeadings(labels));
  return isSideways ? Array.from({ length: getWidth(wideRows) }, (_, index) => getColumn(index)) : rows;
}

/** A sheet is often sorted by runner, and a running total can be recognised only in leg order. */
function sortByLegNumber(rows: CellRow[], headings: readonly string[]): CellRow[] {
  const indexes = Array.from({ length: getWidth(rows) }, (_, index) => index);
  for (const index of [...indexes.filter((each) => namesLeg(headings[each] ?? '')), ...indexes]) {
    const numbered = rows
      .flatMap((row) => {
        const number = parseLegNumber(row.cells[index] ?? '');
        return number === null ? [] : { row, number };
      })
      .sort((a, b) => a.number - b.number);
    const firstNumber = numbered[0]?.number ?? 0;
    const isSequence = numbered.every(({ number }, offset) => number === firstNumber + offset);
    const mayBeLegs = firstNumber <= 1 || namesLeg(headings[index] ?? '');
    if (!isSequence || !mayBeLegs || numbered.length * 2 <= rows.length) continue;
    const isSorted = numbered.every(
      ({ row }, offset) => row.number >= (numbered[offset - 1]?.row.number ?? 0),
    );
    return isSorted ? rows : numbered.map(({ row }) => row);
  }
  return rows;
}

function buildColumn(
  index: number,
  headings: readonly CellRow[],
  sampleRows: readonly CellRow[],
): SheetColumn {
  const cells = sampleRows.map((row) => row.cells[index] ?? '');
  const ambiguousMark = findDecimalMarks(cells).size > 0 ? 'decimal' : 'thousands';
  const groups = headings.length > 1 ? (headings[0]?.cells ?? []) : [];
  return {
    index,
    heading: headings
      .map((row) => row.cells[index] ?? '')
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim(),
    group: groups.slice(0, index + 1).findLast(Boolean) ?? '',
    samples: cells.filter((cell) => !isBlank(cell)),
    values: cells.map(parseQuantity).map((quantity) => (quantity ? getValue(quantity, ambiguousMark) : NaN)),
  };
}

/** `labelRow` holds headings in an unknown language, which name the columns without saying what they hold. */
export function createSheet(headings: readonly CellRow[], rows: CellRow[], labelRow?: CellRow): Sheet {
  const labels = labelRow ? [labelRow] : headings;
  const dataRows = rows.filter((row) => !isSummaryLabel(listFilled(row)[0] ?? '', 'total'));
  // A table of notes by exchange name has no quantities.
  const candidates = dataRows.some(hasQuantity)
    ? dataRows.filter(hasQuantity)
    : dataRows.filter((row) => headings.length > 0 && listFilled(row).length > 1);
  if (candidates.length === 0) rejectInput('noLegs');
  const medianSize = getMedian(candidates.map((row) => listFilled(row).length));
  const sampleRows = sortByLegNumber(
    candidates.filter((row) => listFilled(row).length * 2 >= medianSize),
    headings.at(-1)?.cells ?? [],
  ).slice(0, SAMPLE_ROWS);
  const columns = Array.from({ length: getWidth([...labels, ...sampleRows]) }, (_, index) =>
    buildColumn(index, labels, sampleRows),
  );
  return {
    columns: columns.filter(({ heading, samples }) => heading || samples.length > 0),
    rows,
    headingCount: headings.length > 0 ? getWidth(headings) : null,
  };
}

/** The row above the first full row of quantities, if it has a word for each of that row's quantities. */
function findLabelRow(rows: readonly CellRow[]): CellRow | undefined {
  const index = rows.findIndex((row) => hasQuantity(row) && listFilled(row).length > 1);
  const above = rows.slice(0, Math.max(0, index)).findLast((row) => listFilled(row).length > 1);
  const isLabelled = (cell: string, column: number) =>
    column === 0 || !parseQuantity(cell) || !isBlank(above?.cells[column] ?? '');
  // A first leg whose distance is unreadable has no quantities either.
  const isLeg = above?.cells.findLastIndex((cell) => parseLegNumber(cell) !== null) === 0;
  return !isLeg && rows[index]?.cells.every(isLabelled) ? above : undefined;
}

export function findSheet(allRows: CellRow[]): Sheet {
  if (allRows.length >= MAX_LINES) rejectInput('tooManyLegs');
  const rows = transposeIfSideways(allRows).map(({ number, cells }) => ({
    number,
    cells: cells.slice(0, MAX_COLUMNS),
  }));
  const headingRows = findHeadingRows(rows);
  const labelled = headingRows.length > 0 ? null : extractLabelledClimbs(rows);
  if (labelled) return createSheet([], labelled.rows, labelled.labelRow);
  const labelRow = headingRows.length > 0 ? undefined : findLabelRow(rows);
  const lastHeadingNumber = (headingRows.at(-1) ?? labelRow)?.number ?? 0;
  const stacked = stackRounds(
    headingRows,
    rows.filter(({ number }) => number > lastHeadingNumber),
  );
  return createSheet(stacked.headings, stacked.rows, labelRow);
}
