// A Gaussian linear model of a leg's time, updated one finished leg at a time by a Kalman filter:
//
//   log(actual ÷ formula) = shared terms · features + runner's term + noise
//
// Given the shared terms, runners are independent. Each runner's term is therefore stored conditionally, as
// `logRatio − shared terms · features`, and an update costs the same for 60 runners as for 6.
import type { Trend } from '../types';
import type { Priors } from './priors';
import {
  addOuterProduct,
  addScaled,
  createCovariance,
  getDotProduct,
  type Matrix,
  multiplyMatrix,
  type Terms,
  ZERO_TERMS,
} from './terms';

/** A leg that took over 2.5 times its prediction, or under 0.4 of it, is a recording error. */
const MAX_RESIDUAL = Math.log(2.5);

interface RunnerState {
  /** Means over the runner's finished legs, shrunk toward 0 by the prior. */
  logRatio: number;
  features: Terms;
  variance: number;
  /** The residual of the runner's last leg if that was an outlier, else 0. */
  outlierResidual: number;
}

export interface PaceModel {
  priors: Priors;
  means: Terms;
  covariance: Matrix;
  runners: Map<string, RunnerState>;
  /** The `outlierResidual` of the team's last two finished legs. */
  outlierResiduals: [number, number];
  /** Sums over the finished legs. */
  totals: { legCount: number; weight: number; weightedLogRatio: number };
}

export interface Prediction {
  logRatio: number;
  /** The derivative of `logRatio` by each shared term. */
  gradient: Terms;
  runnerVariance: number;
}

export const createPaceModel = (priors: Priors): PaceModel => ({
  priors,
  means: priors.means,
  covariance: createCovariance(priors.deviations),
  runners: new Map(),
  outlierResiduals: [0, 0],
  totals: { legCount: 0, weight: 0, weightedLogRatio: 0 },
});

const getRunnerState = ({ runners, priors }: PaceModel, runnerId: string): RunnerState =>
  runners.get(runnerId) ?? {
    logRatio: 0,
    features: ZERO_TERMS,
    variance: priors.runnerDeviation ** 2,
    outlierResidual: 0,
  };

export function predictLeg(model: PaceModel, runnerId: string, features: Terms): Prediction {
  const runner = getRunnerState(model, runnerId);
  const gradient = addScaled(features, runner.features, -1);
  const logRatio = runner.logRatio + getDotProduct(model.means, gradient);
  return { logRatio, gradient, runnerVariance: runner.variance };
}

/**
 * 1 within `outlierThreshold`, and falling with the square of `residual` beyond it. Earlier outliers in the same
 * direction, on the runner's last leg or on both of the team's last two, extend the threshold by their own size.
 */
function getWeight({ priors, outlierResiduals }: PaceModel, runner: RunnerState, residual: number): number {
  const sign = Math.sign(residual);
  const teamExtension = Math.min(outlierResiduals[0] * sign, outlierResiduals[1] * sign);
  const threshold = priors.outlierThreshold + Math.max(0, runner.outlierResidual * sign, teamExtension);
  return Math.min(1, (threshold / residual) ** 2);
}

/** Updates `model` in place with a finished leg. */
export function observeLeg(model: PaceModel, runnerId: string, features: Terms, logRatio: number): void {
  const { noiseDeviation, outlierThreshold } = model.priors;
  const runner = getRunnerState(model, runnerId);
  const { logRatio: predicted, gradient } = predictLeg(model, runnerId, features);
  const residual = logRatio - predicted;
  if (Math.abs(residual) > MAX_RESIDUAL) return;

  const weight = getWeight(model, runner, residual);
  const outlierResidual = Math.abs(residual) > outlierThreshold ? residual : 0;
  model.outlierResiduals = [model.outlierResiduals[1], outlierResidual];

  const covariances = multiplyMatrix(model.covariance, gradient);
  const sharedVariance = getDotProduct(covariances, gradient);
  const residualVariance = (sharedVariance + runner.variance + noiseDeviation ** 2) / weight;
  model.means = addScaled(model.means, covariances, residual / residualVariance);
  model.covariance = addOuterProduct(model.covariance, covariances, -1 / residualVariance);

  const gain = runner.variance / (residualVariance - sharedVariance);
  model.runners.set(runnerId, {
    logRatio: runner.logRatio + gain * (logRatio - runner.logRatio),
    features: addScaled(runner.features, gradient, gain),
    variance: runner.variance * (1 - gain),
    outlierResidual,
  });
  model.totals.legCount += 1;
  model.totals.weight += weight;
  model.totals.weightedLogRatio += weight * logRatio;
}

export const getPaceRatio = ({ totals }: PaceModel): Trend['paceRatio'] =>
  totals.legCount > 0 ? Math.exp(totals.weightedLogRatio / totals.weight) : null;
