import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { planAlarms } from './alarms';
import { projectTeam } from '@/projection';

function setUp(plan) {
  const test = createTestTeam(plan);
  const alarmsOf = (person, now = RACE_START - HOUR_MS, lead = 20) => {
    const team = test.derive();
    return planAlarms(team, team.members[person], lead, now);
  };
  return {
    ...test,
    alarmsOf,
    exchanges: (person, kind, now) =>
      alarmsOf(person, now).flatMap((alarm) => (alarm.kind === kind ? alarm.exchange.number : [])),
    leg: (number) => projectTeam(test.derive()).legs[number - 1],
    tap: (person, exchange, at) => test.signer.sign([test.record(exchange, at)], test.credentials[person]),
  };
}

test('each van is woken before each shift that follows a rest, by the person’s own lead time', () => {
  const { exchanges, alarmsOf, leg } = setUp();
  expect(exchanges(1, 'wake')).toEqual([12, 24]);
  expect(exchanges(7, 'wake')).toEqual([6, 18, 30]);
  expect(alarmsOf(7, RACE_START, 45).slice(0, 2)).toMatchObject([
    { kind: 'wake', at: leg(6).leaveByAt - 45 * MINUTE_MS },
    { kind: 'leave', at: leg(6).leaveByAt },
  ]);
});

test('"leave now" rings for each of the van’s stops, but not for the runner who is out', () => {
  expect(setUp({ legs: 12 }).exchanges(2, 'leave')).toEqual([1, 2, 4, 5, 6]);
});

test('with a drive longer than the leg, a van is not told to leave before its runner is in', () => {
  const { alarmsOf, leg } = setUp({ legs: [{}, { driveMin: 60 }] });
  expect(alarmsOf(5).at(-1)).toMatchObject({ exchange: { number: 2 }, at: leg(1).likely.to });
});

test('"up next" rings ten minutes before the earliest start of each of my legs, until I am off', () => {
  const { exchanges, alarmsOf, leg, tap } = setUp();
  expect(exchanges(0, 'upNext')).toEqual([0, 12, 24]);
  expect(exchanges(0, 'upNext', RACE_START)).toEqual([12, 24]);
  expect(alarmsOf(1).find(({ kind }) => kind === 'upNext').at).toBe(leg(1).earlyArrivalAt - 10 * MINUTE_MS);
  tap(0, 1, RACE_START + 30 * MINUTE_MS);
  expect(exchanges(1, 'upNext', RACE_START + 30 * MINUTE_MS)).toEqual([13, 25]);
});

test('a van whose exchange the other van has recorded is still owed its wake-up, until it records too', () => {
  const { alarmsOf, exchanges, tap } = setUp();
  const [{ id }] = alarmsOf(7);
  const at = RACE_START + 2 * HOUR_MS;
  tap(0, 6, at);
  expect(alarmsOf(7, at)[0]).toMatchObject({ id, at, exchange: { number: 7 } });
  tap(6, 6, at + 5000);
  expect(exchanges(7, 'wake', at)).toEqual([18, 30]);
});

test('so is a van that first hears of an exchange beyond its own', () => {
  const { alarmsOf, tap } = setUp();
  const [{ id }] = alarmsOf(9);
  const at = RACE_START + 2 * HOUR_MS;
  tap(0, 7, at);
  expect(alarmsOf(9, at)[0]).toMatchObject({ id, at, exchange: { number: 8 } });
});

test('a one-van team never rests, a skipped leg has no alarm, and nothing rings past a gap or the finish', () => {
  const people = [{ van: 1 }, { van: 1 }, { van: 1 }];
  const legs = [{ runner: 0 }, { runner: 2, skipped: true }, { runner: 1 }, { runner: null }, { runner: 2 }];
  const { alarmsOf, tap } = setUp({ people, legs });
  expect(alarmsOf(2).map(({ kind, exchange }) => `${kind} ${exchange.number}`)).toEqual([
    'leave 1',
    'leave 3',
  ]);
  tap(0, 5, RACE_START + 3 * HOUR_MS);
  expect(alarmsOf(2)).toEqual([]);
});

test('"leave now" does not ring before a hold on the van’s runner ends', () => {
  const holdEndsAt = RACE_START + 2 * HOUR_MS;
  const { alarmsOf } = setUp({ legs: [{}, { driveMin: 60, holdEndsAt }] });
  expect(alarmsOf(5).at(-1)).toMatchObject({ exchange: { number: 2 }, at: holdEndsAt });
});
