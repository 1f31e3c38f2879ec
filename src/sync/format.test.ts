// How this release reads a change that a later release has extended.
import { encode, ExtData } from '@msgpack/msgpack';
import { FORMAT, readChange, SIGNATURE_BYTES } from '@shared/change';
import { newRow } from '@shared/ids';
import { packPatch } from '@shared/patches';
import { tables } from '@shared/tables';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';

const origin = { device: 1, seq: 9, createdAt: RACE_START };
const legPatch = { table: 'legs', id: newRow(), set: { position: 1, distanceKm: 8 } };
const resolvedLegPatch = { ...legPatch, id: '1.9.0' };
const unknownTablePatch = [Object.keys(tables).length, 'any id', 1, 'any value'];

function readPackedPatches(...packedPatches) {
  const body = encode([FORMAT, origin.device, origin.seq, origin.createdAt, 0, ...packedPatches]);
  return readChange(Uint8Array.of(...body, ...new Uint8Array(SIGNATURE_BYTES)));
}

function packWithUnknownField(patch) {
  const [table, id, mask, ...values] = packPatch(patch, origin);
  return [table, id, mask + 2 ** 40, ...values, { any: 'value' }];
}

test('an unknown field is skipped, and the known fields apply', () => {
  expect(readPackedPatches(packWithUnknownField(legPatch)).patches).toEqual([resolvedLegPatch]);
});

test('an unknown table is skipped, and the other patches apply', () => {
  expect(readPackedPatches(unknownTablePatch, packPatch(legPatch, origin)).patches).toEqual([
    resolvedLegPatch,
  ]);
});

test('an update of only unknown fields is valid and writes nothing', () => {
  const packed = packWithUnknownField({ table: 'names', id: '0.1.0', set: {} });
  expect(readPackedPatches(packed)).toMatchObject({ errorCode: null, patches: [] });
});

test('a patch with more values than its mask has bits is invalid', () => {
  expect(readPackedPatches([...packPatch(legPatch, origin), 'extra']).errorCode).toBe('invalid');
});

test('bytes with a MessagePack extension type are not a change', () => {
  expect(readPackedPatches([...unknownTablePatch, new ExtData(0x62, new Uint8Array(4))])).toBeNull();
});

test('a retired field cannot be written', () => {
  const { signer, legId } = createTestTeam({ people: 1, legs: 1 });
  expect(() => signer.sign([{ table: 'legs', id: legId(1), set: { exchangeName: 'Mill' } }])).toThrow(
    RangeError,
  );
});
