import uuid from 'react-native-uuid';

import {
  MAX_STOP_COUNT,
  NO_AVOID_OPTIONS,
  type AvoidOptions,
} from '@/components/routing/routeRequest';
import type { RouteRequest, VehicleProfile, Waypoint } from '@/services/routing';

import { createPersistedStore } from './createPersistedStore';
import { useVehiclesStore } from './vehiclesStore';

export const CURRENT_POSITION = 'CURRENT_POSITION';
export type StopPlace = Waypoint | typeof CURRENT_POSITION;

export interface DraftStop {
  key: string;
  place: StopPlace | null;
}

/** A saved vehicle, an unsaved profile, or null for the default vehicle. */
export type VehicleChoice = { vehicleId: string } | { profile: VehicleProfile } | null;

export interface RouteDraft {
  /** Between 2 and MAX_STOP_COUNT. */
  stops: DraftStop[];
  vehicleChoice: VehicleChoice;
  avoidOptions: AvoidOptions;
  /** The saved route that this draft edits. */
  savedRouteId: string | null;
}

function createStop(place: StopPlace | null): DraftStop {
  const isWaypoint = place !== null && place !== CURRENT_POSITION;
  return {
    key: uuid.v4(),
    place: isWaypoint ? { label: place.label, lat: place.lat, lng: place.lng } : place,
  };
}

/** The route in the planner. It survives a restart. */
export const useRouteDraftStore = createPersistedStore<RouteDraft>({
  name: 'routeDraft',
  version: 1,
  initialState: {
    stops: [
      { key: 'start', place: CURRENT_POSITION },
      { key: 'destination', place: null },
    ],
    vehicleChoice: null,
    avoidOptions: NO_AVOID_OPTIONS,
    savedRouteId: null,
  },
});

/** Applies `changes` and returns the function that undoes them. */
function updateDraft(changes: Partial<RouteDraft>): () => void {
  const previousDraft = useRouteDraftStore.getState();
  useRouteDraftStore.setState(changes);
  return () => useRouteDraftStore.setState(previousDraft);
}

function getStops(): DraftStop[] {
  return useRouteDraftStore.getState().stops;
}

function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function setStop(key: string, place: StopPlace): void {
  updateDraft({ stops: getStops().map((stop) => (stop.key === key ? createStop(place) : stop)) });
}

/**
 * Fills the last empty stop, or inserts `place` at `index`, by default before the destination.
 * Returns the function that undoes it, or null if the route is full.
 */
export function addStop(place: StopPlace, index = getStops().length - 1): (() => void) | null {
  const stops = getStops();
  const emptyStop = stops.filter((stop) => stop.place === null).pop();
  if (emptyStop) {
    return updateDraft({
      stops: stops.map((stop) => (stop === emptyStop ? createStop(place) : stop)),
    });
  }
  if (stops.length >= MAX_STOP_COUNT) return null;
  return updateDraft({ stops: insertItem(stops, index, createStop(place)) });
}

export function removeStop(key: string): () => void {
  return updateDraft({ stops: getStops().filter((stop) => stop.key !== key) });
}

export function moveStop(fromIndex: number, toIndex: number): void {
  const stops = getStops();
  const movedStop = stops[fromIndex];
  if (!movedStop || !stops[toIndex]) return;
  const otherStops = stops.filter((stop) => stop !== movedStop);
  updateDraft({ stops: insertItem(otherStops, toIndex, movedStop) });
}

export function reverseStops(): void {
  updateDraft({ stops: [...getStops()].reverse() });
}

/** Starts a new route from the current position, with the same vehicle and avoid options. */
export function resetStops(): () => void {
  const stops = [createStop(CURRENT_POSITION), createStop(null)];
  return updateDraft({ stops, savedRouteId: null });
}

export function chooseVehicle(vehicleChoice: VehicleChoice): void {
  updateDraft({ vehicleChoice });
}

/** Quick navigation uses these too. */
export function getAvoidOptions(): AvoidOptions {
  return useRouteDraftStore.getState().avoidOptions;
}

export function updateAvoidOptions(changes: Partial<AvoidOptions>): void {
  updateDraft({ avoidOptions: { ...getAvoidOptions(), ...changes } });
}

export function setSavedRouteId(savedRouteId: string): void {
  updateDraft({ savedRouteId });
}

function isSameProfile(first: VehicleProfile, second: VehicleProfile): boolean {
  const keys = Object.keys({ ...first, ...second }) as (keyof VehicleProfile)[];
  return keys.every((key) => (first[key] ?? null) === (second[key] ?? null));
}

/** Replaces the draft with a saved or recent route. */
export function loadDraft(request: RouteRequest, savedRouteId: string | null = null): void {
  const { stops, profile, ...avoidOptions } = request;
  const { vehicles } = useVehiclesStore.getState();
  const vehicle = vehicles.find((candidate) => isSameProfile(candidate.profile, profile));
  updateDraft({
    stops: stops.map(createStop),
    vehicleChoice: vehicle ? { vehicleId: vehicle.id } : { profile },
    avoidOptions: { ...NO_AVOID_OPTIONS, ...avoidOptions },
    savedRouteId,
  });
}
