import type { CarConnectionService, CarListener } from '@/services/carConnection';
import { createHolderConnection } from '@/services/holderConnection';

const REPORT_INTERVAL_MS = 1000;

export interface SimulatedCar extends CarConnectionService {
  /** Holds until the next call or position. Null simulates a signal dropout. */
  setSpeed(speedMps: number | null): void;
}

/** A holder connection that repeats its speed each second, and whose speed can be set. */
export function createSimulatedCar(): SimulatedCar {
  const holder = createHolderConnection();
  const listeners = new Set<CarListener>();
  let isConnected = false;
  let speedMps: number | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function setSpeed(nextSpeedMps: number | null): void {
    speedMps = nextSpeedMps;
    if (isConnected) listeners.forEach((listener) => listener.onSpeed(speedMps));
  }

  holder.subscribe({
    onSpeed: setSpeed,
    onConnectionChange(nextIsConnected) {
      isConnected = nextIsConnected;
      clearInterval(timer);
      if (isConnected) timer = setInterval(() => setSpeed(speedMps), REPORT_INTERVAL_MS);
      listeners.forEach((listener) => listener.onConnectionChange(isConnected));
    },
  });

  return {
    ...holder,
    setSpeed,
    subscribe(listener) {
      listeners.add(listener);
      listener.onConnectionChange(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
