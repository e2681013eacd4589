import { useMemo } from 'react';

import { findNamedAddress } from '@/components/favourites/namedAddresses';
import type { RouteRequest } from '@/services/routing';
import { useFavourites, type Favourite } from '@/store/favouritesStore';
import { useRecentsStore } from '@/store/recentsStore';
import { formatCoordinates } from '@/utils/geo';

/** The favourites other than Home and Work, which have their own tiles. */
export function useFavouritePlaces(): Favourite[] {
  return useFavourites().filter((favourite) => !findNamedAddress(favourite));
}

/** Car mode starts at the current position, so routes that differ only in their start are one. */
export function useRecentRoutes(): RouteRequest[] {
  const routes = useRecentsStore((state) => state.routes);
  return useMemo(() => {
    const keys = routes.map(({ stops }) => stops.slice(1).map(formatCoordinates).join());
    return routes.filter((_, index) => keys.indexOf(keys[index]!) === index);
  }, [routes]);
}
