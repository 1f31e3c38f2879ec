// A simulated phone, with what its owner and its operating system do to it: moving, locking, toggling and evicting.
import { bytesToHex } from '@noble/hashes/utils.js';
import { createDiagnostics } from '@/lib/diagnostics';
import { createSignal } from '@/lib/signal';
import { createBluetoothService } from '@/services/bluetooth';
import type { NativeBluetooth } from '@/services/bluetooth/types';
import { launchApp } from './app';
import { createFakeManager } from './fakeManager';
import { createFakeModule } from './fakeModule';
import { createFakeRaceService } from './fakeRaceService';
import { grantedPermissions } from './grantedPermissions';
import { canReach, listConnections, type Medium, type Station } from './medium';
import { ADDRESS_LIFETIME_MS, android, createRadioError, ios, type Platform, SUPERVISION_MS } from './model';

export interface HandsetOptions {
  platform: Platform;
  /** The largest that the phone supports. A link gets the smaller of its two ends'. */
  mtu?: number;
  place?: string;
  canAdvertise?: boolean;
}

export type Handset = ReturnType<typeof createHandset>;

/** One process: the fake native objects, and in `host` the shipped Bluetooth service on top of them. */
function launchProcess(medium: Medium, station: Station, getClockErrorMs: () => number) {
  const { platform } = station;
  const app = launchApp(medium.clock, station, getClockErrorMs);
  const manager = createFakeManager(medium, station, app);
  const module = createFakeModule(medium, station, app);
  let isRestorable = false;

  const native: NativeBluetooth = {
    ...grantedPermissions,
    androidApiLevel: platform === 'android' ? android.apiLevel : null,
    peripheralModule: module,
    createManager({ restoreStateIdentifier, restoreStateFunction }) {
      isRestorable = platform === 'ios' && restoreStateIdentifier !== undefined;
      const ids = [...station.outgoing.keys(), ...station.attempts.keys()];
      if (isRestorable) restoreStateFunction?.({ connectedPeripherals: ids.map((id) => ({ id })) });
      return manager;
    },
  };
  const { clock, foreground } = app;
  const diagnostics = createDiagnostics(clock);
  const host = {
    platform,
    clock,
    foreground,
    diagnostics,
    bluetooth: createBluetoothService(native, { clock, diagnostics }),
    raceService: platform === 'android' ? createFakeRaceService(app) : null,
  };
  return { app, manager, module, host, isRestorable: () => isRestorable };
}

export function createHandset(
  medium: Medium,
  { platform, mtu = 185, place = 'van', canAdvertise = true }: HandsetOptions,
) {
  const { clock, random } = medium;
  const relaunches = createSignal();
  let address = { text: '', expiresAt: -Infinity };
  let clockErrorMs = 0;

  const station: Station = {
    platform,
    mtu,
    canAdvertise,
    advertsToFail: 0,
    places: [place],
    isOn: true,
    isPermitted: true,
    isLocationOn: true,
    isLocked: false,
    served: null,
    stopScan: null,
    attempts: new Map(),
    outgoing: new Map(),
    reservations: [],
    getAddress() {
      const { min, max } = ADDRESS_LIFETIME_MS;
      if (clock.now() >= address.expiresAt)
        address = {
          text: bytesToHex(random.bytes(6)),
          expiresAt: clock.now() + min + random.below(max - min),
        };
      return address.text;
    },
  };
  medium.stations.push(station);

  const launch = () => launchProcess(medium, station, () => clockErrorMs);

  function relaunchIfTerminated(): void {
    if (handset.app.isAlive()) return;
    Object.assign(handset, launch());
    relaunches.emit();
  }

  /** Incoming connections stay up with no service behind them, and their centrals are not told. */
  function releaseRadio(): void {
    station.served = null;
    station.stopScan?.();
    station.attempts.forEach((failAttempt) => failAttempt(createRadioError('cancelled')));
    station.outgoing.forEach((connection) => connection.cut());
    station.outgoing.clear();
  }

  function cutUnreachable(): void {
    for (const connection of listConnections(medium, station))
      if (!canReach(connection.central, connection.peripheral)) connection.cut(SUPERVISION_MS);
  }

  function setPower(field: 'isOn' | 'isPermitted', value: boolean): void {
    if (station[field] === value) return;
    station[field] = value;
    address.expiresAt = -Infinity;
    cutUnreachable();
    handset.app.emitPowerChange();
    station.attempts.forEach((failAttempt) => failAttempt(createRadioError('poweredOff')));
  }

  const handset = {
    ...launch(),
    station,
    /** After an eviction. `app`, `manager`, `module` and `host` are then those of the new process. */
    onRelaunch: relaunches.subscribe,
    setBluetooth: (isOn: boolean): void => setPower('isOn', isOn),
    setPermitted: (isPermitted: boolean): void => setPower('isPermitted', isPermitted),
    setClockError: (ms: number): void => void (clockErrorMs = ms),

    /** Unlocking also opens the app. */
    setLocked(isLocked: boolean): void {
      if (station.isLocked === isLocked) return;
      station.isLocked = isLocked;
      relaunchIfTerminated();
      handset.app.handleLockChange();
    },

    /** Phones that share a place are in range of each other. With no place, a phone is alone. */
    moveTo(...places: string[]): void {
      station.places = places;
      cutUnreachable();
    },

    /** The owner force-quits the app and launches it again. Nothing is restored. */
    kill(): void {
      handset.app.terminate();
      releaseRadio();
      Object.assign(handset, launch());
    },

    /** The system ends the app of a locked phone. With state restoration, iOS relaunches it for a Bluetooth event. */
    evict(): void {
      if (!station.isLocked) throw new Error('Only the app of a locked phone can be evicted');
      const { app } = handset;
      app.terminate();
      if (!handset.isRestorable()) return releaseRadio();
      app.onMissedEvent(() =>
        clock.after(ios.relaunchMs, () => handset.app === app && relaunchIfTerminated()),
      );
    },
  };
  return handset;
}
