// Recognises numeric columns that only restate others, by their values and whatever their headings say.
import { metresPerUnit } from './quantities';
import type { SheetColumn } from './types';

const unitSizes = Object.values(metresPerUnit);
const CONVERSION_FACTORS = [...new Set(unitSizes.flatMap((from) => unitSizes.map((to) => from / to)))];
const RELATIVE_TOLERANCE = 0.01;
/** Keeps unrelated small whole numbers from passing as roundings of one another. */
const MAX_ROUNDING_SHARE = 0.04;
const MIN_MATCHING_SHARE = 0.9;

/** The most that rounding for display can have changed a value, or a difference of two. */
const getRoundingError = (values: readonly number[]): number =>
  values.every((value) => !(value % 1)) ? 0.5 : 0.06;

/** Whether `first` is `second` in the same or another unit, signs aside. Rows where either is NaN are ignored. */
function isSameSeries(first: readonly number[], second: readonly number[]): boolean {
  const pairs = first
    .map((value, index) => [Math.abs(value), Math.abs(second[index] ?? NaN)] as const)
    .filter(([a, b]) => !Number.isNaN(a + b));
  if (pairs.length * 2 < first.length || pairs.length < Math.min(2, first.length)) return false;
  const [firstError, secondError] = [getRoundingError(first), getRoundingError(second)];
  return CONVERSION_FACTORS.some((factor) => {
    const getTolerance = (a: number) => Math.min(firstError + secondError * factor, a * MAX_ROUNDING_SHARE);
    const matching = pairs.filter(
      ([a, b]) => Math.abs(a - b * factor) <= getTolerance(a) + a * RELATIVE_TOLERANCE,
    );
    return matching.length >= pairs.length * MIN_MATCHING_SHARE;
  });
}

/** Whether `total` changes from row to row by `part`, counted to each leg's end or to its start. */
export function isRunningTotalOf(total: SheetColumn, part: SheetColumn): boolean {
  const steps = total.values.map((value, index) => value - (total.values[index - 1] ?? NaN));
  const stepsFromZero = [total.values[0] ?? NaN, ...steps.slice(1)];
  const matchesPart = (series: number[]) =>
    isSameSeries(series, part.values) || isSameSeries(series, [0, ...part.values]);
  return total !== part && (matchesPart(steps) || matchesPart(stepsFromZero));
}

export const isSumOf = (total: SheetColumn, parts: readonly SheetColumn[]): boolean =>
  parts.length > 1 &&
  isSameSeries(
    total.values,
    total.values.map((_, row) => parts.reduce((sum, { values }) => sum + Math.abs(values[row] || 0), 0)),
  );

export const isDifferenceOf = (net: SheetColumn, gain: SheetColumn, loss: SheetColumn): boolean =>
  isSameSeries(
    net.values,
    gain.values.map((value, row) => value - Math.abs(loss.values[row] ?? NaN)),
  );

/** Whether one column is the other in another unit or a row later, or its running total. */
export const areEquivalent = (first: SheetColumn, second: SheetColumn): boolean =>
  isSameSeries(first.values, second.values) ||
  isSameSeries(first.values, [0, ...second.values]) ||
  isRunningTotalOf(first, second) ||
  isRunningTotalOf(second, first);

/** The numbers of legs, exchanges, runners, vans or rounds: whole, from 0 or 1, and counting up or starting again. */
export function isCounter(column: SheetColumn): boolean {
  const values = column.values.filter((value) => !Number.isNaN(value));
  return (
    values.includes(1) &&
    values.every((value, index) => value === 1 || [0, 1].includes(value - (values[index - 1] ?? 0)))
  );
}
