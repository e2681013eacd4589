import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCalculationRequest } from '@/components/routing/routeRequest';
import { useServices } from '@/services';
import type { RouteCalculation, RouteRequest, RoutingCountries } from '@/services/routing';

/** Calculates `request` with the driver's settings, and again whenever either changes. */
export function useRouteCalculation(
  request: RouteRequest | null,
): UseQueryResult<RouteCalculation> {
  const { routing } = useServices();
  // Labels do not affect the result, so a label that arrives later causes no second request.
  const body = useCalculationRequest(
    request && { ...request, stops: request.stops.map((stop) => ({ ...stop, label: '' })) },
  );
  return useQuery({
    queryKey: ['routes', 'calculation', body],
    queryFn: body ? ({ signal }) => routing.calculateRoutes(body, signal) : skipToken,
    // Options are not replaced while the driver compares them, nor reused for a later request.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useRoutingCountries(): UseQueryResult<RoutingCountries> {
  const { routing } = useServices();
  return useQuery({
    queryKey: ['routes', 'countries'],
    queryFn: ({ signal }) => routing.getCountries(signal),
    meta: { persist: true },
  });
}
