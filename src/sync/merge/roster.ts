// The people of a team. A claimed roster entry is folded into the member who claimed it, and is listed again if they leave.
import type { Row } from '@shared/tables';
import { blankContact, blankPreferences } from '@/domain/blanks';
import type { Fitness, Member, Team } from '@/domain/entities';
import { createNameDeduplicator } from '@/domain/roster/names';
import type { Authored, Rows } from './rows';

/** The most recently written of the rows in `table` that have one of `ids`. */
const findLatestRow = <T>(table: Map<string, Authored<T>>, ids: string[]): Authored<T> | undefined =>
  ids.flatMap((id) => table.get(id) ?? []).sort((a, b) => b.logicalTimestamp - a.logicalTimestamp)[0];

const isPresent = (rows: Rows, id: string): boolean => rows.members.get(id)?.deleted === false;

/** The current or former member that a stored `id` stands for. */
function resolvePerson(rows: Rows, id: string): string {
  const rowId = isPresent(rows, id) ? id : (rows.claimedEntryIds.get(id) ?? id);
  const row = rows.members.get(rowId);
  if (!row || row.deleted || row.claimedBy === null) return rowId;
  // An entry whose name was erased with its claimer's account does not return.
  return isPresent(rows, row.claimedBy) || !rows.names.has(rowId) ? row.claimedBy : rowId;
}

/**
 * The listed member that `storedId` stands for, if any. It may be a former member if `finishedAt`, the logical
 * timestamp at which their leg was finished, is before they left.
 */
export function resolveMember(rows: Rows, storedId: string | null, finishedAt = Infinity): string | null {
  if (storedId === null) return null;
  const id = resolvePerson(rows, storedId);
  return isPresent(rows, id) || finishedAt < (rows.removalTimestamps.get(id) ?? 0) ? id : null;
}

/** Like `resolveMember`, but null for someone who became a driver before `finishedAt`. */
export function resolveRunner(rows: Rows, storedId: string | null, finishedAt = Infinity): string | null {
  const id = resolveMember(rows, storedId, finishedAt);
  if (id === null) return null;
  const { driverTimestamps } = rows;
  const driverSince = driverTimestamps.get(id) ?? driverTimestamps.get(findClaimedEntry(rows, id)?.id ?? '');
  return driverSince !== undefined && driverSince < finishedAt ? null : id;
}

function deriveFitness(rows: Rows, ids: string[]): Fitness | null {
  const liveIds = ids.filter((id) => !rows.fitness.get(id)?.deleted);
  const latest = findLatestRow(rows.fitness, liveIds);
  if (!latest) return null;
  const { distanceKm, durationSec, runDate, device, createdAt } = latest;
  return {
    distanceKm,
    durationSec,
    runDate,
    updatedBy: rows.devices.get(device)?.memberId ?? null,
    updatedAt: createdAt,
  };
}

function findClaimedEntry(rows: Rows, memberId: string) {
  const id = rows.claimedEntryIds.get(memberId) ?? '';
  const row = rows.members.get(id);
  return row && !row.deleted && row.claimedBy === memberId ? { id, ...row } : null;
}

/** Of a member's personal data and that of the entry which they claimed, the newer applies. */
function deriveMember(rows: Rows, id: string, row: Row<'members'>): Member {
  const entry = findClaimedEntry(rows, id);
  const ids = entry ? [id, entry.id] : [id];
  const { phone, note } = findLatestRow(rows.contacts, ids) ?? blankContact;
  const { maxKm, avoidsClimbs, avoidsDescents, rideWithId } =
    findLatestRow(rows.preferences, ids) ?? blankPreferences;
  return {
    id,
    name: rows.names.get(id)?.name ?? '',
    role: row.role,
    van: rows.race.vanCount === 2 ? row.van : 1,
    hasAccount: row.hasAccount,
    hasLeft: row.deleted,
    outFromLeg: row.outFromLeg ?? entry?.outFromLeg ?? null,
    isDriver: row.isDriver || !!entry?.isDriver,
    isPinned: row.isPinned || !!entry?.isPinned,
    claimedEntry: entry && { id: entry.id, name: rows.names.get(entry.id)?.name ?? '' },
    fitness: deriveFitness(rows, ids),
    contact: row.deleted ? blankContact : { phone, note },
    preferences: { maxKm, avoidsClimbs, avoidsDescents, rideWithId: resolveMember(rows, rideWithId) },
  };
}

export function deriveRoster(rows: Rows): Pick<Team, 'members' | 'membersById' | 'formerMembersById'> {
  // Forms reject a duplicate name, but two phones can each add one offline, and a join is never refused for one.
  const deduplicateName = createNameDeduplicator();
  const membersById = new Map<string, Member>();
  const formerMembersById = new Map<string, Member>();
  for (const [id, row] of rows.members) {
    if (row.deleted) formerMembersById.set(id, deriveMember(rows, id, row));
    else if (resolvePerson(rows, id) === id) {
      const member = deriveMember(rows, id, row);
      member.name = deduplicateName(member.name, member.claimedEntry?.name ?? '');
      membersById.set(id, member);
    }
  }
  return { members: [...membersById.values()], membersById, formerMembersById };
}
