import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCamera, MapPadding, MapViewport } from '@/services/mapView';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { usePlaceStore } from '@/store/placeStore';

const MIN_CLEARANCE = 32;

/** Pans a full-screen map when the opening sheet would cover the place that was pressed. */
export function useRevealedPlace(
  viewport: MapViewport | null,
  sheetPadding: MapPadding,
  moveCamera: (camera: MapCamera) => void,
): void {
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();

  const revealPlace = useEffectEvent((place: FavouriteTarget) => {
    if (!viewport || !isFocused) return;
    const [, south, , north] = viewport.bounds;
    const heightAboveBottom = ((place.lat - south) / (north - south)) * height;
    if (heightAboveBottom < sheetPadding.bottom + MIN_CLEARANCE)
      moveCamera({ center: place, padding: sheetPadding });
  });

  useEffect(
    () =>
      usePlaceStore.subscribe(({ selectedPlace, focusedPlace }, previous) => {
        const isNewSelection = selectedPlace && selectedPlace !== previous.selectedPlace;
        if (isNewSelection && focusedPlace === previous.focusedPlace) revealPlace(selectedPlace);
      }),
    [],
  );
}
