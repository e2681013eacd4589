import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '@/services';

import { FakeApi } from './fakes/fakeApi';
import { createFakeServices } from './fakes/fakeServices';

/** Lets pending promises and timers of up to `durationMs` run. `renderApp` fakes the timers. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React applies updates when an `act` ends, so each link of a chain of requests needs its own. */
async function flushUpdates() {
  for (let round = 0; round < 5; round++) await advanceTime(10);
}

/** Presses the element with `role` and the accessible `name`, and lets the app react. */
export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Renders the real routes at `url` with fake services and a fake API. */
export async function renderApp({
  url = '/',
  api = new FakeApi(),
  permission = undefined,
  services: serviceOverrides = {},
} = {}) {
  api.install();
  const services = { ...createFakeServices(permission), ...serviceOverrides };
  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await flushUpdates();
  return { app, api, services };
}

/** The props of the topmost screen's map. */
export function getMapProps() {
  return screen.getAllByTestId('map').at(-1).props;
}
