import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption } from '@/services/routing';
import { openPlace } from '@/store/placeStore';

type FuelStation = RouteOption['fuelStations'][number];
export type Station = FuelStation | RouteOption['chargers'][number];

const MIN_NOTED_OFFSET_M = 100;

function FuelPrice({
  station,
  isCheapest,
}: {
  station: FuelStation;
  isCheapest: boolean;
}): ReactNode {
  const { t } = useTranslation('routing');
  const { formatPumpPrice, formatAge } = useFormatters();
  const { price, priceUpdatedAt, isPriceStale } = station;
  if (price === null) {
    return (
      <Text variant="caption" color="secondary">
        {t('stations.noPrice')}
      </Text>
    );
  }
  const freshColor = isCheapest ? 'priceLow' : 'text';
  const note =
    isPriceStale && priceUpdatedAt
      ? formatAge(priceUpdatedAt)
      : isCheapest && t('stations.cheapest');
  return (
    <View className="items-end">
      <Text
        variant="headline"
        weight="bold"
        color={isPriceStale ? 'secondary' : freshColor}
        tabular
      >
        {formatPumpPrice(price)}
      </Text>
      {note ? (
        <Text variant="caption" color={isPriceStale ? 'secondary' : 'priceLow'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface StationRowProps {
  station: Station;
  isCheapest: boolean;
  isStop: boolean;
  onAdd: (station: Station, name: string) => void;
}

export function StationRow({ station, isCheapest, isStop, onAdd }: StationRowProps): ReactNode {
  const { t } = useTranslation('routing');
  const { formatDistance, formatNumber } = useFormatters();
  const name = station.name ?? station.operator ?? t('stations.unnamed');
  const { id, lat, lng, distanceAlongM, distanceFromRouteM } = station;
  const isFuel = 'price' in station;
  const notes = [
    distanceAlongM < MIN_NOTED_OFFSET_M
      ? t('stations.atStart')
      : t('options.after', { distance: formatDistance(distanceAlongM) }),
    distanceFromRouteM >= MIN_NOTED_OFFSET_M &&
      t('stations.offRoute', { distance: formatDistance(distanceFromRouteM) }),
  ];
  return (
    <View role="listitem" className="flex-row items-center gap-2">
      <Pressable
        role="button"
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-1 active:opacity-60"
        onPress={() =>
          openPlace({
            targetType: isFuel ? 'FUEL' : 'CHARGER',
            targetId: id,
            label: name,
            lat,
            lng,
          })
        }
      >
        <View className="flex-1">
          <Text variant="footnote" weight="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isFuel && <FuelPrice station={station} isCheapest={isCheapest} />}
        {!isFuel && station.maxPowerKw !== null && (
          <Text variant="headline" weight="bold" color="charger" tabular>
            {formatNumber(station.maxPowerKw, 0)} kW
          </Text>
        )}
      </Pressable>
      {isStop ? (
        <View
          accessible
          role="img"
          aria-label={t('stations.isStop')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={Check} color="priceLow" />
        </View>
      ) : (
        <IconButton
          icon={Plus}
          label={t('stops.addNamed', { name })}
          variant="filled"
          color="tint"
          onPress={() => onAdd(station, name)}
        />
      )}
    </View>
  );
}
