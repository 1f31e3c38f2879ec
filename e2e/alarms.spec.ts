import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { MINUTE_MS } from '@/lib/time';
import { expect, openTab, press, shown, test } from './support/fixtures';

const pending = (page) => page.evaluate(() => globalThis.legworkAlarms.pending());
const openVan2 = async (openPhone, dev) =>
  openPhone({ phone: await createTestTeam().phone(7), time: RACE_START, dev });

test('a new user is led to allow alarms, then sets the lead time, rings a test and turns them off', async ({
  openPhone,
}) => {
  const page = await openVan2(openPhone, { alarmObstacles: ['unasked'] });
  await expect(shown(page, 'Get this phone ready')).toBeVisible();
  expect(await pending(page)).toEqual([]);
  await press(page, 'Turn on alarms');
  await expect(shown(page, 'Get this phone ready')).toBeHidden();
  await expect.poll(() => pending(page)).not.toEqual([]);
  const [wake] = await pending(page);

  await openTab(page, 'Settings');
  await expect(shown(page, 'Fri 08:57')).toBeVisible();
  await page.getByRole('radio', { name: '45' }).click();
  await expect.poll(() => pending(page)).toContainEqual({ ...wake, at: wake.at - 25 * MINUTE_MS });

  await press(page, 'Ring a test alarm');
  await expect(shown(page, 'Lock your phone')).toBeVisible();
  await page.clock.fastForward(6000);
  expect(await page.evaluate(() => globalThis.legworkAlarms.rung())).toMatchObject([{ id: 'wake/test' }]);

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(() => pending(page)).toEqual([]);
});

test('Settings says when the system would silence or delay an alarm, and leads to the fix', async ({
  openPhone,
}) => {
  const page = await openVan2(openPhone, { alarmObstacles: ['silent', 'late'] });
  await openTab(page, 'Settings');
  await expect(page.getByRole('alert')).toContainText(['Alarms would be silent', 'Alarms may ring late']);
  await press(page, 'Allow exact alarms');
  expect(await page.evaluate(() => globalThis.legworkAlarms.settingsOpened)).toEqual(['late']);
});

test('the web says that it cannot ring', async ({ openPhone }) => {
  const page = await openVan2(openPhone);
  await openTab(page, 'Settings');
  await expect(shown(page, 'A browser can’t ring alarms')).toBeVisible();
});
