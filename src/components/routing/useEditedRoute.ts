import { useRouteDraftStore } from '@/store/routeDraftStore';
import { useSavedRoutes, type SavedRoute } from '@/store/savedRoutesStore';

/** The saved route that the draft edits, unless it has been deleted since. */
export function useEditedRoute(): SavedRoute | undefined {
  const savedRouteId = useRouteDraftStore((draft) => draft.savedRouteId);
  return useSavedRoutes().find(({ id }) => id === savedRouteId);
}
