// Exports and merged files often hold the same line twice, which would double a leg's distance and climb.
import { getDistanceM, type Point } from '../coordinates';
import { rejectInput } from '../rejection';
import { findFloorIndex } from '../series';
import { isFollowedBy, isNearby } from './chain';
import { getLengthM, locateFraction, type Segment, type Track } from './track';

const COPY_TOLERANCE = { lengthShare: 0.01, deviationM: 50 };
/** Between two recordings of one route, or a plan and its recording. */
const RECORDING_TOLERANCE = { lengthShare: 0.05, deviationM: 300 };
const SAMPLE_FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);

/** Whether two tracks follow the same ground in the same direction. */
export function isSameTrack(first: Track, second: Track, tolerance = COPY_TOLERANCE): boolean {
  const toleranceM = getLengthM(first) * tolerance.lengthShare;
  return (
    Math.abs(getLengthM(first) - getLengthM(second)) <= toleranceM &&
    SAMPLE_FRACTIONS.every(
      (fraction) =>
        getDistanceM(locateFraction(first, fraction), locateFraction(second, fraction)) <=
        Math.min(toleranceM, tolerance.deviationM),
    )
  );
}

/** A loop may be run twice, so only an exact copy repeats it. Any other track cannot follow itself. */
const isRepeat = (first: Track, second: Track): boolean =>
  isSameTrack(first, second, RECORDING_TOLERANCE) &&
  (!isFollowedBy(first, first) || isSameTrack(first, second));

/** The first half of a segment that jumps back to its start and lists the same points again. */
function removeRepeatedPoints(segment: Segment): Segment {
  const { points, distancesM, heights } = segment;
  const count = points.length / 2;
  const [first, last] = [points[0], points[count - 1]];
  const matchesCopy = (point: Point, index: number) =>
    getDistanceM(point, points[index + count] ?? point) === 0;
  if (!first || !last || isNearby(first, last) || !points.every(matchesCopy)) return segment;
  const heightCount = findFloorIndex(heights.distancesM, distancesM[count - 1] ?? 0) + 1;
  return {
    points: points.slice(0, count),
    distancesM: distancesM.slice(0, count),
    heights: {
      ...heights,
      distancesM: heights.distancesM.slice(0, heightCount),
      heightsM: heights.heightsM.slice(0, heightCount),
    },
  };
}

export function removeDuplicateSegments(track: Track): Track {
  const tracksByEnds = new Map<string, Track>();
  const segments = track.segments.map(removeRepeatedPoints).filter((segment) => {
    const key = JSON.stringify([segment.points[0], segment.points.at(-1)]);
    const [previous, current] = [tracksByEnds.get(key), { ...track, segments: [segment] }];
    tracksByEnds.set(key, current);
    return !previous || !isRepeat(previous, current);
  });
  const deduplicated = { ...track, segments };
  return { ...deduplicated, hadDuplicate: getLengthM(deduplicated) < getLengthM(track) };
}

/** One track that follows `tracks` in order and counts each distinct track once. */
export function joinTracks(tracks: readonly Track[]): Track {
  const first = tracks[0] ?? rejectInput('onlyWaypoints');
  const distinct = tracks.filter((track) => tracks.find((other) => isRepeat(other, track)) === track);
  return {
    ...first,
    segments: distinct.flatMap(({ segments }) => segments),
    hadDuplicate: distinct.length < tracks.length || distinct.some(({ hadDuplicate }) => hadDuplicate),
  };
}
