import type { Page } from '@playwright/test';

import { expect, test } from './support';

const POSITION = { lat: 47.6633, lng: 9.1753 };

/** The displayed prices from top to bottom; a recycling list keeps its rows in any DOM order. */
async function readPrices(page: Page) {
  const rows = await page.getByTestId('place-row').evaluateAll((elements) =>
    elements.map((row) => ({
      top: row.getBoundingClientRect().top,
      label: row.querySelector('[data-testid=price]')?.getAttribute('aria-label'),
    })),
  );
  return rows
    .sort((first, second) => first.top - second.top)
    .map(({ label }) => Number(label?.match(/\d\.\d{3}/)?.[0]));
}

test('acceptance check 1: the fuel list sorts by E10 price', async ({ app, request }) => {
  const { page } = app;
  await app.open('/', { position: POSITION });
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await expect(page.getByRole('button', { name: 'Fuel type: Super E10' })).toBeVisible();
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Price' }).click();

  const response = await request.get('/fuel', {
    params: { ...POSITION, radiusKm: 10, limit: 200 },
  });
  const stations = (await response.json()).items;
  const expectedPrices = stations
    .flatMap(({ prices }) => prices.filter(({ fuelType }) => fuelType === 'E10'))
    .map(({ pricePerUnit }) => pricePerUnit)
    .sort((first, second) => first - second);
  expect(expectedPrices.length, 'some stations lack E10').toBeLessThan(stations.length);

  // A tall window renders every row.
  await page.setViewportSize({ width: 390, height: 4000 });
  await expect.poll(() => readPrices(page)).toEqual(expectedPrices);
});

test('a pin opens the station with its prices', async ({ app, request }) => {
  await app.open('/', { position: POSITION });
  const response = await request.get('/fuel', {
    params: { ...POSITION, radiusKm: 2, fuelType: 'E10', sort: 'price' },
  });
  const [station] = (await response.json()).items;
  // The basemap replaces the plain first style, and a press during that change hits nothing.
  await app.page.waitForFunction(() =>
    Boolean(globalThis.wayfill?.getMap()?.getLayer('basemap-road-primary-line')),
  );
  await expect.poll(() => app.listMapFeatures('place-pins')).not.toEqual([]);
  // Demo prices vary with the time, so at a lower zoom a neighbour's pin can win the collision.
  await app.moveMap(station, 16);
  await expect
    .poll(() => app.listMapFeatures('place-pins'))
    .toContainEqual(expect.objectContaining({ id: station.id }));

  await app.pressMap(station);

  const sheet = app.page.getByRole('dialog', { name: station.name });
  await expect(sheet).toContainText(station.address);
  await expect(sheet.getByTestId('price')).toHaveCount(station.prices.length);
});

test('filters and the cached list survive an offline start at another position', async ({
  app,
}) => {
  const { page } = app;
  await app.open('/nearby', { position: POSITION });
  await page.getByRole('button', { name: 'Fuel type: Super E10' }).click();
  await page.getByRole('radio', { name: 'Diesel' }).click();
  // The cache is written with a delay; this matches the key of the diesel list.
  await page.waitForFunction(() =>
    localStorage.getItem('query-cache')?.includes('"DIESEL"},"radiusKm"'),
  );

  await app.goOffline();
  await app.open('/nearby', { position: { lat: POSITION.lat + 0.005, lng: POSITION.lng } });

  await expect(page.getByRole('button', { name: 'Fuel type: Diesel' })).toBeVisible();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
  await expect(page.getByTestId('place-row').first()).toBeVisible();
});

test('the list can be centred on a searched place', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby', { position: POSITION });

  await page.getByRole('button', { name: 'Search around another place' }).click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Bregenz');
  await page
    .getByRole('button', { name: /^Bregenz/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Remove filter Bregenz' })).toBeVisible();
  await expect(page.getByTestId('place-row').filter({ hasText: 'Bregenz' }).first()).toBeVisible();
});

test('the operator sheet returns to the filter sheet, which can be reopened', async ({ app }) => {
  const { page } = app;
  const filterSheet = page.getByRole('dialog', { name: 'Filters' });
  await app.open('/nearby', { position: POSITION });
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: /^Operators/ }).click();
  await page.getByRole('textbox', { name: 'Search operators' }).fill('rapi');
  await page.getByRole('checkbox', { name: /Rapido/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog', { name: 'Operators' })).toHaveCount(0);

  // The backdrop.
  await page.mouse.click(20, 20);
  await expect(filterSheet).toHaveCount(0);
  await page.getByRole('button', { name: 'Filters, 1 active' }).click();

  await expect(filterSheet.getByRole('button', { name: /^Operators/ })).toContainText('Rapido');
});

test('Navigate shows a route with its duration and distance', async ({ app }) => {
  const { page } = app;
  await app.open('/nearby', { position: POSITION });
  await page.getByTestId('place-row').first().click();

  await page.getByRole('button', { name: 'Navigate' }).click();

  await expect(page).toHaveURL(/\/navigation/);
  await expect(
    page
      .getByText(/\d+\smin/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expect(
    page
      .getByText(/\d\skm/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
