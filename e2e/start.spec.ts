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

test('a second tab waits, and takes over when the first is closed', async ({ openPhone }) => {
  const first = await openPractice(openPhone);
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByText(/another tab/).first()).toBeVisible();
  await first.close();
  await expect(second.getByRole('tab', { name: 'Race' })).toBeVisible();
});
