import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import type { LatLng } from '@/utils/geo';

import { FilterSheet } from './FilterSheet';
import type { PlaceCategory } from './types';

interface FilterButtonProps {
  category: PlaceCategory;
  center: LatLng;
  variant: 'filled' | 'floating';
}

/** Shows the number of active filters and opens the filter sheet. */
export function FilterButton({ category, center, variant }: FilterButtonProps): ReactNode {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  const count = category.getActiveFilters(category.useFilters()).length;
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={count > 0 ? t('filters.activeCount', { count }) : t('filters.title')}
        variant={variant}
        badgeCount={count}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet category={category} center={center} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
