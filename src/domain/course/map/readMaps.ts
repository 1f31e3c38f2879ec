// From map files and the user's answers to legs: a line for each leg, or one line that is cut into legs.
import { limits } from '@shared/limits';
import { roundTo } from '@/lib/number';
import { getDistanceM, type Point } from '../coordinates';
import { type ImportedLeg, type ImportedPlace, SAME_PLACE_RADIUS_M } from '../importLegs';
import type { Answers, Question } from '../questions';
import type { Rejection } from '../rejection';
import { isMostly } from '../series';
import { orientRoutes } from './chain';
import { MAX_TRACKS, MAX_WAYPOINTS, type Waypoint } from './content';
import { joinTracks } from './duplicates';
import { findWaypoint, orientTrack, type Stop } from './exchanges';
import { isMeasured, isTooLong, type Line, listLines, type MapFile, type MeasuredLine } from './lines';
import { type Exclusion, numberLines } from './numbering';
import { measureRoute, type Route, validateLeg } from './route';
import { planSplit } from './split';
import { getLengthM } from './track';

/** A line, or a part of one, with the leg that it fills. */
export interface Match {
  /** Null for a part of a split line, which cannot be moved to another leg. */
  line: Pick<Line, 'id' | 'name' | 'trackNumber'> | null;
  outcome: Route | Rejection;
  /** Null leaves it out. */
  legNumber: number | null;
  exclusion?: Exclusion;
  /** The distance from the previous leg's end, if that is too far to be the same exchange. */
  gapKm?: number;
}

export interface MapReading {
  /** In leg order, followed by those that are left out. */
  matches: Match[];
  /** The waypoints at which a single line can be cut. */
  stops: Stop[];
  /** The line is cut at `stops` with no question, though nothing marks them as exchanges. */
  areExchangesAssumed: boolean;
  questions: Question[];
  rejection: Rejection | null;
  legs: ImportedLeg[];
}

type LegMatch = Match & { outcome: Route; legNumber: number };

const emptyReading: MapReading = {
  matches: [],
  stops: [],
  areExchangesAssumed: false,
  questions: [],
  rejection: null,
  legs: [],
};

const fillsLeg = (match: Match): match is LegMatch => match.legNumber !== null && !('cause' in match.outcome);

const roundPoint = ({ lat, lon }: Point): Point => ({ lat: roundTo(lat, 6), lon: roundTo(lon, 6) });

function buildLegs(matches: readonly Match[], waypoints: readonly Waypoint[]): ImportedLeg[] {
  function getPlace(point: Point, exchangeNumber: number): ImportedPlace {
    const waypoint = findWaypoint(waypoints, point, exchangeNumber);
    return { name: waypoint?.name, point: roundPoint(waypoint?.point ?? point) };
  }
  const legs: ImportedLeg[] = [];
  for (const { outcome, legNumber, gapKm } of matches.filter(fillsLeg)) {
    // After a gap, the exchange is where the organiser marked the previous leg's end.
    const keepsPreviousEnd = !!gapKm && !!legs.at(-1)?.end.name;
    legs.push({
      number: legNumber,
      distanceKm: roundTo(outcome.distanceKm, 3),
      ...(outcome.hills ?? { profile: null }),
      start: keepsPreviousEnd ? {} : getPlace(outcome.start, legNumber - 1),
      end: getPlace(outcome.end, legNumber),
    });
  }
  return legs;
}

/** Orients the routes of `matches`, which are in leg order, and measures the gaps between them. */
function connectMatches(matches: readonly Match[]): Match[] {
  const legMatches = matches.filter(fillsLeg);
  const routes = orientRoutes(legMatches.map(({ outcome }) => outcome));
  const routesByLeg = new Map(legMatches.map(({ legNumber }, index) => [legNumber, routes[index]]));
  return matches.map((match) => {
    if (!fillsLeg(match)) return match;
    const outcome = routesByLeg.get(match.legNumber) ?? match.outcome;
    const gapM = getDistanceM(routesByLeg.get(match.legNumber - 1)?.end ?? outcome.start, outcome.start);
    return { ...match, outcome, gapKm: gapM > SAME_PLACE_RADIUS_M ? gapM / 1000 : undefined };
  });
}

/** Whether the lines in use may be a whole course, in one piece or in several long ones. */
const mayBeWholeCourse = (lines: readonly Line[]): lines is MeasuredLine[] =>
  lines.every(isMeasured) &&
  (lines.length === 1 ? lines[0]?.statedNumber === null : isMostly(lines, isTooLong));

export function readMaps(
  files: readonly MapFile[],
  legDistancesKm: readonly (number | null)[],
  answers: Answers,
): MapReading {
  const lines = listLines(files);
  const [firstLine] = lines;
  if (!firstLine) return { ...emptyReading, rejection: { cause: 'onlyWaypoints' } };
  if (lines.length === 1 && !isMeasured(firstLine))
    return { ...emptyReading, rejection: firstLine.rejection };
  if (lines.length > MAX_TRACKS) return { ...emptyReading, rejection: { cause: 'tooManyLegs' } };
  const allWaypoints = files.flatMap(({ content }) => ('cause' in content ? [] : content.waypoints));
  const waypoints = allWaypoints.length > MAX_WAYPOINTS ? [] : allWaypoints;

  const { assignments, questions } = numberLines(lines, legDistancesKm.length, answers);
  const lineMatches = lines
    .map((line) => {
      const chosen = answers.legNumbers?.[line.id];
      const assignment = chosen === undefined ? assignments.get(line) : (chosen ?? undefined);
      const outcome = isMeasured(line) ? validateLeg(line.route) : line.rejection;
      return typeof assignment === 'number'
        ? { line, outcome, legNumber: assignment }
        : { line, outcome, legNumber: null, exclusion: assignment };
    })
    .sort((a, b) => (a.legNumber ?? Infinity) - (b.legNumber ?? Infinity) || 0);

  function complete(matches: Match[], more?: Partial<MapReading>): MapReading {
    if (matches.some(({ legNumber }) => (legNumber ?? 0) > limits.legs))
      return { ...emptyReading, ...more, rejection: { cause: 'tooManyLegs' } };
    return { ...emptyReading, matches, questions, legs: buildLegs(matches, waypoints), ...more };
  }

  const usedLines = lineMatches.flatMap(({ line, legNumber }) => (legNumber === null ? [] : line));
  if (!mayBeWholeCourse(usedLines)) return complete(connectMatches(lineMatches));

  const track = orientTrack(joinTracks(usedLines.map((line) => line.track)), waypoints);
  const isJoined = usedLines.some((line) => line.isJoined);
  const split = planSplit({ track, isJoined, waypoints, legDistancesKm }, answers);
  const details = {
    stops: split.stops,
    areExchangesAssumed: split.areExchangesAssumed,
    questions: [...questions, ...split.questions],
  };
  if (split.mode === 'none') return complete(lineMatches, details);
  if (!split.mode && split.questions.length === 0)
    return { ...emptyReading, rejection: { cause: 'cannotSplit', distanceKm: getLengthM(track) / 1000 } };

  const parts = split.boundariesM.slice(1).map((endM, index) => ({
    line: null,
    outcome: validateLeg(measureRoute(track, split.boundariesM[index], endM)),
    legNumber: index + 1,
  }));
  const reading = complete([...parts, ...lineMatches.filter(({ legNumber }) => legNumber === null)], details);
  if (split.mode !== 'distances') return reading;
  // A cut at a distance is only near its exchange. It must not replace the published distance or send a van there.
  const keepIfNamed = (place: ImportedPlace) => (place.name ? place : {});
  const legs = reading.legs.map(({ start, end, ...leg }) => ({
    ...leg,
    distanceKm: legDistancesKm[leg.number - 1] ?? leg.distanceKm,
    start: keepIfNamed(start),
    end: keepIfNamed(end),
  }));
  return { ...reading, legs };
}

/** The answers that give one line another leg. The line that had that leg takes this one's. */
export function moveMatch(
  matches: readonly Match[],
  moved: Match,
  legNumber: number | null,
  answers: Answers,
): Answers {
  const displaced = matches.find((match) => legNumber !== null && match.legNumber === legNumber);
  const legNumbers = { ...answers.legNumbers };
  if (displaced?.line) legNumbers[displaced.line.id] = moved.legNumber;
  if (moved.line) legNumbers[moved.line.id] = legNumber;
  return { legNumbers };
}
