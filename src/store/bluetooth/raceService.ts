// Keeps the app running in a pocket while the race is on.
import type { StoreApi } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import type { Foreground } from '@/lib/ports';
import type { BluetoothService } from '@/services/bluetooth';
import type { BluetoothStatus } from '@/sync/bluetooth/status';

export function keepRunningDuringRace(
  bluetooth: BluetoothService,
  foreground: Foreground,
  store: Pick<StoreApi<{ status: BluetoothStatus }>, 'getState' | 'subscribe'>,
): void {
  let isRunning = false;

  function review(): void {
    const { isRaceOn } = store.getState().status;
    // Android refuses to start the service from a pocket.
    if (isRaceOn === isRunning || (isRaceOn && !foreground.isForeground())) return;
    isRunning = isRaceOn;
    const notice = isRaceOn ? i18n.t('sync.service', { returnObjects: true }) : null;
    bluetooth.keepRunning(notice).catch(() => (isRunning = false));
  }

  store.subscribe(review);
  foreground.subscribe((isForeground) => {
    // The system may have ended the service meanwhile, and starting it twice is harmless.
    if (isForeground) isRunning = false;
    review();
  });
}
