import { readFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { Inflate } from 'fflate';
import { getFrameLimit, MTUS } from '@dev/radio/model';
import { getDataPath } from '@dev/testing/referenceData';
import { seeded } from '@dev/testing/seeded';
import { testWithData } from '@dev/testing/testWithData';
import { limits } from '@shared/limits';
import { MAX_PACKED_BYTES, packBatch, unpackBatch } from './batches';
import { nobleCurves } from './curves';
import { createAssembler, splitIntoFrames } from './framing';
import { createHandshake, PROTOCOL_NAME } from './noise';
import { subtractRanges, hasNumber, packRanges, unpackRanges, addNumbers } from './ranges';

const same = (a, b) => Buffer.compare(a, b) === 0;

testWithData('the handshake and the session match the published Noise vectors', () => {
  const { vectors } = JSON.parse(readFileSync(getDataPath('noise-vectors.json'), 'utf8'));
  const vector = vectors.find(({ protocol_name }) => protocol_name === PROTOCOL_NAME);
  let sides = ['init', 'resp'].map((side) =>
    createHandshake({
      isInitiator: side === 'init',
      prologue: hexToBytes(vector[`${side}_prologue`]),
      sharedKey: hexToBytes(vector[`${side}_psks`][0]),
      ephemeralSecret: hexToBytes(vector[`${side}_ephemeral`]),
      curves: nobleCurves,
    }),
  );
  vector.messages.forEach(({ payload, ciphertext }, index) => {
    if (index === 2) sides = sides.map((side) => side.split());
    const [writer, reader] = index % 2 ? [sides[1], sides[0]] : sides;
    expect(bytesToHex((writer.write ?? writer.seal)(hexToBytes(payload)))).toBe(ciphertext);
    expect(bytesToHex((reader.read ?? reader.open)(hexToBytes(ciphertext)))).toBe(payload);
  });
  expect(sides.map(({ handshakeHash }) => bytesToHex(handshakeHash))).toEqual(
    Array(2).fill(vector.handshake_hash),
  );
});

test.each(MTUS)('at MTU %i, messages of every length come through their frames whole', (mtu) => {
  const noise = seeded(mtu).bytes(70_000);
  const assemble = createAssembler();
  const spoiled = [...Array(1100).keys(), 65_535, 65_536, 70_000].filter((length) => {
    const frames = splitIntoFrames(noise.subarray(0, length), getFrameLimit(mtu));
    const messages = frames.map((frame) => assemble(frame.subarray(0, getFrameLimit(mtu)), length));
    return !same(messages.pop(), noise.subarray(0, length)) || messages.some(Boolean);
  });
  expect(spoiled).toEqual([]);
});

test('ranges behave as plain sets of numbers do, whatever order they are filled in', () => {
  const every = [0, 1, 3, 999_999].flatMap((device) =>
    [...Array(24).keys()].map((index) => ({ device, seq: index + 1 })),
  );
  const numbers = fc.array(fc.constantFrom(...every), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(numbers, numbers, (mine, theirs) => {
      const [a, b] = [mine, theirs].map((list) => addNumbers(new Map(), list));
      const lacking = subtractRanges(a, b);
      const isLacking = ({ device, seq }) =>
        lacking.some((run) => run.device === device && run.from <= seq && seq <= run.to);
      expect(every.map((number) => hasNumber(a, number))).toEqual(
        every.map((number) => mine.includes(number)),
      );
      expect(every.map(isLacking)).toEqual(
        every.map((number) => mine.includes(number) && !theirs.includes(number)),
      );
      expect(unpackRanges(packRanges(a))).toEqual(a);
    }),
    { seed: 1, numRuns: 200 },
  );
});

describe('batches', () => {
  test('give back the very bytes that went in, up to the largest change', () => {
    const { bytes, below } = seeded('batches');
    const batches = Array.from({ length: 100 }, () =>
      Array.from({ length: 1 + below(16) }, () => bytes(65 + below(300)).map((byte) => byte >> below(8))),
    );
    for (const batch of [...batches, [bytes(limits.changeBytes)], [new Uint8Array(limits.changeBytes)]]) {
      const packed = packBatch(batch);
      expect(packed.length).toBeLessThanOrEqual(MAX_PACKED_BYTES);
      expect(unpackBatch(packed).map((change, index) => same(change, batch[index]))).toEqual(
        batch.map(() => true),
      );
    }
  });

  test('stop inflating a bomb within its first two kilobytes', () => {
    const bomb = concatBytes(Uint8Array.of(1), new Uint8Array(64), deflateRawSync(Buffer.alloc(50_000_000)));
    const push = jest.spyOn(Inflate.prototype, 'push');
    expect(() => unpackBatch(bomb)).toThrow('batchTooLarge');
    expect(push.mock.calls.reduce((sum, [slice]) => sum + slice.length, 0)).toBeLessThanOrEqual(2048);
    push.mockRestore();
  });

  test('made of random bytes are refused', () => {
    const { bytes, below } = seeded('junk');
    for (let count = 0; count < 1000; count++)
      expect(() => unpackBatch(concatBytes(Uint8Array.of(1), bytes(below(400))))).toThrow();
  });
});
