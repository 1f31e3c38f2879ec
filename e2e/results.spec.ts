import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { findProgram } from '@dev/testing/programs';
import { expect, openTab, press, shown, test } from './support/fixtures';
import { openTeam } from './support/openTeam';

const names = ['<b>Bo</b>', '=1+2', 'Zoë Dvořák', 'Sam 🦉'];
const finished = {
  plan: { people: names.map((name) => ({ name })), legs: [{ note: '</table>Gate & lot' }, {}, {}, {}] },
  records: [1, 2, 3, 4].map((exchange) => [exchange, exchange * 2400]),
  atSec: 10_000,
};

/** The page that the browser was asked to print, in a tab of its own. */
async function printedPage(page) {
  await page.evaluate(() => {
    const watch = ({ target: frame }) =>
      frame.contentWindow?.addEventListener('beforeprint', () => (globalThis.printed = frame.srcdoc));
    document.addEventListener('load', watch, true);
  });
  await press(page, 'Print or save as PDF');
  const html = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(html);
  return paper;
}

test('race day: names with markup, a formula, accents or emoji stay text on screen, in the PDF and in the CSV', async ({
  openPhone,
}) => {
  const page = await openTeam(openPhone, finished);
  await press(page, 'Results');
  for (const name of names) await expect(page.getByRole('group', { name })).toContainText(name);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  const { data } = Papa.parse(readFileSync(await download.path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data.map((row) => row.Runner)).toEqual(names.with(1, "'=1+2"));

  await press(page, 'Back');
  await openTab(page, 'Pace');
  await press(page, 'Print a sheet');
  await page.getByRole('radio', { name: 'Whole team' }).click();
  const paper = await printedPage(page);
  await expect(paper.locator('b')).toHaveCount(0);
  const texts = [await paper.locator('table').innerText()];
  const pdftotext = findProgram('pdftotext');
  if (pdftotext)
    texts.push(execFileSync(pdftotext, ['-raw', '-', '-'], { input: await paper.pdf(), encoding: 'utf8' }));
  for (const text of texts) {
    for (const word of [...names.join(' ').split(' '), '</table>Gate & lot']) expect(text).toContain(word);
  }
});

test('the finish screen sets the team and each runner against the projection, and shares that as text', async ({
  openPhone,
}) => {
  const page = await openTeam(openPhone, { ...finished, permissions: ['clipboard-read', 'clipboard-write'] });
  await press(page, 'Results');
  await expect(page.getByTestId('results-time')).toHaveText('2h 40m 00s');
  await expect(shown(page, '2m 08s slower than projected')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Zoë' })).toContainText('+0:32');
  await press(page, 'Share as text');
  await expect(shown(page, 'Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Sam 🦉: 8.0 km in 40m 00s (5:00/km)',
  );
});

test('a runner’s total says when a missed handoff left one of their legs untimed', async ({ openPhone }) => {
  const records = finished.records.filter(([exchange]) => exchange !== 2);
  const page = await openTeam(openPhone, { ...finished, plan: { people: 2, legs: 4 }, records });
  await press(page, 'Results');
  await expect(page.getByRole('group', { name: 'Runner 1' })).toContainText(
    /for 1 of 2 legs.*Leg 3Not timed/,
  );
});

test('the Share menu gives where the team is, and one runner’s legs, as plain text', async ({
  openPhone,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openTeam(openPhone, { ...finished, records: [[1, 2400]], atSec: 3000, permissions });
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await press(page, /^Share/);
  await press(page, 'Where we are');
  await expect.poll(readClipboard).toContain('=1+2 is running leg 2 of 4.');
  await press(page, 'One runner’s legs');
  await press(page, 'Zoë Dvořák');
  await expect.poll(readClipboard).toContain('Starts about Fri 07:19. Be ready by Fri 07:16.');
});
