import { rowId } from '@shared/ids';
import { deleteRecordPatch, moveRecordPatch } from '@/domain/handoffs';
import { latestRealHandoff } from '@/domain/race';
import { buildEstimatePatches } from '@/raceDay/estimates';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { applyUpdate, composeUpdate } from './textUpdate';

const LINES = ['Exchange 17 at Sat 02:41', 'Ex 17 02:41'];

async function vans(seed = 1) {
  const world = createTestTeam({ seed });
  const [sender, sleeper] = [await world.phone(1), await world.phone(7)];
  const tap = async (exchange) =>
    rowId((await sender.save([world.record(exchange, world.clock.now())])).change);
  const send = () => composeUpdate(sender.replica, latestRealHandoff(sender.team), LINES);
  return { world, sender, sleeper, tap, send };
}

test('an update fits one segment, applies once, and joins the cloud queue', async () => {
  const { sender, sleeper, tap, send } = await vans();
  await tap(17);
  const text = send();
  expect(text).toMatch(/^Exchange 17 at Sat 02:41 legwork:\/\/u\/[\w-]+$/);
  expect(text.length).toBeLessThanOrEqual(160);
  expect(await applyUpdate(sleeper.replica, `Fwd: "${text}". Wake up!`)).toBe('applied');
  expect(await applyUpdate(sleeper.replica, text)).toBe('known');
  expect(sleeper.team.records).toEqual(sender.team.records);
  expect(sleeper.replica.listUnsent()).toHaveLength(1);
});

test('a link with any one character changed, or cut anywhere, is called damaged and changes nothing', async () => {
  const { sleeper, tap, send } = await vans();
  await tap(17);
  const text = send();
  for (let at = text.lastIndexOf('/') + 2; at < text.length; at++) {
    const altered = text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1);
    expect(await applyUpdate(sleeper.replica, altered)).toBe('damaged');
    expect(await applyUpdate(sleeper.replica, text.slice(0, at))).toBe('damaged');
  }
  expect(sleeper.team.records).toEqual([]);
});

test("another team's link, and a message with none, each say so", async () => {
  const [ours, theirs] = [await vans(1), await vans(2)];
  await theirs.tap(17);
  expect(await applyUpdate(ours.sleeper.replica, theirs.send())).toBe('otherTeam');
  expect(await applyUpdate(ours.sleeper.replica, 'nearly there')).toBe('noLink');
});

test('a tap that was moved arrives at the right exchange, within two segments', async () => {
  const { world, sender, sleeper, tap, send } = await vans();
  const recordId = await tap(18);
  await world.clock.advance(3_600_000);
  await sender.save([moveRecordPatch(sender.team, recordId, 17)]);
  expect(send().length).toBeLessThanOrEqual(306);
  await applyUpdate(sleeper.replica, send());
  expect(sleeper.team.records).toMatchObject([{ exchangeNumber: 17 }]);
});

test('a wrong tap that was texted and then deleted gives way to the right one', async () => {
  const { world, sender, sleeper, tap, send } = await vans();
  const wrong = await tap(17);
  await applyUpdate(sleeper.replica, send());
  await world.clock.advance(300_000);
  await sender.save([deleteRecordPatch(wrong)]);
  await tap(17);
  await applyUpdate(sleeper.replica, send());
  expect(sleeper.team.handoffs[17].at).toBe(world.clock.now());
});

test('an update fits in two segments after a tap and two estimates were undone', async () => {
  const { world, sender, sleeper, tap, send } = await vans();
  await world.clock.advance(RACE_START + 7_200_000 - world.clock.now());
  const tapId = await tap(3);
  const { change: estimates } = await sender.save(buildEstimatePatches(sender.team, 3));
  await world.clock.advance(17_000);
  await sender.save([tapId, rowId(estimates, 0), rowId(estimates, 1)].map((id) => deleteRecordPatch(id)));
  await tap(1);

  expect(send().length).toBeLessThanOrEqual(306);
  expect(await applyUpdate(sleeper.replica, send())).toBe('applied');
});
