import { rowId } from '@shared/ids';
import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { buildDeleteRecordPatch } from '@/domain/handoffs';
import { MINUTE_MS } from '@/lib/time';
import { findConflictingRestart, findUnconfirmedDrop, getVanStatus } from '.';

const WAKE_LEAD_MIN = 25;

const getStatus = (team, van, now) => getVanStatus(team, van, now, WAKE_LEAD_MIN);
const getNextExchange = (team, van, minute) => getStatus(team, van, atMinute(minute))?.stop.exchange.number;

describe('the resting van', () => {
  const team = deriveEvenRace({ done: 12 });
  const { leaveByAt, incoming } = getStatus(team, 2, atMinute(485)).stop;

  test('sleeps until its lead time before Leave by', () => {
    expect(getStatus(team, 2, atMinute(485))).toMatchObject({
      state: 'sleeping',
      wakeAt: leaveByAt - WAKE_LEAD_MIN * MINUTE_MS,
      stop: { exchange: { number: 18 } },
    });
  });

  test('then gets up, leaves, and is no longer told to leave once its runner is overdue', () => {
    const instants = [leaveByAt - 1, leaveByAt, incoming.overdueAt + 1];
    expect(instants.map((now) => getStatus(team, 2, now).state)).toEqual(['gettingUp', 'leaving', 'overdue']);
  });

  test('waits two hours for an overdue runner before its stop is presumed passed', () => {
    const [waiting, movedOn] = [119, 121].map((minutes) =>
      getStatus(team, 2, incoming.overdueAt + minutes * MINUTE_MS),
    );
    expect(waiting).toMatchObject({ stop: { exchange: { number: 18 } }, presumedPassed: null });
    expect(movedOn).toMatchObject({
      stop: { exchange: { number: 21 } },
      presumedPassed: { exchange: { number: 18 } },
    });
  });

  test('is never told to sleep on a guess that its own runner has been collected', () => {
    expect(
      getStatus(deriveEvenRace({ done: 5, legs: { 12: { van1DriveMin: 0 } } }), 1, atMinute(380)),
    ).toMatchObject({
      state: 'waiting',
      presumedPassed: { exchange: { number: 6 } },
    });
  });

  test('is sent to the finish when every stop is long overdue', () => {
    expect(getNextExchange(team, 2, 5000)).toBe(36);
  });
});

test('an estimate completes no stop', () => {
  const fixture = createEvenRace();
  fixture.signer.sign([fixture.record(1, atMinute(40), 'estimate')]);
  expect(getNextExchange(fixture.derive(), 1, 41)).toBe(1);
});

test('the van stays at the start until a delayed start has come', () => {
  const team = deriveEvenRace({ race: { delayedStartAt: atMinute(120) } });
  expect([5, 120].map((minute) => getNextExchange(team, 1, minute))).toEqual([0, 1]);
});

test('a van has no stop after the finish', () => {
  expect(getStatus(deriveEvenRace({ taps: { 36: 1440 } }), 1, atMinute(1441))).toBeNull();
});

describe('after a restart of leg 7 with leg 4 still under way', () => {
  const legs = { 7: { leftAt: atMinute(140) } };

  test('each van follows its own runner', () => {
    const team = deriveEvenRace({ done: 3, legs });
    expect([1, 2].map((van) => getNextExchange(team, van, 141))).toEqual([4, 7]);
  });

  test('a van still collects its runners, though later exchanges are recorded', () => {
    expect(getNextExchange(deriveEvenRace({ done: 4, legs, taps: { 7: 180 } }), 1, 181)).toBe(5);
  });

  test('a van gives up on their handoffs once the records are far beyond them', () => {
    expect(getNextExchange(deriveEvenRace({ done: 4, legs, taps: { 7: 180, 10: 300 } }), 1, 301)).toBe(12);
  });

  test('a team with one van is warned that it is needed in two places, until the restart', () => {
    const team = deriveEvenRace({ done: 2, legs, race: { vanCount: 1 } });
    const conflicts = [100, 141]
      .map(atMinute)
      .map((now) => findConflictingRestart(getStatus(team, 1, now), now));
    expect(conflicts).toMatchObject([{ exchange: { number: 6 }, leaveByAt: atMinute(120) }, undefined]);
  });
});

describe('with leg 7 held until 13:00', () => {
  const legs = { 7: { holdEndsAt: atMinute(420) } };

  test('van 2 stays at its exchange after the hold if the incoming runner has not arrived', () => {
    expect(getNextExchange(deriveEvenRace({ legs, taps: { 5: 390 } }), 2, 421)).toBe(6);
  });

  test('van 2 must still deliver its runner after van 1 has recorded the arrival', () => {
    expect(getStatus(deriveEvenRace({ legs, done: 6 }), 2, atMinute(250)).stop).toMatchObject({
      exchange: { number: 6 },
      leaveByAt: atMinute(400),
    });
  });

  test('van 2 must still deliver its runner after its lead has typed in the arrival', () => {
    const { signer, record, credentials, derive } = createEvenRace({ legs, done: 5 });
    signer.sign([record(6, atMinute(240), 'heard')], credentials[6]);
    expect(getNextExchange(derive(), 2, 250)).toBe(6);
  });

  test('van 2 must still deliver its runner after a tap of its own that was undone', () => {
    const { signer, record, credentials, derive } = createEvenRace({ legs, done: 6 });
    const tap = signer.sign([record(6, atMinute(100))], credentials[6]);
    signer.sign([buildDeleteRecordPatch(rowId(tap))], credentials[6]);
    expect(getNextExchange(derive(), 2, 250)).toBe(6);
  });

  test('van 2 is not sent on during the hold, however long the arrival has gone unrecorded', () => {
    expect(getNextExchange(deriveEvenRace({ legs, done: 5 }), 2, 415)).toBe(6);
  });
});

test('after a skipped leg, the van goes to the next runner’s start, for as long as that drive takes', () => {
  const team = deriveEvenRace({ done: 2, legs: { 3: { skipped: true, driveMin: 15 } } });
  expect([94, 95].map((minute) => getNextExchange(team, 1, minute))).toEqual([3, 4]);
});

test.each([
  ['a skipped leg', { done: 5, legs: { 6: { skipped: true } } }, 6],
  ['a restart', { done: 5, legs: { 7: { leftAt: atMinute(230) } } }, 6],
  ['a handoff before the van was due', { done: 5, taps: { 6: 230 } }, 6],
  ['a handoff on time', { done: 6 }, undefined],
])('the drop that a van may have missed, after %s', (_, race, exchangeNumber) => {
  const team = deriveEvenRace(race);
  const { stop } = getStatus(team, 2, atMinute(245));
  expect(findUnconfirmedDrop(team, stop)?.exchange.number).toBe(exchangeNumber);
});
