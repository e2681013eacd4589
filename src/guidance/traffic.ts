import type { Schemas } from '@/api/client';

import type { RouteLine } from './routeLine';

export type RouteTraffic = Schemas['RouteTraffic'];
export type RouteIncident = Schemas['RouteIncident'];
export type FlowLevel = Schemas['FlowLevel'];

export interface FlowStretch {
  distanceM: number;
  endM: number;
  level: FlowLevel;
  delayS: number;
}

/** The traffic on a route, indexed by distance along its line. */
export interface GuidanceTraffic {
  stretches: readonly FlowStretch[];
  incidents: readonly RouteIncident[];
}

export function buildGuidanceTraffic(
  line: RouteLine,
  { flow, incidents }: RouteTraffic,
): GuidanceTraffic {
  const stretches = flow.map(({ startIndex, endIndex, level, delayS }) => ({
    distanceM: line[startIndex]!.distanceM,
    endM: line[endIndex]!.distanceM,
    level,
    delayS,
  }));
  return { stretches, incidents };
}

/** The delay between two distances along the route. It is spread evenly over each stretch. */
export function getDelayS({ stretches }: GuidanceTraffic, fromM: number, toM = Infinity): number {
  return stretches.reduce((sum, { distanceM, endM, delayS }) => {
    const overlapM = Math.min(endM, toM) - Math.max(distanceM, fromM);
    return overlapM > 0 ? sum + (delayS * overlapM) / (endM - distanceM) : sum;
  }, 0);
}

/** The incidents that a vehicle at `progressM` has not left behind, in route order. */
export function listRemainingIncidents(
  incidents: readonly RouteIncident[],
  progressM: number,
): RouteIncident[] {
  return incidents.filter(({ distanceAlongM, lengthM }) => distanceAlongM + lengthM >= progressM);
}

export function findNextIncident(
  { incidents }: GuidanceTraffic,
  progressM: number,
): RouteIncident | undefined {
  return incidents.find(({ distanceAlongM }) => distanceAlongM >= progressM);
}

export function hasClosureAhead({ stretches }: GuidanceTraffic, progressM: number): boolean {
  return stretches.some(({ level, endM }) => level === 'CLOSED' && endM > progressM);
}
