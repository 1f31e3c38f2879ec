import { createAir } from '@dev/radio/air';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS } from '@/lib/time';
import { getCondition, isUnfindable } from './condition';

function setUp(race) {
  const test = createTestTeam({ people: 3, legs: 3, race });
  const air = createAir({ clock: test.clock, seed: 1 });
  async function add(person, overrides, options) {
    const handset = air.addHandset({ platform: 'android', ...options });
    const bluetooth = { ...handset.host.bluetooth, ...overrides };
    jest.spyOn(bluetooth, 'openRadio');
    const phone = await test.phone(person, { ...handset.host, bluetooth });
    return { phone, handset, bluetooth, state: phone.stores.bluetooth.getState };
  }
  const conditionAfter = async (ms, { state }) => test.clock.advance(ms).then(() => getCondition(state()));
  return { ...test, add, conditionAfter };
}

test('the radio is not touched until the user turns sync on, and is let go when they turn it off', async () => {
  const { add, conditionAfter } = setUp();
  const [ana, ben] = [await add(0), await add(1)];
  await ben.state().turnOn();
  expect(await conditionAfter(10_000, ana)).toBe('unasked');
  expect(ana.bluetooth.openRadio).not.toHaveBeenCalled();
  await ana.state().turnOn();
  expect(await conditionAfter(10_000, ana)).toBe('linked');
  await ana.state().turnOff();
  expect(await conditionAfter(20_000, ben)).toBe('searching');
  expect(getCondition(ana.state())).toBe('switchedOff');
});

test('after a restart, sync is on again and still knows when each phone was last heard', async () => {
  const { add, clock } = setUp();
  const [ana, ben] = [await add(0), await add(1)];
  await Promise.all([ana.state().turnOn(), ben.state().turnOn()]);
  await clock.advance(10_000);
  ben.handset.moveTo();
  await clock.advance(120_000);
  const [{ device, lastSeenAt }] = ana.state().status.peers;

  ana.handset.kill();
  const again = await bootPhone({ ...ana.phone.host, ...ana.handset.host });
  await clock.advance(1000);
  expect(again.stores.bluetooth.getState().status).toMatchObject({
    radio: 'on',
    peers: [{ device, lastSeenAt, isNear: false }],
  });
});

test('a permission given in the system’s settings is picked up on coming back', async () => {
  const { add, conditionAfter } = setUp();
  const ana = await add(0, { isPermitted: async () => false });
  await ana.state().turnOn();
  expect(await conditionAfter(1000, ana)).toBe('denied');
  ana.handset.setLocked(true);
  ana.bluetooth.isPermitted = async () => true;
  ana.handset.setLocked(false);
  expect(await conditionAfter(1000, ana)).toBe('searching');
});

test('location that is off, and a phone that cannot advertise, are each named', async () => {
  const { add, conditionAfter } = setUp();
  const ana = await add(0, {}, { canAdvertise: false });
  ana.handset.station.isLocationOn = false;
  await ana.state().turnOn();
  expect(await conditionAfter(2000, ana)).toBe('locationOff');
  expect(isUnfindable(ana.state().status)).toBe(true);
});

test('with the native code missing, the app says so and still records', async () => {
  const { add, conditionAfter, record } = setUp();
  const ana = await add(0);
  ana.bluetooth.openRadio.mockImplementation(() => {
    throw new Error('No native module');
  });
  await ana.state().turnOn();
  expect(await conditionAfter(1000, ana)).toBe('broken');
  expect(await ana.phone.save([record(1, RACE_START + HOUR_MS)])).toBeTruthy();
});

test('the practice race never reaches the radio', async () => {
  const { add, clock } = setUp();
  const ana = await add(0);
  await ana.state().turnOn();
  await ana.phone.stores.practice.start();
  await clock.advance(5000);
  expect(ana.handset.station.served).toBeNull();
});
