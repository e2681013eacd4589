import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { NetworkError } from '@/api/errors';
import type { MapOverlay } from '@/services/mapView';
import { useFavourites } from '@/store/favouritesStore';
import { NO_SESSION, useNavigationStore } from '@/store/navigationStore';
import { useSavedSessionStore } from '@/store/savedSessionStore';

import { createSearchResult } from '../fakes/fakeRouting';
import { toLatLng, type Offset } from '../guidance/fixtures';
import { advanceTime, getMapProps, renderApp } from '../renderApp';
import {
  createSessionHarness,
  getGuidance,
  PREFERENCES,
  ROUTE,
  ROUTE_WITH_STOP,
} from './sessionHarness';

let session: ReturnType<typeof createSessionHarness>;

async function openNavigation(route: Parameters<typeof session.startRoute> = [], options = {}) {
  const { services } = await renderApp({ url: '/more', ...options });
  session = createSessionHarness(services);
  await act(async () => {
    await session.startRoute(...route);
    router.navigate('/navigation');
  });
  await advanceTime(50);
}

const drive = (...path: Offset[]) => act(() => session.drive(...path));
async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

afterEach(() => act(async () => session.controller.end()));

test('shows the maneuver, the remaining trip, the speed and the limit', async () => {
  await openNavigation([ROUTE, { speedLimits: [{ startIndex: 0, endIndex: 1, limitKmh: 50 }] }]);
  await drive([0, 0], [0, 200]);
  expect(screen.getByTestId('next-maneuver')).toHaveTextContent('800 mSeestraße');
  expect(screen.getByTestId('trip-bar')).toHaveTextContent(/6 min · 3.8\skm/);
  expect(screen.getByLabelText(/^Speed limit: 50/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Your speed: 72\skm\/h, above the limit/)).toBeOnTheScreen();
});

test('location updates do not send the whole route to the map again', async () => {
  await openNavigation();
  const getRouteData = () =>
    getMapProps().overlays.find(({ id }: MapOverlay) => id === 'navigation-route').data;
  const initialData = getRouteData();
  await drive([0, 0], [0, 1000], [1500, 1000]);
  expect(getRouteData()).toBe(initialData);
});

test('the map layers are valid', async () => {
  await openNavigation();
  const overlays: MapOverlay[] = getMapProps().overlays;
  const style = {
    version: 8,
    sources: Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: overlays.flatMap(({ id, layers }) => layers.map((layer) => ({ ...layer, source: id }))),
  };
  expect(validateStyleMin(style as never)).toEqual([]);
});

test('panning releases the camera until Re-centre is pressed', async () => {
  await openNavigation();
  act(() => getMapProps().onGestureStart());
  const releasedCamera = getMapProps().camera;
  await drive([0, 0], [0, 1000], [100, 1000]);
  expect(getMapProps().camera).toBe(releasedCamera);
  await pressButton('Re-centre');
  expect(getMapProps().camera.bearing).toBeCloseTo(90, 0);
  expect(getMapProps().camera.zoom).toBeLessThan(releasedCamera.zoom);
});

test('offline, a notice explains why there is no new route', async () => {
  await openNavigation();
  session.calculateRoutes.mockRejectedValue(new NetworkError());
  await act(() => session.holdPosition([200, 0], 6));
  expect(screen.getByText('Offline. Keeping the previous route.')).toBeOnTheScreen();
});

test('one tap skips the next stop', async () => {
  await openNavigation([ROUTE_WITH_STOP]);
  await drive([0, 0], [0, 100]);
  await pressButton('Skip Stop 1');
  expect(session.listRequestedStops()).toEqual([['Destination']]);
  expect(screen.queryByText('Stop 1')).toBeNull();
});

describe('stations ahead', () => {
  const createStation = (name: string, y: number) => ({
    id: name,
    name,
    operator: null,
    ...toLatLng([40, y]),
    distanceAlongM: y,
    distanceFromRouteM: 40,
    legIndex: 0,
  });
  const price = { price: 1.759, priceUpdatedAt: null, isPriceStale: false };
  const stations = {
    fuelStations: [
      { ...createStation('Passed', 50), ...price },
      { ...createStation('Seetank', 800), ...price },
    ],
    chargers: [{ ...createStation('Ladepark', 900), maxPowerKw: 150, usageCost: null }],
  };

  test('a fuel station that is not yet passed can be added as a stop', async () => {
    await openNavigation([ROUTE, stations as never]);
    await drive([0, 0], [0, 200]);
    await pressButton('Fuel ahead');
    expect(screen.queryByText('Passed')).toBeNull();
    await pressButton(/Seetank/);
    expect(session.listRequestedStops()).toEqual([['Seetank', 'Destination']]);
  });

  test('an electric vehicle gets chargers', async () => {
    await openNavigation([
      ROUTE,
      stations as never,
      { ...PREFERENCES, profile: { type: 'CAR', fuelType: 'ELECTRIC' } },
    ]);
    await pressButton('Chargers ahead');
    expect(screen.getByRole('button', { name: /Ladepark/ })).toHaveTextContent(/150\skW/);
  });
});

test('End asks for confirmation and then leaves the screen', async () => {
  await openNavigation();
  await pressButton('End');
  expect(getGuidance().status).toBe('ACTIVE');
  await pressButton('End navigation');
  expect(screen).toHavePathname('/more');
});

describe('arrival', () => {
  async function driveToDestination() {
    // prettier-ignore
    await openNavigation([[[0, 0], [0, 200]]]);
    session.services.routing.findSights.mockResolvedValue([
      createSearchResult({
        kind: 'SIGHT',
        name: 'Münster',
        distanceM: 400,
        ...toLatLng([400, 200]),
      }),
    ]);
    await drive([0, 0], [0, 200]);
    await advanceTime(50);
  }

  test('the destination can be saved as a favourite', async () => {
    await driveToDestination();
    await pressButton('Save as favourite');
    expect(renderHook(useFavourites).result.current).toMatchObject([
      { label: 'Destination', targetType: 'ADDRESS' },
    ]);
  });

  test('a sight nearby is navigated to on foot', async () => {
    await driveToDestination();
    await pressButton(/Münster/);
    await act(() => session.holdPosition([0, 200], 1));
    expect(session.calculateRoutes.mock.calls[0]![0]).toMatchObject({
      profile: { type: 'PEDESTRIAN' },
      stops: [{}, { label: 'Münster' }],
    });
    expect(screen.getByTestId('next-maneuver')).toHaveTextContent(/Münster/);
  });
});

test('without the permission it says why, and starts once that is granted', async () => {
  await openNavigation([], { permission: 'blocked' });
  expect(screen.getByText('Navigation needs your location')).toBeOnTheScreen();
  expect(session.services.tracking.start).not.toHaveBeenCalled();
  session.services.location.setPermission('undetermined');
  await pressButton('Open settings');
  expect(screen.getByTestId('next-maneuver')).toBeOnTheScreen();
});

describe('a session that was killed', () => {
  const killSession = () => act(async () => useNavigationStore.setState(NO_SESSION));

  test('is offered for resuming', async () => {
    await openNavigation();
    await killSession();
    await pressButton('Resume');
    expect(screen.getByTestId('next-maneuver')).toHaveTextContent(/Seestraße/);
  });

  test('expires after 12 hours', async () => {
    await openNavigation();
    jest.setSystemTime(Date.now() + 13 * 3_600_000);
    await killSession();
    expect(screen.queryByText('Resume navigation?')).toBeNull();
    expect(useSavedSessionStore.getState().session).toBeNull();
  });
});
