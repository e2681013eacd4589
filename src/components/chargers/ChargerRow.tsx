import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChargerFilters, ChargeStation } from '@/api/chargers';
import { DistanceText } from '@/components/places/DistanceText';
import { Monogram } from '@/components/places/Monogram';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Badge } from '@/components/ui';
import type { FavouriteTarget } from '@/store/favouritesStore';

import { AvailabilityText } from './AvailabilityText';
import { PowerText } from './PowerText';

interface ChargerRowProps {
  item: ChargeStation;
  filters: ChargerFilters;
  target: FavouriteTarget;
}

export function ChargerRow({ item: station, filters, target }: ChargerRowProps): ReactNode {
  const { t } = useTranslation('chargers');
  const plugTypes = [...new Set(station.connectors.map(({ plugType }) => plugType))];
  const subtitle = [station.operator, station.street].find((text) => text && text !== target.label);

  return (
    <PlaceRow
      target={target}
      subtitle={subtitle}
      leading={<Monogram name={station.operator ?? target.label} />}
      figure={
        <View className="items-end">
          <PowerText powerKw={station.maxPowerKw} />
          <AvailabilityText availability={station} />
        </View>
      }
    >
      <DistanceText distanceM={station.distanceM} />
      {plugTypes.map((plugType) => (
        <Badge
          key={plugType}
          label={t(`plugs.${plugType}`)}
          color={filters.plugTypes.includes(plugType) ? 'charger' : 'secondary'}
        />
      ))}
    </PlaceRow>
  );
}
