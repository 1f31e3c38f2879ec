// How the team and each runner did, against what was projected.
import type { Leg, Member, Team } from '@/domain/entities';
import { getRaceStartAt, getLegRunner } from '@/domain/race';
import { getLegParts } from '@/domain/roster/assignments';
import { addTo } from '@/lib/collections';
import { SECOND_MS } from '@/lib/time';
import { cachePerTeam } from '@/projection/perTeam';
import { projectPlan } from '@/projection/plan';
import { type LegPlan, listLegPlans } from './legPlans';

/** A finished leg, or one runner's part of a shared one. */
export interface LegResult {
  leg: Leg;
  /** Null for the last part of a leg that changed runner twice. */
  distanceKm: number | null;
  isPart: boolean;
  /** Null if the running time is not known, as for a part, whose changeover has no record. */
  actualSec: number | null;
  varianceSec: number | null;
}

/** Times cover only the timed legs, and `distanceKm` only the known distances. Each is null with none. */
interface Totals {
  legs: readonly LegResult[];
  distanceKm: number | null;
  actualSec: number | null;
  paceSecPerKm: number | null;
  varianceSec: number | null;
  timedLegCount: number;
}

export interface RunnerResult extends Totals {
  /** Null for the legs that have no runner. */
  runner: Member | null;
}

interface Results extends Totals {
  isFinal: boolean;
  /** Whole seconds from the start to the latest real handoff, holds included. */
  elapsedSec: number | null;
  /** The team's running time less what the efforts alone project for the same legs. */
  planVarianceSec: number | null;
  /** Those who have finished a leg, in running order. */
  runners: readonly RunnerResult[];
}

function sumKnown(values: readonly (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? known.reduce((sum, value) => sum + value) : null;
}

function getTotals(legs: readonly LegResult[]): Totals {
  const timedLegs = legs.filter(({ actualSec, distanceKm }) => actualSec !== null && !!distanceKm);
  const actualSec = sumKnown(timedLegs.map((leg) => leg.actualSec));
  const timedKm = sumKnown(timedLegs.map((leg) => leg.distanceKm));
  return {
    legs,
    distanceKm: sumKnown(legs.map((leg) => leg.distanceKm)),
    actualSec,
    paceSecPerKm: actualSec && timedKm && actualSec / timedKm,
    varianceSec: sumKnown(timedLegs.map((leg) => leg.varianceSec)),
    timedLegCount: timedLegs.length,
  };
}

/** True if the leg's record marks the end of a hold, and so not the runner's arrival. */
const includesHold = ({ times }: LegPlan): boolean => times.formUse === 'tappedAtHoldEnd';

const UNTIMED = { actualSec: null, varianceSec: null };

function toLegResult(plan: LegPlan): LegResult {
  const { actualSec, varianceSec } = includesHold(plan) ? UNTIMED : plan.times;
  return { leg: plan.leg, distanceKm: plan.leg.distanceKm ?? 0, isPart: false, actualSec, varianceSec };
}

function listRunnerResults(team: Team, plans: readonly LegPlan[]): RunnerResult[] {
  const legsByRunner = new Map<Member | null, LegResult[]>();
  for (const plan of plans) {
    const result = toLegResult(plan);
    const starter = plan.start.runner;
    const finisher = getLegRunner(team, plan.leg);
    if (starter && starter !== finisher) {
      const part = { ...result, ...UNTIMED, isPart: true };
      const { firstKm, lastKm } = getLegParts(plan.leg);
      addTo(legsByRunner, starter, { ...part, distanceKm: firstKm });
      addTo(legsByRunner, finisher, { ...part, distanceKm: lastKm });
    } else {
      addTo(legsByRunner, finisher, result);
    }
  }
  return [...legsByRunner].map(([runner, legs]) => ({ runner, ...getTotals(legs) }));
}

const getRunnerArrivalAt = (plan: LegPlan): number | null =>
  (includesHold(plan) ? null : plan.times.actualArrivalAt) ?? plan.times.bestArrivalAt;

/** The time that holds added between `plans`, less the time that restarts saved. */
function sumWaitingMs(team: Team, plans: readonly LegPlan[]): number {
  const waitsMs = plans.map(({ start: { expectedAt } }, index) => {
    const previous = plans[index - 1];
    const readyAt = previous ? getRunnerArrivalAt(previous) : getRaceStartAt(team);
    return expectedAt === null || readyAt === null ? null : expectedAt - readyAt;
  });
  return sumKnown(waitsMs) ?? 0;
}

/** The running time of the finished `plans`, less their projection from the efforts alone. */
function getPlanVarianceSec(team: Team, plans: readonly LegPlan[], last: LegPlan): number | null {
  const plannedAt = projectPlan(team).legs[last.leg.number - 1]?.bestArrivalAt ?? null;
  const arrivalAt = getRunnerArrivalAt(last);
  if (plannedAt === null || arrivalAt === null) return null;
  return (arrivalAt - sumWaitingMs(team, plans) - plannedAt) / SECOND_MS;
}

export const getResults = cachePerTeam((team): Results => {
  const allPlans = listLegPlans(team);
  const plans = allPlans.slice(0, allPlans.findLastIndex(({ times }) => times.actualArrivalAt !== null) + 1);
  const last = plans.at(-1);
  const elapsedMs = (last?.times.actualArrivalAt ?? 0) - getRaceStartAt(team);
  return {
    isFinal: last !== undefined && plans.length === allPlans.length,
    elapsedSec: elapsedMs > 0 ? Math.floor(elapsedMs / SECOND_MS) : null,
    planVarianceSec: last && elapsedMs > 0 ? getPlanVarianceSec(team, plans, last) : null,
    runners: listRunnerResults(team, plans),
    ...getTotals(plans.map(toLegResult)),
  };
});
