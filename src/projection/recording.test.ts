import { missingBefore, orderClash } from '@/domain/handoffs';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { doubtAboutTap, estimatesBefore, recorderOpening } from './recording';

const LEG_MS = 3000 * 0.8 ** 1.06 * 1000;
const after = (legs) => Math.round(RACE_START + legs * LEG_MS);

function raceWith(taps, plan) {
  const world = createTestTeam(plan);
  for (const [exchange, legs] of Object.entries(taps))
    world.signer.sign([world.record(Number(exchange), after(legs))]);
  return world.derive();
}

describe('the recorder opens', () => {
  const team = raceWith({ 12: 12 });

  test('on the next unrecorded exchange, never on the start', () => {
    expect(recorderOpening(raceWith({}), 1, after(-1))).toEqual({ exchangeNumber: 1, passedOver: null });
    expect(recorderOpening(team, 1, after(13.3))).toEqual({ exchangeNumber: 13, passedOver: null });
    expect(recorderOpening(team, 2, after(14)).exchangeNumber).toBe(13);
  });

  test.each([0.85, 1, 1.05])(
    'at 18 for a van that last heard of 12, when the other ran %d of its time',
    (share) => {
      expect(recorderOpening(team, 2, after(12 + 6 * share))).toEqual({ exchangeNumber: 18, passedOver: 13 });
    },
  );

  test('on the van’s own late runner, until the next one could be coming in', () => {
    const opensOn = (legs) => recorderOpening(team, 1, after(legs)).exchangeNumber;
    expect([13.6, 14].map(opensOn)).toEqual([13, 14]);
  });

  test('on each van’s own runner while a restart has two of them out', () => {
    const restarted = raceWith({ 5: 5 }, { legs: [{}, {}, {}, {}, {}, {}, { leftAt: after(5.1) }] });
    expect([1, 2].map((van) => recorderOpening(restarted, van, after(6.05)).exchangeNumber)).toEqual([6, 7]);
  });

  test('on the van’s own runner, though the van that restarted has recorded further on', () => {
    const overtaken = raceWith(
      { 5: 5, 7: 5.5 },
      { legs: [{}, {}, {}, {}, {}, {}, { leftAt: after(4.5) }, {}] },
    );
    expect(recorderOpening(overtaken, 1, after(6))).toEqual({ exchangeNumber: 6, passedOver: null });
    expect(recorderOpening(overtaken, 2, after(6)).exchangeNumber).toBe(8);
  });

  test('past a skipped leg, and on the finish once the race is over', () => {
    expect(
      recorderOpening(raceWith({ 1: 1 }, { legs: [{}, { skipped: true }, {}] }), 1, after(2)).exchangeNumber,
    ).toBe(3);
    expect(recorderOpening(raceWith({ 2: 2 }, { legs: 2 }), 1, after(3)).exchangeNumber).toBe(2);
  });
});

test('a tap is doubted only where it cannot be right', () => {
  const team = raceWith({ 1: 1, 2: 2 });
  const doubt = (exchange, legs) => doubtAboutTap(team, exchange, after(legs));
  expect([doubt(3, 2.8), doubt(3, 4), doubt(2, 2.01), doubt(5, 5)]).toEqual([null, null, null, null]);
  expect([doubt(3, 2.01), doubt(2, 3), doubt(1, 3)]).toEqual(['tooSoon', 'longRecorded', 'outOfOrder']);
  expect(doubt(8, 2.5)).toBe('tooSoon');
});

test('a tap at the end of a held leg is too soon just after the hold ends', () => {
  const team = raceWith({ 1: 1 }, { legs: [{}, {}, { holdEndsAt: after(3.2) }, {}] });
  expect(doubtAboutTap(team, 3, after(3.3))).toBe('tooSoon');
});

describe('estimates', () => {
  const times = (team, exchange) =>
    estimatesBefore(team, exchange).map(({ at }) => (at - RACE_START) / LEG_MS);
  const near = (...legs) => legs.map((value) => expect.closeTo(value, 4));

  test('are the best arrivals where those are in order', () => {
    expect(times(raceWith({ 1: 1, 4: 4.4 }), 4)).toEqual(near(2, 3));
  });

  test('spread the time in proportion where they are not', () => {
    expect(times(raceWith({ 1: 1, 4: 2.5 }), 4)).toEqual(near(1.5, 2));
  });

  test('go by distance across a leg with no runner', () => {
    expect(
      times(raceWith({ 2: 2 }, { legs: [{ runner: null, distanceKm: 2 }, { distanceKm: 6 }] }), 2),
    ).toEqual(near(0.5));
  });

  test('are not asked for at the start or for a skipped leg', () => {
    expect(missingBefore(raceWith({}, { legs: [{ skipped: true }, {}] }), 2)).toEqual([]);
  });
});

test('a correction keeps the exchanges in order, except across a restart', () => {
  const taps = { 1: 1, 3: 3 };
  const clashes = (team) => [0.9, 2, 3.1].map((legs) => orderClash(team, 2, after(legs))?.exchangeNumber);
  expect(clashes(raceWith(taps))).toEqual([1, undefined, 3]);
  expect(clashes(raceWith(taps, { legs: [{}, {}, { leftAt: after(2) }] }))).toEqual([
    1,
    undefined,
    undefined,
  ]);
});
