import AxeBuilder from '@axe-core/playwright';

import { getLineLength } from '@/guidance/routeLine';

import { expect, test, type App } from './support';
import { openTab } from './support/accounts';
import { CONNECTED } from './support/car';
import { driveAlong, navigateToPlace } from './support/navigation';

const BLOCKING_IMPACTS = ['serious', 'critical'];

async function expectNoSeriousViolation({ page }: App, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // These rules concern the preview's HTML document, which a phone does not have.
    .disableRules(['document-title', 'html-has-lang'])
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, screenName).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious accessibility violation: ${colorScheme}`, async ({
    app,
  }) => {
    const { page } = app;
    await page.emulateMedia({ colorScheme });
    await app.open('/');
    await expect(page.getByTestId('price')).toBeVisible();
    await expectNoSeriousViolation(app, 'Map Home');

    await openTab(app, 'Nearby');
    const firstRow = page.getByTestId('place-row').first();
    await firstRow.getByRole('button').last().click();
    await expectNoSeriousViolation(app, 'Nearby');

    await firstRow.click();
    await expect(page.getByRole('dialog').getByTestId('price').first()).toBeVisible();
    await expectNoSeriousViolation(app, 'Place sheet');
    await page.getByRole('button', { name: 'Close' }).click();

    await openTab(app, 'Route');
    await expect(page.getByRole('button', { name: 'Calculate' })).toBeVisible();
    await expectNoSeriousViolation(app, 'Route Planner');

    await openTab(app, 'Favourites');
    await expect(page.getByTestId('favourite-card').getByTestId('price')).toBeVisible();
    await expectNoSeriousViolation(app, 'Favourites');

    await openTab(app, 'More');
    await expectNoSeriousViolation(app, 'More');

    await page.getByRole('button', { name: /^Traffic/ }).click();
    await page.getByTestId('incident-row').first().click();
    await expectNoSeriousViolation(app, 'Traffic');
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await expectNoSeriousViolation(app, 'Settings');
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
    await expectNoSeriousViolation(app, 'Sign-in');
  });

  test(`navigation has no serious accessibility violation: ${colorScheme}`, async ({ app }) => {
    const { page } = app;
    await page.emulateMedia({ colorScheme });
    await app.open('/search');
    const route = await navigateToPlace(page, 'Singen');
    await driveAlong(page, route, 0, 300);
    await expect(page.getByTestId('next-incident')).toBeVisible();
    await expectNoSeriousViolation(app, 'Navigation');

    await driveAlong(page, route, 300, getLineLength(route.line), 60);
    await expect(page.getByRole('dialog', { name: 'You’ve arrived' })).toBeVisible();
    await expectNoSeriousViolation(app, 'Arrival sheet');
  });

  test(`camping and club sites have no serious accessibility violation: ${colorScheme}`, async ({
    app,
  }) => {
    const { page } = app;
    await page.emulateMedia({ colorScheme });
    await app.open('/nearby');
    for (const [category, rowText] of [
      ['Camping', 'Campsite'],
      ['Club', 'Club Office Konstanz'],
    ]) {
      await page.getByRole('radio', { name: category, exact: true }).click();
      const row = page.getByTestId('place-row').filter({ hasText: rowText }).first();
      await expect(row).toBeVisible();
      await expectNoSeriousViolation(app, `${category} list`);

      await row.click();
      await expect(page.getByRole('button', { name: /^Website/ })).toBeAttached();
      await expectNoSeriousViolation(app, `${category} sheet`);
      await page.getByRole('button', { name: 'Close', exact: true }).click();
    }
  });
}

test('car mode has no serious accessibility violation', async ({ app }) => {
  const { page } = app;
  await app.open('/car', CONNECTED);
  await expect(page.getByText(/^Nearest/)).toBeVisible();
  await expectNoSeriousViolation(app, 'Car Home');

  await page.getByRole('button', { name: /^Work/ }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expectNoSeriousViolation(app, 'Car Search');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: /^Fuel/ }).click();
  const firstRow = page.getByTestId('car-row').first();
  await expect(firstRow).toBeVisible();
  await expectNoSeriousViolation(app, 'Car fuel list');

  await firstRow.click();
  await expect(page.getByTestId('next-maneuver')).toBeVisible();
  await expectNoSeriousViolation(app, 'Car Navigation');
});
