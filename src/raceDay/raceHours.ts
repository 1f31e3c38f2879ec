// When a locked phone should spend battery on staying in sync.
import type { Team } from '@/domain/entities';
import { isWithdrawn } from '@/domain/handoffs';
import { getRaceStatus, getScheduledStartAt } from '@/domain/race';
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

export const getRaceHoursStartAt = (team: Team): number => getScheduledStartAt(team.race) - BEFORE_START_MS;

/** A typed time can be hours older than its record, so either instant counts. */
const hasRecordWithin = ({ records }: Team, now: number, ms: number): boolean =>
  records.some(
    (record) =>
      !isWithdrawn(record) && [record.at, record.createdAt].some((instant) => Math.abs(now - instant) < ms),
  );

/** Until the finish, a record can extend race hours but never end them, since its author's clock may be wrong. */
export function getRacePeriod(team: Team, now: number): RacePeriod {
  if (getRaceStatus(team, now) === 'finished')
    return hasRecordWithin(team, now, AFTER_FINISH_MS) ? 'justFinished' : 'none';
  if (hasRecordWithin(team, now, INACTIVITY_TIMEOUT_MS)) return 'running';
  const remainingMs = getRaceHoursStartAt(team) - now;
  if (remainingMs > 0) return remainingMs <= UPCOMING_MS ? 'upcoming' : 'none';
  return now < getScheduledStartAt(team.race) + INACTIVITY_TIMEOUT_MS ? 'running' : 'none';
}
