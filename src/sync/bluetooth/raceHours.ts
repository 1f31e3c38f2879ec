// When a phone in a pocket is worth the battery that searching for its team costs.
import type { Team } from '@/domain/entities';
import { latestRealHandoff, getRaceStatus, getRaceStartAt } from '@/domain/race';
import { DAY_MS, HOUR_MS } from '@/lib/time';

/** A locked phone cannot wake itself for the start, so a look at the app shortly before it counts. */
const HEAD_START_MS = HOUR_MS;
/** A team that drops out, or forgets to record its finish, stays live for ever. */
const ABANDONED_MS = DAY_MS;

export const isRaceOn = (team: Team, now: number): boolean =>
  getRaceStatus(team, now) !== 'finished' &&
  [getRaceStartAt(team), latestRealHandoff(team)?.at].some(
    (at) => at !== undefined && now >= at - HEAD_START_MS && now < at + ABANDONED_MS,
  );
