import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationPermission, LocationService, Position } from './location';

const LAST_KNOWN_MAX_AGE_MS = 5 * 60_000;

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** iOS reports an unknown accuracy, speed or heading as a negative number. */
function toMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: toMeasurement(coords.accuracy),
    speedMps: toMeasurement(coords.speed),
    headingDeg: toMeasurement(coords.heading),
    timestamp,
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async watchPosition(onPosition) {
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    if (lastKnown) onPosition(toPosition(lastKnown));
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 2000,
        // An interval of 0 also reports the speed dropping to 0 at a standstill.
        distanceInterval: 0,
        // Android's dialog pauses the app, and resuming restarts the watch, which would reopen it.
        mayShowUserSettingsDialog: false,
      },
      (location) => onPosition(toPosition(location)),
    );
    return () => subscription.remove();
  },
};
