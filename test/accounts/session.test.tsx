import { screen } from 'expo-router/testing-library';

import { favourites } from '@/store/favouritesStore';
import { listRecords } from '@/sync/replica';

import { createErrorResponse } from '../fakes/fakeApi';
import { advanceTime, renderApp } from '../renderApp';
import {
  acceptUpload,
  BAKERY,
  createAccountApi,
  createChangePage,
  EMAIL,
  listUploads,
  openRoute,
  pressButton,
  signIn,
  signOut,
  starPlace,
} from './accountApi';

const MAX_RETRY_DELAY_MS = 60_000;

let api;
let services;

beforeEach(async () => {
  ({ api, services } = await renderApp({ url: '/more', api: createAccountApi() }));
});

function getVisibleLabels() {
  return listRecords(favourites.getReplica()).map(({ label }) => label);
}

async function starPlaceWithExpiredSession() {
  await signIn();
  api.on('get', '/favourites', ({ headers }) =>
    headers.get('Authorization').includes(EMAIL)
      ? createErrorResponse(401, 'UNAUTHORIZED')
      : createChangePage(),
  );
  await starPlace();
}

test('a pasted code with surrounding text signs in', async () => {
  await signIn(EMAIL, 'Code: 123 456\n');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a wrong code is reported beside the field', async () => {
  await signIn(EMAIL, '000000');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('a wrong code leaves the field empty for the next one', async () => {
  await signIn(EMAIL, '000000');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('declined guest favourites are not uploaded and return at sign-out', async () => {
  await starPlace();
  await signIn();

  await pressButton('Not now');
  await signOut();

  expect(listUploads(api)).toEqual([]);
  expect(getVisibleLabels()).toEqual(['Bakery']);
});

test('a 401 ends sync and keeps local data', async () => {
  await starPlaceWithExpiredSession();
  const requestCount = api.getRequests('/favourites').length;

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(api.getRequests('/favourites')).toHaveLength(requestCount);
  expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  expect(getVisibleLabels()).toEqual(['Bakery']);
});

test('unsent changes go to their own account and never to the next one', async () => {
  await starPlaceWithExpiredSession();

  await signIn('second@example.com');
  expect(getVisibleLabels()).toEqual([]);
  await signOut();
  api.on('get', '/favourites', () => createChangePage());
  await signIn();

  expect(listUploads(api)).toEqual([[EMAIL, 'Bakery']]);
});

test('a response that arrives after sign-out is dropped', async () => {
  let respond;
  api.on('get', '/favourites', () => new Promise((resolve) => (respond = resolve)));
  await signIn();
  await signOut();

  respond(createChangePage([{ ...BAKERY, id: 'a', updatedAt: '2027-01-01T00:00:00Z' }]));
  await advanceTime(50);

  expect(JSON.stringify(favourites.useStore.getState())).not.toContain('Bakery');
});

test('a sign-out while offline revokes the token once the API is reachable', async () => {
  await signIn();
  api.isOffline = true;
  await signOut();

  api.isOffline = false;
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(api.getRequests('/auth/sign-out')[0].headers.get('Authorization')).toBe(`Bearer ${EMAIL}`);
  expect([...services.tokenStorage.items.values()].join()).not.toContain(EMAIL);
});

describe('a rejected change', () => {
  beforeEach(async () => {
    api.on('put', '/favourites', () => createErrorResponse(422, 'INVALID_PARAMETER'));
    await signIn();
    await starPlace();
    await openRoute('/account');
  });

  test('can be retried', async () => {
    api.on('put', '/favourites', acceptUpload);

    await pressButton('Retry');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(getVisibleLabels()).toEqual(['Bakery']);
  });

  test('can be discarded', async () => {
    await pressButton('Discard');

    expect(getVisibleLabels()).toEqual([]);
  });
});

test('the export is shared as a file', async () => {
  api.on('get', '/account/export', () => ({ favourites: [] }));
  await signIn();
  await openRoute('/account');

  await pressButton(/Export my data/);

  expect(services.fileSharing.shareJsonFile).toHaveBeenCalledWith(
    'wayfill-account.json',
    expect.stringContaining('"favourites"'),
  );
});

test('deleting the account removes its data and token from the device', async () => {
  api.on('delete', '/account', () => undefined);
  await signIn();
  await starPlace();
  await openRoute('/account');

  await pressButton('Delete account');
  await pressButton('Delete account');

  expect(favourites.useStore.getState().replicas).toEqual({});
  expect(services.tokenStorage.items.size).toBe(0);
});
