import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';
import type { AppOptions } from './test/e2e/support/fixtures';

export default defineConfig<AppOptions>(e2eConfig, {
  testDir: 'test/screenshots',
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'german',
      use: {
        viewport: { width: 360, height: 740 },
        locale: 'de-DE',
        fontScale: 1.3,
        // Chromium honours text-size-adjust only when it emulates a phone.
        isMobile: true,
      },
    },
  ],
});
