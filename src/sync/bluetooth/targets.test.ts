import { p95Of, radioTrials } from '@dev/bench/radio';
import { USUAL_MTU, wireTargets } from '@dev/bench/wire';
import { allAgree, createScene } from '@dev/radio/scene';
import { teamOf } from '@dev/radio/trials';
import { countWire } from '@dev/radio/wireCounts';
import { signFixture } from '@dev/radio/wireFixture';
import { testWithData } from '@dev/testing/testWithData';

testWithData('bytes on the air are within their targets', async () => {
  const counts = await countWire(signFixture(), USUAL_MTU);
  for (const [work, target] of wireTargets) expect(counts[work]).toBeLessThanOrEqual(target);
});

test.each(radioTrials.filter(({ target }) => target))(
  '$key is at most $target',
  async ({ trial, runs, target }) => {
    expect(await p95Of(trial, runs / 8, 'test')).toBeLessThanOrEqual(target);
  },
);

test('a tap is saved at once, and sent, while a whole race is being verified', async () => {
  const team = teamOf(12);
  const scene = createScene({ team, slow: true });
  const full = await scene.phone(0);
  const late = await scene.phone(1, {
    download: team.signer.changes.filter(({ id }) => ['0.4', '2.1'].includes(id)),
  });
  const frames = scene.air.capture();
  // The first full batch has arrived when a short frame follows a run of full ones.
  await scene.until(
    () =>
      frames.at(-3)?.bytes.length === 182 &&
      frames.at(-1).bytes.length < 182 &&
      frames.at(-2).bytes.length === 182,
  );
  await scene.clock.advance(50);

  // The clock stands still here, so the save would never end if it waited for a single check.
  const tap = await scene.tap(late, 0);
  expect(late.replica.log.changes).toHaveLength(4);
  expect(await scene.until(() => full.holds(tap))).toBeLessThan(0.2);
  await scene.until(() => allAgree([full, late]));
});
