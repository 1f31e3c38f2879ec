import { createFakeAlarms } from '@dev/alarms/fakeNotifier';
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { tapWithFastClock } from '@dev/testing/fastClock';
import { bootPhone } from '@dev/testing/testTeam';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { getTeamPrefix } from '@/sync/logStorage';
import { createUpdateText } from './updates';

const [CAPTAIN, VAN_1_RUNNER, VAN_2_RUNNER] = [0, 2, 7];

/** At minute 520, a phone receives exchange 13 from a clock that is an hour fast. Van 2 rests until exchange 18. */
async function createFixture({ person = VAN_2_RUNNER, writesLeft = Infinity } = {}) {
  const race = createEvenRace({ done: 12 });
  const { clock, signer, credentials, record } = race;
  const advanceTo = (minute) => clock.advance(atMinute(minute) - clock.now());
  await advanceTo(520);
  const alarms = createFakeAlarms(clock);
  const phone = await race.phone(person, { alarms });
  await clock.advance(0);

  async function receiveChange({ bytes }) {
    await phone.replica.receiveFromPeer([bytes]);
    await clock.advance(0);
  }
  phone.host.storage.writesLeft = writesLeft;
  await receiveChange(await tapWithFastClock(race, 13, HOUR_MS));
  phone.host.storage.writesLeft = Infinity;

  const getWakeAt = () => alarms.pending().find(({ id }) => id.startsWith('wake/')).at;
  const initialWakeAt = getWakeAt();
  return {
    phone,
    getWakeDelayMin: () => (getWakeAt() - initialWakeAt) / MINUTE_MS,
    receiveCorrection: (minute) =>
      receiveChange(signer.sign([record(13, atMinute(minute), 'correction')], credentials[CAPTAIN])),
    async resumeAt(minute) {
      await advanceTo(minute);
      phone.host.setForeground(true);
      await clock.advance(0);
    },
    async restartAt(minute) {
      await advanceTo(minute);
      const restartedPhone = await bootPhone(phone.host);
      await clock.advance(0);
      return restartedPhone;
    },
  };
}

const listSkewsMs = ({ stores }) => [...stores.clockSkews.getState().measuredSkews.values()];

describe('a tap from a clock that is an hour fast, once this phone’s clock has passed it', () => {
  test('does not postpone the wake-up', async () => {
    const { resumeAt, getWakeDelayMin } = await createFixture();
    await resumeAt(590);
    expect(getWakeDelayMin()).toBe(0);
  });

  test('does not postpone the wake-up after a restart', async () => {
    const { restartAt, getWakeDelayMin } = await createFixture();
    await restartAt(590);
    expect(getWakeDelayMin()).toBe(0);
  });

  test.each([
    ['the real time', 520, 3.2],
    ['the recorded time', 580, 63.2],
  ])('gives way to a lead’s correction to %s', async (_, minute, expectedDelayMin) => {
    const { resumeAt, receiveCorrection, getWakeDelayMin } = await createFixture();
    await resumeAt(590);
    await receiveCorrection(minute);
    expect(getWakeDelayMin()).toBeCloseTo(expectedDelayMin);
  });

  test('moves the wake-up on `clearSkews`', async () => {
    const { phone, resumeAt, getWakeDelayMin } = await createFixture();
    await resumeAt(590);
    await phone.stores.clockSkews.getState().clearSkews();
    await phone.host.clock.advance(0);
    expect(getWakeDelayMin()).toBeCloseTo(63.2);
  });

  test('does not postpone the times in a text update', async () => {
    const { phone, resumeAt } = await createFixture({ person: VAN_1_RUNNER });
    const getLine = async () => (await createUpdateText(phone.stores)).text.split(' legwork:')[0];
    const expected = await getLine();
    await resumeAt(590);
    expect(await getLine()).toBe(expected);
  });
});

test('a restart while the tap is still in the future keeps its first measurement', async () => {
  const { restartAt } = await createFixture();
  expect(listSkewsMs(await restartAt(550))).toEqual([HOUR_MS]);
});

test('cleared skews stay cleared after a restart', async () => {
  const { phone, resumeAt, restartAt } = await createFixture();
  await resumeAt(590);
  await phone.stores.clockSkews.getState().clearSkews();
  expect(listSkewsMs(await restartAt(591))).toEqual([]);
});

test('a failed write is retried', async () => {
  const { phone, resumeAt, restartAt } = await createFixture({ writesLeft: 1 });
  expect(phone.host.diagnostics.getLines().join()).toContain('clockSkewsUnsaved');
  await resumeAt(590);
  expect(listSkewsMs(await restartAt(591))).toEqual([HOUR_MS]);
});

test('forgetting the team erases its skews', async () => {
  const { phone, resumeAt } = await createFixture();
  const { teamId } = phone.replica.credentials;
  await phone.stores.team.getState().forget(teamId);
  await resumeAt(530);
  expect(await phone.host.storage.keys(getTeamPrefix(teamId))).toEqual([]);
});

test('skews do not carry over to another team', async () => {
  const { phone } = await createFixture();
  await phone.stores.practice.start();
  expect(listSkewsMs(phone)).toEqual([]);
});

test.each(['[["1', '{}', '[["1",-5]]'])('the damaged stored value %s loads as no skews', async (json) => {
  const { phone, restartAt } = await createFixture();
  await phone.host.storage.set([[`${getTeamPrefix(phone.replica.credentials.teamId)}clockSkews`, json]]);
  expect(listSkewsMs(await restartAt(590))).toEqual([]);
});

test('a tap in a race with no skew is not measured', async () => {
  const { phone, record, clock } = createEvenRace();
  const captainPhone = await phone(CAPTAIN);
  await captainPhone.save([record(0, clock.now())]);
  expect(listSkewsMs(captainPhone)).toEqual([]);
});
