// Turns map files into lines: the units that can each become a leg, be left out, or be split into legs.
import type { Rejection } from '../rejection';
import { sumValues } from '../series';
import { findLongestChain, isContinuous, isFollowedBy } from './chain';
import type { MapContent } from './content';
import { joinTracks } from './duplicates';
import { findLegNumber, getSortKey, isContinuationName, isVanRouteName, listNumbers } from './names';
import { MAX_LEG_M, measureRoute, type Route } from './route';
import { getLengthM, type Track } from './track';

export interface MapFile {
  name: string;
  content: MapContent | Rejection;
}

interface LineIdentity {
  id: string;
  /** The file's name, or the track's if its file holds several lines. */
  name: string;
  /** From 1, if the file holds several lines. */
  trackNumber: number | null;
  /** The leg that a name states in words, such as "Leg 7". */
  statedNumber: number | null;
}

export interface MeasuredLine extends LineIdentity {
  track: Track;
  route: Route;
  /** Whether it joins several tracks of a file that is no longer than a leg. */
  isJoined: boolean;
}

/** A rejected file stays a line, so that the files after it keep their legs. */
export type Line = MeasuredLine | (LineIdentity & { rejection: Rejection });

export const isMeasured = (line: Line): line is MeasuredLine => 'track' in line;

export const isTooLong = (line: Line): boolean => isMeasured(line) && getLengthM(line.track) > MAX_LEG_M;

export const isVanRoute = ({ name, folderName }: Track): boolean =>
  isVanRouteName(name) || isVanRouteName(folderName);

/** Whether the tracks join up, but only in another order. The parts of a recording are never out of order. */
function areOutOfOrder(tracks: readonly Track[]): boolean {
  const routes = tracks.map((track) => measureRoute(track));
  return !isContinuous(routes) && findLongestChain(routes).length === routes.length;
}

/** Whether a file's tracks are parts of one leg, as a paused recording gives, and not separate legs. */
function isOneLeg(fileName: string, tracks: readonly Track[]): boolean {
  if (tracks.length === 1) return true;
  const statedNumbers = new Set(tracks.flatMap(({ name }) => findLegNumber(name) ?? []));
  if (statedNumbers.size > 1 || tracks.some(isVanRoute)) return false;
  if (sumValues(tracks.map(getLengthM)) > 2 * MAX_LEG_M || getLengthM(joinTracks(tracks)) > MAX_LEG_M)
    return false;
  const leadingNumbers = tracks.map(({ name }) => (/^\d/.test(name) ? listNumbers(name)[0] : null));
  const isNumbered = tracks.every((_, index) => leadingNumbers.includes(index + 1));
  return findLegNumber(fileName) !== null || !(isNumbered || areOutOfOrder(tracks));
}

/** Joins tracks such as "Leg 3a" and "Leg 3b": one leg's number, with the second leading on from the first. */
function joinLegParts(tracks: readonly Track[]): Track[] {
  const arePartsOfLeg = (first: Track, second: Track) =>
    findLegNumber(first.name) !== null &&
    findLegNumber(first.name) === findLegNumber(second.name) &&
    isContinuationName(second.name) &&
    isFollowedBy(first, second);
  const joined: Track[] = [];
  for (const track of tracks) {
    const last = joined.at(-1);
    if (last && arePartsOfLeg(last, track)) joined.splice(-1, 1, joinTracks([last, track]));
    else joined.push(track);
  }
  return joined;
}

function listFileLines({ name, content }: MapFile, fileIndex: number): Line[] {
  const file = { id: `${fileIndex}`, name, trackNumber: null, statedNumber: findLegNumber(name) };
  if ('cause' in content) return [{ ...file, rejection: content }];
  const { tracks } = content;
  // A file of only waypoints names the exchanges of the other files, unless it claims to be a leg.
  if (tracks.length === 0)
    return file.statedNumber === null ? [] : [{ ...file, rejection: { cause: 'onlyWaypoints' } }];
  if (isOneLeg(name, tracks)) {
    const track = joinTracks(tracks);
    const statedNumber = file.statedNumber ?? findLegNumber(track.name);
    return [{ ...file, statedNumber, track, route: measureRoute(track), isJoined: tracks.length > 1 }];
  }
  const isFileOneLeg = tracks.filter((track) => !isVanRoute(track)).length === 1;
  return joinLegParts(tracks).map((track, index) => ({
    id: `${fileIndex}.${index}`,
    name: track.name,
    trackNumber: index + 1,
    statedNumber:
      findLegNumber(track.name) ?? (isFileOneLeg ? file.statedNumber : findLegNumber(track.folderName)),
    track,
    route: measureRoute(track),
    isJoined: false,
  }));
}

/** In the natural order of the files' names, and in file order within a file. */
export const listLines = (files: readonly MapFile[]): Line[] =>
  files
    .map((file) => ({ file, key: getSortKey(file.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .flatMap(({ file }, index) => listFileLines(file, index));
