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
    likelyFromSec: expect.closeTo(6600 - 3300 * Math.hypot(0.105, 0.02)),
    likelyToSec: expect.closeTo(6600 + 3300 * Math.hypot(0.195, 0.07)),
  });
  expect(Object.values(legs[2])).toEqual([3, null, null, null, null, null, null]);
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
