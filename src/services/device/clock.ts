import type { Clock } from '@/lib/ports';

/** A longer delay overflows, and the timer then fires at once. */
const MAX_TIMER_MS = 2 ** 31 - 1;

/** The instant at which each pending timer is due. */
const dueTimes = new Map<() => void, number>();

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(fireTimer, Math.min(ms, MAX_TIMER_MS));
    dueTimes.set(fireTimer, Date.now() + ms);
    function cancelTimer() {
      clearTimeout(timer);
      dueTimes.delete(fireTimer);
    }
    function fireTimer() {
      cancelTimer();
      run();
    }
    return cancelTimer;
  },
};

/** React Native pauses `setTimeout` while an Android app is in the background. The race service's tick calls this. */
export function fireOverdueTimers(): void {
  const now = Date.now();
  for (const [fireTimer, dueAt] of dueTimes) if (dueAt < now) fireTimer();
}
