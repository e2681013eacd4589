import { router } from 'expo-router';

import type { LatLng } from '@/utils/geo';

export interface PickedPlace extends LatLng {
  label: string;
}

export interface PlacePicker {
  /** The placeholder of the search field. */
  title: string;
  onPick: (place: PickedPlace) => void;
  /** Called for "My location". Without it, `onPick` receives the position and its address. */
  onPickCurrentPosition?: () => void;
}

let pendingPicker: PlacePicker | null = null;

/** Opens Search to choose a place. Nothing is called if the user goes back. */
export function pickPlace(picker: PlacePicker): void {
  pendingPicker = picker;
  router.push({ pathname: '/search', params: { mode: 'pick' } });
}

export function getPendingPicker(): PlacePicker | null {
  return pendingPicker;
}
