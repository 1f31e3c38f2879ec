// The system's Chromium, set up as a phone.
import type { BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { MemoryHost } from '../testing/memoryHost';
import { findProgram } from '../testing/programs';

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
  args: ['--disable-quic', '--disable-gpu'],
} satisfies LaunchOptions;

export const phoneContext = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'America/Los_Angeles',
} satisfies BrowserContextOptions;

/** Gives a browser what a headless phone has stored, once: a reload keeps whatever the page saved since. */
export async function copyStorage(context: BrowserContext, { storage, secrets }: MemoryHost): Promise<void> {
  await context.addInitScript(
    (entries) => {
      if (!location.host || localStorage.getItem('copied')) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
      localStorage.setItem('copied', 'yes');
    },
    [...storage.data, ...secrets],
  );
}
