// What each column holds: by its heading where its cells bear that out, else by its cells alone.
import { bounds, limits } from '@shared/limits';
import { parseAngle, parsePoint } from '../coordinates';
import { figureIn, hillsIn, isMostly, legNumberIn, minutesIn, valuesIn } from './figures';
import type { Meaning, Sheet, SheetColumn, Unit } from './types';
import { meaningOf, namesLeg, unitIn } from './words';

export interface Layout {
  meanings: Map<Meaning, SheetColumn>;
  /** True where the cells leave room for another reading, so that the user has to look. */
  isUnsure: boolean;
}

const CLOCK_OR_DATE = /\d:\d\d|\d[/.-]\d+[/.-]\d|^\d+ ?[ap]m$/i;
const SHORTEST_LEG_M = 400;

const isWords = (cell: string) =>
  /[a-z\u00c0-\uffff]/i.test(cell) && !figureIn(cell) && !CLOCK_OR_DATE.test(cell);
const holdsFigures = ({ samples }: SheetColumn) =>
  valuesIn(samples).length * 2 >= Math.max(1, samples.length);
const holdsPoints = ({ samples }: SheetColumn) =>
  isMostly(samples, (cell) => /[.,]\d{3}|°/.test(cell) && !figureIn(cell) && parsePoint(cell));
const rises = (values: number[]) => values.every((value, index) => value > (values[index - 1] ?? -1));

export const statedUnit = ({ heading, group, samples }: SheetColumn): Unit | null =>
  unitIn(heading) ??
  samples.map((cell) => (hillsIn(cell)?.[0] ?? figureIn(cell))?.unit).find(Boolean) ??
  unitIn(group);

/** Figures that keep rising, to several times the first and past the length of any leg. */
function looksLikeRunningTotal({ samples }: SheetColumn): boolean {
  const values = valuesIn(samples);
  if (values.length < 3 || !rises(values)) return false;
  const [first = 0] = values;
  const last = values.at(-1) ?? 0;
  return first === 0 || (last > bounds.legKm.max && isMostly(values, (value) => value > 2 * first));
}

function byHeading(column: SheetColumn): Meaning | 'height' | null {
  const { heading, group, samples } = column;
  const meaning = meaningOf(heading, group);
  // A sparse column may be empty as far down as the samples go.
  if (samples.length === 0) return /^(start|end|note|drive)/.test(meaning ?? '') ? meaning : null;
  const values = valuesIn(samples);
  // "Climb" may hold ratings. "Climb (m)" holds heights, so a cell that is not one is refused by its row.
  const holdsHeights = values.length > 0 || unitIn(heading) !== null;
  switch (meaning) {
    case 'number':
      return isMostly(samples, (cell) => legNumberIn(cell) !== null) ? meaning : null;
    case 'distance':
      return values.length === 0 ? null : looksLikeRunningTotal(column) ? 'runningTotal' : meaning;
    case 'runningTotal': {
      const falls = values.filter((value, index) => value < (values[index - 1] ?? 0)).length;
      return values.length === 0 ? null : falls * 5 < values.length ? meaning : 'distance';
    }
    case 'gain':
    case 'hills':
    case 'net':
    case 'height':
      if (isMostly(samples, hillsIn)) return 'hills';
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
      // A column headed "Start" may hold times or kilometre marks.
      return /name/i.test(heading) || isMostly(samples, isWords) ? meaning : null;
    case 'drive':
      return isMostly(samples, (cell) => minutesIn(cell) !== null) ? meaning : null;
    case 'note':
      return samples.every((cell) => cell.length <= limits.noteChars) ? meaning : null;
    default:
      return samples.some((cell) => /\d/.test(cell)) ? meaning : null;
  }
}

const disagree = (one: SheetColumn, other: SheetColumn) =>
  statedUnit(one) === statedUnit(other) && one.samples.join() !== other.samples.join();

function layoutByHeadings(columns: SheetColumn[]): Layout {
  const meanings = new Map<Meaning, SheetColumn>();
  let height: SheetColumn | undefined;
  // Of two columns that hold the same, the first is read, unless the other is plainer about it.
  const merit = (column: SheetColumn, meaning: Meaning) =>
    column.samples.length &&
    1 +
      (meaningOf(column.heading, column.group) === meaning ? 2 : 0) +
      ((meaning === 'number' ? namesLeg(column.heading) : statedUnit(column)) ? 1 : 0);
  let hasTwoDistances = false;
  for (const column of columns) {
    const meaning = byHeading(column);
    if (meaning === 'height') height ??= column;
    else if (meaning) {
      const rival = meanings.get(meaning);
      const lead = rival ? merit(column, meaning) - merit(rival, meaning) : 1;
      if (lead > 0) meanings.set(meaning, column);
      else if (lead === 0 && rival && meaning === 'distance') hasTwoDistances ||= disagree(column, rival);
    }
  }
  if (meanings.has('distance')) meanings.delete('runningTotal');
  if (meanings.has('gain') && meanings.has('loss')) meanings.delete('hills');
  if (meanings.has('hills') || (meanings.has('gain') && meanings.has('loss'))) meanings.delete('net');
  if (!height || meanings.has('gain') || meanings.has('hills'))
    return { meanings, isUnsure: hasTwoDistances };
  // "Elevation" may be the climb, or the height above the sea.
  return { meanings: meanings.set('gain', height), isUnsure: hasTwoDistances || !meanings.has('loss') };
}

function countsLegs({ samples }: SheetColumn): boolean {
  const numbers = new Set(samples.map(legNumberIn));
  return (
    numbers.size > samples.length * 0.8 &&
    isMostly([...numbers], (number) => number === 1 || (number && numbers.has(number - 1)))
  );
}

/** The numbers of runners or vans: small, whole, from 1, and going round in order. */
function rotates({ samples }: SheetColumn): boolean {
  const values = valuesIn(samples);
  return (
    values[0] === 1 &&
    values.every((value, index) => value === 1 || [0, 1].includes(value - (values[index - 1] ?? 0)))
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

function couldBeDistance(column: SheetColumn): boolean {
  const unit = statedUnit(column);
  const inMetres = isMostly(valuesIn(column.samples, 'thousands'), (value) => value >= SHORTEST_LEG_M);
  if (unit) return unit === 'm' && inMetres;
  return inMetres || isMostly(valuesIn(column.samples), (value) => value > 0 && value <= bounds.legKm.max);
}

/** Whether one leg's `to` is the next one's `from`. */
const chains = (from: SheetColumn, to: SheetColumn) =>
  isMostly(to.samples.slice(0, -1), (place, index) => from.samples.slice(index, index + 2).includes(place)) &&
  from.samples.at(-1) !== to.samples.at(-1);

function layoutByCells(columns: SheetColumn[]): Layout {
  const meanings = new Map<Meaning, SheetColumn>();
  let free = columns;
  function take(meaning: Meaning, fits: (column: SheetColumn) => boolean): SheetColumn | undefined {
    const column = free.find(fits);
    if (column) meanings.set(meaning, column);
    free = free.filter((other) => other !== column);
    return column;
  }

  take(
    'number',
    (column) => countsLegs(column) && free.some((other) => other !== column && holdsFigures(other)),
  );
  take('Point', holdsPoints);
  take('hills', ({ samples }) => isMostly(samples, hillsIn));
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

  free = free.filter((column) => holdsFigures(column) && !rotates(column));
  take('runningTotal', looksLikeRunningTotal);
  const [firstFigures] = free;
  const distance =
    take('distance', (column) => ['km', 'mi'].includes(statedUnit(column) ?? '')) ??
    take('distance', couldBeDistance);
  const hasBoth = !!distance && meanings.delete('runningTotal');
  const signsOf = ({ samples }: SheetColumn) => new Set(valuesIn(samples).map(Math.sign));
  if (!meanings.has('hills')) {
    take('gain', (column) => !signsOf(column).has(-1));
    take('loss', (column) => !signsOf(column).has(-1) || !signsOf(column).has(1));
  }
  const hasLoneClimb = meanings.has('gain') !== meanings.has('loss');
  return { meanings, isUnsure: free.length > 0 || hasBoth || hasLoneClimb || distance !== firstFigures };
}

export function layoutOf({ columns, headingCount }: Sheet): Layout {
  if (headingCount === null) return layoutByCells(columns);
  const { meanings, isUnsure } = layoutByHeadings(columns);
  // Metres or feet under a heading that we do not know are probably the hills.
  const hasHills =
    meanings.has('hills') || meanings.has('net') || (meanings.has('gain') && meanings.has('loss'));
  const isStranger = (column: SheetColumn) =>
    !meaningOf(column.heading) && holdsFigures(column) && ['m', 'ft'].includes(statedUnit(column) ?? '');
  // A loss with no gain may be a heading such as "Elevation - m", whose dash is no minus.
  const mayHideHills = !hasHills && (meanings.has('loss') || columns.some(isStranger));
  // Under "Total miles", figures that rise without doubling may be the legs' own lengths.
  const [firstTotal = 0, ...totals] = valuesIn(meanings.get('runningTotal')?.samples ?? []);
  const mayBeLengths = totals.length > 0 && Math.max(...totals) < 2 * firstTotal;
  return { meanings, isUnsure: isUnsure || mayHideHills || mayBeLengths };
}
