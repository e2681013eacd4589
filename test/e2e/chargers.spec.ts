import { expect, getTownPosition, test, type App } from './support';

const POSITION = { lat: 47.6633, lng: 9.1753 };

async function openChargerList(app: App) {
  await app.open('/nearby', { position: POSITION });
  await app.page.getByRole('radio', { name: 'Charging' }).click();
}

test('acceptance check 2: every row has a CCS connector of at least 150 kW', async ({
  app,
  request,
}) => {
  const { page } = app;
  const response = await request.get('/chargers', { params: { ...POSITION, limit: 200 } });
  const { items: stations } = await response.json();
  const expectedTitles = stations
    .filter(({ connectors }) =>
      connectors.some(({ plugType, powerKw }) => plugType === 'CCS' && powerKw >= 150),
    )
    .map(({ title }) => title);
  expect(expectedTitles.length).toBeGreaterThan(2);
  expect(expectedTitles.length).toBeLessThan(stations.length);
  // Tall enough for the list to render every row.
  await page.setViewportSize({ width: 390, height: 400 + 130 * expectedTitles.length });
  await openChargerList(app);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: /^150\skW$/ }).click();
  await page.getByRole('checkbox', { name: 'CCS' }).click();
  await page.getByRole('button', { name: `Show ${expectedTitles.length} results` }).click();

  const rows = page.getByTestId('place-row');
  await expect(rows).toContainText(expectedTitles);
  await expect(rows.filter({ hasText: /(150|300)\skW.*CCS/ })).toHaveCount(expectedTitles.length);
  await expect(rows).toHaveCount(expectedTitles.length);
});

test('charger filters survive a restart and apply to the map', async ({ app }) => {
  const { page } = app;
  await openChargerList(app);
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: /^300\skW$/ }).click();
  await page.getByRole('button', { name: /^Show \d+ results$/ }).click();

  await app.open('/');
  await app.moveMap(getTownPosition('Konstanz'), 11);

  await expect
    .poll(async () => [
      ...new Set((await app.listMapFeatures('place-pins')).map(({ label }) => label)),
    ])
    .toEqual([expect.stringMatching(/^300\skW$/)]);
});

test('a charger found by search becomes a favourite that opens its connectors', async ({
  app,
  request,
}) => {
  const { page } = app;
  const response = await request.get('/chargers', { params: { ...POSITION, minPowerKw: 300 } });
  const [{ title }] = (await response.json()).items;
  await app.open('/search', { position: POSITION });

  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: title }).first().click();
  await page.getByRole('button', { name: `Add ${title} to favourites` }).click();
  await app.open('/favourites');
  await page.getByText(title).click();

  await expect(page.getByTestId('connector-row')).toContainText([/300\skW.*CCS/]);
});

test('the chargers along a route respect the charger filters', async ({ request }) => {
  const stops = ['Singen', 'Überlingen'].map(getTownPosition);
  const calculateChargers = async (chargerFilters) => {
    const response = await request.post('/routes/calculate', {
      data: { stops, profile: { type: 'CAR' }, singleOption: true, chargerFilters },
    });
    return (await response.json()).options[0].chargers;
  };

  const allChargers = await calculateChargers({});
  const fastChargers = await calculateChargers({ minPowerKw: 150 });

  expect(fastChargers.length).toBeGreaterThan(0);
  expect(fastChargers).toEqual(allChargers.filter(({ maxPowerKw }) => maxPowerKw >= 150));
});
