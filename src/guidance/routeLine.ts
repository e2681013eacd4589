import { getDistanceM, type LatLng } from '@/utils/geo';

import { getBearing, subtractAngles } from './geometry';

export interface LineVertex extends LatLng {
  /** Distance from the start of the line. */
  distanceM: number;
}

/** At least two vertices, in ascending `distanceM`. */
export type RouteLine = readonly LineVertex[];

export function buildRouteLine(points: readonly LatLng[]): RouteLine {
  if (points.length < 2) {
    throw new RangeError(`A route line needs at least 2 points, got ${points.length}.`);
  }
  let distanceM = 0;
  return points.map((point, index) => {
    distanceM += getDistanceM(points[index - 1] ?? point, point);
    return { lat: point.lat, lng: point.lng, distanceM };
  });
}

/** Binary search for the last item at or before `distanceM`; -1 when there is none. */
export function findIndexAtDistance(
  items: readonly { distanceM: number }[],
  distanceM: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle]!.distanceM <= distanceM) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Returns the index of the first vertex of the segment that contains `distanceM`. */
export function findSegmentIndex(line: RouteLine, distanceM: number): number {
  return Math.min(line.length - 2, Math.max(0, findIndexAtDistance(line, distanceM)));
}

export function getLineLength(line: RouteLine): number {
  return line[line.length - 1]!.distanceM;
}

/** `distanceM` is clamped to the line. */
export function getPointAt(line: RouteLine, distanceM: number): LatLng {
  const index = findSegmentIndex(line, distanceM);
  const start = line[index]!;
  const end = line[index + 1]!;
  const lengthM = end.distanceM - start.distanceM;
  const fraction =
    lengthM === 0 ? 0 : Math.min(1, Math.max(0, (distanceM - start.distanceM) / lengthM));
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * subtractAngles(end.lng, start.lng),
  };
}

/** Returns the bearing of the chord between two distances along the line. */
export function getBearingBetween(line: RouteLine, fromM: number, toM: number): number {
  return getBearing(getPointAt(line, fromM), getPointAt(line, toM));
}

export function sliceLine(line: RouteLine, fromM: number, toM: number): LatLng[] {
  return [
    getPointAt(line, fromM),
    ...line.slice(findSegmentIndex(line, fromM) + 1, findSegmentIndex(line, toM) + 1),
    getPointAt(line, toM),
  ];
}
