// The simulator is only worth its faults, so these check that it has them.
import { base64 } from '@scure/base';
import { MINUTE_MS } from '@/lib/time';
import { createTestTeam } from '../testing/testTeam';
import { createVirtualClock } from '../testing/virtualClock';
import { createAir } from './air';
import { createCrew } from './crew';

async function pair(platform, { hostile = false, mtu = 185 } = {}) {
  const clock = createVirtualClock(0);
  const air = createAir({ clock, seed: 1, hostile });
  async function advertiser() {
    const handset = air.addHandset({ platform, mtu });
    await handset.module.start('service', 'write', 'notify');
    await clock.advance(100);
    return handset;
  }
  const { manager } = air.addHandset({ platform, mtu });
  const peer = await advertiser();

  /** How a call ended, and after how long. */
  async function timed(call) {
    const from = clock.now();
    let outcome = null;
    call.then(
      () => (outcome = 'done'),
      (error) => (outcome = error.message),
    );
    await clock.advanceUntil(() => outcome !== null, 60 * MINUTE_MS);
    return [outcome, Math.round(clock.now() - from)];
  }

  async function subscribe() {
    const link = { id: peer.station.address(), arrived: [] };
    peer.module.addListener('onSubscribe', (event) => Object.assign(link, event));
    await timed(manager.connectToDevice(link.id, {}));
    await timed(manager.discoverAllServicesAndCharacteristicsForDevice(link.id));
    await timed(manager.requestMTUForDevice(link.id, 517));
    manager.monitorCharacteristicForDevice(link.id, 'service', 'notify', (_, { value }) =>
      link.arrived.push(base64.decode(value).length),
    );
    await clock.advance(100);
    const zeros = (length) => base64.encode(new Uint8Array(length));
    return {
      ...link,
      write: (length) =>
        manager.writeCharacteristicWithResponseForDevice(link.id, 'service', 'write', zeros(length)),
      notify: (length) => peer.module.notify(link.centralId, zeros(length)),
    };
  }

  async function sightings(ms) {
    const seen = [];
    await manager.startDeviceScan(['service'], { scanMode: 2, allowDuplicates: true }, (_, { id }) =>
      seen.push({ id, at: clock.now() }),
    );
    await clock.advance(ms);
    return seen;
  }

  return { clock, air, manager, peer, advertiser, timed, subscribe, sightings };
}

test.each([
  [23, 20],
  [185, 182],
  [293, 290],
  [517, 512],
])('at MTU %i a frame holds %i bytes, and a longer notification is cut in silence', async (mtu, limit) => {
  const { subscribe, timed } = await pair('android', { mtu });
  const link = await subscribe();
  expect(await timed(link.notify(600))).toEqual(['done', 30]);
  expect([link.frameBytes, link.arrived]).toEqual([limit, [limit]]);
  expect(await timed(link.write(limit))).toEqual(['done', 60]);
  expect(await timed(link.write(limit + 1))).toEqual(['writeFailed', 0]);
});

test('Android takes one operation at a time, one connection attempt at a time, and seven links', async () => {
  const { manager, advertiser, subscribe, timed } = await pair('android');
  const link = await subscribe();
  expect(await timed(Promise.all([link.write(1), link.write(1)]))).toEqual(['busy', 0]);
  const outcomes = [];
  for (let count = 2; count <= 8; count++)
    outcomes.push((await timed(manager.connectToDevice((await advertiser()).station.address(), {})))[0]);
  expect(outcomes).toEqual([...Array(6).fill('done'), 'status133']);

  const hanging = manager.connectToDevice('nobody', {});
  expect(await timed(manager.connectToDevice('anybody', {}))).toEqual(['status133', 1]);
  expect(await timed(hanging)).toEqual(['status133', 30_000]);
});

test('Android ignores a sixth scan in 30 seconds, and lets a long scan go quiet', async () => {
  const { clock, sightings } = await pair('android');
  const counts = [];
  for (let start = 1; start <= 6; start++) counts.push((await sightings(1000)).length);
  expect(counts).toEqual([1, 1, 1, 1, 1, 0]);
  await clock.advance(30_000);
  expect(await sightings(20 * MINUTE_MS)).toHaveLength(600);
});

test('iOS waits for ever to connect, and its notification queue fills', async () => {
  const { manager, subscribe, timed } = await pair('ios');
  const link = await subscribe();
  const waits = [];
  for (let count = 0; count < 5; count++) waits.push((await timed(link.notify(1)))[1]);
  expect(waits).toEqual([0, 0, 0, 30, 30]);
  expect(await timed(manager.connectToDevice('nobody', {}))).toEqual([null, 60 * MINUTE_MS]);
});

test('an address lasts 5 to 15 minutes', async () => {
  const seen = await (await pair('ios')).sightings(120 * MINUTE_MS);
  const changes = seen.filter(({ id }, index) => id !== seen[index - 1]?.id);
  const lives = changes.slice(1).map(({ at }, index) => (at - changes[index].at) / MINUTE_MS);
  expect(lives.length).toBeGreaterThan(6);
  expect(lives.filter((minutes) => minutes < 5 || minutes > 15.1)).toEqual([]);
});

test('on the hostile setting a quarter of connects fail, one in twenty hangs, and links last 20 seconds', async () => {
  const { air, manager, peer, timed } = await pair('android', { hostile: true });
  const outcomes = { done: 0, status133: 0, timedOut: 0 };
  let livedMs = 0;
  for (let count = 0; count < 1000; count++) {
    const [outcome] = await timed(manager.connectToDevice(peer.station.address(), { timeout: 8000 }));
    outcomes[outcome]++;
    for (const link of air.connections)
      livedMs += (await timed(new Promise((resolve) => link.ended.subscribe(resolve))))[1];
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
