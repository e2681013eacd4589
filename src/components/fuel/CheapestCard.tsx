import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FuelFilters } from '@/api/fuel';
import type { MapPins } from '@/api/places';
import { Monogram } from '@/components/places/Monogram';
import { Card, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useNow } from '@/hooks/useNow';
import { showPlaceOnMap } from '@/store/placeStore';
import { getDistanceM, isInBounds, type Bounds } from '@/utils/geo';

import { getPinPrice, isPriceStale } from './priceStyle';
import { PriceAge, PriceText } from './PriceText';
import { getStationName } from './stationName';

/** Pins are requested for an area larger than `bounds`, so the server's cheapest may be outside. */
function findCheapest({ pins, cheapest }: MapPins, bounds: Bounds, now: number) {
  return [cheapest, ...pins]
    .flatMap((pin) => {
      if (pin?.layer !== 'fuel' || !isInBounds(pin, bounds)) return [];
      const price = getPinPrice(pin);
      return price && !isPriceStale(price, now) ? [{ pin, price }] : [];
    })
    .sort((first, second) => first.price.pricePerUnit - second.price.pricePerUnit)[0];
}

interface CheapestCardProps {
  pins: MapPins;
  bounds: Bounds;
  filters: FuelFilters;
}

export function CheapestCard({ pins, bounds, filters }: CheapestCardProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatDistance } = useFormatters();
  const position = useCoarsePosition();
  const cheapest = findCheapest(pins, bounds, useNow());
  if (!cheapest) return null;

  const { pin, price } = cheapest;
  const label = getStationName(pin);
  const distance = position && formatDistance(getDistanceM(position, pin));
  return (
    <Card floating className="mb-2.5">
      <Pressable
        role="button"
        className="flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
        onPress={() =>
          showPlaceOnMap({
            targetType: 'FUEL',
            targetId: pin.id,
            label,
            lat: pin.lat,
            lng: pin.lng,
          })
        }
      >
        <Monogram name={pin.operator ?? label} />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" color="priceLow">
            {t('cheapestInView', { fuel: t(`types.${filters.fuelType}`) })}
          </Text>
          <Text variant="headline" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {[distance, pin.street].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View className="items-end">
          <PriceText price={price} />
          <PriceAge updatedAt={price.updatedAt} />
        </View>
      </Pressable>
    </Card>
  );
}
