// `openPhone` gives a test one more phone: a browser context of its own. A console error or warning fails the test.
import { test as base, expect } from '@playwright/test';
import { copyStorage, phoneContext } from '@dev/web/chromium';

export { expect };

/** Chromium's own report of a request that failed. */
const NOT_OURS = /^Failed to load resource/;

export const test = base.extend({
  /**
   * phone: a headless phone from createTestTeam, whose storage the page starts with.
   * time: starts a controlled clock there, which `page.clock` then moves.
   * dev: DevSettings, to open the development entry in place of the release export.
   * Anything else is an option of the browser context.
   */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const complaints = [];
    await provide(async ({ phone, time, dev, path = '/', ...options } = {}) => {
      const baseURL = JSON.parse(process.env.LEGWORK_URLS)[dev ? 'development' : 'release'];
      const context = await browser.newContext({ ...phoneContext, baseURL, ...options });
      contexts.push(context);
      if (phone) await copyStorage(context, phone.host);
      if (dev) await context.addInitScript((settings) => (globalThis.legworkDev = settings), dev);
      if (time) await context.clock.install({ time });
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
          complaints.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

export const press = (page, name) => page.getByRole('button', { name }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Screens beneath the top one stay mounted, so look only at what shows. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export async function openPractice(openPhone, options) {
  const page = await openPhone(options);
  await press(page, 'Try a practice race');
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
  return page;
}
