// Reports the projection's accuracy on real splits, beside two spreadsheet baselines. A race that the shipped priors
// were fitted on is scored with priors refitted without it. `--fit` prints the values fitted on all races, and
// `--cautious` simulates efforts that are too slow.
import { parseArgs } from 'node:util';
import { createFitter } from './fit';
import { replayHeldOut } from './heldOut';
import { writeCautiousReport, writeReport } from './report';
import { listReferenceFiles, readSplits } from './splits';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { fit: { type: 'boolean' }, cautious: { type: 'boolean' } },
  });
  const referenceRaces = listReferenceFiles().flatMap(readSplits);
  const races = positionals.length > 0 ? positionals.flatMap(readSplits) : referenceRaces;
  if (races.length === 0)
    throw new Error('Name a file of splits, or set LEGWORK_DATA to a directory that holds splits/*.jsonl.');
  if (values.fit)
    console.log(
      JSON.stringify({ road: createFitter(races, 'road')(), trail: createFitter(races, 'trail')() }),
    );
  else if (values.cautious) console.log(writeCautiousReport(races));
  else console.log(writeReport(replayHeldOut(races, referenceRaces.length > 0 ? referenceRaces : races)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
