import { screen } from 'expo-router/testing-library';

import { fuelCategory } from '@/components/fuel/fuelCategory';

import { createFuelApi, createFuelPrice, createFuelStation } from '../fakes/fuelFixtures';
import { advanceTime, getMapProps, press, renderApp } from '../renderApp';

async function openLiveScreen(url) {
  const stations = ['a', 'b', 'c'].map((id) => createFuelStation({ id, street: `Street ${id}` }));
  const { services } = await renderApp({ url, api: createFuelApi(stations) });
  const socket = services.openSocket.mock.results[0].value;
  socket.accept();
  await advanceTime(50);

  /** Station c becomes the cheapest and moves to the top. */
  async function lowerPrice() {
    stations.unshift({ ...stations.pop(), prices: [createFuelPrice({ pricePerUnit: 1.499 })] });
    socket.push({ type: 'placesChanged', layer: 'fuel', ids: ['c'] });
    await advanceTime(50);
  }
  return { socket, lowerPrice };
}

test('the list watches the area of its radius', async () => {
  const { socket } = await openLiveScreen('/nearby');

  const { area } = socket.sentMessages.find(({ type }) => type === 'watch');
  expect(area.north - area.south).toBeCloseTo(0.18, 2);
});

test('a price change renders only the changed row', async () => {
  const rowSpy = jest.spyOn(fuelCategory, 'Row');
  const { lowerPrice } = await openLiveScreen('/nearby');
  rowSpy.mockClear();

  await lowerPrice();

  expect(screen.getByText('1.49⁹')).toBeOnTheScreen();
  expect(rowSpy.mock.calls.map(([{ item }]) => item.id)).toEqual(['c']);
  rowSpy.mockRestore();
});

test('a price change reaches the open sheet as well as the row', async () => {
  const { lowerPrice } = await openLiveScreen('/nearby');
  await press('button', /Street c/);

  await lowerPrice();

  expect(screen.getAllByText('1.49⁹', { includeHiddenElements: true })).toHaveLength(2);
});

test('a price change reaches the pins', async () => {
  const { lowerPrice } = await openLiveScreen('/');

  await lowerPrice();

  const { features } = getMapProps().overlays.find(({ id }) => id === 'places').data;
  expect(features[0].properties).toMatchObject({ id: 'c', label: '1.49⁹' });
});
