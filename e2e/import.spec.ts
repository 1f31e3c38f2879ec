import { readFileSync } from 'node:fs';
import { buildKml, buildWorkbook, buildZip } from '@dev/testing/courseFiles';
import { createGpx, legTrack, createLongGpx, createPoints, createTrack } from '@dev/testing/gpxFiles';
import { field } from './support/cloud';
import { chooseFiles, drafts, holdNotices, legCard, openCourse, openTool, stored } from './support/course';
import { expect, openTab, press, shown, test } from './support/fixtures';

const IMPORT = /^Import$/;
const pick = (page, name) => page.getByRole('radio', { name }).click();
const preview = (page, number) => page.getByTestId(`preview-leg-${number}`);
const profile = (within) => within.getByRole('img', { name: /^Elevation profile/ });

test('a GPX file fills a leg, which stays editable', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: [{ gainM: 75 }] } });
  const choose = (content) => chooseFiles(page, 'Fill in from a GPX file', { 'leg.gpx': content });
  await legCard(page, 1).click();
  await choose(createGpx(legTrack(31)));
  await expect(shown(page, /^This route is 31\.0.km long/)).toBeVisible();
  await expect(field(page, 'Distance')).toHaveValue('8');

  await choose(createGpx(createTrack(createPoints(Array(41).fill(null)))));
  await expect(shown(page, /This file has no heights/)).toBeVisible();
  await expect(field(page, 'Distance')).toHaveValue('4');
  await expect(field(page, 'Gain')).toHaveValue('75');

  await choose(createGpx(legTrack(6)));
  await expect(field(page, 'Gain')).toHaveValue('120');
  await expect(field(page, 'Start coordinates')).toHaveValue('45, -121');
  await field(page, 'Distance').fill('6.2');
  await press(page, 'Save');
  await expect(legCard(page, 1)).toContainText(/6\.2.km.*120.m up/);
  await expect(profile(legCard(page, 1))).toHaveAccessibleName(/starts at 100.m, tops out at 220.m/);
});

test('many GPX files are matched to legs, shown first, and undone as one', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(4) } });
  await press(page, 'Import the course');
  await chooseFiles(page, 'Choose files', {
    'leg 3.gpx': createGpx(legTrack(7, 5)),
    'leg 2.gpx': 'Not found',
    'leg 1.gpx': createGpx(legTrack(5)),
  });
  await expect(page.getByRole('button', { name: '.gpx' })).toContainText([
    /leg 2.gpx.*This is not a GPX/,
    'leg 1.gpx',
    'leg 3.gpx',
  ]);
  await press(page, 'leg 3.gpx');
  await expect(page.getByRole('radio', { name: /^Leg 1/ })).toContainText('leg 1.gpx');
  await pick(page, 'Leg 4');
  await holdNotices(page);
  await press(page, IMPORT);
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/5\.0/, /No distance/, /No distance/, /7\.0/]);
  await press(page, 'Undo');
  await expect(shown(page, 'Set out the course')).toBeVisible();
});

test('cancelling a long read changes nothing', async ({ openPhone }) => {
  const page = await openCourse(openPhone);
  await openTool(page, 'Import the course');
  // With the clock stopped, the reader waits at its first pause.
  await holdNotices(page);
  const before = await stored(page);
  await chooseFiles(page, 'Choose files', {
    'a.gpx': createLongGpx(5000, 'watch'),
    'b.gpx': createLongGpx(5000, 'watch'),
  });
  await expect(page.getByRole('progressbar', { name: 'Reading 2 files…' })).toBeVisible();
  await press(page, 'Cancel');
  await page.clock.resume();
  await expect(page.getByRole('button', { name: 'Choose files' })).toBeVisible();
  await expect(page.getByRole('button', { name: IMPORT })).toBeDisabled();
  expect(await stored(page)).toEqual(before);
});

test('a pasted table asks for its units, names a bad row, and lets a column be changed', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(36) } });
  const table = (miles) =>
    `Coast Relay\nLeg\tDistance\tGain\tLoss\tWhere\n1\t5\t328\t-100\tThe Mill\n2\t${miles}\t0\t0\tThe Pier`;
  await press(page, 'Import the course');
  await field(page, 'Your table').fill(table('four'));
  await expect(page.getByRole('button', { name: IMPORT })).toBeDisabled();
  await pick(page, 'Miles');
  await pick(page, 'Feet');
  await expect(shown(page, 'Row 4: “four” is not a distance.')).toBeVisible();
  await field(page, 'Your table').fill(table('4'));
  await expect(preview(page, 1)).toContainText(/8\.0.km.*100.m up/);

  await press(page, 'Columns and units');
  await press(page, /^Where/);
  await expect(page.getByRole('heading', { name: 'What is in “Where”?' })).toBeInViewport();
  await pick(page, 'End place');
  await expect(preview(page, 2)).toContainText(/From.?The Mill.*To.?The Pier/);
  await press(page, IMPORT);
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/8\.0/, /6\.4/]);
  await expect(page.getByRole('button', { name: /^Finish/ })).toContainText('The Pier');
});

test('a typed list imports with no question', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(2) } });
  await press(page, 'Import the course');
  await field(page, 'Your table').fill(
    'Leg 1: 5.2 mi, gain 120 ft, loss 80 ft\nLeg 2: 4.1 mi, loss 210 ft, gain 1,250 ft',
  );
  await press(page, IMPORT);
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/8\.4.km.*37.m up/, /6\.6.km.*381.m up/]);
});

test('a file that is not UTF-8 asks for its spelling, and one past the limit is refused', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: 0 } });
  await press(page, 'Import the course');
  await chooseFiles(page, 'Choose files', { 'huge.csv': '8.5\n'.repeat(600_000) });
  await expect(shown(page, /^This is larger than 2 MB/)).toBeVisible();
  await press(page, 'Start again');
  await chooseFiles(page, 'Choose files', {
    'trasa.csv': Buffer.from('km;Start\n8,4;Ve\xbeká Lodina', 'latin1'),
  });
  await pick(page, /^Veľká/);
  await press(page, IMPORT);
  await expect(legCard(page, 1)).toContainText('Veľká Lodina');
});

test('an exported course imports on another team’s phone', async ({ openPhone }) => {
  const plan = { race: { startName: '=Mill, upper car park' }, legs: [{ driveMin: 35, note: 'Gravel' }] };
  const one = await openCourse(openPhone, { plan, units: 'imperial' });
  const [download] = await Promise.all([one.waitForEvent('download'), openTool(one, 'Export the course')]);
  const other = await openCourse(openPhone, { plan: { seed: 2, legs: 0 } });
  await press(other, 'Import the course');
  await chooseFiles(other, 'Choose files', {
    [download.suggestedFilename()]: readFileSync(await download.path()),
  });
  await press(other, IMPORT);
  await expect(legCard(other, 1)).toContainText(/8\.0.km.*From.?=Mill, upper car park.*35 min.*Gravel/);
});

test('one track in a KMZ file is split at the waypoints that the captain confirms', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: drafts(3) } });
  const kml = buildKml(['Course', 0, 35], ['The Mill', 12], ['Cafe', 16], ['The Ferry', 21]);
  await press(page, 'Import the course');
  await chooseFiles(page, 'Choose files', { 'course.kmz': buildZip({ 'doc.kml': kml }) });
  await page.getByRole('switch', { name: 'Cafe' }).click();
  await expect(preview(page, 2)).toContainText(/9\.0.km.*The Mill.*The Ferry/);
  await expect(page.getByRole('button', { name: IMPORT })).toBeDisabled();
  await press(page, 'Yes, they’re right');
  await press(page, IMPORT);
  await expect(page.getByTestId(/^course-leg/)).toHaveText([/12\.0/, /9\.0/, /14\.0/]);
});

test('a workbook’s sheet of closing times and notes updates the course', async ({ openPhone }) => {
  const page = await openCourse(openPhone);
  const workbook = buildWorkbook({
    Legs: [
      ['Leg', 'km'],
      [1, 5],
    ],
    Exchanges: [
      ['Exchange', 'Closes', 'Notes'],
      [1, '2:30 PM', 'Park in the field'],
    ],
  });
  await openTool(page, 'Import the course');
  await chooseFiles(page, 'Choose files', { 'handbook.xlsx': workbook });
  await pick(page, 'Exchanges');
  await expect(preview(page, 1)).toContainText(/Closes \w{3} 14:30/);
  await press(page, IMPORT);
  await expect(legCard(page, 1)).toContainText(/8\.0.km/);
  await expect(shown(page, 'Park in the field')).toBeVisible();
});

test('a list of bare paces is asked about once, and its rows are corrected in place', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { people: [{ name: 'Sam' }], legs: drafts(3) } });
  await openTab(page, 'Roster');
  await press(page, /^Paste/);
  await field(page, 'Runners').fill('Sam Okafor 5:30\nAna Slva, 6:00, 503 555 0142, no nights\nBen 10k');
  for (const answer of ['Paces', 'Kilometres', '10K']) await pick(page, answer);
  await page.getByRole('switch', { name: 'Sam Okafor is Sam' }).click();

  await press(page, /Ana Slva/);
  await field(page, 'Name').fill('Ana Silva');
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: /Ana Silva/ })).toContainText(
    /1:00:00.*503 555 0142 · no nights/s,
  );
  await press(page, /Ben/);
  await field(page, 'Distance').fill('5');
  await field(page, 'Time').fill('24:00');
  await press(page, 'Done');
  await expect(shown(page, '5.0 km in 24:00')).toBeVisible();

  await press(page, /^Add$/);
  await expect(shown(page, '3 runners are on the roster.')).toBeVisible();
  for (const name of ['Sam Okafor', 'Ana Silva'])
    await expect(shown(page, name, { exact: true })).toBeVisible();
});
