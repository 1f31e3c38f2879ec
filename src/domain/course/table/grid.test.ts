import { listOpenTopics } from '@dev/testing/courseFiles';
import { readTableText } from '@dev/testing/readTableText';

const EXPECTED = [6.4, 4.8, 8, 4.5, 5.1, 6.6];

/** The legs' distances, followed by any open question. */
function summarize(text, answers) {
  const reading = readTableText(text, { distanceUnit: 'km', ...answers });
  return [...reading.legs.map(({ distanceKm }) => distanceKm), ...listOpenTopics(reading)];
}

test.each([
  ['a total column', 'Runner,Leg 1,Leg 2,Total\nIda,6.4,4.5,10.9\nOmar,4.8,5.1,9.9\nPia,8,6.6,14.6'],
  ['its columns out of order', 'Leg 2,Leg 1,Runner\n4.5,6.4,Ida\n5.1,4.8,Omar\n6.6,8,Pia'],
  ['a total row', 'Runner,First leg,Second leg\n1,6.4,4.5\n2,4.8,5.1\n3,8,6.6\nTotal,19.2,16.2'],
  ['an unlabelled total row', 'Name,Round 1,Round 2\nIda,6.4,4.5\nMax,4.8,5.1\nPia,8,6.6\n,19.2,16.2'],
  ['a block for each van', 'Name,1st,2nd\nVan 1\nIda,6.4,4.5\nOmar,4.8,5.1\nVan 2\nName,1st,2nd\nPia,8,6.6'],
  ['a subtotal for a van', 'Name,Leg 1,Leg 2\nIda,6.4,4.5\nOmar,4.8,5.1\nVan 1,11.2,9.6\nPia,8,6.6'],
  [
    'numbered runners out of order',
    'Name,Slot,Leg 1,Leg 2\nAda,Runner 3,8,6.6\nIda,Runner 1,6.4,4.5\nMax,Runner 2,4.8,5.1',
  ],
  ['a rank for each runner', 'Name,Rank,Leg 1,Leg 2\nIda,2,6.4,4.5\nOmar,3,4.8,5.1\nPia,1,8,6.6'],
  [
    'ratings in the cells',
    'Name,Leg 1,Leg 2\nIda,6.4 Hard,4.5 Easy\nOmar,4.8 / Moderate,5.1 Easy\nPia,8 Very Hard,6.6 Hard',
  ],
  ['a column for each runner', 'Round,Runner 1,Runner 2,Runner 3\n1,6.4,4.8,8\n2,4.5,5.1,6.6'],
  [
    'leg numbers in the cells',
    'Who,Day,Night\nPia,L3: 8,L6: 6.6\nIda,6.4 (L1),5.1 (L5)\nOmar,Leg 2 (4.8),Leg 4 - 4.5',
  ],
  ['a column for each leg', 'Leg,1,2,3,4,5,6\nkm,6.4,4.8,8,4.5,5.1,6.6\nGain (m),10,50,20,80,30,5'],
])('reads a grid with %s', (_, text) => expect(summarize(text)).toEqual(EXPECTED));

test.each([
  ['no headings', 'Ida,6.4,4.5\nOmar,4.8,5.1\nPia,8,6.6'],
  ['unnumbered headings', 'Who,Day,Night,Total km\nIda,6.4,4.5,10.9\nOmar,4.8,5.1,9.9\nPia,8,6.6,14.6'],
  ['other numbers', 'Runner,Leg 1,Leg 2,Age\nIda,6.4,4.5,34\nOmar,4.8,5.1,51\nPia,8,6.6,29'],
])('asks what a row is in a grid with %s', (_, text) => {
  expect(summarize(text)).toEqual(['layout']);
  expect(summarize(text, { layout: 'runners' })).toEqual(EXPECTED);
});

test('keeps a runner whose whole distances are the sums of those above', () =>
  expect(summarize('Name,Leg 1,Leg 2\nIda,3,4\nOmar,5,3\nPia,8,7\nRaf,6,6')).toEqual([
    3, 5, 8, 6, 4, 3, 7, 6,
  ]));

test('keeps each round’s gain with its distance', () => {
  const text =
    'Runner,Leg 1 km,Leg 1 gain (m),Leg 2 km,Leg 2 gain (m)\nIda,6.4,100,4.5,300\nOmar,4.8,200,5.1,400';
  expect(readTableText(text).legs.map(({ gainM }) => gainM)).toEqual([100, 200, 300, 400]);
});

test('rejects an empty cell before the last leg, which would shift the legs after it', () => {
  const text = 'Runner,Leg 1 km,Leg 2 km\nIda,6.4,4.5\nOmar,,5.1\nPia,8,6.6';
  expect(readTableText(text).rejection).toMatchObject({ cause: 'noDistance', row: 3 });
});

test('rejects a table of each runner’s total over a list of legs', () => {
  const text = 'Runner;Legs;Miles\nIda;1, 4;15.9\nOmar;2, 5;12.9\nPia;3, 6;14.6';
  expect(readTableText(text).rejection).toEqual({ cause: 'severalLegs' });
});

test('never takes the runners’ totals for the legs unasked', () => {
  expect(summarize('Runner,Leg 1,Leg 2,Total km\nIda,1,4,10.9\nOmar,2,5,9.9\nPia,3,6,14.6')).toEqual([
    'unreadColumns',
  ]);
});
