// Reconciles the logs of two authenticated phones. One sends its digest; the other confirms a match, or responds
// with its ranges and gets ranges back. A digest never causes another digest, so a mismatch cannot loop.
import { equalBytes } from '@noble/curves/utils.js';
import { readChange } from '@shared/change';
import type { ChangeNumber } from '@shared/ids';
import type { Host } from '@/lib/ports';
import { SaveError } from '../drafting';
import type { Replica } from '../replica';
import { unpackBatch } from './batches';
import type { AddChunk } from './chunks';
import { listFilledNumbers } from './inventory';
import type { Message, SendMessage } from './messages';
import { createOfferReceiver, type OfferContext } from './offerReceiver';
import { unpackRuns } from './offers';
import { createOutbox, type FlushOptions } from './outbox';
import { assertProtocol } from './protocolError';
import {
  addPeerNumbers,
  areEqual,
  assertRunCount,
  countMissing,
  hasNumber,
  hasOverlap,
  packRanges,
  type Ranges,
  unpackRanges,
} from './ranges';

export interface SyncContext extends OfferContext {
  replica: Replica;
  host: Pick<Host, 'diagnostics'>;
  addChunk: AddChunk;
}

export function createSyncSession(
  context: SyncContext,
  peerDevice: number,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  const { replica, host, inventory, addChunk } = context;
  const outbox = createOutbox(inventory, replica, send, getFrameBytes);
  const offerReceiver = createOfferReceiver(context, send, getFrameBytes);
  /** What the peer is known to have stored. Null until the first comparison. */
  let peerRanges: Ranges | null = null;
  /** What the peer will not send unasked: it has offered it, or knows this phone to have stored it. */
  let reportedRanges: Ranges = new Map();
  /** What this phone has responded to with `storeFailed` since it last reported its ranges. */
  let failedRanges: Ranges = new Map();
  /** What this phone held when it sent the digest that awaits a response. */
  let digestRanges: Ranges | null = null;
  let hasConflict = false;

  function recordReport(ranges: Ranges): void {
    reportedRanges = ranges;
    failedRanges = new Map();
  }

  /** The peer responds with its own ranges unless `isFinal`. */
  function sendRanges(isFinal: boolean): void {
    recordReport(inventory.getRanges());
    offerReceiver.recordRangesSent();
    send({ kind: 'ranges', isFinal, ranges: packRanges(reportedRanges) });
  }

  function setPeerRanges(ranges: Ranges): void {
    peerRanges = ranges;
    outbox.reset();
  }

  function recordMatch(ranges: Ranges): void {
    setPeerRanges(ranges);
    recordReport(ranges);
    hasConflict = false;
  }

  function recordTransfer(numbers: readonly ChangeNumber[]): void {
    peerRanges &&= addPeerNumbers(peerRanges, numbers);
    reportedRanges = addPeerNumbers(reportedRanges, numbers);
  }

  function takeDigestRanges(): Ranges {
    const ranges = digestRanges;
    assertProtocol(ranges !== null, 'unexpectedDigestResponse');
    digestRanges = null;
    return ranges;
  }

  /** True if other links have delivered changes that this peer still intends to send. */
  const isReportStale = (): boolean =>
    peerRanges !== null &&
    countMissing(peerRanges, reportedRanges) > countMissing(peerRanges, inventory.getRanges());

  /** Resolves with the numbers of the batch's changes, stored or not. */
  async function storeBatch(packed: Uint8Array): Promise<ChangeNumber[]> {
    const batch = unpackBatch(packed);
    const changes = batch.map(readChange).filter((change) => change !== null);
    recordTransfer(listFilledNumbers(changes));
    try {
      const receipts = await replica.receiveFromPeer(batch);
      assertProtocol(!receipts.includes('forged') && !receipts.includes('unreadable'), 'invalidChange');
      const addedCount = receipts.filter((receipt) => receipt === 'added').length;
      if (addedCount > 0) host.diagnostics.logEvent('peer.received', { device: peerDevice, addedCount });
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
      host.diagnostics.logError('peer.storeFailed', error, { device: peerDevice });
    }
    return changes;
  }

  /** A change stays out of the inventory if its write fails, or while it waits for its author's registration. */
  async function storeAndRespond(packed: Uint8Array): Promise<void> {
    const numbers = await storeBatch(packed);
    const unstored = numbers.filter((number) => !hasNumber(inventory.getRanges(), number));
    if (unstored.length === 0) {
      if (isReportStale()) sendRanges(true);
      return send({ kind: 'stored' });
    }
    // Only ranges can confirm a part of a batch.
    if (unstored.length < numbers.length) sendRanges(true);
    failedRanges = addPeerNumbers(failedRanges, unstored);
    send({ kind: 'storeFailed' });
  }

  return {
    getPeerRanges: (): Ranges | null => peerRanges,
    listAcceptedRanges: offerReceiver.listAcceptedRanges,
    hasConflict: (): boolean => hasConflict,
    isAwaitingResponse: (): boolean =>
      digestRanges !== null || offerReceiver.listAcceptedRanges().length > 0 || outbox.isAwaitingResponse(),
    isSynced: (): boolean => peerRanges !== null && areEqual(peerRanges, inventory.getRanges()),

    flush(options: FlushOptions): void {
      const hasStoredFailedChange = hasOverlap(failedRanges, inventory.getRanges());
      if (hasStoredFailedChange || offerReceiver.areRangesDue()) sendRanges(true);
      if (peerRanges) outbox.flush(peerRanges, options);
    },

    sendDigest(): void {
      if (digestRanges) return;
      digestRanges = inventory.getRanges();
      send({ kind: 'digest', digest: inventory.getDigest() });
    },

    async handleMessage(message: Message): Promise<void> {
      switch (message.kind) {
        case 'digest':
          if (!equalBytes(message.digest, inventory.getDigest())) return sendRanges(false);
          recordMatch(inventory.getRanges());
          return send({ kind: 'digestMatch' });
        case 'digestMatch':
          return recordMatch(takeDigestRanges());
        case 'ranges': {
          const ranges = unpackRanges(message.ranges);
          assertRunCount(ranges);
          setPeerRanges(ranges);
          if (message.isFinal) return;
          // Equal ranges with different digests: two changes share one number.
          if (areEqual(takeDigestRanges(), ranges)) hasConflict = true;
          return sendRanges(true);
        }
        case 'offer': {
          const numbers = unpackRuns(message.runs);
          recordTransfer(numbers);
          return offerReceiver.handleOffer(numbers);
        }
        case 'accept':
          return outbox.handleAccept(message);
        case 'acceptedBatch':
          return offerReceiver.receiveBatch(() => storeBatch(message.packed));
        case 'batch':
          return storeAndRespond(message.packed);
        case 'chunk': {
          if (replica.log.get(message.id)) return send({ kind: 'stored' });
          const result = addChunk(peerDevice, message);
          return typeof result === 'number'
            ? send({ kind: 'resume', offset: result })
            : storeAndRespond(result);
        }
        case 'stored':
        case 'resume':
        case 'storeFailed':
          assertProtocol(peerRanges !== null, 'unexpectedBatchResponse');
          return recordTransfer(listFilledNumbers(outbox.handleResponse(message, peerRanges)));
        default:
          assertProtocol(false, 'alreadyAuthenticated');
      }
    },
  };
}
