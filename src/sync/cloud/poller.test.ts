import { seeded } from '@dev/testing/seeded';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { createPoller } from './poller';

function start(seed, task) {
  const clock = createVirtualClock(0);
  const times = [];
  const logged = () => task(times.push(clock.now()), clock);
  const poller = createPoller({ clock, randomBytes: seeded(seed).bytes }, logged, () => 2500);
  poller.trigger();
  return { clock, poller, times, gaps: () => times.slice(1).map((time, index) => time - times[index]) };
}

test('failures back off to half a minute, differently on each phone, and one success ends that', async () => {
  const phones = [1, 2].map((seed) =>
    start(seed, async (count) => count <= 8 && Promise.reject(new Error())),
  );
  for (const { clock, gaps } of phones) {
    await clock.advance(200_000);
    [2, 4, 8, 16, 30, 30, 30, 30].forEach((seconds, index) => {
      expect(gaps()[index]).toBeGreaterThan(seconds * 500);
      expect(gaps()[index]).toBeLessThanOrEqual(seconds * 1000);
    });
    expect(gaps()[8]).toBe(2500);
  }
  expect(phones[0].times).not.toEqual(phones[1].times);
});

test('any number of triggers during a run make one more run, and stopping ends them all', async () => {
  const { clock, poller, times } = start(1, (_, { after }) => new Promise((done) => after(1000, done)));
  await clock.advance(100);
  for (let count = 0; count < 50; count++) poller.trigger();
  await clock.advance(5000);
  expect(times).toEqual([0, 1000, 4500]);
  poller.stop();
  poller.trigger();
  await clock.advance(60_000);
  expect(times).toHaveLength(3);
});
