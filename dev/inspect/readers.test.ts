import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildGeoJson, buildKml, buildWorkbook } from '../testing/courseFiles';
import { createGpx, legTrack, createPoints, createTrack } from '../testing/gpxFiles';

const folder = mkdtempSync(join(tmpdir(), 'legwork-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(kind, contents, ...options) {
  const paths = contents.map((_, index) => join(folder, `file ${index}`));
  paths.forEach((path, index) => writeFileSync(path, contents[index]));
  const { status, stdout } = spawnSync('npm', ['run', '-s', 'inspect', '--', kind, ...paths, ...options]);
  return {
    status,
    lines: String(stdout)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

test('prints a line for each GPX file, and fails if any is rejected', () => {
  expect(
    inspect('gpx', [
      createGpx(legTrack(40)),
      createGpx(''),
      createGpx(createTrack(createPoints([null, null]))),
    ]),
  ).toEqual({
    status: 1,
    lines: [
      { distanceKm: 40, gainM: 800, lossM: 0 },
      { error: 'This file has no track or route with any points in it.' },
      { distanceKm: 0.1, gainM: null, lossM: null },
    ],
  });
});

test('--units answers only for the units that a table leaves out', () => {
  const leg = {
    number: 1,
    distanceKm: 8,
    gainM: 30.5,
    lossM: null,
    exchangeName: 'Mill',
    startLat: null,
    startLon: null,
  };
  expect(inspect('table', ['Leg,km,Gain,From\n1,8,100,Mill'], '--units', 'imperial')).toEqual({
    status: 0,
    lines: [{ legs: [leg] }],
  });
});

test('a table’s question or rejection is the error, in the user’s words', () => {
  expect(
    inspect('table', [
      'Leg,Distance\n1,8.4',
      'Leg,km\n1,8\n2,<far>',
      Buffer.from('km,From\n8,Café', 'latin1'),
    ]),
  ).toEqual({
    status: 1,
    lines: [
      { error: 'What unit are the distances in, such as “8.4”?' },
      { error: 'Row 3: “<far>” is not a distance.' },
      { error: expect.stringContaining('save the sheet as CSV UTF-8') },
    ],
  });
});

test('course reads all its files as one import', () => {
  const files = [buildKml(['Mill', 0], ['Leg 1', 0, 8]), buildGeoJson(['Leg 2', 8, 13])];
  expect(inspect('course', files).lines).toMatchObject([
    { legs: [{ distanceKm: 8, exchangeName: 'Mill', startLat: 45 }, { distanceKm: 5 }] },
  ]);
});

test('--sheet chooses a worksheet', () => {
  const workbook = buildWorkbook({ Sprint: [['km'], [5]], Full: [['km'], [8]] });
  expect(inspect('course', [workbook], '--sheet', 'Full').lines).toMatchObject([
    { legs: [{ distanceKm: 8 }] },
  ]);
});

test('runners reads a bare value as a pace over 10 km', () => {
  expect(inspect('runners', ['Ana 5:30\nBen'], '--units', 'metric').lines).toEqual([
    {
      runners: [
        { name: 'Ana', effortKm: 10, effortSec: 3300 },
        { name: 'Ben', effortKm: null, effortSec: null },
      ],
    },
  ]);
});
