import { createBluetoothService } from '.';

function createService(androidApiLevel) {
  const granted = [];
  const createManager = jest.fn();
  const permissions = {
    check: async (permission) => granted.includes(permission),
    requestMultiple: async (requested) => granted.push(...requested),
  };
  const service = createBluetoothService(
    { androidApiLevel, permissions, createManager, peripheralModule: null },
    {},
  );
  return { service, granted, createManager };
}

test.each([
  ['iOS', null, []],
  ['Android 11', 30, ['ACCESS_FINE_LOCATION']],
  ['Android 12', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
])('%s is asked for its own permissions', async (_, apiLevel, names) => {
  const { service, granted } = createService(apiLevel);
  expect(service.needsLocation).toBe(apiLevel === 30);
  expect(await service.isPermitted()).toBe(names.length === 0);
  await service.askPermission();
  expect(granted).toEqual(names.map((name) => `android.permission.${name}`));
  expect(await service.isPermitted()).toBe(true);
});

test('the manager, which makes iOS prompt, is created on demand and only once', async () => {
  const { service, createManager } = createService(null);
  await service.isPermitted();
  expect(createManager).not.toHaveBeenCalled();
  expect(service.openRadio()).toBe(service.openRadio());
  expect(createManager).toHaveBeenCalledTimes(1);
});

test('without the peripheral module, the radio is a central only', () => {
  expect(createService(null).service.openRadio()).toEqual({ central: expect.anything(), peripheral: null });
});
