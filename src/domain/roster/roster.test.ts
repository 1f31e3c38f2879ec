import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { addRunners } from '@/store/addRunners';
import { getLegRunner } from '../race';
import { buildAssignPatches, getRunnerTotalKm } from './assignments';
import { isLastCaptain } from './members';
import {
  buildRotationPatches,
  getRotation,
  listOverwrittenLegs,
  listRosterMembers,
  toSlot,
} from './rotation';
import { appendRunners, arrangeVans, moveRunner } from './slotEdits';
import { getNextVan, listVans } from './vans';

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

/** Moves the member at `memberIndex` to `slotIndex`, or out of the order if that is null. */
function saveMove(phone, memberIndex, slotIndex, raceStatus) {
  const rotation = getRotation(phone.team);
  const slots = moveRunner(rotation.slots, phone.team.members[memberIndex], slotIndex);
  return phone.save(buildRotationPatches(phone.team, { ...rotation, slots }, raceStatus));
}

describe('in mid-race', () => {
  /** Four runners, and a fifth with no slot. Leg `exchange` + 1 is under way. */
  async function createMidRacePhone(exchange, legsPerTurn = 1) {
    const legs = Array.from({ length: 16 }, (_, index) => ({ runner: Math.floor(index / legsPerTurn) % 4 }));
    const fixture = createTestTeam({ people: 5, legs, race: { legsPerTurn } });
    const phone = await fixture.phone(0);
    await phone.save([fixture.record(exchange, RACE_START + 5e6)]);
    return phone;
  }

  test.each([
    ['a swap changes only the legs that have not begun', 2, 3, '1 2 3 4 1 2 4 3 1 2 4 3 1 2 4 3'],
    ['removing a runner skips nobody else', 3, null, '1 2 3 4 1 2 3 1 2 3 1 2 3 1 2 3'],
    ['removing the current runner continues with the next', 1, null, '1 2 3 4 1 2 3 4 1 3 4 1 3 4 1 3'],
    ['adding a runner makes nobody run twice in a row', 4, 4, '1 2 3 4 1 2 3 4 5 1 2 3 4 5 1 2'],
  ])('%s', async (_, memberIndex, slotIndex, expected) => {
    const phone = await createMidRacePhone(5);
    await saveMove(phone, memberIndex, slotIndex, 'live');
    expect(getLegRunners(phone.team)).toBe(expected);
  });

  test('a runner finishes their double turn when another is removed', async () => {
    const phone = await createMidRacePhone(8, 2);
    await saveMove(phone, 3, null, 'live');
    expect(getLegRunners(phone.team)).toBe('1 1 2 2 3 3 4 4 1 1 2 2 3 3 1 1');
  });

  test('swapping the current runner within their van gives the other van no leg', async () => {
    const fixture = createTestTeam();
    const phone = await fixture.phone(0);
    await phone.save([fixture.record(33, RACE_START + 5e6)]);
    await saveMove(phone, 9, 11, 'live');
    expect(getLegRunners(phone.team)).toMatch(/ 9 10 11 10$/);
  });

  test('applying a shortened order again changes nothing', async () => {
    const phone = await createMidRacePhone(5);
    await saveMove(phone, 3, null, 'live');
    expect(listOverwrittenLegs(phone.team, getRotation(phone.team))).toEqual([]);
  });
});

describe('two captains who each swap runners while offline', () => {
  async function mergeSwaps(raceStatus, ...swaps) {
    const fixture = createTestTeam({ people: [{}, {}, {}, { role: 'captain' }, {}, {}], legs: 6 });
    const phones = [await fixture.phone(0), await fixture.phone(3)];
    for (const [index, swap] of swaps.entries()) {
      await fixture.clock.advance(1000);
      await saveMove(phones[index], ...swap, raceStatus);
    }
    await phones[0].replica.receiveFromServer(phones[1].team.changes.map(({ bytes }) => bytes));
    return phones[0].team;
  }

  test('before the race, end with the later order and its vans', async () => {
    const team = await mergeSwaps('planning', [1, 4], [1, 2]);
    expect([getLegRunners(team), getVans(team.members)]).toEqual(['1 3 2 4 5 6', '111222']);
  });

  test('in mid-race, end with the later order of a van that both changed', async () => {
    expect(getLegRunners(await mergeSwaps('live', [0, 1], [1, 2]))).toBe('1 3 2 4 5 6');
  });

  test('in mid-race, keep both swaps if they are in different vans', async () => {
    expect(getLegRunners(await mergeSwaps('live', [0, 1], [4, 5]))).toBe('2 1 3 4 6 5');
  });
});

describe('moveRunner', () => {
  const slots = [...'abc'].map((runnerId, index) => ({ runnerId, van: index < 2 ? 1 : 2, isPinned: false }));
  test.each([
    ['swaps two runners and their vans', 'a', 2, 'c1 b1 a2'],
    ['inserts a new runner without moving anyone’s van', 'd', 1, 'a1 d1 b1 c2'],
    ['puts a runner inserted between the vans in the emptier one', 'd', 2, 'a1 b1 d2 c2'],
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

test('a leg that was moved by hand is listed as overwritten', async () => {
  const phone = await createTestTeam().phone(0);
  await phone.save(buildAssignPatches(phone.team.legs[12], phone.team.members[4].id));
  expect(listOverwrittenLegs(phone.team, getRotation(phone.team)).map(({ number }) => number)).toEqual([13]);
});

describe('a substitute in the slot of van 1’s last runner', () => {
  async function createSubstitution() {
    const phone = await createTestTeam().phone(0);
    await phone.save([{ table: 'members', id: phone.team.members[5].id, set: { deleted: true } }]);
    await addRunners(phone.stores, [{ name: 'Zoe' }], '');
    const { team } = phone;
    const rotation = getRotation(team);
    return { team, draft: { ...rotation, slots: moveRunner(rotation.slots, team.members.at(-1), 5) } };
  }

  test('rides in van 1', async () => {
    expect(getVans((await createSubstitution()).draft.slots)).toBe('111111222222');
  });

  test('overwrites no leg', async () => {
    const { team, draft } = await createSubstitution();
    expect(listOverwrittenLegs(team, draft)).toEqual([]);
  });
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

test.each([
  ['both vans are full', [6, 6], 2],
  ['van 1 has lost a runner', [5, 6], 1],
  ['the legs are planned with one van', [6, 0], 1],
])('the van offered for one more person if %s', (_, runnerCounts, expected) => {
  const people = runnerCounts.flatMap((count, index) => Array(count).fill({ van: index + 1 }));
  expect(getNextVan(createTestTeam({ people }).derive())).toBe(expected);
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
