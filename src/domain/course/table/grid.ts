// A grid has a leg in each cell, usually with a row for each runner. It is rewritten as a sheet with a row for each leg.
import { limits } from '@shared/limits';
import type { CellRow } from '@/lib/cells';
import { addTo } from '@/lib/collections';
import { rejectInput } from '../rejection';
import { getMedian, isMostly, sumValues } from '../series';
import { couldBeDistance, getStatedUnit, isNumeric } from './columns';
import { isBlank, isQuantityCell, LEG_LABEL, parseLegNumber, parseValues, splitLabel } from './quantities';
import { areEquivalent, isCounter, isSumOf } from './relations';
import { createSheet } from './sheet';
import type { GridLayout, Sheet, SheetColumn } from './types';
import { getMeaning, hasWord, isSummaryLabel, namesLeg } from './words';

interface Grid {
  /** The columns of distances. */
  columns: SheetColumn[];
  /** Further values of the same legs, such as their gains. Each list parallels `columns`. */
  details: SheetColumn[][];
  /** Undefined if the headings and cells do not settle it. */
  layout: GridLayout | undefined;
}

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'last'];
const ORDINAL = new RegExp(
  String.raw`#?(?<!\d)\d{1,2}(?:st|nd|rd|th|\.)?(?!\d)|\b(?:${ORDINAL_WORDS.join('|')})\b`,
  'gi',
);
const LEG_LIST = /^\d{1,3}(?: ?(?:[,;&/+–-]|and) ?\d{1,3})+$/;
/** A runner's legs differ in length, but not by more than this factor from one round's median to another's. */
const MAX_MEDIAN_RATIO = 2.5;

const removeOrdinals = (heading: string) =>
  heading
    .replace(ORDINAL, '')
    .replace(/[\s-]+/g, ' ')
    .trim();

function getOrdinal({ heading }: SheetColumn): number {
  const ordinal = heading.match(ORDINAL)?.[0].toLowerCase() ?? '';
  return ORDINAL_WORDS.indexOf(ordinal) + 1 || Number(ordinal.replace(/\D/g, ''));
}

const holdsLabelledLegs = ({ samples }: SheetColumn) => isMostly(samples, splitLabel);

const mayHoldDistances = (column: SheetColumn): boolean =>
  isNumeric(column) &&
  [null, 'number', 'legName', 'distance'].includes(getMeaning(column.heading)) &&
  (['km', 'mi'].includes(getStatedUnit(column) ?? '') || couldBeDistance(column));

/** A grid of 1 to N says who runs which leg, and nothing of the legs' lengths. */
function holdsLegNumbers(columns: readonly SheetColumn[]): boolean {
  const values = columns.flatMap(({ samples }) => parseValues(samples)).sort((a, b) => a - b);
  return values.every((value, index) => value === index + 1);
}

/** Columns whose headings differ only by an ordinal, as "Leg 1" and "Leg 2" do. */
function findNumberedGrid(columns: readonly SheetColumn[]): Grid | null {
  const groups = new Map<string, SheetColumn[]>();
  for (const column of columns.filter(getOrdinal).sort((a, b) => getOrdinal(a) - getOrdinal(b)))
    addTo(groups, removeOrdinals(column.heading), column);
  const [stem, group] =
    [...groups].find(
      ([, each]) => each.length > 1 && each.every(mayHoldDistances) && !holdsLegNumbers(each),
    ) ?? [];
  if (stem === undefined || !group) return null;
  const isRound = stem === '' || namesLeg(stem) || hasWord(stem, 'round');
  return {
    columns: group,
    details: [...groups.values()].filter((other) => other !== group && other.length === group.length),
    layout: hasWord(stem, 'person') ? 'rounds' : isRound ? 'runners' : undefined,
  };
}

/** Unrelated columns that all look like leg lengths, of which no heading singles one out. */
function findSimilarColumns(columns: readonly SheetColumn[]): SheetColumn[] {
  const candidates = columns.filter((column) => mayHoldDistances(column) && !isCounter(column));
  const parts = candidates.filter(
    (column, index) =>
      !isSumOf(
        column,
        candidates.filter((other) => other !== column),
      ) && !candidates.slice(0, index).some((other) => areEquivalent(column, other)),
  );
  const medians = parts.map(({ samples }) => getMedian(parseValues(samples)));
  // Whole numbers after one column of decimals are its climbs.
  const [firstHasDecimals, ...othersHaveDecimals] = parts.map(({ values }) =>
    values.some((value) => value % 1),
  );
  const mayBeClimbs = firstHasDecimals && !othersHaveDecimals.includes(true);
  const headedCount = parts.filter(({ heading }) => getMeaning(heading) === 'distance').length;
  const areSimilar = !mayBeClimbs && Math.max(...medians) <= MAX_MEDIAN_RATIO * Math.min(...medians);
  return areSimilar && headedCount !== 1 && new Set(parts.map(getStatedUnit)).size === 1 ? parts : [];
}

/** Throws if each row lists several legs but gives only their total. */
export function assertOneLegPerRow({ columns }: Sheet): void {
  const listsLegs = ({ heading, samples }: SheetColumn) =>
    getMeaning(heading) === 'number' &&
    isMostly(samples, (cell) => LEG_LIST.test(cell) && parseLegNumber(cell) === null);
  if (columns.some(listsLegs)) rejectInput('severalLegs');
}

export function findGrid({ columns }: Sheet): Grid | null {
  const isLegNumberColumn = (column: SheetColumn) =>
    namesLeg(column.heading) &&
    !getOrdinal(column) &&
    isMostly(column.samples, (cell) => parseLegNumber(cell) !== null);
  if (columns.some(isLegNumberColumn)) return null;
  const labelled = columns.filter(holdsLabelledLegs);
  if (labelled.length > 1) return { columns: labelled, details: [], layout: 'runners' };

  const grid = findNumberedGrid(columns) ?? {
    columns: findSimilarColumns(columns),
    details: [],
    layout: undefined,
  };
  if (grid.columns.length < 2) return null;
  const used = [grid.columns, ...grid.details];
  const isAccountedFor = (column: SheetColumn) =>
    isCounter(column) || used.some((group) => group.includes(column) || isSumOf(column, group));
  return columns.filter(isNumeric).every(isAccountedFor) ? grid : { ...grid, layout: undefined };
}

/** Leaves out titles, repeated headings, and totals or subtotals whether or not they are labelled. */
function listGridRows({ rows }: Sheet, columns: readonly SheetColumn[]): CellRow[] {
  const getValues = ({ cells }: CellRow) =>
    columns.map(({ index }) => parseValues([cells[index] ?? ''])[0] ?? 0);
  const valuesByRow = new Map(rows.map((row) => [row, getValues(row)]));
  const isSummary = (cell: string) => isSummaryLabel(cell, 'total') || /^(?:average|avg|mean)\b/i.test(cell);
  const areColumnSums = (values: number[], block: CellRow[]) =>
    block.length > 1 &&
    values.every(
      (value, index) =>
        Math.abs(value - sumValues(block.map((row) => valuesByRow.get(row)?.[index] ?? 0))) < value * 0.005,
    );
  const gridRows: CellRow[] = [];
  let blockStart = 0;
  for (const row of rows) {
    const cells = columns.map(({ index }) => row.cells[index] ?? '');
    const isHeading = columns.every(({ heading }, index) => heading.includes(cells[index] ?? ''));
    const hasLegs = cells.some(isQuantityCell) || (cells.every(Boolean) && !isHeading);
    if (!hasLegs || row.cells.some(isSummary)) continue;
    const values = getValues(row);
    // Whole distances, such as 8 and 7 below 3, 4 and 5, 3, may add up by chance.
    const mayBeTotal =
      row === rows.at(-1) || values.some((value) => value % 1) || /^van\b/i.test(row.cells[0] ?? '');
    const isTotal =
      mayBeTotal && [0, blockStart].some((start) => areColumnSums(values, gridRows.slice(start)));
    if (isTotal) blockStart = gridRows.length;
    else if (gridRows.push(row) > limits.legs) rejectInput('tooManyLegs');
  }
  return gridRows;
}

/** A grid may be sorted by name or by total, with each row's position before its legs: "3" or "Runner 3". */
function sortGridRows(rows: CellRow[], labelColumns: readonly SheetColumn[]): CellRow[] {
  for (const { index } of labelColumns.filter(({ heading }) => !hasWord(heading, 'other'))) {
    const rowsByNumber = new Map(rows.map((row) => [Number(/\d+/.exec(row.cells[index] ?? '')?.[0]), row]));
    const sorted = rows.flatMap((_, position) => rowsByNumber.get(position + 1) ?? []);
    if (sorted.length === rows.length) return sorted;
  }
  return rows;
}

/** Unless the cells number their legs, the runners are taken to follow one another in the usual rotation. */
export function unrollGrid(sheet: Sheet, { columns, details }: Grid, layout: GridLayout): Sheet {
  const labelColumns = sheet.columns.filter(({ index }) => columns.every((column) => index < column.index));
  const gridRows = sortGridRows(listGridRows(sheet, columns), labelColumns);
  const getLeg = (row: CellRow, position: number) => ({
    number: row.number,
    cells: [columns, ...details].map((group) => row.cells[group[position]?.index ?? -1] ?? ''),
  });
  const legs =
    layout === 'runners'
      ? columns.flatMap((_, position) => gridRows.map((row) => getLeg(row, position)))
      : gridRows.flatMap((row) => columns.map((_, position) => getLeg(row, position)));
  const isFilled = ({ cells: [distance = ''] }: CellRow) => !isBlank(distance);
  const legRows = columns.every(holdsLabelledLegs)
    ? legs.filter(isFilled).map(({ number, cells: [cell = ''] }) => {
        const label = splitLabel(cell);
        return {
          number,
          cells: [`${label?.number ?? LEG_LABEL.exec(cell)?.[1] ?? ''}`, label?.distance ?? cell],
        };
      })
    : legs
        .slice(0, legs.findLastIndex(isFilled) + 1)
        .map(({ number, cells }, index) => ({ number, cells: [`${index + 1}`, ...cells] }));

  // Often only the column of totals names the unit.
  const totals = sheet.columns.filter(
    (column) => isSumOf(column, columns) || hasWord(column.heading, 'total'),
  );
  const unit = [...columns, ...totals].map(getStatedUnit).find(Boolean);
  const detailHeadings = details.map(([first]) => removeOrdinals(first?.heading ?? ''));
  const skippedRows = sheet.rows
    .filter((row) => !gridRows.includes(row))
    .map(({ number }) => ({ number, cells: [] }));
  return createSheet(
    [{ number: 0, cells: ['Leg', unit ? `Distance (${unit})` : 'Distance', ...detailHeadings] }],
    [...legRows, ...skippedRows],
  );
}
