import CheapRuler from 'cheap-ruler';

import type { LatLng } from '@/utils/geo';

export interface SegmentProjection {
  /** Position of the nearest point on the segment, from 0 (start) to 1 (end). */
  fraction: number;
  offsetM: number;
}

/** A flat-earth ruler: accurate to 0.1% within 500 km of `origin`. */
export function createRuler(origin: LatLng): CheapRuler {
  return new CheapRuler(origin.lat, 'meters');
}

/** Returns degrees clockwise from north, in [0, 360). */
export function getBearing(from: LatLng, to: LatLng, ruler = createRuler(from)): number {
  return (ruler.bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/** Returns `toDeg - fromDeg` in [-180, 180); a positive angle turns right. */
export function subtractAngles(toDeg: number, fromDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

export function projectOntoSegment(
  point: LatLng,
  start: LatLng,
  end: LatLng,
  ruler = createRuler(point),
): SegmentProjection {
  const segmentX = subtractAngles(end.lng, start.lng) * ruler.kx;
  const segmentY = (end.lat - start.lat) * ruler.ky;
  const pointX = subtractAngles(point.lng, start.lng) * ruler.kx;
  const pointY = (point.lat - start.lat) * ruler.ky;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const unclamped =
    squaredLength === 0 ? 0 : (pointX * segmentX + pointY * segmentY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const offsetX = pointX - fraction * segmentX;
  const offsetY = pointY - fraction * segmentY;
  return { fraction, offsetM: Math.sqrt(offsetX ** 2 + offsetY ** 2) };
}
