import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './dev/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: ['./e2e/support/serveApps.ts', './e2e/support/supabaseSetup.ts'],
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneContext, launchOptions, actionTimeout: 20_000 },
});
