// One process of the app on a simulated phone: when it may run, and so when its timers and events are delivered.
import type { Clock, Foreground } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { Station } from './medium';
import { BACKGROUND_GRACE_MS } from './model';

export type App = ReturnType<typeof launchApp>;

export function launchApp(systemClock: Clock, station: Station, getClockErrorMs: () => number) {
  const isIos = station.platform === 'ios';
  const powerChanges = createSignal();
  const foregroundChanges = createSignal<boolean>();
  const missedEvents = createSignal();
  const overdueTimers = new Set<() => void>();
  const deferredEvents: (() => void)[] = [];
  let isAlive = true;
  let hasForegroundService = false;
  let graceEndAt = systemClock.now() + BACKGROUND_GRACE_MS;

  const isSuspended = () => station.isLocked && !hasForegroundService && systemClock.now() >= graceEndAt;
  /** React Native pauses timers with the Android activity. On iOS they run whenever the process does. */
  const areTimersRunning = () => (isIos ? !isSuspended() : !station.isLocked);
  const restartGrace = () => void (graceEndAt = systemClock.now() + BACKGROUND_GRACE_MS);

  function runOverdueTimers(): void {
    for (const timer of [...overdueTimers]) if (overdueTimers.delete(timer)) timer();
  }

  const nativeClock: Clock = {
    ...systemClock,
    after: (ms, run) => systemClock.after(ms, () => isAlive && run()),
  };

  const clock: Clock = {
    now: () => Math.round(systemClock.now() + getClockErrorMs()),
    uptime: systemClock.uptime,
    after(ms, run) {
      const timer = () => run();
      const cancel = nativeClock.after(ms, () => (areTimersRunning() ? timer() : overdueTimers.add(timer)));
      return () => {
        cancel();
        overdueTimers.delete(timer);
      };
    },
  };

  /** A Bluetooth event wakes a suspended iOS process, and waits for a suspended Android one. */
  function deliverEvent(handleEvent: () => void): void {
    if (!isAlive) return missedEvents.emit();
    if (isIos) {
      restartGrace();
      runOverdueTimers();
    }
    if (isSuspended()) deferredEvents.push(handleEvent);
    else handleEvent();
  }

  const foreground: Foreground = {
    isForeground: () => !station.isLocked,
    subscribe: foregroundChanges.subscribe,
  };

  return {
    /** JavaScript's clock. */
    clock,
    /** Its timers run for as long as the process is alive. */
    nativeClock,
    foreground,
    isSuspended,
    runOverdueTimers,
    deliverEvent,
    onPowerChange: powerChanges.subscribe,
    emitPowerChange: powerChanges.emit,
    /** For Bluetooth events that arrive after `terminate`. */
    onMissedEvent: missedEvents.subscribe,
    isAlive: (): boolean => isAlive,
    terminate: (): void => void (isAlive = false),

    /** Settles as `result` does, by way of a Bluetooth event. */
    deliverResult: <T>(result: Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        result.then(
          (value) => deliverEvent(() => resolve(value)),
          (error) => deliverEvent(() => reject(error)),
        );
      }),

    setForegroundService(isRunning: boolean): void {
      hasForegroundService = isRunning;
      restartGrace();
    },

    handleLockChange(): void {
      restartGrace();
      foregroundChanges.emit(!station.isLocked);
      if (station.isLocked) return;
      deferredEvents.splice(0).forEach((handleEvent) => handleEvent());
      runOverdueTimers();
    },
  };
}
