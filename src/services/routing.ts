import type { Schemas } from '@/api/client';
import type { LatLng } from '@/utils/geo';

export type SearchResult = Schemas['SearchResult'];
export type Waypoint = Schemas['Waypoint'];
export type VehicleProfile = Schemas['VehicleProfile'];
export type VehicleType = Schemas['VehicleType'];
export type RouteCalculationRequest = Schemas['RouteCalculationRequest'];
export type RouteRequest = Schemas['RouteRequest'];
export type RouteCalculation = Schemas['RouteCalculation'];
export type RouteOption = Schemas['RouteOption'];
export type RoutingCountries = Schemas['RoutingCountries'];

/** Search, geocoding and routing. Every method rejects with an ApiError or a NetworkError. */
export interface RoutingService {
  searchPlaces(text: string, near: LatLng | null, signal?: AbortSignal): Promise<SearchResult[]>;
  /** The nearest address, street or town; null where the index has none. */
  reverseGeocode(position: LatLng, signal?: AbortSignal): Promise<SearchResult | null>;
  /** The most notable sights within walking distance, nearest first. */
  findSights(position: LatLng, signal?: AbortSignal): Promise<SearchResult[]>;
  calculateRoutes(
    request: RouteCalculationRequest,
    signal?: AbortSignal,
  ): Promise<RouteCalculation>;
  /** The current traffic on an option that was calculated earlier. */
  getRouteTraffic(
    request: Schemas['RouteTrafficRequest'],
    signal?: AbortSignal,
  ): Promise<Schemas['RouteTraffic']>;
  getCountries(signal?: AbortSignal): Promise<RoutingCountries>;
}
