import { getDistanceM, type LatLng } from '@/utils/geo';

import { projectOntoSegment } from './geometry';
import { getElapsedSeconds, isAccurate, MAX_PLAUSIBLE_SPEED_MPS, type Motion } from './motion';
import type { RouteLeg, Stop } from './route';
import { getCurrentLeg, type GuidanceState, isGuiding } from './state';

const ARRIVAL_RADIUS_M = 30;
/** A longer gap between two fixes says nothing about the path between them. */
const MAX_INTERPOLATION_GAP_S = 10;
/** With more than this left, the route passes its destination on another carriageway or level. */
const MAX_DESTINATION_APPROACH_M = 500;
/** Guidance continues after a stop, so completing one early would skip the maneuvers before it. */
const MAX_STOP_APPROACH_M = 50;
/** A vehicle that is slower than this beside its destination is parking, not passing. */
const PARKING_SPEED_MPS = 3;
/** A round trip can arrive once it has progressed this far. */
const ROUND_TRIP_DEPARTURE_M = 150;
/** The API accepts 12 waypoints, and the current position is one of them. */
const MAX_REMAINING_STOPS = 11;

/** The distance from `target` to the path between the two latest fixes. */
function getPassingDistanceM(target: LatLng, previous: Motion | null, current: Motion): number {
  if (previous && isAccurate(previous)) {
    const elapsedS = getElapsedSeconds(previous, current);
    const isPlausible = getDistanceM(previous, current) <= elapsedS * MAX_PLAUSIBLE_SPEED_MPS;
    if (isPlausible && elapsedS <= MAX_INTERPOLATION_GAP_S) {
      return projectOntoSegment(target, previous, current).offsetM;
    }
  }
  return getDistanceM(target, current);
}

/** True at the beginning of a leg that starts within the arrival radius of its own end. */
function isLeavingRoundTrip(leg: RouteLeg, progressM: number): boolean {
  const isNearEnd = leg.endM - progressM <= 2 * ARRIVAL_RADIUS_M;
  if (isNearEnd || progressM - leg.startM > ROUND_TRIP_DEPARTURE_M) return false;
  return [leg.stop, leg.endPoint].some(
    (target) => getDistanceM(leg.startPoint, target) <= ARRIVAL_RADIUS_M,
  );
}

function hasReachedStop(state: GuidanceState, previous: Motion | null, current: Motion): boolean {
  const leg = getCurrentLeg(state);
  const remainingM = leg.endM - state.confirmedProgressM;
  const isDestination = leg.stop === state.remainingStops.at(-1);
  if (!isDestination && remainingM <= 0) return true;
  const isParking = isDestination && current.speedMps < PARKING_SPEED_MPS;
  const maxApproachM = isDestination ? MAX_DESTINATION_APPROACH_M : MAX_STOP_APPROACH_M;
  const isPassing = state.lastMatch === current && remainingM > maxApproachM && !isParking;
  return (
    isAccurate(current) &&
    !isPassing &&
    !isLeavingRoundTrip(leg, state.confirmedProgressM) &&
    [leg.stop, leg.endPoint].some(
      (target) => getPassingDistanceM(target, previous, current) <= ARRIVAL_RADIUS_M,
    )
  );
}

/** Completes the next stop, or arrives, when the fix `current` reaches it. */
export function checkArrival(
  state: GuidanceState,
  previous: Motion | null,
  current: Motion,
): GuidanceState {
  if (!hasReachedStop(state, previous, current)) return state;
  const { stop, endM } = getCurrentLeg(state);
  const progressM = Math.max(state.confirmedProgressM, endM);
  const next = { ...state, confirmedProgressM: progressM, progressM };
  if (stop === state.remainingStops.at(-1)) return { ...next, status: 'ARRIVED' };
  const remainingStops = state.remainingStops.filter((remaining) => remaining !== stop);
  return { ...next, remainingStops, completedStop: stop };
}

/** Drops the next stop. The destination cannot be skipped. */
export function skipStop(state: GuidanceState): GuidanceState {
  if (!isGuiding(state) || state.remainingStops.length === 1) return state;
  return changeStops(state, state.remainingStops.slice(1));
}

export function canAddStop(state: GuidanceState): boolean {
  return isGuiding(state) && state.remainingStops.length < MAX_REMAINING_STOPS;
}

/** Inserts `stop` before the first stop that lies beyond `routeDistanceM` along the route. */
export function addStop(state: GuidanceState, stop: Stop, routeDistanceM = 0): GuidanceState {
  if (!canAddStop(state)) return state;
  const { remainingStops, route } = state;
  const index = remainingStops.findIndex(
    (remaining, position) =>
      position === remainingStops.length - 1 ||
      route.legs.some((leg) => leg.stop === remaining && leg.endM >= routeDistanceM),
  );
  return changeStops(state, [
    ...remainingStops.slice(0, index),
    stop,
    ...remainingStops.slice(index),
  ]);
}

function changeStops(state: GuidanceState, remainingStops: readonly Stop[]): GuidanceState {
  return {
    ...state,
    remainingStops,
    isRouteStale: true,
    reroute: { ...state.reroute, retryAt: 0 },
  };
}
