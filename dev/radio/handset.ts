// A simulated phone, as its owner handles it: carried about, locked, switched off and killed.
import { bytesToHex } from '@noble/hashes/utils.js';
import { createCentral } from '@/services/bluetooth/central';
import { createPeripheral } from '@/services/bluetooth/peripheral';
import { launchApp } from './app';
import { ADDRESS_LIFE_MS, type Platform, SUPERVISION_MS } from './facts';
import { createFakeManager } from './fakeManager';
import { createFakeModule } from './fakeModule';
import { canReach, connectionsOf, type Medium, type Station } from './medium';

export interface HandsetOptions {
  platform: Platform;
  /** The largest that the phone supports. A link gets the smaller of its two ends'. */
  mtu?: number;
  place?: string;
  canAdvertise?: boolean;
}

export type Handset = ReturnType<typeof createHandset>;

export function createHandset(
  medium: Medium,
  { platform, mtu = 185, place = 'van', canAdvertise = true }: HandsetOptions,
) {
  const { clock, random } = medium;
  let address = { text: '', until: -Infinity };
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
    address() {
      const { least, most } = ADDRESS_LIFE_MS;
      if (clock.now() >= address.until)
        address = {
          text: bytesToHex(random.bytes(6)),
          until: clock.now() + least + random.below(most - least),
        };
      return address.text;
    },
  };
  medium.stations.push(station);

  function launch() {
    const app = launchApp(clock, station, () => clockErrorMs);
    const manager = createFakeManager(medium, station, app);
    const module = createFakeModule(medium, station, app);
    const radio = { central: createCentral(manager), peripheral: createPeripheral(module) };
    return { app, manager, module, radio, host: { platform, clock: app.clock, foreground: app.foreground } };
  }

  function cutUnreachable(): void {
    for (const connection of connectionsOf(medium, station))
      if (!canReach(connection.central, connection.peripheral)) connection.cut(SUPERVISION_MS);
  }

  function setPower(what: 'isOn' | 'isPermitted', value: boolean): void {
    if (station[what] === value) return;
    station[what] = value;
    address.until = -Infinity;
    cutUnreachable();
    handset.app.tellPower();
  }

  const handset = {
    ...launch(),
    station,
    connections: () => connectionsOf(medium, station),
    setBluetooth: (isOn: boolean): void => setPower('isOn', isOn),
    setPermitted: (isPermitted: boolean): void => setPower('isPermitted', isPermitted),
    setClockError: (ms: number): void => void (clockErrorMs = ms),

    setLocked(isLocked: boolean): void {
      if (station.isLocked === isLocked) return;
      station.isLocked = isLocked;
      handset.app.tellLock();
    },

    /** Phones that share a place are in range of each other. With no place, a phone is alone. */
    moveTo(...places: string[]): void {
      station.places = places;
      cutUnreachable();
    },

    /**
     * The app dies, and `manager`, `module`, `radio` and `host` become those of its next launch. The calls that it
     * made end. Those that it took stay up with nobody behind them, and their centrals are not told.
     */
    kill(): void {
      handset.app.end();
      station.served = null;
      for (const connection of medium.connections) if (connection.central === station) connection.cut();
      Object.assign(handset, launch());
    },
  };
  return handset;
}
