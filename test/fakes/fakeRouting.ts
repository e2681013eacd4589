import polyline from '@mapbox/polyline';

import type {
  RouteCalculation,
  RouteOption,
  RoutingService,
  SearchResult,
} from '@/services/routing';

export function createSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  const name = overrides.name ?? 'Lindau';
  return {
    id: `place:${name}`,
    kind: 'TOWN',
    category: null,
    name,
    label: name,
    detail: null,
    lat: 47.55,
    lng: 9.69,
    distanceM: 41_000,
    ...overrides,
  };
}

export function createRouteOption(overrides: Partial<RouteOption> = {}): RouteOption {
  const points: [number, number][] = [
    [47.66, 9.17],
    [47.65, 9.48],
    [47.55, 9.69],
  ];
  return {
    id: 'option-1',
    kind: 'FASTEST',
    labels: ['FASTEST', 'SHORTEST', 'ECO'],
    distanceM: 50_000,
    durationS: 2700,
    energyScore: 50_000,
    polyline: polyline.encode(points, 6),
    countries: [{ country: 'DE', distanceM: 50_000 }],
    hasFerry: false,
    tollCost: 0,
    tolls: [],
    hasUnknownToll: false,
    energyCost: 5.25,
    energy: {
      amount: 3,
      unit: 'LITRE',
      pricePerUnit: 1.75,
      priceBasis: 'FRESH_ALONG_ROUTE',
      priceCount: 4,
      unavailableReason: null,
    },
    totalCost: 5.25,
    isTotalLowerBound: false,
    warnings: [],
    stationIdsAlong: [],
    fuelStationCount: 0,
    fuelStations: [],
    chargerCount: 0,
    chargers: [],
    legs: [{ startIndex: 0, endIndex: 2, distanceM: 50_000, durationS: 2700 }],
    trafficDelayS: 0,
    incidentIds: [],
    incidents: [],
    flow: [],
    sections: [{ endIndex: 2, durationS: 2700, isRamp: false }],
    steps: [],
    speedLimits: [],
    tunnels: [],
    ...overrides,
  };
}

export function createCalculation(overrides: Partial<RouteCalculation> = {}): RouteCalculation {
  return { options: [createRouteOption()], notices: [], vehicle: null, ...overrides };
}

/** Searches `places` by substring. Every method is a mock function that a test can override. */
export function createFakeRouting(places = [createSearchResult()]): jest.Mocked<RoutingService> {
  const service: RoutingService = {
    searchPlaces: async (text) =>
      places.filter(({ label }) => label.toLowerCase().includes(text.toLowerCase())),
    reverseGeocode: async (position) =>
      createSearchResult({ kind: 'ADDRESS', name: 'Seestraße 1', ...position }),
    findSights: async () => places.filter(({ kind }) => kind === 'SIGHT'),
    calculateRoutes: async () => createCalculation(),
    getRouteTraffic: async () => ({ trafficDelayS: 0, incidents: [], flow: [] }),
    getCountries: async () => ({ avoidable: ['AT', 'CH', 'DE'], vignette: ['AT', 'CH'] }),
  };
  return {
    searchPlaces: jest.fn(service.searchPlaces),
    reverseGeocode: jest.fn(service.reverseGeocode),
    findSights: jest.fn(service.findSights),
    calculateRoutes: jest.fn(service.calculateRoutes),
    getRouteTraffic: jest.fn(service.getRouteTraffic),
    getCountries: jest.fn(service.getCountries),
  };
}
