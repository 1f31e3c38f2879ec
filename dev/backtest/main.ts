// Reports the projection's accuracy on real splits, beside flat pace × distance. `--fit` refits the likely range.
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { fit, isFittedOn } from './fit';
import type { SplitRace } from './races';
import { type Horizon, HORIZONS, replay, type Sample } from './replay';
import { score } from './score';
import { racesIn, referenceSplits } from './splits';

const horizonNames: Record<Horizon, string> = {
  next: 'next arrival',
  sixAhead: 'six legs ahead',
  finish: 'finish, first asked',
  finishThroughout: 'finish, at every handoff',
};

const legend = `Error (mean absolute) and bias are percentages of the time that remained; a bias below 0 means that runners came later.
Flat is the pace of the effort, or else of the first leg, × distance. Updated is the runner's average pace so far × distance.
Width is a percentage of the projected time remaining. A missing effort is solved from the runner's first leg, which is not scored.`;

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

const line = (name: string, cells: (string | number)[]) =>
  name.padEnd(30) + cells.map((cell) => String(cell).padStart(9)).join('');

function row(horizon: Horizon, samples: Sample[]): string {
  const { best, flat, updated, beatEarly, covered, width } = score(samples);
  const shares = [
    ...[best, flat, updated].flatMap(({ error, bias }) => [error, bias]),
    beatEarly,
    covered,
    width,
  ];
  const [, closest] = (
    [
      [best, 'best'],
      [flat, 'flat'],
      [updated, 'updated'],
    ] as const
  ).reduce((winner, method) => (method[0].error < winner[0].error ? method : winner));
  return line(`  ${horizonNames[horizon]}`, [samples.length, ...shares.map(percent), closest]);
}

function phase(title: string, samples: Sample[]): string[] {
  const rows = HORIZONS.flatMap((asked) => {
    const answers = samples.filter(({ horizon }) => horizon === asked);
    return answers.length > 0 ? row(asked, answers) : [];
  });
  return rows.length > 0 ? [title, ...rows] : [];
}

function report(file: string, note: string, races: SplitRace[]): string[] {
  if (races.length === 0) return [];
  const title = `${basename(file)}: ${races.length} ${races.length === 1 ? 'team' : 'teams'}, ${note}`;
  const samples = races.flatMap(replay);
  if (samples.length === 0)
    return [`${title}\nNo leg has both a projection and an actual time to score it by.`];
  const lines = [
    title,
    line('', ['', 'best', 'best', 'flat', 'flat', 'updated', 'updated', 'beat', 'likely', 'likely']),
    line('', [
      'arrivals',
      'error',
      'bias',
      'error',
      'bias',
      'error',
      'bias',
      'early',
      'coverage',
      'width',
      'closest',
    ]),
    ...phase(
      'Before every runner has run',
      samples.filter(({ hasEveryoneRun }) => !hasEveryoneRun),
    ),
    ...phase(
      'Once every runner has run',
      samples.filter(({ hasEveryoneRun }) => hasEveryoneRun),
    ),
  ];
  return [lines.join('\n')];
}

function reportsOn(file: string): string[] {
  const races = racesIn(file);
  const heldOut = races.filter((race) => !isFittedOn(race));
  const fitted = races.length - heldOut.length;
  return [
    ...report(file, `${fitted} of them used to fit the likely range`, fitted > 0 ? races : []),
    ...report(file, 'held out of the fit', heldOut),
  ];
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { fit: { type: 'boolean' } },
  });
  const files = positionals.length > 0 ? positionals : referenceSplits();
  if (values.fit) console.log(JSON.stringify(fit(files.flatMap(racesIn))));
  else console.log([...files.flatMap(reportsOn), legend].join('\n\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
