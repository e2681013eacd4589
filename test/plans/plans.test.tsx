import { screen } from 'expo-router/testing-library';

import type { FuelPlan } from '@/api/plans';
import { buildRouteRequest } from '@/components/routing/routeRequest';
import type { VehicleProfile, Waypoint } from '@/services/routing';
import { loadDraft, useRouteDraftStore } from '@/store/routeDraftStore';
import { useSettingsStore } from '@/store/settingsStore';

import { createErrorResponse, FakeApi } from '../fakes/fakeApi';
import { createCalculation, createFakeRouting } from '../fakes/fakeRouting';
import { press, renderApp } from '../renderApp';
import { TRIP_STOPS } from '../routing/support';

const CAR = { type: 'CAR', fuelType: 'DIESEL', consumptionPer100: 6, tankCapacity: 50 } as const;

function createStop(name: string, legIndex = 0): FuelPlan['stops'][number] {
  return {
    ...{ id: name, name, operator: null, lat: 47.6, lng: 9.2, legIndex, isRouteStop: false },
    ...{ distanceAlongM: 12_000, distanceFromRouteM: 80, detourM: 900, detourS: 120 },
    ...{ price: 1.6, priceUpdatedAt: '2027-01-12T09:00:00Z', priceLevel: 'LOW' as const },
    ...{ isPriceStale: false, amount: 20, cost: 32, arrivalPercent: 15, departurePercent: 55 },
    arrivesAt: '2027-01-12T10:10:00Z',
  };
}

function createPlanApi(overrides: Partial<FuelPlan> = {}) {
  return new FakeApi().on('post', '/plans/fuel', () => ({
    status: 'PLANNED',
    arrivalPercent: 10,
    gap: null,
    stops: [createStop('Seetank')],
    cost: 32,
    baselineStops: [createStop('Rasthof')],
    baselineCost: 35.2,
    saving: 3.2,
    ...overrides,
  }));
}

async function renderPlan(
  api: FakeApi,
  profile: VehicleProfile = CAR,
  stops: Waypoint[] = TRIP_STOPS,
) {
  const routing = createFakeRouting();
  routing.calculateRoutes.mockResolvedValue(createCalculation());
  loadDraft(buildRouteRequest(stops, profile));
  await renderApp({ url: '/route-options', api, services: { routing } });
}

function listDraftLabels() {
  return useRouteDraftStore.getState().stops.map(({ place }) => (place as Waypoint).label);
}

test('the answer is one sentence, and a press shows what the saving is compared with', async () => {
  await renderPlan(createPlanApi());
  expect(screen.queryByText('Filling up at the reserve (Rasthof)')).toBeNull();

  await press('button', /Buy 20\slitres at Seetank after 12\skm and save €3\.20\./);

  expect(screen.getByText('Filling up at the reserve (Rasthof)')).toBeOnTheScreen();
});

test('a plan that pays more than the baseline claims no saving', async () => {
  await renderPlan(createPlanApi({ saving: -0.4 }));

  expect(screen.getByText('Buy 20 litres at Seetank after 12 km for €32.00.')).toBeOnTheScreen();
});

test('a plan that buys at a stale price claims no saving', async () => {
  await renderPlan(createPlanApi({ stops: [{ ...createStop('Seetank'), isPriceStale: true }] }));

  expect(screen.getByText('Buy 20 litres at Seetank after 12 km for €32.00.')).toBeOnTheScreen();
});

test('imperial units give miles, and the amount stays in the unit of the pump', async () => {
  useSettingsStore.setState({ units: 'imperial' });
  await renderPlan(createPlanApi());

  expect(
    screen.getByText('Buy 20 litres at Seetank after 7.5 mi and save €3.20.'),
  ).toBeOnTheScreen();
});

test('the stops are inserted into their legs in order, and Undo removes them all', async () => {
  const stops = [createStop('A'), createStop('B'), createStop('C', 1)];
  await renderPlan(createPlanApi({ stops }));

  await press('button', 'Add 3 stops');
  expect(listDraftLabels()).toEqual(['Konstanz', 'A', 'B', 'Hagnau', 'C', 'Lindau']);
  await press('button', 'Undo');

  expect(listDraftLabels()).toEqual(['Konstanz', 'Hagnau', 'Lindau']);
});

test('no stop is added if the route has no room for all of them', async () => {
  const tripStops = Array.from({ length: 11 }, (_, index) => ({ lat: 47, lng: 9 + index / 10 }));
  await renderPlan(createPlanApi({ stops: [createStop('A'), createStop('B')] }), CAR, tripStops);

  await press('button', 'Add 2 stops');

  expect(listDraftLabels()).toHaveLength(11);
});

test('an infeasible trip names its gap', async () => {
  const gap = {
    fromStation: createStop('Seetank'),
    toStation: null,
    fromM: 12_000,
    toM: 712_000,
    rangeM: 650_000,
  };
  await renderPlan(createPlanApi({ status: 'INFEASIBLE', stops: [], gap }));

  expect(
    screen.getByText('Your fuel lasts 650 km of the 700 km from Seetank to your destination.'),
  ).toBeOnTheScreen();
});

test('a failed plan can be retried', async () => {
  const api = createPlanApi().on('post', '/plans/fuel', () => createErrorResponse(503, 'UNKNOWN'));
  await renderPlan(api);

  await press('button', 'Retry');

  expect(api.getRequests('/plans/fuel')).toHaveLength(2);
});

test('a vehicle without a tank size is offered the form, and no plan is requested', async () => {
  const api = createPlanApi();
  await renderPlan(api, { ...CAR, tankCapacity: null });

  await press('button', 'Set up');

  expect(screen.getByLabelText('Tank size')).toBeOnTheScreen();
  expect(api.getRequests('/plans/fuel')).toEqual([]);
});
