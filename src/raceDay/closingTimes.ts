// Closing times, each compared with the likely arrival at its exchange.
import type { Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getRaceStatus } from '@/domain/race';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { project } from '@/projection/engine';
import { cachePerTeam } from '@/projection/perTeam';
import { buildRaceInput } from '@/projection/projectTeam';
import type { LikelyArrival } from '@/projection/types';
import { type LegPlan, listLegPlans } from './legPlans';

/** Organisers hand out start times in round minutes. */
const START_STEP_MS = 5 * MINUTE_MS;
/** How long before the last closing time the search for a safe start begins. It exceeds any race's length. */
const START_SEARCH_MS = 60 * DAY_MS;

type ClosingOutlook =
  /** A gap in the plan hides the arrival, or the race has passed the exchange without a record. */
  | { risk: 'unknown' | 'passed' }
  | { risk: 'made' | 'missed'; arrivalAt: number }
  | { risk: 'safe' | 'tight' | 'atRisk' | 'late'; arrivalAt: number; latestArrivalAt: number };

export type ClosingTime = ClosingOutlook & { exchangeNumber: number; closesAt: number };
export type ClosingRisk = ClosingTime['risk'] | 'unrecorded';
type PendingClosingTime = Extract<ClosingTime, { latestArrivalAt: number }>;

/** Only `safe` and `late` hold for the whole likely range. */
function getPendingRisk({ from, at, to }: LikelyArrival, closesAt: number): PendingClosingTime['risk'] {
  if (to <= closesAt) return 'safe';
  if (at <= closesAt) return 'tight';
  return from <= closesAt ? 'atRisk' : 'late';
}

function getOutlook({ times }: LegPlan, closesAt: number, reached: number): ClosingOutlook {
  const { number, actualArrivalAt, likely } = times;
  if (actualArrivalAt !== null)
    return { risk: actualArrivalAt <= closesAt ? 'made' : 'missed', arrivalAt: actualArrivalAt };
  if (number <= reached) return { risk: 'passed' };
  if (!likely) return { risk: 'unknown' };
  return { risk: getPendingRisk(likely, closesAt), arrivalAt: likely.at, latestArrivalAt: likely.to };
}

/** In course order. Nobody runs to the end of a skipped leg, so its closing time is omitted. */
export const listClosingTimes = cachePerTeam((team): readonly ClosingTime[] =>
  listLegPlans(team).flatMap((plan) => {
    const { number: exchangeNumber, closesAt } = getExchange(team, plan.leg.number);
    if (closesAt === null) return [];
    return { exchangeNumber, closesAt, ...getOutlook(plan, closesAt, projectTeam(team).reached) };
  }),
);

export const getClosingTime = (team: Team, exchangeNumber: number): ClosingTime | null =>
  listClosingTimes(team).find((closing) => closing.exchangeNumber === exchangeNumber) ?? null;

/** `closing.risk`, unless `now` is past the whole likely range with no record, so that the estimate has expired. */
export const getClosingRisk = (closing: ClosingTime, now: number): ClosingRisk =>
  'latestArrivalAt' in closing && now > closing.latestArrivalAt ? 'unrecorded' : closing.risk;

const listPendingClosingTimes = (team: Team): PendingClosingTime[] =>
  listClosingTimes(team).filter((closing) => 'latestArrivalAt' in closing);

/** The margin in units of the range's late side, so that a near exchange and a far one compare by risk. */
const getRelativeMargin = ({ closesAt, arrivalAt, latestArrivalAt }: PendingClosingTime): number =>
  (closesAt - arrivalAt) / Math.max(1, latestArrivalAt - arrivalAt);

/** The closing time most at risk. One is dropped once `now` is past both it and its likely arrival. */
export function getTightestClosingTime(team: Team, now: number): ClosingTime | null {
  const [tightest] = listPendingClosingTimes(team)
    .filter(({ closesAt, arrivalAt }) => now <= Math.max(closesAt, arrivalAt))
    .sort((a, b) => getRelativeMargin(a) - getRelativeMargin(b));
  return tightest ?? null;
}

interface SafeStart {
  at: number;
  /** The first exchange whose closing time a later start would put at risk. */
  exchangeNumber: number;
}

/**
 * The latest start at which every closing time is `safe`, apart from any that no start makes safe. It is found by
 * bisection, because holds, restarts and darkness keep arrivals from moving one for one with the start. Null once the
 * race has started, while a gap hides an arrival, and where the start decides no closing time.
 */
export function getLatestSafeStart(team: Team, now: number): SafeStart | null {
  const closings = listClosingTimes(team);
  const isKnown = closings.length > 0 && closings.every(({ risk }) => risk !== 'unknown');
  if (!isKnown || getRaceStatus(team, now) !== 'planning') return null;

  const input = buildRaceInput(team);
  function listUnsafeClosings(step: number): ClosingTime[] {
    const { legs } = project({ ...input, startAt: step * START_STEP_MS });
    return closings.filter(
      ({ exchangeNumber, closesAt }) => (legs[exchangeNumber - 1]?.likely?.to ?? Infinity) > closesAt,
    );
  }

  let unsafeStep = Math.ceil(Math.max(...closings.map(({ closesAt }) => closesAt)) / START_STEP_MS) + 1;
  let safeStep = unsafeStep - START_SEARCH_MS / START_STEP_MS;
  const neverSafe = listUnsafeClosings(safeStep);
  let deciding: ClosingTime | undefined;
  while (unsafeStep - safeStep > 1) {
    const step = Math.floor((safeStep + unsafeStep) / 2);
    const unsafe = listUnsafeClosings(step).find((closing) => !neverSafe.includes(closing));
    if (unsafe) {
      unsafeStep = step;
      deciding = unsafe;
    } else safeStep = step;
  }
  return deciding ? { at: safeStep * START_STEP_MS, exchangeNumber: deciding.exchangeNumber } : null;
}
