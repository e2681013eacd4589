import type { SyncTransport } from '@/sync/syncReplica';

import { api, readData, type Schemas } from './client';
import { ApiError } from './errors';

/** Binds a request to one session, even if another account signs in while it is on its way. */
export function buildAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function createFavouritesTransport(token: string): SyncTransport<Schemas['Favourite']> {
  const headers = buildAuthHeaders(token);
  return {
    pull: (cursor) => readData(api.GET('/favourites', { headers, params: { query: { cursor } } })),
    push: async (items) =>
      (await readData(api.PUT('/favourites', { headers, body: { items } }))).results,
  };
}

export function createRoutesTransport(token: string): SyncTransport<Schemas['SavedRoute']> {
  const headers = buildAuthHeaders(token);
  return {
    pull: (cursor) => readData(api.GET('/routes', { headers, params: { query: { cursor } } })),
    push: async (items) =>
      (await readData(api.PUT('/routes', { headers, body: { items } }))).results,
  };
}

export async function fetchMemberCard(token: string): Promise<Schemas['MemberCard'] | null> {
  try {
    return await readData(api.GET('/member-card', { headers: buildAuthHeaders(token) }));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'NO_MEMBERSHIP') return null;
    throw error;
  }
}
