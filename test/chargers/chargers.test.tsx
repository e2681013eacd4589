import { fireEvent, screen } from 'expo-router/testing-library';

import type { ChargeStation } from '@/api/chargers';
import { buildCalculationRequest, buildRouteRequest } from '@/components/routing/routeRequest';
import { selectLayer } from '@/store/browseStore';
import { chargerFilterStore } from '@/store/chargerFilterStore';

import { FakeApi } from '../fakes/fakeApi';
import { advanceTime, renderApp } from '../renderApp';

const HOUR_MS = 3_600_000;

function createStation(overrides: Partial<ChargeStation> = {}): ChargeStation {
  return {
    id: 'ocpi:1',
    title: 'Harbour',
    operator: 'Voltara',
    lat: 47.66,
    lng: 9.17,
    street: 'Quay 1',
    address: 'Quay 1, Konstanz',
    distanceM: 400,
    maxPowerKw: 150,
    pointCount: 4,
    availableCount: 3,
    isOutOfOrder: false,
    statusExpiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    paymentMethods: ['APP'],
    usageCost: null,
    connectors: [
      { plugType: 'CCS', powerKw: 150, quantity: 3, status: 'AVAILABLE' },
      { plugType: 'CCS', powerKw: 150, quantity: 1, status: 'OCCUPIED' },
    ],
    ...overrides,
  };
}

async function renderChargerList(station = createStation(), page = {}) {
  const api = new FakeApi()
    .on('get', '/chargers', () => ({
      items: [station],
      nextCursor: null,
      totalCount: 1,
      isTotalCountCapped: false,
      ...page,
    }))
    .on('get', '/chargers/{id}', () => ({
      ...station,
      openingHours: null,
      openStatus: { state: 'UNKNOWN', nextChangeAt: null },
      weeklyHours: null,
      updatedAt: null,
      attributions: [],
    }))
    .on('get', '/chargers/operators', ({ query }) => ({
      items: query.get('q') ? [{ key: 'eon', name: 'E.ON', stationCount: 9 }] : [],
    }));
  selectLayer('chargers');
  await renderApp({ url: '/nearby', api });
  await advanceTime(100);
  return api;
}

async function press(element) {
  fireEvent.press(element);
  await advanceTime(100);
}

test.each([
  [{}, '3 of 4 free'],
  [{ availableCount: 0 }, '0 of 4 free'],
  [{ availableCount: 0, isOutOfOrder: true }, 'Out of order'],
  [{ availableCount: null, statusExpiresAt: null }, '4 points'],
  [{ availableCount: 0, statusExpiresAt: '2020-01-01T00:00:00Z' }, '4 points'],
  [{ maxPowerKw: null }, 'Power unknown'],
])('a row with %j reads "%s"', async (overrides, expectedText) => {
  await renderChargerList(createStation(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a capped count reads as a lower bound', async () => {
  await renderChargerList(createStation(), { totalCount: 200, isTotalCountCapped: true });

  expect(screen.getByText(/^200\+ results/)).toBeOnTheScreen();
});

test('the sheet joins connectors that differ only in status', async () => {
  await renderChargerList();

  await press(screen.getByText('Harbour'));

  expect(screen.getByTestId('connector-row')).toHaveTextContent(/150\skW.*CCS.*3 of 4 free/);
});

test('a connector kind with an unknown status never reads as none free', async () => {
  const connectors = (['OCCUPIED', 'UNKNOWN'] as const).map((status) => ({
    plugType: 'CCS' as const,
    powerKw: 150,
    quantity: 1,
    status,
  }));
  await renderChargerList(createStation({ connectors }));

  await press(screen.getByText('Harbour'));

  expect(screen.getByTestId('connector-row')).toHaveTextContent(/2 points/);
});

test('an operator found on the server becomes a filter', async () => {
  const api = await renderChargerList();
  await press(screen.getByRole('button', { name: 'Filters' }));
  await press(screen.getByText('Operators'));

  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'eon');
  await advanceTime(300);
  await advanceTime(100);
  await press(screen.getByText('E.ON'));

  expect(api.getRequests('/chargers').at(-1)?.query.getAll('operator')).toEqual(['eon']);
});

test('a route calculation carries the charger filters', () => {
  chargerFilterStore.setFilters({ minPowerKw: 150, plugTypes: ['CCS'] });

  const { chargerFilters } = buildCalculationRequest(buildRouteRequest([]));

  expect(chargerFilters).toMatchObject({ minPowerKw: 150, plugType: ['CCS'] });
});
