import type { Position } from '@/services/location';
import { getDistanceM } from '@/utils/geo';

import { estimateProgress, isInTunnel } from './deadReckoning';
import { matchNearProgress, matchRejoin, OFF_ROUTE_DISTANCE_M } from './matching';
import { deriveMotion, isAccurate, isUsable, type Motion, STANDSTILL_SPEED_MPS } from './motion';
import { schedulePrompt } from './prompts';
import { findIndexAtDistance } from './routeLine';
import { getCurrentLeg, type GuidanceState, IDLE_REROUTE, isGuiding } from './state';
import { checkArrival } from './stops';

const OFF_ROUTE_DURATION_MS = 5000;
/** A maneuver stays current until it is this far behind, so a missed turn does not advance. */
const STEP_PASSED_M = 8;
/** Position noise up to this distance does not move a stationary vehicle forward. */
const STANDSTILL_DRIFT_M = 25;

function isOffRouteConfirmed({ offRouteSince }: GuidanceState, motion: Motion): boolean {
  return offRouteSince !== null && motion.timestamp - offRouteSince >= OFF_ROUTE_DURATION_MS;
}

function matchFix(state: GuidanceState, motion: Motion): number | null {
  const { route, confirmedProgressM, lastMatch } = state;
  if (state.status === 'ACTIVE') {
    const distanceM = matchNearProgress(route.line, motion, confirmedProgressM, lastMatch);
    if (distanceM !== null) {
      const isDrift =
        motion.speedMps < STANDSTILL_SPEED_MPS &&
        distanceM - confirmedProgressM < STANDSTILL_DRIFT_M;
      return isDrift ? confirmedProgressM : Math.max(confirmedProgressM, distanceM);
    }
    // The whole leg is searched only for the first fix, and in place of a reroute.
    if (state.motion && !isOffRouteConfirmed(state, motion)) return null;
  }
  if (!isAccurate(motion)) return null;
  const leg = getCurrentLeg(state);
  return matchRejoin(route.line, motion, confirmedProgressM, {
    fromM: Math.min(leg.startM, confirmedProgressM),
    toM: leg.endM,
  });
}

/** In a tunnel, a phone repeats a coarse position near the portal, which would halt the estimate. */
function acceptsCoarseMatch({ route, lastMatch }: GuidanceState, matchM: number | null): boolean {
  return matchM !== null && !(lastMatch && isInTunnel(route, matchM));
}

function applyMatch(state: GuidanceState, motion: Motion, progressM: number): GuidanceState {
  const hasRejoined = state.status === 'REROUTING' && !state.isRouteStale;
  return {
    ...state,
    status: 'ACTIVE',
    now: motion.timestamp,
    motion,
    lastMatch: motion,
    confirmedProgressM: progressM,
    progressM,
    isEstimated: false,
    offRouteSince: null,
    reroute: hasRejoined
      ? { ...IDLE_REROUTE, pendingStops: state.reroute.pendingStops }
      : state.reroute,
  };
}

/** True on the way from a start that is not on a road, such as a car park, to the route. */
function isApproachingRoute({ lastMatch, route }: GuidanceState, motion: Motion): boolean {
  return (
    !lastMatch && getDistanceM(motion, route.line[0]!) <= route.startOffsetM + OFF_ROUTE_DISTANCE_M
  );
}

function applyMiss(state: GuidanceState, motion: Motion): GuidanceState {
  const next = { ...state, now: motion.timestamp, motion, isEstimated: false };
  if (isApproachingRoute(state, motion)) return { ...next, status: 'ACTIVE', offRouteSince: null };
  const offRouteSince = state.offRouteSince ?? motion.timestamp;
  const status = isOffRouteConfirmed(state, motion) ? 'REROUTING' : state.status;
  return { ...next, offRouteSince, status };
}

function updateStep(state: GuidanceState): GuidanceState {
  const { steps } = state.route;
  let stepIndex = Math.max(1, findIndexAtDistance(steps, state.progressM - STEP_PASSED_M) + 1);
  // A completed stop is no longer the next maneuver, and neither is the departure from it.
  const leg = getCurrentLeg(state);
  if (state.progressM >= leg.startM) stepIndex = Math.max(stepIndex, leg.firstStepIndex + 1);
  if (state.status === 'ARRIVED') stepIndex = leg.lastStepIndex;
  stepIndex = Math.min(stepIndex, leg.lastStepIndex);
  return schedulePrompt(stepIndex === state.stepIndex ? state : { ...state, stepIndex });
}

/** Advances the clock to `now` without a fix. */
export function updateTime(state: GuidanceState, now: number): GuidanceState {
  if (!isGuiding(state) || now <= state.now) return state;
  return updateStep(estimateProgress({ ...state, now }));
}

/** The guidance state machine. Fixes that are out of order or not finite are ignored. */
export function updateLocation(state: GuidanceState, fix: Position): GuidanceState {
  const previous = state.motion;
  if (!isGuiding(state) || !Number.isFinite(fix.lat + fix.lng + fix.timestamp)) return state;
  if (previous && fix.timestamp <= previous.timestamp) return state;
  if (!isUsable(fix)) return updateTime(state, fix.timestamp);

  const motion = deriveMotion(previous, fix);
  const progressM = matchFix(state, motion);
  if (!isAccurate(fix) && !acceptsCoarseMatch(state, progressM))
    return updateTime(state, fix.timestamp);

  const next = progressM === null ? applyMiss(state, motion) : applyMatch(state, motion, progressM);
  return updateStep(checkArrival(next, previous, motion));
}

export function cancelGuidance(state: GuidanceState): GuidanceState {
  return { ...state, status: 'CANCELLED', reroute: IDLE_REROUTE };
}
