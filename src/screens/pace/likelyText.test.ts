import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { projectTeam } from '@/projection';
import { describeTrend } from './likelyText';

const describeAfterFirstLeg = (actualSec) =>
  describeTrend(
    projectTeam(deriveTeamAfter({ people: 2, legs: [{ distanceKm: 10 }, {}] }, [[1, actualSec]])).trend,
  );

test('the trend states the team’s pace against its efforts', () => {
  expect(describeAfterFirstLeg(2820)).toMatch(/^The team is running 6% faster than its efforts/);
});

test('one outlier is not stated as the team’s pace', () => {
  expect(describeAfterFirstLeg(6000)).toMatch(/^The one leg so far was unusual/);
});
