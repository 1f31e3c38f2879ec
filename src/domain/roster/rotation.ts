// The rotation: runners take the legs in turn, in the stored running order.
import { ONLY_ROW } from '@shared/ids';
import type { Leg, Member, Patch, Race, Team, Van } from '../entities';
import { latestRealHandoff } from '../race';
import { buildAssignPatches, legsToRun } from './assignments';
import { buildVanCountPatches, getDefaultVan } from './vans';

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

const getSlotIndex = ({ slots, legsPerTurn }: Rotation, leg: Leg): number =>
  Math.floor((leg.number - 1) / legsPerTurn) % slots.length;

/** The legs that a rotation may assign: those still to run, except one that its runner has begun. */
function listAssignableLegs(team: Team): Leg[] {
  const legs = legsToRun(team);
  return latestRealHandoff(team) && legs[0]?.runnerId ? legs.slice(1) : legs;
}

/** By slot index, the legs that `rotation` assigns. */
export function groupLegsBySlot(team: Team, rotation: Rotation): Leg[][] {
  const legsBySlot = rotation.slots.map((): Leg[] => []);
  for (const leg of listAssignableLegs(team)) legsBySlot[getSlotIndex(rotation, leg)]?.push(leg);
  return legsBySlot;
}

/** The legs whose runner is not the one that the stored rotation gives them. */
export function listReassignedLegs(team: Team): Leg[] {
  const rotation = getRotation(team);
  return listAssignableLegs(team).filter(
    (leg) => leg.runnerId !== null && leg.runnerId !== rotation.slots[getSlotIndex(rotation, leg)]?.runnerId,
  );
}

export const buildRotationLegPatches = (team: Team, rotation: Rotation): Patch<'legs'>[] =>
  groupLegsBySlot(team, rotation).flatMap((legs, index) =>
    legs.flatMap((leg) => buildAssignPatches(leg, rotation.slots[index]?.runnerId ?? null)),
  );

/** Sets only what differs, so that a teammate's concurrent edit stands. */
function buildSlotMemberPatches(team: Team, { runnerId, van, isPinned }: Slot): Patch[] {
  const member = team.membersById.get(runnerId);
  if (!member) return [];
  const set = {
    van: van === member.van ? undefined : van,
    isPinned: isPinned === member.isPinned ? undefined : isPinned,
    outFromLeg: member.outFromLeg === null ? undefined : null,
  };
  return [{ table: 'members', id: member.id, set }];
}

export function buildRotationPatches(team: Team, rotation: Rotation): Patch[] {
  const { slots, legsPerTurn, vanCount } = rotation;
  const runningOrder = slots.map(({ runnerId }) => runnerId);
  return [
    { table: 'race', id: ONLY_ROW, set: { runningOrder, legsPerTurn, vanCount } },
    ...buildVanCountPatches(team, vanCount).filter(({ id }) => !runningOrder.includes(id)),
    ...slots.flatMap((slot) => buildSlotMemberPatches(team, slot)),
    ...buildRotationLegPatches(team, rotation),
  ];
}

/** Puts the runners of `slots` in the order of `runnerIds`. Each slot keeps its van, and each runner their pin. */
export const reorderSlots = (slots: readonly Slot[], runnerIds: readonly string[]): Slot[] =>
  slots.map((slot, index) => ({
    ...(slots.find(({ runnerId }) => runnerId === runnerIds[index]) ?? slot),
    van: slot.van,
  }));

/** Swaps `member` with the runner at `index`, or inserts them there if they have no slot. Null removes them. */
export function moveRunner(slots: readonly Slot[], member: Member, index: number | null): Slot[] {
  if (index === null) return slots.filter(({ runnerId }) => runnerId !== member.id);
  const runnerIds = slots.map(({ runnerId }) => runnerId);
  const currentIndex = runnerIds.indexOf(member.id);
  if (currentIndex < 0) {
    const van = (slots[index] ?? slots.at(-1))?.van ?? 1;
    return [...slots.slice(0, index), { ...toSlot(member), van }, ...slots.slice(index)];
  }
  runnerIds[currentIndex] = runnerIds[index] ?? member.id;
  runnerIds[index] = member.id;
  return reorderSlots(slots, runnerIds);
}

/** Adds `members` at the end. Unless anyone has been put in van 2, they get the default vans. */
export function appendRunners({ slots, vanCount }: Rotation, members: readonly Member[]): Slot[] {
  const addedSlots = members.map(toSlot).sort((a, b) => a.van - b.van);
  const allSlots = [...slots, ...addedSlots];
  if (vanCount === 2 && allSlots.some(({ van }) => van === 2)) return allSlots;
  return allSlots.map((slot, index) => ({ ...slot, van: getDefaultVan(index, allSlots.length, vanCount) }));
}

/** Gives van 1 the first slots and van 2 the rest, in equal shares, moving as few runners between vans as possible. */
export const arrangeVans = (slots: readonly Slot[], vanCount: Race['vanCount']): Slot[] =>
  [...slots]
    .sort((a, b) => (vanCount === 2 ? a.van - b.van : 0))
    .map((slot, index) => ({ ...slot, van: vanCount === 2 && index >= slots.length / 2 ? 2 : 1 }));
