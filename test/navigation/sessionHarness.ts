import type { RouteOption } from '@/guidance/route';
import { getNavigationController } from '@/navigation/NavigationController';
import type { Services } from '@/services';
import type { Position } from '@/services/location';
import type { RouteCalculationRequest } from '@/services/routing';
import { useNavigationStore, type RoutePreferences } from '@/store/navigationStore';

import { createCalculation } from '../fakes/fakeRouting';
import type { createFakeServices } from '../fakes/fakeServices';
import {
  createFix,
  createFixes,
  createOption,
  createRoute,
  type Offset,
  type Vertex,
} from '../guidance/fixtures';

export const PREFERENCES: RoutePreferences = {
  profile: { type: 'MOTORHOME', fuelType: 'DIESEL', heightM: 3.2 },
  avoidCountries: ['CH'],
  avoidFerries: false,
  avoidTunnels: false,
  avoidTolls: true,
  avoidVignettes: false,
};

// prettier-ignore
export const ROUTE: Vertex[] = [[0, 0], [0, 1000, { type: 'RIGHT', streetNames: ['Seestraße'] }], [3000, 1000]];
// prettier-ignore
export const ROUTE_WITH_STOP: Vertex[] = [[0, 0], [0, 500, 'STOP'], ...ROUTE.slice(1)];

/** Answers with straight lines between the requested stops. */
export function calculateDirectRoute({ stops }: RouteCalculationRequest) {
  const maneuvers = stops.map((_, index) =>
    index > 0 && index < stops.length - 1 ? ('STOP' as const) : undefined,
  );
  const points = stops.map(({ lat, lng }) => ({ lat, lng }));
  return createCalculation({ options: [createOption(points, maneuvers, { id: 'direct' })] });
}

export const getGuidance = () => useNavigationStore.getState().guidance!;

/** Drives a session on `services`. It requires fake timers. */
export function createSessionHarness(services: ReturnType<typeof createFakeServices>) {
  const controller = getNavigationController(services as Services);
  const { calculateRoutes } = services.routing;
  calculateRoutes.mockImplementation(async (request) => calculateDirectRoute(request));

  async function emitFixes(fixes: Position[]) {
    for (const fix of fixes) {
      await jest.advanceTimersByTimeAsync(1000);
      services.tracking.emitPosition({ ...fix, timestamp: Date.now() });
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    controller,
    services,
    calculateRoutes,
    startRoute(vertices = ROUTE, overrides: Partial<RouteOption> = {}, preferences = PREFERENCES) {
      const { option, stops } = createRoute(vertices, overrides);
      return controller.startRoute(option, { ...preferences, stops: [...stops] });
    },
    drive: (...path: Offset[]) => emitFixes(createFixes(path, 0, { speedMps: 20 })),
    holdPosition: (offset: Offset, fixCount: number) =>
      emitFixes(Array(fixCount).fill(createFix(offset, 0, { headingDeg: 90 }))),
    /** Holds the next request open and returns the function that answers it. */
    deferResponse() {
      let respond = () => {};
      calculateRoutes.mockImplementationOnce(
        (request) =>
          new Promise((resolve) => (respond = () => resolve(calculateDirectRoute(request)))),
      );
      return async () => {
        respond();
        await jest.advanceTimersByTimeAsync(0);
      };
    },
    listRequestedStops: () =>
      calculateRoutes.mock.calls.map(([{ stops }]) => stops.slice(1).map(({ label }) => label)),
    listSpokenTexts: () => services.speech.speak.mock.calls.map(([text]) => text),
  };
}
