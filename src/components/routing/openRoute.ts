import { router } from 'expo-router';

import type { RouteRequest } from '@/services/routing';
import { loadDraft } from '@/store/routeDraftStore';

/** Shows the Route tab, from a tab or from a screen above the tabs. */
export function openPlanner(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/route');
}

/** Loads a route into the planner. With `savedRouteId`, saving updates that saved route. */
export function openRouteInPlanner(request: RouteRequest, savedRouteId?: string): void {
  loadDraft(request, savedRouteId);
  openPlanner();
}

/** Loads a route and calculates its options at once. */
export function openRouteOptions(request: RouteRequest, savedRouteId?: string): void {
  loadDraft(request, savedRouteId);
  router.push('/route-options');
}
