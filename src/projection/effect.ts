// What a change would do to the race, for showing before it is made.
import type { Leg, Member, Team, Van } from '@/domain/entities';
import { legsToRun } from '@/domain/roster/assignments';
import { projectTeam } from './projectTeam';
import { comingStops } from './vans';

export interface Shift<Value = number | null> {
  from: Value;
  to: Value;
}

export interface Effect {
  /** The legs that change hands. */
  runners: Shift<Leg>[];
  forms: (Shift<number> & { member: Member })[];
  /** When the runner is expected at the next exchange. Null where that is the finish. */
  next: (Shift & { exchangeNumber: number }) | null;
  /** When the van has to leave for its next stop. */
  leaveBy: (Shift & { exchangeNumber: number }) | null;
  finish: Shift;
}

/** Less than this does not show in a whole percentage. */
const LEAST_FORM_SHIFT = 0.005;

/** The real time at an exchange, or else the best estimate. */
export function timeAt(team: Team, exchangeNumber: number | undefined): number | null {
  const { legs, startAt } = projectTeam(team);
  const leg = legs[(exchangeNumber ?? NaN) - 1];
  return exchangeNumber === 0 ? startAt : (leg?.actualArrivalAt ?? leg?.bestArrivalAt ?? null);
}

export function effectOf(before: Team, after: Team, van: Van): Effect {
  const shift = <Value>(read: (team: Team) => Value) => ({ from: read(before), to: read(after) });
  const next = legsToRun(after).slice(0, -1)[0]?.number;
  const stop = comingStops(after, van)[0]?.exchange.number;
  return {
    runners: before.legs.flatMap((from, index) => {
      const to = after.legs[index];
      return to && to.runnerId !== from.runnerId ? { from, to } : [];
    }),
    forms: after.members
      .map((member) => ({ member, ...shift((team) => projectTeam(team).forms.get(member.id)?.factor ?? 1) }))
      .filter(({ from, to }) => Math.abs(to - from) >= LEAST_FORM_SHIFT),
    next: next ? { exchangeNumber: next, ...shift((team) => timeAt(team, next)) } : null,
    leaveBy: stop
      ? { exchangeNumber: stop, ...shift((team) => projectTeam(team).legs[stop - 1]?.leaveByAt ?? null) }
      : null,
    finish: shift((team) => timeAt(team, projectTeam(team).finish?.number)),
  };
}
