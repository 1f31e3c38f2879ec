// Closing times, each compared with the likely arrival at its exchange.
import type { Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getRaceStartAt, getRaceStatus } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { perTeam } from '@/projection/perTeam';
import { type LegPlan, listLegPlans } from './legPlans';

/** Organisers hand out start times in round minutes. */
const START_STEP_MS = 5 * MINUTE_MS;

type ClosingOutlook =
  /** A gap in the plan hides the arrival, or the race has passed the exchange without a record. */
  | { risk: 'unknown' | 'passed' }
  | { risk: 'made' | 'missed'; arrivalAt: number }
  /** `safe`: the whole likely range is in time. `tight`: only the likely arrival is. `late`: it is not. */
  | { risk: 'safe' | 'tight' | 'late'; arrivalAt: number; latestArrivalAt: number };

export type ClosingTime = ClosingOutlook & { exchangeNumber: number; closesAt: number };
type PendingClosingTime = Extract<ClosingTime, { latestArrivalAt: number }>;

function getOutlook({ times }: LegPlan, closesAt: number, reached: number): ClosingOutlook {
  const { number, actualArrivalAt, likely } = times;
  if (actualArrivalAt !== null)
    return { risk: actualArrivalAt <= closesAt ? 'made' : 'missed', arrivalAt: actualArrivalAt };
  if (number <= reached) return { risk: 'passed' };
  if (!likely) return { risk: 'unknown' };
  const risk = likely.to <= closesAt ? 'safe' : likely.at <= closesAt ? 'tight' : 'late';
  return { risk, arrivalAt: likely.at, latestArrivalAt: likely.to };
}

/** In course order. Nobody runs to the end of a skipped leg, so its closing time is omitted. */
export const listClosingTimes = perTeam((team): readonly ClosingTime[] =>
  listLegPlans(team).flatMap((plan) => {
    const { number: exchangeNumber, closesAt } = getExchange(team, plan.leg.number);
    if (closesAt === null) return [];
    return { exchangeNumber, closesAt, ...getOutlook(plan, closesAt, projectTeam(team).reached) };
  }),
);

export const getClosingTime = (team: Team, exchangeNumber: number): ClosingTime | null =>
  listClosingTimes(team).find((closing) => closing.exchangeNumber === exchangeNumber) ?? null;

const listPendingClosingTimes = (team: Team): PendingClosingTime[] =>
  listClosingTimes(team).filter((closing) => 'latestArrivalAt' in closing);

/** The margin in units of the range's late side, so that a near exchange and a far one compare by risk. */
const getRelativeMargin = ({ closesAt, arrivalAt, latestArrivalAt }: PendingClosingTime): number =>
  (closesAt - arrivalAt) / (latestArrivalAt - arrivalAt);

/** The closing time most at risk. One is dropped once `now` is past both it and its likely arrival. */
export function getTightestClosingTime(team: Team, now: number): ClosingTime | null {
  const [tightest] = listPendingClosingTimes(team)
    .filter(({ closesAt, arrivalAt }) => now <= Math.max(closesAt, arrivalAt))
    .sort((a, b) => getRelativeMargin(a) - getRelativeMargin(b));
  return tightest ?? null;
}

/**
 * The latest start at which every closing time is `safe`, and the exchange that decides it. Null once the race has
 * started. Closing times from the first restart on are ignored, because the start cannot move those arrivals.
 */
export function getLatestSafeStart(team: Team, now: number): { at: number; exchangeNumber: number } | null {
  if (getRaceStatus(team, now) !== 'planning') return null;
  const restart = listLegPlans(team).find(({ start }) => start.restartAt !== null);
  const dependsOnStart = ({ exchangeNumber }: ClosingTime) =>
    exchangeNumber < (restart?.leg.number ?? Infinity);
  if (listClosingTimes(team).some((closing) => dependsOnStart(closing) && closing.risk === 'unknown'))
    return null;

  const getSlackMs = ({ closesAt, latestArrivalAt }: PendingClosingTime) => closesAt - latestArrivalAt;
  const [deciding] = listPendingClosingTimes(team)
    .filter(dependsOnStart)
    .sort((a, b) => getSlackMs(a) - getSlackMs(b));
  if (!deciding) return null;
  const latestAt = getRaceStartAt(team) + getSlackMs(deciding);
  return {
    at: Math.floor(latestAt / START_STEP_MS) * START_STEP_MS,
    exchangeNumber: deciding.exchangeNumber,
  };
}
