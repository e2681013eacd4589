import polyline from '@mapbox/polyline';
import type { Feature, LineString } from 'geojson';

import type { RouteOption, Waypoint } from '@/services/routing';
import { createPointFeature, fromCoordinates, getDistanceM, type LatLng } from '@/utils/geo';

const POLYLINE_PRECISION = 6;
const SAMPLE_COUNT = 60;
/** Callouts keep away from both ends of a line, where they would cover the markers. */
const EXCLUDED_END_RATIO = 0.22;

export type RouteLineFeature = Feature<LineString, { optionId: string }>;

export function createLineFeature(option: RouteOption): RouteLineFeature {
  const geometry = polyline.toGeoJSON(option.polyline, POLYLINE_PRECISION);
  return { type: 'Feature', geometry, properties: { optionId: option.id } };
}

function samplePoints({ geometry: { coordinates } }: RouteLineFeature): LatLng[] {
  const step = Math.ceil(coordinates.length / SAMPLE_COUNT);
  return coordinates.filter((_point, index) => index % step === 0).map(fromCoordinates);
}

/** The point of `line` that is furthest from the other lines and the stops, for its callout. */
export function findCalloutPosition(
  line: RouteLineFeature,
  lines: RouteLineFeature[],
  stops: LatLng[],
): LatLng {
  const obstacles = [...stops, ...lines.filter((other) => other !== line).flatMap(samplePoints)];
  const points = samplePoints(line);
  const endCount = Math.floor(points.length * EXCLUDED_END_RATIO);
  return points
    .slice(endCount, points.length - endCount)
    .map((point) => ({
      point,
      clearanceM: Math.min(...obstacles.map((obstacle) => getDistanceM(point, obstacle))),
    }))
    .reduce((best, candidate) => (candidate.clearanceM > best.clearanceM ? candidate : best)).point;
}

/** "45 min" or "2:05 h", for narrow spaces. */
export function formatCompactDuration(durationS: number): string {
  const minutes = Math.max(1, Math.round(durationS / 60));
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')} h`;
}

export function createMarkerFeatures(stops: Waypoint[], warnings: LatLng[]): Feature[] {
  const stopFeatures = stops.map((stop, index) => {
    if (index === 0) return createPointFeature(stop, { role: 'start' });
    if (index === stops.length - 1) return createPointFeature(stop, { role: 'destination' });
    return createPointFeature(stop, { role: 'via', label: String(index) });
  });
  const warningFeatures = warnings.map((warning) =>
    createPointFeature(warning, { role: 'warning', label: '!' }),
  );
  return [...warningFeatures, ...stopFeatures];
}
