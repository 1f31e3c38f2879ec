// Replays a race: after each handoff, what the engine and two spreadsheet baselines predict, and what happened.
import { SECOND_MS } from '@/lib/time';
import { project } from '@/projection/engine';
import { getHeatFactor, getHillsSec } from '@/projection/legTime';
import { estimateLikelyArrivals } from '@/projection/likely/arrivals';
import type { Priors } from '@/projection/likely/priors';
import type { LegProjection, RaceInput } from '@/projection/types';
import { buildSplitInput, type SplitRace } from './races';

/** `finish` is predicted once, as its phase begins; `finishThroughout` after every handoff. */
export const HORIZONS = ['next', 'sixAhead', 'finish', 'finishThroughout'] as const;
export type Horizon = (typeof HORIZONS)[number];

/** One arrival to predict. Seconds are counted from the handoff at which the prediction is made. */
interface Target {
  horizon: Horizon;
  legIndex: number;
  hasEveryoneRun: boolean;
  actualSec: number;
  bestSec: number;
  earlySec: number;
  /** The pace of the effort, or else of the runner's first leg, × distance. */
  flatSec: number;
  /** The runner's average pace so far × distance. */
  updatedSec: number;
}

export interface Sample extends Target {
  likelySec: number;
  likelyFromSec: number;
  likelyToSec: number;
}

/** The race as known at one handoff. It does not depend on the priors, so a fit reuses it. */
export interface Snapshot {
  input: RaceInput;
  legs: readonly LegProjection[];
  handoffAt: number;
  targets: Target[];
}

/** For a runner with no effort, the one that gives exactly their first leg. */
export function solveEfforts(race: SplitRace): SplitRace {
  const runners = race.runners.map((runner) => {
    const first = race.legs.find((leg) => leg.runner === runner.id);
    if ((runner.effortKm && runner.effortSec) || !first?.actualSec) return runner;
    const terrain = { gainM: first.gainM ?? 0, lossM: first.lossM ?? 0, tempC: first.tempC ?? null };
    const effortSec = Math.max(0, first.actualSec / getHeatFactor(terrain.tempC) - getHillsSec(terrain));
    return { ...runner, effortKm: first.km, effortSec };
  });
  return { ...race, runners };
}

const countLegsUntilAllRun = ({ legs }: SplitRace, runners: SplitRace['runners']): number =>
  Math.max(0, ...runners.map(({ id }) => legs.findIndex(({ runner }) => runner === id) + 1));

/** Cumulative times from leg `doneCount`, as a spreadsheet has them. They end before the first untimed leg. */
function listBaselines({ runners, legs }: SplitRace, doneCount: number) {
  const getPace = (timed: SplitRace['legs']) =>
    timed.reduce((sum, { actualSec }) => sum + (actualSec ?? 0), 0) /
    timed.reduce((sum, { km }) => sum + (km ?? 0), 0);
  const paces = new Map(
    runners.map(({ id, effortKm, effortSec }) => {
      const finished = legs.slice(0, doneCount).filter((leg) => leg.runner === id && leg.actualSec && leg.km);
      const flat = effortKm && effortSec ? effortSec / effortKm : getPace(finished.slice(0, 1));
      return [id, { flat, updated: finished.length > 0 ? getPace(finished) : flat }];
    }),
  );
  const baselines = [];
  let [actualSec, flatSec, updatedSec] = [0, 0, 0];
  for (const leg of legs.slice(doneCount)) {
    const pace = paces.get(leg.runner ?? '');
    if (!pace || !leg.km || !leg.actualSec) break;
    actualSec += leg.actualSec;
    flatSec += pace.flat * leg.km;
    updatedSec += pace.updated * leg.km;
    baselines.push({ actualSec, flatSec, updatedSec });
  }
  return baselines;
}

export function listSnapshots(race: SplitRace): Snapshot[] {
  const fullInput = buildSplitInput(solveEfforts(race));
  const allRunCount = countLegsUntilAllRun(race, race.runners);
  // A solved effort reveals its leg's time, so predictions start after the last such leg.
  const firstCount = countLegsUntilAllRun(
    race,
    race.runners.filter(({ effortKm, effortSec }) => !effortKm || !effortSec),
  );
  const snapshots: Snapshot[] = [];
  for (let doneCount = firstCount; doneCount < race.legs.length; doneCount++) {
    const handoffAt =
      doneCount === 0 ? fullInput.startAt : (fullInput.legs[doneCount - 1]?.arrivedAt ?? null);
    if (handoffAt === null) continue;
    const input = {
      ...fullInput,
      legs: fullInput.legs.map((leg, index) => (index < doneCount ? leg : { ...leg, arrivedAt: null })),
    };
    const { legs } = project(input);
    const baselines = listBaselines(race, doneCount);
    const legIndexes: Record<Horizon, number> = {
      next: doneCount,
      sixAhead: doneCount + 5,
      finish: doneCount === firstCount || doneCount === allRunCount ? legs.length - 1 : -1,
      finishThroughout: legs.length - 1,
    };
    const targets = HORIZONS.flatMap((horizon) => {
      const legIndex = legIndexes[horizon];
      const baseline = baselines[legIndex - doneCount];
      const { bestArrivalAt, earlyArrivalAt } = legs[legIndex] ?? {};
      if (!baseline || !bestArrivalAt || !earlyArrivalAt) return [];
      return {
        horizon,
        legIndex,
        hasEveryoneRun: doneCount >= allRunCount,
        bestSec: (bestArrivalAt - handoffAt) / SECOND_MS,
        earlySec: (earlyArrivalAt - handoffAt) / SECOND_MS,
        ...baseline,
      };
    });
    snapshots.push({ input, legs, handoffAt, targets });
  }
  return snapshots;
}

/** Adds the likely arrival to each target, by `priors` or else by the shipped ones. */
export const listSamples = (snapshots: readonly Snapshot[], priors?: Priors): Sample[] =>
  snapshots.flatMap(({ input, legs, handoffAt, targets }) => {
    const arrivals = priors
      ? estimateLikelyArrivals(input, legs, priors).arrivals
      : legs.map(({ likely }) => likely);
    return targets.flatMap((target) => {
      const likely = arrivals[target.legIndex];
      if (!likely) return [];
      return {
        likelySec: (likely.at - handoffAt) / SECOND_MS,
        likelyFromSec: (likely.from - handoffAt) / SECOND_MS,
        likelyToSec: (likely.to - handoffAt) / SECOND_MS,
        ...target,
      };
    });
  });
