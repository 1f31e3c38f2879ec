// The rules for the people on a roster.
import type { Member, Patch, Team } from '../entities';

export const isLastCaptain = (team: Team, member: Member): boolean =>
  member.role === 'captain' && !team.members.some(({ id, role }) => role === 'captain' && id !== member.id);

/** For a runner who was out, and can be given legs again. */
export const buildBackInPatches = ({ id, outFromLeg }: Member): Patch[] =>
  outFromLeg ? [{ table: 'members', id, set: { outFromLeg: null } }] : [];
