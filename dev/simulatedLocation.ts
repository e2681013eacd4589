import type { LocationPermission, LocationService, Position } from '@/services/location';
import type { LatLng } from '@/utils/geo';

export interface SimulatedLocation extends LocationService {
  setPosition(position: LatLng & Partial<Position>): void;
  /** The app reads the new value when it next checks or requests the permission. */
  setPermission(permission: LocationPermission): void;
}

function completePosition(position: LatLng & Partial<Position>): Position {
  return { accuracyM: 5, speedMps: 0, headingDeg: null, timestamp: Date.now(), ...position };
}

/** A location service under program control, for the browser preview and for tests. */
export function createSimulatedLocation(
  initialPosition: LatLng,
  initialPermission: LocationPermission = 'granted',
): SimulatedLocation {
  const listeners = new Set<(position: Position) => void>();
  let position = completePosition(initialPosition);
  let permission = initialPermission;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async openSettings() {
      permission = 'granted';
    },
    async watchPosition(onPosition) {
      listeners.add(onPosition);
      onPosition(position);
      return () => listeners.delete(onPosition);
    },
    setPosition(nextPosition) {
      position = completePosition(nextPosition);
      listeners.forEach((listener) => listener(position));
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
