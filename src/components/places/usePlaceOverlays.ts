import type { Feature, Point } from 'geojson';
import { useMemo } from 'react';

import type { MapPins } from '@/api/places';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { MapOverlay } from '@/services/mapView';
import { openPlace, usePlaceStore } from '@/store/placeStore';
import { useTheme } from '@/theme';
import {
  createFeatureCollection,
  createPointFeature,
  fromCoordinates,
  type LatLng,
} from '@/utils/geo';
import { playImpactHaptic } from '@/utils/haptics';

import { findCategory } from './categories';
import { createClusterLayers, createPinLayers } from './pinLayers';
import { createPlaceTarget } from './placeTarget';
import type { PlaceCategory } from './types';

const RESTYLE_INTERVAL_MS = 10 * 60_000;

/** The overlays for the clusters and the pins of a category, and for the selected place. */
export function usePlaceOverlays(
  category: PlaceCategory,
  pins: MapPins | undefined,
  onClusterPress: (position: LatLng) => void,
): MapOverlay[] {
  const theme = useTheme();
  const formatters = useFormatters();
  const now = Math.floor(useNow() / RESTYLE_INTERVAL_MS) * RESTYLE_INTERVAL_MS;
  const selectedPlace = usePlaceStore((state) => state.selectedPlace);

  const pinData = useMemo(() => {
    const selectedId = selectedPlace?.targetType === category.targetType && selectedPlace.targetId;
    const features = (pins?.pins ?? []).map((pin) => {
      const style = category.getPinStyle(pin, formatters, now);
      return createPointFeature(pin, {
        ...style,
        id: pin.id,
        color: theme.colors[style.color],
        isSelected: pin.id === selectedId,
      });
    });
    if (selectedPlace && !features.some(({ properties }) => properties?.isSelected)) {
      const image = findCategory(selectedPlace.targetType)?.markerImage ?? 'marker-destination';
      features.push(
        createPointFeature(selectedPlace, { image, color: theme.colors.tint, isSelected: true }),
      );
    }
    return createFeatureCollection(features);
  }, [category, pins, selectedPlace, formatters, now, theme]);

  const clusterData = useMemo(
    () =>
      createFeatureCollection(
        (pins?.clusters ?? []).map(({ count, ...position }) =>
          createPointFeature(position, {
            count,
            label:
              count < 1000
                ? String(count)
                : `${formatters.formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`,
          }),
        ),
      ),
    [pins, formatters],
  );

  function openPin({ properties }: Feature): void {
    const pin = pins?.pins.find(({ id }) => id === properties?.id);
    if (!pin) return;
    playImpactHaptic();
    openPlace(createPlaceTarget(category, pin));
  }

  return [
    {
      id: 'clusters',
      data: clusterData,
      layers: useMemo(() => createClusterLayers(theme, category.color), [theme, category]),
      onPress: ({ geometry }) => onClusterPress(fromCoordinates((geometry as Point).coordinates)),
    },
    {
      id: 'places',
      data: pinData,
      layers: useMemo(() => createPinLayers(theme), [theme]),
      onPress: openPin,
    },
  ];
}
