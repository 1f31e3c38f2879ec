import { gpxOf, pickedFile, pointsOf, trackOf } from '@dev/testing/gpxFiles';
import { seeded } from '@dev/testing/seeded';
import { readGpx } from '../gpx/readGpx';

const measure = (heightsM, stepM = 20) => readGpx(pickedFile(gpxOf(trackOf(pointsOf(heightsM, { stepM })))));

test.each([
  ['zeros before a fix', [0, 0, 820, 822, 824], 4],
  ['zeros after the last fix', [820, 822, 824, 0], 4],
  ['a dropout', [820, 822, 0, 0, 828, 830], 10],
  ['a dropout near sea level', [12, 14, 0, 16], 4],
  ['a spike', [820, 822, 1400, 826, 828], 8],
  ['a placeholder other than 0', [-1, -1, 820, 822, 824], 4],
  ['an altimeter reset', [820, 822, 824, 1000, 1002], 6],
])('%s adds no climb, and is reported', async (_, heightsM, gainM) =>
  expect(await measure(heightsM)).toMatchObject({
    hills: { gainM, lossM: 0 },
    warnings: ['repairedHeights'],
  }),
);

test.each([
  ['a beach', [6, 3, 0, 0, 3, 6], 20, 6],
  [
    'rolling ground with sparse points',
    Array.from({ length: 21 }, (_, index) => 100 + 10 * (index % 2)),
    200,
    100,
  ],
])('%s is left as it is', async (_, heightsM, stepM, gainM) =>
  expect(await measure(heightsM, stepM)).toMatchObject({ hills: { gainM, lossM: gainM }, warnings: [] }),
);

describe.each([
  [3, 2],
  [10, 4],
  [25, 4],
])('5 km with a point every %d m and noise of ±%d m', (stepM, noiseM) => {
  function addNoise(getHeightM) {
    const { below } = seeded(1);
    return Array.from(
      { length: 5000 / stepM },
      (_, index) => getHeightM(index * stepM) + (below(201) / 100 - 1) * noiseM,
    );
  }

  test('gains under 10 m on level ground', async () =>
    expect(
      (
        await measure(
          addNoise(() => 100),
          stepM,
        )
      ).hills.gainM,
    ).toBeLessThan(10));

  test('keeps a hill of 100 m', async () => {
    const heightsM = addNoise((distanceM) => 100 + 100 * Math.sin((distanceM / 5000) * Math.PI) ** 2);
    expect((await measure(heightsM, stepM)).hills.gainM).toBeCloseTo(100, -1);
  });
});
