import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarActions } from '@/car/useCarActions';
import { useFavouritePlaces, useRecentRoutes } from '@/car/useCarDestinations';
import type { NamedAddress } from '@/components/favourites/namedAddresses';
import { getStopName } from '@/navigation/stopName';
import { useFavourite } from '@/store/favouritesStore';
import { useSavedRoutes } from '@/store/savedRoutesStore';

import { CarText } from './CarText';
import { CarTile } from './CarTile';
import { useDistanceText } from './DestinationRows';
import { useCarMetrics } from './useCarMetrics';

/** Starts navigation to Home or Work, or opens Car Search to choose the address. */
export function AddressTile({ address: { icon, target } }: { address: NamedAddress }): ReactNode {
  const { t } = useTranslation('car');
  const { isPhone } = useCarMetrics();
  const { navigateTo } = useCarActions();
  const favourite = useFavourite(target);
  const distance = useDistanceText(favourite);
  return (
    <CarTile
      icon={icon}
      color={favourite ? 'tint' : 'secondary'}
      title={t(`addresses.${target.targetId}`)}
      subtitle={favourite ? (favourite.address ?? favourite.label) : t('addresses.set')}
      figure={
        distance && (
          <CarText variant={isPhone ? 'headline' : 'title3'} color="secondary" tabular>
            {distance}
          </CarText>
        )
      }
      onPress={() =>
        favourite
          ? navigateTo(favourite)
          : router.push({ pathname: '/car/search', params: { saveAs: target.targetId } })
      }
    />
  );
}

export function FavouritesTile(): ReactNode {
  const { t } = useTranslation('car');
  const count = useFavouritePlaces().length + useSavedRoutes().length;
  return (
    <CarTile
      icon={Star}
      color="star"
      title={t('favourites.title')}
      subtitle={count > 0 ? t('favourites.count', { count }) : t('home.empty')}
      onPress={() => router.push('/car/favourites')}
    />
  );
}

export function RecentRoutesTile(): ReactNode {
  const { t } = useTranslation('car');
  const destination = useRecentRoutes()[0]?.stops.at(-1);
  return (
    <CarTile
      icon={Route}
      color="club"
      title={t('routes.title')}
      subtitle={destination ? getStopName(destination) : t('home.empty')}
      onPress={() => router.push('/car/routes')}
    />
  );
}
