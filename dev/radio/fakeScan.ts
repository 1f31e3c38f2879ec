// The scanning half of the fake BleManager.
import type { Unsubscribe } from '@/lib/ports';
import type { CentralManager } from '@/services/bluetooth/central';
import type { App } from './app';
import { android, ios, radioError } from './facts';
import { canDiscover, type Medium, type Station } from './medium';

export function createFakeScan(
  medium: Medium,
  station: Station,
  app: App,
): Pick<CentralManager, 'startDeviceScan' | 'stopDeviceScan'> {
  const { clock, random } = medium;
  const isAndroid = station.platform === 'android';
  let starts: number[] = [];
  let stopSweep: Unsubscribe | undefined;
  let failScan: (() => void) | null = null;

  function stop(): void {
    stopSweep?.();
    failScan = null;
  }

  // No scan survives a Bluetooth toggle.
  app.onPower(() => {
    failScan?.();
    stop();
  });

  function isThrottled(): boolean {
    starts = starts.filter((at) => clock.now() - at < android.scanStarts.withinMs);
    if (starts.length >= android.scanStarts.most) return true;
    starts.push(clock.now());
    return false;
  }

  return {
    stopDeviceScan: async () => stop(),

    async startDeviceScan(services, { scanMode = 0, allowDuplicates }, listener) {
      stop();
      if (!station.isPermitted) return listener(radioError('unauthorized'), null);
      if (!station.isOn) return listener(radioError('poweredOff'), null);
      if (isAndroid && !station.isLocationOn) return listener(radioError('locationOff'), null);
      if (isAndroid && isThrottled()) return void medium.misuses.push('a sixth scan start in 30 seconds');

      failScan = () => listener(radioError('poweredOff'), null);
      const startedAt = clock.now();
      const reported = new Set<string>();
      const periodMs = () =>
        isAndroid
          ? (android.discoveryMs.at(scanMode) ?? 0)
          : ios.discoveryMs[station.isLocked ? 'locked' : 'inFront'];

      function sweep(): void {
        if (isAndroid && clock.now() - startedAt > android.scanQuietAfterMs) return;
        stopSweep = app.nativeClock.after(periodMs(), sweep);
        const repeats = isAndroid || (allowDuplicates && !station.isLocked);
        const found = medium.stations.filter(
          (other) => services.includes(other.served?.uuid ?? '') && canDiscover(station, other),
        );
        for (const id of random.shuffled(found).map((other) => other.address())) {
          // An advert holds the service's UUID and nothing else.
          if (repeats || !reported.has(id)) listener(null, { id });
          reported.add(id);
        }
      }
      stopSweep = app.nativeClock.after(random.fraction() * periodMs(), sweep);
    },
  };
}
