// Removes dropouts and jumps from a segment's heights, and measures its climb. Clean heights pass through unchanged.
import { findFloorIndex, getMedian } from '../series';

export interface HeightSeries {
  /** Along the segment, ascending. Points without a height have no sample. */
  distancesM: number[];
  heightsM: number[];
  isRepaired: boolean;
}

/** A rise or fall counts once it reaches this, so that jitter does not add up to a hill. */
export const HYSTERESIS_M = 2;
/** A run of placeholders is a missing fix if the steps into and out of it are at least this abrupt. */
const DROPOUT_STEP = { riseM: 8, grade: 0.2 };
/** Between sparse samples a dropout has a low grade, but one this many times that of the adjacent step. */
const DROPOUT_GRADE_RATIO = 5;
/** A spike is a single sample with such a step on both sides. */
const SPIKE_STEP = { riseM: 20, grade: 0.8 };
/** No ground that is run on has such a step. */
const IMPOSSIBLE_STEP = { riseM: 80, grade: 0.8 };

type Step = typeof DROPOUT_STEP;

/** Whether the step from sample `index - 1` to sample `index` reaches `limit`. */
function isAbrupt({ distancesM, heightsM }: HeightSeries, index: number, limit: Step): boolean {
  const riseM = Math.abs((heightsM[index] ?? 0) - (heightsM[index - 1] ?? 0));
  if (riseM < limit.riseM) return false;
  return riseM >= limit.grade * ((distancesM[index] ?? 0) - (distancesM[index - 1] ?? 0));
}

/** Devices and planners write 0 or -1 for a height that they do not know. */
const isPlaceholder = (heightM: number | undefined) => heightM === 0 || heightM === -1;

/** Whether the step to sample `index` is too abrupt to continue the step to sample `adjacentIndex`. */
function isDropoutEdge(series: HeightSeries, index: number, adjacentIndex: number): boolean {
  const getStep = (values: number[]) => (values[adjacentIndex] ?? NaN) - (values[adjacentIndex - 1] ?? NaN);
  const grade = DROPOUT_GRADE_RATIO * Math.abs(getStep(series.heightsM) / getStep(series.distancesM));
  return isAbrupt(series, index, DROPOUT_STEP) || isAbrupt(series, index, { ...DROPOUT_STEP, grade });
}

function isSpike(series: HeightSeries, index: number): boolean {
  if (index === 0 || !isAbrupt(series, index, SPIKE_STEP)) return false;
  const [before = NaN, heightM = NaN, after = NaN] = series.heightsM.slice(index - 1, index + 2);
  return (heightM - before) * (heightM - after) > 0 && isAbrupt(series, index + 1, SPIKE_STEP);
}

/** Removes spikes and runs of placeholders. Zeros that the ground descends to are kept. */
export function removeDropouts(series: HeightSeries): HeightSeries {
  const { distancesM, heightsM } = series;
  const isDropped = new Uint8Array(heightsM.length);
  for (let start = 0, end = 1; start < heightsM.length; start = end++) {
    if (isPlaceholder(heightsM[start])) {
      while (isPlaceholder(heightsM[end])) end++;
      const isDropout =
        (start === 0 || isDropoutEdge(series, start, start - 1)) &&
        (end === heightsM.length || isDropoutEdge(series, end, end + 1));
      if (!isDropout) continue;
      // A device that averages its heights ramps up from the placeholder.
      while (
        end + 1 < heightsM.length &&
        !isPlaceholder(heightsM[end + 1]) &&
        isAbrupt(series, end + 1, SPIKE_STEP)
      )
        end++;
      isDropped.fill(1, start, end);
    } else if (isSpike(series, start)) isDropped[start] = 1;
  }
  if (!isDropped.includes(1)) return series;
  const isKept = (_: number, index: number) => !isDropped[index];
  return { distancesM: distancesM.filter(isKept), heightsM: heightsM.filter(isKept), isRepaired: true };
}

/** Levels out altimeter resets and longer spikes, relative to the majority of the samples. */
export function removeJumps(series: HeightSeries): HeightSeries {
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
