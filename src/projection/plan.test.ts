import { into, deriveTeamAfter } from '@dev/testing/teamAfter';
import { listPlanOffsets } from './plan';

/** Each leg is planned at 3000 s. */
const listOffsets = (records, legs = {}) =>
  listPlanOffsets(
    deriveTeamAfter(
      { people: 2, legs: [1, 2, 3, 4].map((number) => ({ distanceKm: 10, ...legs[number] })) },
      records,
    ),
  );

test('offsets accumulate against the efforts, whatever form has learned', () => {
  const offsets = listOffsets([
    [1, 3100],
    [2, 6050],
    [3, 9150],
  ]);
  expect(offsets.slice(0, 3)).toMatchObject([100, 50, 150].map((sec) => ({ isActual: true, sec })));
});

test('the range widens from the latest handoff to the finish', () => {
  const widths = listOffsets([[1, 3100]]).map(({ fromSec, toSec }) => toSec - fromSec);
  expect(widths[0]).toBe(0);
  expect(widths.slice(1).every((width, index) => width > widths[index])).toBe(true);
});

test('a hold puts the team behind the plan', () => {
  expect(listOffsets([], { 2: { holdEndsAt: into(6600) } })[1]).toMatchObject({ isActual: false, sec: 3600 });
});

test('a missed handoff and a skipped leg have no offset', () => {
  expect(listOffsets([[2, 6000]], { 3: { skipped: true } }).map(Boolean)).toEqual([false, true, false, true]);
});
