// Records from before the scheduled start. Their cause is a trial tap, a wrong start in Race setup or a slow clock.
import type { Handoff, Patch, Team } from '@/domain/entities';
import { buildDeleteRecordPatch, listRealRecords } from '@/domain/handoffs';
import { getLatestRealHandoff, getRealHandoff, getScheduledStartAt } from '@/domain/race';
import { projectWithoutGaps } from '@/projection/assumed';
import { CLOCK_ERROR_MS, MAX_EARLY_START_MS, MAX_ELAPSED_RATIO, MIN_ELAPSED_RATIO } from './recordBounds';

export interface EarlyRecords {
  /** The race's first real handoffs, in course order, up to the first that is not early. */
  records: Handoff[];
  first: Handoff;
  /** The sum of the plausible running times that begin at one of `records`. 0 suggests trial taps. */
  plausibleRunningMs: number;
}

export const listRealHandoffs = (team: Team): Handoff[] =>
  team.handoffs.flatMap((_, number) => getRealHandoff(team, number) ?? []);

const isEarly = (team: Team, { at }: Handoff): boolean =>
  at < getScheduledStartAt(team.race) - MAX_EARLY_START_MS;

/** The time from `record` to `next`, the real handoff that follows it, or 0 if that is no plausible running time. */
function getPlausibleRunningMs(team: Team, record: Handoff, next: Handoff | undefined): number {
  if (!next) return 0;
  const expectedAt = projectWithoutGaps(team).legs[next.exchangeNumber - 1]?.bestArrivalAt ?? NaN;
  const ratio = (next.at - record.at) / (expectedAt - record.at);
  return ratio >= MIN_ELAPSED_RATIO && ratio <= MAX_ELAPSED_RATIO ? next.at - record.at : 0;
}

/** Null if there are none, or if they only show that the team set off up to `CLOCK_ERROR_MS` early. */
export function findEarlyRecords(team: Team): EarlyRecords | null {
  const handoffs = listRealHandoffs(team);
  const endIndex = handoffs.findIndex((handoff) => !isEarly(team, handoff));
  const records = endIndex < 0 ? handoffs : handoffs.slice(0, endIndex);
  const [first] = records;
  if (!first) return null;
  const plausibleRunningMs = records.reduce(
    (sum, record, index) => sum + getPlausibleRunningMs(team, record, handoffs[index + 1]),
    0,
  );
  const isEarlyStart = plausibleRunningMs > 0 && first.at >= getScheduledStartAt(team.race) - CLOCK_ERROR_MS;
  return isEarlyStart ? null : { records, first, plausibleRunningMs };
}

/**
 * What the records show about the race at `now`. `underWay`: it has a later record or a plausible leg. `inactive`: it is
 * not yet due, and nothing has been recorded for `CLOCK_ERROR_MS`. `unconfirmed`: a trial tap and a real start both fit.
 */
export function getRaceActivity(
  team: Team,
  { records, plausibleRunningMs }: EarlyRecords,
  now: number,
): 'underWay' | 'inactive' | 'unconfirmed' {
  const latest = getLatestRealHandoff(team);
  if (!latest || !records.includes(latest)) return 'underWay';
  if (now - latest.at < CLOCK_ERROR_MS) return plausibleRunningMs > 0 ? 'underWay' : 'unconfirmed';
  return now < getScheduledStartAt(team.race) ? 'inactive' : 'unconfirmed';
}

/** Early duplicates are deleted too, since one of them would count next. */
export const buildDeleteEarlyRecordPatches = (team: Team, { records }: EarlyRecords): Patch[] =>
  records
    .flatMap(({ exchangeNumber }) => listRealRecords(team, exchangeNumber))
    .filter((record) => isEarly(team, record))
    .map(({ id }) => buildDeleteRecordPatch(id));
