// A chain is the sum of consecutive legs' times from a known instant, with the variance of that sum.
import { SECOND_MS } from '@/lib/time';
import type { LikelyArrival } from '../types';
import type { PaceModel, Prediction } from './paceModel';
import { addScaled, getDotProduct, multiplyMatrix, type Terms, ZERO_TERMS } from './terms';

/** Standard normal quantiles: 95% for each end of the range, and 99% for the earliest arrival. */
const RANGE_Z_SCORE = 1.645;
const EARLIEST_Z_SCORE = 2.326;

export interface Quantiles extends Pick<LikelyArrival, 'from' | 'at' | 'to'> {
  earliest: number;
}

export interface LegEstimate extends Pick<Prediction, 'gradient' | 'runnerVariance'> {
  runnerId: string;
  sec: number;
}

export interface Chain {
  startAt: number;
  sec: number;
  /** Driving around skipped legs. It delays `end.at` and `end.to` only, since a waiting runner may leave at once. */
  transferMs: number;
  /** The derivative of `sec` by each shared term. */
  gradient: Terms;
  /** The variance of `sec` that comes from runners' terms and legs' noise. */
  ownVariance: number;
  secByRunner: Map<string, number>;
  end: Quantiles;
}

export const createChain = (startAt: number): Chain => ({
  startAt,
  sec: 0,
  transferMs: 0,
  gradient: ZERO_TERMS,
  ownVariance: 0,
  secByRunner: new Map(),
  end: { earliest: startAt, from: startAt, at: startAt, to: startAt },
});

/** Rounding removes the last-digit differences between JavaScript engines' `Math.exp` and `Math.log`. */
const getEndAt = ({ startAt, sec }: Chain, logRatio: number): number =>
  startAt + Math.round(sec * Math.exp(logRatio) * SECOND_MS);

/** Appends a leg to `chain` in place. */
export function extendChain(chain: Chain, leg: LegEstimate, { covariance, priors }: PaceModel): void {
  if (leg.sec === 0) return;
  // All of a runner's legs share one term, so its variance applies to their total time.
  const earlierSec = chain.secByRunner.get(leg.runnerId) ?? 0;
  const runnerSec = earlierSec + leg.sec;
  chain.secByRunner.set(leg.runnerId, runnerSec);
  chain.ownVariance +=
    leg.runnerVariance * (runnerSec ** 2 - earlierSec ** 2) + (priors.legDeviation * leg.sec) ** 2;
  chain.gradient = addScaled(chain.gradient, leg.gradient, leg.sec);
  chain.sec += leg.sec;

  const sharedVariance = getDotProduct(multiplyMatrix(covariance, chain.gradient), chain.gradient);
  const deviation = Math.sqrt(
    (sharedVariance + chain.ownVariance) / chain.sec ** 2 + priors.conditionsDeviation ** 2,
  );
  chain.end = {
    earliest: getEndAt(chain, -EARLIEST_Z_SCORE * deviation),
    from: getEndAt(chain, -RANGE_Z_SCORE * deviation),
    at: getEndAt(chain, 0) + chain.transferMs,
    to: getEndAt(chain, RANGE_Z_SCORE * deviation) + chain.transferMs,
  };
}

/** Appends a drive around skipped legs to `chain` in place. */
export function addTransfer(chain: Chain, transferMs: number): void {
  chain.transferMs += transferMs;
  chain.end = { ...chain.end, at: chain.end.at + transferMs, to: chain.end.to + transferMs };
}

/** The quantiles of the latest of the chains' ends. `chains` must not be empty. */
export const getLatestEnd = (chains: readonly Chain[]): Quantiles =>
  chains
    .map(({ end }) => end)
    .reduce((a, b) => ({
      earliest: Math.max(a.earliest, b.earliest),
      from: Math.max(a.from, b.from),
      at: Math.max(a.at, b.at),
      to: Math.max(a.to, b.to),
    }));

/**
 * A held leg starts at the later of `holdEndsAt` and the incoming arrival, so both chains continue. Only chains that
 * decide a quantile are kept, which bounds their number.
 */
export function addHold(chains: readonly Chain[], holdEndsAt: number): Chain[] {
  const candidates = [...chains, createChain(holdEndsAt)];
  const { earliest, from, at, to } = getLatestEnd(candidates);
  return candidates.filter(
    ({ end }) => end.earliest === earliest || end.from === from || end.at === at || end.to === to,
  );
}
