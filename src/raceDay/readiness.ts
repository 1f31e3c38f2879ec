// What a team's plan still lacks before the start.
import type { Leg, Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getLegTempC, getLegRunner } from '@/domain/race';
import type { Gap } from '@/projection';
import { isDriveGuessed } from './drive';
import { listActiveVans, listVanStops } from './itinerary';

export function getReadiness(team: Team) {
  const legs = team.legs.filter(({ skipped }) => !skipped);
  const findGaps = (cause: Gap['cause'], isMissing: (leg: Leg) => boolean): Gap[] =>
    legs.filter(isMissing).map(({ number, runnerId }) => ({ cause, legNumber: number, runnerId }));
  const noFitness = findGaps(
    'noFitness',
    (leg) => leg.paceSecPerKm === null && getLegRunner(team, leg)?.fitness === null,
  );
  return {
    hasCourse: legs.some(({ distanceKm }) => distanceKm !== null),
    hasTeammates: team.members.length > 1,
    // The projection gives only the first cause for each leg. A captain wants them all at once.
    noDistance: findGaps('noDistance', ({ distanceKm }) => distanceKm === null),
    noRunner: findGaps('noRunner', ({ runnerId }) => runnerId === null),
    /** One for each runner. */
    noFitness: [...new Map(noFitness.map((gap) => [gap.runnerId, gap])).values()],
    /** The stops whose wake-up depends on a drive that nobody has stated. */
    guessedDrives: listActiveVans(team)
      .flatMap((van) => listVanStops(team, van))
      .filter(({ endsRest, drive }) => endsRest && isDriveGuessed(drive))
      .sort((a, b) => a.exchange.number - b.exchange.number),
    /** Exchanges with neither a name nor coordinates. */
    noPlace: legs
      .map(({ number }) => getExchange(team, number))
      .filter(({ name, lat }) => !name && lat === null)
      .map(({ number }) => number),
    hasTemperatures: legs.some((leg) => getLegTempC(leg) !== null),
  };
}
