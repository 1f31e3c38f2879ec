// Planning a race from end to end, as a captain and a runner would, against the real local server.
import { readFileSync } from 'node:fs';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { getDataPath, runsWithData } from '@dev/testing/referenceData';
import { buildRotationPatches, getRotation } from '@/domain/roster/rotation';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { addRunners } from '@/store/addRunners';
import { createTeam, field, joinTeam, openOnServer, openSignedIn, readInviteCode } from './support/cloud';
import { expect, openTab, press, shown } from './support/fixtures';
import { openTeam } from './support/openTeam';
import { chooseOption, expectLegs, getCard, openMember } from './support/roster';
import { test } from './support/withSupabase';

const MAX_TAP_COUNT = 29;

const RUNNERS = [
  'Sam Rivera 10k 50:00',
  'Ana Silva 10k 48:30',
  'Ben Okafor 5k 24:10',
  'Chloé Martin 10 km 55:00',
  'Dev Patel 5k 21:45',
  'Eli Cohen 21.1 km 1:52:00',
  'Fay Wong 10k 52:15',
  'Gus Berg 5 mi 41:00',
  'Hana Sato 10k 46:40',
  'Ivo Novak 5k 27:30',
  'Jo Lindqvist 10k 58:20',
  'Kai Tane 10k 44:05',
];

/** A signed-in phone that counts its taps. Typing in a field counts as one. */
async function openCaptain(openPhone, supabase) {
  const page = await openSignedIn(openPhone, supabase, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate(() => {
    globalThis.taps = new Set();
    addEventListener('pointerdown', (event) => globalThis.taps.add(event), true);
    addEventListener('input', ({ target }) => globalThis.taps.add(target), true);
  });
  return page;
}

async function expectPlannedInFewTaps(page) {
  await openTab(page, 'Race');
  await expect(page.getByTestId('projected-finish')).toHaveText(/\w{3} \d\d:\d\d/);
  const tapCount = await page.evaluate(() => globalThis.taps.size);
  console.log(`${tapCount} taps: ${test.info().title}`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
}

const copyText = (page, text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);

async function pasteRunners(page, rows) {
  await press(page, 'Add your runners');
  await copyText(page, rows.join('\n'));
  await press(page, 'Paste from the clipboard');
  await press(page, /^Add$/);
}

/** Creates a team on the Hood to Coast course, and ends on the Roster tab with no leg assigned. */
async function startHoodToCoast(openPhone, supabase, rows) {
  test.skip(!runsWithData, 'The real courses are absent');
  const page = await openCaptain(openPhone, supabase);
  await createTeam(page);
  await press(page, 'Import the course');
  await copyText(page, readFileSync(getDataPath('courses/hood-to-coast-2026/legs.csv'), 'utf8'));
  await press(page, /^Paste$/);
  await press(page, /^Import$/);
  await pasteRunners(page, rows);
  return page;
}

async function stateWish(page, name, fillForm) {
  await openMember(page, name);
  await press(page, /^Wishes/);
  await fillForm();
  await press(page, 'Save');
  await press(page, 'Back');
}

test('a captain alone plans a real 36-leg race with two pastes and under 30 taps', async ({
  openPhone,
  supabase,
}) => {
  const page = await startHoodToCoast(openPhone, supabase, RUNNERS);
  await press(page, 'Fill the usual rotation');
  await expectPlannedInFewTaps(page);
});

test('planning: Hood to Coast with two drivers and four wishes', async ({ openPhone, supabase }) => {
  const page = await startHoodToCoast(openPhone, supabase, [
    ...RUNNERS,
    'Pat Doyle (driver) 503-555-0142',
    'Lou Hart (driver)',
  ]);
  await expect(shown(page, '12 runners take the legs in turn')).toBeVisible();
  await stateWish(page, 'Sam Rivera', () => page.getByRole('switch', { name: 'Avoid descents' }).click());
  await stateWish(page, 'Dev Patel', () => page.getByRole('switch', { name: 'Avoid climbs' }).click());
  await stateWish(page, 'Ana Silva', () => field(page, 'Distance cap').fill('15'));
  await stateWish(page, 'Chloé Martin', async () => {
    await press(page, /^Ride with/);
    await chooseOption(page, 'Kai Tane');
  });

  await press(page, 'Choose the running order');
  await expect(page.getByTestId('slot-1')).toContainText(
    /Sam Rivera.*24.6 km.*66 m up.*672 m down.*10.1 km longest leg.*night leg.*Wish not met: little descent/,
  );
  await press(page, 'Pin Ben Okafor');
  await chooseOption(page, 'Fair load');
  await expect(page.getByTestId('suggestion')).toContainText(
    /3 of 4 wishes met.*Ana Silva asked for at most 15.0 km, and gets/,
  );
  await expect(page.getByTestId('slot-1')).not.toContainText('Sam Rivera');
  await expect(page.getByTestId('slot-2')).toContainText(/Kai Tane.*Fastest runner, hardest legs/);
  await expect(page.getByTestId('slot-3')).toContainText(/Ben Okafor.*Pinned here/);
  await press(page, 'Apply');

  await expectLegs(page, 'Kai Tane', [2, 14, 26]);
  await expect(getCard(page, 'Chloé Martin')).toContainText('Van 1');
  await expect(getCard(page, 'Lou Hart')).toContainText(/Van 2.*Driver/);
  for (const driver of ['Pat Doyle', 'Lou Hart']) await expectLegs(page, driver, []);
  await openMember(page, 'Pat Doyle');
  await expect(page.getByRole('button', { name: /^(Call|Text) Pat Doyle$/ })).toHaveCount(2);
});

test('planning: a joiner takes their name with one tap, and finds it again after leaving', async ({
  openPhone,
  supabase,
}) => {
  const fixture = await createCloudTeam(supabase, {
    people: 1,
    legs: Array(4).fill({ runnerId: null }),
    startAt: Date.now() + 30 * DAY_MS,
  });
  const { captain } = fixture;
  await addRunners(captain.stores, [{ name: 'Ben Okafor' }, { name: 'Ana Silva', van: 2 }], '');
  await captain.save(buildRotationPatches(captain.team, getRotation(captain.team)));
  await captain.sync();

  const page = await openSignedIn(openPhone, supabase);
  await joinTeam(page, captain.team.inviteCode, 'Ana');
  await expect(page.getByRole('heading', { name: 'Are you Ana Silva?' })).toBeInViewport();
  await expect(getCard(page, 'Ana')).toContainText(/Van 1.*Runner/);
  await press(page, 'Yes, that’s me');
  await expectLegs(page, 'Ana', [2, 4]);
  await expect(getCard(page, 'Ana')).toContainText('Van 2');
  await expect(getCard(page, 'Ana Silva')).toBeHidden();

  await openTab(page, 'Settings');
  await press(page, /^Leave (the |this )?team/);
  await press(page.getByRole('dialog'), /^Leave/);
  await press(page, 'Join with code');
  await field(page, 'Invite code').fill(captain.team.inviteCode);
  await press(page, /^Join$/);
  await press(page, 'Yes, that’s me');
  await expectLegs(page, 'Ana', [2, 4]);
  await assertTablesMatchLog(supabase.sql, fixture.teamId);
});

test('planning: a runner sees their next leg, and opens its page', async ({ openPhone }) => {
  const LEG_SEC = 2368;
  const legs = Array.from({ length: 36 }, (_, index) => ({ endName: index === 25 ? 'Beaver Pond' : '' }));
  const records = Array.from({ length: 25 }, (_, index) => [index + 1, (index + 1) * LEG_SEC]);
  const page = await openTeam(openPhone, { plan: { legs }, records, person: 2, atSec: 25 * LEG_SEC + 600 });
  const nextLeg = getCard(page, 'Your next leg');
  for (const text of [
    'You run leg 27',
    '23:06',
    'Beaver Pond',
    'You take over from Runner 2',
    '8.0 km',
    'In the dark',
  ])
    await expect(nextLeg).toContainText(text);
  await press(nextLeg, 'See leg 27');
  await expect(page.getByRole('tab', { name: 'Race' })).toBeHidden();
  for (const text of ['Beaver Pond', '23:06']) await expect(shown(page, text).first()).toBeInViewport();
});

test('planning: a six-person ultra runs doubles from one van, in under 30 taps', async ({
  openPhone,
  supabase,
}) => {
  const page = await startHoodToCoast(openPhone, supabase, RUNNERS.slice(0, 6));
  await press(page, 'Choose the running order');
  await chooseOption(page, '2 legs');
  await chooseOption(page, 'One van');
  await expect(page.getByTestId('slot-1')).toContainText('longest turn');
  await press(page, 'Apply');
  await expectLegs(page, 'Sam Rivera', [1, 2, 13, 14, 25, 26]);
  await expect(shown(page, /van 2|back to back/i)).toHaveCount(0);
  await expectPlannedInFewTaps(page);
  for (const tab of ['Race', 'Pace', 'Course']) {
    await openTab(page, tab);
    await expect(shown(page, /van 2|Sam Rivera hands to Sam/i)).toHaveCount(0);
  }
});

test('planning: an eight-person trail relay repeats three loops with no vans, in under 30 taps', async ({
  openPhone,
  supabase,
}) => {
  const page = await openCaptain(openPhone, supabase);
  await createTeam(page, { terrain: 'Trail', legCount: 24 });
  await press(page, 'Repeat loops');
  for (const [index, distance] of ['5', '7.5', '12'].entries())
    await field(getCard(page, `Loop ${index + 1}`), 'Distance').fill(distance);
  await press(page, 'Save');
  await pasteRunners(page, RUNNERS.slice(0, 8));
  await press(page, 'Fill the usual rotation');
  await expect(getCard(page, 'Sam Rivera')).toContainText(
    /Leg 1.*Green.*Leg 9.*Red.*Leg 17.*Yellow.*24.5 km/,
  );
  await expectPlannedInFewTaps(page);
  for (const tab of ['Race', 'Pace', 'Course', 'Roster', 'Settings']) {
    await openTab(page, tab);
    await expect(shown(page, /van [12]|leave (by|now)|drive/i)).toHaveCount(0);
  }
});

test('planning: Race again starts a new team from a finished one', async ({ openPhone, supabase }) => {
  const startAt = Date.now() - DAY_MS;
  const legs = [
    { endName: 'Old Mill', driveMin: 35 },
    { endName: 'The Pier', distanceKm: 11.5 },
  ];
  const fixture = await createCloudTeam(supabase, { legs, startAt });
  const { captain, memberIds } = fixture;
  const oldCode = captain.team.inviteCode;
  await captain.save([{ table: 'race', id: '', set: { runningOrder: memberIds } }]);
  for (const exchange of [1, 2]) await captain.save([fixture.record(exchange, startAt + exchange * HOUR_MS)]);
  await captain.sync();
  captain.switchOff();

  const page = await openOnServer(openPhone, supabase, { phone: captain });
  await expect(page.getByTestId('team-time')).toBeVisible();
  await press(page, 'Race again');
  await field(page, 'Team name').fill('Night Owls II');
  await press(page, /^Create$/);
  await expect(shown(page, 'Course and roster copied')).toBeVisible();
  await expect(shown(page, 'Old Mill').first()).toBeVisible();

  const newCode = await readInviteCode(page);
  expect(newCode).not.toBe(oldCode);
  await press(page, 'Fill the usual rotation');
  await expect(getCard(page, 'Runner 2')).toContainText(/Not joined yet.*Leg 2.*11.5 km/);
  const readStoredLegs = () => supabase.sql`
    select drive_min from legs join teams on teams.id = team_id
    where invite_code = ${newCode} and runner_id is not null order by position`;
  await expect
    .poll(async () => (await readStoredLegs()).map((leg) => Number(leg.drive_min)))
    .toEqual([35, 20]);

  await openTab(page, 'Settings');
  await press(page, /^Switch team/);
  await press(page.getByRole('dialog'), 'Switch team');
  await expect(page.getByRole('button', { name: /Planning.*Night Owls II/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Finished.*Night Owls/ })).toBeVisible();
});
