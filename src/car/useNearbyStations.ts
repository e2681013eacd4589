import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { Schemas } from '@/api/client';
import type { FuelFilters } from '@/api/fuel';
import { usePlaceList, type PlaceItem, type PlaceList } from '@/api/places';
import type { PlaceCategory } from '@/components/places/types';
import { useRadiusKm } from '@/components/places/useRadius';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useCarFuelSortStore } from '@/store/carStore';
import { fuelFilterStore } from '@/store/fuelFilterStore';
import { useNavigationStore } from '@/store/navigationStore';
import { selectDefaultVehicle, useVehiclesStore } from '@/store/vehiclesStore';
import { getBoundsAround, type LatLng } from '@/utils/geo';

/** A list must not reorder under the driver's finger with every position. */
const LIST_REFRESH_DISTANCE_M = 500;

export function useListCenter(): LatLng | null {
  return useCoarsePosition(LIST_REFRESH_DISTANCE_M);
}

/** The fuel of the navigated vehicle, else of the default vehicle, else of the settings. */
export function useCarFuelFilters(): FuelFilters & { sort: Schemas['FuelSort'] } {
  const { fillUp, fuelType: defaultFuelType } = fuelFilterStore.useFilters();
  const sort = useCarFuelSortStore((state) => state.sort);
  const sessionProfile = useNavigationStore((state) => state.preferences?.profile);
  const defaultProfile = useVehiclesStore(selectDefaultVehicle)?.profile;
  const vehicleFuelType = (sessionProfile ?? defaultProfile)?.fuelType;
  const fuelType =
    vehicleFuelType && vehicleFuelType !== 'ELECTRIC' ? vehicleFuelType : defaultFuelType;
  return useMemo(
    () => ({ fuelType, sort, fillUp, operators: [], benefitOnly: false, openNow: false }),
    [fuelType, sort, fillUp],
  );
}

export interface NearbyStations<Item> extends Omit<PlaceList, 'items'> {
  items: Item[] | undefined;
  radiusKm: number;
}

/** The live list of `category` around `center`. `Item` is the item type of that category. */
export function useNearbyStations<Item extends PlaceItem>(
  category: PlaceCategory,
  filters: object,
  center: LatLng,
): NearbyStations<Item> {
  const radiusKm = useRadiusKm(category);
  const list = usePlaceList(category, filters, center, radiusKm, useIsFocused());
  useWatchedArea(useMemo(() => getBoundsAround(center, radiusKm * 1000), [center, radiusKm]));
  return { ...list, items: list.items as Item[] | undefined, radiusKm };
}
