import { ApiError, NetworkError } from '@/api/errors';
import { useNavigationStore } from '@/store/navigationStore';
import { useSavedSessionStore } from '@/store/savedSessionStore';
import { updateSettings } from '@/store/settingsStore';

import { createFakeServices } from '../fakes/fakeServices';
import { createStop, toLatLng } from '../guidance/fixtures';
import { createSessionHarness, getGuidance, PREFERENCES, ROUTE_WITH_STOP } from './sessionHarness';

let session: ReturnType<typeof createSessionHarness>;
const getPhase = () => useNavigationStore.getState().startup?.phase;

beforeEach(() => {
  jest.useFakeTimers();
  session = createSessionHarness(createFakeServices());
});
afterEach(() => session.controller.end());

async function leaveRoute(vertices?: typeof ROUTE_WITH_STOP) {
  await session.startRoute(vertices);
  await session.drive([0, 0], [0, 200]);
  await session.holdPosition([100, 200], 6);
}

describe('rerouting', () => {
  test('starts at the current position and heading, with the same profile and avoid options', async () => {
    await leaveRoute();
    expect(session.calculateRoutes.mock.calls[0]![0]).toMatchObject({
      ...PREFERENCES,
      stops: [toLatLng([100, 200]), { label: 'Destination' }],
      startHeading: 90,
      singleOption: true,
    });
    expect(getGuidance()).toMatchObject({ status: 'ACTIVE', route: { option: { id: 'direct' } } });
  });

  test('omits a completed stop', async () => {
    await session.startRoute(ROUTE_WITH_STOP);
    await session.drive([0, 0], [0, 700]);
    await session.holdPosition([100, 700], 6);
    expect(session.listRequestedStops()).toEqual([['Destination']]);
  });

  test('omits a stop that is passed during the request', async () => {
    const respond = session.deferResponse();
    await leaveRoute(ROUTE_WITH_STOP);
    await session.drive([100, 200], [100, 500], [-100, 500]);
    await respond();
    expect(session.listRequestedStops()).toEqual([['Stop 1', 'Destination'], ['Destination']]);
    expect(getGuidance().route.legs).toHaveLength(1);
  });

  test('sends one request at a time', async () => {
    session.deferResponse();
    await leaveRoute();
    await session.holdPosition([300, 200], 25);
    expect(session.calculateRoutes).toHaveBeenCalledTimes(1);
  });

  test('backs off after failures, up to 30 s', async () => {
    const requestTimes: number[] = [];
    session.calculateRoutes.mockImplementation(async () => {
      requestTimes.push(Date.now());
      throw new ApiError(503, 'ROUTING_UNAVAILABLE', '');
    });
    await leaveRoute();
    await session.holdPosition([100, 200], 95);
    const delaysS = requestTimes
      .slice(1)
      .map((time, index) => (time - requestTimes[index]!) / 1000);
    expect(delaysS).toEqual([2, 4, 8, 16, 30, 30]);
  });

  test('offline, the old route stays and guidance resumes on rejoining it', async () => {
    session.calculateRoutes.mockRejectedValue(new NetworkError());
    await leaveRoute();
    expect(getGuidance()).toMatchObject({
      status: 'REROUTING',
      route: { option: { id: 'route' } },
      reroute: { failure: 'offline' },
    });
    await session.drive([100, 200], [100, 1000], [200, 1000]);
    expect(getGuidance()).toMatchObject({
      status: 'ACTIVE',
      stepIndex: 2,
      reroute: { failure: null },
    });
    expect(session.listSpokenTexts().filter((text) => text.includes('No connection'))).toHaveLength(
      1,
    );
  });

  test('drops a response that arrives after cancelling, also in a new session', async () => {
    const respond = session.deferResponse();
    await leaveRoute();
    session.controller.end();
    session.deferResponse();
    await leaveRoute();
    await respond();
    expect(getGuidance()).toMatchObject({
      status: 'REROUTING',
      route: { option: { id: 'route' } },
    });
  });

  test('drops a response that arrives after rejoining the route', async () => {
    const respond = session.deferResponse();
    await leaveRoute();
    await session.drive([0, 200], [0, 300]);
    await respond();
    expect(getGuidance().route.option.id).toBe('route');
  });
});

describe('start and end', () => {
  async function navigateFromOrigin() {
    void session.controller.navigateTo([createStop([0, 900], 'Harbour')], PREFERENCES);
    await session.holdPosition([0, 0], 1);
  }

  test('quick navigation calculates a route from the first fix', async () => {
    await navigateFromOrigin();
    expect(session.calculateRoutes.mock.calls[0]![0].stops).toMatchObject([
      toLatLng([0, 0]),
      { label: 'Harbour' },
    ]);
    expect(getGuidance().status).toBe('ACTIVE');
  });

  test('a failed calculation stops tracking and can be retried', async () => {
    session.calculateRoutes.mockRejectedValueOnce(new NetworkError());
    await navigateFromOrigin();
    expect(getPhase()).toBe('failed');
    expect(session.services.tracking.isRunning()).toBe(false);
    void session.controller.retry();
    await session.holdPosition([0, 0], 1);
    expect(getGuidance().status).toBe('ACTIVE');
  });

  test('cancelling during the calculation drops its response', async () => {
    const respond = session.deferResponse();
    await navigateFromOrigin();
    session.controller.end();
    await respond();
    expect(useNavigationStore.getState()).toMatchObject({ startup: null, guidance: null });
  });

  test('without a fix, the start times out', async () => {
    void session.controller.navigateTo([createStop([0, 900])], PREFERENCES);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(getPhase()).toBe('noPosition');
  });

  test('with location switched off, the start fails', async () => {
    session.services.tracking.start.mockRejectedValue(new Error('Location services are disabled'));
    await session.startRoute();
    expect(getPhase()).toBe('noPosition');
  });

  test.each([
    ['ending', async () => session.controller.end()],
    ['arriving', () => session.drive([0, 0], [0, 1000], [3000, 1000])],
  ])('%s stops tracking, releases the display and clears the saved session', async (_, finish) => {
    const { tracking, keepAwake } = session.services;
    await session.startRoute();
    expect(tracking.isRunning()).toBe(true);
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    await finish();
    await jest.advanceTimersByTimeAsync(0);
    expect(tracking.isRunning()).toBe(false);
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
    expect(useSavedSessionStore.getState().session).toBeNull();
  });

  test('a saved session resumes without a request and without completed stops', async () => {
    await session.startRoute(ROUTE_WITH_STOP);
    await session.drive([0, 0], [0, 1000], [300, 1000]);
    const saved = JSON.parse(JSON.stringify(useSavedSessionStore.getState().session));
    await session.controller.resume(saved);
    await session.holdPosition([2000, 1000], 1);
    expect(getGuidance().remainingStops.map(({ label }) => label)).toEqual(['Destination']);
    expect(getGuidance().progressM).toBeCloseTo(3000, -1);
    expect(session.calculateRoutes).not.toHaveBeenCalled();
  });

  test('the clock tick continues progress when fixes stop', async () => {
    await session.startRoute();
    await session.drive([0, 0], [0, 200]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getGuidance().progressM).toBeCloseTo(400, -1);
  });
});

describe('speech', () => {
  test('announces the departure, stops, maneuvers and the arrival, each once', async () => {
    await session.startRoute(ROUTE_WITH_STOP);
    await session.drive([0, 0], [0, 1000], [3000, 1000]);
    expect(session.listSpokenTexts()).toEqual([
      'Instruction DEPART 0. In 500 metres: You will reach your stop.',
      'You have reached your stop: Stop 1.',
      'In 400 metres: Alert RIGHT 2.',
      'Instruction RIGHT 2.',
      'Continue for 3 kilometres.',
      'In one kilometre: Alert ARRIVE 3.',
      'In 400 metres: Alert ARRIVE 3.',
      'Instruction ARRIVE 3.',
    ]);
  });

  test('uses the language and units of the settings', async () => {
    updateSettings({ language: 'de', units: 'imperial' });
    await session.startRoute();
    await session.drive([0, 450], [0, 460]);
    expect(session.services.speech.speak).toHaveBeenCalledWith(
      expect.stringContaining('In 0,3 Meilen: Alert RIGHT 1.'),
      expect.stringMatching(/^de/),
    );
    updateSettings({ language: 'en', units: 'metric' });
  });

  test('mute silences the current prompt and all later ones', async () => {
    await session.startRoute();
    session.services.speech.stop.mockClear();
    session.controller.setMuted(true);
    await session.drive([0, 0], [0, 1000]);
    expect(session.services.speech.stop).toHaveBeenCalledTimes(1);
    expect(session.listSpokenTexts()).toEqual([]);
  });
});
