import type { Member, Team } from './entities';

/** A team always has a captain with an account, and does not outlive its last account. */
export function getLeaveEffect(team: Team, leaver: Member): 'none' | 'noCaptain' | 'deletesTeam' {
  const staying = team.members.filter(({ id, hasAccount }) => hasAccount && id !== leaver.id);
  if (staying.length === 0) return 'deletesTeam';
  return leaver.role === 'captain' && !staying.some(({ role }) => role === 'captain') ? 'noCaptain' : 'none';
}
