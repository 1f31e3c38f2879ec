import { HOUR_MS } from '@/lib/time';
import { createScanner } from './scanner';

test('setting the clock forward wins no more scan starts than Android allows', () => {
  const scan = jest.fn(() => () => {});
  let second = 0;
  const times = { elapsed: () => second * HOUR_MS, uptime: () => second * 1000 };
  const scanner = createScanner({ scan }, 'service', times, () => {});
  for (; second < 30; second++) scanner.tick('hard');
  expect(scan).toHaveBeenCalledTimes(4);
});
