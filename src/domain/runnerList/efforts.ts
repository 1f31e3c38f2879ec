// From what a row says to an effort, or to the reason why it holds none.
import { bounds } from '@shared/limits';
import { roundTo } from '@/lib/number';
import { toMetric, type Units } from '@/lib/units';
import { type EffortProblem, effortProblem } from '../effort';
import type { Effort } from '../entities';
import { type Clues, hasFigures } from './clues';
import { readDay } from './days';

export type EffortRefusal = EffortProblem | 'noDistance' | 'noTime' | 'several' | 'noUnits' | 'date';

export interface Reading {
  today: string;
  dayFirst: boolean | null;
  /** The user's answer, for figures that name no unit. */
  units: Units | null;
}

const LONG_RACE_KM = 40;

/** A pace matters only where there is no time. */
export const lacksUnits = ({ distances, paces, timesSec }: Clues): boolean =>
  distances.length === 1 &&
  timesSec.length + paces.length > 0 &&
  [...distances, ...(timesSec.length > 0 ? [] : paces)].some(({ units }) => units === null);

/** Null where the row gives a name alone. */
export function effortFrom(clues: Clues, { today, dayFirst, units }: Reading): Effort | EffortRefusal | null {
  if (!hasFigures(clues)) return null;
  const [distance] = clues.distances;
  const [timeSec] = clues.timesSec;
  const [pace] = clues.paces;
  if (clues.distances.length > 1 || clues.timesSec.length > 1) return 'several';
  if (!distance) return 'noDistance';
  const figure = timeSec ?? pace?.value;
  if (figure === undefined) return 'noTime';

  const distanceUnits = distance.units ?? units;
  const paceUnits = timeSec === undefined ? (pace?.units ?? units) : distanceUnits;
  if (!distanceUnits || !paceUnits) return 'noUnits';
  const runDate = clues.date ? readDay(clues.date, dayFirst) : today;
  if (!runDate) return 'date';

  const distanceKm = roundTo(toMetric('distance', distance.value, distanceUnits), 3);
  const durationSec = timeSec ?? Math.round(toMetric('pace', figure, paceUnits) * distanceKm);
  const effort = { distanceKm, durationSec, runDate };
  // "Half 1:45" can only be hours and minutes: nobody runs that as a time, or as a pace.
  const inHours = { ...effort, durationSec: durationSec * 60 };
  const mayBeHours = durationSec < bounds.effortPaceSecPerKm.min || distanceKm > LONG_RACE_KM;
  return mayBeHours && !effortProblem(inHours, today) ? inHours : (effortProblem(effort, today) ?? effort);
}
