import type { Feature, LineString } from 'geojson';
import { useMemo } from 'react';

import type { Schemas } from '@/api/client';
import type { TrafficIncident } from '@/api/traffic';
import type { MapOverlay } from '@/services/mapView';
import { useTheme } from '@/theme';

import {
  createAreaFlowLayers,
  createFlowFeatures,
  createFlowLayers,
  createIncidentFeatures,
  createIncidentLayers,
  createRouteFlowFeatures,
} from './trafficLayers';

const ROUTE_FLOW_LAYERS = createFlowLayers('route-flow', { 'line-width': 6 });
const INCIDENT_LAYERS = createIncidentLayers('traffic-incidents');

export function useAreaFlowOverlay(lines: readonly Schemas['FlowLine'][] | undefined): MapOverlay {
  const { colors } = useTheme();
  const data = useMemo(() => createFlowFeatures(lines ?? []), [lines]);
  const layers = useMemo(() => createAreaFlowLayers(colors), [colors]);
  return { id: 'traffic-flow', data, layers };
}

/** Colours the stretches of `line` that have traffic data. */
export function useRouteFlowOverlay(
  line: Feature<LineString> | undefined,
  spans: readonly Schemas['FlowSpan'][] | undefined,
): MapOverlay {
  const data = useMemo(() => createRouteFlowFeatures(line, spans ?? []), [line, spans]);
  return { id: 'route-flow', data, layers: ROUTE_FLOW_LAYERS };
}

export function useIncidentOverlay(
  incidents: readonly TrafficIncident[] | undefined,
  selectedId?: string | null,
  onSelect?: (incidentId: string) => void,
): MapOverlay {
  const data = useMemo(
    () => createIncidentFeatures(incidents ?? [], selectedId),
    [incidents, selectedId],
  );
  return {
    id: 'traffic-incidents',
    data,
    layers: INCIDENT_LAYERS,
    onPress: onSelect && (({ properties }) => onSelect(properties?.id as string)),
  };
}
