import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { addRunners } from '@/store/addRunners';
import { field, openOnServer, setSignal } from './support/cloud';
import { waitUntilDraggable } from './support/drag';
import { expect, openTab, press, shown } from './support/fixtures';
import { openTeam } from './support/openTeam';
import { chooseOption, expectLegs, getCard, openMember } from './support/roster';
import { test } from './support/withSupabase';

const permissions = ['clipboard-read', 'clipboard-write'];
const captainAlone = {
  people: [{ name: 'Sam Rivera', effort: null }],
  legs: Array(36).fill({ runner: null }),
};

const chips = (within) => within.getByRole('button', { name: /^Leg \d+,/ });
const agree = (page, name) => press(page.getByRole('dialog'), new RegExp(`^${name}$`));

async function editMember(page, name) {
  await openMember(page, name);
  await press(page, /^Edit$/);
}

async function openRoster(openPhone, options) {
  const page = await openTeam(openPhone, { atSec: -86_400, ...options });
  await openTab(page, 'Roster');
  return page;
}

async function lift(page, number) {
  const chip = page.getByRole('button', { name: new RegExp(`^Leg ${number},`) });
  await waitUntilDraggable(chip);
  await chip.hover();
  await page.mouse.down();
}

test('check 12: with a leg’s runner taken away, later arrivals show a dash and a banner names the leg', async ({
  openPhone,
}) => {
  const page = await openRoster(openPhone, { atSec: 60 });
  await press(page, /^Leg 5,/);
  await chooseOption(page, 'No runner');
  const banner = page.getByRole('alert').filter({ hasText: 'Leg 5 has no runner' });
  for (const tab of ['Roster', 'Race', 'Pace']) {
    await openTab(page, tab);
    await expect(banner).toBeVisible();
  }
  await expect(page.getByTestId('leg-4-bestArrival')).toContainText('08:37');
  for (const cell of ['5-bestArrival', '6-earlyArrival', '6-bestArrival', '12-bestArrival'])
    await expect(page.getByTestId(`leg-${cell}`)).toHaveText('—');
  await expect(page.getByTestId('leg-6-bestTime')).toHaveText('39:28');

  await press(banner, 'Choose a runner');
  await chooseOption(page, 'Runner 5');
  await expect(page.getByTestId('leg-6-bestArrival')).toContainText('09:56');
  await expect(banner).toBeHidden();
});

test('a leg is dragged to another runner, and undo brings it back', async ({ openPhone }) => {
  const page = await openRoster(openPhone);
  await lift(page, 13);
  const { x, y } = await getCard(page, 'Runner 2').boundingBox();
  await page.mouse.move(x + 100, y + 40, { steps: 8 });
  await expect(shown(page, 'Leg 13 to Runner 2')).toBeVisible();
  await page.mouse.up();
  await expectLegs(page, 'Runner 2', [2, 13, 14, 26]);
  await expect(getCard(page, 'Runner 2')).toContainText(/32.0 km.*Runs back to back/);
  await press(page, 'Undo');
  await expectLegs(page, 'Runner 1', [1, 13, 25]);
});

test('a leg dropped outside every card keeps its runner', async ({ openPhone }) => {
  const page = await openRoster(openPhone);
  await lift(page, 1);
  const { x, y } = await getCard(page, 'Runner 2').boundingBox();
  await page.mouse.move(x + 100, y + 40, { steps: 8 });
  await expect(shown(page, 'Leg 1 to Runner 2')).toBeVisible();
  await page.mouse.move(200, 20, { steps: 8 });
  await expect(shown(page, /^Leg 1 to /)).toBeHidden();
  await page.mouse.up();
  await expectLegs(page, 'Runner 1', [1, 13, 25]);
});

test('a leg held at the edge scrolls the roster to its last card', async ({ openPhone }) => {
  const page = await openRoster(openPhone);
  await lift(page, 1);
  await page.mouse.move(200, 800, { steps: 8 });
  const lastCard = getCard(page, 'Runner 12');
  await expect(lastCard).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await lastCard.hover();
  await expect(shown(page, 'Leg 1 to Runner 12')).toBeVisible();
  await page.mouse.up();
  await expectLegs(page, 'Runner 12', [1, 12, 24, 36]);
});

test('two taps move a leg without dragging', async ({ openPhone }) => {
  const page = await openRoster(openPhone);
  await expect(getCard(page, 'Runner 1')).toContainText(/24.0 km.*1 night leg.*7 h 14 min shortest rest/);
  await press(page, /^Leg 13,/);
  await chooseOption(page, 'Runner 4');
  await expectLegs(page, 'Runner 4', [4, 13, 16, 28]);
  await expectLegs(page, 'Runner 1', [1, 25]);
});

test('a pasted list is questioned and previewed, and one tap fills the rotation in its order', async ({
  openPhone,
}) => {
  const page = await openRoster(openPhone, { plan: captainAlone, permissions });
  const list = [
    'Night Owls',
    '1. Ana Silva – 10k in 48:30',
    '2. sam, half, 1:45',
    '',
    '3. <b>Chloé</b> 🏃 8:30/mi',
    '4. =Dev 3.1 25:00',
    '5. Eli 2 km 4:00',
    '6. Fay',
    'ANA SILVA',
  ];
  await page.evaluate((text) => navigator.clipboard.writeText(text), list.join('\n'));
  await press(page, 'Paste a list');
  await press(page, 'Paste from the clipboard');
  for (const message of [
    /Row 1: It looks like a title/,
    /Over what distance/,
    /Row 7: .*3:00/,
    /Row 9: The name is on the list/,
  ])
    await expect(shown(page, message)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add$/ })).toBeDisabled();
  await chooseOption(page, '10K');
  await chooseOption(page, 'Miles');
  for (const effort of ['21.1 km in 1:45:00', '10.0 km in 52:49', '5.0 km in 25:00'])
    await expect(shown(page, effort)).toBeVisible();
  await press(page, 'Close');
  await agree(page, 'Keep editing');
  await press(page, /^Add$/);

  await press(page, 'Fill the usual rotation');
  await expectLegs(page, 'Sam Rivera', [2, 8, 14, 20, 26, 32]);
  await expectLegs(page, '<b>Chloé</b> 🏃', [3, 9, 15, 21, 27, 33]);
  await expect(getCard(page, 'Eli')).toContainText('No recent effort');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a runner with no account is added by name, given a leg and removed again', async ({ openPhone }) => {
  const page = await openRoster(openPhone, { plan: { people: 2, legs: 4 } });
  await press(page, 'Add a runner');
  await press(page, 'Save');
  await expect(shown(page, 'Type the runner’s name')).toBeVisible();
  await field(page, 'Name').fill('runner 2');
  await press(page, 'Save');
  await expect(shown(page, 'has that name already')).toBeVisible();
  await field(page, 'Name').fill(' Zoë Adler ');
  await chooseOption(page, 'Van 2');
  await press(page, 'Save');
  await expect(getCard(page, 'Zoë Adler')).toContainText(/Van 2.*Not joined yet/);
  await press(page, /^Leg 3,/);
  await chooseOption(page, 'Zoë Adler');

  await openMember(page, 'Zoë Adler');
  await press(page, 'Remove from the team');
  await agree(page, 'Remove');
  await expect(page.getByRole('alert')).toContainText('Leg 3 has no runner');
  await press(page, 'Undo');
  await expectLegs(page, 'Zoë Adler', [3]);
});

test('a role and a van are changed, and the last captain steps down only once there is another', async ({
  openPhone,
}) => {
  const page = await openRoster(openPhone, { plan: { people: 4 } });
  await editMember(page, 'Runner 1');
  await expect(shown(page, 'A team always has a captain')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Van lead' })).toBeDisabled();
  await press(page, 'Close');
  await press(page, 'Back');

  await editMember(page, 'Runner 2');
  await chooseOption(page, 'Captain');
  await chooseOption(page, 'Van 2');
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(getCard(page, 'Runner 2')).toContainText(/Van 2.*Captain/);
  await editMember(page, 'Runner 1');
  await chooseOption(page, 'Van lead');
  await press(page, 'Save');
  await agree(page, 'Step down');
  await press(page, 'Back');
  await expect(getCard(page, 'Runner 1')).toContainText('Van lead');
  await expect(page.getByRole('button', { name: 'Add a runner' })).toBeHidden();
});

for (const [role, person] of Object.entries({ runner: 1, 'van lead': 6 })) {
  test(`a ${role} reads the roster and sees no edit controls`, async ({ openPhone }) => {
    const page = await openRoster(openPhone, { person, plan: { legs: [{}, {}, {}, { runner: null }] } });
    await expectLegs(page, 'Runner 3', [3]);
    await expect(page.getByRole('alert')).toContainText('Leg 4 has no runner');
    await expect(chips(page)).toHaveCount(0);
    await expect(page.getByRole('button', { name: /Add|Paste|order|Replace|Fill/ })).toHaveCount(0);
    await openMember(page, 'Runner 3');
    await expect(shown(page, '10.0 km in 50:00')).toBeVisible();
    await expect(page.getByRole('textbox').or(page.getByRole('button', { name: /Edit|Remove/ }))).toHaveCount(
      0,
    );
    await expect(page.getByRole('button', { name: 'Recent effort' })).toHaveCount(role === 'runner' ? 0 : 1);
  });
}

async function rostersOnServer(openPhone, supabase, phones) {
  const pages = [];
  for (const phone of phones) {
    await phone.sync();
    phone.switchOff();
    pages.push(await openOnServer(openPhone, supabase, { phone, permissions }));
    await openTab(pages.at(-1), 'Roster');
  }
  return pages;
}

test('the invite code is shared, and once it is replaced only the new one lets anyone in', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, { people: 1 });
  const oldCode = fixture.captain.team.inviteCode;
  const [page] = await rostersOnServer(openPhone, supabase, fixture.phones);
  await press(page, 'Share the invite code');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`Night Owls.*${oldCode}`));

  await press(page, 'Replace the invite code');
  await agree(page, 'Replace');
  await expect(page.getByTestId('invite-code')).not.toHaveText(oldCode);
  const newcomer = await fixture.newPhone();
  expect(await newcomer.actions.joinTeam(oldCode, 'Ana Silva')).toBeTruthy();
  await newcomer.actions.joinTeam(await page.getByTestId('invite-code').textContent(), 'Ana Silva');
  await expect(getCard(page, 'Ana Silva')).toBeVisible({ timeout: 45_000 });
});

test('a newcomer can reach the first and the last name of a long roster', async ({ openPhone, supabase }) => {
  const fixture = await createCloudTeam(supabase, { legs: 1 });
  const entries = [...'ABCDEFGHIJKLMNOP'].map((letter) => ({ name: `Name ${letter}`, van: 1 }));
  await addRunners(fixture.captain.stores, entries, '');
  const [, newcomer] = await rostersOnServer(openPhone, supabase, fixture.phones);
  await press(newcomer, 'Find my name');
  const picker = newcomer.getByRole('dialog');
  await expect(picker.getByText('Name A')).toBeInViewport();
  await press(picker, 'Name P');
  await expect(shown(newcomer, 'Are you Name P?')).toBeVisible();
});

test('a newcomer claims an entry once online, and the captain undoes that and links it again', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, { legs: 2 });
  const effort = { distanceKm: 5, durationSec: 1200, runDate: '2026-12-01' };
  await addRunners(fixture.captain.stores, [{ name: 'Ana', member: null, van: 2, effort }], '');
  await fixture.captain.save([
    { table: 'legs', id: fixture.legId(2), set: { runnerId: fixture.captain.team.members[2].id } },
  ]);
  const [captain, newcomer] = await rostersOnServer(openPhone, supabase, fixture.phones);

  async function claim() {
    await press(newcomer, 'Find my name');
    await press(newcomer.getByRole('dialog'), 'Ana');
    await agree(newcomer, 'This is me');
  }
  async function expectEverywhere(name, text) {
    for (const page of [captain, newcomer])
      await expect(getCard(page, name)).toContainText(text, { timeout: 45_000 });
  }

  await setSignal(newcomer, supabase, false);
  await claim();
  await expect(shown(newcomer, 'can’t reach the server')).toBeVisible();
  await setSignal(newcomer, supabase, true);
  await claim();
  await expectEverywhere('Runner 2', /Van 2.*Runner.*Leg 2/);
  await expect(getCard(captain, 'Ana')).toBeHidden();

  await openMember(captain, 'Runner 2');
  await expect(shown(captain, '5.0 km in 20:00')).toBeVisible();
  await press(captain, 'Undo the link');
  await expect(shown(captain, '10.0 km in 50:00')).toBeVisible();
  await press(captain, 'Back');
  await expectEverywhere('Ana', /Not joined yet.*Leg 2/);
  await expectEverywhere('Runner 2', /Van 1/);

  await openMember(captain, 'Ana');
  await press(captain, 'Link to a teammate');
  await press(captain.getByRole('dialog'), 'Runner 2');
  await expectEverywhere('Runner 2', 'Leg 2');
  await assertTablesMatchLog(supabase.sql, fixture.teamId);
});
