// Formats backtest results as plain-text tables.
import { simulateCautiousEfforts } from './cautiousEfforts';
import { type RaceResult, TERRAINS } from './heldOut';
import type { SplitRace } from './races';
import { type Horizon, HORIZONS, type Sample } from './replay';
import { METHODS, scoreSamples } from './score';
import { groupTeams, isFittedEvent } from './splits';

const HORIZON_NAMES: Record<Horizon, string> = {
  next: 'next arrival',
  sixAhead: 'six legs ahead',
  finish: 'finish, first asked',
  finishThroughout: 'finish, at every handoff',
};

const LEGEND = `Error (mean absolute) and bias are percentages of the time that remained; a bias below 0 means that runners came later.
Flat is the pace of the effort, or else of the first leg, × distance. Updated is the runner's average pace so far × distance.
Width is a percentage of the best time remaining. A missing effort is solved from the runner's first leg, which is not scored.
A race whose rotation is assumed is left out of the next arrival.`;

const formatPercent = (fraction: number): string => `${(fraction * 100).toFixed(1)}%`;

const formatRow = (name: string, cells: (string | number)[]): string =>
  name.padEnd(31) + cells.map((cell) => String(cell).padStart(9)).join('');

const HEADER = [
  formatRow('', ['', ...METHODS.flatMap((method) => [method, method]), 'beat', 'likely', 'likely']),
  formatRow('', [
    'arrivals',
    ...METHODS.flatMap(() => ['error', 'bias']),
    'early',
    'coverage',
    'width',
    'closest',
  ]),
];

function writeScoreRow(horizon: Horizon, samples: Sample[]): string {
  const score = scoreSamples(samples);
  const fractions = [
    ...METHODS.flatMap((method) => [score[method].error, score[method].bias]),
    score.beatEarly,
    score.coverage,
    score.width,
  ];
  const closest = METHODS.reduce((a, b) => (score[b].error < score[a].error ? b : a));
  return formatRow(`  ${HORIZON_NAMES[horizon]}`, [samples.length, ...fractions.map(formatPercent), closest]);
}

function writePhase(title: string, samples: Sample[]): string[] {
  const rows = HORIZONS.flatMap((horizon) => {
    const matching = samples.filter((sample) => sample.horizon === horizon);
    return matching.length > 0 ? writeScoreRow(horizon, matching) : [];
  });
  return rows.length > 0 ? [title, ...rows] : [];
}

function writeTable(name: string, results: RaceResult[], note: string): string {
  const teamCount = results.reduce((sum, result) => sum + result.teamCount, 0);
  const title = `${name}: ${teamCount} ${teamCount === 1 ? 'team' : 'teams'}, ${note}`;
  const samples = results.flatMap((result) => result.samples);
  if (samples.length === 0)
    return `${title}\nNo leg has both a projection and an actual time to score it by.`;
  const before = samples.filter(({ hasEveryoneRun }) => !hasEveryoneRun);
  const after = samples.filter(({ hasEveryoneRun }) => hasEveryoneRun);
  return [
    title,
    ...HEADER,
    ...writePhase('Before every runner has run', before),
    ...writePhase('Once every runner has run', after),
  ].join('\n');
}

function describePriors({ name, refittedValues }: RaceResult): string {
  if (refittedValues) return `held out of a refit that gave ${JSON.stringify(refittedValues)}`;
  return isFittedEvent({ race: name })
    ? 'NOT held out, since there is no other race to refit on'
    : 'held out of the shipped fit';
}

export function writeReport(results: RaceResult[]): string {
  const raceTables = results.map((result) => writeTable(result.name, [result], describePriors(result)));
  const pooledTables = TERRAINS.flatMap((terrain) => {
    const matching = results.filter((result) => result.terrain === terrain);
    return matching.length > 1 ? writeTable(`All ${terrain} races`, matching, 'each scored as above') : [];
  });
  return [...raceTables, ...pooledTables, LEGEND].join('\n\n');
}

/** One table for each race that has no efforts of its own. */
export function writeCautiousReport(races: readonly SplitRace[]): string {
  const withoutEfforts = races.filter(({ runners }) => runners.every(({ effortSec }) => !effortSec));
  return groupTeams(withoutEfforts, ({ race }) => race ?? '')
    .map(([name, teams]) => {
      const runnerCount = teams[0]?.runners.length ?? 0;
      const vanSize = Math.ceil(runnerCount / 2);
      const rows = [
        { doneCount: 0, exchangeNumber: vanSize },
        { doneCount: Math.floor(vanSize / 2), exchangeNumber: vanSize },
        { doneCount: vanSize - 1, exchangeNumber: vanSize },
        { doneCount: Math.floor(runnerCount / 2), exchangeNumber: runnerCount },
      ].map((change) =>
        formatRow(
          `  exchange ${change.exchangeNumber}, from exchange ${change.doneCount}`,
          Object.values(simulateCautiousEfforts(teams, change)).map(formatPercent),
        ),
      );
      return [
        `${name}, with efforts 8% too slow and scattered by 6%`,
        formatRow('', ['likely', 'best', 'beat', 'beat', 'waited']),
        formatRow('', ['error', 'error', 'early', 'the van', '10 min']),
        ...rows,
      ].join('\n');
    })
    .join('\n\n');
}
