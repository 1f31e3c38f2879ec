// What a team's plan still lacks before the start.
import type { Leg, Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { legTempC, runnerOf } from '@/domain/race';
import type { Gap, GapCause } from './types';

export function readiness(team: Team) {
  const legs = team.legs.filter(({ skipped }) => !skipped);
  const gapsWhere = (cause: GapCause, isMissing: (leg: Leg) => boolean): Gap[] =>
    legs.filter(isMissing).map(({ number, runnerId }) => ({ cause, legNumber: number, runnerId }));
  const noFitness = gapsWhere(
    'noFitness',
    (leg) => leg.paceSecPerKm === null && runnerOf(team, leg)?.fitness === null,
  );
  return {
    hasCourse: legs.some(({ distanceKm }) => distanceKm !== null),
    hasTeammates: team.members.length > 1,
    // The projection gives only the first cause for each leg. A captain wants them all at once.
    noDistance: gapsWhere('noDistance', ({ distanceKm }) => distanceKm === null),
    noRunner: gapsWhere('noRunner', ({ runnerId }) => runnerId === null),
    /** One for each runner. */
    noFitness: [...new Map(noFitness.map((gap) => [gap.runnerId, gap])).values()],
    /** Exchanges with neither a name nor coordinates. */
    noPlace: legs
      .map(({ number }) => getExchange(team, number))
      .filter(({ name, lat }) => !name && lat === null)
      .map(({ number }) => number),
    hasTemperatures: legs.some((leg) => legTempC(leg) !== null),
  };
}
