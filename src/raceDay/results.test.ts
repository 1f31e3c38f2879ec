import { into, deriveTeamAfter, createTestTeamAfter } from '@dev/testing/teamAfter';
import { buildCoverPatches } from '@/domain/incidents/runnerOut';
import { getResults } from './results';

/** Each leg of 10 km is projected at 3,000 seconds. */
const buildPlan = (...legs) => ({ people: 2, legs: legs.map((leg) => ({ distanceKm: 10, ...leg })) });

test.each([
  [
    'a hold after the tap',
    [{}, { holdEndsAt: into(6600) }],
    [
      [1, 3000],
      [2, 9660],
    ],
  ],
  [
    'a hold that was tapped at its end',
    [{}, { holdEndsAt: into(6600) }],
    [
      [1, 6600],
      [2, 9660],
    ],
  ],
  ['a hold with no tap', [{}, { holdEndsAt: into(6600) }], [[2, 9660]]],
  [
    'a hold on leg 1',
    [{ holdEndsAt: into(3600) }, {}],
    [
      [1, 6600],
      [2, 9660],
    ],
  ],
  [
    'a restart',
    [{}, { leftAt: into(2000) }],
    [
      [1, 3000],
      [2, 5060],
    ],
  ],
])('with %s, a team that ran a minute slow is a minute slower than projected', (_, legs, records) => {
  expect(getResults(deriveTeamAfter(buildPlan(...legs), records)).planVarianceSec).toBeCloseTo(60);
});

test('a hold that was tapped at its end is not part of the incoming runner’s time', () => {
  const team = deriveTeamAfter(buildPlan({}, { holdEndsAt: into(6600) }), [[1, 6600]]);
  expect(getResults(team).runners).toMatchObject([{ distanceKm: 10, actualSec: null, varianceSec: null }]);
});

test('a leg that changed runner twice credits only the first runner with a distance', () => {
  const fixture = createTestTeamAfter({ ...buildPlan({}), people: 3 }, []);
  for (const index of [0, 1]) {
    const { members, legs } = fixture.derive();
    const cover = new Map([[legs[0], members[index + 1].id]]);
    fixture.signer.sign(buildCoverPatches(members[index], cover, { leg: legs[0], distanceKm: 3 }));
  }
  fixture.signer.sign([fixture.record(1, into(3300))]);
  const { runners } = getResults(fixture.derive());
  expect(runners.map(({ runner, legs }) => [runner.name, legs[0].distanceKm])).toEqual([
    ['Runner 1', 3],
    ['Runner 3', null],
  ]);
});

describe('a shared leg', () => {
  const fixture = createTestTeamAfter(buildPlan({ runner: 1 }), [[1, 3300]]);
  const set = { firstRunnerId: fixture.credentials[0].memberId, firstRunnerKm: 3 };
  fixture.signer.sign([{ table: 'legs', id: fixture.legId(1), set }]);
  const results = getResults(fixture.derive());

  test('credits each runner with their part', () => {
    expect(results.runners.map(({ runner, distanceKm }) => [runner.name, distanceKm])).toEqual([
      ['Runner 1', 3],
      ['Runner 2', 7],
    ]);
  });

  test('counts once, and whole, for the team', () => {
    expect(results).toMatchObject({ distanceKm: 10, paceSecPerKm: 330, timedLegCount: 1 });
  });
});

test('a race with no legs has no results', () => {
  expect(getResults(deriveTeamAfter({ people: 1, legs: 0 }))).toMatchObject({ isFinal: false, runners: [] });
});

test('a race whose only tap is before the start has no time', () => {
  expect(getResults(deriveTeamAfter({ people: 1, legs: 1 }, [[1, -60]]))).toMatchObject({
    elapsedSec: null,
    planVarianceSec: null,
  });
});
