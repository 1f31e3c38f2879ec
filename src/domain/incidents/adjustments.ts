// What can be set on one leg during the race, and taken off it again.
import { blankLeg } from '../blanks';
import type { Handoff, Leg, Member, Patch, Team } from '../entities';
import { getRealHandoff } from '../race';
import { canWrite } from '../roles';
import { buildAssignPatches } from '../roster/assignments';

const adjustments = [
  'skipped',
  'leftAt',
  'holdEndsAt',
  'paceSecPerKm',
  'outOfForm',
  'firstRunnerKm',
] as const;

export type Adjustment = (typeof adjustments)[number];

export const buildAdjustPatches = <Kind extends Adjustment>(
  leg: Leg,
  kind: Kind,
  value: Leg[Kind],
): Patch[] => (leg[kind] === value ? [] : [{ table: 'legs', id: leg.id, set: { [kind]: value } }]);

/** A hold and a restart exclude each other, so both fields are written and an omitted one is cleared. */
export function buildLegStartPatches(
  leg: Leg,
  { leftAt = null, holdEndsAt = null }: Partial<Pick<Leg, 'leftAt' | 'holdEndsAt'>>,
): Patch[] {
  if (leg.leftAt === leftAt && leg.holdEndsAt === holdEndsAt) return [];
  return [{ table: 'legs', id: leg.id, set: { leftAt, holdEndsAt } }];
}

/** `resumesAt` is the next runner's start time. The leg keeps any hold or restart, for if the skip is removed. */
export const buildSkipPatches = ({ id }: Leg, resumesAt: number | null = null): Patch[] => [
  { table: 'legs', id, set: { skipped: true, resumesAt } },
];

/** The fields that are cleared together with an adjustment. */
const COMPANION_FIELDS: Partial<Record<Adjustment, Patch<'legs'>['set']>> = {
  skipped: { resumesAt: null },
  firstRunnerKm: { firstRunnerId: null },
};

export const buildClearPatches = ({ id }: Leg, kind: Adjustment): Patch[] => [
  { table: 'legs', id, set: { [kind]: blankLeg[kind], ...COMPANION_FIELDS[kind] } },
];

export const canAdjustLeg = (team: Team, editor: Member, leg: Leg, kind: Adjustment): boolean =>
  canWrite(team, editor, { table: 'legs', id: leg.id, set: { [kind]: leg[kind] } });

/** A skipped leg's hold or restart passes to the next runner, unless `resumesAt` gives that runner's start. */
function isInEffect(leg: Leg, kind: Adjustment): boolean {
  if (leg[kind] === blankLeg[kind]) return false;
  if (!leg.skipped || kind === 'skipped') return true;
  return leg.resumesAt === null && (kind === 'leftAt' || kind === 'holdEndsAt');
}

/** The adjustments that are in effect, in course order. */
export const listAdjustments = (team: Team): { leg: Leg; kind: Adjustment }[] =>
  team.legs.flatMap((leg) =>
    adjustments.filter((kind) => isInEffect(leg, kind)).map((kind) => ({ leg, kind })),
  );

export const buildSwapPatches = (one: Leg, other: Leg): Patch[] => [
  ...buildAssignPatches(one, other.runnerId),
  ...buildAssignPatches(other, one.runnerId),
];

/** A runner may set off before the last one is in, but not after their own leg's end. */
export function findStartConflict(team: Team, leg: Leg, startAt: number): Handoff | null {
  const end = getRealHandoff(team, leg.number);
  return end && end.at <= startAt ? end : null;
}
