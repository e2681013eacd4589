import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_ICON_SIZE } from '@/components/map/mapImages';
import type { OverlayLayer } from '@/services/mapView';
import { palettes, type Theme } from '@/theme';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const TOUCH_WIDTH = 28;

function isRole(role: string): ExpressionSpecification {
  return ['==', ['get', 'role'], role];
}

export function createAlternativeLayers({ colors }: Theme): OverlayLayer[] {
  return [
    {
      id: 'route-alternative-target',
      type: 'line',
      paint: { 'line-width': TOUCH_WIDTH, 'line-opacity': 0 },
    },
    {
      id: 'route-alternative-casing',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-width': 8, 'line-color': colors.card },
    },
    {
      id: 'route-alternative',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-width': 5, 'line-color': colors.secondary, 'line-opacity': 0.7 },
    },
  ];
}

export function createSelectedLayers({ colors }: Theme): OverlayLayer[] {
  return [
    {
      id: 'route-selected-casing',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-width': 10, 'line-color': colors.card },
    },
    {
      id: 'route-selected',
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-width': 6, 'line-color': colors.route },
    },
  ];
}

/** Draws features with the properties `label` and `isSelected` as callouts. */
export const DURATION_LAYERS: OverlayLayer[] = [
  {
    id: 'route-durations',
    type: 'symbol',
    layout: {
      'icon-image': ['case', ['get', 'isSelected'], 'pill-charger', 'pill-muted'],
      'icon-size': MAP_ICON_SIZE,
      'icon-anchor': 'bottom',
      'icon-padding': 0,
      'text-field': ['get', 'label'],
      'text-font': ['Inter Bold'],
      'text-size': 12,
      'text-offset': [0, -1.83],
      'symbol-sort-key': ['case', ['get', 'isSelected'], 0, 1],
    },
    paint: { 'text-color': palettes.light.onTint },
  },
];

/** Draws features whose `role` is start, via (with a `label`), destination or warning. */
export function createMarkerLayers({ colors }: Theme): OverlayLayer[] {
  return [
    {
      id: 'route-start',
      type: 'circle',
      filter: isRole('start'),
      paint: {
        'circle-radius': 5,
        'circle-color': colors.card,
        'circle-stroke-width': 3.5,
        'circle-stroke-color': colors.route,
      },
    },
    {
      id: 'route-badges',
      type: 'circle',
      filter: ['has', 'label'],
      paint: {
        'circle-radius': 10,
        'circle-color': ['case', isRole('warning'), colors.priceMid, colors.text],
        'circle-stroke-width': 2,
        'circle-stroke-color': colors.card,
      },
    },
    {
      id: 'route-badge-labels',
      type: 'symbol',
      filter: ['has', 'label'],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': ['Inter Bold'],
        'text-size': 12,
        'text-allow-overlap': true,
        'text-ignore-placement': true,
      },
      paint: { 'text-color': colors.card },
    },
    {
      id: 'route-destination',
      type: 'symbol',
      filter: isRole('destination'),
      layout: {
        'icon-image': 'marker-destination',
        'icon-size': MAP_ICON_SIZE,
        'icon-anchor': 'bottom',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}
