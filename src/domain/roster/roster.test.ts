import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { assignPatches } from './assignments';
import { isLastCaptain } from './members';
import { rotationPatches, runningOrder, usualRunners, withPlace } from './rotation';

const names = (members) => members.map(({ name }) => name.replace('Runner ', '')).join(' ');

test('the roster keeps its order while a leg changes hands', async () => {
  const phone = await createTestTeam().phone(0);
  const before = names(runningOrder(phone.team));
  await phone.save(assignPatches(phone.team.legs[0], phone.team.members[4].id));
  expect(names(runningOrder(phone.team))).toBe(before);
});

test('a new rotation becomes the order, moves people between vans, and leaves out who sits out', async () => {
  const phone = await createTestTeam().phone(0);
  await phone.save(rotationPatches(phone.team, phone.team.members.slice(3).reverse()));
  const runners = usualRunners(phone.team);
  expect(names(runners)).toBe('12 11 10 9 8 7 6 5 4');
  expect(runners.map(({ van }) => van).join('')).toBe('111112222');
});

test('six runners share one van, and legs that are run keep their runners', async () => {
  const world = createTestTeam({ people: 6, legs: 6 });
  const phone = await world.phone(0);
  await phone.save([world.record(2, RACE_START + 5e6)]);
  await phone.save(rotationPatches(phone.team, [...phone.team.members].reverse()));
  expect(names(phone.team.legs.map(({ runnerId }) => phone.team.membersById.get(runnerId)))).toBe(
    '1 2 4 3 2 1',
  );
  expect(phone.team.members.map(({ van }) => van).join('')).toBe('111111');
});

test('a place is swapped for, pushed into or given up', () => {
  const moves = [
    ['a', 2],
    ['d', 1],
    ['b', null],
  ];
  expect(moves.map(([id, place]) => withPlace(['a', 'b', 'c'], id, place).join(''))).toEqual([
    'cba',
    'adbc',
    'ac',
  ]);
});

test('a captain is the last one until there is another', () => {
  const [alone, shared] = [
    [{}, {}],
    [{}, { role: 'captain' }],
  ].map((people) => createTestTeam({ people }).derive());
  expect([alone, shared].map((team) => isLastCaptain(team, team.members[0]))).toEqual([true, false]);
});
