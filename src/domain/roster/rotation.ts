// The usual plan: runners take the legs in turn, and the first half of them ride in van 1.
import { SERVER_DEVICE } from '@shared/ids';
import type { Leg, Member, Patch, Team, Van } from '../entities';
import { assignPatches, legsToRun } from './assignments';

const VAN_SEATS = 6;

export const usualVanCount = (runnerCount: number): Van => (runnerCount > VAN_SEATS ? 2 : 1);

export const vanAt = (place: number, runnerCount: number, vanCount = usualVanCount(runnerCount)): Van =>
  place < runnerCount / vanCount ? 1 : 2;

/** A pasted list seats its people in one change, so the log still knows the order that they came in. */
function pastedIds(team: Team): string[] {
  const ids = new Set<string>();
  for (const { device, patches } of team.changes) {
    const seated = patches.filter((patch) => patch.table === 'members' && patch.set.van);
    if (device === SERVER_DEVICE || seated.length < 2) continue;
    for (const { id } of seated) {
      ids.delete(id);
      ids.add(id);
    }
  }
  return [...ids];
}

const placeIn = (ids: readonly (string | null)[], { id, claimedEntry }: Member) => {
  const place = ids.findIndex((other) => other === id || other === claimedEntry?.id);
  return place < 0 ? ids.length : place;
};

/** Everyone: by van, then by first leg, then as pasted, then as they joined. */
export function runningOrder(team: Team): Member[] {
  const runnerIds = team.legs.map(({ runnerId }) => runnerId);
  const pasted = pastedIds(team);
  return team.members
    .map((member) => ({ member, firstLeg: placeIn(runnerIds, member), line: placeIn(pasted, member) }))
    .sort((a, b) => a.member.van - b.member.van || a.firstLeg - b.firstLeg || a.line - b.line)
    .map(({ member }) => member);
}

/**
 * Everyone, bar a few who look like drivers: not on a pasted list, with no effort and no leg. Even they run
 * where that makes the legs share out evenly.
 */
export function usualRunners(team: Team): Member[] {
  const everyone = runningOrder(team);
  const known = [...pastedIds(team), ...team.legs.map(({ runnerId }) => runnerId)];
  const listed = everyone.filter((member) => placeIn(known, member) < known.length);
  const likely = everyone.filter((member) => member.fitness || listed.includes(member));
  const fits = ({ length }: Member[]) => length >= everyone.length * 0.75 && team.legs.length % length === 0;
  return [everyone, likely, listed].find(fits) ?? everyone;
}

/** The legs still to run that fall to one place in the order, counted from 0. */
export const legsAt = (team: Team, place: number, runnerCount: number): Leg[] =>
  legsToRun(team).filter(({ number }) => (number - 1) % runnerCount === place);

export const rotationPatches = (team: Team, runners: readonly Member[], vanCount?: Van): Patch[] =>
  runners.flatMap((runner, place): Patch[] => {
    const van = vanAt(place, runners.length, vanCount);
    const legs = legsAt(team, place, runners.length).flatMap((leg) => assignPatches(leg, runner.id));
    return van === runner.van ? legs : [{ table: 'members', id: runner.id, set: { van } }, ...legs];
  });

/** A runner changes places with whoever is there, someone new pushes in, and no place takes them out. */
export function withPlace(order: readonly string[], id: string, place: number | null): string[] {
  if (place === null) return order.filter((other) => other !== id);
  if (!order.includes(id)) return [...order.slice(0, place), id, ...order.slice(place)];
  return order.map((other, at) => (at === place ? id : other === id ? (order[place] ?? id) : other));
}
