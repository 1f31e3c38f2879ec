// Checks the signatures of changes from other phones. A check takes about 24 ms on Hermes, so they run one at a
// time, yield to the event loop between, and stay outside the queue that taps are saved through.
import { bytesToHex } from '@noble/hashes/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Change, isSignedBy } from '@shared/change';
import { SERVER_DEVICE } from '@shared/ids';
import { getServerPatches } from './changeLog';
import type { Credentials } from './credentials';

const MAX_DEFERRED_BYTES = 1024 * 1024;

export type Verify = typeof isSignedBy;

export function createVerifier(
  { teamId, serverKey }: Credentials,
  verify: Verify,
  yieldToEventLoop: () => Promise<void>,
) {
  const keysByDevice = new Map([[SERVER_DEVICE, serverKey]]);
  const deferredByHash = new Map<string, Change>();
  let deferredBytes = 0;

  return {
    /** Adds the keys of the devices that a trusted `change` registers. */
    addDeviceKeys(change: Change): void {
      for (const { id, set } of getServerPatches(change, 'devices'))
        if (set.publicKey) keysByDevice.set(Number(id), set.publicKey);
    },

    async checkSignature(change: Change): Promise<'signed' | 'forged' | 'unknownDevice'> {
      const key = keysByDevice.get(change.device);
      if (!key) return 'unknownDevice';
      await yieldToEventLoop();
      return verify(change, teamId, key) ? 'signed' : 'forged';
    },

    /** Keeps, in memory only, a change that arrived before its author's registration. */
    defer(change: Change): void {
      const hash = bytesToHex(sha256(change.bytes));
      if (deferredByHash.has(hash) || deferredBytes + change.bytes.length > MAX_DEFERRED_BYTES) return;
      deferredByHash.set(hash, change);
      deferredBytes += change.bytes.length;
    },

    /** Removes and returns the deferred changes whose authors have since been registered. */
    takeVerifiable(): Change[] {
      const verifiable = [...deferredByHash].filter(([, { device }]) => keysByDevice.has(device));
      for (const [hash, { bytes }] of verifiable) {
        deferredByHash.delete(hash);
        deferredBytes -= bytes.length;
      }
      return verifiable.map(([, change]) => change);
    },
  };
}
