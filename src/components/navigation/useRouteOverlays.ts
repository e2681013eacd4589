import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';

import { useGuidanceFlowOverlays } from '@/components/traffic/useGuidanceFlowOverlays';
import { useIncidentOverlay } from '@/components/traffic/useTrafficOverlays';
import { getManeuverEndIndex } from '@/guidance/progress';
import type { GuidanceRoute } from '@/guidance/route';
import { getBearingBetween, getLineLength, getPointAt, sliceLine } from '@/guidance/routeLine';
import type { GuidanceState } from '@/guidance/state';
import type { MapOverlay, OverlayLayer } from '@/services/mapView';
import { palettes, useTheme, type Colors } from '@/theme';
import { createFeatureCollection, createLineFeature, createPointFeature } from '@/utils/geo';

/**
 * The route is sent to the map once, in sections of this length. A layer filter dims the driven
 * sections, and a location update sends only the rest of the current one.
 */
const SECTION_LENGTH_M = 2000;
const ARROW_REACH_M = 28;

type LineWidth = NonNullable<LineLayerSpecification['paint']>['line-width'];

function scaleWidth(width: number): LineWidth {
  return ['interpolate', ['linear'], ['zoom'], 10, width * 0.45, 17, width];
}

function createLineLayer(
  id: string,
  color: string,
  width: number,
  cap: 'butt' | 'round' = 'round',
): Omit<LineLayerSpecification, 'source'> {
  return {
    id: `navigation-${id}`,
    type: 'line',
    layout: { 'line-cap': cap, 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleWidth(width) },
  };
}

function createAheadLayers(id: string, colors: Colors): Omit<LineLayerSpecification, 'source'>[] {
  return [
    createLineLayer(`${id}-casing`, colors.card, 17, 'butt'),
    createLineLayer(id, colors.route, 12),
  ];
}

function createSections({ line }: GuidanceRoute): MapOverlay['data'] {
  const sectionCount = Math.ceil(getLineLength(line) / SECTION_LENGTH_M);
  return createFeatureCollection(
    Array.from({ length: sectionCount }, (_, index) =>
      createLineFeature(sliceLine(line, index * SECTION_LENGTH_M, (index + 1) * SECTION_LENGTH_M), {
        index,
      }),
    ),
  );
}

function createTurnArrow({ line, steps }: GuidanceRoute, stepIndex: number): MapOverlay['data'] {
  const { distanceM, stop } = steps[stepIndex]!;
  if (stop) return createFeatureCollection([]);
  const tipM = steps[getManeuverEndIndex(steps, stepIndex)]!.distanceM + ARROW_REACH_M;
  return createFeatureCollection([
    createLineFeature(sliceLine(line, distanceM - ARROW_REACH_M, tipM)),
    createPointFeature(getPointAt(line, tipM), {
      bearing: getBearingBetween(line, tipM - 5, tipM),
    }),
  ]);
}

const FLOW_PAINT = { 'line-width': scaleWidth(12) };

const ARROW_MIN_ZOOM = 15;
const turnArrowLayers: OverlayLayer[] = [
  { ...createLineLayer('turn-outline', palettes.light.text, 10), minzoom: ARROW_MIN_ZOOM },
  {
    id: 'navigation-turn-head',
    type: 'symbol',
    minzoom: ARROW_MIN_ZOOM,
    filter: ['has', 'bearing'],
    layout: {
      'text-field': '▲',
      'text-font': ['Inter Bold'],
      'text-size': 26,
      'text-rotate': ['get', 'bearing'],
      'text-rotation-alignment': 'map',
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': palettes.light.card,
      'text-halo-color': palettes.light.text,
      'text-halo-width': 1.5,
    },
  },
  { ...createLineLayer('turn', palettes.light.card, 7), minzoom: ARROW_MIN_ZOOM },
];

/** The route line with its driven part dimmed, its traffic, and an arrow on the next maneuver. */
export function useRouteOverlays(guidance: GuidanceState): MapOverlay[] {
  const { colors } = useTheme();
  const { route, progressM, stepIndex } = guidance;
  const sectionIndex = Math.floor(progressM / SECTION_LENGTH_M);

  const sections = useMemo(() => createSections(route), [route]);
  const sectionLayers = useMemo<OverlayLayer[]>(() => {
    const drivenLayer = createLineLayer('driven', colors.secondary, 10, 'butt');
    return [
      {
        ...drivenLayer,
        filter: ['<=', ['get', 'index'], sectionIndex],
        paint: { ...drivenLayer.paint, 'line-opacity': 0.45 },
      },
      ...createAheadLayers('ahead', colors).map((layer): OverlayLayer => ({
        ...layer,
        filter: ['>', ['get', 'index'], sectionIndex],
      })),
    ];
  }, [colors, sectionIndex]);

  const currentSection = useMemo(
    () =>
      createLineFeature(sliceLine(route.line, progressM, (sectionIndex + 1) * SECTION_LENGTH_M)),
    [route, progressM, sectionIndex],
  );
  const currentLayers = useMemo(() => createAheadLayers('current', colors), [colors]);
  const turnArrow = useMemo(() => createTurnArrow(route, stepIndex), [route, stepIndex]);
  const flowOverlays = useGuidanceFlowOverlays(guidance, FLOW_PAINT);
  const incidentOverlay = useIncidentOverlay(guidance.traffic.incidents);

  return [
    { id: 'navigation-route', data: sections, layers: sectionLayers },
    { id: 'navigation-current', data: currentSection, layers: currentLayers },
    ...flowOverlays,
    { id: 'navigation-turn', data: turnArrow, layers: turnArrowLayers },
    incidentOverlay,
  ];
}
