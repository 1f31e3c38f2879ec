import { into, createTestTeamAfter } from '@dev/testing/teamAfter';
import { isForecastStale } from './forecast';

test('a forecast is stale after six hours, unless the leg is over or has a typed temperature', () => {
  const { signer, legId, derive } = createTestTeamAfter(
    { people: 2, legs: [{}, { typedTempC: 20 }, {}, {}] },
    [[1, 2400]],
  );
  const set = { forecastTempC: 25, forecastFetchedAt: into(0) };
  signer.sign([1, 2, 3].map((number) => ({ table: 'legs', id: legId(number), set })));
  const team = derive();
  const listStaleLegs = (now) =>
    team.legs.filter((leg) => isForecastStale(team, leg, now)).map((leg) => leg.number);
  expect([listStaleLegs(into(6 * 3600)), listStaleLegs(into(6 * 3600 + 1))]).toEqual([[], [3]]);
});
