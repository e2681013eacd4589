import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarActions } from '@/car/useCarActions';
import { useFavouritePlaces, useRecentRoutes } from '@/car/useCarDestinations';
import { EmptyState } from '@/components/ui';
import { useSavedRoutes } from '@/store/savedRoutesStore';

import { CarList, MAX_LIST_ITEM_COUNT } from './CarList';
import { CarHeader, CarScreen } from './CarScreen';
import { FavouriteRow, RouteRow } from './DestinationRows';

/** Places cannot displace this many saved routes from the favourites list. */
const RESERVED_ROUTE_COUNT = 4;

interface DestinationScreenProps {
  name: 'favourites' | 'routes';
  icon: LucideIcon;
  rows: ReactNode[];
}

function DestinationScreen({ name, icon, rows }: DestinationScreenProps): ReactNode {
  const { t } = useTranslation('car');
  return (
    <CarScreen header={<CarHeader title={t(`${name}.title`)} />}>
      {rows.length > 0 ? (
        <CarList>{rows}</CarList>
      ) : (
        <EmptyState
          icon={icon}
          title={t(`${name}.emptyTitle`)}
          message={t(`${name}.emptyMessage`)}
          action={{ label: t('search.open'), onPress: () => router.replace('/car/search') }}
        />
      )}
    </CarScreen>
  );
}

export function CarFavourites(): ReactNode {
  const { navigateTo } = useCarActions();
  const routes = useSavedRoutes();
  const placeCount = MAX_LIST_ITEM_COUNT - Math.min(routes.length, RESERVED_ROUTE_COUNT);
  const rows = [
    ...useFavouritePlaces()
      .slice(0, placeCount)
      .map((place) => <FavouriteRow key={place.id} place={place} onSelect={navigateTo} />),
    ...routes.map(({ id, name, request }) => <RouteRow key={id} name={name} request={request} />),
  ];
  return <DestinationScreen name="favourites" icon={Star} rows={rows} />;
}

export function CarRecentRoutes(): ReactNode {
  const rows = useRecentRoutes().map((request, index) => (
    <RouteRow key={index} request={request} />
  ));
  return <DestinationScreen name="routes" icon={Route} rows={rows} />;
}
