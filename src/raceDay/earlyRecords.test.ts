import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { getRaceStartAt } from '@/domain/race';
import { buildDeleteEarlyRecordPatches, findEarlyRecords, getRaceActivity } from './earlyRecords';

const DAY_MIN = 24 * 60;

test.each([
  ['a start 20 minutes early', { 0: -20 }, undefined],
  ['a start 3 hours early', { 0: -180 }, [0]],
  ['a start 3 hours early that a plausible leg confirms', { 0: -180, 1: -140 }, undefined],
  ['a start 3 hours early and a leg that ends on schedule', { 0: -180, 1: 40 }, [0]],
  ['plausible legs a day early', { 1: 40 - DAY_MIN, 2: 80 - DAY_MIN }, [1, 2]],
  ['a slow clock’s tap in mid-race', { 1: 40, 2: 80 - DAY_MIN }, undefined],
])('the early records of %s', (_, taps, expected) => {
  const earlyRecords = findEarlyRecords(deriveEvenRace({ taps }));
  expect(earlyRecords?.records.map(({ exchangeNumber }) => exchangeNumber)).toEqual(expected);
});

test.each([
  ['just after a lone early start', 'unconfirmed', { 0: -DAY_MIN }, 1 - DAY_MIN],
  ['six hours after a lone early start', 'inactive', { 0: -DAY_MIN }, 360 - DAY_MIN],
  ['just after a plausible early leg', 'underWay', { 0: -DAY_MIN, 1: 40 - DAY_MIN }, 41 - DAY_MIN],
  ['at the scheduled start, a day after a plausible leg', 'unconfirmed', { 0: -DAY_MIN, 1: 40 - DAY_MIN }, 0],
  ['after a record that is on schedule', 'underWay', { 0: -DAY_MIN, 1: 40 }, 41],
])('%s, the race is %s', (_, expected, taps, minute) => {
  const team = deriveEvenRace({ taps });
  expect(getRaceActivity(team, findEarlyRecords(team), atMinute(minute))).toBe(expected);
});

test('deleting two trial taps on the start leaves the real one', () => {
  const { signer, credentials, record, derive } = createEvenRace();
  for (const minute of [-2 * DAY_MIN, -DAY_MIN, 2])
    signer.sign([record(0, atMinute(minute))], credentials[0]);
  const team = derive();
  signer.sign(buildDeleteEarlyRecordPatches(team, findEarlyRecords(team)), credentials[0]);
  expect(getRaceStartAt(derive())).toBe(atMinute(2));
});
