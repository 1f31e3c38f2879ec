// Undo is one more change, which sets the same fields back.
import type { Patch, Team } from './entities';
import { deleteRecordPatch } from './handoffs';

function rowBefore(team: Team, { table, id }: Patch): object | null | undefined {
  switch (table) {
    case 'team':
      return team;
    case 'race':
      return team.race;
    case 'legs':
      return team.legs.find((leg) => leg.id === id);
    case 'members':
    case 'names':
      return team.membersById.get(id);
    case 'fitness':
      return team.membersById.get(id)?.fitness;
    default: {
      const record = team.records.find((other) => other.id === id);
      return (
        record && {
          ...record,
          deleted: record.standing === 'deleted',
          reopened: record.standing === 'reopened',
        }
      );
    }
  }
}

/** `before` is the team as it stood when the patches were applied. Rows that they brought in are deleted. */
export function undoPatches(before: Team, patches: readonly Patch[]): Patch[] {
  return patches.flatMap((patch): Patch[] => {
    const { table, id } = patch;
    const row = rowBefore(before, patch);
    if (!row && patch.table === 'handoffs') return [deleteRecordPatch(id, patch.set.at)];
    if (!row) return table === 'legs' || table === 'members' ? [{ table, id, set: { deleted: true } }] : [];
    const values: Record<string, unknown> = { deleted: false, ...row };
    return [
      { table, id, set: Object.fromEntries(Object.keys(patch.set).map((field) => [field, values[field]])) },
    ];
  });
}
