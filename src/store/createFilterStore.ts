import { createPersistedStore } from './createPersistedStore';

export interface FilterStore<Filters> {
  useFilters(): Filters;
  setFilters(changes: Partial<Filters>): void;
  resetFilters(): void;
}

/** The persisted filters of a place category, which its list and its map layer share. */
export function createFilterStore<Filters extends object>(options: {
  name: string;
  version: number;
  initialState: Filters;
}): FilterStore<Filters> & { getFilters(): Filters } {
  const useStore = createPersistedStore(options);
  return {
    useFilters: () => useStore(),
    getFilters: useStore.getState,
    setFilters: (changes) => useStore.setState(changes),
    resetFilters: () => useStore.setState(options.initialState),
  };
}
