import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { serializeBoundedCache } from './cacheSerializer';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: true` keeps a query's data across restarts, for offline use. */
    queryMeta: { persist?: boolean };
  }
}

/** Increment when the shape of a persisted query's data changes; stored data is then dropped. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 14 * 24 * 3_600_000;
const MAX_INACTIVE_QUERY_COUNT = 200;
export const RECOVERY_INTERVAL_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      gcTime: CACHE_MAX_AGE_MS,
      // Requests fail at once when offline, so that screens can say so and show cached data.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchInterval: ({ state }) =>
        state.status === 'error' && state.data !== undefined ? RECOVERY_INTERVAL_MS : false,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Panning the map creates queries without end, so the least recently updated ones are evicted. */
function evictOldestQueries(): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ predicate: (query) => query.getObserversCount() === 0, fetchStatus: 'idle' })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_INACTIVE_QUERY_COUNT)
    .forEach((query) => cache.remove(query));
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'success') evictOldestQueries();
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  buster: CACHE_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeBoundedCache,
  }),
  dehydrateOptions: {
    // The default predicate would drop cached data as soon as a refetch fails.
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
