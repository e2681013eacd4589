import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services';
import type { MapViewport, MapViewProps } from '@/services/mapView';
import { getMapArea, isSameArea, type MapArea } from '@/utils/mapArea';

import { MapAttribution } from './MapAttribution';
import { mapImages } from './mapImages';
import { useMapStyle } from './useMapStyle';
import { usePositionOverlay } from './usePositionOverlay';

const CAMERA_DURATION_MS = 450;

interface MapCanvasProps extends Omit<MapViewProps, 'mapStyle' | 'images'> {
  /** Pass false to draw the position with an overlay of your own. */
  showsPosition?: boolean;
  /** The edges that other elements cover; the attribution must stay visible. */
  attributionInsets?: { bottom?: number; left?: number; right?: number };
}

/** The map of every screen: basemap, attribution, position and `overlays`. It fills its parent. */
export function MapCanvas({
  camera,
  overlays,
  onViewportChange,
  showsPosition = true,
  attributionInsets = {},
  ...handlers
}: MapCanvasProps): ReactNode {
  const { MapView } = useServices();
  const mapStyle = useMapStyle();
  const positionOverlay = usePositionOverlay(showsPosition);
  const isMotionReduced = useReducedMotion();
  const [area, setArea] = useState<MapArea | null>(null);

  const animatedCamera = useMemo(
    () => ({
      ...camera,
      durationMs: isMotionReduced ? 0 : (camera.durationMs ?? CAMERA_DURATION_MS),
    }),
    [camera, isMotionReduced],
  );

  function handleViewportChange(viewport: MapViewport): void {
    const nextArea = getMapArea(viewport);
    if (!isSameArea(area, nextArea)) setArea(nextArea);
    onViewportChange?.(viewport);
  }

  const { bottom = 0, left = 0, right = 0 } = attributionInsets;
  return (
    <View className="absolute inset-0 bg-field">
      {mapStyle && (
        <MapView
          mapStyle={mapStyle}
          images={mapImages}
          camera={animatedCamera}
          overlays={[...overlays, positionOverlay]}
          onViewportChange={handleViewportChange}
          {...handlers}
        />
      )}
      <View
        className="absolute px-3.5 pb-1.5"
        style={{ bottom, left, right, pointerEvents: 'none' }}
      >
        <MapAttribution area={area} />
      </View>
    </View>
  );
}
