import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ApiError, NetworkError } from '@/api/errors';
import { buildRouteRequest } from '@/components/routing/routeRequest';
import type { RouteCalculation, RouteOption } from '@/services/routing';
import { useNavigationStore } from '@/store/navigationStore';
import { useRecentsStore } from '@/store/recentsStore';
import { loadDraft } from '@/store/routeDraftStore';

import { createCalculation, createFakeRouting, createRouteOption } from '../fakes/fakeRouting';
import { createOption } from '../guidance/fixtures';
import { getMapProps, press, renderApp } from '../renderApp';
import { TRIP_STOPS } from './support';

const TOLL = {
  kind: 'SECTION',
  country: 'AT',
  name: null,
  distanceM: 4000,
  price: null,
  isOwned: false,
  validityDays: null,
  tariffDate: null,
} as const;

async function renderOptions(result: Partial<RouteCalculation> | Error = {}) {
  const routing = createFakeRouting();
  if (result instanceof Error) routing.calculateRoutes.mockRejectedValueOnce(result);
  else routing.calculateRoutes.mockResolvedValue(createCalculation(result));
  loadDraft(buildRouteRequest(TRIP_STOPS));
  await renderApp({ url: '/route-options', services: { routing } });
  return routing;
}

function renderOption(overrides: Partial<RouteOption>) {
  return renderOptions({ options: [createRouteOption(overrides)] });
}

test('the energy cost shows its working and which prices it uses', async () => {
  await renderOptions();

  expect(screen.getByText('3 l at €1.750/l · current prices along the route')).toBeOnTheScreen();
});

test('a toll without a tariff never looks toll-free', async () => {
  await renderOption({ tolls: [TOLL], hasUnknownToll: true, isTotalLowerBound: true });

  expect(screen.getByText('from €5.25')).toBeOnTheScreen();
  expect(screen.getByText('Section toll · Austria')).toBeOnTheScreen();
  expect(screen.getByText('Price unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/No tolls/)).toBeNull();
});

test('setting a missing tariff recalculates the routes', async () => {
  const energy = {
    ...createRouteOption().energy!,
    unavailableReason: 'NO_ELECTRICITY_TARIFF' as const,
  };
  const routing = await renderOption({ energy, energyCost: null, totalCost: null });
  expect(screen.getByText('Cost unavailable')).toBeOnTheScreen();

  await press('button', 'Add');
  fireEvent.changeText(screen.getByLabelText('Price per kWh'), '0,49');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]!);
  await act(async () => {});

  expect(routing.calculateRoutes.mock.lastCall![0].electricityTariff).toBe(0.49);
});

test('notices name the option that is not met and the stop in an avoided country', async () => {
  await renderOptions({
    notices: [
      { code: 'TOLLS_NOT_AVOIDED', country: null, stopIndex: null, distanceM: 4000 },
      { code: 'STOP_IN_AVOIDED_COUNTRY', country: 'DE', stopIndex: 1, distanceM: null },
    ],
  });

  expect(screen.getByText('No toll-free route was found. This affects 4.0 km.')).toBeOnTheScreen();
  expect(screen.getByText('“Hagnau” is in a country that you avoid (Germany).')).toBeOnTheScreen();
});

test('warnings list each limit by distance and name the assumed values', async () => {
  const warning = {
    kind: 'HEIGHT_LIMIT',
    limit: 3.2,
    distanceAlongM: 12_000,
    isExceeded: false,
    lat: 47.6,
    lng: 9.3,
  } as const;
  await renderOptions({
    options: [createRouteOption({ warnings: [warning] })],
    vehicle: { heightM: 3, weightT: 3.5, isHeightAssumed: true, isWeightAssumed: false },
  });

  expect(screen.getByText('Height limit 3.2 m')).toBeOnTheScreen();
  expect(screen.getByText('After 12 km')).toBeOnTheScreen();
  expect(screen.getByText(/3 m \(assumed\) and a weight of 3.5 t,/)).toBeOnTheScreen();
});

test('pressing a grey line selects its option', async () => {
  const alternative = createRouteOption({ id: 'option-2', labels: [], durationS: 3000 });
  await renderOptions({ options: [createRouteOption(), alternative] });

  const overlay = getMapProps().overlays.find(
    ({ id }: { id: string }) => id === 'route-alternatives',
  );
  act(() => overlay.onPress(overlay.data.features[0]));

  expect(screen.getByRole('radio', { name: /50 min/, checked: true })).toBeOnTheScreen();
});

test('one tap inserts a station into the leg that passes it', async () => {
  const station = {
    id: 'station-1',
    name: 'Seetank',
    operator: null,
    lat: 47.665,
    lng: 9.25,
    distanceAlongM: 6000,
    distanceFromRouteM: 20,
    legIndex: 0,
    price: 1.759,
    priceUpdatedAt: null,
    isPriceStale: false,
  };
  const routing = await renderOption({ fuelStations: [station], fuelStationCount: 1 });

  await press('button', 'Add Seetank as a stop');

  const { stops } = routing.calculateRoutes.mock.lastCall![0];
  expect(stops.map(({ lng }) => lng)).toEqual([9.17, 9.25, 9.32, 9.69]);
});

test('a refused stop is named, and is not kept as a recent route', async () => {
  await renderOptions(new ApiError(422, 'STOP_FAR_FROM_ROAD', '', 'stops.2'));

  expect(screen.getByText('Check “Lindau”')).toBeOnTheScreen();
  expect(screen.getByText(/too far from a road/)).toBeOnTheScreen();
  expect(useRecentsStore.getState().routes).toEqual([]);
});

test('offline, calculation says that it needs a connection and can be retried', async () => {
  await renderOptions(new NetworkError());
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();

  await press('button', 'Retry');

  expect(screen.getByText('Fastest')).toBeOnTheScreen();
  expect(useRecentsStore.getState().routes).toHaveLength(1);
});

test('Start navigates along the selected option', async () => {
  const route = createRouteOption(
    createOption(TRIP_STOPS, [undefined, 'STOP'], { id: 'option-2', durationS: 3000 }),
  );
  await renderOptions({ options: [createRouteOption(), route] });

  await press('tab', /50 min/);
  await press('button', 'Start');

  expect(screen).toHavePathname('/navigation');
  expect(JSON.stringify(useNavigationStore.getState().guidance)).toContain('option-2');
});
