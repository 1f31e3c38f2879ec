// A message travels as its length (a MessagePack integer) and its bytes, cut into frames. Each message starts a
// new frame. Frames carry no numbers: the pipe keeps their order, and decryption fails if it ever does not.
import { decodeMulti, Encoder } from '@msgpack/msgpack';
import { concatBytes } from '@noble/hashes/utils.js';
import { SIGNATURE_BYTES } from '@shared/change';
import { isCount } from '@shared/fields';
import { assertProtocol } from './protocolError';

const encoder = new Encoder();

/** True if even a signature needs several frames. */
export const isSmallFrame = (frameBytes: number): boolean => frameBytes < SIGNATURE_BYTES;

export function splitIntoFrames(message: Uint8Array, frameBytes: number): Uint8Array[] {
  const whole = concatBytes(encoder.encode(message.length), message);
  return Array.from({ length: Math.ceil(whole.length / frameBytes) }, (_, index) =>
    whole.subarray(index * frameBytes, (index + 1) * frameBytes),
  );
}

/** The function returned takes each frame, and gives the message that it completes, if any. */
export function createAssembler() {
  let message: Uint8Array | null = null;
  let filled = 0;

  return (frame: Uint8Array, maxBytes: number): Uint8Array | null => {
    let part = frame;
    if (!message) {
      const length = decodeMulti(frame).next().value;
      assertProtocol(isCount(length) && length <= maxBytes, 'messageTooLarge');
      message = new Uint8Array(length);
      filled = 0;
      part = frame.subarray(encoder.encode(length).length);
    }
    assertProtocol(filled + part.length <= message.length, 'frameOverrun');
    message.set(part, filled);
    filled += part.length;
    if (filled < message.length) return null;
    const whole = message;
    message = null;
    return whole;
  };
}
