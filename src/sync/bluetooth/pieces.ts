// A change too large for one batch, such as a whole course, comes in pieces. They are kept apart from the link,
// so that after a cut the sender carries on from where it was.
import { MOST_PACKED_BYTES } from './batches';
import { insist } from './breach';
import type { Message } from './messages';

/** More than there can be links, so that senders never displace one another. */
const MOST_UNFINISHED = 8;

export type Pieces = ReturnType<typeof createPieces>;

export function createPieces() {
  /** By sender, least recently added to first. */
  const unfinished = new Map<number, { id: string; packed: Uint8Array; filled: number }>();

  /** Gives the whole batch once it is complete, and until then the offset that is wanted next. */
  return (sender: number, { id, total, offset, part }: Message<'piece'>): Uint8Array | number => {
    insist(total <= MOST_PACKED_BYTES && offset + part.length <= total, 'a piece lies within the limit');
    const held = unfinished.get(sender);
    const whole =
      held?.id === id && held.packed.length === total
        ? held
        : { id, packed: new Uint8Array(total), filled: 0 };
    if (offset === whole.filled) {
      whole.packed.set(part, offset);
      whole.filled += part.length;
    }
    unfinished.delete(sender);
    if (whole.filled === total) return whole.packed;
    unfinished.set(sender, whole);
    for (const stale of [...unfinished.keys()].slice(0, -MOST_UNFINISHED)) unfinished.delete(stale);
    return whole.filled;
  };
}
