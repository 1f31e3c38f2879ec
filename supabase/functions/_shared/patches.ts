// A patch on the wire is [table, id, mask, ...values], with one bit of the mask for each field that is set.
// A reader skips a table or a field that it does not know, so a later release may append either.
import { assertValid, type Field, isCount, type Origin } from './fields.ts';
import { isCreatedBy, getOrigin } from './ids.ts';
import { bounds } from './limits.ts';
import { isRetiredField, type Patch, personalTables, type Table, tables } from './tables.ts';

const layouts = Object.entries(tables).map(([table, { id, fields }]) => ({
  table: table as Table,
  id,
  // Personal data travels alone, so that erasing it takes nothing else along.
  mustBeAlone: table === 'summaries' || personalTables.includes(table as Table),
  fields: Object.entries(fields as Record<string, Field<unknown>>).map(([name, codec]) => ({ name, codec })),
}));

// The mask uses arithmetic, since bitwise operators would limit a table to 31 fields.
export function packPatch(patch: Patch, origin: Origin): unknown[] {
  const tableIndex = layouts.findIndex(({ table }) => table === patch.table);
  const layout = layouts[tableIndex];
  assertValid(layout !== undefined, patch.table);
  const set: Record<string, unknown> = patch.set;
  const values: unknown[] = [];
  let mask = 0;
  layout.fields.forEach(({ name, codec }, bit) => {
    if (set[name] === undefined) return;
    mask += 2 ** bit;
    values.push(codec.pack(set[name], origin));
  });
  return [tableIndex, layout.id.pack(patch.id, origin), mask, ...values];
}

type Layout = (typeof layouts)[number];

/** What `mask` selects in `layout`. Its higher bits are unknown fields, which count only toward `valueCount`. */
function parseMask(layout: Layout, mask: unknown) {
  assertValid(typeof mask === 'number' && Number.isSafeInteger(mask) && mask > 0, mask);
  const fields: Layout['fields'] = [];
  let valueCount = 0;
  for (let bits = mask, bit = 0; bits > 0; bits = Math.floor(bits / 2), bit++) {
    if (bits % 2 === 0) continue;
    const field = layout.fields[bit];
    if (field) fields.push(field);
    valueCount++;
  }
  const hasRetiredField = fields.some(({ name }) => isRetiredField(layout.table, name));
  return { layout, mask, fields, valueCount, hasRetiredField };
}

/** Consecutive patches mostly set the same fields, so the latest result is reused. */
let latestMask: ReturnType<typeof parseMask> | undefined;

/** Null if the patch's table is unknown, or if it only updates unknown fields. */
function unpackPatch(
  raw: unknown,
  origin: Origin,
  rules: { isAlone: boolean; allowsRetiredFields: boolean },
): Patch | null {
  assertValid(Array.isArray(raw) && isCount(raw[0]), raw);
  const layout = layouts[raw[0]];
  if (!layout) return null;
  const mask: unknown = raw[2];
  if (latestMask?.layout !== layout || latestMask.mask !== mask) latestMask = parseMask(layout, mask);
  const { fields, valueCount, hasRetiredField } = latestMask;
  let valueIndex = 3;
  assertValid(raw.length === valueIndex + valueCount && (rules.allowsRetiredFields || !hasRetiredField), raw);
  const set: Record<string, unknown> = {};
  for (const { name, codec } of fields) set[name] = codec.unpack(raw[valueIndex++], origin);
  const id = layout.id.unpack(raw[1], origin);
  if (fields.length === 0 && !isCreatedBy(id, origin)) return null;
  // Setting an effort restores one that was deleted.
  if (layout.table === 'fitness') set.deleted ??= false;
  const patch: Patch = { table: layout.table, id, set };
  assertValid((rules.isAlone || !layout.mustBeAlone) && hasValidFields(patch, origin), patch);
  return patch;
}

/** Compared in whole metres, as stored, so that a pace exactly on a bound is inside it. */
export function isPlausibleEffort(distanceKm: number, durationSec: number): boolean {
  const metres = Math.round(distanceKm * 1000);
  const { min, max } = bounds.effortPaceSecPerKm;
  return durationSec * 1000 >= min * metres && durationSec * 1000 <= max * metres;
}

/**
 * A patch to `fitness`, `contacts` or `preferences` sets the whole row. A patch that creates a handoff sets its `legId`,
 * `at` and `kind`. Format 1 wrote `at` in a handoff update as a precondition, which must equal the record's `at`.
 */
function hasValidFields(patch: Patch, origin: Origin): boolean {
  if (patch.table === 'fitness') {
    const { distanceKm, durationSec, runDate } = patch.set;
    return !!distanceKm && !!durationSec && !!runDate && isPlausibleEffort(distanceKm, durationSec);
  }
  if (patch.table === 'summaries') return !!patch.set.role && !!patch.set.changes;
  if (patch.table === 'contacts') return ![patch.set.phone, patch.set.note].includes(undefined);
  if (patch.table === 'preferences') {
    const { maxKm, avoidsClimbs, avoidsDescents, rideWithId } = patch.set;
    return ![maxKm, avoidsClimbs, avoidsDescents, rideWithId].includes(undefined);
  }
  if (patch.table === 'handoffs') {
    const { legId, at, kind, sourceId } = patch.set;
    return isCreatedBy(patch.id, origin)
      ? legId !== undefined && at !== undefined && kind !== undefined
      : kind === undefined && sourceId === undefined;
  }
  return true;
}

/** True if `set.at` shows that the patch targets another record, which was created with the same id as `record`. */
export const failsPrecondition = ({ set }: Patch<'handoffs'>, record: { at: number }): boolean =>
  set.at !== undefined && set.at !== record.at;

export const isPersonalPatch = ({ table }: Patch): boolean => personalTables.includes(table);

/** The member whose personal data the patches hold, if any. Erasure goes by this. */
export const getSubjectId = (patches: readonly Patch[]): string | null =>
  patches.find(isPersonalPatch)?.id ?? null;

/** Taps and their undoing: accepted from any device that was ever registered, even after its member has left. */
export const isTapOrUndo = (change: { device: number; patches: readonly Patch[] }): boolean =>
  change.patches.length > 0 &&
  change.patches.every(
    (patch) =>
      patch.table === 'handoffs' &&
      getOrigin(patch.id).device === change.device &&
      patch.set.reopened === undefined &&
      patch.set.deleted !== false &&
      (patch.set.kind === 'tap' || (patch.set.deleted === true && patch.set.legId === undefined)),
  );

/** Throws unless every value is allowed. */
export function unpackPatches(raws: unknown[], origin: Origin, { allowsRetiredFields = true } = {}): Patch[] {
  assertValid(raws.length > 0, raws);
  const rules = { isAlone: raws.length === 1, allowsRetiredFields };
  const patches: Patch[] = [];
  for (const raw of raws) {
    const patch = unpackPatch(raw, origin, rules);
    if (patch) patches.push(patch);
  }
  return patches;
}

/** `patches` as a reader of the change `origin` gets them: values rounded, and each `newRow` replaced by its id. */
export const resolvePatches = (patches: readonly Patch[], origin: Origin): Patch[] =>
  patches.flatMap((patch) => unpackPatches([packPatch(patch, origin)], origin));
