import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RouteTraffic } from '@/guidance/traffic';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/services';
import type { RouteOption } from '@/services/routing';
import type { Bounds, LatLng } from '@/utils/geo';

import { api, readData, type Schemas } from './client';

export type TrafficIncident = Schemas['TrafficIncident'];
export type IncidentKind = Schemas['IncidentKind'];

/** Live updates invalidate this prefix when incidents change. Flow is only polled. */
const KEY_PREFIX = ['places', 'traffic'];
const REFRESH_INTERVAL_MS = 60_000;
const REFRESH_OPTIONS = { refetchInterval: REFRESH_INTERVAL_MS, staleTime: REFRESH_INTERVAL_MS };

/** Pass null as `bounds` while no traffic is shown. */
export function useTrafficMap(bounds: Bounds | null): UseQueryResult<Schemas['TrafficMap']> {
  const language = useLanguage();
  const query = bounds && { bbox: bounds.join(), language };
  return useQuery({
    ...REFRESH_OPTIONS,
    queryKey: [...KEY_PREFIX, 'map', query],
    queryFn: query
      ? ({ signal }) => readData(api.GET('/traffic/map', { params: { query }, signal }))
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useNearbyIncidents(
  { lat, lng }: LatLng,
  radiusKm: number,
): UseInfiniteQueryResult<Schemas['NearbyIncident'][]> {
  const query = { lat, lng, radiusKm, language: useLanguage() };
  return useInfiniteQuery({
    ...REFRESH_OPTIONS,
    queryKey: [...KEY_PREFIX, 'nearby', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/traffic', { params: { query: { ...query, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

/** `progressM` is how far the option has been driven. A change of it causes no request. */
export function useRouteTraffic(
  { id, polyline, sections }: RouteOption,
  progressM: number,
): UseQueryResult<RouteTraffic> {
  const { routing } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: [...KEY_PREFIX, 'route', id, language],
    queryFn: ({ signal }) =>
      routing.getRouteTraffic({ polyline, sections, language, distanceAlongM: progressM }, signal),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}
