import { renderHook } from '@testing-library/react-native';
import { screen, within } from 'expo-router/testing-library';

import { buildRouteRequest, NO_AVOID_OPTIONS } from '@/components/routing/routeRequest';
import { chargerFilterStore } from '@/store/chargerFilterStore';
import { HOME_TARGET, setFavourite, useFavourite, WORK_TARGET } from '@/store/favouritesStore';
import { addRecentPlace, addRecentRoute } from '@/store/recentsStore';
import { saveRoute } from '@/store/savedRoutesStore';
import { saveVehicle } from '@/store/vehiclesStore';

import { createSearchResult } from '../fakes/fakeRouting';
import { createFuelApi, createFuelPrice, createFuelStation } from '../fakes/fuelFixtures';
import { toLatLng } from '../guidance/fixtures';
import { press } from '../renderApp';
import { listRemainingStops, renderCarApp } from './carHarness';

const createStop = (label: string, northM = 2000) => ({ label, ...toLatLng([0, northM]) });
const addFavourite = (label: string) =>
  setFavourite({ targetType: 'ADDRESS', targetId: label, ...createStop(label) }, true);

test('one tap starts navigation to Home', async () => {
  const car = await renderCarApp();
  await car.applyChange(() => setFavourite({ ...HOME_TARGET, ...createStop('Home') }, true));
  await press('button', /^Home/);
  await car.emitFirstFix();
  expect(screen).toHavePathname('/car/navigation');
  expect(listRemainingStops()).toEqual(['Home']);
});

test('an unset Work tile saves the chosen place', async () => {
  const car = await renderCarApp();
  await car.applyChange(() => addRecentPlace(createSearchResult()));
  await press('button', /^Work/);
  await press('button', /^Lindau/);
  expect(screen).toHavePathname('/car');
  const { result } = renderHook(() => useFavourite(WORK_TARGET));
  expect(result.current).toMatchObject({ label: 'Work', address: 'Lindau', lat: 47.55 });
});

test('two taps start navigation to a favourite', async () => {
  const car = await renderCarApp();
  await car.applyChange(() => addFavourite('Lido'));
  await press('button', /^Favourites/);
  await press('button', /^Lido/);
  await car.emitFirstFix();
  expect(listRemainingStops()).toEqual(['Lido']);
});

test('the favourites list has 12 items and keeps room for saved routes', async () => {
  const car = await renderCarApp();
  await car.applyChange(() => {
    for (let index = 0; index < 15; index++) addFavourite(`Place ${index}`);
    saveRoute({ name: 'Tour', request: buildRouteRequest([createStop('A', 0), createStop('B')]) });
  });
  await press('button', /^Favourites/);
  expect(screen.getAllByTestId('car-row')).toHaveLength(12);
  expect(screen.getByText('Tour')).toBeOnTheScreen();
});

test('a recent route starts at the current position with its stops and options', async () => {
  const car = await renderCarApp();
  const stops = [createStop('Start', -9000), createStop('Lido', 1000), createStop('Lindau')];
  const avoidOptions = { ...NO_AVOID_OPTIONS, avoidTolls: true };
  await car.applyChange(() =>
    addRecentRoute(buildRouteRequest(stops, { type: 'MOTORHOME' }, avoidOptions)),
  );
  await press('button', /^Recent routes/);
  await press('button', /^Lindau/);
  await car.emitFirstFix();
  expect(car.session.listRequestedStops()).toEqual([['Lido', 'Lindau']]);
  expect(car.session.calculateRoutes.mock.calls[0]![0]).toMatchObject({
    profile: { type: 'MOTORHOME' },
    avoidTolls: true,
  });
});

test('the fuel list has at most 12 stations', async () => {
  const stations = Array.from({ length: 20 }, (_, index) => createFuelStation({ id: `${index}` }));
  await renderCarApp({ api: createFuelApi(stations) });
  await press('button', /^Fuel/);
  expect(screen.getAllByTestId('car-row')).toHaveLength(12);
});

test('the fuel list shows the price of the vehicle’s fuel', async () => {
  const prices = [createFuelPrice(), createFuelPrice({ fuelType: 'DIESEL', pricePerUnit: 1.549 })];
  const car = await renderCarApp({ api: createFuelApi([createFuelStation({ prices })]) });
  await car.applyChange(() =>
    saveVehicle({ id: 'van', name: 'Van', profile: { type: 'CAR', fuelType: 'DIESEL' } }),
  );
  await press('button', /^Fuel/);
  expect(car.api.getRequests('/fuel').at(-1)!.query.get('fuelType')).toBe('DIESEL');
  expect(within(screen.getByTestId('car-row')).getByTestId('price')).toHaveTextContent('1.54⁹');
});

test('the fuel list can be sorted by distance', async () => {
  const car = await renderCarApp({ api: createFuelApi([createFuelStation()]) });
  await press('button', /^Fuel/);
  await press('button', 'Show nearest');
  expect(car.api.getRequests('/fuel').at(-1)!.query.get('sort')).toBe('distance');
});

test('an empty fuel list offers a wider search', async () => {
  const car = await renderCarApp({ api: createFuelApi([]) });
  await press('button', /^Fuel/);
  await press('button', /^Search within 50/);
  expect(car.api.getRequests('/fuel').at(-1)!.query.get('radiusKm')).toBe('50');
});

test('a station list asks for the location permission', async () => {
  await renderCarApp({ permission: 'denied' });
  await press('button', /^Fuel/);
  expect(screen.getByText('Your position is needed')).toBeOnTheScreen();
});

test('the charger list uses the saved filters', async () => {
  const car = await renderCarApp();
  await car.applyChange(() =>
    chargerFilterStore.setFilters({ minPowerKw: 50, plugTypes: ['CCS'] }),
  );
  await press('button', /^Charging/);
  const { query } = car.api.getRequests('/chargers').at(-1)!;
  expect([query.get('minPowerKw'), query.get('plugType')]).toEqual(['50', 'CCS']);
});
