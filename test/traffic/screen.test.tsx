import { screen } from 'expo-router/testing-library';

import { usePlannedRouteStore } from '@/store/trafficStore';

import { createErrorResponse, FakeApi } from '../fakes/fakeApi';
import { createFakeRouting, createRouteOption } from '../fakes/fakeRouting';
import { getMapProps, press, renderApp } from '../renderApp';
import { createIncident } from './fixtures';

const START = { label: 'Konstanz', lat: 47.66, lng: 9.17 };
const DESTINATION = { label: 'Lindau', lat: 47.55, lng: 9.69 };
const ACCIDENT = createIncident({ id: 'a', kind: 'ACCIDENT', title: 'Accident', ...DESTINATION });

async function renderRouteTraffic() {
  const traffic = { trafficDelayS: 0, flow: [], incidents: [createIncident(START), ACCIDENT] };
  const routing = createFakeRouting();
  routing.getRouteTraffic.mockResolvedValue(traffic);
  const route = { option: createRouteOption(traffic), stops: [START, DESTINATION] };
  usePlannedRouteStore.setState({ route });
  await renderApp({ url: '/traffic', services: { routing } });
}

function createNearbyApi(items) {
  return new FakeApi()
    .on('get', '/coverage', () => ({
      bounds: { west: 9, south: 47, east: 10, north: 48 },
      center: START,
      isDemo: false,
      attributions: [],
    }))
    .on('get', '/traffic', () => ({ items, nextCursor: null }));
}

const renderNearby = (api: FakeApi) => renderApp({ url: '/traffic', api, permission: 'denied' });

test('near start lists only the incidents within the radius', async () => {
  await renderRouteTraffic();
  await press('radio', 'Near start');
  expect(screen.getByText('Traffic jam')).toBeOnTheScreen();
  expect(screen.queryByText('Accident')).toBeNull();
});

test('pressing an incident centres the map on it', async () => {
  await renderRouteTraffic();
  await press('button', /Accident/);
  expect(getMapProps().camera.center).toEqual({ lat: DESTINATION.lat, lng: DESTINATION.lng });
});

test('without a route, incidents within 20 km are listed and future ones show their start', async () => {
  const api = createNearbyApi([{ ...ACCIDENT, distanceM: 900, startsAt: '2099-05-04T12:00:00Z' }]);
  await renderNearby(api);
  expect(api.getRequests('/traffic')[0]!.query.get('radiusKm')).toBe('20');
  expect(screen.getByText(/^Starts .*2099/)).toBeOnTheScreen();
});

test('a failed request is not shown as an empty list', async () => {
  await renderNearby(
    createNearbyApi([]).on('get', '/traffic', () => createErrorResponse(422, 'X')),
  );
  expect(screen.queryByText('No incidents reported')).toBeNull();
  expect(screen.getByRole('button', { name: /again|retry/i })).toBeOnTheScreen();
});
