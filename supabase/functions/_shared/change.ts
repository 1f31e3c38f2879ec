// One user action as signed bytes. Storage, Bluetooth, text messages and the cloud all carry the same ones:
// MessagePack [format, device, seq, logicalTimestamp, logicalTimestamp - createdAt, ...patches], then 64 bytes of
// Ed25519 signature.
import { Decoder, Encoder } from '@msgpack/msgpack';
import { ed25519 } from '@noble/curves/ed25519.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { decimal, assertValid, instant, isCount, type Origin } from './fields.ts';
import { changeId } from './ids.ts';
import { bounds, limits } from './limits.ts';
import { packPatch, unpackPatches } from './patches.ts';
import type { Patch } from './tables.ts';

/** The format that is written. Appending a table or a field does not raise it, because readers skip those. */
export const FORMAT = 2;
export const SIGNATURE_BYTES = 64;
export const SECRET_KEY_BYTES = 32;

/** `createdAt` is what the author's clock read. `logicalTimestamp` orders edits, and runs ahead of a slow clock. */
export interface Draft extends Origin {
  logicalTimestamp: number;
  patches: readonly Patch[];
}

export interface Change extends Draft {
  id: string;
  format: number;
  bytes: Uint8Array;
  /** A change with an `errorCode` has no patches, but it is still stored and passed on. */
  errorCode: 'newerFormat' | 'invalid' | null;
}

// The first use of a key builds a table in one blocking call. On Hermes that takes 170 ms with the default window size
// of 6, and 60 ms with 3, which makes each signature 5 ms slower.
ed25519.Point.BASE.precompute(3);

const encoder = new Encoder();
/** For bytes from outside. It rejects extension types, because MessagePack libraries interpret them differently. */
const strictDecoder = new Decoder({
  maxArrayLength: 4096,
  maxMapLength: 4096,
  extensionCodec: {
    tryToEncode: () => null,
    decode: (_, extensionType) => assertValid(false, extensionType),
  },
});
const timestampField = decimal(bounds.instant);

/** A hybrid logical clock in one number: the time, unless that would not be after every timestamp seen. */
export const getNextLogicalTimestamp = (now: number, latestSeen: number): number =>
  Math.min(Math.max(Math.round(now), latestSeen + 1), bounds.instant.max);

/** The one order in which edits merge, on every phone and on the server. */
export const compareChanges = (a: Draft, b: Draft): number =>
  a.logicalTimestamp - b.logicalTimestamp || a.device - b.device || a.seq - b.seq;

/** The second half of a signature is already a hash of the change. */
const CHECKSUM_OFFSET = -32;

/** A signed 32-bit checksum of a set of changes, independent of their order. `private.get_checksum` matches it. */
export function getChecksum(changes: readonly Change[]): number {
  let checksum = 0;
  for (const { bytes } of changes)
    checksum ^= new DataView(bytes.buffer).getInt32(bytes.byteOffset + bytes.length + CHECKSUM_OFFSET);
  return checksum;
}

export const getPublicKey = (secretKey: Uint8Array): Uint8Array => ed25519.getPublicKey(secretKey);

const signedText = (teamId: string, body: Uint8Array) =>
  concatBytes(utf8ToBytes(`legwork change ${teamId} `), body);

/** Null for bytes that are not a change at all. */
export const readChange = (bytes: Uint8Array): Change | null => decodeChange(bytes, strictDecoder);

/** `readChange` with the MessagePack `decoder` as a parameter. Every format starts with the same four values. */
export function decodeChange(
  bytes: Uint8Array,
  decoder: { decode(body: Uint8Array): unknown },
): Change | null {
  let change: Change | null = null;
  try {
    assertValid(bytes.length <= limits.changeBytes, bytes.length);
    const body = decoder.decode(bytes.subarray(0, -SIGNATURE_BYTES));
    assertValid(Array.isArray(body), body);
    const [format, device, seq, rawTimestamp, lead]: unknown[] = body;
    assertValid(isCount(format) && format > 0 && isCount(device) && isCount(seq) && seq > 0, [
      format,
      device,
      seq,
    ]);
    const logicalTimestamp = timestampField.unpack(rawTimestamp, { device, seq, createdAt: 0 });
    const id = changeId({ device, seq });
    const errorCode = format > FORMAT ? 'newerFormat' : 'invalid';
    change = {
      id,
      format,
      device,
      seq,
      logicalTimestamp,
      createdAt: logicalTimestamp,
      patches: [],
      bytes,
      errorCode,
    };
    assertValid(format <= FORMAT && typeof lead === 'number', [format, lead]);
    change.createdAt = instant.unpack(-lead, change);
    change.patches = unpackPatches(body.slice(5), change, { allowsRetiredFields: format === 1 });
    change.errorCode = null;
  } catch {
    // `change` holds what was read before the error.
  }
  return change;
}

/** Throws if the draft holds a value that its readers would refuse. */
export function signChange(draft: Draft, teamId: string, secretKey: Uint8Array): Change {
  const { device, seq, logicalTimestamp } = draft;
  const origin = { device, seq, createdAt: Math.round(draft.createdAt) };
  const patches = draft.patches.map((patch) => packPatch(patch, origin));
  const body = encoder.encode([
    FORMAT,
    device,
    seq,
    logicalTimestamp,
    logicalTimestamp - origin.createdAt,
    ...patches,
  ]);
  const change = readChange(concatBytes(body, ed25519.sign(signedText(teamId, body), secretKey)));
  assertValid(change !== null && change.errorCode === null, draft);
  return change;
}

export function isSignedBy({ bytes }: Change, teamId: string, publicKey: Uint8Array): boolean {
  const body = bytes.subarray(0, -SIGNATURE_BYTES);
  return ed25519.verify(bytes.subarray(-SIGNATURE_BYTES), signedText(teamId, body), publicKey, {
    zip215: false,
  });
}
