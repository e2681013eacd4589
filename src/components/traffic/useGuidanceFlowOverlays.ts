import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';

import { findIndexAtDistance, sliceLine, type RouteLine } from '@/guidance/routeLine';
import type { GuidanceState } from '@/guidance/state';
import type { FlowStretch } from '@/guidance/traffic';
import type { MapOverlay } from '@/services/mapView';
import { createFeatureCollection, createLineFeature } from '@/utils/geo';

import { createFlowLayers } from './trafficLayers';

function createFeatures(
  line: RouteLine,
  stretches: readonly FlowStretch[],
  fromM: number,
): MapOverlay['data'] {
  return createFeatureCollection(
    stretches
      .filter(({ endM }) => endM > fromM)
      .map(({ distanceM, endM, level }) =>
        createLineFeature(sliceLine(line, Math.max(distanceM, fromM), endM), { level }),
      ),
  );
}

/** The flow ahead of the vehicle. A location update sends only the stretch that it is on. */
export function useGuidanceFlowOverlays(
  { route: { line }, traffic: { stretches }, progressM }: GuidanceState,
  paint: NonNullable<LineLayerSpecification['paint']>,
): MapOverlay[] {
  const nextIndex = findIndexAtDistance(stretches, progressM) + 1;
  const ahead = useMemo(
    () => createFeatures(line, stretches.slice(nextIndex), 0),
    [line, stretches, nextIndex],
  );
  const current = useMemo(
    () => createFeatures(line, stretches.slice(Math.max(0, nextIndex - 1), nextIndex), progressM),
    [line, stretches, nextIndex, progressM],
  );
  const aheadLayers = useMemo(() => createFlowLayers('flow-ahead', paint), [paint]);
  const currentLayers = useMemo(() => createFlowLayers('flow-current', paint), [paint]);
  return [
    { id: 'flow-ahead', data: ahead, layers: aheadLayers },
    { id: 'flow-current', data: current, layers: currentLayers },
  ];
}
