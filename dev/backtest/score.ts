// Accuracy metrics. Every value is a fraction of 1.
import type { Sample } from './replay';

export const METHODS = ['likely', 'best', 'flat', 'updated'] as const;

export const getMean = <Item>(items: readonly Item[], getValue: (item: Item) => number | boolean): number =>
  items.reduce((sum, item) => sum + Number(getValue(item)), 0) / items.length;

/** Fractions of the time that really remained. A bias below 0 means that runners came later than predicted. */
function getAccuracy(samples: readonly Sample[], method: (typeof METHODS)[number]) {
  const key = `${method}Sec` as const;
  const errors = samples.map((sample) => sample[key] / sample.actualSec - 1);
  return { error: getMean(errors, Math.abs), bias: getMean(errors, Number) };
}

export const scoreSamples = (samples: readonly Sample[]) => ({
  likely: getAccuracy(samples, 'likely'),
  best: getAccuracy(samples, 'best'),
  flat: getAccuracy(samples, 'flat'),
  updated: getAccuracy(samples, 'updated'),
  beatEarly: getMean(samples, ({ actualSec, earlySec }) => actualSec < earlySec),
  coverage: getMean(
    samples,
    ({ actualSec, likelyFromSec, likelyToSec }) => actualSec >= likelyFromSec && actualSec <= likelyToSec,
  ),
  /** A fraction of the best time remaining. */
  width: getMean(samples, (sample) => (sample.likelyToSec - sample.likelyFromSec) / sample.bestSec),
});
