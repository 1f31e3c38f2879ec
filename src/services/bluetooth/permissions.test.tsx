import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBluetoothService } from '.';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('./nativeModule', () => ({ blePeripheral: null }));

const systems = {
  ios: [['18.0', []]],
  android: [
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
  ],
};

test.each(systems[Platform.OS])('version %s is asked for %j', async (version, names) => {
  const granted = [];
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (one) => granted.includes(one));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (all) => granted.push(...all));
  const service = createBluetoothService();

  expect(service.needsLocation).toBe(version === 30);
  expect(await service.isPermitted()).toBe(names.length === 0);
  await service.askPermission();
  expect(granted).toEqual(names.map((name) => PermissionsAndroid.PERMISSIONS[name]));
  expect(await service.isPermitted()).toBe(true);
});

test('the manager, which makes iOS prompt, is built only on demand, and works without the peripheral', async () => {
  const service = createBluetoothService();
  await service.isPermitted();
  await service.keepRunning({ title: 'Syncing', text: '' });
  expect(BleManager).not.toHaveBeenCalled();
  expect(service.openRadio()).toEqual({ central: expect.anything(), peripheral: null });
  expect(BleManager).toHaveBeenCalledTimes(1);
});
