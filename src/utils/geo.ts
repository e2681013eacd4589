import CheapRuler from 'cheap-ruler';
import type { Feature, FeatureCollection, LineString, Point } from 'geojson';

export interface LatLng {
  lat: number;
  lng: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function toCoordinates({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

export function fromCoordinates([lng = 0, lat = 0]: readonly number[]): LatLng {
  return { lat, lng };
}

/** Straight-line distance; accurate to 0.1% below 500 km. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance(toCoordinates(from), toCoordinates(to));
}

/** The smallest bounds that contain all `points`, of which there is at least one. */
export function getBounds(points: readonly LatLng[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function isInBounds({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function createPointFeature(position: LatLng, properties: object = {}): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
    properties,
  };
}

export function createLineFeature(
  points: readonly LatLng[],
  properties: object = {},
): Feature<LineString> {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: points.map(toCoordinates) },
    properties,
  };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** "47.66330, 9.17530": the notation that search and other map apps accept in every locale. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The bounds of a circle, limited to valid coordinates. */
export function getBoundsAround(center: LatLng, radiusM: number): Bounds {
  const ruler = new CheapRuler(center.lat, 'meters');
  const [west, south, east, north] = ruler.bufferPoint(toCoordinates(center), radiusM);
  return [Math.max(-180, west), Math.max(-90, south), Math.min(180, east), Math.min(90, north)];
}
