import { screen } from 'expo-router/testing-library';

import { TEST_POSITION } from '../fakes/fakeServices';
import { getMapProps, renderApp } from '../renderApp';

test('the app opens on the map at the current position', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(getMapProps().camera.center).toEqual(TEST_POSITION);
});

test('an unknown link offers the map', async () => {
  await renderApp({ url: '/no/such/screen' });

  expect(screen.getByRole('button', { name: 'Open the map' })).toBeOnTheScreen();
});
