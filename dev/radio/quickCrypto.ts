// Curve arithmetic is nearly all the cost of a simulated run, so runs by the thousand do without most of it.
import { createHash } from 'node:crypto';
import { type Change, isSignedBy, getPublicKey } from '@shared/change';
import type { Curves } from '@/sync/bluetooth/curves';
import type { Credentials } from '@/sync/credentials';
import type { Verify } from '@/sync/verifier';

const MAX_CACHE_SIZE = 5000;

const computeHash = (...parts: Uint8Array[]) => createHash('sha512').update(Buffer.concat(parts)).digest();

function createCache<T>() {
  const results = new Map<string, T>();
  return (inputs: Uint8Array[], compute: () => T): T => {
    const key = Buffer.concat(inputs).toString('latin1');
    const result = results.get(key) ?? compute();
    if (results.size >= MAX_CACHE_SIZE) results.clear();
    results.set(key, result);
    return result;
  };
}

const getCachedResult = createCache<boolean>();
const getCachedKey = createCache<Uint8Array>();

const getDeviceKey = (secret: Uint8Array) => getCachedKey([secret], () => getPublicKey(secret));

/** Spares the check of bytes that were just seen being signed. */
export const markVerified = ({ bytes }: Change, { teamId, secretKey }: Credentials): boolean =>
  getCachedResult([getDeviceKey(secretKey), bytes, Buffer.from(teamId)], () => true);

/** The shipped check, made once for all the phones in a run. */
export const sharedVerify: Verify = (change, teamId, key) =>
  getCachedResult([key, change.bytes, Buffer.from(teamId)], () => isSignedBy(change, teamId, key));

/** Keeps no secret, but has the real sizes, and still fails on a wrong key or a changed byte. */
export const fakeCurves: Curves = {
  publicKey: (secret) => secret,
  agree: (secret, theirs) => secret.map((byte, index) => byte ^ (theirs[index] ?? 0)),
  sign: (text, secret) => Uint8Array.from(computeHash(getDeviceKey(secret), text)),
  verify: (signature, text, key) => computeHash(key, text).equals(signature),
};
