import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceList } from '@/api/places';
import { Button, Chip, ChipGroup, Sheet } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { setRadius } from '@/store/browseStore';
import type { LatLng } from '@/utils/geo';

import type { PlaceCategory } from './types';
import { formatRadius, useRadiusKm } from './useRadius';

interface FilterSheetProps {
  category: PlaceCategory;
  /** The centre around which results are counted. */
  center: LatLng;
  onClose: () => void;
}

/** The filters of `category`. It is open for as long as it is mounted. */
export function FilterSheet({ category, center, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const formatters = useFormatters();
  const filters = category.useFilters();
  const radiusKm = useRadiusKm(category);
  const { totalCount, isTotalCountCapped } = usePlaceList(category, filters, center, radiusKm);

  function resetFilters(): void {
    category.resetFilters();
    setRadius(category.layer, category.defaultRadiusKm);
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('filters.title')}
      footer={
        <View className="flex-row gap-2">
          <Button label={t('common:actions.reset')} variant="neutral" onPress={resetFilters} />
          <Button
            label={
              totalCount === undefined
                ? t('filters.show')
                : t(isTotalCountCapped ? 'filters.showCapped' : 'filters.showCount', {
                    count: totalCount,
                  })
            }
            className="flex-1"
            onPress={onClose}
          />
        </View>
      }
    >
      <category.FilterFields filters={filters} center={center} radiusKm={radiusKm} />
      <ChipGroup title={t('filters.radius')}>
        {category.radiusOptionsKm.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatRadius(formatters, option)}
            selected={option === radiusKm}
            onPress={() => setRadius(category.layer, option)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
