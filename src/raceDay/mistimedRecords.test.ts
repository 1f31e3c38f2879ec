import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import {
  clampMistimedRecords,
  getDepartureAt,
  getLegStartAt,
  getVanStatus,
  listLegsAhead,
  listMistimedRecords,
} from '.';

const HALF_DAY_MIN = 12 * 60;

const getVan2Status = (race, minute) => getVanStatus(deriveEvenRace(race), 2, atMinute(minute), 20);
const listExchanges = (race, minute) =>
  listMistimedRecords(deriveEvenRace(race), atMinute(minute)).map(({ exchangeNumber }) => exchangeNumber);

test.each([
  ['3 hours', 3 * 60],
  ['12 hours', HALF_DAY_MIN],
  ['a year', 365 * 24 * 60],
])(
  'taps from a clock that is %s slow leave the resting van’s stop and wake-up as they were',
  (_, skewMin) => {
    const { wakeAt } = getVan2Status({ done: 12 }, 560);
    expect(getVan2Status({ done: 12, taps: { 13: 520 - skewMin, 14: 560 - skewMin } }, 560)).toMatchObject({
      stop: { exchange: { number: 18 } },
      wakeAt: expect.closeTo(wakeAt, -1),
    });
  },
);

test('a start that is recorded 12 hours before the scheduled one is mistimed', () => {
  expect(listExchanges({ taps: { 0: -HALF_DAY_MIN } }, 5)).toEqual([0]);
});

test('correct taps are trusted after an earlier tap from a fast clock has ceased to be in the future', () => {
  expect(listExchanges({ done: 2, taps: { 3: 120 + HALF_DAY_MIN, 4: 160, 16: 640 } }, 850)).toEqual([]);
});

test('a tap long before the previous exchange’s is trusted after a restart', () => {
  const legs = { 7: { leftAt: atMinute(100) } };
  expect(listExchanges({ done: 6, legs, taps: { 7: 140 } }, 245)).toEqual([]);
});

test('taps are trusted when the team set off three hours before its scheduled start', () => {
  expect(listExchanges({ taps: { 1: -140 } }, 5)).toEqual([]);
});

describe('taps by both vans on the day before the scheduled start', () => {
  function listMistimedAtStart(intervalMin) {
    const { signer, credentials, record, derive } = createEvenRace();
    for (let exchange = 0; exchange <= 12; exchange++) {
      const at = atMinute(exchange * intervalMin - 2 * HALF_DAY_MIN);
      signer.sign([record(exchange, at)], credentials[exchange <= 6 ? 0 : 6]);
    }
    return listMistimedRecords(derive(), atMinute(1));
  }

  test('are trusted if they time plausible legs', () => {
    expect(listMistimedAtStart(40)).toEqual([]);
  });

  test('are mistimed if they are seconds apart', () => {
    expect(listMistimedAtStart(0.1)).toHaveLength(13);
  });
});

describe('plausible legs that one phone timed on the day before the scheduled start', () => {
  const taps = Object.fromEntries(
    Array.from({ length: 13 }, (_, exchange) => [exchange, exchange * 40 - 2 * HALF_DAY_MIN]),
  );

  test('are trusted if they took longer than the time since the scheduled start', () => {
    expect(listExchanges({ taps }, 1)).toEqual([]);
  });

  test('are mistimed if a slow clock explains them', () => {
    expect(listExchanges({ taps }, 12 * 40)).toHaveLength(13);
  });
});

test('a trial tap on the start does not count toward the first runner’s form', () => {
  const team = deriveEvenRace({ done: 1, taps: { 0: -6 * HALF_DAY_MIN } });
  expect(projectTeam(clampMistimedRecords(team, atMinute(41))).legs[12].bestSec).toBeCloseTo(40 * 60);
});

test.each([-HALF_DAY_MIN, HALF_DAY_MIN])(
  'a tap whose clock is off by %i minutes gives its leg no actual values',
  (skewMin) => {
    const team = deriveEvenRace({ done: 2, taps: { 3: 120 + skewMin } });
    expect(projectTeam(clampMistimedRecords(team, atMinute(121))).legs[2]).toMatchObject({
      actualArrivalAt: null,
      actualSec: null,
      varianceSec: null,
      formUse: 'mistimed',
    });
  },
);

test('a tap from a slow clock leaves the leg under way as an incident’s first choice', () => {
  const team = deriveEvenRace({ done: 13, taps: { 14: 560 - HALF_DAY_MIN } });
  expect(listLegsAhead(team, 2, atMinute(561))[0].number).toBe(15);
});

test.each([-HALF_DAY_MIN, HALF_DAY_MIN])(
  'a tap whose clock is off by %i minutes does not move the start that a hold is counted from',
  (skewMin) => {
    const team = deriveEvenRace({ done: 13, taps: { 14: 555 + skewMin } });
    expect(getLegStartAt(team, 15, atMinute(555))).toBe(atMinute(555));
  },
);

test('a tap from a fast clock does not postpone the wake-up of a team that is ahead of its efforts', () => {
  const taps = Object.fromEntries(Array.from({ length: 12 }, (_, index) => [index + 1, (index + 1) * 28]));
  const [expected, actual] = [taps, { ...taps, 16: 448 + HALF_DAY_MIN }].map((each) =>
    getDepartureAt(getVan2Status({ taps: each }, 470).stop),
  );
  expect(actual - expected).toBeLessThan(MINUTE_MS);
});

describe('a time that is typed ahead of the clock', () => {
  function projectAtMinute10(typedMinute) {
    const { signer, credentials, record, derive } = createEvenRace();
    signer.sign([record(1, atMinute(typedMinute), 'correction')], credentials[0]);
    return projectTeam(clampMistimedRecords(derive(), atMinute(10)));
  }

  test('adds 10% to the later legs of a runner whom it makes 10% slow', () => {
    expect(projectAtMinute10(44).legs[12].bestSec).toBeCloseTo(44 * 60);
  });

  test('is the leg’s actual arrival', () => {
    expect(projectAtMinute10(44).legs[0].actualArrivalAt).toBe(atMinute(44));
  });

  test('does not delay the next leg’s start', () => {
    expect(projectAtMinute10(44).legs[1].startAt).toBe(atMinute(10));
  });

  test('leaves form alone if it is in the wrong half of the day', () => {
    expect(projectAtMinute10(44 + HALF_DAY_MIN).legs[12].bestSec).toBeCloseTo(40 * 60);
  });
});
