// The simulator is only worth its faults, so these check that it has them.
import { base64 } from '@scure/base';
import { MINUTE_MS } from '@/lib/time';
import { createTestTeam } from '../testing/testTeam';
import { createVirtualClock } from '../testing/virtualClock';
import { createAir } from './air';
import { createCrew } from './crew';

async function createPair(platform, { hostile = false, mtu = 185 } = {}) {
  const clock = createVirtualClock(0);
  const air = createAir({ clock, seed: 1, hostile });
  async function addAdvertiser() {
    const handset = air.addHandset({ platform, mtu });
    await handset.module.start('service', 'write', 'notify');
    await clock.advance(100);
    return handset;
  }
  const { manager } = air.addHandset({ platform, mtu });
  const peer = await addAdvertiser();

  /** How a call ended, and after how long. */
  async function measureCall(call) {
    const from = clock.now();
    let outcome = null;
    call.then(
      () => (outcome = 'done'),
      (error) => (outcome = error.message),
    );
    await clock.advanceUntil(() => outcome !== null, 60 * MINUTE_MS);
    return [outcome, Math.round(clock.now() - from)];
  }

  async function subscribe(target = peer) {
    const link = { id: target.station.getAddress(), arrived: [] };
    target.module.addListener('onSubscribe', (event) => Object.assign(link, event));
    await measureCall(manager.connectToDevice(link.id));
    await measureCall(manager.discoverAllServicesAndCharacteristicsForDevice(link.id));
    await measureCall(manager.requestMTUForDevice(link.id, 517));
    manager.monitorCharacteristicForDevice(link.id, 'service', 'notify', (_, { value }) =>
      link.arrived.push(base64.decode(value).length),
    );
    await clock.advance(100);
    const zeros = (length) => base64.encode(new Uint8Array(length));
    return {
      ...link,
      write: (length) =>
        manager.writeCharacteristicWithResponseForDevice(link.id, 'service', 'write', zeros(length)),
      writeWithoutResponse: (length) =>
        manager.writeCharacteristicWithoutResponseForDevice(link.id, 'service', 'write', zeros(length)),
      notify: (length) => target.module.notify(link.centralId, zeros(length)),
    };
  }

  async function collectScanResults(ms) {
    const seen = [];
    await manager.startDeviceScan(['service'], { scanMode: 2, allowDuplicates: true }, (error, device) =>
      seen.push({ id: device?.id, error: error?.message, at: clock.now() }),
    );
    await clock.advance(ms);
    return seen;
  }

  return { clock, air, manager, peer, addAdvertiser, measureCall, subscribe, collectScanResults };
}

test.each([
  [23, 20],
  [185, 182],
  [293, 290],
  [517, 512],
])('at MTU %i a frame holds %i bytes, and a longer notification is cut in silence', async (mtu, limit) => {
  const { subscribe, measureCall } = await createPair('android', { mtu });
  const link = await subscribe();
  expect(await measureCall(link.notify(600))).toEqual(['done', 30]);
  expect([link.frameBytes, link.arrived]).toEqual([limit, [limit]]);
  expect(await measureCall(link.write(limit))).toEqual(['done', 60]);
  expect(await measureCall(link.write(limit + 1))).toEqual(['writeFailed', 0]);
});

test('an unacknowledged write takes one interval, like a notification', async () => {
  const { subscribe, measureCall } = await createPair('android');
  const link = await subscribe();
  expect(await measureCall(link.writeWithoutResponse(20))).toEqual(['done', 30]);
});

test('Android takes one operation at a time, one connection attempt at a time, and seven links', async () => {
  const { manager, addAdvertiser, subscribe, measureCall } = await createPair('android');
  const link = await subscribe();
  expect(await measureCall(Promise.all([link.write(1), link.write(1)]))).toEqual(['busy', 0]);
  const outcomes = [];
  for (let count = 2; count <= 8; count++)
    outcomes.push(
      (await measureCall(manager.connectToDevice((await addAdvertiser()).station.getAddress())))[0],
    );
  expect(outcomes).toEqual([...Array(6).fill('done'), 'status133']);

  const hanging = manager.connectToDevice('nobody');
  expect(await measureCall(manager.connectToDevice('anybody'))).toEqual(['status133', 1]);
  expect(await measureCall(hanging)).toEqual(['status133', 30_000]);
});

test('Android fails a sixth scan start in 30 seconds with an error', async () => {
  const { collectScanResults } = await createPair('android');
  for (let start = 1; start <= 5; start++)
    expect(await collectScanResults(1000)).toMatchObject([{ error: undefined }]);
  expect(await collectScanResults(1000)).toMatchObject([{ error: 'scanStartFailed' }]);
});

test('an Android scan reports nothing after 10 minutes', async () => {
  const { collectScanResults } = await createPair('android');
  expect(await collectScanResults(20 * MINUTE_MS)).toHaveLength(600);
});

test('on Android, cancelDeviceConnection resolves before the link is down', async () => {
  const { air, manager, subscribe, measureCall } = await createPair('android');
  const link = await subscribe();
  expect(await measureCall(manager.cancelDeviceConnection(link.id))).toEqual(['done', 0]);
  expect(air.connections.size).toBe(1);
});

test('a phone’s links share its airtime', async () => {
  const { addAdvertiser, subscribe, measureCall } = await createPair('ios', { mtu: 517 });
  const links = [];
  for (let index = 0; index < 6; index++) links.push(await subscribe(await addAdvertiser()));
  const measureWritesMs = async (busyLinks) =>
    (
      await measureCall(
        Promise.all(busyLinks.flatMap((link) => Array.from({ length: 20 }, () => link.write(512)))),
      )
    )[1];
  expect(await measureWritesMs(links)).toBeGreaterThan(2.5 * (await measureWritesMs(links.slice(0, 1))));
});

test('among 600 phones of other teams, a scan misses adverts', async () => {
  const { air, collectScanResults } = await createPair('android');
  air.setBystanderCount('van', 600);
  expect((await collectScanResults(10 * MINUTE_MS)).length).toBeLessThan(550);
});

describe('a locked phone', () => {
  async function createLockedPhone(platform, beforeLocking = () => {}) {
    const fixture = await createPair(platform);
    const { peer } = fixture;
    const link = await fixture.subscribe();
    await beforeLocking(peer);
    peer.setLocked(true);
    async function doesTimerFire(delayMs) {
      const run = jest.fn();
      peer.host.clock.after(delayMs, run);
      await fixture.clock.advance(MINUTE_MS);
      return run.mock.calls.length > 0;
    }
    return { ...fixture, link, doesTimerFire };
  }

  test.each([
    [9000, true],
    [11_000, false],
  ])('on iOS, fires a timer %i ms after a Bluetooth event: %s', async (delayMs, expected) => {
    const { clock, link, measureCall, doesTimerFire } = await createLockedPhone('ios');
    await clock.advance(MINUTE_MS);
    await measureCall(link.write(1));
    expect(await doesTimerFire(delayMs)).toBe(expected);
  });

  test.each([
    ['with a restore identifier, is relaunched', (peer) => peer.host.bluetooth.openRadio(), true],
    ['without one, is not relaunched', undefined, false],
  ])('on iOS, once evicted and %s by a write', async (_, beforeLocking, expected) => {
    const { clock, peer, link, measureCall } = await createLockedPhone('ios', beforeLocking);
    peer.evict();
    await measureCall(link.write(1));
    await clock.advance(MINUTE_MS);
    expect(peer.app.isAlive()).toBe(expected);
  });

  test('on Android, gets no Bluetooth event without the race service', async () => {
    const { clock, peer, link, measureCall } = await createLockedPhone('android');
    const onWrite = jest.fn();
    peer.module.addListener('onWrite', onWrite);
    await clock.advance(MINUTE_MS);
    await measureCall(link.write(1));
    expect(onWrite).not.toHaveBeenCalled();
  });

  test.each([
    ['fires timers while the race service holds its wake lock', 0, true],
    ['fires none in deep sleep', 60 * MINUTE_MS, false],
  ])('on Android, %s', async (_, awakeFrom, expected) => {
    const { doesTimerFire } = await createLockedPhone('android', (peer) =>
      peer.host.raceService.start('', '', '', awakeFrom),
    );
    expect(await doesTimerFire(30_000)).toBe(expected);
  });
});

test('iOS waits for ever to connect, and its notification queue fills', async () => {
  const { manager, subscribe, measureCall } = await createPair('ios');
  const link = await subscribe();
  const waits = [];
  for (let count = 0; count < 5; count++) waits.push((await measureCall(link.notify(1)))[1]);
  expect(waits).toEqual([0, 0, 0, 30, 30]);
  expect(await measureCall(manager.connectToDevice('nobody'))).toEqual([null, 60 * MINUTE_MS]);
});

test('an address lasts 5 to 15 minutes', async () => {
  const seen = await (await createPair('ios')).collectScanResults(120 * MINUTE_MS);
  const changes = seen.filter(({ id }, index) => id !== seen[index - 1]?.id);
  const lives = changes.slice(1).map(({ at }, index) => (at - changes[index].at) / MINUTE_MS);
  expect(lives.length).toBeGreaterThan(6);
  expect(lives.filter((minutes) => minutes < 5 || minutes > 15.1)).toEqual([]);
});

test('on the hostile setting a quarter of connects fail, one in twenty hangs, and links last 20 seconds', async () => {
  const { air, manager, peer, measureCall } = await createPair('android', { hostile: true });
  const outcomes = { done: 0, status133: 0, timedOut: 0 };
  let livedMs = 0;
  for (let count = 0; count < 1000; count++) {
    const [outcome, durationMs] = await measureCall(manager.connectToDevice(peer.station.getAddress()));
    outcomes[durationMs >= 30_000 ? 'timedOut' : outcome]++;
    for (const link of air.connections)
      livedMs += (await measureCall(new Promise((resolve) => link.ended.subscribe(resolve))))[1];
  }
  expect(Math.abs(outcomes.status133 - 250)).toBeLessThan(40);
  expect(Math.abs(outcomes.timedOut - 50)).toBeLessThan(20);
  expect(Math.abs(livedMs / outcomes.done - 20_000)).toBeLessThan(2000);
});

test('a crew on the real stores syncs within each van, and between vans once they meet', async () => {
  const team = createTestTeam({ people: 4 });
  const { members, skip } = await createCrew(team);
  const whoKnows = () => members.map(({ phone }) => phone.team.handoffs[1] !== null);
  await members[0].phone.save([team.record(1, team.clock.now())]);
  await team.clock.advance(10_000);
  expect(whoKnows()).toEqual([true, true, false, false]);

  await skip(300 * MINUTE_MS);
  await members[1].restart();
  members[1].handset.moveTo('van 2');
  await team.clock.advance(10_000);
  expect(whoKnows()).toEqual([true, true, true, true]);
});
