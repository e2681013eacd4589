import { useMemo } from 'react';

import type { FuelFilters } from '@/api/fuel';

import { createFilterStore, type FilterStore } from './createFilterStore';
import { updateSettings } from './settingsStore';
import { useFillUp } from './useFillUp';

const noFilters = { operators: [], benefitOnly: false, openNow: false };

const store = createFilterStore<Omit<FuelFilters, 'fuelType' | 'fillUp'>>({
  name: 'fuelFilters',
  version: 1,
  initialState: { sort: 'price', ...noFilters },
});

/** The fuel type is the setting of that name. A reset keeps it, and keeps the sort order. */
export const fuelFilterStore: FilterStore<FuelFilters> = {
  useFilters() {
    const filters = store.useFilters();
    const fillUp = useFillUp();
    return useMemo(() => ({ ...filters, fillUp, fuelType: fillUp.fuelType }), [filters, fillUp]);
  },
  setFilters({ fuelType, ...changes }) {
    if (fuelType) updateSettings({ fuelType });
    store.setFilters(changes);
  },
  resetFilters: () => store.setFilters(noFilters),
};
