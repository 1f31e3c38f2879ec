// How close the answers came. Every figure is a share of 1.
import type { Sample } from './replay';

export const meanOf = (samples: readonly Sample[], value: (sample: Sample) => number | boolean): number =>
  samples.reduce((sum, sample) => sum + Number(value(sample)), 0) / samples.length;

/** Shares of the time that really remained. A bias below 0 means that runners came later than was said. */
function accuracy(samples: readonly Sample[], method: 'bestSec' | 'flatSec' | 'updatedSec') {
  const errorOf = (sample: Sample) => sample[method] / sample.actualSec - 1;
  return { error: meanOf(samples, (sample) => Math.abs(errorOf(sample))), bias: meanOf(samples, errorOf) };
}

export const score = (samples: readonly Sample[]) => ({
  best: accuracy(samples, 'bestSec'),
  flat: accuracy(samples, 'flatSec'),
  updated: accuracy(samples, 'updatedSec'),
  beatEarly: meanOf(samples, ({ actualSec, earlySec }) => actualSec < earlySec),
  covered: meanOf(
    samples,
    (sample) => sample.actualSec >= sample.likelyFromSec && sample.actualSec <= sample.likelyToSec,
  ),
  /** A share of the projected time remaining. */
  width: meanOf(samples, (sample) => (sample.likelyToSec - sample.likelyFromSec) / sample.bestSec),
});
