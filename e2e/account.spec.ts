import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { newEmail } from '@dev/supabase/connect';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { SESSION_KEY } from '@/services/cloud/connection';
import {
  createTeam,
  enterCode,
  field,
  getSyncBadge,
  joinTeam,
  moveToBrowser,
  openOnServer,
  openSignedIn,
  readInviteCode,
  setSignal,
} from './support/cloud';
import { expect, openTab, press, shown } from './support/fixtures';
import { test } from './support/withSupabase';

const agree = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const allStored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function recordHandoff(page) {
  await press(page, 'Record a handoff');
  await press(page, 'Handoff now');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
}

test('check 1: a fresh install shows the empty list, and a new team appears on it with its captain', async ({
  openPhone,
  supabase,
}) => {
  const page = await openSignedIn(openPhone, supabase);
  await expect(shown(page, 'No team yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
  await createTeam(page);
  await openTab(page, 'Settings');
  await press(page, 'Switch team');
  const card = page.getByRole('button', { name: 'Night Owls' });
  await expect(card).toContainText(/Planning.*days.*Captain.*1 person.*36 legs/);
  await card.click();
  await expect(getSyncBadge(page)).toContainText('Online');
});

test('check 2: a second phone enters the invite code and is on the roster as a runner in van 1', async ({
  openPhone,
  supabase,
}) => {
  const captain = await openSignedIn(openPhone, supabase);
  await createTeam(captain);
  const code = await readInviteCode(captain);
  const runner = await openSignedIn(openPhone, supabase);
  await joinTeam(runner, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase(), 'Ana Silva');
  for (const page of [runner, captain]) {
    const card = page.getByRole('group', { name: 'Ana Silva' });
    await expect(card).toContainText('Runner');
    await expect(card).toContainText('Van 1');
  }
});

test('check 10: two offline phones record exchange 3, and online both keep the earlier time and list a duplicate', async ({
  openPhone,
  supabase,
}) => {
  const at = (time) => Date.parse(`2026-08-28T${time}-07:00`);
  const fixture = await createCloudTeam(supabase, { clock: createVirtualClock(at('08:00:00')) });
  await fixture.captain.save([fixture.record(1, at('08:40:00'))]);
  await fixture.captain.save([fixture.record(2, at('09:20:00'))]);
  const pages = [];
  for (const [person, time] of ['10:00:40', '10:00:05'].entries()) {
    const page = await moveToBrowser(openPhone, supabase, fixture.phones[person], { time: at('09:58:00') });
    await setSignal(page, supabase, false);
    await expect(getSyncBadge(page)).toContainText(/Offline since 09:5\d/);
    await page.clock.setFixedTime(at(time));
    await recordHandoff(page);
    await expect(shown(page, `Exchange 3 recorded at ${time}`)).toBeVisible();
    await page.reload();
    pages.push(page);
  }

  for (const page of pages) {
    await setSignal(page, supabase, true);
    await expect(getSyncBadge(page)).toContainText('Online', { timeout: 45_000 });
    await openTab(page, 'Settings');
    await press(page, 'Race log');
  }
  for (const page of pages) {
    await expect(page.locator('body')).toContainText(/duplicate\W*Fri 10:00:40\W*Exchange 3/);
    await expect(page.locator('body')).toContainText(/Handoff\W*Fri 10:00:05\W*Exchange 3/);
  }
  expect((await assertTablesMatchLog(supabase.sql, fixture.teamId)).handoffs[3].at).toBe(at('10:00:05'));
});

test('a bad address and a wrong code are explained, and a new code can be sent after a minute', async ({
  openPhone,
  supabase,
}) => {
  const email = newEmail();
  const page = await openOnServer(openPhone, supabase, { time: Date.now() });
  await field(page, 'E-mail address').fill('sam@example');
  await press(page, 'Send me a code');
  await expect(shown(page, 'Type a whole address')).toBeVisible();
  await field(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await setSignal(page, supabase, false);
  await press(page, 'Send me a code');
  await expect(shown(page, 'can’t reach the server')).toBeVisible();
  await setSignal(page, supabase, true);
  await press(page, 'Send me a code');
  await supabase.readCode(email);

  await enterCode(page, '0000000');
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeHidden();
  await page.clock.fastForward(61_000);
  await press(page, 'Send a new code');
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await enterCode(page, await supabase.readCode(email));

  await press(page, 'Join with code');
  await field(page, 'Invite code').fill('000000');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Your name')).toBeFocused();
  await page.keyboard.type('Sam\n');
  await expect(shown(page, 'No team has that code')).toBeVisible();
});

test('offline with a token that expired hours ago, the race opens, records, and later syncs with no new sign-in', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, { people: 1, startAt: Date.now() - 40 * 60_000 });
  const page = await moveToBrowser(openPhone, supabase, fixture.captain);
  await setSignal(page, supabase, false);
  fixture.captain.expireToken();
  await page.evaluate(
    (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
    [...fixture.captain.host.storage.data],
  );
  await page.reload();
  await expect(getSyncBadge(page)).toContainText('Offline since');
  await recordHandoff(page);

  await setSignal(page, supabase, true);
  await expect(getSyncBadge(page)).toContainText('Online', { timeout: 45_000 });
  expect((await assertTablesMatchLog(supabase.sql, fixture.teamId)).records).toHaveLength(1);
});

test('a network that returns prompts a sync, with no timer', async ({ openPhone, supabase }) => {
  const fixture = await createCloudTeam(supabase, { people: 1 });
  const page = await moveToBrowser(openPhone, supabase, fixture.captain, { time: Date.now() });
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.context().setOffline(true);
  await expect(getSyncBadge(page)).toContainText('Offline since');
  await page.context().setOffline(false);
  await expect(getSyncBadge(page)).toContainText('Online');
});

test('the first touch after a pause prompts a sync, with no timer', async ({ openPhone, supabase }) => {
  const { captain } = await createCloudTeam(supabase, { people: 1, startAt: Date.now() + 86_400_000 });
  const page = await moveToBrowser(openPhone, supabase, captain, { time: Date.now() });
  const waitForPoll = () => page.waitForResponse(/\/rest\/v1\/teams\?/, { timeout: 10_000 });
  await Promise.all([waitForPoll(), page.clock.fastForward(5 * 60_000)]);
  const [response] = await Promise.all([waitForPoll(), openTab(page, 'Course')]);
  expect(response.ok()).toBe(true);
});

test('a sign-in that has ended is renewed from inside the race, and the waiting handoff is sent', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, { people: 1, startAt: Date.now() - 40 * 60_000 });
  const page = await moveToBrowser(openPhone, supabase, fixture.captain);
  await page.evaluate((key) => localStorage.removeItem(key), SESSION_KEY);
  await recordHandoff(page);
  await page.reload();
  await openTab(page, 'Settings');
  await press(page, /^Sign in again$/);
  await press(page, 'Send me a code');
  await enterCode(page, await supabase.readCode(fixture.captain.account().identity.email));
  await openTab(page, 'Race');
  await expect(getSyncBadge(page)).toContainText('Online');
  expect((await assertTablesMatchLog(supabase.sql, fixture.teamId)).records).toHaveLength(1);
});

test('signing out warns of an unsent handoff, and then leaves nothing on the phone', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, { people: 1, startAt: Date.now() - 40 * 60_000 });
  const page = await moveToBrowser(openPhone, supabase, fixture.captain);
  await setSignal(page, supabase, false);
  await recordHandoff(page);
  await page.reload();
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await expect(shown(page, '1 change on this phone has not reached the server')).toBeVisible();
  await agree(page, 'Sign out');
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await allStored(page)).not.toMatch(new RegExp(`${fixture.teamId}|example.com|token`));
});

test('the last captain must hand over, a runner can leave, and with no team can still delete the account', async ({
  openPhone,
  supabase,
}) => {
  const { phones } = await createCloudTeam(supabase);
  const captain = await moveToBrowser(openPhone, supabase, phones[0]);
  await openTab(captain, 'Settings');
  await press(captain, 'Leave team');
  await agree(captain, 'Open the roster');
  await expect(captain.getByRole('group', { name: 'Runner 2' })).toBeVisible();

  const runner = await moveToBrowser(openPhone, supabase, phones[1]);
  await openTab(runner, 'Settings');
  await expect(runner.getByRole('button', { name: 'Race setup' })).toBeHidden();
  await press(runner, 'Leave team');
  await agree(runner, 'Leave team');
  await expect(shown(runner, 'No team yet')).toBeVisible();
  await expect(captain.getByRole('group', { name: 'Runner 2' })).toBeHidden();

  await press(runner, 'Account and settings');
  await press(runner, 'Delete account');
  await agree(runner, 'Delete account');
  await expect(shown(runner, 'Your account has been deleted')).toBeVisible();
  await expect(field(runner, 'E-mail address')).toBeVisible();
  expect(
    await supabase.sql`select from auth.users where id = ${phones[1].account().identity.userId}`,
  ).toHaveLength(0);
});
