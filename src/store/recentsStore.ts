import type { RouteRequest, SearchResult } from '@/services/routing';
import { getDistanceM } from '@/utils/geo';

import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_COUNT = 12;
const SAME_STOP_DISTANCE_M = 300;

interface RecentsState {
  /** Chosen search results, newest first. */
  places: SearchResult[];
  /** Calculated routes, newest first. */
  routes: RouteRequest[];
}

/** Recents stay on the device; they are never synchronised. */
export const useRecentsStore = createPersistedStore<RecentsState>({
  name: 'recents',
  version: 1,
  initialState: { places: [], routes: [] },
});

function prependItem<Item>(items: Item[], item: Item, isSame: (other: Item) => boolean): Item[] {
  return [item, ...items.filter((other) => !isSame(other))].slice(0, MAX_RECENT_COUNT);
}

export function addRecentPlace(place: SearchResult): void {
  useRecentsStore.setState(({ places }) => ({
    places: prependItem(places, place, ({ id, kind }) => id === place.id && kind === place.kind),
  }));
}

export function addRecentRoute(route: RouteRequest): void {
  const hasSameStops = ({ stops }: RouteRequest) =>
    stops.length === route.stops.length &&
    stops.every((stop, index) => getDistanceM(stop, route.stops[index]!) < SAME_STOP_DISTANCE_M);
  useRecentsStore.setState(({ routes }) => ({ routes: prependItem(routes, route, hasSameStops) }));
}

/** Empties one list and returns the function that restores it. */
export function clearRecents(list: keyof RecentsState): () => void {
  const items = useRecentsStore.getState()[list];
  useRecentsStore.setState({ [list]: [] });
  return () => useRecentsStore.setState({ [list]: items });
}
