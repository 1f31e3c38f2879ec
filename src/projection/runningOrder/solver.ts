// Minimum-cost assignment of runners to slots, with a penalty for each given pair that ends up in different vans.
import type { Van } from '@/domain/entities';

/** The exact search takes n × 2^n steps, which is 229,376 for this many slots. */
export const MAX_EXACT_SLOTS = 14;
/** With more slots, each pair of blocks of this size is solved exactly in turn, for a bounded number of passes. */
const BLOCK_SIZE = 3;
const MAX_PASSES = 6;

/** Runner i starts in slot i. */
export interface AssignmentProblem {
  /** `costs[slot][runner]`, as integers, so that equal sums compare equal. */
  costs: readonly (readonly number[])[];
  slotVans: readonly Van[];
  /** The slots whose runners may move. */
  freeSlots: readonly number[];
  pairs: readonly { runner: number; partner: number }[];
  splitPairCost: number;
}

/**
 * `order` with the runners of `slotSubset` rearranged optimally among those slots. Dynamic programming over subsets:
 * `minCosts[mask]` is the least cost of putting the runners in `mask` in the first slots. The slots of van 1 come first,
 * so a mask that exactly fills them decides everyone's van, and is charged for the split pairs.
 */
function optimizeSlots(
  problem: AssignmentProblem,
  order: readonly number[],
  slotSubset: readonly number[],
): number[] {
  const { costs, slotVans, splitPairCost } = problem;
  const vanOneSlots = slotSubset.filter((slot) => slotVans[slot] === 1);
  const slots = [...vanOneSlots, ...slotSubset.filter((slot) => slotVans[slot] === 2)];
  const runners = slots.flatMap((slot) => order[slot] ?? []);
  const masksByRunner = new Int32Array(order.length);
  runners.forEach((runner, bit) => (masksByRunner[runner] = 1 << bit));

  function createVanOneTest(runner: number): (mask: number) => boolean {
    const runnerMask = masksByRunner[runner];
    if (runnerMask) return (mask) => (mask & runnerMask) !== 0;
    const isFixedInVanOne = slotVans[order.indexOf(runner)] === 1;
    return () => isFixedInVanOne;
  }
  const pairTests = problem.pairs
    .filter(({ runner, partner }) => masksByRunner[runner] || masksByRunner[partner])
    .map(({ runner, partner }) => ({
      isRunnerInVanOne: createVanOneTest(runner),
      isPartnerInVanOne: createVanOneTest(partner),
    }));
  const countSplitPairs = (mask: number) =>
    pairTests.filter((pair) => pair.isRunnerInVanOne(mask) !== pair.isPartnerInVanOne(mask)).length;

  const costsByBit = slots.map((slot) => runners.map((runner) => costs[slot]?.[runner] ?? 0));
  const maskCount = 1 << runners.length;
  const minCosts = new Float64Array(maskCount);
  const lastBits = new Uint8Array(maskCount);
  const bitCounts = new Uint8Array(maskCount);
  for (let mask = 1; mask < maskCount; mask++) {
    const bitCount = (bitCounts[mask >> 1] ?? 0) + (mask & 1);
    const slotCosts = costsByBit[bitCount - 1] ?? [];
    let minCost = Infinity;
    for (let bit = 0; bit < slotCosts.length; bit++) {
      if ((mask & (1 << bit)) === 0) continue;
      const cost = (minCosts[mask ^ (1 << bit)] ?? 0) + (slotCosts[bit] ?? 0);
      if (cost > minCost) continue;
      // Among equal costs the highest bit wins, which keeps the current order if it is optimal.
      minCost = cost;
      lastBits[mask] = bit;
    }
    bitCounts[mask] = bitCount;
    minCosts[mask] = minCost + (bitCount === vanOneSlots.length ? countSplitPairs(mask) * splitPairCost : 0);
  }

  const result = [...order];
  let mask = maskCount - 1;
  for (const slot of [...slots].reverse()) {
    const bit = lastBits[mask] ?? 0;
    result[slot] = runners[bit] ?? 0;
    mask ^= 1 << bit;
  }
  return result;
}

/** The runner of each slot. It is optimal for up to `MAX_EXACT_SLOTS` free slots, and never worse than the start. */
export function solveAssignment(problem: AssignmentProblem): number[] {
  const { freeSlots, slotVans } = problem;
  let order = slotVans.map((_, slot) => slot);
  if (freeSlots.length <= MAX_EXACT_SLOTS) return optimizeSlots(problem, order, freeSlots);

  const blocks = Array.from({ length: Math.ceil(freeSlots.length / BLOCK_SIZE) }, (_, index) =>
    freeSlots.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
  );
  const subsets = blocks.flatMap((block, index) =>
    blocks.slice(index + 1).map((other) => [...block, ...other]),
  );
  // A subset is solved again only if its runners have changed since.
  const getRunnersKey = (subset: readonly number[]) => subset.map((slot) => order[slot]).join();
  const solvedKeys = new Map<readonly number[], string>();
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    for (const subset of subsets) {
      if (solvedKeys.get(subset) === getRunnersKey(subset)) continue;
      order = optimizeSlots(problem, order, subset);
      solvedKeys.set(subset, getRunnersKey(subset));
    }
  }
  return order;
}
