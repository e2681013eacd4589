import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNearbyIncidents, useTrafficMap } from '@/api/traffic';
import { LocationPrompt } from '@/components/places/LocationPrompt';
import { EmptyState, ErrorState, OfflineBadge, SkeletonList } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsUnreachable } from '@/hooks/useIsUnreachable';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import { useTrafficSettingsStore } from '@/store/trafficStore';
import { getBounds, getBoundsAround, type LatLng } from '@/utils/geo';

import { FlowLegend } from './FlowLegend';
import { RadiusSlider } from './RadiusSlider';
import { TrafficView } from './TrafficView';
import { useAreaFlowOverlay } from './useTrafficOverlays';

const RADIUS_DEBOUNCE_MS = 250;
const MIN_SHOWN_RADIUS_M = 1000;

export function NearbyTraffic({ center }: { center: LatLng }): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDistance } = useFormatters();
  const chosenRadiusKm = useTrafficSettingsStore((state) => state.radiusKm);
  const radiusKm = useDebouncedValue(chosenRadiusKm, RADIUS_DEBOUNCE_MS);
  const bounds = useMemo(() => getBoundsAround(center, radiusKm * 1000), [center, radiusKm]);
  const query = useNearbyIncidents(center, radiusKm);
  const shownBounds = useMemo(() => {
    const [west, south, east, north] = getBoundsAround(center, MIN_SHOWN_RADIUS_M);
    const corners = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];
    return query.data?.length ? getBounds([...corners, ...query.data]) : bounds;
  }, [center, bounds, query.data]);
  const isUnreachable = useIsUnreachable(query);
  useWatchedArea(bounds);
  const flow = useTrafficMap(bounds).data?.flow;
  const flowOverlay = useAreaFlowOverlay(isUnreachable ? undefined : flow);

  function renderEmptyState(): ReactElement {
    if (query.data) {
      const message = t('empty.nearby', { distance: formatDistance(radiusKm * 1000) });
      return <EmptyState icon={CircleCheck} title={t('empty.title')} message={message} />;
    }
    if (!query.isError) return <SkeletonList rowCount={3} />;
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }

  return (
    <TrafficView
      incidents={query.data ?? []}
      bounds={shownBounds}
      overlays={[flowOverlay]}
      header={
        <View className="gap-2">
          <LocationPrompt />
          {isUnreachable && query.data && <OfflineBadge updatedAt={query.dataUpdatedAt} />}
          <RadiusSlider />
        </View>
      }
      footer={
        <View className="items-center pt-2">
          <FlowLegend />
        </View>
      }
      emptyState={renderEmptyState()}
      describeDistance={({ distanceM }) =>
        distanceM === null ? undefined : t('away', { distance: formatDistance(distanceM) })
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}
