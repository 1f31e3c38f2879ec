import { createTestTeam } from '@dev/testing/testTeam';
import { getReadiness } from './readiness';

const check = (plan) => getReadiness(createTestTeam(plan).derive());
const legNumbers = (gaps) => gaps.map(({ legNumber }) => legNumber);

test('a leg is listed for everything it lacks, and a skipped one for nothing', () => {
  const blank = { distanceKm: null, runner: null };
  const { noDistance, noRunner } = check({
    people: 2,
    legs: [{}, blank, { ...blank, skipped: true }, { runner: null }],
  });
  expect(legNumbers(noDistance)).toEqual([2]);
  expect(legNumbers(noRunner)).toEqual([2, 4]);
});

test('an effort is asked for once a runner, and not of a driver or of someone with a set pace', () => {
  const team = createTestTeam({
    people: Array(3).fill({ effort: null }),
    legs: [{ runner: 0 }, { runner: 1, paceSecPerKm: 360 }, { runner: 0 }],
  });
  expect(getReadiness(team.derive()).noFitness.map(({ runnerId }) => runnerId)).toEqual([
    team.credentials[0].memberId,
  ]);
});

test('an exchange has a place if it has a name or coordinates', () => {
  const legs = [{}, { endLat: 0, endLon: 0 }, { endName: 'Pier' }];
  expect(check({ people: 1, legs, race: { startName: 'Lodge' } }).noPlace).toEqual([1]);
});

test('each rest’s drive is listed as a guess until it is stated', () => {
  const legs = Array.from({ length: 24 }, (_, index) => (index === 11 ? { van1DriveMin: 40 } : {}));
  expect(check({ legs }).guessedDrives.map(({ exchange }) => exchange.number)).toEqual([6, 18, 24]);
});
