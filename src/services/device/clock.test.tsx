import { createBluetoothService } from '../bluetooth';
import { blePeripheral } from '../bluetooth/nativeModule';
import { clock } from './clock';

jest.mock('react-native-ble-plx', () => ({}));
jest.mock('../bluetooth/nativeModule', () => ({ blePeripheral: { addListener: jest.fn() } }));

test('while timers are stopped, the native tick fires each overdue one once', () => {
  jest.useFakeTimers();
  createBluetoothService();
  const tick = new Map(blePeripheral.addListener.mock.calls).get('onTick');
  const fired = [];
  clock.after(30_000, () => fired.push('pull'));
  clock.after(90_000, () => fired.push('later'));
  clock.after(1000, () => fired.push('cancelled'))();

  jest.setSystemTime(Date.now() + 45_000);
  tick();
  tick();
  expect(fired).toEqual(['pull']);

  jest.runAllTimers();
  expect(fired).toEqual(['pull', 'later']);
});
