import { createFormat } from './format';

const metric = createFormat('metric', 'America/New_York');
const imperial = createFormat('imperial', 'America/New_York');
const lateFriday = Date.UTC(2027, 8, 18, 3, 50, 59);

test('miles bring feet and Fahrenheit', () => {
  const figures = (format) => [
    format.distance(8),
    format.height(1000),
    format.temperature(-20),
    format.pace(296),
  ];
  expect(figures(metric)).toEqual(['8.0 km', '1,000 m', '−20 °C', '4:56/km']);
  expect(figures(imperial)).toEqual(['5.0 mi', '3,281 ft', '−4 °F', '7:56/mi']);
  expect(metric.temperature(-0.2)).toBe('0 °C');
});

test('clock times are in the race’s zone, and a range names the second day only when it differs', () => {
  expect(metric.clock(lateFriday)).toBe('23:50');
  expect(metric.clock(lateFriday, { weekday: true, seconds: true })).toBe('Fri 23:50:59');
  expect(metric.range(lateFriday, lateFriday + 300_000, { weekday: true })).toBe('Fri 23:50–23:55');
  expect(metric.range(lateFriday, lateFriday + 900_000, { weekday: true })).toBe('Fri 23:50–Sat 00:05');
  expect(metric.date(lateFriday)).toBe('Fri 17 Sep 2027');
});

describe('on a 12-hour clock', () => {
  const format = createFormat('imperial', 'America/New_York', '12h');
  const parseFriday = (time) => Date.parse(`2027-09-17T${time}-04:00`);

  test.each([
    ['00:05', '12:05am'],
    ['09:30', '9:30am'],
    ['12:00', '12:00pm'],
    ['23:59', '11:59pm'],
  ])('%s is %s', (time, expected) => expect(format.clock(parseFriday(time))).toBe(expected));

  test('the digits and the period are available apart', () => {
    expect(format.clockParts(lateFriday)).toEqual({ digits: '11:50', period: 'pm' });
  });

  test.each([
    ['12:05', '13:40', {}, '12:05–1:40pm'],
    ['11:50', '12:10', {}, '11:50am–12:10pm'],
    ['12:05', '13:40', { bare: true }, '12:05–1:40'],
  ])('the range from %s to %s with %j is %s', (from, to, options, expected) => {
    expect(format.range(parseFriday(from), parseFriday(to), options)).toBe(expected);
  });

  test('a range over two days keeps both periods', () => {
    expect(format.range(lateFriday, lateFriday + 86_400_000, { weekday: true })).toBe(
      'Fri 11:50pm–Sat 11:50pm',
    );
  });
});

test('elapsed time under a minute omits the minutes', () => {
  expect([5, 59.9, 60].map((seconds) => metric.elapsed(seconds))).toEqual(['5s', '59s', '1m 00s']);
});

test('elapsed time has units, so it cannot be read as a clock time', () => {
  expect([1390.9, 5103, 93_850].map((seconds) => metric.elapsed(seconds))).toEqual([
    '23m 10s',
    '1h 25m 03s',
    '26h 04m 10s',
  ]);
});

test('variances carry their sign, and ages their unit', () => {
  expect([65, -42, 0.2].map((seconds) => metric.variance(seconds))).toEqual(['+1:05', '−0:42', '±0:00']);
  expect([-5, 59, 719, 7200, 8100].map((seconds) => metric.ago(0, seconds * 1000))).toEqual([
    'just now',
    'just now',
    '11 min ago',
    '2 h ago',
    '2 h 15 min ago',
  ]);
});

test.each([null, undefined, NaN, Infinity])('%s shows as a dash', (unknown) => {
  const kinds =
    'distance height temperature pace duration elapsed variance span ago clock range weekday date';
  for (const kind of kinds.split(' ')) expect(imperial[kind](unknown)).toBe('—');
});

test('someone who is no longer listed is a former member', () => {
  expect(metric.name(undefined)).toBe('former member');
});
