import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarActions } from '@/car/useCarActions';
import { useListCenter } from '@/car/useNearbyStations';
import { findNamedAddress } from '@/components/favourites/namedAddresses';
import { getResultStyle } from '@/components/search/resultStyle';
import { vehicleIcons } from '@/components/vehicles/vehicleTypes';
import { useFormatters } from '@/hooks/useFormatters';
import { getStopName } from '@/navigation/stopName';
import type { RouteRequest, SearchResult } from '@/services/routing';
import type { Favourite } from '@/store/favouritesStore';
import { getDistanceM, type LatLng } from '@/utils/geo';

import { CarRow } from './CarList';

/** The straight-line distance to `place`; null without a position or a place. */
export function useDistanceText(place: LatLng | undefined): string | null {
  const { formatDistance } = useFormatters();
  const center = useListCenter();
  return center && place ? formatDistance(getDistanceM(center, place)) : null;
}

interface PlaceRowProps<Place> {
  place: Place;
  onSelect: (place: Place) => void;
}

export function FavouriteRow({ place, onSelect }: PlaceRowProps<Favourite>): ReactNode {
  const namedAddress = findNamedAddress(place);
  return (
    <CarRow
      icon={namedAddress?.icon ?? Star}
      color={namedAddress ? 'tint' : 'star'}
      title={place.label}
      details={[useDistanceText(place), place.address]}
      onPress={() => onSelect(place)}
    />
  );
}

export function SearchResultRow({ place, onSelect }: PlaceRowProps<SearchResult>): ReactNode {
  return (
    <CarRow
      {...getResultStyle(place)}
      title={place.name}
      details={[useDistanceText(place), place.detail]}
      onPress={() => onSelect(place)}
    />
  );
}

/** A recent route, or a saved one with its `name`. */
export function RouteRow({ request, name }: { request: RouteRequest; name?: string }): ReactNode {
  const { t } = useTranslation(['car', 'vehicles']);
  const { startRoute } = useCarActions();
  const { stops, profile } = request;
  const destination = stops.at(-1)!;
  const viaNames = stops.slice(1, -1).map(getStopName).join(', ');
  return (
    <CarRow
      icon={vehicleIcons[profile.type]}
      color="route"
      title={name ?? getStopName(destination)}
      details={[
        useDistanceText(destination),
        viaNames ? t('routes.via', { names: viaNames }) : t(`vehicles:types.${profile.type}`),
      ]}
      onPress={() => startRoute(request)}
    />
  );
}
