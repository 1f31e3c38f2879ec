// Delivers the unsent changes. Nothing is rolled back here: a rejection is pulled as a tombstone, like any other change.
import { base64 } from '@scure/base';
import { MAX_CHANGES_PER_PUSH } from '@shared/api';
import type { Change } from '@shared/change';
import { isTapOrUndo } from '@shared/patches';
import type { Clock } from '@/lib/ports';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Replica } from '../replica';
import type { Server } from './server';

/** Limits what a dropped connection wastes. A larger change is sent alone. */
const MAX_BYTES_PER_PUSH = 24 * 1024;

/** Removes at least one change from the front of `queue`. */
function takeBatch(queue: Change[], maxCount: number): Change[] {
  let bytes = 0;
  const fitting = queue
    .slice(0, maxCount)
    .filter((change) => (bytes += change.bytes.length) <= MAX_BYTES_PER_PUSH);
  return queue.splice(0, Math.max(1, fitting.length));
}

const grantsPermission = ({ patches }: Change) =>
  patches.some(({ set }) => 'role' in set || 'runnerId' in set);

export function createPusher(replica: Replica, server: Pick<Server, 'push'>, clock: Clock) {
  const { teamId } = replica.credentials;
  /** For each change that the server did not apply. The delay doubles with every attempt, up to a minute. */
  const backoffsById = new Map<string, { attemptedAt: number; delayMs: number }>();

  function isReady({ id }: Change): boolean {
    const backoff = backoffsById.get(id);
    return !backoff || Math.abs(clock.now() - backoff.attemptedAt) >= backoff.delayMs;
  }

  /** Resolves with the changes whose verdict is `notYet`. */
  async function sendBatch(batch: readonly Change[]): Promise<Change[]> {
    const acceptanceTokens: Record<string, string> = {};
    for (const { id } of batch) {
      const token = replica.getAcceptanceToken(id);
      if (token) acceptanceTokens[id] = token;
    }
    const { verdicts } = await server.push({
      teamId,
      changes: batch.map(({ bytes }) => base64.encode(bytes)),
      acceptanceTokens,
    });
    const tokensByConfirmed = new Map<Uint8Array, string | null>();
    for (const [index, { id, bytes }] of batch.entries()) {
      const result = verdicts[index];
      const delayMs = Math.min(2 * (backoffsById.get(id)?.delayMs ?? SECOND_MS), MINUTE_MS);
      if (result?.verdict === 'applied') tokensByConfirmed.set(bytes, result.acceptanceToken);
      else if (result?.verdict === 'displaced') tokensByConfirmed.set(base64.decode(result.held), null);
      else backoffsById.set(id, { attemptedAt: clock.now(), delayMs });
    }
    await replica.receiveFromServer([...tokensByConfirmed.keys()], [...tokensByConfirmed.values()]);
    return batch.filter((_, index) => verdicts[index]?.verdict === 'notYet');
  }

  async function sendChanges(changes: readonly Change[]): Promise<boolean> {
    // The server defers the edits that depend on a deferred promotion, but only within one batch.
    let deferredGrants: Change[] = [];
    for (const queue = [...changes]; queue.length > 0;) {
      const batch = takeBatch(queue, MAX_CHANGES_PER_PUSH - deferredGrants.length);
      const deferred = await sendBatch([...deferredGrants, ...batch]);
      deferredGrants = deferred.filter(grantsPermission).slice(0, MAX_CHANGES_PER_PUSH / 2);
    }
    return changes.length > 0;
  }

  // Each resolves with whether it sent anything.
  return {
    pushTaps: (): Promise<boolean> => sendChanges(replica.listUnsent().filter(isTapOrUndo).filter(isReady)),

    /** An edit is sent with the changes that are backing off, in order, since either may depend on the other. */
    pushAll(): Promise<boolean> {
      const unsent = replica.listUnsent();
      const ready = unsent.filter(isReady);
      return sendChanges(ready.every(isTapOrUndo) ? ready : unsent);
    },
  };
}
