import { getSpeedLimit } from '@/guidance/progress';
import type { GuidanceRoute } from '@/guidance/route';
import { getBearingBetween, getLineLength, getPointAt } from '@/guidance/routeLine';
import { type GuidanceState, isGuiding } from '@/guidance/state';
import type { TrackingService } from '@/services/tracking';
import { useNavigationStore } from '@/store/navigationStore';

import type { SimulatedLocation } from './simulatedLocation';

const FIX_INTERVAL_MS = 1000;
const ACCELERATION_MPS2 = 2.5;

export interface DriveSimulator {
  /** Drives along the route of the running session, and of every later one. */
  startDrive(options?: { speedFactor?: number }): void;
  stopDrive(): void;
}

/** The speed that the route plans for the current step, capped at the limit. */
function getPlannedSpeedMps(guidance: GuidanceState): number {
  const { distanceM, durationS } = guidance.route.steps[guidance.stepIndex - 1]!.maneuver;
  const limit = getSpeedLimit(guidance);
  const plannedMps = Math.max(1.4, distanceM / Math.max(1, durationS));
  return typeof limit === 'number' ? Math.min(plannedMps, limit / 3.6) : plannedMps;
}

/** Moves `location` along the route, with no fixes inside tunnels. */
export function createDriveSimulator(location: SimulatedLocation): DriveSimulator {
  let timer: ReturnType<typeof setInterval> | undefined;
  let route: GuidanceRoute | null = null;
  let distanceM = 0;
  let speedMps = 0;

  function advanceVehicle(speedFactor: number): void {
    const { guidance } = useNavigationStore.getState();
    if (!guidance || !isGuiding(guidance)) return;
    if (guidance.route !== route) {
      route = guidance.route;
      distanceM = guidance.progressM;
    }
    const targetMps = getPlannedSpeedMps(guidance) * speedFactor;
    speedMps += Math.max(-ACCELERATION_MPS2, Math.min(ACCELERATION_MPS2, targetMps - speedMps));
    distanceM = Math.min(distanceM + speedMps, getLineLength(route.line));
    if (route.tunnels.some((span) => span.distanceM < distanceM && distanceM < span.endM)) return;
    location.setPosition({
      ...getPointAt(route.line, distanceM),
      speedMps,
      headingDeg: getBearingBetween(route.line, distanceM - 5, distanceM + 5),
    });
  }

  return {
    startDrive({ speedFactor = 1 } = {}) {
      clearInterval(timer);
      route = null;
      timer = setInterval(() => advanceVehicle(speedFactor), FIX_INTERVAL_MS);
    },
    stopDrive: () => clearInterval(timer),
  };
}

/** Tracks `location`. Like a receiver, it keeps reporting a vehicle that stands still. */
export function createSimulatedTracking(location: SimulatedLocation): TrackingService {
  let stopTracking: (() => void) | null = null;
  return {
    async start(onPosition) {
      let repeatTimer: ReturnType<typeof setInterval> | undefined;
      const unsubscribe = await location.watchPosition((position) => {
        clearInterval(repeatTimer);
        onPosition(position);
        if (position.speedMps !== 0) return;
        const repeatPosition = () => onPosition({ ...position, timestamp: Date.now() });
        repeatTimer = setInterval(repeatPosition, FIX_INTERVAL_MS);
      });
      stopTracking = () => {
        clearInterval(repeatTimer);
        unsubscribe();
      };
    },
    async stop() {
      stopTracking?.();
    },
  };
}
