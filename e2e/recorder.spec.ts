import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { expect, press, shown, test } from './support/fixtures';

const minutes = (count) => RACE_START + count * 60_000;
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** `taps` gives the minute of each exchange that is already recorded. The page's clock stands still at `at`. */
async function openRace(openPhone, { person = 0, taps = [], at, legs = 36 }) {
  const fixture = createTestTeam({ legs });
  taps.forEach((minute, index) =>
    fixture.signer.sign([fixture.record(index + 1, minutes(minute))], fixture.credentials[2]),
  );
  const page = await openPhone({ phone: await fixture.phone(person), time: minutes(at - 2) });
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
  return { page, freeze: () => page.clock.pauseAt(minutes(at)) };
}

async function openRecorder(openPhone, plan) {
  const { page, freeze } = await openRace(openPhone, plan);
  await press(page, 'Record a handoff');
  await freeze();
  return page;
}

test('check 7: a handoff undone within five seconds leaves none, and the projections as they were', async ({
  openPhone,
}) => {
  const { page, freeze } = await openRace(openPhone, { at: 43 });
  const readProjections = () =>
    Promise.all(['expected', 'projected-finish'].map((id) => page.getByTestId(id).textContent()));
  const before = await readProjections();
  await press(page, 'Record a handoff');
  await freeze();
  await press(page, 'Handoff now');
  await expect(shown(page, 'Exchange 1 recorded at 06:43:00')).toBeVisible();
  await page.clock.runFor(4500);
  await press(page, 'Undo');
  await expect(shown(page, 'Expected Fri 06:39')).toBeVisible();
  await page.clock.resume();
  await page.reload();
  await expect.poll(readProjections).toEqual(before);
});

test('a double tap records once, undo ends after five seconds, and the recorder moves on', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { at: 40 });
  await page.getByRole('button', { name: 'Handoff now' }).dblclick();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.clock.runFor(5100);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await expect(heading(page, 'Exchange 2')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Race log');
  await expect(shown(page, 'Fri 06:40:00')).toHaveCount(1);
  await expect(shown(page, 'Runner 1 · iPhone, device 1').first()).toBeVisible();
});

test('once the recorder has moved on, it still shows the last tap, and a lead can change that one', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { at: 40 });
  await press(page, 'Handoff now');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.clock.runFor(5100);
  await page.clock.resume();
  await expect(shown(page, 'Exchange 1 is saved as 06:40:00')).toBeVisible();
  await press(page, /^Change$/);
  await page.getByRole('textbox', { name: 'Time' }).fill('06:38');
  await press(page, 'Save');
  await expect(shown(page, 'Exchange 1 is saved as 06:38:00')).toBeVisible();
  await expect(heading(page, 'Exchange 2')).toBeVisible();
});

test('on a small phone, a lead sees Undo and Move it beside the offer of a rival tap', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { taps: [40], at: 80 });
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Previous exchange');
  await press(page, 'Handoff now');
  await expect(page.getByRole('button', { name: 'Use 07:20:00' })).toBeAttached();
  for (const name of ['Undo', 'Move it'])
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});

test('swipes and arrows move between exchanges, and the start can be recorded', async ({ openPhone }) => {
  const { page, freeze } = await openRace(openPhone, { at: 13 });
  await press(page, 'Record a handoff');
  const { y } = await heading(page, 'Exchange 1').boundingBox();
  await page.mouse.move(280, y + 90);
  await page.mouse.down();
  await page.mouse.move(100, y + 90, { steps: 12 });
  await page.mouse.up();
  await expect(heading(page, 'Exchange 2')).toBeVisible();
  await press(page, 'Previous exchange');
  await press(page, 'Previous exchange');
  await freeze();
  await press(page, 'Start now');
  await expect(shown(page, 'Start recorded at 06:13:00')).toBeVisible();
  await page.clock.runFor(5100);
  await expect(shown(page, 'Expected Fri 06:52')).toBeVisible();
});

test('declining the estimate asks which exchange the tap was for, and keeps its time', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { at: 41, person: 1 });
  await expect(page.getByRole('button', { name: 'Fix a time' })).toBeHidden();
  await press(page, 'Next exchange');
  await press(page, 'Handoff now');
  await expect(shown(page, 'estimated at 06:39')).toBeVisible();
  await page.clock.runFor(30_000);
  await press(page, 'No, wrong exchange');
  await page.clock.runFor(1000);
  await press(page, 'Exchange 1 · end of leg 1');
  await expect(shown(page, 'Exchange 1 recorded at 06:41:00')).toBeVisible();
});

test('at 320 wide the button’s label is one line, with a margin on each side', async ({ openPhone }) => {
  const { page } = await openRace(openPhone, { at: 40 });
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Record a handoff');
  const button = page.getByRole('button', { name: 'Handoff now' });
  const buttonBox = await button.boundingBox();
  const labelBox = await button.getByText('Handoff now').boundingBox();
  await expect(button.getByText('Handoff now')).toHaveCSS('line-height', `${labelBox.height}px`);
  expect((buttonBox.width - labelBox.width) / 2).toBeGreaterThanOrEqual(24);
});

test('a long press opens a correction, which must keep the exchanges in order', async ({ openPhone }) => {
  const { page } = await openRace(openPhone, { taps: [40, 80], at: 90, person: 6 });
  await press(page, 'Record a handoff');
  await press(page, 'Previous exchange');
  await page.getByRole('button', { name: 'Handoff now' }).click({ delay: 1500 });
  await page.getByRole('textbox', { name: 'Time' }).fill('06:30:00');
  await press(page, 'Save');
  await expect(shown(page, 'It must be after Exchange 1, at Fri 06:40:00.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Time' }).fill('07:18:30');
  await press(page, 'Save');
  await expect(shown(page, 'Corrected to Fri 07:18:30 by Runner 7')).toBeVisible();
});

test('the last tap finishes the race, and deleting it in the log brings the race back', async ({
  openPhone,
}) => {
  const page = await openRecorder(openPhone, { legs: 2, taps: [40], at: 80 });
  await press(page, 'Finish now');
  await page.clock.resume();
  await press(page, 'Close');
  await expect(page.getByRole('button', { name: 'Record a handoff' })).toBeHidden();
  await press(page, 'Race log');
  await press(page, 'Fri 07:20:00');
  await press(page, 'Delete this record');
  await expect(shown(page, 'deleted', { exact: true })).toBeVisible();
  await press(page, /^Back$/);
  await expect(page.getByRole('button', { name: 'Record a handoff' })).toBeVisible();
});

test('a tap that cannot be stored says so and is not shown as recorded', async ({ openPhone }) => {
  const { page } = await openRace(openPhone, { at: 40 });
  await press(page, 'Record a handoff');
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1; count++) {
      try {
        localStorage.setItem(String(count), 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await press(page, 'Handoff now');
  await expect(page.getByRole('alert')).toContainText(['is not saved for Exchange 1', 'storage is full']);
  await expect(shown(page, 'Expected Fri 06:39')).toBeVisible();
});
