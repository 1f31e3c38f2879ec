import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS } from '@/lib/time';
import { getRacePeriod } from './raceHours';

const toInstant = (hour) => RACE_START + hour * HOUR_MS;

async function createTeamWithRecord(exchange, hour, recordedAtHour = hour) {
  const fixture = createTestTeam({ people: 2, legs: 3 });
  await fixture.clock.advance(recordedAtHour * HOUR_MS);
  fixture.signer.sign([fixture.record(exchange, toInstant(hour))], fixture.credentials[0]);
  return fixture.derive();
}

test.each([
  [-25.1, 'none'],
  [-24.9, 'upcoming'],
  [-1.1, 'upcoming'],
  [-0.9, 'running'],
  [23.9, 'running'],
  [24.1, 'none'],
])('with no record, %d hours from the start is %s', (hour, expected) => {
  expect(getRacePeriod(createTestTeam({ people: 2, legs: 3 }).derive(), toInstant(hour))).toBe(expected);
});

test('race hours end a day after the latest handoff if the finish is never recorded', async () => {
  const team = await createTeamWithRecord(2, 20);
  expect([43.9, 44.1].map((hour) => getRacePeriod(team, toInstant(hour)))).toEqual(['running', 'none']);
});

test('race hours end an hour after the finish', async () => {
  const team = await createTeamWithRecord(3, 20);
  expect([20.9, 21.1].map((hour) => getRacePeriod(team, toInstant(hour)))).toEqual(['justFinished', 'none']);
});

test('a finish that is typed in hours later still has an hour to spread', async () => {
  const team = await createTeamWithRecord(3, 20, 23);
  expect(getRacePeriod(team, toInstant(23.9))).toBe('justFinished');
});

test('a start recorded by a clock that is a year fast does not end race hours', async () => {
  expect(getRacePeriod(await createTeamWithRecord(0, 365 * 24), toInstant(1))).toBe('running');
});

test('a handoff from a clock that is a year fast does not end them on the second day', () => {
  const { signer, record, derive } = createTestTeam({ people: 2, legs: 3 });
  signer.sign([record(1, toInstant(25))]);
  signer.sign([record(2, toInstant(365 * 24))]);
  expect(getRacePeriod(derive(), toInstant(26))).toBe('running');
});
