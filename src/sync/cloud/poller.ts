// Runs one task repeatedly, never twice at once: at an interval, sooner when triggered, and with backoff while it fails.
import type { Host, Unsubscribe } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { SECOND_MS } from '@/lib/time';

const FIRST_RETRY_MS = 2 * SECOND_MS;
/** Short, because a van may pass through a patch of signal in a minute. */
const MAX_RETRY_MS = 30 * SECOND_MS;

export type Poller = ReturnType<typeof createPoller>;

/** After an error that `isPermanentError` accepts, the task runs again only when it is triggered. */
export function createPoller(
  { clock, randomBytes }: Pick<Host, 'clock' | 'randomBytes'>,
  task: () => Promise<void>,
  getIntervalMs: () => number,
  isPermanentError: (error: unknown) => boolean = () => false,
) {
  const enqueue = createQueue();
  let next: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let failureCount = 0;
  let isStopped = false;

  /** Half of each wait is random, so that twelve phones that lost the signal together do not return together. */
  function getBackoffMs(): number {
    const full = Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), Math.max(MAX_RETRY_MS, getIntervalMs()));
    return full * (1 - (randomBytes(1)[0] ?? 0) / 512);
  }

  function scheduleRun(getDelayMs: () => number): void {
    if (!isStopped) cancelTimer = clock.after(getDelayMs(), trigger);
  }

  async function runTask(): Promise<void> {
    next = null;
    cancelTimer?.();
    if (isStopped) return;
    try {
      await task();
      failureCount = 0;
      scheduleRun(getIntervalMs);
    } catch (error) {
      failureCount++;
      if (!isPermanentError(error)) scheduleRun(getBackoffMs);
      throw error;
    }
  }

  /** Settles as a run does that starts after this call. Callers who ask meanwhile share that run. */
  const run = (): Promise<void> => (next ??= enqueue(runTask));

  /** Needs no timer, so it works while Android has them stopped. */
  function trigger(): void {
    run().catch(() => {});
  }

  return {
    run,
    trigger,
    stop(): void {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
