import { readdirSync, statSync } from 'node:fs';
import { dataPath } from '../testing/referenceData';
import { readRaces, type SplitRace } from './races';

export function referenceSplits(): string[] {
  if (!statSync(dataPath('splits'), { throwIfNoEntry: false }))
    throw new Error('Name a file of splits, or set LEGWORK_DATA to a folder that holds splits/*.jsonl.');
  return readdirSync(dataPath('splits'))
    .filter((name) => name.endsWith('.jsonl'))
    .map((name) => dataPath('splits', name));
}

/** Throws on a bad line, since a score that quietly left races out would mislead. */
export function racesIn(file: string): SplitRace[] {
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory() ?? true)
    throw new Error(`There is no file at ${file}.`);
  return readRaces(file).map((race) => {
    if ('error' in race) throw new Error(`${file}: ${race.error}`);
    return race;
  });
}
