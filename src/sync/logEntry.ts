// One change as it is stored: base64 of a checksum, a flags byte, and the change's bytes. An acceptance token follows
// after a dot. It is outside the checksum, since the server verifies it.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { buf as crc32 } from 'crc-32';
import { Unpackr } from 'msgpackr/unpack';
import { type Change, decodeChange } from '@shared/change';

export interface Entry {
  change: Change;
  /** The server holds it. */
  confirmed: boolean;
  acceptanceToken?: string | null;
  /** Set by `decodeEntry`. `encodeEntry` always writes the current checksum. */
  hasFormat1Checksum?: boolean;
}

const CHECKSUM_BYTES = 4;
const CONFIRMED_FLAG = 1;
/** Without it the checksum is format 1's truncated SHA-256, which takes ten times as long on Hermes. */
const CRC32_FLAG = 2;

/** On Hermes it is three times as fast as the decoder of `readChange`, whose checks every stored change has passed. */
const fastDecoder = new Unpackr({ int64AsType: 'number' });

const readInt32 = (bytes: Uint8Array): number => new DataView(bytes.buffer, bytes.byteOffset).getInt32(0);

export function encodeEntry({ change, confirmed, acceptanceToken }: Entry): string {
  const payload = concatBytes(Uint8Array.of(CRC32_FLAG | (confirmed ? CONFIRMED_FLAG : 0)), change.bytes);
  const checksum = new Uint8Array(CHECKSUM_BYTES);
  new DataView(checksum.buffer).setInt32(0, crc32(payload));
  return toBase64(concatBytes(checksum, payload)) + (acceptanceToken ? `.${acceptanceToken}` : '');
}

/** Null if `text` is damaged. */
export function decodeEntry(text: string): Entry | null {
  try {
    const [encodedBytes = '', acceptanceToken] = text.split('.');
    const bytes = fromBase64(encodedBytes);
    const payload = bytes.subarray(CHECKSUM_BYTES);
    const flags = payload[0] ?? 0;
    const hasFormat1Checksum = (flags & CRC32_FLAG) === 0;
    const checksum = hasFormat1Checksum ? readInt32(sha256(payload)) : crc32(payload);
    const change = checksum === readInt32(bytes) ? decodeChange(payload.subarray(1), fastDecoder) : null;
    return (
      change && { change, confirmed: (flags & CONFIRMED_FLAG) !== 0, acceptanceToken, hasFormat1Checksum }
    );
  } catch {
    return null;
  }
}
