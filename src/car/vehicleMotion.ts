import { STANDSTILL_SPEED_MPS } from '@/guidance/motion';

/** About 5 km/h. The gap to the standstill speed absorbs GPS noise. */
const MOVING_SPEED_MPS = 1.4;
const MIN_STANDSTILL_DURATION_MS = 3000;
/** Two readings further apart than this have a dropout between them. */
const MAX_READING_INTERVAL_MS = 5000;

export interface VehicleMotion {
  status: 'unknown' | 'moving' | 'stopped';
  /** The times of the first and latest reading of an uninterrupted standstill. */
  standstill: { startedAt: number; confirmedAt: number } | null;
}

export const UNKNOWN_MOTION: VehicleMotion = { status: 'unknown', standstill: null };

/** Only measured standstill ends `moving`; missing readings never do. */
export function applySpeedReading(
  { status, standstill }: VehicleMotion,
  speedMps: number | null,
  now: number,
): VehicleMotion {
  if (speedMps !== null && speedMps >= MOVING_SPEED_MPS) {
    return { status: 'moving', standstill: null };
  }
  if (speedMps === null || speedMps >= STANDSTILL_SPEED_MPS) return { status, standstill: null };

  const isContinued = standstill && now - standstill.confirmedAt <= MAX_READING_INTERVAL_MS;
  const startedAt = isContinued ? standstill.startedAt : now;
  const hasStopped = status !== 'moving' || now - startedAt >= MIN_STANDSTILL_DURATION_MS;
  return { status: hasStopped ? 'stopped' : 'moving', standstill: { startedAt, confirmedAt: now } };
}
