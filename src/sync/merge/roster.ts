// The people of a team, with each claimed roster entry folded into the member who claimed it.
import type { Fitness, Member } from '@/domain/entities';
import type { Rows } from './rows';

/** The newer of the member's own effort and that of the entry they claimed. */
function fitnessOf(rows: Rows, ids: string[]): Fitness | null {
  const [latest] = ids.flatMap((id) => rows.fitness.get(id) ?? []).sort((a, b) => b.stamp - a.stamp);
  if (!latest) return null;
  const { distanceKm, durationSec, runDate, device, madeAt } = latest;
  return {
    distanceKm,
    durationSec,
    runDate,
    updatedBy: rows.devices.get(device)?.memberId ?? null,
    updatedAt: madeAt,
  };
}

export function deriveMembers(rows: Rows): Member[] {
  const present = [...rows.members].filter(([, { deleted }]) => !deleted);
  const entryOf = new Map(present.map(([id, { claimedBy }]) => [claimedBy, id]));
  const nameOf = (id: string) => rows.names.get(id) ?? '';
  return present
    .filter(([, { claimedBy }]) => claimedBy === null)
    .map(([id, { role, van, hasAccount, outFromLeg }]) => {
      const entryId = entryOf.get(id);
      const claimedEntry = entryId ? { id: entryId, name: nameOf(entryId) } : null;
      const fitness = fitnessOf(rows, entryId ? [id, entryId] : [id]);
      return { id, name: nameOf(id), role, van, hasAccount, outFromLeg, claimedEntry, fitness };
    });
}

/** The listed member that a leg's stored runner stands for, if any. */
export function resolveRunner(rows: Rows, runnerId: string | null): string | null {
  const row = runnerId ? rows.members.get(runnerId) : undefined;
  if (!row || row.deleted) return null;
  if (row.claimedBy === null) return runnerId;
  return rows.members.get(row.claimedBy)?.deleted === false ? row.claimedBy : null;
}
