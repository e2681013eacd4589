import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openRouteInPlanner } from '@/components/routing/openRoute';
import { buildRouteRequest } from '@/components/routing/routeRequest';
import { loadDraft } from '@/store/routeDraftStore';
import { savedRoutes, saveRoute } from '@/store/savedRoutesStore';
import { saveVehicle, updateVehicleSettings } from '@/store/vehiclesStore';

import { TEST_POSITION } from '../fakes/fakeServices';
import { advanceTime, press, renderApp } from '../renderApp';
import { TRIP_STOPS, typeSearchText } from './support';

function listStopLabels() {
  return screen
    .getAllByRole('button', { name: /^(Start|Stop \d+|Destination):/ })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

async function renderPlanner(stops = TRIP_STOPS) {
  loadDraft(buildRouteRequest(stops));
  return renderApp({ url: '/route' });
}

test('Calculate sends the stops, the default vehicle, avoid options and settings', async () => {
  const profile = { type: 'CAR', fuelType: 'DIESEL', consumptionPer100: 6 } as const;
  saveVehicle({ id: 'golf', name: 'Golf', profile });
  updateVehicleSettings({ ownedVignettes: ['CH'] });
  const { services } = await renderApp({ url: '/route' });
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();

  await press('button', /^Destination:/);
  await typeSearchText('lind');
  await press('button', /Lindau/);
  await press('checkbox', 'Tolls');
  await press('button', 'Countries…');
  await press('checkbox', 'Austria');
  await press('button', 'Done');
  await press('button', 'Calculate');

  expect(services.routing.calculateRoutes).toHaveBeenCalledTimes(1);
  expect(services.routing.calculateRoutes.mock.calls[0]![0]).toMatchObject({
    stops: [TEST_POSITION, { lat: 47.55, lng: 9.69 }],
    profile,
    avoidTolls: true,
    avoidCountries: ['AT'],
    ownedVignettes: ['CH'],
  });
});

test('swapping reverses the stops', async () => {
  await renderPlanner();

  await press('button', 'Swap start and destination');

  expect(listStopLabels()).toEqual(['Start: Lindau', 'Stop 1: Hagnau', 'Destination: Konstanz']);
});

test('a screen reader moves a stop with the actions of its handle', async () => {
  await renderPlanner();

  fireEvent(screen.getByRole('button', { name: 'Reorder Stop 1' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(listStopLabels()).toEqual(['Start: Hagnau', 'Stop 1: Konstanz', 'Destination: Lindau']);
});

test('removing a stop can be undone', async () => {
  await renderPlanner();

  await press('button', 'Remove Hagnau');
  expect(listStopLabels()).toHaveLength(2);
  await press('button', 'Undo');

  expect(listStopLabels()).toContain('Stop 1: Hagnau');
});

test('a route with twelve stops takes no further stop', async () => {
  await renderPlanner(
    Array.from({ length: 12 }, (_, index) => ({ label: `P${index}`, lat: 47, lng: index })),
  );

  expect(screen.getByRole('button', { name: 'Add stop' })).toBeDisabled();
});

test('a cyclist is not offered toll, vignette and ferry options', async () => {
  await renderPlanner();

  await press('radio', 'Bicycle');

  expect(screen.queryByRole('checkbox', { name: /Tolls|Vignettes|Ferries/ })).toBeNull();
  expect(screen.getByRole('checkbox', { name: 'Tunnels' })).toBeOnTheScreen();
});

test('saving an opened saved route updates it instead of adding a copy', async () => {
  const route = saveRoute({ name: 'Lake tour', request: buildRouteRequest(TRIP_STOPS) });
  await renderApp();
  act(() => openRouteInPlanner(route.request, route.id));
  await advanceTime();

  await press('checkbox', 'Ferries');
  await press('button', 'Calculate');
  await press('button', 'Save');
  await press('button', 'Save changes');

  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  expect(JSON.stringify(savedRoutes.getReplica()).match(/Lake tour/g)).toHaveLength(1);
});
