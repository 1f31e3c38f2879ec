// Reassembles a change too large for one batch, such as a whole course. The buffers outlive links, so that a sender
// resumes at the same offset after a disconnection.
import { MAX_PACKED_BYTES } from './batches';
import type { Message } from './messages';
import { assertProtocol } from './protocolError';

/** More than there can be links, so that senders never evict one another. */
const MAX_BUFFER_COUNT = 8;

/** Returns the packed batch once it is complete, and until then the next expected offset. */
export type AddChunk = (sender: number, chunk: Message<'chunk'>) => Uint8Array | number;

export function createChunkAssembler(): AddChunk {
  /** By sender, least recently used first. */
  const buffers = new Map<number, { id: string; packed: Uint8Array; filledBytes: number }>();

  return (sender, { id, total, offset, part }) => {
    assertProtocol(total <= MAX_PACKED_BYTES && offset + part.length <= total, 'chunkOutOfBounds');
    const existing = buffers.get(sender);
    const buffer =
      existing?.id === id && existing.packed.length === total
        ? existing
        : { id, packed: new Uint8Array(total), filledBytes: 0 };
    if (offset === buffer.filledBytes) {
      buffer.packed.set(part, offset);
      buffer.filledBytes += part.length;
    }
    buffers.delete(sender);
    if (buffer.filledBytes === total) return buffer.packed;
    buffers.set(sender, buffer);
    for (const stale of [...buffers.keys()].slice(0, -MAX_BUFFER_COUNT)) buffers.delete(stale);
    return buffer.filledBytes;
  };
}
