import { useQueryClient } from '@tanstack/react-query';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { findCachedItem } from '@/api/placeCache';
import { usePlaceDetail } from '@/api/places';
import { ErrorState, Notice, OfflineBadge, Skeleton, SkeletonGroup } from '@/components/ui';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import type { FavouriteTarget } from '@/store/favouritesStore';

import { FavouriteButton } from './FavouriteButton';
import { PlaceOverview } from './PlaceOverview';
import type { PlaceCategory } from './types';

interface CategoryPlaceProps {
  category: PlaceCategory;
  place: FavouriteTarget;
}

/** A star that saves the place with its address, which a pin does not carry. */
export function CategoryFavouriteButton({ category, place }: CategoryPlaceProps): ReactNode {
  const detail = usePlaceDetail(category, place.targetId).data;
  const address = detail ? category.getAddress(detail) : place.address;
  return <FavouriteButton target={{ ...place, address }} />;
}

function DetailsSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-4">
      <View className="flex-row gap-2">
        <Skeleton className="h-24 flex-1" />
        <Skeleton className="h-24 flex-1" />
        <Skeleton className="h-24 flex-1" />
      </View>
      <Skeleton className="h-40" />
    </SkeletonGroup>
  );
}

/** Loads a place's details. Until they arrive, it shows what a cached list knows of the place. */
export function CategorySheetContent({ category, place }: CategoryPlaceProps): ReactNode {
  const { t } = useTranslation('map');
  const queryClient = useQueryClient();
  const query = usePlaceDetail(category, place.targetId);
  const isUnreachable = useIsUnreachable(query);
  const detail = query.data;
  const cachedItem = detail
    ? undefined
    : findCachedItem(queryClient, category.layer, place.targetId);
  const known = detail ?? cachedItem?.data;

  function renderContent(): ReactNode {
    if (isNotFoundError(query.error)) {
      return <Notice icon={CircleOff} color="error" message={t('sheet.removed')} />;
    }
    const content = detail ? (
      <category.Details detail={detail} />
    ) : (
      cachedItem && category.Preview && <category.Preview item={cachedItem.data} />
    );
    if (!content)
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <DetailsSkeleton />
      );
    return (
      <>
        {isUnreachable && <OfflineBadge updatedAt={cachedItem?.updatedAt ?? query.dataUpdatedAt} />}
        {content}
      </>
    );
  }

  return (
    <>
      <PlaceOverview place={place} address={known ? category.getAddress(known) : place.address} />
      {renderContent()}
    </>
  );
}
