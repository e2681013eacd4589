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

/** The key up to the layer and result type, such as `places/fuel/pins`. */
function getQueryKind({ queryKey }: StoredQuery): string {
  return queryKey
    .slice(0, 3)
    .filter((part) => typeof part === 'string')
    .join('/');
}

/**
 * Serialises the queries of `client` that fit into MAX_CACHE_LENGTH. Each kind of query gets an
 * equal share, newest first, so that the pins of a few pans cannot displace lists and details.
 */
export function serializeBoundedCache(client: PersistedClient): string {
  const lengthsByKind = new Map<string, number>();
  const entries = client.clientState.queries
    .map(toSettledQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => {
      const kind = getQueryKind(query);
      const length = JSON.stringify(query).length + 1;
      const cumulativeLength = (lengthsByKind.get(kind) ?? 0) + length;
      if (length <= MAX_CACHE_LENGTH) lengthsByKind.set(kind, cumulativeLength);
      return { query, length, cumulativeLength };
    })
    .sort((first, second) => first.cumulativeLength - second.cumulativeLength);

  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { query, length } of entries) {
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
