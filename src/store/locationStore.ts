import { create } from 'zustand';

import type { LocationPermission, Position } from '@/services/location';

export interface LocationState {
  permission: LocationPermission;
  /** The latest foreground position; null until the first one and while access is denied. */
  position: Position | null;
  /** True from launch or a grant until a position arrives, access is denied or time runs out. */
  isLocating: boolean;
}

/** Written by `useLocationTracking`. Read it with a selector: the position changes often. */
export const useLocationStore = create<LocationState>()(() => ({
  permission: 'undetermined',
  position: null,
  isLocating: true,
}));

export function setLocationPermission(permission: LocationPermission): void {
  if (permission !== 'granted') {
    useLocationStore.setState({ permission, position: null, isLocating: false });
  } else if (useLocationStore.getState().permission !== 'granted') {
    useLocationStore.setState({ permission, isLocating: true });
  }
}
