// Curve arithmetic is nearly all the cost of a simulated run, so runs by the thousand do without most of it.
import { createHash } from 'node:crypto';
import { type Change, isSignedBy, publicKeyOf } from '@shared/change';
import type { Curves } from '@/sync/bluetooth/curves';
import type { Credentials } from '@/sync/credentials';
import type { Verify } from '@/sync/verifier';

const MOST_REMEMBERED = 5000;

const hashOf = (...parts: Uint8Array[]) => createHash('sha512').update(Buffer.concat(parts)).digest();

function remembering<T>() {
  const results = new Map<string, T>();
  return (inputs: Uint8Array[], compute: () => T): T => {
    const key = Buffer.concat(inputs).toString('latin1');
    const result = results.get(key) ?? compute();
    if (results.size >= MOST_REMEMBERED) results.clear();
    results.set(key, result);
    return result;
  };
}

const verdict = remembering<boolean>();
const deviceKey = remembering<Uint8Array>();

const keyOf = (secret: Uint8Array) => deviceKey([secret], () => publicKeyOf(secret));

/** Spares the check of bytes that were just seen being signed. */
export const vouchFor = ({ bytes }: Change, { teamId, secretKey }: Credentials): boolean =>
  verdict([keyOf(secretKey), bytes, Buffer.from(teamId)], () => true);

/** The shipped check, made once for all the phones in a run. */
export const sharedVerify: Verify = (change, teamId, key) =>
  verdict([key, change.bytes, Buffer.from(teamId)], () => isSignedBy(change, teamId, key));

/** Keeps no secret, but has the real sizes, and still fails on a wrong key or a changed byte. */
export const toyCurves: Curves = {
  publicKey: (secret) => secret,
  agree: (secret, theirs) => secret.map((byte, index) => byte ^ (theirs[index] ?? 0)),
  sign: (text, secret) => Uint8Array.from(hashOf(keyOf(secret), text)),
  verify: (signature, text, key) => hashOf(key, text).equals(signature),
};
