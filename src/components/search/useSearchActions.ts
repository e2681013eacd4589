import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { goBack } from '@/components/ui';
import type { SearchResult } from '@/services/routing';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { showPlaceOnMap } from '@/store/placeStore';
import { addRecentPlace } from '@/store/recentsStore';

import type { PickedPlace, PlacePicker } from './pickPlace';
import { createResultTarget } from './resultTarget';

export interface SearchActions {
  selectResult: (result: SearchResult) => void;
  selectFavourite: (favourite: FavouriteTarget) => void;
  selectCurrentPosition: (place: PickedPlace) => void;
}

/** A selection goes to `picker`, or without one to the map. Only the first selection counts. */
export function useSearchActions(picker: PlacePicker | null): SearchActions {
  const hasSelected = useRef(false);

  function applySelection({ label, lat, lng }: PickedPlace, target?: FavouriteTarget): void {
    if (hasSelected.current) return;
    hasSelected.current = true;
    Keyboard.dismiss();
    if (!picker) return target && showPlaceOnMap(target);
    goBack();
    if (!target && picker.onPickCurrentPosition) picker.onPickCurrentPosition();
    else picker.onPick({ label, lat, lng });
  }

  return {
    selectResult(result) {
      addRecentPlace(result);
      applySelection(result, createResultTarget(result));
    },
    selectFavourite: (favourite) => applySelection(favourite, favourite),
    selectCurrentPosition: (place) => applySelection(place),
  };
}
