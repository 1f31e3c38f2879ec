// Leave-one-event-out replay: no team is scored with values that were fitted on its own race.
import { buildPriors, createFitter, type FittedValues } from './fit';
import type { SplitRace } from './races';
import { listSamples, listSnapshots, type Sample } from './replay';
import { getEventName, groupTeams, hasKnownRunners } from './splits';

export const TERRAINS = ['road', 'trail'] as const;

export interface RaceResult {
  name: string;
  terrain: (typeof TERRAINS)[number];
  teamCount: number;
  /** Null where the race is not in the reference data, so that the shipped priors already leave it out. */
  refittedValues: FittedValues | null;
  samples: Sample[];
}

export const replayHeldOut = (
  races: readonly SplitRace[],
  referenceRaces: readonly SplitRace[],
): RaceResult[] =>
  TERRAINS.flatMap((terrain) => {
    const teamsByName = groupTeams(
      races.filter((race) => race.terrain === terrain),
      (race) => race.race ?? getEventName(race),
    );
    const referenceEvents = new Set(referenceRaces.map(getEventName));
    let fit: ReturnType<typeof createFitter> | undefined;

    return teamsByName.map(([name, teams]) => {
      const event = getEventName({ race: name });
      const refittedValues = referenceEvents.has(event)
        ? (fit ??= createFitter(referenceRaces, terrain))(event)
        : null;
      const priors = refittedValues ? buildPriors(terrain, refittedValues) : undefined;
      const samples = teams
        .flatMap((team) => listSamples(listSnapshots(team), priors))
        .filter(({ horizon }) => horizon !== 'next' || hasKnownRunners({ race: name }));
      return { name, terrain, teamCount: teams.length, refittedValues, samples };
    });
  });
