import type { Leg } from '../entities';

type Measured = Partial<Pick<Leg, 'distanceKm' | 'gainM' | 'lossM' | 'skipped'>>;

/** Skipped legs are not run, so they add nothing. */
export function getCourseTotals(legs: readonly Measured[]) {
  const sum = (field: Exclude<keyof Measured, 'skipped'>) =>
    legs.reduce((total, leg) => total + (leg.skipped ? 0 : (leg[field] ?? 0)), 0);
  return { distanceKm: sum('distanceKm'), gainM: sum('gainM'), lossM: sum('lossM') };
}

/** A leg that race setup made, and nobody has filled in. */
export const isDraft = (leg: Leg): boolean => leg.distanceKm === null;
