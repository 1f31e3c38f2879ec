import { simulatePolling } from '@dev/cloud/simulatePolling';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { getPollIntervalMs } from './pollInterval';

const UNTOUCHED = { isForeground: true, isActive: false };
const BACKGROUND = { isForeground: false, isActive: false };
const MID_LEG = RACE_START + 15 * MINUTE_MS;

test.each([
  ['a day before the start', RACE_START - DAY_MS, UNTOUCHED, 30],
  ['half an hour before the start, in the background', RACE_START - 30 * MINUTE_MS, BACKGROUND, 60],
  ['a minute before the start', RACE_START - MINUTE_MS, UNTOUCHED, 5],
  ['in the middle of a leg', MID_LEG, UNTOUCHED, 30],
  ['in the middle of a leg, while in use', MID_LEG, { isForeground: true, isActive: true }, 5],
  ['in the middle of a leg, in the background', MID_LEG, { isForeground: false, isActive: true }, 60],
  ['when a handoff is due', RACE_START + 38 * MINUTE_MS, UNTOUCHED, 5],
])('the poll interval %s', (_, now, activity, expectedSec) => {
  expect(getPollIntervalMs(createTestTeam({ people: 2 }).derive(), now, activity)).toBe(expectedSec * 1000);
});

test.each([
  [1, 60],
  [90, 1800],
])(
  '%i min after a finish, which may be withdrawn, a background phone polls every %i s',
  (minutes, expectedSec) => {
    const { signer, credentials, record, derive } = createTestTeam({ people: 2, legs: 2 });
    signer.sign([record(2, MID_LEG)], credentials[0]);
    expect(getPollIntervalMs(derive(), MID_LEG + minutes * MINUTE_MS, BACKGROUND)).toBe(expectedSec * 1000);
  },
);

test('a race without a projection is polled at a constant 12 s', () => {
  const team = createTestTeam({ people: [{ effort: null }] }).derive();
  expect(getPollIntervalMs(team, MID_LEG, UNTOUCHED)).toBe(12_000);
});

test('an untouched phone gets every handoff within 5 s, with at most 360 requests an hour', async () => {
  const { requestsPerHour, delaysSec } = await simulatePolling();
  expect(Math.max(...delaysSec)).toBeLessThanOrEqual(5);
  expect(requestsPerHour).toBeLessThanOrEqual(360);
});

test('a phone that gets no handoff all race also makes at most 360 requests an hour', async () => {
  expect((await simulatePolling({ areHandoffsDelivered: false })).requestsPerHour).toBeLessThanOrEqual(360);
});
