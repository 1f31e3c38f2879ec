// Brings two proven teammates level. One sends its digest; the other says "same", or answers with its ranges and
// gets ranges back. From then on each knows what the other lacks. A digest never leads to another digest, so no
// disagreement can loop.
import { equalBytes } from '@noble/curves/utils.js';
import { readChange } from '@shared/change';
import type { ChangeNumber } from '@shared/ids';
import { SaveError } from '../drafting';
import type { Replica } from '../replica';
import { unpackBatch } from './batches';
import { insist } from './breach';
import type { Holdings } from './holdings';
import type { Message, Send } from './messages';
import { createOutbox } from './outbox';
import type { Pieces } from './pieces';
import { areEqual, includes, packRanges, type Ranges, unpackRanges } from './ranges';

export interface ExchangeSetting {
  replica: Replica;
  holdings: Holdings;
  pieces: Pieces;
}

export function createExchange(
  { replica, holdings, pieces }: ExchangeSetting,
  send: Send,
  frameBytes: () => number,
) {
  const outbox = createOutbox(holdings, send, frameBytes);
  /** What this phone held when it sent the digest that has yet to be answered. */
  let compared: Ranges | null = null;
  let hasClash = false;

  const sendRanges = (isReply: boolean) =>
    send({ kind: 'ranges', isReply, ranges: packRanges(holdings.ranges()) });

  function agreeOn(ranges: Ranges): void {
    outbox.reset(ranges);
    hasClash = false;
  }

  function takeCompared(): Ranges {
    const ranges = compared;
    insist(ranges !== null, 'an answer follows a digest');
    compared = null;
    return ranges;
  }

  async function store(packed: Uint8Array): Promise<void> {
    const batch = unpackBatch(packed);
    outbox.credit(batch.map(readChange).filter((change) => change !== null));
    try {
      const receipts = await replica.receiveFromPeer(batch);
      insist(
        !receipts.includes('forged') && !receipts.includes('unreadable'),
        'changes are signed by their authors',
      );
      send({ kind: 'stored' });
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
      send({ kind: 'unsaved' });
    }
  }

  return {
    flush: outbox.flush,
    getPeerRanges: outbox.theirs,
    isWaiting: (): boolean => compared !== null || outbox.isWaiting(),
    hasClash: (): boolean => hasClash,

    peerHolds(number: ChangeNumber): boolean {
      const theirs = outbox.theirs();
      return theirs !== null && includes(theirs, number);
    },

    isLevel(): boolean {
      const theirs = outbox.theirs();
      return theirs !== null && areEqual(theirs, holdings.ranges());
    },

    compare(): void {
      if (compared) return;
      compared = holdings.ranges();
      send({ kind: 'digest', digest: holdings.digest() });
    },

    async hear(message: Message, sender: number): Promise<void> {
      switch (message.kind) {
        case 'digest':
          if (!equalBytes(message.digest, holdings.digest())) return sendRanges(false);
          agreeOn(holdings.ranges());
          return send({ kind: 'same' });
        case 'same':
          return agreeOn(takeCompared());
        case 'ranges': {
          const theirs = unpackRanges(message.ranges);
          outbox.reset(theirs);
          if (message.isReply) return;
          // The same numbers under different digests: one number stands for two changes.
          if (areEqual(takeCompared(), theirs)) hasClash = true;
          return sendRanges(true);
        }
        case 'batch':
          return store(message.packed);
        case 'piece': {
          if (replica.log.get(message.id)) return send({ kind: 'stored' });
          const next = pieces(sender, message);
          return typeof next === 'number' ? send({ kind: 'resume', offset: next }) : store(next);
        }
        case 'stored':
        case 'resume':
        case 'unsaved':
          return outbox.hear(message);
        default:
          insist(false, 'a peer greets once');
      }
    },
  };
}
