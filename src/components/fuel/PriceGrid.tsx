import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FUEL_TYPES, type FuelPrice } from '@/api/fuel';
import { Card, Notice, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSettingsStore } from '@/store/settingsStore';

import { isPriceStale } from './priceStyle';
import { PriceAge, PriceText } from './PriceText';

/** All prices of a station, with the user's fuel first and outlined. */
export function PriceGrid({ prices }: { prices: FuelPrice[] }): ReactNode {
  const { t } = useTranslation('fuel');
  const now = useNow();
  const ownFuelType = useSettingsStore((settings) => settings.fuelType);
  if (prices.length === 0) return <Notice color="secondary" message={t('noPrices')} />;

  const getRank = ({ fuelType }: FuelPrice) =>
    fuelType === ownFuelType ? -1 : FUEL_TYPES.indexOf(fuelType);
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...prices]
        .sort((first, second) => getRank(first) - getRank(second))
        .map((price) => (
          <Card
            key={price.fuelType}
            accessible
            className={`grow border-[1.5px] px-3 py-2 ${prices.length === 4 ? 'basis-[45%]' : 'basis-[30%]'} ${price.fuelType === ownFuelType ? 'border-tint' : 'border-transparent'}`}
          >
            <Text variant="caption" weight="semibold">
              {t(`types.${price.fuelType}`)}
            </Text>
            <View className="flex-row flex-wrap items-baseline gap-x-1">
              <PriceText price={price} variant="title2" />
              <Text variant="caption" color="secondary">
                {price.fuelType === 'CNG' ? '€/kg' : '€/l'}
              </Text>
            </View>
            <Text variant="caption" color="secondary">
              {t(`levels.${isPriceStale(price, now) ? 'STALE' : price.level}`)}
            </Text>
            <PriceAge updatedAt={price.updatedAt} />
          </Card>
        ))}
    </View>
  );
}
