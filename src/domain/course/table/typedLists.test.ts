import { readTableText as read } from '@dev/testing/readTableText';

const LEGS = [
  [1, 8.4, 1200, 80],
  [2, 6.1, 35, 210],
  [3, 7, 0, 15],
];

/** A line for each leg. In `template`, N, D, G and L in braces stand for its number, distance, gain and loss. */
const buildList = (template) =>
  LEGS.map((leg) => template.replace(/\{(\w)\}/g, (_, key) => leg['NDGL'.indexOf(key)])).join('\n');
const listValues = ({ legs }) => legs.map((leg) => [leg.number, leg.distanceKm, leg.gainM, leg.lossM]);
const listTopics = ({ questions }) => questions.map(({ about }) => about);

test('reads a list in miles and feet', () =>
  expect(
    listValues(read('Leg 1: 5.2 mi, gain 120 ft, loss 80 ft\nLeg 2: 4.1 mi, gain 1,250 ft, loss 210 ft')),
  ).toEqual([
    [1, 8.369, 36.6, 24.4],
    [2, 6.598, 381, 64],
  ]));

test.each([
  'Leg {N}: {D} km, loss {L} m, gain {G} m',
  'Leg {N}: {D} km,loss {L} m,gain {G} m',
  'Leg {N}: {D} km; {L} m loss; {G} m gain',
  'Leg\u00a0{N}:\u00a0{D}\u00a0km, loss {L}\u00a0m, gain {G}\u00a0m',
  'Leg {N}: {D}km, +{G}m, -{L}m',
  'Leg {N}: {D} km, +{G}/-{L} m',
  'Leg {N}: {D} km (+{G} m / -{L} m)',
  'Leg {N}: {D} km (loss {L} m, gain {G} m)',
  'Leg {N} ({D} km, {L} m loss / {G} m gain)',
  'Leg {N} ({D} km, loss {L} m gain {G} m)',
  'Leg {N}: {D} km, Hard, gain {G} m, loss {L} m',
  'Leg {N}: Distance: {D} km, Elevation Loss: {L} m, Elevation Gain: {G} m',
  'Leg {N}: {D} km with {L} metres of descent and {G} metres of climbing',
  'Leg {N}, {D} km, loss {L} m, gain {G} m',
  'Leg {N} | {D} km | loss {L} m | gain {G} m',
  'Leg {N}\t{D} km\t{L} m loss, {G} m gain',
  '{N}\t{D} km\t↓{L} m\t↑{G} m',
  'Leg {N} {D} km ↑ {G} m ↓ {L} m',
  '{N}. {D} km, {L} m down, {G} m up',
  '- **Leg {N}**: {D} km, gain {G} m, loss {L} m.',
  'Etappe {N}: {D} km Abstieg {L} m Aufstieg {G} m',
  'Étape {N} : {D} km, D- {L} m, D+ {G} m',
  '{N}\n{D} km\n+{G} m\n-{L} m',
])('reads %j with no question', (template) => expect(listValues(read(buildList(template)))).toEqual(LEGS));

test('reads a label after an abbreviated unit', () =>
  expect(
    listValues(read('Leg 1 5.2 mi. 120 ft. gain 80 ft. loss\nLeg 2 4.1 mi. 1,250 ft. gain 210 ft. loss')),
  ).toEqual([
    [1, 8.369, 36.6, 24.4],
    [2, 6.598, 381, 64],
  ]));

test('a column of units is no unknown label', () =>
  expect(listValues(read(buildList('{N}\t{D} km\t{G}\tm\t{L}\tm'), { heightUnit: 'm' }))).toEqual(LEGS));

test('reads labelled heights that have no unit, once the unit is given', () =>
  expect(listValues(read(buildList('Leg {N}: {D} km loss {L} gain {G}'), { heightUnit: 'm' }))).toEqual(
    LEGS,
  ));

test('reads lines that reorder their heights or leave one out', () =>
  expect(
    listValues(
      read('Leg 1: 8 km, gain 12 m, loss 80 m\nLeg 2: 6 km, loss 21 m, gain 35 m\nLeg 3: 7 km, loss 15 m'),
    ),
  ).toEqual([
    [1, 8, 12, 80],
    [2, 6, 35, 21],
    [3, 7, undefined, 15],
  ]));

test('leaves out a greeting, a van’s title and a total', () => {
  const list = buildList('Leg {N}: {D} km, gain {G} m, loss {L} m');
  const text = `Hi all, here are the legs:\nVan 1\n${list}\nTotal: 21.5 km, gain 1235 m, loss 305 m`;
  expect(listValues(read(text))).toEqual(LEGS);
});

test('keeps a place that stands among the values', () => {
  const text = 'Leg 1: 8 km, Mill Lane, Sandy, gain 12 m\nLeg 2: 6 km, The Ferry, gain 35 m';
  expect(read(text, { placeSide: 'end' }).legs.map(({ end }) => end.name)).toEqual([
    'Mill Lane, Sandy',
    'The Ferry',
  ]);
});

test('a word in a place’s name is no label', () => {
  const text = '1\t8.4 km\tBag Drop\t1200 m\t80 m\n2\t6.1 km\tMill\t35 m\t210 m\n3\t7 km\tSea\t0 m\t15 m';
  expect(listValues(read(text, { placeSide: 'end' }))).toEqual(LEGS);
});

test('a word that describes each leg is no label', () =>
  expect(read('1\t8.4\tUphill\n2\t6.1\tDownhill\n3\t7\tUphill', { distanceUnit: 'km' }).legs).toMatchObject(
    LEGS.map(([number, distanceKm]) => ({ number, distanceKm, gainM: undefined })),
  ));

test('a remark that reads like a leg does not turn a table into a list', () => {
  const table = `Leg\tkm\tLoss (m)\tGain (m)\n${buildList('{N}\t{D}\t{L}\t{G}')}`;
  expect(listValues(read(`Leg 3 is now 7 km, on gravel\n${table}`))).toEqual(LEGS);
});

test('rows that start like a sentence keep their headings', () => {
  const text = `Route, Distance, Loss, Gain\n${buildList('Leg {N} - Mill, {D} km, {L} m, {G} m')}`;
  expect(listValues(read(text))).toEqual(LEGS);
});

test.each([
  'Leg {N}: {D} km gain {G} m max {L} m',
  'Leg {N}: {D} km +{G} m max {L} m',
  'Leg {N}: {D} km start {L} m end {G} m',
  'Leg {N}: {D} km drops {L} m climbs {G} m',
])('asks about a height with an unknown label in %j', (template) =>
  expect(listTopics(read(buildList(template)))).toEqual([expect.stringMatching(/columns/i)]),
);

test('keeps the numbers of a list that starts after leg 1', () =>
  expect(read('Leg 7: 5 km\nLeg 8: 4 km').legs.map(({ number }) => number)).toEqual([7, 8]));

test('keeps the first line of a list with two legs a line', () =>
  expect(
    read('Leg 1: 5 km, Leg 2: 4 km\nLeg 3: 6 km, Leg 4: 3 km').legs.map(({ distanceKm }) => distanceKm),
  ).toEqual([5, 4, 6, 3]));

test('reads a table that was copied with one cell a line, by its headings', () =>
  expect(listValues(read(`Leg\nkm\nLoss (m)\nGain (m)\n${buildList('{N}\n{D}\n{L}\n{G}')}`))).toEqual(LEGS));

test('leg numbers on lines of their own are no distances', () =>
  expect(read(buildList('{N}\n{D} km')).legs.map(({ distanceKm }) => distanceKm)).toEqual([8.4, 6.1, 7]));

test('asks for the unit if only one distance states it', () =>
  expect(read('Leg,Distance\n1,10K\n2,5.2\n3,6.3').questions).toMatchObject([
    { about: 'distanceUnit', subject: '5.2' },
  ]));

test.each([
  ['notDistance', 'Leg 1\tabout 5.2 mi\nLeg 2\t4 mi\nLeg 3\t6 mi'],
  ['notDistance', 'Leg 1: 5 mi +12 ft -8 ft\nLeg 2: 4 mi +3 ft -9 ft\nLeg 3: TBD'],
  ['missingNumber', 'Leg 1: 5.2 mi\nLeg 13: 4.1 mi\nLeg 25: 6.3 mi'],
  ['notDistance', 'Leg 1\tTBD\nLeg 2\t4 mi\nLeg 3\t6 mi'],
  ['notDistance', 'Leg 1: 5 1/2 mi\nLeg 2: 4 mi\nLeg 3: 6 mi'],
])('rejects as %s the list %j', (cause, text) => expect(read(text).rejection).toMatchObject({ cause }));

describe('a table that is split by spaces', () => {
  const HEADINGS = 'Leg km Gain Loss';
  const ROWS = buildList('{N} {D} {G} {L}');
  const LATER_ROWS = '4 5.5 10 20\n5 6.5 30 40\n6 7.5 50 60';
  const readValues = (text) => listValues(read(text, { heightUnit: 'm' }));

  test.each(['Leg 3 is on gravel', 'Exchange 2', 'Exchange 2 Sandy High School'])(
    'leaves out the remark %j',
    (remark) => expect(readValues(`${HEADINGS}\n${ROWS}\n${remark}`)).toEqual(LEGS),
  );

  test('leaves out section titles that are evenly spaced', () =>
    expect(readValues(`${HEADINGS}\nSection 1\n${ROWS}\nSection 2\n${LATER_ROWS}`)).toHaveLength(6));

  test('is rejected at a page number, which is no distance', () =>
    expect(read(`${HEADINGS}\n${ROWS}\n1\n${LATER_ROWS}\n2`, { heightUnit: 'm' }).rejection).toMatchObject({
      cause: 'noDistance',
    }));

  test('may have “Van” as its first heading', () =>
    expect(readValues(`Van ${HEADINGS}\n${buildList('1 {N} {D} {G} {L}')}`)).toEqual(LEGS));
});

test('leaves out a remark that starts with the number of a listed leg', () =>
  expect(listValues(read(`${buildList('Leg {N}: {D} km +{G} m -{L} m')}\nLeg 2 has no van support`))).toEqual(
    LEGS,
  ));

test('a year in the title of a list with dashes is no column', () =>
  expect(listValues(read(`Coast Relay 2027\n${buildList('Leg {N} - {D} km - {G} m - {L} m')}`))).toEqual(
    LEGS,
  ));

test.each([
  ['commas in a quoted cell', buildList('{N} - Mill,{D} km,{G},{L},"Park left, be quiet, no dogs"')],
  ['a van’s title below its headings', `Van 1\n${buildList('{N} - Mill,{D} km,{G},{L},Quiet')}`],
])('a CSV file with %s is no list', (_, rows) =>
  expect(listValues(read(`Leg,Distance,Gain (m),Loss (m),Note\n${rows}`))).toEqual(LEGS),
);
