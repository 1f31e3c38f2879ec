// When, where and why each leg starts, and the window in which it should end.
import type { Leg, Member, Team, Van } from '@/domain/entities';
import { type Exchange, getExchange, getTransferMin } from '@/domain/exchange';
import { getLegStartTimes, getStartingRunner } from '@/domain/race';
import { MINUTE_MS } from '@/lib/time';
import { type LegProjection, projectTeam } from '@/projection';
import { cachePerTeam } from '@/projection/perTeam';
import { getLegVan } from './legVans';

export interface LegStart {
  /** Always the exchange before the leg's end, also after a skipped leg. */
  exchange: Exchange;
  reason: 'start' | 'handoff' | 'restart' | 'skippedLeg';
  /** Who sets off. On a shared leg, the first of its two runners. */
  runner: Member | null;
  /** The van that drops `runner`. */
  van: Van | null;
  /** The last leg before this one that is run. */
  previousLeg: Leg | null;
  /** `runner` arrives here from the previous leg and runs on. */
  isContinuation: boolean;
  expectedAt: number | null;
  /** `expectedAt` is neither a projection nor the stand-in for a mistimed record. */
  isExact: boolean;
  /** The early start, or the previous leg's `saferArrivalAt` where that applies. */
  readyByAt: number | null;
  restartAt: number | null;
  /** Null unless a hold can delay the start. */
  holdEndsAt: number | null;
  /** When the runner counts as having set off without a record. Null if only a handoff starts the leg. */
  releasedAt: number | null;
}

export interface LegPlan {
  leg: Leg;
  times: LegProjection;
  /** The van that collects the runner. */
  van: Van | null;
  start: LegStart;
  /** Set if finished legs show that the runner may arrive well before the early arrival. */
  saferArrivalAt: number | null;
  /** The end of the likely range. */
  overdueAt: number | null;
}

function getStartReason(previous: LegPlan | undefined, skippedLegs: Leg[], isRestart: boolean) {
  if (!previous) return 'start';
  if (skippedLegs.length > 0) return 'skippedLeg';
  return isRestart ? 'restart' : 'handoff';
}

/** `legs` are any skipped legs and the leg after them, which inherits their holds and restarts. */
function getStartOverrides(legs: Leg[], { startAt, earlyStartAt }: LegProjection) {
  const startTimes = legs.map(getLegStartTimes);
  const restartIndex = startTimes.findLastIndex(({ leftAt }) => leftAt !== null);
  const holdEndsAt = Math.max(
    ...startTimes.slice(Math.max(0, restartIndex)).map((times) => times.holdEndsAt ?? -1),
  );
  return {
    restartAt: restartIndex >= 0 ? startAt : null,
    holdEndsAt: holdEndsAt >= (earlyStartAt ?? 0) ? holdEndsAt : null,
  };
}

/** The likely end of the drive around the skipped legs that follow `leg`. */
function getTransferEndAt(team: Team, { leg, times }: LegPlan, holdEndsAt: number | null): number | null {
  const arrivalAt = times.arrivedAt ?? times.likely?.at;
  if (arrivalAt === undefined) return null;
  return Math.max(arrivalAt + getTransferMin(team, leg) * MINUTE_MS, holdEndsAt ?? 0);
}

function buildLegStart(team: Team, leg: Leg, times: LegProjection, previous: LegPlan | undefined): LegStart {
  const { startAt, earlyStartAt } = times;
  const skippedLegs = team.legs.slice(previous?.leg.number ?? 0, leg.number - 1);
  const { restartAt, holdEndsAt } = getStartOverrides([...skippedLegs, leg], times);
  const reason = getStartReason(previous, skippedLegs, restartAt !== null);
  const runner = getStartingRunner(team, leg);
  const isRetimed = restartAt === null && team.handoffs[previous?.leg.number ?? 0]?.actualAt !== undefined;
  const hasFixedTime = !previous || restartAt !== null;
  const saferStartAt = hasFixedTime ? null : previous.saferArrivalAt;
  const transferEndAt =
    previous && reason === 'skippedLeg' ? getTransferEndAt(team, previous, holdEndsAt) : null;
  return {
    exchange: getExchange(team, leg.number - 1),
    reason,
    runner,
    van: runner?.van ?? getLegVan(team, leg),
    previousLeg: previous?.leg ?? null,
    isContinuation: reason === 'handoff' && runner !== null && runner.id === previous?.leg.runnerId,
    expectedAt: startAt,
    isExact: times.isStartKnown && !isRetimed,
    readyByAt: saferStartAt === null ? earlyStartAt : Math.max(saferStartAt, holdEndsAt ?? 0),
    restartAt,
    holdEndsAt,
    releasedAt: hasFixedTime ? startAt : transferEndAt,
  };
}

/** Every leg that is run, in course order. */
export const listLegPlans = cachePerTeam((team): readonly LegPlan[] => {
  const { legs, reached } = projectTeam(team);
  const plans: LegPlan[] = [];
  for (const times of legs) {
    const leg = team.legs[times.number - 1];
    if (!leg || leg.skipped) continue;
    plans.push({
      leg,
      times,
      van: getLegVan(team, leg),
      start: buildLegStart(team, leg, times, plans.at(-1)),
      saferArrivalAt: leg.number > reached ? (times.likely?.safeAt ?? null) : null,
      overdueAt: times.likely && times.likely.to,
    });
  }
  return plans;
});

/** Null for a skipped leg. */
export const getLegPlan = (team: Team, legNumber: number): LegPlan | null =>
  listLegPlans(team).find(({ leg }) => leg.number === legNumber) ?? null;

export const isLegOverdue = ({ times, overdueAt }: LegPlan, now: number): boolean =>
  times.arrivedAt === null && overdueAt !== null && now > overdueAt;

/** The end of the hold, or the restart time, for which the runner is still waiting at `now`. */
export function getHeldUntil({ holdEndsAt, restartAt }: LegStart, now: number): number | null {
  const setsOffAt = holdEndsAt ?? restartAt;
  return setsOffAt !== null && setsOffAt > now ? setsOffAt : null;
}
