import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FuelFilters, FuelStation } from '@/api/fuel';
import { SavingBadge } from '@/components/bestValue/SavingBadge';
import { DistanceText } from '@/components/places/DistanceText';
import { Monogram } from '@/components/places/Monogram';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Badge, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { FavouriteTarget } from '@/store/favouritesStore';

import { BenefitBadge } from './BenefitBadge';
import { isPriceStale } from './priceStyle';
import { PriceAge, PriceText } from './PriceText';

interface FuelRowProps {
  item: FuelStation;
  filters: FuelFilters;
  target: FavouriteTarget;
}

export function FuelRow({ item: station, filters, target }: FuelRowProps): ReactNode {
  const { t } = useTranslation('fuel');
  const now = useNow();
  const price = station.prices.find(({ fuelType }) => fuelType === filters.fuelType);
  const isCheapest = station.isCheapest && price && !isPriceStale(price, now);

  return (
    <PlaceRow
      target={target}
      subtitle={station.street}
      leading={<Monogram name={station.operator ?? target.label} />}
      figure={
        price ? (
          <View className="items-end">
            <PriceText price={price} />
            <PriceAge updatedAt={price.updatedAt} />
          </View>
        ) : (
          <Text variant="footnote" color="secondary">
            {t('noPrice')}
          </Text>
        )
      }
    >
      <DistanceText distanceM={station.distanceM} />
      <OpenStatusText status={station.openStatus} />
      {isCheapest && <Badge label={t('cheapest')} color="priceLow" solid />}
      {'saving' in station && <SavingBadge station={station} />}
      {station.benefitProgramme && <BenefitBadge />}
    </PlaceRow>
  );
}
