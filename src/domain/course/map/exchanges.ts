// Finds the exchanges among a map's waypoints, which may also mark water, hazards and turns.
import { metresBetween, type Point } from '../coordinates';
import type { Answers } from '../questions';
import { isMostly } from '../series';
import { namesLandmark } from '../table/words';
import { EXCHANGE_RADIUS_M } from './chain';
import type { Waypoint } from './content';
import { findExchangeNumber, isExchangeName, isPointOfInterest } from './names';
import { findPasses, getLengthM, type Pass, type Track } from './track';

/** A waypoint that lies on a track, away from its ends. */
export interface Stop extends Waypoint, Pass {
  /** Index in the map's waypoints. */
  index: number;
  isExchange: boolean;
}

/** A pass that is this much further from a waypoint than the nearest pass is on another road. */
const PASS_TOLERANCE_M = 30;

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
    .map((waypoint) => ({ waypoint, offsetM: metresBetween(point, waypoint.point) }))
    .filter(({ waypoint: { name }, offsetM }) => offsetM <= EXCHANGE_RADIUS_M && isUsable(name))
    .sort((a, b) => getRank(a.waypoint.name) - getRank(b.waypoint.name) || a.offsetM - b.offsetM)[0]
    ?.waypoint;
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

/** `isCertain` is false if the waypoints allow another choice of exchanges. The user's choices do not affect it. */
export function findStops(track: Track, waypoints: readonly Waypoint[], choices: Answers['isExchange']) {
  const lengthM = getLengthM(track);
  const isInside = ({ distanceM }: Pass) => Math.min(distanceM, lengthM - distanceM) > EXCHANGE_RADIUS_M;
  const numbered = waypoints
    .map((waypoint, index) => ({ ...waypoint, index, number: findExchangeNumber(waypoint.name) }))
    .sort((a, b) => (a.number ?? 0) - (b.number ?? 0));

  const placed: Stop[] = [];
  const repeatedIndexes = new Set<number>();
  let hasStrayExchange = false;
  let previous = { number: 0, distanceM: 0 };
  for (const { number, ...waypoint } of numbered) {
    const passes = findNearestPasses(track, waypoint.point);
    hasStrayExchange ||= passes.length === 0 && isExchangeName(waypoint.name);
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
  const candidates = stops.filter(({ name }) => !isPointOfInterest(name));
  const labelled = candidates.filter(({ name }) => isExchangeName(name));
  const numbers = labelled.flatMap(({ name }) => findExchangeNumber(name) ?? []);
  const suggested =
    numbers.length > 0 || isMostly(candidates, ({ name }) => isExchangeName(name)) ? labelled : candidates;
  const isComplete =
    numbers.length > 0
      ? suggested.every(({ name }, index) => findExchangeNumber(name) === index + 1)
      : suggested.length === candidates.length;
  return {
    stops: stops.map((stop) => ({ ...stop, isExchange: choices?.[stop.index] ?? suggested.includes(stop) })),
    suggested,
    isCertain: isComplete && !hasStrayExchange && !suggested.some(({ index }) => repeatedIndexes.has(index)),
  };
}
