// Tells the legs from the titles, totals and remarks around them, and puts them in order.
import { bounds, limits } from '@shared/limits';
import type { CellRow } from '@/lib/cells';
import { rejectInput, rejectRow } from '../rejection';
import type { CellReader } from './cells';
import { parseQuantity, isBlank, parseLegNumber } from './quantities';
import type { Sheet } from './types';
import { isSummaryLabel, namesLandmark } from './words';

interface LegRow {
  row: CellRow;
  number: number;
  distanceKm: number;
}

export interface SortedRows<Entry = LegRow> {
  legs: Entry[];
  /** A row for the start or the finish itself, which has a place and no length. */
  start?: CellRow;
  finish?: CellRow;
  skipped: number[];
  isNumberedFromZero?: boolean;
}

const SUMMARY_ROWS = 5;
const MAX_LABELS = 6;
const textRoles = ['legName', 'startName', 'endName', 'note'] as const;

const isNear = (km: number, otherKm: number) => Math.abs(km - otherKm) <= otherKm * 0.005;
const listLabels = ({ cells }: CellRow) =>
  cells.filter((cell) => /^\W*[a-z]/i.test(cell)).slice(0, MAX_LABELS);
const says = (row: CellRow, kind: 'total' | 'average') =>
  listLabels(row).some((cell) => isSummaryLabel(cell, kind));

/** Whether the distance is that of the last few legs together. */
function sumsUp(legs: readonly LegRow[], distanceKm: number, fewest: number): boolean {
  let sumKm = 0;
  return [...legs].reverse().some((leg, index) => {
    sumKm += leg.distanceKm;
    return index + 1 >= Math.max(2, fewest) && isNear(sumKm, distanceKm);
  });
}

/** Whether the distance is the mean, the shortest or the longest of the legs. */
function restates(legs: readonly LegRow[], distanceKm: number): boolean {
  const lengths = legs.map((leg) => leg.distanceKm);
  const mean = lengths.reduce((sum, km) => sum + km, 0) / lengths.length;
  return isNear(mean, distanceKm) || [Math.min(...lengths), Math.max(...lengths)].includes(distanceKm);
}

function pickRows({ rows, headingCount }: Sheet, read: CellReader): SortedRows {
  const sorted: SortedRows = { legs: [], skipped: [] };
  const { legs } = sorted;
  const isNumbered = read.has('number');
  let isBelowTotal = false;

  /** A place or a note may be called "Total", so that label alone never drops a row that is valid as a leg. */
  function isNumberedTotal(row: CellRow, number: number, km: number): boolean {
    if (!sumsUp(legs, km, 2) || !says(row, 'total')) return false;
    const isValidLeg = km <= bounds.legKm.max && legs.every((leg) => leg.number !== number);
    return !isValidLeg || !textRoles.some((role) => isSummaryLabel(read.text(row, role), 'total'));
  }

  function classifyRow(
    row: CellRow,
    number: number | null,
    km: number | null,
  ): 'leg' | 'start' | 'finish' | 'other' {
    const text = read.distanceText(row);
    const isEmpty = km === 0 || isBlank(text);
    const names = (side: 'start' | 'end') => listLabels(row).some((cell) => namesLandmark(cell, side));
    if (number !== null && (number > 0 || km))
      return km !== null && isNumberedTotal(row, number, km) ? 'other' : 'leg';
    if (legs.length === 0 && isEmpty && (number === 0 || km === 0 || names('start'))) return 'start';
    if (says(row, 'total')) return 'other';
    // With no leg numbers to go by, "Max" may be a runner and "Average" a rating.
    const mayBeLeg =
      !isNumbered && km !== null && !(rows.slice(-SUMMARY_ROWS).includes(row) && restates(legs, km));
    if (!mayBeLeg && says(row, 'average')) return 'other';
    if (names('end') && (isEmpty || (read.isRunningTotal && isNumbered))) return 'finish';
    if (km === null) {
      const hasOtherQuantities = row.cells.some(parseQuantity) && (legs.length > 0 || headingCount !== null);
      const isAmongCells =
        row.cells.filter(Boolean).length > 1 && headingCount !== null && !read.isHeading(row);
      return !isNumbered && (hasOtherQuantities || isAmongCells || (legs.length > 0 && /^\d/.test(text)))
        ? 'leg'
        : 'other';
    }
    if (!isNumbered) {
      const isBareTotal =
        row === rows.at(-1) &&
        listLabels(row).length === 0 &&
        !read.isRunningTotal &&
        sumsUp(legs, km, Math.max(3, legs.length));
      return isBareTotal ? 'other' : 'leg';
    }
    if (isBelowTotal || km <= 0 || km > bounds.legKm.max || sumsUp(legs, km, 2)) return 'other';
    return rejectRow('noNumber', row, text);
  }

  for (const row of rows) {
    const number = parseLegNumber(read.text(row, 'number'));
    const km = read.distanceKm(row);
    const kind = classifyRow(row, number, km);
    isBelowTotal = kind !== 'leg' && (isBelowTotal || says(row, 'total'));
    if (kind === 'other') sorted.skipped.push(row.number);
    else if (kind !== 'leg') sorted[kind] = row;
    else {
      // A comma inside a cell that has no quotes moves every cell after it.
      const extra = headingCount !== null && row.cells.slice(headingCount).find(Boolean);
      if (extra) rejectRow('extraCells', row, extra);
      const text = read.distanceText(row);
      if (km === null) rejectRow(text ? 'notDistance' : 'noDistance', row, text);
      if (legs.push({ row, number: number ?? legs.length + 1, distanceKm: km }) > limits.legs)
        rejectInput('tooManyLegs');
    }
  }
  return sorted;
}

/** A running total stands at each leg's end, unless leg 1 has 0: then it stands at each leg's start. */
function lengthsFromTotals({ legs, start, finish }: SortedRows, read: CellReader): LegRow[] {
  const [first, last] = [legs[0], legs.at(-1)];
  if (!first || !last) return [];
  const finishKm = finish ? read.distanceKm(finish) : null;
  const marks = legs.map(({ distanceKm }) => distanceKm);
  const all = [...legs];
  if (first.distanceKm > 0) {
    if (first.number > 1 && !start) rejectRow('missingNumber', first.row, first.number - 1);
    marks.unshift(0);
    // Where the rows are exchanges, the finish ends one more leg.
    if (finish && finishKm && finishKm > last.distanceKm)
      all.push({ ...last, row: finish, number: last.number + 1 });
  }
  if (finishKm) marks.push(finishKm);
  return all.map((leg, index) => {
    const [fromKm = 0, toKm] = marks.slice(index, index + 2);
    if (toKm === undefined) rejectRow('totalEndsEarly', leg.row);
    if (toKm <= fromKm) rejectRow('totalFalls', leg.row, read.distanceText(leg.row));
    return { ...leg, distanceKm: toKm - fromKm };
  });
}

export function sortRows(sheet: Sheet, read: CellReader): SortedRows {
  const sorted = pickRows(sheet, read);
  // A sheet is often sorted by runner.
  sorted.legs.sort((a, b) => a.number - b.number);
  const isNumberedFromZero = sorted.legs[0]?.number === 0;
  sorted.legs.forEach(({ row, number }, index) => {
    const expected = (sorted.legs[index - 1]?.number ?? number - 1) + 1;
    if (number < expected) rejectRow('repeatedNumber', row, number);
    if (number > expected) rejectRow('missingNumber', row, expected);
  });
  if (isNumberedFromZero) for (const leg of sorted.legs) leg.number++;
  const legs = read.isRunningTotal ? lengthsFromTotals(sorted, read) : sorted.legs;
  if (legs.length === 0) rejectInput('noLegs');
  for (const { row, number, distanceKm } of legs) {
    if (number > limits.legs) rejectInput('tooManyLegs');
    if (distanceKm < bounds.legKm.min) rejectRow('tooShort', row, read.distanceText(row));
    if (distanceKm >= bounds.legKm.max + 0.0005) rejectRow('tooLong', row, read.distanceText(row));
  }
  return { ...sorted, legs, isNumberedFromZero };
}
