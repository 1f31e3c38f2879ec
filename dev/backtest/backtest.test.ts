import { memoize } from '@/lib/memoize';
import { PRIORS } from '@/projection/likely/priors';
import { testWithData } from '../testing/testWithData';
import { simulateCautiousEfforts } from './cautiousEfforts';
import { buildPriors, createFitter } from './fit';
import { replayHeldOut } from './heldOut';
import { listSamples, listSnapshots } from './replay';
import { scoreSamples } from './score';
import { getEventName, isFittedEvent, listReferenceFiles, readSplits } from './splits';

const listRaces = memoize((terrain) =>
  listReferenceFiles()
    .flatMap(readSplits)
    .filter((race) => race.terrain === terrain && isFittedEvent(race)),
);
const listScoredSamples = memoize((terrain) =>
  // Road refits take most of a minute, so road races are scored here with the shipped priors.
  replayHeldOut(listRaces(terrain), listRaces('trail'))
    .flatMap(({ samples }) => samples)
    .filter(({ hasEveryoneRun }) => hasEveryoneRun),
);
const getScore = (terrain, horizon) =>
  scoreSamples(listScoredSamples(terrain).filter((sample) => sample.horizon === horizon));

describe('once every runner has run', () => {
  testWithData.each([
    ['finish', 0.5, 'flat'],
    ['sixAhead', 0.6, 'flat'],
    ['next', 1, 'best'],
  ])('the road error for %s is at most %d of that of %s', (horizon, maxRatio, baseline) => {
    const score = getScore('road', horizon);
    expect(score.likely.error / score[baseline].error).toBeLessThanOrEqual(maxRatio);
  });

  testWithData.each(['next', 'sixAhead', 'finish'])('the road bias for %s is within 1.5%%', (horizon) => {
    expect(Math.abs(getScore('road', horizon).likely.bias)).toBeLessThanOrEqual(0.015);
  });

  testWithData.each([
    ['next', 0.3],
    ['sixAhead', 0.14],
    ['finish', 0.12],
  ])('the road range for %s covers 88%% at a width of at most %d', (horizon, maxWidth) => {
    const { coverage, width } = getScore('road', horizon);
    expect(coverage).toBeGreaterThanOrEqual(0.88);
    expect(width).toBeLessThanOrEqual(maxWidth);
  });

  testWithData.each(['next', 'sixAhead', 'finish'])('the trail range for %s covers 80%%', (horizon) => {
    expect(getScore('trail', horizon).coverage).toBeGreaterThanOrEqual(0.8);
  });
});

testWithData.each(['road', 'trail'])('no step of the fit improves on the shipped %s priors', (terrain) => {
  const { means, legDeviation, conditionsDeviation } = PRIORS[terrain];
  const fit = createFitter(listRaces(terrain), terrain);
  const values = fit(undefined, { ...means, legDeviation, conditionsDeviation });
  expect(buildPriors(terrain, values)).toEqual(PRIORS[terrain]);
});

testWithData('a fit that leaves an event out equals a fit that never saw it', () => {
  const event = 'Ragnar Trail Appalachians 2016';
  const otherRaces = listRaces('trail').filter((race) => getEventName(race) !== event);
  const fit = createFitter(listRaces('trail'), 'trail');
  expect(fit(event)).toEqual(createFitter(otherRaces, 'trail')());
  expect(fit(event)).not.toEqual(fit());
});

describe.each([
  { doneCount: 3, exchangeNumber: 6 },
  { doneCount: 6, exchangeNumber: 12 },
])('with cautious efforts and 50-minute legs, from exchange $doneCount to $exchangeNumber', (vanChange) => {
  const runners = Array.from({ length: 12 }, (_, index) => ({ id: `${index}` }));
  const legs = runners.map(({ id }, index) => ({ number: index + 1, runner: id, km: 9, actualSec: 3000 }));
  const result = simulateCautiousEfforts([{ runners, legs }], vanChange);

  test('the likely arrival is within 4.5%', () => {
    expect(result.likelyError).toBeLessThanOrEqual(0.045);
  });

  test('the runner often beats the early figure, and beats the van at most one time in ten', () => {
    expect(result.beatEarly).toBeGreaterThan(0.3);
    expect(result.beatVan).toBeLessThanOrEqual(0.1);
  });
});

test('a solved effort’s leg is not scored, and no prediction sees a later time', () => {
  const legs = [1000, 1200, 1650].map((actualSec, index) => ({
    number: index + 1,
    runner: 'a',
    km: 4,
    gainM: 50,
    actualSec,
  }));
  const samples = listSamples(listSnapshots({ runners: [{ id: 'a' }], legs }));
  const next = samples.filter(({ horizon }) => horizon === 'next');
  expect(next).toMatchObject([
    { actualSec: 1200, bestSec: expect.closeTo(1000), flatSec: 1000, updatedSec: 1000 },
    { actualSec: 1650, bestSec: expect.closeTo(1100), flatSec: 1000, updatedSec: 1100 },
  ]);
  expect(scoreSamples(next).best).toEqual({ error: expect.closeTo(0.25), bias: expect.closeTo(-0.25) });
});
