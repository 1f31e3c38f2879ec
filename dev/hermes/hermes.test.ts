import { hermesPath } from './hermesPath';
import { createHermesRunner } from './runOnHermes';
import { createSeasonInput } from './seasonLog';
import { workloads } from './workloads';

const testWithHermes = hermesPath ? test : test.skip;

/** The engines' `Math.pow`, `log` and `exp` may differ in their last bits. */
const toCloseMatcher = (value) =>
  JSON.parse(JSON.stringify(value), (_, item) => (typeof item === 'number' ? expect.closeTo(item, 2) : item));

testWithHermes('Hermes and Node derive the same team and projection', async () => {
  const input = await createSeasonInput();
  const actual = (await createHermesRunner(input))('derive');
  const expected = await workloads.derive(input);
  expect(expected.team.records).toHaveLength(18);
  expect(actual.team).toEqual(expected.team);
  expect(actual.projectedLegs).toEqual(toCloseMatcher(expected.projectedLegs));
});
