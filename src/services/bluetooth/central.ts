// The central role, on react-native-ble-plx: scan, connect, subscribe and write.
import { base64 } from '@scure/base';
import type {
  BleErrorCode,
  ScanMode as BleScanMode,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';
import type { Diagnostics } from '@/lib/diagnostics';
import type { Central, PipeListener, RadioState, ScanError, ScanMode } from '@/sync/bluetooth/radio';
import { clampFrameBytes, NOTIFY_UUID, WRITE_UUID } from './gatt';

type BleError = { errorCode: BleErrorCode };
type Listener<T> = (error: BleError | null, value: T | null) => void;
type WriteCharacteristic = (
  id: string,
  service: string,
  characteristic: string,
  value: string,
) => Promise<{ isWritableWithoutResponse: boolean }>;

/** The part of ble-plx's `BleManager` that is used. */
export interface CentralManager {
  onStateChange(listener: (state: `${State}`) => void, emitCurrentState: boolean): Subscription;
  startDeviceScan(
    services: string[],
    options: ScanOptions,
    listener: Listener<{ id: string }>,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(id: string): Promise<{ mtu: number }>;
  isDeviceConnected(id: string): Promise<boolean>;
  cancelDeviceConnection(id: string): Promise<unknown>;
  onDeviceDisconnected(id: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<unknown>;
  requestMTUForDevice(id: string, mtu: number): Promise<{ mtu: number }>;
  monitorCharacteristicForDevice(
    id: string,
    service: string,
    characteristic: string,
    listener: Listener<{ value: string | null }>,
  ): Subscription;
  writeCharacteristicWithResponseForDevice: WriteCharacteristic;
  writeCharacteristicWithoutResponseForDevice: WriteCharacteristic;
}

/** ble-plx's constructor. Despite its name, `connectedPeripherals` includes those with a pending connect. */
export type CreateManager = (options: {
  restoreStateIdentifier?: string;
  restoreStateFunction?(state: { connectedPeripherals: { id: string }[] } | null): void;
}) => CentralManager;

/** With this, iOS continues the scan and the connections of an evicted app, and relaunches it for their events. */
const RESTORE_IDENTIFIER = 'app.legwork.central';
const MAX_MTU = 517;
const ATT_HEADER_BYTES = 3;

const radioStates: Record<`${State}`, RadioState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

// Importing ble-plx's enums would load its native module, so their values are repeated and the compiler checks them.
const BALANCED: BleScanMode.Balanced = 1;
const LOW_LATENCY: BleScanMode.LowLatency = 2;
const CANCELLED: BleErrorCode.OperationCancelled = 2;
const UNAUTHORIZED: BleErrorCode.BluetoothUnauthorized = 101;
const NOT_CONNECTED: BleErrorCode.DeviceNotConnected = 205;
const LOCATION_OFF: BleErrorCode.LocationServicesDisabled = 601;

/** Android reads only `scanMode`, and iOS only `allowDuplicates`. */
const scanOptions: Record<ScanMode, ScanOptions> = {
  lowLatency: { scanMode: LOW_LATENCY, allowDuplicates: true },
  balanced: { scanMode: BALANCED, allowDuplicates: false },
};

const scanErrors: Partial<Record<BleErrorCode, ScanError>> = {
  [UNAUTHORIZED]: 'denied',
  [LOCATION_OFF]: 'locationOff',
};

export function createCentral(createManager: CreateManager, diagnostics: Diagnostics): Central {
  const restoredAddresses: string[] = [];
  const manager = createManager({
    restoreStateIdentifier: RESTORE_IDENTIFIER,
    restoreStateFunction: (state) =>
      state?.connectedPeripherals.forEach(({ id }) => restoredAddresses.push(id)),
  });
  /** By address. A disconnection in progress would also close a new connection to that address. */
  const disconnections = new Map<string, Promise<unknown>>();

  function trackDisconnection(address: string, disconnection: Promise<unknown>): void {
    disconnections.set(
      address,
      disconnection.then(() => disconnections.delete(address)),
    );
  }

  /** ble-plx rejects with `CANCELLED` or `NOT_CONNECTED` when there was no open connection. */
  async function cancelConnection(address: string): Promise<void> {
    await manager.cancelDeviceConnection(address).catch((error: BleError) => {
      if (error.errorCode !== CANCELLED && error.errorCode !== NOT_CONNECTED)
        diagnostics.logError('connect.cancelFailed', error);
    });
  }

  /** The cancellation of a restored pending connect waits for a disconnection event, which may never come. */
  async function cancelRestoredConnection(address: string): Promise<void> {
    const isConnected = await manager
      .isDeviceConnected(address)
      .catch((error) => diagnostics.logError('connect.restoreFailed', error));
    const cancellation = cancelConnection(address);
    if (isConnected) await cancellation;
  }

  return {
    watchState(onState) {
      const subscription = manager.onStateChange((state) => onState(radioStates[state]), true);
      return () => subscription.remove();
    },

    releaseRestoredConnections() {
      for (const address of restoredAddresses) trackDisconnection(address, cancelRestoredConnection(address));
      return restoredAddresses.splice(0);
    },

    scan(service, mode, { onDiscovered, onError }) {
      const handleError = ({ errorCode }: BleError) => onError(scanErrors[errorCode] ?? 'failed');
      manager
        .startDeviceScan([service], scanOptions[mode], (error, device) => {
          if (error) handleError(error);
          else if (device) onDiscovered(device.id);
        })
        .catch(handleError);
      return () =>
        void manager.stopDeviceScan().catch((error) => diagnostics.logError('radio.stopScanFailed', error));
    },

    connect(service, address, { onConnected, accept, onError }) {
      const subscriptions: Subscription[] = [];
      let pipeListener: PipeListener | null = null;
      let isClosed = false;
      /** Read from the result of a write. It is false for a peer on release 1.0.0. */
      let isWritableWithoutResponse = false;

      const disconnect = () => trackDisconnection(address, cancelConnection(address));

      function close(): void {
        if (isClosed) return;
        isClosed = true;
        subscriptions.forEach((subscription) => subscription.remove());
        disconnect();
      }

      function handleFailure(error?: unknown): void {
        if (isClosed) return;
        close();
        if (pipeListener) pipeListener.onClose();
        else onError(error);
      }

      async function send(frame: Uint8Array): Promise<void> {
        const value = base64.encode(frame);
        const result = await manager.writeCharacteristicWithResponseForDevice(
          address,
          service,
          WRITE_UUID,
          value,
        );
        isWritableWithoutResponse = result.isWritableWithoutResponse;
      }

      async function sendUnacknowledged(frame: Uint8Array): Promise<void> {
        if (!isWritableWithoutResponse) return send(frame);
        const value = base64.encode(frame);
        await manager.writeCharacteristicWithoutResponseForDevice(address, service, WRITE_UUID, value);
      }

      async function openPipe(): Promise<void> {
        await disconnections.get(address);
        if (isClosed) return;
        const connected = await manager.connectToDevice(address);
        // On Android, ble-plx makes another call before it connects, and misses a cancellation that comes meanwhile.
        if (isClosed) return disconnect();
        onConnected();
        subscriptions.push(manager.onDeviceDisconnected(address, handleFailure));
        await manager.discoverAllServicesAndCharacteristicsForDevice(address);
        if (isClosed) return;
        // iOS negotiates the MTU by itself, but reports 23 until it is asked. A failure only makes frames small.
        const { mtu } = await manager.requestMTUForDevice(address, MAX_MTU).catch((error) => {
          diagnostics.logError('connect.mtuFailed', error);
          return connected;
        });
        if (isClosed) return;
        subscriptions.push(
          manager.monitorCharacteristicForDevice(address, service, NOTIFY_UUID, (error, notified) => {
            if (error) handleFailure(error);
            else if (notified?.value && !isClosed) pipeListener?.onFrame(base64.decode(notified.value));
          }),
        );
        const getFrameBytes = () => clampFrameBytes(mtu - ATT_HEADER_BYTES);
        pipeListener = accept({ getFrameBytes, send, sendUnacknowledged, close });
      }

      openPipe().catch(handleFailure);
      return close;
    },
  };
}
