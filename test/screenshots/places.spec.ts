import { expect, test } from '../e2e/support';

const TAB_NEARBY = 1;

test('Map Home', async ({ app }) => {
  await app.open();
  await app.waitForMap();
  await app.takeScreenshot('map-home');

  await app.page.getByTestId('price').click();
  await expect(app.page.getByRole('dialog')).toBeInViewport();
  await app.takeScreenshot('map-station');
  await app.page.getByRole('button', { name: /^(Close|Schließen)$/ }).click();

  await app.moveMap({ lat: 47.62, lng: 9.38 }, 8.6);
  await app.takeScreenshot('map-clusters');

  await app.rotate();
  await app.moveMap({ lat: 47.665, lng: 9.178 }, 12);
  await app.takeScreenshot('map-landscape');
});

test('Fuel List', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby');
  await page.getByTestId('place-row').first().getByRole('button').last().click();
  await app.takeScreenshot('fuel-list');

  await page.getByTestId('place-row').nth(1).click();
  await app.takeScreenshot('fuel-station');
  await app.expandSheet();
  await app.takeScreenshot('fuel-station-expanded');
  await page.getByRole('button', { name: /^(Close|Schließen)$/ }).click();

  await page.getByRole('button', { name: /^Filters?$/ }).click();
  await page.getByRole('switch').first().click();
  await app.takeScreenshot('fuel-filters');

  await page.getByRole('button', { name: /^(Operators|Betreiber)/ }).click();
  await page.getByRole('checkbox').first().click();
  await app.takeScreenshot('fuel-operators');
});

test('offline and without location', async ({ app }) => {
  const { page } = app;
  await app.open('/', { permission: 'denied' });
  await app.waitForMap();
  await app.takeScreenshot('map-location-denied');
  await page.getByRole('tab').nth(TAB_NEARBY).click();
  await app.takeScreenshot('fuel-list-location-denied');

  await page.getByRole('button', { name: /^(Show on map|Auf der Karte anzeigen)$/ }).click();
  await app.takeScreenshot('fuel-list-map');

  await app.open('/nearby', { permission: 'granted', position: { lat: 49, lng: 9 } });
  await app.takeScreenshot('fuel-list-empty');

  await app.goOffline();
  await app.open('/nearby', { permission: 'denied' });
  await app.takeScreenshot('fuel-list-offline');
  await app.open('/nearby', { permission: 'granted', position: { lat: 48.5, lng: 9 } });
  await app.takeScreenshot('fuel-list-error');
});
