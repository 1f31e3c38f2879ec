// The scanning half of the fake BleManager. The system runs a scan, so it continues while the app is suspended.
import type { CentralManager } from '@/services/bluetooth/central';
import type { App } from './app';
import { canDiscover, drawLoss, type Medium, type Station } from './medium';
import { android, createRadioError, ios, type ScanTiming } from './model';

const LOW_LATENCY_SCAN_MODE = 2;

export function createFakeScan(
  medium: Medium,
  station: Station,
  app: App,
): Pick<CentralManager, 'startDeviceScan' | 'stopDeviceScan'> {
  const { clock, random } = medium;
  const isAndroid = station.platform === 'android';
  let startTimes: number[] = [];

  function reserveStart(): boolean {
    startTimes = startTimes.filter((at) => clock.now() - at < android.scanStartLimit.windowMs);
    if (startTimes.length >= android.scanStartLimit.count) return false;
    startTimes.push(clock.now());
    return true;
  }

  function getTiming(scanMode: number | undefined): ScanTiming {
    if (isAndroid) return android.scan[scanMode === LOW_LATENCY_SCAN_MODE ? 'lowLatency' : 'balanced'];
    return ios.scan[station.isLocked ? 'locked' : 'foreground'];
  }

  return {
    stopDeviceScan: async () => station.stopScan?.(),

    async startDeviceScan(services, { scanMode, allowDuplicates }, listener) {
      station.stopScan?.();
      if (!station.isPermitted) return listener(createRadioError('unauthorized'), null);
      if (!station.isOn) return listener(createRadioError('poweredOff'), null);
      if (isAndroid && !station.isLocationOn) return listener(createRadioError('locationOff'), null);
      if (isAndroid && !reserveStart()) {
        medium.misuses.push('a sixth scan start in 30 seconds');
        return listener(createRadioError('scanStartFailed'), null);
      }

      const startedAt = clock.now();
      const reportedIds = new Set<string>();
      let cancelSweep = clock.after(random.fraction() * getTiming(scanMode).periodMs, runSweep);

      function runSweep(): void {
        if (isAndroid && (clock.now() - startedAt > android.scanLifetimeMs || app.isSuspended())) return;
        const { periodMs, advertCount } = getTiming(scanMode);
        cancelSweep = clock.after(periodMs, runSweep);
        const reportsDuplicates = isAndroid || (allowDuplicates && !station.isLocked);
        const discovered = medium.stations.filter(
          (other) =>
            services.includes(other.served?.uuid ?? '') &&
            canDiscover(station, other) &&
            !drawLoss(medium, station, 'advert', advertCount),
        );
        for (const id of random.shuffled(discovered).map((other) => other.getAddress())) {
          // An advert holds the service's UUID and nothing else.
          if (reportsDuplicates || !reportedIds.has(id)) app.deliverEvent(() => listener(null, { id }));
          reportedIds.add(id);
        }
      }

      // No scan survives a Bluetooth toggle.
      const unsubscribe = app.onPowerChange(() => {
        station.stopScan?.();
        app.deliverEvent(() => listener(createRadioError('poweredOff'), null));
      });
      station.stopScan = () => {
        station.stopScan = null;
        cancelSweep();
        unsubscribe();
      };
    },
  };
}
