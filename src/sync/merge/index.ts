import type { Change } from '@shared/change';
import type { Team } from '@/domain/entities';
import { deriveCourse } from './course';
import { deriveMembers } from './roster';
import { foldRows } from './rows';
import { effectiveChanges } from './trust';

/** A team is a pure function of its changes. Pass them in stamp order, less the voided ones. */
export function deriveTeam(held: readonly Change[]): Team {
  const changes = effectiveChanges(held);
  const rows = foldRows(changes);
  const members = deriveMembers(rows);
  return {
    ...rows.team,
    race: rows.race,
    members,
    membersById: new Map(members.map((member) => [member.id, member])),
    ...deriveCourse(rows),
    devices: new Map([...rows.devices].map(([number, device]) => [number, { ...device, number }])),
    changes,
  };
}
