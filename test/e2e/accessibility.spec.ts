import AxeBuilder from '@axe-core/playwright';

import { expect, test, type App } from './support';
import { openTab } from './support/accounts';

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
}
