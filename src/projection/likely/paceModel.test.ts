import { createPaceModel, observeLeg, predictLeg } from './paceModel';
import { PRIORS } from './priors';

const FLAT_FIRST_RUN = { team: 1, fatigue: 0, hills: 0, night: 0 };

function createModelAfter(observations) {
  const model = createPaceModel(PRIORS.trail);
  for (const observation of observations) observeLeg(model, ...observation);
  return model;
}

test('one leg divides its residual between team, runner and noise by their variances', () => {
  const { deviations, runnerDeviation, noiseDeviation } = PRIORS.trail;
  const [team, runner, noise] = [deviations.team ** 2, runnerDeviation ** 2, noiseDeviation ** 2];
  const total = team + runner + noise;
  const model = createModelAfter([['a', FLAT_FIRST_RUN, 0.1]]);
  expect(predictLeg(model, 'a', FLAT_FIRST_RUN).logRatio).toBeCloseTo((0.1 * (team + runner)) / total, 12);
  expect(predictLeg(model, 'b', FLAT_FIRST_RUN).logRatio).toBeCloseTo((0.1 * team) / total, 12);
});

test('without outliers, the order of the legs does not matter, as exact Bayesian updating requires', () => {
  const observations = [
    ['a', { team: 1, fatigue: 0, hills: 0.01, night: 0 }, 0.02],
    ['b', { team: 1, fatigue: 0, hills: 0.02, night: 1 }, 0.12],
    ['a', { team: 1, fatigue: 1, hills: 0, night: 1 }, 0.09],
    ['b', { team: 1, fatigue: 1, hills: -0.01, night: 0 }, -0.01],
  ];
  const predict = (ordered) =>
    predictLeg(createModelAfter(ordered), 'a', { ...FLAT_FIRST_RUN, fatigue: 2 }).logRatio;
  expect(predict([...observations].reverse())).toBeCloseTo(predict(observations), 12);
});
