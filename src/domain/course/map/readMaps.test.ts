import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { buildGeoJson, buildGpx, buildKml, listOpenTopics, readCourseFiles } from '@dev/testing/courseFiles';
import { createGpx, createPoints, createTrack } from '@dev/testing/gpxFiles';
import { getDataPath } from '@dev/testing/referenceData';
import { createTestTeam } from '@dev/testing/testTeam';
import { testWithData } from '@dev/testing/testWithData';
import { buildImportPatches, getImportedPlace } from '../importLegs';
import { moveMatch } from './readMaps';

const buildLine = (fromKm, toKm) => buildGpx(['', fromKm, toKm]);
const readShapes = (shapes, ...rest) => readCourseFiles({ 'course.gpx': buildGpx(...shapes) }, ...rest);
const buildCourse = (...distancesKm) => ({
  race: null,
  legs: distancesKm.map((distanceKm, index) => ({ number: index + 1, distanceKm })),
});
const listLengths = ({ legs }) => legs.map(({ number, distanceKm }) => `${number}: ${distanceKm}`);
/** The legs, followed by any open question. */
const summarize = (reading) => [...listLengths(reading), ...listOpenTopics(reading)];
const listExclusions = ({ map }) => map.matches.flatMap(({ exclusion }) => exclusion ?? []);

const EXPECTED = ['1: 12', '2: 9', '3: 14'];
const BATCH = {
  'leg-01.gpx': buildLine(0, 12),
  'leg-02.gpx': buildLine(12, 21),
  'leg-03.gpx': buildLine(21, 35),
};

describe('a file for each leg', () => {
  test.each([
    [{ 'leg 2.gpx': 2, 'Leg-10.gpx': 10 }],
    [{ 'htc2027_07.gpx': 7 }],
    [{ 'van1-leg13.gpx': 13, 'van2-leg19.gpx': 19 }],
    [{ 'route99.gpx': 1, 'route100.gpx': 2, 'Route101.gpx': 3 }],
    [{ 'route.gpx': 1, 'route (1).gpx': 2, 'route (2).gpx': 3 }],
    [{ 'a.gpx': 1, 'B.gpx': 2, 'c.gpx': 3 }],
    [{ '0-1.gpx': 1, '1-2.gpx': 2, '2-3.gpx': 3 }],
    [{ 'Start to Ex1.gpx': 1, 'Ex1 to Ex2.gpx': 2, 'Ex2 to Finish.gpx': 3 }],
    [{ '2026-08-14.gpx': 1, '2026-08-15.gpx': 2 }],
    [{ '4. etapa.gpx': 4, 'L05.gpx': 5 }],
    [{ 'Mill.gpx': 1, 'Ferry.gpx': 2, 'Sea.gpx': 3 }],
    [{ '01.gpx': 1, '02.gpx': 2, '04.gpx': 4, 'parking.gpx': null }],
  ])('is matched as %j', async (expected) => {
    const files = Object.keys(expected).map((name, index) => [name, buildLine(index * 5, index * 5 + 5)]);
    const { map } = await readCourseFiles(
      Object.fromEntries(files.reverse()),
      {},
      buildCourse(...Array(36).fill(null)),
    );
    expect(map.matches.map(({ line, legNumber }) => [line.name, legNumber])).toEqual(
      Object.entries(expected),
    );
  });

  test.each([
    ['full-course.gpx', buildLine(0, 35), 'overview'],
    ['leg-02 (1).gpx', buildLine(12, 21), 'duplicate'],
    ['leg-02-van.gpx', buildLine(12, 23), 'vanRoute'],
    ['hotel.gpx', buildLine(50, 53), 'unnumbered'],
    ['handbook.pdf', '%PDF-1.7', 'unnumbered'],
  ])('is not shifted by a stray %s', async (name, content, exclusion) => {
    const reading = await readCourseFiles({ [name]: content, ...BATCH });
    expect([summarize(reading), listExclusions(reading)]).toEqual([EXPECTED, [exclusion]]);
  });

  test('asks which of two versions of a leg to use', async () => {
    const files = { ...BATCH, 'leg-02-revised.gpx': buildLine(12, 21.5) };
    const reading = await readCourseFiles(files);
    expect(summarize(reading)).toEqual(['1: 12', '3: 14', 'conflict']);
    const leg2 = reading.questions[0].choices.find(({ label }) => label.includes('revised')).value;
    expect(summarize(await readCourseFiles(files, { leg2 }))).toEqual(['1: 12', '2: 9.5', '3: 14']);
  });

  test('keeps the leg of a rejected file, so that the others do not shift', async () => {
    const reading = await readCourseFiles({
      'a.gpx': buildLine(0, 3),
      'b.gpx': 'Not found',
      'c.gpx': buildLine(8, 39),
      'd.gpx': buildLine(39, 39),
      'e.gpx': buildLine(39, 44),
    });
    expect(listLengths(reading)).toEqual(['1: 3', '5: 5']);
    expect(reading.map.matches.flatMap(({ outcome }) => outcome.cause ?? [])).toEqual([
      'notMap',
      'routeTooLong',
      'noLength',
    ]);
  });

  test.each([
    [2, ['1: 9', '2: 12', '3: 14']],
    [null, ['2: 9', '3: 14']],
  ])('lets the user move the first file to leg %j', async (legNumber, expected) => {
    const { matches } = (await readCourseFiles(BATCH)).map;
    expect(summarize(await readCourseFiles(BATCH, moveMatch(matches, matches[0], legNumber, {})))).toEqual(
      expected,
    );
  });

  test('keeps the bare numbers of one van’s files while the course is empty', async () => {
    const reading = await readCourseFiles({ '07.gpx': buildLine(0, 5), '08.gpx': buildLine(5, 9) });
    expect(summarize(reading)).toEqual(['7: 5', '8: 4']);
  });

  test('takes exchange names from a file of waypoints', async () => {
    const { legs } = await readCourseFiles({ ...BATCH, 'exchanges.kml': buildKml(['Mill', 12.05]) });
    expect(getImportedPlace(legs, 1).name).toBe('Mill');
  });
});

describe('a track for each leg in one file', () => {
  test.each([
    [
      'numbered out of order',
      [
        ['Leg 3', 21, 35],
        ['Leg 1', 0, 12],
        ['Leg 2 (van 1)', 12, 21],
      ],
    ],
    [
      'unnumbered and out of order',
      [
        ['Sea', 21, 35],
        ['Mill', 0, 12],
        ['Ferry', 12, 21],
      ],
    ],
    [
      'with an overview',
      [
        ['Course', 0, 35],
        ['Mill', 0, 12],
        ['Ferry', 12, 21],
        ['Sea', 21, 35],
      ],
    ],
    [
      'with van routes',
      [
        ['Leg 1 van route', 0, 13],
        ['Leg 1', 0, 12],
        ['Leg 2 Van Bridge', 11, 12],
        ['Leg 2', 12, 21],
        ['Leg 3', 21, 35],
      ],
    ],
    [
      'with a repeated track',
      [
        ['', 0, 12],
        ['', 12, 21],
        ['', 12, 21],
        ['', 21, 35],
      ],
    ],
    [
      'with a leg in two parts',
      [
        ['Leg 1', 0, 12],
        ['Leg 2a', 12, 15],
        ['Leg 2b', 15, 21],
        ['Leg 3', 21, 35],
      ],
    ],
  ])('is read %s', async (_, shapes) => expect(summarize(await readShapes(shapes))).toEqual(EXPECTED));

  test('gives separate legs to numbered tracks that together are no longer than one leg', async () => {
    expect(
      summarize(
        await readShapes([
          ['Leg 2', 5, 9],
          ['Leg 1', 0, 5],
        ]),
      ),
    ).toEqual(['1: 5', '2: 4']);
  });

  test('orders short unnumbered tracks by their ends', async () => {
    expect(
      summarize(
        await readShapes([
          ['Ferry', 5, 9],
          ['Mill', 0, 5],
        ]),
      ),
    ).toEqual(['1: 5', '2: 4']);
  });

  test('orders tracks by their ends if their numbers restart each day', async () => {
    const names = ['Fri stage 1', 'Fri stage 2', 'Sat stage 1', 'Sat stage 2'];
    const reading = await readShapes(names.map((name, index) => [name, index * 9, index * 9 + 9]).reverse());
    expect(reading.map.matches.map(({ line, legNumber }) => [line.name, legNumber])).toEqual(
      names.map((name, index) => [name, index + 1]),
    );
  });

  test('asks whether short unnumbered tracks are one leg', async () => {
    const shapes = [
      ['Mill', 0, 5],
      ['Ferry', 5, 9],
    ];
    expect(summarize(await readShapes(shapes))).toEqual(['split']);
    expect(summarize(await readShapes(shapes, { split: 'parts' }))).toEqual(['1: 5', '2: 4']);
  });

  test('keeps a line that several numbered legs run', async () => {
    expect(
      summarize(
        await readShapes([
          ['Leg 1', 0, 5],
          ['Leg 2', 0, 5],
        ]),
      ),
    ).toEqual(['1: 5', '2: 5']);
  });

  test.each([
    [
      'an unnumbered track continues the course',
      [
        ['Leg 1', 0, 12],
        ['Leg 2', 12, 21],
        ['Glory run', 21, 35],
      ],
    ],
    [
      'the legs are numbered from 0',
      [
        ['Leg 0', 0, 12],
        ['Leg 1', 12, 21],
      ],
    ],
    [
      'unnumbered tracks do not join up',
      [
        ['Mill', 0, 20],
        ['Sea', 30, 50],
      ],
    ],
  ])('asks for confirmation if %s', async (_, shapes) =>
    expect(listOpenTopics(await readShapes(shapes))).toEqual(['order']),
  );

  test('does not name the start after a later exchange at the same place', async () => {
    const { legs } = await readShapes([
      ['Exchange 2', 0],
      ['Leg 1', 0, 5],
      ['Leg 2', 5, 0],
    ]);
    expect([0, 2].map((number) => getImportedPlace(legs, number).name)).toEqual([undefined, 'Exchange 2']);
  });

  test('turns round a leg that was drawn backwards', async () => {
    const { legs } = await readShapes([
      ['Leg 1', 0, 12],
      ['Leg 2', 21, 12],
      ['Leg 3', 21, 35],
    ]);
    expect(legs[1]).toMatchObject({ gainM: 90, lossM: 0, start: legs[0].end });
  });

  test('keeps the marked end of a leg as the exchange before a gap', async () => {
    const { legs, map } = await readShapes([
      ['Exchange 1', 12],
      ['Drop-off', 15],
      ['Leg 1', 0, 12],
      ['Leg 2', 15, 21],
    ]);
    expect([getImportedPlace(legs, 1).name, map.matches[1].gapKm]).toEqual(['Exchange 1', expect.closeTo(3)]);
  });
});

describe('one track for the whole course', () => {
  const COURSE = ['Course', 0, 35];

  test.each([
    [
      'places',
      [
        ['Ferry', 21],
        ['Mill', 12],
      ],
    ],
    [
      'places among water stops and mile markers',
      [
        ['Ferry', 21],
        ['Water stop', 5],
        ['Mile 10', 16.1],
        ['Mill', 12],
      ],
    ],
    [
      'numbered exchanges among other places',
      [
        ['Exchange 2', 21],
        ['Cafe', 30],
        ['Car park', 12.1],
        ['Exch. 1', 12],
      ],
    ],
    [
      'a numbered series among other places',
      [
        ['Växel 1', 12],
        ['Kiosk', 17],
        ['Växel 2', 21],
      ],
    ],
    [
      'the starts of legs among other places',
      [
        ['Leg 2 start', 12],
        ['Kiosk', 17],
        ['Leg 3 start', 21],
      ],
    ],
  ])('is split at %s', async (_, waypoints) =>
    expect(summarize(await readShapes([...waypoints, COURSE]))).toEqual(EXPECTED),
  );

  test.each([
    [
      'an exchange number is missing',
      [
        ['Exchange 1', 12],
        ['Exchange 3', 21],
      ],
    ],
    [
      'the exchanges run against the track',
      [
        ['Exchange 2', 12],
        ['Exchange 1', 21],
      ],
    ],
    [
      'an exchange is off the track',
      [
        ['Exchange 1', 12],
        ['Exchange 2', 40],
      ],
    ],
    [
      'a leg would be very short',
      [
        ['Mill', 12],
        ['Bridge', 12.5],
        ['Ferry', 21],
      ],
    ],
    [
      'a number is missing in another language',
      [
        ['Växel 1', 12],
        ['Växel 3', 21],
      ],
    ],
    [
      'a place lies just off the track',
      [
        ['Mill', 12],
        ['Ferry', 35.5],
      ],
    ],
    [
      'the last exchange has no number',
      [
        ['Exchange 1', 9],
        ['Exchange 2', 17],
        ['High School', 26],
      ],
    ],
    [
      'a landmark is called an exchange',
      [
        ['Mill exchange', 12],
        ['Corn Exchange', 16],
        ['Ferry exchange', 21],
      ],
    ],
    [
      'they are numbered mile markers',
      Array.from({ length: 21 }, (_, index) => [`MM ${index + 1}`, (index + 1) * 1.609]),
    ],
    ['the course has another number of legs', [['Mill', 12]], buildCourse(null, null, null)],
  ])('asks about the waypoints if %s', async (...[, waypoints, course]) =>
    expect(listOpenTopics(await readShapes([...waypoints, COURSE], {}, course))).toEqual(['exchanges']),
  );

  describe('with waypoints that are only named as places', () => {
    const PLACES = [['Start', 0], ['Mill', 12], ['Ferry', 21], ['Finish', 35], COURSE];

    test.each([3, 6, 16, 28, 32])('asks about them if a landmark lies on the track at km %d', async (km) =>
      expect(listOpenTopics(await readShapes([['Water tower', km], ...PLACES]))).toEqual(['exchanges']),
    );

    test('asks about them if one lies 80 m from the track, however even the legs are', async () => {
      const gpx = buildGpx(['School', 9], ['Mill', 18], ['Ferry', 27], COURSE);
      const reading = await readCourseFiles({ 'course.gpx': gpx.replace('lon="-121"', 'lon="-121.001"') });
      expect(listOpenTopics(reading)).toEqual(['exchanges']);
    });

    test('asks about them if as many landmarks form a numbered series', async () => {
      const reading = await readShapes([['Bridge 1', 7], ['Bridge 2', 27], ...PLACES]);
      expect(listOpenTopics(reading)).toEqual(['exchanges']);
    });

    test('asks whether a short track that passes one landmark is one leg', async () => {
      const reading = await readShapes([
        ['Start', 0],
        ['School', 4],
        ['Finish', 9],
        ['Route', 0, 9],
      ]);
      expect(listOpenTopics(reading)).toEqual(['split']);
    });

    test('is split into uneven legs if the course has that many', async () => {
      const reading = await readShapes([['Kiln', 16], ...PLACES], {}, buildCourse(null, null, null, null));
      expect(summarize(reading)).toEqual(['1: 12', '2: 4', '3: 5', '4: 14']);
    });
  });

  describe('with a landmark that halves a double-length leg', () => {
    const SHAPES = [['Mill', 9], ['Water tower', 18], ['Ferry', 27], COURSE];
    const listOpenQuestions = ({ questions }) => questions.filter(({ answer }) => answer === undefined);
    const appendToLandmark = (xml, markup) => xml.replace('Water tower</name>', `$&${markup}`);

    test.each([
      ['GPX symbol', appendToLandmark(buildGpx(...SHAPES), '<sym>Scenic Area</sym>')],
      ['GPX type', appendToLandmark(buildGpx(...SHAPES), '<type>Sight</type>')],
      ['KML style', appendToLandmark(buildKml(...SHAPES), '<styleUrl>#camera</styleUrl>')],
      [
        'KML folder',
        buildKml(...SHAPES).replace(/<Placemark><name>Water.*/, '<Folder><name>Sights</name>$&</Folder>'),
      ],
      ['GeoJSON symbol', buildGeoJson(...SHAPES).replace('"Water tower"', '$&,"marker-symbol":"monument"')],
    ])('asks about it by name if its %s differs from the others’', async (_, content) => {
      expect(listOpenQuestions(await readCourseFiles({ course: content }))).toMatchObject([
        { about: 'exchanges', subject: 'Water tower' },
      ]);
    });

    test('asks about it by name if another waypoint is named as an exchange', async () => {
      const reading = await readShapes([['Mill exchange', 12], ['Water tower', 23.5], COURSE]);
      expect(listOpenQuestions(reading)).toMatchObject([{ about: 'exchanges', subject: 'Water tower' }]);
    });

    test('reports its exchanges as assumed if nothing sets the landmark apart', async () => {
      expect((await readShapes(SHAPES)).map.areExchangesAssumed).toBe(true);
    });
  });

  test.each([
    ['they are numbered', ['Växel 1', 'Växel 2'], buildCourse()],
    ['they are named as exchanges', ['Mill exchange', 'Ferry exchange'], buildCourse()],
    ['the course has that many legs', ['Mill', 'Ferry'], buildCourse(null, null, null)],
  ])('does not report its exchanges as assumed if %s', async (_, [firstName, secondName], course) => {
    const { map } = await readShapes([[firstName, 12], [secondName, 21], COURSE], {}, course);
    expect(map.areExchangesAssumed).toBe(false);
  });

  test.each([
    ['they are numbered', ['Växel 1', 'Växel 2', 'Växel 3'], buildCourse()],
    ['they are named as exchanges', ['Mill exchange', 'Van exchange', 'Ferry exchange'], buildCourse()],
    ['the course has that many legs', ['Mill', 'School', 'Ferry'], buildCourse(null, null, null, null)],
  ])('is split unasked at waypoints with different symbols if %s', async (_, names, course) => {
    const gpx = buildGpx(...names.map((name, index) => [name, (index + 1) * 9]), COURSE);
    const files = { 'course.gpx': gpx.replace(`${names[1]}</name>`, '$&<sym>Flag</sym>') };
    expect(listOpenTopics(await readCourseFiles(files, {}, course))).toEqual([]);
  });

  describe('with even legs and place names for exchanges', () => {
    /** `getMarks` returns the symbol and the name prefix of an exchange. */
    function readMarked(getMarks, stopCount = 17) {
      const stops = [...'ABCDEFGHIJKLMNOPQR'.slice(0, stopCount)].map((letter, index) => {
        const { symbol = 'Pin', prefix = '' } = getMarks(index + 1);
        return { name: `${prefix}Farm ${letter}`, symbol, distanceKm: (index + 1) * 8 };
      });
      const gpx = stops.reduce(
        (xml, { name, symbol }) => xml.replace(`${name}</name>`, `$&<sym>${symbol}</sym>`),
        buildGpx(...stops.map(({ name, distanceKm }) => [name, distanceKm]), [
          'Course',
          0,
          (stopCount + 1) * 8,
        ]),
      );
      return readCourseFiles({ 'course.gpx': gpx });
    }

    test.each([
      ['every sixth has another symbol', (number) => (number % 6 ? {} : { symbol: 'Car' })],
      ['every sixth is called an exchange', (number) => (number % 6 ? {} : { prefix: 'Van exchange ' })],
      ['the symbol changes with the van', (number) => ({ symbol: `Van ${Math.ceil(number / 6) % 2}` })],
      ['each has a symbol of its own', (number) => ({ symbol: `Pin ${number}` })],
    ])('is split unasked if %s', async (_, getMarks) => {
      expect(listOpenTopics(await readMarked(getMarks))).toEqual([]);
    });

    test.each([
      [12, []],
      [8, ['exchanges']],
    ])('with %i legs and another symbol half way, leaves %j open', async (legCount, expected) => {
      const getMarks = (number) => (number === legCount / 2 ? { symbol: 'Flag' } : {});
      expect(listOpenTopics(await readMarked(getMarks, legCount - 1))).toEqual(expected);
    });

    test('asks about a landmark, and not a van exchange before it', async () => {
      const symbols = { 6: 'Car', 9: 'Scenic Area', 13: 'Car' };
      const { questions } = await readMarked((number) => ({ symbol: symbols[number] }), 18);
      expect(questions).toMatchObject([{ about: 'exchanges', subject: 'Farm I' }]);
    });
  });

  test('is not split at a waypoint that the user turns off', async () => {
    const shapes = [['Mill', 12], ['Bridge', 12.5], ['Ferry', 21], COURSE];
    expect(summarize(await readShapes(shapes, { isExchange: { 1: false }, exchanges: 'confirmed' }))).toEqual(
      EXPECTED,
    );
  });

  test('is split at the entered distances, which it keeps along with the exchanges’ coordinates', async () => {
    const { legs } = await readShapes([COURSE], {}, buildCourse(17.2, 17.2));
    const expected = {
      distanceKm: 17.2,
      gainM: 175,
      lossM: 0,
      profile: expect.any(Array),
      start: {},
      end: {},
    };
    expect(legs).toEqual([1, 2].map((number) => ({ number, ...expected })));
  });

  test('is split at the distances of a table picked with it', async () => {
    const { legs } = await readCourseFiles({
      'course.gpx': buildGpx(COURSE),
      'legs.csv': 'km,To\n12,Mill\n23,Sea',
    });
    expect(legs).toMatchObject([{ gainM: 120, end: { name: 'Mill' } }, { gainM: 230 }]);
  });

  test('is reversed if it was drawn from the finish', async () => {
    const shapes = [
      ['Start', 0],
      ['Mill', 12],
      ['Ferry', 21],
      ['Course', 35, 0],
    ];
    expect(summarize(await readShapes(shapes))).toEqual(EXPECTED);
  });

  test('may come in several long pieces', async () => {
    const shapes = [
      ['Mill', 20],
      ['Ferry', 45],
      ['Day 2', 35, 70],
      ['Day 1', 0, 35],
    ];
    expect(summarize(await readShapes(shapes))).toEqual(['1: 20', '2: 25', '3: 25']);
  });

  test('is rejected if the entered distances are those of another course', async () => {
    expect((await readShapes([COURSE], {}, buildCourse(8, 8))).rejection.cause).toBe('cannotSplit');
  });
});

describe('a repeated track is counted once, with a warning', () => {
  const buildPoints = (count, stepM) => createPoints(Array(count).fill(100), { stepM });

  test.each([
    ['within one segment', createTrack(buildPoints(41, 100) + buildPoints(41, 100))],
    ['as a resampled segment', createTrack(buildPoints(41, 100), buildPoints(81, 50))],
    ['as a slightly longer recording', createTrack(buildPoints(41, 100)) + createTrack(buildPoints(83, 50))],
  ])('%s', async (_, tracks) => {
    const { map } = await readCourseFiles({ 'leg 1.gpx': createGpx(tracks) });
    expect(map.matches[0].outcome).toMatchObject({ distanceKm: 4, warnings: ['duplicate'] });
  });
});

test('a file with no heights removes the leg’s old profile', async () => {
  const phone = await createTestTeam({ legs: [{ distanceKm: 4, gainM: 75, profile: [1, 2] }] }).phone(0);
  const { legs } = await readCourseFiles({
    'leg 1.gpx': createGpx(createTrack(createPoints(Array(41).fill(0)))),
  });
  await phone.save(buildImportPatches(phone.team, legs));
  expect(phone.team.legs[0]).toMatchObject({ gainM: 75, profile: null });
});

testWithData('Reach the Beach’s 36 files go in as one change, close to the published figures', async () => {
  const path = (...parts) => getDataPath('courses/ragnar-reachthebeach', ...parts);
  const files = readdirSync(path('gpx')).map((name) => [name, readFileSync(path('gpx', name))]);
  const phone = await createTestTeam().phone(0);
  await phone.save(
    buildImportPatches(phone.team, (await readCourseFiles(Object.fromEntries(files.reverse()))).legs),
  );

  const published = Papa.parse(readFileSync(path('legs.csv'), 'utf8'), {
    header: true,
    dynamicTyping: true,
  }).data;
  const close = phone.team.legs.filter(({ distanceKm, gainM }, index) => {
    const leg = published[index];
    return (
      Math.abs(distanceKm - leg.km) <= Math.max(0.15, leg.km * 0.02) &&
      Math.abs(gainM - leg.gainM) <= Math.max(25, leg.gainM * 0.3)
    );
  });
  expect(close.length).toBeGreaterThanOrEqual(34);
  expect(phone.team.legs.filter((leg) => leg.profile && leg.endLat && leg.runnerId)).toHaveLength(36);
});
