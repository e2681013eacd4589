import { deriveMotion, isAccurate, type Motion } from '@/guidance/motion';
import { useLocationStore } from '@/store/locationStore';

import type { CarConnectionService, CarListener } from './carConnection';
import type { Position } from './location';

/** Reports the speed of the current position and of each later one. */
function watchSpeed(onSpeed: CarListener['onSpeed']): () => void {
  let motion: Motion | null = null;

  function reportSpeed(position: Position | null): void {
    // Android gives a network fix, as in a tunnel, the speed 0.
    if (!position || !isAccurate(position)) return onSpeed(null);
    const isMeasurable = position.speedMps !== null || motion !== null;
    motion = deriveMotion(motion, position);
    onSpeed(isMeasurable ? motion.speedMps : null);
  }

  reportSpeed(useLocationStore.getState().position);
  return useLocationStore.subscribe(({ position }, previous) => {
    if (position !== previous.position) reportSpeed(position);
  });
}

/** The phone in a holder: the driver connects it, and the speed comes from its location. */
export function createHolderConnection(): CarConnectionService {
  const listeners = new Set<CarListener>();
  let stopWatching: (() => void) | null = null;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener.onConnectionChange(stopWatching !== null);
      return () => listeners.delete(listener);
    },
    connect() {
      if (stopWatching) return;
      listeners.forEach((listener) => listener.onConnectionChange(true));
      stopWatching = watchSpeed((speedMps) =>
        listeners.forEach((listener) => listener.onSpeed(speedMps)),
      );
    },
    disconnect() {
      stopWatching?.();
      stopWatching = null;
      listeners.forEach((listener) => listener.onConnectionChange(false));
    },
  };
}
