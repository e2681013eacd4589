import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

/**
 * Android's AsyncStorage cannot read a row above 2 MB and holds 6 MB in total. A UTF-16 code unit
 * takes at most 3 bytes, so the cache row stays below 1.5 MB and leaves room for the stores.
 */
export const MAX_CACHE_LENGTH = 500_000;

/** A failed or running refetch is not part of the cached data. */
function toSettledQuery({ state, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    promise: undefined,
    state: {
      ...state,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      errorUpdatedAt: 0,
      fetchFailureReason: null,
    },
  };
}

/** Serialises the most recently updated queries of `client` that fit into MAX_CACHE_LENGTH. */
export function serializeBoundedCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .map(toSettledQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const length = JSON.stringify(query).length + 1;
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
