// Fits the priors by coordinate descent: the means for the least error, then the range for the best coverage.
import { roundTo } from '@/lib/number';
import { PRIORS, type Priors } from '@/projection/likely/priors';
import type { SplitRace } from './races';
import { listSamples, listSnapshots, type Sample, type Snapshot } from './replay';
import { getMean } from './score';
import { getEventName, groupTeams, hasKnownRunners } from './splits';

type Terrain = keyof typeof PRIORS;

export type FittedValues = Partial<
  Omit<Priors['means'], 'team'> & Pick<Priors, 'legDeviation' | 'conditionsDeviation'>
>;

/**
 * A fit starts from small effects and a narrow range, never from the shipped values. The trail data is too small to
 * fit a range on, and only one of its races has elevation.
 */
const SEARCHES: Record<Terrain, Record<'initial' | 'meanSteps' | 'rangeSteps', FittedValues>> = {
  road: {
    initial: { fatigue: 0.02, hills: 1, legDeviation: 0.07, conditionsDeviation: 0.01 },
    meanSteps: { fatigue: 0.002, hills: 0.5 },
    rangeSteps: { legDeviation: 0.002, conditionsDeviation: 0.002 },
  },
  trail: { initial: { fatigue: 0.02, night: 0 }, meanSteps: { fatigue: 0.01, night: 0.01 }, rangeSteps: {} },
};
const FITTED_HORIZONS = ['next', 'sixAhead', 'finish'] as const;
/** Limits on the road range's mean width, a little inside the published 30%, 14% and 12%. */
const MAX_ROAD_WIDTHS = { next: 0.297, sixAhead: 0.139, finish: 0.119 };
/** Each event is sampled down to this many handoffs, which keeps a fit to seconds. */
const MAX_SNAPSHOTS = { finish: 150, other: 400 };

export function buildPriors(terrain: Terrain, values: FittedValues): Priors {
  const shipped = PRIORS[terrain];
  const {
    legDeviation = shipped.legDeviation,
    conditionsDeviation = shipped.conditionsDeviation,
    ...means
  } = values;
  return { ...shipped, legDeviation, conditionsDeviation, means: { ...shipped.means, ...means } };
}

interface Metrics {
  count: number;
  error: number;
  width: number;
  /** The mean distance from the range to the actual arrival, which is 0 inside it. */
  miss: number;
}

const measureSamples = (samples: Sample[]): Metrics => ({
  count: samples.length,
  error: getMean(samples, ({ likelySec, actualSec }) => Math.abs(likelySec / actualSec - 1)),
  width: getMean(
    samples,
    ({ likelyFromSec, likelyToSec, bestSec }) => (likelyToSec - likelyFromSec) / bestSec,
  ),
  miss: getMean(
    samples,
    ({ likelyFromSec, likelyToSec, actualSec, bestSec }) =>
      Math.max(0, likelyFromSec - actualSec, actualSec - likelyToSec) / bestSec,
  ),
});

function poolMetrics(parts: Metrics[]): Metrics {
  const nonEmpty = parts.filter(({ count }) => count > 0);
  const count = nonEmpty.reduce((sum, part) => sum + part.count, 0);
  const pool = (key: keyof Metrics) =>
    nonEmpty.reduce((sum, part) => sum + (part[key] * part.count) / count, 0);
  return { count, error: pool('error'), width: pool('width'), miss: pool('miss') };
}

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const getBucket = (index: number) => Math.floor((index * maxCount) / items.length);
  return items.filter((_, index) => getBucket(index) !== getBucket(index - 1));
}

function listFittedSnapshots(teams: SplitRace[]): Snapshot[] {
  const snapshots = teams.flatMap((team) =>
    listSnapshots(team).flatMap((snapshot) => {
      const targets = snapshot.targets.filter(
        ({ hasEveryoneRun, horizon }) => hasEveryoneRun && (horizon !== 'next' || hasKnownRunners(team)),
      );
      return targets.length > 0 ? { ...snapshot, targets } : [];
    }),
  );
  const hasFinish = ({ targets }: Snapshot) => targets.some(({ horizon }) => horizon === 'finish');
  return [
    ...sampleEvenly(snapshots.filter(hasFinish), MAX_SNAPSHOTS.finish),
    ...sampleEvenly(
      snapshots.filter((snapshot) => !hasFinish(snapshot)),
      MAX_SNAPSHOTS.other,
    ),
  ];
}

/** Takes the single step that lowers `getLoss` most, until none does. */
function descend(
  initial: FittedValues,
  steps: FittedValues,
  getLoss: (values: FittedValues) => number,
): FittedValues {
  const neighbors = (Object.entries(steps) as [keyof FittedValues, number][]).flatMap(([key, step]) =>
    [step, -step].map((change) => ({
      ...initial,
      [key]: Math.max(0, roundTo((initial[key] ?? 0) + change, 3)),
    })),
  );
  const best = neighbors.reduce((a, b) => (getLoss(b) < getLoss(a) ? b : a), initial);
  return best === initial ? best : descend(best, steps, getLoss);
}

/** Returns a function that fits on the `terrain` events in `races`, from `initial` and without `excludedEvent`. */
export function createFitter(races: readonly SplitRace[], terrain: Terrain) {
  const teamsByEvent = groupTeams(
    races.filter((race) => race.terrain === terrain),
    getEventName,
  );
  // Fits that leave out different events try mostly the same values, so each event caches its metrics.
  const events = teamsByEvent.map(([name, teams]) => {
    const snapshots = listFittedSnapshots(teams);
    const cache = new Map<string, Metrics[]>();
    function measure(values: FittedValues): Metrics[] {
      const key = JSON.stringify(values);
      const cached = cache.get(key);
      if (cached) return cached;
      const samples = listSamples(snapshots, buildPriors(terrain, values));
      const metrics = FITTED_HORIZONS.map((horizon) =>
        measureSamples(samples.filter((sample) => sample.horizon === horizon)),
      );
      cache.set(key, metrics);
      return metrics;
    }
    return { name, measure };
  });

  return (excludedEvent?: string, initial = SEARCHES[terrain].initial): FittedValues => {
    const included = events.filter(({ name }) => name !== excludedEvent);
    const sumOverHorizons =
      (getLoss: (metrics: Metrics, maxWidth: number) => number) => (values: FittedValues) =>
        FITTED_HORIZONS.reduce((sum, horizon, index) => {
          const metrics = poolMetrics(included.flatMap(({ measure }) => measure(values)[index] ?? []));
          return sum + getLoss(metrics, MAX_ROAD_WIDTHS[horizon]);
        }, 0);
    const getMeanLoss = sumOverHorizons(({ error }) => error);
    const getRangeLoss = sumOverHorizons(({ width, miss }, maxWidth) => (width > maxWidth ? Infinity : miss));
    const { meanSteps, rangeSteps } = SEARCHES[terrain];
    return descend(descend(initial, meanSteps, getMeanLoss), rangeSteps, getRangeLoss);
  };
}
