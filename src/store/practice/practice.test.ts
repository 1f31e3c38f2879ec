import { getLatestRealHandoff, getRaceStatus } from '@/domain/race';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { bootPhone, RACE_START } from '@dev/testing/testTeam';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { isNightLeg } from '@/projection';
import { HOUR_MS } from '@/lib/time';
import { getRacePosition, getVanStatus } from '@/raceDay';
import { listClosingTimes } from '@/raceDay/closingTimes';
import { runWhileRealTeamOpen } from '../teamStore';

async function startPractice() {
  const phone = await bootPhone(createMemoryHost(createVirtualClock(RACE_START), 1));
  const startSync = jest.fn();
  runWhileRealTeamOpen(phone.stores.team, startSync);
  await phone.stores.practice.start();
  return {
    phone,
    startSync,
    lengthen: () => phone.save([{ table: 'legs', id: phone.team.legs[4].id, set: { distanceKm: 9 } }]),
  };
}

test('it opens under way, fully planned, and starts no sync', async () => {
  const { phone, startSync } = await startPractice();
  expect(getRaceStatus(phone.team, RACE_START)).toBe('live');
  expect(getLatestRealHandoff(phone.team).at).toBeLessThan(RACE_START);
  expect(phone.team.legs.filter(({ runnerId }) => phone.team.membersById.get(runnerId).fitness)).toHaveLength(
    36,
  );
  expect(startSync).not.toHaveBeenCalled();
});

test("viewing it as a runner brings a runner's rights, also after a restart", async () => {
  const { phone, lengthen } = await startPractice();
  await phone.stores.practice.viewAs(phone.team.members.find(({ role }) => role === 'runner').id);
  expect(await lengthen()).toBe(false);
  expect((await bootPhone(phone.host)).stores.team.getState().me.role).toBe('runner');
});

test('it keeps edits until it is reset', async () => {
  const { phone, lengthen } = await startPractice();
  await lengthen();
  await phone.stores.team.getState().close();
  await phone.stores.practice.start();
  expect(phone.team.legs[4].distanceKm).toBe(9);
  await phone.stores.practice.reset();
  expect(phone.team.legs[4].distanceKm).toBe(8);
});

async function jumpToStage(stage, now = RACE_START) {
  const phone = await bootPhone(createMemoryHost(createVirtualClock(now), 1));
  await phone.stores.practice.reset(stage);
  return phone.team;
}

test('it can jump to before the start', async () => {
  expect(getRaceStatus(await jumpToStage('beforeStart'), RACE_START)).toBe('planning');
});

test.each([0, 5, 10, 15, 20])(
  'it can jump to a night with van 1 asleep, %i hours into any day',
  async (hours) => {
    const now = RACE_START + hours * HOUR_MS;
    const team = await jumpToStage('night', now);
    expect(isNightLeg(team, getRacePosition(team, 1, now).current.leg.number)).toBe(true);
    expect(getVanStatus(team, 1, now, 20).state).toBe('sleeping');
  },
);

test('it can jump to the finish', async () => {
  expect(getVanStatus(await jumpToStage('finish'), 2, RACE_START, 20).stop.reason).toBe('finish');
});

test.each(['beforeStart', 'finish'])('at stage %s its finish closes with a safe margin', async (stage) => {
  expect(listClosingTimes(await jumpToStage(stage))).toMatchObject([{ exchangeNumber: 36, risk: 'safe' }]);
});
