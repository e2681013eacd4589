import type { Schemas } from '@/api/client';

/** An arrow that bends to the right. Arrows to the left are its mirror image. */
export interface ArrowShape {
  shaft: string;
  /** The centre of the head's base, and its direction in degrees clockwise from up. */
  head: [x: number, y: number, angleDeg: number];
  /** The road that is not taken. */
  branch?: string;
}

export interface PlacedArrow {
  shape: ArrowShape;
  isMirrored?: boolean;
}

export const MANEUVER_GRID = 48;
export const ROUNDABOUT_GRID = 58;
export const LANE_GRID = 40;

const straight: ArrowShape = { shaft: 'M24 44V16', head: [24, 16, 0] };
const slight: ArrowShape = { shaft: 'M16 44V31q0-5 3.5-8.5L28 14', head: [28, 14, 45] };
const turn: ArrowShape = { shaft: 'M10 44V26a9 9 0 0 1 9-9h13', head: [32, 17, 90] };
const sharp: ArrowShape = { shaft: 'M11 44V13a4.5 4.5 0 0 1 7.7-3.2L33 24', head: [33, 24, 135] };
const uTurn: ArrowShape = { shaft: 'M10 44V19a12 12 0 0 1 24 0v9', head: [34, 28, 180] };
const exit: ArrowShape = {
  shaft: 'M13 44v-5q0-5 3.5-8.5L31 16',
  head: [31, 16, 45],
  branch: 'M13 44V6',
};
const fork: ArrowShape = {
  shaft: 'M23 44V33q0-5 3-8.5l8-9.5',
  head: [34, 15, 40],
  branch: 'M23 33q0-5-3-8.5L8 10',
};
const merge: ArrowShape = {
  shaft: 'M12 44c0-11 12-9 12-21v-7',
  head: [24, 16, 0],
  branch: 'M36 44c0-11-12-9-12-21',
};

export const maneuverArrows: Partial<Record<Schemas['ManeuverType'], PlacedArrow>> = {
  SLIGHT_RIGHT: { shape: slight },
  SLIGHT_LEFT: { shape: slight, isMirrored: true },
  RIGHT: { shape: turn },
  LEFT: { shape: turn, isMirrored: true },
  SHARP_RIGHT: { shape: sharp },
  SHARP_LEFT: { shape: sharp, isMirrored: true },
  UTURN_RIGHT: { shape: uTurn },
  UTURN_LEFT: { shape: uTurn, isMirrored: true },
  RAMP_RIGHT: { shape: exit },
  RAMP_LEFT: { shape: exit, isMirrored: true },
  EXIT_RIGHT: { shape: exit },
  EXIT_LEFT: { shape: exit, isMirrored: true },
  KEEP_RIGHT: { shape: fork },
  KEEP_LEFT: { shape: fork, isMirrored: true },
  MERGE: { shape: merge, isMirrored: true },
  MERGE_RIGHT: { shape: merge },
  MERGE_LEFT: { shape: merge, isMirrored: true },
};

export const straightArrow: PlacedArrow = { shape: straight };

/** All lane arrows share their stem, so that those of one lane can be drawn over each other. */
const laneSlight: ArrowShape = { shaft: 'M20 37V27q0-3 2-5l6-6', head: [28, 16, 45] };
const laneTurn: ArrowShape = { shaft: 'M20 37V26a6 6 0 0 1 6-6h4', head: [30, 20, 90] };
const laneSharp: ArrowShape = { shaft: 'M20 37V19a3 3 0 0 1 5-2l6 6', head: [31, 23, 135] };
const laneUTurn: ArrowShape = { shaft: 'M20 37V17a6 6 0 0 1 12 0v6', head: [32, 23, 180] };

export const laneArrows: Record<Schemas['LaneDirection'], PlacedArrow> = {
  STRAIGHT: { shape: { shaft: 'M20 37V11', head: [20, 11, 0] } },
  SLIGHT_RIGHT: { shape: laneSlight },
  SLIGHT_LEFT: { shape: laneSlight, isMirrored: true },
  RIGHT: { shape: laneTurn },
  LEFT: { shape: laneTurn, isMirrored: true },
  SHARP_RIGHT: { shape: laneSharp },
  SHARP_LEFT: { shape: laneSharp, isMirrored: true },
  UTURN: { shape: laneUTurn, isMirrored: true },
};

const RING_RADIUS = 12;
const EXIT_RADIUS = 19;
/** Keeps the exit clear of the entry. */
const MIN_SWEEP_DEG = 55;

/** Draws the way around the ring from the entry at the bottom to the real exit direction. */
export function createRoundaboutArrow(roundabout: Schemas['Roundabout'] | null): PlacedArrow {
  const { turnDegrees = 0, isClockwise = false, exitNumber = 1 } = roundabout ?? {};
  const turnDeg = isClockwise ? 360 - turnDegrees : turnDegrees;
  const measuredSweepDeg = (540 - turnDeg) % 360;
  // A full circle and an immediate exit both lead back; the exit number tells them apart.
  const isFullCircle = measuredSweepDeg < MIN_SWEEP_DEG && exitNumber > 2;
  const maxSweepDeg = 360 - MIN_SWEEP_DEG;
  const sweepDeg = isFullCircle
    ? maxSweepDeg
    : Math.min(maxSweepDeg, Math.max(MIN_SWEEP_DEG, measuredSweepDeg));

  const center = ROUNDABOUT_GRID / 2;
  const exitDeg = 180 - sweepDeg;
  const getExitPoint = (radius: number): [number, number] => [
    center + radius * Math.sin((exitDeg * Math.PI) / 180),
    center - radius * Math.cos((exitDeg * Math.PI) / 180),
  ];
  const entry = `${center} ${center + RING_RADIUS}`;
  const ringExit = getExitPoint(RING_RADIUS).join(' ');
  const createArc = (isLarge: boolean, end: string) =>
    `A${RING_RADIUS} ${RING_RADIUS} 0 ${isLarge ? 1 : 0} 0 ${end}`;
  return {
    isMirrored: isClockwise,
    shape: {
      shaft: `M${center} ${ROUNDABOUT_GRID - 3}L${entry}${createArc(sweepDeg > 180, ringExit)}L${getExitPoint(EXIT_RADIUS).join(' ')}`,
      branch: `M${ringExit}${createArc(sweepDeg < 180, entry)}`,
      head: [...getExitPoint(EXIT_RADIUS), exitDeg],
    },
  };
}
