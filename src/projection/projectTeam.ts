// Feeds a team to the engine.
import type { Leg, Team } from '@/domain/entities';
import { exchangeAt, legTempC, realHandoff, runnerOf, teamStartAt } from '@/domain/race';
import { project } from './engine';
import type { RecentEffort } from './legTime';
import { perTeam } from './perTeam';
import type { Projection, RaceInput } from './types';

/** A start that was put back gives way to a real start recorded after it. */
function leftAtOf(team: Team, leg: Leg): number | null {
  if (leg.leftAt === null || leg !== exchangeAt(team, 0).outgoing) return leg.leftAt;
  return Math.max(leg.leftAt, realHandoff(team, 0)?.at ?? 0);
}

export const raceInputOf = (team: Team): RaceInput => ({
  startAt: realHandoff(team, 0)?.at ?? exchangeAt(team, 0).outgoing?.leftAt ?? teamStartAt(team.race),
  bufferPct: team.race.bufferPct,
  legs: team.legs.map((leg) => ({
    runnerId: leg.runnerId,
    effort: runnerOf(team, leg)?.fitness ?? null,
    distanceKm: leg.distanceKm,
    gainM: leg.gainM,
    lossM: leg.lossM,
    tempC: legTempC(leg),
    arrivedAt: realHandoff(team, leg.number)?.at ?? null,
    leftAt: leftAtOf(team, leg),
    paceSecPerKm: leg.paceSecPerKm,
    driveMin: leg.driveMin,
    outOfForm: leg.outOfForm,
    skipped: leg.skipped,
  })),
});

export const projectTeam = perTeam((team) => project(raceInputOf(team)));

/** The projection as it would be if one runner's effort were changed. */
export function projectWithEffort(team: Team, runnerId: string, effort: RecentEffort): Projection {
  const input = raceInputOf(team);
  return project({
    ...input,
    legs: input.legs.map((leg) => (leg.runnerId === runnerId ? { ...leg, effort } : leg)),
  });
}
