// The rules for the people on a roster.
import type { Member, Patch, Team } from '../entities';

export const isLastCaptain = (team: Team, member: Member): boolean =>
  member.role === 'captain' && !team.members.some(({ id, role }) => role === 'captain' && id !== member.id);

export const unclaimedEntries = (team: Team): Member[] =>
  team.members.filter(({ hasAccount }) => !hasAccount);

/** Each member can turn out to be one roster entry at most. */
export const mayClaim = (member: Member): boolean => member.hasAccount && member.claimedEntry === null;

/** For a runner who was out, and can be given legs again. */
export const backInPatches = ({ id, outFromLeg }: Member): Patch[] =>
  outFromLeg ? [{ table: 'members', id, set: { outFromLeg: null } }] : [];
