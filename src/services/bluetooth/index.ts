// The phone's radio in both roles, with its permissions and settings pages.
import type { Permission } from 'react-native';
import type { Host } from '@/lib/ports';
import type { Radio } from '@/sync/bluetooth/radio';
import { createCentral } from './central';
import { createPeripheral } from './peripheral';
import type { BluetoothService, NativeBluetooth } from './types';

export type { BluetoothService, SettingsPage } from './types';

const LOCATION: Permission[] = ['android.permission.ACCESS_FINE_LOCATION'];
const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];
const ANDROID_12_API_LEVEL = 31;

const settingsIntents = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function listRequiredPermissions(androidApiLevel: number | null): Permission[] {
  if (androidApiLevel === null) return [];
  return androidApiLevel < ANDROID_12_API_LEVEL ? LOCATION : NEARBY_DEVICES;
}

export function createBluetoothService(
  { androidApiLevel, permissions, linking, createManager, peripheralModule }: NativeBluetooth,
  host: Pick<Host, 'clock' | 'diagnostics'>,
): BluetoothService {
  const required = listRequiredPermissions(androidApiLevel);
  let radio: Radio | null = null;
  return {
    needsLocation: required === LOCATION,
    isPermitted: async () =>
      (await Promise.all(required.map((permission) => permissions.check(permission)))).every(Boolean),
    async askPermission() {
      if (required.length > 0) await permissions.requestMultiple(required);
    },
    openRadio: () =>
      (radio ??= {
        central: createCentral(createManager, host.diagnostics),
        peripheral: peripheralModule && createPeripheral(peripheralModule, host),
      }),
    // iOS lets an app open no page but its own.
    openSettings: (page) =>
      androidApiLevel !== null && page !== 'app'
        ? linking.sendIntent(settingsIntents[page])
        : linking.openSettings(),
  };
}
