import { useMemo } from 'react';

import { useReverseGeocoding } from '@/api/search';
import type { RouteRequest, VehicleProfile } from '@/services/routing';
import { CURRENT_POSITION, useRouteDraftStore } from '@/store/routeDraftStore';
import { useSettingsStore } from '@/store/settingsStore';
import { selectDefaultVehicle, useVehiclesStore, type Vehicle } from '@/store/vehiclesStore';
import { formatCoordinates, type LatLng } from '@/utils/geo';

import { buildRouteRequest } from './routeRequest';

interface DraftVehicle {
  /** Undefined while the draft uses an unsaved profile. */
  vehicle: Vehicle | undefined;
  profile: VehicleProfile;
}

export function useDraftVehicle(): DraftVehicle {
  const choice = useRouteDraftStore((draft) => draft.vehicleChoice);
  const state = useVehiclesStore();
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  return useMemo(() => {
    if (choice && 'profile' in choice) return { vehicle: undefined, profile: choice.profile };
    const vehicle =
      state.vehicles.find(({ id }) => id === choice?.vehicleId) ?? selectDefaultVehicle(state);
    return { vehicle, profile: vehicle?.profile ?? { type: 'CAR', fuelType } };
  }, [choice, state, fuelType]);
}

/** The draft as a request, with `position` as the current position; null if a stop is missing. */
export function useDraftRequest(position: LatLng | null): RouteRequest | null {
  const { stops, avoidOptions } = useRouteDraftStore();
  const { profile } = useDraftVehicle();
  const usesPosition = stops.some(({ place }) => place === CURRENT_POSITION);
  const address = useReverseGeocoding(usesPosition ? position : null).data?.label;
  return useMemo(() => {
    const currentWaypoint = position && {
      ...position,
      label: address ?? formatCoordinates(position),
    };
    const waypoints = stops.map(({ place }) =>
      place === CURRENT_POSITION ? currentWaypoint : place,
    );
    return waypoints.every((waypoint) => waypoint !== null)
      ? buildRouteRequest(waypoints, profile, avoidOptions)
      : null;
  }, [stops, position, address, profile, avoidOptions]);
}
