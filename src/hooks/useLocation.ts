import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services';
import type { LocationPermission } from '@/services/location';
import { setLocationPermission, useLocationStore } from '@/store/locationStore';
import { getDistanceM, type LatLng } from '@/utils/geo';

import { useIsAppActive } from './useIsAppActive';

const FIRST_POSITION_TIMEOUT_MS = 8000;

/** Keeps the location store current while the app is in the foreground. Called once, at the root. */
export function useLocationTracking(): void {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  const isGranted = useLocationStore((state) => state.permission === 'granted');

  useEffect(() => {
    if (!isAppActive) return;
    location
      .getPermission()
      .then((current) => (current === 'undetermined' ? location.requestPermission() : current))
      .then(setLocationPermission, () => setLocationPermission('denied'));
  }, [isAppActive, location]);

  useEffect(() => {
    if (!isAppActive || !isGranted) return;
    const stopLocating = () => useLocationStore.setState({ isLocating: false });
    const timeout = setTimeout(stopLocating, FIRST_POSITION_TIMEOUT_MS);
    const subscription = location
      .watchPosition((position) => useLocationStore.setState({ position, isLocating: false }))
      // Rejects when location is switched off on the device; screens then prompt for it.
      .catch(stopLocating);
    return () => {
      clearTimeout(timeout);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isAppActive, isGranted, location]);
}

/** Returns a function that shows the permission prompt, or the system settings if it cannot. */
export function useRequestLocation(): () => Promise<LocationPermission> {
  const { location } = useServices();
  return useCallback(async () => {
    const current = await location.getPermission();
    const { position, isLocating } = useLocationStore.getState();
    const isSwitchedOff = current === 'granted' && !position && !isLocating;
    if (current === 'blocked' || isSwitchedOff) await location.openSettings();
    const permission = current === 'blocked' ? current : await location.requestPermission();
    setLocationPermission(permission);
    return permission;
  }, [location]);
}

/** The current position, updated only after it has moved by `thresholdM`. Suits query keys. */
export function useCoarsePosition(thresholdM = 200): LatLng | null {
  const [coarsePosition, setCoarsePosition] = useState<LatLng | null>(null);
  const position = useLocationStore(({ position }) =>
    position && coarsePosition && getDistanceM(position, coarsePosition) < thresholdM
      ? coarsePosition
      : position,
  );
  if (position !== coarsePosition) {
    setCoarsePosition(position && { lat: position.lat, lng: position.lng });
  }
  return coarsePosition;
}
