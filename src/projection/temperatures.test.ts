import { deriveTeamAfter, createTestTeamAfter } from '@dev/testing/teamAfter';
import { legsToCome, spreadTemperatures, temperatureAtHour, temperaturePatches } from './temperatures';

/** Each takes two hours, from 06:00 in the race's zone. */
const legs = Array.from({ length: 12 }, () => ({ distanceKm: 20, paceSecPerKm: 360 }));
const typed = ({ team }) => team.legs.map((leg) => leg.typedTempC);

test('the low falls before dawn and the high in mid-afternoon', () => {
  expect([5, 10, 15, 22].map((hour) => temperatureAtHour(hour, 10, 30))).toEqual(
    [10, 20, 30, 20].map((tempC) => expect.closeTo(tempC)),
  );
});

test('a leg gets the temperature of its middle, by the race’s clock', () => {
  const spread = spreadTemperatures(deriveTeamAfter({ legs }), -4, 30);
  expect([spread[4].tempC, spread[11].tempC]).toEqual([30, -4]);
});

test('legs past a gap in the plan get rough hours, and skipped legs none', () => {
  const coming = legsToCome(deriveTeamAfter({ legs: [{}, { skipped: true }, { runner: null }, {}] }));
  expect(coming.map(({ leg, isProjected }) => [leg.number, isProjected])).toEqual([
    [1, true],
    [3, false],
    [4, false],
  ]);
  expect(coming[2].middleAt).toBeGreaterThan(coming[1].middleAt);
});

test('setting and clearing leave a finished leg’s temperature alone', async () => {
  const phone = await createTestTeamAfter({ legs: [{ typedTempC: 12 }, {}, {}] }, [[1, 2400]]).phone(0);
  await phone.save(temperaturePatches(spreadTemperatures(phone.team, 0, 0)));
  expect(typed(phone)).toEqual([12, 0, 0]);
  await phone.save(temperaturePatches(legsToCome(phone.team)));
  expect(typed(phone)).toEqual([12, null, null]);
});
