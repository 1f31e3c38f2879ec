// Feeds a team to the engine.
import type { Leg, Team } from '@/domain/entities';
import { getExchange, getTransferMin } from '@/domain/exchange';
import {
  getLegStartTimes,
  getRaceStartAt,
  getStartingRunner,
  getLegTempC,
  getRealHandoff,
  getLegRunner,
} from '@/domain/race';
import { isDarkOnLeg } from './darkness';
import { project } from './engine';
import type { RecentEffort } from './legTime';
import { cachePerTeam } from './perTeam';
import type { LegInput, Projection, RaceInput } from './types';

function getStartOverrides(team: Team, leg: Leg): Pick<LegInput, 'leftAt' | 'holdEndsAt'> {
  const { leftAt, holdEndsAt } = getLegStartTimes(leg);
  if (leftAt === null || leg !== getExchange(team, 0).outgoing) return { leftAt, holdEndsAt };
  // On the first leg, a recorded start that is later than `leftAt` replaces it.
  return { leftAt: Math.max(leftAt, getRealHandoff(team, 0)?.at ?? 0), holdEndsAt };
}

function getFirstPart(team: Team, leg: Leg): LegInput['firstPart'] {
  if (!leg.firstRunnerKm) return null;
  const runner = getStartingRunner(team, leg);
  return runner && { runnerId: runner.id, effort: runner.fitness, distanceKm: leg.firstRunnerKm };
}

export const buildRaceInput = (team: Team): RaceInput => ({
  startAt: getRaceStartAt(team),
  bufferPct: team.race.bufferPct,
  terrain: team.race.terrain,
  isDark: (legNumber, at) => isDarkOnLeg(team, legNumber, at),
  legs: team.legs.map((leg) => ({
    runnerId: leg.runnerId,
    effort: getLegRunner(team, leg)?.fitness ?? null,
    distanceKm: leg.distanceKm,
    gainM: leg.gainM,
    lossM: leg.lossM,
    tempC: getLegTempC(leg),
    arrivedAt: getRealHandoff(team, leg.number)?.at ?? null,
    actualArrivalAt: team.handoffs[leg.number]?.actualAt,
    ...getStartOverrides(team, leg),
    paceSecPerKm: leg.paceSecPerKm,
    firstPart: getFirstPart(team, leg),
    outOfForm: leg.outOfForm,
    skipped: leg.skipped,
    transferMin: getTransferMin(team, leg),
  })),
});

export const projectTeam = cachePerTeam((team) => project(buildRaceInput(team)));

/** The projection as it would be if one runner's effort were changed. */
export function projectWithEffort(team: Team, runnerId: string, effort: RecentEffort): Projection {
  const input = buildRaceInput(team);
  return project({
    ...input,
    legs: input.legs.map((leg) => ({
      ...leg,
      effort: leg.runnerId === runnerId ? effort : leg.effort,
      firstPart: leg.firstPart?.runnerId === runnerId ? { ...leg.firstPart, effort } : leg.firstPart,
    })),
  });
}
