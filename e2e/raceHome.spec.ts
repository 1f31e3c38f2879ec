import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { expect, openPractice, press, shown, test } from './support/fixtures';

/** Everyone's effort is the leg itself in 40:00, so a leg takes 40 minutes at best and 36:48 early. */
const LEG_MS = 40 * MINUTE_MS;
const people = Array(12).fill({ effort: { distanceKm: 8, durationSec: 2400 } });
const [CAPTAIN, RUNNER, VAN_2_LEAD] = [0, 1, 6];

const course = (legs) => Array.from({ length: 36 }, (_, index) => legs[index + 1] ?? {});

/** Race home, `afterMs` from the start, with the first `done` legs run exactly to plan. */
async function openRace(openPhone, { person = CAPTAIN, done = 0, afterMs, plan = {}, ...options }) {
  const team = createTestTeam({ people, ...plan });
  const startAt = plan.race?.startAt ?? RACE_START;
  for (let number = 1; number <= done; number++)
    team.signer.sign([team.record(number, startAt + number * LEG_MS)], team.credentials[CAPTAIN]);
  const page = await openPhone({ phone: await team.phone(person), time: startAt + afterMs, ...options });
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
  return page;
}

async function expectShown(page, ...texts) {
  for (const text of texts) await expect(shown(page, text, { exact: true })).toBeVisible();
}

async function expectFigures(page, figures) {
  for (const [id, text] of Object.entries(figures)) await expect(page.getByTestId(id)).toHaveText(text);
}

const button = (page, name) => page.getByRole('button', { name });

test('Race home counts down to the start, and goes live by itself', async ({ openPhone }) => {
  const page = await openRace(openPhone, { afterMs: -2 * HOUR_MS });
  await expectShown(
    page,
    'Your team starts',
    '06:00',
    'in 2 h',
    'Start · beginning of leg 1',
    /ready to race/,
  );
  await page.clock.fastForward(2 * HOUR_MS);
  await expectShown(page, 'Leg 1 of 36');
  await expect(shown(page, 'Before the start')).toHaveCount(0);
});

test('what is missing before the start leads to its fix, for those who may fix it', async ({ openPhone }) => {
  const plan = {
    people: people.with(RUNNER, { effort: null }),
    legs: course({ 5: { runner: null }, 9: { distanceKm: null } }),
  };
  const captain = await openRace(openPhone, { afterMs: -HOUR_MS, plan });
  for (const [item, heading] of [
    ['Leg 9 has no distance', /leg 9/i],
    ['Leg 5 has no runner', /leg 5/i],
    ['Runner 2 has no recent effort', /fitness/i],
  ]) {
    await press(captain, item);
    await expect(captain.getByRole('heading', { name: heading })).toBeVisible();
    await press(captain, /^(Close|Back)$/);
  }

  const runner = await openRace(openPhone, { person: RUNNER, afterMs: -HOUR_MS, plan });
  await expectShown(runner, 'Leg 5 has no runner', 'Leg 9 has no distance');
  await expect(button(runner, /^Leg \d+ has no/)).toHaveCount(0);
  await expect(button(runner, 'You have no recent effort')).toBeVisible();
});

test('a live race says when to leave and for where, then "Leave now"', async ({ openPhone }) => {
  const legs = course({
    3: { driveMin: 15, note: 'Park in the field', endName: 'Tin Cup Bridge', endLat: 45.5, endLon: -122.25 },
  });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openRace(openPhone, { done: 2, afterMs: 85 * MINUTE_MS, plan: { legs }, permissions });
  await expectFigures(page, {
    'leave-by': '07:41',
    expected: 'Fri 08:00',
    'projected-finish': 'Sat 06:00',
    elapsed: /^1h 25m/,
  });
  await expectShown(page, 'Leg 3 of 36', 'in 16 min', 'Exchange 3 · end of leg 3', 'Tin Cup Bridge');
  await expectShown(page, 'Runner 3 hands to Runner 4', 'Park in the field', 'Leg 13 starts Fri 14:00');

  await press(page, 'Open Exchange 3 in maps');
  await expectShown(page, /is copied/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('45.5, -122.25');

  await page.clock.fastForward(17 * MINUTE_MS);
  await expectFigures(page, { 'leave-by': 'Leave now' });
});

test('race day: the resting van knows how long to sleep, and how old its news is', async ({ openPhone }) => {
  const page = await openRace(openPhone, {
    person: VAN_2_LEAD,
    done: 12,
    afterMs: 12 * LEG_MS + 5 * MINUTE_MS,
  });
  await expectShown(
    page,
    'Sleep until 17:00',
    'Exchange 18 · end of leg 18',
    'Leg 13 of 36',
    'Last news Fri 14:00 · 5 min ago',
  );
  await expectFigures(page, { 'leave-by': '17:20', expected: 'Fri 18:00', likely: /^17:\d\d–18:\d\d$/ });

  await page.clock.fastForward(3 * HOUR_MS);
  await expectShown(
    page,
    'Time to get up',
    'Probably leg 17 of 36',
    'Runner 5',
    'Last news Fri 14:00 · 3 h 5 min ago',
  );
  await expect(shown(page, 'Runner overdue')).toHaveCount(0);
});

test('race day: a runner past the likely range is flagged, and the van is not sent on', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { done: 2, afterMs: 3 * LEG_MS + MINUTE_MS });
  await expectFigures(page, { expected: 'Fri 08:00' });
  await expect(shown(page, 'Runner overdue')).toHaveCount(0);

  await page.clock.fastForward(30 * MINUTE_MS);
  await expectShown(
    page,
    'Runner overdue',
    'Runner 3 is past the likely range',
    'Already there? Stay put.',
    'Leg 3 of 36',
    'Exchange 3 · end of leg 3',
  );

  await page.clock.fastForward(3 * HOUR_MS);
  await expectShown(page, 'No news of exchange 3', 'Probably leg 9 of 36', 'Exchange 12 · end of leg 12');
});

test('race day: a held runner is shown as waiting, and Leave by follows the hold', async ({ openPhone }) => {
  const legs = course({ 2: { holdEndsAt: RACE_START + 2 * HOUR_MS } });
  const page = await openRace(openPhone, { person: RUNNER, done: 1, afterMs: HOUR_MS, plan: { legs } });
  await expectShown(page, 'Held: sets off Fri 08:00', 'Leg 2 starts Fri 08:00');
  await expectFigures(page, { 'leave-by': '08:16' });

  await page.clock.fastForward(HOUR_MS);
  await expectShown(page, 'Leg 2 began Fri 08:00');
  await expect(shown(page, 'Held:')).toHaveCount(0);
});

test('race day: after a hold ends with no handoff, Race home asks for the arrival time', async ({
  openPhone,
}) => {
  const legs = course({ 2: { holdEndsAt: RACE_START + 90 * MINUTE_MS } });
  const page = await openRace(openPhone, { afterMs: 95 * MINUTE_MS, plan: { legs } });
  await expectShown(page, 'Leg 2 was held until 07:30');
  await expect(button(page, 'Enter the time')).toBeVisible();
});

test('a gap blanks the finish and is named, and an old forecast is marked', async ({ openPhone }) => {
  const team = createTestTeam({ people, legs: course({ 20: { runner: null } }) });
  const set = { forecastTempC: 12, forecastFetchedAt: RACE_START - 5 * HOUR_MS };
  team.signer.sign([{ table: 'legs', id: team.legId(30), set }]);
  const page = await openPhone({ phone: await team.phone(RUNNER), time: RACE_START + 30 * MINUTE_MS });
  await expectShown(page, 'Leg 20 has no runner', /Ask your captain/);
  await expectFigures(page, { expected: 'Fri 06:40', 'projected-finish': '—' });
  await expect(button(page, 'Choose a runner')).toHaveCount(0);
  await expect(shown(page, 'Stale forecast')).toHaveCount(0);

  await page.clock.fastForward(31 * MINUTE_MS);
  await expectShown(page, /^Stale forecast/);
});

test('a van with no legs left is sent to the finish', async ({ openPhone }) => {
  const page = await openRace(openPhone, { done: 35, afterMs: 35 * LEG_MS });
  await expectShown(
    page,
    'Be at the finish by',
    '05:56',
    'Finish · end of leg 36',
    'Runner 12 brings it home',
  );
});

test('a finished race shows the team’s time, and only a captain reopens it', async ({ openPhone }) => {
  const finished = { done: 36, afterMs: 36 * LEG_MS + MINUTE_MS };
  const lead = await openRace(openPhone, { ...finished, person: VAN_2_LEAD });
  await expectFigures(lead, { 'team-time': '24h 00m 00s' });
  await expect(button(lead, 'Reopen the race')).toHaveCount(0);

  const captain = await openRace(openPhone, finished);
  await press(captain, 'Reopen the race');
  await press(captain, /^Reopen$/);
  await expectShown(captain, 'Leg 36 of 36');
  await press(captain, 'Undo');
  await expectFigures(captain, { 'team-time': '24h 00m 00s' });
});

test('race day: times hold over midnight and a daylight-saving change, on a phone in another zone', async ({
  openPhone,
}) => {
  // Saturday 23:00 in New York. At 02:00 that night the clocks go back to 01:00.
  const away = {
    plan: { race: { startAt: Date.UTC(2027, 10, 7, 3), timeZone: 'America/New_York' } },
    timezoneId: 'Asia/Tokyo',
  };
  const beforeMidnight = await openRace(openPhone, { ...away, done: 1, afterMs: 45 * MINUTE_MS });
  await expectFigures(beforeMidnight, {
    'leave-by': '23:56',
    expected: 'Sun 00:20',
    'projected-finish': 'Sun 22:00',
  });
  await expectShown(beforeMidnight, 'In the race’s time zone, now Sat 23:45', '24 h');

  const page = await openRace(openPhone, { ...away, done: 4, afterMs: 165 * MINUTE_MS });
  await expectFigures(page, { 'leave-by': '01:56', expected: 'Sun 01:20', elapsed: /^2h 45m/ });
  await page.clock.fastForward(30 * MINUTE_MS);
  await expectFigures(page, { 'leave-by': 'Leave now', elapsed: /^3h 15m/ });
  await expectShown(page, 'In the race’s time zone, now Sun 01:15');
  await page.clock.fastForward(22 * HOUR_MS);
  await expectFigures(page, { elapsed: /^25:1\d:/ });
});

test('a practice race that was left for days offers a fresh start', async ({ openPhone }) => {
  const page = await openPractice(openPhone, { time: RACE_START });
  await expect(button(page, 'Reset the practice race')).toHaveCount(0);
  await page.clock.fastForward(48 * HOUR_MS);
  await press(page, 'Reset the practice race');
  await press(page, /^Reset$/);
  await expectFigures(page, { elapsed: /^2:3/ });
  await expect(button(page, 'Reset the practice race')).toHaveCount(0);
});

test('the practice race is viewed as a teammate, reset and left', async ({ openPhone }) => {
  const page = await openPractice(openPhone);
  await press(page, /^Practice race$/);
  await expect(page.getByRole('radio', { name: 'Jo Lindqvist' })).toBeChecked();
  await page.getByRole('radio', { name: 'Felix Braun' }).click();
  await expectShown(page, 'Exchange 6 · end of leg 6', /^Leg 8 starts/);

  await press(page, /^Practice race$/);
  await press(page, 'Reset the practice race');
  await press(page, /^Reset$/);
  await expectShown(page, /^Leg 5 starts/);

  await press(page, /^Practice race$/);
  await press(page, 'Leave the practice race');
  await expect(button(page, 'Try a practice race')).toBeVisible();
});
