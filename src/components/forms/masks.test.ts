import { maskClock, maskDuration } from './masks';

const type = (mask, keys) => [...keys].reduce((text, key) => mask(text + key, text), '');

test('a duration gets its colons whether or not they are typed', () => {
  expect(['5000', '400', '14530', '1:45:30'].map((keys) => type(maskDuration, keys))).toEqual([
    '50:00',
    '4:00',
    '1:45:30',
    '1:45:30',
  ]);
  expect(maskDuration('50:0', '50:00')).toBe('5:00');
});

test.each([
  ['130', '1:30'],
  ['305', '3:05'],
  ['1305', '13:05'],
  ['0205', '02:05'],
  ['170', '17:0'],
  ['10530', '1:05:30'],
  ['140530', '14:05:30'],
  ['2:05', '2:05'],
])('the keys %s make the clock time %s', (keys, expected) => expect(type(maskClock, keys)).toBe(expected));

test('a backspace in a clock time leaves the other digits in their groups', () => {
  expect(maskClock('14:05:3', '14:05:30')).toBe('14:05:3');
  expect(maskClock('14:05:', '14:05:3')).toBe('14:05');
});

test('a paste or an edit in the middle is left alone', () => {
  expect(maskDuration('1:5:00', '')).toBe('1:5:00');
  expect(maskClock('14:0:30', '14:05:30')).toBe('14:0:30');
});
