// From what a row says to an effort, or to the reason why it holds none.
import { bounds } from '@shared/limits';
import { roundTo } from '@/lib/number';
import { toMetric, type Units } from '@/lib/units';
import { type EffortProblem, effortProblem, runProblem } from '../effort';
import type { Effort } from '../entities';
import { type Clues, hasFigures } from './clues';
import { readDay } from './days';

export type EffortRefusal =
  EffortProblem | 'noDistance' | 'noTime' | 'several' | 'unclear' | 'timeOrPace' | 'noUnits' | 'date';

/** What the user says of the rows that leave it open. */
export interface Answers {
  units?: Units;
  distanceKm?: number;
}

interface Reading extends Answers {
  today: string;
  dayFirst: boolean | null;
}

const LONG_RACE_KM = 40;
/** From this distance on, a few minutes cannot be meant as the whole time. */
const SHORT_RACE_KM = 4;
const paceBounds = bounds.effortPaceSecPerKm;

export const lacksDistance = (clues: Clues): boolean => hasFigures(clues) && clues.distances.length === 0;

/** A pace matters only where there is no time. */
export const lacksUnits = ({ distances, paces, timesSec }: Clues, { distanceKm }: Answers): boolean =>
  (distances.length || Number(!!distanceKm)) === 1 &&
  timesSec.length + paces.length > 0 &&
  [...distances, ...(timesSec.length > 0 ? [] : paces)].some(({ units }) => units === null);

/** Also tries the two other things that a time can mean, since at most one of the three is a human pace. */
function judged(effort: Effort, today: string): Effort | EffortRefusal {
  const { distanceKm, durationSec } = effort;
  const meanings = [
    durationSec,
    // "Half 1:45" is hours and minutes, but "half 4:05" may be a pace.
    (durationSec < paceBounds.min || distanceKm > LONG_RACE_KM) && durationSec * 60,
    // A spreadsheet turns a typed 50:00 into 50:00:00.
    durationSec % 60 === 0 && durationSec / 60,
  ];
  const meant = meanings.find((sec) => sec && !runProblem({ distanceKm, durationSec: sec }));
  const read = { ...effort, durationSec: meant || durationSec };
  const problem = effortProblem(read, today);
  const isNoTime = problem === 'tooFast' && distanceKm > SHORT_RACE_KM && durationSec <= paceBounds.max;
  return isNoTime ? 'timeOrPace' : (problem ?? read);
}

/** Null where the row gives a name alone. */
export function effortFrom(clues: Clues, reading: Reading): Effort | EffortRefusal | null {
  if (!hasFigures(clues)) return null;
  const { today, dayFirst, units } = reading;
  const [distance = { value: reading.distanceKm, units: 'metric' as const }] = clues.distances;
  const [timeSec] = clues.timesSec;
  const [pace] = clues.paces;
  if (clues.isUnclear) return 'unclear';
  if (clues.distances.length > 1 || clues.timesSec.length > 1) return 'several';
  if (distance.value === undefined) return 'noDistance';
  const figure = timeSec ?? pace?.value;
  if (figure === undefined) return 'noTime';

  const distanceUnits = distance.units ?? units;
  const paceUnits = timeSec === undefined ? (pace?.units ?? units) : distanceUnits;
  if (!distanceUnits || !paceUnits) return 'noUnits';
  const runDate = clues.date ? readDay(clues.date, dayFirst, today) : today;
  if (!runDate) return 'date';

  const distanceKm = roundTo(toMetric('distance', distance.value, distanceUnits), 3);
  if (timeSec !== undefined) return judged({ distanceKm, durationSec: timeSec, runDate }, today);
  const durationSec = Math.round(toMetric('pace', figure, paceUnits) * distanceKm);
  const effort = { distanceKm, durationSec, runDate };
  return effortProblem(effort, today) ?? effort;
}
