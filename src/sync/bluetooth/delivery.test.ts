import { createScene } from '@dev/radio/scene';
import { getTestTeam } from '@dev/radio/trials';
import { MINUTE_MS } from '@/lib/time';
import { isHeldByVan } from './delivery';

const isHeldByVan2 = (phone, change) => isHeldByVan(phone.replica.team, phone.getStatus().peers, 2, [change]);

async function createVans(people) {
  const scene = createScene({ team: getTestTeam(people), quick: true });
  const phones = await scene.phones();
  return { ...scene, van1: phones.slice(0, people / 2), van2: phones.slice(people / 2) };
}

test('a change that only its own van holds is not held by the other', async () => {
  const { clock, tap, van1, van2 } = await createVans(4);
  await clock.advance(10_000);
  van2.forEach(({ handset }) => handset.moveTo('road'));
  const change = await tap(van1[0], 6);
  await clock.advance(10_000);
  expect([van1[1].holds(change), isHeldByVan2(van1[0], change)]).toEqual([true, false]);
});

test('a change that the other van failed to store is not held by it', async () => {
  const { clock, tap, van1, van2 } = await createVans(2);
  van2[0].storage.writesLeft = 0;
  const change = await tap(van1[0], 6);
  await clock.advance(20_000);
  expect(isHeldByVan2(van1[0], change)).toBe(false);
});

test('the confirmation survives a restart out of range', async () => {
  const { clock, tap, van1 } = await createVans(2);
  const change = await tap(van1[0], 6);
  await clock.advance(10_000);
  van1[0].handset.moveTo('road');
  await van1[0].restart();
  await clock.advance(1000);
  expect(isHeldByVan2(van1[0], change)).toBe(true);
});

test('among twelve phones, every phone of a van gets each confirmation', async () => {
  const { clock, tap, waitUntil, van1 } = await createVans(12);
  for (let exchange = 1; exchange <= 5; exchange++) {
    await clock.advance(MINUTE_MS);
    const change = await tap(van1[0], exchange);
    expect(await waitUntil(() => van1.every((phone) => isHeldByVan2(phone, change)))).toBeLessThan(15);
  }
});
