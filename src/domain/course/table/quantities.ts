// Quantities as they stand in cells: "5.4 mi", "1,250 ft", "1 250,5", "(80)", "+120/-80", "Leg 7", "0:25".
import type { CellRow } from '@/lib/cells';
import { KM_PER_MILE, METRES_PER_FOOT } from '@/lib/units';
import type { Unit } from './types';
import { getMeaning, findUnit } from './words';

export interface Quantity {
  sign: 1 | -1;
  /** With its points and commas, which only the rest of the table can explain. */
  digits: string;
  unit: Unit | null;
}

export const metresPerUnit: Record<Unit, number> = {
  m: 1,
  km: 1000,
  mi: KM_PER_MILE * 1000,
  ft: METRES_PER_FOOT,
};

const MAX_QUANTITY_CHARS = 48;
const QUANTITY = /^'?[~≈↑▲]? ?([+-]?) ?([.,]?\d(?:[\d.,]*\d)?(?:e[+-]?\d+)?) ?([a-zè]+|['′’])?\.?$/i;
/** The same quantity in another unit, or the mark of a footnote. */
const ASIDE = /([a-z]) ?\/ ?[\d.,]+ ?[a-z]+$|(.) ?\(.*\)$|\*+$/i;
/** A leg's difficulty after its distance, as in "6.4 Hard" or "6.4 mi / Easy". */
const RATING = /[ ,/-]+(?:very )?(?:easy|mod(?:erate)?|medium|hard|difficult)$/i;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

export const isBlank = (cell: string): boolean => /^(?:[-–—?]*|#?n\/?a|null|none|nan|tb[acd])$/i.test(cell);

const normalizeCell = (cell: string) => cell.replace(/\s+/g, ' ').replace(/[−–]/g, '-');

export function parseQuantity(cell: string): Quantity | null {
  if (cell.length > MAX_QUANTITY_CHARS) return null;
  const text = normalizeCell(cell)
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^[↓▼] ?-?/, '-')
    .replace(RATING, '')
    .replace(ASIDE, '$1$2')
    .replace(/(\d)[ '’](?=\d{3}(?!\d))/g, '$1');
  const [, sign, digits, word] = QUANTITY.exec(text.trim()) ?? [];
  const unit = word ? findUnit(word) : null;
  return digits && (unit || !word) ? { sign: sign === '-' ? -1 : 1, digits, unit } : null;
}

/** The mark in a quantity such as "1,250", which could be a decimal or a thousand. */
export const findAmbiguousMark = ({ digits }: Quantity): string | null =>
  /^[1-9]\d{0,2}([.,])\d{3}$/.exec(digits)?.[1] ?? null;

/** The marks that these cells certainly use for decimals. */
export function findDecimalMarks(cells: readonly string[]): Set<string> {
  const clear = cells
    .flatMap((cell) => parseQuantity(cell) ?? [])
    .filter((quantity) => !findAmbiguousMark(quantity));
  return new Set(clear.flatMap(({ digits }) => /([.,])\d+$/.exec(digits)?.[1] ?? []));
}

/** NaN where the marks make no number, as in a date. */
export function getValue(quantity: Quantity, ambiguousMark: 'decimal' | 'thousands' = 'decimal'): number {
  const { sign, digits } = quantity;
  const groupMark =
    ambiguousMark === 'decimal' && findAmbiguousMark(quantity) ? null : GROUPED.exec(digits)?.[1];
  return sign * Number((groupMark ? digits.split(groupMark).join('') : digits).replace(',', '.'));
}

/** A rough reading, good enough to tell what a column holds. */
export const parseValues = (cells: readonly string[], ambiguousMark?: 'thousands'): number[] =>
  cells
    .flatMap((cell) => parseQuantity(cell) ?? [])
    .map((quantity) => getValue(quantity, ambiguousMark))
    .filter(Number.isFinite);

/** A gain and a loss in one cell, gain first unless the signs say otherwise. One unit serves both. */
export function parseHills(cell: string): [gain: Quantity, loss: Quantity] | null {
  if (cell.length > MAX_QUANTITY_CHARS) return null;
  const halves = normalizeCell(cell)
    .replace(/ ?\(.*\)$/, '')
    .split(/ ?[/|] ?|,? (?=[-+↑↓▲▼])/);
  const [first, second] = halves.map(parseQuantity);
  if (halves.length !== 2 || !first || !second) return null;
  if (first.unit && second.unit && first.unit !== second.unit) return null;
  const unit = first.unit ?? second.unit;
  const [gain, loss] = /^[-↓▼]/.test(halves[0] ?? '') ? [second, first] : [first, second];
  return [
    { ...gain, unit },
    { ...loss, unit },
  ];
}

/** "7", "7.", "7th", "#7", "Leg 7", "L7" and "7. etapa", but neither "Van 1" nor "7a". */
export function parseLegNumber(cell: string): number | null {
  const [, before = '', digits, after = ''] =
    /^'?(\D{0,16})(\d{1,6})(?:[.,]0+|st|nd|rd|th)?[.):]?(\s.*)?$/.exec(cell) ?? [];
  if (!digits) return null;
  const isLeg = (word: string) =>
    /^[lse]$/i.test(word) || (getMeaning(`${word} #`) === 'number' && getMeaning(word) !== null);
  const label = (before || after).trim();
  return !label || isLeg(label) || (!before && /^[-–(]/.test(label)) ? Number(digits) : null;
}

/** "25", "25 min", "1 h 5", "0:25" and "0:25:00". No leg takes three hours to drive, so "8:30" is minutes too. */
export function parseMinutes(cell: string): number | null {
  const text = normalizeCell(cell);
  const [, first, second] = /^(\d+):(\d\d)(?::\d\d)?$/.exec(text) ?? [];
  if (first) return Math.round((Number(first) * 60 + Number(second)) / (Number(first) >= 3 ? 60 : 1));
  const [, hours, minutes] =
    /^~?(?:([\d.]{1,20}) ?h[a-z]* ?)?(?:([\d.]{1,20}) ?(?:m|min[a-z]*\.?|')?)?$/i.exec(
      text.replace(',', '.'),
    ) ?? [];
  return hours || minutes ? Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) : null;
}

/** The "L7" or "(Leg 7)" in a cell that also holds the leg's distance. */
export const LEG_LABEL = /\(?(?:\bl|\bleg ?#?|#)(\d{1,3})\b(?![.,]\d)\)?/i;

export function splitLabel(cell: string): { number: number; distance: string } | null {
  const [label, digits] = LEG_LABEL.exec(cell) ?? [];
  const distance = label ? cell.replace(label, '').replace(/^[\s:(–-]+|[\s)–-]+$/g, '') : '';
  return parseQuantity(distance) ? { number: Number(digits), distance } : null;
}

export const isQuantityCell = (cell: string): boolean => !!(parseQuantity(cell) ?? splitLabel(cell));

export const hasQuantity = ({ cells }: CellRow): boolean => cells.some(isQuantityCell);
