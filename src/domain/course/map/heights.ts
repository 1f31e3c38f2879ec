// Removes recording errors from a segment's heights, and measures its climb. Clean heights pass through unchanged.
import { findFloorIndex, getMedian } from '../series';

export interface HeightSeries {
  /** Along the segment, ascending. Points without a height have no sample. */
  distancesM: number[];
  heightsM: number[];
  isRepaired: boolean;
}

/** A rise or fall counts once it reaches this, so that jitter does not add up to a hill. */
const HYSTERESIS_M = 2;
/** A run of zeros is a missing fix if the steps into and out of it are at least this abrupt. */
const DROPOUT_STEP = { riseM: 8, grade: 0.2 };
/** No ground that is run on has such a step. */
const IMPOSSIBLE_STEP = { riseM: 80, grade: 0.8 };
/** A zigzag is a sample at least `riseM` above or below both neighbours, which lie within `spanM` of each other. */
const ZIGZAG = { riseM: 1, spanM: 110 };
const MIN_NOISY_ZIGZAG_SHARE = 0.15;
const MIN_NOISY_ZIGZAG_COUNT = 6;
const SMOOTHING_RADIUS_M = 80;

type Step = typeof DROPOUT_STEP;

/** Whether the step from sample `index - 1` to sample `index` reaches `limit`. */
function isAbrupt({ distancesM, heightsM }: HeightSeries, index: number, limit: Step): boolean {
  const riseM = Math.abs((heightsM[index] ?? 0) - (heightsM[index - 1] ?? 0));
  if (riseM < limit.riseM) return false;
  return riseM >= limit.grade * ((distancesM[index] ?? 0) - (distancesM[index - 1] ?? 0));
}

/** Devices and planners write 0 for a height that they do not know. Zeros that the ground descends to are kept. */
function removeDropouts(series: HeightSeries): HeightSeries {
  const { distancesM, heightsM } = series;
  const isDropped = new Uint8Array(heightsM.length);
  for (let start = heightsM.indexOf(0); start >= 0;) {
    let end = start;
    while (heightsM[end] === 0) end++;
    const borders = [start, end].filter((index) => index > 0 && index < heightsM.length);
    if (borders.every((index) => isAbrupt(series, index, DROPOUT_STEP))) isDropped.fill(1, start, end);
    start = heightsM.indexOf(0, end);
  }
  if (!isDropped.includes(1)) return series;
  const isKept = (_: number, index: number) => !isDropped[index];
  return { distancesM: distancesM.filter(isKept), heightsM: heightsM.filter(isKept), isRepaired: true };
}

/** Levels out spikes and altimeter resets, relative to the majority of the samples. */
function removeJumps(series: HeightSeries): HeightSeries {
  const isJump = (index: number) => index > 0 && isAbrupt(series, index, IMPOSSIBLE_STEP);
  if (!series.heightsM.some((_, index) => isJump(index))) return series;
  let offsetM = 0;
  const offsetsM = series.heightsM.map((heightM, index) => {
    if (isJump(index)) offsetM += heightM - (series.heightsM[index - 1] ?? 0);
    // What remains after a jump back is the real climb during the spike.
    if (Math.abs(offsetM) < IMPOSSIBLE_STEP.riseM) offsetM = 0;
    return offsetM;
  });
  const baseM = getMedian(offsetsM);
  const heightsM = series.heightsM.map((heightM, index) => heightM - (offsetsM[index] ?? 0) + baseM);
  return { ...series, heightsM, isRepaired: true };
}

function isNoisy({ distancesM, heightsM }: HeightSeries): boolean {
  let zigzagCount = 0;
  for (let index = 1; index < heightsM.length - 1; index++) {
    const aboveLastM = (heightsM[index] ?? 0) - (heightsM[index - 1] ?? 0);
    const aboveNextM = (heightsM[index] ?? 0) - (heightsM[index + 1] ?? 0);
    if (aboveLastM * aboveNextM <= 0) continue;
    const spanM = (distancesM[index + 1] ?? 0) - (distancesM[index - 1] ?? 0);
    const riseM = Math.min(Math.abs(aboveLastM), Math.abs(aboveNextM));
    if (riseM >= ZIGZAG.riseM && spanM <= ZIGZAG.spanM) zigzagCount++;
  }
  return zigzagCount >= Math.max(MIN_NOISY_ZIGZAG_COUNT, heightsM.length * MIN_NOISY_ZIGZAG_SHARE);
}

/** A moving average over distance. */
function smoothHeights({ distancesM, heightsM }: HeightSeries): HeightSeries {
  let start = 0;
  let end = 0;
  let sumM = 0;
  const meansM = distancesM.map((distanceM) => {
    while ((distancesM[end] ?? Infinity) <= distanceM + SMOOTHING_RADIUS_M) sumM += heightsM[end++] ?? 0;
    while ((distancesM[start] ?? Infinity) < distanceM - SMOOTHING_RADIUS_M) sumM -= heightsM[start++] ?? 0;
    return sumM / (end - start);
  });
  return { distancesM, heightsM: meansM, isRepaired: true };
}

/** Two passes give a triangular window, which leaves far less ripple than one wider pass. */
const removeNoise = (series: HeightSeries): HeightSeries =>
  isNoisy(series) ? smoothHeights(smoothHeights(series)) : series;

/** To be applied in this order. They are separate so that the caller can yield between them. */
export const heightFilters = [removeDropouts, removeJumps, removeNoise];

/** Beyond the first or last sample, the height is that sample's. */
export function interpolateHeight({ distancesM, heightsM }: HeightSeries, distanceM: number): number {
  const index = findFloorIndex(distancesM, distanceM);
  const [fromM = 0, toM = fromM] = distancesM.slice(index, index + 2);
  const [before = 0, after = before] = heightsM.slice(index, index + 2);
  return toM > fromM ? before + ((after - before) * Math.max(0, distanceM - fromM)) / (toM - fromM) : before;
}

/** Null if the series has no samples from `fromM` to `toM`. */
export function measureClimb(series: HeightSeries, fromM: number, toM: number) {
  const { distancesM, heightsM } = series;
  const lastIndex = findFloorIndex(distancesM, toM);
  const lastM = distancesM[lastIndex] ?? 0;
  if (heightsM.length < 2 || lastM < fromM || lastM > toM) return null;
  const climb = { gainM: 0, lossM: 0 };
  let levelM = fromM > 0 ? interpolateHeight(series, fromM) : (heightsM[0] ?? 0);
  function moveTo(heightM: number): void {
    if (heightM > levelM) climb.gainM += heightM - levelM;
    else climb.lossM += levelM - heightM;
    levelM = heightM;
  }
  for (let index = fromM > 0 ? findFloorIndex(distancesM, fromM) + 1 : 1; index <= lastIndex; index++) {
    const heightM = heightsM[index] ?? levelM;
    if (Math.abs(heightM - levelM) >= HYSTERESIS_M) moveTo(heightM);
  }
  // The last small step counts too, so that gain less loss is the true change in height.
  moveTo(interpolateHeight(series, toM));
  return climb;
}
