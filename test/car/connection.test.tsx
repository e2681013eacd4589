import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useFeedbackStore } from '@/store/feedbackStore';

import { createFuelApi, createFuelStation } from '../fakes/fuelFixtures';
import { getGuidance } from '../navigation/sessionHarness';
import { press } from '../renderApp';
import { listRemainingStops, renderCarApp } from './carHarness';

const queryFeedbackRequest = () => screen.queryByText('How was your drive?');

async function startCarGuidance(options = {}) {
  const car = await renderCarApp(options);
  await car.applyChange(() => car.session.startRoute());
  await press('button', 'Back to navigation');
  return car;
}

async function endGuidance() {
  await press('button', 'End');
  await press('button', 'End navigation');
}

test.each(['/more', '/'])('car mode opens from %s and returns to it', async (url) => {
  await renderCarApp({ url, isConnected: false });
  await press('button', /^Car mode(?! feedback)/);
  expect(screen).toHavePathname('/car');
  expect(screen.getByText('Beta')).toBeOnTheScreen();
  await press('button', 'Exit car mode');
  expect(screen).toHavePathname(url);
});

test('disconnecting on a nested screen leaves car mode', async () => {
  const car = await renderCarApp();
  await press('button', /^Favourites/);
  await car.applyChange(car.services.carConnection.disconnect);
  expect(screen).toHavePathname('/more');
});

test('a link to a car screen opens the map while disconnected', async () => {
  await renderCarApp({ url: '/car/fuel', isConnected: false });
  expect(screen).toHavePathname('/');
});

test('the display stays on until car mode ends', async () => {
  const { keepAwake } = (await renderCarApp()).services;
  expect(keepAwake.activate).toHaveBeenCalledWith('carMode');
  await press('button', 'Exit car mode');
  expect(keepAwake.deactivate).toHaveBeenCalledWith('carMode');
});

test('connecting and disconnecting mid-route continues the same guidance', async () => {
  const { session, services, applyChange } = await renderCarApp({ isConnected: false });
  await applyChange(async () => {
    await session.startRoute();
    router.navigate('/navigation');
  });
  await act(() => session.drive([0, 0], [0, 200]));
  const { route } = getGuidance();
  const spokenTexts = session.listSpokenTexts();

  for (const [change, pathname] of [
    [services.carConnection.connect, '/car/navigation'],
    [services.carConnection.disconnect, '/navigation'],
  ] as const) {
    await applyChange(change);
    expect(screen).toHavePathname(pathname);
    expect(screen.getByTestId('next-maneuver')).toHaveTextContent('800 mSeestraße');
  }
  expect(getGuidance().route).toBe(route);
  expect(services.tracking.start).toHaveBeenCalledTimes(1);
  expect(session.calculateRoutes).not.toHaveBeenCalled();
  expect(session.listSpokenTexts()).toEqual(spokenTexts);
});

test('a station chosen during guidance becomes the next stop', async () => {
  await startCarGuidance({ api: createFuelApi([createFuelStation()]) });
  const plannedStops = listRemainingStops()!;
  await press('button', 'Car mode home');
  await press('button', /^Fuel/);
  await press('button', /^Alpina Hafen/);
  expect(screen).toHavePathname('/car/navigation');
  expect(listRemainingStops()).toEqual(['Alpina Hafen', ...plannedStops]);
});

describe('the feedback request', () => {
  async function completeDrive() {
    const car = await startCarGuidance();
    await car.holdSpeed(15);
    await endGuidance();
    await car.holdSpeed(0, 4000);
    return car;
  }

  test('does not follow a session in which the car never moved', async () => {
    await startCarGuidance();
    await endGuidance();
    expect(screen).toHavePathname('/car');
    expect(queryFeedbackRequest()).toBeNull();
  });

  test('does not appear at a red light', async () => {
    const car = await startCarGuidance();
    await car.holdSpeed(15);
    await press('button', 'Car mode home');
    await car.holdSpeed(0, 4000);
    expect(queryFeedbackRequest()).toBeNull();
  });

  test('waits until the car has stopped', async () => {
    const car = await startCarGuidance();
    await car.holdSpeed(15);
    await endGuidance();
    expect(queryFeedbackRequest()).toBeNull();
    await car.holdSpeed(0, 4000);
    expect(queryFeedbackRequest()).toBeOnTheScreen();
  });

  test('does not return after it was dismissed', async () => {
    const car = await completeDrive();
    await press('button', 'No thanks');
    await car.applyChange(() => car.session.startRoute());
    await car.holdSpeed(15);
    await car.applyChange(() => car.session.controller.end());
    await car.holdSpeed(0, 4000);
    expect(queryFeedbackRequest()).toBeNull();
  });

  test('leads to a form that locks while moving and keeps its draft', async () => {
    const car = await completeDrive();
    await press('button', 'Give feedback');
    fireEvent.changeText(screen.getByLabelText('Your feedback'), 'Larger arrows');
    await car.holdSpeed(5);
    expect(screen.queryByLabelText('Your feedback')).toBeNull();
    expect(useFeedbackStore.getState().draft).toBe('Larger arrows');
  });
});
