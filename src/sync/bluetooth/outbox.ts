// Sends one peer the changes that it lacks. One small batch is in flight at a time and is stored before the next
// is sent, so a disconnection loses about a second's transfer and a new tap never waits behind a backlog.
import { type Change, compareChanges } from '@shared/change';
import type { Replica } from '../replica';
import { MAX_BATCH_CHANGES, packBatch } from './batches';
import type { Inventory } from './inventory';
import type { Message, SendMessage } from './messages';
import { assertProtocol } from './protocolError';
import { hasNumber, type Ranges } from './ranges';
import { sortForSending } from './sendOrder';

/** At two 30 ms intervals for each write, this many frames take a second. */
const BATCH_FRAMES = 16;
const MAX_BATCH_BYTES = 4096;

/** A tap is sent on every link, and a course in many chunks. Either is deflated once. */
const packedChanges = new WeakMap<Change, Uint8Array>();

function packSingleChange(change: Change): Uint8Array {
  const packed = packedChanges.get(change) ?? packBatch([change.bytes]);
  packedChanges.set(change, packed);
  return packed;
}

export function createOutbox(
  inventory: Inventory,
  { log, credentials }: Replica,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  /** `stack` has the next change last, and is valid while the inventory still equals `ownRanges`. */
  let backlog: { stack: Change[]; ownRanges: Ranges } | null = null;
  let inFlight: Change[] | null = null;
  let chunkCursor: { change: Change; offset: number } | null = null;
  /** The peer could not store the last batch. */
  let isPaused = false;

  function takeBatch(peerRanges: Ranges, maxBytes: number): Change[] {
    const ownRanges = inventory.getRanges();
    if (backlog?.ownRanges !== ownRanges)
      backlog = {
        stack: sortForSending(inventory.listMissing(peerRanges), log, credentials.device).reverse(),
        ownRanges,
      };
    const { stack } = backlog;
    const batch: Change[] = [];
    let remainingBytes = maxBytes;
    for (let next = stack.at(-1); next && batch.length < MAX_BATCH_CHANGES; next = stack.at(-1)) {
      if (!hasNumber(peerRanges, next)) {
        remainingBytes -= next.bytes.length;
        if (remainingBytes < 0 && batch.length > 0) break;
        batch.push(next);
      }
      stack.pop();
    }
    return batch.sort(compareChanges);
  }

  function sendChunk(change: Change, packed: Uint8Array, maxBytes: number): void {
    if (chunkCursor?.change !== change) chunkCursor = { change, offset: 0 };
    const { offset } = chunkCursor;
    const part = packed.subarray(offset, offset + maxBytes);
    send({ kind: 'chunk', id: change.id, total: packed.length, offset, part });
    backlog?.stack.push(change);
  }

  return {
    isAwaitingResponse: (): boolean => inFlight !== null,

    flush(peerRanges: Ranges): void {
      if (inFlight || isPaused) return;
      const maxBytes = Math.min(BATCH_FRAMES * getFrameBytes(), MAX_BATCH_BYTES);
      const batch = takeBatch(peerRanges, maxBytes);
      const [first] = batch;
      if (!first) return;
      inFlight = batch;
      if (batch.length > 1)
        return send({ kind: 'batch', packed: packBatch(batch.map(({ bytes }) => bytes)) });
      const packed = packSingleChange(first);
      if (packed.length <= maxBytes) send({ kind: 'batch', packed });
      else sendChunk(first, packed, maxBytes);
    },

    /** Call when the peer has reported its ranges. It also retries after a `storeFailed`. */
    reset(): void {
      backlog = null;
      isPaused = false;
    },

    /** Returns the changes that `response` confirms as stored. */
    handleResponse(response: Message<'stored' | 'resume' | 'storeFailed'>): Change[] {
      const batch = inFlight;
      assertProtocol(batch !== null, 'unexpectedBatchResponse');
      inFlight = null;
      isPaused = response.kind === 'storeFailed';
      if (response.kind === 'resume' && chunkCursor) chunkCursor.offset = response.offset;
      return response.kind === 'stored' ? batch : [];
    },
  };
}
