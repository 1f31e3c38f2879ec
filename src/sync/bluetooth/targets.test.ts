import { measureP95Sec, radioMetrics } from '@dev/bench/radio';
import { USUAL_MTU, wireTargets } from '@dev/bench/wire';
import { areAllSynced, createScene } from '@dev/radio/scene';
import { countOffRaceFrames, getTestTeam, pairings } from '@dev/radio/trials';
import { countWire } from '@dev/radio/wireCounts';
import { signFixture } from '@dev/radio/wireFixture';
import { testWithData } from '@dev/testing/testWithData';

testWithData('bytes on the air are within their targets', async () => {
  const counts = await countWire(signFixture(), USUAL_MTU);
  for (const [work, target] of wireTargets) expect(counts[work]).toBeLessThanOrEqual(target);
});

test.each(radioMetrics.filter(({ target }) => target))(
  '$key is at most $target',
  async ({ trials, runCount, target }) => {
    expect(await measureP95Sec(trials, runCount / 8, 'test')).toBeLessThanOrEqual(target);
  },
);

test.each(Object.entries(pairings))('radio.offRaceFrames is 0 for %s', async (_, pairing) => {
  expect(await countOffRaceFrames(pairing)).toBe(0);
});

test('a tap is saved at once, and sent, while a whole race is being verified', async () => {
  const team = getTestTeam(12);
  const scene = createScene({ team, slow: true });
  const full = await scene.phone(0);
  const late = await scene.phone(1, {
    download: team.signer.changes.filter(({ id }) => ['0.4', '2.1'].includes(id)),
  });
  const frames = scene.air.capture();
  // The first full batch has arrived when a short frame follows a run of full ones.
  await scene.waitUntil(
    () =>
      frames.at(-3)?.bytes.length === 182 &&
      frames.at(-1).bytes.length < 182 &&
      frames.at(-2).bytes.length === 182,
  );
  await scene.clock.advance(50);

  // The clock stands still here, so the save would never end if it waited for a single check.
  const tap = await scene.tap(late, 0);
  expect(late.replica.log.changes).toHaveLength(4);
  expect(await scene.waitUntil(() => full.holds(tap))).toBeLessThan(0.2);
  await scene.waitUntil(() => areAllSynced([full, late]));
});
