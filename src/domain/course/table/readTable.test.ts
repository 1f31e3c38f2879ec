import fc from 'fast-check';
import { readTableText as read } from '@dev/testing/readTableText';
import { createTestTeam } from '@dev/testing/testTeam';
import { buildImportPatches } from '../importLegs';
import { findOpenQuestion } from '../questions';
import { decodeTable, listSpellings } from './encodings';
import { withRole } from './roles';

const HEAD = 'Leg,km,Gain (m),Loss (m)';
const ROWS = '1,8.4,1200,80\n2,6.1,35,210\n3,7,0,15';
const CLEAN = [
  [1, 8.4, 1200, 80],
  [2, 6.1, 35, 210],
  [3, 7, 0, 15],
];
const metric = { distanceUnit: 'km', heightUnit: 'm' };

const listValues = ({ legs }) => legs.map((leg) => [leg.number, leg.distanceKm, leg.gainM, leg.lossM]);
const lengths = ({ legs }) => legs.map((leg) => leg.distanceKm);
const places = ({ legs }) => legs.map(({ start, end }) => `${start.name ?? ''}>${end.name ?? ''}`);
const asked = ({ questions }) => questions.map(({ about }) => about);

test.each([
  ['commas', `${HEAD}\n${ROWS}`],
  ['a page footer', `${HEAD}\n1,8.4,1200,80\nPage 1 of 2\n2,6.1,35,210\n3,7,0,15`],
  [
    'labels after the heights',
    'Leg 1 - 8.4 km - 80 m loss, 1200 m gain\nLeg 2 - 6.1 km - 210 m loss, 35 m gain\nLeg 3 - 7 km - 15 m loss, 0 m gain',
  ],
  [
    'labels before the heights',
    'Leg 1 (8.4 km, down 80 m, up 1200 m)\nLeg 2 (6.1 km, down 210 m, up 35 m)\nLeg 3 (7 km, down 15 m, up 0 m)',
  ],
  ['tabs and CRLF', `${HEAD}\n${ROWS}\n`.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['a space after each comma', `${HEAD}\n${ROWS}`.replaceAll(',', ', ')],
  ['capitals', `LEG NO.,DIST. (KM),ASC. (M),DESC. (M)\n${ROWS}`],
  ['field names', `number,distance_km,gainM,lossM\n${ROWS}`],
  ['German', 'sep=;\nEtappe;Länge (km);Aufstieg (m);Abstieg (m)\n1;8,4;1.200;80\n2;6,1;35;210\n3;7;0;15'],
  ['French', 'Étape;Distance (km);D+ (m);D- (m)\n1;8,4;1\u202f200;80\n2;6,1;35;210\n3;7;0;15'],
  ['quoted thousands and negative losses', `${HEAD}\n1,8.4,"1,200",-80\n2,6.1,+35,−210\n3,7,0,(15)`],
  ['units in the cells', 'Leg,Length,Up,Down\nLeg 1,8.4 km,1200 m,80 m\nLeg 2,6.1km,35m,210m\nLeg 3,7K,0,15'],
  ['units below the headings', `Leg,Distance,Gain,Loss\n,km,m,m\n${ROWS}`],
  ['a heading over two columns', `,,Elevation (m),\nLeg,km,Gain,Loss\n${ROWS}`],
  [
    'a title, empty rows and a total',
    `Coast Relay 2027\n\n${HEAD}\n,,,\n${ROWS}\n\nTotal,21.5,1235,305\nPage 1 of 1`,
  ],
  ['a title that reads like headings', `Distances were in miles, elevation in feet\n${HEAD}\n${ROWS}`],
  ['a total with no label', `${HEAD}\n${ROWS}\n,21.5,1235,305`],
  [
    'a block for each van',
    `Van 1\n${HEAD}\n1,8.4,1200,80\n2,6.1,35,210\nVan 1 total,14.5,1235,290\nVan 2\n${HEAD}\n3,7,0,15`,
  ],
  ['rows sorted by runner', `${HEAD},Runner\n1,8.4,1200,80,Ana\n3,7,0,15,Ana\n2,6.1,35,210,Ben`],
  ['rounds side by side', `Runner,${HEAD},${HEAD}\nAna,1,8.4,1200,80,3,7,0,15\nBen,2,6.1,35,210`],
  [
    'a runner called Max and an average',
    'Runner,km,Gain m,Loss m\nAna,8.4,1200,80\nMax,6.1,35,210\nBen,7,0,15\nAverage,7.17,412,102',
  ],
  [
    'running totals beside the figures',
    'Leg,Total km,km,Cumulative gain (m),Gain (m),Loss (m)\n1,8.4,8.4,1200,1200,80\n2,14.5,6.1,1235,35,210\n3,21.5,7,1235,0,15',
  ],
  [
    'a running total sorted by runner',
    'Leg,Total km,Gain m,Loss m\n1,8.4,1200,80\n3,21.5,0,15\n2,14.5,35,210',
  ],
  [
    'totals at both ends',
    'Leg,Start km,End km,Up m,Down m\n1,0,8.4,1200,80\n2,8.4,14.5,35,210\n3,14.5,21.5,0,15',
  ],
  ['legs numbered from 0', `${HEAD}\n0,8.4,1200,80\n1,6.1,35,210\n2,7,0,15`],
  [
    'unknown columns that restate others',
    `${HEAD},Mérföld,Eddig\n1,8.4,1200,80,5.2,8.4\n2,6.1,35,210,3.8,14.5\n3,7,0,15,4.3,21.5`,
  ],
  ['values in brackets', 'Leg 1 (8.4 km, +1200/-80 m)\nLeg 2 (6.1 km, +35/-210 m)\nLeg 3 (7 km, +0/-15 m)'],
  ['a running total alone', 'Leg,Total km,Gain m,Loss m\n1,8.4,1200,80\n2,14.5,35,210\n3,21.5,0,15'],
  ['gain and loss in one cell', 'Leg,km,Gain/loss (m)\n1,8.4,+1200/-80\n2,6.1,-210/+35\n3,7,0 / 15'],
  ['loss before gain in one cell', 'Leg,km,Loss/gain (m)\n1,8.4,80/1200\n2,6.1,+35/-210\n3,7,15 / 0'],
  ['gain and net change', 'Leg,km,Gain (m),Net (m)\n1,8.4,1200,1120\n2,6.1,35,-175\n3,7,0,-15'],
  [
    'the van’s distance and an exchange number',
    'Exchange #,Leg,Van km,Runner km,Up m,Down m\n0,1,12,8.4,1200,80\n1,2,9,6.1,35,210\n2,3,11,7,0,15',
  ],
  ['a message', 'Leg 1: 8.4 km +1200 m -80 m\nLeg 2: 6.1 km +35 m -210 m\nLeg 3: 7 km +0 m -15 m'],
  [
    'text copied from a PDF',
    'Leg   km    Gain (m)   Loss (m)\n1st   8.4   1200   80\n2nd   6.1   35   210\n3rd   7   0   15',
  ],
])('reads %s with no question', (_, text) => {
  const reading = read(text);
  expect([reading.rejection, asked(reading), listValues(reading)]).toEqual([null, [], CLEAN]);
});

test('miles and feet become metric, each by its own column', () => {
  expect(listValues(read('Leg,Miles,Gain (ft),Loss (m)\n1,5,"1,000",50'))).toEqual([[1, 8.047, 304.8, 50]]);
  expect(lengths(read('Leg,Distance (m)\n1,"10,741"\n2,"8,664"'))).toEqual([10.741, 8.664]);
});

test('a lone column with decimal commas is not two columns', () => {
  expect(lengths(read('8,4\n6,1\n7,3', metric))).toEqual([8.4, 6.1, 7.3]);
  expect(lengths(read('km\n8,4\n9,1\n7'))).toEqual([8.4, 9.1, 7]);
  expect(lengths(read('1,8\n2,6\n3,7', metric))).toEqual([8, 6, 7]);
});

test('a unit that is not stated is asked for, and nothing is read until then', () => {
  expect(asked(read(ROWS))).toEqual(['distanceUnit', 'heightUnit']);
  expect(read(ROWS, { distanceUnit: 'km' })).toMatchObject({
    questions: [{ answer: 'km' }, { about: 'heightUnit', answer: undefined }],
    legs: [],
  });
  expect(listValues(read(ROWS, metric))).toEqual(CLEAN);
  expect(asked(read(`Leg,Miles,Gain,Loss\n${ROWS}`))).toEqual(['heightUnit']);
  expect(asked(read('Leg,Distance (m)\n1,5.4\n2,4.1'))).toEqual(['distanceUnit']);
});

test.each([
  ['columns', 'Leg,km,Elevation (m)\n1,5,100\n2,4,10'],
  ['columns', 'Runner,Total km\nAna,8\nAna,21\nBen,14\nBen,29'],
  ['columns', 'Leg,Total km\n1,8\n2,14\n3,21\n4,7\n5,15'],
  ['columns', 'Leg,km\n1,5\n3,17\n2,11\n4,24'],
  ['unreadColumns', 'Leg,Old km,New km\n1,5,7\n2,4,9'],
  ['unreadColumns', `${HEAD},Jízda\n1,5,100,3,25\n2,4,10,8,15`],
  ['unreadColumns', 'Leg,km,Fel,Le\n1,5,100,30\n2,4,10,80'],
  ['unreadColumns', 'Leg,km,Emelkedés (m)\n1,5,100\n2,4,10'],
  ['columns', 'Leg,km,Elevation - m\n1,5,100\n2,4,10'],
  ['columns', 'Leg,Total km\n1,4\n2,5\n3,6.5'],
  ['distanceColumn', 'Leg,Táv,Gain (m),Loss (m)\n1,5,100,3\n2,4,10,8'],
])('asks about the %s of %j', (about, text) => expect(asked(read(text))).toEqual([about]));

test('a column or a unit can be changed', () => {
  const swapped = withRole(withRole({}, 2, 'loss'), 3, 'gain');
  expect(listValues(read(`${HEAD}\n${ROWS}`, swapped))[0]).toEqual([1, 8.4, 80, 1200]);
  expect(listValues(read(`${HEAD}\n${ROWS}`, { ...withRole({}, 2, null), distanceUnit: 'mi' }))[0]).toEqual([
    1,
    13.518,
    undefined,
    80,
  ]);
});

test('a place is put at the end of its leg that the table or the user names', () => {
  expect(places(read('km,From,To\n5,Mill,Ferry\n4,Ferry,Sea'))).toEqual(['Mill>Ferry', 'Ferry>Sea']);
  expect(places(read('km,exchangeName\n5,Mill\n4,Ferry'))).toEqual(['Mill>', 'Ferry>']);
  expect(places(read('km,Exchange\n5,Mill\n4,Finish line'))).toEqual(['>Mill', '>Finish line']);
  expect(places(read('Exchange,Total km\nPark,0\nMill,5\nSea,9'))).toEqual(['Park>Mill', '>Sea']);
  expect(places(read('km,Assigned to\n5,Ana\n4,Ben'))).toEqual(['>', '>']);

  const unclear = 'km,Exchange\n5,Head Start School\n4,Total Wine';
  expect(asked(read(unclear))).toEqual(['placeSide']);
  expect(places(read(unclear, { placeSide: 'end' }))).toEqual(['>Head Start School', '>Total Wine']);
  expect(places(read(unclear, { placeSide: 'neither' }))).toEqual(['>', '>']);
});

test('reads coordinates, drives and notes, and takes a blank for no value', () => {
  const { legs } = read(
    `${HEAD},Start lat,Start lon,Drive,Notes\n1,5,,n/a,45.5 N,121.5 W,0:25,Gravel\n2,4,1,2,0,0,,`,
  );
  expect(legs).toEqual([
    {
      number: 1,
      distanceKm: 5,
      start: { point: { lat: 45.5, lon: -121.5 } },
      end: {},
      driveMin: 25,
      note: 'Gravel',
    },
    { number: 2, distanceKm: 4, gainM: 1, lossM: 2, start: {}, end: {} },
  ]);
});

test.each([
  ['Drive', '1:05', 65],
  ['Drive', '8:20', 8],
  ['Drive', '25:00:00', 25],
  ['Drive (hours)', '0.5', 30],
  ['Drive (h:mm)', '20', 20],
])('under %j, %j is %d minutes', (heading, cell, minutes) =>
  expect(read(`km,${heading}\n5,${cell}`).legs[0].driveMin).toBe(minutes),
);

test('the distance to the next exchange is no running total', () => {
  expect(lengths(read('Leg,km to next exchange\n1,4\n2,5\n3,9'))).toEqual([4, 5, 9]);
});

test('a pair with its longitude first is left out', () => {
  expect(read('km;Start (lon, lat)\n5;7.1234, 45.2345').legs[0].start).toEqual({});
});

test('the dashes between a message’s parts are not in its places', () => {
  const message = 'Leg 1 - 5.4 km - Mill Lane\nLeg 2 - 4.2 km - Ferry - north';
  expect(places(read(message, { placeSide: 'end' }))).toEqual(['>Mill Lane', '>Ferry - north']);
});

test('keeps a leg from a place called Total whose length is the sum of the legs before it', () => {
  expect(lengths(read('Leg,km,From,To\n1,3,Park,Mill\n2,4,Mill,Total\n3,7,Total,Sea'))).toEqual([3, 4, 7]);
});

test.each(['→', '->', 'to', '–'])('reads “A %s B” as two places', (separator) => {
  const text = `km,Route\n5,Mill - upper ${separator} Ferry\n4,Ferry ${separator} Sea`;
  expect(places(read(text))).toEqual(['Mill - upper>Ferry', 'Ferry>Sea']);
});

test('recognises an unlabelled running total whose rows are out of order', () => {
  expect(lengths(read('Leg,km\n1,6\n4,27\n2,13\n5,36\n3,21'))).toEqual([6, 7, 8, 6, 9]);
});

test('lists a numeric column that it leaves out without a question', () => {
  const reading = read('Leg,km,Rating\n1,5.5,3\n2,4,9');
  expect(reading).toMatchObject({ questions: [], table: { unreadColumns: [{ heading: 'Rating' }] } });
});

test('names the rows that it leaves out', () => {
  expect(read(`Title\n${HEAD}\n${ROWS}\n\nTotal,21.5,1235,305\nBring a torch`).table.skippedRows).toEqual([
    7, 8,
  ]);
});

test.each([
  ['noDistance', '4,,1,2'],
  ['notDistance', '4,about 5,1,2'],
  ['notDistance', '4,5.6.2027,1,2'],
  ['tooShort', '4,-5,1,2'],
  ['tooLong', '4,30.1,1,2'],
  ['notClimb', '4,5,steep,2'],
  ['negativeGain', '4,5,-10,2'],
  ['tooHigh', '4,5,10001,2'],
  ['unclearMark', '4,5,1.250,2'],
  ['extraCells', '4,5,5,1,2'],
  ['noNumber', ',5,1,2'],
  ['repeatedNumber', '3,5,1,2'],
  ['missingNumber', '5,5,1,2'],
])('rejects with %s, and names the row, for %j', (cause, row) => {
  expect(read(`${HEAD}\n${ROWS}\n\n${row}`)).toMatchObject({ rejection: { cause, row: 6 }, legs: [] });
});

const tableOf = (count) => `Leg,km\n${Array.from({ length: count }, (_, at) => `${at + 1},8.5\n`).join('')}`;

test.each([
  ['unknownFormat', 'PK\x03\x04\x14\0\x06\0'],
  ['unknownFormat', '<?xml version="1.0"?><gpx/>'],
  ['unknownFormat', [...`${HEAD}\n${ROWS}`].join('\0')],
  ['noLegs', HEAD],
  ['noLegs', 'See you at the start!'],
  ['garbled', 'km,From\n5,Caf\ufffd'],
  ['garbled', 'km,From\n5,Pie\x9a\x9dany'],
  ['notClimb', `${HEAD}\n1,5,20,30-\n2,6,30,40-`],
  ['notClimb', `${HEAD}\n1,5,#REF!,30\n2,6,#REF!,40`],
  ['notPoint', 'km,Start lat,Start lon\n5,45.1,'],
  ['notDrive', 'km,Drive\n5,20\n6,15\n4,ages'],
  ['longText', `km,From\n5,${'Mill '.repeat(40)}`],
  ['totalEndsEarly', 'Leg,Total km\n1,0\n2,5\n3,9'],
  ['tooManyLegs', tableOf(401)],
  ['tooManyLegs', tableOf(20_000)],
  ['tooManyLegs', tableOf(1) + 'я\n'.repeat(20_000)],
  ['tooLarge', 'x'.repeat(2 * 1024 * 1024 + 1)],
])('rejects a table as %s', (cause, text) =>
  expect(read(text)).toMatchObject({ rejection: { cause }, legs: [] }),
);

test('takes the most legs that a course can hold', () => expect(read(tableOf(400)).legs).toHaveLength(400));

test('a file is Unicode unless the user picks another encoding by how its words read', () => {
  const text = 'km\tFrom\n5\tVeľká';
  expect(places(read(decodeTable(Buffer.from(`\ufeff${text}`, 'utf16le'))))).toEqual(['Veľká>']);
  const older = Buffer.from(text.replace('ľ', '\xbe'), 'latin1');
  expect(read(decodeTable(older)).rejection).toEqual({ cause: 'garbled' });
  expect(listSpellings(older).slice(0, 2)).toEqual([
    { value: 'windows-1252', label: 'Ve¾ká' },
    { value: 'windows-1250', label: 'Veľká' },
  ]);
  expect(places(read(decodeTable(older, 'windows-1250')))).toEqual(['Veľká>']);
});

test('a mangled table gives legs that can be saved, or else changes nothing', async () => {
  const tables = [
    ROWS,
    `${HEAD},From,Start GPS,Drive,Note\n1,8.4,120,80,Mill,"45.1234, -121.1234",20,Gravel\n2,6.1,35,210,Ferry,,0:25,\nTotal,14.5`,
    'Exchange;Total km;+/- m\nStart;0;\nMill;8,4;+120/-80\nFinish;14,5;+35/-210',
    'Leg 1: 8.4 km +120 m -80 m\nLeg 2: 6.1 km +35 m -210 m',
  ];
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(...',;\t\n" .-09/(°', 'e999', 'Total', 'Finish', ' mi', '\0', '\ud83d', '__proto__'),
  );
  const edits = fc.array(fc.tuple(fc.nat(200), fc.nat(4), junk), { minLength: 1, maxLength: 4 });
  const phone = await createTestTeam({ people: 1, legs: 3 }).phone(0);
  let saved = 0;
  for (const [table, changes] of fc.sample(fc.tuple(fc.constantFrom(...tables), edits), {
    seed: 1,
    numRuns: 600,
  })) {
    const text = changes.reduce(
      (all, [at, cut, put]) => all.slice(0, at % table.length) + put + all.slice((at % table.length) + cut),
      table,
    );
    const { legs, rejection, questions } = read(text, {
      ...metric,
      placeSide: 'end',
      columns: 'confirmed',
    });
    const patches = buildImportPatches(phone.team, legs, { removesLeftOver: true });
    if (rejection || findOpenQuestion(questions)) expect([text, patches]).toEqual([text, []]);
    else expect([text, !!(await phone.save(patches)), ++saved]).toEqual([text, true, saved]);
  }
  expect(saved).toBeGreaterThan(100);
});

test.each([
  ['first', 'Toughest,km,To\n2,8.4,Mill\n3,6.1,Ferry\n1,7,Kiln'],
  ['last', 'km,To,Sorrend\n8.4,Mill,2\n6.1,Ferry,3\n7,Kiln,1'],
])('asks before ordering the legs by an unknown %s column that may rank them', (_, text) =>
  expect(asked(read(text))).toEqual(['columns']),
);

test('orders the legs by an unknown column once the user confirms', () => {
  const text = 'Szakasz,km,Gain (m),Loss (m)\n3,7,0,15\n1,8.4,1200,80\n2,6.1,35,210';
  expect(listValues(read(text, { columns: 'confirmed' }))).toEqual(CLEAN);
});

test('a place name that starts with "Minute" is not a unit', () =>
  expect(lengths(read('Leg km To\n1 8.4 Minuteman Park\n2 6.1 Mill Lane\n3 7 The Ferry'))).toEqual([
    8.4, 6.1, 7,
  ]));
