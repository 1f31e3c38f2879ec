// What each column holds: by its heading where its cells bear that out, else by its cells alone.
import { bounds, limits } from '@shared/limits';
import { isMostly } from '../series';
import {
  getStatedUnit,
  growsLikeTotal,
  holdsPoints,
  isWords,
  type Layout,
  looksLikeRunningTotal,
  MIN_LEG_M,
} from './columns';
import { detectByCells } from './layoutByCells';
import { holdsPlacePairs } from './places';
import { parseHills, parseLegNumber, parseMinutes, parseValues } from './quantities';
import { isCounter, isRunningTotalOf } from './relations';
import type { Meaning, Sheet, SheetColumn } from './types';
import { findUnit, getMeaning, hasWord, isIrrelevantHeading, namesLandmark, namesLeg } from './words';

const holdsLegNames = ({ samples }: SheetColumn) =>
  isMostly(samples, (cell) => isWords(cell) && !/\d/.test(cell)) &&
  samples.every((cell) => cell.length <= limits.nameChars);
const countFalls = (values: number[]) =>
  values.filter((value, index) => value < (values[index - 1] ?? 0)).length;

function getHeadedMeaning(column: SheetColumn): Meaning | 'height' | null {
  const { heading, group, samples } = column;
  const meaning = getMeaning(heading, group);
  // A sparse column may be empty as far down as the samples go.
  if (samples.length === 0)
    return /^(start|end|note|drive|closesAt|legName)/.test(meaning ?? '') ? meaning : null;
  const values = parseValues(samples);
  // "Climb" may hold ratings. "Climb (m)" holds heights, so a cell that is not one is rejected by its row.
  const holdsHeights = values.length > 0 || findUnit(heading) !== null;
  switch (meaning) {
    case 'number':
      if (isMostly(samples, (cell) => parseLegNumber(cell) !== null || namesLandmark(cell, 'end')))
        return meaning;
      return namesLeg(heading) && holdsLegNames(column) ? 'legName' : null;
    case 'legName':
      return hasWord(heading, 'name') || holdsLegNames(column) ? meaning : null;
    case 'distance':
      return values.length === 0 ? null : looksLikeRunningTotal(column) ? 'runningTotal' : meaning;
    case 'runningTotal':
      return values.length === 0 ? null : countFalls(values) * 5 < values.length ? meaning : 'distance';
    case 'gain':
    case 'hills':
    case 'net':
    case 'height':
      if (isMostly(samples, parseHills)) return 'hills';
      if (!holdsHeights) return null;
      if (meaning === 'gain' || meaning === 'net') return meaning;
      return values.some((value) => value < 0) ? 'net' : 'height';
    case 'loss':
      return holdsHeights ? meaning : null;
    case 'Name':
    case 'startName':
    case 'endName':
      if (holdsPoints(column))
        return ({ Name: 'Point', startName: 'startPoint', endName: 'endPoint' } as const)[meaning];
      if (meaning === 'Name' && samples.every((cell) => /^\d{1,3}$/.test(cell) || namesLandmark(cell, 'end')))
        return samples.length === column.values.length ? 'number' : null;
      // A column headed "Start" may hold times or kilometre marks.
      return /name/i.test(heading) || isMostly(samples, isWords) ? meaning : null;
    case 'drive':
      return isMostly(samples, (cell) => parseMinutes(cell) !== null) ? meaning : null;
    case 'closesAt':
      return samples.some((cell) => /\d|noon|midnight/i.test(cell)) ? meaning : null;
    case 'note':
      return samples.every((cell) => cell.length <= limits.noteChars) ? meaning : null;
    default:
      return samples.some((cell) => /\d/.test(cell)) ? meaning : null;
  }
}

/** A column of "A → B" gives both ends whatever its heading says, unless each end has a column of its own. */
function assignPlacePairs(meanings: Layout['meanings'], columns: readonly SheetColumn[]): void {
  if (meanings.has('startName') && meanings.has('endName')) return;
  const pairs = columns.find((column) => column !== meanings.get('note') && holdsPlacePairs(column));
  if (!pairs) return;
  for (const [meaning, column] of meanings) if (column === pairs) meanings.delete(meaning);
  meanings.set('places', pairs);
}

function detectByHeadings(columns: SheetColumn[]): Layout {
  const meanings = new Map<Meaning, SheetColumn>();
  let height: SheetColumn | undefined;
  // Of two columns that hold the same, the first is read, unless the other is plainer about it.
  const scoreColumn = (column: SheetColumn, meaning: Meaning) =>
    column.samples.length &&
    1 +
      // A total at each leg's end also gives the last leg's length.
      (meaning === 'runningTotal' && column.values[0] ? 0.5 : 0) +
      (getMeaning(column.heading, column.group) === meaning ? 2 : 0) +
      ((meaning === 'number' ? namesLeg(column.heading) : getStatedUnit(column)) ? 1 : 0);
  for (const column of columns) {
    const meaning = getHeadedMeaning(column);
    if (meaning === 'height') height ??= column;
    else if (meaning) {
      const rival = meanings.get(meaning);
      if (!rival || scoreColumn(column, meaning) > scoreColumn(rival, meaning)) meanings.set(meaning, column);
    }
  }
  assignPlacePairs(meanings, columns);
  const total = meanings.get('runningTotal');
  const lengths = total && columns.find((column) => !isCounter(column) && isRunningTotalOf(total, column));
  if (lengths && !meanings.has('distance') && ![...meanings.values()].includes(lengths))
    meanings.set('distance', lengths);
  if (meanings.has('distance')) meanings.delete('runningTotal');
  if (meanings.has('gain') && meanings.has('loss')) meanings.delete('hills');
  if (meanings.has('hills') || (meanings.has('gain') && meanings.has('loss'))) meanings.delete('net');
  if (!height || meanings.has('gain') || meanings.has('hills')) return { meanings, isUnsure: false };
  // "Elevation" may be the climb, or the height above the sea.
  return { meanings: meanings.set('gain', height), isUnsure: !meanings.has('loss') };
}

/** Whether the distances could be read the other way: as running totals instead of lengths, or the reverse. */
function isDistanceAmbiguous(meanings: Layout['meanings']): boolean {
  const column = meanings.get('distance') ?? meanings.get('runningTotal');
  if (!column) return false;
  const values = parseValues(column.samples);
  const isHeadedAsTotal = getMeaning(column.heading, column.group) === 'runningTotal';
  const isInLegOrder = namesLeg(meanings.get('number')?.heading ?? '');
  // Totals also fall where the rows are out of order, or where they restart for each van.
  if (meanings.has('distance'))
    return isHeadedAsTotal
      ? !isInLegOrder || countFalls(values) * 3 < values.length - 1
      : !namesLeg(column.heading) && values.length > 3 && growsLikeTotal(values);
  const [first = 0, ...rest] = values;
  if (rest.length === 0 || first === 0) return false;
  const last = Math.max(...rest);
  // Values that rise without doubling, or in metres without passing the longest leg, may be lengths.
  const mayBeMetres = !isHeadedAsTotal && first >= MIN_LEG_M && last <= bounds.legKm.max * 1000;
  return last < 2 * first || mayBeMetres;
}

/** A column under an unknown heading that numbers the rows in another order than they stand in. */
function findUnsortedNumbers({ columns, rows }: Sheet): SheetColumn | undefined {
  return columns.find((column) => {
    if (getMeaning(column.heading) || isIrrelevantHeading(column.heading)) return false;
    const numbers = rows.flatMap(({ cells }) => parseLegNumber(cells[column.index] ?? '') ?? []);
    const sorted = column.samples.map(parseLegNumber);
    const isSequence = [0, 1].some((first) => sorted.every((number, index) => number === first + index));
    return sorted.length > 1 && isSequence && countFalls(numbers) > 0;
  });
}

export function detectLayout(sheet: Sheet): Layout {
  const { meanings, isUnsure } = (sheet.headingCount === null ? detectByCells : detectByHeadings)(
    sheet.columns,
  );
  const unsortedNumbers = meanings.has('number') ? undefined : findUnsortedNumbers(sheet);
  if (unsortedNumbers) meanings.set('number', unsortedNumbers);
  // Such a column may rank the legs instead, as by difficulty.
  const mayBeRanks = !!unsortedNumbers;
  // A loss with no gain may be a heading such as "Elevation - m", whose dash is no minus.
  const hasLoneLoss =
    meanings.has('loss') && !(['gain', 'hills', 'net'] as const).some((role) => meanings.has(role));
  return { meanings, isUnsure: isUnsure || mayBeRanks || hasLoneLoss || isDistanceAmbiguous(meanings) };
}
