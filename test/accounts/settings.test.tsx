import { fireEvent, screen } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import { favourites } from '@/store/favouritesStore';
import { getDefaultFuelType } from '@/store/settingsStore';
import { listRecords } from '@/sync/replica';

import { FakeApi } from '../fakes/fakeApi';
import { advanceTime, renderApp } from '../renderApp';
import { enterText, pressButton, starPlace } from './accountApi';

test('a chosen language applies at once', async () => {
  await renderApp({ url: '/settings' });

  await pressButton(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await advanceTime();

  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test.each([
  ['ES', 'E5'],
  ['DE', 'E10'],
  [null, 'E10'],
])('the default fuel in region %s is %s', (regionCode, expectedFuelType) => {
  expect(getDefaultFuelType(regionCode)).toBe(expectedFuelType);
});

test('clearing the cache keeps the favourites', async () => {
  await renderApp({ url: '/settings' });
  queryClient.setQueryData(['places'], ['cached']);
  await starPlace();

  await pressButton(/Clear cache/);
  await pressButton(/Clear cache/);

  expect(queryClient.getQueryData(['places'])).toBeUndefined();
  expect(listRecords(favourites.getReplica())).toHaveLength(1);
});

test.each([
  [1000, false],
  [1001, true],
])('feedback of %d emoji has a disabled button: %s', async (length, disabled) => {
  await renderApp({ url: '/settings/feedback' });

  await enterText('Your feedback', '🚗'.repeat(length));

  expect(screen.getByRole('button', { name: 'Send feedback', disabled })).toBeOnTheScreen();
});

test('feedback written offline is sent once the API is reachable', async () => {
  const api = new FakeApi().on('post', '/feedback', () => undefined);
  api.isOffline = true;
  await renderApp({ url: '/settings/feedback', api });
  await enterText('Your feedback', 'Larger buttons');
  await pressButton('Send feedback');
  expect(screen.getByText(/will be sent when you’re back online/)).toBeOnTheScreen();

  api.isOffline = false;
  await advanceTime(60_000);

  expect(api.getRequests('/feedback')).toMatchObject([{ body: { text: 'Larger buttons' } }]);
});
