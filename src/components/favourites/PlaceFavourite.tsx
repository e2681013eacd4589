import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { fuelSource } from '@/api/fuel';
import { usePlaceDetail } from '@/api/places';
import { PriceAge, PriceText } from '@/components/fuel/PriceText';
import { findCategory } from '@/components/places/categories';
import { DistanceText } from '@/components/places/DistanceText';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import type { PlaceCategory } from '@/components/places/types';
import { Badge, IconTile, Text } from '@/components/ui';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import { setFavourite, type Favourite } from '@/store/favouritesStore';
import { openPlace } from '@/store/placeStore';
import { useSettingsStore } from '@/store/settingsStore';
import { getDistanceM } from '@/utils/geo';

import { FavouriteCard, type FavouriteActions, type FavouriteItemProps } from './FavouriteCard';
import { findNamedAddress, pickNamedAddress } from './namedAddresses';

type PlaceProps = FavouriteItemProps<Favourite>;

function usePlaceActions(place: Favourite): FavouriteActions {
  const { navigateTo } = useStartNavigation();
  const namedAddress = findNamedAddress(place);
  const { label, lat, lng } = place;
  return {
    name: label,
    open: () => openPlace(place),
    navigate: () => navigateTo({ label, lat, lng }),
    rename: (name) => setFavourite({ ...place, label: name }, true),
    setDeleted: (isDeleted) => setFavourite(place, !isDeleted),
    changeAddress: namedAddress && (() => pickNamedAddress(namedAddress, label)),
  };
}

function Distance({ place }: { place: Favourite }): ReactNode {
  const position = useCoarsePosition();
  return position && <DistanceText distanceM={getDistanceM(position, place)} />;
}

function StationPrice({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation('fuel');
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  const station = usePlaceDetail(fuelSource, stationId).data;
  const price = station?.prices.find((other) => other.fuelType === fuelType);
  return (
    <View className="items-end">
      {price && <PriceText price={price} />}
      <Text variant="caption" color="secondary">
        {price ? t(`types.${fuelType}`) : t('noPrice')}
      </Text>
      {price && <PriceAge updatedAt={price.updatedAt} />}
    </View>
  );
}

function StationStatus({ stationId }: { stationId: string }): ReactNode {
  const station = usePlaceDetail(fuelSource, stationId).data;
  return station && <OpenStatusText status={station.openStatus} />;
}

function ListedPlace({
  item: place,
  category,
  ...card
}: PlaceProps & { category: PlaceCategory }): ReactNode {
  const { t } = useTranslation('favourites');
  const { data: detail, error } = usePlaceDetail(category, place.targetId);
  const isRemoved = isNotFoundError(error);
  const isLoadedStation = place.targetType === 'FUEL' && detail !== undefined && !isRemoved;
  return (
    <FavouriteCard
      {...card}
      actions={usePlaceActions(place)}
      leading={
        <IconTile icon={category.icon} color={isRemoved ? 'secondary' : category.color} size={44} />
      }
      subtitle={detail ? category.getAddress(detail) : place.address}
      figure={isLoadedStation && <StationPrice stationId={place.targetId} />}
    >
      <Distance place={place} />
      {isLoadedStation && <StationStatus stationId={place.targetId} />}
      {isRemoved && <Badge label={t('noLongerListed')} />}
    </FavouriteCard>
  );
}

function Address({ item: place, ...card }: PlaceProps): ReactNode {
  const icon = findNamedAddress(place)?.icon ?? MapPin;
  return (
    <FavouriteCard
      {...card}
      actions={usePlaceActions(place)}
      leading={<IconTile icon={icon} size={44} />}
      subtitle={place.address}
    >
      <Distance place={place} />
    </FavouriteCard>
  );
}

export function PlaceFavourite(props: PlaceProps): ReactNode {
  const category = findCategory(props.item.targetType);
  return category ? <ListedPlace {...props} category={category} /> : <Address {...props} />;
}
