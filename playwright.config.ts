import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/prerequisites';
import type { AppOptions } from './test/e2e/support/fixtures';

export default defineConfig<AppOptions>({
  globalSetup: './test/e2e/support/globalSetup.ts',
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // The map renders in software, so each browser keeps about two cores busy.
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
