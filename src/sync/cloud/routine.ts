// Runs one task again and again, never twice at once: after a rest, sooner when asked, and with backoff while it fails.
import type { Host, Unsubscribe } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { SECOND_MS } from '@/lib/time';

const FIRST_RETRY_MS = 2 * SECOND_MS;
/** Short, because a van may pass through a patch of signal in a minute. */
const LONGEST_RETRY_MS = 30 * SECOND_MS;

export type Routine = ReturnType<typeof createRoutine>;

export function createRoutine(
  { clock, randomBytes }: Pick<Host, 'clock' | 'randomBytes'>,
  task: () => Promise<void>,
  restMs: () => number,
) {
  const inTurn = createQueue();
  let next: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let failures = 0;
  let isStopped = false;

  /** Half of each wait is random, so that twelve phones that lost the signal together do not return together. */
  function backoffMs(): number {
    const full = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), Math.max(LONGEST_RETRY_MS, restMs()));
    return full * (1 - (randomBytes(1)[0] ?? 0) / 512);
  }

  async function attempt(): Promise<void> {
    next = null;
    cancelTimer?.();
    if (isStopped) return;
    try {
      await task();
      failures = 0;
    } catch (error) {
      failures++;
      throw error;
    } finally {
      if (!isStopped) cancelTimer = clock.after(failures > 0 ? backoffMs() : restMs(), nudge);
    }
  }

  /** Settles as a run does that starts after this call. Callers who ask meanwhile share that run. */
  const run = (): Promise<void> => (next ??= inTurn(attempt));

  /** Needs no timer, so it works while Android has them stopped. */
  function nudge(): void {
    run().catch(() => {});
  }

  return {
    run,
    nudge,
    stop(): void {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
