// Sends one peer the changes that it lacks. One small batch is in flight at a time and is stored before the next
// is sent, so a disconnection loses about a second's transfer and a new tap never waits behind a backlog.
import { type Change, compareChanges } from '@shared/change';
import type { Replica } from '../replica';
import { MAX_BATCH_CHANGES, packBatch } from './batches';
import type { Inventory } from './inventory';
import type { Message, SendMessage } from './messages';
import { OFFER_LIMITS, packRuns, unpackRuns } from './offers';
import { assertProtocol } from './protocolError';
import { addNumbers, hasNumber, type Ranges } from './ranges';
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

/** The first of `changes` that fit `maxBytes`, and at least one. */
function selectBatch(changes: readonly Change[], maxBytes: number): Change[] {
  let totalBytes = 0;
  return changes
    .slice(0, MAX_BATCH_CHANGES)
    .filter(({ bytes }, index) => (totalBytes += bytes.length) <= maxBytes || index === 0);
}

/** The first of `changes`, up to one that is too large to offer. */
function selectOffer(changes: readonly Change[]): Change[] {
  const candidates = changes.slice(0, OFFER_LIMITS.offeredCount);
  const endIndex = candidates.findIndex(({ bytes }) => bytes.length > OFFER_LIMITS.changeBytes);
  return endIndex < 0 ? candidates : candidates.slice(0, endIndex);
}

/** What to do with a backlog of several small changes. A single change, such as a new tap, is always sent at once. */
export type BacklogAction = 'send' | 'offer' | 'wait';

export function createOutbox(
  inventory: Inventory,
  { log, credentials }: Replica,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  /** `changes` is in send order, and is valid while the inventory still equals `ownRanges`. */
  let backlog: { changes: Change[]; ownRanges: Ranges } | null = null;
  let inFlight: Change[] | null = null;
  let offered: Change[] | null = null;
  /** What the peer has declined since it last reported its ranges. */
  let declinedRanges: Ranges = new Map();
  let chunkCursor: { change: Change; offset: number } | null = null;
  /** The peer could not store the last batch. */
  let isPaused = false;

  function listUnsent(peerRanges: Ranges): Change[] {
    const ownRanges = inventory.getRanges();
    const sorted =
      backlog?.ownRanges === ownRanges
        ? backlog.changes
        : sortForSending(inventory.listMissing(peerRanges), log, credentials.device);
    const changes = sorted.filter(
      (change) => !hasNumber(peerRanges, change) && !hasNumber(declinedRanges, change),
    );
    backlog = { changes, ownRanges };
    return changes;
  }

  function sendChunk(change: Change, packed: Uint8Array, maxBytes: number): void {
    if (chunkCursor?.change !== change) chunkCursor = { change, offset: 0 };
    const { offset } = chunkCursor;
    const part = packed.subarray(offset, offset + maxBytes);
    send({ kind: 'chunk', id: change.id, total: packed.length, offset, part });
  }

  const getMaxBatchBytes = () => Math.min(BATCH_FRAMES * getFrameBytes(), MAX_BATCH_BYTES);
  const isAwaitingResponse = (): boolean => inFlight !== null || offered !== null;

  function sendBatch(batch: Change[]): void {
    const [first] = batch.sort(compareChanges);
    if (!first) return;
    inFlight = batch;
    if (batch.length > 1) return send({ kind: 'batch', packed: packBatch(batch.map(({ bytes }) => bytes)) });
    const packed = packSingleChange(first);
    if (packed.length <= getMaxBatchBytes()) send({ kind: 'batch', packed });
    else sendChunk(first, packed, getMaxBatchBytes());
  }

  return {
    isAwaitingResponse,

    flush(peerRanges: Ranges, action: BacklogAction): void {
      if (isAwaitingResponse() || isPaused) return;
      const unsent = listUnsent(peerRanges);
      const offer = action === 'send' ? [] : selectOffer(unsent);
      if (offer.length <= 1) return sendBatch(selectBatch(unsent, getMaxBatchBytes()));
      if (action === 'wait') return;
      offered = offer;
      send({ kind: 'offer', runs: packRuns(offer) });
    },

    /** Accepting nothing declines the whole offer. Otherwise the remainder is offered again after the batch. */
    handleAccept({ runs }: Message<'accept'>): void {
      assertProtocol(offered !== null, 'unexpectedOfferResponse');
      const acceptedRanges = addNumbers(new Map(), unpackRuns(runs).slice(0, MAX_BATCH_CHANGES));
      const batch = offered.filter((change) => hasNumber(acceptedRanges, change));
      if (batch.length === 0) declinedRanges = addNumbers(declinedRanges, offered);
      offered = null;
      sendBatch(batch);
    },

    /** Call when the peer has reported its ranges. It also retries after a `storeFailed`. */
    reset(): void {
      backlog = null;
      declinedRanges = new Map();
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
