import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData, type Schemas } from './client';

/** Where the server's data lies, whom it credits and whether it is demo data. */
export function useCoverage(): UseQueryResult<Schemas['Coverage']> {
  return useQuery({
    queryKey: ['coverage'],
    queryFn: ({ signal }) => readData(api.GET('/coverage', { signal })),
    meta: { persist: true },
  });
}
