import { getNextStep, getVehiclePose, isOnRoute, type VehiclePose } from '@/guidance/progress';
import type { GuidanceRoute } from '@/guidance/route';
import { getLineLength, sliceLine } from '@/guidance/routeLine';
import type { GuidanceState } from '@/guidance/state';
import type { MapCamera, MapPadding } from '@/services/mapView';
import { getBounds } from '@/utils/geo';

export const FOLLOW_PITCH_DEG = 52;
/** The interval of the fixes: each move ends as the next one begins. */
const FOLLOW_DURATION_MS = 1000;
const STANDSTILL_ZOOM = 17.2;
const MOTORWAY_ZOOM = 14.9;
const MOTORWAY_SPEED_MPS = 36;
const OVERVIEW_MARGIN = 48;

/** Where the vehicle will be when the camera move ends, so that the view does not lag behind. */
export function predictPose(state: GuidanceState): VehiclePose {
  if (!state.motion || !isOnRoute(state)) return getVehiclePose(state);
  const leadM = (state.motion.speedMps * FOLLOW_DURATION_MS) / 1000;
  // The prediction stops at a maneuver, which the driver may not follow.
  const limitM = Math.max(state.progressM, getNextStep(state).distanceM);
  return getVehiclePose({ ...state, progressM: Math.min(state.progressM + leadM, limitM) });
}

export function getFollowZoom(speedMps: number): number {
  const fraction = Math.min(1, speedMps / MOTORWAY_SPEED_MPS);
  return STANDSTILL_ZOOM + fraction * (MOTORWAY_ZOOM - STANDSTILL_ZOOM);
}

/** Moves the camera's centre to the lower part of the free area, to show the road ahead. */
export function getFollowPadding(padding: MapPadding, windowHeight: number): MapPadding {
  const freeBottom = windowHeight - padding.bottom;
  const clearance = Math.max(96, windowHeight * 0.16);
  return { ...padding, top: Math.max(padding.top, freeBottom - 2 * clearance) };
}

export function createFollowCamera(
  pose: VehiclePose,
  speedMps: number,
  padding: MapPadding,
): MapCamera {
  return {
    center: { lat: pose.lat, lng: pose.lng },
    bearing: pose.bearingDeg,
    zoom: getFollowZoom(speedMps),
    pitch: FOLLOW_PITCH_DEG,
    padding,
    durationMs: FOLLOW_DURATION_MS,
    easing: 'linear',
  };
}

/** Frames the route from `fromM` to its end. */
export function createOverviewCamera(
  { line }: GuidanceRoute,
  fromM: number,
  padding: MapPadding,
): MapCamera {
  return {
    bounds: getBounds(sliceLine(line, fromM, getLineLength(line))),
    padding: {
      top: padding.top + OVERVIEW_MARGIN,
      right: padding.right + OVERVIEW_MARGIN + 24,
      bottom: padding.bottom + OVERVIEW_MARGIN * 2,
      left: padding.left + OVERVIEW_MARGIN,
    },
  };
}

/** Looks down on the destination, above the arrival sheet. */
export function createArrivalCamera(route: GuidanceRoute, windowHeight: number): MapCamera {
  const { lat, lng } = route.stops.at(-1)!;
  const padding = { top: 0, right: 0, bottom: windowHeight * 0.5, left: 0 };
  return { center: { lat, lng }, zoom: 16, pitch: 0, bearing: 0, padding };
}
