// The steps by which a person gets into a real team. `supabase` is the fixture of withSupabase.ts.
import { newEmail } from '@dev/supabase/connect';
import { expect, openTab, press } from './fixtures';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Takes the options of `openPhone`. */
export const openOnServer = (openPhone, supabase, options = {}) =>
  openPhone({ ...options, dev: { server: supabase.settings, ...options.dev } });

export async function enterCode(page, code) {
  await field(page, 'Sign-in code').fill(code);
  await press(page, /^Sign in$/);
}

/** A fresh install, signed in with a real code, on the team list. */
export async function openSignedIn(openPhone, supabase, { email = newEmail(), ...options } = {}) {
  const page = await openOnServer(openPhone, supabase, options);
  await field(page, 'E-mail address').fill(email);
  await press(page, 'Send me a code');
  await enterCode(page, await supabase.readCode(email));
  await expect(page.getByRole('heading', { name: 'Your teams' })).toBeVisible();
  return page;
}

/** From the team list to the Course tab, for an account with no name yet. */
export async function createTeam(
  page,
  { name = 'Sam Rivera', teamName = 'Night Owls', terrain, legCount } = {},
) {
  await press(page, 'Create a team');
  await field(page, 'Your name').fill(name);
  await field(page, 'Team name').fill(teamName);
  await field(page, 'Race name').fill('Summit to Sea Relay');
  if (terrain) await page.getByRole('radio', { name: terrain }).click();
  if (legCount) await field(page, 'Exchange count').fill(`${legCount}`);
  await press(page, /^Create$/);
  await expect(page.getByRole('tab', { name: 'Course', selected: true })).toBeVisible();
}

export async function readInviteCode(page) {
  await openTab(page, 'Roster');
  return page.getByTestId('invite-code').textContent();
}

/** From the team list to the Roster tab, for an account with no name yet. */
export async function joinTeam(page, code, name) {
  await press(page, 'Join with code');
  await field(page, 'Invite code').fill(code);
  await field(page, 'Your name').fill(name);
  await press(page, /^Join$/);
  await expect(page.getByRole('tab', { name: 'Roster', selected: true })).toBeVisible();
}

/** Cuts or restores the way to the server. The page itself still loads, as an installed app would. */
export function setSignal(page, { settings }, hasSignal) {
  const server = `${settings.url}/**`;
  return hasSignal
    ? page.unroute(server)
    : page.route(server, (route) => route.abort('internetdisconnected'));
}

export const getSyncBadge = (page) => page.getByTestId('sync-badge');

/** Moves a headless phone into a browser. */
export async function moveToBrowser(openPhone, supabase, phone, options) {
  await phone.sync();
  phone.switchOff();
  const page = await openOnServer(openPhone, supabase, { phone, ...options });
  await expect(getSyncBadge(page)).toContainText('Online');
  return page;
}
