import type { MapPin, PlaceItem } from '@/api/places';
import type { FavouriteTarget } from '@/store/favouritesStore';

import type { PlaceCategory } from './types';

/** Identifies a list item or a pin for the place sheet and for favourites. */
export function createPlaceTarget(
  category: PlaceCategory,
  place: PlaceItem | MapPin,
): FavouriteTarget {
  return {
    targetType: category.targetType,
    targetId: place.id,
    label: category.getPlaceName(place),
    address: 'distanceM' in place ? category.getAddress(place) : null,
    lat: place.lat,
    lng: place.lng,
  };
}
