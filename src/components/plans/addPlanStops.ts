import type { PlanStop } from '@/api/plans';
import { MAX_STOP_COUNT } from '@/components/routing/routeRequest';
import { showToast, showUndoToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { addStop, useRouteDraftStore } from '@/store/routeDraftStore';

import { getStationName } from './planText';

/** Adds all of `stops`, which are in route order, to the planned route, or none if it is full. */
export function addPlanStops(stops: PlanStop[]): void {
  if (useRouteDraftStore.getState().stops.length + stops.length > MAX_STOP_COUNT) {
    showToast(i18n.t('routing:stops.full', { max: MAX_STOP_COUNT - 2 }));
    return;
  }
  const [undoAll] = stops.map((stop, addedCount) =>
    addStop(
      { label: getStationName(stop), lat: stop.lat, lng: stop.lng },
      stop.legIndex + 1 + addedCount,
    ),
  );
  if (undoAll) showUndoToast(i18n.t('plans:stopsAdded', { count: stops.length }), undoAll);
}
