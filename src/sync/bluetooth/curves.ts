// The handshake's costly operations, each some 10 to 25 ms on Hermes.
import { ed25519, x25519 } from '@noble/curves/ed25519.js';

export interface Curves {
  publicKey(ephemeralSecret: Uint8Array): Uint8Array;
  agree(ephemeralSecret: Uint8Array, peerPublicKey: Uint8Array): Uint8Array;
  sign(text: Uint8Array, deviceSecret: Uint8Array): Uint8Array;
  verify(signature: Uint8Array, text: Uint8Array, deviceKey: Uint8Array): boolean;
}

export const nobleCurves: Curves = {
  publicKey: x25519.getPublicKey,
  agree: x25519.getSharedSecret,
  sign: ed25519.sign,
  verify: (signature, text, deviceKey) => ed25519.verify(signature, text, deviceKey, { zip215: false }),
};
