import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LatLng } from '@/utils/geo';

import { api, readData, type Schemas } from './client';
import type { PlaceSource } from './places';

export type PlugType = Schemas['PlugType'];
export type PaymentMethod = Schemas['PaymentMethod'];
export type Connector = Schemas['Connector'];
export type ChargeStation = Schemas['ChargeStationListItem'];
export type ChargeStationDetail = Schemas['ChargeStationDetail'];
export type ChargerPin = Schemas['ChargerPin'];

export interface ChargerFilters {
  /** 0 is no minimum. */
  minPowerKw: number;
  plugTypes: PlugType[];
  paymentMethods: PaymentMethod[];
  operators: Pick<Schemas['ChargerOperator'], 'key' | 'name'>[];
}

/** The filters as the list, the map and the route calculation take them. */
export function getChargerFilterQuery(filters: ChargerFilters): Schemas['ChargerFilters'] {
  return {
    minPowerKw: filters.minPowerKw || undefined,
    plugType: filters.plugTypes,
    paymentMethod: filters.paymentMethods,
    operator: filters.operators.map(({ key }) => key),
  };
}

export const chargerSource: PlaceSource<ChargerFilters, ChargeStation, ChargeStationDetail> = {
  layer: 'chargers',
  fetchPage: (pageQuery, filters, signal) => {
    const query = { ...pageQuery, ...getChargerFilterQuery(filters) };
    return readData(api.GET('/chargers', { params: { query }, signal }));
  },
  fetchDetail: (id, signal) =>
    readData(api.GET('/chargers/{id}', { params: { path: { id } }, signal })),
  getPinQuery: getChargerFilterQuery,
};

/** The operators near a position, or those anywhere whose name contains `searchText`. */
export function useChargerOperators(
  { lat, lng }: LatLng,
  searchText: string,
): UseQueryResult<Schemas['ChargerOperator'][]> {
  const query = { lat, lng, q: searchText };
  return useQuery({
    queryKey: ['chargerOperators', query],
    queryFn: async ({ signal }) =>
      (await readData(api.GET('/chargers/operators', { params: { query }, signal }))).items,
    placeholderData: keepPreviousData,
  });
}
