import { createGpx, createPickedFile, createPoints, createTrack } from '@dev/testing/gpxFiles';
import { seeded } from '@dev/testing/seeded';
import { parseGpx, readGpx } from '../gpx/readGpx';
import { getMedian, sumValues } from '../series';
import { measureRoute } from './route';

const measure = (heightsM, stepM = 20) =>
  readGpx(createPickedFile(createGpx(createTrack(createPoints(heightsM, { stepM })))));

test.each([
  ['zeros before a fix', [0, 0, 820, 822, 824], 4],
  ['zeros after the last fix', [820, 822, 824, 0], 4],
  ['a dropout', [820, 822, 0, 0, 828, 830], 10],
  ['a dropout near sea level', [12, 14, 0, 16], 4],
  ['a spike', [820, 822, 1400, 826, 828], 8],
  ['a placeholder other than 0', [-1, -1, 820, 822, 824], 4],
  ['a dropout to -1 on low ground', [50, 52, -1, -1, 58, 60], 10],
  ['a spike of 50 m', [820, 822, 874, 826, 828], 8],
  ['a ramp up from zero', [0, 0, 60, 120, 180, 240, 242, 244], 4],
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

test('a dropout between sparse points on low ground adds no climb', async () =>
  expect((await measure([20, 22, 0, 0, 28, 30], 200)).hills).toMatchObject({ gainM: 10, lossM: 0 }));

/** Level ground with an error of which `persistence` (0 to 1) carries over to the next point. */
function buildNoisyHeights(count, noiseM, persistence, seed = 1) {
  const { below } = seeded(seed);
  let errorM = 0;
  return Array.from({ length: count }, () => {
    errorM = persistence * errorM + (below(201) / 100 - 1) * noiseM;
    return 100 + errorM;
  });
}

test.each([
  ['drifts from point to point', buildNoisyHeights(1500, 1.5, 0.9), 3],
  [
    'is held for several points',
    buildNoisyHeights(250, 5, 0).flatMap((heightM) => Array(4).fill(heightM)),
    3,
  ],
  ['covers a fifth of the track', [...buildNoisyHeights(150, 5, 0), ...Array(650).fill(100)], 10],
  ['has a point every 60 m', buildNoisyHeights(80, 7, 0), 60],
])('noise that %s gains under 20 m on level ground', async (_, heightsM, stepM) =>
  expect((await measure(heightsM, stepM)).hills.gainM).toBeLessThan(20),
);

test('a clean hill far from a noisy stretch keeps its height', async () => {
  const start = [...buildNoisyHeights(50, 5, 0), ...Array(100).fill(100)];
  const level = await measure([...start, 100, 100, 100, 100]);
  const hilly = await measure([...start, 105, 110, 105, 100]);
  expect(hilly.hills.gainM - level.hills.gainM).toBeGreaterThan(8);
});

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

describe.each([60, 80, 100])('5 km with a point every %d m', (stepM) => {
  const pointCount = Math.round(5000 / stepM) + 1;
  const seeds = Array.from({ length: 20 }, (_, index) => index + 1);
  const measureNoise = (noiseM, persistence) =>
    Promise.all(
      seeds.map((seed) => measure(buildNoisyHeights(pointCount, noiseM, persistence, seed), stepM)),
    );
  const buildHills = (heightM, pointsPerHill, hillCount) =>
    Array.from(
      { length: pointsPerHill * hillCount + 1 },
      (_, index) => 100 + heightM * Math.sin((index / pointsPerHill) * Math.PI) ** 2,
    );

  test.each([3, 5])('typically gains under 15 m from noise of ±%d m', async (noiseM) => {
    const routes = await measureNoise(noiseM, 0);
    expect(getMedian(routes.map(({ hills }) => hills.gainM))).toBeLessThan(15);
  });

  test.each([0, 0.5])('warns if noise with a persistence of %d adds 30 m', async (persistence) => {
    const routes = await measureNoise(4, persistence);
    expect(routes.filter(({ hills, warnings }) => hills.gainM >= 30 && warnings.length === 0)).toHaveLength(
      0,
    );
  });

  test('keeps the climb of small rolling hills, with no warning', async () =>
    expect(await measure(buildHills(10, 6, 8), stepM)).toMatchObject({ hills: { gainM: 80 }, warnings: [] }));

  test('keeps a short hill that follows the noise', async () => {
    const level = buildNoisyHeights(pointCount, 2, 0);
    const { hills } = await measure([...level, ...buildHills(40, 8, 1)], stepM);
    expect(Math.abs(hills.gainM - 40)).toBeLessThan(15);
  });
});

test.each([50, 80, 100, 120, 140, 160, 200])(
  'clean hills of 8 m every 330 m keep their climb with a point every %d m',
  async (stepM) => {
    const heightsM = Array.from(
      { length: Math.round(8000 / stepM) },
      (_, index) => 100 + 8 * Math.sin(((index * stepM) / 330) * Math.PI) ** 2,
    );
    const sampledGainM = sumValues(
      heightsM.slice(1).map((heightM, index) => Math.max(0, heightM - heightsM[index])),
    );
    expect((await measure(heightsM, stepM)).hills.gainM).toBeGreaterThan(0.8 * sampledGainM);
  },
);

test('a split track warns only of the legs with jagged heights', async () => {
  const heightsM = [...Array(100).fill(100), ...Array(4).fill([104, 100]).flat(), ...Array(13).fill(100)];
  const { tracks } = await parseGpx(Buffer.from(createGpx(createTrack(createPoints(heightsM)))), {});
  const legs = [measureRoute(tracks[0], 0, 6000), measureRoute(tracks[0], 6000)];
  expect(legs.map(({ warnings }) => warnings)).toEqual([[], ['noisyHeights']]);
});
