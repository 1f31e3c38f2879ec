// Tests of what a column's cells look like.
import { bounds } from '@shared/limits';
import { parsePoint } from '../coordinates';
import { isMostly } from '../series';
import { parseHills, parseQuantity, parseValues } from './quantities';
import type { Meaning, SheetColumn, Unit } from './types';
import { findUnit } from './words';

export interface Layout {
  meanings: Map<Meaning, SheetColumn>;
  /** True where the cells leave room for another reading, so that the user has to look. */
  isUnsure: boolean;
}

const CLOCK_OR_DATE = /\d:\d\d|\d[/.-]\d+[/.-]\d|^\d+ ?[ap]m$/i;
export const MIN_LEG_M = 400;

export const isWords = (cell: string) =>
  /[a-z\u00c0-\uffff]/i.test(cell) && !parseQuantity(cell) && !CLOCK_OR_DATE.test(cell);
export const isNumeric = ({ samples }: SheetColumn): boolean =>
  parseValues(samples).length * 2 >= Math.max(1, samples.length);
export const holdsPoints = ({ samples }: SheetColumn) =>
  isMostly(samples, (cell) => /[.,]\d{3}|°/.test(cell) && !parseQuantity(cell) && parsePoint(cell));
const rises = (values: number[]) => values.every((value, index) => value > (values[index - 1] ?? -1));

export const getStatedUnit = ({ heading, group, samples }: SheetColumn): Unit | null =>
  findUnit(heading) ??
  samples.map((cell) => (parseHills(cell)?.[0] ?? parseQuantity(cell))?.unit).find(Boolean) ??
  findUnit(group);

export const growsLikeTotal = (values: number[]) =>
  values.length >= 3 && rises(values) && isMostly(values.slice(1), (value) => value > 2 * (values[0] ?? 0));

/** Values that keep rising, to several times the first and past the length of any leg. */
export function looksLikeRunningTotal({ samples }: SheetColumn): boolean {
  const values = parseValues(samples);
  return growsLikeTotal(values) && (values[0] === 0 || (values.at(-1) ?? 0) > bounds.legKm.max);
}

export function couldBeDistance(column: SheetColumn): boolean {
  const unit = getStatedUnit(column);
  const inMetres = isMostly(parseValues(column.samples, 'thousands'), (value) => value >= MIN_LEG_M);
  if (unit) return unit === 'm' && inMetres;
  return inMetres || isMostly(parseValues(column.samples), (value) => value > 0 && value <= bounds.legKm.max);
}
