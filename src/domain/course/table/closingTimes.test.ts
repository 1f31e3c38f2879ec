import { readTableText } from '@dev/testing/readTableText';
import { formatClosingTime } from './closingTimes';

const timeZone = 'America/Los_Angeles';
const course = {
  // Friday.
  race: { startAt: Date.parse('2027-08-27T06:00-07:00'), teamStartAt: null, timeZone },
  legs: Array.from({ length: 36 }, (_, index) => ({ number: index + 1, distanceKm: 9, endName: '' })),
};

const read = (cellsByExchange) =>
  readTableText(
    ['Exchange\tCloses', ...Object.entries(cellsByExchange).map((row) => row.join('\t'))].join('\n'),
    {},
    course,
  );

const listDaysAndTimes = ({ legs }) =>
  legs.map(({ closesAt }) => formatClosingTime(closesAt, timeZone).slice(8));

test.each([
  '14:30',
  '14.30',
  '1430',
  '14h30',
  '2:30 PM',
  '2:30p.m.',
  '2:30',
  'Sat 14:30',
  'Saturday, 2:30 pm',
  '2:30 PM (Sat)',
  'Sat, Aug 28 2:30 PM PDT',
  '28th August 2027 14:30',
  '8/28/2027 2:30:00 PM',
  '28.8.2027 14:30',
  '28/08 14:30',
  '2027-08-28T14:30:00',
  'Day 2 14:30',
  'Fri 11:00 PM – Sat 2:30 PM',
  '4:00 to 14:30',
])('reads %j in the race’s zone', (cell) =>
  expect(listDaysAndTimes(read({ 30: cell }))).toEqual(['28 14:30']),
);

test.each([
  [
    'rolls over midnight',
    { 6: '17:00', 12: '23:30', 13: '00:15', 36: '21:00' },
    ['27 17:00', '27 23:30', '28 00:15', '28 21:00'],
  ],
  [
    'follows a 12-hour clock with no am or pm',
    { 6: '1:00', 12: '7:30', 18: '1:15' },
    ['27 13:00', '27 19:30', '28 01:15'],
  ],
  [
    'allows an exchange to close before the previous one',
    { 6: '17:00', 7: '16:30' },
    ['27 17:00', '27 16:30'],
  ],
  ['puts a lone finish time on the second day', { Finish: '9 pm' }, ['28 21:00']],
  ['tells minute 24 from 24:00', { 3: '09:24:00', 12: '24:00:00' }, ['27 09:24', '28 00:00']],
  ['reads noon and midnight', { 3: 'Noon', 12: 'midnight' }, ['27 12:00', '28 00:00']],
])('%s', (_, cells, expected) => expect(listDaysAndTimes(read(cells))).toEqual(expected));

test.each([
  ['dusk', 'notClosingTime'],
  ['36:00', 'notClosingTime'],
  ['Wed 14:30', 'notRaceDay'],
  ['2026-08-28 14:30', 'notRaceDay'],
])('rejects %j as %s', (cell, cause) =>
  expect(read({ 6: '17:00', 30: cell }).rejection).toMatchObject({ cause, row: 3 }),
);

test('does not take the cutoff at a leg’s start for the one at its end', () =>
  expect(readTableText('Leg,km,Start cutoff\n1,9,9:30 AM', {}, course).legs[0].closesAt).toBeUndefined());
