import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { getLegRunner } from '../race';
import { buildAssignPatches, getRunnerTotalKm } from './assignments';
import { isLastCaptain } from './members';
import {
  appendRunners,
  arrangeVans,
  buildRotationPatches,
  getRotation,
  listReassignedLegs,
  listRosterMembers,
  moveRunner,
  toSlot,
} from './rotation';
import { listVans } from './vans';

const getNames = (members) => members.map((member) => member?.name.replace('Runner ', '') ?? '-').join(' ');
const getLegRunners = (team) => getNames(team.legs.map((leg) => getLegRunner(team, leg)));
const getVans = (members) => members.map(({ van }) => van).join('');

const saveRotation = (phone, changes) =>
  phone.save(buildRotationPatches(phone.team, { ...getRotation(phone.team), ...changes }));

test('the roster keeps its order while a leg changes hands', async () => {
  const phone = await createTestTeam().phone(0);
  const expected = getNames(listRosterMembers(phone.team));
  await phone.save(buildAssignPatches(phone.team.legs[0], phone.team.members[4].id));
  expect(getNames(listRosterMembers(phone.team))).toBe(expected);
});

test('a saved rotation is read back whole', async () => {
  const phone = await createTestTeam().phone(0);
  const slots = phone.team.members
    .slice(3)
    .reverse()
    .map((member, index) => ({ ...toSlot(member), van: index < 5 ? 1 : 2, isPinned: index === 2 }));
  await saveRotation(phone, { slots, legsPerTurn: 2 });
  expect(getRotation(phone.team)).toEqual({ slots, legsPerTurn: 2, vanCount: 2 });
});

test.each([
  [1, '1 2 3 1 2 3 1 2 3 1'],
  [2, '1 1 2 2 3 3 1 1 2 2'],
  [3, '1 1 1 2 2 2 3 3 3 1'],
])('with %i legs a turn the runners are %s', async (legsPerTurn, expected) => {
  const phone = await createTestTeam({ people: 3, legs: 10 }).phone(0);
  await saveRotation(phone, { legsPerTurn });
  expect(getLegRunners(phone.team)).toBe(expected);
});

test('a new rotation leaves finished legs and the one under way with their runners', async () => {
  const fixture = createTestTeam({ people: 6, legs: 6 });
  const phone = await fixture.phone(0);
  await phone.save([fixture.record(2, RACE_START + 5e6)]);
  await saveRotation(phone, { slots: phone.team.members.map(toSlot).reverse() });
  expect(getLegRunners(phone.team)).toBe('1 2 3 3 2 1');
});

describe('moveRunner', () => {
  const slots = [...'abc'].map((runnerId, index) => ({ runnerId, van: index < 2 ? 1 : 2, isPinned: false }));
  test.each([
    ['swaps two runners and their vans', 'a', 2, 'c1 b1 a2'],
    ['inserts a new runner without moving anyone’s van', 'd', 1, 'a1 d1 b1 c2'],
    ['removes a runner without moving anyone’s van', 'b', null, 'a1 c2'],
  ])('%s', (_, id, index, expected) => {
    const moved = moveRunner(slots, { id, van: 1, isPinned: false }, index);
    expect(moved.map(({ runnerId, van }) => runnerId + van).join(' ')).toBe(expected);
  });
});

test('a team that all joined by code is split between the vans when everyone is added', () => {
  const team = createTestTeam({ people: Array(12).fill({ van: 1 }), legs: 0 }).derive();
  expect(getVans(appendRunners(getRotation(team), team.members))).toBe('111111222222');
});

test('a leg that was moved by hand is listed as reassigned', async () => {
  const phone = await createTestTeam().phone(0);
  await phone.save(buildAssignPatches(phone.team.legs[12], phone.team.members[4].id));
  expect(listReassignedLegs(phone.team).map(({ number }) => number)).toEqual([13]);
});

test('arranging alternating vans groups the runners and keeps them in their vans', () => {
  const slots = [...'abcdefgh'].map((runnerId, index) => ({ runnerId, van: 1 + (index % 2) }));
  expect(
    arrangeVans(slots, 2)
      .map(({ runnerId, van }) => runnerId + van)
      .join(' '),
  ).toBe('a1 c1 e1 g1 b2 d2 f2 h2');
});

test.each([
  ['two vans', 2, [1, 2], [1, 2]],
  ['two vans with everyone in van 1', 2, [1, 1], [1]],
  ['one van with someone still stored in van 2', 1, [1, 2], [1]],
  ['no vans', 0, [1, 2], []],
])('the vans of a team with %s', (_, vanCount, memberVans, expected) => {
  const people = memberVans.map((van) => ({ van }));
  expect(listVans(createTestTeam({ people, race: { vanCount } }).derive())).toEqual(expected);
});

test('undoing a change to one van puts everyone back in their van', async () => {
  const phone = await createTestTeam({ people: 4, legs: 4 }).phone(0);
  const slots = arrangeVans(getRotation(phone.team).slots, 1);
  await phone.save(buildRotationPatches(phone.team, { slots, legsPerTurn: 1, vanCount: 1 }), 'Saved');
  phone.stores.notices.getState().notices.at(-1).action.run();
  await phone.save([]);
  expect(getVans(phone.team.members)).toBe('1122');
});

test('a shared leg’s distance is divided between its two runners', async () => {
  const phone = await createTestTeam({ people: 2, legs: 2 }).phone(0);
  const [first, second] = phone.team.members.map(({ id }) => id);
  await phone.save([
    { table: 'legs', id: phone.team.legs[1].id, set: { firstRunnerId: first, firstRunnerKm: 3 } },
  ]);
  expect([first, second].map((id) => getRunnerTotalKm(phone.team, id))).toEqual([11, 5]);
});

test('a captain is the last one until there is another', () => {
  const [alone, shared] = [
    [{}, {}],
    [{}, { role: 'captain' }],
  ].map((people) => createTestTeam({ people }).derive());
  expect([alone, shared].map((team) => isLastCaptain(team, team.members[0]))).toEqual([true, false]);
});
