import { into, deriveTeamAfter } from '@dev/testing/teamAfter';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import {
  getClosingRisk,
  getClosingTime,
  getLatestSafeStart,
  getTightestClosingTime,
  listClosingTimes,
} from './closingTimes';

const DAY_BEFORE = into(-86_400);

const createTeam = (legs = {}, records = [], race = {}) =>
  deriveTeamAfter({ people: 3, legs: [1, 2, 3, 4, 5, 6].map((number) => legs[number] ?? {}), race }, records);
const plannedLegs = projectTeam(createTeam()).legs;
const getLikely = (number) => plannedLegs[number - 1].likely;

test.each([
  ['safe', 'at the end of the likely range', getLikely(6).to],
  ['tight', 'just inside the likely range', getLikely(6).to - 1],
  ['tight', 'at the likely arrival', getLikely(6).at],
  ['atRisk', 'just before the likely arrival', getLikely(6).at - 1],
  ['atRisk', 'at the start of the likely range', getLikely(6).from],
  ['late', 'before the likely range', getLikely(6).from - 1],
])('the risk is %s for a closing time %s', (risk, _, closesAt) => {
  expect(listClosingTimes(createTeam({ 6: { closesAt } }))).toMatchObject([
    { exchangeNumber: 6, risk, arrivalAt: getLikely(6).at },
  ]);
});

test.each([
  ['made', [[1, 2400]]],
  ['missed', [[1, 2401]]],
  ['passed', [[2, 4800]]],
])('an exchange behind the race is %s', (risk, records) => {
  expect(getClosingTime(createTeam({ 1: { closesAt: into(2400) } }, records), 1).risk).toBe(risk);
});

test('a safe closing time is unrecorded once its whole likely range has passed', () => {
  const closing = getClosingTime(createTeam({ 1: { closesAt: into(5000) } }), 1);
  expect(getClosingRisk(closing, getLikely(1).to)).toBe('safe');
  expect(getClosingRisk(closing, getLikely(1).to + 1)).toBe('unrecorded');
});

test('a gap in the plan makes the risk unknown', () => {
  expect(getClosingTime(createTeam({ 2: { runner: null }, 6: { closesAt: into(9e4) } }), 6).risk).toBe(
    'unknown',
  );
});

test('the end of a skipped leg has no closing time', () => {
  expect(listClosingTimes(createTeam({ 2: { skipped: true, closesAt: into(60) } }))).toEqual([]);
});

test('the drive around a skipped leg comes off the margin', () => {
  const [undrivenAt, drivenAt] = [0, 30].map(
    (driveMin) =>
      getClosingTime(createTeam({ 2: { skipped: true, driveMin }, 3: { closesAt: into(9e4) } }), 3).arrivalAt,
  );
  expect(drivenAt - undrivenAt).toBe(30 * MINUTE_MS);
});

test('a hold that outlasts the drive around a skipped leg absorbs it', () => {
  const holdEndsAt = into(4 * 3600);
  const team = createTeam({ 2: { skipped: true, driveMin: 30 }, 3: { holdEndsAt, closesAt: into(9e4) } });
  expect(getClosingTime(team, 3).arrivalAt - holdEndsAt).toBe(getLikely(1).at - into(0));
});

describe('the tightest closing time', () => {
  test('is the one most at risk, even where another has fewer minutes to spare', () => {
    const team = createTeam({
      1: { closesAt: getLikely(1).at + 15 * MINUTE_MS },
      6: { closesAt: getLikely(6).at + 20 * MINUTE_MS },
    });
    expect(getTightestClosingTime(team, DAY_BEFORE)).toMatchObject({ exchangeNumber: 6, risk: 'tight' });
  });

  const legs = { 1: { closesAt: getLikely(1).at + MINUTE_MS }, 6: { closesAt: into(9e4) } };

  test('moves on when its exchange is recorded', () => {
    expect(getTightestClosingTime(createTeam(legs, [[1, 2000]]), into(2000)).exchangeNumber).toBe(6);
  });

  test('moves on when its time has passed with no record', () => {
    expect(getTightestClosingTime(createTeam(legs), into(2000)).exchangeNumber).toBe(1);
    expect(getTightestClosingTime(createTeam(legs), into(3000)).exchangeNumber).toBe(6);
  });

  test('is null after the finish', () => {
    expect(getTightestClosingTime(createTeam(legs, [[6, 14_000]]), into(14_001))).toBeNull();
  });
});

describe('the latest safe start', () => {
  const legs = { 3: { closesAt: into(3 * 3600) }, 6: { closesAt: into(8 * 3600) } };
  const listRisks = (teamStartAt) =>
    listClosingTimes(createTeam(legs, [], { teamStartAt })).map(({ risk }) => risk);

  test('keeps every closing time safe, which a start five minutes later does not', () => {
    const { at, exchangeNumber } = getLatestSafeStart(createTeam(legs), DAY_BEFORE);
    expect(exchangeNumber).toBe(3);
    expect(listRisks(at)).toEqual(['safe', 'safe']);
    expect(listRisks(at + 5 * MINUTE_MS)).toEqual(['tight', 'safe']);
  });

  test('allows for the trail legs that it moves into the dark', () => {
    const createTrailTeam = (race) =>
      createTeam({ 6: { closesAt: into(20 * 3600) } }, [], { terrain: 'trail', ...race });
    const { at } = getLatestSafeStart(createTrailTeam(), DAY_BEFORE);
    expect(getClosingTime(createTrailTeam({ teamStartAt: at }), 6).risk).toBe('safe');
  });

  test('is null where a hold makes the only closing time late from any start', () => {
    const team = createTeam({ 6: { holdEndsAt: into(8 * 3600), closesAt: into(8.1 * 3600) } });
    expect(getLatestSafeStart(team, DAY_BEFORE)).toBeNull();
  });

  test('uses the time that the team would spend on hold', () => {
    const closesAt = into(9 * 3600);
    expect(
      getLatestSafeStart(createTeam({ 4: { holdEndsAt: into(5 * 3600) }, 6: { closesAt } }), DAY_BEFORE),
    ).toEqual(getLatestSafeStart(createTeam({ 6: { closesAt } }), DAY_BEFORE));
  });

  test('ignores closing times after a restart', () => {
    const team = createTeam({ ...legs, 4: { leftAt: into(7 * 3600) } });
    expect(getLatestSafeStart(team, DAY_BEFORE).exchangeNumber).toBe(3);
  });

  test('is null while a gap hides one of the arrivals', () => {
    expect(getLatestSafeStart(createTeam({ ...legs, 5: { runner: null } }), DAY_BEFORE)).toBeNull();
  });

  test('is null once the race has started', () => {
    expect(getLatestSafeStart(createTeam(legs), into(0))).toBeNull();
  });
});
