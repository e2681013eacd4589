import { STANDSTILL_SPEED_MPS } from './motion';
import type { GuidanceRoute } from './route';
import { findIndexAtDistance } from './routeLine';
import { getCurrentLeg, type GuidanceState } from './state';

const FIX_TIMEOUT_S = 3;
/** How long the estimate continues under open sky, where a missing signal explains nothing. */
const MAX_OPEN_SKY_ESTIMATE_S = 30;
/** A match this far before a portal counts as one in the tunnel. */
const PORTAL_MARGIN_M = 50;

export function isInTunnel({ tunnels }: GuidanceRoute, distanceM: number): boolean {
  const tunnel = tunnels[findIndexAtDistance(tunnels, distanceM + PORTAL_MARGIN_M)];
  return tunnel !== undefined && distanceM <= tunnel.endM;
}

/** Advances progress at the speed of the last matched fix while no usable fix arrives. */
export function estimateProgress(state: GuidanceState): GuidanceState {
  const { lastMatch, confirmedProgressM, route } = state;
  if (!lastMatch || lastMatch !== state.motion) return state;
  const elapsedS = (state.now - lastMatch.timestamp) / 1000;
  if (elapsedS < FIX_TIMEOUT_S || lastMatch.speedMps < STANDSTILL_SPEED_MPS) return state;

  // Each tunnel that begins within reach extends the reach to beyond its exit.
  const openSkyReachM = MAX_OPEN_SKY_ESTIMATE_S * lastMatch.speedMps;
  let limitM = confirmedProgressM + openSkyReachM;
  const firstIndex = Math.max(0, findIndexAtDistance(route.tunnels, confirmedProgressM));
  for (const tunnel of route.tunnels.slice(firstIndex)) {
    if (tunnel.distanceM > limitM) break;
    limitM = Math.max(limitM, tunnel.endM + openSkyReachM);
  }

  const estimateM = confirmedProgressM + elapsedS * lastMatch.speedMps;
  const progressM = Math.min(estimateM, limitM, getCurrentLeg(state).endM);
  return { ...state, progressM: Math.max(confirmedProgressM, progressM), isEstimated: true };
}
