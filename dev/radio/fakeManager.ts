// A stand-in for ble-plx's BleManager, with each platform's ways of failing.
import type { Unsubscribe } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { CentralManager } from '@/services/bluetooth/central';
import type { App } from './app';
import { Connection } from './connection';
import { android, CONNECT_MS, hostile, INTERVAL_MS, LEAST_MTU, type RadioError, radioError } from './facts';
import { createFakeScan } from './fakeScan';
import {
  canReach,
  connectionsOf,
  isAdvertising,
  isFull,
  isUsable,
  type Medium,
  type Station,
} from './medium';

export function createFakeManager(medium: Medium, station: Station, app: App): CentralManager {
  const isAndroid = station.platform === 'android';
  const attempts = new Map<string, (error: RadioError) => void>();
  const connections = new Map<string, Connection>();
  const disconnections = createSignal<string>();
  app.onPower(() => attempts.forEach((fail) => fail(radioError('poweredOff'))));

  function state() {
    if (!station.isPermitted) return 'Unauthorized';
    return station.isOn ? 'PoweredOn' : 'PoweredOff';
  }

  function connectionTo(id: string): Connection {
    const connection = connections.get(id);
    if (!connection) throw radioError('notConnected');
    return connection;
  }

  function open(id: string, target: Station): void {
    const connection = new Connection(medium, station, target);
    connections.set(id, connection);
    connection.ended.subscribe(() => {
      connections.delete(id);
      if (app.isRunning()) disconnections.emit(id);
    });
  }

  /** A phone that has yet to notice the end of its last connection from this one does not take another. */
  const answers = (other: Station, id: string) =>
    isAdvertising(other) &&
    canReach(station, other) &&
    other.address() === id &&
    !connectionsOf(medium, other).some(({ central }) => central === station);

  function attempt(id: string, timeout: number | undefined, settle: (error?: RadioError) => void): void {
    const timers: Unsubscribe[] = [];
    function finish(error?: RadioError): void {
      timers.forEach((stop) => stop());
      attempts.delete(id);
      settle(error);
    }
    function knock(): void {
      const target = medium.stations.find((other) => answers(other, id));
      if (!target) return void timers.push(app.nativeClock.after(CONNECT_MS, knock));
      if (isFull(medium, station) || isFull(medium, target)) return finish(radioError('status133'));
      open(id, target);
      finish();
    }
    const failAfter = (ms: number) =>
      timers.push(app.nativeClock.after(ms, () => finish(radioError('status133'))));

    attempts.set(id, finish);
    const luck = medium.isHostile ? medium.random.fraction() : 1;
    if (luck < hostile.failShare) failAfter(INTERVAL_MS);
    else if (luck >= hostile.failShare + hostile.hangShare)
      timers.push(app.nativeClock.after(CONNECT_MS, knock));
    if (isAndroid) failAfter(android.giveUpMs);
    // A locked iPhone suspends the whole app, the library's own timer included.
    const timer = isAndroid ? app.nativeClock : app.clock;
    if (timeout) timers.push(timer.after(timeout, () => finish(radioError('timedOut'))));
  }

  const onDeviceDisconnected = (id: string, listener: () => void) => ({
    remove: disconnections.subscribe((lost) => lost === id && listener()),
  });

  return {
    ...createFakeScan(medium, station, app),
    onDeviceDisconnected,

    onStateChange(listener, emitCurrentState) {
      const tell = () => listener(state());
      const stops = [app.onPower(tell), emitCurrentState ? app.nativeClock.after(0, tell) : null];
      return { remove: () => stops.forEach((stop) => stop?.()) };
    },

    async connectToDevice(id, { timeout }) {
      // On Android, ble-plx first asks whether the phone is connected. A cancellation meanwhile finds nothing to cancel.
      if (isAndroid) await new Promise<void>((resolve) => app.nativeClock.after(1, resolve));
      if (!isUsable(station)) throw radioError('poweredOff');
      if (connections.has(id) || attempts.has(id)) throw radioError('alreadyConnected');
      if (isAndroid && attempts.size > 0) {
        medium.misuses.push('two connection attempts at once on Android');
        throw radioError('status133');
      }
      await new Promise<void>((resolve, reject) =>
        attempt(id, timeout, (error) => (error ? reject(error) : resolve())),
      );
      return { mtu: LEAST_MTU };
    },

    async cancelDeviceConnection(id) {
      const fail = attempts.get(id);
      if (fail) return fail(radioError('cancelled'));
      const connection = connectionTo(id);
      connection.cut(INTERVAL_MS);
      await new Promise((resolve) => connection.ended.subscribe(resolve));
    },

    discoverAllServicesAndCharacteristicsForDevice: async (id) => connectionTo(id).discover(),

    requestMTUForDevice: async (id, mtu) => ({ mtu: await connectionTo(id).requestMtu(mtu) }),

    writeCharacteristicWithResponseForDevice: async (id, ...write) => connectionTo(id).write(...write),

    monitorCharacteristicForDevice(id, service, characteristic, listener) {
      let isWanted = true;
      const tell: typeof listener = (...news) => isWanted && app.isRunning() && listener(...news);
      const loss = onDeviceDisconnected(id, () => tell(radioError('disconnected'), null));
      const subscribe = async () =>
        connectionTo(id).subscribe(service, characteristic, (value) => tell(null, { value }));
      subscribe().catch((error) => tell(error, null));
      return {
        remove() {
          isWanted = false;
          loss.remove();
        },
      };
    },
  };
}
