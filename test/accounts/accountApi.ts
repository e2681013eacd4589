import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getTargetKey, setFavourite } from '@/store/favouritesStore';

import { createErrorResponse, FakeApi } from '../fakes/fakeApi';
import { advanceTime } from '../renderApp';

export const CODE = '123456';
export const EMAIL = 'first@example.com';
export const BAKERY = {
  targetType: 'ADDRESS',
  targetId: 'bakery',
  label: 'Bakery',
  lat: 47.6,
  lng: 9.1,
};

export function createChangePage(items = []) {
  return { items, nextCursor: 'end', hasMore: false, serverTime: new Date().toISOString() };
}

function toStoredVersion(item) {
  const key = item.targetType ? getTargetKey(item) : `ROUTE:${item.id}`;
  return item.deleted ? { key, updatedAt: item.updatedAt, deleted: true } : item;
}

export function acceptUpload({ body }) {
  return { results: body.items.map((item) => ({ item: toStoredVersion(item), error: null })) };
}

/** An API that signs in any address with CODE. The token and the user id are the address. */
export function createAccountApi() {
  return new FakeApi()
    .on('post', '/auth/code', () => undefined)
    .on('post', '/auth/verify', ({ body: { email, code } }) =>
      code === CODE
        ? {
            token: email,
            user: { id: email, email, displayName: 'Driver', createdAt: '2027-01-01T00:00:00Z' },
          }
        : createErrorResponse(400, 'CODE_INCORRECT'),
    )
    .on('post', '/auth/sign-out', () => undefined)
    .on('get', '/member-card', () => createErrorResponse(404, 'NO_MEMBERSHIP'))
    .on('get', '/favourites', () => createChangePage())
    .on('put', '/favourites', acceptUpload)
    .on('get', '/routes', () => createChangePage())
    .on('put', '/routes', acceptUpload);
}

/** Each uploaded favourite as `[token, label]`. */
export function listUploads(api) {
  return api
    .getRequests('/favourites')
    .flatMap(
      ({ headers, body }) =>
        body?.items.map(({ label }) => [
          headers.get('Authorization').replace('Bearer ', ''),
          label,
        ]) ?? [],
    );
}

/** Presses the last match, which is the one in an open sheet. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(50);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(50);
}

export async function openRoute(path) {
  act(() => router.navigate(path));
  await advanceTime(50);
}

export async function starPlace(place = BAKERY) {
  act(() => setFavourite(place, true));
  await advanceTime(50);
}

export async function signIn(email = EMAIL, code = CODE) {
  await openRoute('/sign-in');
  await enterText('E-mail address', email);
  await pressButton('Send code');
  await enterText('Code', code);
}

export async function signOut() {
  await openRoute('/account');
  await pressButton('Sign out');
  await pressButton('Sign out');
}
