import { router } from 'expo-router';
import { create } from 'zustand';

import type { LatLng } from '@/utils/geo';

import type { FavouriteTarget } from './favouritesStore';

interface PlaceState {
  /** The place whose sheet is open. */
  selectedPlace: FavouriteTarget | null;
  /** The place that Map Home was last asked to move to. */
  focusedPlace: FavouriteTarget | null;
  /** The centre that the user chose for Nearby instead of the current position. */
  chosenCenter: (LatLng & { label: string }) | null;
}

export const usePlaceStore = create<PlaceState>()(() => ({
  selectedPlace: null,
  focusedPlace: null,
  chosenCenter: null,
}));

/** Opens the place sheet over the current screen. */
export function openPlace(place: FavouriteTarget): void {
  usePlaceStore.setState({ selectedPlace: place });
}

export function closePlace(): void {
  usePlaceStore.setState({ selectedPlace: null });
}

/** Goes to Map Home, moves the map to `place` and opens its sheet. */
export function showPlaceOnMap(place: FavouriteTarget): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  usePlaceStore.setState({ selectedPlace: place, focusedPlace: { ...place } });
}

export function chooseCenter(chosenCenter: PlaceState['chosenCenter']): void {
  usePlaceStore.setState({ chosenCenter });
}
