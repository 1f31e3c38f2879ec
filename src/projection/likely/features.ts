// Describes each leg as the pace model's input.
import { clamp } from '@/lib/number';
import { SECOND_MS } from '@/lib/time';
import { getContinuationFactor } from '../legTime';
import type { LegInput, LegProjection, RaceInput } from '../types';
import type { Terms } from './terms';

// Features are bounded near their range in the fitted races, so that the model does not extrapolate far.
const MAX_EARLIER_RUNS = 3;
const MIN_HILL_FACTOR = 0.97;
const MAX_HILL_FACTOR = 1.15;

interface LegDescription {
  /** The time by the formula, without form, or else by the set pace. */
  formulaSec: number;
  /** Null where a set pace replaces the formula. */
  features: Terms | null;
}

/** Consecutive legs of one runner. A shared leg belongs to the runner who finishes it. */
interface Run {
  runnerId: string | null;
  earlierRunCount: number;
  distanceKm: number;
}

/** Returns a function to call once for each leg, in course order. It returns null for a leg with no projected time. */
export function createLegDescriber(isDark: RaceInput['isDark']) {
  const runCounts = new Map<string | null, number>();
  let run: Run | undefined;

  return (
    { runnerId, distanceKm }: LegInput,
    times: LegProjection,
    startAt: number,
  ): LegDescription | null => {
    const { number, skipped, bestSec, breakdown } = times;
    if (skipped) return null;
    if (run?.runnerId !== runnerId) {
      run = { runnerId, earlierRunCount: runCounts.get(runnerId) ?? 0, distanceKm: 0 };
      runCounts.set(runnerId, run.earlierRunCount + 1);
    }
    const coveredKm = run.distanceKm;
    run.distanceKm += distanceKm ?? 0;
    if (bestSec === null || !distanceKm) return null;
    if (!breakdown) return { formulaSec: bestSec, features: null };

    const formulaSec = breakdown.unadjustedSec * getContinuationFactor(coveredKm, distanceKm);
    const hillFactor = 1 + breakdown.hillsSec / (breakdown.effortSec + breakdown.distanceSec);
    const features = {
      team: 1,
      fatigue: Math.min(run.earlierRunCount, MAX_EARLIER_RUNS),
      hills: Math.log(clamp(hillFactor, MIN_HILL_FACTOR, MAX_HILL_FACTOR)),
      night: isDark?.(number, startAt + (formulaSec / 2) * SECOND_MS) ? 1 : 0,
    };
    return { formulaSec, features };
  };
}
