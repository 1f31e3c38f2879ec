// A clock that moves only when told to, and runs its timers in order on the way.
import { setImmediate as settle } from 'node:timers/promises';
import type { Clock } from '@/lib/ports';

export interface VirtualClock extends Clock {
  /** Lets promises settle after each timer. */
  advance(ms: number): Promise<void>;
  /** Advances until `isDone`, by at most `limitMs`. Says whether it came true. */
  advanceUntil(isDone: () => boolean, limitMs: number): Promise<boolean>;
}

export function createVirtualClock(start: number): VirtualClock {
  let now = start;
  /** Latest first, so that the next one due is at the end. */
  const timers: { at: number; run: (() => void) | null }[] = [];

  async function advanceUntil(isDone: () => boolean, limitMs: number): Promise<boolean> {
    const end = now + limitMs;
    await settle();
    while (!isDone()) {
      while (timers.at(-1)?.run === null) timers.pop();
      const next = timers.at(-1);
      if (!next || next.at > end) {
        now = end;
        return false;
      }
      timers.pop();
      now = next.at;
      next.run?.();
      await settle();
    }
    return true;
  }

  return {
    now: () => now,
    uptime: () => now,
    after(ms, run) {
      const timer: (typeof timers)[number] = { at: now + Math.max(0, ms), run };
      timers.splice(timers.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
      return () => void (timer.run = null);
    },
    advance: async (ms) => void (await advanceUntil(() => false, ms)),
    advanceUntil,
  };
}
