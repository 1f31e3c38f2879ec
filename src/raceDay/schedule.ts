import type { Leg, Member } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { isNightLeg, type LegProjection, projectTeam } from '@/projection';
import { cachePerTeam } from '@/projection/perTeam';

/** A leg with all that a table says of it. */
export interface ScheduledLeg {
  leg: Leg;
  runner: Member | null;
  times: LegProjection;
  isNight: boolean;
  /** The estimate that stands at the leg's end, for want of a real time. */
  estimatedAt: number | null;
}

export const listScheduledLegs = cachePerTeam((team): readonly ScheduledLeg[] =>
  projectTeam(team).legs.flatMap((times) => {
    const leg = team.legs[times.number - 1];
    if (!leg) return [];
    const handoff = team.handoffs[leg.number];
    const estimatedAt = handoff?.kind === 'estimate' ? handoff.at : null;
    return {
      leg,
      runner: getLegRunner(team, leg),
      times,
      isNight: isNightLeg(team, leg.number),
      estimatedAt,
    };
  }),
);
