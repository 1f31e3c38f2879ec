// Tables as captains saved them, each checked against a plain reading of the columns that it is known to have.
import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { readTableText } from '@dev/testing/readTableText';
import { getDataPath } from '@dev/testing/referenceData';
import { testWithData } from '@dev/testing/testWithData';
import { decodeTable, listSpellings } from './encodings';

const bytesOf = (...path) => readFileSync(getDataPath(...path));
const rowsOf = (text) => Papa.parse(text, { skipEmptyLines: true }).data;
const figure = (cell) => Number(cell.replace(',', '.'));

const place = (name = '', lat, lon) => ({
  name: name.trim().replace(/\s+/g, ' ') || undefined,
  point: lat ? { lat: expect.closeTo(figure(lat), 5), lon: expect.closeTo(figure(lon), 5) } : undefined,
});

const leg = (number, km, gain, loss, start = place(), end = place()) => ({
  number: Number(number),
  distanceKm: expect.closeTo(km, 2.9),
  gainM: expect.closeTo(figure(gain), 0.9),
  lossM: expect.closeTo(Math.abs(figure(loss)), 0.9),
  start,
  end,
});

function expectLegs(text, answers, count, legs) {
  const reading = readTableText(text, answers);
  expect(reading.questions.map(({ about }) => about)).toEqual(Object.keys(answers));
  expect(reading.legs).toHaveLength(count);
  expect(reading.legs).toMatchObject(legs);
}

testWithData('four real courses import with no question', () => {
  const courses = readdirSync(getDataPath('courses'));
  expect(courses.length).toBeGreaterThanOrEqual(4);
  for (const course of courses) {
    const text = decodeTable(bytesOf('courses', course, 'legs.csv'));
    const legs = rowsOf(text)
      .slice(1)
      .map(([number, km, gain, loss, ...rest]) =>
        leg(number, figure(km), gain, loss, place(...rest), place(...rest.slice(3))),
      );
    expectLegs(text, {}, 36, legs);
  }
});

testWithData('a table in miles and metres, with no units, imports once they are given', () => {
  const text = decodeTable(bytesOf('tables/seneca7-2017-legs.csv'));
  const legs = rowsOf(text)
    .slice(1)
    .map(([number, , gain, loss, , miles]) => leg(number, figure(miles) * 1.609344, gain, loss));
  expectLegs(text, { distanceUnit: 'mi', heightUnit: 'm' }, 21, legs);
});

testWithData('a Windows-1250 table with no headings imports once its spelling and units are given', () => {
  const bytes = bytesOf('tables/the-run-2018-legs.csv');
  expect(readTableText(decodeTable(bytes)).rejection).toEqual({ cause: 'garbled' });
  expect(listSpellings(bytes).filter(({ label }) => label.includes('Veľká'))).toMatchObject([
    { value: 'windows-1250' },
  ]);

  const text = decodeTable(bytes, 'windows-1250');
  expect(text).toContain('Veľká Lodina');
  const legs = rowsOf(text).map(([number, from, to, metres, gain, loss]) =>
    leg(number, figure(metres) / 1000, gain, loss, place(from), place(to)),
  );
  expectLegs(text, { distanceUnit: 'm', heightUnit: 'm' }, 48, legs);
});

testWithData('a Slovak planning sheet, with times, totals and remarks, imports with no question', () => {
  const text = decodeTable(bytesOf('tables/the-run-2019-route-sheet.csv'));
  const legs = rowsOf(text)
    .slice(1, 49)
    .map(([number, , from, to, metres, gain, loss]) =>
      leg(number, figure(metres) / 1000, gain, loss, place(from), place(to)),
    );
  expectLegs(text, {}, 48, legs);
});
