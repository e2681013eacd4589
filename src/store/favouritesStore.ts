import uuid from 'react-native-uuid';

import { createPersistedStore } from './createPersistedStore';

export interface FavouriteTarget {
  targetType: 'FUEL' | 'CHARGER' | 'CAMPSITE' | 'CLUB_SITE' | 'ADDRESS';
  targetId: string;
  label: string;
  lat: number;
  lng: number;
}

export interface Favourite extends FavouriteTarget {
  id: string;
  updatedAt: string;
  /** A deleted favourite stays as a tombstone, so that the deletion can be synchronised. */
  deleted: boolean;
}

type TargetKey = Pick<FavouriteTarget, 'targetType' | 'targetId'>;

export const useFavouritesStore = createPersistedStore<{ favourites: Favourite[] }>({
  name: 'favourites',
  version: 1,
  initialState: { favourites: [] },
});

function findFavourite(favourites: Favourite[], target: TargetKey): Favourite | undefined {
  return favourites.find(
    ({ targetType, targetId }) => targetType === target.targetType && targetId === target.targetId,
  );
}

export function useIsFavourite(target: TargetKey): boolean {
  return useFavouritesStore(
    ({ favourites }) => findFavourite(favourites, target)?.deleted === false,
  );
}

export function setFavourite(target: FavouriteTarget, isFavourite: boolean): void {
  useFavouritesStore.setState(({ favourites }) => {
    const existing = findFavourite(favourites, target);
    const favourite: Favourite = {
      ...(existing ?? { ...target, id: uuid.v4() }),
      updatedAt: new Date().toISOString(),
      deleted: !isFavourite,
    };
    return { favourites: [...favourites.filter((other) => other !== existing), favourite] };
  });
}
