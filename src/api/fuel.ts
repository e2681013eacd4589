import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LatLng } from '@/utils/geo';

import type { FillUp } from './bestValue';
import { api, readData, type Schemas } from './client';
import type { PinQuery, PlaceSource } from './places';

export type FuelType = Schemas['FuelType'];
export type FuelPrice = Schemas['FuelPrice'];
export type FuelStation = Schemas['NearbyFuelStation'] | Schemas['BestValueStation'];
export type FuelStationDetail = Schemas['FuelStationDetail'];
export type FuelPin = Schemas['FuelPin'];

export const FUEL_TYPES: FuelType[] = ['E10', 'E5', 'DIESEL', 'CNG', 'LPG'];

/** Each row of the best-value order costs the server two road distances. */
const BEST_VALUE_PAGE_SIZE = 20;

export interface FuelFilters {
  fuelType: FuelType;
  sort: Schemas['FuelSort'] | 'value';
  /** What the best-value order prices. */
  fillUp: FillUp;
  operators: Pick<Schemas['FuelOperator'], 'key' | 'name'>[];
  benefitOnly: boolean;
  openNow: boolean;
}

function getFilterQuery({
  fuelType,
  operators,
  benefitOnly,
  openNow,
}: FuelFilters): Pick<PinQuery, 'fuelType' | 'operator' | 'benefitOnly' | 'openNow'> {
  return { fuelType, operator: operators.map(({ key }) => key), benefitOnly, openNow };
}

export const fuelSource: PlaceSource<FuelFilters, FuelStation, FuelStationDetail> = {
  layer: 'fuel',
  fetchPage: (pageQuery, filters, signal) => {
    const { sort, fillUp } = filters;
    const listQuery = { ...pageQuery, ...getFilterQuery(filters) };
    if (sort === 'value') {
      const query = { ...listQuery, ...fillUp, limit: BEST_VALUE_PAGE_SIZE };
      return readData(api.GET('/best-value', { params: { query }, signal }));
    }
    return readData(api.GET('/fuel', { params: { query: { ...listQuery, sort } }, signal }));
  },
  fetchDetail: (id, signal) =>
    readData(api.GET('/fuel/{id}', { params: { path: { id } }, signal })),
  getPinQuery: getFilterQuery,
  isSortedByDistance: ({ sort }) => sort === 'distance',
};

export function useFuelOperators(
  { lat, lng }: LatLng,
  radiusKm: number,
): UseQueryResult<Schemas['FuelOperator'][]> {
  const query = { lat, lng, radiusKm };
  return useQuery({
    queryKey: ['fuelOperators', query],
    queryFn: async ({ signal }) =>
      (await readData(api.GET('/fuel/operators', { params: { query }, signal }))).items,
  });
}
