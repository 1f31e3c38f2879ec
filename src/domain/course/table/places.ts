// Both ends of a leg in one cell: "Birch Gate → Plum Cross".
import { isMostly } from '../series';
import type { SheetColumn, Side } from './types';

const ARROW = /[→⇒⟶➔➜➝➡►▶»]\ufe0f?|[-=–]{1,2}>| > /;
/** In order of precedence, since a place's own name may hold a dash. */
const SEPARATORS = [ARROW, / to /i, / [–—] /, / - /, /[–—]/, /-/];
const LEG_LABEL = /^(?:leg ?\d{1,3}[.:)]?(?: -)?|\d{1,3}[.:)]) /i;

export function splitPlaces(cell: string): Record<Side, string> | null {
  for (const separator of SEPARATORS) {
    const parts = cell
      .replace(LEG_LABEL, '')
      .split(separator)
      .map((part) => part.trim());
    const [start, end] = [parts[0], parts.at(-1)];
    // Only arrows may lead through a third place.
    if (start && end && (parts.length === 2 || (parts.length > 2 && separator === ARROW)))
      return { start, end };
  }
  return null;
}

/** Arrows are evidence enough. With "to" or a dash, each leg has to start where the previous one ends. */
export function holdsPlacePairs({ samples }: SheetColumn): boolean {
  if (!isMostly(samples, (cell) => /\p{L}/u.test(cell) && !/\d:\d\d/.test(cell))) return false;
  const pairs = samples.map(splitPlaces);
  return (
    isMostly(samples, (cell, index) => pairs[index] && ARROW.test(cell)) ||
    isMostly(pairs.slice(1), (pair, index) => pair && pair.start === pairs[index]?.end)
  );
}
