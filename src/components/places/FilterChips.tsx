import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';

import type { PlaceCategory } from './types';

interface FilterChipsProps {
  category: PlaceCategory;
  /** Chips that come first. */
  children: ReactNode;
}

/** The category's quick filters, followed by one removable chip for each active filter. */
export function FilterChips({ category, children }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('map');
  const filters = category.useFilters();
  return (
    <ChipRow>
      {children}
      {category.QuickFilters && <category.QuickFilters filters={filters} />}
      {category.getActiveFilters(filters).map(({ label, removal }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          aria-label={t('filters.remove', { label })}
          selected
          trailingIcon={X}
          onPress={() => category.setFilters(removal)}
        />
      ))}
    </ChipRow>
  );
}
