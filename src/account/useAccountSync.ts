import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { configureApi } from '@/api/client';
import { liveConnection } from '@/api/liveConnection';
import { useServices } from '@/services';
import { favourites } from '@/store/favouritesStore';
import { savedRoutes } from '@/store/savedRoutesStore';
import { getToken, useConnectionStore } from '@/store/sessionStore';
import type { Replica } from '@/sync/replica';
import { createSerialRunner } from '@/sync/serialRunner';

import { runSync } from './runSync';
import { expireSession, restoreSession } from './session';
import { requestSync, subscribeToSyncRequests } from './syncRequests';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function requestSyncAfterEdit({ pending }: Replica<unknown>): void {
  if (getToken() && Object.values(pending).some(({ isStamped }) => !isStamped)) requestSync();
}

function handleTokenChange(): void {
  liveConnection.subscribe({ type: 'authenticate', token: getToken() });
  requestSync();
}

function useRetryAfterFailure(): void {
  const failureCount = useConnectionStore((state) => state.failureCount);
  useEffect(() => {
    if (failureCount === 0) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timeout = setTimeout(requestSync, delayMs);
    return () => clearTimeout(timeout);
  }, [failureCount]);
}

/** Restores the session and keeps it synchronised. Called once, at the root. */
export function useAccountSync(): void {
  const { tokenStorage } = useServices();
  useRetryAfterFailure();

  useEffect(() => {
    const startSync = createSerialRunner(() => runSync(tokenStorage));
    const unsubscribes = [
      subscribeToSyncRequests(() => void startSync()),
      useConnectionStore.subscribe(
        (state, previous) => state.token !== previous.token && handleTokenChange(),
      ),
      favourites.useStore.subscribe(() => requestSyncAfterEdit(favourites.getReplica())),
      savedRoutes.useStore.subscribe(() => requestSyncAfterEdit(savedRoutes.getReplica())),
      liveConnection.addListener(({ type }) => type !== 'placesChanged' && requestSync()),
      focusManager.subscribe((isFocused) => isFocused && requestSync()),
      onlineManager.subscribe((isOnline) => isOnline && requestSync()),
    ];
    configureApi({ getToken, onUnauthorized: (token) => void expireSession(tokenStorage, token) });
    void restoreSession(tokenStorage);
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [tokenStorage]);
}
