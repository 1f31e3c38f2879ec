// Sends one peer the changes that it lacks. Batches are small and each waits for a response to the one before, so a
// disconnection loses about a second's transfer and a new tap never waits behind a backlog.
import { type Change, compareChanges } from '@shared/change';
import { takeWhile } from '@/lib/collections';
import type { Replica } from '../replica';
import { MAX_BATCH_CHANGES, packBatch } from './batches';
import type { Inventory } from './inventory';
import type { Message, SendMessage } from './messages';
import { groupIntoRuns, OFFER_LIMITS, packRuns } from './offers';
import { assertProtocol } from './protocolError';
import { addNumbers, hasNumber, type Ranges } from './ranges';
import { sortForSending } from './sendOrder';

/** At two 30 ms intervals for each acknowledged write, this many frames take a second. */
const BATCH_FRAMES = 16;
const MAX_BATCH_BYTES = 4096;

/** A congested phone that offered each batch to every peer as it arrived would have little airtime for the next. */
const MIN_CONGESTED_OFFER_COUNT = 24;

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
const selectOffer = (changes: readonly Change[]): Change[] =>
  takeWhile(
    changes.slice(0, OFFER_LIMITS.offeredCount),
    ({ bytes }) => bytes.length <= OFFER_LIMITS.changeBytes,
  );

const packChanges = (changes: readonly Change[]): Uint8Array =>
  packBatch([...changes].sort(compareChanges).map(({ bytes }) => bytes));

export interface FlushOptions {
  shouldOffer: boolean;
  isCongested: boolean;
}

export function createOutbox(
  inventory: Inventory,
  { log, credentials }: Replica,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  /** `changes` is in send order, and is valid while the inventory still equals `ownRanges`. */
  let backlog: { changes: Change[]; ownRanges: Ranges } | null = null;
  let inFlight: Change[] | null = null;
  let openOffer: Change[] | null = null;
  /** `openOffer`, and all that has been offered since the peer last reported its ranges. */
  let offeredRanges: Ranges = new Map();
  let chunkCursor: { change: Change; offset: number } | null = null;
  /**
   * The authors of the changes that the peer could not store. It may lack only their registrations, so other authors'
   * changes are still sent.
   */
  const pausedDevices = new Set<number>();

  function listUnsent(peerRanges: Ranges): Change[] {
    const ownRanges = inventory.getRanges();
    const sorted =
      backlog?.ownRanges === ownRanges
        ? backlog.changes
        : sortForSending(inventory.listMissing(peerRanges), log);
    const changes = sorted.filter(
      (change) =>
        !hasNumber(peerRanges, change) &&
        !hasNumber(offeredRanges, change) &&
        !pausedDevices.has(change.device),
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

  function sendBatch(batch: Change[]): void {
    const [first] = batch;
    if (!first) return;
    inFlight = batch;
    if (batch.length > 1) return send({ kind: 'batch', packed: packChanges(batch) });
    const packed = packSingleChange(first);
    if (packed.length <= getMaxBatchBytes()) send({ kind: 'batch', packed });
    else sendChunk(first, packed, getMaxBatchBytes());
  }

  function sendOffer(changes: readonly Change[]): void {
    const runs = groupIntoRuns(changes);
    openOffer = runs.flat();
    offeredRanges = addNumbers(offeredRanges, changes);
    send({ kind: 'offer', runs: packRuns(runs) });
  }

  return {
    isAwaitingResponse: (): boolean => inFlight !== null || openOffer !== null,

    /** A lone change needs no offer, and the one that this phone has just made never waits for an offer. */
    flush(peerRanges: Ranges, { shouldOffer, isCongested }: FlushOptions): void {
      if (inFlight) return;
      const unsent = listUnsent(peerRanges);
      const offer = shouldOffer ? selectOffer(unsent) : [];
      const [first] = offer;
      if (!first) sendBatch(selectBatch(unsent, getMaxBatchBytes()));
      else if (offer.length === 1 && !isCongested) sendBatch([first]);
      else if (!openOffer && (!isCongested || offer.length >= MIN_CONGESTED_OFFER_COUNT)) sendOffer(offer);
      else if (first.device === credentials.device && first === log.changes.at(-1)) sendBatch([first]);
    },

    /** A `count` of 0 closes the offer. */
    handleAccept({ index, count }: Message<'accept'>): void {
      assertProtocol(openOffer !== null, 'unexpectedOfferResponse');
      assertProtocol(count <= MAX_BATCH_CHANGES && index + count <= openOffer.length, 'invalidAccept');
      if (count === 0) openOffer = null;
      else send({ kind: 'acceptedBatch', packed: packChanges(openOffer.slice(index, index + count)) });
    },

    /** Call when the peer has reported its ranges. It also retries after a `storeFailed`. */
    reset(): void {
      backlog = null;
      offeredRanges = addNumbers(new Map(), openOffer ?? []);
      pausedDevices.clear();
    },

    /** Returns the changes that `response` confirms as stored. */
    handleResponse(response: Message<'stored' | 'resume' | 'storeFailed'>, peerRanges: Ranges): Change[] {
      const batch = inFlight;
      assertProtocol(batch !== null, 'unexpectedBatchResponse');
      inFlight = null;
      if (response.kind === 'storeFailed')
        for (const change of batch) if (!hasNumber(peerRanges, change)) pausedDevices.add(change.device);
      if (response.kind === 'resume' && chunkCursor) chunkCursor.offset = response.offset;
      return response.kind === 'stored' ? batch : [];
    },
  };
}
