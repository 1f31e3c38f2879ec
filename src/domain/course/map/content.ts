// What a map file holds, whatever its format, and the builder that each format's parser feeds.
import { isWithin } from '@shared/fields';
import { bounds, limits } from '@shared/limits';
import { isNullIsland, getDistanceM, type Point } from '../coordinates';
import { type ReadOptions, reportProgress } from '../fileBytes';
import { rejectInput } from '../rejection';
import { removeDuplicateSegments } from './duplicates';
import { removeDropouts, removeJumps } from './heights';
import { removeJitter, removeNoise } from './noise';
import { getLengthM, type Segment, type Track } from './track';

export interface Waypoint {
  name: string;
  point: Point;
  /** Its symbol, type, style and folder, joined. Only compared for equality. */
  category: string;
}

export interface MapContent {
  tracks: Track[];
  waypoints: Waypoint[];
}

export type MapBuilder = ReturnType<typeof createMapBuilder>;

/** Leaves room for a van route beside each leg. */
export const MAX_TRACKS = 2 * limits.legs;
/** A file with more waypoints is a gazetteer, not a list of exchanges, so none of them is used. */
export const MAX_WAYPOINTS = 5 * limits.legs;

/** Applied in this order, with a yield to the event loop after each. */
const heightFilters = [removeDropouts, removeJumps, removeNoise, removeJitter];

/** Null for 0, 0, which devices write when they have no position. */
export function validatePoint(lat: number, lon: number): Point | null {
  if (!isWithin(lat, bounds.latitude) || !isWithin(lon, bounds.longitude)) rejectInput('badPoint');
  const point = { lat, lon };
  return isNullIsland(point) ? null : point;
}

/** The result is a valid place name: one line, within the length limit, with no unpaired surrogate. */
const cleanName = (name: string): string =>
  name
    .normalize()
    .replace(/\s+/g, ' ')
    .slice(0, limits.placeChars)
    .replace(/[\0-\x1f\ud800-\udfff]/gu, '')
    .trim();

const hasLength = (track: Track) => getLengthM(track) >= bounds.legKm.min * 1000;

export function createMapBuilder() {
  const tracks: Track[] = [];
  const waypoints: Waypoint[] = [];
  let track: Track = { name: '', folderName: '', segments: [], hadDuplicate: false };
  let segment: Segment | null = null;

  /** Tracks and segments are listed from their first point, so none is empty. */
  function appendSegment(): Segment {
    if (track.segments.length === 0 && tracks.push(track) > MAX_TRACKS) rejectInput('tooManyLegs');
    const heights = { distancesM: [], heightsM: [], isRepaired: false };
    const appended = { points: [], distancesM: [], heights };
    track.segments.push(appended);
    return appended;
  }

  return {
    startTrack(name: string, folderName = ''): void {
      track = { name: cleanName(name), folderName: cleanName(folderName), segments: [], hadDuplicate: false };
      segment = null;
    },
    startSegment(): void {
      segment = null;
    },
    addPoint(point: Point | null, heightM: number | null): void {
      if (!point) return;
      const { points, distancesM, heights } = (segment ??= appendSegment());
      const lastIndex = points.length - 1;
      const distanceM = (distancesM[lastIndex] ?? 0) + getDistanceM(points[lastIndex] ?? point, point);
      points.push(point);
      distancesM.push(distanceM);
      if (heightM === null || !isWithin(heightM, bounds.heightM)) return;
      heights.distancesM.push(distanceM);
      heights.heightsM.push(heightM);
    },
    addWaypoint(point: Point | null, name: string, category: string): void {
      if (point && waypoints.length <= MAX_WAYPOINTS)
        waypoints.push({ name: cleanName(name), point, category });
    },
    hasLength: (): boolean => tracks.some(hasLength),
    async build(options: ReadOptions): Promise<MapContent> {
      if (tracks.length + waypoints.length === 0) rejectInput('noTrack');
      const keptTracks = tracks.some(hasLength) ? tracks.filter(hasLength) : tracks;
      for (const each of keptTracks.flatMap(({ segments }) => segments)) {
        for (const filter of heightFilters) {
          each.heights = filter(each.heights);
          await reportProgress(options, 1);
        }
      }
      return {
        tracks: keptTracks.map(removeDuplicateSegments),
        waypoints: waypoints.length > MAX_WAYPOINTS ? [] : waypoints,
      };
    },
  };
}
