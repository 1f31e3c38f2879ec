import { rowId } from '@shared/ids';
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { buildDeleteRecordPatch } from '@/domain/handoffs';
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
  for (const {
    exchange,
    minute,
    seenMinute,
    createdMinute = minute,
    kind,
    person = 0,
    isUndone,
  } of records) {
    await clock.advance(atMinute(createdMinute) - clock.now());
    const change = signer.sign([record(exchange, atMinute(minute), kind)], credentials[person]);
    measuredSkews = measureClockSkews(derive(), atMinute(seenMinute), measuredSkews);
    if (isUndone) signer.sign([buildDeleteRecordPatch(rowId(change, 0))], credentials[person]);
  }
  return attachClockSkews(derive(), measuredSkews);
}

const listFlagged = (team, minute) =>
  listMistimedRecords(team, atMinute(minute)).map(({ exchangeNumber }) => exchangeNumber);
const getStandInMinute = (team, minute) =>
  (clampMistimedRecords(team, atMinute(minute)).handoffs[13].at - atMinute(0)) / MINUTE_MS;
const getBestMin = (team, legNumber, minute) =>
  projectTeam(clampMistimedRecords(team, atMinute(minute))).legs[legNumber - 1].bestSec / 60;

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

test('an undone tap flags no other', async () => {
  const team = await receiveRecords({ exchange: 13, minute: 520, seenMinute: 515, isUndone: true });
  expect(listFlagged(team, 530)).toEqual([]);
});

test('the finish is as recorded once its time has passed', async () => {
  const team = await receiveRecords({ exchange: 36, minute: 1443, seenMinute: 1440 });
  expect(clampMistimedRecords(team, atMinute(1450)).handoffs[36].at).toBe(atMinute(1443));
});

describe('a clock that is corrected after one fast tap', () => {
  test('stays trusted when the team has since lost as much time as the skew', async () => {
    const team = await receiveRecords(
      FAST_TAP,
      { exchange: 14, minute: 560, seenMinute: 570 },
      { exchange: 25, minute: 1060, seenMinute: 1070 },
    );
    expect(listFlagged(team, 1070)).toEqual([13]);
  });

  test('is trusted at its next prompt tap, though a slow leg hides the correction', async () => {
    const team = await receiveRecords(
      { exchange: 13, minute: 525, seenMinute: 520 },
      { exchange: 14, minute: 564, seenMinute: 564 },
    );
    expect(listFlagged(team, 570)).not.toContain(14);
  });
});

test('a tap from before a clock went wrong is trusted when the team has since gained as much time as the skew', async () => {
  const team = await receiveRecords(
    { exchange: 18, minute: 710, seenMinute: 710 },
    { exchange: 19, minute: 760, seenMinute: 750 },
  );
  expect(listFlagged(team, 770)).toEqual([19]);
});

describe('taps that were seen while this phone was an hour slow', () => {
  const SEEN_EARLY = [
    { exchange: 13, minute: 520, seenMinute: 460, person: 1 },
    { exchange: 14, minute: 560, seenMinute: 500, person: 1 },
  ];
  const createPromptTap = (exchange, person) => ({
    exchange,
    minute: exchange * 40,
    seenMinute: exchange * 40,
    person,
  });

  test('are trusted once another phone’s prompt tap follows them at the planned interval', async () => {
    expect(listFlagged(await receiveRecords(...SEEN_EARLY, createPromptTap(15, 2)), 610)).toEqual([]);
  });

  test('are trusted after two prompt taps from the same phone', async () => {
    const team = await receiveRecords(...SEEN_EARLY, createPromptTap(15, 1), createPromptTap(16, 1));
    expect(listFlagged(team, 650)).toEqual([]);
  });

  test('stay flagged after one, since its delay may equal the skew', async () => {
    const team = await receiveRecords(...SEEN_EARLY, createPromptTap(15, 1));
    expect(listFlagged(team, 610)).toEqual([13, 14, 15]);
  });
});

test('a right clock’s prompt tap does not clear a fast clock’s flag', async () => {
  const team = await receiveRecords(FAST_TAP, { exchange: 14, minute: 560, seenMinute: 560, person: 1 });
  expect(listFlagged(team, 590)).toEqual([13]);
});

describe('one tap from a clock that is three minutes fast', () => {
  const createTaps = (firstLegMin, secondLegMin) => [
    { exchange: 13, minute: 483 + firstLegMin, seenMinute: 480 + firstLegMin, person: 1 },
    { exchange: 14, minute: 480 + firstLegMin + secondLegMin, seenMinute: 570 },
  ];

  test('counts at once toward the form of a runner who beat the early arrival', async () => {
    const [tap] = createTaps(35, 40);
    expect(getBestMin(await receiveRecords(tap), 25, 525)).toBeCloseTo((40 + 35) / 2);
  });

  test.each([35, 44])('counts the %i-minute leg that it ends toward form', async (legMin) => {
    expect(getBestMin(await receiveRecords(...createTaps(legMin, 40)), 25, 570)).toBeCloseTo(
      (40 + legMin) / 2,
    );
  });

  test('counts the leg that it starts toward form', async () => {
    expect(getBestMin(await receiveRecords(...createTaps(40, 35)), 26, 570)).toBeCloseTo((40 + 35) / 2);
  });
});

test('a late start that a fast clock recorded does not slow the first runner’s later legs', async () => {
  const { clock, signer, credentials, record, derive } = createEvenRace();
  await clock.advance(23 * MINUTE_MS);
  signer.sign([record(0, atMinute(23))], credentials[1]);
  const measuredSkews = measureClockSkews(derive(), atMinute(20), new Map());
  signer.sign([record(1, atMinute(60))], credentials[0]);
  expect(getBestMin(attachClockSkews(derive(), measuredSkews), 13, 60)).toBeCloseTo(40);
});

test('a fast team’s earlier taps are trusted when a skew makes one leg match the plan', async () => {
  const taps = Array.from({ length: 18 }, (_, index) => {
    const minute = 480 + (index + 1) * 32;
    return { exchange: 13 + index, minute, seenMinute: minute };
  });
  const team = await receiveRecords(...taps, { exchange: 31, minute: 1096, seenMinute: 1088 });
  expect(listFlagged(team, 1100)).toEqual([31]);
});
