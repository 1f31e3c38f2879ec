// What a change would do to the race, for showing before it is made.
import type { Leg, Member, Team, Van } from '@/domain/entities';
import { getFinishNumber } from '@/domain/race';
import { listLegsToRun } from '@/domain/roster/assignments';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from './mistimedRecords';
import { listActiveVans, type VanStop } from './itinerary';
import { listRemainingStops } from './vanStatus';

export interface Shift<Value = number | null> {
  from: Value;
  to: Value;
}

export interface Effect {
  /** The legs whose runner changes. */
  runners: Shift<Leg>[];
  forms: (Shift<number> & { member: Member })[];
  /** When the runner is expected at the next exchange. Null where that is the finish. */
  next: (Shift & { exchangeNumber: number }) | null;
  /** Each van's next stop, which need not be at the same exchange as before. */
  nextStops: { van: Van; from: VanStop | undefined; to: VanStop }[];
  finish: Shift & { exchangeNumber: number };
}

/** A smaller change does not show in a whole percentage. */
const MIN_FORM_CHANGE = 0.005;

/** The real time at an exchange, or else the best estimate. */
function getArrivalAt(team: Team, exchangeNumber: number): number | null {
  const { legs, startAt } = projectTeam(team);
  const leg = legs[exchangeNumber - 1];
  return exchangeNumber === 0 ? startAt : (leg?.arrivedAt ?? leg?.bestArrivalAt ?? null);
}

export function getEffect(recordedBefore: Team, recordedAfter: Team, now: number): Effect {
  const before = clampMistimedRecords(recordedBefore, now);
  const after = clampMistimedRecords(recordedAfter, now);
  const compare = <Value>(read: (team: Team) => Value) => ({ from: read(before), to: read(after) });
  const next = listLegsToRun(after).slice(0, -1)[0]?.number;
  return {
    runners: recordedBefore.legs.flatMap((from, index) => {
      const to = recordedAfter.legs[index];
      return to && to.runnerId !== from.runnerId ? { from, to } : [];
    }),
    forms: after.members
      .map((member) => ({
        member,
        ...compare((team) => projectTeam(team).forms.get(member.id)?.factor ?? 1),
      }))
      .filter(({ from, to }) => Math.abs(to - from) >= MIN_FORM_CHANGE),
    next: next ? { exchangeNumber: next, ...compare((team) => getArrivalAt(team, next)) } : null,
    nextStops: listActiveVans(after).flatMap((van) => {
      const { from, to } = compare((team) => listRemainingStops(team, van, now)[0]);
      return to ? { van, from, to } : [];
    }),
    finish: {
      exchangeNumber: getFinishNumber(after),
      ...compare((team) => getArrivalAt(team, getFinishNumber(team))),
    },
  };
}
