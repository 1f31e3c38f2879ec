import { into, deriveTeamAfter } from '@dev/testing/teamAfter';
import { getLegDaylight } from './daylight';
import { getLegPlan } from './legPlans';

/** A 50-minute leg on a course with no coordinates, where night begins at 19:00. */
function getDaylight(startHour, records) {
  const team = deriveTeamAfter(
    { people: 1, legs: [{ distanceKm: 10 }], race: { teamStartAt: into((startHour - 6) * 3600) } },
    records,
  );
  return getLegDaylight(team, getLegPlan(team, 1));
}

test.each([
  [17, 'daylight'],
  [18.1, 'mayBeDark'],
  [18.5, 'dark'],
])('a leg that starts at hour %d is %s', (startHour, expected) => {
  expect(getDaylight(startHour)).toBe(expected);
});

test('a leg that ended before dark was in daylight, whatever its range was', () => {
  expect(getDaylight(18.1, [[1, 12.9 * 3600]])).toBe('daylight');
});
