import { createTestTeam } from '@dev/testing/testTeam';
import { runnerOf } from '@/domain/race';
import { rotationPatches, usualRunners } from '@/domain/roster/rotation';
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

async function rotate(phone) {
  await phone.save(rotationPatches(phone.team, usualRunners(phone.team)));
  return phone.team.legs.map((leg) => runnerOf(phone.team, leg).name);
}

test('the rotation follows the pasted order, with the captain in her place in it', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  expect(await rotate(phone)).toEqual([...twelve, ...twelve, ...twelve]);
  expect(phone.team.members).toHaveLength(12);
  expect(
    phone.team.legs
      .slice(0, 12)
      .map((leg) => runnerOf(phone.team, leg).van)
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

test('a captain who is not on the list drives, unless she is the twelfth runner', async () => {
  const others = twelve.filter((name) => name !== 'Jo');
  const [driver, runner] = [await captainAlone(), await captainAlone()];
  await paste(driver, [...others, 'Ned']);
  await paste(runner, others);
  expect(await rotate(driver)).not.toContain('Jo');
  expect((await rotate(runner)).filter((name) => name === 'Jo')).toHaveLength(3);
});

test('undo takes everyone who was added off again', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await phone.stores.notices.getState().notices.at(-1).action.run();
  expect(phone.team.members.map(({ name }) => name)).toEqual(['Jo']);
});

test('the offer to undo goes when the team is closed', async () => {
  const phone = await captainAlone();
  await paste(phone, twelve);
  await phone.stores.team.getState().close();
  expect(phone.noticeTexts()).toEqual([]);
});

test('a write that fails part of the way leaves no half-made roster', async () => {
  const phone = await captainAlone();
  const write = phone.host.storage.set;
  let writes = 0;
  phone.host.storage.set = (entries) => (++writes === 5 ? Promise.reject(new Error('full')) : write(entries));
  expect(await paste(phone, twelve)).toBe(false);
  expect(phone.team.members).toHaveLength(1);
  expect(phone.noticeTexts()).toEqual([expect.stringContaining('Not saved')]);
});
