import { HOUR_MS } from '@/lib/time';
import { createScanner } from './scanner';

test('setting the clock forward wins no more scan starts than Android allows', () => {
  const scan = jest.fn(() => () => {});
  let second = 0;
  const host = { platform: 'android', clock: { uptime: () => second * 1000 } };
  const scanner = createScanner({ central: { scan }, host, getElapsedMs: () => second * HOUR_MS });
  for (; second < 30; second++) scanner.tick('lowLatency');
  expect(scan).toHaveBeenCalledTimes(4);
});
