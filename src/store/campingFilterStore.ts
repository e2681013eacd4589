import type { CampingFilters } from '@/api/camping';

import { createFilterStore } from './createFilterStore';

export const campingFilterStore = createFilterStore<CampingFilters>({
  name: 'campingFilters',
  version: 1,
  initialState: { kind: null, minRating: null, facilities: [] },
});
