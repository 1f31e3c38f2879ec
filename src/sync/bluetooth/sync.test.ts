import { MTUS } from '@dev/radio/model';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { countBytes } from '@dev/radio/wireCounts';
import { seeded } from '@dev/testing/seeded';
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import { createAssembler } from './framing';

const SEALED_DIGEST_BYTES = 27;

const areLinksSynced = (...phones) =>
  phones.every((phone) => phone.getStatus().peers.some(({ isSynced }) => isSynced));
const note = (scene, leg, text) => ({ table: 'legs', id: scene.team.legId(leg), set: { note: text } });

/** One change of some 20 KB that deflates badly. */
function longCourse() {
  const { below } = seeded('hills');
  return Array.from({ length: 100 }, (_, index) => ({
    table: 'legs',
    id: newRow(index),
    set: { position: 100 + index, profile: Array.from({ length: 64 }, () => below(9000)) },
  }));
}

describe.each([
  ['ios', 'ios'],
  ['ios', 'android'],
  ['android', 'android'],
])('%s with %s', (...platforms) => {
  test.each(MTUS)('a handoff crosses each way at MTU %i, over one link', async (mtu) => {
    const scene = createScene({ seed: mtu });
    const [ana, ben] = await scene.phones((person) => ({ platform: platforms[person], mtu }));
    const taps = [await scene.tap(ana, 1), await scene.tap(ben, 2)];
    await scene.waitUntil(() => ana.holds(...taps) && ben.holds(...taps));
    await scene.clock.advance(60_000);

    expect(ben.replica.log.get(taps[0].id).bytes).toEqual(taps[0].bytes);
    expect(ben.replica.team.handoffs).toEqual(ana.replica.team.handoffs);
    expect([ana.listNearDevices(), ben.listNearDevices()]).toEqual([[ben.device], [ana.device]]);
    expect(scene.air.connections.size).toBe(1);
    expect(scene.air.misuses).toEqual([]);
  });
});

test('check 10 over Bluetooth alone: the earlier of two taps stands, and the other is a duplicate', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones((person) => ({ place: `van ${person}` }));
  const tenOClock = scene.clock.now();
  await scene.clock.advance(5000);
  await scene.tap(ben, 3);
  await scene.clock.advance(35_000);
  await scene.tap(ana, 3);
  ana.handset.moveTo('van 1');
  await scene.waitUntil(() => areAllSynced([ana, ben]));

  for (const { team } of [ana.replica, ben.replica]) {
    expect(team.handoffs[3].at).toBe(tenOClock + 5000);
    expect(team.records.filter(({ recordStatus }) => recordStatus === 'duplicate')).toMatchObject([
      { at: tenOClock + 40_000 },
    ]);
  }
});

test('a tap and its undo pass along a chain of phones at once, and join the last one’s cloud queue', async () => {
  const scene = createScene({ people: 4 });
  const phones = await scene.phones();
  phones.forEach(({ handset }, index) => handset.moveTo(`${index}`, `${index + 1}`));
  await scene.clock.advance(20_000);
  const [first, , , last] = phones;

  const tap = await scene.tap(first, 1);
  expect(await scene.waitUntil(() => last.holds(tap))).toBeLessThan(0.5);
  const undo = await first.save({ table: 'handoffs', id: rowId(tap), set: { deleted: true } });
  expect(await scene.waitUntil(() => last.replica.team.handoffs[1] === null)).toBeLessThan(0.5);
  expect(last.replica.listUnsent().map(({ bytes }) => bytes)).toEqual([tap.bytes, undo.bytes]);
});

test('a runner carries news from one van to the other', async () => {
  const scene = createScene({ people: 3 });
  const [ana, runner, cat] = await scene.phones((person) => ({ place: person < 2 ? 'van 1' : 'van 2' }));
  const tap = await scene.tap(ana, 5);
  await scene.waitUntil(() => runner.holds(tap));
  runner.handset.moveTo();
  await scene.clock.advance(40 * 60_000);
  expect(cat.holds(tap)).toBe(false);
  runner.handset.moveTo('van 2');
  expect(await scene.waitUntil(() => cat.holds(tap))).toBeLessThan(5);
});

test('gaps in both logs are filled, both ways', async () => {
  const scene = createScene();
  const base = [...scene.team.signer.changes];
  const edits = Array.from({ length: 30 }, (_, index) =>
    scene.team.signer.sign([note(scene, index + 1, 'Park left')], scene.team.credentials[0]),
  );
  const phones = await scene.phones((person) => ({
    download: [...base, ...edits.filter((_, index) => index % 3 !== person)],
  }));
  await scene.waitUntil(() => phones.every((phone) => phone.holds(...edits)));
  expect(phones[0].replica.team.legs).toEqual(scene.team.derive().legs);
});

test('a long backlog is compared once, not again while it moves', async () => {
  const scene = createScene({ quick: true });
  const [ana, ben] = await scene.phones((person) => ({ mtu: 23, canAdvertise: person === 1 }));
  const course = await ana.save(...longCourse());
  const frames = scene.air.capture();
  expect(await scene.waitUntil(() => ben.holds(course), 90)).toBeGreaterThan(30);
  const assemblers = new Map([ana, ben].map(({ handset }) => [handset.station, createAssembler()]));
  const messages = frames.map(({ from, bytes }) => assemblers.get(from)(bytes, Infinity));
  expect(messages.filter((message) => message?.length === SEALED_DIGEST_BYTES)).toHaveLength(1);
});

test('an empty phone gets registrations and tombstones first, then handoffs, then the rest', async () => {
  const scene = createScene({ people: 6 });
  const { signer, credentials, record } = scene.team;
  for (let exchange = 1; exchange <= 8; exchange++)
    signer.sign([record(exchange, scene.clock.now())], credentials[2]);
  signer.sign([{ table: 'voids', id: '4.1', set: { reason: 'erased' } }]);
  const [full, empty] = [await scene.phone(0, { mtu: 23 }), await scene.phone(1, { download: [] })];
  const ranks = [];
  empty.replica.subscribe(({ added }) =>
    ranks.push(
      ...added
        .map(({ patches }) => ({ devices: 0, voids: 0, handoffs: 1 })[patches.at(-1).table] ?? 2)
        .sort(),
    ),
  );
  await scene.waitUntil(() => areAllSynced([full, empty]));
  expect(ranks.join('')).toMatch(/^0{7}1{8}2+$/);
});

test('a tombstone travels: the body goes from the other phone, is not sent back, and leaves no gap', async () => {
  const scene = createScene();
  const ben = await scene.phone(1);
  scene.team.signer.sign([{ table: 'voids', id: '2.1', set: { reason: 'erased' } }]);
  const ana = await scene.phone(0);
  await scene.waitUntil(() => areLinksSynced(ana, ben));

  for (const { replica, storage } of [ana, ben]) {
    expect(replica.team.members[1].fitness).toBeNull();
    expect([...storage.data.keys()].filter((key) => key.endsWith('/2.1'))).toEqual([]);
  }
});

test('a teammate who joined after this phone lost signal shows their registration and is let in', async () => {
  const scene = createScene();
  const ana = await scene.phone(0);
  const credentials = scene.team.signer.addMember({
    name: 'Late Sub',
    role: 'runner',
    van: 2,
    platform: 'android',
  });
  const late = await scene.phone(1, { credentials });
  const tap = await scene.tap(late, 1);
  await scene.waitUntil(() => ana.holds(tap) && areAllSynced([ana, late]));
  expect(ana.listNearDevices()).toEqual([credentials.device]);
});

test('two latecomers who have not heard of each other both show their registrations', async () => {
  const scene = createScene();
  const { signer } = scene.team;
  const base = [...signer.changes];
  const phones = [];
  for (const person of [0, 1]) {
    const credentials = signer.addMember({ name: 'Late Sub', role: 'runner', van: 2, platform: 'ios' });
    phones.push(await scene.phone(person, { credentials, download: [...base, ...signer.changes.slice(-2)] }));
  }
  expect(await scene.waitUntil(() => phones.every((phone) => phone.holds(...signer.changes)))).toBeLessThan(
    5,
  );
});

test('two changes under one number are reported, cause no loop, and are settled by the server', async () => {
  const scene = createScene();
  const ana = await scene.phone(0);
  const hers = await scene.tap(ana, 1);
  const servers = scene.team.signer.sign([note(scene, 1, 'Park left')], scene.team.credentials[0]);
  const ben = await scene.phone(1);
  expect(servers.id).toBe(hers.id);
  await scene.clock.advance(60_000);
  expect([ana, ben].map((phone) => phone.getStatus().peers[0])).toMatchObject(
    Array(2).fill({ hasConflict: true, isSynced: false }),
  );

  const frames = scene.air.capture();
  await scene.clock.advance(60_000);
  expect(frames.length).toBeLessThan(50);
  const later = await scene.tap(ben, 2);
  await scene.waitUntil(() => ana.holds(later), 1);

  await ana.replica.receiveFromServer([servers.bytes]);
  await scene.waitUntil(() => areLinksSynced(ana, ben));
  expect(ben.replica.team.handoffs[1].at).toBe(hers.createdAt);
});

test('a backlog survives cuts: what has crossed is kept and not sent again', async () => {
  const scene = createScene({ quick: true });
  const [ana, ben] = await scene.phones(() => ({ mtu: 23 }));
  const taps = [];
  for (let exchange = 1; exchange <= 36; exchange++) taps.push(await scene.tap(ana, exchange));
  const frames = scene.air.capture();
  const countHeld = () => taps.filter((tap) => ben.holds(tap)).length;
  await scene.waitUntil(() => countHeld() >= 18);
  await scene.clock.advance(300);
  ben.handset.moveTo();
  await ben.restart();
  expect(countHeld()).toBe(18);

  ben.handset.moveTo('van');
  await scene.waitUntil(() => ben.holds(...taps));
  expect(countBytes(frames.filter(({ from }) => from === ana.handset.station))).toBeLessThan(
    1.4 * countBytes(taps),
  );
});

test('a course too long for any one link resumes after each cut', async () => {
  const scene = createScene({ quick: true });
  const [ana, ben] = await scene.phones(() => ({ mtu: 23 }));
  const course = await ana.save(...longCourse());
  let cuts = 0;
  for (; !ben.holds(course) && cuts < 30; cuts++) {
    await scene.clock.advance(8000);
    scene.air.connections.forEach((connection) => connection.cut());
  }
  expect(cuts).toBeGreaterThan(3);
  expect(ben.replica.log.get(course.id).bytes).toEqual(course.bytes);
});

test('a tap overtakes a long course that is on its way', async () => {
  const scene = createScene({ quick: true });
  const [ana, ben] = await scene.phones(() => ({ mtu: 23 }));
  const course = await ana.save(...longCourse());
  await scene.clock.advance(10_000);
  const tap = await scene.tap(ana, 1);
  expect(await scene.waitUntil(() => ben.holds(tap))).toBeLessThan(2);
  expect(ben.holds(course)).toBe(false);
  await scene.waitUntil(() => ben.holds(course), 90);
});

test('a full phone does not count as having a tap, and takes it once there is room', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones();
  ben.storage.writesLeft = 0;
  const tap = await scene.tap(ana, 1);
  const frames = scene.air.capture();
  await scene.clock.advance(30_000);
  expect([ana.getStatus().unshared, ana.listNearDevices()]).toEqual([[tap.id], [ben.device]]);
  expect(frames.length).toBeLessThan(60);

  ben.storage.writesLeft = Infinity;
  await scene.waitUntil(() => ben.holds(tap) && ana.getStatus().unshared.length === 0, 8);
});

test('who was heard, and what has reached nobody, outlast a restart', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones();
  await scene.tap(ana, 1);
  await scene.clock.advance(20_000);
  ben.handset.moveTo();
  await scene.clock.advance(60_000);
  const { lastSeenAt } = ana.getStatus().peers[0];
  const alone = await scene.tap(ana, 2);
  await ana.restart();
  await scene.clock.advance(1000);
  expect(ana.getStatus()).toMatchObject({
    unshared: [alone.id],
    peers: [{ device: ben.device, isNear: false, lastSeenAt }],
  });

  await ana.replica.receiveFromServer([alone.bytes]);
  await scene.clock.advance(0);
  expect(ana.getStatus().unshared).toEqual([]);
});

test('a wrong clock is measured, blocks nothing, and stops being reported once it is set right', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones();
  const offsetMin = (phone) => Math.round(phone.getStatus().peers[0].clockOffsetMs / 60_000) + 0;
  ben.handset.setClockError(3 * 3600_000);
  const edit = await ana.save({ table: 'team', id: ONLY_ROW, set: { name: 'Early Birds' } });
  await scene.waitUntil(() => ben.holds(edit));
  expect([offsetMin(ana), offsetMin(ben)]).toEqual([180, -180]);

  ben.handset.setClockError(0);
  await scene.clock.advance(35_000);
  expect([offsetMin(ana), offsetMin(ben)]).toEqual([0, 0]);
  ana.handset.moveTo();
  await scene.waitUntil(() => ben.listNearDevices().length === 0, 16);
});

test('a warning about the clock of a phone that has driven off does not stand for ever', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones();
  ana.handset.setClockError(-600_000);
  await scene.waitUntil(() => ana.getStatus().peers[0]?.clockOffsetMs > 599_000);
  ben.handset.moveTo();
  await scene.waitUntil(() => ana.getStatus().peers[0].clockOffsetMs === null, 610);
});

test('stopping leaves nothing on the air, and starting again links again', async () => {
  const scene = createScene();
  const [ana, ben] = await scene.phones();
  await scene.waitUntil(() => areLinksSynced(ana, ben));
  ana.sync.stop();
  await scene.clock.advance(20_000);
  const frames = scene.air.capture();
  const tap = await scene.tap(ana, 1);
  await scene.clock.advance(60_000);
  expect([frames, scene.air.connections.size, ana.handset.station.served]).toEqual([[], 0, null]);

  await ana.restart();
  await scene.waitUntil(() => ben.holds(tap), 5);
});

test('a new tap overtakes a backlog of handoffs', async () => {
  const scene = createScene({ quick: true });
  const [ana, ben] = await scene.phones(() => ({ mtu: 23 }));
  for (let exchange = 1; exchange <= 34; exchange++) await scene.tap(ana, exchange);
  await scene.waitUntil(() => ben.replica.team.records.length > 0);
  const tap = await scene.tap(ana, 35);
  await scene.waitUntil(() => ben.holds(tap));
  expect(ben.replica.team.records.length).toBeLessThan(12);
});
