// Folds changes, taken in stamp order, into rows: the last writer of each field wins.
import type { Change } from '@shared/change';
import { isCreatedBy } from '@shared/ids';
import { failsPrecondition } from '@shared/patches';
import type { Patch, Row } from '@shared/tables';
import { blankLeg, blankMember, blankRace } from '@/domain/blanks';

type Authored<T> = T & Pick<Change, 'device' | 'stamp' | 'madeAt'>;

export interface Rows {
  team: Row<'team'>;
  race: Row<'race'>;
  members: Map<string, Row<'members'>>;
  names: Map<string, string>;
  fitness: Map<string, Authored<Row<'fitness'>>>;
  legs: Map<string, Row<'legs'>>;
  handoffs: Map<string, Authored<Row<'handoffs'>>>;
  devices: Map<number, Row<'devices'>>;
  /** Every setting of a temperature, so that a finished leg can keep the one it had. */
  temperatures: { stamp: number; patch: Patch<'legs'> }[];
}

/** A patch to a row whose creation has not arrived waits: the log is folded afresh when it does. */
function update<K, T extends object>(table: Map<K, T>, id: K, set: Partial<T>, created: T | null): void {
  const row = table.get(id);
  if (row) Object.assign(row, set);
  else if (created) table.set(id, { ...created, ...set });
}

// The casts rest on the format: efforts and new handoffs are unpacked whole or not at all, and the server
// admits a device with all its fields.
function apply(rows: Rows, patch: Patch, change: Change): void {
  const { id } = patch;
  const author = { device: change.device, stamp: change.stamp, madeAt: change.madeAt };
  const ifNew = <T>(blank: T) => (isCreatedBy(id, change) ? blank : null);
  switch (patch.table) {
    case 'team':
    case 'race':
      Object.assign(rows[patch.table], patch.set);
      break;
    case 'members':
      update(rows.members, id, patch.set, ifNew(blankMember));
      break;
    case 'names':
      rows.names.set(id, patch.set.name ?? '');
      break;
    case 'fitness':
      rows.fitness.set(id, { ...(patch.set as Row<'fitness'>), ...author });
      break;
    case 'legs':
      update(rows.legs, id, patch.set, ifNew(blankLeg));
      if ('typedTempC' in patch.set || 'forecastTempC' in patch.set)
        rows.temperatures.push({ stamp: change.stamp, patch });
      break;
    case 'handoffs': {
      const existing = rows.handoffs.get(id);
      if (existing && failsPrecondition(patch, existing)) break;
      const record = { ...(patch.set as Row<'handoffs'>), ...author, deleted: false, reopened: false };
      update(rows.handoffs, id, patch.set, ifNew(record));
      break;
    }
    case 'devices':
      update(
        rows.devices,
        Number(id),
        patch.set,
        patch.set.publicKey ? { ...(patch.set as Row<'devices'>), revoked: false } : null,
      );
      break;
    case 'voids':
      // The log has already dropped what they name.
      break;
  }
}

export function foldRows(changes: readonly Change[]): Rows {
  const rows: Rows = {
    team: { name: '', inviteCode: '' },
    race: { ...blankRace },
    members: new Map(),
    names: new Map(),
    fitness: new Map(),
    legs: new Map(),
    handoffs: new Map(),
    devices: new Map(),
    temperatures: [],
  };
  for (const change of changes) for (const patch of change.patches) apply(rows, patch, change);
  return rows;
}
