import fc from 'fast-check';
import { getCanonicalZone, findNearestInstant, fromWallTime, HOUR_MS, getLocalDay, toWallTime } from './time';

const NEW_YORK = 'America/New_York';
const utc = (text) => Date.parse(`${text}Z`);

test('wall time agrees with Intl in zones with odd offsets and clock changes', () => {
  const zones = [NEW_YORK, 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/St_Johns'];
  const instants = fc.integer({ min: utc('2027-01-01T00:00'), max: utc('2028-01-01T00:00') });
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.noBias(instants), (timeZone, at) => {
      const [day, clock] = new Date(at).toLocaleString('sv-SE', { timeZone }).split(' ');
      const wall = toWallTime(at, timeZone);
      expect(wall).toEqual({ day, secondOfDay: utc(`1970-01-01T${clock}`) / 1000 });
      expect(toWallTime(fromWallTime(wall, timeZone), timeZone)).toEqual(wall);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the clocks go back to the second', () => {
  const change = utc('2027-11-07T06:00');
  expect(toWallTime(change - 1000, NEW_YORK).secondOfDay).toBe(2 * 3600 - 1);
  expect(toWallTime(change, NEW_YORK).secondOfDay).toBe(3600);
});

test('a time that spring skips becomes the one an hour on', () => {
  expect(fromWallTime({ day: '2027-03-14', secondOfDay: 2.5 * 3600 }, NEW_YORK)).toBe(
    utc('2027-03-14T07:30'),
  );
});

test('a typed time falls on the day nearest the reference, on either side of midnight', () => {
  expect(findNearestInstant([23 * 3600 + 58 * 60], utc('2027-09-18T04:05'), NEW_YORK)).toBe(
    utc('2027-09-18T03:58'),
  );
  expect(findNearestInstant([120], utc('2027-09-18T03:50'), NEW_YORK)).toBe(utc('2027-09-18T04:02'));
});

test('a typed time in the repeated hour is the nearer of the two', () => {
  const first = utc('2027-11-07T05:30');
  expect(findNearestInstant([1.5 * 3600], first + 60_000, NEW_YORK)).toBe(first);
  expect(findNearestInstant([1.5 * 3600], first + HOUR_MS - 60_000, NEW_YORK)).toBe(first + HOUR_MS);
});

test('an alias gives way to the listed name of its zone', () => {
  expect(['US/Eastern', 'Asia/Calcutta', 'Nowhere/Land'].map(getCanonicalZone)).toEqual([
    NEW_YORK,
    'Asia/Kolkata',
    'UTC',
  ]);
});

test('a phone that does not know a name for a zone still shows its time', () => {
  const Real = Intl.DateTimeFormat;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (['US/Pacific', 'Asia/Kolkata'].includes(options?.timeZone)) throw new RangeError('Unknown zone');
    return new Real(locale, options);
  });
  const noon = utc('2027-07-01T12:00');
  expect(toWallTime(noon, 'US/Pacific').secondOfDay).toBe(5 * 3600);
  expect(toWallTime(noon, 'Asia/Kolkata').secondOfDay).toBe(17.5 * 3600);
  spy.mockRestore();
});

test('the local day is that of the phone', () => {
  expect(getLocalDay(new Date(2027, 8, 17, 23, 59).getTime())).toBe('2027-09-17');
});
