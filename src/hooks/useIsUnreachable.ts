import { useDebouncedValue } from './useDebouncedValue';

const SLOW_RESPONSE_MS = 3000;

/** True when the last request of `query` failed or the current one is slow. */
export function useIsUnreachable(query: { isError: boolean; isFetching: boolean }): boolean {
  const isSlow = useDebouncedValue(query.isFetching, query.isFetching ? SLOW_RESPONSE_MS : 0);
  return query.isError || (query.isFetching && isSlow);
}
