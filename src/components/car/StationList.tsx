import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceItem } from '@/api/places';
import { openCarHome, useCarActions } from '@/car/useCarActions';
import { useListCenter, useNearbyStations } from '@/car/useNearbyStations';
import { DemoBadge } from '@/components/places/DemoBadge';
import { createPlaceTarget } from '@/components/places/placeTarget';
import type { PlaceCategory } from '@/components/places/types';
import { formatRadius } from '@/components/places/useRadius';
import { EmptyState, ErrorState, OfflineBadge, SkeletonList } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useRequestLocation } from '@/hooks/useLocation';
import { setRadius } from '@/store/browseStore';
import { useLocationStore } from '@/store/locationStore';
import type { LatLng } from '@/utils/geo';

import { CarList, CarRow } from './CarList';

interface StationListProps<Item> {
  category: PlaceCategory;
  filters: object;
  renderFigure: (station: Item) => ReactNode;
  renderStatus?: (station: Item) => ReactNode;
}

type Station = PlaceItem & { street: string | null };

function NoPosition(): ReactNode {
  const { t } = useTranslation(['car', 'map']);
  const requestLocation = useRequestLocation();
  const isLocating = useLocationStore((state) => state.isLocating);
  const isGranted = useLocationStore(({ permission }) => permission === 'granted');
  if (isLocating) return <SkeletonList rowCount={3} />;
  return (
    <EmptyState
      icon={LocateOff}
      title={t('stations.noPosition')}
      message={t(isGranted ? 'map:location.unavailable' : 'map:location.denied')}
      action={{
        label: t(isGranted ? 'map:location.settings' : 'map:location.allow'),
        onPress: () => void requestLocation(),
      }}
    />
  );
}

function NoStations({
  category,
  filters,
  radiusKm,
}: Pick<StationListProps<Station>, 'category' | 'filters'> & { radiusKm: number }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const formatters = useFormatters();
  const maxRadiusKm = Math.max(...category.radiusOptionsKm);
  const hasFilters = category.getActiveFilters(filters).length > 0;
  return (
    <EmptyState
      icon={category.icon}
      color={category.color}
      title={category.getTexts().emptyTitle}
      message={t(hasFilters ? 'list.emptyWithFilters' : 'list.empty', {
        radius: formatRadius(formatters, radiusKm),
      })}
      action={
        radiusKm < maxRadiusKm
          ? {
              label: t('list.widen', { radius: formatRadius(formatters, maxRadiusKm) }),
              onPress: () => setRadius(category.layer, maxRadiusKm),
            }
          : { label: t('common:actions.back'), onPress: openCarHome }
      }
    />
  );
}

function StationResults<Item extends Station>({
  category,
  filters,
  renderFigure,
  renderStatus,
  center,
}: StationListProps<Item> & { center: LatLng }): ReactNode {
  const { formatDistance } = useFormatters();
  const { visitStation } = useCarActions();
  const list = useNearbyStations<Item>(category, filters, center);
  const { items, error, offlineSince, radiusKm } = list;

  if (!items && error) return <ErrorState error={error} onRetry={list.refetch} />;
  if (!items) return <SkeletonList rowCount={3} />;
  return (
    <>
      {offlineSince !== null && <OfflineBadge updatedAt={offlineSince} />}
      {items.length === 0 ? (
        <NoStations category={category} filters={filters} radiusKm={radiusKm} />
      ) : (
        <CarList>
          {items.map((station) => {
            const target = createPlaceTarget(category, station);
            return (
              <CarRow
                key={station.id}
                icon={category.icon}
                color={category.color}
                title={target.label}
                details={[
                  formatDistance(station.distanceM),
                  station.street === target.label ? null : station.street,
                ]}
                status={renderStatus?.(station)}
                figure={renderFigure(station)}
                onPress={() => visitStation(target)}
              />
            );
          })}
        </CarList>
      )}
      <DemoBadge />
    </>
  );
}

/** The stations of `category` around the vehicle, with every state of that list. */
export function StationList<Item extends Station>(props: StationListProps<Item>): ReactNode {
  const center = useListCenter();
  return center ? <StationResults {...props} center={center} /> : <NoPosition />;
}
