// A line on the ground, and the geometry that the readers need of it.
import { getDistanceM, type Point } from '../coordinates';
import type { HeightSeries } from './heights';
import { findFloorIndex } from '../series';

/** Has at least one point. Neither distance nor climb is counted between two segments. */
export interface Segment {
  points: Point[];
  /** The distance of each point from the segment's first. */
  distancesM: number[];
  heights: HeightSeries;
}

export interface Track {
  name: string;
  /** The enclosing KML folder's name, or empty. */
  folderName: string;
  segments: Segment[];
  /** Whether a second copy of the track or of a segment was removed. */
  hadDuplicate: boolean;
  /** Whether it runs against the direction in which it was drawn. */
  isReversed?: boolean;
}

/** One approach of a track to a point. */
export interface Pass {
  /** Along the track. */
  distanceM: number;
  /** From the track to the point. */
  offsetM: number;
}

const ORIGIN: Point = { lat: 0, lon: 0 };

export const getSegmentLengthM = ({ distancesM }: Segment): number => distancesM.at(-1) ?? 0;

export const getLengthM = ({ segments }: Track): number =>
  segments.reduce((sum, segment) => sum + getSegmentLengthM(segment), 0);

const interpolatePoint = (from: Point, to: Point, fraction: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: from.lon + (to.lon - from.lon) * fraction,
});

export function locateInSegment({ points, distancesM }: Segment, distanceM: number): Point {
  const index = findFloorIndex(distancesM, distanceM);
  const [from = ORIGIN, to = from] = points.slice(index, index + 2);
  const [fromM = 0, toM = fromM] = distancesM.slice(index, index + 2);
  return toM > fromM ? interpolatePoint(from, to, (distanceM - fromM) / (toM - fromM)) : from;
}

/** The point at `fraction` (0 to 1) of the track's length. */
export function locateFraction(track: Track, fraction: number): Point {
  let remainingM = getLengthM(track) * fraction;
  for (const segment of track.segments) {
    const lengthM = getSegmentLengthM(segment);
    if (remainingM <= lengthM || segment === track.segments.at(-1))
      return locateInSegment(segment, remainingM);
    remainingM -= lengthM;
  }
  return ORIGIN;
}

function reverseSegment(segment: Segment): Segment {
  const { points, distancesM, heights } = segment;
  const lengthM = getSegmentLengthM(segment);
  const reverseDistances = (values: number[]) => values.map((distanceM) => lengthM - distanceM).reverse();
  return {
    points: [...points].reverse(),
    distancesM: reverseDistances(distancesM),
    heights: {
      ...heights,
      distancesM: reverseDistances(heights.distancesM),
      heightsM: [...heights.heightsM].reverse(),
    },
  };
}

export const reverseTrack = (track: Track): Track => ({
  ...track,
  segments: track.segments.map(reverseSegment).reverse(),
  isReversed: true,
});

/** The fraction of the edge `from`–`to` that is nearest to `point`, on a local equirectangular projection. */
function projectOntoEdge(point: Point, from: Point, to: Point): number {
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  const east = (to.lon - from.lon) * lonScale;
  const north = to.lat - from.lat;
  const dotProduct = (point.lon - from.lon) * lonScale * east + (point.lat - from.lat) * north;
  return Math.min(1, Math.max(0, dotProduct / (east * east + north * north) || 0));
}

/** Every separate approach to within `radiusM` of `point`, in track order. */
export function findPasses(track: Track, point: Point, radiusM: number): Pass[] {
  const passes: Pass[] = [];
  let segmentStartM = 0;
  for (const segment of track.segments) {
    const { points, distancesM } = segment;
    for (let index = 0; index < points.length - 1;) {
      const from = points[index] ?? ORIGIN;
      const fromM = distancesM[index] ?? 0;
      // By the triangle inequality, the track cannot enter the radius before it has covered the excess distance.
      const excessM = getDistanceM(from, point) - radiusM;
      const skipIndex = excessM > 0 ? findFloorIndex(distancesM, fromM + excessM) : index;
      if (skipIndex > index) {
        index = skipIndex;
        continue;
      }
      const to = points[++index] ?? from;
      const fraction = projectOntoEdge(point, from, to);
      const offsetM = getDistanceM(interpolatePoint(from, to, fraction), point);
      if (offsetM > radiusM) continue;
      const distanceM = segmentStartM + fromM + ((distancesM[index] ?? fromM) - fromM) * fraction;
      const last = passes[passes.length - 1];
      if (!last || distanceM - last.distanceM > 3 * radiusM) passes.push({ distanceM, offsetM });
      else if (offsetM < last.offsetM) passes[passes.length - 1] = { distanceM, offsetM };
    }
    segmentStartM += getSegmentLengthM(segment);
  }
  return passes;
}
