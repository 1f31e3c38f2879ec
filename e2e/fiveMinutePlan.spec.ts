import { readFileSync } from 'node:fs';
import { dataPath, runsWithData } from '@dev/testing/referenceData';
import { createTeam, openSignedIn } from './support/cloud';
import { expect, openTab, press } from './support/fixtures';
import { test } from './support/withSupabase';

const RUNNERS = `Sam Rivera 10k 50:00
Ana Silva 10k 48:30
Ben Okafor 5k 24:10
Chloé Martin 10 km 55:00
Dev Patel 5k 21:45
Eli Cohen 21.1 km 1:52:00
Fay Wong 10k 52:15
Gus Berg 5 mi 41:00
Hana Sato 10k 46:40
Ivo Novak 5k 27:30
Jo Lindqvist 10k 58:20
Kai Tane 10k 44:05`;

test('a captain alone plans a real 36-leg race with two pastes and under 30 taps', async ({
  openPhone,
  supabase,
}) => {
  test.skip(!runsWithData, 'The real courses are absent');
  const page = await openSignedIn(openPhone, supabase, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // The page does the counting. Typing in a field costs a thumb one tap too.
  await page.evaluate(() => {
    globalThis.taps = new Set();
    addEventListener('pointerdown', (event) => globalThis.taps.add(event), true);
    addEventListener('input', ({ target }) => globalThis.taps.add(target), true);
  });
  const copy = (text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);

  await createTeam(page);
  await press(page, 'Import the course');
  await copy(readFileSync(dataPath('courses/hood-to-coast-2026/legs.csv'), 'utf8'));
  await press(page, /^Paste$/);
  await press(page, /^Import$/);
  await press(page, 'Add your runners');
  await copy(RUNNERS);
  await press(page, 'Paste from the clipboard');
  await press(page, /^Add$/);
  await press(page, 'Fill the usual rotation');
  await openTab(page, 'Race');

  await expect(page.getByTestId('projected-finish')).toHaveText(/\w{3} \d\d:\d\d/);
  const taps = await page.evaluate(() => globalThis.taps.size);
  console.log(`The plan took ${taps} taps.`);
  expect(taps).toBeLessThan(30);
});
