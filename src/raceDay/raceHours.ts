// When a locked phone should spend battery on staying in sync.
import type { Team } from '@/domain/entities';
import { getRaceStartAt, getRaceStatus, getLatestRealHandoff } from '@/domain/race';
import { DAY_MS, HOUR_MS } from '@/lib/time';

const BEFORE_START_MS = HOUR_MS;
/** Long enough for the finish to reach every phone, and for a mistaken one to be withdrawn. */
const AFTER_FINISH_MS = HOUR_MS;
/** A team that drops out, or never records its finish, would otherwise stay live indefinitely. */
const INACTIVITY_TIMEOUT_MS = DAY_MS;
/** The resting van may last open the app on the evening before the race. */
const UPCOMING_MS = DAY_MS;

/** Race hours are `running` and `justFinished`. `upcoming` is the day before them. */
type RacePeriod = 'upcoming' | 'running' | 'justFinished' | 'none';

export const getRaceHoursStartAt = (team: Team): number => getRaceStartAt(team) - BEFORE_START_MS;

export function getRacePeriod(team: Team, now: number): RacePeriod {
  const latest = getLatestRealHandoff(team);
  // A typed time can be hours older than its record, so either instant counts.
  const isLatestWithin = (ms: number) =>
    latest !== null && [latest.at, latest.createdAt].some((instant) => Math.abs(now - instant) < ms);
  if (getRaceStatus(team, now) === 'finished')
    return isLatestWithin(AFTER_FINISH_MS) ? 'justFinished' : 'none';
  if (isLatestWithin(INACTIVITY_TIMEOUT_MS)) return 'running';
  const remainingMs = getRaceHoursStartAt(team) - now;
  if (remainingMs > 0) return remainingMs <= UPCOMING_MS ? 'upcoming' : 'none';
  return now < getRaceStartAt(team) + INACTIVITY_TIMEOUT_MS ? 'running' : 'none';
}
