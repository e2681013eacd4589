import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FUEL_TYPES, useFuelOperators, type FuelFilters } from '@/api/fuel';
import { OperatorPicker } from '@/components/places/OperatorPicker';
import type { FilterProps } from '@/components/places/types';
import { Chip, ChipGroup, PickerSheet, Section, SwitchRow } from '@/components/ui';
import { fuelFilterStore } from '@/store/fuelFilterStore';

const SORT_ORDERS = ['price', 'distance', 'value'] as const;
const { setFilters } = fuelFilterStore;

export function FuelFilterFields({
  filters,
  center,
  radiusKm,
}: FilterProps<FuelFilters>): ReactNode {
  const { t } = useTranslation('fuel');
  const operators = useFuelOperators(center, radiusKm);
  return (
    <>
      <ChipGroup title={t('filters.fuelType')}>
        {FUEL_TYPES.map((fuelType) => (
          <Chip
            key={fuelType}
            role="radio"
            label={t(`types.${fuelType}`)}
            selected={fuelType === filters.fuelType}
            onPress={() => setFilters({ fuelType })}
          />
        ))}
      </ChipGroup>
      <Section>
        <SwitchRow
          title={t('filters.openNow')}
          value={filters.openNow}
          onChange={(openNow) => setFilters({ openNow })}
        />
        <SwitchRow
          title={t('benefit')}
          subtitle={t('filters.benefitHint')}
          value={filters.benefitOnly}
          onChange={(benefitOnly) => setFilters({ benefitOnly })}
        />
        <OperatorPicker
          operators={operators}
          selected={filters.operators}
          onChange={(selected) => setFilters({ operators: selected })}
        />
      </Section>
    </>
  );
}

export function FuelQuickFilters({ filters }: { filters: FuelFilters }): ReactNode {
  const { t } = useTranslation('fuel');
  const [openPicker, setOpenPicker] = useState<'fuelType' | 'sort' | null>(null);
  const fuelName = t(`types.${filters.fuelType}`);
  const sortName = t(`sort.${filters.sort}`);
  return (
    <>
      <Chip
        role="button"
        label={fuelName}
        aria-label={`${t('filters.fuelType')}: ${fuelName}`}
        selected
        trailingIcon={ChevronDown}
        onPress={() => setOpenPicker('fuelType')}
      />
      <Chip
        role="button"
        label={sortName}
        aria-label={`${t('sort.title')}: ${sortName}`}
        icon={ArrowUpDown}
        onPress={() => setOpenPicker('sort')}
      />
      <PickerSheet
        visible={openPicker === 'fuelType'}
        onClose={() => setOpenPicker(null)}
        title={t('filters.fuelType')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={filters.fuelType}
        onChange={(fuelType) => setFilters({ fuelType })}
      />
      <PickerSheet
        visible={openPicker === 'sort'}
        onClose={() => setOpenPicker(null)}
        title={t('sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={filters.sort}
        onChange={(sort) => setFilters({ sort })}
      />
    </>
  );
}
