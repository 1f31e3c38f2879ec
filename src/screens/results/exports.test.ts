import { teamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { resultsOf } from '@/projection';
import { resultsCsv } from './resultsCsv';
import { resultsText } from './resultsText';

const metric = createFormat('metric', 'America/Los_Angeles');
const team = teamAfter(
  {
    people: [{ name: 'Ana' }, { name: 'Ben' }],
    race: { startName: 'Lodge' },
    legs: [{ endName: 'Mill' }, {}, {}, {}, { skipped: true }],
  },
  [
    [1, 2300],
    [2, 4700, 'estimate'],
    [3, 7200],
    [4, 9600],
  ],
);

test('results as text total only the legs with two real times, and say which were not', () => {
  expect(resultsText(team, metric).split('\n')).toEqual([
    'Night Owls · Test Relay',
    'Finished Fri 08:40 · 32.0 km in 2:40:00',
    '2:08 slower than projected',
    '',
    'Ana: 8.0 km in 38:20 (4:48/km), 1:08 faster than projected, 1 leg not timed',
    'Ben: 8.0 km in 40:00 (5:00/km), 0:32 slower than projected, 1 leg not timed',
  ]);
});

test('the CSV has the user’s units, dated times, hours in every duration and signed numbers', () => {
  const lines = resultsCsv(team, createFormat('imperial', 'America/Los_Angeles')).trim().split('\r\n');
  expect(lines[0]).toContain('Distance (mi),Gain (ft)');
  expect(lines[1]).toBe(
    '1,Ana,1,Lodge,Mill,4.97,0,0,2027-08-27 06:00:00,2027-08-27 06:38:20,0:38:20,0:39:28,-68,0:07:43,',
  );
  expect(lines[2]).toMatch(/07:18:20,,0:39:28,,,Arrival estimated$/);
  expect(lines[5]).toMatch(/,,,,,,,Skipped$/);
});

test('a race with no handoff, or one tapped before the start, has no time', () => {
  expect(resultsOf(teamAfter({ people: 1, legs: 0 }))).toMatchObject({ isFinal: false, runners: [] });
  expect(resultsOf(teamAfter({ people: 1, legs: 1 }, [[1, -60]]))).toMatchObject({
    elapsedSec: null,
    againstPlanSec: null,
  });
});
