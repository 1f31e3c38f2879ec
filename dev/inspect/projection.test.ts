import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from './projection';

const folder = mkdtempSync(join(tmpdir(), 'legwork-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspected(content) {
  writeFileSync(join(folder, 'races.jsonl'), content);
  return inspect(join(folder, 'races.jsonl'), {});
}

const line = (...legs) =>
  JSON.stringify({
    runners: [{ id: 'A', effortKm: 100, effortSec: 3000 }],
    legs: legs.map((leg, index) => ({ number: index + 1, runner: 'A', km: 100, gainM: null, ...leg })),
  });

test('gives each leg’s figures in seconds from the start, free of the forms’ bounds', async () => {
  const [{ legs }] = await inspected(line({ actualSec: 3300 }, {}, { runner: null }));
  expect(legs[1]).toEqual({
    number: 2,
    bestSec: expect.closeTo(3300),
    earlySec: expect.closeTo(3036),
    bestArrivalSec: expect.closeTo(6600),
    earlyArrivalSec: expect.closeTo(6336),
    likelySec: expect.any(Number),
    likelyFromSec: expect.any(Number),
    likelyToSec: expect.any(Number),
  });
  expect(Object.values(legs[2])).toEqual([3, null, null, null, null, null, null, null]);
});

test('a first flat leg is likely to take its best time, within a range that is symmetric in ratio', async () => {
  const [{ legs }] = await inspected(line({}));
  expect(legs[0].likelySec).toBe(3000);
  expect(legs[0].likelyToSec / 3000).toBeCloseTo(3000 / legs[0].likelyFromSec, 5);
});

test('trail terrain changes the likely arrival of a hilly leg, and not its best time', async () => {
  const race = JSON.parse(line({ gainM: 100 }));
  const [road, trail] = await inspected(
    [race, { ...race, terrain: 'trail' }].map((one) => JSON.stringify(one)).join('\n'),
  );
  expect(trail.legs[0].bestSec).toBe(road.legs[0].bestSec);
  expect(trail.legs[0].likelySec).toBeGreaterThan(road.legs[0].likelySec);
});

test('a time after a leg with none moves the clock on, and not the form', async () => {
  const [{ legs }] = await inspected(line({}, { actualSec: 3500 }, {}));
  expect(legs[2]).toMatchObject({ bestSec: 3000, bestArrivalSec: 9500 });
});

test('after a leg with neither a time nor a projection, arrivals stay unknown and form still moves', async () => {
  const [{ legs }] = await inspected(line({ runner: null }, { actualSec: 3500 }, { actualSec: 3300 }, {}));
  expect(legs[3]).toMatchObject({ bestSec: expect.closeTo(3300), bestArrivalSec: null });
});

test.each(['utf8', 'utf16le'])('reads a file that Windows saved as %s', async (encoding) => {
  const clean = await inspected(line({}));
  expect(await inspected(Buffer.from(`\ufeff${line({})}\r\n\r\n`, encoding))).toEqual(clean);
});

test('names each bad line and its fault, and still projects the others', async () => {
  expect(
    await inspected(['{"legs":', line({ km: '8' }), line({}, { number: 1 }), line({})].join('\n')),
  ).toEqual([
    { error: expect.stringContaining('Line 1 is not JSON') },
    { error: expect.stringMatching(/Line 2 .* legs\[0\]\.km.* expected number/) },
    { error: expect.stringContaining('Two legs share a number') },
    { legs: [expect.objectContaining({ bestSec: 3000 })] },
  ]);
  expect(await inspected('\n')).toEqual([{ error: 'The file holds no races.' }]);
});
