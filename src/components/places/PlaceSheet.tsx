import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui';
import { closePlace, usePlaceStore } from '@/store/placeStore';

import { findCategory } from './categories';
import { CategoryFavouriteButton, CategorySheetContent } from './CategorySheetContent';
import { FavouriteButton } from './FavouriteButton';
import { PlaceOverview } from './PlaceOverview';

export const PLACE_SHEET_HEIGHT_RATIO = 0.47;
const SNAP_POINTS = [`${PLACE_SHEET_HEIGHT_RATIO * 100}%`, '100%'];

/** The one sheet for every place. It is rendered at the root and opened with `openPlace`. */
export function PlaceSheet(): ReactNode {
  const place = usePlaceStore((state) => state.selectedPlace);
  const isOnMapHome = usePathname() === '/';
  if (!place) return null;

  const category = findCategory(place.targetType);
  return (
    <Sheet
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
      snapPoints={category && SNAP_POINTS}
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
