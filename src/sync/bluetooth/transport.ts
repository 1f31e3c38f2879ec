// Carries whole messages over a pipe's frames. Each direction handles one message at a time, in order.
import { createQueue } from '@/lib/queue';
import { createAssembler, isSmallFrame, splitIntoFrames } from './framing';
import type { CloseReason } from './messages';
import type { Pipe } from './radio';

/** A correct peer waits for responses, so it has only a few messages outstanding. */
const MAX_QUEUE_LENGTH = 32;

interface TransportOwner {
  isClosed(): boolean;
  getMaxMessageBytes(): number;
  /** A rejection is passed to `close`. */
  handleBytes(bytes: Uint8Array): Promise<void>;
  close(reason: CloseReason, error?: unknown): void;
}

/** Skips its remaining tasks once `owner` is closed. A task that fails closes `owner` with `failureReason`. */
function createBoundedQueue(owner: TransportOwner, failureReason: CloseReason) {
  const enqueue = createQueue();
  let length = 0;
  return {
    /** Runs `task` even though `owner` is closed. */
    addFinalTask: enqueue,
    isEmpty: (): boolean => length === 0,
    addTask(task: () => Promise<void>): void {
      if (++length > MAX_QUEUE_LENGTH) return owner.close('broken');
      void enqueue(async () => {
        if (!owner.isClosed()) await task().catch((error) => owner.close(failureReason, error));
        length--;
      });
    },
  };
}

export type Transport = ReturnType<typeof createTransport>;

export function createTransport(pipe: Pipe, getElapsedMs: () => number, owner: TransportOwner) {
  const assemble = createAssembler();
  const inbound = createBoundedQueue(owner, 'broken');
  const outbound = createBoundedQueue(owner, 'lost');
  let lastActivityAt = getElapsedMs();

  /**
   * Acknowledgements would double the airtime of small frames. The last frame of a message keeps its own, because a
   * failed write is how a central learns that the peer's app has gone.
   */
  async function transmit(encode: () => Uint8Array): Promise<void> {
    const frames = splitIntoFrames(encode(), pipe.getFrameBytes());
    for (const frame of frames) {
      const needsAcknowledgement = frame === frames.at(-1) || !isSmallFrame(frame.length);
      await (needsAcknowledgement ? pipe.send(frame) : pipe.sendUnacknowledged(frame));
      lastActivityAt = getElapsedMs();
    }
  }

  return {
    getFrameBytes: pipe.getFrameBytes,
    /** The time since a frame was last received, sent or queued. */
    getIdleMs: (): number => getElapsedMs() - lastActivityAt,
    isSending: (): boolean => !outbound.isEmpty(),

    handleFrame(frame: Uint8Array): void {
      if (owner.isClosed()) return;
      lastActivityAt = getElapsedMs();
      try {
        const bytes = assemble(frame, owner.getMaxMessageBytes());
        if (bytes) inbound.addTask(() => owner.handleBytes(bytes));
      } catch (error) {
        owner.close('broken', error);
      }
    },

    /** `encode` runs when the message is dequeued, so that a skipped message consumes no nonce. */
    send(encode: () => Uint8Array): void {
      lastActivityAt = getElapsedMs();
      outbound.addTask(() => transmit(encode));
    },

    /** Closes the pipe whether or not the message could be sent. */
    sendAndClose: (encode: () => Uint8Array): Promise<void> =>
      outbound.addFinalTask(() => transmit(encode)).then(pipe.close, pipe.close),
  };
}
