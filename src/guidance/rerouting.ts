import { getDistanceM } from '@/utils/geo';

import type { GuidanceRoute } from './route';
import {
  createGuidanceState,
  type GuidanceState,
  IDLE_REROUTE,
  isGuiding,
  type Prompt,
  type RerouteState,
} from './state';
import { updateLocation } from './update';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
const SAME_MANEUVER_DISTANCE_M = 5;

function needsRoute(state: GuidanceState): boolean {
  return isGuiding(state) && (state.status === 'REROUTING' || state.isRouteStale);
}

export function shouldRequestRoute(state: GuidanceState): boolean {
  const { pendingStops, retryAt } = state.reroute;
  return needsRoute(state) && state.motion !== null && !pendingStops && state.now >= retryAt;
}

export function beginReroute(state: GuidanceState): GuidanceState {
  return { ...state, reroute: { ...state.reroute, pendingStops: state.remainingStops } };
}

/** Keeps the current route and doubles the delay before the next request. */
export function failReroute(state: GuidanceState, failure: RerouteState['failure']): GuidanceState {
  if (!needsRoute(state)) return { ...state, reroute: IDLE_REROUTE };
  const { failureCount } = state.reroute;
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return {
    ...state,
    reroute: {
      pendingStops: null,
      failureCount: failureCount + 1,
      failure,
      retryAt: state.now + delayMs,
    },
  };
}

/**
 * Adopts the response to the pending request. It is dropped when guidance has ended, the vehicle
 * has rejoined the route or the stops have changed; the last case leads to a new request.
 */
export function completeReroute(state: GuidanceState, route: GuidanceRoute): GuidanceState {
  const isCurrent = needsRoute(state) && state.reroute.pendingStops === state.remainingStops;
  return isCurrent ? replaceRoute(state, route) : { ...state, reroute: IDLE_REROUTE };
}

/** Carries the last prompt over when `route` leads to the same maneuver, so it is not repeated. */
function transferPrompt(state: GuidanceState, route: GuidanceRoute): Prompt | null {
  if (!state.prompt) return null;
  const oldStep = state.route.steps[state.prompt.stepIndex]!;
  const newStep = route.steps[1]!;
  const separationM = getDistanceM(oldStep.maneuver, newStep.maneuver);
  const isSame =
    oldStep.maneuver.type === newStep.maneuver.type && separationM <= SAME_MANEUVER_DISTANCE_M;
  return isSame ? { ...state.prompt, stepIndex: 1, wasSpoken: true } : null;
}

/** Switches to `route`, which starts near the current position, and matches the latest fix. */
export function replaceRoute(state: GuidanceState, route: GuidanceRoute): GuidanceState {
  const next: GuidanceState = {
    ...createGuidanceState(route),
    completedStop: state.completedStop,
    prompt: transferPrompt(state, route),
  };
  return state.motion ? updateLocation(next, state.motion) : next;
}
