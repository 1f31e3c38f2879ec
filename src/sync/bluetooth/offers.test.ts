import { connectAs } from '@dev/radio/rogue';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { countBytes } from '@dev/radio/wireCounts';
import { packRuns, unpackRuns } from './offers';

/** Three linked phones hold 60 taps that the receiver, which is out of range, lacks. All have MTU 23. */
async function createBacklog() {
  const scene = createScene({ people: 4, quick: true });
  const phones = await scene.phones((person) => ({
    platform: 'android',
    mtu: 23,
    place: person === 3 ? 'road' : 'van',
  }));
  const taps = [];
  for (let index = 0; index < 60; index++) taps.push(await scene.tap(phones[0], 1));
  await scene.clock.advance(60_000);
  return { scene, phones, taps, receiver: phones[3] };
}

async function connectWithoutOffers() {
  const scene = createScene();
  return connectAs(scene, await scene.phone(0, { mtu: 23 }), scene.team.credentials[1]);
}

test('runs keep the number with the highest priority first', () => {
  const numbers = [9, 7, 8].map((seq) => ({ device: 2, seq }));
  expect(unpackRuns(packRuns(numbers))).toEqual(numbers);
});

test('three phones share the sending of one backlog', async () => {
  const { scene, phones, taps, receiver } = await createBacklog();
  const frames = scene.air.capture();
  receiver.handset.moveTo('van');
  await scene.waitUntil(() => areAllSynced(phones));
  const sentFrames = frames.filter(({ from }) => from !== receiver.handset.station);
  expect(countBytes(sentFrames)).toBeLessThan(1.4 * countBytes(taps));
});

test('the latest tap is in the first accepted batch', async () => {
  const { scene, taps, receiver } = await createBacklog();
  receiver.handset.moveTo('van');
  await scene.waitUntil(() => receiver.replica.team.records.length > 0);
  expect(receiver.holds(taps.at(-1))).toBe(true);
});

test.each([0, 1, 2])(
  'with no heartbeat, the others deliver what was accepted from phone %i after it leaves',
  async (index) => {
    const { scene, phones, taps, receiver } = await createBacklog();
    receiver.handset.moveTo('van');
    await scene.waitUntil(() => receiver.replica.team.records.length >= 40);
    phones.forEach(({ handset }) => handset.setLocked(true));
    phones[index].handset.moveTo('road');
    expect(await scene.waitUntil(() => receiver.holds(...taps))).toBeLessThan(10);
  },
);

test('a peer that has not requested offers, such as release 1.0.0, gets batches', async () => {
  const peer = await connectWithoutOffers();
  await peer.send(
    { kind: 'info', clock: 0, linkCount: 3, isHidden: false },
    { kind: 'ranges', isFinal: true, ranges: [] },
  );
  await peer.send();
  expect(peer.received.at(-1).kind).toBe('batch');
});

test('an offer of too many numbers closes the link', async () => {
  const peer = await connectWithoutOffers();
  await peer.send({ kind: 'offer', runs: [1, 1, 2 ** 40] });
  expect(peer.closeReason).toBe('broken');
});
