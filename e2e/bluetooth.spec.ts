import { readFileSync } from 'node:fs';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { FORMAT } from '@shared/change';
import { MINUTE_MS } from '@/lib/time';
import { expect, openPractice, press, shown } from './support/fixtures';
import { expectBadge, test } from './support/radio';

const time = RACE_START + 39 * MINUTE_MS;
const WITHIN_30_S = { timeout: 30_000 };
const openSync = (page) => page.getByTestId('sync-badge').click();

test('check 9: a handoff reaches a second phone in airplane mode, whose badge reads Bluetooth (1 peer)', async ({
  openRadioPhone,
}) => {
  const team = createTestTeam();
  const { page: first } = await openRadioPhone({ phone: await team.phone(0), time });
  const { page: second } = await openRadioPhone({ phone: await team.phone(2), time, platform: 'android' });
  for (const page of [first, second]) {
    await expect(shown(page, 'Leg 1 of 36')).toBeVisible();
    await page.context().setOffline(true);
  }

  await press(first, 'Record a handoff');
  await press(first, 'Handoff now');
  await expect(shown(second, 'Leg 2 of 36')).toBeVisible(WITHIN_30_S);
  await expectBadge(second, 'Bluetooth (1 peer)');
});

test('two vans that recorded one exchange apart agree on the earlier tap when they meet, with no internet', async ({
  openRadioPhone,
}) => {
  const team = createTestTeam();
  const tenOClock = RACE_START + 240 * MINUTE_MS;
  const vans = [];
  for (const [person, seconds] of [
    [0, 40],
    [6, 5],
  ]) {
    const phone = await team.phone(person);
    await phone.save([team.record(3, tenOClock + seconds * 1000)]);
    vans.push(await openRadioPhone({ phone, time: tenOClock + MINUTE_MS, place: `lay-by ${person}` }));
  }
  await openSync(vans[0].page);
  await expect(shown(vans[0].page, 'One change is only on this phone')).toBeVisible();

  for (const { handset } of vans) handset.moveTo('exchange 6');
  await expect(shown(vans[0].page, 'Also safe on a teammate’s phone')).toBeVisible(WITHIN_30_S);
  await press(vans[0].page, 'Back');
  for (const { page } of vans) {
    await press(page, 'Race log');
    await expect(shown(page, '10:00:05').first()).toBeVisible();
    await expect(shown(page, 'duplicate', { exact: true })).toHaveCount(1);
  }
});

test('a new user is led to Bluetooth sync, and is told the cause whenever it finds no one', async ({
  openRadioPhone,
}) => {
  const { page, handset } = await openRadioPhone({
    phone: await createTestTeam().phone(0),
    time,
    turnedOn: false,
  });
  await expectBadge(page, 'Offline since 06:39');
  await press(page, 'Turn on Bluetooth sync');
  await expect(shown(page, 'Your phone will ask')).toBeVisible();
  expect(handset.station.served).toBeNull();

  await press(page, 'Turn on Bluetooth sync');
  await expect(shown(page, 'Open Legwork on both phones')).toBeVisible();
  handset.setBluetooth(false);
  await expect(shown(page, 'Bluetooth is off')).toBeVisible();
  handset.setBluetooth(true);
  handset.setPermitted(false);
  await expect(shown(page, 'Only internet sync is available')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await press(page, 'Back');
  await expect(shown(page, 'Only internet sync is available')).toBeVisible();
  await press(page, 'Later');
  await expect(shown(page, 'Get this phone ready')).toBeHidden();
});

test('the Sync screen shows who is near, warns of a wrong clock, and remembers them after a restart', async ({
  openRadioPhone,
}) => {
  const team = createTestTeam({ people: 3 });
  const { page } = await openRadioPhone({ phone: await team.phone(0), time });
  const other = await openRadioPhone({ phone: await team.phone(1), time: time + 10 * MINUTE_MS });
  await openSync(page);
  await expect(shown(page, 'Van 1 · Up to date')).toBeVisible(WITHIN_30_S);
  await expect(shown(page, /Runner 2’s clock is (9|10) min ahead of yours/)).toBeVisible();

  other.handset.moveTo();
  await expect(shown(page, 'Van 1 · Last heard')).toBeVisible(WITHIN_30_S);
  await page.reload();
  await openSync(page);
  await expect(shown(page, 'Van 1 · Last heard')).toBeVisible();
  other.handset.moveTo('van');
  await expect(shown(page, 'Van 1 · Up to date')).toBeVisible(WITHIN_30_S);
});

test('the web says that it syncs by internet only, and that a change is from a newer version', async ({
  openPhone,
}) => {
  const team = createTestTeam();
  const phone = await team.phone(1);
  const { bytes } = team.signer.sign([team.record(1, time)], team.credentials[0]);
  await phone.replica.receiveFromServer([bytes.with(1, FORMAT + 1)]);
  const page = await openPhone({ phone, time });
  await openSync(page);
  await expect(shown(page, 'syncs by internet only')).toBeVisible();
  await expect(shown(page, '1 change comes from a newer version')).toBeVisible();
});

test('the practice race says that it is not synced', async ({ openPhone }) => {
  const page = await openPractice(openPhone);
  await expectBadge(page, 'This phone only');
  await openSync(page);
  await expect(shown(page, 'Practice stays on this phone')).toBeVisible();
});

test('the problem report has the version, the platform and a link made before a restart', async ({
  openRadioPhone,
}) => {
  const team = createTestTeam({ people: 3 });
  const { page, handset } = await openRadioPhone({ phone: await team.phone(0), time });
  await openRadioPhone({ phone: await team.phone(1), time });
  await page.waitForFunction(() => localStorage['legwork/1/diagnostics/link']?.includes('link.syncing'));
  handset.moveTo();
  await page.reload();
  await openSync(page);

  const download = page.waitForEvent('download');
  await press(page, 'Share a problem report');
  const report = readFileSync(await (await download).path(), 'utf8');
  expect(report).toMatch(/^Legwork \d+\.\d+\.\d+ on web\n[^]* link\.syncing .*device=2/);
});
