import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_MS);
  return () => clearInterval(interval);
}

/** The current time in milliseconds, rounded down to 30 s. Keeps displayed ages current. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(Date.now() / TICK_MS) * TICK_MS);
}
