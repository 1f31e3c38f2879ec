// Tells noise in a segment's heights from rolling ground, and smooths it. Clean heights pass through unchanged.
import { findFloorIndex, sumValues } from '../series';
import { type HeightSeries, HYSTERESIS_M } from './heights';

interface Range {
  fromM: number;
  toM: number;
}

/** Heights are noisy where they reverse `count` times within `spanM`. Rolling ground reverses about half as often. */
const NOISE_PATTERNS = [
  { count: 6, spanM: 250 },
  { count: 12, spanM: 1000 },
  { count: 20, spanM: 2500 },
];
/** Smoothing extends this far beyond a noisy stretch, since noise has quiet spells. */
const NOISE_MARGIN_M = 1000;
const SMOOTHING_RADIUS = { minM: 80, sampleCount: 4 };

/**
 * Between sparse samples, noise reverses no more often than rolling ground does. It is told by the correlation of
 * each step with the next over `count` reversals: -0.5 for independent errors, and above 0 for a slope.
 * Hills with about three samples each correlate like errors, so `maxStepM` limits the mean distance between samples.
 */
const CERTAIN_JITTER = { count: 8, maxCorrelation: -0.3, maxStepM: 105 };
const POSSIBLE_JITTER = { count: 6, maxCorrelation: 0, maxStepM: 150 };
/** Reversals that are further apart are hills, even if the steps between them alternate. */
const MAX_SAMPLES_PER_REVERSAL = 6;

/** The indexes of the peaks and troughs that count towards the climb. */
function listReversals({ heightsM }: HeightSeries, startIndex = 0, endIndex = heightsM.length - 1): number[] {
  const reversals: number[] = [];
  let direction = 0;
  let extremeIndex = startIndex;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const riseM = (heightsM[index] ?? 0) - (heightsM[extremeIndex] ?? 0);
    if (riseM * direction <= 0) {
      if (Math.abs(riseM) < HYSTERESIS_M) continue;
      if (direction !== 0) reversals.push(extremeIndex);
      direction = Math.sign(riseM);
    }
    extremeIndex = index;
  }
  return reversals;
}

function listNoisyRanges(series: HeightSeries): Range[] {
  const reversalsM = listReversals(series).map((index) => series.distancesM[index] ?? 0);
  return reversalsM.flatMap((fromM, index) => {
    const getEndM = (count: number) => reversalsM[index + count] ?? Infinity;
    const pattern = NOISE_PATTERNS.findLast(({ count, spanM }) => getEndM(count) - fromM <= spanM);
    return pattern ? { fromM: fromM - NOISE_MARGIN_M, toM: getEndM(pattern.count) + NOISE_MARGIN_M } : [];
  });
}

/** The lag-1 autocorrelation of the steps between `heightsM`. */
function getStepCorrelation(heightsM: readonly number[]): number {
  const stepsM = heightsM.slice(1).map((heightM, index) => heightM - (heightsM[index] ?? 0));
  const sumProducts = (lag: number) =>
    sumValues(stepsM.map((stepM, index) => stepM * (stepsM[index + lag] ?? 0)));
  return sumProducts(1) / sumProducts(0);
}

function listJitterRanges(
  { distancesM, heightsM }: HeightSeries,
  reversals: readonly number[],
  { count, maxCorrelation, maxStepM }: typeof CERTAIN_JITTER,
): Range[] {
  return reversals.slice(count).flatMap((end, index) => {
    const start = reversals[index] ?? 0;
    const [fromM = 0, toM = 0] = [distancesM[start], distancesM[end]];
    const isJitter =
      end - start <= count * MAX_SAMPLES_PER_REVERSAL &&
      toM - fromM <= (end - start) * maxStepM &&
      getStepCorrelation(heightsM.slice(start, end + 1)) < maxCorrelation;
    return isJitter ? { fromM, toM } : [];
  });
}

/** A moving average over distance. */
function smoothHeights({ distancesM, heightsM }: HeightSeries): HeightSeries {
  const meanStepM = ((distancesM.at(-1) ?? 0) - (distancesM[0] ?? 0)) / distancesM.length;
  const radiusM = Math.max(SMOOTHING_RADIUS.minM, SMOOTHING_RADIUS.sampleCount * meanStepM);
  let start = 0;
  let end = 0;
  let sumM = 0;
  const meansM = distancesM.map((distanceM) => {
    while ((distancesM[end] ?? Infinity) <= distanceM + radiusM) sumM += heightsM[end++] ?? 0;
    while ((distancesM[start] ?? Infinity) < distanceM - radiusM) sumM -= heightsM[start++] ?? 0;
    return sumM / (end - start);
  });
  return { distancesM, heightsM: meansM, isRepaired: true };
}

/** `ranges` are in order of `fromM`, and may overlap. */
function smoothRanges(series: HeightSeries, ranges: readonly Range[]): HeightSeries {
  if (ranges.length === 0) return series;
  // Two passes give a triangular window, which leaves far less ripple than one wider pass.
  const smoothed = smoothHeights(smoothHeights(series));
  let rangeIndex = 0;
  const heightsM = series.distancesM.map((distanceM, index) => {
    while ((ranges[rangeIndex]?.toM ?? Infinity) < distanceM) rangeIndex++;
    const isNoisy = (ranges[rangeIndex]?.fromM ?? Infinity) <= distanceM;
    return (isNoisy ? smoothed : series).heightsM[index] ?? 0;
  });
  return { ...smoothed, heightsM };
}

export const removeNoise = (series: HeightSeries): HeightSeries =>
  smoothRanges(series, listNoisyRanges(series));

/** The ranges get no margin, because the smoothing radius of sparse samples would flatten an adjacent hill. */
export const removeJitter = (series: HeightSeries): HeightSeries =>
  smoothRanges(series, listJitterRanges(series, listReversals(series), CERTAIN_JITTER));

/** Whether the heights from `fromM` to `toM` could be either noise or small hills. */
export function mayBeNoisy(series: HeightSeries, fromM: number, toM: number): boolean {
  const [start, end] = [fromM, toM].map((distanceM) => findFloorIndex(series.distancesM, distanceM));
  return listJitterRanges(series, listReversals(series, start, end), POSSIBLE_JITTER).length > 0;
}
