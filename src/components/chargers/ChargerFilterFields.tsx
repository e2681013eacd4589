import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChargerOperators, type ChargerFilters, type PlugType } from '@/api/chargers';
import { OperatorPicker } from '@/components/places/OperatorPicker';
import type { FilterProps } from '@/components/places/types';
import { Chip, ChipGroup, Section } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { chargerFilterStore } from '@/store/chargerFilterStore';
import { toggleValue } from '@/utils/arrays';

import { paymentMethods } from './paymentMethods';

const MIN_POWER_OPTIONS_KW = [0, 11, 22, 50, 100, 150, 300];
const PLUG_OPTIONS: PlugType[] = [
  'CCS',
  'TYPE_2',
  'CHADEMO',
  'TESLA',
  'TYPE_1',
  'TYPE_3',
  'CEE',
  'DOMESTIC',
];
const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 200;
const { setFilters } = chargerFilterStore;

export function ChargerFilterFields({ filters, center }: FilterProps<ChargerFilters>): ReactNode {
  const { t } = useTranslation('chargers');
  const [searchText, setSearchText] = useState('');
  const operators = useChargerOperators(
    center,
    useDebouncedValue(searchText.slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS),
  );
  return (
    <>
      <ChipGroup title={t('filters.minPower')}>
        {MIN_POWER_OPTIONS_KW.map((minPowerKw) => (
          <Chip
            key={minPowerKw}
            role="radio"
            label={minPowerKw > 0 ? t('power', { power: minPowerKw }) : t('filters.anyPower')}
            selected={minPowerKw === filters.minPowerKw}
            onPress={() => setFilters({ minPowerKw })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filters.plugType')}>
        {PLUG_OPTIONS.map((plugType) => (
          <Chip
            key={plugType}
            label={t(`plugs.${plugType}`)}
            selected={filters.plugTypes.includes(plugType)}
            onPress={() => setFilters({ plugTypes: toggleValue(filters.plugTypes, plugType) })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('filters.payment')}>
        {paymentMethods.map(({ method, icon }) => (
          <Chip
            key={method}
            label={t(`payments.${method}`)}
            icon={icon}
            selected={filters.paymentMethods.includes(method)}
            onPress={() =>
              setFilters({ paymentMethods: toggleValue(filters.paymentMethods, method) })
            }
          />
        ))}
      </ChipGroup>
      <Section>
        <OperatorPicker
          operators={operators}
          selected={filters.operators}
          onChange={(selected) => setFilters({ operators: selected })}
          onSearch={setSearchText}
        />
      </Section>
    </>
  );
}
