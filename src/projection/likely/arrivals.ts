// The likely arrivals: one pass over the engine's output, which predicts each leg and then learns from it if it is
// finished. docs/projection.md gives the formula and its measured accuracy.
import { MINUTE_MS } from '@/lib/time';
import type { LegProjection, LikelyArrival, RaceInput, Trend } from '../types';
import { addHold, addTransfer, createChain, extendChain, getLatestEnd, type Quantiles } from './chain';
import { createLegDescriber } from './features';
import { createPaceModel, getPaceRatio, observeLeg, predictLeg, type Prediction } from './paceModel';
import { PRIORS, type Priors } from './priors';
import { ZERO_TERMS } from './terms';

/** A set pace replaces the model as it replaces the formula, and is as uncertain as an untested effort. */
const SET_PACE_PREDICTION: Prediction = { logRatio: 0, gradient: ZERO_TERMS, runnerVariance: 0.07 ** 2 };
/** A team with a lower `paceRatio` is ahead of its efforts. */
const AHEAD_PACE_RATIO = 0.98;
const MIN_SAFE_LEAD_MS = 10 * MINUTE_MS;

/** Null after a gap, where the engine has no arrival. */
function buildArrival(end: Quantiles, times: LegProjection, paceRatio: number | null): LikelyArrival | null {
  const { earlyArrivalAt, bestArrivalAt } = times;
  if (earlyArrivalAt === null || bestArrivalAt === null) return null;
  const isAhead =
    paceRatio !== null && end.at < (paceRatio < AHEAD_PACE_RATIO ? bestArrivalAt : earlyArrivalAt);
  return {
    at: end.at,
    // The range always includes the best arrival, so that no runner is overdue before they are expected.
    from: Math.min(end.from, bestArrivalAt),
    to: Math.max(end.to, bestArrivalAt),
    safeAt: isAhead && earlyArrivalAt - end.earliest >= MIN_SAFE_LEAD_MS ? end.earliest : null,
  };
}

/** `arrivals[i]` uses only the legs before `legs[i]`, so a finished leg keeps the estimate that it started with. */
export function estimateLikelyArrivals(
  race: RaceInput,
  legs: readonly LegProjection[],
  priors: Priors = PRIORS[race.terrain ?? 'road'],
): { arrivals: (LikelyArrival | null)[]; trend: Trend } {
  const model = createPaceModel(priors);
  const describeLeg = createLegDescriber(priors.deviations.night > 0 ? race.isDark : undefined);
  let chains = [createChain(race.startAt)];

  const arrivals = legs.map((times, index) => {
    const leg = race.legs[index];
    if (!leg) return null;
    const { runnerId, arrivedAt, leftAt = null, holdEndsAt = null, transferMin } = leg;
    if (leftAt !== null) chains = [createChain(leftAt)];
    if (holdEndsAt !== null) chains = addHold(chains, holdEndsAt);

    let arrival: LikelyArrival | null = null;
    const description = describeLeg(leg, times, getLatestEnd(chains).at);
    if (description && runnerId !== null) {
      const { formulaSec, features } = description;
      const { logRatio, gradient, runnerVariance } = features
        ? predictLeg(model, runnerId, features)
        : SET_PACE_PREDICTION;
      const estimate = { runnerId, sec: formulaSec * Math.exp(logRatio), gradient, runnerVariance };
      for (const chain of chains) extendChain(chain, estimate, model);
      arrival = buildArrival(getLatestEnd(chains), times, getPaceRatio(model));
      if (features && times.formUse === 'counted' && times.actualSec)
        observeLeg(model, runnerId, features, Math.log(times.actualSec / formulaSec));
    }
    if (arrivedAt !== null) chains = [createChain(arrivedAt)];
    if (transferMin) for (const chain of chains) addTransfer(chain, transferMin * MINUTE_MS);
    return arrival;
  });

  const trend = {
    legCount: model.totals.legCount,
    weight: model.totals.weight,
    paceRatio: getPaceRatio(model),
    fatigueRatio: Math.exp(model.means.fatigue),
  };
  return { arrivals, trend };
}
