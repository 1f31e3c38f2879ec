// Figures as they stand in cells: "5.4 mi", "1,250 ft", "1 250,5", "(80)", "+120/-80", "Leg 7", "0:25".
import { KM_PER_MILE, METRES_PER_FOOT } from '@/lib/units';
import type { Unit } from './types';
import { meaningOf, unitIn } from './words';

export interface Figure {
  sign: 1 | -1;
  /** With its points and commas, which only the rest of the table can explain. */
  digits: string;
  unit: Unit | null;
}

export const metresIn: Record<Unit, number> = { m: 1, km: 1000, mi: KM_PER_MILE * 1000, ft: METRES_PER_FOOT };

const LONGEST_FIGURE_CHARS = 48;
const FIGURE = /^'?[~≈↑↓▲▼]? ?([+-]?) ?([.,]?\d(?:[\d.,]*\d)?(?:e[+-]?\d+)?) ?([a-zè]+|['′’])?\.?$/i;
/** The same figure in another unit, or the mark of a footnote. */
const ASIDE = /([a-z]) ?\/ ?[\d.,]+ ?[a-z]+$|(.) ?\(.*\)$|\*+$/i;
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

export const isBlank = (cell: string): boolean => /^(?:[-–—?]*|#?n\/?a|null|none|nan|tb[acd])$/i.test(cell);

const tidy = (cell: string) => cell.replace(/\s+/g, ' ').replace(/[−–]/g, '-');

export function figureIn(cell: string): Figure | null {
  if (cell.length > LONGEST_FIGURE_CHARS) return null;
  const text = tidy(cell)
    .replace(/^\((.*)\)$/, '-$1')
    .replace(ASIDE, '$1$2')
    .replace(/(\d)[ '’](?=\d{3}(?!\d))/g, '$1');
  const [, sign, digits, word] = FIGURE.exec(text.trim()) ?? [];
  const unit = word ? unitIn(word) : null;
  return digits && (unit || !word) ? { sign: sign === '-' ? -1 : 1, digits, unit } : null;
}

/** The mark in a figure such as "1,250", which could be a decimal or a thousand. */
export const unclearMarkIn = ({ digits }: Figure): string | null =>
  /^[1-9]\d{0,2}([.,])\d{3}$/.exec(digits)?.[1] ?? null;

/** The marks that these cells certainly use for decimals. */
export function decimalMarksIn(cells: readonly string[]): Set<string> {
  const clear = cells.flatMap((cell) => figureIn(cell) ?? []).filter((figure) => !unclearMarkIn(figure));
  return new Set(clear.flatMap(({ digits }) => /([.,])\d+$/.exec(digits)?.[1] ?? []));
}

/** NaN where the marks make no number, as in a date. */
export function valueOf(figure: Figure, unclearMarkIs: 'decimal' | 'thousands' = 'decimal'): number {
  const { sign, digits } = figure;
  const groupMark = unclearMarkIs === 'decimal' && unclearMarkIn(figure) ? null : GROUPED.exec(digits)?.[1];
  return sign * Number((groupMark ? digits.split(groupMark).join('') : digits).replace(',', '.'));
}

/** A rough reading, good enough to tell what a column holds. */
export const valuesIn = (cells: readonly string[], unclearMarkIs?: 'thousands'): number[] =>
  cells
    .flatMap((cell) => figureIn(cell) ?? [])
    .map((figure) => valueOf(figure, unclearMarkIs))
    .filter(Number.isFinite);

/** A gain and a loss in one cell, gain first unless the signs say otherwise. One unit serves both. */
export function hillsIn(cell: string): [gain: Figure, loss: Figure] | null {
  if (cell.length > LONGEST_FIGURE_CHARS) return null;
  const halves = tidy(cell)
    .replace(/ ?\(.*\)$/, '')
    .split(/ ?[/|] ?|,? (?=[-+↑↓▲▼])/);
  const [first, second] = halves.map(figureIn);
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
export function legNumberIn(cell: string): number | null {
  const [, before = '', digits, after = ''] =
    /^'?(\D{0,16})(\d{1,6})(?:[.,]0+|st|nd|rd|th)?[.):]?(\s.*)?$/.exec(cell) ?? [];
  if (!digits) return null;
  const isLeg = (word: string) =>
    /^[lse]$/i.test(word) || (meaningOf(`${word} #`) === 'number' && meaningOf(word) !== null);
  const label = (before || after).trim();
  return !label || isLeg(label) || (!before && /^[-–(]/.test(label)) ? Number(digits) : null;
}

/** "25", "25 min", "1 h 5", "0:25" and "0:25:00". No leg takes three hours to drive, so "8:30" is minutes too. */
export function minutesIn(cell: string): number | null {
  const text = tidy(cell);
  const [, first, second] = /^(\d+):(\d\d)(?::\d\d)?$/.exec(text) ?? [];
  if (first) return Math.round((Number(first) * 60 + Number(second)) / (Number(first) >= 3 ? 60 : 1));
  const [, hours, minutes] =
    /^~?(?:([\d.]{1,20}) ?h[a-z]* ?)?(?:([\d.]{1,20}) ?(?:m|min[a-z]*\.?|')?)?$/i.exec(
      text.replace(',', '.'),
    ) ?? [];
  return hours || minutes ? Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) : null;
}

export const isMostly = <T>(items: readonly T[], passes: (item: T, index: number) => unknown): boolean =>
  items.filter(passes).length * 2 > items.length;
