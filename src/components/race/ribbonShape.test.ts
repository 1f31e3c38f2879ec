import { createTestTeam } from '@dev/testing/testTeam';
import { getRibbonShape } from './ribbonShape';

const hourLong = { distanceKm: 10, paceSecPerKm: 360 };

test('legs share the ribbon by distance, each in its van’s lane, without the skipped ones', () => {
  const legs = [{ distanceKm: 5 }, { distanceKm: 10 }, { skipped: true }, { distanceKm: 5, runner: null }];
  expect(getRibbonShape(createTestTeam({ people: 2, legs }).derive()).legs).toMatchObject([
    { number: 1, from: 0, to: 0.25, van: 1 },
    { number: 2, from: 0.25, to: 0.75, van: 2 },
    { number: 4, from: 0.75, to: 1, van: null },
  ]);
});

test('the night covers the legs run between 19:00 and 06:00', () => {
  const { nights } = getRibbonShape(createTestTeam({ people: 2, legs: Array(26).fill(hourLong) }).derive());
  expect(nights).toEqual([{ from: expect.closeTo(13 / 26), to: expect.closeTo(24 / 26) }]);
});
