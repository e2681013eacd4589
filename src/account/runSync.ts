/** One run of everything that waits for the server: revocations, records, card and feedback. */

import { createFavouritesTransport, createRoutesTransport, fetchMemberCard } from '@/api/account';
import { api } from '@/api/client';
import type { TokenStorage } from '@/services/tokenStorage';
import { favourites } from '@/store/favouritesStore';
import { removeQueuedFeedback, setFeedbackError, useFeedbackStore } from '@/store/feedbackStore';
import { savedRoutes } from '@/store/savedRoutesStore';
import { getToken, useConnectionStore, useSessionStore } from '@/store/sessionStore';
import type { SyncedCollection } from '@/store/syncedCollection';
import type { SyncedRecord } from '@/sync/replica';
import { isRejection, syncReplica, type SyncTransport } from '@/sync/syncReplica';

import { revokeSignedOutTokens } from './session';

/** Stops a run whose session ended during a request, before it writes or sends anything more. */
function assertCurrentSession(token: string): void {
  if (getToken() !== token) throw new Error('The session ended during the sync.');
}

function syncCollection<Item extends SyncedRecord>(
  collection: SyncedCollection<Item>,
  createTransport: (token: string) => SyncTransport<Item>,
  token: string,
): Promise<void> {
  return syncReplica({
    transport: createTransport(token),
    getKey: collection.getKey,
    getDeviceTimeMs: Date.now,
    getReplica() {
      assertCurrentSession(token);
      return collection.getReplica();
    },
    setReplica: (replica) => collection.setReplica(replica),
  });
}

async function refreshMemberCard(token: string): Promise<void> {
  const memberCard = await fetchMemberCard(token);
  assertCurrentSession(token);
  useSessionStore.setState({ memberCard });
}

async function sendQueuedFeedback(): Promise<void> {
  for (const { id, text, errorCode } of useFeedbackStore.getState().queue) {
    if (errorCode) continue;
    try {
      await api.POST('/feedback', { body: { id, text } });
      removeQueuedFeedback(id);
    } catch (error) {
      if (!isRejection(error)) throw error;
      setFeedbackError(id, error.code);
    }
  }
}

/** Never rejects: `failureCount` reports an incomplete run. */
export async function runSync(storage: TokenStorage): Promise<void> {
  const token = getToken();
  useConnectionStore.setState({ isSyncing: true });
  const results = await Promise.allSettled([
    revokeSignedOutTokens(storage),
    sendQueuedFeedback(),
    token && syncCollection(favourites, createFavouritesTransport, token),
    token && syncCollection(savedRoutes, createRoutesTransport, token),
    token && refreshMemberCard(token),
  ]);
  useConnectionStore.setState({ isSyncing: false });
  if (getToken() !== token) return;

  const isComplete = results.every(({ status }) => status === 'fulfilled');
  useConnectionStore.setState(({ failureCount }) => ({
    failureCount: isComplete ? 0 : failureCount + 1,
  }));
  if (isComplete && token) useSessionStore.setState({ lastSyncedAtMs: Date.now() });
}
