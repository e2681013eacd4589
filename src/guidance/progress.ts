import type { LatLng } from '@/utils/geo';

import type { GuidanceRoute, RouteStep, SpeedLimit } from './route';
import { findIndexAtDistance, getBearingBetween, getLineLength, getPointAt } from './routeLine';
import type { GuidanceState } from './state';
import { getDelayS } from './traffic';

const FOLLOWING_MANEUVER_TIME_S = 12;
const FOLLOWING_MANEUVER_MIN_DISTANCE_M = 150;
/** The route's bearing is taken over this distance to each side, which smooths corners. */
const BEARING_CHORD_M = 10;
const SIGNAL_TIMEOUT_MS = 15_000;

export interface Remaining {
  distanceM: number;
  durationS: number;
}

export interface VehiclePose extends LatLng {
  bearingDeg: number;
}

/** The travel time without traffic from the start of `route` to `distanceM`. */
function getPlannedTimeS({ steps }: GuidanceRoute, distanceM: number): number {
  const index = findIndexAtDistance(steps, distanceM);
  const step = steps[index]!;
  const nextStep = steps[index + 1];
  if (!nextStep) return step.elapsedS;
  const fraction = (distanceM - step.distanceM) / (nextStep.distanceM - step.distanceM);
  return step.elapsedS + fraction * (nextStep.elapsedS - step.elapsedS);
}

/** Distance and time to `targetM` along the route; the default is the destination. */
export function getRemaining(
  { route, traffic, progressM }: GuidanceState,
  targetM = getLineLength(route.line),
): Remaining {
  const plannedS = getPlannedTimeS(route, targetM) - getPlannedTimeS(route, progressM);
  return {
    distanceM: Math.max(0, targetM - progressM),
    durationS: Math.max(0, plannedS + getDelayS(traffic, progressM, targetM)),
  };
}

export function getNextStep({ route, stepIndex }: GuidanceState): RouteStep {
  return route.steps[stepIndex]!;
}

/** Entering and leaving a roundabout are presented as one maneuver, which ends at the exit. */
export function getManeuverEndIndex(steps: readonly RouteStep[], stepIndex: number): number {
  const isEntry =
    steps[stepIndex]!.maneuver.type === 'ROUNDABOUT_ENTER' &&
    steps[stepIndex + 1]?.maneuver.type === 'ROUNDABOUT_EXIT';
  return isEntry ? stepIndex + 1 : stepIndex;
}

/** The maneuver after the next one, when it follows too closely to be read afterwards. */
export function getFollowingStep(state: GuidanceState): RouteStep | null {
  const { steps } = state.route;
  const nextStep = getNextStep(state);
  if (nextStep.stop) return null;
  const lastIndex = getManeuverEndIndex(steps, state.stepIndex);
  const lastStep = steps[lastIndex]!;
  const followingStep = steps[lastIndex + 1];
  if (!followingStep) return null;
  const isClose =
    followingStep.distanceM - lastStep.distanceM <= FOLLOWING_MANEUVER_MIN_DISTANCE_M ||
    followingStep.elapsedS - lastStep.elapsedS <= FOLLOWING_MANEUVER_TIME_S;
  return isClose ? followingStep : null;
}

export function isOnRoute({ lastMatch, motion }: GuidanceState): boolean {
  return lastMatch === motion;
}

export function hasLostSignal({ motion, now }: GuidanceState): boolean {
  return !motion || now - motion.timestamp > SIGNAL_TIMEOUT_MS;
}

/** Null when the limit is unknown or the vehicle is off route. */
export function getSpeedLimit(state: GuidanceState): SpeedLimit | null {
  if (!isOnRoute(state)) return null;
  const { speedLimits } = state.route;
  const span = speedLimits[findIndexAtDistance(speedLimits, state.progressM)];
  return span && state.progressM <= span.endM ? span.limitKmh : null;
}

/** The position snapped to the route while the vehicle is on it, else the position as measured. */
export function getVehiclePose(state: GuidanceState): VehiclePose {
  const { route, progressM, motion } = state;
  const bearingDeg = getBearingBetween(
    route.line,
    progressM - BEARING_CHORD_M,
    progressM + BEARING_CHORD_M,
  );
  return motion && !isOnRoute(state)
    ? { lat: motion.lat, lng: motion.lng, bearingDeg: motion.headingDeg ?? bearingDeg }
    : { ...getPointAt(route.line, progressM), bearingDeg };
}
