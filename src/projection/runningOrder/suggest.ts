// Suggests a running order. It keeps the pins, then meets the wishes, then serves the goal, then moves the fewest runners.
import type { Team } from '@/domain/entities';
import type { Rotation } from '@/domain/roster/rotation';
import { reorderSlots } from '@/domain/roster/slotEdits';
import type { RecentEffort } from '../legTime';
import {
  getAssumedFitness,
  getFlatEquivalentKm,
  getLoadSec,
  getReferenceSec,
  getRunningSec,
  listSlotDetails,
  type SlotDetails,
} from './slots';
import { type AssignmentProblem, MAX_EXACT_SLOTS, solveAssignment } from './solver';
import { checkLoadWishes, getHeightLimits } from './wishes';

export type Goal = 'fair' | 'fastest';

// Each unit exceeds the sum of all smaller ones over 60 runners, and every total stays a safe integer.
const MOVE_COST = 1;
const GOAL_STEP_COST = 100;
const GOAL_STEP_COUNT = 1e7;
const WISH_STEP_COST = 1e11;

/** An unmet wish costs 100 steps, and up to 100 more by its excess, so that a near miss is preferred. */
const getWishCost = (excess: number): number =>
  excess > 0 ? Math.ceil(100 + 100 * excess) * WISH_STEP_COST : 0;

/** The sum of squared loads is least when the loads are most even. */
const getGoalValue = (goal: Goal, effort: RecentEffort, slot: SlotDetails): number =>
  goal === 'fair' ? getLoadSec(effort, slot) ** 2 : getRunningSec(effort, slot.legs);

function buildProblem(team: Team, slots: readonly SlotDetails[], goal: Goal): AssignmentProblem {
  const runners = slots.map(({ runner }) => runner);
  const assumedFitness = getAssumedFitness(team);
  const limits = getHeightLimits(slots);
  const partnerIndexes = runners.map(({ preferences }) =>
    runners.findIndex(({ id }) => id === preferences.rideWithId),
  );
  const goalValues = slots.map((slot) =>
    runners.map(({ fitness }) => getGoalValue(goal, fitness ?? assumedFitness, slot)),
  );
  const maxGoalValue = Math.max(1, ...goalValues.map((values) => Math.max(...values)));

  const costs = slots.map((slot, slotIndex) =>
    runners.map((runner, runnerIndex) => {
      const excesses = checkLoadWishes(runner, slot, limits).map(({ excess }) => excess);
      // A partner with no slot, such as a driver, stays in their van.
      const partner = team.membersById.get(runner.preferences.rideWithId ?? '');
      if (partner && partnerIndexes[runnerIndex] === -1) excesses.push(Number(partner.van !== slot.van));
      const goalShare = (goalValues[slotIndex]?.[runnerIndex] ?? 0) / maxGoalValue;
      return (
        excesses.reduce((sum, excess) => sum + getWishCost(excess), 0) +
        Math.round(goalShare * GOAL_STEP_COUNT) * GOAL_STEP_COST +
        (slotIndex === runnerIndex ? 0 : MOVE_COST)
      );
    }),
  );
  return {
    costs,
    slotVans: slots.map(({ van }) => van),
    freeSlots: slots.flatMap(({ isPinned }, index) => (isPinned ? [] : index)),
    pairs: partnerIndexes.flatMap((partner, runner) => (partner < 0 ? [] : { runner, partner })),
    splitPairCost: getWishCost(1),
  };
}

export interface Suggestion {
  goal: Goal;
  rotation: Rotation;
  /** False if there were too many runners to search exactly. */
  isOptimal: boolean;
  movedCount: number;
  /** By slot, from 1: how fast its runner is, and how hard (fair) or long (fastest) the slot is. Ties share a rank. */
  ranks: { speed: number; demand: number }[];
  /** The running time saved against the order that was given. Negative if the suggestion is slower. */
  savedSec: number;
  /** By slot. */
  runningSecs: number[];
}

const getRanks = (values: readonly number[]): number[] =>
  values.map((value) => 1 + values.filter((other) => other > value + 1e-6).length);

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export function suggestOrder(team: Team, current: Rotation, goal: Goal): Suggestion {
  const currentSlots = listSlotDetails(team, current);
  const problem = buildProblem(team, currentSlots, goal);
  const order = solveAssignment(problem);
  const runnerIds = order.flatMap((index) => currentSlots[index]?.runnerId ?? []);
  const rotation = { ...current, slots: reorderSlots(current.slots, runnerIds) };

  const slots = listSlotDetails(team, rotation);
  const assumedFitness = getAssumedFitness(team);
  const getSlotSec = ({ runner, legs }: SlotDetails) => getRunningSec(runner.fitness ?? assumedFitness, legs);
  const runningSecs = slots.map(getSlotSec);
  const speedRanks = getRanks(slots.map(({ runner }) => -getReferenceSec(runner.fitness ?? assumedFitness)));
  const demandRanks = getRanks(
    slots.map((slot) => (goal === 'fair' ? getFlatEquivalentKm(slot) : slot.distanceKm)),
  );
  return {
    goal,
    rotation,
    isOptimal: problem.freeSlots.length <= MAX_EXACT_SLOTS,
    movedCount: order.filter((runnerIndex, slotIndex) => runnerIndex !== slotIndex).length,
    ranks: speedRanks.map((speed, index) => ({ speed, demand: demandRanks[index] ?? 1 })),
    savedSec: sum(currentSlots.map(getSlotSec)) - sum(runningSecs),
    runningSecs,
  };
}
