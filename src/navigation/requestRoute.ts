import type { Schemas } from '@/api/client';
import { buildCalculationRequest, buildRouteRequest } from '@/components/routing/routeRequest';
import { STANDSTILL_SPEED_MPS } from '@/guidance/motion';
import { buildGuidanceRoute, type GuidanceRoute, type Stop } from '@/guidance/route';
import type { Position } from '@/services/location';
import type { RoutingService } from '@/services/routing';
import type { RoutePreferences } from '@/store/navigationStore';

interface RouteQuery {
  position: Position;
  stops: readonly Stop[];
  preferences: RoutePreferences;
}

/** Calculates the fastest route from `position`, in its direction of travel, through `stops`. */
export async function requestRoute(
  routing: RoutingService,
  { position, stops, preferences }: RouteQuery,
  signal: AbortSignal,
): Promise<{ route: GuidanceRoute; notices: Schemas['RouteNotice'][] }> {
  const routeStops = [{ label: '', lat: position.lat, lng: position.lng }, ...stops];
  // A pedestrian turns on the spot, so the heading does not constrain the route.
  const isDirected =
    preferences.profile.type !== 'PEDESTRIAN' && (position.speedMps ?? 0) >= STANDSTILL_SPEED_MPS;
  const { options, notices } = await routing.calculateRoutes(
    {
      ...buildCalculationRequest({ ...buildRouteRequest(routeStops), ...preferences }),
      startHeading: isDirected ? position.headingDeg : null,
      singleOption: true,
    },
    signal,
  );
  return { route: buildGuidanceRoute(options[0]!, routeStops), notices };
}
