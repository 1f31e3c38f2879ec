// The rotation: runners take the legs in turn, in the stored running order.
import { ONLY_ROW } from '@shared/ids';
import type { Leg, Member, Patch, Race, RaceStatus, Team, Van } from '../entities';
import { getLatestRealHandoff } from '../race';
import { buildAssignPatches, listLegsToRun } from './assignments';
import { buildVanCountPatches } from './vans';

/** One position in the running order. */
export interface Slot {
  runnerId: string;
  van: Van;
  isPinned: boolean;
}

export interface Rotation extends Pick<Race, 'legsPerTurn' | 'vanCount'> {
  slots: readonly Slot[];
}

const listOrderedMembers = ({ race, membersById }: Team): Member[] =>
  race.runningOrder.flatMap((id) => membersById.get(id) ?? []);

export const canRun = ({ isDriver, outFromLeg }: Member): boolean => !isDriver && outFromLeg === null;

export const toSlot = ({ id, van, isPinned }: Member): Slot => ({ runnerId: id, van, isPinned });

/** Everyone, van by van: the running order, then other runners, then drivers. */
export const listRosterMembers = (team: Team): Member[] =>
  [...new Set([...listOrderedMembers(team), ...team.members])].sort(
    (a, b) => a.van - b.van || Number(a.isDriver) - Number(b.isDriver),
  );

export const getRotation = (team: Team): Rotation => ({
  slots: listOrderedMembers(team).filter(canRun).map(toSlot),
  legsPerTurn: team.race.legsPerTurn,
  vanCount: team.race.vanCount,
});

/** The legs that a rotation may assign: those still to run, except one that its runner has begun. */
export function listAssignableLegs(team: Team): Leg[] {
  const legs = listLegsToRun(team);
  return getLatestRealHandoff(team) && legs[0]?.runnerId ? legs.slice(1) : legs;
}

/** `slotOffset` is the index of the slot that would have leg 1. */
const getSlotIndex = ({ slots, legsPerTurn }: Rotation, leg: Leg, slotOffset = 0): number =>
  (Math.floor((leg.number - 1) / legsPerTurn) + slotOffset) % slots.length;

/** Whether counting `rotation` from leg 1 leaves most of `legs` with their runners. */
const matchesMostLegs = (rotation: Rotation, legs: readonly Leg[]): boolean =>
  legs.filter((leg) => rotation.slots[getSlotIndex(rotation, leg)]?.runnerId === leg.runnerId).length >
  legs.length / 2;

/**
 * 0 if `rotation`, or a stored one that it only reorders, matches most of `legs`. Otherwise, as when the slot count changes
 * in mid-race, the offset that continues the order from the latest runner, so that nobody is skipped or runs twice in a row.
 */
function getSlotOffset(team: Team, rotation: Rotation, legs: readonly Leg[]): number {
  const findSlotIndex = (leg: Leg) => rotation.slots.findIndex(({ runnerId }) => runnerId === leg.runnerId);
  const stored = getRotation(team);
  const isReorder =
    stored.slots.length === rotation.slots.length && stored.legsPerTurn === rotation.legsPerTurn;
  const [nextLeg] = legs;
  if (!nextLeg || matchesMostLegs(rotation, legs) || (isReorder && matchesMostLegs(stored, legs))) return 0;
  const latestLeg = team.legs
    .slice(0, nextLeg.number - 1)
    .findLast((leg) => !leg.skipped && findSlotIndex(leg) >= 0);
  if (!latestLeg) return 0;
  const isNewTurn = getSlotIndex(rotation, latestLeg) !== getSlotIndex(rotation, nextLeg);
  return (
    findSlotIndex(latestLeg) + Number(isNewTurn) - getSlotIndex(rotation, nextLeg) + rotation.slots.length
  );
}

/** By slot index, the legs that `rotation` assigns. */
export function groupLegsBySlot(team: Team, rotation: Rotation): Leg[][] {
  const legs = listAssignableLegs(team);
  const slotOffset = getSlotOffset(team, rotation, legs);
  const legsBySlot = rotation.slots.map((): Leg[] => []);
  for (const leg of legs) legsBySlot[getSlotIndex(rotation, leg, slotOffset)]?.push(leg);
  return legsBySlot;
}

const listLegsChangedBy = (team: Team, rotation: Rotation): Leg[] =>
  groupLegsBySlot(team, rotation).flatMap((legs, index) =>
    legs.filter(({ runnerId }) => runnerId !== rotation.slots[index]?.runnerId),
  );

/** The legs that have a runner other than the stored rotation's, and that `draft` would take from that runner. */
export function listOverwrittenLegs(team: Team, draft: Rotation): Leg[] {
  const changedLegSets = [getRotation(team), draft].map((each) => new Set(listLegsChangedBy(team, each)));
  return team.legs.filter((leg) => leg.runnerId !== null && changedLegSets.every((legs) => legs.has(leg)));
}

/** With `writesUnchanged`, the van and the legs' runner are written even if they already have those values. */
function buildSlotPatches(team: Team, slot: Slot, legs: readonly Leg[], writesUnchanged: boolean): Patch[] {
  const { runnerId, van, isPinned } = slot;
  const member = team.membersById.get(runnerId);
  if (!member) return [];
  const set = {
    van: writesUnchanged || van !== member.van ? van : undefined,
    isPinned: isPinned === member.isPinned ? undefined : isPinned,
    outFromLeg: member.outFromLeg === null ? undefined : null,
  };
  const legPatches = legs.flatMap((leg): Patch[] =>
    writesUnchanged && leg.runnerId === runnerId
      ? [{ table: 'legs', id: leg.id, set: { runnerId } }]
      : buildAssignPatches(leg, runnerId),
  );
  return [{ table: 'members', id: runnerId, set }, ...legPatches];
}

/**
 * Fields merge one by one, so two concurrent orders that wrote only their differences could give one runner two slots.
 * While `raceStatus` is planning, every slot is written and the later order wins whole. After that only the vans in
 * which a leg changes are, so that each van's captain can reorder their own while offline.
 */
export function buildRotationPatches(
  team: Team,
  rotation: Rotation,
  raceStatus: RaceStatus = 'planning',
): Patch[] {
  const { slots, legsPerTurn, vanCount } = rotation;
  const runningOrder = slots.map(({ runnerId }) => runnerId);
  const legsBySlot = groupLegsBySlot(team, rotation);
  const changedSlots = slots.filter((slot, index) =>
    legsBySlot[index]?.some(({ runnerId }) => runnerId !== slot.runnerId),
  );
  const writtenVans = new Set((raceStatus === 'planning' ? slots : changedSlots).map(({ van }) => van));
  return [
    { table: 'race', id: ONLY_ROW, set: { runningOrder, legsPerTurn, vanCount } },
    ...buildVanCountPatches(team, vanCount).filter(({ id }) => !runningOrder.includes(id)),
    ...slots.flatMap((slot, index) =>
      buildSlotPatches(team, slot, legsBySlot[index] ?? [], writtenVans.has(slot.van)),
    ),
  ];
}
