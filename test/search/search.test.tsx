import { act, screen } from 'expo-router/testing-library';

import { NetworkError } from '@/api/errors';
import { usePlaceStore } from '@/store/placeStore';
import { addRecentPlace, useRecentsStore } from '@/store/recentsStore';

import { createFakeRouting, createSearchResult } from '../fakes/fakeRouting';
import { getMapProps, press, renderApp } from '../renderApp';
import { typeSearchText } from '../routing/support';

const TOWN = createSearchResult({ name: 'Lindau' });
const STATION = createSearchResult({ id: 'station-1', kind: 'FUEL', name: 'Seetank Lindau' });
const STREET = createSearchResult({ kind: 'STREET', name: 'Lindauer Straße' });

async function renderSearch() {
  const routing = createFakeRouting([TOWN, STATION, STREET]);
  await renderApp({ url: '/search', services: { routing } });
  return routing;
}

test('results are grouped by kind, with the best match first', async () => {
  await renderSearch();

  await typeSearchText('lind');

  expect(screen.getAllByText(/Lindau|Places|stations/).map(({ props }) => props.children)).toEqual([
    'Places and addresses',
    'Lindau',
    'Lindauer Straße',
    'Fuel stations',
    'Seetank Lindau',
  ]);
});

test('choosing a station opens its sheet and keeps it as a recent search', async () => {
  await renderSearch();

  await typeSearchText('seetank');
  await press('button', /Seetank/);

  expect(usePlaceStore.getState().selectedPlace).toMatchObject({
    targetType: 'FUEL',
    targetId: 'station-1',
  });
  expect(useRecentsStore.getState().places).toEqual([STATION]);
});

test('text without a match says so', async () => {
  await renderSearch();

  await typeSearchText('xyz');

  expect(screen.getByText('Nothing found for “xyz”')).toBeOnTheScreen();
});

test('offline, matching recent searches remain available', async () => {
  addRecentPlace(createSearchResult({ name: 'Überlingen' }));
  const routing = await renderSearch();
  routing.searchPlaces.mockRejectedValue(new NetworkError());

  await typeSearchText('uberl');

  expect(screen.getByRole('button', { name: /Überlingen/ })).toBeOnTheScreen();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a long press on the map opens the pressed position under its address', async () => {
  await renderApp();

  await act(async () => getMapProps().onLongPress({ lat: 47.7, lng: 9.2 }));

  expect(usePlaceStore.getState().selectedPlace).toMatchObject({
    label: 'Seestraße 1',
    lat: 47.7,
    lng: 9.2,
  });
});
