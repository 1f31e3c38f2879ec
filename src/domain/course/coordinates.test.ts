import { getDistanceM, parsePoint } from './coordinates';

test.each([
  '45.5, -121.75',
  '(45.5 −121.75)',
  '45,5; -121,75',
  '45,5, -121,75',
  '45.5N 121.75W',
  'N 45° 30′ W 121° 45′',
  `45°30'00.0"N 121°45'00.0"W`,
  'geo:45.5,-121.75',
  'https://maps.example/?ll=45.5%2C-121.75',
  'https://maps.example/place/Mill/@45.4,-121.6,17z/data=!3d45.5!4d-121.75',
])('reads %s', (text) => expect(parsePoint(text)).toEqual({ lat: 45.5, lon: -121.75 }));

test.each([
  '',
  '45.5',
  '45,5',
  '-121.75, 45.5',
  '45.5 W, 121.75 N',
  '45° 61′, 12°',
  'Mill Lane',
  'https://maps.example/x7Kq',
])('finds no point in %j', (text) => expect(parsePoint(text)).toBeNull());

test('measures the short way across the date line', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});
