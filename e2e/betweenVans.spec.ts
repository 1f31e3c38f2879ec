import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createFormat } from '@/i18n/format';
import { listVanStops } from '@/raceDay';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { expect, openTab, press, shown } from './support/fixtures';
import { expectBadge, test } from './support/radio';

const LEG_MS = 2_368_080;
const format = createFormat('metric', 'America/Los_Angeles');

/** Both vans know the first twelve legs, run as projected. Only van 1 knows its next five, run in `share` of that. */
async function vansApart(share, seed = 1) {
  const fixture = createTestTeam({ seed, legs: Array(36).fill({ van2DriveMin: 20 }) });
  const endOf = (leg) =>
    Math.round(RACE_START + LEG_MS * (Math.min(leg, 12) + Math.max(leg - 12, 0) * share));
  const reach = (leg) => fixture.clock.advance(endOf(leg) - fixture.clock.now());
  for (let leg = 1; leg <= 12; leg++) {
    await reach(leg);
    fixture.signer.sign([fixture.record(leg, endOf(leg))], fixture.credentials[1]);
  }
  const [van1, van2] = [await fixture.phone(0), await fixture.phone(6)];
  for (let leg = 13; leg <= 17; leg++) {
    await reach(leg);
    await van1.save([fixture.record(leg, endOf(leg))]);
  }
  return { van1, van2, endOf };
}

for (const [pace, share] of Object.entries({ '5% slow': 1.05, '15% fast': 0.85 })) {
  test(`race day: van 2 last heard of exchange 12 and records 18 in three taps, after van 1 ran ${pace}`, async ({
    openRadioPhone,
  }) => {
    const { van1, van2, endOf } = await vansApart(share);
    const time = endOf(18) - 120_000;
    const { page } = await openRadioPhone({ phone: van2, time, place: 'exchange 18' });
    const { handset } = await openRadioPhone({ phone: van1, time, place: 'on the road' });

    await press(page, 'Record a handoff');
    await expect(page.getByRole('heading', { name: 'Exchange 18', exact: true })).toBeVisible();
    await expect(shown(page, 'There is no news of exchange 13 yet')).toBeVisible();
    await page.clock.setFixedTime(endOf(18));
    await press(page, 'Handoff now');
    await press(page, 'Estimate them');
    await page.clock.setSystemTime(endOf(18));
    await page.clock.resume();
    await press(page, 'Close');

    const cell = (leg, column) => page.getByTestId(`leg-${leg}-${column}`);
    const nextRound = [25, 26, 27, 28, 29, 30];
    await openTab(page, 'Pace');
    for (const leg of nextRound) await expect(cell(leg, 'bestTime')).toHaveText('39:28');

    handset.moveTo('exchange 18');
    await openTab(page, 'Race');
    await expectBadge(page, 'Bluetooth (1 peer)');
    await openTab(page, 'Pace');
    for (let leg = 13; leg <= 18; leg++)
      await expect(cell(leg, 'actualArrival')).toContainText(format.clock(endOf(leg)));
    const form = (1 + share) / 2;
    for (const leg of nextRound)
      await expect(cell(leg, 'bestTime')).toHaveText(format.duration((LEG_MS * form) / 1000));
    await expect(cell(19, 'bestTime')).toHaveText('39:28');
    await openTab(page, 'Race');
    await press(page, 'Race log');
    await expect(shown(page, 'replaced', { exact: true })).toHaveCount(5);
  });
}

async function textFrom(openPhone, phone, time) {
  const page = await openPhone({ phone, time, permissions: ['clipboard-read', 'clipboard-write'] });
  await press(page, 'Text update');
  await press(page, 'Tell van 2');
  await expect(shown(page, 'Update copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function paste(page, text, answer) {
  await page.getByRole('textbox', { name: 'Their message' }).fill(text);
  await press(page, 'Apply update');
  await expect(shown(page, answer)).toBeVisible();
}

test("race day: a text update moves van 2's alarms", async ({ openPhone }) => {
  const { van1, van2, endOf } = await vansApart(0.85);
  const time = endOf(17) + 60_000;
  const text = await textFrom(openPhone, van1, time);
  expect(text).toMatch(/^Runner due at exchange 18: 17:20\. Van 2 leave by 16:57\. legwork:\/\/u\/[\w-]+$/);
  expect(text.length).toBeLessThanOrEqual(4 * 153);

  await van2.stores.settings.getState().change({ wakeLeadMin: 10 });
  const page = await openPhone({ phone: van2, time, dev: {} });
  const alarmAt = async (kind) =>
    (await page.evaluate(() => globalThis.legworkAlarms.pending())).find(({ id }) => id.startsWith(kind))?.at;
  const leaveBy = ({ team }) =>
    listVanStops(team, 2).find(({ exchange }) => exchange.number === 18).leaveByAt;
  await expect.poll(async () => format.clock(await alarmAt('leave'))).toBe(format.clock(leaveBy(van2)));

  await press(page, /^Text update/);
  await paste(page, text.slice(0, -9), 'damaged or cut short');
  await paste(page, text, 'Exchange 18: leave by Fri 16:57, not Fri 17:11.');
  expect(leaveBy(van2) - leaveBy(van1)).toBeGreaterThan(10 * 60_000);
  await expect.poll(async () => format.clock(await alarmAt('leave'))).toBe(format.clock(leaveBy(van1)));
  expect(format.clock(await alarmAt('wake'))).toBe(format.clock(leaveBy(van1) - 10 * 60_000));
  await paste(page, text, 'You already have this update');
});

test("opening an update's link applies it, unless it is another team's", async ({ openPhone }) => {
  const { van1, van2, endOf } = await vansApart(1);
  const time = endOf(17);
  const path = (await textFrom(openPhone, van1, time)).split(':/')[1];
  await expect(shown(await openPhone({ phone: van2, time, path }), 'Update applied')).toBeVisible();
  const strangers = await vansApart(1, 2);
  await expect(
    shown(await openPhone({ phone: strangers.van2, time, path }), 'for another team'),
  ).toBeVisible();
});

test('race day: a lead types a time heard by radio', async ({ openPhone }) => {
  const { van2, endOf } = await vansApart(1);
  const page = await openPhone({ phone: van2, time: endOf(17) });
  await press(page, /^Text update/);
  await press(page, /^Heard a time/);
  await press(page, /^Exchange, /);
  await page.getByRole('radio', { name: 'Exchange 17 · end of leg 17' }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('17:00');
  await press(page, 'Save');
  await press(page, /^Back$/);
  await expect(page.getByTestId('expected')).toContainText('17:39');
});

test('race day: the QR code on the screen gives van 2 the whole stint', async ({ openPhone }) => {
  const { van1, van2, endOf } = await vansApart(0.85);
  const time = endOf(17) + 60_000;
  const sender = await openPhone({ phone: van1, time, deviceScaleFactor: 2, colorScheme: 'dark' });
  await press(sender, /^Text update/);
  await press(sender, 'Show a QR code');
  await expect(sender.getByRole('img', { name: 'QR code of your times' })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await sender.screenshot());
  const decodedText = jsQR(new Uint8ClampedArray(data), width, height).data;

  const receiver = await openPhone({ phone: van2, time });
  await press(receiver, /^Text update/);
  await paste(receiver, decodedText, /leave by Fri 16:57.*And 2 earlier changes/s);
});

test('race day: a tap with no signal offers to tell van 2', async ({ openPhone }) => {
  const { van1, endOf } = await vansApart(1);
  const page = await openPhone({
    phone: van1,
    time: endOf(18),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(page, 'Record a handoff');
  await press(page, 'Handoff now');
  await press(page, 'Tell van 2');
  await expect(shown(page, 'Update copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Runner due at exchange 19/);
});

test('race day: at a van change, Race home says when van 2 has the times', async ({ openRadioPhone }) => {
  const { van1, van2, endOf } = await vansApart(1);
  const time = endOf(18) - 60_000;
  const { page } = await openRadioPhone({ phone: van1, time, place: 'exchange 18' });
  const { handset } = await openRadioPhone({ phone: van2, time, place: 'on the road' });
  await expect(shown(page, 'Van 2 may not have your times')).toBeVisible();
  handset.moveTo('exchange 18');
  await expect(shown(page, 'Van 2 has your times')).toBeVisible();
});
