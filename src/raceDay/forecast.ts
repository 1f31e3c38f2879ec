import type { Leg, Team } from '@/domain/entities';
import { HOUR_MS } from '@/lib/time';
import { projectTeam } from '@/projection';

const FORECAST_FRESH_MS = 6 * HOUR_MS;

/** Whether the leg's temperature comes from a forecast fetched over six hours ago. A finished leg's never ages. */
export const isForecastStale = (team: Team, leg: Leg, now: number): boolean =>
  leg.typedTempC === null &&
  leg.forecastTempC !== null &&
  now - (leg.forecastFetchedAt ?? 0) > FORECAST_FRESH_MS &&
  leg.number > projectTeam(team).reached;
