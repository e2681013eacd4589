import { expect, test } from './support';

test('the map draws the local basemap of the demo region', async ({ app }) => {
  await app.open();
  await app.moveMap({ lat: 47.669, lng: 9.179 }, 11);

  await expect
    .poll(() => app.listMapFeatures('basemap-place-city-symbol'))
    .toContainEqual(expect.objectContaining({ name: 'Konstanz' }));
});
