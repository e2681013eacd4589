import polyline from '@mapbox/polyline';

import type { Schemas } from '@/api/client';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { getDistanceM, type LatLng } from '@/utils/geo';

import { buildRouteLine, type RouteLine } from './routeLine';
import { buildGuidanceTraffic, getDelayS } from './traffic';

/** A station or other place keeps its identity, so that it can be saved as such on arrival. */
export type Stop = Schemas['Waypoint'] & Partial<Pick<FavouriteTarget, 'targetType' | 'targetId'>>;
export type Maneuver = Schemas['Maneuver'];
export type RouteOption = Schemas['RouteOption'];
export type SpeedLimit = Schemas['SpeedLimitSpan']['limitKmh'];

export interface RouteStep {
  maneuver: Maneuver;
  /** Distance from the start of the route to the maneuver. */
  distanceM: number;
  /** Time from the start of the route to the maneuver, without traffic delays. */
  elapsedS: number;
  /** The stop that this step arrives at; null unless it is the last step of a leg. */
  stop: Stop | null;
}

export interface RouteLeg {
  stop: Stop;
  startM: number;
  endM: number;
  startPoint: LatLng;
  endPoint: LatLng;
  firstStepIndex: number;
  lastStepIndex: number;
}

export interface RouteSpan {
  distanceM: number;
  endM: number;
}

/** A route option indexed by distance along its line. */
export interface GuidanceRoute {
  option: RouteOption;
  /** The stops that `option` was calculated for, including the start. */
  stops: readonly Stop[];
  line: RouteLine;
  steps: readonly RouteStep[];
  legs: readonly RouteLeg[];
  speedLimits: readonly (RouteSpan & { limitKmh: SpeedLimit })[];
  tunnels: readonly RouteSpan[];
  /** Distance from the requested start to the start of the line. */
  startOffsetM: number;
}

function buildSteps(option: RouteOption, stops: readonly Stop[], line: RouteLine): RouteStep[] {
  const traffic = buildGuidanceTraffic(line, option);
  // Scaled so that the remaining time starts at the duration that the option showed.
  const stepsDurationS = option.steps.reduce((sum, { durationS }) => sum + durationS, 0);
  const timeScale = stepsDurationS > 0 ? option.durationS / stepsDurationS : 0;
  let nextElapsedS = 0;
  return option.steps.map((maneuver, index) => {
    const { distanceM } = line[maneuver.polylineIndex]!;
    const elapsedS = nextElapsedS - getDelayS(traffic, 0, distanceM);
    nextElapsedS += maneuver.durationS * timeScale;
    const isLastOfLeg = option.steps[index + 1]?.legIndex !== maneuver.legIndex;
    return {
      maneuver,
      distanceM,
      elapsedS,
      stop: isLastOfLeg ? stops[maneuver.legIndex + 1]! : null,
    };
  });
}

export function buildGuidanceRoute(option: RouteOption, stops: readonly Stop[]): GuidanceRoute {
  if (stops.length !== option.legs.length + 1) {
    throw new RangeError(`option has ${option.legs.length} legs, but stops has ${stops.length}.`);
  }
  const line = buildRouteLine(
    polyline.decode(option.polyline, 6).map(([lat, lng]) => ({ lat, lng })),
  );
  const toSpan = ({ startIndex, endIndex }: Schemas['PolylineSpan']): RouteSpan => ({
    distanceM: line[startIndex]!.distanceM,
    endM: line[endIndex]!.distanceM,
  });
  // Guidance tells stops apart by identity, and a trip may list the same object twice.
  const isRepeated = (stop: Stop, index: number) => stops.lastIndexOf(stop) !== index;
  const distinctStops = stops.map((stop, index) => (isRepeated(stop, index) ? { ...stop } : stop));
  const stepLegIndexes = option.steps.map(({ legIndex }) => legIndex);

  return {
    option,
    stops: distinctStops,
    line,
    steps: buildSteps(option, distinctStops, line),
    legs: option.legs.map(({ startIndex, endIndex }, legIndex) => ({
      stop: distinctStops[legIndex + 1]!,
      startM: line[startIndex]!.distanceM,
      endM: line[endIndex]!.distanceM,
      startPoint: line[startIndex]!,
      endPoint: line[endIndex]!,
      firstStepIndex: stepLegIndexes.indexOf(legIndex),
      lastStepIndex: stepLegIndexes.lastIndexOf(legIndex),
    })),
    speedLimits: option.speedLimits.map((span) => ({ ...toSpan(span), limitKmh: span.limitKmh })),
    tunnels: option.tunnels.map(toSpan),
    startOffsetM: getDistanceM(stops[0]!, line[0]!),
  };
}
