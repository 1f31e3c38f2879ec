// Finds and reads files of real splits, and classifies their races by name.
import { readdirSync, statSync } from 'node:fs';
import { addTo } from '@/lib/collections';
import { getDataPath } from '../testing/referenceData';
import { readRaces, type SplitRace } from './races';

const REFERENCE_DIRECTORIES = ['splits', 'splits-vltava'];
const FITTED_EVENTS = [
  'Seneca7 2016',
  'Seneca7 2017',
  'Seneca7 2018',
  'Seneca7 2019',
  'The Run Slovakia 2018',
  'Vltava Run 2019',
  'Ragnar Trail Appalachians 2016',
  'Ragnar Trail Atlanta 2022',
  'Ragnar Trail Atlanta 2025',
];

/** The files that the shipped priors were fitted on. Empty where the reference data is absent. */
export const listReferenceFiles = (): string[] =>
  REFERENCE_DIRECTORIES.filter((directory) =>
    statSync(getDataPath(directory), { throwIfNoEntry: false }),
  ).flatMap((directory) =>
    readdirSync(getDataPath(directory))
      .filter((name) => name.endsWith('.jsonl'))
      .map((name) => getDataPath(directory, name)),
  );

/**
 * Throws on a bad line, since a score that silently left races out would mislead. A race with no `terrain` is trail
 * if its name says so.
 */
export function readSplits(file: string): SplitRace[] {
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory() ?? true)
    throw new Error(`There is no file at ${file}.`);
  return readRaces(file).map((race) => {
    if ('error' in race) throw new Error(`${file}: ${race.error}`);
    return { ...race, terrain: race.terrain ?? (/\btrail\b/i.test(race.race ?? '') ? 'trail' : 'road') };
  });
}

/** One race in one year: "Vltava Run 2019" for "Vltava Run 2019, rotation assumed (36 legs, 12 runners)". */
export const getEventName = ({ race }: Pick<SplitRace, 'race'>): string =>
  race?.split(/[,(]/)[0]?.trim() || 'Unnamed race';

/** Whether the shipped priors were fitted on teams of this race. */
export const isFittedEvent = (race: Pick<SplitRace, 'race'>): boolean =>
  FITTED_EVENTS.includes(getEventName(race));

/** False where the source only guesses who ran each leg, which makes single-leg scores meaningless. */
export const hasKnownRunners = ({ race }: Pick<SplitRace, 'race'>): boolean =>
  !race?.includes('rotation assumed');

export function groupTeams(races: readonly SplitRace[], getKey: (race: SplitRace) => string) {
  const groups = new Map<string, SplitRace[]>();
  for (const race of races) addTo(groups, getKey(race), race);
  return [...groups];
}
