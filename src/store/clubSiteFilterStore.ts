import type { ClubSiteFilters } from '@/api/clubSites';

import { createFilterStore } from './createFilterStore';

export const clubSiteFilterStore = createFilterStore<ClubSiteFilters>({
  name: 'clubSiteFilters',
  version: 1,
  initialState: { kinds: [] },
});
