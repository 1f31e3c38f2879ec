// Exports and merged files often hold the same line twice, which would double a leg's distance and climb.
import { metresBetween } from '../coordinates';
import { rejectInput } from '../rejection';
import { getLengthM, getSegmentLengthM, locateFraction, type Segment, type Track } from './track';

const LENGTH_TOLERANCE = 0.01;
const MAX_DEVIATION_M = 50;
const SAMPLE_FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);

/** Whether two tracks follow the same ground in the same direction. */
export function isSameTrack(first: Track, second: Track): boolean {
  const toleranceM = getLengthM(first) * LENGTH_TOLERANCE;
  return (
    Math.abs(getLengthM(first) - getLengthM(second)) <= toleranceM &&
    SAMPLE_FRACTIONS.every(
      (fraction) =>
        metresBetween(locateFraction(first, fraction), locateFraction(second, fraction)) <=
        Math.min(toleranceM, MAX_DEVIATION_M),
    )
  );
}

const getSegmentKey = (segment: Segment): string =>
  JSON.stringify([segment.points[0], segment.points.at(-1), getSegmentLengthM(segment)]);

export function removeDuplicateSegments(track: Track): Track {
  const segments = [...new Map(track.segments.map((segment) => [getSegmentKey(segment), segment])).values()];
  const deduplicated = { ...track, segments };
  return { ...deduplicated, hadDuplicate: getLengthM(deduplicated) < getLengthM(track) };
}

/** One track that follows `tracks` in order and counts each distinct track once. */
export function joinTracks(tracks: readonly Track[]): Track {
  const first = tracks[0] ?? rejectInput('onlyWaypoints');
  const distinct = tracks.filter((track) => tracks.find((other) => isSameTrack(other, track)) === track);
  return {
    ...first,
    segments: distinct.flatMap(({ segments }) => segments),
    hadDuplicate: distinct.length < tracks.length || distinct.some(({ hadDuplicate }) => hadDuplicate),
  };
}
