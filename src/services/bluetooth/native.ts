import { requireOptionalNativeModule } from 'expo';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { PeripheralModule } from './peripheral';
import type { NativeBluetooth } from './types';

export const nativeBluetooth: NativeBluetooth | null = {
  androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
  permissions: PermissionsAndroid,
  linking: Linking,
  createManager: (options) => new BleManager(options),
  peripheralModule: requireOptionalNativeModule<PeripheralModule>('BlePeripheral'),
};
