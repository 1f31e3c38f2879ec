import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { expect, openTab, press, shown, test } from './support/fixtures';

const openTeam = async (openPhone, options) =>
  openPhone({ phone: await createTestTeam({ people: 2, legs: 4 }).phone(0), time: RACE_START, ...options });

test('a form asks before it loses what was typed, and not after saving', async ({ openPhone }) => {
  const page = await openTeam(openPhone);
  const time = page.getByRole('textbox', { name: 'Time' });
  await press(page, 'My fitness');
  await time.fill('48:00');
  await press(page, 'Close');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(time).toHaveValue('48:00');

  await press(page, 'Save');
  await press(page, 'My fitness');
  await time.fill('44:00');
  await press(page, 'Close');
  await press(page, 'Discard');
  await press(page, 'My fitness');
  await expect(time).toHaveValue('48:00');
});

test('the theme follows the system until an appearance is chosen', async ({ openPhone }) => {
  const [paleText, darkText] = ['rgb(245, 240, 230)', 'rgb(44, 36, 22)'];
  const page = await openTeam(openPhone, { colorScheme: 'light' });
  await openTab(page, 'Settings');
  const heading = shown(page, 'Alarms', { exact: true });
  await expect(heading).toHaveCSS('color', darkText);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', paleText);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(heading).toHaveCSS('color', darkText);
});
