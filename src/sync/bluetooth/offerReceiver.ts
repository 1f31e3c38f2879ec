// Responds to one peer's offers. An offer is open until this phone accepts nothing more of it.
import type { ChangeNumber } from '@shared/ids';
import { takeWhile } from '@/lib/collections';
import { MAX_BATCH_CHANGES } from './batches';
import { isSmallFrame } from './framing';
import type { Inventory } from './inventory';
import type { SendMessage } from './messages';
import { assertProtocol } from './protocolError';
import { addNumbers, addPeerNumbers, countMissing, hasNumber, type Ranges } from './ranges';

/** About a second's transfer in small frames. */
const SMALL_FRAME_BATCH_CHANGES = 6;

export interface OfferContext {
  inventory: Inventory;
  /** What this phone has accepted, on any link, and has yet to store. */
  listAcceptedRanges(): Ranges[];
  /** How many links have closed with an accepted batch outstanding. */
  getInterruptedLinkCount(): number;
}

export function createOfferReceiver(
  { inventory, listAcceptedRanges, getInterruptedLinkCount }: OfferContext,
  send: SendMessage,
  getFrameBytes: () => number,
) {
  let offered: readonly ChangeNumber[] = [];
  /** Oldest first. One batch may be in transit while the one before it is stored. */
  const acceptedBatches: Ranges[] = [];
  /** What this link has accepted since this phone last sent its ranges. */
  let acceptedRanges: Ranges = new Map();
  let hasClosedOffer = false;
  /** The value of `getInterruptedLinkCount` when this phone last sent its ranges. */
  let interruptedLinkCount = getInterruptedLinkCount();

  /** Accepts the first consecutive entries of `offered` that are still needed. */
  function acceptNextBatch(): void {
    const excludedRanges = [inventory.getRanges(), acceptedRanges, ...listAcceptedRanges()];
    const isNeeded = (number: ChangeNumber) => !excludedRanges.some((ranges) => hasNumber(ranges, number));
    const index = Math.max(0, offered.findIndex(isNeeded));
    const maxCount = isSmallFrame(getFrameBytes()) ? SMALL_FRAME_BATCH_CHANGES : MAX_BATCH_CHANGES;
    const batch = takeWhile(offered.slice(index, index + maxCount), isNeeded);
    acceptedRanges = addPeerNumbers(acceptedRanges, batch);
    if (batch.length > 0) acceptedBatches.push(addNumbers(new Map(), batch));
    else hasClosedOffer = true;
    send({ kind: 'accept', index, count: batch.length });
  }

  return {
    listAcceptedRanges: (): readonly Ranges[] => acceptedBatches,

    handleOffer(numbers: readonly ChangeNumber[]): void {
      assertProtocol(acceptedBatches.length === 0, 'offerAlreadyOpen');
      offered = numbers;
      acceptNextBatch();
    },

    /** Accepts the next batch first, so that the link is busy while `storeBatch` verifies signatures. */
    async receiveBatch(storeBatch: () => Promise<unknown>): Promise<void> {
      assertProtocol(acceptedBatches.length > 0, 'unexpectedAcceptedBatch');
      acceptNextBatch();
      await storeBatch();
      acceptedBatches.shift();
    },

    /**
     * Ranges confirm what was stored, and make the peer offer again whatever a lost link did not deliver. They are
     * withheld while an accepted change is not stored, which would otherwise repeat without a pause, unless a link
     * has been interrupted: that change may need a registration from the lost batch.
     */
    areRangesDue: (): boolean =>
      hasClosedOffer &&
      listAcceptedRanges().length === 0 &&
      (countMissing(acceptedRanges, inventory.getRanges()) === 0 ||
        getInterruptedLinkCount() > interruptedLinkCount),

    recordRangesSent(): void {
      hasClosedOffer = false;
      acceptedRanges = new Map();
      interruptedLinkCount = getInterruptedLinkCount();
    },
  };
}
