import { clock } from './device/clock';
import { createRaceService } from './raceService';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({ addListener: jest.fn() }) }));

test('while timers are paused, the native tick fires each overdue one once', () => {
  jest.useFakeTimers();
  const handleTick = new Map(createRaceService().addListener.mock.calls).get('onTick');
  const fired = [];
  clock.after(30_000, () => fired.push('pull'));
  clock.after(90_000, () => fired.push('later'));
  clock.after(1000, () => fired.push('cancelled'))();

  jest.setSystemTime(Date.now() + 45_000);
  handleTick();
  handleTick();
  expect(fired).toEqual(['pull']);

  jest.runAllTimers();
  expect(fired).toEqual(['pull', 'later']);
});
