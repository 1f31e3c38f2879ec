import { encode } from '@msgpack/msgpack';
import { ed25519 } from '@noble/curves/ed25519.js';
import { FORMAT, signChange } from '@shared/change';
import { newRow } from '@shared/ids';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';

const bytesOf = (...changes) => changes.map((change) => change.bytes);

async function createTwoPhones() {
  const fixture = createTestTeam({ people: 4, legs: 6 });
  return { fixture, captain: await fixture.phone(0), runner: await fixture.phone(1) };
}

test('a tap is stored before it is shown, and survives a restart', async () => {
  const { fixture, runner } = await createTwoPhones();
  const storedWhenShown = [];
  runner.replica.subscribe(() => storedWhenShown.push(runner.host.storage.data.size));
  const before = runner.host.storage.data.size;
  await runner.save([fixture.record(1, RACE_START + 5000)]);
  expect(storedWhenShown).toEqual([before + 1]);
  const again = await bootPhone(runner.host);
  expect(again.team.handoffs[1].at).toBe(RACE_START + 5000);
  expect(again.replica.listUnsent()).toHaveLength(1);
});

test('a forged change is discarded and does not block the real one', async () => {
  const { fixture, captain, runner } = await createTwoPhones();
  const { change } = await captain.save([fixture.record(1, RACE_START + 5000)]);
  const { teamId, secretKey } = fixture.credentials[1];
  const forged = signChange({ ...change, patches: [fixture.record(1, RACE_START)] }, teamId, secretKey);
  expect(
    await runner.replica.receiveFromPeer([...bytesOf(forged, change, change), Uint8Array.of(1, 2)]),
  ).toEqual(['forged', 'added', 'known', 'unreadable']);
  expect(runner.team.handoffs[1].at).toBe(RACE_START + 5000);
  expect(change.bytes.length).toBeLessThanOrEqual(90);
});

test('a change signed for another team is refused', async () => {
  const { fixture, captain, runner } = await createTwoPhones();
  const { change } = await captain.save([fixture.record(1, RACE_START)]);
  const elsewhere = signChange(
    { ...change, patches: [fixture.record(1, RACE_START)] },
    'other-team',
    fixture.credentials[0].secretKey,
  );
  expect(await runner.replica.receiveFromPeer(bytesOf(elsewhere))).toEqual(['forged']);
});

test('a change that comes before its author is registered takes effect once they are', async () => {
  const { fixture, captain } = await createTwoPhones();
  const late = fixture.signer.addMember({ name: 'Late Joiner', role: 'runner', van: 1, platform: 'android' });
  const registration = fixture.signer.changes.at(-2);
  const tap = fixture.signer.sign([fixture.record(1, RACE_START + 9000)], late);
  expect(await captain.replica.receiveFromPeer(bytesOf(tap))).toEqual(['unknownDevice']);
  await captain.replica.receiveFromServer(bytesOf(registration));
  expect(captain.team.handoffs[1].at).toBe(RACE_START + 9000);
});

test('a change in a newer format is stored and has no effect', async () => {
  const { fixture, runner } = await createTwoPhones();
  const { teamId, device, secretKey } = fixture.credentials[0];
  const body = encode([FORMAT + 1, device, 50, RACE_START, { anything: 'at all' }]);
  const signature = ed25519.sign(
    Uint8Array.of(...Buffer.from(`legwork change ${teamId} `), ...body),
    secretKey,
  );
  const before = runner.team.changes;
  expect(await runner.replica.receiveFromPeer([Uint8Array.of(...body, ...signature)])).toEqual(['added']);
  const again = await bootPhone(runner.host);
  expect(again.replica.log.get(`${device}.50`).errorCode).toBe('newerFormat');
  expect(again.team.changes).toHaveLength(before.length);
});

test('an edit made after seeing another beats it, though its clock is a day behind', async () => {
  const fixture = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const fast = await fixture.phone(0);
  const slow = await fixture.phone(1, {
    clock: { ...fixture.clock, now: () => fixture.clock.now() - 86_400_000 },
  });
  const drive = (driveMin) => [{ table: 'legs', id: fixture.legId(1), set: { driveMin } }];
  await slow.replica.receiveFromPeer(bytesOf((await fast.save(drive(30))).change));
  await fast.replica.receiveFromPeer(bytesOf((await slow.save(drive(45))).change));
  expect([fast, slow].map(({ team }) => team.legs[0].driveMin)).toEqual([45, 45]);
});

test('of two edits with one logical timestamp, both phones keep that of the higher device number', async () => {
  const fixture = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const [low, high] = [await fixture.phone(0), await fixture.phone(1)];
  const drive = (driveMin) => [{ table: 'legs', id: fixture.legId(1), set: { driveMin } }];
  const changes = [(await low.save(drive(30))).change, (await high.save(drive(45))).change];
  expect(changes[0].logicalTimestamp).toBe(changes[1].logicalTimestamp);
  for (const { replica } of [low, high]) await replica.receiveFromPeer(bytesOf(...changes));
  expect([low, high].map(({ team }) => team.legs[0].driveMin)).toEqual([45, 45]);
});

test('a tombstone rolls a change back, erases its body, keeps it out and leaves its number used', async () => {
  const { fixture, captain, runner } = await createTwoPhones();
  const { change } = await captain.save([{ table: 'legs', id: fixture.legId(1), set: { distanceKm: 12 } }]);
  const tombstone = fixture.signer.sign([{ table: 'voids', id: change.id, set: { reason: 'role' } }]);
  const dropped = [];
  captain.replica.subscribe((update) => dropped.push(...update.dropped));
  await captain.replica.receiveFromPeer(bytesOf(tombstone));
  expect(dropped).toEqual([{ change, reason: 'role' }]);
  expect(captain.team.legs[0].distanceKm).toBe(8);
  expect([...captain.host.storage.data.keys()].filter((key) => key.endsWith(`/${change.id}`))).toEqual([]);

  await runner.replica.receiveFromPeer(bytesOf(tombstone));
  expect(await runner.replica.receiveFromPeer(bytesOf(change))).toEqual(['known']);
  const again = await bootPhone(captain.host);
  expect((await again.save([fixture.record(1, RACE_START)])).change.seq).toBe(change.seq + 1);
});

test('undo leaves alone what a teammate has set since', async () => {
  const fixture = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const [mine, theirs] = [await fixture.phone(0), await fixture.phone(1)];
  const edit = (set) => [{ table: 'legs', id: fixture.legId(1), set }];
  const { change } = await mine.save(edit({ driveMin: 30, gainM: 50 }), 'Saved');
  await theirs.replica.receiveFromPeer(bytesOf(change));
  await mine.replica.receiveFromPeer(bytesOf((await theirs.save(edit({ driveMin: 45 }))).change));
  mine.stores.notices.getState().notices[0].action.run();
  await mine.replica.close();
  expect(mine.team.legs[0]).toMatchObject({ driveMin: 45, gainM: 0 });
});

test('full storage says so, shows nothing unsaved, and works again once there is room', async () => {
  const { fixture, runner } = await createTwoPhones();
  runner.host.storage.writesLeft = 0;
  expect(await runner.save([fixture.record(1, RACE_START)])).toBe(false);
  expect(runner.noticeTexts()).toEqual([expect.stringContaining('storage is full')]);
  expect(runner.team.records).toEqual([]);
  expect((await bootPhone(runner.host)).team.legs).toHaveLength(6);
  runner.host.storage.writesLeft = Infinity;
  await runner.save([fixture.record(1, RACE_START)]);
  expect([runner.team.records.length, runner.noticeTexts()]).toEqual([1, []]);
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['not text of ours', () => '{"?":'],
  ['one character off', (text) => text.slice(0, 20) + (text[20] === 'A' ? 'B' : 'A') + text.slice(21)],
])('an entry that is %s is reported, costs no other, and is mended by a teammate', async (_, damage) => {
  const { fixture, runner } = await createTwoPhones();
  await runner.save([fixture.record(1, RACE_START + 1000)]);
  const { change } = await runner.save([fixture.record(2, RACE_START + 2000)]);
  const { data } = runner.host.storage;
  const key = [...data.keys()].find((name) => name.endsWith(`/${change.id}`));
  data.set(key, damage(data.get(key)));

  const again = await bootPhone(runner.host);
  expect(again.noticeTexts()).toEqual([expect.stringContaining('1 saved change is damaged')]);
  expect(again.team.records).toHaveLength(1);
  expect((await again.save([fixture.record(3, RACE_START + 3000)])).change.seq).toBe(change.seq + 1);
  await again.replica.receiveFromPeer(bytesOf(change));
  expect(again.noticeTexts()).toEqual([]);
  const mended = await bootPhone(runner.host);
  expect(mended.team.records).toHaveLength(3);
  expect(mended.noticeTexts()).toEqual([]);
});

test('a key that outlived its log is not used', async () => {
  const { fixture, runner } = await createTwoPhones();
  runner.host.storage.data.clear();
  const reinstalled = await bootPhone(runner.host);
  expect(await reinstalled.stores.team.getState().open(fixture.credentials[1].teamId)).toBe(false);
});

test.each([
  ['a 31 km leg', { distanceKm: 31 }],
  ['NaN', { gainM: NaN }],
  ['a NUL', { note: 'a\0b' }],
])('%s is never signed', async (_, set) => {
  const { fixture, captain } = await createTwoPhones();
  expect(await captain.save([{ table: 'legs', id: fixture.legId(1), set }])).toBe(false);
  expect(captain.replica.listUnsent()).toEqual([]);
});

test('the 401st leg is refused, and a handoff is not', async () => {
  const fixture = createTestTeam({ legs: 400 });
  const captain = await fixture.phone(0);
  expect(await captain.save([{ table: 'legs', id: newRow(), set: { position: 401 } }])).toBe(false);
  expect(captain.noticeTexts()).toEqual(['Not saved: a course holds at most 400 legs.']);
  expect(await captain.save([fixture.record(1, RACE_START)])).toBeTruthy();
});

test('half an emoji is saved as text that any database can hold', async () => {
  const { fixture, captain } = await createTwoPhones();
  await captain.save([{ table: 'legs', id: fixture.legId(1), set: { endName: 'Mill 🏃'.slice(0, -1) } }]);
  expect(captain.team.legs[0].endName).toMatch(/^Mill \ufffd+$/);
});

describe('an atomic batch', () => {
  async function createBatch() {
    const { fixture, captain, runner } = await createTwoPhones();
    await captain.save([fixture.record(1, RACE_START + 1000)]);
    await captain.save([fixture.record(2, RACE_START + 2000)]);
    return { runner, batch: bytesOf(...captain.replica.listUnsent()) };
  }

  test('is not stored if one change is unreadable', async () => {
    const { runner, batch } = await createBatch();
    await runner.replica.receiveFromPeer([...batch, Uint8Array.of(1)], { isAtomic: true });
    expect(runner.team.records).toEqual([]);
  });

  test('is stored whole if storage fails after one write', async () => {
    const { runner, batch } = await createBatch();
    runner.host.storage.writesLeft = 1;
    await runner.replica.receiveFromPeer(batch, { isAtomic: true });
    expect((await bootPhone(runner.host)).team.records).toHaveLength(2);
  });
});
