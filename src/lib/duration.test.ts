import fc from 'fast-check';
import {
  formatClock,
  formatClock12,
  formatDuration,
  getDayPeriod,
  parseClock,
  parseDuration,
} from './duration';

const readClock = (text, clockFormat) =>
  parseClock(text, clockFormat).map((second) => formatClock(second, true));

test.each([
  ['50:00', 3000],
  ['1:45:30', 6330],
  ['105:30', 6330],
  [' 0:50:00 ', 3000],
  ['22:14,6', 1335],
  ['1h45', 6300],
  ['1 hr 45 mins', 6300],
  ['50 min', 3000],
  ['22m 30s', 1350],
  ['22\'30"', 1350],
])('the duration "%s" is %i seconds', (text, seconds) => expect(parseDuration(text)).toBe(seconds));

test.each(['', '50', '50:75', '1:75:00', '50:0', '-5:00', 'fast', '50.30'])('"%s" is no duration', (text) =>
  expect(parseDuration(text)).toBeNull(),
);

test('a duration rounds as a whole and goes on past a day', () => {
  expect([2368.08, 3599.6, 93_850].map((seconds) => formatDuration(seconds))).toEqual([
    '39:28',
    '1:00:00',
    '26:04:10',
  ]);
});

test.each([
  ['1405', '14:05:00'],
  ['905', '09:05:00'],
  ['14.05.30', '14:05:30'],
  ['2:05 PM', '14:05:00'],
  ['12:10am', '00:10:00'],
])('the clock time "%s" is %s', (text, clock) => expect(readClock(text, '24h')).toEqual([clock]));

test.each([
  ['1:05', ['01:05:00', '13:05:00']],
  ['12:10', ['00:10:00', '12:10:00']],
  ['1:05pm', ['13:05:00']],
  ['13:05', ['13:05:00']],
  ['0:30', ['00:30:00']],
])('on a 12-hour clock, "%s" can mean %j', (text, expected) =>
  expect(readClock(text, '12h')).toEqual(expected),
);

test.each(['', '14', '24:00', '10:5', '10:60', '13:00 pm'])('"%s" is no clock time', (text) =>
  expect(parseClock(text, '12h')).toEqual([]),
);

test('whatever is written reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(86_399), (seconds) => {
      expect(parseDuration(formatDuration(seconds * 3))).toBe(seconds * 3);
      expect(parseClock(formatClock(seconds, true), '24h')).toEqual([seconds]);
      expect(parseClock(formatClock12(seconds, true) + getDayPeriod(seconds), '12h')).toEqual([seconds]);
    }),
    { seed: 1 },
  );
});
