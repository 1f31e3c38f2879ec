import { into, deriveTeamAfter } from '@dev/testing/teamAfter';
import { getMeetingVan } from './vanChange';

const LEG_SEC = 2368;
const recordLegs = (legCount, plan = {}) =>
  deriveTeamAfter(
    plan,
    Array.from({ length: legCount }, (_, index) => [index + 1, (index + 1) * LEG_SEC]),
  );

test.each([
  ['before the van is due there', 5, 5.5 * LEG_SEC, null],
  ['once the van is due there', 5, 5.95 * LEG_SEC, 2],
  ['just after the handoff', 6, 6 * LEG_SEC + 600, 2],
  ['once the vans have parted', 6, 6 * LEG_SEC + 1200, null],
  ['at an exchange within one van', 3, 3 * LEG_SEC + 60, null],
])('the van that van 1 meets %s', (_, legCount, sec, expected) => {
  expect(getMeetingVan(recordLegs(legCount), 1, into(sec))).toBe(expected);
});

test('a team with one van has no van change', () => {
  expect(getMeetingVan(recordLegs(6, { race: { vanCount: 1 } }), 1, into(6 * LEG_SEC))).toBeNull();
});
