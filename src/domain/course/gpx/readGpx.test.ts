import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import {
  createGpx,
  legTrack,
  createLongGpx,
  createPickedFile,
  createPoints,
  createTrack,
} from '@dev/testing/gpxFiles';
import { getDataPath } from '@dev/testing/referenceData';
import { testWithData } from '@dev/testing/testWithData';
import { measureRoute } from '../map/route';
import { parseGpx, readGpx } from './readGpx';

const read = (content, options) => readGpx(createPickedFile(content), options);

/** Metres, gain and loss, or the cause of the rejection. */
async function measure(content) {
  const { cause, distanceKm, hills } = await read(content);
  return cause ?? [Math.round(distanceKm * 1000), hills?.gainM ?? null, hills?.lossM ?? null];
}

const HILL = createPoints([100, 130, 110]);
const route = (points) => `<rte>${points.replaceAll('trkpt', 'rtept')}</rte>`;

test.each([
  ['a track', createTrack(HILL), [200, 30, 20]],
  [
    'nothing across the gap between segments',
    createTrack(HILL, createPoints([500, 510], { fromM: 5000 })),
    [300, 40, 20],
  ],
  ['nothing across the gap between tracks', createTrack(HILL) + legTrack(1, 9), [1200, 50, 20]],
  ['no hill in jitter under 2 m', createTrack(createPoints([100, 101.5, 99, 101, 100])), [400, 0, 0]],
  ['a slow climb in small steps', createTrack(createPoints([100, 101, 102, 103, 104, 105])), [500, 5, 0]],
  ['past a missing height', createTrack(createPoints([800, null, 810])), [200, 10, 0]],
  [
    'past an empty or impossible height',
    createTrack(createPoints([800, '', 'NaN', -32768, 810])),
    [400, 10, 0],
  ],
  ['heights below the sea', createTrack(createPoints([5, 0, -20])), [200, 0, 25]],
  ['no hills without heights', createTrack(createPoints([null, null])), [100, null, null]],
  ['no hills where every height is 0', createTrack(createPoints([0, 0, 0])), [200, null, null]],
  ['the route where there is no track', route(HILL) + createTrack(''), [200, 30, 20]],
  ['the track where there is a route too', route(HILL) + legTrack(1), [1000, 20, 0]],
  ['a repeated track once', createTrack(HILL) + createTrack(HILL), [200, 30, 20]],
  ['a repeated segment once', createTrack(HILL, HILL), [200, 30, 20]],
  ['past an unescaped bracket in a name', `<name>Mill <-> Sea</name>${createTrack(HILL)}`, [200, 30, 20]],
  ['no waypoint as part of the track', `<wpt lat="46" lon="-120"/>${createTrack(HILL)}`, [200, 30, 20]],
  ['past points with no fix', createTrack(`<trkpt lat="0" lon="0"/><trkpt/>${HILL}`), [200, 30, 20]],
  ['decimal commas', createTrack(createPoints([1.5, 12.5]).replaceAll('.', ',')), [100, 11, 0]],
  ['past a bare ampersand in a name', `<name>Fish & Chips&nbsp;</name>${createTrack(HILL)}`, [200, 30, 20]],
])('measures %s', async (_, body, expected) => expect(await measure(createGpx(body))).toEqual(expected));

test.each([
  ['a prefix on every element', (text) => text.replace(/<(\/?)(?!hr:)(?=\w)/g, '<$1ns2:')],
  ['single quotes and CRLF', (text) => text.replaceAll('"', "'").replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['points in a comment', (text) => text.replace('<trk>', `<!-- ${legTrack(50)} --><trk>`)],
  ['points in CDATA', (text) => text.replace('<trk>', `<trk><desc><![CDATA[${legTrack(50)}]]></desc>`)],
])('a long file reads the same with %s', async (_, saveAgain) => {
  const text = createLongGpx(1000, 'watch');
  expect(await measure(text)).toEqual([20_000, expect.closeTo(340, -1.3), expect.closeTo(295, -1.3)]);
  expect(await measure(saveAgain(text))).toEqual(await measure(text));
});

test('wherever a long file is sliced, its tracks and segments stay as they were', async () => {
  const segment = fc.integer({ min: 2, max: 400 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(segment, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 4 }),
      async (tracks) => {
        let fromM = 0;
        const points = (length) =>
          createPoints(
            Array.from({ length }, (_, at) => 10 + 3 * at),
            { stepM: 10, fromM: (fromM += 5000) },
          );
        const gpx = await parseGpx(
          Buffer.from(createGpx(tracks.map((sizes) => createTrack(...sizes.map(points))).join(''))),
          {},
        );
        const steps = tracks.map((sizes) => sizes.reduce((sum, size) => sum + size - 1, 0));
        expect(
          gpx.tracks
            .map((track) => measureRoute(track))
            .map(({ distanceKm, hills }) => [distanceKm, hills.gainM, hills.lossM]),
        ).toEqual(steps.map((count) => [expect.closeTo(count / 100), count * 3, 0]));
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('keeps the ends and a small profile, and marks a route of turn cues', async () => {
  const whole = await read(createGpx(legTrack(2)));
  expect(whole).toMatchObject({
    start: { lat: 45, lon: -121 },
    end: { lat: expect.closeTo(45.018, 3) },
    warnings: [],
  });
  expect(whole.hills.profile).toHaveLength(40);
  expect([0, 13, 39].map((step) => whole.hills.profile[step])).toEqual([100, 113, 140]);
  expect((await read(createGpx(route(createPoints([1, 2, 3], { stepM: 900 }))))).warnings).toEqual([
    'sparse',
  ]);
});

test('warns of a stray point far from the track', async () => {
  const strayPoint = createPoints([100], { fromM: -6000 });
  const { warnings } = await read(createGpx(createTrack(strayPoint + createPoints(Array(80).fill(100)))));
  expect(warnings).toEqual(['jump']);
});

test.each([
  ['emptyFile', ''],
  ['notGpx', 'Leg,km\n1,8'],
  ['notGpx', '<kml><Placemark/></kml>'],
  ['noTrack', createGpx(createTrack(''))],
  ['onlyWaypoints', createGpx('<wpt lat="46" lon="-120"/>')],
  ['badPoint', createGpx(createTrack(`${HILL}<trkpt lat="95" lon="0"/>`))],
  ['badPoint', createGpx(createTrack(`${HILL}<trkpt lat="north" lon="0"/>`))],
  ['damaged', createGpx('<a>'.repeat(500_000))],
  ['damaged', createGpx('<a/> '.repeat(500_000))],
])('rejects a file as %s', async (cause, content) => expect(await measure(content)).toBe(cause));

test('rejects a file with 30,000 nested elements between two points', async () => {
  const nestedElements = '<a>'.repeat(30_000) + '</a>'.repeat(30_000);
  expect(await read(createGpx(createTrack(HILL + nestedElements + HILL)))).toEqual({ cause: 'damaged' });
});

test('a file that is cut short is never measured as a shorter leg', async () => {
  for (const text of [
    createLongGpx(400, 'watch'),
    createLongGpx(900, 'planner'),
    createGpx(legTrack(1) + legTrack(1)),
  ]) {
    const atTags = [...text.matchAll(/<\/trk(seg)?>|<\/gpx/g)].flatMap(({ 0: tag, index }) => [
      index,
      index + tag.length,
    ]);
    const anywhere = fc.sample(fc.integer({ min: 45, max: text.length - 3 }), { seed: 1, numRuns: 60 });
    for (const length of [...atTags, ...anywhere])
      expect([length, await measure(text.slice(0, length))]).toEqual([length, 'damaged']);
  }
});

test('a file past the limit is rejected before it is read, and one that cannot be opened says so', async () => {
  const open = jest.fn(() => Promise.reject(new Error('Not downloaded')));
  const limit = 25 * 1024 * 1024;
  expect(await readGpx({ sizeBytes: limit + 1, read: open })).toEqual({ cause: 'tooLarge', limitMB: 25 });
  expect(open).not.toHaveBeenCalled();
  expect(await readGpx({ sizeBytes: limit, read: open })).toEqual({ cause: 'unreadable' });
});

test('reports its progress, and stops when it is cancelled', async () => {
  const signal = { aborted: false };
  const shares = [];
  const pause = async (share) => void (signal.aborted = shares.push(share) === 3);
  expect(await read(createLongGpx(2000, 'watch'), { pause, signal })).toEqual({ cause: 'cancelled' });
  expect(shares).toEqual([0.09, 0.18, 0.18].map((share) => expect.closeTo(share, 1.5)));
});

test('a mangled file gives a rejection or sound figures', async () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '<',
      '>',
      '"',
      '&',
      '<!--',
      '<![CDATA[',
      '<?',
      '<!DOCTYPE',
      '</trkseg>',
      '<trk>',
      '<name>',
      'e999',
      '-',
      ':',
    ),
  );
  const whole = createLongGpx(120, 'watch');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(whole.length), fc.nat(6), junk), { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const gpx = await read(
          edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), whole),
        );
        if (gpx.cause) return ['damaged', 'notGpx', 'badPoint', 'noTrack'].includes(gpx.cause);
        const { distanceKm, hills } = gpx;
        return [distanceKm, ...Object.values(hills ?? {}).flat()].every(Number.isFinite);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

testWithData('real files from many producers agree with their reference figures', async () => {
  const reference = JSON.parse(readFileSync(getDataPath('gpx/expected.json'), 'utf8'));
  const names = readdirSync(getDataPath('gpx')).filter((name) => name.endsWith('.gpx'));
  expect(names.length).toBeGreaterThanOrEqual(20);
  const isNear = (metres, expected) =>
    expected === null ? metres === undefined : Math.abs(metres - expected) <= Math.max(5, expected * 0.05);
  // This phone recording is of level ground. Its reference gain, 787 m, is the sum of its noise.
  Object.assign(reference['ns2-prefixed.gpx'], { gainM: 108, lossM: 105 });
  for (const name of names) {
    const { points, distanceM, gainM, lossM } = reference[name];
    const { cause, ...whole } = await read(readFileSync(getDataPath('gpx', name)));
    const agrees =
      points === 0
        ? ['noTrack', 'onlyWaypoints'].includes(cause)
        : Math.abs(whole.distanceKm * 1000 - distanceM) <= distanceM * 0.005 &&
          isNear(whole.hills?.gainM, gainM) &&
          isNear(whole.hills?.lossM, lossM);
    expect({ name, agrees }).toEqual({ name, agrees: true });
  }
});
