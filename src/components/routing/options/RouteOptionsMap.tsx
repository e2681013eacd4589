import type { Feature } from 'geojson';
import { useMemo, type ReactNode } from 'react';

import { MapCanvas } from '@/components/map/MapCanvas';
import { useIncidentOverlay, useRouteFlowOverlay } from '@/components/traffic/useTrafficOverlays';
import type { MapCamera, MapOverlay } from '@/services/mapView';
import type { RouteOption, Waypoint } from '@/services/routing';
import { useTheme } from '@/theme';
import {
  createFeatureCollection,
  createPointFeature,
  fromCoordinates,
  getBounds,
  type Bounds,
} from '@/utils/geo';

import {
  createLineFeature,
  createMarkerFeatures,
  findCalloutPosition,
  formatCompactDuration,
} from './routeFeatures';
import {
  createAlternativeLayers,
  createMarkerLayers,
  createSelectedLayers,
  DURATION_LAYERS,
} from './routeLayers';

const MIN_MARGIN_DEGREES = 0.001;

interface RouteOptionsMapProps {
  stops: Waypoint[];
  options: RouteOption[];
  selectedOption: RouteOption | undefined;
  onSelect: (optionId: string) => void;
  /** The heights that other elements cover. */
  topInset: number;
  bottomInset: number;
}

export function RouteOptionsMap({
  stops,
  options,
  selectedOption,
  onSelect,
  topInset,
  bottomInset,
}: RouteOptionsMapProps): ReactNode {
  const theme = useTheme();
  const lines = useMemo(() => options.map(createLineFeature), [options]);
  const calloutPositions = useMemo(
    () => lines.map((line) => findCalloutPosition(line, lines, stops)),
    [lines, stops],
  );

  const camera = useMemo<MapCamera>(() => {
    const linePoints = lines.flatMap(({ geometry }) => geometry.coordinates.map(fromCoordinates));
    const [west, south, east, north] = getBounds([...stops, ...linePoints]);
    const margin = MIN_MARGIN_DEGREES;
    const bounds: Bounds = [west - margin, south - margin, east + margin, north + margin];
    return {
      bounds,
      padding: { top: topInset + 52, right: 40, bottom: bottomInset + 32, left: 56 },
    };
  }, [lines, stops, topInset, bottomInset]);

  const selectedLine = lines.find(({ properties }) => properties.optionId === selectedOption?.id);
  const flowOverlay = useRouteFlowOverlay(selectedLine, selectedOption?.flow);
  const incidentOverlay = useIncidentOverlay(selectedOption?.incidents);

  const data = useMemo(() => {
    const callouts = options.map(({ id, durationS }, index) =>
      createPointFeature(calloutPositions[index]!, {
        optionId: id,
        label: formatCompactDuration(durationS),
        isSelected: id === selectedOption?.id,
      }),
    );
    return {
      alternatives: createFeatureCollection(lines.filter((line) => line !== selectedLine)),
      selected: createFeatureCollection(selectedLine ? [selectedLine] : []),
      callouts: createFeatureCollection(callouts),
      markers: createFeatureCollection(createMarkerFeatures(stops, selectedOption?.warnings ?? [])),
    };
  }, [lines, selectedLine, options, calloutPositions, selectedOption, stops]);

  const layers = useMemo(
    () => ({
      alternatives: createAlternativeLayers(theme),
      selected: createSelectedLayers(theme),
      markers: createMarkerLayers(theme),
    }),
    [theme],
  );

  const onPress = ({ properties }: Feature) => onSelect(properties?.optionId as string);
  const overlays: MapOverlay[] = [
    { id: 'route-alternatives', data: data.alternatives, layers: layers.alternatives, onPress },
    { id: 'route-selected', data: data.selected, layers: layers.selected, onPress },
    flowOverlay,
    incidentOverlay,
    { id: 'route-durations', data: data.callouts, layers: DURATION_LAYERS, onPress },
    { id: 'route-markers', data: data.markers, layers: layers.markers },
  ];
  return (
    <MapCanvas camera={camera} overlays={overlays} attributionInsets={{ bottom: bottomInset }} />
  );
}
