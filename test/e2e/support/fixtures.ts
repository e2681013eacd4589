import { test as base, expect, type Page } from '@playwright/test';

import { App } from './app';
import { getStack } from './stack';

export interface AppOptions {
  /** The system text size, as a factor. */
  fontScale: number;
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrors: RegExp | null;
}

interface AppFixtures {
  /** The app in `page`. Call `app.open()` to start it. */
  app: App;
  /** The app on another device, with its own storage. */
  secondApp: App;
}

async function provideApp(
  page: Page,
  { fontScale, expectedErrors }: AppOptions,
  provide: (app: App) => Promise<void>,
): Promise<void> {
  const app = new App(page);
  await app.install(fontScale);
  await provide(app);
  const unexpectedErrors = app.errors.filter((error) => !expectedErrors?.test(error));
  expect(unexpectedErrors, 'console errors and API failures').toEqual([]);
}

export const test = base.extend<AppOptions & AppFixtures>({
  fontScale: [1, { option: true }],
  expectedErrors: [null, { option: true }],
  // Relative URLs of the `request` fixture address the API.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  baseURL: async ({}, provide) => provide(getStack().apiUrl),
  app: async ({ page, fontScale, expectedErrors }, provide) =>
    provideApp(page, { fontScale, expectedErrors }, provide),
  secondApp: async ({ browser, fontScale, expectedErrors }, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), { fontScale, expectedErrors }, provide);
    await context.close();
  },
});
