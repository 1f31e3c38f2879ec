// Reconciles the logs of two authenticated phones. One sends its digest; the other confirms a match, or responds
// with its ranges and gets ranges back. A digest never causes another digest, so a mismatch cannot loop.
import { equalBytes } from '@noble/curves/utils.js';
import { type Change, readChange } from '@shared/change';
import type { Host } from '@/lib/ports';
import { SaveError } from '../drafting';
import type { Replica } from '../replica';
import { unpackBatch } from './batches';
import type { AddChunk } from './chunks';
import { type Inventory, listFilledNumbers } from './inventory';
import type { Message, SendMessage } from './messages';
import { OFFER_LIMITS, packRuns, unpackRuns } from './offers';
import { createOutbox } from './outbox';
import { assertProtocol } from './protocolError';
import {
  areEqual,
  countMissing,
  hasNumber,
  packRanges,
  type Ranges,
  unpackRanges,
  addNumbers,
} from './ranges';

export interface SyncContext {
  replica: Replica;
  host: Pick<Host, 'diagnostics'>;
  inventory: Inventory;
  addChunk: AddChunk;
  /** What this phone has accepted, on any link, and has yet to store. */
  listAcceptedRanges(): Ranges[];
}

export function createSyncSession(
  { replica, host, inventory, addChunk, listAcceptedRanges }: SyncContext,
  peerDevice: number,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  const outbox = createOutbox(inventory, replica, send, getFrameBytes);
  /** What the peer is known to have stored. Null until the first comparison. */
  let peerRanges: Ranges | null = null;
  /** What the peer knows this phone to have stored. */
  let reportedRanges: Ranges = new Map();
  /** What this phone held when it sent the digest that awaits a response. */
  let digestRanges: Ranges | null = null;
  /** What this phone has accepted from the peer's latest offer, until it is stored. */
  let acceptedRanges: Ranges | null = null;
  /** The peer offers a declined change again only after it has received this phone's ranges. */
  let hasDeclined = false;
  let hasConflict = false;

  /** The peer responds with its own ranges unless `isFinal`. */
  function sendRanges(isFinal: boolean): void {
    reportedRanges = inventory.getRanges();
    hasDeclined = false;
    send({ kind: 'ranges', isFinal, ranges: packRanges(reportedRanges) });
  }

  function setPeerRanges(ranges: Ranges): void {
    peerRanges = ranges;
    outbox.reset();
  }

  function recordMatch(ranges: Ranges): void {
    setPeerRanges(ranges);
    reportedRanges = ranges;
    hasConflict = false;
  }

  function recordTransfer(changes: readonly Change[]): void {
    const numbers = listFilledNumbers(changes);
    peerRanges &&= addNumbers(peerRanges, numbers);
    reportedRanges = addNumbers(reportedRanges, numbers);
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

  function handleOffer({ runs }: Message<'offer'>): void {
    const offered = unpackRuns(runs);
    const excludedRanges = [inventory.getRanges(), ...listAcceptedRanges()];
    const accepted = offered
      .filter((number) => !excludedRanges.some((ranges) => hasNumber(ranges, number)))
      .slice(0, OFFER_LIMITS.acceptedCount);
    peerRanges &&= addNumbers(peerRanges, offered);
    hasDeclined ||= accepted.length === 0;
    acceptedRanges = accepted.length > 0 ? addNumbers(new Map(), accepted) : null;
    send({ kind: 'accept', runs: packRuns(accepted) });
  }

  async function storeBatch(packed: Uint8Array): Promise<void> {
    const batch = unpackBatch(packed);
    recordTransfer(batch.map(readChange).filter((change) => change !== null));
    try {
      const receipts = await replica.receiveFromPeer(batch);
      assertProtocol(!receipts.includes('forged') && !receipts.includes('unreadable'), 'invalidChange');
      const addedCount = receipts.filter((receipt) => receipt === 'added').length;
      if (addedCount > 0) host.diagnostics.logEvent('peer.received', { device: peerDevice, addedCount });
      if (!acceptedRanges && isReportStale()) sendRanges(true);
      send({ kind: 'stored' });
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
      host.diagnostics.logError('peer.storeFailed', error, { device: peerDevice });
      send({ kind: 'storeFailed' });
    }
    acceptedRanges = null;
  }

  return {
    getPeerRanges: (): Ranges | null => peerRanges,
    getAcceptedRanges: (): Ranges | null => acceptedRanges,
    hasConflict: (): boolean => hasConflict,
    isAwaitingResponse: (): boolean =>
      digestRanges !== null || acceptedRanges !== null || outbox.isAwaitingResponse(),
    isSynced: (): boolean => peerRanges !== null && areEqual(peerRanges, inventory.getRanges()),

    flush({ shouldOffer }: { shouldOffer: boolean }): void {
      const isReceiving = listAcceptedRanges().length > 0;
      if (hasDeclined && !isReceiving) sendRanges(true);
      // Peers usually get the same backlog sooner from a phone with large frames, so receiving comes first.
      const offerAction = isReceiving ? 'wait' : 'offer';
      if (peerRanges) outbox.flush(peerRanges, shouldOffer ? offerAction : 'send');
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
          setPeerRanges(ranges);
          if (message.isFinal) return;
          // Equal ranges with different digests: two changes share one number.
          if (areEqual(takeDigestRanges(), ranges)) hasConflict = true;
          return sendRanges(true);
        }
        case 'offer':
          return handleOffer(message);
        case 'accept':
          return outbox.handleAccept(message);
        case 'batch':
          return storeBatch(message.packed);
        case 'chunk': {
          if (replica.log.get(message.id)) return send({ kind: 'stored' });
          const result = addChunk(peerDevice, message);
          return typeof result === 'number' ? send({ kind: 'resume', offset: result }) : storeBatch(result);
        }
        case 'stored':
        case 'resume':
        case 'storeFailed':
          return recordTransfer(outbox.handleResponse(message));
        default:
          assertProtocol(false, 'alreadyAuthenticated');
      }
    },
  };
}
