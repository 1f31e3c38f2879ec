import { into, createTestTeamAfter } from '@dev/testing/teamAfter';
import { expect, openTab, press, shown } from './support/fixtures';
import { openTeam } from './support/openTeam';
import { expectBadge, test } from './support/radio';

/** Every leg takes 50 minutes, so the race runs from Friday 06:00 to Saturday 12:00 and leg 20 starts at 21:50. */
const LEG = 3000;
const plan = { legs: Array(36).fill({ distanceKm: 10 }) };
const onTime = (reached) => Array.from({ length: reached }, (_, index) => [index + 1, (index + 1) * LEG]);
/** Leg 19 took an hour, which puts its runner's form at 1.1. */
const slowLeg19 = [...onTime(18), [19, 19.2 * LEG]];

const choose = (page, name) => page.getByRole('radio', { name }).click();
const finish = (page) => page.getByTestId('projected-finish');
const preview = (page) => page.getByRole('heading', { name: 'What changes' }).locator('../..');

async function pick(page, field, option) {
  await press(page, field);
  await page.getByRole('dialog').getByText(option).click();
}

async function openIncidents(openPhone, options) {
  const page = await openTeam(openPhone, { plan, records: onTime(19), atSec: 19.5 * LEG, ...options });
  await page.clock.setFixedTime(into(options?.atSec ?? 19.5 * LEG));
  const finishText = await finish(page).textContent();
  await press(page, 'Something went wrong');
  return { page, finishText };
}

test('race day: an injury on leg 20 is dealt with in four taps, offline, and reaches the other van', async ({
  openRadioPhone,
}) => {
  const people = Array.from({ length: 12 }, (_, index) => (index === 6 ? { role: 'captain' } : {}));
  const fixture = createTestTeamAfter({ ...plan, people }, onTime(19));
  const time = into(19.5 * LEG);
  const { page } = await openRadioPhone({ phone: await fixture.phone(6), time, place: 'leg 20' });
  const resting = await openRadioPhone({ phone: await fixture.phone(1), time, place: 'exchange 24' });
  await openTab(resting.page, 'Roster');
  for (const each of [page, resting.page]) await each.context().setOffline(true);
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });

  await press(page, 'Something went wrong');
  await press(page, 'A runner can’t go on');
  await press(page.getByRole('dialog'), 'Runner 8');
  await expect(preview(page)).toContainText(/Runner 12Leg 20, in place of Runner 8.*Runner 11Leg 32/s);
  await press(page, 'Reassign the legs');
  await expect(shown(page, 'Runner 12 hands to Runner 9')).toBeVisible();
  expect(await page.evaluate(() => globalThis.taps)).toBe(4);

  const card = (name) => resting.page.getByRole('group', { name, exact: true });
  await expect(card('Runner 8')).toContainText('Leg 32');
  resting.handset.moveTo('leg 20');
  await expectBadge(page, 'Bluetooth (1 peer)');
  await expect(card('Runner 12')).toContainText('Leg 20');
  await expect(card('Runner 11')).toContainText('Leg 32');
  await expect(card('Runner 8')).toContainText('Out from leg 20');
});

test('race day: a substitute who finishes a leg is projected over their own part only', async ({
  openPhone,
}) => {
  const people = Array.from({ length: 12 }, (_, index) =>
    index === 11 ? { effort: { distanceKm: 2, durationSec: 1200 } } : {},
  );
  const { page } = await openIncidents(openPhone, {
    plan: { ...plan, people },
    records: onTime(7),
    atSec: 7.9 * LEG,
  });
  await pick(page, 'A runner can’t go on', 'Runner 8');
  await pick(page, 'Leg 8, in place of', /^Runner 12$/);
  await page.getByRole('textbox', { name: 'How far they got' }).fill('8');
  await press(page, 'Reassign the legs');
  // From 11:50: 39:28 for Runner 8's 8 km, then 20:00 for Runner 12's 2 km.
  await openTab(page, 'Pace');
  await expect(page.getByTestId('leg-8-bestTime')).toHaveText('59:28');
});

test('race day: a second delay is added to a hold, and does not replace it', async ({ openPhone }) => {
  const { page } = await openIncidents(openPhone);
  for (const delay of ['+1 h', '+30 min']) {
    await press(page, 'A hold or restart');
    await choose(page, delay);
    await press(page, 'Set the time');
    await press(page, 'Something went wrong');
  }
  await expect(shown(page, 'Held until Fri 23:20', { exact: true })).toBeVisible();
});

test('a leg left with a runner who is out is flagged until it is covered, and they can come back in', async ({
  openPhone,
}) => {
  const server = ({ credentials }) => [
    { table: 'members', id: credentials[7].memberId, set: { outFromLeg: 32 } },
  ];
  const page = await openTeam(openPhone, { plan, records: onTime(19), atSec: 19.5 * LEG, server });
  await openTab(page, 'Roster');
  await expect(page.getByRole('alert')).toContainText('Runner 8 is out, but has leg 32');
  await press(page, 'Reassign');
  await pick(page, 'Leg 32, in place of', /^Runner 2$/);
  await press(page, 'Reassign the legs');
  await expect(page.getByRole('group', { name: 'Runner 2' })).toContainText('Leg 32');
  await expect(page.getByRole('alert')).toBeHidden();

  await openTab(page, 'Race');
  await press(page, 'Something went wrong');
  await press(page, 'Runner 8 is back in');
  await expect(page.getByRole('heading', { name: 'In effect now' })).toBeHidden();
});

test('race day: after a one-hour hold, the finish moves by an hour and no form factor moves', async ({
  openPhone,
}) => {
  const { page, finishText } = await openIncidents(openPhone, { records: slowLeg19, person: 6 });
  expect(finishText).toBe('Sat 12:15');
  await press(page, 'A hold or restart');
  await choose(page, '+1 h');
  await expect(preview(page)).toContainText('FinishSat 13:151 h later');
  await press(page, 'Set the time');
  await expect(finish(page)).toHaveText('Sat 13:15');

  await page.clock.setFixedTime(into(20.2 * LEG + 3600));
  await press(page, 'Record a handoff');
  await press(page, 'Handoff now');
  await expect(shown(page, 'Exchange 20 recorded at 23:50:00')).toBeVisible();
  await press(page, 'Close');
  await expect(finish(page)).toHaveText('Sat 13:15');
  await openTab(page, 'Pace');
  await expect(page.getByTestId('leg-20-variance')).toHaveText('±0:00');
  for (let leg = 21; leg <= 32; leg++)
    await expect(page.getByTestId(`leg-${leg}-bestTime`)).toHaveText(leg === 31 ? '55:00' : '50:00');
});

for (const { kind, expectedFinish } of [
  { kind: 'Hold', expectedFinish: 'Fri 08:10' },
  { kind: 'Restart', expectedFinish: 'Fri 07:55' },
]) {
  test(`race day: with a ${kind} at 07:05 and a handoff at 07:20, the last leg ends ${expectedFinish}`, async ({
    openPhone,
  }) => {
    const twoLegPlan = { people: 2, legs: plan.legs.slice(0, 2) };
    const { page } = await openIncidents(openPhone, { plan: twoLegPlan, records: [], atSec: 600 });
    await press(page, 'A hold or restart');
    await pick(page, /^Leg/, 'Leg 2');
    await choose(page, '+15 min');
    await choose(page, kind);
    await press(page, 'Set the time');
    await expect(finish(page)).toHaveText('Fri 07:55');

    await page.clock.setFixedTime(into(LEG + 1800));
    await press(page, 'Record a handoff');
    await press(page, 'Handoff now');
    await expect(shown(page, 'Exchange 1 recorded at 07:20:00')).toBeVisible();
    await press(page, 'Close');
    await expect(finish(page)).toHaveText(expectedFinish);
  });
}

test('a time before the incoming runner is due requires a choice of hold or restart', async ({
  openPhone,
}) => {
  const { page } = await openIncidents(openPhone);
  await press(page, 'A hold or restart');
  await pick(page, /^Leg/, 'Leg 21');
  await choose(page, 'Now');
  await expect(page.getByRole('alert')).toContainText('Choose Hold if');
  await expect(page.getByRole('button', { name: 'Set the time' })).toBeDisabled();
});

const adjustments = {
  'a restart before the incoming runner is due': {
    race: { person: 6 },
    async enter(page) {
      await press(page, 'A hold or restart');
      await pick(page, /^Leg/, 'Leg 21');
      await choose(page, 'Now');
      await choose(page, 'Restart');
    },
    shows: 'Van 2 leaves byExchange 20Fri 21:55',
    confirm: 'Set the time',
    finishes: 'Sat 11:35',
  },
  'a shifted rotation': {
    race: { records: slowLeg19 },
    async enter(page) {
      await pick(page, 'A runner can’t go on', 'Runner 7');
      await choose(page, 'Shift the rotation');
      await press(page, 'Show all 6 legs');
    },
    shows: /Runner 8Leg 31, in place of Runner 7.*Runner 1Leg 36, in place of Runner 12/s,
    confirm: 'Reassign the legs',
    finishes: 'Sat 12:10',
  },
  'a swap': {
    race: { plan: { legs: plan.legs.with(31, { distanceKm: 10, gainM: 1000 }) }, records: slowLeg19 },
    async enter(page) {
      await press(page, 'Swap two legs');
      await pick(page, 'This leg', 'Leg 31');
      await pick(page, 'Swaps with', 'Leg 32');
    },
    shows: /Runner 8Leg 31, in place of Runner 7.*Runner 7Leg 32, in place of Runner 8/s,
    confirm: 'Swap the legs',
    finishes: 'Sat 12:26',
  },
  'skipping the leg under way': {
    async enter(page) {
      await press(page, 'Skip a leg');
      await choose(page, 'In 20 min');
    },
    shows: 'Exchange 21Fri 23:255 min sooner',
    confirm: 'Skip the leg',
    finishes: 'Sat 11:55',
  },
  'a slower pace': {
    race: { person: 6 },
    async enter(page) {
      await pick(page, 'A slower pace', 'Leg 20');
      await page.getByRole('textbox', { name: 'Pace' }).fill('7:00');
    },
    shows: 'Exchange 20Fri 23:0020 min later',
    confirm: 'Set the pace',
    finishes: 'Sat 12:20',
  },
  'a leg left out of form': {
    race: { records: slowLeg19, person: 6 },
    enter: (page) => press(page, 'Leave a leg out of form'),
    shows: 'Runner 7’s form×1.00was ×1.10',
    confirm: 'Leave it out',
    finishes: 'Sat 12:10',
  },
  'a late start': {
    race: { records: [], atSec: 1200, person: 6 },
    async enter(page) {
      await press(page, 'A late start');
      await page.getByRole('textbox', { name: 'Your start' }).fill('06:12');
    },
    shows: 'Exchange 1Fri 07:0212 min later',
    confirm: 'Set the start',
    finishes: 'Sat 12:12',
  },
  'a start put back before the race': {
    race: { records: [], atSec: -600, person: 6 },
    async enter(page) {
      await press(page, 'A late start');
      await choose(page, '+30 min');
    },
    shows: 'Exchange 1Fri 07:2030 min later',
    confirm: 'Set the start',
    finishes: 'Sat 12:30',
  },
};

for (const [name, { race, enter, shows, confirm, finishes }] of Object.entries(adjustments)) {
  test(`${name} is previewed, applied and undone`, async ({ openPhone }) => {
    const { page, finishText } = await openIncidents(openPhone, race);
    expect(finishText).not.toBe(finishes);
    await enter(page);
    await expect(preview(page)).toContainText(shows);
    await expect(preview(page)).toContainText(`Finish${finishes}`);
    await press(page, confirm);
    await expect(finish(page)).toHaveText(finishes);
    await press(page, 'Undo');
    await expect(finish(page)).toHaveText(finishText);
  });
}

test('a start after the first handoff is refused with its cause', async ({ openPhone }) => {
  const { page } = await openIncidents(openPhone);
  await press(page, 'A late start');
  await page.getByRole('textbox', { name: 'Your start' }).fill('07:00');
  await expect(page.getByRole('alert')).toContainText('out of order with Exchange 1, at Fri 06:50:00');
  await expect(page.getByRole('button', { name: 'Set the start' })).toBeDisabled();
});

const own = [/A slower pace/, /out of form/];
const forLeads = [...own, /A hold/, /Fix a time/, /A late start/];

for (const [role, person, offered] of [
  ['van lead', 6, forLeads],
  ['runner', 7, own],
]) {
  test(`a ${role} is offered their own adjustments only, and can remove only those`, async ({
    openPhone,
  }) => {
    const legs = plan.legs
      .with(19, { distanceKm: 10, paceSecPerKm: 420 })
      .with(24, { distanceKm: 10, skipped: true });
    const { page } = await openIncidents(openPhone, { plan: { legs }, person });
    await expect(shown(page, 'Skipped')).toBeVisible();
    await expect(page.getByRole('button').filter({ hasText: /\w/ })).toHaveText(['Remove', ...offered]);
    await press(page, 'Remove from leg 20');
    await expect(shown(page, 'Pace set to 7:00/km')).toBeHidden();
  });
}
