import { newRow } from '@shared/ids';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { deleteTeams } from '@dev/supabase/deleteTeams';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { enterCode, getSyncBadge, moveToBrowser } from './support/cloud';
import { expect, press, shown } from './support/fixtures';
import { test } from './support/withSupabase';

test('a paused server is named on the badge and the Sync screen, until it answers again', async ({
  openPhone,
  supabase,
}) => {
  const { captain } = await createCloudTeam(supabase, { people: 1 });
  const page = await moveToBrowser(openPhone, supabase, captain);
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${supabase.settings.url}/**`, (route) =>
    route.fulfill({ status: 540, headers, body: 'Project paused' }),
  );
  await expect(getSyncBadge(page)).toContainText('Server paused');
  await getSyncBadge(page).click();
  await expect(shown(page, 'resume it from the Supabase dashboard')).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Sync now');
  await expect(shown(page, 'Connected', { exact: true })).toBeVisible();
});

test('a captain whose account and team a restore has lost signs in again, and the server gets the team back', async ({
  openPhone,
  supabase,
}) => {
  const { captain, teamId } = await createCloudTeam(supabase, { people: 1 });
  const { userId, email } = captain.account().identity;
  const page = await moveToBrowser(openPhone, supabase, captain);
  await supabase.sql.begin(async (transaction) => {
    await deleteTeams(transaction, [teamId]);
    await transaction`delete from auth.users where id = ${userId}`;
  });
  await expect(getSyncBadge(page)).toContainText('Sign in to sync');
  await getSyncBadge(page).click();
  await press(page, /^Sign in again$/);
  await press(page, 'Send me a code');
  await press(page, 'Make a new account');
  await enterCode(page, await supabase.readCode(email));
  await expect(shown(page, 'Connected', { exact: true })).toBeVisible();
  expect((await assertTablesMatchLog(supabase.sql, teamId)).legs).toHaveLength(6);
});

test('race day: a handoff whose leg was rolled back is moved to another exchange', async ({ openPhone }) => {
  const { signer, credentials, phone } = createTestTeam({ people: 2, legs: 4 });
  const at = RACE_START + 40 * 60_000;
  signer.sign(
    [{ table: 'handoffs', id: newRow(), set: { legId: '2.99.0', at, kind: 'tap' } }],
    credentials[0],
  );
  const page = await openPhone({ phone: await phone(0), time: at + 60_000, dev: {} });
  await expect(shown(page, 'The handoff at 06:40:00 has no exchange')).toBeVisible();
  await press(page, 'Choose its exchange');
  await page.getByRole('dialog').getByText('Exchange 1 · end of leg 1').click();
  await expect(shown(page, 'Handoff moved')).toBeVisible();
  await expect(shown(page, 'has no exchange')).toBeHidden();
});
