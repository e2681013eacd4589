import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { OfflineBadge, useBottomClearance } from '@/components/ui';
import { NO_PADDING, type MapCamera } from '@/services/mapView';
import { getBoundsAround, type LatLng } from '@/utils/geo';

import type { PlaceCategory } from './types';
import { usePlacesMap } from './usePlacesMap';
import { useRadiusKm } from './useRadius';

/** The map alternative to the list. It starts on the list's area. */
export function NearbyMap({
  category,
  center,
}: {
  category: PlaceCategory;
  center: LatLng;
}): ReactNode {
  const bottom = useBottomClearance();
  const radiusKm = useRadiusKm(category);
  const [camera, setCamera] = useState<MapCamera>({
    bounds: getBoundsAround(center, radiusKm * 1000),
    padding: { ...NO_PADDING, bottom },
  });
  const { mapProps, isUnreachable, offlineSince } = usePlacesMap(
    category,
    category.useFilters(),
    setCamera,
  );
  return (
    <View className="flex-1 pt-2">
      <MapCanvas camera={camera} attributionInsets={{ bottom }} {...mapProps} />
      {isUnreachable && <OfflineBadge updatedAt={offlineSince ?? undefined} />}
    </View>
  );
}
