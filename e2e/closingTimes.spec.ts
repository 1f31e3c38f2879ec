import { into } from '@dev/testing/teamAfter';
import { field } from './support/cloud';
import { legCard, openCourse, openTool } from './support/course';
import { expect, openTab, press, shown, test } from './support/fixtures';
import { openTeam } from './support/openTeam';

const closingCards = (page) => page.getByTestId(/^closing-time/).filter({ visible: true });

test('planning: a typed closing time shows on the course and on Race home, with the latest safe start', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, { plan: { legs: 2 } });
  await legCard(page, 2).click();
  await field(page, 'Closing time').fill('7:25');
  await press(page, 'Save');
  await expect(legCard(page, 2)).toContainText('Closes Fri 07:25');
  await openTab(page, 'Race');
  await expect(closingCards(page)).toContainText(/Finish closes.*Could be close.*with 7 min to spare/);
  await closingCards(page).click();
  await expect(page.getByTestId('latest-safe-start')).toHaveText('05:50');
  await expect(shown(page, /An earlier start is safer/)).toBeVisible();
});

test('a closing time can be put on another day, and cleared', async ({ openPhone }) => {
  const page = await openCourse(openPhone, { plan: { legs: [{ closesAt: into(3 * 3600) }] } });
  await legCard(page, 1).click();
  await page.getByRole('radio', { name: 'Sat' }).click();
  await press(page, 'Save');
  await expect(legCard(page, 1)).toContainText('Closes Sat 09:00');
  await legCard(page, 1).click();
  await field(page, 'Closing time').fill('');
  await press(page, 'Save');
  await expect(legCard(page, 1)).not.toContainText('Closes');
});

test('race day: a runner sees only the closing time most at risk, and can open the rest', async ({
  openPhone,
}) => {
  const legs = [{}, { closesAt: into(5000) }, { closesAt: into(20_000) }];
  const page = await openTeam(openPhone, { plan: { legs }, records: [[1, 3000]], atSec: 3100, person: 2 });
  await expect(closingCards(page)).toHaveText([/Exchange 2 closes.*Likely to miss it/]);
  await closingCards(page).click();
  await expect(closingCards(page)).toHaveText([/Likely to miss it/, /Finish closes.*Should make it/]);
  await expect(shown(page, 'For the organiser')).toHaveCount(0);
});

test('while a runner is overdue, closing times say what has not been recorded', async ({ openPhone }) => {
  const legs = [{}, { closesAt: into(9000) }, {}, { closesAt: into(12_000) }];
  const page = await openTeam(openPhone, { plan: { legs }, records: [[1, 2400]], atSec: 7000 });
  await expect(closingCards(page)).toHaveText([/Finish closes.*Nothing is recorded since leg 2 began/]);
  await closingCards(page).click();
  await expect(closingCards(page)).toHaveText([/Exchange 2 closes.*No word yet/, /Finish closes/]);
});

test('a captain copies the predicted time and pace for the organiser', async ({ openPhone }) => {
  const page = await openCourse(openPhone, {
    plan: { legs: [{ distanceKm: 10 }, { distanceKm: 10 }] },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openTool(page, 'Closing times');
  await press(page, 'Copy time and pace');
  await expect(shown(page, /^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Night Owls: predicted time 1.h.40.min for 20\.0.km, average pace 5:00\/km\.$/,
  );
});
