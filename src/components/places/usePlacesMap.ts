import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useMapPins, type PinsResult } from '@/api/places';
import { useWatchedArea } from '@/hooks/useLiveUpdates';
import type { MapCamera, MapViewport, MapViewProps } from '@/services/mapView';
import { closePlace } from '@/store/placeStore';
import { getMapArea, isSameArea, type MapArea } from '@/utils/mapArea';

import type { PlaceCategory } from './types';
import { usePlaceOverlays } from './usePlaceOverlays';

const CLUSTER_ZOOM_STEP = 2;

interface PlacesMap extends PinsResult {
  viewport: MapViewport | null;
  mapProps: Pick<MapViewProps, 'overlays' | 'onViewportChange' | 'onPress'>;
}

/** Loads the pins of `category` for a map's viewport and keeps them live. */
export function usePlacesMap(
  category: PlaceCategory,
  filters: object,
  moveCamera: (camera: MapCamera) => void,
): PlacesMap {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [area, setArea] = useState<MapArea | null>(null);
  const result = useMapPins(category, filters, area, useIsFocused());
  const overlays = usePlaceOverlays(category, result.pins, (center) =>
    moveCamera({ center, zoom: (viewport?.zoom ?? 0) + CLUSTER_ZOOM_STEP }),
  );
  useWatchedArea(area?.bounds);

  function handleViewportChange(nextViewport: MapViewport): void {
    const nextArea = getMapArea(nextViewport);
    if (!isSameArea(area, nextArea)) setArea(nextArea);
    setViewport(nextViewport);
  }

  return {
    ...result,
    viewport,
    mapProps: { overlays, onViewportChange: handleViewportChange, onPress: closePlace },
  };
}
