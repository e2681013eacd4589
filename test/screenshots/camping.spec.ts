import { test, type App } from '../e2e/support';
import { getStrings } from './strings';

const CLOSE = /^(Close|Schließen)$/;

async function captureCategory(app: App, name: string, label: string, filterLabel: string) {
  const { page } = app;
  await app.open('/nearby');
  await page.getByRole('radio', { name: label, exact: true }).click();
  await page.getByRole('button', { name: filterLabel, exact: true }).waitFor();
  await app.takeScreenshot(`${name}-list`);

  await page.getByTestId('place-row').first().click();
  await app.takeScreenshot(`${name}-sheet`);
  await app.expandSheet();
  await app.takeScreenshot(`${name}-sheet-expanded`);
  await page.getByRole('dialog').getByRole('button', { name: /favo/i }).click();
  await page.getByRole('button', { name: CLOSE }).click();

  await page.getByRole('tab').first().click();
  await app.moveMap({ lat: 47.6633, lng: 9.1753 }, 9);
  await app.takeScreenshot(`${name}-map`);

  await page.getByRole('tab').nth(1).click();
  await page.getByRole('button', { name: filterLabel, exact: true }).click();
  await page
    .getByRole('button', { name: /^Filters?, / })
    .last()
    .click();
  await app.takeScreenshot(`${name}-filters`);
}

test('camping and club sites', async ({ app, locale }) => {
  const { camping, clubSites } = getStrings(locale);
  await captureCategory(app, 'camping', camping.name, camping.filters.kinds.PITCH);
  await captureCategory(app, 'club', clubSites.name, clubSites.kinds.BRANCH);

  await app.open('/favourites');
  await app.page.getByTestId('campsite-rating').waitFor();
  await app.takeScreenshot('camping-favourites');
});
