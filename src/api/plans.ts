import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCalculationRequest } from '@/components/routing/routeRequest';
import type { RouteCalculationRequest, RouteOption, RouteRequest } from '@/services/routing';
import type { Levels } from '@/store/planSettingsStore';

import { api, readData, type Schemas } from './client';

export type FuelPlan = Schemas['FuelPlan'];
export type ChargingPlan = Schemas['ChargingPlan'];
export type PlanStop = Schemas['FuelStop'] | Schemas['ChargingStop'];
export type StationAhead = Schemas['StationAhead'];

/** A route option, with the request that it was calculated for. */
export interface PlannedRoute {
  option: RouteOption;
  request: RouteRequest;
}

// A plan depends on the time of departure, so none is kept for later.
const PLAN_QUERY_OPTIONS = { gcTime: 0, placeholderData: keepPreviousData };

/** Labels do not affect a plan, so a label that arrives later causes no second request. */
function useTrip(request: RouteRequest): RouteCalculationRequest {
  const stops = request.stops.map(({ lat, lng }) => ({ lat, lng }));
  return useCalculationRequest({ ...request, stops })!;
}

function describeRoute({ polyline, steps }: RouteOption): {
  polyline: string;
  steps: Schemas['RouteStep'][];
} {
  return {
    polyline,
    steps: steps.map(({ polylineIndex, legIndex, durationS, type }) => ({
      polylineIndex,
      legIndex,
      durationS,
      isFerry: type === 'FERRY_ENTER',
    })),
  };
}

export function useFuelPlan(
  { option, request }: PlannedRoute,
  settings: Levels & { stopCost: number },
): UseQueryResult<FuelPlan> {
  const parameters = { trip: useTrip(request), ...settings };
  return useQuery({
    ...PLAN_QUERY_OPTIONS,
    queryKey: ['plans', 'fuel', option.id, parameters],
    queryFn: ({ signal }) =>
      readData(
        api.POST('/plans/fuel', { body: { ...describeRoute(option), ...parameters }, signal }),
      ),
  });
}

export function useChargingPlan(
  { option, request }: PlannedRoute,
  levels: Levels,
): UseQueryResult<ChargingPlan> {
  const parameters = { trip: useTrip(request), ...levels };
  return useQuery({
    ...PLAN_QUERY_OPTIONS,
    queryKey: ['plans', 'charging', option.id, parameters],
    queryFn: ({ signal }) =>
      readData(
        api.POST('/plans/charging', { body: { ...describeRoute(option), ...parameters }, signal }),
      ),
  });
}

export function useStationsAhead(
  { option, request }: PlannedRoute,
  progressM: number,
  fillAmount: number,
): UseQueryResult<Schemas['StationsAhead']> {
  const parameters = { trip: useTrip(request), progressM, fillAmount };
  return useQuery({
    gcTime: 0,
    queryKey: ['plans', 'stationsAhead', option.id, parameters],
    queryFn: ({ signal }) =>
      readData(
        api.POST('/plans/stations-ahead', {
          body: { ...describeRoute(option), ...parameters },
          signal,
        }),
      ),
  });
}
