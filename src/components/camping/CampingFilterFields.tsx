import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampingFilters } from '@/api/camping';
import { Chip, ChipGroup } from '@/components/ui';
import { campingFilterStore } from '@/store/campingFilterStore';
import { toggleValue } from '@/utils/arrays';

import { formatMinRating, getActiveFilters } from './campingFilters';
import { allFacilities, campsiteKindIcons, campsiteKinds, facilityIcons } from './campingIcons';

const MIN_RATING_OPTIONS = [null, 3, 4, 4.5];
const QUICK_MIN_RATING = 4;
const { setFilters } = campingFilterStore;

export function CampingFilterFields({ filters }: { filters: CampingFilters }): ReactNode {
  const { t } = useTranslation('camping');
  return (
    <>
      <ChipGroup title={t('filters.kind')}>
        {[null, ...campsiteKinds].map((kind) => (
          <Chip
            key={String(kind)}
            role="radio"
            label={t(kind ? `filters.kinds.${kind}` : 'filters.allKinds')}
            icon={kind ? campsiteKindIcons[kind] : undefined}
            selected={kind === filters.kind}
            onPress={() => setFilters({ kind })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('rating.title')}>
        {MIN_RATING_OPTIONS.map((minRating) => (
          <Chip
            key={String(minRating)}
            role="radio"
            label={minRating === null ? t('filters.anyRating') : formatMinRating(minRating)}
            selected={minRating === filters.minRating}
            onPress={() => setFilters({ minRating })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filters.facilities')}>
        {allFacilities.map((facility) => (
          <Chip
            key={facility}
            label={t(`facilities.${facility}`)}
            icon={facilityIcons[facility]}
            selected={filters.facilities.includes(facility)}
            onPress={() => setFilters({ facilities: toggleValue(filters.facilities, facility) })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** Shortcuts while no filter is set; afterwards they would push the active filters out of view. */
export function CampingQuickFilters({ filters }: { filters: CampingFilters }): ReactNode {
  const { t } = useTranslation('camping');
  if (getActiveFilters(filters).length > 0) return null;
  return (
    <>
      {campsiteKinds.map((kind) => (
        <Chip
          key={kind}
          role="button"
          label={t(`filters.kinds.${kind}`)}
          icon={campsiteKindIcons[kind]}
          onPress={() => setFilters({ kind })}
        />
      ))}
      <Chip
        role="button"
        label={formatMinRating(QUICK_MIN_RATING)}
        icon={Star}
        onPress={() => setFilters({ minRating: QUICK_MIN_RATING })}
      />
    </>
  );
}
