import { stored } from './support/course';
import { expect, openTab, press, shown, test } from './support/fixtures';
import { openTeam } from './support/openTeam';

const field = (page, name) => page.getByRole('textbox', { name });

async function openFitness(openPhone, options) {
  const page = await openTeam(openPhone, options);
  await press(page, 'My fitness');
  return page;
}

test('check 6: 2 km in 4:00 is blocked with a pace error', async ({ openPhone }) => {
  const page = await openFitness(openPhone, { person: 1 });
  const before = await stored(page);
  await field(page, 'Distance').fill('2');
  await field(page, 'Time').fill('4:00');
  await press(page, 'Save');
  const error = shown(page, 'That pace is too fast. It must be between 3:00/km and 12:00/km.');
  await expect(error).toBeVisible();
  expect(await stored(page)).toEqual(before);
  await field(page, 'Distance').fill('1');
  await expect(error).toBeHidden();
});

test('a runner sees the pace and their legs as they type, and saving closes their gap', async ({
  openPhone,
}) => {
  const page = await openFitness(openPhone, {
    plan: { people: [{}, { effort: null, role: 'runner' }], legs: 3 },
    person: 1,
  });
  await expect(page.getByRole('button', { name: /^Runner,/ })).toBeHidden();
  await page.getByRole('radio', { name: '10K' }).click();
  await field(page, 'Time').fill('55:00');
  await expect(page.getByTestId('effort-pace')).toHaveText('5:30/km');
  await expect(shown(page, '43m 25s')).toBeVisible();
  await press(page, 'Save');
  await expect(shown(page, 'Fitness saved')).toBeVisible();
  await openTab(page, 'Pace');
  await expect(page.getByTestId('leg-3-bestArrival')).toHaveText('08:02');
});

test('opening and saving in miles changes nothing, nor does a new date move the distance', async ({
  openPhone,
}) => {
  const page = await openFitness(openPhone, { units: 'imperial' });
  const before = await stored(page);
  await expect(field(page, 'Distance')).toHaveValue('6.21');
  await press(page, 'Save');
  await press(page, 'My fitness');
  expect(await stored(page)).toEqual(before);
  await page.getByLabel('Date run').fill('2027-08-20');
  await press(page, 'Save');
  await expect(shown(page, 'Fitness saved')).toBeVisible();
  await openTab(page, 'Pace');
  await expect(page.getByTestId('leg-1-bestTime')).toHaveText('39:28');
});

test('a van lead picks anyone, their own van first, and is asked before typing is lost', async ({
  openPhone,
}) => {
  const page = await openFitness(openPhone, { person: 6 });
  await field(page, 'Time').fill('45:00');
  await press(page, /^Runner,/);
  const choices = page.getByRole('radio', { name: /Runner/ });
  await expect(choices.first()).toContainText('Runner 7 (you)');
  await choices.filter({ hasText: 'Runner 2' }).click();
  await press(page, 'Discard');
  await expect(field(page, 'Time')).toHaveValue('50:00');
  await field(page, 'Time').fill('55:00');
  await press(page, 'Save');
  await openTab(page, 'Pace');
  await expect(page.getByTestId('leg-2-bestTime')).toHaveText('43:25');
  await expect(page.getByTestId('leg-7-bestTime')).toHaveText('39:28');
});

test('the note about finished legs says that a new effort matters once form is at its limit', async ({
  openPhone,
}) => {
  const page = await openFitness(openPhone, { records: [[1, 2800]], atSec: 3000 });
  await expect(shown(page, 'a new effort changes them little')).toBeVisible();
  await field(page, 'Time').fill('40:00');
  await expect(shown(page, 'a new effort does change these times')).toBeVisible();
});
