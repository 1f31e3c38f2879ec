import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { getLegRunner } from '@/domain/race';
import { findMatchingEntry } from '@/domain/roster/claims';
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
