// Edits to the slots of a rotation.
import type { Member, Race, Van } from '../entities';
import { type Rotation, type Slot, toSlot } from './rotation';
import { getDefaultVan, getEvenSplitVan } from './vans';

/** Puts the runners of `slots` in the order of `runnerIds`. Each slot keeps its van, and each runner their pin. */
export const reorderSlots = (slots: readonly Slot[], runnerIds: readonly string[]): Slot[] =>
  slots.map((slot, index) => ({
    ...(slots.find(({ runnerId }) => runnerId === runnerIds[index]) ?? slot),
    van: slot.van,
  }));

/** The van of a slot inserted at `index`. Between two vans, it is the one with fewer runners. */
function getInsertionVan(slots: readonly Slot[], index: number): Van {
  const countSlots = (van: Van) => slots.filter((slot) => slot.van === van).length;
  const adjacentVans = [slots[index], slots[index - 1]].flatMap((slot) => slot?.van ?? []);
  return adjacentVans.sort((a, b) => countSlots(a) - countSlots(b))[0] ?? 1;
}

/** Swaps `member` with the runner at `index`, or inserts them there if they have no slot. Null removes them. */
export function moveRunner(slots: readonly Slot[], member: Member, index: number | null): Slot[] {
  if (index === null) return slots.filter(({ runnerId }) => runnerId !== member.id);
  const runnerIds = slots.map(({ runnerId }) => runnerId);
  const currentIndex = runnerIds.indexOf(member.id);
  if (currentIndex < 0) {
    const van = getInsertionVan(slots, index);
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
    .map((slot, index) => ({ ...slot, van: getEvenSplitVan(index, slots.length, vanCount) }));
