// A stand-in for ble-plx's BleManager, with each platform's failure modes.
import type { Unsubscribe } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import type { CentralManager } from '@/services/bluetooth/central';
import type { App } from './app';
import { Connection } from './connection';
import { createFakeScan } from './fakeScan';
import { canReach, drawLoss, isAdvertising, isFull, isUsable, type Medium, type Station } from './medium';
import {
  android,
  CONNECT_MS,
  createRadioError,
  hostile,
  INTERVAL_MS,
  MIN_MTU,
  type RadioError,
} from './model';

export function createFakeManager(medium: Medium, station: Station, app: App): CentralManager {
  const { clock } = medium;
  const { attempts, outgoing } = station;
  const isAndroid = station.platform === 'android';
  const disconnections = createSignal<string>();

  function getState() {
    if (!station.isPermitted) return 'Unauthorized';
    return station.isOn ? 'PoweredOn' : 'PoweredOff';
  }

  function runOnConnection<T>(id: string, operation: (connection: Connection) => Promise<T>): Promise<T> {
    const connection = outgoing.get(id);
    return connection
      ? app.deliverResult(operation(connection))
      : Promise.reject(createRadioError('notConnected'));
  }

  function openConnection(id: string, target: Station): void {
    const connection = new Connection(medium, station, target);
    outgoing.set(id, connection);
    connection.ended.subscribe(() => {
      outgoing.delete(id);
      app.deliverEvent(() => disconnections.emit(id));
    });
  }

  /** A phone that has yet to detect the end of its last connection from this one does not accept another. */
  const isConnectable = (other: Station, id: string) =>
    isAdvertising(other) &&
    canReach(station, other) &&
    other.getAddress() === id &&
    ![...outgoing.values()].some(({ peripheral }) => peripheral === other);

  function startAttempt(id: string, settle: (error?: RadioError) => void): void {
    let cancelRequest: Unsubscribe | undefined;
    const cancelTimeout = isAndroid ? clock.after(android.connectTimeoutMs, failWithStatus133) : undefined;

    function finishAttempt(error?: RadioError): void {
      cancelRequest?.();
      cancelTimeout?.();
      attempts.delete(id);
      settle(error);
    }
    function failWithStatus133(): void {
      finishAttempt(createRadioError('status133'));
    }
    function sendRequest(): void {
      const target = medium.stations.find((other) => isConnectable(other, id));
      if (!target || drawLoss(medium, target, 'advert')) {
        cancelRequest = clock.after(CONNECT_MS, sendRequest);
      } else if (isFull(medium, station) || isFull(medium, target)) {
        failWithStatus133();
      } else {
        openConnection(id, target);
        finishAttempt();
      }
    }

    attempts.set(id, finishAttempt);
    const draw = medium.isHostile ? medium.random.fraction() : 1;
    if (draw < hostile.failShare) cancelRequest = clock.after(INTERVAL_MS, failWithStatus133);
    else if (draw >= hostile.failShare + hostile.hangShare)
      cancelRequest = clock.after(CONNECT_MS, sendRequest);
  }

  const onDeviceDisconnected = (id: string, listener: () => void) => ({
    remove: disconnections.subscribe((disconnectedId) => disconnectedId === id && listener()),
  });

  return {
    ...createFakeScan(medium, station, app),
    onDeviceDisconnected,
    isDeviceConnected: async (id) => outgoing.has(id),

    onStateChange(listener, emitCurrentState) {
      function emitState(): void {
        const state = getState();
        app.deliverEvent(() => listener(state));
      }
      const unsubscribe = app.onPowerChange(emitState);
      const cancelTimer = emitCurrentState ? app.nativeClock.after(0, emitState) : undefined;
      return { remove: () => [unsubscribe, cancelTimer].forEach((cancel) => cancel?.()) };
    },

    async connectToDevice(id) {
      // On Android, ble-plx first asks whether the phone is connected. A cancellation meanwhile finds nothing to cancel.
      if (isAndroid) await new Promise<void>((resolve) => app.nativeClock.after(1, resolve));
      if (!isUsable(station)) throw createRadioError('poweredOff');
      if (outgoing.has(id) || attempts.has(id)) throw createRadioError('alreadyConnected');
      if (isAndroid && attempts.size > 0) {
        medium.misuses.push('two connection attempts at once on Android');
        throw createRadioError('status133');
      }
      await app.deliverResult(
        new Promise<void>((resolve, reject) =>
          startAttempt(id, (error) => (error ? reject(error) : resolve())),
        ),
      );
      return { mtu: MIN_MTU };
    },

    /** On Android this resolves before the link is down. */
    async cancelDeviceConnection(id) {
      const failAttempt = attempts.get(id);
      if (failAttempt) return failAttempt(createRadioError('cancelled'));
      await runOnConnection(id, async (connection) => {
        connection.cut(isAndroid ? android.teardownMs : INTERVAL_MS);
        if (!isAndroid) await new Promise((resolve) => connection.ended.subscribe(resolve));
      });
    },

    discoverAllServicesAndCharacteristicsForDevice: (id) =>
      runOnConnection(id, (connection) => connection.discover()),

    requestMTUForDevice: (id, mtu) =>
      runOnConnection(id, async (connection) => ({ mtu: await connection.requestMtu(mtu) })),

    writeCharacteristicWithResponseForDevice: (id, ...args) =>
      runOnConnection(id, (connection) => connection.write(...args)),

    writeCharacteristicWithoutResponseForDevice: (id, ...args) =>
      runOnConnection(id, (connection) => connection.writeWithoutResponse(...args)),

    monitorCharacteristicForDevice(id, service, characteristic, listener) {
      let isRemoved = false;
      const emit: typeof listener = (...args) => app.deliverEvent(() => isRemoved || listener(...args));
      const disconnection = onDeviceDisconnected(id, () => emit(createRadioError('disconnected'), null));
      runOnConnection(id, (connection) =>
        connection.subscribe(service, characteristic, (value) => emit(null, { value })),
      ).catch((error) => emit(error, null));
      return {
        remove() {
          isRemoved = true;
          disconnection.remove();
        },
      };
    },
  };
}
