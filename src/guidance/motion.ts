import type { Position } from '@/services/location';
import { getDistanceM } from '@/utils/geo';

import { getBearing } from './geometry';

/** A fix whose missing speed and heading were derived from the previous fix. */
export interface Motion extends Position {
  speedMps: number;
}

/** 270 km/h. A faster displacement between two fixes is a position error. */
export const MAX_PLAUSIBLE_SPEED_MPS = 75;
/** Below this speed, receivers report an arbitrary heading. */
export const STANDSTILL_SPEED_MPS = 0.5;
const MAX_ACCURATE_RADIUS_M = 50;
/** Coarser fixes come from cell towers, typically in a tunnel, and count as no fix. */
const MAX_USABLE_ACCURACY_M = 150;
const MIN_HEADING_DISPLACEMENT_M = 5;

export function isAccurate(fix: Position): boolean {
  return (fix.accuracyM ?? 0) <= MAX_ACCURATE_RADIUS_M;
}

export function isUsable(fix: Position): boolean {
  return (fix.accuracyM ?? 0) <= MAX_USABLE_ACCURACY_M;
}

export function getElapsedSeconds(from: Position, to: Position): number {
  return (to.timestamp - from.timestamp) / 1000;
}

export function deriveMotion(previous: Motion | null, fix: Position): Motion {
  const displacementM = previous ? getDistanceM(previous, fix) : 0;
  const derivedSpeedMps = previous ? displacementM / getElapsedSeconds(previous, fix) : 0;
  const isPlausible = derivedSpeedMps <= MAX_PLAUSIBLE_SPEED_MPS;
  const speedMps = fix.speedMps ?? (isPlausible ? derivedSpeedMps : (previous?.speedMps ?? 0));

  let headingDeg = previous?.headingDeg ?? null;
  if (speedMps >= STANDSTILL_SPEED_MPS) {
    if (fix.headingDeg !== null) {
      headingDeg = fix.headingDeg;
    } else if (previous && isPlausible && displacementM >= MIN_HEADING_DISPLACEMENT_M) {
      headingDeg = getBearing(previous, fix);
    }
  }
  return { ...fix, speedMps, headingDeg };
}
