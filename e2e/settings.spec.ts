import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { field } from './support/cloud';
import { expect, openTab, press, shown, test } from './support/fixtures';

async function openSettings(openPhone) {
  const page = await openPhone({
    phone: await createTestTeam({ people: 2, legs: 4 }).phone(0),
    time: RACE_START - 86_400_000,
  });
  await openTab(page, 'Settings');
  return page;
}

test('with no settings the app says that no server is set, and the practice race can be entered and left', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await expect(shown(page, 'No server is set')).toBeVisible();
  await press(page, 'Try a practice race');
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /Sign out|Delete account/ })).toBeHidden();
  await press(page, 'Leave the practice race');
  await page.reload();
  await expect(shown(page, 'No server is set')).toBeVisible();
});

test('units, appearance and a new name take effect and outlast a restart', async ({ openPhone }) => {
  const page = await openSettings(openPhone);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, 'Change your name');
  await field(page, 'Your name').fill('  Zoë <b>Ng</b> ');
  await press(page, 'Save');
  await expect(field(page, 'Your name')).toBeHidden();
  await page.reload();
  await openTab(page, 'Settings');
  await expect(shown(page, 'Zoë <b>Ng</b>', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'My fitness' })).toContainText('6.2 mi in 50:00');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('race setup finds a zone by city, keeps the start’s clock time, and names what it refuses', async ({
  openPhone,
}) => {
  const page = await openSettings(openPhone);
  await press(page, 'Race setup');
  await press(page, 'Time zone');
  await page.getByRole('searchbox').fill('eastern');
  await expect(page.getByRole('dialog').getByRole('radio').first()).toContainText('New York');
  await page.getByRole('searchbox').fill('brno');
  await page.getByRole('radio', { name: 'Prague' }).click();
  await page.getByRole('switch', { name: 'We start in a later wave' }).click();
  await page.getByLabel('Team start, time').fill('05:00');
  await field(page, 'Exchange count').fill('3');
  await field(page, 'Safety buffer').fill('80');
  await press(page, 'Save');
  for (const error of ['can’t start before the race', 'Leg 4 is already filled in', 'from 0 to 50'])
    await expect(shown(page, error)).toBeVisible();

  await page.getByLabel('Team start, time').fill('07:30');
  await field(page, 'Exchange count').fill('6');
  await field(page, 'Safety buffer').fill('7,5');
  await press(page, 'Save');
  await expect(shown(page, 'Race setup saved')).toBeVisible();
  await press(page, 'Race setup');
  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('Prague');
  await expect(page.getByLabel('Race start, time')).toHaveValue('06:00');
  await expect(page.getByLabel('Team start, time')).toHaveValue('07:30');
  await expect(field(page, 'Exchange count')).toHaveValue('6');
  await expect(field(page, 'Safety buffer')).toHaveValue('7.5');
});
