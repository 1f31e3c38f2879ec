import fc from 'fast-check';
import { project } from './engine';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const sometimes = (value) => fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, value);
const seldom = sometimes(fc.constant(true)).map(Boolean);
const anyTime = fc.integer({ min: -1e7, max: 2e8 });

const plannedLeg = {
  runnerId: fc.constantFrom('a', 'b', 'c'),
  effort: fc
    .tuple(between(1, 50), between(180, 720))
    .map(([km, pace]) => ({ distanceKm: km, durationSec: km * pace })),
  distanceKm: between(0.001, 30),
  gainM: between(0, 10_000),
  lossM: between(0, 10_000),
  tempC: fc.option(between(-60, 60)),
  paceSecPerKm: sometimes(between(150, 1800)),
  arrivedAt: fc.constant(null),
};
const messyLeg = {
  ...plannedLeg,
  runnerId: fc.option(plannedLeg.runnerId, { freq: 12 }),
  effort: fc.option(plannedLeg.effort, { freq: 12 }),
  distanceKm: fc.option(plannedLeg.distanceKm, { freq: 12 }),
  arrivedAt: fc.option(anyTime, { freq: 3 }),
  leftAt: sometimes(anyTime),
  holdEndsAt: sometimes(anyTime),
  outOfForm: seldom,
  skipped: seldom,
};
const raceOf = (leg) =>
  fc.record({
    startAt: fc.constant(0),
    bufferPct: between(0, 50),
    legs: fc.array(fc.record(leg), { maxLength: 24, size: 'max' }),
  });

const holds = (leg, check) => fc.assert(fc.property(raceOf(leg), check), { seed: 36, numRuns: 400 });
const forEveryLeg = (check) =>
  holds(messyLeg, (race) => expect(project(race).legs.filter((leg) => !check(leg))).toEqual([]));
const numbersIn = (value) =>
  typeof value === 'number'
    ? [value]
    : value && typeof value === 'object'
      ? Object.values(value).flatMap(numbersIn)
      : [];
const rises = (values) => values.every((value, index) => index === 0 || value >= values[index - 1]);

test('no figure is ever NaN or infinite, and no length of time is below zero', () => {
  forEveryLeg(
    (leg) =>
      numbersIn(leg).every(Number.isFinite) &&
      [leg.bestSec, leg.earlySec, leg.actualSec].every((sec) => sec >= 0),
  );
});

test('early is never after best, and the likely range holds best and begins after the last known time', () => {
  forEveryLeg(
    (leg) =>
      leg.bestArrivalAt === null ||
      (rises([leg.earlyArrivalAt, leg.bestArrivalAt]) &&
        rises([
          leg.isStartKnown ? leg.startAt : -Infinity,
          leg.likely.from,
          leg.bestArrivalAt,
          leg.likely.to,
        ])),
  );
});

test('form stays within its bounds, and a breakdown adds up to best', () => {
  forEveryLeg(({ form, breakdown: parts, bestSec }) => {
    const sum = parts && parts.effortSec + parts.distanceSec + parts.hillsSec + parts.heatSec + parts.formSec;
    return form.factor >= 0.85 && form.factor <= 1.25 && (!parts || Math.abs(sum - bestSec) < 1e-6);
  });
});

test('arrivals rise along the course, at both ends of the likely range too', () => {
  holds(plannedLeg, (race) => {
    const { legs } = project(race);
    const figures = [
      (leg) => leg.earlyArrivalAt,
      (leg) => leg.bestArrivalAt,
      (leg) => leg.likely.from,
      (leg) => leg.likely.to,
    ];
    expect(figures.map((figure) => rises(legs.map(figure).map(Math.round)))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });
});

test('a handoff exactly at the best arrival leaves the finish where it was', () => {
  holds({ ...plannedLeg, lossM: fc.constant(0) }, (race) => {
    fc.pre(race.legs.length > 1);
    const before = project(race);
    const legs = race.legs.with(0, { ...race.legs[0], arrivedAt: before.legs[0].bestArrivalAt });
    expect(project({ ...race, legs }).finish.bestArrivalAt).toBeCloseTo(before.finish.bestArrivalAt, 2);
  });
});
