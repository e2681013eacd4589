import { useNavigationStore } from '@/store/navigationStore';

import { createDriveSimulator } from '../../dev/driveSimulator';
import { createFakeServices } from '../fakes/fakeServices';
import { toLatLng, type Vertex } from '../guidance/fixtures';
import { createSessionHarness, getGuidance } from './sessionHarness';

// prettier-ignore
const ROUTE: Vertex[] = [[0, 0], [0, 300], [0, 700], [0, 1000, 'RIGHT'], [300, 1000, 'STOP'], [600, 1000]];

test.each([1, 3])(
  'the simulator drives through a tunnel and a stop to the destination at speed factor %d',
  async (speedFactor) => {
    jest.useFakeTimers();
    const services = createFakeServices();
    const session = createSessionHarness(services);
    const simulator = createDriveSimulator(services.location);
    let wasEstimated = false;
    const unsubscribe = useNavigationStore.subscribe(({ guidance }) => {
      wasEstimated ||= guidance?.isEstimated ?? false;
    });
    await session.startRoute(ROUTE, { tunnels: [{ startIndex: 1, endIndex: 2 }] });
    services.location.setPosition(toLatLng([0, 0]));
    await services.location.watchPosition(services.tracking.emitPosition);

    simulator.startDrive({ speedFactor });
    await jest.advanceTimersByTimeAsync(200_000);
    simulator.stopDrive();
    unsubscribe();

    expect(getGuidance().status).toBe('ARRIVED');
    expect(wasEstimated).toBe(true);
    expect(session.calculateRoutes).not.toHaveBeenCalled();
  },
);
