// The people of a team, with each claimed roster entry folded into the member who claimed it.
import { blankContact, blankPreferences } from '@/domain/blanks';
import type { Fitness, Member } from '@/domain/entities';
import type { Authored, Rows } from './rows';

/** The most recently written of the rows in `table` that have one of `ids`. */
const findLatestRow = <T>(table: Map<string, Authored<T>>, ids: string[]): Authored<T> | undefined =>
  ids.flatMap((id) => table.get(id) ?? []).sort((a, b) => b.logicalTimestamp - a.logicalTimestamp)[0];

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

/** Of a member's personal data and that of the entry which they claimed, the newer applies. */
export function deriveMembers(rows: Rows): Member[] {
  const present = [...rows.members].filter(([, { deleted }]) => !deleted);
  const entryIdsByClaimer = new Map(present.map(([id, { claimedBy }]) => [claimedBy, id]));
  const getName = (id: string) => rows.names.get(id)?.name ?? '';
  return present
    .filter(([, { claimedBy }]) => claimedBy === null)
    .map(([id, { deleted, claimedBy, ...row }]) => {
      const entryId = entryIdsByClaimer.get(id);
      const ids = entryId ? [id, entryId] : [id];
      const { phone, note } = findLatestRow(rows.contacts, ids) ?? blankContact;
      const { maxKm, avoidsClimbs, avoidsDescents, rideWithId } =
        findLatestRow(rows.preferences, ids) ?? blankPreferences;
      return {
        id,
        name: getName(id),
        ...row,
        claimedEntry: entryId ? { id: entryId, name: getName(entryId) } : null,
        fitness: deriveFitness(rows, ids),
        contact: { phone, note },
        preferences: { maxKm, avoidsClimbs, avoidsDescents, rideWithId: resolveRunner(rows, rideWithId) },
      };
    });
}

/** The listed member that a leg's stored runner stands for, if any. */
export function resolveRunner(rows: Rows, runnerId: string | null): string | null {
  const row = runnerId ? rows.members.get(runnerId) : undefined;
  if (!row || row.deleted) return null;
  if (row.claimedBy === null) return runnerId;
  return rows.members.get(row.claimedBy)?.deleted === false ? row.claimedBy : null;
}
