import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

const SLOW_RESPONSE_MS = 3000;

interface QueryStatus {
  isFetching: boolean;
  isError: boolean;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}

/** True when the device is offline, the last request of `query` failed or the current one is slow. */
export function useIsUnreachable(query: QueryStatus): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isSlow = useDebouncedValue(query.isFetching, query.isFetching ? SLOW_RESPONSE_MS : 0);
  // `isError` alone resets while a query without data is being retried.
  const hasFailed = query.isError || query.errorUpdatedAt > query.dataUpdatedAt;
  return !isOnline || hasFailed || (query.isFetching && isSlow);
}
