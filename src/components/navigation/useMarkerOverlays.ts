import { useMemo } from 'react';

import { MAP_ICON_SIZE } from '@/components/map/mapImages';
import { getVehiclePose } from '@/guidance/progress';
import type { GuidanceState } from '@/guidance/state';
import type { MapOverlay, OverlayLayer } from '@/services/mapView';
import { palettes } from '@/theme';
import { createFeatureCollection, createPointFeature } from '@/utils/geo';

const stopLayers: OverlayLayer[] = [
  {
    id: 'navigation-stop',
    type: 'circle',
    filter: ['has', 'number'],
    paint: {
      'circle-radius': 12,
      'circle-color': palettes.light.tint,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': palettes.light.card,
    },
  },
  {
    id: 'navigation-stop-number',
    type: 'symbol',
    filter: ['has', 'number'],
    layout: {
      'text-field': ['get', 'number'],
      'text-font': ['Inter Bold'],
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': palettes.light.onTint },
  },
  {
    id: 'navigation-destination',
    type: 'symbol',
    filter: ['!', ['has', 'number']],
    layout: {
      'icon-image': 'marker-destination',
      'icon-size': MAP_ICON_SIZE,
      'icon-anchor': 'bottom',
      'icon-allow-overlap': true,
    },
  },
];

const vehicleLayers: OverlayLayer[] = [
  {
    id: 'navigation-vehicle',
    type: 'symbol',
    layout: {
      'icon-image': 'vehicle',
      'icon-size': MAP_ICON_SIZE * 0.8,
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
    },
  },
];

const NO_FEATURES = createFeatureCollection([]);

/** The remaining stops, and the vehicle while the camera does not follow it. */
export function useMarkerOverlays(guidance: GuidanceState, showsVehicle: boolean): MapOverlay[] {
  const { remainingStops } = guidance;
  const stops = useMemo(
    () =>
      createFeatureCollection(
        remainingStops.map((stop, index) =>
          createPointFeature(
            stop,
            index < remainingStops.length - 1 ? { number: `${index + 1}` } : {},
          ),
        ),
      ),
    [remainingStops],
  );
  const { lat, lng, bearingDeg } = getVehiclePose(guidance);
  const vehicle = useMemo(
    () => (showsVehicle ? createPointFeature({ lat, lng }, { bearingDeg }) : NO_FEATURES),
    [showsVehicle, lat, lng, bearingDeg],
  );

  return [
    { id: 'navigation-vehicle', data: vehicle, layers: vehicleLayers },
    { id: 'navigation-stops', data: stops, layers: stopLayers },
  ];
}
