// Migrates the facts that format 1 stored in other fields, or left implicit in the log. Signed changes cannot be
// rewritten, so every phone computes the same values from them. A format 2 write to a field overrides its migrated value.
import type { Change } from '@shared/change';
import { ONLY_ROW, SERVER_DEVICE } from '@shared/ids';
import type { Patch, Row } from '@shared/tables';
import { omitOverwrittenFields } from '../drafting';
import { getFinishTimestamps, getOrderedLegRows } from './course';
import { resolveRunner } from './roster';
import { foldRows, type Rows } from './rows';

type LegRows = [id: string, row: Row<'legs'>][];
type MigrationPatch = Patch<'race' | 'legs' | 'members'>;

/** Format 1 stored the place of exchange n on leg n + 1, and that of the finish on the race. */
function migratePlaces(race: Row<'race'>, legs: LegRows): MigrationPatch[] {
  const places = [
    ...legs.map(([, leg]) => ({ name: leg.exchangeName, lat: leg.startLat, lon: leg.startLon })),
    { name: race.finishName, lat: race.finishLat, lon: race.finishLon },
  ];
  return places.map(({ name, lat, lon }, exchangeNumber) => {
    const incomingId = legs[exchangeNumber - 1]?.[0];
    return incomingId
      ? { table: 'legs', id: incomingId, set: { endName: name, endLat: lat, endLon: lon } }
      : { table: 'race', id: ONLY_ROW, set: { startName: name, startLat: lat, startLon: lon } };
  });
}

/**
 * Format 1 stored a delayed start as a hold or a restart of the first leg that is run. A record, hold or restart before
 * that leg would override the delay, so the leg then keeps its own hold or restart.
 */
function migrateDelayedStart(rows: Rows, legs: LegRows): MigrationPatch[] {
  const firstIndex = legs.findIndex(([, { skipped }]) => !skipped);
  const [id, firstLeg] = legs[firstIndex] ?? [];
  const delayedStartAt = firstLeg?.holdEndsAt ?? firstLeg?.leftAt ?? null;
  if (id === undefined || delayedStartAt === null) return [];
  const recordedLegIds = new Set(getFinishTimestamps(rows).keys());
  const isOverridden =
    recordedLegIds.has(null) ||
    legs
      .slice(0, firstIndex)
      .some(([legId, leg]) => recordedLegIds.has(legId) || (leg.holdEndsAt ?? leg.leftAt) !== null);
  const delayPatch: MigrationPatch = { table: 'race', id: ONLY_ROW, set: { delayedStartAt } };
  if (isOverridden) return [delayPatch];
  return [delayPatch, { table: 'legs', id, set: { holdEndsAt: null, leftAt: null } }];
}

/** Format 1 stored the next runner's start as a restart of the skipped leg, in the same patch as the skip. */
function migrateSkips(changes: readonly Change[]): MigrationPatch[] {
  const lastRestartPatches = new Map<string, Patch<'legs'>>();
  for (const patch of changes.flatMap(({ patches }) => patches))
    if (patch.table === 'legs' && patch.set.leftAt !== undefined) lastRestartPatches.set(patch.id, patch);
  return [...lastRestartPatches.values()]
    .filter(({ set }) => set.skipped)
    .map(({ table, id, set }) => ({ table, id, set: { resumesAt: set.leftAt, leftAt: null } }));
}

/** Format 1 stored the legs and van that were planned after a claim on the claimer, and not on the roster entry. */
function migrateClaims(changes: readonly Change[], { claimedEntryIds }: Rows): MigrationPatch[] {
  const entryIds = new Map<string | null, string>();
  const patchesById = new Map<string, MigrationPatch>();
  for (const { table, id, set } of changes.flatMap(({ patches }) => patches)) {
    if (table === 'members') {
      const entryId = entryIds.get(id);
      if (entryId && set.van) patchesById.set(entryId, { table, id: entryId, set: { van: set.van } });
      if (set.claimedBy && claimedEntryIds.get(set.claimedBy) === id) entryIds.set(set.claimedBy, id);
    } else if (table === 'legs' && set.runnerId !== undefined) {
      const runnerId = entryIds.get(set.runnerId);
      if (runnerId) patchesById.set(id, { table, id, set: { runnerId } });
      else patchesById.delete(id);
    }
  }
  return [...patchesById.values()];
}

/**
 * In format 1, a paste or a rotation set the vans of its members in one change, in running order. Other runners
 * followed, ordered by the first leg assigned to each. It had no drivers: anyone whom a rotation left out, or who
 * had no leg once all were assigned, was not running.
 */
function migrateRunningOrder(changes: readonly Change[], rows: Rows, legs: LegRows): MigrationPatch {
  const legIndexes = new Map(legs.map(([id], index) => [id, index]));
  const orderedIds = new Set<string>();
  const firstLegIndexes = new Map<string, number>();
  for (const { device, patches } of changes) {
    const vanPatches = patches.filter((patch) => patch.table === 'members' && patch.set.van);
    const statesOrder = device !== SERVER_DEVICE && vanPatches.length > 1;
    if (statesOrder && patches.some(({ table }) => table === 'legs')) orderedIds.clear();
    for (const { id } of statesOrder ? vanPatches : []) {
      orderedIds.delete(id);
      orderedIds.add(id);
    }
    for (const { table, id, set } of patches) {
      const legIndex = legIndexes.get(id);
      if (table === 'legs' && legIndex !== undefined && set.runnerId && !firstLegIndexes.has(set.runnerId))
        firstLegIndexes.set(set.runnerId, legIndex);
    }
  }
  for (const [id] of [...firstLegIndexes].sort((a, b) => a[1] - b[1])) orderedIds.add(id);
  const runnerIds = new Set(legs.map(([, { runnerId }]) => resolveRunner(rows, runnerId)));
  const runningOrder = [...orderedIds]
    .filter((id) => runnerIds.has(null) || runnerIds.has(resolveRunner(rows, id)))
    .map((id) => {
      const entryId = rows.claimedEntryIds.get(id);
      return entryId && !orderedIds.has(entryId) ? entryId : id;
    });
  return { table: 'race', id: ONLY_ROW, set: { runningOrder } };
}

/** `foldRows`, with the format 1 changes migrated. */
export function foldMigratedRows(changes: readonly Change[]): Rows {
  const rows = foldRows(changes);
  const format1Changes = changes.filter(({ format }) => format === 1);
  if (format1Changes.length === 0) return rows;

  const format1Rows = foldRows(format1Changes);
  const legs = getOrderedLegRows(format1Rows);
  const patches = [
    ...migratePlaces(format1Rows.race, legs),
    ...migrateDelayedStart(format1Rows, legs),
    ...migrateSkips(format1Changes),
    ...migrateClaims(format1Changes, format1Rows),
    migrateRunningOrder(format1Changes, format1Rows, legs),
  ];
  const laterFormatChanges = changes.filter(({ format }) => format > 1);
  for (const { table, id, set } of omitOverwrittenFields(patches, laterFormatChanges)) {
    const row = table === 'legs' || table === 'members' ? rows[table].get(id) : rows.race;
    Object.assign(row ?? {}, set);
  }
  return rows;
}
