import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { SearchResult } from '@/services/routing';
import type { LatLng } from '@/utils/geo';

export const MAX_QUERY_LENGTH = 200;
const CACHE_TIME_MS = 5 * 60_000;

/** Keeps the previous results while those for a new `text` load. Idle for an empty `text`. */
export function usePlaceSearch(text: string, near: LatLng | null): UseQueryResult<SearchResult[]> {
  const { routing } = useServices();
  return useQuery({
    queryKey: ['search', 'places', text, near],
    queryFn: text ? ({ signal }) => routing.searchPlaces(text, near, signal) : skipToken,
    placeholderData: text ? keepPreviousData : undefined,
    gcTime: CACHE_TIME_MS,
  });
}

export function useReverseGeocoding(position: LatLng | null): UseQueryResult<SearchResult | null> {
  const { routing } = useServices();
  return useQuery({
    queryKey: ['search', 'reverse', position?.lat, position?.lng],
    queryFn: position ? ({ signal }) => routing.reverseGeocode(position, signal) : skipToken,
    gcTime: CACHE_TIME_MS,
  });
}

export function useSights(position: LatLng | null): UseQueryResult<SearchResult[]> {
  const { routing } = useServices();
  return useQuery({
    queryKey: ['search', 'sights', position?.lat, position?.lng],
    queryFn: position ? ({ signal }) => routing.findSights(position, signal) : skipToken,
    gcTime: CACHE_TIME_MS,
  });
}
