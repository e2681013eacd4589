import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { getApiBaseUrl } from '@/api/client';
import { liveConnection, type LiveMessage } from '@/api/liveConnection';
import { useServices } from '@/services';
import type { Bounds } from '@/utils/geo';

import { useIsAppActive } from './useIsAppActive';

/** Levels, order and the cheapest place depend on other places, so whole results are refetched. */
function invalidateChangedPlaces(queryClient: QueryClient, message: LiveMessage): void {
  if (message.type === 'refresh') {
    void queryClient.invalidateQueries({ queryKey: ['places'] });
  } else if (message.type === 'placesChanged') {
    void queryClient.invalidateQueries({
      queryKey: ['places', message.layer],
      predicate: ({ queryKey: [, , kind, id] }) =>
        (kind !== 'detail' && kind !== 'history') || message.ids.includes(String(id)),
    });
  }
}

/** Keeps the live connection open while the app is in the foreground. Called once, at the root. */
export function useLiveUpdates(): void {
  const { openSocket } = useServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();

  useEffect(
    () => liveConnection.addListener((message) => invalidateChangedPlaces(queryClient, message)),
    [queryClient],
  );

  useEffect(() => {
    if (!isAppActive) return;
    return liveConnection.start(() => openSocket(`${getApiBaseUrl().replace(/^http/, 'ws')}/live`));
  }, [isAppActive, openSocket]);
}

/** Receives changes within `bounds`, which the caller memoises, while its screen is focused. */
export function useWatchedArea(bounds: Bounds | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (bounds) liveConnection.watchArea(bounds);
    }, [bounds]),
  );
}
