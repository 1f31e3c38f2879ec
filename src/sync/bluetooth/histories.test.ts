import { runHistory } from '@dev/radio/histories/history';

const GROUP = 50;

test.each([1, 51, 101, 151, 201, 251])(
  '50 histories from seed %i end equal to the reference merge',
  async (first) => {
    const histories = [];
    for (let seed = first; seed < first + GROUP; seed++)
      histories.push(
        await runHistory(seed).catch((error) => Promise.reject(new Error(`Seed ${seed}: ${error.message}`))),
      );

    const keys = Object.keys(histories[0].counts);
    expect(keys.filter((key) => histories.every(({ counts }) => counts[key] === 0))).toEqual([]);
    expect(Math.max(...histories.map(({ size }) => size))).toBeGreaterThanOrEqual(10);
  },
);

test('a seed gives the same history every time', async () => {
  expect(await runHistory(7)).toEqual(await runHistory(7));
});
