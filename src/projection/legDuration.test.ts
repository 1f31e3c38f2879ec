import { project } from './engine';

const slowEffort = { distanceKm: 3, durationSec: 1260 };
const fastEffort = { distanceKm: 5, durationSec: 1200 };
const sharedLeg = {
  runnerId: 'substitute',
  effort: fastEffort,
  firstPart: { runnerId: 'injured', effort: slowEffort, distanceKm: 3 },
  distanceKm: 8,
  gainM: 0,
  lossM: 0,
  tempC: null,
  arrivedAt: null,
};
const projectLeg = (overrides) =>
  project({ startAt: 0, bufferPct: 8, legs: [{ ...sharedLeg, ...overrides }] });

describe('a leg shared by two runners', () => {
  test('takes the sum of each runner’s time for their own part', () => {
    expect(projectLeg().legs[0].bestSec).toBeCloseTo(1260 + 1200);
  });

  test('is charged for its climb once', () => {
    expect(projectLeg({ gainM: 100 }).legs[0].bestSec).toBeCloseTo(1260 + 1200 + 60);
  });

  test('applies a set pace to the second part only', () => {
    expect(projectLeg({ paceSecPerKm: 600 }).legs[0].bestSec).toBeCloseTo(1260 + 3000);
  });

  test('counts toward neither runner’s form', () => {
    const { legs, forms } = projectLeg({ arrivedAt: 4_000_000 });
    expect([legs[0].formUse, forms.size]).toEqual(['shared', 0]);
  });
});
