import type { BluetoothService } from '@/services/bluetooth';
import type { Radio } from '@/sync/bluetooth/radio';

/** A simulated handset as the stores' Bluetooth service, with the permission already given. */
export const simulatedBluetooth = (handset: { radio: Radio }): BluetoothService => ({
  needsLocation: false,
  isPermitted: async () => true,
  askPermission: async () => {},
  openRadio: () => handset.radio,
  keepRunning: async () => {},
  openSettings: async () => {},
});
