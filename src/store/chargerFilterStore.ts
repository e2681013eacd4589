import type { ChargerFilters } from '@/api/chargers';

import { createFilterStore } from './createFilterStore';

export const chargerFilterStore = createFilterStore<ChargerFilters>({
  name: 'chargerFilters',
  version: 1,
  initialState: { minPowerKw: 0, plugTypes: [], paymentMethods: [], operators: [] },
});
