import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LatLng } from '@/utils/geo';

import { api, readData, type Schemas } from './client';

export type ValueComparison = Schemas['ValueComparison'];
export type FillUpCost = Schemas['FillUpCost'];

export interface FillUp {
  fuelType: Schemas['FuelType'];
  /** Litres; kilograms for CNG. */
  fillAmount: number;
  consumptionPer100: number;
}

export function useStationValue(
  id: string,
  origin: LatLng,
  fillUp: FillUp,
): UseQueryResult<Schemas['StationValue']> {
  const query = { ...origin, ...fillUp };
  return useQuery({
    queryKey: ['places', 'fuel', 'value', id, query],
    queryFn: ({ signal }) =>
      readData(api.GET('/best-value/{id}', { params: { path: { id }, query }, signal })),
    placeholderData: (previous) => previous,
  });
}
