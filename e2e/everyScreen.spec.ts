import AxeBuilder from '@axe-core/playwright';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { controlFor, tour } from '@dev/web/tour';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Runner 4 Maximiliane Featherstonehaugh-Villanueva';
const LONG_PLACE = 'Saint Bartholomew’s Volunteer Fire Department and Community Hall';

async function midRace(openPhone) {
  const world = createTestTeam({
    people: Array.from({ length: 12 }, (_, index) => (index === 3 ? { name: LONG_NAME } : {})),
    legs: Array.from({ length: 36 }, (_, index) => ({ exchangeName: LONG_PLACE, gainM: index * 9, typedTempC: 22 })),
  });
  for (const leg of [1, 2, 3]) world.signer.sign([world.record(leg, RACE_START + leg * 2_500_000)], world.credentials[leg]);
  const page = await openPhone({ phone: await world.phone(0), time: RACE_START + 8_000_000 });
  await expect(page.getByTestId('leave-by')).toBeVisible();
  return page;
}

async function seriousFaults(axe) {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [name, steps] of Object.entries({ Race: [], ...tour })) {
  test(`${name} is accessible in light and dark, and fits a narrow phone`, async ({ openPhone }) => {
    const page = await midRace(openPhone);
    for (const step of steps) await controlFor(page, step).click();
    await page.mouse.move(0, 0);
    await page.clock.runFor(1000);
    expect(await seriousFaults(new AxeBuilder({ page }))).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize({ width: 320, height: 640 });
    await expect.poll(() => seriousFaults(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
    expect(await page.evaluate(() => document.body.scrollWidth)).toBeLessThanOrEqual(320);
    await expect(page.locator('#root')).not.toContainText(/NaN|undefined|\{\{/);
  });
}
