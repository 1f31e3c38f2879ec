// Stored changes are decoded by another MessagePack library than received ones, and the two must agree.
// This runs under the phone presets, because Node resolves another build of that library.
import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';
import { FORMAT, readChange, SIGNATURE_BYTES } from '@shared/change';
import { bounds, limits } from '@shared/limits';
import { packPatch } from '@shared/patches';
import { tables } from '@shared/tables';
import { decodeEntry, encodeEntry } from './logEntry';

const instant = fc.integer(bounds.instant);
const rowId = fc.tuple(fc.nat(), fc.nat(), fc.nat()).map((parts) => parts.join('.'));

const legPatch = fc.record({
  table: fc.constant('legs'),
  id: rowId,
  set: fc.record({
    note: fc.string({ unit: 'grapheme-composite', maxLength: limits.noteChars / 2, size: 'max' }),
    endName: fc.string({ maxLength: limits.placeChars, size: 'max' }),
    endLon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    profile: fc.array(fc.integer(bounds.heightM), { maxLength: limits.profilePoints, size: 'max' }),
    closesAt: fc.option(instant),
    runnerId: fc.option(rowId),
    skipped: fc.boolean(),
  }),
});

const devicePatch = fc.record({
  table: fc.constant('devices'),
  id: fc.nat().map(String),
  set: fc.record({ publicKey: fc.uint8Array({ minLength: 32, maxLength: 32 }) }),
});

function createChange(createdAt, packedPatches) {
  const body = encode([FORMAT, 1, 1, createdAt, 0, ...packedPatches]);
  return readChange(Uint8Array.of(...body, ...new Uint8Array(SIGNATURE_BYTES)));
}

const storeAndLoad = (change) => decodeEntry(encodeEntry({ change, confirmed: true })).change;

test('a valid change is loaded with the values that it was received with', () => {
  const patchList = fc.array(fc.oneof(legPatch, devicePatch), { minLength: 1, maxLength: 20 });
  const property = fc.property(instant, patchList, (createdAt, patches) => {
    const packedPatches = patches.map((patch) => packPatch(patch, { device: 1, seq: 1, createdAt }));
    const change = createChange(createdAt, packedPatches);
    expect(storeAndLoad(change)).toEqual({ ...change, errorCode: null });
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a change with any value in an unknown table is loaded', () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    const change = createChange(0, [[Object.keys(tables).length, 0, 1, value]]);
    fc.pre(change !== null);
    expect(storeAndLoad(change)).toEqual(change);
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});
