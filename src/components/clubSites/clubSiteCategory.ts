import {
  clubSiteSource,
  type ClubSite,
  type ClubSiteDetail,
  type ClubSiteFilters,
  type ClubSitePin,
} from '@/api/clubSites';
import type { PlaceCategory } from '@/components/places/types';
import { i18n } from '@/i18n';
import { clubSiteFilterStore } from '@/store/clubSiteFilterStore';
import { toggleValue } from '@/utils/arrays';

import { ClubSiteDetails, ClubSitePreview } from './ClubSiteDetails';
import { ClubSiteFilterFields, ClubSiteQuickFilters } from './ClubSiteFilterFields';
import { clubSiteKinds, kindStyles } from './clubSiteKinds';
import { ClubSiteRow } from './ClubSiteRow';

export const clubSiteCategory: PlaceCategory<
  ClubSiteFilters,
  ClubSite,
  ClubSiteDetail,
  ClubSitePin
> = {
  ...clubSiteSource,
  ...clubSiteFilterStore,
  targetType: 'CLUB_SITE',
  icon: kindStyles.BRANCH.icon,
  color: 'club',
  markerImage: 'marker-club',
  radiusOptionsKm: [25, 50, 100, 200],
  defaultRadiusKm: 100,
  getTexts: () => ({ name: i18n.t('clubSites:name'), emptyTitle: i18n.t('clubSites:emptyTitle') }),
  getPlaceName: ({ name }) => name,
  getAddress: ({ address }) => address,
  getActiveFilters: ({ kinds }) =>
    kinds.map((kind) => ({
      label: i18n.t(`clubSites:kinds.${kind}`),
      removal: { kinds: toggleValue(kinds, kind) },
    })),
  getPinStyle: ({ kind }) => ({
    image: kindStyles[kind].image,
    color: 'club',
    rank: clubSiteKinds.indexOf(kind),
  }),
  FilterFields: ClubSiteFilterFields,
  QuickFilters: ClubSiteQuickFilters,
  Row: ClubSiteRow,
  Details: ClubSiteDetails,
  Preview: ClubSitePreview,
};
