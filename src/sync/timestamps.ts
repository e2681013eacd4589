/** Converts edit times from the device's clock to the server's, so that skew decides no conflict. */

import type { Replica, SyncedRecord } from './replica';

/** One request's server time, between the device times of its start and end. */
export interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

/** The smallest correction to the device's clock that is consistent with `sample`. */
export function estimateClockOffsetMs({
  sentAtMs,
  serverTimeMs,
  receivedAtMs,
}: ClockSample): number {
  return Math.min(Math.max(0, serverTimeMs - receivedAtMs), serverTimeMs - sentAtMs);
}

/** Gives each unstamped change its final `updatedAt` in server time. */
export function stampChanges<Item extends SyncedRecord>(
  replica: Replica<Item>,
  sample: ClockSample,
): Replica<Item> {
  const offsetMs = estimateClockOffsetMs(sample);
  const pending = { ...replica.pending };
  let { latestUpdatedAtMs } = replica;
  for (const [key, change] of Object.entries(pending)) {
    if (change.isStamped) continue;
    const editedAtMs = Math.min(
      Date.parse(change.record.updatedAt) + offsetMs,
      sample.serverTimeMs,
    );
    const updatedAtMs = Math.max(editedAtMs, change.notBeforeMs + 1);
    const record = { ...change.record, updatedAt: new Date(updatedAtMs).toISOString() };
    pending[key] = { ...change, record, isStamped: true };
    latestUpdatedAtMs = Math.max(latestUpdatedAtMs, updatedAtMs);
  }
  return { ...replica, pending, latestUpdatedAtMs };
}
