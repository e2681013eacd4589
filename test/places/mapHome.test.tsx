import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, screen } from 'expo-router/testing-library';

import { addRecentPlace } from '@/store/recentsStore';

import { TEST_POSITION } from '../fakes/fakeServices';
import { createFuelApi, createFuelPrice, createFuelStation } from '../fakes/fuelFixtures';
import { advanceTime, getMapProps, press, renderApp } from '../renderApp';

const getOverlay = (overlayId) => getMapProps().overlays.find(({ id }) => id === overlayId);
const getPins = () => getOverlay('places').data.features.map(({ properties }) => properties);
const createPricedStation = (id, price, overrides = {}) =>
  createFuelStation({ id, name: id, prices: [createFuelPrice(price)], ...overrides });

test('pins show the price in the colour of its level', async () => {
  await renderApp({ api: createFuelApi([createPricedStation('a', { level: 'HIGH' })]) });

  expect(getPins()).toMatchObject([{ label: '1.75⁹', image: 'pill-high' }]);
});

test('the cheapest current price wins collisions', async () => {
  const api = createFuelApi([
    createPricedStation('stale', { pricePerUnit: 1.5, isStale: true }),
    createPricedStation('expensive', { pricePerUnit: 1.9 }),
    createPricedStation('cheap', { pricePerUnit: 1.7 }),
  ]);
  await renderApp({ api });

  const idsByRank = getPins()
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => id);
  expect(idsByRank).toEqual(['cheap', 'expensive', 'stale']);
});

test('the card names the cheapest current price that is in view', async () => {
  const api = createFuelApi([
    createPricedStation('stale', { pricePerUnit: 1.5, isStale: true }),
    createPricedStation('outside', { pricePerUnit: 1.6 }, { lat: TEST_POSITION.lat + 1 }),
    createPricedStation('visible', { pricePerUnit: 1.7 }),
  ]);
  await renderApp({ api });

  expect(screen.getByRole('button', { name: /Cheapest Super E10 in view/ })).toHaveTextContent(
    /visible/,
  );
});

test('pressing a pin opens its sheet', async () => {
  await renderApp({ api: createFuelApi([createFuelStation()]) });

  act(() => getOverlay('places').onPress(getOverlay('places').data.features[0]));

  expect(await screen.findByText('Hafenweg 1, 78462 Konstanz')).toBeOnTheScreen();
});

test('pressing a cluster zooms in on it', async () => {
  const clusters = [{ lat: 47.7, lng: 9.2, count: 12 }];
  await renderApp({
    api: createFuelApi([]).on('get', '/map/pins', () => ({ pins: [], clusters, cheapest: null })),
  });

  act(() => getOverlay('clusters').onPress(getOverlay('clusters').data.features[0]));
  await advanceTime(50);

  expect(getMapProps().camera).toMatchObject({ center: { lat: 47.7, lng: 9.2 }, zoom: 14 });
});

test('without a basemap, the style and all overlays still form a valid map', async () => {
  await renderApp({ api: createFuelApi([createFuelStation()]) });

  const { mapStyle, overlays } = getMapProps();
  const errors = validateStyleMin({
    ...mapStyle,
    sources: Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: [
      ...mapStyle.layers,
      ...overlays.flatMap(({ id, layers }) => layers.map((layer) => ({ ...layer, source: id }))),
    ],
  });
  expect(errors).toEqual([]);
});

test('the basemap provider and copyright are shown', async () => {
  const attribution = { provider: 'Google Maps', copyright: 'Map data ©2027', logoUrl: null };
  await renderApp({ api: createFuelApi([]).on('get', '/basemap/attribution', () => attribution) });

  expect(screen.getByText('Google Maps')).toBeOnTheScreen();
  expect(screen.getByText('Map data ©2027')).toBeOnTheScreen();
});

describe('with location denied', () => {
  const coverage = {
    bounds: { west: 2, south: 41, east: 3, north: 42 },
    center: { lat: 41.5, lng: 2.5 },
    isDemo: false,
    attributions: [],
  };
  const openMap = () =>
    renderApp({
      permission: 'denied',
      api: createFuelApi([]).on('get', '/coverage', () => coverage),
    });

  test('the map shows the loaded data and prompts', async () => {
    await openMap();

    expect(getMapProps().camera.bounds).toEqual([2, 41, 3, 42]);
    expect(screen.getByText(/Allow location access/)).toBeOnTheScreen();
  });

  test('the last searched place takes precedence', async () => {
    addRecentPlace({ id: 'bregenz', kind: 'TOWN', label: 'Bregenz', lat: 47.5, lng: 9.75 });

    await openMap();

    expect(getMapProps().camera.center).toMatchObject({ lat: 47.5, lng: 9.75 });
  });

  test('allowing access moves the map to the position', async () => {
    const { services } = await openMap();
    services.location.setPermission('undetermined');

    await press('button', 'Allow');

    expect(getMapProps().camera.center).toEqual(TEST_POSITION);
  });
});
