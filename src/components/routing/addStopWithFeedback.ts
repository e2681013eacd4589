import { showToast, showUndoToast } from '@/components/ui';
import { i18n } from '@/i18n';
import type { Waypoint } from '@/services/routing';
import { addStop } from '@/store/routeDraftStore';

import { MAX_STOP_COUNT } from './routeRequest';

/** Adds `place` to the planned route and says so with Undo, or says that the route is full. */
export function addStopWithFeedback(place: Waypoint, index?: number): boolean {
  const undo = addStop(place, index);
  if (undo) showUndoToast(i18n.t('routing:stops.added', { name: place.label }), undo);
  else showToast(i18n.t('routing:stops.full', { max: MAX_STOP_COUNT - 2 }));
  return undo !== null;
}
