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

const addAuthor = <T>(row: T, { device, logicalTimestamp, createdAt }: Change): Authored<T> => ({
  ...row,
  device,
  logicalTimestamp,
  createdAt,
});

/** A patch to a row whose creation has not arrived waits: the log is folded afresh when it does. */
function upsertRow<T extends object>(
  table: Map<string, T>,
  { id, set }: { id: string; set: Partial<NoInfer<T>> },
  change: Change,
  defaults: T,
): void {
  const row = table.get(id);
  if (row) Object.assign(row, set);
  else if (isCreatedBy(id, change)) table.set(id, { ...defaults, ...set });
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
function applyPatch(rows: Rows, patch: Patch, change: Change): void {
  const { id } = patch;
  const { logicalTimestamp } = change;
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
      upsertRow(rows.members, patch, change, blankMember);
      break;
    case 'names':
      rows.names.set(id, patch.set as Row<'names'>);
      break;
    case 'fitness':
      rows.fitness.set(id, addAuthor(patch.set as Row<'fitness'>, change));
      break;
    case 'contacts':
      rows.contacts.set(id, addAuthor(patch.set as Row<'contacts'>, change));
      break;
    case 'preferences':
      rows.preferences.set(id, addAuthor(patch.set as Row<'preferences'>, change));
      break;
    case 'legs':
      upsertRow(rows.legs, patch, change, blankLeg);
      if (patch.set.typedTempC !== undefined || patch.set.forecastTempC !== undefined)
        rows.temperatures.push({ logicalTimestamp, patch });
      break;
    case 'handoffs': {
      const existing = rows.handoffs.get(id);
      if (existing && failsPrecondition(patch, existing)) break;
      const defaults = { ...(patch.set as Row<'handoffs'>), deleted: false, reopened: false, sourceId: null };
      upsertRow(rows.handoffs, patch, change, addAuthor(defaults, change));
      break;
    }
    case 'devices': {
      const existing = rows.devices.get(Number(id));
      if (existing) Object.assign(existing, patch.set);
      else if (patch.set.publicKey)
        rows.devices.set(Number(id), { revoked: false, ...patch.set } as Row<'devices'>);
      break;
    }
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
  for (const change of changes) for (const patch of change.patches) applyPatch(rows, patch, change);
  rows.race.runningOrder = mergeRunningOrders(rows.runningOrderWrites);
  return rows;
}
