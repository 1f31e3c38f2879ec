// Leave-one-event-out replay: no team is scored with values that were fitted on its own race.
import { buildPriors, createFitter, type FittedValues } from './fit';
import type { SplitRace } from './races';
import { listSamples, listSnapshots, type Sample } from './replay';
import { getEventName, groupTeams, hasKnownRunners, isFittedEvent } from './splits';

export const TERRAINS = ['road', 'trail'] as const;

export interface RaceResult {
  name: string;
  terrain: (typeof TERRAINS)[number];
  teamCount: number;
  /** Null where the shipped priors never saw the race, or there is no other race to refit on. */
  refittedValues: FittedValues | null;
  samples: Sample[];
}

/** Refits on the fitted events among `trainingRaces`, and scores `races`. */
export const replayHeldOut = (
  races: readonly SplitRace[],
  trainingRaces: readonly SplitRace[],
): RaceResult[] =>
  TERRAINS.flatMap((terrain) => {
    const teamsByName = groupTeams(
      races.filter((race) => race.terrain === terrain),
      (race) => race.race ?? getEventName(race),
    );
    const fittedRaces = trainingRaces.filter((race) => race.terrain === terrain && isFittedEvent(race));
    let fit: ReturnType<typeof createFitter> | undefined;

    return teamsByName.map(([name, teams]) => {
      const event = getEventName({ race: name });
      const needsRefit =
        isFittedEvent({ race: name }) && fittedRaces.some((race) => getEventName(race) !== event);
      const refittedValues = needsRefit ? (fit ??= createFitter(fittedRaces, terrain))(event) : null;
      const priors = refittedValues ? buildPriors(terrain, refittedValues) : undefined;
      const samples = teams
        .flatMap((team) => listSamples(listSnapshots(team), priors))
        .filter(({ horizon }) => horizon !== 'next' || hasKnownRunners({ race: name }));
      return { name, terrain, teamCount: teams.length, refittedValues, samples };
    });
  });
