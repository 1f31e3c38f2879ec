import { into } from '@dev/testing/teamAfter';
import { expect, openTab, press, shown, test } from './support/fixtures';
import { openTeam } from './support/openTeam';

const LEG = 3000 * 0.8 ** 1.06;
const cell = (page, leg, column) => page.getByTestId(`leg-${leg}-${column}`);
const rows = (page) => page.getByRole('button', { name: /^Leg \d+,/ });

async function openChart(openPhone, options) {
  const page = await openTeam(openPhone, options);
  await openTab(page, 'Pace');
  return page;
}

test('check 8: a leg run 10% slow adds 10% to that runner’s later legs', async ({ openPhone }) => {
  const page = await openChart(openPhone, { atSec: 2000 });
  await expect(cell(page, 13, 'bestTime')).toHaveText('39:28');
  await openTab(page, 'Race');
  await press(page, 'Record a handoff');
  await page.clock.pauseAt(Math.round(into(LEG * 1.1)));
  await press(page, 'Handoff now');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.clock.resume();
  await press(page, 'Close');
  await openTab(page, 'Pace');
  await expect(cell(page, 1, 'variance')).toHaveText('+3:57');
  await expect(cell(page, 13, 'bestTime')).toHaveText('43:25');
  await expect(cell(page, 25, 'bestTime')).toHaveText('43:25');
  await expect(cell(page, 14, 'bestTime')).toHaveText('39:28');
  await press(page, /^Leg 13,/);
  await expect(shown(page, 'Earlier legs took 10% longer')).toBeVisible();
});

test('a leg opens to steps that add up to its time, and turns to the next leg', async ({ openPhone }) => {
  const page = await openChart(openPhone, { plan: { legs: [{ gainM: 100, typedTempC: 25 }, {}] } });
  await press(page, /^Leg 1,/);
  await expect(page.getByTestId(/^step-/)).toHaveText([
    '40:00',
    '−0:32',
    '+1:00',
    '+1:37',
    '±0:00',
    '42:05',
    '−3:22',
    '38:43',
  ]);
  await press(page, 'Next leg');
  await expect(page.getByTestId('best-time')).toHaveText('39:28');
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Pace chart' })).toBeVisible();
});

test('the chart spells out the current leg, or the bar under a finger, in what the table shows', async ({
  openPhone,
}) => {
  const page = await openChart(openPhone, {
    plan: { legs: [{}, {}, { gainM: 100 }] },
    records: [[1, 2400]],
    atSec: 2500,
  });
  const chosen = page.getByRole('button', { name: /^Why this time/ });
  await expect(chosen).toHaveAccessibleName(/leg 2: Runner 2, Early.36:19 · Best.39:28/);
  const chart = page.getByRole('img', { name: /^Bar chart/ });
  await chart.locator('svg').click({ position: { x: 60, y: 60 } });
  await page.getByRole('radio', { name: 'Paces' }).click();
  await expect(chosen).toHaveAccessibleName(/leg 1: Runner 1, Best.4:56\/km · Actual.5:00\/km/);
  await chart.dragTo(chart, {
    sourcePosition: { x: 60, y: 60 },
    targetPosition: { x: 280, y: 60 },
    steps: 8,
  });
  await expect(chosen).toHaveAccessibleName(/leg 3:/);
  await chosen.click();
  await expect(page.getByTestId('best-time')).toHaveText('40:28');
});

test('a leg draws its likely range against the early arrival, and then against the actual one', async ({
  openPhone,
}) => {
  const page = await openChart(openPhone, { records: [[1, 2520]], atSec: 4000 });
  await press(page, /^Leg 2,/);
  const range = page.getByRole('img', { name: /Likely/ });
  await expect(range).toHaveAccessibleName('Best Fri 07:21, Early Fri 07:18, Likely 07:15–07:30');
  await expect(shown(page, /^The team is running 6% slower than its efforts, over one leg/)).toBeVisible();
  await press(page, 'Previous leg');
  await expect(range).toHaveAccessibleName('Best Fri 06:39, Actual Fri 06:42, Likely 06:32–06:48');
});

test('a leg opens on its start, and each end has the Leave by of its own van', async ({ openPhone }) => {
  const legs = [{ endName: 'The Mill', note: 'Park behind it', van2DriveMin: 30 }, { driveMin: 10 }];
  const page = await openChart(openPhone, { plan: { people: 2, legs } });
  await press(page, /^Leg 2,/);
  await expect(page.getByTestId('leg-start')).toHaveText('06:39');
  for (const text of ['The Mill', 'Runner 1 hands to Runner 2', 'Park behind it', 'Daylight'])
    await expect(shown(page, text)).toBeInViewport();
  await expect(page.getByTestId('start-leave-by')).toHaveText('Fri 06:06');
  await expect(page.getByTestId('end-leave-by')).toHaveText('Fri 07:02');
});

test('the chart sets the race against its plan, out to the likely finish', async ({ openPhone }) => {
  const page = await openChart(openPhone, {
    records: [
      [1, LEG - 120],
      [2, 2 * LEG - 300],
    ],
    atSec: 2 * LEG,
  });
  await page.getByRole('radio', { name: 'Against plan' }).click();
  await expect(page.getByRole('img', { name: /^Line chart.*5 min ahead of the plan/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Why this time/ })).toHaveAccessibleName(
    /leg 36: .*Likely \d+ min ahead of the plan/,
  );
});

test('a team with one van sees no van numbers, and a double reads as running on', async ({ openPhone }) => {
  const legs = [0, 0, 1, 1].map((runner) => ({ runner }));
  const page = await openChart(openPhone, { plan: { people: 2, legs, race: { vanCount: 1 } } });
  await expect(rows(page).nth(1)).toHaveAccessibleName(/^Leg 2, Runner 1, Runs on/);
  await expect(page.getByTestId('pace-page')).not.toContainText(/Van \d/);
});

test('the narrowest phone shows a whole group of columns', async ({ openPhone }) => {
  const page = await openChart(openPhone, {
    records: [[1, 2400]],
    atSec: 2500,
    viewport: { width: 320, height: 640 },
  });
  await press(page, 'Go to the current leg');
  await expect(cell(page, 1, 'variance')).toBeInViewport({ ratio: 1 });
});

test('a runner leaves their own leg out of form, and cannot touch a teammate’s', async ({ openPhone }) => {
  const page = await openChart(openPhone, {
    records: [
      [1, LEG],
      [2, LEG * 2.2],
    ],
    person: 1,
    atSec: 6000,
  });
  await expect(cell(page, 14, 'bestTime')).toHaveText('47:22');
  await press(page, /^Leg 1,/);
  await expect(page.getByTestId('actual-time')).toHaveText('39:28');
  await expect(page.getByRole('heading', { name: 'Adjust' })).toBeHidden();
  await press(page, 'Next leg');
  await page.getByRole('switch', { name: 'Count toward form' }).click();
  await press(page, 'Back');
  await expect(cell(page, 14, 'bestTime')).toHaveText('39:28');
});

test('the leg column stays put beside the terrain, where an old forecast is marked', async ({
  openPhone,
}) => {
  const set = { forecastTempC: 25, forecastFetchedAt: into(-7 * 3600) };
  const page = await openChart(openPhone, {
    server: ({ legId }) => [{ table: 'legs', id: legId(1), set }],
    units: 'imperial',
  });
  await expect(shown(page, /^Stale forecast · fetched 7 h/)).toBeVisible();
  await expect(cell(page, 1, 'temperature')).not.toBeInViewport();
  await page.getByRole('radio', { name: 'Terrain' }).click();
  await expect(cell(page, 1, 'temperature')).toBeInViewport();
  await expect(shown(page, 'Forecast', { exact: true })).toBeInViewport();
  await expect(rows(page).first()).toBeInViewport();
  await expect(rows(page).first()).toHaveAccessibleName(
    /Best pace 8:15 \/mi.*Distance 5.0 mi.*Forecast 77 °F stale/,
  );
});

test('360 legs are drawn a screenful at a time, and a filter keeps its rows in view', async ({
  openPhone,
}) => {
  const page = await openChart(openPhone, {
    plan: { legs: 360 },
    records: [[300, 300 * LEG]],
    atSec: 300.5 * LEG,
  });
  await press(page, 'Go to the current leg');
  await expect(page.getByRole('button', { name: /^Leg 301,.*Running now/ })).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(45);
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(rows(page).nth(1)).toHaveAccessibleName(/^Leg 13,/);
});

test('with no course the chart says what to do next', async ({ openPhone }) => {
  const page = await openChart(openPhone, { plan: { legs: 0 } });
  await press(page, 'Go to the course');
  await expect(page.getByRole('tab', { name: 'Course', selected: true })).toBeVisible();
});
