import { createAir } from '@dev/radio/air';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

/** Van 2's Android phone, with Bluetooth off. Its first stop is exchange 2, at 07:12 early and 20 minutes away. */
async function createAndroidPhone({ hoursToStart = 0, isLocked = false } = {}) {
  const team = createTestTeam({
    people: 4,
    legs: 4,
    race: { teamStartAt: RACE_START + hoursToStart * HOUR_MS },
  });
  const handset = createAir({ clock: team.clock, seed: 1 }).addHandset({ platform: 'android' });
  handset.setBluetooth(false);
  handset.setLocked(isLocked);
  const phone = await team.phone(2, handset.host);
  await team.clock.advance(0);
  handset.setLocked(true);
  return { ...team, phone, handset, service: handset.host.raceService };
}

test('the notification shows the van’s next Leave by and its exchange', async () => {
  const { service } = await createAndroidPhone();
  expect(service.getNotification()).toEqual({
    title: 'Leave by Fri 06:52',
    text: 'Exchange 2 · end of leg 2',
  });
});

test('a handoff updates the notification of a locked phone', async () => {
  const { clock, phone, record, service } = await createAndroidPhone();
  await clock.advance(45 * MINUTE_MS);
  await phone.save([record(1, clock.now())]);
  await clock.advance(0);
  expect(service.getNotification().title).toBe('Leave by Fri 07:01');
});

test('a Leave by that has passed reads "Leave now"', async () => {
  const { clock, service } = await createAndroidPhone();
  await clock.advance(54 * MINUTE_MS);
  expect(service.getNotification().title).toBe('Leave now');
});

test('started on the evening before, the service lets the phone sleep until an hour before the start', async () => {
  const { clock, service } = await createAndroidPhone({ hoursToStart: 10 });
  await clock.advance(8.9 * HOUR_MS);
  expect(service.holdsWakeLock()).toBe(false);
  await clock.advance(0.2 * HOUR_MS);
  expect(service.holdsWakeLock()).toBe(true);
});

test('the service does not run days before the race', async () => {
  const { service } = await createAndroidPhone({ hoursToStart: 48 });
  expect(service.getNotification()).toBeNull();
});

test('the service starts only once the app is in the foreground', async () => {
  const { handset, service } = await createAndroidPhone({ isLocked: true });
  expect(handset.host.diagnostics.getLines().join()).not.toContain('service.start');
  handset.setLocked(false);
  expect(service.holdsWakeLock()).toBe(true);
});

test('the service stops an hour after the finish', async () => {
  const { clock, phone, record, service } = await createAndroidPhone();
  await phone.save([record(4, clock.now())]);
  await clock.advance(HOUR_MS + MINUTE_MS);
  expect([service.getNotification(), service.holdsWakeLock()]).toEqual([null, false]);
});

test('opening the practice race stops the service', async () => {
  const { phone, service } = await createAndroidPhone();
  await phone.stores.practice.start();
  expect(service.getNotification()).toBeNull();
});
