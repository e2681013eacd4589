import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { palettes } from '@/theme/tokens';

import { toPosition } from './deviceLocation';
import type { Position } from './location';
import type { TrackingService } from './tracking';

const TASK_NAME = 'navigation-location';
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let listener: ((position: Position) => void) | null = null;
let foregroundWatch: Location.LocationSubscription | null = null;

async function stopTracking(): Promise<void> {
  listener = null;
  foregroundWatch?.remove();
  foregroundWatch = null;
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

// Defined at import, because the system can start the task without rendering the app.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // The system restores the task after the app was killed, when no session exists any more.
    if (!listener) return stopTracking();
    // A lost signal is reported as an error; guidance detects it from the missing fixes.
    if (!error) data.locations.forEach((location) => listener?.(toPosition(location)));
  },
);

/**
 * An Android foreground service, or the iOS location background mode. Both are started from the
 * foreground, so neither needs the "always" location permission.
 */
export const deviceTracking: TrackingService = {
  async start(onPosition, { title, body }) {
    listener = onPosition;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: palettes.light.tint,
        killServiceOnDestroy: true,
      },
    });
    // Android runs the task through its job scheduler, which can lag. Guidance ignores a fix
    // that arrives a second time.
    foregroundWatch = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
      onPosition(toPosition(location)),
    );
  },
  stop: stopTracking,
};
