import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { MapPin, MapPins, PlaceItem, PlaceSource } from '@/api/places';
import type { FilterStore } from '@/store/createFilterStore';
import type { FavouriteTarget } from '@/store/favouritesStore';
import type { ColorName } from '@/theme';
import type { Formatters } from '@/utils/formatters';
import type { Bounds, LatLng } from '@/utils/geo';

import type { mapImages } from '../map/mapImages';

export interface ActiveFilter<Filters> {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<Filters>;
}

export interface FilterProps<Filters> {
  filters: Filters;
  center: LatLng;
  radiusKm: number;
}

export interface PinStyle {
  image: keyof typeof mapImages;
  /** The text on a pill image, of up to 6 characters. */
  label?: string;
  /** Where pins collide, the lowest rank wins. */
  rank?: number;
  /** The colour of the dot that remains of a pin that lost a collision. */
  color: ColorName;
}

/**
 * Everything that Map Home, Nearby and the place sheet know about one kind of place.
 * Members are declared as methods, so that a specific category fits the registry's general type.
 */
export interface PlaceCategory<
  Filters extends object = object,
  Item extends PlaceItem = PlaceItem,
  Detail extends object = object,
  Pin extends MapPin = MapPin,
>
  extends PlaceSource<Filters, Item, Detail>, FilterStore<Filters> {
  targetType: FavouriteTarget['targetType'];
  icon: LucideIcon;
  color: ColorName;
  /** Marks the selected place on the map while it has no pin there. */
  markerImage: keyof typeof mapImages;
  /** Ascending; the list starts with `defaultRadiusKm`. */
  radiusOptionsKm: number[];
  defaultRadiusKm: number;
  getTexts(): { name: string; emptyTitle: string };
  /** Explains an empty list when the cause may be a choice that is no active filter. */
  getEmptyHint?(filters: Filters): string | null;
  /** The title of a row, a pin or the sheet. */
  getPlaceName(place: Item | Detail | Pin): string;

  /** Counted on the filter button, and shown as removable chips above the list. */
  getActiveFilters(filters: Filters): ActiveFilter<Filters>[];
  /** The content of the filter sheet. Changes apply at once. */
  FilterFields(props: FilterProps<Filters>): ReactNode;
  /** Chips that are always shown above the list, such as the sort order. */
  QuickFilters?(props: { filters: Filters }): ReactNode;

  /** A row of the list, built on PlaceRow. It re-renders only when `item` or `filters` change. */
  Row(props: { item: Item; filters: Filters; target: FavouriteTarget }): ReactNode;

  getPinStyle(pin: Pin, formatters: Formatters, now: number): PinStyle;
  /** A card above the tab bar that sums up the pins in view. */
  MapSummary?(props: { pins: MapPins; bounds: Bounds; filters: Filters }): ReactNode;

  /** The sheet's address line; null if unknown. */
  getAddress(place: Item | Detail): string | null;
  /** The sheet's content below its actions. */
  Details(props: { detail: Detail }): ReactNode;
  /** Replaces Details while only the list item is known, such as offline. */
  Preview?(props: { item: Item }): ReactNode;
}
