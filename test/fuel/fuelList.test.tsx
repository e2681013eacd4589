import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { palettes } from '@/theme';

import { createErrorResponse } from '../fakes/fakeApi';
import { TEST_POSITION } from '../fakes/fakeServices';
import { createFuelApi, createFuelPrice, createFuelStation } from '../fakes/fuelFixtures';
import { advanceTime, press, renderApp } from '../renderApp';

const openList = (api, options = {}) => renderApp({ url: '/nearby', api, ...options });
const getLastQuery = (api) => api.getRequests('/fuel').at(-1).query;

describe('a row', () => {
  test('shows the price, its age and the distance', async () => {
    await openList(createFuelApi([createFuelStation({ isCheapest: true })]));

    const row = within(screen.getByTestId('place-row'));
    expect(row.getByText('1.75⁹')).toHaveStyle({ color: palettes.light.priceLow });
    expect(row.getByText('2 h ago')).toBeOnTheScreen();
    expect(row.getByText('1.1 km')).toBeOnTheScreen();
    expect(row.getByText('Cheapest')).toBeOnTheScreen();
  });

  test('greys a cached price that has aged past 24 hours and drops its badge', async () => {
    const updatedAt = new Date(Date.now() - 25 * 3_600_000).toISOString();
    const prices = [createFuelPrice({ updatedAt, isStale: false })];
    await openList(createFuelApi([createFuelStation({ prices, isCheapest: true })]));

    expect(screen.getByText('1.75⁹')).toHaveStyle({ color: palettes.light.secondary });
    expect(screen.getByText('1 day ago')).toBeOnTheScreen();
    expect(screen.queryByText('Cheapest')).toBeNull();
  });

  test('shows unknown hours as unknown', async () => {
    const openStatus = { state: 'UNKNOWN', nextChangeAt: null };
    await openList(createFuelApi([createFuelStation({ openStatus })]));

    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  });

  test('toggles the favourite with its star', async () => {
    await openList(createFuelApi([createFuelStation()]));

    await press('button', 'Add Alpina Hafen to favourites');

    expect(
      screen.getByRole('button', { name: 'Remove Alpina Hafen from favourites' }),
    ).toBeOnTheScreen();
  });
});

describe('the request', () => {
  test('asks for E10 by price around the position by default', async () => {
    const { api } = await openList(createFuelApi([]));

    expect(Object.fromEntries(getLastQuery(api))).toMatchObject({
      fuelType: 'E10',
      sort: 'price',
      lat: String(TEST_POSITION.lat),
      lng: String(TEST_POSITION.lng),
    });
  });

  test('follows the chosen fuel type', async () => {
    const { api } = await openList(createFuelApi([]));

    await press('button', 'Fuel type: Super E10');
    await press('radio', 'Diesel');

    expect(getLastQuery(api).get('fuelType')).toBe('DIESEL');
  });

  test('carries the key of an operator that was found by search', async () => {
    const items = [
      { key: 'alpina', name: 'Alpina', stationCount: 3 },
      { key: 'nordol', name: 'Nordöl', stationCount: 2 },
    ];
    const { api } = await openList(
      createFuelApi([]).on('get', '/fuel/operators', () => ({ items })),
    );

    await press('button', 'Filters');
    await press('button', /Operators/);
    fireEvent.changeText(screen.getByLabelText('Search operators'), 'nordol');
    await press('checkbox', /Nordöl/);

    expect(screen.queryByText('Alpina')).toBeNull();
    expect(getLastQuery(api).getAll('operator')).toEqual(['nordol']);
  });

  test('loses its filters but keeps the fuel type on Reset', async () => {
    const { api } = await openList(createFuelApi([createFuelStation()]));
    await press('button', 'Filters');
    fireEvent(screen.getByLabelText('Open now'), 'valueChange', true);
    await press('radio', 'Diesel');

    await press('button', 'Reset');

    expect(Object.fromEntries(getLastQuery(api))).toMatchObject({
      fuelType: 'DIESEL',
      openNow: 'false',
    });
    expect(screen.getByRole('button', { name: 'Show 1 result' })).toBeOnTheScreen();
  });

  test('continues with the cursor at the end of the list', async () => {
    const api = createFuelApi([]).on('get', '/fuel', ({ query }) =>
      query.get('cursor') === 'second'
        ? {
            items: [createFuelStation({ id: 'b', name: 'Second page' })],
            nextCursor: null,
            totalCount: 2,
          }
        : { items: [createFuelStation()], nextCursor: 'second', totalCount: 2 },
    );
    await openList(api);

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an empty list offers a wider radius', async () => {
    const { api } = await openList(createFuelApi([]));

    await press('button', /Search within 25\skm/);

    expect(getLastQuery(api).get('radiusKm')).toBe('25');
  });

  test('an empty price list names the fuel that it requires', async () => {
    await openList(createFuelApi([]));

    expect(screen.getByText(/without a price for Super E10/)).toBeOnTheScreen();
  });

  test('a failed request can be retried', async () => {
    const api = createFuelApi([]).on('get', '/fuel', () =>
      createErrorResponse(500, 'INTERNAL_ERROR'),
    );
    await openList(api);
    api.on('get', '/fuel', () => ({
      items: [createFuelStation()],
      nextCursor: null,
      totalCount: 1,
    }));

    await press('button', 'Retry');

    expect(screen.getByText('Alpina Hafen')).toBeOnTheScreen();
  });

  test('offline, the cached list stays after a move, with new distances', async () => {
    const { api, services } = await openList(createFuelApi([createFuelStation()]));
    api.isOffline = true;

    act(() => services.location.setPosition({ ...TEST_POSITION, lat: TEST_POSITION.lat - 0.01 }));
    await advanceTime(50);

    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
    expect(screen.getByText('2.2 km')).toBeOnTheScreen();
  });

  test('a slow response marks the cached list as offline', async () => {
    const { api, services } = await openList(createFuelApi([createFuelStation()]));
    api.on('get', '/fuel', () => new Promise(() => {}));

    act(() => services.location.setPosition({ ...TEST_POSITION, lat: TEST_POSITION.lat - 0.01 }));
    await advanceTime(3100);

    expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  });

  test('offline, the results of other filters never stand in', async () => {
    const { api } = await openList(createFuelApi([createFuelStation()]));
    api.isOffline = true;

    await press('button', 'Fuel type: Super E10');
    await press('radio', 'Diesel');

    expect(screen.queryByText('Alpina Hafen')).toBeNull();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

test('a covered list makes no requests while the position changes', async () => {
  const { api, services } = await openList(createFuelApi([createFuelStation()]));
  await press('tab', 'Map');
  const requestCount = api.getRequests('/fuel').length;

  act(() => services.location.setPosition({ ...TEST_POSITION, lat: TEST_POSITION.lat + 0.1 }));
  await advanceTime(50);

  expect(api.getRequests('/fuel')).toHaveLength(requestCount);
});
