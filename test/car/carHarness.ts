import { act } from 'expo-router/testing-library';

import { useNavigationStore } from '@/store/navigationStore';

import { createFix } from '../guidance/fixtures';
import { createSessionHarness } from '../navigation/sessionHarness';
import { advanceTime, renderApp } from '../renderApp';

let endSession: (() => void) | undefined;

afterEach(() => act(async () => endSession?.()));

/** Renders the app on More, and connects the simulated car unless `isConnected` is false. */
export async function renderCarApp({ isConnected = true, ...options } = {} as any) {
  const { services, api } = await renderApp({ url: '/more', ...options });
  const session = createSessionHarness(services);
  const { carConnection } = services;
  endSession = () => session.controller.end();

  async function applyChange(change: () => unknown, durationMs = 50) {
    await act(async () => change());
    await advanceTime(durationMs);
    await advanceTime(50);
  }

  if (isConnected) await applyChange(carConnection.connect);
  return {
    api,
    services,
    session,
    applyChange,
    holdSpeed: (speedMps: number | null, durationMs = 50) =>
      applyChange(() => carConnection.setSpeed(speedMps), durationMs),
    /** Delivers the position for which a starting session waits. */
    emitFirstFix: () =>
      applyChange(() => services.tracking.emitPosition(createFix([0, 0], Date.now()))),
  };
}

export function listRemainingStops() {
  return useNavigationStore.getState().guidance?.remainingStops.map(({ label }) => label);
}
