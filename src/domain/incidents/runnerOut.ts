// Two ways to cover for a runner who cannot go on.
import type { Leg, Member, Patch, Team } from '../entities';
import { buildAssignPatches, listAssignedLegs, listLegsToRun, sumDistanceKm } from '../roster/assignments';

/** Who takes each leg. */
export type Cover = ReadonlyMap<Leg, string | null>;

export const listUnrunLegs = (team: Team, runnerId: string, fromNumber = 0): Leg[] =>
  listLegsToRun(team).filter((leg) => leg.runnerId === runnerId && leg.number >= fromNumber);

/** Two captains out of each other's reach may each give a leg to the runner whom the other took out. */
export const listUncoveredLegs = (team: Team, { id, outFromLeg }: Member): Leg[] =>
  outFromLeg ? listUnrunLegs(team, id, outFromLeg) : [];

/** Excludes drivers, and anyone else who has no leg. */
const listAvailableRunners = (team: Team, out: Member): Member[] =>
  team.members.filter(
    ({ id, outFromLeg, isDriver }) =>
      id !== out.id && !outFromLeg && !isDriver && listAssignedLegs(team, id).length > 0,
  );

/**
 * Each leg goes to the runner with the least distance, and of equals to the best rested. Where it can, it stays
 * in the same van and has nobody run twice in a row.
 */
export function shareOut(team: Team, out: Member, fromNumber: number): Cover {
  const loads = listAvailableRunners(team, out).map((runner) => ({
    runner,
    legs: listAssignedLegs(team, runner.id),
  }));
  const cover = new Map<Leg, string | null>();
  for (const leg of listUnrunLegs(team, out.id, fromNumber)) {
    const apart = (legs: Leg[]) =>
      Math.min(team.legs.length, ...legs.map(({ number }) => Math.abs(number - leg.number)));
    const [first] = loads.sort(
      (a, b) =>
        Number(a.runner.van !== out.van) - Number(b.runner.van !== out.van) ||
        Number(!a.runner.fitness) - Number(!b.runner.fitness) ||
        Number(apart(a.legs) === 1) - Number(apart(b.legs) === 1) ||
        sumDistanceKm(a.legs) - sumDistanceKm(b.legs) ||
        apart(b.legs) - apart(a.legs),
    );
    first?.legs.push(leg);
    cover.set(leg, first?.runner.id ?? null);
  }
  return cover;
}

/** Everyone moves up a place, and the rotation carries on round to fill the last legs. */
export function shiftRotation(team: Team, out: Member, fromNumber: number): Cover {
  const legs = listLegsToRun(team).filter(({ number }) => number >= fromNumber);
  const queue = legs.map(({ runnerId }) => runnerId).filter((id) => id !== null && id !== out.id);
  const lastLeg = ({ id }: Member) => team.legs.findLastIndex(({ runnerId }) => runnerId === id);
  const nextRound = listAvailableRunners(team, out).sort((a, b) => lastLeg(a) - lastLeg(b));
  return new Map(
    legs.map((leg, index) => [
      leg,
      queue[index] ?? nextRound[(index - queue.length) % nextRound.length]?.id ?? null,
    ]),
  );
}

/** The leg on which a runner dropped out, and how far they had run. */
interface PartialLeg {
  leg: Leg;
  distanceKm: number;
}

/** A leg stores one change of runner. After a second one, or with no distance run, it is only left out of form. */
const getSharedLegFields = (out: Member, { leg, distanceKm }: PartialLeg) =>
  distanceKm > 0 && leg.firstRunnerKm === null
    ? { firstRunnerId: out.id, firstRunnerKm: distanceKm }
    : { outOfForm: true };

export function buildCoverPatches(out: Member, cover: Cover, partial: PartialLeg | null): Patch[] {
  const outFromLeg = Math.min(out.outFromLeg ?? Infinity, ...[...cover.keys()].map(({ number }) => number));
  const moves = [...cover].flatMap(([leg, runnerId]) =>
    buildAssignPatches(leg, runnerId).map((patch) =>
      leg === partial?.leg ? { ...patch, set: { ...patch.set, ...getSharedLegFields(out, partial) } } : patch,
    ),
  );
  return moves.length > 0 ? [{ table: 'members', id: out.id, set: { outFromLeg } }, ...moves] : [];
}
