import { useMemo } from 'react';
import uuid from 'react-native-uuid';

import type { Schemas } from '@/api/client';
import { findRecord } from '@/sync/replica';
import { truncateName } from '@/utils/text';

import { createSyncedCollection } from './syncedCollection';

export type Favourite = Schemas['Favourite'];
export type FavouriteTarget = Omit<Favourite, 'id' | 'updatedAt' | 'deleted'>;
export type TargetKey = Pick<Favourite, 'targetType' | 'targetId'>;

export const HOME_TARGET = { targetType: 'ADDRESS', targetId: 'home' } as const;
export const WORK_TARGET = { targetType: 'ADDRESS', targetId: 'work' } as const;

export function getTargetKey({ targetType, targetId }: TargetKey): string {
  return `${targetType}:${targetId}`;
}

export const favourites = createSyncedCollection<Favourite>('favourites', getTargetKey);

function getSortRank(favourite: Favourite): number {
  const index = [HOME_TARGET, WORK_TARGET].map(getTargetKey).indexOf(getTargetKey(favourite));
  return index === -1 ? Infinity : index;
}

/** Home, Work, then the other favourites by label. */
export function useFavourites(): Favourite[] {
  const records = favourites.useRecords();
  return useMemo(() => {
    const { compare } = new Intl.Collator();
    return [...records].sort(
      (first, second) =>
        getSortRank(first) - getSortRank(second) || compare(first.label, second.label),
    );
  }, [records]);
}

export function useFavourite(target: TargetKey): Favourite | undefined {
  return favourites.useRecord(getTargetKey(target));
}

export function useIsFavourite(target: TargetKey): boolean {
  return useFavourite(target) !== undefined;
}

/** Adds, replaces or deletes the favourite of `target`. */
export function setFavourite(target: FavouriteTarget, isFavourite: boolean): void {
  const { targetType, targetId, label, address, lat, lng } = target;
  const existing = findRecord(favourites.getReplica(), getTargetKey(target));
  favourites.saveRecord({
    id: existing?.id ?? uuid.v4(),
    targetType,
    targetId,
    label: truncateName(label),
    address: address ? truncateName(address) : null,
    lat,
    lng,
    deleted: !isFavourite,
  });
}
