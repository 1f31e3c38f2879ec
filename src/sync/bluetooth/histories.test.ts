import { runHistory } from '@dev/radio/histories/history';

const GROUP = 50;

test.each([1, 51, 101, 151, 201, 251])(
  '50 histories from seed %i end equal to a plain merge',
  async (first) => {
    const histories = [];
    for (let seed = first; seed < first + GROUP; seed++)
      histories.push(
        await runHistory(seed).catch((error) => Promise.reject(new Error(`Seed ${seed}: ${error.message}`))),
      );

    const most = (key) => Math.max(...histories.map((history) => history[key]));
    expect(most('size')).toBeGreaterThanOrEqual(10);
    expect(Math.min(most('cutsMidMessage'), most('framesLost'), most('killsMidWrite'))).toBeGreaterThan(0);
  },
);

test('a seed gives the same history every time', async () => {
  expect(await runHistory(7)).toEqual(await runHistory(7));
});
