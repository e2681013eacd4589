import type { Position } from '@/services/location';
import type { TrackingNotification } from '@/services/tracking';

export function createFakeTracking() {
  let listener: ((position: Position) => void) | null = null;
  return {
    start: jest.fn(async (onPosition: (position: Position) => void, _: TrackingNotification) => {
      listener = onPosition;
    }),
    stop: jest.fn(async () => {
      listener = null;
    }),
    isRunning: () => listener !== null,
    emitPosition: (position: Position) => listener?.(position),
  };
}

export function createFakeGuidanceServices() {
  return {
    tracking: createFakeTracking(),
    speech: { speak: jest.fn<void, [text: string, locale: string]>(), stop: jest.fn() },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
  };
}
