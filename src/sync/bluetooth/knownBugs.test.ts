// Faults that users have reported of other Bluetooth apps and of ble-plx.
import { MTUS, PLATFORMS } from '@dev/radio/model';
import { createScene } from '@dev/radio/scene';
import { getTestTeam } from '@dev/radio/trials';
import { seeded } from '@dev/testing/seeded';

/** With `oneWay`, Ben is always the one who connects. */
async function createPair({ oneWay = false, ...options } = {}) {
  const scene = createScene({ team: getTestTeam(2), quick: true });
  const [ana, ben] = await scene.phones((person) => ({ canAdvertise: !oneWay || person === 0, ...options }));
  const exchangeTaps = async (limitSec) => {
    const taps = [await scene.tap(ana, 1), await scene.tap(ben, 2)];
    return scene.waitUntil(() => ana.holds(...taps) && ben.holds(...taps), limitSec);
  };
  return { ...scene, ana, ben, exchangeTaps };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('phones side by side meet, and meet again when either is restarted', async () => {
    const { ana, ben, exchangeTaps } = await createPair({ platform });
    expect(await exchangeTaps()).toBeLessThan(5);
    for (const phone of [ana, ben, ben, ana, ana]) {
      await phone.restart();
      expect(await exchangeTaps()).toBeLessThan(8);
    }
  });

  test('when phones cannot meet, the status says why', async () => {
    const { ana, clock, exchangeTaps } = await createPair({ platform });
    const statusAfter = async (change) => {
      change();
      await clock.advance(100);
      return ana.getStatus();
    };
    expect(await statusAfter(() => ana.handset.setBluetooth(false))).toMatchObject({
      radio: 'off',
      scan: 'off',
    });
    expect(await statusAfter(() => ana.handset.setPermitted(false))).toMatchObject({
      radio: 'denied',
      advertising: 'denied',
    });
    ana.handset.station.isLocationOn = false;
    ana.handset.setPermitted(true);
    const scanError = platform === 'android' ? 'locationOff' : null;
    expect(await statusAfter(() => ana.handset.setBluetooth(true))).toMatchObject({ radio: 'on', scanError });

    ana.handset.station.isLocationOn = true;
    await clock.advance(13_000);
    await exchangeTaps(1);
    expect(ana.getStatus()).toMatchObject({ radio: 'on', advertising: 'on', scanError: null });
  });

  test('a peer whose Bluetooth is off leaves the list', async () => {
    const { ana, ben, waitUntil, exchangeTaps } = await createPair({ platform });
    await exchangeTaps();
    expect(ana.listNearDevices()).toEqual([ben.device]);
    ben.handset.setBluetooth(false);
    await waitUntil(() => ben.listNearDevices().length === 0, 0);
    await waitUntil(() => ana.listNearDevices().length === 0, 16);
  });

  test('what was written out of range arrives, hours and a restart later', async () => {
    const { ana, ben, clock, tap, waitUntil, exchangeTaps } = await createPair({ platform });
    await exchangeTaps();
    await clock.advance(1000);
    ana.handset.moveTo();
    // The link is already dead, and neither phone knows yet.
    const lonely = await tap(ana, 3);
    await clock.advance(2 * 3600_000);
    await ana.restart();
    await clock.advance(100);
    expect(ana.getStatus().unshared).toEqual([lonely.id]);
    ana.handset.moveTo('van');
    await waitUntil(() => ben.holds(lonely) && ana.getStatus().unshared.length === 0, 5);
  });

  test.each([100, 60_000])(
    'changes flow again after Bluetooth is off for %i ms, in either role',
    async (offMs) => {
      const { ana, ben, air, clock, exchangeTaps } = await createPair({ platform, oneWay: true });
      await exchangeTaps();
      for (const { handset } of [ana, ben, ana, ben]) {
        handset.setBluetooth(false);
        await clock.advance(offMs);
        handset.setBluetooth(true);
        expect(await exchangeTaps()).toBeLessThan(10);
        await clock.advance(10_000);
      }
      expect(air.misuses).toEqual([]);
    },
  );

  test('a monitored peer that leaves mid-message throws nothing and leaves no subscription behind', async () => {
    const { ana, ben, air, clock, tap, exchangeTaps } = await createPair({ platform, oneWay: true, mtu: 23 });
    const monitor = jest.spyOn(ben.handset.manager, 'monitorCharacteristicForDevice');
    await exchangeTaps();
    const remove = jest.spyOn(monitor.mock.results[0].value, 'remove');
    await Promise.all([tap(ana, 3), tap(ben, 4)]);
    await clock.advance(70);
    ana.handset.moveTo();
    await clock.advance(30_000);
    expect([remove.mock.calls.length, air.connections.size]).toEqual([1, 0]);
    ana.handset.moveTo('van');
    await exchangeTaps(6);
  });

  test('the MTU does not stick at 23, in either direction', async () => {
    const { ana, ben, air, tap, exchangeTaps } = await createPair({ platform, oneWay: true, mtu: 517 });
    for (let count = 0; count < 10; count++) await Promise.all([tap(ana, 3), tap(ben, 4)]);
    const frames = air.capture();
    await exchangeTaps();
    const largestFrom = ({ handset }) =>
      Math.max(...frames.map(({ from, bytes }) => (from === handset.station ? bytes.length : 0)));
    expect([ana, ben].map(largestFrom)).toEqual([512, 512]);
  });

  test('a refused MTU request only makes the link slower', async () => {
    const { ben, exchangeTaps } = await createPair({ platform, oneWay: true });
    jest.spyOn(ben.handset.manager, 'requestMTUForDevice').mockRejectedValue({ errorCode: 206 });
    expect(await exchangeTaps()).toBeLessThan(6);
  });

  test.each([
    'connectToDevice',
    'discoverAllServicesAndCharacteristicsForDevice',
    'writeCharacteristicWithResponseForDevice',
  ])('a call to %s that hangs is given up and made again', async (call) => {
    const { ben, exchangeTaps } = await createPair({ platform, oneWay: true });
    jest.spyOn(ben.handset.manager, call).mockImplementationOnce(() => new Promise(() => {}));
    expect(await exchangeTaps()).toBeLessThan(18);
  });
});

test.each(MTUS)(
  'at MTU %i, messages just over a frame arrive, and show as sent only once they have',
  async (mtu) => {
    const { ana, ben, air, team, waitUntil, exchangeTaps } = await createPair({ mtu });
    await exchangeTaps();
    await waitUntil(() => ana.getStatus().unshared.length === 0);
    const frames = air.capture();
    const frameBytes = Math.min(mtu - 3, 512);
    const text = Buffer.from(
      seeded(mtu)
        .bytes(500)
        .map((byte) => 32 + (byte % 110)),
    ).toString('latin1');
    const spills = new Set();
    for (
      let length = Math.max(0, Math.floor(0.8 * frameBytes) - 110);
      spills.size < 3 && length < 500;
      length++
    ) {
      const change = await ana.save({
        table: 'legs',
        id: team.legId(1),
        set: { note: text.slice(0, length) },
      });
      await waitUntil(() => ana.getStatus().unshared.length === 0, 2);
      expect(ben.replica.log.get(change.id).bytes).toEqual(change.bytes);
      const spill = frames.findLast(({ from }) => from === ana.handset.station).bytes.length % frameBytes;
      if (spill <= 4) spills.add(spill);
    }
    expect(spills.size).toBe(3);
  },
);

test('hundreds of long messages cross one link whole, well past any 8-bit counter', async () => {
  const { ana, ben, air, tap, waitUntil, exchangeTaps } = await createPair({ mtu: 23, oneWay: true });
  await exchangeTaps();
  const [link] = air.connections;
  for (let count = 0; count < 300; count++) {
    const change = await tap(ana, 1);
    await waitUntil(() => ben.holds(change), 1);
    expect(ben.replica.log.get(change.id).bytes).toEqual(change.bytes);
  }
  expect(air.connections.has(link)).toBe(true);
});

test.each([0, 2, 5, 6])(
  'a frame lost in silence on a live link (number %i) is noticed and made good',
  async (lost) => {
    const { ana, ben, air, clock, tap, waitUntil, exchangeTaps } = await createPair({ mtu: 23 });
    await exchangeTaps();
    await clock.advance(1000);
    let count = 0;
    air.interfere(({ bytes }) => (count++ === lost ? [] : [bytes]));
    const change = await tap(ana, 3);
    await clock.advance(1000);
    expect(ana.getStatus().unshared).toEqual([change.id]);
    await waitUntil(() => ben.holds(change) && ana.getStatus().unshared.length === 0, 20);
  },
);
