// Measures a track, or a part of one, as a leg.
import { bounds } from '@shared/limits';
import { roundTo } from '@/lib/number';
import type { Point } from '../coordinates';
import { rejectInput, type Rejection } from '../rejection';
import { findFloorIndex, sumValues } from '../series';
import { interpolateHeight, measureClimb } from './heights';
import { mayBeNoisy } from './noise';
import { getLengthM, getSegmentLengthM, locateInSegment, type Segment, type Track } from './track';

export type RouteWarning =
  'noHeights' | 'repairedHeights' | 'noisyHeights' | 'sparse' | 'jump' | 'duplicate' | 'reversed';

export interface Route {
  distanceKm: number;
  start: Point;
  end: Point;
  /** Null if the track has no heights. `profile` holds heights at even steps. */
  hills: { gainM: number; lossM: number; profile: number[] } | null;
  warnings: RouteWarning[];
}

/** The part of a segment that is measured. `fromM` and `toM` are along the segment, `offsetM` along the track. */
interface Span {
  segment: Segment;
  offsetM: number;
  fromM: number;
  toM: number;
}

export const MAX_LEG_M = bounds.legKm.max * 1000;
const PROFILE_POINTS = 40;
/** Points further apart than this, on average, are turn cues, and the lines between them cut every bend. */
const SPARSE_STEP_M = 300;
/** A longer step is more often a stray point or a paused recording than a straight road. */
const MAX_STEP_M = 2000;
/** A shorter overlap with a segment is rounding error at a cut between two segments. */
const MIN_SPAN_M = 0.001;

function listSpans({ segments }: Track, startM: number, endM: number): Span[] {
  const spans: Span[] = [];
  let offsetM = 0;
  for (const segment of segments) {
    const lengthM = getSegmentLengthM(segment);
    const toM = endM >= offsetM + lengthM ? lengthM : endM - offsetM;
    spans.push({ segment, offsetM, fromM: Math.max(0, startM - offsetM), toM });
    offsetM += lengthM;
  }
  const overlapping = spans.filter(({ fromM, toM }) => toM - fromM >= MIN_SPAN_M);
  return overlapping.length > 0 ? overlapping : spans.slice(0, 1);
}

function hasJump({ segment: { distancesM }, fromM, toM }: Span): boolean {
  for (let index = findFloorIndex(distancesM, fromM); (distancesM[index] ?? toM) < toM; index++)
    if ((distancesM[index + 1] ?? 0) - (distancesM[index] ?? 0) > MAX_STEP_M) return true;
  return false;
}

function measureHills(spans: readonly Span[], startM: number, endM: number): Route['hills'] {
  const climbs = spans.flatMap((span) => {
    const climb = measureClimb(span.segment.heights, span.fromM, span.toM);
    return climb ? { ...climb, ...span } : [];
  });
  const [first] = climbs;
  if (!first) return null;
  const profile = Array.from({ length: PROFILE_POINTS }, (_, index) => {
    const distanceM = startM + ((endM - startM) * index) / (PROFILE_POINTS - 1);
    const { segment, offsetM } = climbs.findLast((span) => span.offsetM <= distanceM) ?? first;
    const heightM = roundTo(interpolateHeight(segment.heights, distanceM - offsetM));
    return Math.min(bounds.heightM.max, Math.max(bounds.heightM.min, heightM));
  });
  return {
    gainM: roundTo(sumValues(climbs.map(({ gainM }) => gainM)), 1),
    lossM: roundTo(sumValues(climbs.map(({ lossM }) => lossM)), 1),
    profile,
  };
}

export function measureRoute(track: Track, startM = 0, endM = getLengthM(track)): Route {
  const spans = listSpans(track, startM, endM);
  const first = spans[0] ?? rejectInput('noTrack');
  const last = spans.at(-1) ?? first;
  const hills = measureHills(spans, startM, endM);
  const pointCount = sumValues(track.segments.map(({ points }) => points.length));
  const warnings: RouteWarning[] = [];
  if (!hills) warnings.push('noHeights');
  else if (spans.some(({ segment }) => segment.heights.isRepaired)) warnings.push('repairedHeights');
  if (spans.some(({ segment, fromM, toM }) => mayBeNoisy(segment.heights, fromM, toM)))
    warnings.push('noisyHeights');
  if (getLengthM(track) / pointCount > SPARSE_STEP_M) warnings.push('sparse');
  else if (spans.some(hasJump)) warnings.push('jump');
  if (track.hadDuplicate) warnings.push('duplicate');
  if (track.isReversed) warnings.push('reversed');
  return {
    distanceKm: roundTo((endM - startM) / 1000, 4),
    start: locateInSegment(first.segment, first.fromM),
    end: locateInSegment(last.segment, last.toM),
    hills,
    warnings,
  };
}

export const reverseRoute = ({ distanceKm, start, end, hills, warnings }: Route): Route => ({
  distanceKm,
  start: end,
  end: start,
  hills: hills && { gainM: hills.lossM, lossM: hills.gainM, profile: [...hills.profile].reverse() },
  warnings: [...warnings, 'reversed'],
});

export function validateLeg(route: Route): Route | Rejection {
  const { distanceKm } = route;
  if (distanceKm < bounds.legKm.min) return { cause: 'noLength' };
  return distanceKm <= bounds.legKm.max ? route : { cause: 'routeTooLong', distanceKm };
}
