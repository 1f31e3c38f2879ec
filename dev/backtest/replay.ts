// Replays a race: after each handoff, what the engine and two plain rivals would have said, and what happened.
import { SECOND_MS } from '@/lib/time';
import { project } from '@/projection/engine';
import { heatFactorAt, hillsSecOf } from '@/projection/legTime';
import { NO_STRETCH, type Stretch, stretchedBy } from '@/projection/likely';
import type { LegInput, LegProjection, RaceInput } from '@/projection/types';
import { inputOf, type SplitRace } from './races';

/** `finish` is asked once, as its phase begins; `finishThroughout` after every handoff. */
export const HORIZONS = ['next', 'sixAhead', 'finish', 'finishThroughout'] as const;
export type Horizon = (typeof HORIZONS)[number];

/** Seconds are counted from the handoff at which the question was asked. */
export interface Sample {
  horizon: Horizon;
  hasEveryoneRun: boolean;
  actualSec: number;
  bestSec: number;
  earlySec: number;
  likelyFromSec: number;
  likelyToSec: number;
  /** The pace of the effort, or else of the runner's first leg, × distance. */
  flatSec: number;
  /** The runner's average pace so far × distance. */
  updatedSec: number;
  stretch: Stretch;
}

/** For a runner with no effort, the one that gives exactly their first leg. */
function withSolvedEfforts(race: SplitRace): SplitRace {
  const runners = race.runners.map((runner) => {
    const first = race.legs.find((leg) => leg.runner === runner.id);
    if ((runner.effortKm && runner.effortSec) || !first?.actualSec) return runner;
    const terrain = { gainM: first.gainM ?? 0, lossM: first.lossM ?? 0, tempC: first.tempC ?? null };
    const effortSec = Math.max(0, first.actualSec / heatFactorAt(terrain.tempC) - hillsSecOf(terrain));
    return { ...runner, effortKm: first.km, effortSec };
  });
  return { ...race, runners };
}

/** How many legs it takes for all these runners to have run. */
const legsUntilAllRun = ({ legs }: SplitRace, runners: SplitRace['runners']): number =>
  Math.max(0, ...runners.map(({ id }) => legs.findIndex(({ runner }) => runner === id) + 1));

/** As a spreadsheet would have them, with nothing taken out for hills. */
const flatPaces = ({ runners, legs }: SplitRace) =>
  new Map<string | null, number>(
    runners.map(({ id, effortKm, effortSec }) => {
      const first = legs.find(({ runner }) => runner === id);
      return [id, effortKm && effortSec ? effortSec / effortKm : (first?.actualSec ?? 0) / (first?.km ?? 1)];
    }),
  );

type Answer = Omit<Sample, 'horizon' | 'hasEveryoneRun'>;

/** One answer for each leg still to run, or null where its arrival is unknown or cannot be projected. */
function answersAfter(
  input: RaceInput,
  paces: Map<string | null, number>,
  done: number,
  fromAt: number,
): (Answer | null)[] {
  const legs = input.legs.map((leg, index) => (index < done ? leg : { ...leg, arrivedAt: null }));
  const projected = project({ ...input, legs }).legs;
  const soFar = new Map<string | null, { sec: number; km: number }>();
  const since = (at: number) => (at - fromAt) / SECOND_MS;
  let [flatSec, updatedSec, stretch] = [0, 0, NO_STRETCH];

  function answer({ runnerId, distanceKm, arrivedAt }: LegInput, leg?: LegProjection): Answer | null {
    if (!leg || !distanceKm || leg.bestSec === null) return null;
    const run = soFar.get(runnerId);
    if (leg.number <= done) {
      if (leg.actualSec)
        soFar.set(runnerId, { sec: (run?.sec ?? 0) + leg.actualSec, km: (run?.km ?? 0) + distanceKm });
      return null;
    }
    const effortPace = paces.get(runnerId) ?? 0;
    flatSec += effortPace * distanceKm;
    updatedSec += (run ? run.sec / run.km : effortPace) * distanceKm;
    stretch = stretchedBy(stretch, leg.bestSec, leg.form.legsCounted === 0);
    if (arrivedAt === null || arrivedAt <= fromAt || stretch.sec === 0) return null;
    if (!leg.likely || !leg.bestArrivalAt || !leg.earlyArrivalAt) return null;
    return {
      actualSec: since(arrivedAt),
      bestSec: since(leg.bestArrivalAt),
      earlySec: since(leg.earlyArrivalAt),
      likelyFromSec: since(leg.likely.from),
      likelyToSec: since(leg.likely.to),
      flatSec,
      updatedSec,
      stretch,
    };
  }
  return input.legs.map((leg, index) => answer(leg, projected[index])).slice(done);
}

export function replay(race: SplitRace): Sample[] {
  const input = inputOf(withSolvedEfforts(race));
  const paces = flatPaces(race);
  const allRun = legsUntilAllRun(race, race.runners);
  // A solved effort gives its leg away, so nothing is asked until the last such leg is over.
  const firstAsked = legsUntilAllRun(
    race,
    race.runners.filter(({ effortKm, effortSec }) => !effortKm || !effortSec),
  );
  const samples: Sample[] = [];
  for (let done = firstAsked; done < input.legs.length; done++) {
    const fromAt = done === 0 ? input.startAt : (input.legs[done - 1]?.arrivedAt ?? null);
    if (fromAt === null) continue;
    // Past a leg with no time, the time that remained is not known.
    const untimed = race.legs.slice(done).findIndex(({ actualSec }) => !actualSec);
    const answers = answersAfter(input, paces, done, fromAt);
    if (untimed >= 0) answers.fill(null, untimed);
    const asked: Record<Horizon, Answer | null | undefined> = {
      next: answers[0],
      sixAhead: answers[5],
      finish: done === firstAsked || done === allRun ? answers.at(-1) : null,
      finishThroughout: answers.at(-1),
    };
    for (const horizon of HORIZONS) {
      const answer = asked[horizon];
      if (answer) samples.push({ ...answer, horizon, hasEveryoneRun: done >= allRun });
    }
  }
  return samples;
}
