import type { Motion } from './motion';
import type { GuidanceRoute, RouteLeg, Stop } from './route';
import { buildGuidanceTraffic, type GuidanceTraffic } from './traffic';

export type GuidanceStatus = 'ACTIVE' | 'REROUTING' | 'ARRIVED' | 'CANCELLED';

/** The prompts of one maneuver, in the order in which they are spoken. */
export const PROMPT_STAGES = ['continue', 'far', 'near', 'now'] as const;
export type PromptStage = (typeof PROMPT_STAGES)[number];

export interface Prompt {
  stepIndex: number;
  stage: PromptStage;
  /** Set on a prompt that was spoken on the previous route. */
  wasSpoken?: true;
  distanceM: number;
}

export interface RerouteState {
  /** The stops of the request in flight; null when there is none. */
  pendingStops: readonly Stop[] | null;
  failureCount: number;
  failure: 'offline' | 'unavailable' | null;
  /** No request starts before this timestamp. */
  retryAt: number;
}

export interface GuidanceState {
  status: GuidanceStatus;
  route: GuidanceRoute;
  /** The latest traffic on `route`. */
  traffic: GuidanceTraffic;
  /** The stops still to visit. The last one is the destination and is never removed. */
  remainingStops: readonly Stop[];
  /** The stop that was reached last, excluding the destination. */
  completedStop: Stop | null;
  /** True after a stop was added or skipped, until a route for `remainingStops` arrives. */
  isRouteStale: boolean;
  /** The timestamp of the latest update, on the clock of the fixes. */
  now: number;
  /** The latest usable fix. */
  motion: Motion | null;
  /** The latest fix that matched the route. */
  lastMatch: Motion | null;
  /** The distance along the route that a fix has confirmed. */
  confirmedProgressM: number;
  /** `confirmedProgressM` plus the dead-reckoning estimate. */
  progressM: number;
  isEstimated: boolean;
  /** The index in `route.steps` of the next maneuver. */
  stepIndex: number;
  /** The timestamp of the first of the consecutive off-route fixes. */
  offRouteSince: number | null;
  /** The latest prompt. A new object means that it is due to be spoken. */
  prompt: Prompt | null;
  reroute: RerouteState;
}

export const IDLE_REROUTE: RerouteState = {
  pendingStops: null,
  failureCount: 0,
  failure: null,
  retryAt: 0,
};

export function createGuidanceState(route: GuidanceRoute): GuidanceState {
  return {
    status: 'ACTIVE',
    route,
    traffic: buildGuidanceTraffic(route.line, route.option),
    remainingStops: route.legs.map(({ stop }) => stop),
    completedStop: null,
    isRouteStale: false,
    now: 0,
    motion: null,
    lastMatch: null,
    confirmedProgressM: 0,
    progressM: 0,
    isEstimated: false,
    stepIndex: 1,
    offRouteSince: null,
    prompt: null,
    reroute: IDLE_REROUTE,
  };
}

export function isGuiding({ status }: GuidanceState): boolean {
  return status === 'ACTIVE' || status === 'REROUTING';
}

/** The leg to the first remaining stop that the route serves; an added stop has none yet. */
export function getCurrentLeg({ route, remainingStops }: GuidanceState): RouteLeg {
  return route.legs.find(({ stop }) => remainingStops.includes(stop))!;
}
