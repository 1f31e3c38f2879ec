import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { buildResultsCsv } from './resultsCsv';
import { buildResultsText } from './resultsText';

const metric = createFormat('metric', 'America/Los_Angeles');
const team = deriveTeamAfter(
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

test('results as text give each runner’s full distance, and compare nobody with a projection', () => {
  expect(buildResultsText(team, metric).split('\n')).toEqual([
    'Night Owls · Test Relay',
    'Finished Fri 08:40 · 32.0 km in 2h 40m 00s',
    '',
    'Ana: 16.0 km (4:48/km)',
    'Ben: 16.0 km (5:00/km)',
  ]);
});

test('the CSV has the user’s units, dated times, hours in every duration and signed numbers', () => {
  const lines = buildResultsCsv(team, createFormat('imperial', 'America/Los_Angeles')).trim().split('\r\n');
  expect(lines[0]).toContain('Distance (mi),Gain (ft)');
  expect(lines[1]).toBe(
    '1,Ana,1,Lodge,Mill,4.97,0,0,2027-08-27 06:00:00,2027-08-27 06:38:20,0:38:20,0:39:28,-68,0:07:43,',
  );
  expect(lines[2]).toMatch(/07:18:20,,0:39:28,,,Arrival estimated$/);
  expect(lines[5]).toMatch(/,,,,,,,Skipped$/);
});
