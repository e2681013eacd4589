import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData, type Schemas } from './client';

export type PriceHistory = Schemas['PriceHistory'];

export function usePriceHistory(
  id: string,
  fuelType: Schemas['FuelType'],
  periodDays: number,
): UseQueryResult<PriceHistory> {
  const query = { fuelType, periodDays };
  return useQuery({
    queryKey: ['places', 'fuel', 'history', id, query],
    queryFn: ({ signal }) =>
      readData(api.GET('/fuel/{id}/history', { params: { path: { id }, query }, signal })),
    placeholderData: (previous) => previous,
  });
}
