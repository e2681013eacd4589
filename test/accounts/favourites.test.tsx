import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useLocationStore } from '@/store/locationStore';

import { createErrorResponse, FakeApi } from '../fakes/fakeApi';
import { createFuelApi, createFuelStation } from '../fakes/fuelFixtures';
import { advanceTime, renderApp } from '../renderApp';
import { BAKERY, enterText, openRoute, pressButton, starPlace } from './accountApi';

test('undo restores a deleted favourite with its new name', async () => {
  await renderApp({ url: '/favourites' });
  await starPlace();
  await pressButton('Options for Bakery');
  await pressButton('Rename');
  await enterText('Name', ' Breakfast ');
  await pressButton('Save');
  await pressButton('Options for Breakfast');
  await pressButton('Delete');
  expect(screen.getByText('No favourite places yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Options for Breakfast' })).toBeOnTheScreen();
});

test('a blank name cannot be saved', async () => {
  await renderApp({ url: '/favourites' });
  await starPlace();
  await pressButton('Options for Bakery');
  await pressButton('Rename');

  await enterText('Name', '  ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a station that the server no longer lists stays in the list', async () => {
  const api = new FakeApi().on('get', '/fuel/{id}', () => createErrorResponse(404, 'NOT_FOUND'));
  await renderApp({ url: '/favourites', api });

  await starPlace({ ...BAKERY, targetType: 'FUEL', label: 'Old station' });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(screen.getByText('Old station')).toBeOnTheScreen();
});

test('returning to the tab requests current prices', async () => {
  const station = createFuelStation();
  const api = createFuelApi([station]);
  await renderApp({ url: '/favourites', api });
  await starPlace({ ...BAKERY, targetType: 'FUEL', targetId: station.id });
  await openRoute('/more');
  await advanceTime(120_000);

  await openRoute('/favourites');

  expect(api.getRequests(`/fuel/${station.id}`)).toHaveLength(2);
});

test('Home is chosen in Search', async () => {
  await renderApp({ url: '/favourites' });

  await pressButton(/^Home/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'Lindau');
  await screen.findByText('Lindau');
  await pressButton(/Lindau/);

  expect(screen.getByRole('button', { name: 'Navigate to Home' })).toBeOnTheScreen();
});

test('navigating to a favourite requests a route to it', async () => {
  const { services } = await renderApp({ url: '/favourites' });
  await starPlace();

  await pressButton('Navigate to Bakery');
  act(() =>
    services.tracking.emitPosition({
      ...useLocationStore.getState().position,
      timestamp: Date.now(),
    }),
  );
  await advanceTime();

  const [request] = services.routing.calculateRoutes.mock.calls[0];
  expect(request.stops.at(-1)).toEqual({ label: 'Bakery', lat: BAKERY.lat, lng: BAKERY.lng });
});
