// Taps that are missed, late, misplaced or made on a wrong clock, and how each is put right.
import { into, createTestTeamAfter } from '@dev/testing/teamAfter';
import { expect, openTab, press, shown } from './support/fixtures';
import { openTeam } from './support/openTeam';
import { test } from './support/radio';

/** Every leg takes 50 minutes, so the race runs from Friday 06:00 to Saturday 12:00. */
const LEG_SEC = 3000;
const plan = { legs: Array(36).fill({ distanceKm: 10 }) };
const VAN_2_LEAD = 6;

const listOnTimeTaps = (count) =>
  Array.from({ length: count }, (_, index) => [index + 1, (index + 1) * LEG_SEC]);
const expectHeading = (page, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

async function openRecorder(openPhone, options) {
  const page = await openTeam(openPhone, { plan, ...options });
  await press(page, 'Record a handoff');
  return page;
}

test('race day: van 1 records exchange 30, hears nothing more, and its next tap is the finish', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { records: listOnTimeTaps(30), atSec: 36 * LEG_SEC });
  await press(page, 'Finish now');
  await press(page, 'Estimate them');
  await press(page, 'Close');
  await expect(page.getByTestId('team-time')).toHaveText(/^30h 00m/);
});

test('race day: seconds before the gun, the recorder offers the start', async ({ openPhone }) => {
  const page = await openRecorder(openPhone, { atSec: -30 });
  await press(page, 'Start now');
  await expect(shown(page, /^Start recorded at/)).toBeVisible();
  await expectHeading(page, 'Exchange 1');
});

test('race day: a trial tap on Start is questioned, and Race home leads back to planning', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { atSec: -3 * 24 * 3600 });
  await press(page, 'Start now');
  await press(page, 'Yes, we’ve started');
  await press(page, 'Close');
  await press(page, 'Put it right');
  await shown(page, 'It was only a trial').click();
  await expect(shown(page, 'Your team starts')).toBeVisible();
});

test('race day: a tap after a missed handoff on a leg with no runner is questioned and moved', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, {
    plan: { legs: plan.legs.with(1, { distanceKm: 10, runner: null }) },
    records: listOnTimeTaps(1),
    atSec: 3 * LEG_SEC,
  });
  await press(page, 'Handoff now');
  await expect(shown(page, /Did you miss a handoff\?$/)).toBeVisible();
  await press(page, 'Move it');
  await press(page, 'Exchange 3 · end of leg 3');
  await press(page, 'Record both');
  await expect(shown(page, /^Exchange 3 recorded at 08:30/)).toBeVisible();
});

test('race day: a recorder left open through a missed handoff files the next tap correctly', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { records: listOnTimeTaps(1), atSec: 1.9 * LEG_SEC });
  await expectHeading(page, 'Exchange 2');
  await page.clock.fastForward(1.1 * LEG_SEC * 1000);
  await expectHeading(page, 'Exchange 3');
  await press(page, 'Handoff now');
  await expectHeading(page, 'Exchange 2 has no time');
});

test('race day: a tap that is a whole leg late is saved, questioned and moved', async ({ openPhone }) => {
  const page = await openRecorder(openPhone, { records: listOnTimeTaps(1), atSec: 3 * LEG_SEC, person: 1 });
  await press(page, 'Previous exchange');
  await press(page, 'Handoff now');
  await expect(shown(page, '08:30 is 50 min late for Exchange 2.')).toBeVisible();
  await press(page, 'Move it');
  await press(page, 'Exchange 3 · end of leg 3');
  await press(page, 'Record both');
  await expect(shown(page, /^Exchange 3 recorded at 08:30/)).toBeVisible();
});

test('race day: a tap on a clock that is 12 hours fast is questioned', async ({ openPhone }) => {
  const page = await openRecorder(openPhone, { records: listOnTimeTaps(1), atSec: 2 * LEG_SEC + 12 * 3600 });
  await press(page, 'Handoff now');
  await expect(page.getByRole('dialog')).toContainText(
    '19:40 is 12 h 50 min after your last news of the race. Is this phone’s clock right?',
  );
  await press(page, 'No, wrong exchange');
  await press(page, 'Exchange 2 · end of leg 2');
  await expect(shown(page, '19:40 is 12 h late for Exchange 2. Is this phone’s clock right?')).toBeVisible();
});

test('race day: undoing a tap also withdraws the estimates that it caused', async ({ openPhone }) => {
  const page = await openRecorder(openPhone, { records: listOnTimeTaps(3), atSec: 6 * LEG_SEC, person: 7 });
  await press(page, 'Handoff now');
  await press(page, 'Estimate them');
  await press(page, /^Undo$/);
  await press(page, 'Previous exchange');
  await expect(shown(page, 'Expected Fri 10:10')).toBeVisible();
});

test('race day: two phones tap the same wrong exchange, and a lead’s one move corrects both', async ({
  openPhone,
}) => {
  const fixture = createTestTeamAfter(plan, listOnTimeTaps(18));
  for (const person of [7, 8])
    fixture.signer.sign([fixture.record(20, into(19 * LEG_SEC + person - 7))], fixture.credentials[person]);
  const page = await openPhone({ phone: await fixture.phone(VAN_2_LEAD), time: into(19.1 * LEG_SEC) });
  await press(page, 'Something went wrong');
  await press(page, 'Fix a time');
  await page.getByRole('radio', { name: 'Wrong exchange' }).click();
  await press(page, 'Save');
  await expect(shown(page, 'Leg 20 of 36')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, 'Leg 21 of 36')).toBeVisible();
});

test('race day: a finish tap that arrives after the captain reopened the race leaves it open', async ({
  openRadioPhone,
}) => {
  const fixture = createTestTeamAfter({ legs: plan.legs.slice(0, 2) }, listOnTimeTaps(1));
  async function openAfterFinishTap(person) {
    const phone = await fixture.phone(person);
    await phone.save([fixture.record(2, into(2 * LEG_SEC + person))]);
    return openRadioPhone({ phone, time: into(2 * LEG_SEC + 60), place: `car park ${person}` });
  }
  const { page } = await openAfterFinishTap(0);
  const { handset } = await openAfterFinishTap(1);
  await press(page, /^Reopen/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Reopen/ })
    .click();
  await press(page, 'Race log');
  handset.moveTo('car park 0');
  await expect(shown(page, 'reopened', { exact: true })).toHaveCount(2, { timeout: 30_000 });
  await press(page, /^Back$/);
  await expect(shown(page, 'Leg 2 of 2')).toBeVisible();
});

test('race day: on a US phone at 1:15pm, a typed 105 is 1:05pm, until Settings asks for 24 hours', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { records: [[8, 22_800]], atSec: 26_100, locale: 'en-US' });
  await press(page, 'Fix a time');
  await page.getByRole('textbox', { name: 'Time' }).focus();
  // react-native-web selects the text in a timer after focus, which would otherwise select the first digit.
  await page.clock.runFor(100);
  await page.keyboard.type('105');
  await press(page, 'Save');
  await expect(shown(page, 'Exchange 9 is now Fri 1:05:00pm.')).toBeVisible();
  await press(page, 'Close');
  await expect(page.getByTestId('projected-finish')).toHaveText(/^Sat 11:\d\dam$/);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '24-hour' }).click();
  await openTab(page, 'Race');
  await expect(page.getByTestId('projected-finish')).toHaveText(/^Sat 11:\d\d$/);
});
