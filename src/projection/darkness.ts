// Whether it is dark at a given instant on a given leg.
import { getPosition } from 'suncalc';
import { toPoint } from '@/domain/course/coordinates';
import type { Team } from '@/domain/entities';
import { listExchanges } from '@/domain/exchange';
import { toWallTime } from '@/lib/time';
import { cachePerTeam } from './perTeam';

/** The sun's apparent altitude, in degrees, as its top edge meets the horizon. */
const SUNSET_ALTITUDE = -0.3;
/** For a course with no coordinates at all. */
const NIGHT_HOURS = { from: 19, to: 6 };

/** By exchange number: the exchange's coordinates, else the last known ones before it, else the course's first. */
const listExchangePoints = cachePerTeam((team) => {
  const points = listExchanges(team).map(({ lat, lon }) => toPoint(lat, lon));
  let lastPoint = points.find(Boolean) ?? null;
  return points.map((point) => (lastPoint = point ?? lastPoint));
});

export const isNightHour = (hour: number): boolean => hour >= NIGHT_HOURS.from || hour < NIGHT_HOURS.to;

export function isDarkOnLeg(team: Team, legNumber: number, at: number): boolean {
  const point = listExchangePoints(team)[legNumber - 1];
  if (point) return getPosition(new Date(at), point.lat, point.lon).altitude < SUNSET_ALTITUDE;
  return isNightHour(toWallTime(at, team.race.timeZone).secondOfDay / 3600);
}
