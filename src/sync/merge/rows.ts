// Folds changes, taken in logical timestamp order, into rows: the last writer of each field wins, except that
// running orders are merged.
import type { Change } from '@shared/change';
import { isCreatedBy } from '@shared/ids';
import { failsPrecondition } from '@shared/patches';
import type { Patch, Row } from '@shared/tables';
import { blankLeg, blankMember, blankRace } from '@/domain/blanks';
import { resolveRunner } from './roster';
import { mergeRunningOrders, type RunningOrderWrite } from './runningOrder';

export type Authored<T> = T & Pick<Change, 'device' | 'logicalTimestamp' | 'createdAt'>;

export interface Rows {
  team: Row<'team'>;
  race: Row<'race'>;
  members: Map<string, Row<'members'>>;
  names: Map<string, Row<'names'>>;
  fitness: Map<string, Authored<Row<'fitness'>>>;
  contacts: Map<string, Authored<Row<'contacts'>>>;
  preferences: Map<string, Authored<Row<'preferences'>>>;
  legs: Map<string, Row<'legs'>>;
  handoffs: Map<string, Authored<Row<'handoffs'>>>;
  devices: Map<number, Row<'devices'>>;
  /** By member id, the roster entry that they claimed. It is kept when they leave, and dropped if the claim is undone. */
  claimedEntryIds: Map<string, string>;
  /** By member id, the logical timestamp of their latest removal. */
  removalTimestamps: Map<string, number>;
  /** By member id, the logical timestamp at which a current driver became one. */
  driverTimestamps: Map<string, number>;
  runningOrderWrites: RunningOrderWrite[];
  /** Every setting of a temperature, so that a finished leg can keep the one it had. */
  temperatures: { logicalTimestamp: number; patch: Patch<'legs'> }[];
}

/** A patch to a row whose creation has not arrived waits: the log is folded afresh when it does. */
function update<K, T extends object>(table: Map<K, T>, id: K, set: Partial<T>, created: T | null): void {
  const row = table.get(id);
  if (row) Object.assign(row, set);
  else if (created) table.set(id, { ...created, ...set });
}

function trackMembership(rows: Rows, { id, set }: Patch<'members'>, logicalTimestamp: number): void {
  if (set.deleted) rows.removalTimestamps.set(id, logicalTimestamp);
  if (set.isDriver && !rows.driverTimestamps.has(id)) rows.driverTimestamps.set(id, logicalTimestamp);
  if (set.isDriver === false) rows.driverTimestamps.delete(id);
  if (set.claimedBy) rows.claimedEntryIds.set(set.claimedBy, id);
  const claimerId = set.claimedBy === null && rows.members.get(id)?.claimedBy;
  if (claimerId && !rows.members.get(claimerId)?.deleted) rows.claimedEntryIds.delete(claimerId);
}

const hasAssignedLeg = (rows: Rows): boolean =>
  [...rows.legs.values()].some(({ deleted, runnerId }) => !deleted && resolveRunner(rows, runnerId) !== null);

function trackRunningOrder(rows: Rows, { set }: Patch<'race'>, change: Change): void {
  const { runningOrder, legsPerTurn } = set;
  if (!runningOrder) return;
  const isRotation = !!legsPerTurn;
  const isRosterEdit = !isRotation && change.patches.every(({ table }) => table !== 'legs');
  rows.runningOrderWrites.push({
    device: change.device,
    runningOrder,
    isRotation,
    isStale: isRosterEdit && hasAssignedLeg(rows),
    createsRunners: runningOrder.some((id) => isCreatedBy(id, change)),
  });
}

// The casts rest on the format: personal rows and new handoffs are unpacked whole or not at all, and the server
// registers a device with all its fields.
function apply(rows: Rows, patch: Patch, change: Change): void {
  const { id } = patch;
  const { device, logicalTimestamp, createdAt } = change;
  const author = { device, logicalTimestamp, createdAt };
  const ifNew = <T>(blank: T) => (isCreatedBy(id, change) ? blank : null);
  switch (patch.table) {
    case 'team':
      Object.assign(rows.team, patch.set);
      break;
    case 'race':
      trackRunningOrder(rows, patch, change);
      Object.assign(rows.race, patch.set);
      break;
    case 'members':
      trackMembership(rows, patch, logicalTimestamp);
      update(rows.members, id, patch.set, ifNew(blankMember));
      break;
    case 'names':
      rows.names.set(id, patch.set as Row<'names'>);
      break;
    case 'fitness':
      rows.fitness.set(id, { ...(patch.set as Row<'fitness'>), ...author });
      break;
    case 'contacts':
      rows.contacts.set(id, { ...(patch.set as Row<'contacts'>), ...author });
      break;
    case 'preferences':
      rows.preferences.set(id, { ...(patch.set as Row<'preferences'>), ...author });
      break;
    case 'legs':
      update(rows.legs, id, patch.set, ifNew(blankLeg));
      if ('typedTempC' in patch.set || 'forecastTempC' in patch.set)
        rows.temperatures.push({ logicalTimestamp, patch });
      break;
    case 'handoffs': {
      const existing = rows.handoffs.get(id);
      if (existing && failsPrecondition(patch, existing)) break;
      const defaults = { deleted: false, reopened: false, sourceId: null };
      update(
        rows.handoffs,
        id,
        patch.set,
        ifNew({ ...(patch.set as Row<'handoffs'>), ...author, ...defaults }),
      );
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
    case 'summaries':
      // These remove or add whole changes, which is done before the fold.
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
    contacts: new Map(),
    preferences: new Map(),
    legs: new Map(),
    handoffs: new Map(),
    devices: new Map(),
    claimedEntryIds: new Map(),
    removalTimestamps: new Map(),
    driverTimestamps: new Map(),
    runningOrderWrites: [],
    temperatures: [],
  };
  for (const change of changes) for (const patch of change.patches) apply(rows, patch, change);
  rows.race.runningOrder = mergeRunningOrders(rows.runningOrderWrites);
  return rows;
}
