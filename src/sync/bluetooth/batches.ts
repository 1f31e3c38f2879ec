// Changes on the air: a count, their signatures, then their bodies deflated together. Signatures are noise to a
// compressor, and keeping them out lets it find what the bodies share.
import { decodeMulti, Encoder } from '@msgpack/msgpack';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { deflateSync, Inflate } from 'fflate';
import { SIGNATURE_BYTES } from '@shared/change';
import { limits } from '@shared/limits';
import { assertProtocol } from './protocolError';

/** Verifying this many takes a phone under half a second, which is the longest that a new tap waits its turn. */
export const MAX_BATCH_CHANGES = 16;
/** The largest change, with room for its headers and for bytes that do not deflate. */
export const MAX_PACKED_BYTES = limits.changeBytes + 1024;

/** Deflate can swell a thousandfold, so a slice overshoots the limit by a megabyte at most. */
const INFLATE_SLICE_BYTES = 1024;

/** A tap's body, less its device, number, leg and most of its time, so that a lone tap shrinks too. Part of version 1. */
const dictionary = hexToBytes('c4189601cf00000100960600079301');

const encoder = new Encoder();

export function packBatch(changes: readonly Uint8Array[]): Uint8Array {
  const bodies = concatBytes(...changes.map((bytes) => encoder.encode(bytes.subarray(0, -SIGNATURE_BYTES))));
  return concatBytes(
    Uint8Array.of(changes.length),
    ...changes.map((bytes) => bytes.subarray(-SIGNATURE_BYTES)),
    deflateSync(bodies, { dictionary }),
  );
}

function inflate(deflated: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let length = 0;
  const stream = new Inflate({ dictionary }, (part) => {
    length += part.length;
    assertProtocol(length <= MAX_PACKED_BYTES, 'batchTooLarge');
    parts.push(part);
  });
  for (let from = 0; from < deflated.length; from += INFLATE_SLICE_BYTES) {
    const to = from + INFLATE_SLICE_BYTES;
    stream.push(deflated.subarray(from, to), to >= deflated.length);
  }
  return concatBytes(...parts);
}

/** Gives back the very bytes that were packed, or throws. */
export function unpackBatch(packed: Uint8Array): Uint8Array[] {
  const [count = 0] = packed;
  assertProtocol(count > 0 && count <= MAX_BATCH_CHANGES, 'invalidBatchCount');
  const getSignatureOffset = (index: number) => 1 + index * SIGNATURE_BYTES;
  const changes: Uint8Array[] = [];
  for (const body of decodeMulti(inflate(packed.subarray(getSignatureOffset(count))), {
    maxArrayLength: 0,
    maxMapLength: 0,
  })) {
    const index = changes.length;
    assertProtocol(body instanceof Uint8Array && index < count, 'missingSignature');
    changes.push(
      concatBytes(body, packed.subarray(getSignatureOffset(index), getSignatureOffset(index + 1))),
    );
  }
  assertProtocol(changes.length === count, 'missingBody');
  return changes;
}
