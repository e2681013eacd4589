import { campingCategory } from '@/components/camping/campingCategory';
import { chargerCategory } from '@/components/chargers/chargerCategory';
import { clubSiteCategory } from '@/components/clubSites/clubSiteCategory';
import { fuelCategory } from '@/components/fuel/fuelCategory';
import { useBrowseStore } from '@/store/browseStore';
import type { FavouriteTarget } from '@/store/favouritesStore';

import type { PlaceCategory } from './types';

/** Every kind of place that the app can list and show on the map, in display order. */
export const placeCategories: [PlaceCategory, ...PlaceCategory[]] = [
  fuelCategory,
  chargerCategory,
  campingCategory,
  clubSiteCategory,
];

/** Undefined for addresses, which belong to no category. */
export function findCategory(targetType: FavouriteTarget['targetType']): PlaceCategory | undefined {
  return placeCategories.find((category) => category.targetType === targetType);
}

/** Categories have their own hooks, so components that use them need `key={category.layer}`. */
export function useSelectedCategory(): PlaceCategory {
  const layer = useBrowseStore((state) => state.layer);
  return placeCategories.find((category) => category.layer === layer) ?? placeCategories[0];
}
