/**
 * The queries behind every place category. Their keys start with ['places', layer], which live
 * updates invalidate. While a request is pending or has failed, the closest cached result stands in.
 */
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { getDistanceM, type LatLng } from '@/utils/geo';
import type { MapArea } from '@/utils/mapArea';

import { api, readData, type Schemas } from './client';
import { findClosestList, findClosestPins } from './placeCache';
import { RECOVERY_INTERVAL_MS } from './queryClient';
import type { paths } from './schema';

export type PinQuery = paths['/map/pins']['get']['parameters']['query'];
export type PlaceLayer = PinQuery['layer'];
export type MapPins = Schemas['MapPins'];
export type MapPin = MapPins['pins'][number];

export interface PlaceItem extends LatLng {
  id: string;
  distanceM: number;
}

export interface PlacePage<Item> {
  items: Item[];
  nextCursor: string | null;
  totalCount: number;
  /** True if there are more results than `totalCount`. */
  isTotalCountCapped?: boolean;
}

/** The parameters that all list endpoints share. */
export interface PageQuery extends LatLng {
  radiusKm: number;
  cursor?: string;
}

export interface PlaceSource<
  Filters = object,
  Item extends PlaceItem = PlaceItem,
  Detail = object,
> {
  layer: PlaceLayer;
  fetchPage(query: PageQuery, filters: Filters, signal: AbortSignal): Promise<PlacePage<Item>>;
  fetchDetail(id: string, signal: AbortSignal): Promise<Detail>;
  /** The filters as parameters of GET /map/pins. */
  getPinQuery(filters: Filters): Partial<PinQuery>;
  /** Needed only if the list can have another order. */
  isSortedByDistance?(filters: Filters): boolean;
}

export interface PlaceList {
  /** Undefined until a response or a cached list is available. */
  items: PlaceItem[] | undefined;
  totalCount: number | undefined;
  isTotalCountCapped: boolean;
  /** When the items were fetched, if the API is slow or unreachable; else null. */
  offlineSince: number | null;
  error: Error | null;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
}

/** A price change between two page requests can move a place onto both pages. */
function flattenPages({ pages }: InfiniteData<PlacePage<PlaceItem>>): PlaceItem[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

/** Pass `isVisible` false from a screen that is mounted but covered; it then makes no requests. */
export function usePlaceList(
  source: PlaceSource,
  filters: object,
  { lat, lng }: LatLng,
  radiusKm: number,
  isVisible = true,
): PlaceList {
  const keyPrefix = ['places', source.layer, 'list', { filters, radiusKm }];
  const closest = findClosestList(useQueryClient(), keyPrefix, { lat, lng }, radiusKm);
  const query = useInfiniteQuery({
    queryKey: [...keyPrefix, { lat, lng }],
    queryFn: ({ pageParam, signal }) =>
      source.fetchPage({ lat, lng, radiusKm, cursor: pageParam }, filters, signal),
    subscribed: isVisible,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => state.status === 'error' && !!closest && RECOVERY_INTERVAL_MS,
    meta: { persist: true },
  });
  const isUnreachable = useIsUnreachable(query);
  const { data: ownData } = query;
  const data = ownData ?? closest?.data;
  const isSortedByDistance = source.isSortedByDistance?.(filters) ?? true;

  const items = useMemo(() => {
    if (ownData) return flattenPages(ownData);
    if (!data) return undefined;
    const movedItems = flattenPages(data).map((item) => ({
      ...item,
      distanceM: getDistanceM({ lat, lng }, item),
    }));
    return isSortedByDistance
      ? movedItems.sort((first, second) => first.distanceM - second.distanceM)
      : movedItems;
  }, [ownData, data, lat, lng, isSortedByDistance]);

  return {
    items,
    totalCount: data?.pages[0]?.totalCount,
    isTotalCountCapped: data?.pages[0]?.isTotalCountCapped ?? false,
    offlineSince:
      data && isUnreachable ? query.dataUpdatedAt || (closest?.updatedAt ?? null) : null,
    error: query.error,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}

export interface PinsResult {
  pins: MapPins | undefined;
  /** When the pins were fetched, if the API is slow or unreachable; else null. */
  offlineSince: number | null;
  isUnreachable: boolean;
}

export function useMapPins(
  source: PlaceSource,
  filters: object,
  area: MapArea | null,
  isVisible: boolean,
): PinsResult {
  const pinQuery = source.getPinQuery(filters);
  const keyPrefix = ['places', source.layer, 'pins', pinQuery];
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...keyPrefix, area],
    queryFn: ({ signal }) => {
      const viewport = {
        layer: source.layer,
        bbox: area?.bounds.join() ?? '',
        zoom: area?.zoom ?? 0,
      };
      return readData(
        api.GET('/map/pins', { params: { query: { ...pinQuery, ...viewport } }, signal }),
      );
    },
    enabled: area !== null,
    subscribed: isVisible,
    refetchInterval: ({ state }) => state.status === 'error' && RECOVERY_INTERVAL_MS,
    meta: { persist: true },
  });
  const isUnreachable = useIsUnreachable(query);
  const shown = query.data
    ? { data: query.data, updatedAt: query.dataUpdatedAt }
    : area && findClosestPins(queryClient, keyPrefix, area);
  return {
    pins: shown?.data,
    offlineSince: shown && isUnreachable ? shown.updatedAt : null,
    isUnreachable,
  };
}

export function usePlaceDetail<Detail>(
  source: Pick<PlaceSource<object, PlaceItem, Detail>, 'layer' | 'fetchDetail'>,
  id: string,
): UseQueryResult<Detail> {
  return useQuery({
    queryKey: ['places', source.layer, 'detail', id],
    queryFn: ({ signal }) => source.fetchDetail(id, signal),
    meta: { persist: true },
  });
}
