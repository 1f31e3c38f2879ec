import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { formatAlarmText } from '@/i18n/alarmText';
import { createFormat } from '@/i18n/format';
import { MINUTE_MS } from '@/lib/time';
import { getLegPlan, listVanStops } from '.';
import { planAlarms } from './alarms';

const WAKE_LEAD_MIN = 20;
const format = createFormat('metric', 'America/Los_Angeles');

const listAlarms = (team, runnerNumber, kind, minute = -60) =>
  planAlarms(team, team.members[runnerNumber - 1], WAKE_LEAD_MIN, atMinute(minute)).filter(
    (alarm) => alarm.kind === kind,
  );
const listExchanges = (...query) => listAlarms(...query).map(({ exchange }) => exchange.number);

describe('a wake-up', () => {
  test('is planned for each stop that follows a rest, the finish included', () => {
    const team = deriveEvenRace();
    expect([2, 8].map((runner) => listExchanges(team, runner, 'wake'))).toEqual([
      [12, 24, 36],
      [6, 18, 30],
    ]);
  });

  test('rings the lead time before Leave by, and says when its drive is an estimate', () => {
    const team = deriveEvenRace({ done: 12, legs: { 18: { endName: 'Mill' } } });
    const [wake] = listAlarms(team, 8, 'wake', 485);
    expect(format.clock(wake.at)).toBe('16:12');
    expect(formatAlarmText(wake, team, format)).toBe(
      'Wake up: leave by 16:32\nExchange 18 · end of leg 18, Mill. Runner 6 is expected at 18:00. The 68 min drive is an estimate.',
    );
  });

  test('after a skipped leg is for the exchange where the van’s runner starts', () => {
    const team = deriveEvenRace({ done: 18, legs: { 24: { skipped: true } } });
    expect(listExchanges(team, 2, 'wake', 725)).toEqual([24, 36]);
  });

  test('survives the removal of the next leg’s runner', () => {
    const [expected] = listAlarms(deriveEvenRace(), 8, 'wake');
    expect(listAlarms(deriveEvenRace({ legs: { 7: { runner: null } } }), 8, 'wake')).toMatchObject([
      { id: expected.id, at: expected.at },
    ]);
  });

  test('beyond a gap that opens in mid-race keeps the time that it had', () => {
    const team = deriveEvenRace({ done: 1, legs: { 4: { runner: null } } });
    expect(listAlarms(team, 8, 'wake', 45)[0]).toMatchObject({ exchange: { number: 6 }, at: null });
  });

  test('goes by the safer time to leave while the team is ahead of its efforts', () => {
    const team = deriveEvenRace({ taps: { 1: 34, 2: 68, 3: 102 } });
    const [{ saferLeaveAt }] = listVanStops(team, 2);
    expect(listAlarms(team, 8, 'wake', 103)[0].at).toBe(saferLeaveAt - WAKE_LEAD_MIN * MINUTE_MS);
  });

  test.each([
    ['12 hours', 12 * 60],
    ['a year', 365 * 24 * 60],
  ])('is not postponed by a tap from a clock that is %s fast', (_, skewMin) => {
    const [expected] = listAlarms(deriveEvenRace({ done: 2 }), 8, 'wake', 120);
    const [wake] = listAlarms(deriveEvenRace({ done: 2, taps: { 3: 120 + skewMin } }), 8, 'wake', 120);
    expect(wake.at).toBeCloseTo(expected.at, -1);
  });

  test.each([
    [6, 6],
    [7, 8],
  ])(
    'is due at once when the other van has recorded exchange %i, and names exchange %i',
    (recorded, named) => {
      const [{ id }] = listAlarms(deriveEvenRace(), 10, 'wake');
      const [wake] = listAlarms(deriveEvenRace({ taps: { [recorded]: 120 } }), 10, 'wake', 120);
      expect(wake).toMatchObject({ id, at: atMinute(120), exchange: { number: named } });
    },
  );

  test('names the runner’s start when news of a skip arrives after its start time', () => {
    const team = deriveEvenRace({ done: 18, legs: { 24: { skipped: true, resumesAt: atMinute(730) } } });
    expect(formatAlarmText(listAlarms(team, 2, 'wake', 735)[0], team, format)).toMatch(
      /^Wake up: leave by 18:10\nExchange 24 · end of leg 24\. Leg 24 is skipped\./,
    );
  });

  const skipped = { skipped: true };
  test.each([
    ['skipped legs', { 21: skipped, 22: skipped, 23: skipped, 24: skipped }, 24],
    ['a leg taken over from the other van', { 21: { runner: 2 } }, 20],
  ])('still rings when the rest is cut short by %s', (_, legs, exchangeNumber) => {
    expect(listExchanges(deriveEvenRace({ done: 18, legs }), 2, 'wake', 725)[0]).toBe(exchangeNumber);
  });

  test('is not planned for the drive around the van’s own skipped legs', () => {
    const team = deriveEvenRace({ legs: { 2: skipped, 3: skipped, 4: skipped } });
    expect(listExchanges(team, 5, 'wake')).toEqual([12, 24, 36]);
  });

  test('gives a held runner’s start once the incoming runner has arrived', () => {
    const team = deriveEvenRace({ done: 6, legs: { 7: { holdEndsAt: atMinute(420) } } });
    expect(formatAlarmText(listAlarms(team, 8, 'wake', 250)[0], team, format)).toContain(
      'Runner 7 sets off there at about 13:00.',
    );
  });

  test('is no longer due once the van itself has recorded its exchange', () => {
    const { signer, record, credentials, derive } = createEvenRace({ taps: { 6: 120 } });
    signer.sign([record(6, atMinute(121))], credentials[6]);
    expect(listExchanges(derive(), 8, 'wake', 121)).toEqual([18, 30]);
  });
});

describe('"leave now"', () => {
  test('rings for each of the van’s stops, but not for the runner who is out on the leg', () => {
    expect(listExchanges(deriveEvenRace(), 3, 'leave').slice(0, 6)).toEqual([1, 2, 4, 5, 6, 12]);
  });

  test('rings for the start only once that drive is stated', () => {
    const team = deriveEvenRace({ race: { van1DriveMin: 45 } });
    expect(listAlarms(team, 3, 'leave')[0]).toMatchObject({ exchange: { number: 0 }, at: atMinute(-45) });
  });

  test('waits for the previous runner, when the drive is longer than the leg', () => {
    const team = deriveEvenRace({ legs: { 2: { driveMin: 60 } } });
    expect(listAlarms(team, 6, 'leave')[1].at).toBe(getLegPlan(team, 1).overdueAt);
  });

  test('waits for the end of a hold on the van’s runner', () => {
    const team = deriveEvenRace({ legs: { 2: { driveMin: 60, holdEndsAt: atMinute(120) } } });
    expect(listAlarms(team, 6, 'leave')[1].at).toBe(atMinute(120));
  });

  test('does not wait for a drive around skipped legs that the van does not make', () => {
    const team = deriveEvenRace({ done: 4, legs: { 5: { skipped: true }, 6: { skipped: true } } });
    const { at, stop } = listAlarms(team, 8, 'leave', 161).find(({ exchange }) => exchange.number === 7);
    expect(at).toBe(stop.leaveByAt);
  });

  test('does not wait for earlier runners when the stop is a restart', () => {
    const team = deriveEvenRace({ legs: { 6: { leftAt: atMinute(100) } } });
    expect(listAlarms(team, 6, 'leave').find(({ exchange }) => exchange.number === 5).at).toBe(atMinute(80));
  });
});

describe('"up next"', () => {
  test('rings ten minutes before the early start of each of the runner’s legs', () => {
    const alarms = listAlarms(deriveEvenRace(), 2, 'upNext');
    expect(alarms.map(({ at }) => at)).toEqual(
      [1, 13, 25].map((legs) => expect.closeTo(atMinute(legs * 36.8 - 10), -1)),
    );
  });

  test('does not ring for a leg that has begun', () => {
    expect(listExchanges(deriveEvenRace({ taps: { 1: 30 } }), 2, 'upNext', 30)).toEqual([13, 25]);
  });

  test('does not ring for the second of two legs in a row', () => {
    expect(listExchanges(deriveEvenRace({ legs: { 3: { runner: 1 } } }), 2, 'upNext')).toEqual([1, 13, 25]);
  });

  test('does not ring for a runner who is out', () => {
    const { signer, credentials, derive } = createEvenRace();
    signer.sign([{ table: 'members', id: credentials[1].memberId, set: { outFromLeg: 14 } }]);
    expect(listExchanges(derive(), 2, 'upNext')).toEqual([1]);
  });
});

describe('with no vans', () => {
  const team = deriveEvenRace({ race: { vanCount: 0 } });

  test('nobody is told to leave', () => {
    expect(listAlarms(team, 2, 'leave')).toEqual([]);
  });

  test('each runner is woken for their own legs that follow a rest', () => {
    const titles = listAlarms(team, 2, 'wake').map(
      (alarm) => formatAlarmText(alarm, team, format).split('\n')[0],
    );
    expect(titles).toEqual(['Wake up: be there by 13:58', 'Wake up: be there by 21:20']);
  });
});

test('nothing rings after the finish', () => {
  const team = deriveEvenRace({ taps: { 36: 1440 } });
  expect(planAlarms(team, team.members[0], WAKE_LEAD_MIN, atMinute(1440))).toEqual([]);
});
