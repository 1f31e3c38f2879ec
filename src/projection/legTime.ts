// How long one leg takes: (distance + hills) × heat × form, from a single recent effort.

const RIEGEL_EXPONENT = 1.06;
export const CLIMB_SEC_PER_M = 0.6;
const DESCENT_SEC_PER_M = 0.2;
export const HEAT_FROM_C = 15;
const HEAT_PER_C = 0.004;

export interface RecentEffort {
  distanceKm: number;
  durationSec: number;
}

export interface Terrain {
  gainM: number;
  lossM: number;
  tempC: number | null;
}

/** The five figures in seconds add up to the best time. */
export interface Breakdown {
  /** The leg at the very pace of the effort. */
  effortSec: number;
  /** What Riegel's scaling adds for a leg longer than the effort, or takes off for a shorter one. */
  distanceSec: number;
  hillsSec: number;
  heatSec: number;
  formSec: number;
  heatFactor: number;
  /** With hills and heat and without form: what a finished leg is measured against. */
  unadjustedSec: number;
}

export const getHeatFactor = (tempC: number | null): number =>
  tempC !== null && tempC > HEAT_FROM_C ? 1 + HEAT_PER_C * (tempC - HEAT_FROM_C) : 1;

export const getHillsSec = ({ gainM, lossM }: Terrain): number =>
  gainM * CLIMB_SEC_PER_M - lossM * DESCENT_SEC_PER_M;

/** Riegel's time for `km` that follow `coveredKm` with no rest, over his time for `km` alone. */
export function getContinuationFactor(coveredKm: number, km: number): number {
  if (coveredKm === 0) return 1;
  return ((coveredKm + km) ** RIEGEL_EXPONENT - coveredKm ** RIEGEL_EXPONENT) / km ** RIEGEL_EXPONENT;
}

export function breakDown(effort: RecentEffort, km: number, terrain: Terrain, formFactor: number): Breakdown {
  const share = km / effort.distanceKm;
  const effortSec = effort.durationSec * share;
  const baseSec = effort.durationSec * share ** RIEGEL_EXPONENT;
  // The floor bounds the leg's time and not the adjustment, so a net descent makes a leg faster.
  const hillySec = Math.max(0, baseSec + getHillsSec(terrain));
  const heatFactor = getHeatFactor(terrain.tempC);
  const unadjustedSec = hillySec * heatFactor;
  return {
    effortSec,
    distanceSec: baseSec - effortSec,
    hillsSec: hillySec - baseSec,
    heatSec: unadjustedSec - hillySec,
    formSec: unadjustedSec * (formFactor - 1),
    heatFactor,
    unadjustedSec,
  };
}
