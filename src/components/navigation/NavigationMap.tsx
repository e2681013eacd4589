import { useMemo, useState, type ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { mapImages } from '@/components/map/mapImages';
import type { GuidanceState } from '@/guidance/state';
import type { MapPadding } from '@/services/mapView';

import {
  createArrivalCamera,
  createFollowCamera,
  createOverviewCamera,
  FOLLOW_PITCH_DEG,
  getFollowPadding,
  predictPose,
} from './camera';
import type { CameraMode } from './useCameraMode';
import { useMarkerOverlays } from './useMarkerOverlays';
import { useRouteOverlays } from './useRouteOverlays';

const VEHICLE_SIZE = 68;
/** The overview is framed again each time this share of the route has been driven. */
const OVERVIEW_STEP = 0.05;

interface NavigationMapProps {
  guidance: GuidanceState;
  cameraMode: CameraMode;
  /** The edges that panels cover. */
  padding: MapPadding;
  onGestureStart: () => void;
}

/** A view at the camera's centre, since a map symbol would jump with each fix as the map glides. */
function FollowedVehicle({ padding }: { padding: MapPadding }): ReactNode {
  return (
    <View className="absolute items-center justify-center" pointerEvents="none" style={padding}>
      <Image
        aria-hidden
        source={mapImages.vehicle}
        style={{
          width: VEHICLE_SIZE,
          height: VEHICLE_SIZE,
          transform: [{ scaleY: Math.cos((FOLLOW_PITCH_DEG * Math.PI) / 240) }],
        }}
      />
    </View>
  );
}

export function NavigationMap({
  guidance,
  cameraMode,
  padding,
  onGestureStart,
}: NavigationMapProps): ReactNode {
  const { height } = useWindowDimensions();
  const { route, progressM } = guidance;
  const mode = guidance.status === 'ARRIVED' ? 'arrived' : cameraMode;
  const routeOverlays = useRouteOverlays(guidance);
  const markerOverlays = useMarkerOverlays(guidance, mode !== 'follow');

  const { lat, lng, bearingDeg } = predictPose(guidance);
  const speedMps = guidance.motion?.speedMps ?? 0;
  const followPadding = useMemo(() => getFollowPadding(padding, height), [padding, height]);
  const followCamera = useMemo(
    () => createFollowCamera({ lat, lng, bearingDeg }, speedMps, followPadding),
    [lat, lng, bearingDeg, speedMps, followPadding],
  );

  const overviewStepM = Math.max(1, route.option.distanceM * OVERVIEW_STEP);
  const overviewStartM = Math.floor(progressM / overviewStepM) * overviewStepM;
  const staticCamera = useMemo(() => {
    if (mode === 'arrived') return createArrivalCamera(route, height);
    return mode === 'overview' ? createOverviewCamera(route, overviewStartM, padding) : null;
  }, [mode, route, overviewStartM, padding, height]);

  // In free mode the map keeps receiving the last camera object, so it does not move.
  const targetCamera = mode === 'follow' ? followCamera : staticCamera;
  const [camera, setCamera] = useState(targetCamera ?? followCamera);
  if (targetCamera && targetCamera !== camera) setCamera(targetCamera);

  return (
    <>
      <MapCanvas
        camera={camera}
        overlays={[...routeOverlays, ...markerOverlays]}
        showsPosition={false}
        attributionInsets={{ bottom: padding.bottom - 6, left: padding.left - 12, right: 64 }}
        onGestureStart={onGestureStart}
      />
      {mode === 'follow' && <FollowedVehicle padding={followPadding} />}
    </>
  );
}
