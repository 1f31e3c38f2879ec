// Noise_NNpsk0_25519_ChaChaPoly_SHA256, as in revision 34 of the Noise Protocol Framework:
//   -> psk, e
//   <- e, ee
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Curves } from './curves';

export const PROTOCOL_NAME = 'Noise_NNpsk0_25519_ChaChaPoly_SHA256';
export const KEY_BYTES = 32;

/** Each use takes the next nonce, so a message that is replayed, dropped or moved fails to open. */
function createCipher(key: Uint8Array) {
  let count = 0n;
  function next(associated?: Uint8Array) {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setBigUint64(4, count++, true);
    return chacha20poly1305(key, nonce, associated);
  }
  return {
    seal: (plain: Uint8Array, associated?: Uint8Array): Uint8Array => next(associated).encrypt(plain),
    open: (sealed: Uint8Array, associated?: Uint8Array): Uint8Array => next(associated).decrypt(sealed),
  };
}

export interface NoiseSession {
  seal(plain: Uint8Array): Uint8Array;
  /** Throws unless this is the very next message that the other side sealed. */
  open(sealed: Uint8Array): Uint8Array;
  /** The same at both ends, and at no other link's. */
  handshakeHash: Uint8Array;
}

interface HandshakeOptions {
  isInitiator: boolean;
  prologue: Uint8Array;
  sharedKey: Uint8Array;
  ephemeralSecret: Uint8Array;
  curves: Curves;
}

/** The initiator writes and then reads; the responder reads and then writes. Both then split. */
export function createHandshake({
  isInitiator,
  prologue,
  sharedKey,
  ephemeralSecret,
  curves,
}: HandshakeOptions) {
  let hash: Uint8Array = sha256(utf8ToBytes(PROTOCOL_NAME));
  let chainingKey = hash;
  let peerKey: Uint8Array;

  function derive(input: Uint8Array, count: number) {
    const output = hkdf(sha256, input, chainingKey, undefined, count * KEY_BYTES);
    return (index: number) => output.slice(index * KEY_BYTES, (index + 1) * KEY_BYTES);
  }

  function mixHash(data: Uint8Array): void {
    hash = sha256(concatBytes(hash, data));
  }

  function mixKey(input: Uint8Array): void {
    const output = derive(input, 2);
    chainingKey = output(0);
    cipher = createCipher(output(1));
  }

  function mixEphemeral(publicKey: Uint8Array, isSecondMessage: boolean): void {
    mixHash(publicKey);
    mixKey(publicKey);
    if (isSecondMessage) mixKey(curves.agree(ephemeralSecret, peerKey));
  }

  mixHash(prologue);
  const fromSharedKey = derive(sharedKey, 3);
  chainingKey = fromSharedKey(0);
  mixHash(fromSharedKey(1));
  let cipher = createCipher(fromSharedKey(2));

  return {
    write(payload: Uint8Array): Uint8Array {
      const publicKey = curves.publicKey(ephemeralSecret);
      mixEphemeral(publicKey, !isInitiator);
      const sealed = cipher.seal(payload, hash);
      mixHash(sealed);
      return concatBytes(publicKey, sealed);
    },

    /** Throws unless the writer holds the shared key. */
    read(message: Uint8Array): Uint8Array {
      peerKey = message.slice(0, KEY_BYTES);
      mixEphemeral(peerKey, isInitiator);
      const sealed = message.slice(KEY_BYTES);
      const payload = cipher.open(sealed, hash);
      mixHash(sealed);
      return payload;
    },

    split(): NoiseSession {
      const output = derive(new Uint8Array(), 2);
      return {
        seal: createCipher(output(isInitiator ? 0 : 1)).seal,
        open: createCipher(output(isInitiator ? 1 : 0)).open,
        handshakeHash: hash,
      };
    },
  };
}
