// A patch on the wire is [table, id, mask, ...values], with one bit of the mask for each field that is set.
import { demand, type Field, isCount, type Origin } from './fields.ts';
import { isCreatedBy, originOf } from './ids.ts';
import { bounds } from './limits.ts';
import { type Patch, type Table, tables } from './tables.ts';

const layouts = Object.entries(tables).map(([table, { id, fields }]) => ({
  table: table as Table,
  id,
  fields: Object.entries(fields as Record<string, Field<unknown>>),
}));

export function packPatch(patch: Patch, origin: Origin): unknown[] {
  const number = layouts.findIndex(({ table }) => table === patch.table);
  const layout = layouts[number];
  demand(layout !== undefined);
  const set: Record<string, unknown> = patch.set;
  const values: unknown[] = [];
  let mask = 0;
  layout.fields.forEach(([name, field], bit) => {
    if (set[name] === undefined) return;
    mask |= 1 << bit;
    values.push(field.pack(set[name], origin));
  });
  return [number, layout.id.pack(patch.id, origin), mask, ...values];
}

function unpackPatch(raw: unknown, origin: Origin): Patch {
  demand(Array.isArray(raw));
  const [number, id, mask]: unknown[] = raw;
  const layout = isCount(number) ? layouts[number] : undefined;
  demand(layout !== undefined && isCount(mask) && mask > 0 && mask < 1 << layout.fields.length);
  const set: Record<string, unknown> = {};
  let next = 3;
  layout.fields.forEach(([name, field], bit) => {
    if (mask & (1 << bit)) set[name] = field.unpack(raw[next++], origin);
  });
  demand(next === raw.length);
  return { table: layout.table, id: layout.id.unpack(id, origin), set };
}

/** Compared in whole metres, as stored, so that a pace exactly on a bound is inside it. */
export function isPlausibleEffort(distanceKm: number, durationSec: number): boolean {
  const metres = Math.round(distanceKm * 1000);
  const { min, max } = bounds.effortPaceSecPerKm;
  return durationSec * 1000 >= min * metres && durationSec * 1000 <= max * metres;
}

/**
 * A fitness patch sets every field. So does a patch that creates a handoff, whose `at` and `kind` are then immutable.
 * In a handoff update, `at` is a precondition: the patch is ignored unless it equals the record's `at`.
 */
function hasValidFields(patch: Patch, origin: Origin): boolean {
  if (patch.table === 'fitness') {
    const { distanceKm, durationSec, runDate } = patch.set;
    return !!distanceKm && !!durationSec && !!runDate && isPlausibleEffort(distanceKm, durationSec);
  }
  if (patch.table === 'handoffs') {
    const { legId, at, kind } = patch.set;
    return isCreatedBy(patch.id, origin)
      ? legId !== undefined && at !== undefined && kind !== undefined
      : kind === undefined;
  }
  return true;
}

/** True if `set.at` shows that the patch targets another record, which was created with the same id as `record`. */
export const failsPrecondition = ({ set }: Patch<'handoffs'>, record: { at: number }): boolean =>
  set.at !== undefined && set.at !== record.at;

/** The member whose name or fitness the patches hold, if any. Erasure goes by this. */
export const subjectOf = (patches: readonly Patch[]): string | null =>
  patches.find(({ table }) => table === 'names' || table === 'fitness')?.id ?? null;

/** Taps and their undoing: accepted from any device that was once admitted, even after its member has left. */
export const isTapOrUndo = (change: { device: number; patches: readonly Patch[] }): boolean =>
  change.patches.every(
    (patch) =>
      patch.table === 'handoffs' &&
      originOf(patch.id).device === change.device &&
      patch.set.reopened === undefined &&
      patch.set.deleted !== false &&
      (patch.set.kind === 'tap' || (patch.set.deleted === true && patch.set.legId === undefined)),
  );

/** Throws unless every value is allowed. */
export function unpackPatches(raws: unknown[], origin: Origin): Patch[] {
  const patches = raws.map((raw) => unpackPatch(raw, origin));
  demand(patches.length > 0 && patches.every((patch) => hasValidFields(patch, origin)));
  // Personal data travels alone, so that erasing it takes nothing else along.
  demand(patches.length === 1 || subjectOf(patches) === null);
  return patches;
}
