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

test('a clock time gets its colons and its leading zero', () => {
  expect(['140530', '305', '2:05', '0205'].map((keys) => type(maskClock, keys))).toEqual([
    '14:05:30',
    '03:05',
    '02:05',
    '02:05',
  ]);
  expect(maskClock('14:05:', '14:05:3')).toBe('14:05');
});

test('a paste or an edit in the middle is left alone', () => {
  expect(maskDuration('1:5:00', '')).toBe('1:5:00');
  expect(maskClock('14:0:30', '14:05:30')).toBe('14:0:30');
});
