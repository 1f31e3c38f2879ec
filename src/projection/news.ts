// What a phone can say about the race at this moment, given how old its knowledge is.
import type { Leg, Team } from '@/domain/entities';
import { latestRealHandoff } from '@/domain/race';
import { HOUR_MS } from '@/lib/time';
import { projectTeam } from './projectTeam';
import type { LegProjection } from './types';

const FORECAST_FRESH_MS = 6 * HOUR_MS;

/** Past the likely range with no real handoff. */
export const isOverdue = ({ likely, actualArrivalAt }: LegProjection, now: number): boolean =>
  actualArrivalAt === null && likely !== null && now > likely.to;

interface Whereabouts {
  /** The leg under way by the records, or about to start. */
  known: LegProjection;
  /** The leg that is probably being run: `known` until that is overdue, then wherever the best arrivals lead. */
  probable: LegProjection;
  /** The latest handoff, start or restart that this phone knows of. Null before the start. */
  lastNewsAt: number | null;
  /** `known` should have ended by now, so either its runner is late or the news has not got here. */
  isNewsOld: boolean;
}

/** Null when no leg is left to run. */
export function whereabouts(team: Team, now: number): Whereabouts | null {
  const latest = latestRealHandoff(team);
  const unrecorded = projectTeam(team)
    .legs.slice(latest?.exchangeNumber ?? 0)
    .filter(({ skipped }) => !skipped);
  const started = unrecorded.findLast(({ isStartKnown, startAt }) => isStartKnown && (startAt ?? now) <= now);
  const known = started ?? unrecorded[0];
  if (!known) return null;
  const isNewsOld = isOverdue(known, now);
  const running = unrecorded.findLast(({ startAt }) => startAt !== null && startAt <= now);
  return {
    known,
    probable: (isNewsOld && running) || known,
    lastNewsAt: started?.startAt ?? latest?.at ?? null,
    isNewsOld,
  };
}

/** Whether the leg's temperature comes from a forecast fetched over six hours ago. A finished leg's never ages. */
export const isForecastStale = (team: Team, leg: Leg, now: number): boolean =>
  leg.typedTempC === null &&
  leg.forecastTempC !== null &&
  now - (leg.forecastFetchedAt ?? 0) > FORECAST_FRESH_MS &&
  leg.number > projectTeam(team).reached;
