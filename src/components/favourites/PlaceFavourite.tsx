import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import { usePlaceDetail } from '@/api/places';
import { findCategory } from '@/components/places/categories';
import { DistanceText } from '@/components/places/DistanceText';
import type { PlaceCategory } from '@/components/places/types';
import { Badge, IconTile } from '@/components/ui';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import { setFavourite, type Favourite } from '@/store/favouritesStore';
import { openPlace } from '@/store/placeStore';
import { getDistanceM } from '@/utils/geo';

import { FavouriteCard, type FavouriteActions, type FavouriteItemProps } from './FavouriteCard';
import { findNamedAddress, pickNamedAddress } from './namedAddresses';
import { placeFigures } from './placeFigures';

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

function ListedPlace({
  item: place,
  category,
  ...card
}: PlaceProps & { category: PlaceCategory }): ReactNode {
  const { t } = useTranslation('favourites');
  const { data: detail, error } = usePlaceDetail(category, place.targetId);
  const isRemoved = isNotFoundError(error);
  const figures = detail && !isRemoved ? placeFigures[place.targetType] : undefined;
  return (
    <FavouriteCard
      {...card}
      actions={usePlaceActions(place)}
      leading={
        <IconTile icon={category.icon} color={isRemoved ? 'secondary' : category.color} size={44} />
      }
      subtitle={detail ? category.getAddress(detail) : place.address}
      figure={figures?.Figure && <figures.Figure id={place.targetId} />}
    >
      <Distance place={place} />
      {figures?.Status && <figures.Status id={place.targetId} />}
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
