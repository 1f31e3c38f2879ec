// The legs that a runner has left at a given instant. They follow from the van's stops, so the two always agree.
import type { Member, Team } from '@/domain/entities';
import { getHeldUntil, type LegPlan } from './legPlans';
import { listRemainingStops } from './vanStatus';

interface RunnerLeg {
  plan: LegPlan;
  state: 'upcoming' | 'running';
}

/** In course order. Omits the legs from which `runner` is out, even if they have not been reassigned. */
export function listRemainingLegs(team: Team, runner: Member, now: number): RunnerLeg[] {
  const stops = listRemainingStops(team, runner.van, now);
  const undelivered = new Set(stops.map(({ drop }) => drop));
  return stops.flatMap(({ incoming: plan }): RunnerLeg | [] => {
    if (plan?.leg.runnerId !== runner.id || plan.leg.number >= (runner.outFromLeg ?? Infinity)) return [];
    const isAwaitingStart = undelivered.has(plan) && now < (plan.start.releasedAt ?? Infinity);
    const isHeld = getHeldUntil(plan.start, now) !== null;
    return { plan, state: isAwaitingStart || isHeld ? 'upcoming' : 'running' };
  });
}
