import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, LineString } from 'geojson';

import type { Schemas } from '@/api/client';
import type { TrafficIncident } from '@/api/traffic';
import { MAP_ICON_SIZE } from '@/components/map/mapImages';
import type { OverlayLayer } from '@/services/mapView';
import { flowColors, type Colors } from '@/theme';
import { createFeatureCollection, createPointFeature } from '@/utils/geo';

type LinePaint = NonNullable<LineLayerSpecification['paint']>;

export const FLOW_LEVELS = ['FREE', 'SLOW', 'JAMMED', 'CLOSED'] as const;

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const IS_LINE: ExpressionSpecification = ['==', ['geometry-type'], 'LineString'];
// prettier-ignore
const FLOW_COLOR: ExpressionSpecification = [
  'match', ['get', 'level'],
  'FREE', flowColors.FREE,
  'SLOW', flowColors.SLOW,
  'JAMMED', flowColors.JAMMED,
  flowColors.CLOSED,
];

/** Draws lines with the property `level`. A closed road is also dashed. */
export function createFlowLayers(id: string, paint: LinePaint): OverlayLayer[] {
  return [
    {
      id,
      type: 'line',
      filter: IS_LINE,
      layout: ROUND_LINE,
      paint: { ...paint, 'line-color': FLOW_COLOR },
    },
    {
      id: `${id}-closed`,
      type: 'line',
      filter: ['==', ['get', 'level'], 'CLOSED'],
      paint: { ...paint, 'line-color': flowColors.closedDash, 'line-dasharray': [0.6, 1.2] },
    },
  ];
}

/** Each direction is drawn to the right of the road's centre, and detectors as dots. */
export function createAreaFlowLayers(colors: Colors): OverlayLayer[] {
  const scaleByZoom = (low: number, high: number): ExpressionSpecification => [
    'interpolate',
    ['linear'],
    ['zoom'],
    8,
    low,
    16,
    high,
  ];
  const offset = { 'line-offset': scaleByZoom(1, 3.5) };
  return [
    {
      id: 'traffic-flow-casing',
      type: 'line',
      filter: IS_LINE,
      layout: ROUND_LINE,
      paint: { ...offset, 'line-width': scaleByZoom(2.5, 7.5), 'line-color': colors.card },
    },
    ...createFlowLayers('traffic-flow', { ...offset, 'line-width': scaleByZoom(1.6, 5) }),
    {
      id: 'traffic-detectors',
      type: 'circle',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: { 'circle-radius': scaleByZoom(2, 5), 'circle-color': FLOW_COLOR },
    },
  ];
}

export function createIncidentLayers(id: string): OverlayLayer[] {
  return [
    {
      id,
      type: 'symbol',
      layout: {
        'icon-image': ['get', 'image'],
        'icon-size': ['*', MAP_ICON_SIZE, ['case', ['get', 'isSelected'], 1.25, 0.85]],
        'icon-anchor': 'bottom',
        'icon-allow-overlap': true,
        'symbol-sort-key': ['get', 'rank'],
      },
    },
  ];
}

/** Of overlapping icons, the selected one is on top, and otherwise the earlier one. */
export function createIncidentFeatures(
  incidents: readonly TrafficIncident[],
  selectedId?: string | null,
): FeatureCollection {
  return createFeatureCollection(
    incidents.map((incident, index) => {
      const { id, kind } = incident;
      const isSelected = id === selectedId;
      const image = `incident-${kind.toLowerCase()}`;
      return createPointFeature(incident, { id, image, isSelected, rank: isSelected ? 1 : -index });
    }),
  );
}

export function createFlowFeatures(lines: readonly Schemas['FlowLine'][]): FeatureCollection {
  return createFeatureCollection(
    lines.map(({ level, coordinates }) => ({
      type: 'Feature',
      properties: { level },
      geometry:
        coordinates.length > 1
          ? { type: 'LineString', coordinates }
          : { type: 'Point', coordinates: coordinates[0]! },
    })),
  );
}

export function createRouteFlowFeatures(
  line: Feature<LineString> | undefined,
  spans: readonly Schemas['FlowSpan'][],
): FeatureCollection {
  const coordinates = line?.geometry.coordinates ?? [];
  return createFlowFeatures(
    spans.map(({ level, startIndex, endIndex }) => ({
      level,
      coordinates: coordinates.slice(startIndex, endIndex + 1),
    })),
  );
}
