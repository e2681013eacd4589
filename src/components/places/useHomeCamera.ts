import { useState } from 'react';

import type { MapCamera, MapPadding } from '@/services/mapView';
import { usePlaceStore } from '@/store/placeStore';

import { useHomeCenter, type HomeCenter } from './useHomeCenter';

const EUROPE_CAMERA: MapCamera = { center: { lat: 48, lng: 10 }, zoom: 3 };
export const AREA_ZOOM = 12;
const PLACE_ZOOM = 14.5;

interface HomeCamera {
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  /** Stops a late first position from moving a map that the user has already moved. */
  handleGestureStart: () => void;
}

function createHomeCamera(home: HomeCenter): MapCamera {
  if (home.source === 'coverage') return { bounds: home.bounds, durationMs: 0 };
  return home.center ? { center: home.center, zoom: AREA_ZOOM, durationMs: 0 } : EUROPE_CAMERA;
}

/** Map Home's camera: it starts at the home centre and moves to places from `showPlaceOnMap`. */
export function useHomeCamera(sheetPadding: MapPadding): HomeCamera {
  const home = useHomeCenter();
  const focusedPlace = usePlaceStore((state) => state.focusedPlace);
  const [camera, setCamera] = useState(() => createHomeCamera(home));
  const [isUserControlled, setIsUserControlled] = useState(false);
  const [appliedSource, setAppliedSource] = useState(home.source);
  const [appliedPlace, setAppliedPlace] = useState<typeof focusedPlace>(null);

  function moveCamera(nextCamera: MapCamera): void {
    setIsUserControlled(true);
    setCamera(nextCamera);
  }

  if (home.source !== appliedSource) {
    setAppliedSource(home.source);
    if (home.center && !isUserControlled) setCamera(createHomeCamera(home));
  }
  if (focusedPlace && focusedPlace !== appliedPlace) {
    setAppliedPlace(focusedPlace);
    moveCamera({ center: focusedPlace, zoom: PLACE_ZOOM, padding: sheetPadding });
  }

  return { camera, moveCamera, handleGestureStart: () => setIsUserControlled(true) };
}
