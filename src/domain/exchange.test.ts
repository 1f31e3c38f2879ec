import fc from 'fast-check';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS } from '@/lib/time';
import { omitEmptyPatches } from '@/sync/drafting';
import { buildLegPatches } from './course/edits';
import { buildDeleteLegPatches, buildMoveLegPatches } from './course/order';
import { buildExchangePatch, getExchange, listExchanges, toEndFields } from './exchange';

const LEG_COUNT = 6;

/** Every value derives from `key`, so a mix of two exchanges is detectable. */
const createValues = (key) => ({
  name: `Exchange ${key}`,
  lat: key,
  lon: -key,
  note: `Park behind ${key}`,
  driveMin: key,
  closesAt: RACE_START + key * HOUR_MS,
});

const createFixture = () =>
  createTestTeam({
    people: 1,
    legs: Array.from({ length: LEG_COUNT }, (_, index) => toEndFields(createValues(index + 1))),
  });

const legNumber = fc.integer({ min: 1, max: LEG_COUNT });
const edit = fc.oneof(
  legNumber.map((number) => (team) => buildDeleteLegPatches(team, team.legs[number - 1])),
  fc.tuple(legNumber, legNumber).map(
    ([from, to]) =>
      (team) =>
        buildMoveLegPatches(team, team.legs[from - 1], to),
  ),
  legNumber.map((number) => (team) => [buildExchangePatch(team, number, createValues(number + 10))]),
  fc.constant((team) => buildLegPatches(team, undefined, { distanceKm: 5 })),
);

test('exchanges stay whole through concurrent inserts, deletes, moves and edits', () => {
  const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 5 }), (edits) => {
    const { signer, derive } = createFixture();
    const before = derive();
    for (const patches of edits.map((buildPatches) => omitEmptyPatches(buildPatches(before))))
      if (patches.length > 0) signer.sign(patches);
    const blank = { name: '', note: '', closesAt: null };
    for (const exchange of listExchanges(derive()))
      expect(exchange).toMatchObject(exchange.lat === null ? blank : createValues(exchange.lat));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a leg that is added and deleted leaves the finish as it was', () => {
  const { signer, derive } = createFixture();
  signer.sign(omitEmptyPatches(buildLegPatches(derive(), undefined, { distanceKm: 5, endName: 'Beach' })));
  signer.sign(buildDeleteLegPatches(derive(), derive().legs[LEG_COUNT]));
  expect(getExchange(derive(), LEG_COUNT)).toMatchObject({ ...createValues(LEG_COUNT), outgoing: null });
});
