// What can be set on one leg during the race, and taken off it again.
import { blankLeg } from '../blanks';
import type { Handoff, Leg, Member, Patch, Team } from '../entities';
import { realHandoff } from '../race';
import { canWrite } from '../roles';
import { assignPatches } from '../roster/assignments';

const adjustments = ['skipped', 'leftAt', 'holdEndsAt', 'paceSecPerKm', 'outOfForm'] as const;

export type Adjustment = (typeof adjustments)[number];

export const adjustPatches = <Kind extends Adjustment>(leg: Leg, kind: Kind, value: Leg[Kind]): Patch[] =>
  leg[kind] === value ? [] : [{ table: 'legs', id: leg.id, set: { [kind]: value } }];

/** A hold and a restart exclude each other, so both fields are written and an omitted one is cleared. */
export function buildLegStartPatches(
  leg: Leg,
  { leftAt = null, holdEndsAt = null }: Partial<Pick<Leg, 'leftAt' | 'holdEndsAt'>>,
): Patch[] {
  if (leg.leftAt === leftAt && leg.holdEndsAt === holdEndsAt) return [];
  return [{ table: 'legs', id: leg.id, set: { leftAt, holdEndsAt } }];
}

/** `restartAt` is the next runner's start time. If given, it replaces any hold or restart on the skipped leg. */
export function buildSkipPatches({ id }: Leg, restartAt?: number): Patch[] {
  const startFields = restartAt === undefined ? {} : { leftAt: restartAt, holdEndsAt: null };
  return [{ table: 'legs', id, set: { skipped: true, ...startFields } }];
}

const buildUnskipPatches = ({ id }: Leg): Patch[] => [
  { table: 'legs', id, set: { skipped: false, leftAt: null, holdEndsAt: null } },
];

export const clearPatches = (leg: Leg, kind: Adjustment): Patch[] =>
  kind === 'skipped' ? buildUnskipPatches(leg) : adjustPatches(leg, kind, blankLeg[kind]);

export const canAdjustLeg = (team: Team, editor: Member, leg: Leg, kind: Adjustment): boolean =>
  canWrite(team, editor, { table: 'legs', id: leg.id, set: { [kind]: leg[kind] } });

/** In course order. */
export const adjustmentsInEffect = (team: Team): { leg: Leg; kind: Adjustment }[] =>
  team.legs.flatMap((leg) =>
    adjustments
      .filter((kind) => (leg.skipped ? kind === 'skipped' : leg[kind] !== blankLeg[kind]))
      .map((kind) => ({ leg, kind })),
  );

export const swapPatches = (one: Leg, other: Leg): Patch[] => [
  ...assignPatches(one, other.runnerId),
  ...assignPatches(other, one.runnerId),
];

/** A runner may set off before the last one is in, but not after their own leg's end. */
export function holdClash(team: Team, leg: Leg, startAt: number): Handoff | null {
  const end = realHandoff(team, leg.number);
  return end && end.at <= startAt ? end : null;
}
