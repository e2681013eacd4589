import { test } from '../e2e/support';

const CLOSE = /^(Close|Schließen)$/;

test('chargers', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby');
  await page.getByRole('radio', { name: /^(Charging|Laden)$/ }).click();
  await page.getByTestId('charger-power').first().waitFor();
  await app.takeScreenshot('charger-list');

  await page.getByTestId('place-row').filter({ hasText: 'Amperia' }).first().click();
  await app.takeScreenshot('charger-station');
  await app.expandSheet();
  await app.takeScreenshot('charger-station-expanded');
  await page.getByRole('button', { name: CLOSE }).click();

  await page.getByRole('button', { name: /^Filters?$/ }).click();
  await page.getByRole('radio', { name: /^150\skW$/ }).click();
  await page.getByRole('checkbox', { name: 'CCS' }).click();
  await app.takeScreenshot('charger-filters');
  await page.getByRole('button', { name: CLOSE }).click();
  await app.takeScreenshot('charger-list-filtered');

  await page
    .getByRole('button', { name: /150\skW/ })
    .first()
    .click();
  await page.getByRole('button', { name: /CCS/ }).first().click();
  await page.getByRole('tab').first().click();
  await app.moveMap({ lat: 47.6633, lng: 9.1753 }, 13);
  await app.takeScreenshot('charger-map');
  await app.moveMap({ lat: 47.62, lng: 9.38 }, 8.2);
  await app.takeScreenshot('charger-map-clusters');
});
