// From what a row says to an effort, or to the reason why it holds none.
import { isWithin } from '@shared/fields';
import { bounds } from '@shared/limits';
import { roundTo } from '@/lib/number';
import { toMetric, type Units } from '@/lib/units';
import { type EffortProblem, effortProblem, runProblem } from '../effort';
import type { Effort } from '../entities';
import { type Clues, hasMeasures, type Pace } from './clues';
import { readDay } from './days';
import { PACE_BOUNDS_SEC, readDecimalsAsSeconds, undoHours } from './durations';

/** What the user says, once, of all the rows that leave it open. */
export interface ListAnswers {
  /** What a value such as 6:30 is, where neither a heading nor a unit says. */
  bareValues?: 'paces' | 'times' | 'neither';
  /** What the 30 is in a pace of 5.30. */
  decimals?: 'seconds' | 'fraction';
  distanceKm?: number;
  units?: Units;
}

/** A key of `ListAnswers` means that the effort awaits that answer. */
export type EffortRejection =
  EffortProblem | keyof ListAnswers | 'noTime' | 'several' | 'unclear' | 'date' | 'implausibleList';

interface ReadContext extends ListAnswers {
  today: string;
  dayFirst: boolean | null;
}

const LONG_RACE_KM = 40;
/** Over such a distance, a few minutes cannot be meant as the whole time. */
const PACED_DISTANCE_KM = { min: 4.1, max: bounds.effortKm.max };

/** Tries the three things that a time can mean, of which at most one is a human pace. */
function findPlausibleTime(distanceKm: number, seconds: number, isKnownAsTime: boolean): number | undefined {
  // "Half 1:45" is hours and minutes, but "half 4:05" may be a pace.
  const mayBeHours = isKnownAsTime || seconds < PACE_BOUNDS_SEC.min || distanceKm > LONG_RACE_KM;
  // A spreadsheet turns a typed 50:00 into 50:00:00.
  const candidates = [seconds, mayBeHours ? seconds * 60 : 0, seconds % 60 === 0 ? seconds / 60 : 0];
  return candidates.find((durationSec) => !runProblem({ distanceKm, durationSec }));
}

/** The row's only value, if nothing says what it is and it could be a pace. */
export function findBarePace({ timesSec, paces, distances: [distance], bareDecimal }: Clues): Pace | null {
  const [seconds] = timesSec;
  if (paces.length > 0 || timesSec.length > 1) return null;
  const pace = seconds === undefined ? bareDecimal : { value: undoHours(seconds) };
  if (!pace || !isWithin(pace.value, PACE_BOUNDS_SEC)) return null;
  const distanceKm = distance && toMetric('distance', distance.value, distance.units ?? 'metric');
  const mayBeAge =
    distance?.units === null && Number.isInteger(distance.value) && distance.value > LONG_RACE_KM;
  const isTime =
    distanceKm &&
    !mayBeAge &&
    (!isWithin(distanceKm, PACED_DISTANCE_KM) || findPlausibleTime(distanceKm, seconds ?? 0, false));
  return isTime ? null : { ...pace, units: null };
}

/** The clues with a bare value read as the user answered. */
export function resolveBareValue(clues: Clues, { bareValues }: ListAnswers): Clues {
  const pace = findBarePace(clues);
  if (!pace || !bareValues) return clues;
  if (bareValues === 'times') return { ...clues, bareDecimal: null, isUnclear: clues.timesSec.length === 0 };
  // Beside a pace, a number with no unit may as well be an age or a leg.
  const distances = clues.distances.filter(({ units }) => units !== null);
  return {
    ...clues,
    distances,
    bareDecimal: null,
    timesSec: [],
    paces: bareValues === 'paces' ? [pace] : [],
  };
}

/** A pace matters only where there is no time. */
export const getDecidingPace = ({ timesSec, paces }: Clues): Pace | undefined =>
  timesSec.length === 0 ? paces[0] : undefined;

/** Null if the row gives a name alone. */
export function readEffort(rowClues: Clues, context: ReadContext): Effort | EffortRejection | null {
  const { today, dayFirst, units, bareValues, decimals } = context;
  const clues = resolveBareValue(rowClues, context);
  if (clues.isUnclear) return 'unclear';
  if (clues.distances.length > 1 || clues.timesSec.length > 1) return 'several';
  if (!bareValues && findBarePace(clues)) return 'bareValues';
  if (!hasMeasures(clues)) return null;

  const pace = getDecidingPace(clues);
  const secondsReading = pace ? readDecimalsAsSeconds(pace) : null;
  const seconds = clues.timesSec[0] ?? (decimals === 'seconds' ? secondsReading : null) ?? pace?.value;
  if (seconds === undefined) return 'noTime';
  if (pace && clues.paces.some((other) => other.units === pace.units && other.value !== pace.value))
    return 'several';
  if (secondsReading !== null && !decimals) return 'decimals';
  const [distance = { value: context.distanceKm, units: 'metric' as const }] = clues.distances;
  if (distance.value === undefined) return 'distanceKm';
  const distanceUnits = distance.units ?? units;
  const paceUnits = pace ? (pace.units ?? units) : distanceUnits;
  if (!distanceUnits || !paceUnits) return 'units';
  const runDate = clues.date ? readDay(clues.date, dayFirst, today) : today;
  if (!runDate) return 'date';

  const distanceKm = roundTo(toMetric('distance', distance.value, distanceUnits), 3);
  const durationSec = pace
    ? Math.round(toMetric('pace', seconds, paceUnits) * distanceKm)
    : (findPlausibleTime(distanceKm, seconds, bareValues === 'times') ?? seconds);
  const effort = { distanceKm, durationSec, runDate };
  return effortProblem(effort, today) ?? effort;
}
