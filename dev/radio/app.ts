// One run of the app on a simulated phone, from launch to kill: its timers and what the system tells it.
import type { Clock, Foreground } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { Station } from './medium';

export type App = ReturnType<typeof launchApp>;

export function launchApp(world: Clock, station: Station, clockErrorMs: () => number) {
  const power = createSignal();
  const front = createSignal<boolean>();
  const overdue = new Set<() => void>();
  let isRunning = true;

  const nativeClock: Clock = {
    ...world,
    after: (ms, run) => world.after(ms, () => isRunning && run()),
  };

  const clock: Clock = {
    now: () => Math.round(world.now() + clockErrorMs()),
    uptime: world.uptime,
    after(ms, run) {
      const fire = () => run();
      const stop = nativeClock.after(ms, () => (station.isLocked ? overdue.add(fire) : fire()));
      return () => {
        stop();
        overdue.delete(fire);
      };
    },
  };

  const foreground: Foreground = { isForeground: () => !station.isLocked, subscribe: front.subscribe };

  return {
    /** JavaScript's: it reads what the phone's clock does, and its timers wait while the phone is locked. */
    clock,
    nativeClock,
    foreground,
    onPower: power.subscribe,
    tellPower: power.emit,
    isRunning: (): boolean => isRunning,
    end: (): void => void (isRunning = false),

    tellLock(): void {
      front.emit(!station.isLocked);
      if (!station.isLocked) for (const fire of overdue) if (overdue.delete(fire)) fire();
    },
  };
}
