import { fireEvent, screen } from 'expo-router/testing-library';

import { saveVehicle } from '@/store/vehiclesStore';

import { createFuelApi, createFuelStation } from '../fakes/fuelFixtures';
import { press, renderApp } from '../renderApp';

const cost = { pricePerUnit: 1.7, fuelCost: 68, detourM: 4000, detourCost: 0.48, totalCost: 68.48 };
const history = {
  startsAt: '2027-01-05T10:00:00Z',
  endsAt: '2027-01-12T10:00:00Z',
  steps: [
    { startsAt: '2027-01-05T10:00:00Z', price: 1.819 },
    { startsAt: '2027-01-10T10:00:00Z', price: 1.759 },
  ],
  statistics: { minimum: 1.759, mean: 1.802, maximum: 1.819 },
  advice: { status: 'TOO_LITTLE_DATA', hours: null, weekday: null },
};

async function openStation({ verdict = 'SAVES', saving = 3.2, priceHistory = history } = {}) {
  const comparison = { verdict, saving, cost, nearestName: 'Orbis', nearestCost: cost };
  const api = createFuelApi([createFuelStation()])
    .on('get', '/best-value/{id}', () => ({ comparison }))
    .on('get', '/fuel/{id}/history', () => priceHistory);
  await renderApp({ url: '/nearby', api });
  await press('button', /^Alpina Hafen/);
  return api;
}

test('the sheet names the saving against the nearest station', async () => {
  await openStation();

  expect(await screen.findByText('Saves €3.20 against the nearest station')).toBeOnTheScreen();
});

test('the sheet says when the drive does not pay', async () => {
  await openStation({ verdict: 'NOT_WORTH_THE_DRIVE', saving: -1.1 });

  expect(await screen.findByText(/^Not worth the drive: €1.10 more/)).toBeOnTheScreen();
});

test("the fill-up is four fifths of the default vehicle's tank", async () => {
  const profile = { type: 'CAR', fuelType: 'E5', tankCapacity: 70, consumptionPer100: 9 };
  saveVehicle({ id: 'van', name: 'Van', profile });

  const api = await openStation();

  await screen.findByText(/^Saves/);
  expect(api.getRequests('/best-value/harbour')[0].query.get('fillAmount')).toBe('56');
});

test('a screen reader steps back through the prices', async () => {
  await openStation();

  fireEvent(await screen.findByRole('slider', { name: 'Price chart' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByTestId('history-price')).toHaveTextContent('1.81⁹');
});

test('a short history gives no advice and says why', async () => {
  await openStation();

  expect(await screen.findByText(/^Too few prices so far/)).toBeOnTheScreen();
});

test('a station without history has no chart', async () => {
  await openStation({ priceHistory: { ...history, steps: [], statistics: null } });

  expect(await screen.findByText('Not enough prices for a chart yet.')).toBeOnTheScreen();
});
