import type { FuelPin, FuelPrice, FuelStation } from '@/api/fuel';

import { createErrorResponse, FakeApi } from './fakeApi';
import { TEST_POSITION } from './fakeServices';

export function createFuelPrice(overrides: Partial<FuelPrice> = {}): FuelPrice {
  return {
    fuelType: 'E10',
    pricePerUnit: 1.759,
    level: 'LOW',
    isStale: false,
    updatedAt: new Date(Date.now() - 2.5 * 3_600_000).toISOString(),
    ...overrides,
  };
}

export function createFuelStation(overrides: Partial<FuelStation> = {}): FuelStation {
  return {
    id: 'harbour',
    name: 'Alpina Hafen',
    operator: 'Alpina',
    lat: TEST_POSITION.lat + 0.01,
    lng: TEST_POSITION.lng,
    street: 'Hafenweg 1',
    address: 'Hafenweg 1, 78462 Konstanz',
    benefitProgramme: false,
    openingHours: '24/7',
    openStatus: { state: 'OPEN', nextChangeAt: null },
    prices: [createFuelPrice()],
    distanceM: 1110,
    isCheapest: false,
    ...overrides,
  };
}

function toPin({ prices: [price], ...station }: FuelStation): FuelPin {
  return {
    ...station,
    layer: 'fuel',
    price: price?.pricePerUnit ?? null,
    level: price?.level ?? null,
    updatedAt: price?.updatedAt ?? null,
    isStale: price?.isStale ?? false,
  };
}

/** Serves `stations` as list, pins and details, whatever the filters. Tests may mutate the array. */
export function createFuelApi(stations: FuelStation[]): FakeApi {
  return new FakeApi()
    .on('get', '/fuel', () => ({ items: stations, nextCursor: null, totalCount: stations.length }))
    .on('get', '/map/pins', () => ({ pins: stations.map(toPin), clusters: [], cheapest: null }))
    .on('get', '/fuel/{id}', ({ pathParameters }) => {
      const station = stations.find(({ id }) => id === pathParameters.id);
      if (!station) return createErrorResponse(404, 'NOT_FOUND');
      return {
        ...station,
        timeZone: 'Europe/Berlin',
        weeklyHours: null,
        attributions: ['Test feed'],
      };
    });
}
