import { usePathname } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Sheet } from '@/components/ui';
import { closePlace, usePlaceStore } from '@/store/placeStore';

import { findCategory } from './categories';
import { CategoryFavouriteButton, CategorySheetContent } from './CategorySheetContent';
import { FavouriteButton } from './FavouriteButton';
import { PlaceOverview } from './PlaceOverview';

const HEIGHT_RATIO = 0.47;
/** Title, address and actions, for landscape and small screens. */
const MIN_HEIGHT = 220;

/** The height at which the sheet opens. */
export function usePlaceSheetHeight(): number {
  return Math.max(MIN_HEIGHT, Math.round(useWindowDimensions().height * HEIGHT_RATIO));
}

/** The one sheet for every place. It is rendered at the root and opened with `openPlace`. */
export function PlaceSheet(): ReactNode {
  const place = usePlaceStore((state) => state.selectedPlace);
  const isOnMapHome = usePathname() === '/';
  const height = usePlaceSheetHeight();
  const snapPoints = useMemo(() => [height, '100%'], [height]);
  if (!place) return null;

  const category = findCategory(place.targetType);
  return (
    <Sheet
      // An open sheet cannot switch between fixed heights and fitting its content.
      key={category ? 'category' : 'address'}
      visible
      onClose={closePlace}
      title={place.label}
      headerRight={
        category ? (
          <CategoryFavouriteButton category={category} place={place} />
        ) : (
          <FavouriteButton target={place} />
        )
      }
      snapPoints={category && snapPoints}
      modal={!isOnMapHome}
    >
      {category ? (
        <CategorySheetContent
          key={`${place.targetType}/${place.targetId}`}
          category={category}
          place={place}
        />
      ) : (
        <PlaceOverview place={place} address={place.address} />
      )}
    </Sheet>
  );
}
