import { bootPhone, createTestTeam } from '@dev/testing/testTeam';
import { getLegRunner } from '@/domain/race';
import { buildRotationPatches, getRotation } from '@/domain/roster/rotation';
import { readRunnerList } from '@/domain/runnerList';
import { projectTeam } from '@/projection';
import { addRunners } from './addRunners';

const twelve = 'Ana Ben Cy Dev Jo Fay Gus Hal Ida Kit Lev Mo'.split(' ');

const captainAlone = () =>
  createTestTeam({ people: [{ name: 'Jo', effort: null }], legs: Array(36).fill({ runner: null }) }).phone(0);

function paste(phone, names) {
  const text = names.map((name) => `${name} 10k 50:00`).join('\n');
  return addRunners(phone.stores, readRunnerList(text, phone.team, '2027-08-01').runners, 'Added');
}

async function undo({ stores, save }) {
  stores.notices.getState().notices.at(-1).action.run();
  // Saves run in order, so this one resolves after the undo.
  await save([]);
}

async function rotate(phone) {
  await phone.save(buildRotationPatches(phone.team, getRotation(phone.team)));
  return phone.team.legs.map((leg) => getLegRunner(phone.team, leg).name);
}

test('the rotation follows the pasted order, with the captain in her place in it', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  expect(await rotate(phone)).toEqual([...twelve, ...twelve, ...twelve]);
  expect(phone.team.members).toHaveLength(12);
  expect(
    phone.team.legs
      .slice(0, 12)
      .map((leg) => getLegRunner(phone.team, leg).van)
      .join(''),
  ).toBe('111111222222');
  expect(projectTeam(phone.team).gaps).toEqual([]);
});

test('one van may be pasted after the other', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve.slice(0, 6));
  await paste(phone, twelve.slice(6));
  expect((await rotate(phone)).slice(0, 12)).toEqual(twelve);
  expect(phone.team.members.filter(({ van }) => van === 2).map(({ name }) => name)).toEqual(twelve.slice(6));
});

test('a captain who is not on the list gets no legs', async () => {
  const phone = await captainAlone();
  await paste(
    phone,
    twelve.filter((name) => name !== 'Jo'),
  );
  expect(await rotate(phone)).not.toContain('Jo');
});

test('pasting a few late efforts leaves the order alone', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await paste(phone, ['Cy', 'Ana']);
  expect((await rotate(phone)).slice(0, 12)).toEqual(twelve);
});

test('drivers get no legs', async () => {
  const phone = await captainAlone();
  await addRunners(
    phone.stores,
    [{ name: 'Ana' }, { name: 'Pat', isDriver: true }, { name: 'Ben' }],
    'Added',
  );
  expect(new Set(await rotate(phone))).toEqual(new Set(['Ana', 'Ben']));
});

test('two drivers with no stated van get one each', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await addRunners(
    phone.stores,
    ['Pat', 'Lou'].map((name) => ({ name, isDriver: true })),
    'Added',
  );
  expect(phone.team.members.slice(-2).map(({ van }) => van)).toEqual([1, 2]);
});

test('filling the rotation keeps the vans that the list stated', async () => {
  const phone = await captainAlone();
  await addRunners(
    phone.stores,
    twelve.map((name, index) => ({ name, van: index < 5 ? 2 : 1 })),
    'Added',
  );
  await rotate(phone);
  expect(
    getRotation(phone.team)
      .slots.map(({ van }) => van)
      .join(''),
  ).toBe('222221111111');
});

test('a new phone number leaves the stored note alone', async () => {
  const phone = await captainAlone();
  await addRunners(phone.stores, [{ name: 'Ana', phone: '555 0100', note: 'Vegan' }], 'Added');
  await addRunners(phone.stores, [{ member: phone.team.members[1], phone: '555 0199', note: '' }], 'Added');
  expect(phone.team.members[1].contact).toEqual({ phone: '555 0199', note: 'Vegan' });
});

test('undo takes everyone who was added off again', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await undo(phone);
  expect(phone.team.members.map(({ name }) => name)).toEqual(['Jo']);
});

test('the offer to undo goes when the team is closed', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await phone.stores.team.getState().close();
  expect(phone.noticeTexts()).toEqual([]);
});

test('undo clears the effort of a member who had none', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await undo(phone);
  expect(phone.team.members[0].fitness).toBeNull();
});

test('undo restores the running order', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  const { runningOrder } = phone.team.race;
  await paste(phone, [...twelve].reverse());
  expect(phone.team.race.runningOrder).toEqual([...runningOrder].reverse());
  await undo(phone);
  expect(phone.team.race.runningOrder).toEqual(runningOrder);
});

test.each([0, 1, 2, 13])(
  'a paste is stored whole or not at all if storage fails after %i writes',
  async (writeCount) => {
    const phone = await captainAlone();
    phone.host.storage.writesLeft = writeCount;
    const isSaved = await paste(phone, twelve);
    const restarted = await bootPhone(phone.host);
    expect(isSaved).toBe(writeCount > 0);
    expect(restarted.team.members.filter(({ name, fitness }) => name && fitness)).toHaveLength(
      isSaved ? 12 : 0,
    );
    expect(restarted.team.members).toEqual(phone.team.members);
  },
);

test('the journal of an interrupted paste is removed at the next start', async () => {
  const phone = await captainAlone();
  phone.host.storage.writesLeft = 3;
  await paste(phone, twelve);
  phone.host.storage.writesLeft = Infinity;
  await bootPhone(phone.host);
  expect([...phone.host.storage.data.keys()].filter((key) => key.includes('/journal/'))).toEqual([]);
  expect((await bootPhone(phone.host)).team.members).toHaveLength(12);
});
