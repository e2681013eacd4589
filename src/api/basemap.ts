import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';
import type { ColorScheme } from '@/theme';
import type { MapArea } from '@/utils/mapArea';

import { api, readData, type Schemas } from './client';
import { RECOVERY_INTERVAL_MS } from './queryClient';

const HOUR_MS = 3_600_000;

export function useBasemapStyle(scheme: ColorScheme): UseQueryResult<StyleSpecification> {
  const query = { scheme, language: useLanguage() };
  return useQuery({
    queryKey: ['basemap', 'style', query],
    queryFn: async ({ signal }) =>
      (await readData(
        api.GET('/basemap/style', { params: { query }, signal }),
      )) as StyleSpecification,
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => state.status === 'error' && RECOVERY_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useBasemapAttribution(
  scheme: ColorScheme,
  area: MapArea | null,
): UseQueryResult<Schemas['BasemapAttribution']> {
  const query = {
    scheme,
    language: useLanguage(),
    bbox: area?.bounds.join() ?? '',
    zoom: area?.zoom ?? 0,
  };
  return useQuery({
    queryKey: ['basemap', 'attribution', query],
    queryFn: ({ signal }) =>
      readData(api.GET('/basemap/attribution', { params: { query }, signal })),
    enabled: area !== null,
    staleTime: HOUR_MS,
    gcTime: 60_000,
    placeholderData: keepPreviousData,
  });
}
