// The whole course as geometry: a map outline and an elevation profile, each with one segment per leg.
import { scaleLinear } from 'd3-scale';
import { getDistanceM, toPoint } from '@/domain/course/coordinates';
import type { Leg, Team } from '@/domain/entities';
import { listExchanges } from '@/domain/exchange';
import type { ChartPoint } from './AreaChart';

/** Exchanges that all lie within this of the first are one place, as at a trail relay. */
const MIN_EXTENT_M = 500;

/** The distance from the start to each exchange, by exchange number. */
function listDistancesKm(legs: readonly Leg[]): number[] {
  let totalKm = 0;
  return [0, ...legs.map(({ distanceKm }) => (totalKm += distanceKm ?? 0))];
}

/**
 * Each exchange's position on an equirectangular map, in degrees east and south of the first. An exchange with no
 * coordinates is interpolated by distance. Null unless the course has two distinct places.
 */
export function buildOutline(team: Team): ChartPoint[] | null {
  const distancesKm = listDistancesKm(team.legs);
  const located = listExchanges(team).flatMap(({ number, lat, lon }) => {
    const point = toPoint(lat, lon);
    return point ? { ...point, km: distancesKm[number] ?? 0 } : [];
  });
  const [origin] = located;
  if (!origin || located.every((point) => getDistanceM(origin, point) < MIN_EXTENT_M)) return null;

  const eastScale = Math.cos((origin.lat * Math.PI) / 180);
  const domain = located.map(({ km }) => km);
  // The modulo takes the short way round across the 180th meridian.
  const getX = scaleLinear(
    domain,
    located.map(({ lon }) => (((lon - origin.lon + 540) % 360) - 180) * eastScale),
  ).clamp(true);
  const getY = scaleLinear(
    domain,
    located.map(({ lat }) => origin.lat - lat),
  ).clamp(true);
  return distancesKm.map((km) => [getX(km), getY(km)]);
}

/** One climb and one descent, which is all that a leg's gain and loss tell. */
const sketchHeights = ({ gainM, lossM }: Leg, startM: number): [fraction: number, heightM: number][] => [
  [0, startM],
  [gainM / (gainM + lossM || 1), startM + gainM],
  [1, startM + gainM - lossM],
];

/** Each leg's points as `[km from the start, metres]`. A leg with no profile is sketched on from the leg before. */
export function buildProfile(legs: readonly Leg[]): ChartPoint[][] {
  const distancesKm = listDistancesKm(legs);
  const firstMeasuredIndex = Math.max(
    0,
    legs.findIndex(({ profile }) => profile),
  );
  const earlierRiseM = legs
    .slice(0, firstMeasuredIndex)
    .reduce((sum, { gainM, lossM }) => sum + gainM - lossM, 0);
  let startM = (legs[firstMeasuredIndex]?.profile?.[0] ?? 0) - earlierRiseM;

  return legs.map((leg, index) => {
    const heights =
      leg.profile?.map((heightM, step, { length }) => [step / (length - 1 || 1), heightM] as const) ??
      sketchHeights(leg, startM);
    startM = heights.at(-1)?.[1] ?? startM;
    const startKm = distancesKm[index] ?? 0;
    return heights.map(([fraction, heightM]) => [startKm + fraction * (leg.distanceKm ?? 0), heightM]);
  });
}
