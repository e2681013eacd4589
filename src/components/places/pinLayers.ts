import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_ICON_SIZE } from '@/components/map/mapImages';
import type { OverlayLayer } from '@/services/mapView';
import { palettes, type ColorName, type Theme } from '@/theme';

const SELECTED_SCALE = 1.25;
const IS_SELECTED: ExpressionSpecification = ['==', ['get', 'isSelected'], true];

function scaleIfSelected(size: number): ExpressionSpecification {
  return ['case', IS_SELECTED, size * SELECTED_SCALE, size];
}

/** Draws features whose properties are a PinStyle and `isSelected`. */
export function createPinLayers({ colors }: Theme): OverlayLayer[] {
  const layout: SymbolLayerSpecification['layout'] = {
    'icon-image': ['get', 'image'],
    'icon-size': scaleIfSelected(MAP_ICON_SIZE),
    'icon-anchor': 'bottom',
    'icon-padding': 0,
    'text-field': ['coalesce', ['get', 'label'], ''],
    'text-font': ['Inter Bold'],
    'text-size': scaleIfSelected(14),
    'text-offset': [0, -1.57],
    'text-padding': 0,
    'symbol-sort-key': ['case', IS_SELECTED, -1e6, ['coalesce', ['get', 'rank'], 0]],
  };
  return [
    {
      id: 'place-dots',
      type: 'circle',
      paint: {
        'circle-radius': 4,
        'circle-color': ['to-color', ['get', 'color']],
        'circle-stroke-width': 1.5,
        'circle-stroke-color': colors.card,
      },
    },
    { id: 'place-pins', type: 'symbol', layout, paint: { 'text-color': palettes.light.onTint } },
  ];
}

/** Counted circles; a cluster of one place is a dot. */
export function createClusterLayers({ colors }: Theme, color: ColorName): OverlayLayer[] {
  return [
    {
      id: 'cluster-circles',
      type: 'circle',
      paint: {
        'circle-radius': ['step', ['get', 'count'], 5, 2, 13, 10, 16, 100, 19, 1000, 22],
        'circle-color': colors[color],
        'circle-stroke-width': 2,
        'circle-stroke-color': colors.card,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      filter: ['>', ['get', 'count'], 1],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': ['Inter Bold'],
        'text-size': 12,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onTint },
    },
  ];
}
