// Orders and orients routes by where they start and end.
import { getDistanceM, type Point } from '../coordinates';
import { sumValues } from '../series';
import { reverseRoute, type Route } from './route';
import { locateFraction, type Track } from './track';

/** Two points this close are one exchange. It allows for a car park that lies off the road. */
export const EXCHANGE_RADIUS_M = 300;

export const isNearby = (first: Point, second: Point): boolean =>
  getDistanceM(first, second) <= EXCHANGE_RADIUS_M;

export const isFollowedBy = (track: Track, next: Track): boolean =>
  isNearby(locateFraction(track, 1), locateFraction(next, 0));

const countJoints = (routes: readonly Route[]): number =>
  routes.filter(({ end }, index) => isNearby(end, routes[index + 1]?.start ?? end)).length - 1;

export const isContinuous = (routes: readonly Route[]): boolean => countJoints(routes) === routes.length - 1;

/** The indexes of the longest run of routes, by distance, in which each starts where the previous one ends. */
export function findLongestChain(routes: readonly Route[]): number[] {
  const indexes = routes.map((_, index) => index);
  const successors = routes.map(({ end }) =>
    indexes.filter((index) => isNearby(end, routes[index]?.start ?? end)),
  );
  const followers = new Set(successors.flat());
  const heads = indexes.filter((index) => !followers.has(index));
  let longest = { chain: [] as number[], distanceKm: -1 };
  for (const head of [0, ...heads]) {
    const visited = new Set<number>();
    for (let index: number | undefined = head; index !== undefined;) {
      visited.add(index);
      index = successors[index]?.find((next) => !visited.has(next));
    }
    const chain = [...visited];
    const distanceKm = sumValues(chain.map((index) => routes[index]?.distanceKm ?? 0));
    if (distanceKm > longest.distanceKm) longest = { chain, distanceKm };
  }
  return longest.chain;
}

/** Reverses the routes that were drawn from finish to start, provided that the course then joins up. */
export function orientRoutes(routes: readonly Route[]): readonly Route[] {
  const oriented = routes.map((route, index) => {
    const touches = (point: Point, neighbour: Route | undefined) =>
      !neighbour || isNearby(point, neighbour.start) || isNearby(point, neighbour.end);
    const fits = (start: Point, end: Point) =>
      touches(start, routes[index - 1]) && touches(end, routes[index + 1]);
    return !fits(route.start, route.end) && fits(route.end, route.start) ? reverseRoute(route) : route;
  });
  const jointCount = countJoints(oriented);
  const joinsUp = jointCount >= 2 && jointCount * 3 > (routes.length - 1) * 2;
  return joinsUp && jointCount > countJoints(routes) ? oriented : routes;
}
