// The usual plan: runners take the legs in turn, and the first half of them ride in van 1.
import { ONLY_ROW } from '@shared/ids';
import type { Leg, Member, Patch, Team, Van } from '../entities';
import { assignPatches, legsOf, legsToRun } from './assignments';
import { backInPatches } from './members';

const VAN_SEATS = 6;
const LEAST_SHARE_RUNNING = 0.75;

export const usualVanCount = (runnerCount: number): Van => (runnerCount > VAN_SEATS ? 2 : 1);

export const vanAt = (place: number, runnerCount: number, vanCount = usualVanCount(runnerCount)): Van =>
  place < runnerCount / vanCount ? 1 : 2;

/** The stored running order, then anyone else who has a leg, by their first leg. */
function lineUp({ race, legs, membersById }: Team): Member[] {
  const ids = new Set([...race.runningOrder, ...legs.flatMap(({ runnerId }) => runnerId ?? [])]);
  return [...ids].flatMap((id) => membersById.get(id) ?? []);
}

/** Everyone, van by van. It holds still while single legs change hands. */
export const runningOrder = (team: Team): Member[] =>
  [...new Set([...lineUp(team), ...team.members])].sort((a, b) => a.van - b.van);

/**
 * Those who have legs, once every leg is given out. Until then everyone, bar a few who look like drivers, being
 * in no line-up and having no effort. Even they run where that makes the legs share out evenly.
 */
export function usualRunners(team: Team): Member[] {
  const everyone = runningOrder(team).filter(({ outFromLeg }) => !outFromLeg);
  const running = everyone.filter(({ id }) => legsOf(team, id).length > 0);
  if (running.length > 0 && legsOf(team, null).length === 0) return running;
  const linedUp = lineUp(team);
  const listed = everyone.filter((member) => linedUp.includes(member));
  const likely = everyone.filter((member) => member.fitness || linedUp.includes(member));
  const fits = ({ length }: Member[]) =>
    length >= everyone.length * LEAST_SHARE_RUNNING && team.legs.length % length === 0;
  return [everyone, likely, listed].find(fits) ?? everyone;
}

/** The legs still to run that fall to one place in the order, counted from 0. */
export const legsAt = (team: Team, place: number, runnerCount: number): Leg[] =>
  legsToRun(team).filter(({ number }) => (number - 1) % runnerCount === place);

export const rotationPatches = (team: Team, runners: readonly Member[], vanCount?: Van): Patch[] => [
  { table: 'race', id: ONLY_ROW, set: { runningOrder: runners.map(({ id }) => id) } },
  ...runners.flatMap((runner, place): Patch[] => [
    { table: 'members', id: runner.id, set: { van: vanAt(place, runners.length, vanCount) } },
    ...backInPatches(runner),
    ...legsAt(team, place, runners.length).flatMap((leg) => assignPatches(leg, runner.id)),
  ]),
];

/** A runner changes places with whoever is there, someone new pushes in, and no place takes them out. */
export function withPlace(order: readonly string[], id: string, place: number | null): string[] {
  if (place === null) return order.filter((other) => other !== id);
  if (!order.includes(id)) return [...order.slice(0, place), id, ...order.slice(place)];
  return order.map((other, at) => (at === place ? id : other === id ? (order[place] ?? id) : other));
}
