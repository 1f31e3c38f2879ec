// Fits the likely range: of all ranges within the width limits, the one that real arrivals miss by least.
import { addTo } from '@/lib/collections';
import { marginSec, type Spread, type Spreads, type Stretch } from '@/projection/likely';
import type { SplitRace } from './races';
import { type Horizon, replay, type Sample } from './replay';
import { meanOf } from './score';

/** The most that the range's mean width may be, as a share of the time remaining, once every runner has run. */
const WIDTH_LIMITS: [Horizon, number][] = [
  ['next', 0.32],
  ['sixAhead', 0.16],
  ['finish', 0.13],
];
/** Width depends a little on the course, so the fit stays this far inside each limit. */
const HEADROOM = 0.003;
/** A judgement: a whole team can have a good night, though one overnight team is too few to measure it by. */
const LEAST_TEAM_SHARE = 0.02;
const UNTRIED_COVERAGE = 0.95;

/** The road races of even years. Odd years and every trail race are kept for testing. */
export const isFittedOn = ({ race }: SplitRace): boolean =>
  /^(Seneca7 201[68]|The Run Slovakia 2018)/.test(race ?? '');

const halfPercentsUpTo = (most: number) => Array.from({ length: most * 2 + 1 }, (_, step) => step / 200);

/** The mean margin, and the mean distance by which arrivals fall outside it, on one side. */
function tryOut(spread: Spread, arrivals: { stretch: Stretch; offSec: number }[]) {
  let [width, miss] = [0, 0];
  for (const { stretch, offSec } of arrivals) {
    const margin = marginSec(stretch, spread);
    width += margin / stretch.sec;
    if (offSec > margin) miss += (offSec - margin) / stretch.sec;
  }
  return { width: width / arrivals.length, miss: miss / arrivals.length };
}

/** Every candidate for one side. Each race weighs the same, however many teams it had. */
function candidates(races: Sample[][], direction: 1 | -1) {
  const byHorizon = WIDTH_LIMITS.map(([asked]) =>
    races.map((samples) =>
      samples
        .filter(({ horizon, hasEveryoneRun }) => hasEveryoneRun && horizon === asked)
        .map(({ stretch, actualSec, bestSec }) => ({ stretch, offSec: direction * (actualSec - bestSec) })),
    ),
  );
  return halfPercentsUpTo(25).flatMap((leg) =>
    halfPercentsUpTo(12)
      .filter((team) => team >= LEAST_TEAM_SHARE)
      .map((team) => {
        const spread = { leg, team, untried: 0 };
        const trials = byHorizon.map((groups) => groups.map((arrivals) => tryOut(spread, arrivals)));
        return {
          spread,
          miss: trials.flat().reduce((sum, { miss }) => sum + miss, 0),
          widths: trials.map((byRace) => Math.max(...byRace.map(({ width }) => width))),
        };
      }),
  );
}

function withUntried(sooner: Spread, later: Spread, samples: Sample[]): Spreads {
  const covering = halfPercentsUpTo(50)
    .map((untried) => ({ sooner: { ...sooner, untried }, later: { ...later, untried } }))
    .find((spreads) => {
      const covers = ({ stretch, actualSec, bestSec }: Sample) =>
        Math.abs(actualSec - bestSec) <=
        marginSec(stretch, actualSec < bestSec ? spreads.sooner : spreads.later);
      return meanOf(samples, covers) >= UNTRIED_COVERAGE;
    });
  if (!covering) throw new Error('The fit needs the reference splits, with their declared efforts.');
  return covering;
}

export function fit(races: readonly SplitRace[]): Spreads {
  const teamsByRace = new Map<unknown, SplitRace[]>();
  for (const race of races.filter(isFittedOn)) addTo(teamsByRace, race.race, race);
  const samples = [...teamsByRace.values()].map((teams) => teams.flatMap(replay));
  const laters = candidates(samples, 1);
  const none = { leg: 0, team: 0, untried: 0 };
  let best = { miss: Infinity, sooner: none, later: none };
  for (const sooner of candidates(samples, -1)) {
    for (const later of laters) {
      const miss = sooner.miss + later.miss;
      const isNarrow = ([, limit]: [Horizon, number], index: number) =>
        (sooner.widths[index] ?? 0) + (later.widths[index] ?? 0) <= limit - HEADROOM;
      if (miss < best.miss && WIDTH_LIMITS.every(isNarrow))
        best = { miss, sooner: sooner.spread, later: later.spread };
    }
  }
  return withUntried(
    best.sooner,
    best.later,
    samples.flat().filter(({ hasEveryoneRun }) => !hasEveryoneRun),
  );
}
