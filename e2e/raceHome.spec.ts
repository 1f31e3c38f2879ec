import { createEvenRace } from '@dev/testing/evenRace';
import { RACE_START } from '@dev/testing/testTeam';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { expect, openPractice, press, shown, test } from './support/fixtures';
import { expectShown, expectValues, openRace } from './support/raceHome';

const LEG_MIN = 40;
const [RUNNER, VAN_2_LEAD] = [1, 6];

const button = (page, name) => page.getByRole('button', { name });

test('Race home counts down to the start, and goes live by itself', async ({ openPhone }) => {
  const page = await openRace(openPhone, { minute: -120 });
  await expectShown(page, 'Your team starts', '06:00', 'in 2 h', 'Start · beginning of leg 1');
  await page.clock.fastForward(2 * HOUR_MS);
  await expectShown(page, 'Leg 1 of 36');
  await expect(shown(page, 'Before the start')).toHaveCount(0);
});

test('planning: months ahead, Race home shows my legs and the finish, and no Leave by', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { person: VAN_2_LEAD, minute: (-231 * DAY_MS) / MINUTE_MS });
  await expectShown(page, 'Your team starts', 'in 231 days', 'Leg 7 starts Fri 10:00');
  await expectValues(page, { 'projected-finish': 'Sat 06:00', 'likely-finish': /^Sat 0[67]:/ });
  await expect(page.getByTestId('leave-by')).toHaveCount(0);
  await expect(button(page, 'Record a handoff')).toBeVisible();
});

test('planning: Race home leads with a runner’s next leg: when, where, from whom, how far and how dark', async ({
  openPhone,
}) => {
  const legs = { 25: { endName: 'Mist' } };
  const page = await openRace(openPhone, { person: RUNNER, legs, done: 24, minute: 24 * LEG_MIN + 5 });
  await expect(page.getByRole('group', { name: 'Your next leg' })).toContainText(
    /You run leg 26.*In the dark.*22:40.*Exchange 25.*Mist.*You take over from Runner 1.*Fri 22:36.*8\.0 km/s,
  );
  await expectValues(page, { 'leave-by': '22:16', expected: 'Fri 22:40' });
});

test('planning: the team is not called ready until each rest’s drive is stated', async ({ openPhone }) => {
  const page = await openRace(openPhone, { minute: -2000 });
  await expect(shown(page, /ready to race/)).toHaveCount(0);
  await press(page, 'The drives to exchanges 6, 12, 18 and 3 more are guesses');
  for (const name of ['Exchange 6', 'Exchange 12', 'Exchange 18', 'Exchange 24', 'Exchange 30', 'Finish'])
    await page.getByRole('textbox', { name: `To ${name}` }).fill('45');
  await press(page, 'Save');
  await expectShown(page, '6 drive times saved.', /ready to race/);
});

test('what is missing before the start leads to its fix, for those who may fix it', async ({ openPhone }) => {
  const plan = {
    people: { 2: { effort: null } },
    legs: { 5: { runner: null }, 9: { distanceKm: null } },
  };
  const captain = await openRace(openPhone, { minute: -60, ...plan });
  for (const [item, heading] of [
    ['Leg 9 has no distance', /leg 9/i],
    ['Leg 5 has no runner', /leg 5/i],
    ['Runner 2 has no recent effort', /fitness/i],
  ]) {
    await press(captain, item);
    await expect(captain.getByRole('heading', { name: heading })).toBeVisible();
    await press(captain, /^(Close|Back)$/);
  }

  const runner = await openRace(openPhone, { person: RUNNER, minute: -60, ...plan });
  await expectShown(runner, 'Leg 5 has no runner', 'Leg 9 has no distance');
  await expect(button(runner, /^Leg \d+ has no/)).toHaveCount(0);
  await expect(button(runner, 'You have no recent effort')).toBeVisible();
});

test('a live race says when to leave and for where, then "Leave now"', async ({ openPhone }) => {
  const legs = {
    3: { driveMin: 15, note: 'Park in the field', endName: 'Tin Cup Bridge', endLat: 45.5, endLon: -122.25 },
  };
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openRace(openPhone, { done: 2, minute: 85, legs, permissions });
  await expectValues(page, {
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
  await expectValues(page, { 'leave-by': 'Leave now' });
});

test('race day: the resting van knows how long to sleep, and how old its news is', async ({ openPhone }) => {
  const page = await openRace(openPhone, {
    person: VAN_2_LEAD,
    done: 12,
    minute: 12 * LEG_MIN + 5,
  });
  await expectShown(
    page,
    'Sleep until 16:12',
    'Exchange 18 · end of leg 18',
    'Leg 13 of 36',
    'Last news Fri 14:00 · 5 min ago',
  );
  await expectValues(page, { 'leave-by': '16:32', expected: 'Fri 18:00', likely: /^17:\d\d–18:\d\d$/ });

  await page.clock.fastForward(135 * MINUTE_MS);
  await expectShown(
    page,
    'Time to get up',
    'Probably leg 16 of 36',
    'Runner 4',
    'Last news Fri 14:00 · 2 h 20 min ago',
  );
  await expect(shown(page, 'Runner overdue')).toHaveCount(0);
});

test('race day: a runner past the likely range is flagged, and the van is not sent on', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { done: 2, minute: 3 * LEG_MIN + 1 });
  await expectValues(page, { expected: 'Fri 08:00' });
  await expect(shown(page, 'Runner overdue')).toHaveCount(0);

  await page.clock.fastForward(30 * MINUTE_MS);
  await expectShown(
    page,
    'Runner overdue',
    'Runner 3 is past the likely range',
    'Leg 3 of 36',
    'Exchange 3 · end of leg 3',
  );

  await page.clock.fastForward(3 * HOUR_MS);
  await expectShown(page, 'No news of exchange 3', 'Probably leg 9 of 36', 'Exchange 12 · end of leg 12');
});

test('race day: a held runner is shown as waiting, and Leave by follows the hold', async ({ openPhone }) => {
  const legs = { 2: { holdEndsAt: RACE_START + 2 * HOUR_MS } };
  const page = await openRace(openPhone, { person: RUNNER, done: 1, minute: 60, legs });
  await expectShown(page, 'Held: sets off Fri 08:00', 'You run leg 2', 'Leg 2 is held until 08:00.');
  await expectValues(page, { 'leave-by': '08:16' });

  await page.clock.fastForward(HOUR_MS);
  await expectShown(page, 'Leg 2 began Fri 08:00');
  await expect(shown(page, 'Held:')).toHaveCount(0);
});

test('race day: after a hold ends with no handoff, Race home asks for the arrival time', async ({
  openPhone,
}) => {
  const legs = { 2: { holdEndsAt: RACE_START + 90 * MINUTE_MS } };
  const page = await openRace(openPhone, { minute: 95, legs });
  await expectShown(page, 'Leg 2 was held until 07:30');
  await expect(button(page, 'Enter the time')).toBeVisible();
});

test('a gap blanks the finish and is named, and an old forecast is marked', async ({ openPhone }) => {
  const team = createEvenRace({ legs: { 20: { runner: null } } });
  const set = { forecastTempC: 12, forecastFetchedAt: RACE_START - 5 * HOUR_MS };
  team.signer.sign([{ table: 'legs', id: team.legId(30), set }]);
  const page = await openPhone({ phone: await team.phone(RUNNER), time: RACE_START + 30 * MINUTE_MS });
  await expectShown(page, 'Leg 20 has no runner', /Ask your captain/);
  await expectValues(page, { expected: 'Fri 06:40', 'projected-finish': '—' });
  await expect(button(page, 'Choose a runner')).toHaveCount(0);
  await expect(shown(page, 'Stale forecast')).toHaveCount(0);

  await page.clock.fastForward(31 * MINUTE_MS);
  await expectShown(page, /^Stale forecast/);
});

test('a van with no legs left is sent to the finish', async ({ openPhone }) => {
  const page = await openRace(openPhone, { done: 30, minute: 30 * LEG_MIN });
  await expectShown(page, 'Sleep until 04:12', 'Finish · end of leg 36', 'Runner 12 brings it home');
});

test('a finished race shows the team’s time, and only a captain reopens it', async ({ openPhone }) => {
  const finished = { done: 36, minute: 36 * LEG_MIN + 1 };
  const lead = await openRace(openPhone, { ...finished, person: VAN_2_LEAD });
  await expectValues(lead, { 'team-time': '24h 00m 00s' });
  await expect(button(lead, 'Reopen the race')).toHaveCount(0);

  const captain = await openRace(openPhone, finished);
  await press(captain, 'Reopen the race');
  await press(captain, /^Reopen$/);
  await expectShown(captain, 'Leg 36 of 36');
  await press(captain, 'Undo');
  await expectValues(captain, { 'team-time': '24h 00m 00s' });
});

test('race day: times hold over midnight and a daylight-saving change, on a phone in another zone', async ({
  openPhone,
}) => {
  // Saturday 23:00 in New York. At 02:00 that night the clocks go back to 01:00.
  const away = {
    race: { startAt: Date.UTC(2027, 10, 7, 3), timeZone: 'America/New_York' },
    timezoneId: 'Asia/Tokyo',
  };
  const beforeMidnight = await openRace(openPhone, { ...away, done: 1, minute: 45 });
  await expectValues(beforeMidnight, {
    'leave-by': '23:56',
    expected: 'Sun 00:20',
    'projected-finish': 'Sun 22:00',
  });
  await expectShown(beforeMidnight, 'In the race’s time zone, now Sat 23:45', '24 h');

  const page = await openRace(openPhone, { ...away, done: 4, minute: 165 });
  await expectValues(page, { 'leave-by': '01:56', expected: 'Sun 01:20', elapsed: /^2h 45m/ });
  await page.clock.fastForward(30 * MINUTE_MS);
  await expectValues(page, { 'leave-by': 'Leave now', elapsed: /^3h 15m/ });
  await expectShown(page, 'In the race’s time zone, now Sun 01:15');
  await page.clock.fastForward(22 * HOUR_MS);
  await expectValues(page, { elapsed: /^25h 1\dm/ });
});

test('a practice race that was left for days offers a fresh start', async ({ openPhone }) => {
  const page = await openPractice(openPhone, { time: RACE_START });
  await expect(button(page, 'Reset the practice race')).toHaveCount(0);
  await page.clock.fastForward(48 * HOUR_MS);
  await press(page, 'Reset the practice race');
  await press(page, /^Reset$/);
  await expectValues(page, { elapsed: /^2h 3/ });
  await expect(button(page, 'Reset the practice race')).toHaveCount(0);
});

test('the practice race is viewed as a teammate, reset and left', async ({ openPhone }) => {
  const page = await openPractice(openPhone);
  await press(page, /^Practice race$/);
  await expect(page.getByRole('radio', { name: 'Jo Lindqvist' })).toBeChecked();
  await page.getByRole('radio', { name: 'Felix Braun' }).click();
  await expectShown(page, 'Exchange 6 · end of leg 6', /^Leg 8 starts/);

  await press(page, /^Practice race$/);
  await press(page, 'The first legs');
  await press(page, /^Reset$/);
  await expectShown(page, 'You run leg 5');

  await press(page, /^Practice race$/);
  await press(page, 'Leave the practice race');
  await expect(button(page, 'Try a practice race')).toBeVisible();
});
