import { useMemo } from 'react';

import type { MapOverlay, OverlayLayer } from '@/services/mapView';
import { useLocationStore } from '@/store/locationStore';
import { palettes, useTheme } from '@/theme';
import { createFeatureCollection, createPointFeature } from '@/utils/geo';

/** The dot at the user's position. */
export function usePositionOverlay(isVisible: boolean): MapOverlay {
  const { colors } = useTheme();
  const position = useLocationStore((state) => (isVisible ? state.position : null));

  const layers = useMemo<OverlayLayer[]>(
    () => [
      {
        id: 'position-halo',
        type: 'circle',
        paint: { 'circle-radius': 20, 'circle-color': colors.route, 'circle-opacity': 0.18 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-radius': 7,
          'circle-color': palettes.light.route,
          'circle-stroke-width': 3,
          'circle-stroke-color': palettes.light.card,
        },
      },
    ],
    [colors],
  );
  const data = useMemo(
    () => createFeatureCollection(position ? [createPointFeature(position)] : []),
    [position],
  );
  return { id: 'position', data, layers };
}
