import { deflateRawSync, inflateRawSync, constants } from 'node:zlib';
import { connectAs, connectRaw } from '@dev/radio/rogue';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { seeded } from '@dev/testing/seeded';
import { createTestTeam } from '@dev/testing/testTeam';
import { signChange } from '@shared/change';
import { newRow } from '@shared/ids';
import { limits } from '@shared/limits';
import { MAX_BATCH_CHANGES, packBatch } from './batches';
import { splitIntoFrames } from './framing';
import { createInventory } from './inventory';
import { OFFER_LIMITS } from './offers';

const ASK_FOR_ALL = { kind: 'ranges', isFinal: true, ranges: [] };
const listReceivedKinds = ({ received }) => received.map(({ kind }) => kind);
const revocation = (team, { device }) =>
  team.signer.sign([{ table: 'devices', id: String(device), set: { revoked: true } }]);

/** A van lead's phone, and the keys of the captain and of a runner. */
async function setUp() {
  const scene = createScene({ people: 4 });
  const victim = await scene.phone(2, { mtu: 517 });
  const [captain, runner] = scene.team.credentials;

  /** It has stored nothing from the rogue, and still syncs with an honest phone. */
  async function expectUnharmed(
    held = victim.replica.log.changes.filter(({ id }) => !victim.replica.log.unconfirmed.has(id)),
  ) {
    expect(victim.replica.log.changes).toEqual(held);
    const tap = await scene.tap(await scene.phone(3, { download: held }), 1);
    await scene.waitUntil(() => victim.holds(tap), 10);
  }
  return { scene, team: scene.team, victim, captain, runner, expectUnharmed };
}

describe('who is rejected', () => {
  test('another team’s phones are never connected to', async () => {
    const { scene, victim } = await setUp();
    const others = createTestTeam({ seed: 2, people: 1 });
    await scene.phone(0, { credentials: others.credentials[0], download: others.signer.changes });
    const frames = scene.air.capture();
    await scene.clock.advance(60_000);
    expect([frames, victim.getStatus().peers]).toEqual([[], []]);
  });

  test('a stranger who connects to the team’s service gets an ephemeral key and nothing else', async () => {
    const { scene, victim, runner, expectUnharmed } = await setUp();
    const frames = scene.air.capture();
    const stranger = await connectAs(scene, victim, { ...runner, teamSecret: seeded('guess').bytes(32) });
    expect([stranger.closeReason, frames.map(({ bytes }) => bytes.length), victim.getStatus().peers]).toEqual(
      ['broken', [50], []],
    );
    await expectUnharmed();
  });

  test.each([
    [
      'a teammate’s number with the wrong key',
      ({ captain, runner }) => ({ ...runner, device: captain.device }),
    ],
    ['the phone’s own number and key', ({ victim }) => victim.replica.credentials],
  ])('the team’s secret with %s', async (_, disguise) => {
    const stage = await setUp();
    const rogue = await connectAs(stage.scene, stage.victim, disguise(stage));
    expect([rogue.closeReason, listReceivedKinds(rogue), stage.victim.getStatus().peers]).toEqual([
      'refused',
      ['hello'],
      [],
    ]);
  });

  test('a registration that the server did not sign', async () => {
    const { scene, victim, runner } = await setUp();
    const { signer } = createTestTeam({ seed: 2, people: 8 });
    const { device, secretKey } = signer.addMember({
      name: 'Mallory',
      role: 'captain',
      van: 1,
      platform: 'ios',
    });
    const registration = signChange(signer.changes.at(-2), runner.teamId, secretKey);
    const rogue = await connectAs(scene, victim, { ...runner, device, secretKey });
    await rogue.send({ kind: 'registration', change: registration.bytes });
    expect([rogue.closeReason, listReceivedKinds(rogue)]).toEqual([
      'refused',
      ['hello', 'registrationRequest'],
    ]);
    expect(victim.replica.team.devices.has(device)).toBe(false);
  });

  test('a phone that asks for changes before it has proved itself', async () => {
    const { scene, victim, runner } = await setUp();
    const rogue = await connectAs(scene, victim, { ...runner, device: 99 });
    await rogue.send({ kind: 'digest', digest: new Uint8Array(8) }, ASK_FOR_ALL);
    expect([rogue.closeReason, listReceivedKinds(rogue)]).toEqual([
      'broken',
      ['hello', 'registrationRequest'],
    ]);
  });

  test('a revoked device, though the same request was answered before its revocation', async () => {
    const { scene, team, victim, runner } = await setUp();
    const before = await connectAs(scene, victim, runner);
    await before.send(ASK_FOR_ALL);
    expect(listReceivedKinds(before)).toEqual(['hello', 'batch']);

    await victim.replica.receiveFromServer([revocation(team, runner).bytes]);
    const after = await connectAs(scene, victim, runner);
    await after.send(ASK_FOR_ALL);
    expect([before.closeReason, after.closeReason, listReceivedKinds(after)]).toEqual([
      'refused',
      'refused',
      ['hello'],
    ]);
  });

  test('a revocation spreads by Bluetooth and closes every open link to that device', async () => {
    const scene = createScene({ people: 3 });
    const [online, offline, revoked] = await scene.phones();
    await scene.waitUntil(
      () => revoked.listNearDevices().length === 2 && online.listNearDevices().length === 2,
    );
    await online.replica.receiveFromServer([revocation(scene.team, revoked).bytes]);
    await scene.clock.advance(1000);
    const [ours, theirs] = [await scene.tap(offline, 1), await scene.tap(revoked, 2)];
    const frames = scene.air.capture();
    await scene.clock.advance(120_000);

    expect([online.holds(ours), revoked.holds(ours), offline.holds(theirs)]).toEqual([true, false, false]);
    expect(offline.getStatus().peers.map(({ device }) => device)).toEqual([online.device]);
    expect(revoked.listNearDevices()).toEqual([]);
    expect(new Set(frames.map(({ connection }) => connection)).size).toBeLessThan(16);
  });
});

describe('which changes are rejected', () => {
  test('a runner’s edit of the course has no effect and is not queued for the server', async () => {
    const { scene, team, victim, runner } = await setUp();
    const edit = team.signer.sign([{ table: 'legs', id: team.legId(1), set: { distanceKm: 1 } }], runner);
    const tap = team.signer.sign([team.record(1, scene.clock.now())], runner);
    await (await connectAs(scene, victim, runner)).sendChanges(edit, tap);
    expect(victim.replica.team.legs[0].distanceKm).toBe(8);
    expect(victim.replica.listUnsent().map(({ id }) => id)).toEqual([tap.id]);
  });

  test.each([
    ['the captain', 1],
    ['the server', 0],
  ])('a change forged in the name of %s, which does not use up its number', async (_, device) => {
    const { scene, team, victim, captain, runner, expectUnharmed } = await setUp();
    const held = [...victim.replica.log.changes];
    const real = team.signer.sign(
      [{ table: 'legs', id: newRow(), set: { position: 37 } }],
      device ? captain : undefined,
    );
    const rogue = await connectAs(scene, victim, runner);
    await rogue.sendChanges(signChange(real, runner.teamId, runner.secretKey));
    expect(rogue.closeReason).toBe('broken');
    await expectUnharmed(held);
    await scene.phone(0);
    await scene.waitUntil(() => victim.holds(real));
  });
});

describe('which bytes are rejected', () => {
  const bomb = Uint8Array.from([1, ...new Uint8Array(64), ...deflateRawSync(Buffer.alloc(100_000_000))]);

  test.each([
    ['a batch that inflates to 100 MB', { kind: 'batch', packed: bomb }],
    [
      'a chunk of a gigabyte change',
      { kind: 'chunk', id: '2.9', total: 2 ** 30, offset: 0, part: new Uint8Array(9) },
    ],
    ['ranges that run backwards', { ...ASK_FOR_ALL, ranges: [[9, 1]] }],
    ['an answer to nothing', { kind: 'stored' }],
    ['a field of the wrong type', { kind: 'digest', digest: 'text' }],
    ['a message longer than any that is needed', { kind: 'batch', packed: new Uint8Array(200_000) }],
  ])('from a teammate: %s', async (_, message) => {
    const { scene, victim, runner, expectUnharmed } = await setUp();
    const rogue = await connectAs(scene, victim, runner);
    await rogue.send(message);
    await scene.waitUntil(() => rogue.closeReason !== null, 15);
    expect(rogue.closeReason).toBe('broken');
    await expectUnharmed();
  });

  test('a claim to hold quadrillions of changes costs nothing', async () => {
    const { scene, victim, runner, expectUnharmed } = await setUp();
    const rogue = await connectAs(scene, victim, runner);
    await rogue.send({ ...ASK_FOR_ALL, ranges: Array(100).fill(2 ** 52) });
    expect(listReceivedKinds(rogue)).toEqual(['hello']);
    await expectUnharmed();
  });

  test.each([
    ['a length of 4 GB', [Uint8Array.of(0xce, 255, 255, 255, 255)], 0.2],
    ['a length that only a teammate may use', splitIntoFrames(new Uint8Array(5000), 512).slice(0, 1), 0.2],
    ['a handshake of random bytes', splitIntoFrames(seeded(1).bytes(49), 512), 0.2],
    ['a key of all zeros', splitIntoFrames(new Uint8Array(49), 512), 0.2],
    ['an empty frame', [new Uint8Array()], 0.2],
    ['half a message', splitIntoFrames(new Uint8Array(49), 20).slice(0, 1), 11],
    ['silence', [], 11],
    ...[1, 2, 3, 4, 5].map((seed) => [
      `random frames (${seed})`,
      splitIntoFrames(seeded(seed).bytes(4000), 512).slice(1),
      0.5,
    ]),
  ])('from a stranger: %s', async (_, frames, withinSec) => {
    const { scene, victim, expectUnharmed } = await setUp();
    const lengths = [];
    let pipe;
    await connectRaw(scene, victim, (opened) => {
      pipe = opened;
      return { onFrame: ({ length }) => lengths.push(length), onClose() {} };
    });
    frames.forEach(pipe.send);
    await scene.waitUntil(() => lengths.length === 2, withinSec);
    await expectUnharmed();
    // The ephemeral key, then the one byte that says "hang up".
    expect(lengths).toEqual([50, 1]);
  });

  test('a crowd of silent callers does not keep a teammate out', async () => {
    const { scene, victim, expectUnharmed } = await setUp();
    const hush = () => ({ onFrame() {}, onClose() {} });
    const atOnce = { ...scene, clock: { advance: async () => {} } };
    await scene.clock.advance(100);
    for (let count = 0; count < 16; count++) await connectRaw(atOnce, victim, hush);
    await scene.waitUntil(() => scene.air.connections.size === 16);
    await expectUnharmed();
  });

  const flipped = (bytes, at) => bytes.map((byte, index) => (index === at % bytes.length ? byte ^ 4 : byte));

  test.each([
    ['altered', (bytes, count) => [flipped(bytes, count * 7)]],
    ['replayed', (bytes) => [bytes, bytes]],
  ])('whichever frame of a meeting is %s, that link ends and the next one delivers', async (_, spoil) => {
    const team = createTestTeam({ people: 2 });
    for (let target = 0; target < 9; target++) {
      const scene = createScene({ team });
      const [ana, ben] = await scene.phones((person) => ({ canAdvertise: person === 0 }));
      const tap = await scene.tap(ana, 1);
      let count = 0;
      let spoiled = null;
      scene.air.interfere(({ bytes, connection }) => {
        if (count++ !== target) return [bytes];
        spoiled = connection;
        return spoil(bytes, count);
      });
      await scene.waitUntil(() => spoiled !== null);
      await scene.waitUntil(() => !scene.air.connections.has(spoiled), 2);
      await scene.waitUntil(() => areAllSynced([ana, ben]), 5);
      expect(ben.replica.log.get(tap.id).bytes).toEqual(tap.bytes);
    }
  });

  test('a whole recorded meeting, played to another phone', async () => {
    const { scene, victim, expectUnharmed } = await setUp();
    const ana = await scene.phone(0, { place: 'road' });
    const ben = await scene.phone(1, { place: 'road', canAdvertise: false });
    const frames = scene.air.capture();
    await scene.tap(ben, 1);
    await scene.waitUntil(() => areAllSynced([ana, ben]));
    const recording = frames.filter(({ from }) => from === ben.handset.station);

    await connectRaw(scene, victim, (pipe) => ({
      onFrame: () => recording.splice(0).forEach(({ bytes }) => pipe.send(bytes)),
      onClose() {},
    }));
    expect([recording, victim.getStatus().peers]).toEqual([[], []]);
    await expectUnharmed();
  });
});

describe('the runs of change numbers that a link remembers', () => {
  const { offeredCount } = OFFER_LIMITS;
  /** No two are consecutive, so each is a run of its own. */
  const listOddSeqs = (startIndex, count) =>
    Array.from({ length: count }, (_, index) => 2 * (startIndex + index) + 1);
  const buildOffer = (seqs) => ({ kind: 'offer', runs: seqs.flatMap((seq) => [999, seq, 1]) });
  const buildRanges = (runCount) => ({
    ...ASK_FOR_ALL,
    ranges: [[999, ...listOddSeqs(0, runCount).flatMap((seq) => [seq, seq])]],
  });

  async function connectRogue() {
    const { scene, victim, runner } = await setUp();
    const rogue = await connectAs(scene, victim, runner);
    async function sendAndAwaitResponse(message) {
      const receivedCount = rogue.received.length;
      await rogue.send(message);
      await scene.waitUntil(() => rogue.received.length > receivedCount || rogue.closeReason !== null);
    }
    const packed = packBatch([victim.replica.log.get('0.2').bytes]);
    /** Responses to the accepts of a full offer, each with a change that was not offered. */
    const heldBatches = Array(offeredCount / MAX_BATCH_CHANGES).fill({ kind: 'acceptedBatch', packed });
    return { victim, runner, rogue, heldBatches, sendAndAwaitResponse };
  }

  test.each([
    ['', false],
    [', though a matching digest precedes each', true],
  ])('offers that are never delivered close the link past the limit%s', async (_, sendsDigests) => {
    const { victim, rogue, heldBatches } = await connectRogue();
    const digest = { kind: 'digest', digest: createInventory(victim.replica.log).getDigest() };
    const closeReasons = [];
    for (let count = 0; count <= limits.changes; count += offeredCount) {
      if (sendsDigests) await rogue.send(digest);
      await rogue.send(buildOffer(listOddSeqs(count, offeredCount)), ...heldBatches);
      closeReasons.push(rogue.closeReason);
    }
    expect(closeReasons.slice(-2)).toEqual([null, 'broken']);
  });

  test('an undelivered offer that is repeated is not accepted again', async () => {
    const { rogue, heldBatches } = await connectRogue();
    const offer = buildOffer(listOddSeqs(0, offeredCount));
    await rogue.send(offer, ...heldBatches);
    await rogue.send(offer);
    expect(rogue.received.findLast(({ kind }) => kind === 'accept').count).toBe(0);
  });

  test('tombstones in a change that is not verified, since its number is held, close the link past the limit', async () => {
    const { victim, runner, rogue, sendAndAwaitResponse } = await connectRogue();
    const closeReasons = [];
    for (const startIndex of [0, 4000, 8000]) {
      const patches = listOddSeqs(startIndex, 4000).map((seq) => ({
        table: 'voids',
        id: `999.${seq}`,
        set: { reason: 'erased' },
      }));
      const draft = { ...victim.replica.log.get('0.1'), patches };
      const { bytes } = signChange(draft, runner.teamId, runner.secretKey);
      await sendAndAwaitResponse({ kind: 'batch', packed: packBatch([bytes]) });
      closeReasons.push(rogue.closeReason);
    }
    expect(closeReasons).toEqual([null, null, 'broken']);
  });

  test.each([
    [limits.changes, null],
    [limits.changes + 1, 'broken'],
  ])('ranges of %i runs give the close reason %s', async (runCount, expected) => {
    const { rogue, sendAndAwaitResponse } = await connectRogue();
    await sendAndAwaitResponse(buildRanges(runCount));
    expect(rogue.closeReason).toBe(expected);
  });
});

test('captured traffic holds no name, no fitness value, and no part of any change or key', async () => {
  const effort = { distanceKm: 21.097, durationSec: 6543, runDate: '2027-05-16' };
  const team = createTestTeam({ people: [{ name: 'Philippa Okonkwo', effort }, {}] });
  const scene = createScene({ team });
  const frames = scene.air.capture();
  const phones = [await scene.phone(0), await scene.phone(1, { download: [] })];
  await scene.waitUntil(() => areAllSynced(phones));
  expect(phones[1].replica.team.members[0]).toMatchObject({ name: 'Philippa Okonkwo', fitness: effort });

  const streams = phones.map(({ handset }) =>
    Buffer.concat(frames.filter(({ from }) => from === handset.station).map(({ bytes }) => bytes)),
  );
  // Deflating alone would hide a name from a plain search, so try to inflate from every offset too.
  const inflated = streams.flatMap((stream) =>
    [...stream.keys()].flatMap((offset) => {
      try {
        return inflateRawSync(stream.subarray(offset), {
          finishFlush: constants.Z_SYNC_FLUSH,
          dictionary: Buffer.alloc(64),
        });
      } catch {
        return [];
      }
    }),
  );
  const overheard = Buffer.concat([...streams, ...inflated]);
  const slices = team.signer.changes.flatMap(({ bytes }) =>
    [...bytes.keys()].slice(0, -7).map((from) => bytes.subarray(from, from + 8)),
  );
  const secrets = ['Philippa', 'Okonkwo', 'Night Owls', effort.runDate, ...slices];
  expect(secrets.filter((secret) => overheard.includes(secret))).toEqual([]);
});
