import { SPREADS } from '@/projection/likely';
import { testWithData } from '../testing/testWithData';
import { fit, isFittedOn } from './fit';
import { replay } from './replay';
import { score } from './score';
import { racesIn, referenceSplits } from './splits';

const allRaces = () => referenceSplits().flatMap(racesIn);
const heldOut = (name) =>
  allRaces()
    .filter((race) => !isFittedOn(race) && name.test(race.race))
    .flatMap(replay);

testWithData.each([
  ['all held-out races', /./],
  ['Seneca7 2017', /Seneca7 2017/],
  ['Seneca7 2019', /Seneca7 2019/],
  ['the held-out overnight road race', /Vltava/],
])('once every runner has run, the likely range covers 85%% of %s within its widths', (_, name) => {
  const samples = heldOut(name).filter(({ hasEveryoneRun }) => hasEveryoneRun);
  for (const [asked, limit] of Object.entries({ next: 0.32, sixAhead: 0.16, finish: 0.13 })) {
    const { covered, width } = score(samples.filter(({ horizon }) => horizon === asked));
    expect(covered).toBeGreaterThanOrEqual(0.85);
    expect(width).toBeLessThanOrEqual(limit);
  }
});

testWithData('it also covers a held-out road team on declared efforts alone', () => {
  expect(
    score(heldOut(/Vltava/).filter(({ hasEveryoneRun }) => !hasEveryoneRun)).covered,
  ).toBeGreaterThanOrEqual(0.85);
});

testWithData('the shipped shares are what the fit gives', () => {
  expect(fit(allRaces())).toEqual(SPREADS);
});

test('a solved effort’s leg is not scored, and no answer sees a later time', () => {
  const legs = [1000, 1200, 1650].map((actualSec, index) => ({
    number: index + 1,
    runner: 'a',
    km: 4,
    gainM: 50,
    actualSec,
  }));
  const next = replay({ runners: [{ id: 'a' }], legs }).filter(({ horizon }) => horizon === 'next');
  expect(next).toMatchObject([
    { actualSec: 1200, bestSec: expect.closeTo(1000), flatSec: 1000, updatedSec: 1000 },
    { actualSec: 1650, bestSec: expect.closeTo(1100), flatSec: 1000, updatedSec: 1100 },
  ]);
  expect(score(next).best).toEqual({ error: expect.closeTo(0.25), bias: expect.closeTo(-0.25) });
});
