import { listMissingExchanges, findOrderConflict } from '@/domain/handoffs';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { estimateMissingTimes } from './estimates';
import { CLOCK_ERROR_MS } from './recordBounds';
import { checkRecordTime, findBestExchange, getNearestExchange } from './recordChecks';
import { getRecorderTarget } from './recorderTarget';

const LEG_MS = 3000 * 0.8 ** 1.06 * 1000;
const getInstant = (legCount) => Math.round(RACE_START + legCount * LEG_MS);

function buildTeam(taps, plan) {
  const fixture = createTestTeam(plan);
  for (const [exchange, legs] of Object.entries(taps))
    fixture.signer.sign([fixture.record(Number(exchange), getInstant(legs))]);
  return fixture.derive();
}

describe('the recorder’s target', () => {
  const team = buildTeam({ 12: 12 });

  test.each([
    [-DAY_MS, 0],
    [-5000, 0],
    [9 * MINUTE_MS, 0],
    [11 * MINUTE_MS, 1],
  ])('at %d ms from an unrecorded start is exchange %d', (offsetMs, expected) => {
    expect(getRecorderTarget(buildTeam({}), 1, RACE_START + offsetMs)).toBe(expected);
  });

  test('is the start until a delayed start is due', () => {
    const delayed = buildTeam({}, { race: { delayedStartAt: RACE_START + 2 * HOUR_MS } });
    expect(getRecorderTarget(delayed, 1, RACE_START + HOUR_MS)).toBe(0);
  });

  test.each([1, 2])('is the next unrecorded exchange while that is due nearest, for van %d', (van) => {
    expect(getRecorderTarget(team, van, getInstant(13.3))).toBe(13);
  });

  test.each([0.85, 1, 1.05])('is 18 for van 2 after exchange 12, if van 1 took %d of its time', (ratio) => {
    expect(getRecorderTarget(team, 2, getInstant(12 + 6 * ratio))).toBe(18);
  });

  test('is the finish for a van that recorded its last runner and heard nothing since', () => {
    expect(getRecorderTarget(buildTeam({ 30: 30 }), 1, getInstant(36))).toBe(36);
  });

  test('is the van’s own late runner, until the next one could be arriving', () => {
    expect([13.6, 14].map((legs) => getRecorderTarget(team, 1, getInstant(legs)))).toEqual([13, 14]);
  });

  test('is each van’s own runner while a restart has two of them out', () => {
    const restarted = buildTeam({ 5: 5 }, { legs: [{}, {}, {}, {}, {}, {}, { leftAt: getInstant(5.1) }] });
    expect([1, 2].map((van) => getRecorderTarget(restarted, van, getInstant(6.05)))).toEqual([6, 7]);
  });

  test('is the van’s own runner, though the van that restarted has recorded further on', () => {
    const overtaken = buildTeam(
      { 5: 5, 7: 5.5 },
      { legs: [{}, {}, {}, {}, {}, {}, { leftAt: getInstant(4.5) }, {}] },
    );
    expect([1, 2].map((van) => getRecorderTarget(overtaken, van, getInstant(6)))).toEqual([6, 8]);
  });

  test('is the van’s own stop if a gap hides its time and the other van’s runner should be in', () => {
    const withGap = buildTeam({}, { legs: [{}, {}, { distanceKm: null }, {}, {}, {}, {}] });
    expect([1, 6].map((legCount) => getRecorderTarget(withGap, 2, getInstant(legCount)))).toEqual([1, 6]);
  });

  test('is never the end of a skipped leg', () => {
    expect(
      getRecorderTarget(buildTeam({ 1: 1 }, { legs: [{}, { skipped: true }, {}] }), 1, getInstant(1.1)),
    ).toBe(3);
  });

  test('is the finish once the race is over', () => {
    expect(getRecorderTarget(buildTeam({ 2: 2 }, { legs: 2 }), 1, getInstant(3))).toBe(2);
  });

  test('is not held back by a record from a clock that is a year fast', () => {
    const yearInLegs = (365 * DAY_MS) / LEG_MS;
    expect(getRecorderTarget(buildTeam({ 12: 12, 13: 13 + yearInLegs }), 2, getInstant(18))).toBe(18);
  });
});

describe('with exchanges 1 and 2 recorded', () => {
  const team = buildTeam({ 1: 1, 2: 2 });

  test.each([
    ['a fast runner', 3, getInstant(2.8)],
    ['a slow runner', 3, getInstant(3.4)],
    ['a second phone’s tap', 2, getInstant(2.01)],
    ['a later exchange at its own time', 5, getInstant(5)],
  ])('%s gets no warning', (_, exchangeNumber, at) => {
    expect(checkRecordTime(team, exchangeNumber, at)).toBeNull();
  });

  test.each([
    ['just after the previous handoff', 'tooEarly', 3, getInstant(2.01)],
    ['hours before the exchange is due', 'tooEarly', 8, getInstant(2.5)],
    ['when the next exchange is due', 'tooLate', 3, getInstant(4)],
    ['from a clock 12 hours fast', 'tooLate', 3, getInstant(3) + 12 * HOUR_MS],
    ['at the finish from a clock a year fast', 'tooLate', 36, getInstant(3) + 365 * DAY_MS],
    ['a whole leg after the exchange was recorded', 'alreadyRecorded', 2, getInstant(3)],
    ['after a later exchange', 'outOfOrder', 1, getInstant(3)],
    ['before the start', 'beforeStart', 1, getInstant(-0.5)],
  ])('a time %s is %s', (_, expectedKind, exchangeNumber, at) => {
    expect(checkRecordTime(team, exchangeNumber, at).kind).toBe(expectedKind);
  });

  test('a time fits best at the exchange that is due nearest to it', () => {
    expect(findBestExchange(team, getInstant(4.1))).toBe(4);
  });

  test('the exchange to fix is the last one just after its tap, and the next one once that is due', () => {
    expect([2.1, 3.05].map((legs) => getNearestExchange(team, 1, getInstant(legs)))).toEqual([2, 3]);
  });
});

test.each([
  [-DAY_MS, 'tooEarly'],
  [-HOUR_MS, 'tooEarly'],
  [-20 * MINUTE_MS, undefined],
  [12 * MINUTE_MS, undefined],
  [LEG_MS, 'tooLate'],
])('a start at %d ms from the planned one has the warning %s', (offsetMs, expectedKind) => {
  expect(checkRecordTime(buildTeam({}), 0, RACE_START + offsetMs)?.kind).toBe(expectedKind);
});

test('a tap at the end of a held leg is too early just after the hold ends', () => {
  const team = buildTeam({ 1: 1 }, { legs: [{}, {}, { holdEndsAt: getInstant(3.2) }, {}] });
  expect(checkRecordTime(team, 3, getInstant(3.3)).kind).toBe('tooEarly');
});

test('a time at an exchange with no projection gets no warning', () => {
  expect(checkRecordTime(buildTeam({}, { legs: [{ runner: null }, {}] }), 1, getInstant(1))).toBeNull();
});

test.each([
  [MINUTE_MS, 'shortInterval'],
  [4 * HOUR_MS, 'longInterval'],
])('a tap %d ms into a leg with no projection has the warning %s', (elapsedMs, expectedKind) => {
  const team = buildTeam({ 1: 1 }, { legs: [{}, { runner: null }] });
  expect(checkRecordTime(team, 2, getInstant(1) + elapsedMs).kind).toBe(expectedKind);
});

describe.each([
  ['no runner', { legs: [{}, { runner: null }, {}, {}] }],
  ['no distance', { legs: [{}, { distanceKm: null }, {}, {}] }],
  ['no effort', { people: [{}, { effort: null }, {}, {}], legs: 4 }],
])('when leg 2 has %s', (_, plan) => {
  const team = buildTeam({ 1: 1 }, plan);

  test('a tap at exchange 2 when exchange 3 would be due gets a warning', () => {
    expect(checkRecordTime(team, 2, getInstant(3))).toMatchObject({ kind: 'longInterval' });
  });

  test('that tap fits best at exchange 3', () => {
    expect(findBestExchange(team, getInstant(3))).toBe(3);
  });

  test.each([1.4, 2, 2.4])('a tap at exchange 2 after %d legs’ time gets no warning', (legCount) => {
    expect(checkRecordTime(team, 2, getInstant(legCount))).toBeNull();
  });

  test('a tap at exchange 1 when exchange 2 would be due gets a warning', () => {
    expect(checkRecordTime(buildTeam({}, plan), 1, getInstant(1.9))).toMatchObject({ kind: 'tooLate' });
  });
});

test('on a course with no distances, a tap at exchange 1 after 100 minutes gets a warning', () => {
  const team = buildTeam({}, { legs: Array(4).fill({ distanceKm: null }) });
  expect(checkRecordTime(team, 1, RACE_START + 100 * MINUTE_MS)).toMatchObject({ kind: 'longInterval' });
});

describe.each([
  ['12 hours', 12 * HOUR_MS],
  ['a day', DAY_MS],
  ['a year', 365 * DAY_MS],
])('on a clock that is %s fast', (_, clockErrorMs) => {
  /** Taps the recorder's target at the moment when `exchangeNumber` is reached. */
  function simulateTap(exchangeNumber, van, plan) {
    const team = buildTeam(exchangeNumber > 1 ? { [exchangeNumber - 1]: exchangeNumber - 1 } : {}, plan);
    const at = getInstant(exchangeNumber) + clockErrorMs;
    const target = getRecorderTarget(team, van, at);
    return { target, warning: checkRecordTime(team, target, at) };
  }
  const stops = [
    [0, 1],
    [3, 1],
    [6, 2],
    [12, 1],
    [18, 2],
    [24, 1],
    [33, 2],
  ];

  test.each(stops)('a tap at exchange %d by van %d calls the clock into question', (exchangeNumber, van) => {
    expect(simulateTap(exchangeNumber, van).warning.offsetMs).toBeGreaterThan(CLOCK_ERROR_MS);
  });

  test.each(stops)('a tap at exchange %d by van %d does not finish the race', (exchangeNumber, van) => {
    expect(simulateTap(exchangeNumber, van).target).toBeLessThan(36);
  });

  test('a tap at an exchange with no projection calls the clock into question', () => {
    const { warning } = simulateTap(2, 1, { legs: [{}, { distanceKm: null }, {}] });
    expect(warning.offsetMs).toBeGreaterThan(CLOCK_ERROR_MS);
  });
});

test('a tap after an overnight hold gets no warning', () => {
  const team = buildTeam({ 1: 1 }, { legs: [{}, { holdEndsAt: getInstant(1) + 12 * HOUR_MS }, {}] });
  expect(checkRecordTime(team, 2, getInstant(2) + 12 * HOUR_MS)).toBeNull();
});

describe('estimates', () => {
  const listEstimates = (team, exchange) =>
    estimateMissingTimes(team, exchange).map(({ at }) => (at - RACE_START) / LEG_MS);
  const matchCloseTo = (...legs) => legs.map((value) => expect.closeTo(value, 4));

  test('are the best arrivals where those are in order', () => {
    expect(listEstimates(buildTeam({ 1: 1, 4: 4.4 }), 4)).toEqual(matchCloseTo(2, 3));
  });

  test('spread the time in proportion where they are not', () => {
    expect(listEstimates(buildTeam({ 1: 1, 4: 2.5 }), 4)).toEqual(matchCloseTo(1.5, 2));
  });

  test('go by distance across a leg with no runner', () => {
    expect(
      listEstimates(buildTeam({ 2: 2 }, { legs: [{ runner: null, distanceKm: 2 }, { distanceKm: 6 }] }), 2),
    ).toEqual(matchCloseTo(0.5));
  });

  test('are not asked for at the start or for a skipped leg', () => {
    expect(listMissingExchanges(buildTeam({}, { legs: [{ skipped: true }, {}] }), 2)).toEqual([]);
  });
});

test('a correction keeps the exchanges in order, except across a restart', () => {
  const taps = { 1: 1, 3: 3 };
  const listConflicts = (team) =>
    [0.9, 2, 3.1].map((legs) => findOrderConflict(team, 2, getInstant(legs))?.exchangeNumber);
  expect(listConflicts(buildTeam(taps))).toEqual([1, undefined, 3]);
  expect(listConflicts(buildTeam(taps, { legs: [{}, {}, { leftAt: getInstant(2) }] }))).toEqual([
    1,
    undefined,
    undefined,
  ]);
});
