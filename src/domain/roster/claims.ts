// Roster entries, which a captain adds by name, and the members who claim them.
import type { Member, Patch, Team } from '../entities';
import { listRunnerLegs } from './assignments';
import { getNameKey } from './names';

export const listUnclaimedEntries = (team: Team): Member[] =>
  team.members.filter(({ hasAccount }) => !hasAccount);

/** A member can claim at most one roster entry. */
export const canClaim = (member: Member): boolean => member.hasAccount && member.claimedEntry === null;

/** True if `member` has joined but has no part in the plan, while an entry that may be theirs is unclaimed. */
export const shouldOfferClaim = (team: Team, member: Member): boolean =>
  canClaim(member) &&
  member.role !== 'captain' &&
  !member.isDriver &&
  !team.race.runningOrder.includes(member.id) &&
  listRunnerLegs(team, member.id).length === 0 &&
  listUnclaimedEntries(team).length > 0;

const splitName = (name: string): string[] =>
  getNameKey(name)
    .replace(/ \(\d+\)$/, '')
    .split(/[\s.,-]+/)
    .filter(Boolean);

const isAbbreviation = (a: string, b: string): boolean => a.startsWith(b) || b.startsWith(a);

/** 3 for equal names, 2 for "Sam O." and "Sam Okafor", 1 for "Sam" and "Sam Okafor", and otherwise 0. */
function scoreNameMatch(a: readonly string[], b: readonly string[]): number {
  const [firstA, firstB, lastA, lastB] = [a[0], b[0], a.at(-1), b.at(-1)];
  if (!firstA || !firstB || !lastA || !lastB) return 0;
  if ([...a].sort().join() === [...b].sort().join()) return 3;
  if (a.length === 1 || b.length === 1) return firstA === firstB ? 1 : 0;
  const sharesWord = firstA === firstB || lastA === lastB;
  return sharesWord && isAbbreviation(firstA, firstB) && isAbbreviation(lastA, lastB) ? 2 : 0;
}

/** The unclaimed entry whose name best matches that of `member`. Null if none matches or several tie. */
export function findMatchingEntry(team: Team, member: Member): Member | null {
  const words = splitName(member.name);
  const [best, second] = listUnclaimedEntries(team)
    .map((entry) => ({ entry, score: scoreNameMatch(words, splitName(entry.name)) }))
    .sort((a, b) => b.score - a.score);
  return best && best.score > (second?.score ?? 0) ? best.entry : null;
}

/**
 * Stores a member's part in the plan (legs, slot, van) on the roster entry that they claimed. It then stays with the
 * entry if the claim is undone or the member leaves, whether it was planned before or after the claim.
 */
export function redirectToClaimedEntries(team: Team, patches: readonly Patch[]): Patch[] {
  const getStoredId = (id: string) => team.membersById.get(id)?.claimedEntry?.id ?? id;
  const getOptionalId = (id: string | null | undefined) => id && getStoredId(id);
  return patches.flatMap((patch): Patch | Patch[] => {
    switch (patch.table) {
      case 'legs': {
        const runnerId = getOptionalId(patch.set.runnerId);
        const firstRunnerId = getOptionalId(patch.set.firstRunnerId);
        return { ...patch, set: { ...patch.set, runnerId, firstRunnerId } };
      }
      case 'race':
        return { ...patch, set: { ...patch.set, runningOrder: patch.set.runningOrder?.map(getStoredId) } };
      case 'preferences':
        return { ...patch, set: { ...patch.set, rideWithId: getOptionalId(patch.set.rideWithId) } };
      case 'members': {
        const { van, isDriver, isPinned, outFromLeg } = patch.set;
        const id = getStoredId(patch.id);
        const isWritten = patches.some((other) => other.table === 'members' && other.id === id);
        return isWritten ? patch : [{ ...patch, id, set: { van, isDriver, isPinned, outFromLeg } }, patch];
      }
      default:
        return patch;
    }
  });
}
