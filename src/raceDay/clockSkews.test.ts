import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { clampMistimedRecords, listMistimedRecords } from '.';
import { attachClockSkews, measureClockSkews } from './clockSkews';

/**
 * A race that is on plan to exchange 12, at minute 480. Each of `records` is made when its author's clock reads `minute`,
 * and reaches this phone when its own reads `seenMinute`.
 */
async function receiveRecords(...records) {
  const { clock, signer, credentials, record, derive } = createEvenRace({ done: 12 });
  let measuredSkews = new Map();
  for (const { exchange, minute, seenMinute, createdMinute = minute, kind, person = 0 } of records) {
    await clock.advance(atMinute(createdMinute) - clock.now());
    signer.sign([record(exchange, atMinute(minute), kind)], credentials[person]);
    measuredSkews = new Map([...measureClockSkews(derive(), atMinute(seenMinute)), ...measuredSkews]);
  }
  return attachClockSkews(derive(), measuredSkews);
}

const listFlagged = (team, minute) =>
  listMistimedRecords(team, atMinute(minute)).map(({ exchangeNumber }) => exchangeNumber);
const getStandInMinute = (team, minute) =>
  (clampMistimedRecords(team, atMinute(minute)).handoffs[13].at - atMinute(0)) / MINUTE_MS;

const FAST_TAP = { exchange: 13, minute: 580, seenMinute: 520 };

test.each([3, 60, 12 * 60])('a tap that was seen %i minutes in the future stays flagged', async (skewMin) => {
  const team = await receiveRecords({ ...FAST_TAP, minute: 520 + skewMin });
  expect(listFlagged(team, 530 + skewMin)).toEqual([13]);
});

test.each([
  ['a tap that was seen two minutes in the future', { seenMinute: 578 }],
  ['a correction that was typed ahead of a right clock', { kind: 'correction', createdMinute: 520 }],
  ['a tap that was seen while this phone was 12 hours slow', { seenMinute: 580 - 12 * 60 }],
  ['a tap that was seen while this phone was a year slow', { seenMinute: -365 * 24 * 60 }],
])('%s is trusted once its time has passed', async (_, overrides) => {
  expect(listFlagged(await receiveRecords({ ...FAST_TAP, ...overrides }), 590)).toEqual([]);
});

test('a correction that takes its time from a fast clock stays flagged', async () => {
  expect(listFlagged(await receiveRecords({ ...FAST_TAP, kind: 'correction' }), 590)).toEqual([13]);
});

test.each([
  ['a second phone’s tap', { person: 1 }],
  ['a correction that is typed on the fast phone', { kind: 'correction', createdMinute: 585 }],
])('%s with the real time clears the flag', async (_, overrides) => {
  const team = await receiveRecords(FAST_TAP, { exchange: 13, minute: 520, seenMinute: 525, ...overrides });
  expect(listFlagged(team, 590)).toEqual([]);
});

describe('the stand-in for a runner who beat the early arrival', () => {
  const EARLY_TAP = { exchange: 13, minute: 565, seenMinute: 505 };

  test('stays at the time at which the tap was first seen', async () => {
    expect(getStandInMinute(await receiveRecords(EARLY_TAP), 590)).toBe(505);
  });

  test('is not moved by a second clamp', async () => {
    const team = clampMistimedRecords(await receiveRecords(EARLY_TAP), atMinute(590));
    expect(getStandInMinute(team, 590)).toBe(505);
  });
});

test.each([
  ['is flagged if that clock is still fast', { minute: 620 }, [13, 14]],
  ['is trusted if that clock has been corrected', { minute: 560 }, [13]],
  ['is trusted if another phone made it', { minute: 620, person: 1 }, [13]],
])(
  'after a fast clock’s tap, one that arrives too late to be in the future %s',
  async (_, overrides, expected) => {
    const team = await receiveRecords(FAST_TAP, { exchange: 14, seenMinute: 630, ...overrides });
    expect(listFlagged(team, 630)).toEqual(expected);
  },
);

test('an earlier tap in a fast clock’s batch does not slow its runner’s later legs', async () => {
  const team = await receiveRecords(
    { exchange: 13, minute: 580, seenMinute: 600 },
    { exchange: 14, minute: 620, seenMinute: 600 },
  );
  expect(projectTeam(clampMistimedRecords(team, atMinute(630))).legs[24].bestSec).toBeCloseTo(40 * 60);
});

describe.each([3, 60])(
  '50-minute legs whose taps each arrive at once, %i minutes in the future',
  (skewMin) => {
    async function projectAfterLeg17() {
      const taps = [13, 14, 15, 16, 17].map((exchange) => {
        const seenMinute = 480 + (exchange - 12) * 50;
        return { exchange, minute: seenMinute + skewMin, seenMinute };
      });
      return projectTeam(clampMistimedRecords(await receiveRecords(...taps), atMinute(740)));
    }

    test('put the stand-in one early leg after the previous exchange’s real time', async () => {
      expect((await projectAfterLeg17()).legs[16].arrivedAt).toBeCloseTo(atMinute(680 + 36.8));
    });

    test('count toward form', async () => {
      expect((await projectAfterLeg17()).legs[24].bestSec).toBeCloseTo(((40 + 50) / 2) * 60);
    });
  },
);

test('two taps seconds apart that arrive together do not confirm each other’s skew', async () => {
  const team = await receiveRecords(
    { exchange: 13, minute: 580, seenMinute: 560 },
    { exchange: 14, minute: 580.1, seenMinute: 560 },
  );
  expect(clampMistimedRecords(team, atMinute(590)).handoffs[13]).toBeNull();
});
