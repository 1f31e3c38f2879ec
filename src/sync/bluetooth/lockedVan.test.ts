// A van of six, carried as on race day: every phone is locked, except the recorder's for half a minute at each exchange.
import { createScene } from '@dev/radio/scene';
import { getTestTeam } from '@dev/radio/trials';
import { MINUTE_MS } from '@/lib/time';

const VAN_SIZE = 6;
const LEG_MS = 20 * MINUTE_MS;

async function createLockedVan(androidIndexes, { seed = 1, androidOptions = {} } = {}) {
  const scene = createScene({ team: getTestTeam(2 * VAN_SIZE), quick: true, seed });
  const phones = [];
  for (let index = 0; index < VAN_SIZE; index++) {
    const options = androidIndexes.includes(index)
      ? { platform: 'android', ...androidOptions }
      : { platform: 'ios' };
    phones.push(await scene.phone(index, options));
  }
  await scene.clock.advance(MINUTE_MS);
  for (const { handset } of phones) handset.setLocked(true);
  await scene.clock.advance(MINUTE_MS);
  return { ...scene, phones };
}

test.each([
  ['six iPhones', []],
  ['five iPhones and an Android recorder', [0]],
  ['three of each', [1, 3, 5]],
])('with %s, each handoff reaches every phone, the returning runner’s too', async (_, androidIndexes) => {
  const { clock, tap, waitUntil, phones } = await createLockedVan(androidIndexes);
  const [recorder, ...runners] = phones;
  for (const [index, runner] of runners.entries()) {
    runner.handset.moveTo('road');
    await clock.advance(LEG_MS);
    runner.handset.moveTo('van');
    await recorder.open();
    clock.after(30_000, () => recorder.handset.setLocked(true));
    const handoff = await tap(recorder, index + 1);
    expect(await waitUntil(() => phones.every((phone) => phone.holds(handoff)))).toBeLessThan(10);
    await clock.advance(MINUTE_MS);
  }
});

test.each([1, 2, 3, 4])(
  'two locked Android phones at MTU 23 each connect about once a minute (seed %i)',
  async (seed) => {
    const { air, clock } = await createLockedVan([1, 5], { seed, androidOptions: { mtu: 23 } });
    const frames = air.capture();
    await clock.advance(20 * MINUTE_MS);
    expect(new Set(frames.map(({ connection }) => connection)).size).toBeLessThan(60);
  },
);

test('six locked iPhones do not wake each other', async () => {
  const { air, clock } = await createLockedVan([]);
  const frames = air.capture();
  await clock.advance(60 * MINUTE_MS);
  expect(frames).toHaveLength(0);
});
