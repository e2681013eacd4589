import type { RouteIncident, RouteTraffic } from '@/guidance/traffic';

export function createIncident(overrides: Partial<RouteIncident> = {}): RouteIncident {
  return {
    id: 'jam',
    kind: 'JAM',
    title: 'Traffic jam',
    road: 'B 33',
    description: 'B 33: Traffic jam',
    isDescriptionGenerated: true,
    lat: 47.66,
    lng: 9.17,
    startsAt: null,
    endsAt: null,
    delayS: null,
    distanceAlongM: 0,
    lengthM: 0,
    isBlocking: false,
    ...overrides,
  };
}

/** Traffic on the segment that starts at the vertex `startIndex`. */
export function createTraffic(
  startIndex: number,
  delayS: number,
  level: 'JAMMED' | 'CLOSED' = 'JAMMED',
): RouteTraffic {
  const flow = [{ startIndex, endIndex: startIndex + 1, level, delayS }];
  return { trafficDelayS: delayS, incidents: [], flow };
}
