import { parseLargeNumber, parseNumber } from './number';

test('a point or a comma marks the decimals', () => {
  expect(['8.5', ' 8,5 ', ',5', '8.', '−3', '21,097'].map(parseNumber)).toEqual([
    8.5, 8.5, 0.5, 8, -3, 21.097,
  ]);
});

test.each(['', '-', '1e3', '0x10', '8 km', '1.2.3', 'Infinity'])('"%s" is no number', (text) =>
  expect(parseNumber(text)).toBeNull(),
);

test('a large figure may have its thousands marked', () => {
  expect(['1,250', '1.250', '1 250', '-1,250', '12,5', '0.250'].map(parseLargeNumber)).toEqual([
    1250, 1250, 1250, -1250, 12.5, 0.25,
  ]);
});
