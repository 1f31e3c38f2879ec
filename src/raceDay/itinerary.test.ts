import { atMinute, deriveEvenRace } from '@dev/testing/evenRace';
import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { buildAssignPatches } from '@/domain/roster/assignments';
import { getExchangeLabels } from '@/i18n/exchange';
import { MINUTE_MS } from '@/lib/time';
import { previewTeam } from '@/sync/preview';
import { listActiveVans, listVanStops } from '.';

const listNumbers = (stops) => stops.map(({ exchange }) => exchange.number);
const findStop = (team, van, number) =>
  listVanStops(team, van).find(({ exchange }) => exchange.number === number);
const near = (minutes) => expect.closeTo(atMinute(minutes), -1);

describe('a van’s stops', () => {
  test('are where it drops or collects a runner, from the start to the finish', () => {
    const stops = listVanStops(deriveEvenRace(), 1);
    expect(listNumbers(stops).join(' ')).toBe('0 1 2 3 4 5 6 12 13 14 15 16 17 18 24 25 26 27 28 29 30 36');
    expect([stops[0], stops[1], stops.at(-1)].map(({ reason }) => reason)).toEqual([
      'start',
      'handoff',
      'finish',
    ]);
  });

  test('follow from the assignments', () => {
    const legs = [0, 0, 0, 1, 0, 0, 0, 0, 1].map((runner) => ({ runner }));
    expect(listNumbers(listVanStops(deriveTeamAfter({ people: 2, legs }), 2))).toEqual([3, 4, 8, 9]);
  });

  test('end a rest after 90 minutes or more of the other van’s running', () => {
    expect(listNumbers(listVanStops(deriveEvenRace(), 2).filter(({ endsRest }) => endsRest))).toEqual([
      6, 18, 30,
    ]);
  });

  test('have a Leave by of the early arrival less the drive', () => {
    const team = deriveEvenRace({ legs: { 2: { driveMin: 35 } }, race: { bufferPct: 20 } });
    expect([1, 2].map((number) => findStop(team, 1, number).leaveByAt)).toEqual([
      near(32 - 20),
      near(64 - 35),
    ]);
  });

  test.each([
    [6, 1],
    [7, 2],
  ])('stay the same when leg %i, van %i’s, loses its runner', (legNumber, van) => {
    const team = deriveEvenRace();
    const cleared = previewTeam(team, buildAssignPatches(team.legs[legNumber - 1], null), atMinute(0));
    expect(listNumbers(listVanStops(cleared, van))).toEqual(listNumbers(listVanStops(team, van)));
  });

  test('include an unassigned leg before the van’s own, where no running order says whose it is', () => {
    const stop = findStop(deriveEvenRace({ legs: { 7: { runner: null } } }), 2, 6);
    expect(stop).toMatchObject({ endsRest: true, leaveByAt: near(6 * 36.8 - 20) });
  });
});

describe('a resting van’s drive', () => {
  test('is estimated from the course since its last stop, at 50 km/h plus 10 minutes', () => {
    expect(findStop(deriveEvenRace({ done: 12 }), 2, 18)).toMatchObject({
      drive: { source: 'estimated', minutes: 68, distanceKm: 48 },
      leaveByAt: near(480 + 6 * 36.8 - 68),
    });
  });

  test('is never estimated below the exchange’s own drive time', () => {
    expect(findStop(deriveEvenRace({ legs: { 18: { driveMin: 90 } } }), 2, 18).drive.minutes).toBe(90);
  });

  test('is the exchange’s own drive time before the van’s first stop', () => {
    expect(findStop(deriveEvenRace(), 2, 6).drive).toEqual({ source: 'assumed', minutes: 20 });
  });

  test('is what the van states, and does not affect the other van', () => {
    const team = deriveEvenRace({ legs: { 18: { van2DriveMin: 0 } } });
    expect([1, 2].map((van) => findStop(team, van, 18).drive)).toEqual([
      { source: 'course', minutes: 20 },
      { source: 'stated', minutes: 0 },
    ]);
  });

  test.each([
    ['earlier', 17, { 18: { van2DriveMin: 120, runner: 6 } }],
    ['later', 19, { 18: { van2DriveMin: 120 }, 19: { skipped: true } }],
    ['earlier, before the van’s first leg', 5, { 6: { van2DriveMin: 120, runner: 6 } }],
  ])('is no shorter than stated when an incident moves the stop %s', (_, number, legs) => {
    expect(findStop(deriveEvenRace({ legs }), 2, number).drive).toEqual({ source: 'assumed', minutes: 120 });
  });

  test('is not taken from another rest', () => {
    const team = deriveEvenRace({ legs: { 6: { van2DriveMin: 120 }, 30: { van2DriveMin: 120 } } });
    expect(findStop(team, 2, 18).drive.minutes).toBe(68);
  });

  test('no longer applies once the van follows its own runner to that exchange', () => {
    const team = deriveEvenRace({ legs: { 18: { van2DriveMin: 0, runner: 8 } } });
    expect(findStop(team, 2, 18).drive).toEqual({ source: 'course', minutes: 20 });
  });
});

describe('a restart of leg 7 at 09:30', () => {
  const team = deriveEvenRace({ legs: { 7: { leftAt: atMinute(210) } } });

  test('brings forward the Leave by of the van that drops its runner', () => {
    expect(findStop(team, 2, 6)).toMatchObject({ reason: 'restart', leaveByAt: atMinute(190) });
  });

  test('does not move the Leave by of the van that only collects there', () => {
    expect(findStop(team, 1, 6).leaveByAt).toEqual(near(6 * 36.8 - 20));
  });
});

describe('a skipped leg', () => {
  const team = deriveEvenRace({ done: 18, legs: { 24: { skipped: true, endName: 'Mist' } } });

  test('sends the resting van to the leg’s end, in time for the last handoff before it', () => {
    expect(findStop(team, 1, 24)).toMatchObject({
      reason: 'skippedLeg',
      endsRest: true,
      dueAt: near(720 + 5 * 36.8),
    });
  });

  test('is no stop for the van that has nobody left to collect there', () => {
    expect([findStop(team, 2, 24), findStop(team, 1, 23)]).toEqual([undefined, undefined]);
  });

  test('names the next runner’s starting place at both of its ends', () => {
    expect([23, 24].map((number) => getExchangeLabels(team, number).runners)).toEqual([
      'Runner 11 stops here. Runner 1 starts at exchange 24, Mist',
      'Leg 24 is skipped, so Runner 1 starts here',
    ]);
  });

  test('adds up the drive around consecutive skipped legs', () => {
    const legs = { 3: { skipped: true, driveMin: 15 }, 4: { skipped: true, driveMin: 25 } };
    expect(findStop(deriveEvenRace({ legs }), 1, 4).drive).toEqual({ source: 'course', minutes: 40 });
  });

  test('delays later likely arrivals by its drive, but not their earliest time or the best arrival', () => {
    const [undriven, driven] = [0, 30].map(
      (driveMin) =>
        findStop(deriveEvenRace({ done: 2, legs: { 3: { skipped: true, driveMin } } }), 2, 6).incoming.times,
    );
    const { from, at, to } = undriven.likely;
    expect(driven).toMatchObject({
      bestArrivalAt: undriven.bestArrivalAt,
      likely: { from, at: at + 30 * MINUTE_MS, to: to + 30 * MINUTE_MS },
    });
  });

  test.each(['holdEndsAt', 'resumesAt'])('adds no drive to a later %s', (field) => {
    const [undriven, driven] = [0, 30].map((driveMin) => {
      const legs = { 3: { skipped: true, driveMin, [field]: atMinute(120) } };
      return findStop(deriveEvenRace({ done: 2, legs }), 1, 4).incoming.times.likely;
    });
    expect(driven).toEqual(undriven);
  });

  test('adds no drive for a team with no vans', () => {
    const team = deriveEvenRace({ done: 2, legs: { 3: { skipped: true } }, race: { vanCount: 0 } });
    expect(findStop(team, 1, 3).drop.start.releasedAt).toBe(atMinute(80));
  });

  test('moves the start to its end, if it is the first leg', () => {
    const [stop] = listVanStops(deriveEvenRace({ legs: { 1: { skipped: true } } }), 1);
    expect(stop).toMatchObject({ reason: 'start', exchange: { number: 1 }, dueAt: atMinute(0) });
  });
});

test('a team with one van has one itinerary, with every exchange and no rest', () => {
  const team = deriveEvenRace({ race: { vanCount: 1 } });
  expect(listActiveVans(team)).toEqual([1]);
  expect(listVanStops(team, 1).filter(({ endsRest }) => !endsRest)).toHaveLength(37);
});

test('a team with no vans has no drive, only a time to be at the exchange', () => {
  expect(findStop(deriveEvenRace({ race: { vanCount: 0 } }), 1, 1)).toMatchObject({
    drive: { source: 'none', minutes: 0 },
    leaveByAt: near(36.8),
  });
});

test('a runner with two legs in a row runs on, and does not hand to themselves', () => {
  expect(getExchangeLabels(deriveEvenRace({ legs: { 2: { runner: 0 } } }), 1).runners).toBe(
    'Runner 1 runs on into leg 2',
  );
});

describe('the safer time to leave', () => {
  test('is absent for a team that runs to its efforts', () => {
    expect(findStop(deriveEvenRace({ done: 3 }), 2, 6).saferLeaveAt).toBeNull();
  });

  test('is at least 10 minutes before an unchanged Leave by for a team that is 15% faster', () => {
    const { leaveByAt, saferLeaveAt } = findStop(deriveEvenRace({ taps: { 1: 34, 2: 68, 3: 102 } }), 2, 6);
    expect(leaveByAt).toEqual(near(102 + 3 * 36.8 - 20));
    expect(leaveByAt - saferLeaveAt).toBeGreaterThanOrEqual(10 * MINUTE_MS);
    expect(saferLeaveAt).toBeGreaterThan(atMinute(102));
  });
});
