// Lays a race along a line from 0 to 1, by distance, and finds where on it a time falls.
import type { Team, Van } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { hasTwoVans } from '@/domain/roster/vans';
import { listNightSpans, projectTeam, type Span } from '@/projection';

/** Gives a leg with no distance yet some room. */
const USUAL_LEG_KM = 8;

interface RibbonLeg extends Span {
  number: number;
  van: Van | null;
  isDone: boolean;
  startAt: number | null;
  endAt: number | null;
}

export interface RibbonShape {
  legs: RibbonLeg[];
  nights: Span[];
  hasTwoLanes: boolean;
}

/** Where the leg's runner should be at a time. An overdue runner stays at the leg's end. */
function placeOnLeg({ from, to, startAt, endAt }: RibbonLeg, at: number): number {
  if (startAt === null || endAt === null || endAt <= startAt) return from;
  return from + (to - from) * Math.min(1, Math.max(0, (at - startAt) / (endAt - startAt)));
}

export function getRibbonShape(team: Team): RibbonShape {
  const projection = projectTeam(team);
  const run = team.legs.filter(({ skipped }) => !skipped);
  const totalKm = run.reduce((sum, leg) => sum + (leg.distanceKm ?? USUAL_LEG_KM), 0);
  let km = 0;
  const legs = run.map((leg): RibbonLeg => {
    const times = projection.legs[leg.number - 1];
    const from = km / totalKm;
    km += leg.distanceKm ?? USUAL_LEG_KM;
    return {
      number: leg.number,
      from,
      to: km / totalKm,
      van: getLegRunner(team, leg)?.van ?? null,
      isDone: leg.number <= projection.reached,
      startAt: times?.startAt ?? null,
      endAt: times?.arrivedAt ?? times?.bestArrivalAt ?? null,
    };
  });
  function placeOf(at: number): number {
    const leg = legs.find(({ endAt }) => endAt !== null && endAt >= at);
    return leg ? placeOnLeg(leg, at) : 1;
  }
  return {
    legs,
    hasTwoLanes: hasTwoVans(team),
    nights: listNightSpans(team).map(({ from, to }) => ({ from: placeOf(from), to: placeOf(to) })),
  };
}
