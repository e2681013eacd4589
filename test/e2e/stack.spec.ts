import { expect, test } from './support';

test('the map draws the local basemap of the demo region', async ({ app }) => {
  await app.open();
  await app.moveMap({ lat: 47.688, lng: 9.24 }, 11);

  await expect
    .poll(() => app.listMapFeatures('basemap-road-ferry-line'))
    .toContainEqual(expect.objectContaining({ name: 'Autofähre Konstanz–Meersburg' }));
});
