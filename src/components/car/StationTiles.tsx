import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeStation } from '@/api/chargers';
import type { FuelStation } from '@/api/fuel';
import { useCarFuelFilters, useListCenter, useNearbyStations } from '@/car/useNearbyStations';
import { chargerCategory } from '@/components/chargers/chargerCategory';
import { PowerText } from '@/components/chargers/PowerText';
import { fuelCategory } from '@/components/fuel/fuelCategory';
import { PriceText } from '@/components/fuel/PriceText';
import { useFormatters } from '@/hooks/useFormatters';
import { chargerFilterStore } from '@/store/chargerFilterStore';
import type { LatLng } from '@/utils/geo';

import { CarTile, type CarTileProps } from './CarTile';
import { useCarMetrics } from './useCarMetrics';

/** A tile with the figure of the first station in its list, which it thereby also preloads. */
interface PreviewTileProps extends CarTileProps {
  center: LatLng;
}

function FuelPreviewTile({ center, ...tile }: PreviewTileProps): ReactNode {
  const { formatDistance } = useFormatters();
  const { isPhone, isLandscape } = useCarMetrics();
  const filters = useCarFuelFilters();
  const station = useNearbyStations<FuelStation>(fuelCategory, filters, center).items?.[0];
  const price = station?.prices.find(({ fuelType }) => fuelType === filters.fuelType);
  if (!station || !price) return <CarTile {...tile} />;
  const phoneVariant = isLandscape ? 'title1' : 'title2';
  return (
    <CarTile
      {...tile}
      subtitle={`${tile.subtitle} · ${formatDistance(station.distanceM)}`}
      figure={<PriceText price={price} variant={isPhone ? phoneVariant : 'largeTitle'} />}
    />
  );
}

function ChargerPreviewTile({ center, ...tile }: PreviewTileProps): ReactNode {
  const { t } = useTranslation('car');
  const { formatDistance } = useFormatters();
  const filters = chargerFilterStore.useFilters();
  const station = useNearbyStations<ChargeStation>(chargerCategory, filters, center).items?.[0];
  if (!station) return <CarTile {...tile} />;
  return (
    <CarTile
      {...tile}
      subtitle={t('chargers.nearest', { distance: formatDistance(station.distanceM) })}
      figure={station.maxPowerKw !== null && <PowerText powerKw={station.maxPowerKw} />}
    />
  );
}

export function FuelTile(): ReactNode {
  const { t } = useTranslation(['car', 'fuel']);
  const center = useListCenter();
  const tile: CarTileProps = {
    icon: fuelCategory.icon,
    color: 'priceLow',
    title: t('fuel.tile'),
    subtitle: t(`fuel:types.${useCarFuelFilters().fuelType}`),
    onPress: () => router.push('/car/fuel'),
  };
  return center ? <FuelPreviewTile center={center} {...tile} /> : <CarTile {...tile} />;
}

export function ChargersTile(): ReactNode {
  const { t } = useTranslation('car');
  const center = useListCenter();
  const tile: CarTileProps = {
    icon: chargerCategory.icon,
    color: 'charger',
    title: t('chargers.tile'),
    subtitle: t('home.nearby'),
    onPress: () => router.push('/car/chargers'),
  };
  return center ? <ChargerPreviewTile center={center} {...tile} /> : <CarTile {...tile} />;
}
