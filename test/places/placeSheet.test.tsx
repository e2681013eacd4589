import * as Clipboard from 'expo-clipboard';
import { act, screen } from 'expo-router/testing-library';

import { updateAvoidOptions } from '@/store/routeDraftStore';

import { createFuelApi, createFuelPrice, createFuelStation } from '../fakes/fuelFixtures';
import { createSessionHarness } from '../navigation/sessionHarness';
import { press, renderApp } from '../renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const station = createFuelStation({
  prices: [createFuelPrice(), createFuelPrice({ fuelType: 'CNG', pricePerUnit: 1.299 })],
});
const openStation = () => press('button', /Hafenweg 1/);

test('the sheet shows the address, all prices and the source', async () => {
  await renderApp({ url: '/nearby', api: createFuelApi([station]) });

  await openStation();

  for (const text of [station.address, '1.29⁹', '€/kg', 'Source: Test feed']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('opening hours list each weekday with its breaks', async () => {
  const periods = [
    { opensAt: '08:00', closesAt: '12:00' },
    { opensAt: '14:00', closesAt: '18:00' },
  ];
  const weeklyHours = [
    { date: '2027-01-09', weekday: 6, isKnown: true, periods },
    { date: '2027-01-10', weekday: 7, isKnown: true, periods: [] },
  ];
  const detail = { ...station, timeZone: 'Europe/Berlin', attributions: [], weeklyHours };
  await renderApp({
    url: '/nearby',
    api: createFuelApi([station]).on('get', '/fuel/{id}', () => detail),
  });

  await openStation();

  expect(screen.getByText('Saturday')).toBeOnTheScreen();
  expect(screen.getByText('8:00 AM – 12:00 PM 2:00 PM – 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('offline, the sheet shows the prices from the list', async () => {
  const { api } = await renderApp({ url: '/nearby', api: createFuelApi([station]) });
  api.isOffline = true;

  await openStation();

  expect(screen.getByText('1.29⁹')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
});

test('a withdrawn station says so', async () => {
  const stations = [station];
  await renderApp({ url: '/nearby', api: createFuelApi(stations) });
  stations.pop();

  await openStation();

  expect(screen.getByText(/no longer listed/)).toBeOnTheScreen();
});

test('the address can be copied', async () => {
  await renderApp({ url: '/nearby', api: createFuelApi([station]) });
  await openStation();

  await press('button', 'Copy address');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(station.address);
});

test('Navigate closes the sheet and opens the navigation', async () => {
  const { app } = await renderApp({ url: '/nearby', api: createFuelApi([station]) });
  await openStation();

  await press('button', 'Navigate');

  expect(app.getPathname()).toBe('/navigation');
  expect(screen.queryByText(station.address)).toBeNull();
});

test('Navigate uses the avoid options of the planner', async () => {
  updateAvoidOptions({ avoidTolls: true });
  const { services } = await renderApp({ url: '/nearby', api: createFuelApi([station]) });
  const session = createSessionHarness(services);
  await openStation();

  await press('button', 'Navigate');
  await act(() => session.holdPosition([0, 0], 1));
  await act(async () => session.controller.end());

  expect(session.calculateRoutes.mock.calls[0]?.[0].avoidTolls).toBe(true);
});
