// A stand-in for Android's race service. The phone is in deep sleep, and so gets no tick, until the wake lock is held.
import type { Unsubscribe } from '@/lib/ports';
import type { RaceService } from '@/services/raceService';
import type { ServiceNotification } from '@/store/raceService/notification';
import type { App } from './app';
import { android } from './model';

export function createFakeRaceService(app: App) {
  let notification: ServiceNotification | null = null;
  let cancelAlarm: Unsubscribe | null = null;
  let cancelTick: Unsubscribe | null = null;

  function scheduleTick(): void {
    cancelTick ??= app.nativeClock.after(android.serviceTickMs, () => {
      cancelTick = null;
      scheduleTick();
      app.runOverdueTimers();
    });
  }

  function releaseWakeLock(): void {
    cancelAlarm?.();
    cancelTick?.();
    cancelTick = null;
  }

  const module: RaceService = {
    async start(_channelName, title, text, awakeFrom) {
      if (!notification && !app.foreground.isForeground())
        throw new Error('A service cannot be started from the background');
      notification = { title, text };
      app.setForegroundService(true);
      const sleepMs = awakeFrom - app.clock.now();
      if (sleepMs <= 0) return scheduleTick();
      releaseWakeLock();
      cancelAlarm = app.nativeClock.after(sleepMs, scheduleTick);
    },
    async stop() {
      notification = null;
      app.setForegroundService(false);
      releaseWakeLock();
    },
  };

  return { ...module, getNotification: () => notification, holdsWakeLock: () => cancelTick !== null };
}
