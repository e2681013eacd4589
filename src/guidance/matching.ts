import { getDistanceM } from '@/utils/geo';

import { createRuler, getBearing, projectOntoSegment, subtractAngles } from './geometry';
import { getElapsedSeconds, MAX_PLAUSIBLE_SPEED_MPS, type Motion } from './motion';
import { findSegmentIndex, type RouteLine } from './routeLine';

export const OFF_ROUTE_DISTANCE_M = 50;

const LOOK_BEHIND_M = 30;
const LOOK_AHEAD_MARGIN_M = 50;
/** Upper bound of road distance over straight-line distance between two consecutive fixes. */
const DETOUR_FACTOR = 2;
const REJOIN_DISTANCE_M = 30;
const REJOIN_HEADING_ERROR_DEG = 60;

/** Candidate costs are in metres of lateral offset. */
const COST_PER_PROGRESS_ERROR_M = 0.2;
/** Decides between two passes over one road, in one direction, that are both plausible. */
const COST_PER_SHORTFALL_M = 0.05;
/** Caps that cost, so that it never outweighs the heading. */
const MAX_SHORTFALL_M = 300;
const COST_PER_HEADING_ERROR_DEG = 0.25;

interface SearchWindow {
  fromM: number;
  toM: number;
  /** A match between these two distances has no progress error. */
  minExpectedM: number;
  maxExpectedM: number;
  maxOffsetM: number;
  maxHeadingErrorDeg: number;
}

function findBestMatch(line: RouteLine, motion: Motion, search: SearchWindow): number | null {
  const ruler = createRuler(motion);
  let bestDistanceM: number | null = null;
  let bestCost = Infinity;

  for (let index = findSegmentIndex(line, search.fromM); index < line.length - 1; index++) {
    const start = line[index]!;
    const end = line[index + 1]!;
    if (start.distanceM > search.toM) break;
    const lengthM = end.distanceM - start.distanceM;
    if (lengthM === 0) continue;

    const { fraction, offsetM } = projectOntoSegment(motion, start, end, ruler);
    const distanceM = start.distanceM + fraction * lengthM;
    const overshootM = Math.max(0, search.fromM - distanceM, distanceM - search.toM);
    if (offsetM ** 2 + overshootM ** 2 > search.maxOffsetM ** 2) continue;

    const headingErrorDeg =
      motion.headingDeg === null
        ? 0
        : Math.abs(subtractAngles(motion.headingDeg, getBearing(start, end, ruler)));
    if (headingErrorDeg > search.maxHeadingErrorDeg) continue;

    const progressErrorM = Math.max(
      0,
      search.minExpectedM - distanceM,
      distanceM - search.maxExpectedM,
    );
    const cost =
      offsetM +
      progressErrorM * COST_PER_PROGRESS_ERROR_M +
      Math.min(MAX_SHORTFALL_M, Math.max(0, search.maxExpectedM - distanceM)) *
        COST_PER_SHORTFALL_M +
      headingErrorDeg * COST_PER_HEADING_ERROR_DEG;
    if (cost < bestCost) {
      bestCost = cost;
      bestDistanceM = distanceM;
    }
  }
  return bestDistanceM;
}

/**
 * Returns the distance along `line` that matches `motion`, or null when it is off route.
 *
 * Only the part reachable since `lastMatch` is searched, so the cost is independent of the
 * route's length and a later pass over the same road is never a candidate.
 */
export function matchNearProgress(
  line: RouteLine,
  motion: Motion,
  progressM: number,
  lastMatch: Motion | null,
): number | null {
  const previous = lastMatch ?? motion;
  const elapsedS = getElapsedSeconds(previous, motion);
  const displacementM = getDistanceM(previous, motion);
  // After a dropout on a winding road, the distance driven far exceeds the displacement.
  const drivenM = Math.max(displacementM, elapsedS * previous.speedMps);
  const reachM = Math.min(DETOUR_FACTOR * drivenM, elapsedS * MAX_PLAUSIBLE_SPEED_MPS);
  return findBestMatch(line, motion, {
    fromM: progressM - LOOK_BEHIND_M,
    toM: progressM + reachM + LOOK_AHEAD_MARGIN_M,
    minExpectedM: progressM + displacementM,
    maxExpectedM: progressM + drivenM,
    maxOffsetM: OFF_ROUTE_DISTANCE_M,
    maxHeadingErrorDeg: 180,
  });
}

/**
 * Searches the whole `range` for a vehicle that has no recent match. The offset and heading
 * limits are strict, so that crossing the route does not count as joining it.
 */
export function matchRejoin(
  line: RouteLine,
  motion: Motion,
  progressM: number,
  range: { fromM: number; toM: number },
): number | null {
  return findBestMatch(line, motion, {
    fromM: range.fromM,
    toM: range.toM,
    minExpectedM: progressM,
    maxExpectedM: progressM,
    maxOffsetM: REJOIN_DISTANCE_M,
    maxHeadingErrorDeg: REJOIN_HEADING_ERROR_DEG,
  });
}
