import { createFormat } from './format';
import { describeTerrain } from './roster';

test.each([
  [0, 0, '8.0 km'],
  [0, 95, '8.0 km · 95 m down'],
  [310, 0, '8.0 km · 310 m up'],
  [310, 95, '8.0 km · 310 m up · 95 m down'],
])('a leg with gainM %i and lossM %i reads "%s"', (gainM, lossM, expected) => {
  const text = describeTerrain([{ distanceKm: 8, gainM, lossM }], createFormat('metric', 'UTC'));
  expect(text.replaceAll('\u00a0', ' ')).toBe(expected);
});
