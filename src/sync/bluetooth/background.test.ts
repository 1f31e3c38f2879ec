import { PLATFORMS } from '@dev/radio/model';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { getTestTeam, pairings } from '@dev/radio/trials';
import { rowId } from '@shared/ids';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';

const FINISH = 36;

/** Two phones that linked while open, and have been locked for long enough to be suspended. */
async function createLockedPair(pairing, options = () => ({})) {
  const scene = createScene({ team: getTestTeam(2), quick: true });
  const phones = await scene.phones((person) => ({ platform: pairing[person], ...options(person) }));
  await scene.clock.advance(15_000);
  for (const { handset } of phones) handset.setLocked(true);
  await scene.clock.advance(30_000);
  return { ...scene, phones };
}

/** Only the first phone advertises, so it is the peripheral. */
const createIphonesWithFixedRoles = () =>
  createLockedPair(pairings.Iphones, (person) => ({ canAdvertise: person === 0 }));

describe.each(Object.values(pairings))('locked %s and %s', (...pairing) => {
  test('send no frames on an idle link', async () => {
    const { air, clock } = await createLockedPair(pairing);
    const frames = air.capture();
    await clock.advance(4 * MINUTE_MS);
    expect([frames.length, air.connections.size]).toEqual([0, 1]);
  });

  test('close their link after the finish', async () => {
    const { air, clock, tap, phones } = await createLockedPair(pairing);
    await tap(phones[0], FINISH);
    await clock.advance(HOUR_MS + MINUTE_MS);
    expect(areAllSynced(phones)).toBe(true);
    expect(air.connections.size).toBe(0);
  });

  test('stay linked when a finish tap is undone', async () => {
    const { clock, tap, waitUntil, phones } = await createLockedPair(pairing);
    const finish = await tap(phones[0], FINISH);
    await clock.advance(5000);
    await phones[0].save({ table: 'handoffs', id: rowId(finish), set: { deleted: true } });
    await clock.advance(2 * HOUR_MS);
    await tap(phones[0], 35);
    expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(5);
  });
});

describe.each([
  ['peripheral', 0],
  ['central', 1],
])('an iPhone that is evicted as the %s', (_, evictedIndex) => {
  test('is relaunched by the next tap, and stores it', async () => {
    const { tap, waitUntil, phones } = await createIphonesWithFixedRoles();
    phones[evictedIndex].handset.evict();
    await tap(phones[1 - evictedIndex], 1);
    expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(10);
  });

  test('while out of range relinks on its return', async () => {
    const { clock, tap, waitUntil, phones } = await createIphonesWithFixedRoles();
    const { handset } = phones[evictedIndex];
    handset.moveTo('road');
    await clock.advance(MINUTE_MS);
    handset.evict();
    await tap(phones[1 - evictedIndex], 1);
    handset.moveTo('van');
    expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(10);
  });

  test('releases the radio if it is relaunched outside race hours', async () => {
    const { clock, phones } = await createIphonesWithFixedRoles();
    const { handset } = phones[evictedIndex];
    handset.evict();
    handset.setClockError(30 * DAY_MS);
    handset.moveTo('home');
    await clock.advance(MINUTE_MS);
    expect([handset.station.served, handset.station.attempts.size]).toEqual([null, 0]);
  });
});

test('a locked iPhone reconnects to a locked iPhone after its own Bluetooth is toggled', async () => {
  const { clock, tap, waitUntil, phones } = await createIphonesWithFixedRoles();
  phones[1].handset.setBluetooth(false);
  await tap(phones[0], 1);
  await clock.advance(MINUTE_MS);
  phones[1].handset.setBluetooth(true);
  expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(5);
});

test('a locked iPhone stops reconnecting to a phone whose app no longer serves', async () => {
  const { air, clock, phones } = await createIphonesWithFixedRoles();
  const discover = jest
    .spyOn(phones[1].handset.manager, 'discoverAllServicesAndCharacteristicsForDevice')
    .mockRejectedValue({ errorCode: 302 });
  air.connections.forEach((connection) => connection.cut());
  await clock.advance(4 * MINUTE_MS);
  expect(discover).toHaveBeenCalledTimes(8);
});

test('two locked iPhones whose addresses have changed do not relink until one is opened', async () => {
  const { clock, tap, waitUntil, phones } = await createLockedPair(pairings.Iphones);
  phones[0].handset.moveTo('road');
  await tap(phones[0], 1);
  await clock.advance(20 * MINUTE_MS);
  phones[0].handset.moveTo('van');
  await clock.advance(5 * MINUTE_MS);
  expect(areAllSynced(phones)).toBe(false);
  await phones[1].open();
  expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(5);
});

describe.each(PLATFORMS)('a %s phone locked on the evening before the race', (platform) => {
  async function lockOnEve() {
    const scene = createScene({ team: getTestTeam(2), quick: true });
    const phones = await scene.phones((person) => ({ platform, place: `home ${person}` }));
    for (const { handset } of phones) {
      handset.setClockError(-10 * HOUR_MS);
      handset.setLocked(true);
    }
    return { ...scene, phones };
  }

  test('does not advertise overnight', async () => {
    const { clock, phones } = await lockOnEve();
    await clock.advance(8 * HOUR_MS);
    expect(phones[0].handset.station.served).toBeNull();
  });

  test('syncs on race day without being opened', async () => {
    const { clock, tap, waitUntil, phones } = await lockOnEve();
    await clock.advance(10 * HOUR_MS);
    await phones[0].open();
    await tap(phones[0], 0);
    phones[1].handset.moveTo('home 0');
    expect(await waitUntil(() => areAllSynced(phones))).toBeLessThan(10);
  });
});
