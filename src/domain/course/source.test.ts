import { readFileSync } from 'node:fs';
import {
  buildGeoJson,
  buildGpx,
  buildKml,
  buildWorkbook,
  buildZip,
  listOpenTopics,
  readCourseFiles,
} from '@dev/testing/courseFiles';
import { createPickedFile } from '@dev/testing/gpxFiles';
import fixtures from '@dev/testing/imports/expected.json';
import { readSource } from './source';

const SHAPES = [
  ['Café', 12],
  ['Leg 2', 12, 21],
  ['Leg 1', 0, 12],
];
const KML = buildKml(...SHAPES);
const LEG_ROWS = [
  ['Leg', 'km', 'Gain (m)', 'To'],
  [1, 12.000000000000002, 120, 'Café'],
  [2, 9, 90, ''],
];
const OVERSIZE_TEXT = ' '.repeat(10 * 1024 * 1024 + 1);

const readFile = (content, ...rest) => readCourseFiles({ attachment: content }, ...rest);

test.each([
  ['CSV', 'Leg,km,Gain (m),To\n1,12,120,Café\n2,9,90,'],
  ['a workbook', buildWorkbook({ Legs: LEG_ROWS })],
  ['a workbook with other sheets', buildWorkbook({ Welcome: [['Read me']], Legs: LEG_ROWS, Empty: [] })],
  ['GPX', buildGpx(...SHAPES)],
  ['GPX in Latin-1', Buffer.from(buildGpx(...SHAPES).replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['KML', KML],
  ['KML in UTF-16', Buffer.from(`\ufeff${KML}`, 'utf16le')],
  ['KML with spaces in its tuples', KML.replaceAll(',', ', ')],
  ['KML with a prefix', KML.replace(/<(\/?)(?=\w)/g, '<$1kml:')],
  ['KML with a placemark in a comment', KML.replace('<Placemark>', '<!-- <Placemark> --><Placemark>')],
  [
    'KML with a folder of van routes',
    KML.replace(
      '</Document>',
      `<Folder><name>Van routes</name>${/<Placemark.*/.exec(buildKml(['Leg 1', 0, 14]))}</Folder>$&`,
    ),
  ],
  ['KMZ', buildZip({ 'images/icon.png': OVERSIZE_TEXT, 'doc.kml': KML })],
  ['GeoJSON', buildGeoJson(...SHAPES)],
  ['GeoJSON with leg properties', buildGeoJson(...SHAPES).replace(/"name":"Leg (\d)"/g, '"leg":$1')],
])('reads %s, whatever the file is called', async (_, content) => {
  const reading = await readFile(content);
  expect(listOpenTopics(reading)).toEqual([]);
  expect(reading.legs).toMatchObject([
    { distanceKm: 12, gainM: 120, end: { name: 'Café' } },
    { distanceKm: 9, gainM: 90 },
  ]);
});

test('asks which of two sheets holds the legs', async () => {
  const workbook = buildWorkbook({ Sprint: [['km'], [5]], Full: LEG_ROWS });
  expect(listOpenTopics(await readFile(workbook))).toEqual(['sheet']);
  expect((await readFile(workbook, { sheet: 'Full' })).legs).toHaveLength(2);
});

test('reads a workbook’s durations, times and dates', async () => {
  const rows = [
    ['km', 'Drive', 'Closes'],
    [5, { days: 25 / 1440 }, { days: 0.4375 }],
    [5, 20, { days: 46627.25 }],
  ];
  const race = { startAt: Date.parse('2027-08-27T06:00Z'), teamStartAt: null, timeZone: 'UTC' };
  expect((await readFile(buildWorkbook({ Legs: rows }), {}, { legs: [], race })).legs).toMatchObject([
    { driveMin: 25, closesAt: Date.parse('2027-08-27T10:30Z') },
    { driveMin: 20, closesAt: Date.parse('2027-08-28T06:00Z') },
  ]);
});

/** Sets the uncompressed size that the central directory declares for the archive's only entry. */
function declareSize(zip, sizeBytes) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['pdf', '%PDF-1.7\n'],
  ['oldWorkbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['unknownFormat', buildZip({ 'word/document.xml': '' })],
  ['unknownFormat', '{"legs": []}'],
  ['unknownFormat', '<!doctype html><title>Not found</title>'],
  ['inflatesTooLarge', buildZip({ 'doc.kml': OVERSIZE_TEXT })],
  ['inflatesTooLarge', buildWorkbook({ Legs: OVERSIZE_TEXT })],
  ['damaged', declareSize(buildZip({ 'doc.kml': `<kml>${OVERSIZE_TEXT}</kml>` }), 1000)],
  ['tooManyLegs', buildWorkbook({ Legs: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' })],
  ['tooLarge', '8.5\n'.repeat(600_000)],
  ['damaged', buildWorkbook({ Legs: LEG_ROWS }).slice(0, 400)],
  ['damaged', KML.slice(0, KML.lastIndexOf('<Placemark>'))],
  ['damaged', KML.replace('</Placemark>', '')],
  ['damaged', buildGeoJson(...SHAPES).slice(0, -20)],
  ['badPoint', '{"type":"LineString","coordinates":[[500000,4649776],[500100,4649776]]}'],
  ['onlyLink', '<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>'],
  ['onlyWaypoints', buildKml(['Mill', 12])],
])('rejects a file as %s', async (cause, content) =>
  expect(await readFile(content)).toMatchObject({ rejection: { cause }, legs: [] }),
);

test('rejects too many files without reading them', async () => {
  const file = { name: 'leg.gpx', sizeBytes: 1, read: jest.fn() };
  expect(await readSource(Array(401).fill(file))).toEqual({ cause: 'tooManyLegs' });
  expect(file.read).not.toHaveBeenCalled();
});

test('reads no further file after a cancellation', async () => {
  const file = { name: 'leg.gpx', sizeBytes: 1, read: jest.fn() };
  const signal = { aborted: false };
  const pause = async () => void (signal.aborted = true);
  expect(await readSource([createPickedFile(KML), file], { pause, signal })).toEqual({ cause: 'cancelled' });
  expect(file.read).not.toHaveBeenCalled();
});

describe('the inputs in dev/testing/imports', () => {
  const readFixture = (name, answers) =>
    readCourseFiles({ [name]: readFileSync(`dev/testing/imports/${name}`) }, answers);
  const answersByName = {
    'table-climb-columns-dropped.tsv': { roles: { 4: 'gain', 5: 'loss' }, heightUnit: 'm' },
  };

  test.each(Object.entries(fixtures).filter(([, { legs }]) => legs))(
    '%s gives its legs',
    async (name, expected) => {
      const reading = await readFixture(name, answersByName[name] ?? expected.answers);
      const legs = reading.legs.map((leg) => ({ ...leg, startName: leg.start.name, endName: leg.end.name }));
      expect([listOpenTopics(reading), legs]).toMatchObject([[], expected.legs]);
    },
  );

  test.each(Object.entries(fixtures).filter(([, { distanceKm }]) => distanceKm))(
    '%s gives one leg',
    async (name, expected) => {
      const [gainM, lossM] = [expected.gainM, expected.lossM].map((metres) => expect.closeTo(metres, 0));
      expect((await readFixture(name)).legs).toMatchObject([
        { distanceKm: expected.distanceKm, gainM, lossM },
      ]);
    },
  );
});
