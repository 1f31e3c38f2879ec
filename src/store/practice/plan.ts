// The practice race's course and running order.
import { newRow, ONLY_ROW } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toWallTime } from '@/lib/time';
import { sampleLegs, sampleNames } from './sampleTeam';

const USUAL_LEG_MS = 44 * MINUTE_MS;
const PROFILE_POINTS = 24;
const DEGREES_PER_HOUR = 15;
const START_LATITUDE = 45;
const KM_PER_DEGREE = { lat: 111, lon: 78 };
/** The straight line between a leg's ends, as a fraction of its distance. */
const STRAIGHT_LINE_FRACTION = 0.8;
const TIME_LIMIT_MS = 32 * HOUR_MS;

/** From 10 °C before dawn to 24 °C in the afternoon. */
function getTempC(at: number, timeZone: string): number {
  const hour = Math.floor((toWallTime(at, timeZone).secondOfDay * SECOND_MS) / HOUR_MS);
  return Math.round(17 + 7 * Math.cos(((hour - 15) / 12) * Math.PI));
}

/** The longitude at which the sun matches the clocks of `timeZone`, so that the night legs fall at night. */
function getZoneLongitude(at: number, timeZone: string): number {
  const { day, secondOfDay } = toWallTime(at, timeZone);
  const offsetHours = (Date.parse(day) + secondOfDay * SECOND_MS - at) / HOUR_MS;
  return Math.min(177, Math.max(-177, offsetHours * DEGREES_PER_HOUR));
}

/** One climb and one descent that add up to `gainM` and `lossM`. */
function buildProfile(startM: number, gainM: number, lossM: number): number[] {
  const crest = Math.min(0.8, Math.max(0.2, gainM / (gainM + lossM || 1)));
  const ease = (share: number) => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, share)))) / 2;
  return Array.from({ length: PROFILE_POINTS }, (_, step) => {
    const along = step / (PROFILE_POINTS - 1);
    return startM + gainM * ease(along / crest) - lossM * ease((along - crest) / (1 - crest));
  });
}

/** The coordinates of exchange `exchangeNumber`, on a course that winds westward across `longitude`. */
function getExchangeCoordinates(exchangeNumber: number, longitude: number) {
  const point = { lat: START_LATITUDE, lon: longitude + 1 };
  for (const [index, [, distanceKm]] of sampleLegs.slice(0, exchangeNumber).entries()) {
    const radiansNorthOfWest = 0.3 + Math.sin(index / 2.6) + 0.6 * Math.sin(index * 1.3);
    const straightKm = distanceKm * STRAIGHT_LINE_FRACTION;
    point.lat += (straightKm * Math.sin(radiansNorthOfWest)) / KM_PER_DEGREE.lat;
    point.lon -= (straightKm * Math.cos(radiansNorthOfWest)) / KM_PER_DEGREE.lon;
  }
  return point;
}

export function buildPlanPatches(startAt: number, timeZone: string, runnerIds: string[]): Patch[] {
  const longitude = getZoneLongitude(startAt, timeZone);
  const start = getExchangeCoordinates(0, longitude);
  const finishClosesAt = Math.ceil((startAt + TIME_LIMIT_MS) / HOUR_MS) * HOUR_MS;
  const legs = sampleLegs.map(([endName, distanceKm, gainM, lossM, driveMin], index): Patch => {
    const startM = sampleLegs.slice(index).reduce((height, leg) => height - leg[2] + leg[3], 5);
    const { lat: endLat, lon: endLon } = getExchangeCoordinates(index + 1, longitude);
    const route = { endName, distanceKm, gainM, lossM, driveMin, endLat, endLon };
    return {
      table: 'legs',
      id: newRow(index),
      set: {
        ...route,
        position: index + 1,
        runnerId: runnerIds[index % runnerIds.length],
        closesAt: index === sampleLegs.length - 1 ? finishClosesAt : null,
        profile: buildProfile(startM, gainM, lossM),
        typedTempC: getTempC(startAt + index * USUAL_LEG_MS, timeZone),
      },
    };
  });
  const race = {
    name: sampleNames.race,
    startAt,
    timeZone,
    startName: sampleNames.start,
    runningOrder: runnerIds,
  };
  return [
    { table: 'team', id: ONLY_ROW, set: { name: sampleNames.team } },
    { table: 'race', id: ONLY_ROW, set: { ...race, startLat: start.lat, startLon: start.lon } },
    ...legs,
  ];
}
