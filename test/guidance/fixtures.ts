import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import { buildGuidanceRoute, type Maneuver, type RouteOption, type Stop } from '@/guidance/route';
import { buildRouteLine } from '@/guidance/routeLine';
import { createGuidanceState, type GuidanceState } from '@/guidance/state';
import { updateLocation } from '@/guidance/update';
import type { Position } from '@/services/location';
import type { LatLng } from '@/utils/geo';

/** Metres east and north of the origin. */
export type Offset = [x: number, y: number];
/** A vertex, with the maneuver that happens there. `STOP` ends a leg. */
export type Vertex = [
  x: number,
  y: number,
  maneuver?: Maneuver['type'] | 'STOP' | Partial<Maneuver>,
];

const ORIGIN: [number, number] = [9.17, 47.66];
const PLANNED_SPEED_MPS = 10;
const ruler = new CheapRuler(ORIGIN[1], 'meters');

export function toLatLng([x, y]: Offset | Vertex): LatLng {
  const [lng, lat] = ruler.offset(ORIGIN, x, y);
  return { lat, lng };
}

export function createStop(offset: Offset | Vertex, label = 'Stop'): Stop {
  return { ...toLatLng(offset), label };
}

export function createOption(
  points: LatLng[],
  maneuvers: Vertex[2][] = [],
  overrides: Partial<RouteOption> = {},
): RouteOption {
  const line = buildRouteLine(points);
  const steps: Maneuver[] = [];
  const stopIndexes = [0];
  const addStep = (polylineIndex: number, fields: Partial<Maneuver>) =>
    steps.push({
      type: 'CONTINUE',
      instruction: `${fields.type} at vertex ${polylineIndex}.`,
      spokenAlert: `Alert ${fields.type} ${polylineIndex}.`,
      spokenInstruction: `Instruction ${fields.type} ${polylineIndex}.`,
      spokenFollowUp: null,
      ...points[polylineIndex]!,
      polylineIndex,
      legIndex: stopIndexes.length - 1,
      distanceM: 0,
      durationS: 0,
      streetNames: [],
      signpost: null,
      roundabout: null,
      lanes: [],
      ...fields,
    });

  addStep(0, { type: 'DEPART' });
  maneuvers.forEach((maneuver, index) => {
    if (maneuver === 'STOP') {
      addStep(index, { type: 'ARRIVE' });
      stopIndexes.push(index);
      addStep(index, { type: 'DEPART' });
    } else if (maneuver) {
      addStep(index, typeof maneuver === 'string' ? { type: maneuver } : maneuver);
    }
  });
  addStep(points.length - 1, { type: 'ARRIVE' });
  stopIndexes.push(points.length - 1);

  const measureSpan = (startIndex: number, endIndex = startIndex) => {
    const distanceM = line[endIndex]!.distanceM - line[startIndex]!.distanceM;
    return { distanceM, durationS: distanceM / PLANNED_SPEED_MPS };
  };
  return {
    id: 'route',
    polyline: polyline.encode(
      points.map(({ lat, lng }) => [lat, lng]),
      6,
    ),
    ...measureSpan(0, points.length - 1),
    steps: steps.map((step, index) => ({
      ...step,
      ...measureSpan(step.polylineIndex, steps[index + 1]?.polylineIndex),
    })),
    legs: stopIndexes.slice(1).map((endIndex, index) => ({
      startIndex: stopIndexes[index]!,
      endIndex,
      ...measureSpan(stopIndexes[index]!, endIndex),
    })),
    trafficDelayS: 0,
    incidents: [],
    flow: [],
    sections: [
      {
        endIndex: points.length - 1,
        durationS: measureSpan(0, points.length - 1).durationS,
        isRamp: false,
      },
    ],
    speedLimits: [],
    tunnels: [],
    fuelStations: [],
    chargers: [],
    ...overrides,
  } as RouteOption;
}

interface RouteOverrides extends Partial<RouteOption> {
  start?: Offset;
  destination?: Offset;
}

export function createRoute(
  vertices: Vertex[],
  { start, destination, ...overrides }: RouteOverrides = {},
) {
  const option = createOption(
    vertices.map(toLatLng),
    vertices.map(([, , maneuver]) => maneuver),
    overrides,
  );
  return buildGuidanceRoute(option, [
    createStop(start ?? vertices[0]!, 'Start'),
    ...vertices
      .filter(([, , maneuver]) => maneuver === 'STOP')
      .map((vertex, index) => createStop(vertex, `Stop ${index + 1}`)),
    createStop(destination ?? vertices.at(-1)!, 'Destination'),
  ]);
}

export function startGuidance(...route: Parameters<typeof createRoute>) {
  return createGuidanceState(createRoute(...route));
}

export function createFix(offset: Offset, timestamp: number, fields: Partial<Position> = {}) {
  return {
    ...toLatLng(offset),
    accuracyM: 5,
    speedMps: 10,
    headingDeg: null,
    timestamp,
    ...fields,
  };
}

/** One fix per second along `path`, including both of its ends. */
export function createFixes(
  path: Offset[],
  startTimestamp: number,
  fields: Partial<Position> = {},
) {
  const stepM = fields.speedMps ?? 10;
  const fixes: Position[] = [];
  const addFix = (offset: Offset, headingDeg: number) =>
    fixes.push(createFix(offset, startTimestamp + fixes.length * 1000, { headingDeg, ...fields }));
  let headingDeg = 0;
  path.slice(1).forEach(([toX, toY], index) => {
    const [fromX, fromY] = path[index]!;
    const lengthM = Math.hypot(toX - fromX, toY - fromY);
    headingDeg = ((Math.atan2(toX - fromX, toY - fromY) * 180) / Math.PI + 360) % 360;
    for (let distanceM = 0; distanceM < lengthM; distanceM += stepM) {
      const fraction = distanceM / lengthM;
      addFix([fromX + fraction * (toX - fromX), fromY + fraction * (toY - fromY)], headingDeg);
    }
  });
  addFix(path.at(-1)!, headingDeg);
  return fixes;
}

/** Returns the state after each of `fixes`. */
export function replayFixes(initialState: GuidanceState, fixes: Position[]) {
  let state = initialState;
  return fixes.map((fix) => (state = updateLocation(state, fix)));
}

export function recordDrive(state: GuidanceState, path: Offset[], fields?: Partial<Position>) {
  return replayFixes(state, createFixes(path, state.now + 1000, fields));
}

export function drivePath(state: GuidanceState, path: Offset[], fields?: Partial<Position>) {
  return recordDrive(state, path, fields).at(-1)!;
}

/** Sends `fixCount` fixes at `offset`, one per second. */
export function holdPosition(
  state: GuidanceState,
  offset: Offset,
  fixCount: number,
  fields?: Partial<Position>,
) {
  const fixes = Array.from({ length: fixCount }, (_, index) =>
    createFix(offset, state.now + (index + 1) * 1000, fields),
  );
  return replayFixes(state, fixes).at(-1)!;
}

export function removeRepeats<Value>(values: Value[]) {
  return values.filter((value, index) => index === 0 || value !== values[index - 1]);
}
