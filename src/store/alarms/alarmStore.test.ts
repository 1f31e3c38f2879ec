import { createFakeAlarms } from '@dev/alarms/fakeNotifier';
import { createMemoryHost } from '@dev/testing/memoryHost';
import { seeded } from '@dev/testing/seeded';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { ONLY_ROW } from '@shared/ids';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { listVanStops } from '@/raceDay';
import { mustWakeSleeper } from '@/raceDay/alarms';

/** By default the phone of van 2's second runner, who sleeps until exchange 6. */
async function setUp({ plan, person = 7, obstacles } = {}) {
  const test = createTestTeam(plan);
  const alarms = createFakeAlarms(test.clock, obstacles);
  const phone = await test.phone(person, { alarms });
  const settle = () => test.clock.advance(0);
  await settle();
  /** A change by the captain, as Bluetooth would bring it. */
  async function hear(patch, to = phone) {
    const change = test.signer.sign([patch], test.credentials[0]);
    await to.replica.receiveFromPeer([change.bytes]);
    await settle();
    return change;
  }
  const wakeUps = () => alarms.rung().filter(({ id }) => id.startsWith('wake/'));
  return { ...test, alarms, phone, settle, hear, wakeUps };
}

test('alarms say where to be, and move with the projection and the lead time', async () => {
  const legs = Array.from({ length: 36 }, (_, index) => ({ endName: `Mill ${index + 1}` }));
  const { alarms, clock, phone, hear, record, settle } = await setUp({ plan: { legs } });
  const [first] = alarms.pending();
  expect(first.text).toContain(
    'Wake up: leave by 09:17\nExchange 6 · end of leg 6, Mill 6. Runner 6 is expected at 09:56.',
  );

  await clock.advance(50 * MINUTE_MS);
  await hear(record(1, clock.now()));
  await phone.stores.settings.getState().change({ wakeLeadMin: 45 });
  await settle();
  const at = Math.floor(listVanStops(phone.team, 2)[0].leaveByAt) - 45 * MINUTE_MS;
  expect(alarms.pending()[0]).toEqual({ id: first.id, at, text: expect.stringContaining('leave by 09:31') });
});

test('a wake-up keeps its time when a gap opens and its stop moves to another exchange', async () => {
  const { alarms, hear, legId } = await setUp();
  const [{ at }] = alarms.pending();
  await hear({ table: 'legs', id: legId(4), set: { runnerId: null } });
  await hear({ table: 'legs', id: legId(7), set: { skipped: true } });
  expect(alarms.pending()[0]).toMatchObject({ at, text: expect.stringMatching(/^Wake up\nExchange 7/) });
});

test('a change that moves nothing does not trouble the system', async () => {
  const { alarms, hear } = await setUp();
  alarms.calls.length = 0;
  await hear({ table: 'team', id: ONLY_ROW, set: { name: 'Larks' } });
  expect(alarms.calls).toEqual([]);
});

test('an alarm that has rung stays silent when it moves later, even after a restart', async () => {
  const { alarms, phone, clock, hear, record, wakeUps } = await setUp();
  await clock.advance(alarms.pending()[0].at - clock.now() + 1000);
  await hear(record(4, clock.now()), await bootPhone(phone.host));
  await clock.advance(3 * HOUR_MS);
  expect(wakeUps()).toHaveLength(1);
});

test('a van sent back to sleep by a hold is told so, is roused to leave, and can ask to be woken again', async () => {
  const { alarms, phone, clock, hear, legId, settle, wakeUps } = await setUp();
  const nextSet = () => phone.stores.alarms.getState().scheduled[0];
  await clock.advance(alarms.pending()[0].at - clock.now() + 1000);
  await hear({ table: 'legs', id: legId(6), set: { holdEndsAt: clock.now() + HOUR_MS } });
  expect(nextSet()).toMatchObject({ kind: 'leave', exchange: { number: 6 } });
  expect(mustWakeSleeper(alarms.pending()[0].id)).toBe(true);

  await phone.stores.alarms.getState().wakeMe();
  await settle();
  expect(nextSet()).toMatchObject({ kind: 'wake', exchange: { number: 6 } });
  await clock.advance(2 * HOUR_MS);
  expect(wakeUps()).toHaveLength(2);
});

test('the wake-up text names a hold on the van’s next runner', async () => {
  const { alarms, hear, legId } = await setUp();
  await hear({ table: 'legs', id: legId(7), set: { holdEndsAt: RACE_START + 5 * HOUR_MS } });
  expect(alarms.pending()[0].text).toContain('Leg 7 is held until 11:00');
});

test('a resting van is woken for a restart that sends its runner off before the last one is in', async () => {
  const { alarms, hear, legId } = await setUp();
  await hear({ table: 'legs', id: legId(7), set: { leftAt: RACE_START + 2 * HOUR_MS } });
  expect(alarms.pending().slice(0, 3)).toMatchObject([
    {
      at: RACE_START + 80 * MINUTE_MS,
      text: expect.stringMatching(/leave by 07:40\n.*Leg 7 restarts at 08:00/),
    },
    { at: RACE_START + 100 * MINUTE_MS, text: expect.stringContaining('Leave now\nExchange 6') },
    { at: expect.closeTo(RACE_START + 136.3 * MINUTE_MS, -4), text: expect.stringContaining('Exchange 7') },
  ]);
});

test('a van that is up is not woken again by a tap from a phone whose clock is ahead', async () => {
  const { phone, clock, hear, record, wakeUps } = await setUp();
  await phone.stores.settings.getState().change({ wakeLeadMin: 60 });
  await clock.advance(4 * HOUR_MS);
  await hear(record(6, clock.now() + 5000));
  await clock.advance(MINUTE_MS);
  expect(wakeUps()).toHaveLength(1);
});

test.each([3, 7])(
  'a sleeping van keeps its wake-up when leg %i loses its runner, across a restart',
  async (leg) => {
    const { alarms, phone, clock, hear, legId } = await setUp();
    const [{ id, at }] = alarms.pending();
    await hear({ table: 'legs', id: legId(leg), set: { runnerId: null } });
    await bootPhone(phone.host);
    await clock.advance(5 * HOUR_MS);
    expect(alarms.rung()[0]).toEqual({ id, at, text: expect.stringContaining('Wake up') });
  },
);

test('a launch cancels no alarm if the app becomes active before its team has opened', async () => {
  const { alarms, phone, clock, settle } = await setUp();
  const { foreground, setForeground } = createMemoryHost(clock, 1);
  async function readSecretSlowly(key) {
    setForeground(true);
    await settle();
    return phone.host.vault.get(key);
  }
  await bootPhone({ ...phone.host, foreground, vault: { ...phone.host.vault, get: readSecretSlowly } });
  await settle();
  expect(alarms.calls.filter(({ method }) => method === 'cancel')).toEqual([]);
});

test('an alarm whose time jumps into the past rings shortly, however often news keeps coming', async () => {
  const { alarms, clock, hear, record } = await setUp();
  await clock.advance(170 * MINUTE_MS);
  const heardAt = clock.now();
  await hear(record(5, heardAt - 20 * MINUTE_MS));
  for (let edit = 0; edit < 10; edit++) {
    await clock.advance(6000);
    await hear({ table: 'team', id: ONLY_ROW, set: { name: `Owls ${edit}` } });
  }
  expect(alarms.rung().map(({ id, at }) => [id.split('/')[0], at - heardAt])).toEqual([
    ['wake', 10_000],
    ['leave', 40_000],
  ]);
});

test('a stray tap that is undone wakes no one, and leaves the alarms as they were', async () => {
  const { alarms, clock, hear, record } = await setUp();
  const before = alarms.pending();
  const tap = await hear(record(6, clock.now()));
  await clock.advance(5000);
  await hear({ table: 'handoffs', id: tap.patches[0].id, set: { deleted: true } });
  await clock.advance(MINUTE_MS);
  expect(alarms.rung()).toEqual([]);
  expect(alarms.pending()).toEqual(before);
});

test('alarms that rang for a wrong date ring on the right one', async () => {
  const { alarms, clock, hear, wakeUps } = await setUp();
  const [first] = alarms.pending();
  await clock.advance(4 * HOUR_MS);
  expect(wakeUps()).toHaveLength(1);
  await hear({ table: 'race', id: ONLY_ROW, set: { startAt: RACE_START + DAY_MS } });
  expect(alarms.pending()[0]).toEqual({ ...first, at: first.at + DAY_MS });
});

test('opening the team does not ring what was already overdue', async () => {
  const { alarms, clock, hear } = await setUp({ plan: { legs: [{ driveMin: 60 }] }, person: 1 });
  await hear({ table: 'team', id: ONLY_ROW, set: { name: 'Larks' } });
  await clock.advance(HOUR_MS);
  expect(alarms.calls).toEqual([]);
});

test.each([1, 2, 3])(
  'through a whole race of late news and restarts, each wake-up rings once (seed %i)',
  async (seed) => {
    const { alarms, phone: first, clock, hear, record, wakeUps } = await setUp();
    const bytes = seeded(seed).bytes(108);
    let phone = first;
    for (let exchange = 1; exchange <= 36; exchange++) {
      const [pace, news, restart] = bytes.subarray(exchange * 3 - 3);
      await clock.advance((30 + (pace % 16)) * MINUTE_MS);
      if (restart < 50) phone = await bootPhone(phone.host);
      if (news < 180 || exchange === 36) await hear(record(exchange, clock.now()), phone);
    }
    expect(wakeUps()).toHaveLength(3);
    expect(new Set(alarms.rung().map(({ id }) => id)).size).toBe(alarms.rung().length);
    expect(alarms.pending()).toEqual([]);
  },
);

test.each([
  ['the toggle', ({ phone }) => phone.stores.alarms.getState().turnOff()],
  ['the finish', ({ hear, record }) => hear(record(36, RACE_START + DAY_MS))],
  ['switching team', ({ phone }) => phone.stores.team.getState().close()],
  [
    'leaving or signing out',
    ({ phone }) => phone.stores.team.getState().forget(phone.replica.credentials.teamId),
  ],
])('alarms stop on %s', async (_, act) => {
  const test = await setUp();
  expect(test.alarms.pending()).toHaveLength(24);
  await act(test);
  await test.settle();
  expect(test.alarms.pending()).toEqual([]);
});

test('a ringing alarm stops if the user opens the app and turns alarms off', async () => {
  const { alarms, phone, clock, settle } = await setUp();
  const [{ id, at }] = alarms.pending();
  await clock.advance(at - clock.now() + 1000);
  phone.host.setForeground(true);
  await settle();
  await phone.stores.alarms.getState().turnOff();
  await settle();
  expect(alarms.calls).toContainEqual({ method: 'cancel', id });
});

test('alarms left by an app killed while signing out are cleared at the next start', async () => {
  const { alarms, phone, clock } = await setUp();
  phone.host.secrets.clear();
  await bootPhone(phone.host);
  await clock.advance(MINUTE_MS);
  expect(alarms.pending()).toEqual([]);
});

test('the system is not asked until the user says so', async () => {
  const { alarms, phone, settle } = await setUp({ obstacles: ['unasked', 'late'] });
  const { removeObstacle } = phone.stores.alarms.getState();
  expect(alarms.calls).toEqual([]);
  await removeObstacle('unasked');
  await removeObstacle('late');
  await settle();
  expect(alarms.settingsOpened).toEqual(['late']);
  expect(alarms.pending()).not.toEqual([]);
});

test('a refused alarm is reported once and tried again, and a full disk stops none', async () => {
  const { alarms, phone, settle } = await setUp();
  const [{ at }] = alarms.pending();
  const refusal = jest.spyOn(alarms.notifier, 'schedule').mockRejectedValue(new Error('refused'));
  await phone.stores.settings.getState().change({ wakeLeadMin: 30 });
  await settle();
  expect(phone.noticeTexts()).toEqual([expect.stringContaining('wouldn’t set an alarm')]);

  refusal.mockRestore();
  phone.host.storage.writesLeft = 0;
  phone.host.setForeground(false);
  await settle();
  expect(alarms.pending()[0].at).toBe(at - 10 * MINUTE_MS);
});

test('the practice race rings while it is on screen, and sets nothing for the night', async () => {
  const clock = createVirtualClock(RACE_START);
  const alarms = createFakeAlarms(clock);
  const phone = await bootPhone({ ...createMemoryHost(clock, 1), alarms });
  await phone.stores.practice.start();
  expect(await clock.advanceUntil(() => alarms.pending().length > 0, DAY_MS)).toBe(true);
  expect(alarms.pending()[0].text).toMatch(/^Practice · /);
  expect(alarms.pending().at(-1).at).toBeLessThanOrEqual(clock.now() + 10 * MINUTE_MS);

  phone.host.setForeground(false);
  await clock.advance(DAY_MS);
  expect(alarms.rung()).toEqual([]);
});
