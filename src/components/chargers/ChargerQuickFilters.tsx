import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargerFilters } from '@/api/chargers';
import { Chip } from '@/components/ui';
import { chargerFilterStore } from '@/store/chargerFilterStore';

const FAST_POWER_KW = 50;
const COMMON_PLUG_TYPES = ['CCS', 'TYPE_2'] as const;
const { setFilters } = chargerFilterStore;

/** Shortcuts for the filters that are not set yet; a set filter has its own removable chip. */
export function ChargerQuickFilters({ filters }: { filters: ChargerFilters }): ReactNode {
  const { t } = useTranslation('chargers');
  return (
    <>
      {filters.minPowerKw === 0 && (
        <Chip
          role="button"
          label={t('filters.fast')}
          icon={Zap}
          onPress={() => setFilters({ minPowerKw: FAST_POWER_KW })}
        />
      )}
      {filters.plugTypes.length === 0 &&
        COMMON_PLUG_TYPES.map((plugType) => (
          <Chip
            key={plugType}
            role="button"
            label={t(`plugs.${plugType}`)}
            onPress={() => setFilters({ plugTypes: [plugType] })}
          />
        ))}
    </>
  );
}
