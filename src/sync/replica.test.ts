import { signChange } from '@shared/change';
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
  expect(again.replica.pending()).toHaveLength(1);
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
