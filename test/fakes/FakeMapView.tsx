import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MapCamera, MapViewport, MapViewProps } from '@/services/mapView';
import { getBoundsCenter } from '@/utils/geo';

function getViewport(camera: MapCamera): MapViewport {
  if ('bounds' in camera) {
    return {
      center: getBoundsCenter(camera.bounds),
      zoom: 10,
      bounds: camera.bounds,
      isUserGesture: false,
    };
  }
  const { center, zoom = 12 } = camera;
  const span = 180 / 2 ** zoom;
  return {
    center,
    zoom,
    bounds: [center.lng - span, center.lat - span, center.lng + span, center.lat + span],
    isUserGesture: false,
  };
}

/** Reports a viewport for each camera. Tests read its props through the test id `map`. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const reportViewport = useEffectEvent((camera: MapCamera) =>
    props.onViewportChange?.(getViewport(camera)),
  );
  useEffect(() => reportViewport(props.camera), [props.camera]);
  return <View testID="map" {...props} />;
}
