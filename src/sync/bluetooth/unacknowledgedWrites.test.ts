import { createScene } from '@dev/radio/scene';
import { getTestTeam } from '@dev/radio/trials';

const stallForever = () => new Promise(() => {});

/** Only `central` can connect, and it holds a tap that `peripheral` lacks. */
async function createPair({ mtu = 23 } = {}) {
  const scene = createScene({ team: getTestTeam(2), quick: true });
  const [central, peripheral] = await scene.phones((person) => ({ mtu, canAdvertise: person === 1 }));
  const { manager } = central.handset;
  const tap = await scene.tap(central, 1);
  return {
    scene,
    central,
    peripheral,
    manager,
    unacknowledgedWrite: jest.spyOn(manager, 'writeCharacteristicWithoutResponseForDevice'),
    measureDeliverySec: (change = tap) => scene.waitUntil(() => peripheral.holds(change)),
  };
}

test('at MTU 23, only the last frame of a message is acknowledged', async () => {
  const { scene, central, manager, unacknowledgedWrite, measureDeliverySec } = await createPair();
  await measureDeliverySec();
  await scene.clock.advance(1000);
  unacknowledgedWrite.mockClear();
  const acknowledgedWrite = jest.spyOn(manager, 'writeCharacteristicWithResponseForDevice');
  await measureDeliverySec(await scene.tap(central, 2));
  expect([unacknowledgedWrite.mock.calls.length, acknowledgedWrite.mock.calls.length]).toEqual([5, 1]);
});

test('at MTU 185, every frame is acknowledged', async () => {
  const { scene, central, unacknowledgedWrite, measureDeliverySec } = await createPair({ mtu: 185 });
  for (let exchange = 2; exchange <= 6; exchange++) await scene.tap(central, exchange);
  await measureDeliverySec();
  expect(unacknowledgedWrite).not.toHaveBeenCalled();
});

test('a characteristic without the property, as in release 1.0.0, gets only acknowledged writes', async () => {
  const { manager, unacknowledgedWrite, measureDeliverySec } = await createPair();
  const write = manager.writeCharacteristicWithResponseForDevice;
  manager.writeCharacteristicWithResponseForDevice = (...args) =>
    write(...args).then(() => ({ isWritableWithoutResponse: false }));
  await measureDeliverySec();
  expect(unacknowledgedWrite).not.toHaveBeenCalled();
});

describe.each([
  ['open', false],
  ['locked', true],
])('an iPhone that is %s delivers its tap', (_, isLocked) => {
  test.each([
    ['stalls', stallForever],
    ['is dropped', async () => ({ isWritableWithoutResponse: true })],
    ['is rejected', () => Promise.reject({ errorCode: 401 })],
  ])('if every unacknowledged write %s', async (_, write) => {
    const { central, unacknowledgedWrite, measureDeliverySec } = await createPair();
    unacknowledgedWrite.mockImplementation(write);
    central.handset.setLocked(isLocked);
    expect(await measureDeliverySec()).toBeLessThan(20);
    expect(unacknowledgedWrite).toHaveBeenCalled();
  });
});

test.each([5, 6, 7, 8])(
  'a locked central gets its peer’s tap if unacknowledged writes stall after %i',
  async (writeCount) => {
    const scene = createScene({ team: getTestTeam(2), quick: true });
    const [central, peripheral] = await scene.phones((person) => ({ mtu: 23, canAdvertise: person === 1 }));
    const tap = await scene.tap(peripheral, 1);
    const { manager } = central.handset;
    const write = manager.writeCharacteristicWithoutResponseForDevice;
    let writeIndex = 0;
    manager.writeCharacteristicWithoutResponseForDevice = (...args) =>
      writeIndex++ < writeCount ? write(...args) : stallForever();
    for (const { handset } of [central, peripheral]) handset.setLocked(true);
    expect(await scene.waitUntil(() => central.holds(tap))).toBeLessThan(20);
  },
);

test('a connection closes although its goodbye is queued behind a stalled write', async () => {
  const { scene, central, unacknowledgedWrite, measureDeliverySec } = await createPair();
  await measureDeliverySec();
  unacknowledgedWrite.mockImplementation(stallForever);
  await scene.tap(central, 2);
  await scene.clock.advance(1000);
  central.sync.stop();
  await scene.clock.advance(10_000);
  expect(scene.air.connections.size).toBe(0);
});

test('a locked central detects with its next tap that the peer’s app has restarted', async () => {
  const { scene, central, peripheral, measureDeliverySec } = await createPair();
  await measureDeliverySec();
  central.handset.setLocked(true);
  await peripheral.restart();
  expect(await measureDeliverySec(await scene.tap(central, 2))).toBeLessThan(5);
});
