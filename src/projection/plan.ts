// The plan is the projection from efforts alone, with no handoff, hold, restart or set pace.
import { SECOND_MS } from '@/lib/time';
import { project } from './engine';
import { cachePerTeam } from './perTeam';
import { buildRaceInput, projectTeam } from './projectTeam';

/** Seconds behind the plan at the end of a leg; below 0 is ahead. The three values are equal for an actual arrival. */
export interface PlanOffset {
  isActual: boolean;
  sec: number;
  fromSec: number;
  toSec: number;
}

export const projectPlan = cachePerTeam((team) => {
  const input = buildRaceInput(team);
  const legs = input.legs.map((leg) => ({
    ...leg,
    arrivedAt: null,
    actualArrivalAt: null,
    leftAt: null,
    holdEndsAt: null,
    paceSecPerKm: null,
  }));
  return project({ ...input, legs });
});

/** By leg index. Null for a skipped leg, after a gap in the plan, and where a handoff was missed or mistimed. */
export const listPlanOffsets = cachePerTeam((team): readonly (PlanOffset | null)[] => {
  const plan = projectPlan(team);
  const { legs, reached } = projectTeam(team);
  return legs.map(({ number, actualArrivalAt, likely }, index) => {
    const plannedAt = plan.legs[index]?.bestArrivalAt ?? null;
    const isActual = actualArrivalAt !== null;
    const arrival = isActual ? { at: actualArrivalAt, from: actualArrivalAt, to: actualArrivalAt } : likely;
    if (plannedAt === null || !arrival || (!isActual && number <= reached)) return null;
    return {
      isActual,
      sec: (arrival.at - plannedAt) / SECOND_MS,
      fromSec: (arrival.from - plannedAt) / SECOND_MS,
      toSec: (arrival.to - plannedAt) / SECOND_MS,
    };
  });
});
