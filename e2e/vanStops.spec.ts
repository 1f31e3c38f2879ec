// Where Race home sends a van, and when, once the race departs from its plan.
import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { tapWithFastClock } from '@dev/testing/fastClock';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { expect, openTab, press, shown, test } from './support/fixtures';
import { expectShown, expectValues, openRace } from './support/raceHome';

const [VAN_1_RUNNER, VAN_2_RUNNER] = [4, 9];

async function openVanSheet(page) {
  await openTab(page, 'Pace');
  await press(page, 'Print a sheet');
}

test('race day: a resting van’s drive is an estimate until any of its runners states it', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { person: VAN_2_RUNNER, done: 12, minute: 485 });
  await expectShown(page, 'Sleep until 16:12', /68 min drive/, /is an estimate, from the 48 km/);

  await press(page, 'We’re already there');
  await expectShown(page, 'Sleep until 17:20', 'Be there by');

  await press(page, 'Change the drive');
  await page.getByRole('textbox', { name: 'To Exchange 18' }).fill('30');
  await press(page, 'Save');
  await expectShown(page, 'Sleep until 16:50');
  await expectValues(page, { 'leave-by': '17:10' });
});

test('a drive time out of bounds is rejected with its limits', async ({ openPhone }) => {
  const page = await openRace(openPhone, { person: VAN_2_RUNNER, done: 12, minute: 485 });
  await press(page, 'Set the drive');
  await page.getByRole('textbox', { name: 'To Exchange 18' }).fill('900');
  await press(page, 'Save');
  await expectShown(page, 'Enter whole minutes, from 0 to 600.');
});

test('race day: a start put back to 08:00 keeps the van at the start at 06:05, until the delay is removed', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { race: { delayedStartAt: atMinute(120) }, minute: 5 });
  await expectShown(page, 'Your team starts', '08:00', 'Start · beginning of leg 1');

  await press(page, 'Something went wrong');
  await expectShown(page, 'Put back to Fri 08:00');
  await press(page, 'Remove the start’s delay');
  await press(page, /^Back$/);
  await expectShown(page, 'Leg 1 of 36', 'Exchange 1 · end of leg 1');
});

test('race day: an hour’s hold on leg 1 counts in the team’s time', async ({ openPhone }) => {
  const legs = { 1: { holdEndsAt: atMinute(60) } };
  const page = await openRace(openPhone, { legs, taps: { 36: 25 * 60 }, minute: 25 * 60 + 1 });
  await expectValues(page, { 'team-time': '25h 00m 00s' });
});

test('race day: Race home and the van sheet give the same Leave by for a restart', async ({ openPhone }) => {
  const legs = { 7: { leftAt: atMinute(210) } };
  const page = await openRace(openPhone, { person: VAN_2_RUNNER, legs, minute: 10 });
  await expectValues(page, { 'leave-by': '09:10' });
  await expectShown(page, 'Leg 7 restarts at 09:30.');

  await openVanSheet(page);
  await expect(page.getByRole('group', { name: 'Exchange 6' })).toContainText(
    /Leave by Fri 09:10.*Leg 7 restarts at 09:30/s,
  );
});

test('race day: when leg 24 is skipped, van 1 is woken for exchange 24, where its runner starts', async ({
  openPhone,
}) => {
  const legs = { 24: { skipped: true, endName: 'Mist' } };
  const page = await openRace(openPhone, { legs, done: 18, minute: 725 });
  await expectShown(
    page,
    'Sleep until 19:36',
    'Exchange 24 · end of leg 24',
    'Mist',
    'Leg 24 is skipped, so Runner 1 starts here',
  );

  await page.clock.fastForward(205 * MINUTE_MS);
  await press(page, 'Leg 25 is setting off now');
  await expectShown(page, 'Leg 25 of 36', 'Exchange 25 · end of leg 25');
  await expectValues(page, { expected: 'Fri 22:10' });
});

test('race day: skipping the leg under way sends the van to the next runner’s start', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { legs: { 24: { endName: 'Mist' } }, done: 23, minute: 925 });
  await press(page, 'Something went wrong');
  await press(page, 'Skip a leg');
  await press(page, 'Skip the leg');
  await expectShown(page, 'Exchange 24 · end of leg 24', 'Leg 25 restarts at 21:45.');

  await page.clock.fastForward(21 * MINUTE_MS);
  await expectShown(
    page,
    'Exchange 25 · end of leg 25',
    'Is Runner 1 still with you? Leg 25 starts at Exchange 24, Mist.',
  );
});

test('race day: van 2 keeps exchange 6 and its wake-up when leg 7 has no runner', async ({ openPhone }) => {
  const page = await openRace(openPhone, { person: VAN_2_RUNNER, legs: { 7: { runner: null } }, minute: 10 });
  await expectShown(page, 'Sleep until 09:00', 'Exchange 6 · end of leg 6', 'Leg 7 has no runner');
});

test('race day: with old news, Race home and the pace chart name the same leg, and nobody is told to leave', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, { person: VAN_1_RUNNER, done: 6, minute: 540 });
  await expectShown(page, 'Probably leg 12 of 36', 'Runner overdue');
  await expect(shown(page, 'Leave now')).toHaveCount(0);

  await openTab(page, 'Pace');
  await expect(page.getByRole('button', { name: /^Leg 12,/ })).toHaveAccessibleName(/running/i);
});

test('race day: a tap from a clock a year fast is flagged, and does not postpone the other van’s wake-up', async ({
  openPhone,
}) => {
  const taps = { 3: 120 + 365 * 24 * 60 };
  const page = await openRace(openPhone, { person: VAN_2_RUNNER, done: 2, taps, minute: 121 });
  await expectShown(page, 'Sleep until 09:07', 'Exchange 3 is recorded in the future');
});

test('race day: a tap from a clock an hour fast stays flagged after its time has passed and the app restarts', async ({
  openPhone,
}) => {
  const fixture = createEvenRace();
  await fixture.clock.advance(40 * MINUTE_MS);
  const phone = await fixture.phone(VAN_2_RUNNER);
  await phone.replica.receiveFromPeer([(await tapWithFastClock(fixture, 1, HOUR_MS)).bytes]);
  await fixture.clock.advance(65 * MINUTE_MS);
  const page = await openPhone({ phone, time: fixture.clock.now() });
  await expectShown(page, 'Sleep until 09:00', 'Exchange 1 may have the wrong time');
});

test('race day: a tap from a clock 12 hours slow is flagged, and the other van keeps its stop and wake-up', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, {
    person: VAN_2_RUNNER,
    done: 2,
    taps: { 3: 120 - 12 * 60 },
    minute: 121,
  });
  await expectShown(page, 'Sleep until 09:07', 'Exchange 3 is recorded far too early');
});

test('race day: a team that is ahead of its efforts is given a safer time to leave', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, {
    person: VAN_2_RUNNER,
    taps: { 1: 34, 2: 68, 3: 102 },
    minute: 103,
  });
  await expectValues(page, { 'leave-by': '09:12' });
  await expectShown(page, /^Safer to leave by (08:[45]\d|09:0[0-2])$/);
});

test('race day: a trail team is told when to be at the exchange, and never to drive', async ({
  openPhone,
}) => {
  const page = await openRace(openPhone, {
    person: VAN_2_RUNNER,
    race: { vanCount: 0 },
    done: 1,
    minute: 78,
  });
  await expectShown(page, 'Be there by');
  await expect(page.getByRole('group', { name: 'Your next exchange' })).not.toContainText(/leave|drive|van/i);
});

test('a team with one van sees no van number on Race home', async ({ openPhone }) => {
  const page = await openRace(openPhone, { race: { vanCount: 1 }, done: 6, minute: 245 });
  await expectShown(page, 'Exchange 7 · end of leg 7');
  await expect(shown(page, /van [12]|other van/i)).toHaveCount(0);
});

test('the van sheet offers to call or text anyone with a phone number', async ({ openPhone }) => {
  const fixture = createEvenRace();
  const contact = { phone: '555 0107', note: '' };
  fixture.signer.sign([{ table: 'contacts', id: fixture.credentials[6].memberId, set: contact }]);
  const page = await openPhone({ phone: await fixture.phone(0), time: atMinute(5) });
  await openVanSheet(page);
  await press(page, 'Phone numbers');
  await expect(page.getByRole('button', { name: /^(Call|Text) Runner 7/ })).toHaveCount(2);
});
