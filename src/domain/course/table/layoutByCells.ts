// What each column holds in a table with no known headings.
import { parseAngle } from '../coordinates';
import { isMostly } from '../series';
import {
  couldBeDistance,
  getStatedUnit,
  holdsPoints,
  isNumeric,
  isWords,
  type Layout,
  looksLikeRunningTotal,
} from './columns';
import { holdsPlacePairs } from './places';
import { parseHills, parseLegNumber, parseMinutes, parseQuantity, parseValues } from './quantities';
import { isCounter, isRunningTotalOf } from './relations';
import type { Meaning, SheetColumn } from './types';
import { getMeaning, hasWord, namesLeg } from './words';

const climbRoles = ['gain', 'loss'] as const;

function countsLegs({ samples }: SheetColumn): boolean {
  if (isMostly(samples, (cell) => namesLeg(cell) && parseLegNumber(cell) !== null)) return true;
  const numbers = new Set(samples.map(parseLegNumber));
  return (
    numbers.size > samples.length * 0.8 &&
    isMostly([...numbers], (number) => number === 1 || (number && numbers.has(number - 1)))
  );
}

function holdsAngles({ samples }: SheetColumn): boolean {
  const angles = samples.flatMap((cell) => parseAngle(cell, 'longitude') ?? []);
  return (
    angles.length > 0 &&
    isMostly(samples, (cell) => /[.,]\d{4}|°/.test(cell)) &&
    Math.max(...angles) - Math.min(...angles) < 10
  );
}

const holdsMinutes = ({ heading, samples }: SheetColumn): boolean =>
  isMostly(samples, (cell) => parseMinutes(cell) !== null && hasWord(`${heading} ${cell}`, 'minutes'));

/** Whether one leg's `to` is the next one's `from`. */
const chains = (from: SheetColumn, to: SheetColumn) =>
  isMostly(to.samples.slice(0, -1), (place, index) => from.samples.slice(index, index + 2).includes(place)) &&
  from.samples.at(-1) !== to.samples.at(-1);

/** The same words in every row label the value beside them, as in "max 1020 ft", unless they are its unit. */
const holdsLabel = ({ samples }: SheetColumn): boolean =>
  samples.length > 1 &&
  isMostly(samples, (cell) => isWords(cell) && cell === samples[0] && !parseQuantity(`1 ${cell}`));

export function detectByCells(columns: SheetColumn[]): Layout {
  const meanings = new Map<Meaning, SheetColumn>();
  let free = columns;
  function take(meaning: Meaning, fits: (column: SheetColumn) => boolean): SheetColumn | undefined {
    const column = free.find(fits);
    if (column) meanings.set(meaning, column);
    free = free.filter((other) => other !== column);
    return column;
  }

  for (const role of climbRoles)
    take(role, (column) => getMeaning(column.heading) === role && isNumeric(column));
  take(
    'number',
    (column) =>
      countsLegs(column) &&
      free.some((other) => other !== column && (isNumeric(other) || holdsMinutes(other))),
  );
  // Beside distances, minutes are more likely to be running times.
  const drive = take(
    'drive',
    (column) => holdsMinutes(column) && !free.some((other) => other !== column && isNumeric(other)),
  );
  take('Point', holdsPoints);
  take('places', holdsPlacePairs);
  take('hills', ({ samples }) => isMostly(samples, parseHills));
  const isPairedWithNext = (column: SheetColumn) =>
    holdsAngles(column) && free.some((next) => next.index === column.index + 1 && holdsAngles(next));
  for (const side of free.filter(holdsAngles).length >= 4 ? (['start', 'end'] as const) : ([''] as const)) {
    const lat = take(`${side}Lat`, isPairedWithNext);
    take(`${side}Lon`, ({ index }) => index - 1 === lat?.index);
  }

  const names = free.filter(
    ({ samples }) => isMostly(samples, isWords) && new Set(samples).size > samples.length * 0.7,
  );
  const from = take(
    'startName',
    (column) => names.includes(column) && names.some((to) => chains(column, to)),
  );
  take(from ? 'endName' : 'Name', (column) => names.includes(column) && (!from || chains(from, column)));

  free = free.filter(
    (column) => isNumeric(column) && !isCounter(column) && !(namesLeg(column.heading) && countsLegs(column)),
  );
  const total = take('runningTotal', looksLikeRunningTotal);
  const [firstNumeric] = free;
  const distance =
    take('distance', (column) => ['km', 'mi'].includes(getStatedUnit(column) ?? '')) ??
    take('distance', couldBeDistance);
  const hasBoth = !!distance && !!total && !isRunningTotalOf(total, distance);
  if (distance) meanings.delete('runningTotal');
  const getSigns = ({ samples }: SheetColumn) => new Set(parseValues(samples).map(Math.sign));
  const openRoles = meanings.has('hills') ? [] : climbRoles.filter((role) => !meanings.has(role));
  const guessedClimbs = openRoles.flatMap(
    (role) =>
      take(role, (column) => !getSigns(column).has(-1) || (role === 'loss' && !getSigns(column).has(1))) ??
      [],
  );
  const hasUnknownLabel = (column: SheetColumn) =>
    (!!column.heading && getStatedUnit(column) === null) ||
    (!isMostly(column.samples, (cell) => /^\D/.test(cell)) &&
      columns.some((other) => Math.abs(other.index - column.index) === 1 && holdsLabel(other)));
  return {
    meanings,
    isUnsure:
      !!drive ||
      hasBoth ||
      guessedClimbs.length === 1 ||
      guessedClimbs.some(hasUnknownLabel) ||
      distance !== firstNumeric,
  };
}
