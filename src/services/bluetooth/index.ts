// The phone's radio in both roles, with the permissions and settings that stand before it.
import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { fireOverdueTimers } from '../device/clock';
import { createCentral } from './central';
import { blePeripheral } from './nativeModule';
import { createPeripheral } from './peripheral';
import type { BluetoothService, SettingsPage } from './types';

export type { BluetoothService, SettingsPage } from './types';

const LOCATION: Permission[] = ['android.permission.ACCESS_FINE_LOCATION'];
const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];
const ANDROID_12 = 31;

const intents = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open no page but its own. */
const openSettings = (page: SettingsPage): Promise<void> =>
  Platform.OS === 'android' && page !== 'app' ? Linking.sendIntent(intents[page]) : Linking.openSettings();

export function createBluetoothService(): BluetoothService | null {
  const needed = Platform.OS !== 'android' ? [] : Platform.Version < ANDROID_12 ? LOCATION : NEARBY_DEVICES;
  const peripheral = blePeripheral && createPeripheral(blePeripheral);
  blePeripheral?.addListener('onTick', fireOverdueTimers);
  return {
    needsLocation: needed === LOCATION,
    isPermitted: async () =>
      (await Promise.all(needed.map((one) => PermissionsAndroid.check(one)))).every(Boolean),
    async askPermission() {
      if (needed.length > 0) await PermissionsAndroid.requestMultiple(needed);
    },
    // ble-plx keeps one manager however often it is constructed.
    openRadio: () => ({ central: createCentral(new BleManager()), peripheral }),
    keepRunning: async (notice) =>
      notice ? blePeripheral?.startRaceService(notice.title, notice.text) : blePeripheral?.stopRaceService(),
    openSettings,
  };
}
