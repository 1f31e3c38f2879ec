// How often a phone asks the server for new changes: often while one is expected, and seldom otherwise.
import type { Team } from '@/domain/entities';
import { getRaceStartAt, getRaceStatus, getLatestRealHandoff } from '@/domain/race';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { clampMistimedRecords, getRacePeriod, type LegPlan, listLegPlans } from '@/raceDay';

export const MIN_POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * `untimed` is a live race whose next handoff has no projection. `live` includes the hour before the start, which can
 * still move, and the hour after the finish, which can be a mistaken tap.
 */
const POLL_INTERVALS_MS = {
  due: { foreground: MIN_POLL_INTERVAL_MS, background: 30 * SECOND_MS },
  untimed: { foreground: 12 * SECOND_MS, background: MINUTE_MS },
  live: { foreground: 30 * SECOND_MS, background: MINUTE_MS },
  planning: { foreground: 30 * SECOND_MS, background: 5 * MINUTE_MS },
  finished: { foreground: MINUTE_MS, background: 30 * MINUTE_MS },
};

const START_MARGIN_MS = 5 * MINUTE_MS;
/** The likely range holds nine arrivals in ten. Widened by this factor, it holds nearly all. */
const RANGE_FACTOR = 1.5;
/** The ranges of later legs overlap, so each of those is due only for this share of its time, on either side. */
const MAX_LATER_LEG_SHARE = 0.12;

function isArrivalDue({ times: { likely, bestSec } }: LegPlan, isNextLeg: boolean, now: number): boolean {
  if (!likely) return false;
  const marginMs = RANGE_FACTOR * (now < likely.at ? likely.at - likely.from : likely.to - likely.at);
  const maxMarginMs = isNextLeg ? Infinity : MAX_LATER_LEG_SHARE * (bestSec ?? 0) * SECOND_MS;
  return Math.abs(now - likely.at) <= Math.min(marginMs, maxMarginMs);
}

function getPollPhase(recordedTeam: Team, now: number): keyof typeof POLL_INTERVALS_MS {
  const raceStatus = getRaceStatus(recordedTeam, now);
  const period = getRacePeriod(recordedTeam, now);
  if (raceStatus === 'finished') return period === 'justFinished' ? 'live' : raceStatus;
  const team = clampMistimedRecords(recordedTeam, now);
  const latest = getLatestRealHandoff(team);
  if (!latest && Math.abs(now - getRaceStartAt(team)) <= START_MARGIN_MS) return 'due';
  if (raceStatus === 'planning') return period === 'running' ? 'live' : raceStatus;
  const unrecorded = listLegPlans(team).filter(({ leg }) => leg.number > (latest?.exchangeNumber ?? 0));
  if (unrecorded.some((plan, index) => isArrivalDue(plan, index === 0, now))) return 'due';
  return unrecorded[0]?.times.likely ? 'live' : 'untimed';
}

interface AppActivity {
  isForeground: boolean;
  /** The user has lately touched the screen, or a change has just arrived, which an undo or another edit may follow. */
  isActive: boolean;
}

export function getPollIntervalMs(team: Team, now: number, { isForeground, isActive }: AppActivity): number {
  const intervals = POLL_INTERVALS_MS[isForeground && isActive ? 'due' : getPollPhase(team, now)];
  return isForeground ? intervals.foreground : intervals.background;
}
