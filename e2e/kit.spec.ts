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

test('a double tap on Save does not press the button beneath it on the next screen', async ({
  openPhone,
}) => {
  const page = await openTeam(openPhone);
  await openTab(page, 'Roster');
  const addButton = page.getByRole('button', { name: /^Add/ });
  const { x, y, width, height } = await addButton.boundingBox();
  await addButton.click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await page.getByRole('button', { name: 'Save' }).hover();

  // A real second tap would race the guard's timeout, so the page is hit-tested in the frame that closes the form.
  const point = [x + width / 2, y + height / 2];
  await page.getByRole('textbox', { name: 'Name' }).evaluate((input, point) => {
    globalThis.isButtonExposed = new Promise((resolve) => {
      const hitTest = () => resolve(!!document.elementFromPoint(...point).closest('[role=button]'));
      new MutationObserver(() => input.isConnected || hitTest()).observe(document.body, {
        childList: true,
        subtree: true,
      });
    });
  }, point);
  await page.mouse.click(...point);
  expect(await page.evaluate(() => globalThis.isButtonExposed)).toBe(false);
  await expect(page.getByRole('group', { name: 'Ana Silva' })).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
});

test('a sheet closes when it is dragged down far enough', async ({ openPhone }) => {
  const page = await openTeam(openPhone);
  await openTab(page, 'Settings');
  await press(page, 'My fitness');
  await press(page, /^Runner,/);
  const sheet = page.getByRole('dialog');
  const title = sheet.getByRole('heading');
  async function dragTitleDown(distance) {
    await title.hover();
    const { y, height } = await title.boundingBox();
    await page.mouse.down();
    await page.mouse.move(180, y + height / 2 + distance, { steps: 20 });
    await page.mouse.up();
  }

  const expectedBox = await title.boundingBox();
  await dragTitleDown(30);
  await expect.poll(() => title.boundingBox()).toEqual(expectedBox);
  await dragTitleDown(140);
  await expect(sheet).toBeHidden();
});
