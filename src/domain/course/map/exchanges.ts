// Finds the exchanges among a map's waypoints, which may also mark water, hazards and turns.
import { getDistanceM, type Point } from '../coordinates';
import { SAME_PLACE_RADIUS_M } from '../importLegs';
import type { Answers } from '../questions';
import { namesLandmark } from '../table/words';
import { EXCHANGE_RADIUS_M, isNearby } from './chain';
import type { Waypoint } from './content';
import { findExchangeNumber, isExchangeName, isPointOfInterest, listNumbers } from './names';
import { findPasses, getLengthM, locateFraction, type Pass, reverseTrack, type Track } from './track';

/** A waypoint that lies on a track, away from its ends. */
export interface Stop extends Waypoint, Pass {
  /** Index in the map's waypoints. */
  index: number;
  isExchange: boolean;
}

/**
 * What identifies the suggested exchanges. Only `numbers` show that there is no landmark among them.
 * `conflicting` means that the waypoints point to another choice too.
 */
type Evidence = 'numbers' | 'names' | 'conflicting';

/** A pass that is this much further from a waypoint than the nearest pass is on another road. */
const PASS_TOLERANCE_M = 30;
/** The fewest legs between two van exchanges. */
const MIN_VAN_LEG_COUNT = 3;
const TYPICAL_VAN_LEG_COUNT = 6;

export const isLandmarkName = (name: string): boolean =>
  namesLandmark(name, 'start') || namesLandmark(name, 'end');

/** The waypoint that names exchange `exchangeNumber` at `point`. Several exchanges may share one place. */
export function findWaypoint(
  waypoints: readonly Waypoint[],
  point: Point,
  exchangeNumber: number,
): Waypoint | undefined {
  function getRank(name: string): number {
    const number = namesLandmark(name, 'start') ? 0 : findExchangeNumber(name);
    if (number !== null) return number === exchangeNumber ? 0 : 2;
    return isExchangeName(name) || isLandmarkName(name) ? 1 : 3;
  }
  // A first leg that is a loop starts at exchange 1, whose name must not become the start's.
  const isUsable = (name: string) =>
    !!name && !isPointOfInterest(name) && (exchangeNumber > 0 || !findExchangeNumber(name));
  return waypoints
    .map((waypoint) => ({ waypoint, offsetM: getDistanceM(point, waypoint.point) }))
    .filter(({ waypoint: { name }, offsetM }) => offsetM <= EXCHANGE_RADIUS_M && isUsable(name))
    .sort((a, b) => getRank(a.waypoint.name) - getRank(b.waypoint.name) || a.offsetM - b.offsetM)[0]
    ?.waypoint;
}

/** Reverses a track that was drawn from its "Finish" waypoint to its "Start" waypoint. */
export function orientTrack(track: Track, waypoints: readonly Waypoint[]): Track {
  const isMarked = (side: 'start' | 'end', fraction: number) =>
    waypoints.some(
      ({ name, point }) => namesLandmark(name, side) && isNearby(point, locateFraction(track, fraction)),
    );
  const isForward = isMarked('start', 0) || isMarked('end', 1);
  return !isForward && (isMarked('start', 1) || isMarked('end', 0)) ? reverseTrack(track) : track;
}

function findNearestPasses(track: Track, point: Point): Pass[] {
  const passes = findPasses(track, point, EXCHANGE_RADIUS_M);
  const nearestM = Math.min(...passes.map(({ offsetM }) => offsetM));
  return passes.filter(({ offsetM }) => offsetM <= nearestM + PASS_TOLERANCE_M);
}

/** Keeps one stop of each cluster, such as an exchange and its car park: the one named as an exchange, else the nearest. */
function mergeClusters(stops: readonly Stop[]): Stop[] {
  const getRank = ({ name }: Stop) => Number(isPointOfInterest(name)) - Number(isExchangeName(name));
  const merged: Stop[] = [];
  for (const stop of stops) {
    const last = merged.at(-1);
    if (!last || stop.distanceM - last.distanceM > EXCHANGE_RADIUS_M) merged.push(stop);
    else if ((getRank(stop) - getRank(last) || stop.offsetM - last.offsetM) < 0) merged.splice(-1, 1, stop);
  }
  return merged;
}

/** The exchanges among `candidates`, which are in track order. */
function selectExchanges(candidates: Stop[]): { suggested: Stop[]; evidence: Evidence } {
  const select = (suggested: Stop[], isComplete: boolean, evidence: Evidence) => ({
    suggested,
    evidence: isComplete ? evidence : 'conflicting',
  });
  const labelled = candidates.filter(({ name }) => isExchangeName(name));
  const exchangeNumbers = labelled.map(({ name }) => findExchangeNumber(name));
  const isConsecutive = exchangeNumbers.every((number, index) => number === index + 1);
  if (exchangeNumbers.some((number) => number !== null)) return select(labelled, isConsecutive, 'numbers');
  if (labelled.length * 2 > candidates.length)
    return select(labelled, labelled.length === candidates.length, 'names');

  // In any language, a series counts from 1, or from 2 if it numbers the legs that start there.
  const numbered = candidates.filter(({ name }) => listNumbers(name).length > 0);
  const isSeries = [1, 2].some((first) =>
    numbered.every(({ name }, index) => listNumbers(name)[0] === first + index),
  );
  const isMostlyNumbered = numbered.length * 2 > candidates.length;
  if (isSeries && numbered.length > 1) return select(numbered, isMostlyNumbered, 'numbers');
  return select(candidates, isSeries || !isMostlyNumbered, 'names');
}

const hasSameMarking = (a: Stop, b: Stop): boolean =>
  a.category === b.category && isExchangeName(a.name) === isExchangeName(b.name);

/** Whether the two stops nearest to `index` in order share a marking that the stop at `index` lacks. */
function isMarkingIsolated(stops: readonly Stop[], stop: Stop, index: number): boolean {
  const startIndex = Math.max(0, Math.min(index - 1, stops.length - 3));
  const [first, second] = stops.slice(startIndex, startIndex + 3).filter((other) => other !== stop);
  return !!first && !hasSameMarking(first, stop) && hasSameMarking(first, second ?? first);
}

/** Whether the marking of `stop` divides the course as van exchanges do: evenly, give or take one landmark. */
function isMarkingPeriodic(stops: readonly Stop[], stop: Stop): boolean {
  const numbers = stops.flatMap((other, index) => (hasSameMarking(other, stop) ? index + 1 : []));
  const legCounts = [...numbers, stops.length + 1].map((number, index) => number - (numbers[index - 1] ?? 0));
  if (numbers.length === 1) return legCounts.every((count) => count === TYPICAL_VAN_LEG_COUNT);
  const minCount = Math.min(...legCounts);
  return minCount >= MIN_VAN_LEG_COUNT && Math.max(...legCounts) - minCount <= 1;
}

/** The first of `stops` whose name or category sets it apart from its neighbors, other than a van exchange. */
export const findOutlier = (stops: readonly Stop[]): Stop | undefined =>
  stops.find(
    (stop, index) =>
      !isExchangeName(stop.name) && isMarkingIsolated(stops, stop, index) && !isMarkingPeriodic(stops, stop),
  );

/** The user's `choices` affect only `stops`. */
export function findStops(track: Track, waypoints: readonly Waypoint[], choices: Answers['isExchange']) {
  const lengthM = getLengthM(track);
  const isInside = ({ distanceM }: Pass) => Math.min(distanceM, lengthM - distanceM) > EXCHANGE_RADIUS_M;
  const numbered = waypoints
    .map((waypoint, index) => ({ ...waypoint, index, number: findExchangeNumber(waypoint.name) }))
    .sort((a, b) => (a.number ?? 0) - (b.number ?? 0));

  const placed: Stop[] = [];
  const repeatedIndexes = new Set<number>();
  const offTrack: Waypoint[] = [];
  let previous = { number: 0, distanceM: 0 };
  for (const { number, ...waypoint } of numbered) {
    const passes = findNearestPasses(track, waypoint.point);
    if (passes.length === 0) offTrack.push(waypoint);
    let used = passes.filter(isInside);
    if (used.length > 1) repeatedIndexes.add(waypoint.index);
    if (number !== null) {
      // A numbered exchange is used once: at the first pass after the exchange before it.
      const minM = previous.distanceM + (number > previous.number ? 1 : -1) * EXCHANGE_RADIUS_M;
      const pass = used.find(({ distanceM }) => distanceM > minM) ?? used[0];
      used = pass ? [pass] : [];
      if (pass) previous = { number, distanceM: pass.distanceM };
    }
    placed.push(...used.map((pass) => ({ ...waypoint, ...pass, isExchange: false })));
  }

  const stops = mergeClusters(placed.sort((a, b) => a.distanceM - b.distanceM));
  const { suggested, evidence } = selectExchanges(stops.filter(({ name }) => !isPointOfInterest(name)));
  const mayBeExchange = ({ name, point }: Waypoint) =>
    isExchangeName(name) ||
    (!isPointOfInterest(name) &&
      !isLandmarkName(name) &&
      !suggested.some((stop) => isExchangeName(stop.name)) &&
      findPasses(track, point, SAME_PLACE_RADIUS_M).length > 0);
  const hasConflict =
    offTrack.some(mayBeExchange) || suggested.some(({ index }) => repeatedIndexes.has(index));
  return {
    stops: stops.map((stop) => ({ ...stop, isExchange: choices?.[stop.index] ?? suggested.includes(stop) })),
    suggested,
    evidence: hasConflict ? 'conflicting' : evidence,
  };
}
