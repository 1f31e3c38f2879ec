import { effortPatches, effortProblem } from './effort';

const TODAY = '2027-08-27';

test.each([
  [1, 180, TODAY, null],
  [50, 36_000, TODAY, null],
  [1.1, 198, TODAY, null],
  [0.999, 300, TODAY, 'distance'],
  [50.001, 15_000, TODAY, 'distance'],
  [NaN, 3000, TODAY, 'distance'],
  [2, 240, TODAY, 'tooFast'],
  [10, 1799, TODAY, 'tooFast'],
  [10, 7201, TODAY, 'tooSlow'],
  [10, 3000, '2027-08-28', 'future'],
])('%s km in %s s on %s has the problem %s', (distanceKm, durationSec, runDate, problem) => {
  expect(effortProblem({ distanceKm, durationSec, runDate }, TODAY)).toBe(problem);
});

test('an effort is saved whole, or not at all if nothing differs', () => {
  const effort = { distanceKm: 10, durationSec: 3000, runDate: TODAY };
  const member = { id: 'ana', fitness: { ...effort, updatedAt: 1 } };
  expect(effortPatches(member, effort)).toEqual([]);
  const faster = { ...effort, durationSec: 2900 };
  expect(effortPatches(member, faster)).toEqual([{ table: 'fitness', id: 'ana', set: faster }]);
});
