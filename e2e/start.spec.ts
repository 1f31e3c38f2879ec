import { createTestTeam } from '@dev/testing/testTeam';
import { expect, openPractice, test } from './support/fixtures';

test('the practice race opens with no request to any server, and is still there after a reload', async ({
  openPhone,
}) => {
  const page = await openPractice(openPhone);
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
  expect([...hosts].filter(Boolean)).toEqual([new URL(page.url()).host]);
});

test('the last team opens directly', async ({ openPhone }) => {
  const page = await openPhone({ phone: await createTestTeam().phone(0), dev: {} });
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
});
