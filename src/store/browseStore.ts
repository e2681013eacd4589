import type { PlaceLayer } from '@/api/places';

import { createPersistedStore } from './createPersistedStore';

interface BrowseState {
  /** The category that Map Home and Nearby show. */
  layer: PlaceLayer;
  radiusKmByLayer: Partial<Record<PlaceLayer, number>>;
}

export const useBrowseStore = createPersistedStore<BrowseState>({
  name: 'browse',
  version: 1,
  initialState: { layer: 'fuel', radiusKmByLayer: {} },
});

export function selectLayer(layer: PlaceLayer): void {
  useBrowseStore.setState({ layer });
}

export function setRadius(layer: PlaceLayer, radiusKm: number): void {
  useBrowseStore.setState(({ radiusKmByLayer }) => ({
    radiusKmByLayer: { ...radiusKmByLayer, [layer]: radiusKm },
  }));
}
