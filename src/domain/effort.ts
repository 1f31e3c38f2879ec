// The rules for a runner's recent effort, wherever one is entered.
import { isWithin } from '@shared/fields';
import { bounds } from '@shared/limits';
import { isPlausibleEffort } from '@shared/patches';
import { roundTo } from '@/lib/number';
import type { Effort, Member, Patch } from './entities';

export type EffortProblem = 'distance' | 'tooFast' | 'tooSlow' | 'future';

/** Judged as it will be stored, in whole metres and seconds. Both ends of each bound are allowed. */
export function runProblem(run: Omit<Effort, 'runDate'>): EffortProblem | null {
  const distanceKm = roundTo(run.distanceKm, 3);
  const durationSec = Math.round(run.durationSec);
  if (!isWithin(distanceKm, bounds.effortKm)) return 'distance';
  if (isPlausibleEffort(distanceKm, durationSec)) return null;
  return durationSec / distanceKm < bounds.effortPaceSecPerKm.min ? 'tooFast' : 'tooSlow';
}

export const effortProblem = (effort: Effort, today: string): EffortProblem | null =>
  runProblem(effort) ?? (effort.runDate > today ? 'future' : null);

/** Distance, time and date always change together, in a change of their own. Empty when nothing differs. */
export function effortPatches(
  { id, fitness }: Member,
  { distanceKm, durationSec, runDate }: Effort,
): Patch[] {
  const isSame =
    fitness?.distanceKm === distanceKm && fitness.durationSec === durationSec && fitness.runDate === runDate;
  return isSame ? [] : [{ table: 'fitness', id, set: { distanceKm, durationSec, runDate } }];
}
