import { test } from '../e2e/support';

const VIEWS = [
  { name: 'region', center: { lat: 47.62, lng: 9.38 }, zoom: 8.6 },
  { name: 'towns', center: { lat: 47.68, lng: 9.21 }, zoom: 11.3 },
  { name: 'district', center: { lat: 47.665, lng: 9.178 }, zoom: 13.6 },
  { name: 'streets', center: { lat: 47.668, lng: 9.179 }, zoom: 16 },
];

test('basemap at several zooms', async ({ app }) => {
  await app.open();
  for (const { name, center, zoom } of VIEWS) {
    await app.moveMap(center, zoom);
    await app.takeScreenshot(`basemap-${name}`);
  }
});
