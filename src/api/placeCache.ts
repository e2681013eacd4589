/** Searches the query cache for results that can stand in for a request that has no response. */
import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { getDistanceM, type Bounds, type LatLng } from '@/utils/geo';
import type { MapArea } from '@/utils/mapArea';

import type { MapPins, PlaceItem, PlacePage } from './places';

export interface CachedResult<Data> {
  data: Data;
  updatedAt: number;
}

type ListData = InfiniteData<PlacePage<PlaceItem>>;

/** The results whose key is `keyPrefix` plus one `location`, newest first. */
function getCachedResults<Data, Location>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
): (CachedResult<Data> & { location: Location })[] {
  const prefixHash = hashKey(keyPrefix);
  return (
    queryClient
      .getQueryCache()
      .findAll({ queryKey: keyPrefix })
      // findAll matches partially, which would accept results with additional filter values.
      .filter(
        ({ queryKey, state }) =>
          state.data && hashKey(queryKey.slice(0, keyPrefix.length)) === prefixHash,
      )
      .map(({ queryKey, state }) => ({
        data: state.data as Data,
        updatedAt: state.dataUpdatedAt,
        location: queryKey.at(-1) as Location,
      }))
      .sort((first, second) => second.updatedAt - first.updatedAt)
  );
}

/** The newest list whose centre lies within half of `radiusKm` of `center`. */
export function findClosestList(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  center: LatLng,
  radiusKm: number,
): CachedResult<ListData> | undefined {
  return getCachedResults<ListData, LatLng>(queryClient, keyPrefix).find(
    ({ location }) => getDistanceM(location, center) <= radiusKm * 500,
  );
}

function getArea([west, south, east, north]: Bounds): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

/** Intersection over union: 1 for equal bounds, 0 for disjoint ones. */
function getOverlap(first: Bounds, second: Bounds): number {
  const intersection = getArea([
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]);
  return intersection / (getArea(first) + getArea(second) - intersection);
}

/** The pins whose area is most similar to `area`. */
export function findClosestPins(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  area: MapArea,
): CachedResult<MapPins> | undefined {
  return getCachedResults<MapPins, MapArea>(queryClient, keyPrefix)
    .map((result) => ({ ...result, overlap: getOverlap(result.location.bounds, area.bounds) }))
    .filter(({ overlap }) => overlap > 0)
    .sort((first, second) => second.overlap - first.overlap)[0];
}

/** The newest list item with `id` in any cached list of `layer`. */
export function findCachedItem(
  queryClient: QueryClient,
  layer: string,
  id: string,
): CachedResult<PlaceItem> | undefined {
  for (const { data, updatedAt } of getCachedResults<ListData, LatLng>(queryClient, [
    'places',
    layer,
    'list',
  ])) {
    const item = data.pages.flatMap(({ items }) => items).find((other) => other.id === id);
    if (item) return { data: item, updatedAt };
  }
  return undefined;
}
