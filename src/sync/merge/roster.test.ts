import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { newRow, rowId } from '@shared/ids';
import { getLegRunner } from '@/domain/race';
import { findMatchingEntry } from '@/domain/roster/claims';
import { buildMemberEditPatches } from '@/domain/roster/edits';
import { buildRotationPatches, getRotation } from '@/domain/roster/rotation';
import { describeChange } from '@/i18n/describeChange';
import { createFormat } from '@/i18n/format';
import { projectTeam } from '@/projection';
import { addRunners } from '@/store/addRunners';
import { deriveTeam } from '.';

const format = createFormat('metric', 'UTC');
const getLegRunners = (team) => team.legs.map((leg) => leg.runnerId && format.name(getLegRunner(team, leg)));

/** Sam is captain and has typed `entries`. `joinerName` has joined, and has no legs. */
async function createFixture(entries, joinerName = 'Joiner') {
  const people = [{ name: 'Sam' }, { name: joinerName, van: 1, role: 'runner', effort: null }];
  const fixture = createTestTeam({ people, legs: Array(4).fill({ runner: null }) });
  const phone = await fixture.phone(0);
  await addRunners(
    phone.stores,
    entries.map((entry) => (typeof entry === 'string' ? { name: entry } : entry)),
    '',
  );
  const [, joiner, entry] = phone.team.members;
  async function receive(id, set) {
    await fixture.clock.advance(60_000);
    await phone.replica.receiveFromServer([fixture.signer.sign([{ table: 'members', id, set }]).bytes]);
  }
  return {
    phone,
    getJoiner: () => phone.team.membersById.get(joiner.id),
    claim: () => receive(entry.id, { claimedBy: joiner.id }),
    unclaim: () => receive(entry.id, { claimedBy: null }),
    leave: () => receive(joiner.id, { deleted: true }),
    fillRotation: () => phone.save(buildRotationPatches(phone.team, getRotation(phone.team))),
  };
}

test('a joiner who has not claimed is not in the rotation', async () => {
  const { phone, fillRotation } = await createFixture(['Ana', 'Ben']);
  await fillRotation();
  expect(getLegRunners(phone.team)).toEqual(['Ana', 'Ben', 'Ana', 'Ben']);
});

test('a claim made before the rotation gets the entry’s legs', async () => {
  const { phone, claim, fillRotation } = await createFixture(['Ana', 'Ben']);
  await claim();
  await fillRotation();
  expect(getLegRunners(phone.team)).toEqual(['Joiner', 'Ben', 'Joiner', 'Ben']);
});

test.each(['unclaim', 'leave'])(
  'after %s, legs given since the claim return to the typed runner',
  async (action) => {
    const fixture = await createFixture(['Ana', 'Ben']);
    await fixture.claim();
    await fixture.fillRotation();
    await fixture[action]();
    expect(getLegRunners(fixture.phone.team)).toEqual(['Ana', 'Ben', 'Ana', 'Ben']);
  },
);

test('an entry returns in the van that its legs were planned for', async () => {
  const { phone, claim, leave, getJoiner } = await createFixture(['Ana']);
  await claim();
  await phone.save([{ table: 'members', id: getJoiner().id, set: { van: 2 } }]);
  await leave();
  expect(phone.team.members.at(-1)).toMatchObject({ name: 'Ana', van: 2, hasAccount: false });
});

test('claiming a driver’s entry makes the member a driver', async () => {
  const { claim, getJoiner } = await createFixture([{ name: 'Pat', isDriver: true }]);
  await claim();
  expect(getJoiner().isDriver).toBe(true);
});

test.each([
  ['ana  SILVA', ['Ana Silva', 'Ana Berg'], 'ana silva'],
  ['Chloe', ['Chloé Martin', 'Ben'], 'chloé martin'],
  ['Ana Silva', ['Ana S.', 'Ana B.'], 'ana s.'],
  ['Benjamin Okafor', ['Ben Okafor', 'Ana'], 'ben okafor'],
  ['Ana', ['Ana Silva', 'Ana Berg'], undefined],
  ['Ana Silva', ['Ana Berg'], undefined],
])('a joiner named %s, among %j, is offered %s', async (joinerName, entries, expected) => {
  const { phone, getJoiner } = await createFixture(entries, joinerName);
  expect(findMatchingEntry(phone.team, getJoiner())?.name.toLowerCase().replace(' (2)', '')).toBe(expected);
});

describe('after a runner leaves in mid-race', () => {
  async function deriveAfterLeaving() {
    const fixture = createTestTeam({ people: [{ name: 'Sam' }, { name: 'Ana' }], legs: 6 });
    const record = (exchange) =>
      fixture.signer.sign([fixture.record(exchange, RACE_START + exchange * 24e5)], fixture.credentials[0]);
    [1, 2].forEach(record);
    await fixture.clock.advance(1000);
    const departure = fixture.signer.sign([
      { table: 'members', id: fixture.credentials[1].memberId, set: { deleted: true } },
    ]);
    await fixture.clock.advance(1000);
    record(4);
    return { team: fixture.derive(), departure };
  }

  test('they keep only the legs that were finished before they left', async () => {
    const { team } = await deriveAfterLeaving();
    expect(getLegRunners(team)).toEqual(['Sam', 'Ana', 'Sam', null, 'Sam', null]);
  });

  test('their finished leg keeps its time', async () => {
    const { team } = await deriveAfterLeaving();
    expect(projectTeam(team).legs[1]).toMatchObject({ actualSec: 2400, gap: null });
  });

  test('the log names them', async () => {
    const { team, departure } = await deriveAfterLeaving();
    expect(describeChange(departure, team, format)).toBe('Left the team: Ana');
  });

  test('their finished leg is a former member’s once their name is erased', async () => {
    const { team } = await deriveAfterLeaving();
    const erased = deriveTeam(team.changes.filter(({ patches }) => patches[0].set.name !== 'Ana'));
    expect(getLegRunners(erased)[1]).toMatch(/former member/i);
  });
});

test('names that read the same are numbered, and an invisible one is blank', () => {
  const people = ['Sam', 'sam', 'Sa\u200bm', '\u3164\u200b'].map((name) => ({ name }));
  const names = createTestTeam({ people, legs: 0 })
    .derive()
    .members.map(({ name }) => name);
  expect(names).toEqual(['Sam', 'sam (2)', 'Sa\u200bm (3)', '']);
});

test('a joiner with the captain’s name goes by the name that they claimed', async () => {
  const { claim, getJoiner } = await createFixture(['Sam Okafor'], 'Sam');
  await claim();
  expect(getJoiner().name).toBe('Sam Okafor');
});

test('a format 1 rotation leaves out the drivers who were pasted before it', () => {
  const { signer, credentials, legId } = createTestTeam({ people: 4, legs: Array(3).fill({ runner: null }) });
  const ids = credentials.map(({ memberId }) => memberId);
  const buildVanPatches = (indexes) =>
    indexes.map((index) => ({ table: 'members', id: ids[index], set: { van: 1 } }));
  signer.sign(buildVanPatches([0, 1, 2, 3]), credentials[0]);
  const legPatches = [2, 1].map((index, legIndex) => ({
    table: 'legs',
    id: legId(legIndex + 1),
    set: { runnerId: ids[index] },
  }));
  signer.sign([...buildVanPatches([2, 1]), ...legPatches], credentials[0]);
  const team = deriveTeam(signer.changes.map((change) => ({ ...change, format: 1 })));
  expect(team.race.runningOrder).toEqual([ids[2], ids[1]]);
});

describe('undoing a claim that was made in format 1', () => {
  /** The claimer is given leg 1 before the claim. After it, a format 1 rotation gives them leg 2 and van 2. */
  function deriveAfterUndo() {
    const { signer, credentials, legId } = createTestTeam({
      people: [{ name: 'Sam' }, { name: 'Joiner', van: 1 }],
      legs: [{ runner: 1 }, { runner: null }, { runner: 0 }],
    });
    const [captainId, joinerId] = credentials.map(({ memberId }) => memberId);
    const save = (...patches) => signer.sign(patches, credentials[0]);
    const entryId = rowId(save({ table: 'members', id: newRow(), set: { van: 1 } }));
    save({ table: 'names', id: entryId, set: { name: 'Ana' } });
    signer.sign([{ table: 'members', id: entryId, set: { claimedBy: joinerId } }]);
    save(
      { table: 'members', id: captainId, set: { van: 1 } },
      { table: 'members', id: joinerId, set: { van: 2 } },
      { table: 'legs', id: legId(2), set: { runnerId: joinerId } },
    );
    const format1Changes = signer.changes.map((change) => ({ ...change, format: 1 }));
    const undo = signer.sign([{ table: 'members', id: entryId, set: { claimedBy: null } }]);
    return deriveTeam([...format1Changes, undo]);
  }

  test('returns only the legs given since the claim to the typed runner', () => {
    expect(getLegRunners(deriveAfterUndo())).toEqual(['Joiner', 'Ana', 'Sam']);
  });

  test('returns the slot and its van to the typed runner', () => {
    const team = deriveAfterUndo();
    expect(getRotation(team).slots[1]).toMatchObject({ runnerId: team.members[2].id, van: 2 });
  });
});

describe('a runner who becomes a driver', () => {
  async function createDriverFixture() {
    const fixture = createTestTeam({ people: [{ name: 'Sam' }, { name: 'Pat' }], legs: 4 });
    const phone = await fixture.phone(0);
    const driverId = phone.team.members[1].id;
    const setDriver = (isDriver) =>
      phone.save(buildMemberEditPatches(phone.team, phone.team.members[1], { isDriver }));
    await phone.save([fixture.record(2, RACE_START + 5e6)]);
    await setDriver(true);
    const editLeg = (number, set) => phone.save([{ table: 'legs', id: fixture.legId(number), set }]);
    return { phone, driverId, setDriver, editLeg };
  }

  test('keeps only their finished legs', async () => {
    const { phone } = await createDriverFixture();
    expect(getLegRunners(phone.team)).toEqual(['Sam', 'Pat', 'Sam', null]);
  });

  test('does not get a leg that another captain assigned while offline', async () => {
    const { phone, driverId, editLeg } = await createDriverFixture();
    await editLeg(3, { runnerId: driverId });
    expect(phone.team.legs[2].runnerId).toBeNull();
  });

  test('keeps their part of the leg on which they dropped out', async () => {
    const { phone, driverId, editLeg } = await createDriverFixture();
    await editLeg(3, { firstRunnerId: driverId, firstRunnerKm: 2 });
    expect(phone.team.legs[2].firstRunnerId).toBe(driverId);
  });

  test('has the same legs again after changing back', async () => {
    const { phone, setDriver } = await createDriverFixture();
    await setDriver(false);
    expect(getLegRunners(phone.team)).toEqual(['Sam', 'Pat', 'Sam', 'Pat']);
  });
});
