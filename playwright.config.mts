import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Bangkok, so that any use of the phone's own time zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: '*screenshots.ts' },
  ],
});
