import { createTestTeamAfter } from '@dev/testing/teamAfter';
import { buildLoopPatches, listLoops } from './loops';

const LOOPS = [
  { name: 'Green', distanceKm: 5.6, gainM: 130 },
  { name: 'Yellow', distanceKm: 7.4, gainM: null },
  { name: 'Red', distanceKm: 10.5, gainM: 320 },
];

async function repeatLoops(legs, legCount) {
  const phone = await createTestTeamAfter({ people: 2, legs }).phone(0);
  const before = phone.team;
  await phone.save(buildLoopPatches(before, LOOPS, legCount));
  return { before, after: phone.team };
}

test('loops repeat in order over existing and added legs', async () => {
  const { after } = await repeatLoops(2, 5);
  expect(after.legs.map(({ name }) => name)).toEqual(['Green', 'Yellow', 'Red', 'Green', 'Yellow']);
  expect(after.legs.map(({ distanceKm }) => distanceKm)).toEqual([5.6, 7.4, 10.5, 5.6, 7.4]);
});

test('a loop descends as much as it climbs', async () => {
  const { after } = await repeatLoops(3, 3);
  expect(after.legs.map(({ lossM }) => lossM)).toEqual([130, 0, 320]);
});

test('legs within the count keep their ids and runners, and the rest are deleted', async () => {
  const { before, after } = await repeatLoops(6, 4);
  expect(after.legs).toMatchObject(before.legs.slice(0, 4).map(({ id, runnerId }) => ({ id, runnerId })));
});

test('a profile is copied to every leg of its loop, and removed from a leg whose route changes', async () => {
  const profile = [100, 230, 100];
  const { after } = await repeatLoops([{ distanceKm: 5.6, gainM: 130, profile }, { profile: [0, 9] }], 4);
  expect(after.legs.map((leg) => leg.profile)).toEqual([profile, null, null, profile]);
});

test('the loops are read back from a course that repeats them, and from no other', async () => {
  const { before, after } = await repeatLoops(6, 8);
  expect(listLoops(after)).toEqual(LOOPS);
  expect(listLoops(before)).toEqual([]);
});
