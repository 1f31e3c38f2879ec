// What a change would do to the race, for showing before it is made.
import type { Leg, Member, Team, Van } from '@/domain/entities';
import { finishNumber } from '@/domain/race';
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
  /** When each van has to leave for its next stop, which need not be the same exchange as before. */
  leaveBys: (Shift & { van: Van; exchangeNumber: number })[];
  finish: Shift & { exchangeNumber: number };
}

/** Less than this does not show in a whole percentage. */
const LEAST_FORM_SHIFT = 0.005;

/** The real time at an exchange, or else the best estimate. */
export function timeAt(team: Team, exchangeNumber: number): number | null {
  const { legs, startAt } = projectTeam(team);
  const leg = legs[exchangeNumber - 1];
  return exchangeNumber === 0 ? startAt : (leg?.actualArrivalAt ?? leg?.bestArrivalAt ?? null);
}

export function effectOf(before: Team, after: Team): Effect {
  const shift = <Value>(read: (team: Team) => Value) => ({ from: read(before), to: read(after) });
  const next = legsToRun(after).slice(0, -1)[0]?.number;
  return {
    runners: before.legs.flatMap((from, index) => {
      const to = after.legs[index];
      return to && to.runnerId !== from.runnerId ? { from, to } : [];
    }),
    forms: after.members
      .map((member) => ({ member, ...shift((team) => projectTeam(team).forms.get(member.id)?.factor ?? 1) }))
      .filter(({ from, to }) => Math.abs(to - from) >= LEAST_FORM_SHIFT),
    next: next ? { exchangeNumber: next, ...shift((team) => timeAt(team, next)) } : null,
    leaveBys: ([1, 2] as const).flatMap((van) => {
      const exchangeNumber = comingStops(after, van)[0]?.exchange.number;
      const times = shift((team) => comingStops(team, van)[0]?.arrival.leaveByAt ?? null);
      return exchangeNumber ? { van, exchangeNumber, ...times } : [];
    }),
    finish: { exchangeNumber: finishNumber(after), ...shift((team) => timeAt(team, finishNumber(team))) },
  };
}
