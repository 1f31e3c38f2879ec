// Whether a slot meets what its runner asked for.
import type { Member, Team } from '@/domain/entities';
import type { Load } from '@/domain/roster/assignments';
import type { Rotation } from '@/domain/roster/rotation';
import type { SlotDetails } from './slots';

/** Half of the last digit shown. */
const DISTANCE_TOLERANCE_KM = 0.05;
const HEIGHT_TOLERANCE_M = 20;

type LoadWishKind = 'maxKm' | 'avoidsClimbs' | 'avoidsDescents';

export interface WishResult {
  kind: LoadWishKind | 'rideWithId';
  /** 0 if the wish is met. Otherwise the fraction of the value that is over the limit, or 1 for the wrong van. */
  excess: number;
}

export type HeightLimits = Pick<Load, 'gainM' | 'lossM'>;

/** A wish to avoid climbs or descents is met by the third of the slots that have the least. */
export function getHeightLimits(slots: readonly Load[]): HeightLimits {
  const getLimit = (heights: number[]) =>
    (heights.sort((a, b) => a - b)[Math.ceil(heights.length / 3) - 1] ?? 0) + HEIGHT_TOLERANCE_M;
  return {
    gainM: getLimit(slots.map(({ gainM }) => gainM)),
    lossM: getLimit(slots.map(({ lossM }) => lossM)),
  };
}

const checkLimit = (kind: LoadWishKind, value: number, limit: number): WishResult => ({
  kind,
  excess: value > limit ? 1 - limit / value : 0,
});

export function checkLoadWishes({ preferences }: Member, load: Load, limits: HeightLimits): WishResult[] {
  const { maxKm, avoidsClimbs, avoidsDescents } = preferences;
  const results: WishResult[] = [];
  if (maxKm !== null) results.push(checkLimit('maxKm', load.distanceKm, maxKm + DISTANCE_TOLERANCE_KM));
  if (avoidsClimbs) results.push(checkLimit('avoidsClimbs', load.gainM, limits.gainM));
  if (avoidsDescents) results.push(checkLimit('avoidsDescents', load.lossM, limits.lossM));
  return results;
}

/** The result of every wish, by slot index. */
export function checkWishes(
  team: Team,
  { vanCount }: Rotation,
  slots: readonly SlotDetails[],
): WishResult[][] {
  const limits = getHeightLimits(slots);
  return slots.map((slot) => {
    const results = checkLoadWishes(slot.runner, slot, limits);
    const { rideWithId } = slot.runner.preferences;
    if (rideWithId === null || vanCount < 2) return results;
    const partner = slots.find(({ runnerId }) => runnerId === rideWithId) ?? team.membersById.get(rideWithId);
    return [...results, { kind: 'rideWithId', excess: Number(partner?.van !== slot.van) }];
  });
}
