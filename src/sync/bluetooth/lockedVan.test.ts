// A van of six, carried as on race day: every phone is locked, except the recorder's for half a minute at each exchange.
import { createScene } from '@dev/radio/scene';
import { getTestTeam } from '@dev/radio/trials';
import { MINUTE_MS } from '@/lib/time';

const VAN_SIZE = 6;
const LEG_MS = 20 * MINUTE_MS;

async function createLockedVan(androidIndexes) {
  const scene = createScene({ team: getTestTeam(2 * VAN_SIZE), quick: true });
  const phones = [];
  for (let index = 0; index < VAN_SIZE; index++)
    phones.push(await scene.phone(index, { platform: androidIndexes.includes(index) ? 'android' : 'ios' }));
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

test('six locked iPhones do not wake each other', async () => {
  const { air, clock } = await createLockedVan([]);
  const frames = air.capture();
  await clock.advance(60 * MINUTE_MS);
  expect(frames).toHaveLength(0);
});
