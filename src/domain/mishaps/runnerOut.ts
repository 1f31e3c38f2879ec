// Two ways to cover for a runner who cannot go on.
import type { Leg, Member, Patch, Team } from '../entities';
import { personOf, teamStartAt } from '../race';
import { assignPatches, legsOf, legsToRun, totalKm } from '../roster/assignments';

/** Who takes each leg. */
export type Cover = ReadonlyMap<Leg, string | null>;

export const legsLeftFor = (team: Team, runnerId: string, fromNumber = 0): Leg[] =>
  legsToRun(team).filter((leg) => leg.runnerId === runnerId && leg.number >= fromNumber);

/** The runner that each leg had as the race began, or else the first that it was given after. */
function plannedRunners(team: Team): (Member | null)[] {
  const planned = new Map<string, string>();
  for (const { madeAt, patches } of team.changes) {
    for (const { table, id, set } of patches) {
      if (table === 'legs' && set.runnerId && (madeAt < teamStartAt(team.race) || !planned.has(id)))
        planned.set(id, set.runnerId);
    }
  }
  return team.legs.map(({ id }) => personOf(team, planned.get(id) ?? ''));
}

/**
 * Who may be given more. Someone with fewer legs than they set out with has dropped out or been spared, and
 * would otherwise come first for having the least distance.
 */
function ableRunners(team: Team, out: Member): Member[] {
  const planned = plannedRunners(team);
  return team.members.filter(({ id }) => {
    const count = team.legs.filter(({ runnerId }) => runnerId === id).length;
    return id !== out.id && count > 0 && count >= planned.filter((runner) => runner?.id === id).length;
  });
}

/**
 * Each leg goes to the runner with the least distance, and of equals to the best rested. Where it can, it stays
 * in the same van and has nobody run twice in a row.
 */
export function shareOut(team: Team, out: Member, fromNumber: number): Cover {
  const loads = ableRunners(team, out).map((runner) => ({ runner, legs: legsOf(team, runner.id) }));
  const cover = new Map<Leg, string | null>();
  for (const leg of legsLeftFor(team, out.id, fromNumber)) {
    const apart = (legs: Leg[]) =>
      Math.min(team.legs.length, ...legs.map(({ number }) => Math.abs(number - leg.number)));
    const [first] = loads.sort(
      (a, b) =>
        Number(!a.runner.fitness) - Number(!b.runner.fitness) ||
        Number(a.runner.van !== out.van) - Number(b.runner.van !== out.van) ||
        Number(apart(a.legs) === 1) - Number(apart(b.legs) === 1) ||
        totalKm(a.legs) - totalKm(b.legs) ||
        apart(b.legs) - apart(a.legs),
    );
    first?.legs.push(leg);
    cover.set(leg, first?.runner.id ?? null);
  }
  return cover;
}

/** Everyone moves up a place, and the rotation carries on round to fill the last legs. */
export function shiftRotation(team: Team, out: Member, fromNumber: number): Cover {
  const legs = legsToRun(team).filter(({ number }) => number >= fromNumber);
  const queue = legs.map(({ runnerId }) => runnerId).filter((id) => id !== null && id !== out.id);
  const lastLeg = ({ id }: Member) => team.legs.findLastIndex(({ runnerId }) => runnerId === id);
  const nextRound = ableRunners(team, out).sort((a, b) => lastLeg(a) - lastLeg(b));
  return new Map(
    legs.map((leg, index) => [
      leg,
      queue[index] ?? nextRound[(index - queue.length) % nextRound.length]?.id ?? null,
    ]),
  );
}

/** A leg that is `underWay` is run by two people, so its time says nothing of the form of the one who ends it. */
export const coverPatches = (cover: Cover, underWay: Leg | null): Patch[] =>
  [...cover].flatMap(([leg, runnerId]) =>
    assignPatches(leg, runnerId).map((patch) =>
      leg === underWay ? { ...patch, set: { ...patch.set, outOfForm: true } } : patch,
    ),
  );
