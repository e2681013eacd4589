import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { fuelSource } from '@/api/fuel';
import { usePlaceDetail } from '@/api/places';
import { EmptyState, OfflineBadge } from '@/components/ui';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import { favourites, useFavourites } from '@/store/favouritesStore';
import { getBounds } from '@/utils/geo';

import { AddressShortcuts } from './AddressShortcuts';
import { FavouriteList } from './FavouriteList';
import { PlaceFavourite } from './PlaceFavourite';

/** One station's request stands for all of them: they load together and from the same API. */
function PricesOfflineBadge({ stationId }: { stationId: string }): ReactNode {
  const query = usePlaceDetail(fuelSource, stationId);
  const isUnreachable = useIsUnreachable(query);
  if (!isUnreachable || isNotFoundError(query.error)) return null;
  return (
    <View className="pb-2">
      <OfflineBadge updatedAt={query.dataUpdatedAt} />
    </View>
  );
}

/** The tab stays mounted while hidden, and receives no live updates for its places then. */
function useRefreshOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: ['places'], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}

export function FavouritePlaces(): ReactNode {
  const { t } = useTranslation('favourites');
  const places = useFavourites();
  const firstStation = places.find(({ targetType }) => targetType === 'FUEL');
  useWatchedArea(useMemo(() => (places.length > 0 ? getBounds(places) : undefined), [places]));
  useRefreshOnFocus();

  return (
    <>
      {firstStation && <PricesOfflineBadge stationId={firstStation.targetId} />}
      <FavouriteList
        collection={favourites}
        items={places}
        Row={PlaceFavourite}
        header={<AddressShortcuts places={places} />}
        emptyState={
          <EmptyState
            icon={Star}
            color="star"
            title={t('emptyPlaces.title')}
            message={t('emptyPlaces.message')}
            action={{ label: t('emptyPlaces.action'), onPress: () => router.navigate('/nearby') }}
          />
        }
      />
    </>
  );
}
