import { test } from '../e2e/support';

test('best value and price history', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby');
  await page.getByRole('button', { name: /^(Sort by|Sortieren nach)/ }).click();
  await page.getByRole('radio', { name: /^(Best value|Gesamtkosten)$/ }).click();
  const badge = page.getByText(/^(Saves|Spart) /).first();
  await badge.waitFor();
  await app.takeScreenshot('best-value-list');

  await badge.click();
  await app.expandSheet();
  await page.getByRole('slider').waitFor();
  await app.takeScreenshot('price-history');

  await page.getByRole('radio', { name: /^90/ }).click();
  await page.getByRole('button', { name: /nearest station|nächsten Tankstelle/ }).click();
  await app.takeScreenshot('best-value-calculation');
});
