import { connectAs } from '@dev/radio/rogue';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { countBytes } from '@dev/radio/wireCounts';
import { registersDevice } from '../changeLog';
import { groupIntoRuns, packRuns, unpackRuns } from './offers';
import { addNumbers, hasNumber, packRanges, unpackRanges } from './ranges';

/** Three linked phones hold 60 taps that the receiver, which is out of range, lacks. */
async function createBacklog(mtu = 23) {
  const scene = createScene({ people: 4, quick: true, slow: true });
  const phones = await scene.phones((person) => ({
    platform: 'android',
    mtu,
    place: person === 3 ? 'road' : 'van',
  }));
  const taps = [];
  for (let index = 0; index < 60; index++) taps.push(await scene.tap(phones[0], 1));
  await scene.clock.advance(60_000);
  const receiver = phones[3];

  async function startTransfer(recordCount) {
    receiver.handset.moveTo('van');
    await scene.waitUntil(() => receiver.replica.team.records.length >= recordCount);
  }
  const stopHeartbeats = () => phones.forEach(({ handset }) => handset.setLocked(true));
  return { scene, phones, taps, receiver, startTransfer, stopHeartbeats };
}

/** Connects a scripted peer that lacks three taps. */
async function connectScriptedPeer({ requestsOffers }) {
  const scene = createScene();
  const phone = await scene.phone(0);
  const ranges = packRanges(addNumbers(new Map(), phone.replica.log.changes));
  for (const exchange of [1, 2, 3]) await scene.tap(phone, exchange);
  const peer = await connectAs(scene, phone, scene.team.credentials[1]);
  await peer.send(
    { kind: 'info', clock: 0, linkCount: 3, isHidden: false, requestsOffers },
    { kind: 'ranges', isFinal: true, ranges },
  );
  return peer;
}

test('runs keep the number with the highest priority first', () => {
  const numbers = [9, 7, 8].map((seq) => ({ device: 2, seq }));
  expect(unpackRuns(packRuns(groupIntoRuns(numbers)))).toEqual(numbers);
});

test.each([23, 185])('at MTU %i, three phones share the sending of one backlog', async (mtu) => {
  const { scene, phones, taps, receiver } = await createBacklog(mtu);
  const frames = scene.air.capture();
  receiver.handset.moveTo('van');
  await scene.waitUntil(() => areAllSynced(phones));
  const sentFrames = frames.filter(({ from }) => from !== receiver.handset.station);
  expect(countBytes(sentFrames)).toBeLessThan(1.4 * countBytes(taps));
});

test('the latest tap is in the first accepted batch', async () => {
  const { taps, receiver, startTransfer } = await createBacklog();
  await startTransfer(1);
  expect(receiver.holds(taps.at(-1))).toBe(true);
});

test('a new tap overtakes an open offer', async () => {
  const { scene, phones, taps, receiver, startTransfer } = await createBacklog();
  await startTransfer(12);
  const newTap = await scene.tap(phones[0], 2);
  await scene.waitUntil(() => receiver.holds(newTap));
  expect(receiver.holds(...taps)).toBe(false);
});

test.each([0, 1, 2])(
  'with no heartbeat, the others deliver what was accepted from phone %i after it leaves',
  async (index) => {
    const { scene, phones, taps, receiver, startTransfer, stopHeartbeats } = await createBacklog();
    await startTransfer(30);
    stopHeartbeats();
    phones[index].handset.moveTo('road');
    expect(await scene.waitUntil(() => receiver.holds(...taps))).toBeLessThan(10);
  },
);

describe('accepted taps that arrive before their author’s registration, with no heartbeat', () => {
  /** `receiver` is linked to a scripted peer. It lacks the taps of a new teammate, which `sender` holds. */
  async function createUnregisteredTaps({ senderHoldsRegistration }) {
    const scene = createScene({ people: 3 });
    const { signer, record, credentials } = scene.team;
    const receiver = await scene.phone(0, { platform: 'android' });
    const author = signer.addMember({ name: 'Dee', role: 'runner', van: 1, platform: 'ios' });
    const registration = signer.changes.find((change) => registersDevice(change, author.device));
    const taps = [1, 2, 3].map((exchange) => signer.sign([record(exchange, scene.clock.now())], author));
    const download = signer.changes.filter((change) => senderHoldsRegistration || change !== registration);
    const sender = await scene.phone(1, { platform: 'android', place: 'road', download });
    const scriptedPeer = await connectAs(scene, receiver, credentials[2]);
    for (const { handset } of [receiver, sender]) handset.setLocked(true);
    return { scene, receiver, sender, scriptedPeer, registration, taps };
  }

  test('are stored although the link that was to deliver the registration times out', async () => {
    const { scene, receiver, sender, scriptedPeer, registration, taps } = await createUnregisteredTaps({
      senderHoldsRegistration: true,
    });
    await scriptedPeer.send({ kind: 'offer', runs: packRuns([[registration]]) });
    sender.handset.moveTo('van');
    expect(await scene.waitUntil(() => receiver.holds(...taps))).toBeLessThan(15);
  });

  test('are not downloaded in a loop if no peer holds the registration', async () => {
    const { scene, sender, scriptedPeer } = await createUnregisteredTaps({
      senderHoldsRegistration: false,
    });
    const ranges = packRanges(addNumbers(new Map(), scene.team.signer.changes));
    await scriptedPeer.send({ kind: 'ranges', isFinal: false, ranges });
    sender.handset.moveTo('van');
    await scene.clock.advance(30_000);
    const frames = scene.air.capture();
    await scene.clock.advance(10_000);
    expect([frames.length, scriptedPeer.closeReason]).toEqual([0, null]);
  });
});

describe('what a sender believes that the receiver holds', () => {
  function countConfirmedTaps({ phones, receiver, taps }) {
    const { heldRanges } = phones[0].getStatus().peers.find(({ device }) => device === receiver.device);
    return taps.filter((tap) => hasNumber(unpackRanges(heldRanges), tap)).length;
  }

  test('includes the accepted changes, with no heartbeat', async () => {
    const fixture = await createBacklog();
    await fixture.startTransfer(30);
    fixture.stopHeartbeats();
    await fixture.scene.clock.advance(10_000);
    expect(countConfirmedTaps(fixture)).toBe(60);
  });

  test('excludes the accepted changes that it could not store', async () => {
    const fixture = await createBacklog();
    await fixture.startTransfer(30);
    fixture.receiver.storage.writesLeft = 0;
    await fixture.scene.clock.advance(20_000);
    expect(countConfirmedTaps(fixture)).toBeLessThan(40);
  });
});

describe('a receiver whose storage is full', () => {
  test('does not download the backlog in a loop', async () => {
    const { scene, receiver, startTransfer, stopHeartbeats } = await createBacklog();
    await startTransfer(30);
    stopHeartbeats();
    receiver.storage.writesLeft = 0;
    await scene.clock.advance(60_000);
    const frames = scene.air.capture();
    await scene.clock.advance(60_000);
    expect(frames).toHaveLength(0);
  });

  test('gets the backlog once it has room', async () => {
    const { scene, taps, receiver, startTransfer } = await createBacklog();
    await startTransfer(30);
    receiver.storage.writesLeft = 0;
    await scene.clock.advance(20_000);
    receiver.storage.writesLeft = Infinity;
    expect(await scene.waitUntil(() => receiver.holds(...taps))).toBeLessThan(20);
  });
});

test('a peer that requests offers gets one', async () => {
  const peer = await connectScriptedPeer({ requestsOffers: true });
  expect(peer.received.at(-1).kind).toBe('offer');
});

test('a peer that has not requested offers, such as release 1.0.0, gets batches', async () => {
  const peer = await connectScriptedPeer({ requestsOffers: undefined });
  expect(peer.received.at(-1).kind).toBe('batch');
});

test.each([
  ['an offer of too many numbers', { kind: 'offer', runs: [1, 1, 2 ** 40] }],
  ['an accept past the end of the offer', { kind: 'accept', index: 2, count: 2 }],
])('%s closes the link', async (_, message) => {
  const peer = await connectScriptedPeer({ requestsOffers: true });
  await peer.send(message);
  expect(peer.closeReason).toBe('broken');
});
