import AxeBuilder from '@axe-core/playwright';
import { controlFor, tour } from '@dev/web/tour';
import { expect, press, test } from './support/fixtures';
import { openTeam } from './support/openTeam';

const LONG_NAME = 'Runner 4 Maximiliane Featherstonehaugh-Villanueva';
const LONG_PLACE = 'Saint Bartholomew’s Volunteer Fire Department and Community Hall';
const SCREENS_PER_TEST = 6;

const midRace = {
  plan: {
    people: Array.from({ length: 12 }, (_, index) => (index === 3 ? { name: LONG_NAME } : {})),
    legs: Array.from({ length: 16 }, (_, index) => ({
      endName: LONG_PLACE,
      gainM: index * 9,
      typedTempC: 22,
    })),
  },
  records: [1, 2, 3].map((exchange) => [exchange, exchange * 2500]),
  atSec: 8000,
};

async function listSeriousViolations(page, options) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], ...options });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

const smallControls = (page) =>
  page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
    );

async function inspect(page) {
  await page.mouse.move(0, 0);
  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => listSeriousViolations(page, { runOnly: 'color-contrast' })).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  expect(await smallControls(page)).toEqual([]);
  expect(await page.evaluate(() => document.body.scrollWidth)).toBeLessThanOrEqual(320);
  await expect(page.locator('#root')).not.toContainText(/NaN|undefined|\{\{/);
}

const viewport = { width: 320, height: 1200 };
const ways = Object.entries({ Race: [], ...tour });

for (let first = 0; first < ways.length; first += SCREENS_PER_TEST) {
  const some = ways.slice(first, first + SCREENS_PER_TEST);
  test(`accessible in light and dark on a narrow phone: ${some.map(([name]) => name).join(', ')}`, async ({
    openPhone,
  }) => {
    test.slow();
    const page = await openTeam(openPhone, { ...midRace, viewport });
    for (const [name, steps] of some)
      await test.step(name, async () => {
        for (const step of steps) await controlFor(page, step).click();
        await expect(page.getByRole('heading').first()).toBeVisible();
        await inspect(page);
        await page.reload();
      });
  });
}

test('so are Sign in, the practice race’s controls and a dialog', async ({ openPhone }) => {
  const page = await openPhone({ viewport });
  await expect(page.getByRole('heading', { name: 'Legwork' })).toBeVisible();
  await inspect(page);
  await press(page, 'Try a practice race');
  await press(page, /^Practice race/);
  await inspect(page);
  await press(page, 'Before the start');
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(page);
});
