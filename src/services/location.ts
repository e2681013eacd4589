import type { LatLng } from '@/utils/geo';

/** `blocked` means that the system shows no further prompt; only its settings can grant access. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Position extends LatLng {
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /** Reports foreground positions and resolves to the function that unsubscribes. */
  watchPosition(onPosition: (position: Position) => void): Promise<() => void>;
}
