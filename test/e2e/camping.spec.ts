import { expect, getTownPosition, test, type App } from './support';
import { chooseSearchResult } from './support/planner';

const POSITION = { lat: 47.6633, lng: 9.1753 };

async function openCampingList(app: App) {
  await app.open('/nearby', { position: POSITION });
  await app.page.getByRole('radio', { name: 'Camping' }).click();
}

async function fetchCampsites(request, position = POSITION) {
  const response = await request.get('/camping', { params: { ...position, radiusKm: 50 } });
  return (await response.json()).items;
}

test('the list shows the campsites with the minimum rating and every chosen facility', async ({
  app,
  request,
}) => {
  const { page } = app;
  const expectedNames = (await fetchCampsites(request))
    .filter(({ kind, rating }) => kind === 'CAMPSITE' && rating >= 4)
    .filter(({ facilities }) => facilities.includes('WIFI') && facilities.includes('SHOWERS'))
    .map(({ name }) => name);
  expect(expectedNames.length).toBeGreaterThan(1);
  // Tall enough for the list to render every row.
  await page.setViewportSize({ width: 390, height: 800 + 130 * expectedNames.length });
  await openCampingList(app);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Campsites' }).click();
  await page.getByRole('radio', { name: '4+ stars' }).click();
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).click();
  await page.getByRole('checkbox', { name: 'Showers' }).click();
  await page.getByRole('button', { name: `Show ${expectedNames.length} results` }).click();

  await expect(page.getByTestId('place-row')).toContainText(expectedNames);
  await expect(page.getByTestId('place-row')).toHaveCount(expectedNames.length);
});

test('the camping list searches around another place', async ({ app, request }) => {
  const { page } = app;
  const [nearestSite] = await fetchCampsites(request, getTownPosition('Bregenz'));
  await openCampingList(app);

  await page.getByRole('button', { name: 'Search around another place' }).click();
  await chooseSearchResult(page, 'Bregenz');

  await expect(page.getByTestId('place-row').first()).toContainText(nearestSite.name);
});

test('the map draws only pitches after the list was filtered', async ({ app }) => {
  await openCampingList(app);
  await app.page.getByRole('button', { name: 'Pitches' }).click();

  await app.open('/');
  await app.moveMap(POSITION, 9);

  await expect
    .poll(async () => [
      ...new Set((await app.listMapFeatures('place-pins')).map(({ image }) => image)),
    ])
    .toEqual(['marker-pitch']);
});

test('a campsite found by search becomes a favourite with its rating', async ({ app, request }) => {
  const { page } = app;
  const { name, rating } = (await fetchCampsites(request)).find((site) => site.rating !== null);
  await app.open('/search', { position: POSITION });

  await chooseSearchResult(page, name);
  await expect(page.getByRole('heading', { name: 'Facilities' })).toBeVisible();
  await page.getByRole('button', { name: `Add ${name} to favourites` }).click();
  await app.open('/favourites');

  await expect(page.getByTestId('campsite-rating')).toHaveText(rating.toFixed(1));
});
