// How the team and each runner did, against what was projected.
import type { Member } from '@/domain/entities';
import { addTo } from '@/lib/collections';
import { SECOND_MS } from '@/lib/time';
import { project } from './engine';
import { perTeam } from './perTeam';
import { projectTeam, buildRaceInput } from './projectTeam';
import { type ScheduledLeg, scheduleOf } from './schedule';

/** Over a set of finished legs. Times cover only the legs with a real time at both ends, and are null with none. */
interface Totals {
  distanceKm: number;
  timedKm: number | null;
  actualSec: number | null;
  paceSecPerKm: number | null;
  varianceSec: number | null;
  untimedLegs: number;
}

export interface RunnerResult extends Totals {
  /** Null gathers the legs that have no runner. */
  runner: Member | null;
  legs: readonly ScheduledLeg[];
}

interface Results extends Totals {
  isFinal: boolean;
  /** Whole seconds from the start to the latest real handoff, holds included. */
  elapsedSec: number | null;
  /** Elapsed time less what the efforts alone project for the same legs. */
  againstPlanSec: number | null;
  /** Those who have finished a leg, in running order. */
  runners: readonly RunnerResult[];
}

function sumOf(legs: readonly ScheduledLeg[], figure: (leg: ScheduledLeg) => number | null): number | null {
  const known = legs.flatMap((leg) => figure(leg) ?? []);
  return known.length > 0 ? known.reduce((sum, value) => sum + value) : null;
}

function totalsOf(legs: readonly ScheduledLeg[]): Totals {
  const timed = legs.filter(({ leg, times }) => times.actualSec !== null && leg.distanceKm !== null);
  const actualSec = sumOf(timed, ({ times }) => times.actualSec);
  const timedKm = sumOf(timed, ({ leg }) => leg.distanceKm);
  return {
    distanceKm: sumOf(legs, ({ leg }) => leg.distanceKm) ?? 0,
    timedKm,
    actualSec,
    paceSecPerKm: actualSec && timedKm && actualSec / timedKm,
    varianceSec: sumOf(timed, ({ times }) => times.varianceSec),
    untimedLegs: legs.length - timed.length,
  };
}

export const resultsOf = perTeam((team): Results => {
  const { startAt, reached, finish } = projectTeam(team);
  const run = scheduleOf(team).filter(({ leg }) => leg.number <= reached && !leg.skipped);
  const byRunner = new Map<Member | null, ScheduledLeg[]>();
  for (const leg of run) addTo(byRunner, leg.runner, leg);

  const last = run.findLast(({ times }) => times.actualArrivalAt !== null)?.times;
  const endAt = last?.actualArrivalAt ?? startAt;
  const input = buildRaceInput(team);
  const unrun = input.legs
    .slice(0, last?.number ?? 0)
    .map((leg) => ({ ...leg, arrivedAt: null, leftAt: null, holdEndsAt: null, paceSecPerKm: null }));
  const plannedAt = project({ ...input, legs: unrun }).finish?.bestArrivalAt ?? null;
  const hasElapsed = endAt > startAt;
  return {
    isFinal: last === finish,
    elapsedSec: hasElapsed ? Math.floor((endAt - startAt) / SECOND_MS) : null,
    againstPlanSec: hasElapsed && plannedAt !== null ? (endAt - plannedAt) / SECOND_MS : null,
    runners: [...byRunner].map(([runner, legs]) => ({ runner, legs, ...totalsOf(legs) })),
    ...totalsOf(run),
  };
});
