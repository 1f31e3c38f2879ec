import { field } from './support/cloud';
import { drafts, holdNotices, legCard, openCourse, openTool, stored } from './support/course';
import { waitUntilDraggable } from './support/drag';
import { expect, openTab, press, shown, test } from './support/fixtures';

const row = (page, number) => page.getByTestId(`reorder-leg-${number}`);
const named = (length) => Array.from({ length }, (_, at) => ({ endName: `Place ${at + 1}.` }));

async function editLeg(page, number, values) {
  await legCard(page, number).click();
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
  await press(page, 'Save');
}

async function expectFirstLeg(page, best, early) {
  await openTab(page, 'Pace');
  await press(page, /^Leg 1,/);
  await expect(page.getByTestId('best-time')).toHaveText(best);
  await expect(page.getByTestId('early-time')).toHaveText(early);
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('check 3: a flat 8 km for a runner of 10 km in 50:00 is 39:28, and early is 92% of that', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: [{ distanceKm: null }] } });
  await press(page, 'Type the legs in');
  await field(page, 'Distance').fill('8');
  await press(page, 'Save');
  await expectFirstLeg(page, '39:28', '36:19');
});

test('check 4: 100 m of gain adds 60 seconds', async ({ openPhone }) => {
  const page = await openCourse(openPhone);
  await editLeg(page, 1, { Gain: '100' });
  await expectFirstLeg(page, '40:28', '37:14');
});

test('check 5: 25 °C adds 4%', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: [{ gainM: 100 }] } });
  await editLeg(page, 1, { Temperature: '25' });
  await expectFirstLeg(page, '42:05', '38:43');
});

test('check 11: a runner or a van lead sees the course with no edit controls', async ({ openPhone }) => {
  for (const person of [1, 6]) {
    const page = await openCourse(openPhone, { person, plan: { legs: named(2) } });
    await expect(legCard(page, 1)).toContainText('Place 1.');
    await expect(page.getByRole('button')).toHaveText([/^Leg 1/, /^Leg 2/]);
    await legCard(page, 1).click();
    await expect(page.getByTestId('best-time')).toHaveText('39:28');
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expect(page.getByRole('button', { name: /Save|Delete|Edit.* leg/ })).toHaveCount(0);
  }
});

test('a new leg starts at the old finish, and bad values are named beside their fields', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: [{ endName: 'The Mill' }] } });
  await press(page, 'Add a leg');
  await expect(field(page, 'Start place')).toHaveValue('The Mill');
  await field(page, 'Distance').fill('30.5');
  await field(page, 'End coordinates').fill('-121.7, 45.3');
  await press(page, 'Save');
  await expect(shown(page, /^Use a distance above 0, up to 30/)).toBeVisible();
  await expect(shown(page, /^Give the latitude, then the longitude/)).toBeVisible();

  await press(page, 'Close');
  await press(page, 'Keep editing');
  await field(page, 'Distance').fill('6,4');
  await field(page, 'End coordinates').fill('45.3 N 121.7 W');
  await press(page, 'Save');
  await expect(legCard(page, 2)).toContainText(/6\.4.km.*45\.3, -121\.7/);
  await press(page, /^Finish/);
  await field(page, 'Finish place').fill('The Pier');
  await press(page, 'Save');
  await expect(legCard(page, 2)).toContainText('The Pier');
});

test('legs are typed in one after another', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(2) } });
  await press(page, 'Type the legs in');
  await field(page, 'Distance').fill('5');
  await field(page, 'End place').fill('The Mill');
  await press(page, 'Save and go to leg 2');
  await expect(field(page, 'Start place')).toHaveValue('The Mill');
  await field(page, 'Distance').fill('7');
  await press(page, 'Save');
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/5\.0/, /7\.0/]);
});

test('a deleted leg comes back with Undo', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: [{}, { distanceKm: 5 }, {}] } });
  await legCard(page, 2).click();
  await holdNotices(page);
  await press(page, 'Delete this leg');
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/Runner 1/, /Runner 3/]);
  await press(page, 'Undo');
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/Runner 1/, /Runner 2/, /Runner 3/]);
});

test('in miles, saving an untouched form changes nothing, and typing is in feet and Fahrenheit', async ({
  openPhone,
}) => {
  const legs = [{ gainM: 33.3, lossM: 7.7, typedTempC: 21.3, endLat: 45.33112, endLon: -121.71134 }];
  const page = await openCourse(openPhone, { plan: { legs }, units: 'imperial' });
  const before = await stored(page);
  await legCard(page, 1).click();
  await expect(field(page, 'Distance')).toHaveValue('4.97');
  await expect(field(page, 'Gain')).toHaveValue('109');
  await press(page, 'Save');
  await expect(legCard(page, 1)).toBeVisible();
  expect(await stored(page)).toEqual(before);
  await editLeg(page, 1, { Gain: '328', Loss: '', Temperature: '77' });
  await expectFirstLeg(page, '42:05', '38:43');
});

test('the phone’s location fills the coordinates', async ({ openPhone }) => {
  const geolocation = { latitude: 45.3311, longitude: -121.7113, accuracy: 8 };
  const page = await openCourse(openPhone, { permissions: ['geolocation'], geolocation });
  await legCard(page, 1).click();
  await press(page, 'Use my location for the start');
  await expect(field(page, 'Start coordinates')).toHaveValue('45.3311, -121.7113');
});

test('with location denied, the coordinates are typed', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { permissions: [] });
  await legCard(page, 1).click();
  await press(page, 'Use my location for the end');
  await expect(shown(page, /Type the pair, or paste it from a map/)).toBeVisible();
  await field(page, 'End coordinates').fill('45.3048, -121.7592');
  await press(page, 'Save');
  await expect(legCard(page, 1)).toContainText('45.3048, -121.7592');
});

test('a leg is dragged or stepped into place, but never above one that has been run', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: named(4) }, records: [[1, 2400]], atSec: 2500 });
  await openTool(page, 'Reorder legs');
  await expect(page.getByTestId('drag-leg-1')).toHaveCount(0);
  await waitUntilDraggable(page.getByTestId('drag-leg-4'));
  const { x, y } = await middleOf(page.getByTestId('drag-leg-4'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, (await middleOf(row(page, 1))).y, { steps: 12 });
  await expect.poll(async () => (await middleOf(row(page, 3))).y).toBeCloseTo(y, 0);
  await page.mouse.up();
  await page.getByRole('dialog', { name: /leg 2/i }).getByRole('button').nth(1).click();
  const rows = page.getByTestId(/^reorder-leg/);
  await expect(rows).toContainText(['Place 1.', 'Place 4.', 'Place 2.', 'Place 3.']);
  await press(page, 'Move leg 3 down');
  await expect(rows).toContainText(['Place 1.', 'Place 4.', 'Place 3.', 'Place 2.']);
  await page.reload();
  await openTab(page, 'Course');
  await expect(legCard(page, 2)).toContainText('Runner 4');
});

test('a finger holding a leg at the edge carries it far down a course of 360', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: named(360) }, hasTouch: true });
  await expect(legCard(page, 3)).toBeVisible();
  expect(await page.getByTestId(/^course-leg/).count()).toBeLessThan(45);
  await openTool(page, 'Reorder legs');
  await waitUntilDraggable(page.getByTestId('drag-leg-2'));
  const { x, y } = await middleOf(page.getByTestId('drag-leg-2'));
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { width } = await row(page, 2).boundingBox();
  await touch('touchStart', { x, y });
  await expect.poll(async () => (await row(page, 2).boundingBox()).width).toBeGreaterThan(width);
  for (const to of [y + 20, y + 40, 500, 835]) await touch('touchMove', { x, y: to });
  await expect(row(page, 40)).toBeAttached();
  await expect.poll(async () => (await row(page, 14).boundingBox()).y).toBeLessThan(-500);
  await touch('touchEnd');
  await expect(row(page, 2)).toContainText('Place 3.');
  await expect(page.getByTestId(/^reorder-leg/).filter({ hasText: 'Place 2.' })).toBeInViewport();
});

test('one low and one high give every leg a temperature, and can be cleared', async ({ openPhone }) => {
  const page = await openCourse(openPhone);
  await openTool(page, 'Temperatures');
  await field(page, 'Night low').fill('10');
  await field(page, 'Day high').fill('8');
  await press(page, 'Save');
  await expect(shown(page, 'The high can’t be below the low.')).toBeVisible();
  await field(page, 'Day high').fill('30');
  await expect(shown(page, 'Warmest, leg 14')).toBeVisible();
  await press(page, 'Save');
  await expect(legCard(page, 1)).toContainText('11 °C');
  await openTool(page, 'Temperatures');
  await press(page, 'Clear typed temperatures');
  await expect(legCard(page, 1)).not.toContainText('°C');
});

test('with no course yet, a runner is told whom they are waiting for', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(36) }, person: 1 });
  await expect(shown(page, /once your captain has set them out/)).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('three loops become 24 named legs, with no drive times for a team without vans', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { people: 8, legs: drafts(24), race: { vanCount: 0 } } });
  await press(page, 'Repeat loops');
  for (const [index, distance] of ['5.6', '7.4', '10.5'].entries())
    await field(page.getByRole('group', { name: `Loop ${index + 1}` }), 'Distance').fill(distance);
  await press(page, 'Save');
  await expect(shown(page, '188.0', { exact: true })).toBeVisible();
  await expect(legCard(page, 4)).toContainText(/Leg 4 · Green.*5\.6/);
  await expect(legCard(page, 4)).not.toContainText('drive');
  await legCard(page, 1).click();
  await expect(field(page, 'Leg name')).toHaveValue('Green');
  await expect(field(page, 'Drive there')).toHaveCount(0);
});

test('the outline and the profile say where the runner probably is', async ({ openPhone }) => {
  const legs = [1, 2, 3].map((number) => ({ gainM: 50, endLat: 45 + number / 20, endLon: -121 }));
  const page = await openCourse(openPhone, { plan: { legs }, records: [[1, 2400]], atSec: 3600 });
  await expect(page.getByRole('img', { name: /Runner 2, about here on leg 2/ })).toHaveCount(2);
  await expect(page.getByTestId('runner-marker')).toHaveCount(2);
});
