import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { getRaceStartAt, getRaceStatus } from '@/domain/race';
import { getRacePosition, listLegsAhead, listRemainingLegs } from '.';

const getPosition = (team, van, minute) => getRacePosition(team, van, atMinute(minute));
const matchLeg = (number) => ({ leg: { number } });
const listLegStates = (team, runnerNumber, minute) =>
  listRemainingLegs(team, team.members[runnerNumber - 1], atMinute(minute)).map(
    ({ plan, state }) => `${plan.leg.number} ${state}`,
  );

describe('the start', () => {
  const race = { delayedStartAt: atMinute(120) };

  test('when it is put back, keeps the race in planning until then', () => {
    const team = deriveEvenRace({ race });
    expect([5, 120].map((minute) => getRaceStatus(team, atMinute(minute)))).toEqual(['planning', 'live']);
  });

  test('when it is recorded, beats a delay and times leg 1', () => {
    const team = deriveEvenRace({ race, taps: { 0: 110 } });
    expect(getPosition(team, 1, 111).current.times.bestArrivalAt).toBe(atMinute(150));
  });

  test('is not moved by a hold on leg 1', () => {
    expect(getRaceStartAt(deriveEvenRace({ legs: { 1: { holdEndsAt: atMinute(60) } } }))).toBe(atMinute(0));
  });
});

describe('the race’s position', () => {
  const team = deriveEvenRace({ done: 12 });

  test('is absent before the start and after the finish', () => {
    expect(getPosition(deriveEvenRace(), 1, -1)).toBeNull();
    expect(getPosition(deriveEvenRace({ taps: { 36: 1440 } }), 1, 1441)).toBeNull();
  });

  test('is the recorded leg while that is within its likely range', () => {
    expect(getPosition(team, 2, 500)).toMatchObject({
      current: matchLeg(13),
      progress: expect.closeTo(0.5, 1),
      isEstimate: false,
      isStale: false,
    });
  });

  test('is estimated once the latest record is stale', () => {
    expect(getPosition(team, 2, 665)).toMatchObject({
      recorded: matchLeg(13),
      current: matchLeg(17),
      isEstimate: true,
      latestUpdateAt: atMinute(480),
    });
  });

  test('is never estimated beyond the exchange where the viewer’s van is waiting', () => {
    expect(getPosition(team, 2, 800).current).toMatchObject(matchLeg(18));
  });

  test('moves to a restarted leg at its restart time', () => {
    const restarted = deriveEvenRace({ done: 3, legs: { 7: { leftAt: atMinute(140) } } });
    expect(getPosition(restarted, 2, 141)).toMatchObject({
      current: matchLeg(7),
      latestUpdateAt: atMinute(140),
    });
  });

  test('is the held leg for the van that has yet to deliver its runner', () => {
    const team = deriveEvenRace({ done: 6, legs: { 7: { holdEndsAt: atMinute(420) } } });
    expect(getRacePosition(team, 2, atMinute(250))).toMatchObject({
      current: { leg: { number: 7 } },
      heldUntil: atMinute(420),
    });
  });

  test('has a held runner waiting, not running', () => {
    const held = deriveEvenRace({ done: 1, legs: { 2: { holdEndsAt: atMinute(120) } } });
    expect(getPosition(held, 1, 60)).toMatchObject({
      current: matchLeg(2),
      heldUntil: atMinute(120),
      progress: 0,
    });
  });
});

describe('a runner’s remaining legs', () => {
  test('begin with the one being run', () => {
    expect(listLegStates(deriveEvenRace({ done: 13 }), 2, 530)).toEqual(['14 running', '26 upcoming']);
  });

  test('omit one that, with no record, should have ended hours ago', () => {
    expect(listLegStates(deriveEvenRace({ done: 6 }), 1, 720)).toEqual(['25 upcoming']);
  });

  test('omit those from which the runner is out', () => {
    const { signer, credentials, derive } = createEvenRace();
    signer.sign([{ table: 'members', id: credentials[1].memberId, set: { outFromLeg: 14 } }]);
    expect(listLegStates(derive(), 2, 0)).toEqual(['2 upcoming']);
  });
});

test('an incident is offered the van’s own unrecorded legs first, but not the other van’s that are long over', () => {
  const team = deriveEvenRace({ done: 12 });
  expect([1, 2].map((van) => listLegsAhead(team, van, atMinute(800))[0].number)).toEqual([13, 19]);
});
