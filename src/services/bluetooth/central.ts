// The central role, on react-native-ble-plx: scan, connect, subscribe and write.
import { base64 } from '@scure/base';
import type { BleErrorCode, ScanMode, ScanOptions, State, Subscription } from 'react-native-ble-plx';
import type { Central, PipeListener, RadioState, ScanFault, ScanPace } from '@/sync/bluetooth/radio';
import { NOTIFY_UUID, usableFrameBytes, WRITE_UUID } from './gatt';

type Fault = { errorCode: BleErrorCode };
type Listener<T> = (error: Fault | null, value: T | null) => void;

/** The part of ble-plx's `BleManager` that is used. */
export interface CentralManager {
  onStateChange(listener: (state: `${State}`) => void, emitCurrentState: boolean): Subscription;
  startDeviceScan(
    services: string[],
    options: ScanOptions,
    listener: Listener<{ id: string }>,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(id: string, options: { timeout?: number }): Promise<{ mtu: number }>;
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
  writeCharacteristicWithResponseForDevice(
    id: string,
    service: string,
    characteristic: string,
    value: string,
  ): Promise<unknown>;
}

/** Timed natively, so it holds while JavaScript's timers are stopped. iOS would otherwise wait for ever. */
const CONNECT_TIMEOUT_MS = 8000;
const LARGEST_MTU = 517;
const ATT_HEADER_BYTES = 3;

const states: Record<`${State}`, RadioState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

// Importing ble-plx's enums would load its native module, so their values are repeated and the compiler checks them.
const BALANCED: ScanMode.Balanced = 1;
const LOW_LATENCY: ScanMode.LowLatency = 2;
const UNAUTHORIZED: BleErrorCode.BluetoothUnauthorized = 101;
const LOCATION_OFF: BleErrorCode.LocationServicesDisabled = 601;

/** Android reads only the mode, and iOS only the duplicates. Either way the system keeps the duty cycle. */
const scanOptions: Record<ScanPace, ScanOptions> = {
  hard: { scanMode: LOW_LATENCY, allowDuplicates: true },
  gentle: { scanMode: BALANCED, allowDuplicates: false },
};

const scanFaults: Partial<Record<BleErrorCode, ScanFault>> = {
  [UNAUTHORIZED]: 'denied',
  [LOCATION_OFF]: 'locationOff',
};

/** Stopping what has already stopped is rejected, and is no fault. */
const ignore = () => {};

export function createCentral(manager: CentralManager): Central {
  /** A disconnection that is still under way would take a new connection to that address with it. */
  const hangUps = new Map<string, Promise<unknown>>();

  return {
    watch(onState) {
      const subscription = manager.onStateChange((state) => onState(states[state]), true);
      return () => subscription.remove();
    },

    scan(service, pace, { onSighting, onFault }) {
      const fail = ({ errorCode }: Fault) => onFault(scanFaults[errorCode] ?? 'failed');
      manager
        .startDeviceScan([service], scanOptions[pace], (error, device) => {
          if (error) fail(error);
          else if (device) onSighting(device.id);
        })
        .catch(fail);
      return () => void manager.stopDeviceScan().catch(ignore);
    },

    dial(service, address, { accept, onFail }) {
      const subscriptions: Subscription[] = [];
      let listener: PipeListener | null = null;
      let isOver = false;

      function hangUp(): void {
        const forget = () => hangUps.delete(address);
        hangUps.set(address, manager.cancelDeviceConnection(address).then(forget, forget));
      }

      function close(): void {
        if (isOver) return;
        isOver = true;
        subscriptions.forEach((subscription) => subscription.remove());
        hangUp();
      }

      function lose(): void {
        if (isOver) return;
        close();
        if (listener) listener.onClose();
        else onFail();
      }

      async function send(frame: Uint8Array): Promise<void> {
        const value = base64.encode(frame);
        await manager.writeCharacteristicWithResponseForDevice(address, service, WRITE_UUID, value);
      }

      async function open(): Promise<void> {
        await hangUps.get(address);
        if (isOver) return;
        const connected = await manager.connectToDevice(address, { timeout: CONNECT_TIMEOUT_MS });
        // On Android, ble-plx makes another call before it connects, and misses a cancellation that comes meanwhile.
        if (isOver) return hangUp();
        subscriptions.push(manager.onDeviceDisconnected(address, lose));
        await manager.discoverAllServicesAndCharacteristicsForDevice(address);
        if (isOver) return;
        // iOS settles the MTU by itself, but reports 23 until it is asked. A refusal only makes frames small.
        const { mtu } = await manager.requestMTUForDevice(address, LARGEST_MTU).catch(() => connected);
        if (isOver) return;
        subscriptions.push(
          manager.monitorCharacteristicForDevice(address, service, NOTIFY_UUID, (error, notified) => {
            if (error) lose();
            else if (notified?.value && !isOver) listener?.onFrame(base64.decode(notified.value));
          }),
        );
        listener = accept({ frameBytes: () => usableFrameBytes(mtu - ATT_HEADER_BYTES), send, close });
      }

      open().catch(lose);
      return close;
    },
  };
}
