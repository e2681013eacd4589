import { FlashList } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceList, type PlaceItem } from '@/api/places';
import {
  EmptyState,
  ErrorState,
  OfflineBadge,
  SkeletonList,
  Text,
  useBottomClearance,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import { setRadius } from '@/store/browseStore';
import { getBoundsAround, type LatLng } from '@/utils/geo';

import { DemoBadge } from './DemoBadge';
import { createPlaceTarget } from './placeTarget';
import type { PlaceCategory } from './types';
import { formatRadius, useRadiusKm } from './useRadius';

interface RowProps {
  category: PlaceCategory;
  item: PlaceItem;
  filters: object;
}

/** A refetch can reorder the list, which gives equal items new identities; hence the deep test. */
const Row = memo(
  function Row({ category, item, filters }: RowProps) {
    return (
      <View className="px-4 pb-2">
        <category.Row item={item} filters={filters} target={createPlaceTarget(category, item)} />
      </View>
    );
  },
  (previous, next) =>
    previous.filters === next.filters &&
    replaceEqualDeep(previous.item, next.item) === previous.item,
);

function NoResults({ category }: { category: PlaceCategory }): ReactNode {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const radiusKm = useRadiusKm(category);
  const filters = category.useFilters();
  const hasFilters = category.getActiveFilters(filters).length > 0;
  const radius = formatRadius(formatters, radiusKm);
  const message = t(hasFilters ? 'list.emptyWithFilters' : 'list.empty', { radius });
  const widerRadiusKm = category.radiusOptionsKm.find((option) => option > radiusKm);

  const resetAction = { label: t('list.resetFilters'), onPress: category.resetFilters };
  const widenAction = widerRadiusKm
    ? {
        label: t('list.widen', { radius: formatRadius(formatters, widerRadiusKm) }),
        onPress: () => setRadius(category.layer, widerRadiusKm),
      }
    : undefined;
  return (
    <EmptyState
      icon={category.icon}
      color={category.color}
      title={category.getTexts().emptyTitle}
      message={[message, category.getEmptyHint?.(filters)].filter(Boolean).join(' ')}
      action={hasFilters ? resetAction : widenAction}
    />
  );
}

/** The infinite list of a category around `center`, in all its states. */
export function PlaceList({
  category,
  center,
}: {
  category: PlaceCategory;
  center: LatLng;
}): ReactNode {
  const { t, i18n } = useTranslation('map');
  const formatters = useFormatters();
  const bottomClearance = useBottomClearance();
  const filters = category.useFilters();
  const radiusKm = useRadiusKm(category);
  const list = usePlaceList(category, filters, center, radiusKm, useIsFocused());
  const [isRefreshing, setIsRefreshing] = useState(false);
  useWatchedArea(useMemo(() => getBoundsAround(center, radiusKm * 1000), [center, radiusKm]));

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  const offlineBadge = list.offlineSince !== null && (
    <View className="pb-2">
      <OfflineBadge updatedAt={list.offlineSince} />
    </View>
  );

  if (!list.items?.length) {
    return (
      <View className="flex-1 overflow-hidden px-4 pt-1" style={{ paddingBottom: bottomClearance }}>
        {offlineBadge}
        {list.items && <NoResults category={category} />}
        {!list.items &&
          (list.error ? (
            <ErrorState error={list.error} onRetry={list.refetch} />
          ) : (
            <SkeletonList />
          ))}
      </View>
    );
  }
  return (
    <>
      {offlineBadge}
      <FlashList
        // Another query starts at the top.
        key={JSON.stringify([filters, radiusKm, i18n.language])}
        testID="place-list"
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Row category={category} item={item} filters={filters} />}
        // Anchoring would hide a place that a live update moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.fetchNextPage}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        ListHeaderComponent={
          <View className="flex-row items-center justify-between gap-2 px-5 pb-2">
            <Text variant="footnote" color="secondary" className="shrink">
              {t(list.isTotalCountCapped ? 'list.summaryCapped' : 'list.summary', {
                count: list.totalCount ?? 0,
                radius: formatRadius(formatters, radiusKm),
              })}
            </Text>
            <DemoBadge />
          </View>
        }
        ListFooterComponent={
          <View className="px-4" style={{ paddingBottom: bottomClearance + 8 }}>
            {list.isFetchingNextPage && <SkeletonList rowCount={1} />}
          </View>
        }
      />
    </>
  );
}
