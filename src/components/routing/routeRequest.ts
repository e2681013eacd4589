import { getChargerFilterQuery, type ChargerFilters } from '@/api/chargers';
import { useLanguage } from '@/hooks/useLanguage';
import { getLanguage, type Language } from '@/i18n';
import type {
  RouteCalculationRequest,
  RouteRequest,
  VehicleProfile,
  Waypoint,
} from '@/services/routing';
import { chargerFilterStore } from '@/store/chargerFilterStore';
import { useSettingsStore, type Settings } from '@/store/settingsStore';
import { getDefaultProfile, useVehiclesStore, type VehiclesState } from '@/store/vehiclesStore';
import { truncateName } from '@/utils/text';

export const MAX_STOP_COUNT = 12;

export type AvoidOptions = Required<Omit<RouteRequest, 'stops' | 'profile'>>;

export const NO_AVOID_OPTIONS: AvoidOptions = {
  avoidCountries: [],
  avoidFerries: false,
  avoidTunnels: false,
  avoidTolls: false,
  avoidVignettes: false,
};

/** The trip as it is saved and navigated. `profile` defaults to the default vehicle. */
export function buildRouteRequest(
  stops: readonly Waypoint[],
  profile: VehicleProfile = getDefaultProfile(),
  avoidOptions: AvoidOptions = NO_AVOID_OPTIONS,
): RouteRequest {
  return {
    stops: stops.map(({ label = '', lat, lng }) => ({
      label: truncateName(label),
      lat,
      lng,
    })),
    profile,
    ...avoidOptions,
  };
}

function addSettings(
  request: RouteRequest,
  language: Language,
  { units }: Settings,
  { ownedVignettes, electricityTariff }: VehiclesState,
  filters: ChargerFilters,
): RouteCalculationRequest {
  const chargerFilters = getChargerFilterQuery(filters);
  return { ...request, language, units, ownedVignettes, electricityTariff, chargerFilters };
}

/** Adds the driver's current settings to `request`, for `RoutingService.calculateRoutes`. */
export function buildCalculationRequest(request: RouteRequest): RouteCalculationRequest {
  return addSettings(
    request,
    getLanguage(),
    useSettingsStore.getState(),
    useVehiclesStore.getState(),
    chargerFilterStore.getFilters(),
  );
}

/** `buildCalculationRequest` for components, which render again when a setting changes. */
export function useCalculationRequest(
  request: RouteRequest | null,
): RouteCalculationRequest | null {
  const language = useLanguage();
  const settings = useSettingsStore();
  const vehicles = useVehiclesStore();
  const chargerFilters = chargerFilterStore.useFilters();
  return request && addSettings(request, language, settings, vehicles, chargerFilters);
}
