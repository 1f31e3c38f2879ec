import { hermesPath } from './hermesPath';
import { createHermesRunner } from './runOnHermes';
import { createSeasonInput } from './seasonLog';
import { workloads } from './workloads';

const testWithHermes = hermesPath ? test : test.skip;

/** The engines' `Math.pow`, `log` and `exp` may differ in their last bits. */
const toCloseMatcher = (value) =>
  JSON.parse(JSON.stringify(value), (_, item) => (typeof item === 'number' ? expect.closeTo(item, 2) : item));

let input, runOnHermes;
beforeAll(async () => {
  if (!hermesPath) return;
  input = await createSeasonInput();
  runOnHermes = await createHermesRunner(input);
});

testWithHermes('Hermes and Node read the same course from each format', async () => {
  const expected = await workloads.importFormats();
  expect(expected.courses).toMatchObject(
    Array(4).fill([{ distanceKm: 12, end: { name: 'Café' } }, { distanceKm: 23 }]),
  );
  expect(runOnHermes('importFormats')).toEqual(toCloseMatcher(expected));
});

testWithHermes('Hermes and Node derive the same team and projection', async () => {
  const actual = runOnHermes('derive');
  const expected = await workloads.derive(input);
  expect(expected.team.records).toHaveLength(18);
  expect(actual.team).toEqual(expected.team);
  expect(actual.projectedLegs).toEqual(toCloseMatcher(expected.projectedLegs));
});
