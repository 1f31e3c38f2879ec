// Checks the signatures of changes from other phones. A check takes about 24 ms on Hermes, so they run one at a
// time with a breath between, outside the queue that taps are saved through.
import { bytesToHex } from '@noble/hashes/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Change, isSignedBy } from '@shared/change';
import { SERVER_DEVICE } from '@shared/ids';
import { getServerPatches } from './changeLog';
import type { Credentials } from './credentials';

const MOST_WAITING_BYTES = 1024 * 1024;

export type Verify = typeof isSignedBy;

export function createVerifier(
  { teamId, serverKey }: Credentials,
  verify: Verify,
  yieldToEventLoop: () => Promise<void>,
) {
  const keys = new Map([[SERVER_DEVICE, serverKey]]);
  /** Changes that came before their author's admission. Nothing vouches for them yet, so they are not stored. */
  const waiting = new Map<string, Change>();
  let waitingBytes = 0;

  function hold(change: Change): void {
    const hash = bytesToHex(sha256(change.bytes));
    if (waiting.has(hash) || waitingBytes + change.bytes.length > MOST_WAITING_BYTES) return;
    waiting.set(hash, change);
    waitingBytes += change.bytes.length;
  }

  return {
    /** Takes the keys of the devices that a trusted change admits. */
    learnFrom(change: Change): void {
      for (const { id, set } of getServerPatches(change, 'devices'))
        if (set.publicKey) keys.set(Number(id), set.publicKey);
    },

    async check(change: Change): Promise<'signed' | 'forged' | 'unknownDevice'> {
      const key = keys.get(change.device);
      if (!key) {
        hold(change);
        return 'unknownDevice';
      }
      await yieldToEventLoop();
      return verify(change, teamId, key) ? 'signed' : 'forged';
    },

    /** Hands back the waiting changes whose authors have since been admitted. */
    release(): Change[] {
      const ready = [...waiting].filter(([, { device }]) => keys.has(device));
      for (const [hash, { bytes }] of ready) {
        waiting.delete(hash);
        waitingBytes -= bytes.length;
      }
      return ready.map(([, change]) => change);
    },
  };
}
