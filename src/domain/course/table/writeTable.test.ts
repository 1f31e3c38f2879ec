import fc from 'fast-check';
import { readTableText } from '@dev/testing/readTableText';
import { into } from '@dev/testing/teamAfter';
import { createTestTeam } from '@dev/testing/testTeam';
import { blankLeg, blankRace } from '../../blanks';
import { buildImportPatches, getImportedPlace } from '../importLegs';
import { writeTable } from './writeTable';

const race = { startName: '@the beach', startLat: 45.99312, startLon: -123.92265 };
const legs = [
  {
    distanceKm: 8.437,
    gainM: 1200.4,
    lossM: 80,
    endName: '=HYPERLINK("x")',
    endLat: 45.3311,
    endLon: -121.7113,
  },
  {
    distanceKm: 30,
    gainM: 0,
    lossM: 0.3,
    endName: 'Mill Rd, Sandy; OR',
    driveMin: 0,
    closesAt: into(4 * 3600),
    note: '- Gravel\n- "Quiet" hours',
  },
  {
    distanceKm: 0.4,
    endName: 'Veľká Lodina 🦉',
    driveMin: 95,
    name: '=Red → loop',
    closesAt: into(22 * 3600 + 30),
  },
];

test.each(['metric', 'imperial'])('a course exported in %s units imports as it was', async (units) => {
  const text = writeTable(createTestTeam({ people: 1, legs, race }).derive(), units);
  expect(text).not.toMatch(/(^|,)"?[=@]|Runner|Night Owls/m);
  const other = await createTestTeam({ seed: 2, people: 1, legs: 0 }).phone(0);
  await other.save(buildImportPatches(other.team, readTableText(text, {}, other.team).legs));
  expect(other.team).toMatchObject({ legs, race });
});

test('names that look like headings, totals or figures survive an export', () => {
  const leg = fc.record({
    distanceKm: fc.integer({ min: 1, max: 30_000 }).map((metres) => metres / 1000),
    gainM: fc.nat(3000),
    endName: fc.constantFrom(
      '',
      'Total',
      'Start',
      'Finish',
      'Max',
      '12',
      'Leg',
      'km',
      'A, B',
      'Mile 5',
      '5 km',
      'TBD',
      'a; b; c; d; e; f',
      '東京',
      'A → B',
      'L1 5',
    ),
    name: fc.constantFrom('', 'Total', '7', 'A → B'),
    note: fc.constantFrom('', 'Total', '12', '=1+1', 'a\tb\tc'),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 6 }), (plan) => {
      const team = {
        race: blankRace,
        legs: plan.map((own, at) => ({ ...blankLeg, ...own, number: at + 1 })),
      };
      const read = readTableText(writeTable(team, 'metric')).legs;
      expect(
        read.map(({ distanceKm, gainM, note = '', name = '' }, index) => ({
          distanceKm,
          gainM,
          endName: getImportedPlace(read, index + 1).name ?? '',
          note,
          name,
        })),
      ).toEqual(plan);
    }),
    { seed: 1, numRuns: 300, endOnFailure: true },
  );
});
