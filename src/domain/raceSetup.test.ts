import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { lastFilledLeg, buildRaceSetupPatches } from './raceSetup';

const draft = { distanceKm: null, runner: null };

test('the exchange count adds drafts at the end, and drops only drafts', async () => {
  const fixture = createTestTeam({
    people: 2,
    legs: [{}, draft, { ...draft, endName: 'Mill' }, draft, draft],
  });
  const phone = await fixture.phone(0);
  const ids = () => phone.team.legs.map(({ id }) => id);
  const before = ids();
  expect(lastFilledLeg(phone.team)).toBe(3);

  await phone.save(buildRaceSetupPatches(phone.team, { legCount: 18 }));
  expect(ids()).toHaveLength(18);
  expect(ids().slice(0, 5)).toEqual(before);
  await phone.save([fixture.record(4, RACE_START)]);
  await phone.save(buildRaceSetupPatches(phone.team, { legCount: 1 }));
  expect(ids()).toEqual(before.slice(0, 4));
});

test('a lower exchange count keeps a leg that has only a runner', async () => {
  const phone = await createTestTeam({ people: 2, legs: [{}, { distanceKm: null }, draft] }).phone(0);
  await phone.save(buildRaceSetupPatches(phone.team, { legCount: 1 }));
  expect(phone.team.legs).toHaveLength(2);
});

test('only what was changed is written', async () => {
  const phone = await createTestTeam({ people: 1, legs: 1 }).phone(0);
  const { change } = await phone.save(
    buildRaceSetupPatches(phone.team, { bufferPct: 10, teamStartAt: null }),
  );
  expect(change.patches).toEqual([{ table: 'race', id: '', set: { bufferPct: 10, teamStartAt: null } }]);
});

test('a new second van takes the second half of the running order', async () => {
  const phone = await createTestTeam({ people: Array(4).fill({ van: 1 }), race: { vanCount: 1 } }).phone(0);
  await phone.save(buildRaceSetupPatches(phone.team, { vanCount: 2 }));
  expect(phone.team.members.map(({ van }) => van)).toEqual([1, 1, 2, 2]);
});
