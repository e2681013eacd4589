import {
  campingSource,
  type CampingFilters,
  type Campsite,
  type CampsiteDetail,
  type CampsitePin,
} from '@/api/camping';
import type { PlaceCategory } from '@/components/places/types';
import { i18n } from '@/i18n';
import { campingFilterStore } from '@/store/campingFilterStore';

import { CampingFilterFields, CampingQuickFilters } from './CampingFilterFields';
import { getActiveFilters } from './campingFilters';
import { campsiteKindIcons } from './campingIcons';
import { CampsiteDetails, CampsitePreview } from './CampsiteDetails';
import { CampsiteRow } from './CampsiteRow';

export const campingCategory: PlaceCategory<CampingFilters, Campsite, CampsiteDetail, CampsitePin> =
  {
    ...campingSource,
    ...campingFilterStore,
    targetType: 'CAMPSITE',
    icon: campsiteKindIcons.CAMPSITE,
    color: 'camping',
    markerImage: 'marker-campsite',
    radiusOptionsKm: [25, 50, 100, 200],
    defaultRadiusKm: 50,
    getTexts: () => ({ name: i18n.t('camping:name'), emptyTitle: i18n.t('camping:emptyTitle') }),
    getEmptyHint: ({ minRating }) => (minRating === null ? null : i18n.t('camping:unratedHint')),
    getPlaceName: ({ name, kind }) => name ?? i18n.t(`camping:kinds.${kind}`),
    getAddress: ({ address }) => address,
    getActiveFilters,
    getPinStyle: ({ kind, rating }) => ({
      image: kind === 'PITCH' ? 'marker-pitch' : 'marker-campsite',
      color: 'camping',
      rank: -(rating ?? 0),
    }),
    FilterFields: CampingFilterFields,
    QuickFilters: CampingQuickFilters,
    Row: CampsiteRow,
    Details: CampsiteDetails,
    Preview: CampsitePreview,
  };
