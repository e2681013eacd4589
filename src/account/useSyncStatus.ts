import { favourites } from '@/store/favouritesStore';
import { savedRoutes } from '@/store/savedRoutesStore';
import { useConnectionStore, useUser } from '@/store/sessionStore';
import { GUEST_OWNER_ID } from '@/store/syncedCollection';

export type SyncState = 'guest' | 'expired' | 'failed' | 'offline' | 'syncing' | 'synced';

export interface SyncStatus {
  state: SyncState;
  /** Edits that the server does not have yet, including the failed ones. */
  unsentCount: number;
  failedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const user = useUser();
  const { token, isSyncing, failureCount } = useConnectionStore();
  const changes = [
    ...Object.values(favourites.useReplica().pending),
    ...Object.values(savedRoutes.useReplica().pending),
  ];
  const failedCount = changes.filter(({ errorCode }) => errorCode !== null).length;

  function getState(): SyncState {
    if (!user) return 'guest';
    if (token === null) return 'expired';
    if (failedCount > 0) return 'failed';
    if (failureCount > 0) return 'offline';
    return isSyncing || token === undefined || changes.length > 0 ? 'syncing' : 'synced';
  }

  return { state: getState(), unsentCount: changes.length, failedCount };
}

/** The number of places and routes that were saved while signed out. */
export function useGuestRecordCounts(): {
  placeCount: number;
  routeCount: number;
  totalCount: number;
} {
  const placeCount = Object.keys(favourites.useReplica(GUEST_OWNER_ID).pending).length;
  const routeCount = Object.keys(savedRoutes.useReplica(GUEST_OWNER_ID).pending).length;
  return { placeCount, routeCount, totalCount: placeCount + routeCount };
}
