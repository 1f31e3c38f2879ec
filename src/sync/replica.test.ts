import { encode } from '@msgpack/msgpack';
import { ed25519 } from '@noble/curves/ed25519.js';
import { FORMAT, signChange } from '@shared/change';
import { newRow } from '@shared/ids';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';

const bytesOf = (...changes) => changes.map((change) => change.bytes);

async function twoPhones() {
  const world = createTestTeam({ people: 4, legs: 6 });
  return { world, captain: await world.phone(0), runner: await world.phone(1) };
}

test('a tap is stored before it is shown, and survives a restart', async () => {
  const { world, runner } = await twoPhones();
  const storedWhenShown = [];
  runner.replica.subscribe(() => storedWhenShown.push(runner.host.storage.data.size));
  const before = runner.host.storage.data.size;
  await runner.save([world.record(1, RACE_START + 5000)]);
  expect(storedWhenShown).toEqual([before + 1]);
  const again = await bootPhone(runner.host);
  expect(again.team.handoffs[1].at).toBe(RACE_START + 5000);
  expect(again.replica.listUnsent()).toHaveLength(1);
});

test('a forged change is discarded and does not block the real one', async () => {
  const { world, captain, runner } = await twoPhones();
  const { change } = await captain.save([world.record(1, RACE_START + 5000)]);
  const { teamId, secretKey } = world.credentials[1];
  const forged = signChange({ ...change, patches: [world.record(1, RACE_START)] }, teamId, secretKey);
  expect(
    await runner.replica.receiveFromPeer([...bytesOf(forged, change, change), Uint8Array.of(1, 2)]),
  ).toEqual(['forged', 'added', 'known', 'unreadable']);
  expect(runner.team.handoffs[1].at).toBe(RACE_START + 5000);
  expect(change.bytes.length).toBeLessThanOrEqual(90);
});

test('a change signed for another team is refused', async () => {
  const { world, captain, runner } = await twoPhones();
  const { change } = await captain.save([world.record(1, RACE_START)]);
  const elsewhere = signChange(
    { ...change, patches: [world.record(1, RACE_START)] },
    'other-team',
    world.credentials[0].secretKey,
  );
  expect(await runner.replica.receiveFromPeer(bytesOf(elsewhere))).toEqual(['forged']);
});

test('a change that comes before its author is admitted takes effect once they are', async () => {
  const { world, captain } = await twoPhones();
  const late = world.signer.addMember({ name: 'Late Joiner', role: 'runner', van: 1, platform: 'android' });
  const admission = world.signer.changes.at(-2);
  const tap = world.signer.sign([world.record(1, RACE_START + 9000)], late);
  expect(await captain.replica.receiveFromPeer(bytesOf(tap))).toEqual(['unknownDevice']);
  await captain.replica.receiveFromServer(bytesOf(admission));
  expect(captain.team.handoffs[1].at).toBe(RACE_START + 9000);
});

test('a change in a newer format is stored and has no effect', async () => {
  const { world, runner } = await twoPhones();
  const { teamId, device, secretKey } = world.credentials[0];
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
  const world = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const fast = await world.phone(0);
  const slow = await world.phone(1, { clock: { ...world.clock, now: () => world.clock.now() - 86_400_000 } });
  const drive = (driveMin) => [{ table: 'legs', id: world.legId(1), set: { driveMin } }];
  await slow.replica.receiveFromPeer(bytesOf((await fast.save(drive(30))).change));
  await fast.replica.receiveFromPeer(bytesOf((await slow.save(drive(45))).change));
  expect([fast, slow].map(({ team }) => team.legs[0].driveMin)).toEqual([45, 45]);
});

test('of two edits with one logical timestamp, both phones keep that of the higher device number', async () => {
  const world = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const [low, high] = [await world.phone(0), await world.phone(1)];
  const drive = (driveMin) => [{ table: 'legs', id: world.legId(1), set: { driveMin } }];
  const changes = [(await low.save(drive(30))).change, (await high.save(drive(45))).change];
  expect(changes[0].logicalTimestamp).toBe(changes[1].logicalTimestamp);
  for (const { replica } of [low, high]) await replica.receiveFromPeer(bytesOf(...changes));
  expect([low, high].map(({ team }) => team.legs[0].driveMin)).toEqual([45, 45]);
});

test('a void rolls a change back, erases its body, keeps it out and leaves its number used', async () => {
  const { world, captain, runner } = await twoPhones();
  const { change } = await captain.save([{ table: 'legs', id: world.legId(1), set: { distanceKm: 12 } }]);
  const refusal = world.signer.sign([{ table: 'voids', id: change.id, set: { reason: 'role' } }]);
  const dropped = [];
  captain.replica.subscribe((update) => dropped.push(...update.dropped));
  await captain.replica.receiveFromPeer(bytesOf(refusal));
  expect(dropped).toEqual([{ change, reason: 'role' }]);
  expect(captain.team.legs[0].distanceKm).toBe(8);
  expect([...captain.host.storage.data.keys()].filter((key) => key.endsWith(`/${change.id}`))).toEqual([]);

  await runner.replica.receiveFromPeer(bytesOf(refusal));
  expect(await runner.replica.receiveFromPeer(bytesOf(change))).toEqual(['known']);
  const again = await bootPhone(captain.host);
  expect((await again.save([world.record(1, RACE_START)])).change.seq).toBe(change.seq + 1);
});

test("where two changes share a number, the server's stands and the other is issued again", async () => {
  const { world, runner } = await twoPhones();
  const twin = await world.phone(1);
  const { change: onServer } = await twin.save([world.record(1, RACE_START + 1000)]);
  const { change: local } = await runner.save([world.record(2, RACE_START + 2000)]);
  expect(local.id).toBe(onServer.id);
  await runner.replica.receiveFromServer(bytesOf(onServer));
  expect(runner.team.records.map(({ at }) => at - RACE_START)).toEqual([1000, 2000]);
  expect(runner.replica.listUnsent().map(({ seq }) => seq)).toEqual([local.seq + 1]);
});

test('a tap that reuses the number of a voided change is issued again', async () => {
  const { world, runner } = await twoPhones();
  const { change } = await runner.save([world.record(1, RACE_START + 1000)]);
  const refusal = world.signer.sign([
    { table: 'voids', id: change.id, set: { reason: 'role', stamp: change.logicalTimestamp - 1 } },
    { table: 'voids', id: `${change.device}.${change.seq + 1}`, set: { reason: 'role', stamp: 1 } },
  ]);
  await runner.replica.receiveFromPeer(bytesOf(refusal));
  expect(runner.team.records.map(({ at }) => at)).toEqual([RACE_START + 1000]);
  expect(runner.replica.listUnsent().map(({ seq }) => seq)).toEqual([change.seq + 2]);
});

test('undo leaves alone what a teammate has set since', async () => {
  const world = createTestTeam({ people: [{}, { role: 'captain' }], legs: 1 });
  const [mine, theirs] = [await world.phone(0), await world.phone(1)];
  const edit = (set) => [{ table: 'legs', id: world.legId(1), set }];
  const { change } = await mine.save(edit({ driveMin: 30, gainM: 50 }), 'Saved');
  await theirs.replica.receiveFromPeer(bytesOf(change));
  await mine.replica.receiveFromPeer(bytesOf((await theirs.save(edit({ driveMin: 45 }))).change));
  mine.stores.notices.getState().notices[0].action.run();
  await mine.replica.close();
  expect(mine.team.legs[0]).toMatchObject({ driveMin: 45, gainM: 0 });
});

test('full storage says so, shows nothing unsaved, and works again once there is room', async () => {
  const { world, runner } = await twoPhones();
  runner.host.storage.writesLeft = 0;
  expect(await runner.save([world.record(1, RACE_START)])).toBe(false);
  expect(runner.noticeTexts()).toEqual([expect.stringContaining('storage is full')]);
  expect(runner.team.records).toEqual([]);
  expect((await bootPhone(runner.host)).team.legs).toHaveLength(6);
  runner.host.storage.writesLeft = Infinity;
  await runner.save([world.record(1, RACE_START)]);
  expect(runner.team.records).toHaveLength(1);
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['not text of ours', () => '{"?":'],
  ['one character off', (text) => text.slice(0, 20) + (text[20] === 'A' ? 'B' : 'A') + text.slice(21)],
])('an entry that is %s is reported, costs no other, and is mended by a teammate', async (_, damage) => {
  const { world, runner } = await twoPhones();
  await runner.save([world.record(1, RACE_START + 1000)]);
  const { change } = await runner.save([world.record(2, RACE_START + 2000)]);
  const { data } = runner.host.storage;
  const key = [...data.keys()].find((name) => name.endsWith(`/${change.id}`));
  data.set(key, damage(data.get(key)));

  const again = await bootPhone(runner.host);
  expect(again.noticeTexts()).toEqual([expect.stringContaining('1 saved change is damaged')]);
  expect(again.team.records).toHaveLength(1);
  expect((await again.save([world.record(3, RACE_START + 3000)])).change.seq).toBe(change.seq + 1);
  await again.replica.receiveFromPeer(bytesOf(change));
  const mended = await bootPhone(runner.host);
  expect(mended.team.records).toHaveLength(3);
  expect(mended.noticeTexts()).toEqual([]);
});

test('a key that outlived its log is not used', async () => {
  const { world, runner } = await twoPhones();
  runner.host.storage.data.clear();
  const reinstalled = await bootPhone(runner.host);
  expect(await reinstalled.stores.team.getState().open(world.credentials[1].teamId)).toBe(false);
});

test.each([
  ['a 31 km leg', { distanceKm: 31 }],
  ['NaN', { gainM: NaN }],
  ['a NUL', { note: 'a\0b' }],
])('%s is never signed', async (_, set) => {
  const { world, captain } = await twoPhones();
  expect(await captain.save([{ table: 'legs', id: world.legId(1), set }])).toBe(false);
  expect(captain.replica.listUnsent()).toEqual([]);
});

test('the 401st leg is refused, and a handoff is not', async () => {
  const world = createTestTeam({ legs: 400 });
  const captain = await world.phone(0);
  expect(await captain.save([{ table: 'legs', id: newRow(), set: { position: 401 } }])).toBe(false);
  expect(captain.noticeTexts()).toEqual(['Not saved: a course holds at most 400 legs.']);
  expect(await captain.save([world.record(1, RACE_START)])).toBeTruthy();
});

test('half an emoji is saved as text that any database can hold', async () => {
  const { world, captain } = await twoPhones();
  await captain.save([{ table: 'legs', id: world.legId(1), set: { endName: 'Mill 🏃'.slice(0, -1) } }]);
  expect(captain.team.legs[0].endName).toMatch(/^Mill \ufffd+$/);
});
