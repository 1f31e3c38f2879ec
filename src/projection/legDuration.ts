// The best time for a leg, by the formula or a set pace, and by parts where two runners share it.
import type { Form } from './form';
import { breakDown, type Breakdown } from './legTime';
import type { LegInput } from './types';

interface LegDuration {
  sec: number;
  km: number;
  /** Null where a set pace replaces the formula. */
  breakdown: Breakdown | null;
}

type Forms = ReadonlyMap<string, Form>;

function getSoloDuration(leg: LegInput, forms: Forms): LegDuration | null {
  const { distanceKm: km, effort, paceSecPerKm, runnerId } = leg;
  if (leg.skipped || runnerId === null || !km) return null;
  if (paceSecPerKm) return { sec: paceSecPerKm * km, km, breakdown: null };
  const formFactor = forms.get(runnerId)?.factor ?? 1;
  const breakdown = effort && breakDown(effort, km, leg, formFactor);
  return breakdown && { sec: breakdown.unadjustedSec * formFactor, km, breakdown };
}

/** `fraction` of the leg's distance, climb and descent. */
const scaleLeg = (leg: LegInput, fraction: number): LegInput => ({
  ...leg,
  distanceKm: (leg.distanceKm ?? 0) * fraction,
  gainM: leg.gainM * fraction,
  lossM: leg.lossM * fraction,
});

const addBreakdowns = (a: Breakdown, b: Breakdown): Breakdown => ({
  effortSec: a.effortSec + b.effortSec,
  distanceSec: a.distanceSec + b.distanceSec,
  hillsSec: a.hillsSec + b.hillsSec,
  heatSec: a.heatSec + b.heatSec,
  formSec: a.formSec + b.formSec,
  heatFactor: b.heatFactor,
  unadjustedSec: a.unadjustedSec + b.unadjustedSec,
});

/** Null for a skipped leg, and for one that lacks a runner, a distance or an effort. */
export function getLegDuration(leg: LegInput, forms: Forms): LegDuration | null {
  const { firstPart, distanceKm: km } = leg;
  const solo = getSoloDuration(leg, forms);
  if (!solo || !firstPart || !km) return solo;
  const fraction = Math.min(1, firstPart.distanceKm / km);
  // A first runner with no effort is timed at the pace of the second.
  const { runnerId, effort } = firstPart;
  const firstRunnerLeg = effort ? { ...leg, runnerId, effort, paceSecPerKm: null } : leg;
  const first = getSoloDuration(scaleLeg(firstRunnerLeg, fraction), forms);
  const second = getSoloDuration(scaleLeg(leg, 1 - fraction), forms);
  if (!first || !second) return first ?? second;
  const breakdown = first.breakdown && second.breakdown && addBreakdowns(first.breakdown, second.breakdown);
  return { sec: first.sec + second.sec, km, breakdown };
}
