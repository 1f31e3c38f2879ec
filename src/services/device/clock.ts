import type { Clock } from '@/lib/ports';

/** A longer delay overflows, and the timer then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const dueAt = new Map<() => void, number>();

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(fire, Math.min(ms, LONGEST_TIMER_MS));
    dueAt.set(fire, Date.now() + ms);
    function stop() {
      clearTimeout(timer);
      dueAt.delete(fire);
    }
    function fire() {
      stop();
      run();
    }
    return stop;
  },
};

/** Android stops timers in the background, so a sleeping van would never ask the server for news without this. */
export function fireOverdueTimers(): void {
  const now = Date.now();
  for (const [fire, at] of dueAt) if (at < now) fire();
}
